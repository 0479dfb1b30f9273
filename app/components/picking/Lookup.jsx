import GlyphButton from '../common/GlyphButton';
import PagedList from '../common/PagedList';
import ScreenFrame from '../common/ScreenFrame';
import SearchBox from '../common/SearchBox';
import TitleBar from '../common/TitleBar';

const NO_MATCHES = {
  icon: 'search-outline',
  title: 'No matches',
  advice: 'Type the start of a code or a word.',
};

/** Chooses one of many, inside a Sheet. `lookup` is `{text, setText, asked, read}`; the rest is PagedList's. */
export default function Lookup({ title, subtitle, searchLabel, lookup, empty, dock, onClose, ...list }) {
  return (
    <ScreenFrame
      header={
        <>
          <TitleBar tab title={title} subtitle={subtitle}>
            <GlyphButton icon="close" label="Close" onPress={onClose} />
          </TitleBar>
          <SearchBox autoFocus label={searchLabel} value={lookup.text} onChangeText={lookup.setText} />
        </>
      }
      dock={dock}
    >
      <PagedList key={lookup.asked} read={lookup.read} empty={lookup.text ? NO_MATCHES : empty} {...list} />
    </ScreenFrame>
  );
}
