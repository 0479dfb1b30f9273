import { test as base, expect } from '@playwright/test';
import { openSite } from '../../server/__tests__/support/liveSite.js';
import { handheldOn } from './handheld.js';

export { expect };

/** Each test has a real server of its own, and fails if a page throws or calls any other host. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  site: async ({}, provide) => {
    const site = await openSite();
    await provide(site);
    await site.close();
  },

  /** Makes a handheld of a page, or of a new device with storage of its own. */
  newHandheld: async ({ site, browser }, provide) => {
    const faults = [];
    const contexts = [];
    await provide(async (page, url = site.url) => {
      if (!page) contexts.push(await browser.newContext());
      page ??= await contexts.at(-1).newPage();
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on('request', (request) => {
        if (/^http/.test(request.url()) && !request.url().startsWith(url))
          faults.push(`Called ${request.url()}`);
      });
      return handheldOn(page, url);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  handheld: async ({ newHandheld, page }, provide) => provide(await newHandheld(page)),
  picker: async ({ site }, provide) => provide(await site.user('picker', { displayName: 'Picker One' })),
  template: async ({ site }, provide) => provide(await site.template({ name: 'Forklift check' })),
});
