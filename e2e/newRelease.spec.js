import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../scripts/freshness.js';
import { writeServiceWorker } from '../scripts/serviceWorker.js';
import { expect, test } from './support/fixtures.js';

/** Serves a copy of the web build whose page carries this release's name. */
async function release(site, name) {
  const folder = join(site.dataDir, name);
  cpSync(join(ROOT, 'app/dist'), folder, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('<html', `<html data-release="${name}"`));
  await writeServiceWorker(folder);
  await site.stop();
  await site.start([process.execPath, join(ROOT, 'server/__tests__/support/serveBuild.js'), folder]);
}

test('a new release waits for a tap, keeps unsent work, and caches no reply of the API', async ({
  site,
  handheld,
  picker,
  template,
}) => {
  const { page } = handheld;
  const expectRelease = (name) => expect(page.locator('html')).toHaveAttribute('data-release', name);
  await release(site, 'first');
  await handheld.signIn(picker);
  await handheld.installed();
  const id = await handheld.startChecklist(template);
  await handheld.sees('Synced');

  await release(site, 'second');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(handheld.button('Update the app')).toBeVisible();
  await site.stop();
  await handheld.field('Remarks').fill('Typed on the old release');
  await expectRelease('first');
  await handheld.tap('Update the app');
  await expectRelease('second');
  await expect(handheld.field('Remarks')).toHaveValue('Typed on the old release');

  await site.start();
  await handheld.sees('Synced', { timeout: 40_000 });
  expect((await picker.get(`/runs/${id}`)).answers).toEqual({ remarks: 'Typed on the old release' });
  const cached = await page.evaluate(async () => {
    const lists = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return lists.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cached).toContain('/app/index.html');
  expect(cached.filter((path) => !path.startsWith('/app/'))).toEqual([]);
});
