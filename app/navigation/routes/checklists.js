import ChecklistsScreen from '../../screens/ChecklistsScreen';
import FillScreen from '../../screens/FillScreen';
import NewChecklistScreen from '../../screens/NewChecklistScreen';
import RecordScreen from '../../screens/RecordScreen';
import ReviewScreen from '../../screens/ReviewScreen';

export const checklistRoutes = [
  { name: 'Checklists', path: 'checklists', icon: 'clipboard', component: ChecklistsScreen },
  { name: 'NewChecklist', path: 'checklists/new', component: NewChecklistScreen },
  { name: 'Fill', path: 'drafts/:id', component: FillScreen },
  { name: 'Review', path: 'drafts/:id/review', component: ReviewScreen },
  { name: 'Record', path: 'records/:id', component: RecordScreen },
].map((route) => ({ ...route, work: 'fillChecklists' }));
