import { screen } from '@testing-library/react-native';
import { pass, renderApp, tap, type } from '../../test-utils/renderApp';
import { sampleSite } from '../../test-utils/samples';
import {
  addQuestion,
  editSampleTemplate,
  expectTexts,
  openTemplates,
  reword,
  saveWith,
} from '../../test-utils/templateEditor';

let site;
beforeEach(() => {
  site = sampleSite();
});

const stored = () => site.admin.listTemplates().items;
const storedTexts = () => stored()[0].questions.map(({ text }) => text);

function rewordElsewhere(texts) {
  const [template] = stored();
  const questions = template.questions.map((question) => ({
    ...question,
    text: texts[question.id] ?? question.text,
  }));
  site.admin.updateTemplate(template.id, { ...template, questions });
}

test('going back asks first, and only Discard changes forgets the edits', async () => {
  await editSampleTemplate(site);
  await reword(1, 'Mine');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Wording')).toHaveDisplayValue('Mine');
  await tap('Back');
  await tap('Discard changes');
  expect(screen.queryByText(/^Unsaved edits/)).toBeNull();
  await tap(/^Forklift check/);
  expectTexts('1. Do the brakes hold?');
});

test('a failed connection is told, nothing is sent without a tap, and the same tap then saves', async () => {
  await editSampleTemplate(site);
  await reword(1, 'Mine');
  site.down = true;
  await saveWith('Save version 2');
  expectTexts('The server cannot be reached', /^Your edits are kept/);
  site.down = false;
  await pass(30_000);
  expect(stored()[0].version).toBe(1);
  await tap('Save version 2');
  expect(storedTexts()[0]).toBe('Mine');
});

test("when another administrator saved first, both people's edits reach the next version", async () => {
  await editSampleTemplate(site);
  await reword(1, 'My brakes');
  await tap('Save');
  rewordElsewhere({ brakes: 'Their brakes', remarks: 'Their remarks' });
  await tap('Save version 2');
  expectTexts('Another administrator saved version 2 first', /You both changed “My brakes”/, '2 changed');
  await tap('Save');
  expectTexts('Was “Their brakes”');
  await tap('Save version 3');
  expect(storedTexts()).toEqual(['My brakes', 'Battery charge', 'Which truck?', 'Their remarks']);
});

test('an editor opened from an old list moves to the newest version without a word', async () => {
  await openTemplates(site);
  rewordElsewhere({ brakes: 'Their brakes' });
  site.delay = 1000;
  await tap(/^Forklift check/);
  await pass(2000);
  expectTexts('Version 2', '1. Their brakes');
  expect(screen.queryByText(/^Another administrator/)).toBeNull();
});

describe('after a lost reply to a create', () => {
  beforeEach(async () => {
    await openTemplates(site);
    await tap('New template');
    await type('Template name', 'Dock check');
    await addQuestion('Doors shut?');
    site.loseNextReply('createTemplate');
    await saveWith('Save and activate');
  });

  test('trying again makes no second template', async () => {
    await tap('Save and activate');
    expectTexts('Saved as version 1');
    expect(stored().map(({ name }) => name)).toEqual(['Dock check', 'Forklift check']);
  });

  test('later edits become version 2 of the template that did arrive', async () => {
    site.down = true;
    await tap('Keep editing');
    await tap('Remove question');
    await addQuestion('Lights off?');
    site.down = false;
    await tap('Save');
    expectTexts('Your save did arrive, as version 1');
    await saveWith('Save version 2');
    expect(stored()).toHaveLength(2);
    expect(storedTexts()).toEqual(['Lights off?']);
  });
});

test('edits outlive the session and the app, for their author alone', async () => {
  const { storage } = await editSampleTemplate(site);
  await reword(1, 'Mine');
  site.expireSessions();
  await tap('Save');
  expectTexts('Your session has ended. Sign in again.');
  screen.unmount();

  site.admin = site.addUser('second', 'admin');
  await renderApp(site, 'second', storage);
  await tap('Templates', 'tab');
  expectTexts('Forklift check');
  expect(screen.queryByText(/^Unsaved edits/)).toBeNull();
  screen.unmount();

  await openTemplates(site, storage);
  await tap('Continue editing');
  expectTexts('Your unsaved edits are back');
  await saveWith('Save version 2');
  expect(storedTexts()[0]).toBe('Mine');
  expect(screen.queryByText(/^Unsaved edits/)).toBeNull();
});

test('a server restored to an earlier version gets all that the editor shows', async () => {
  const { templates, versions } = site.backup();
  rewordElsewhere({ remarks: 'Lost in the restore' });
  await editSampleTemplate(site);
  await reword(1, 'Mine');
  site.restore({ ...site.backup(), templates, versions });
  await saveWith('Save version 3');
  expectTexts('The server has gone back to version 1');
  await saveWith('Save version 2');
  expect(storedTexts()).toEqual(['Mine', 'Battery charge', 'Which truck?', 'Lost in the restore']);
});

test('a template that a restored server never had can be saved as a new one', async () => {
  await editSampleTemplate(site);
  await reword(1, 'Mine');
  site.restore({ ...site.backup(), templates: {}, versions: {} });
  await saveWith('Save version 2');
  expectTexts('The server no longer has this template');
  await saveWith('Save and activate');
  expect(storedTexts()[0]).toBe('Mine');
});
