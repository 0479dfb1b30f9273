import { expect, test as base } from './support/fixtures.js';

const test = base.extend({
  /** A complete draft, open on Review, with the review on the server. Gives a function that reads the run. */
  reviewed: async ({ handheld, picker, template }, provide) => {
    await handheld.signIn(picker);
    const id = await handheld.startChecklist(template);
    await handheld.fillComplete();
    await handheld.tap('Review');
    const onServer = async () => (await picker.send('GET', `/runs/${id}`)).body;
    await expect.poll(async () => (await onServer()).reviewedAt).toBeTruthy();
    await provide(onServer);
  },
});

async function changeCharge(handheld, text) {
  await handheld.field('Battery charge').fill(text);
  await handheld.sees('Not synced');
  await handheld.sees('Synced');
}

test('Acceptance check 9: Submit blocked', async ({ handheld, picker, template }) => {
  await handheld.signIn(picker);
  await handheld.startChecklist(template);
  await handheld.option('Do the brakes hold?', 'Yes').click();
  await handheld.field('Battery charge').fill('80');
  await handheld.tap('Review');

  await handheld.sees('1 missing');
  await expect(handheld.button('Submit')).toBeDisabled();
  const colourOf = (name) => handheld.button(name).evaluate((row) => getComputedStyle(row).backgroundColor);
  expect(await colourOf('3. Which truck? Required')).not.toBe(await colourOf('2. Battery charge 80'));

  await handheld.tap('3. Which truck? Required');
  await handheld.choose('Which truck?', 'FL-01');
  await handheld.tap('Back to Review');
  await expect(handheld.button('Submit')).toBeEnabled();
});

test('Acceptance check 10: Review reset', async ({ handheld, picker, reviewed }) => {
  await handheld.tap('Edit');
  await changeCharge(handheld, '75');
  await expect(handheld.button('Submit')).toHaveCount(0);
  const { id, reviewedAt } = await reviewed();
  expect(reviewedAt).toBeNull();
  expect(await picker.post(`/runs/${id}/submit`, {}, 422)).toMatchObject({ reviewed: false });

  await handheld.reviewAndSubmit();
  expect(await reviewed()).toMatchObject({ status: 'submitted', answers: { charge: 75 } });
});

test("the browser's history, a link and a restart all lead to a Review of the answers as they now stand", async ({
  handheld,
  reviewed,
}) => {
  const { page } = handheld;
  const link = page.url();
  await handheld.tap('Submit');
  await page.goBack();
  await changeCharge(handheld, '140');

  for (const arrive of [() => page.goForward(), () => page.goto(link), () => page.reload()]) {
    await arrive();
    await handheld.sees('140 · must be from 0 to 100');
    await expect(handheld.button('Submit')).toBeDisabled();
    await expect(handheld.button('Submit checklist')).toHaveCount(0);
  }

  await handheld.tap('Edit');
  await changeCharge(handheld, '40');
  await handheld.reviewAndSubmit();
  await page.goBack();
  await expect(handheld.button('Save draft')).toHaveCount(0);
  expect(await reviewed()).toMatchObject({ status: 'submitted', answers: { charge: 40 } });
});

test('an answer changed elsewhere during the confirmation is not submitted unread', async ({
  handheld,
  picker,
  reviewed,
}) => {
  await handheld.tap('Submit');
  const { id, answers, revision } = await reviewed();
  await picker.put(`/runs/${id}`, { answers: { ...answers, brakes: false }, revision });
  await handheld.tap('Submit checklist');

  await handheld.sees('Answers changed on another device');
  await expect(handheld.button('Submit')).toBeDisabled();
  expect(await reviewed()).toMatchObject({ status: 'draft' });

  await handheld.tap('Review again');
  await handheld.submit();
  await handheld.sees(/^Submitted \d/);
});

test('a fault far down a long checklist opens at its question', async ({ site, handheld, picker }) => {
  const ask = (number) => ({
    id: `q${number}`,
    text: `Bay ${number}.`,
    type: 'text',
    required: number === 150,
  });
  const template = await site.template({
    questions: Array.from({ length: 200 }, (_, index) => ask(index + 1)),
  });
  await handheld.signIn(picker);
  await handheld.startChecklist(template);
  await handheld.tap('Review');
  await handheld.tap('Go to question 150');
  await expect(handheld.field('Bay 150.')).toBeInViewport();
  await handheld.field('Bay 150.').fill('Clear');
  await handheld.tap('Back to Review');
  await handheld.sees('Nothing is missing');
});
