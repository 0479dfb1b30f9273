import { expect, test } from './support/fixtures.js';
import { administratorOn } from './support/templateEditor.js';

test("the browser's Back and a reload both ask first, and a reload brings the edits back", async ({
  handheld,
  template,
}) => {
  const { page } = handheld;
  const admin = await administratorOn(handheld);
  await admin.editTemplate(template.name);
  await admin.editQuestion(1, { text: 'Do both brakes hold?' });

  await page.evaluate(() => window.history.back());
  await admin.tap('Keep editing');
  await expect(page).toHaveURL(/\/edit$/);

  const asked = [];
  page.on('dialog', (dialog) => {
    asked.push(dialog.type());
    return dialog.accept();
  });
  await page.reload();
  await admin.sees('1. Do both brakes hold?');
  expect(asked).toEqual(['beforeunload']);

  await admin.saveVersion(2);
  await page.reload();
  await admin.sees('Version 2 · 4 questions');
  expect(asked).toHaveLength(1);
});

test('the editor opens for the first time with no network, and saves once there is one', async ({
  site,
  handheld,
}) => {
  await handheld.signIn({ username: 'admin' });
  await handheld.installed();
  await handheld.goOffline();
  await site.stop();
  await handheld.page.reload();
  await handheld.tab('Templates').click();
  await handheld.tap('New template');
  await handheld.field('Template name').fill('Dock check');
  await handheld.tap('Add question');
  await expect(handheld.field('Wording')).toBeFocused();
  await handheld.page.keyboard.type('Is the dock clear?');
  await handheld.tap('Save');
  await handheld.tap('Save and activate');
  await handheld.sees('The server cannot be reached');

  await site.start();
  await handheld.goOnline();
  await handheld.button('Save and activate').dblclick();
  await handheld.sees('Version 1 · 1 question');
  expect((await site.admin.get('/templates')).items).toMatchObject([
    { questions: [{ text: 'Is the dock clear?' }] },
  ]);
});

test('among 200 questions, the one that is found, moved or faulty comes into view', async ({
  site,
  handheld,
}) => {
  const questions = Array.from({ length: 200 }, (_, index) => ({
    id: `bay${index + 1}`,
    text: `Is bay B${index + 1} clear${' of pallets and of wrapping'.repeat(index % 4)}?`,
    type: 'yesno',
  }));
  const template = await site.template({ questions });
  const admin = await administratorOn(handheld);
  const isAt = (number) => expect(admin.button(`Question ${number}`)).toBeInViewport({ ratio: 1 });
  async function find(typed, number) {
    await admin.tap('Find a question');
    await admin.box('Find a question').fill(typed);
    await admin.editQuestion(number);
    await isAt(number);
  }

  await admin.editTemplate(template.name);
  await find('b187', 187);
  await admin.tap('Move up');
  await isAt(186);
  await admin.box('Move to position').fill('40');
  await admin.tap('Move');
  await isAt(40);
  await admin.box('Wording').fill('');
  await find('200', 200);
  await admin.tap('Preview');
  await expect(admin.text(/^200\. /)).toBeInViewport();
  await admin.tap('Save');
  await isAt(40);
  await admin.box('Wording').fill('Is the yard clear?');
  await admin.saveVersion(2);

  const saved = await site.admin.get(`/templates/${template.id}/versions/2`);
  expect(saved.questions[39]).toMatchObject({ id: 'bay187', text: 'Is the yard clear?' });
});

test.describe('before the browser has stored the whole app', () => {
  test.use({ serviceWorkers: 'block' });

  test('a screen that cannot be fetched says so, and opens at a second try', async ({ handheld }) => {
    await handheld.page.addInitScript(() => (navigator.serviceWorker.register = () => new Promise(() => {})));
    await handheld.signIn({ username: 'admin' });
    await handheld.goOffline();
    await handheld.tab('Templates').click();
    await handheld.sees('This screen is not on the device yet');
    await handheld.goOnline();
    await handheld.tap('Try again');
    await handheld.sees('No templates yet');
  });
});
