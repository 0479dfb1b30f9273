import BigButton from '../components/common/BigButton';
import ListTabs from '../components/common/ListTabs';
import Notice from '../components/common/Notice';
import PagedList from '../components/common/PagedList';
import RefreshButton from '../components/common/RefreshButton';
import ScreenFrame from '../components/common/ScreenFrame';
import TitleBar from '../components/common/TitleBar';
import IndentCard from '../components/picking/IndentCard';
import { useIndentsTab } from '../hooks/useIndentsTab';
import { counted } from '../utils/wording';

const LISTS = {
  ready: {
    label: 'Ready',
    title: 'No indents ready to pick',
    advice: 'They appear once a supervisor releases them.',
  },
  picking: { label: 'In picking', title: 'No indents in picking', advice: 'Start one from Ready.' },
  picked: {
    label: 'Picked',
    title: 'No indents picked yet',
    advice: 'They appear once picking is complete.',
  },
  draft: { label: 'Drafts', title: 'No draft indents', advice: 'Start one with New indent.' },
};

export default function IndentsScreen() {
  const { statuses, status, list, hasUnsent, troubled, show, open, create } = useIndentsTab();
  const { title, advice } = LISTS[status];
  const notices = troubled.map((indent) => (
    <Notice
      key={indent.id}
      tone="danger"
      title={`${counted(indent.stuck, 'line')} could not be sent`}
      actions={[{ label: `Open ${indent.number}`, onPress: () => open(indent) }]}
    />
  ));

  return (
    <ScreenFrame
      tab
      header={
        <>
          <TitleBar tab title="Indents">
            <RefreshButton read={list} />
          </TitleBar>
          <ListTabs
            tabs={statuses.map((value) => ({ value, label: LISTS[value].label }))}
            value={status}
            onChange={show}
          />
        </>
      }
      dock={create && <BigButton icon="add" label="New indent" onPress={create} />}
    >
      <PagedList
        key={status}
        read={list}
        empty={{ icon: 'cube-outline', title, advice }}
        above={notices.length > 0 && notices}
        renderItem={({ item }) => (
          <IndentCard indent={item} unsent={hasUnsent(item.id)} onPress={() => open(item)} />
        )}
      />
    </ScreenFrame>
  );
}
