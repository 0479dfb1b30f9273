import { withDatabase } from '../../database/open.js';
import { readStorage } from '../../settings.js';
import { openSite } from './liveSite.js';

/** One site for a whole test file, with `picker`, `otherPicker`, `supervisor` and a `checklist` template. */
export function sharedSite(settings) {
  const shared = {};
  beforeAll(async () => {
    const site = await openSite(settings);
    Object.setPrototypeOf(shared, site);
    shared.picker = await site.user('picker');
    shared.otherPicker = await site.user('picker');
    shared.supervisor = await site.user('supervisor');
    shared.checklist = await site.template();
  });
  afterAll(() => shared.close());
  return shared;
}

/** Gives `open(settings, options)`, for sites that are closed when their test ends. */
export function sitesPerTest() {
  const sites = [];
  afterEach(() => Promise.all(sites.splice(0).map((site) => site.close())));
  return async (...args) => {
    const site = await openSite(...args);
    sites.push(site);
    return site;
  };
}

/** Reaches the site's database directly, to arrange what the API cannot, such as an earlier time. */
export const inDatabase = (site, action) =>
  withDatabase(readStorage(site.env), (database) => database.write(null, action));

export const idsOf = (records) => records.map(({ id }) => id);

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
