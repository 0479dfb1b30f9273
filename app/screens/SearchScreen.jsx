import { LIMITS } from '../../rules/limits';
import CardList, { Spaced } from '../components/common/CardList';
import Notice from '../components/common/Notice';
import ScreenFrame from '../components/common/ScreenFrame';
import SearchBox from '../components/common/SearchBox';
import TitleBar from '../components/common/TitleBar';
import FieldChips from '../components/search/FieldChips';
import NoResults from '../components/search/NoResults';
import SearchResult from '../components/search/SearchResult';
import { useSearch } from '../hooks/useSearch';

export default function SearchScreen() {
  const search = useSearch();
  return (
    <ScreenFrame
      tab
      header={
        <>
          <TitleBar tab title="Search" />
          <SearchBox label="Indent, location or item" value={search.text} onChangeText={search.setText} />
          <FieldChips chosen={search.field} onToggle={search.toggleField} />
        </>
      }
    >
      <CardList
        data={search.rows}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <SearchResult row={item} onOpen={search.open} />}
        above={
          search.capped && (
            <Spaced>
              <Notice
                tone="accent"
                title="Refine your search"
                text={`Only ${LIMITS.searchResults} of the matches are shown.`}
              />
            </Spaced>
          )
        }
        ListEmptyComponent={<NoResults search={search} />}
      />
    </ScreenFrame>
  );
}
