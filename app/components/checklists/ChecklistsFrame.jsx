import { useNavigation } from '@react-navigation/native';
import BigButton from '../common/BigButton';
import ListTabs from '../common/ListTabs';
import RefreshButton from '../common/RefreshButton';
import ScreenFrame from '../common/ScreenFrame';
import TitleBar from '../common/TitleBar';

const TABS = [
  { value: 'drafts', label: 'Drafts' },
  { value: 'submitted', label: 'Submitted' },
];

/** What the Drafts and Submitted tabs share. */
export default function ChecklistsFrame({ tab, read, children }) {
  const navigation = useNavigation();
  return (
    <ScreenFrame
      tab
      header={
        <>
          <TitleBar tab title="Checklists">
            <RefreshButton read={read} />
          </TitleBar>
          <ListTabs tabs={TABS} value={tab} onChange={(show) => navigation.setParams({ show })} />
        </>
      }
      dock={
        <BigButton icon="add" label="New checklist" onPress={() => navigation.navigate('NewChecklist')} />
      }
    >
      {children}
    </ScreenFrame>
  );
}
