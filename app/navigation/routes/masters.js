import { loadedTogether } from './loadedTogether';

export const masterRoutes = loadedTogether(
  () => import('../../screens/masterScreens'),
  [
    { name: 'Masters', path: 'masters', work: 'administer', icon: 'albums' },
    { name: 'MasterEditor', path: 'masters/:kind/edit/:id?', work: 'administer' },
  ],
);
