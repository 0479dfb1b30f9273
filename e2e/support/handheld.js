import { expect } from '@playwright/test';
import { PASSWORD } from '../../server/__tests__/support/liveSite.js';

const named = (name) => ({ name, exact: typeof name === 'string' });

/** What a user does with the web build on one page. Screens under the top one stay mounted, but hidden. */
export function handheldOn(page, url) {
  const button = (name) => page.getByRole('button', named(name));
  const tab = (name) => page.getByRole('tab', named(name));
  const text = (words) =>
    page.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });
  const field = (name) => page.getByRole('textbox', { name });

  const handheld = {
    page,
    button,
    tab,
    text,
    field,
    open: (path = '') => page.goto(`${url}/app/${path}`),
    tap: (name) => button(name).click(),
    sees: (words, options) => expect(text(words).first()).toBeVisible(options),
    seesNo: (words, options) => expect(text(words)).toHaveCount(0, options),
    choose: (name, label) => page.getByRole('combobox', { name }).selectOption({ label }),
    option: (name, label) => page.getByRole('radiogroup', { name }).getByRole('radio', named(label)),
    goOffline: () => page.context().setOffline(true),
    goOnline: () => page.context().setOffline(false),

    /**
     * Resolves once the app could be reopened with no network. Wait for it before loading a second page: one
     * that is still loading when the service worker starts never comes under it.
     */
    installed: () => page.waitForFunction(() => navigator.serviceWorker.controller),

    async enterCredentials(username, password = PASSWORD) {
      if (!page.url().startsWith(url)) await handheld.open();
      await field('Username').fill(username);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await handheld.tap('Sign in');
    },

    async signIn({ username }, password) {
      await handheld.enterCredentials(username, password);
      await expect(tab('Home')).toBeVisible();
    },

    /** Starts a checklist from a tab, and gives its id. */
    async startChecklist({ name }) {
      await tab('Checklists').click();
      await handheld.tap('New checklist');
      await text(name).click();
      await expect(button('Save draft')).toBeVisible();
      return new URL(page.url()).pathname.split('/').pop();
    },

    async openDraft({ name }) {
      await tab('Checklists').click();
      await text(name).first().click();
    },

    /** Answers the sample template's required questions. */
    async fillComplete() {
      await handheld.option('Do the brakes hold?', 'Yes').click();
      await field('Battery charge').fill('80');
      await handheld.choose('Which truck?', 'FL-01');
    },

    async submit() {
      await handheld.tap('Submit');
      await handheld.tap('Submit checklist');
    },

    async reviewAndSubmit() {
      await handheld.tap('Review');
      await handheld.submit();
      await handheld.sees(/^Submitted \d/);
    },

    /** Scrolls the top screen's list until the locator is drawn, then into view. */
    async scrollTo(locator) {
      await page.mouse.move(8, page.viewportSize().height / 2);
      await expect(async () => {
        if ((await locator.count()) === 0) await page.mouse.wheel(0, 700);
        await locator.scrollIntoViewIfNeeded({ timeout: 200 });
      }).toPass({ intervals: [0], timeout: 60_000 });
    },
  };
  return handheld;
}
