import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

test("a second user neither sees nor sends the first one's offline work", async ({
  site,
  handheld,
  picker,
  template,
}) => {
  const [colleague, supervisor] = [await site.user('picker'), await site.user('supervisor')];
  await handheld.signIn(picker);
  await handheld.tab('Checklists').click();
  await handheld.sees('No drafts');
  await handheld.installed();
  await handheld.goOffline();
  const id = await handheld.startChecklist(template);
  await handheld.field('Remarks').fill('Mine alone');
  await handheld.tap('Back');
  await handheld.tab('Profile').click();
  await handheld.tap('Sign out');
  await handheld.sees(/^Not sent yet: 1 draft\./);
  await handheld.tap('Sign out now');

  await handheld.goOnline();
  await handheld.signIn(colleague);
  await handheld.tab('Checklists').click();
  await handheld.sees('No drafts');
  await handheld.open(`drafts/${id}`);
  await handheld.sees('Not found');
  await handheld.open('profile');
  await handheld.tap('Sign out');
  expect((await supervisor.get('/runs')).items).toEqual([]);

  await handheld.signIn(picker);
  await expect
    .poll(async () => (await supervisor.get('/runs')).items)
    .toMatchObject([{ userId: picker.id, answers: { remarks: 'Mine alone' } }]);
});

test('two devices merge different questions, clear the review, and offer a choice on a clash', async ({
  newHandheld,
  handheld: first,
  picker,
  template,
}) => {
  await first.signIn(picker);
  const id = await first.startChecklist(template);
  await first.sees('Synced');
  await first.goOffline();
  await first.option('Do the brakes hold?', 'Yes').click();
  await first.field('Battery charge').fill('18');
  await first.tap('Review');

  const second = await newHandheld();
  await second.signIn(picker);
  await second.openDraft(template);
  await second.choose('Which truck?', 'FL-02');
  await second.field('Battery charge').fill('21');
  await second.tap('Review');
  await expect.poll(async () => (await picker.get(`/runs/${id}`)).reviewedAt).toBeTruthy();

  await first.goOnline();
  await first.sees('Two devices disagree');
  await first.tap('Choose now');
  await first.sees('1 answer was added. 1 needs your choice.');
  await expect(first.option('Battery charge', '21, Other device')).toBeVisible();
  await expectAccessible(first.page, 'clash');
  await first.option('Battery charge', '18, This device').click();
  await first.sees('Synced');
  expect(await picker.get(`/runs/${id}`)).toMatchObject({
    answers: { brakes: true, charge: 18, truck: 'FL-02' },
    reviewedAt: null,
  });
});

test('one tab works at a time, and the one that takes over has the unsent answers', async ({
  context,
  newHandheld,
  handheld: first,
  picker,
  template,
}) => {
  await first.signIn(picker);
  const id = await first.startChecklist(template);
  await first.installed();
  await first.goOffline();

  const second = await newHandheld(await context.newPage());
  await second.open(`drafts/${id}`);
  await second.sees('Open in another tab');
  await expectAccessible(second.page, 'other-tab');
  await first.field('Remarks').fill('From the first tab');
  await second.tap('Use here');
  await first.sees('Open in another tab');
  await expect(second.field('Remarks')).toHaveValue('From the first tab');

  await second.field('Battery charge').fill('33');
  await second.page.close();
  await first.goOnline();
  await expect
    .poll(async () => (await picker.get('/runs')).items[0]?.answers, { timeout: 40_000 })
    .toEqual({ remarks: 'From the first tab', charge: 33 });
});
