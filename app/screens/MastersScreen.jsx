import BigButton from '../components/common/BigButton';
import LinkCard from '../components/common/LinkCard';
import ListTabs from '../components/common/ListTabs';
import PagedList from '../components/common/PagedList';
import RefreshButton from '../components/common/RefreshButton';
import ScreenFrame from '../components/common/ScreenFrame';
import SearchBox from '../components/common/SearchBox';
import StatusPill from '../components/common/StatusPill';
import TitleBar from '../components/common/TitleBar';
import { useMasterList } from '../hooks/useMasters';
import { MASTER_KINDS, masterKind } from '../utils/masterKinds';
import { capitalised } from '../utils/wording';

const TABS = MASTER_KINDS.map(({ name }) => ({ value: name, label: capitalised(name) }));
const NO_MATCHES = {
  icon: 'search-outline',
  title: 'No matches',
  advice: 'Type the start of a word or a code.',
};

function MasterList({ kind }) {
  const list = useMasterList(kind);
  const noneYet = { icon: kind.icon, title: `No ${kind.name} yet`, advice: kind.purpose };
  return (
    <ScreenFrame
      tab
      header={
        <>
          <TitleBar tab title="Masters">
            <RefreshButton read={list.read} />
          </TitleBar>
          <ListTabs tabs={TABS} value={kind.name} onChange={list.show} />
          <SearchBox
            label={`Search ${kind.name}`}
            placeholder={kind.searchedBy}
            value={list.text}
            onChangeText={list.setText}
          />
        </>
      }
      dock={<BigButton icon="add" label={`New ${kind.noun}`} onPress={list.add} />}
    >
      <PagedList
        key={list.asked}
        read={list.read}
        empty={list.asked ? NO_MATCHES : noneYet}
        renderItem={({ item }) => (
          <LinkCard
            title={kind.titleOf(item)}
            detail={kind.detailOf(item)}
            after={!item.active && <StatusPill text="Inactive" />}
            onPress={() => list.edit(item.id)}
          />
        )}
      />
    </ScreenFrame>
  );
}

export default function MastersScreen({ route }) {
  const kind = masterKind(route.params?.show);
  return <MasterList key={kind.name} kind={kind} />;
}
