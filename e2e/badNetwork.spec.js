import { expectAccessible } from './support/accessibility.js';
import { expect, test as base } from './support/fixtures.js';
import { PORTAL_TROUBLES, openWifi } from './support/wifi.js';

const PAST_THE_BACKOFF = { timeout: 50_000 };

const test = base.extend({
  wifi: async ({ site }, provide) => {
    const wifi = await openWifi(site);
    await provide(wifi);
    wifi.close();
  },
  handheld: async ({ newHandheld, page, wifi }, provide) => provide(await newHandheld(page, wifi.url)),
});

for (const trouble of PORTAL_TROUBLES) {
  test(`a Wi-Fi login page that ${trouble} costs neither the session, the cache nor the draft`, async ({
    site,
    wifi,
    handheld,
    picker,
    template,
  }) => {
    await site.submitted(picker, template);
    await handheld.signIn(picker);
    await handheld.installed();
    await handheld.open('checklists?show=submitted');
    await handheld.sees('0 answered No');
    await handheld.tab('Drafts').click();
    const id = await handheld.startChecklist(template);
    await handheld.sees('Synced');

    wifi.trouble = trouble;
    await handheld.field('Battery charge').fill('64');
    await handheld.tap('Save draft');
    await handheld.sees('Saved on this device. Not synced yet.', { timeout: 25_000 });
    await handheld.page.reload();
    await handheld.sees('Not synced');
    await expect(handheld.field('Battery charge')).toHaveValue('64');
    await handheld.open('checklists?show=submitted');
    await handheld.sees('0 answered No');

    wifi.trouble = null;
    await expect
      .poll(async () => (await picker.get(`/runs/${id}`)).answers, PAST_THE_BACKOFF)
      .toEqual({ charge: 64 });
  });
}

test('lost replies to the create and to Submit leave one run, and the user on its record', async ({
  wifi,
  handheld,
  picker,
  template,
}) => {
  await handheld.signIn(picker);
  wifi.loseReplyTo(/^POST \/runs$/);
  await handheld.startChecklist(template);
  await expect.poll(async () => (await picker.get('/runs')).items).toHaveLength(1);
  await handheld.fillComplete();
  wifi.dead = false;
  await handheld.sees('Synced', PAST_THE_BACKOFF);

  wifi.loseReplyTo(/submit$/);
  await handheld.tap('Review');
  await handheld.submit();
  await handheld.sees('No reply to Submit yet');
  await expectAccessible(handheld.page, 'no-reply');
  wifi.dead = false;
  await handheld.sees(/^Submitted \d/, PAST_THE_BACKOFF);
  expect((await picker.get('/runs')).items).toMatchObject([{ status: 'submitted', answers: { charge: 80 } }]);
});

test('an edit made after a Submit whose reply was lost is shown as not sent, and can start a new draft', async ({
  wifi,
  handheld,
  picker,
  template,
}) => {
  await handheld.signIn(picker);
  await handheld.startChecklist(template);
  await handheld.fillComplete();
  wifi.loseReplyTo(/submit$/);
  await handheld.tap('Review');
  await handheld.submit();
  await handheld.sees('No reply to Submit yet');
  await handheld.tap('Edit');
  await handheld.field('Remarks').fill('Horn is faint');
  wifi.dead = false;

  await handheld.sees('This checklist was already submitted', PAST_THE_BACKOFF);
  await handheld.sees('1 answer not sent');
  await handheld.sees('Horn is faint');
  await expectAccessible(handheld.page, 'overtaken');
  await handheld.tap('Start a new draft from this');
  await handheld.sees('Synced');

  const [draft, record] = (await picker.get('/runs')).items;
  expect(draft).toMatchObject({ status: 'draft', answers: { charge: 80, remarks: 'Horn is faint' } });
  expect([record.status, record.answers.remarks]).toEqual(['submitted', undefined]);
});
