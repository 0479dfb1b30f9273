import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from './support/fixtures.js';

const PAST_THE_BACKOFF = { timeout: 40_000 };

test('"Not synced" clears with no tap once a stopped server is back', async ({
  site,
  handheld,
  picker,
  template,
}) => {
  await handheld.signIn(picker);
  const id = await handheld.startChecklist(template);
  await handheld.sees('Synced');
  await site.stop();
  await handheld.field('Battery charge').fill('64');
  await handheld.tap('Back');
  await handheld.sees('Offline · 1 draft saved on this device');
  await handheld.sees('Not synced');

  await site.start();
  await handheld.seesNo('Not synced', PAST_THE_BACKOFF);
  expect((await picker.get(`/runs/${id}`)).answers).toEqual({ charge: 64 });
});

test('after a restore, the device sends again the drafts and answers that the backup lacks', async ({
  site,
  handheld,
  picker,
  template,
}) => {
  const other = await site.template();
  await handheld.signIn(picker);
  await handheld.startChecklist(template);
  await handheld.field('Battery charge').fill('10');
  await handheld.sees('Synced');
  const restored = join(site.dataDir, 'restored');
  mkdirSync(restored);
  site.run('backup', join(restored, 'warehouse.db'));

  await handheld.field('Remarks').fill('After the backup');
  await handheld.tap('Back');
  await handheld.startChecklist(other);
  await handheld.field('Battery charge').fill('20');
  let caller = picker;
  const answers = async () =>
    (await caller.get('/runs')).items.map((run) => run.answers).sort((a, b) => a.charge - b.charge);
  const everything = [{ charge: 10, remarks: 'After the backup' }, { charge: 20 }];
  await expect.poll(answers).toEqual(everything);
  await handheld.sees('Synced');

  await site.stop();
  site.env.DATA_DIR = restored;
  await site.start();
  // A backup holds no sessions.
  caller = await site.signIn(picker.username);
  expect(await answers()).toEqual([{ charge: 10 }]);
  await handheld.tap('Back');
  await handheld.signIn(picker);
  await expect.poll(answers, PAST_THE_BACKOFF).toEqual(everything);
});
