import { may } from '../../../rules/roles';
import { accountRoutes } from './account';
import { checklistRoutes } from './checklists';
import { masterRoutes } from './masters';
import { pickingRoutes } from './picking';
import { templateRoutes } from './templates';

// A route is `{name, path, work, component}`, where `work` says who may open it. One with an `icon` is a tab.
const ROUTES = [...accountRoutes, ...checklistRoutes, ...pickingRoutes, ...templateRoutes, ...masterRoutes];
const TAB_ORDER = ['Home', 'Indents', 'Checklists', 'Search', 'Templates', 'Masters', 'Profile'];

const TABS = TAB_ORDER.flatMap((name) => ROUTES.filter((route) => route.name === name));
const STACKED = ROUTES.filter((route) => !route.icon);

export const tabsFor = (profile) => TABS.filter((route) => may(profile, route.work));
export const stackedFor = (profile) => STACKED.filter((route) => may(profile, route.work));

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Addresses in the web build, so that reload and the browser's history work. */
export const LINKING = {
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { SignIn: 'sign-in', Tabs: { screens: pathsOf(TABS) }, ...pathsOf(STACKED) },
  },
};
