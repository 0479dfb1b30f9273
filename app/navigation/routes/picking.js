import { lazy } from 'react';

export const pickingRoutes = [
  {
    name: 'Indents',
    path: 'indents',
    icon: 'cube',
    component: lazy(() => import('../../screens/IndentsScreen')),
  },
  {
    name: 'Search',
    path: 'search',
    icon: 'search',
    component: lazy(() => import('../../screens/SearchScreen')),
  },
  { name: 'Indent', path: 'indents/:id', component: lazy(() => import('../../screens/IndentScreen')) },
  {
    name: 'IndentEditor',
    path: 'indent-editor/:id?',
    work: 'manageIndents',
    component: lazy(() => import('../../screens/IndentEditorScreen')),
  },
].map((route) => ({ work: 'pick', ...route }));
