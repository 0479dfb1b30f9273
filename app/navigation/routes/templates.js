import { loadedTogether } from './loadedTogether';

export const templateRoutes = loadedTogether(
  () => import('../../screens/templateScreens'),
  [
    { name: 'Templates', path: 'templates', work: 'administer', icon: 'document-text' },
    { name: 'TemplateEditor', path: 'templates/:id/edit', work: 'administer' },
    { name: 'TemplateVersion', path: 'templates/:id/versions/:version', work: 'administer' },
    { name: 'SubmittedFilter', path: 'checklists/filter', work: 'watchTeam' },
  ],
);
