import { expect, test } from './support/fixtures.js';

const textQuestions = (count) =>
  Array.from({ length: count }, (_, index) => ({
    id: `q${index + 1}`,
    text: `Bay ${index + 1}.`,
    type: 'text',
  }));

test('a picker fills, reviews and submits a checklist, and the server holds the record', async ({
  handheld,
  picker,
  template,
}) => {
  await handheld.signIn(picker);
  const id = await handheld.startChecklist(template);
  await handheld.option('Do the brakes hold?', 'No').click();
  await handheld.field('Battery charge').pressSequentially('72,5');
  await handheld.choose('Which truck?', 'FL-02');
  await handheld.field('Remarks').fill("<b>x</b> '; --");
  await handheld.reviewAndSubmit();

  await handheld.sees("<b>x</b> '; --");
  await handheld.sees(/^By Picker One · reviewed \d/);
  expect(await picker.get(`/runs/${id}`)).toMatchObject({
    status: 'submitted',
    answers: { brakes: false, charge: 72.5, truck: 'FL-02', remarks: "<b>x</b> '; --" },
  });

  await handheld.page.reload();
  await handheld.tap('Done');
  await handheld.tab('Checklists').click();
  await handheld.sees('No drafts');
});

test('Acceptance check 8: Resume a draft', async ({ context, newHandheld, handheld, picker, template }) => {
  await handheld.signIn(picker);
  await handheld.startChecklist(template);
  await handheld.option('Do the brakes hold?', 'Yes').click();
  await handheld.field('Battery charge').fill('80');
  await handheld.tap('Save draft');
  await handheld.sees('Draft synced');
  await handheld.page.close();

  const reopened = await newHandheld(await context.newPage());
  await reopened.open();
  await reopened.openDraft(template);
  await reopened.sees('2 of 4 answered');
  await expect(reopened.option('Do the brakes hold?', 'Yes')).toBeChecked();
  await expect(reopened.field('Battery charge')).toHaveValue('80');
});

test('double taps make one draft and one submission', async ({ handheld, picker, template }) => {
  const submits = [];
  handheld.page.on('request', (call) => call.url().endsWith('/submit') && submits.push(call));
  await handheld.signIn(picker);
  await handheld.tab('Checklists').click();
  await handheld.button('New checklist').dblclick();
  await handheld.text(template.name).dblclick();
  await handheld.sees('0 of 4 answered');
  await handheld.fillComplete();
  await handheld.button('Review').dblclick();
  await handheld.sees('Nothing is missing');
  await expect(handheld.button('Submit checklist')).toHaveCount(0);
  await handheld.tap('Submit');
  await handheld.button('Submit checklist').dblclick();
  await handheld.sees(/^Submitted \d/);

  expect((await picker.get('/runs')).items).toMatchObject([{ status: 'submitted' }]);
  expect(submits).toHaveLength(1);
});

test('a correction made so quickly that it counts as a double tap is still an answer', async ({
  handheld,
  picker,
  template,
}) => {
  await handheld.signIn(picker);
  await handheld.startChecklist(template);
  await handheld.option('Do the brakes hold?', 'Yes').click();
  await handheld.option('Do the brakes hold?', 'No').hover();
  await handheld.page.mouse.down({ clickCount: 2 });
  await handheld.page.mouse.up({ clickCount: 2 });
  await expect(handheld.option('Do the brakes hold?', 'No')).toBeChecked();
});

test('typing carries on after the ± key', async ({ site, handheld, picker }) => {
  const template = await site.template({ questions: [{ id: 'cold', text: 'Freezer', type: 'number' }] });
  await handheld.signIn(picker);
  const id = await handheld.startChecklist(template);
  await handheld.button(/^Plus or minus/).tap();
  await handheld.page.keyboard.type('18,5');
  await handheld.sees('Synced');
  expect((await picker.get(`/runs/${id}`)).answers).toEqual({ cold: -18.5 });
});

test('the last of 24 questions and Review can be reached in the room that a keyboard leaves', async ({
  site,
  handheld,
  picker,
}) => {
  const template = await site.template({ questions: textQuestions(24) });
  await handheld.signIn(picker);
  await handheld.startChecklist(template);
  await handheld.page.setViewportSize({ width: 360, height: 340 });
  const last = handheld.field('Bay 24.');
  await handheld.scrollTo(last);
  await last.fill('Clear');
  await expect(last).toBeInViewport({ ratio: 0.9 });
  await expect(handheld.button('Review')).toBeInViewport({ ratio: 1 });
  await handheld.tap('Review');
  await handheld.sees('Nothing is missing');
});

test('in 200 questions, text stays with the question that it was typed for', async ({
  site,
  handheld,
  picker,
}) => {
  const template = await site.template({ questions: textQuestions(200) });
  await handheld.signIn(picker);
  const id = await handheld.startChecklist(template);
  const typed = {};
  for (const number of [1, 40, 41, 120, 200]) {
    const field = handheld.field(`Bay ${number}.`);
    await handheld.scrollTo(field);
    await expect(field).toHaveValue('');
    await field.pressSequentially((typed[`q${number}`] = `note ${number}`));
  }
  await expect.poll(async () => (await picker.get(`/runs/${id}`)).answers).toEqual(typed);
  const drawn = await handheld.page
    .getByRole('textbox')
    .evaluateAll((boxes) => boxes.map((box) => box.value));
  expect(drawn.filter(Boolean)).toEqual(['note 200']);
  expect(drawn.length).toBeLessThan(40);
});

test("a handheld's Tab key walks the questions in order", async ({ site, handheld, picker }) => {
  const template = await site.template({ questions: textQuestions(40) });
  await handheld.signIn(picker);
  await handheld.startChecklist(template);
  await handheld.field('Bay 1.').focus();
  for (let number = 2; number <= 40; number += 1) {
    await expect(handheld.field(`Bay ${number}.`)).toBeAttached();
    await handheld.page.keyboard.press('Tab');
    await expect(handheld.field(`Bay ${number}.`)).toBeFocused();
  }
});
