import DraftsTab from '../components/checklists/DraftsTab';
import SubmittedTab from '../components/checklists/SubmittedTab';

export default function ChecklistsScreen({ route }) {
  return route.params?.show === 'submitted' ? <SubmittedTab /> : <DraftsTab />;
}
