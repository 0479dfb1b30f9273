import { expect, test } from './support/fixtures.js';

test('the web build has a title, a language and a manifest whose icons exist', async ({ handheld }) => {
  const { page } = handheld;
  await handheld.open('drafts/deep-link');
  await expect(page).toHaveTitle('Warehouse Picking');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');

  const devTools = await page.context().newCDPSession(page);
  const { errors, manifest } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const icons = await Promise.all(manifest.icons.map(({ url }) => page.request.get(url)));
  expect(icons.map((icon) => icon.headers()['content-type'])).toEqual(['image/png', 'image/png']);
});
