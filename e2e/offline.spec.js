import { expect, test } from './support/fixtures.js';

const DAY_MS = 86_400_000;
const answersOf = (picker) => async () => (await picker.get('/runs')).items.map((run) => run.answers);

test('Acceptance check 11: Offline draft', async ({ handheld, picker, template }) => {
  await handheld.signIn(picker);
  await handheld.startChecklist(template);
  await handheld.sees('Synced');
  await handheld.goOffline();
  await handheld.field('Battery charge').fill('64');
  await handheld.tap('Save draft');
  await handheld.sees('Saved on this device. Not synced yet.');
  await handheld.sees('Not synced');
  expect(await answersOf(picker)()).toEqual([{}]);

  await handheld.goOnline();
  await handheld.sees('Synced');
  expect(await answersOf(picker)()).toEqual([{ charge: 64 }]);
});

test('the network coming back sends at once, with no wait for the back-off', async ({
  handheld,
  picker,
  template,
}) => {
  await handheld.page.clock.install();
  await handheld.signIn(picker);
  await handheld.startChecklist(template);
  await handheld.goOffline();
  await handheld.field('Battery charge').fill('64');
  await handheld.tap('Save draft');
  await handheld.sees('Saved on this device. Not synced yet.');
  await handheld.page.clock.pauseAt(Date.now() + 60_000);
  await handheld.goOnline();
  await expect.poll(answersOf(picker)).toEqual([{ charge: 64 }]);
});

test('the app reopens with no network, where a checklist can be started and reviewed but not submitted', async ({
  handheld,
  picker,
  template,
}) => {
  await handheld.signIn(picker);
  await handheld.tab('Checklists').click();
  await handheld.sees('No drafts');
  await handheld.installed();
  await handheld.goOffline();
  await handheld.page.reload();

  await handheld.startChecklist(template);
  await handheld.fillComplete();
  await handheld.tap('Review');
  await expect(handheld.button('Connect to submit')).toBeDisabled();
  await handheld.open('checklists');
  await handheld.sees('Offline · 1 draft saved on this device');

  await handheld.goOnline();
  await handheld.sees('Ready to submit', { timeout: 40_000 });
  expect((await picker.get('/runs')).items).toMatchObject([
    { status: 'draft', reviewedAt: expect.any(String) },
  ]);
});

test('text survives the app being killed with the cursor still in the field', async ({
  context,
  newHandheld,
  handheld,
  picker,
  template,
}) => {
  await handheld.signIn(picker);
  await handheld.startChecklist(template);
  await handheld.installed();
  await handheld.goOffline();
  const devtools = await context.newCDPSession(handheld.page);
  await handheld.field('Remarks').pressSequentially('Left mirror is loo');
  await Promise.any([handheld.page.waitForEvent('crash'), devtools.send('Page.crash')]);
  await handheld.page.close();

  const reopened = await newHandheld(await context.newPage());
  await reopened.open();
  await reopened.openDraft(template);
  await expect(reopened.field('Remarks')).toHaveValue('Left mirror is loo');
});

test('a clock that is two days fast and then set back changes neither the order of edits nor the times', async ({
  handheld,
  picker,
  template,
}) => {
  const began = Date.now();
  await handheld.page.clock.setSystemTime(began + 2 * DAY_MS);
  await handheld.signIn(picker);
  const id = await handheld.startChecklist(template);
  await handheld.fillComplete();
  await handheld.sees('Synced');
  await handheld.page.reload();
  await handheld.sees('3 of 4 answered');

  await handheld.page.clock.setSystemTime(began - DAY_MS);
  await handheld.field('Battery charge').fill('55');
  await handheld.reviewAndSubmit();
  const run = await picker.get(`/runs/${id}`);
  expect(run.answers.charge).toBe(55);
  for (const time of [run.reviewedAt, run.submittedAt].map(Date.parse)) {
    expect(time).toBeGreaterThan(began);
    expect(time).toBeLessThanOrEqual(Date.now());
  }
});

test('full storage costs the read cache first, then shows a lasting warning and never "Saved"', async ({
  handheld,
  picker,
  template,
}) => {
  const { page } = handheld;
  const cached = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('cache/')));
  const fillStorage = () =>
    page.evaluate(() => {
      for (let size = 2 ** 23; size >= 1; size /= 2) {
        try {
          localStorage.setItem('ballast', (localStorage.getItem('ballast') ?? '') + 'x'.repeat(size));
        } catch {
          // Too much: try half of it.
        }
      }
    });
  await handheld.signIn(picker);
  await handheld.startChecklist(template);
  await handheld.sees('Synced');
  await handheld.goOffline();
  expect(await cached()).not.toEqual([]);

  await fillStorage();
  await handheld.field('Remarks').fill('Short');
  await expect.poll(cached).toEqual([]);
  await handheld.seesNo('Not saved on this device');

  await fillStorage();
  await handheld.field('Remarks').fill('Long. '.repeat(80));
  await handheld.sees('Not saved on this device');
  await handheld.tap('Save draft');
  await handheld.sees('Not saved, and not synced');
  await handheld.tap('Back');
  await handheld.sees('Not saved on this device');
  await handheld.sees('Offline · 1 draft not sent');

  await page.evaluate(() => localStorage.removeItem('ballast'));
  await handheld.seesNo('Not saved on this device', { timeout: 40_000 });
  expect(await page.evaluate(() => Object.values(localStorage).join())).toContain('Long. Long.');
});
