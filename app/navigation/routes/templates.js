import { lazyScreen } from '../lazyScreen';

// The web build puts whatever two lazy files share into the first download, so these come as one file.
const screen = (name) =>
  lazyScreen(async () => ({ default: (await import('../../screens/templateScreens'))[name] }));

export const templateRoutes = [
  { name: 'Templates', path: 'templates', work: 'administer', icon: 'document-text' },
  { name: 'TemplateEditor', path: 'templates/:id/edit', work: 'administer' },
  { name: 'TemplateVersion', path: 'templates/:id/versions/:version', work: 'administer' },
  { name: 'SubmittedFilter', path: 'checklists/filter', work: 'watchTeam' },
].map((route) => ({ ...route, component: screen(route.name) }));
