import { lazyScreen } from '../lazyScreen';

export const pickingRoutes = [
  {
    name: 'Indents',
    path: 'indents',
    icon: 'cube',
    component: lazyScreen(() => import('../../screens/IndentsScreen')),
  },
  {
    name: 'Search',
    path: 'search',
    icon: 'search',
    component: lazyScreen(() => import('../../screens/SearchScreen')),
  },
  { name: 'Indent', path: 'indents/:id', component: lazyScreen(() => import('../../screens/IndentScreen')) },
  {
    name: 'IndentEditor',
    path: 'indent-editor/:id?',
    work: 'manageIndents',
    component: lazyScreen(() => import('../../screens/IndentEditorScreen')),
  },
].map((route) => ({ work: 'pick', ...route }));
