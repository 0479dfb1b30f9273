import { lazyScreen } from '../lazyScreen';

/**
 * Gives each route the screen of its name from one lazy file. The web build puts whatever two lazy files
 * share into the first download, so related screens come as one.
 */
export const loadedTogether = (load, routes) =>
  routes.map((route) => ({
    ...route,
    component: lazyScreen(async () => ({ default: (await load())[route.name] })),
  }));
