import { screen } from '@testing-library/react-native';
import Words from '../../components/common/Words';
import { choose, tap, type } from '../../test-utils/renderApp';
import { sampleSite } from '../../test-utils/samples';
import {
  addQuestion,
  editSampleTemplate,
  expectTexts,
  openQuestion,
  openTemplates,
  reword,
  saveWith,
} from '../../test-utils/templateEditor';

// All text is drawn by Words, so its calls show what a keystroke draws again.
jest.mock('../../components/common/Words', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../components/common/Words').default),
}));

let site;
beforeEach(() => {
  site = sampleSite();
  Words.mockClear();
});

const stored = (name = 'Forklift check') =>
  site.admin.listTemplates().items.find((listed) => listed.name === name);
const storedIds = () => stored().questions.map(({ id }) => id);

test('a template of all four types is stored tidy, with limits typed as answers are', async () => {
  await openTemplates(site);
  await tap('New template');
  await type('Template name', ' <b>Cold</b> round ');
  await addQuestion('Doors shut?');
  await addQuestion('Freezer', 'Number');
  await type('Min', '18');
  await tap('Plus or minus: Min');
  await type('Max', ' 2,5');
  await addQuestion('Which store?', 'Choice');
  await type('Options', 'North \n\nSouth, upper\nNorth\n');
  await addQuestion('Remarks', 'Text');
  await tap('Optional', 'radio');
  await saveWith('Save as inactive');

  expect(stored('<b>Cold</b> round')).toMatchObject({
    version: 1,
    active: false,
    questions: [
      { text: 'Doors shut?', type: 'yesno', required: true },
      { type: 'number', min: -18, max: 2.5 },
      { type: 'choice', options: ['North', 'South, upper'] },
      { type: 'text', required: false },
    ],
  });
  expectTexts('<b>Cold</b> round', 'Inactive');
  expect(screen.queryByText(/^Unsaved edits/)).toBeNull();
});

test('Save opens the first faulty question with the error beside its field, and sends nothing', async () => {
  await editSampleTemplate(site);
  await openQuestion(2);
  await type('Max', '1,250');
  await openQuestion(3);
  await type('Options', 'FL-01');
  await tap('Save');
  expectTexts('2 questions need fixing', 'Write 1250 or 1.25');
  await type('Max', '-1');
  expectTexts('Max is below min');
  await type('Max', '');
  await tap('Save');
  expectTexts('1 question needs fixing', 'Give at least two different options');
  expect(site.calls).not.toContain('updateTemplate');
});

test('ids survive rewording and reordering, and the changes are told before the version is made', async () => {
  await editSampleTemplate(site);
  await reword(1, 'Do both brakes hold?');
  await tap('Move down');
  await tap('Add below');
  await type('Wording', 'Does the horn work?');
  await openQuestion(5);
  await tap('Remove question');
  await openQuestion(4);
  await type('Options', 'FL-02\nFL-03');
  await tap('Save');
  expectTexts('This makes version 2', /^Open drafts .* keep their own version/, 'Questions in a new order');
  expectTexts(
    '1 added',
    '1 removed',
    '2 changed',
    'Was “Do the brakes hold?”',
    'Adds “FL-03” · drops “FL-01”',
  );
  expect(stored().version).toBe(1);

  await tap('Save version 2');
  expect(storedIds()).toEqual(['charge', 'brakes', expect.stringMatching(/^q/), 'truck']);
  expectTexts('Version 2 · 4 questions');
});

test('edits that cancel out, an undone removal among them, make no version', async () => {
  await editSampleTemplate(site);
  await reword(2, ' Battery charge ');
  await type('Max', '100,0');
  await choose('Answer type', 'Text');
  await choose('Answer type', 'Number');
  await tap('Remove question');
  await openQuestion(2);
  await tap('Undo');
  await tap('Save');
  expectTexts('No changes. It stays version 1.', 'Version 1 · 4 questions');
  expect(site.calls).not.toContain('updateTemplate');
});

test('the preview judges trial answers by the unsaved limits, and Back returns to the form', async () => {
  await editSampleTemplate(site);
  await openQuestion(2);
  await type('Max', '50');
  await tap('Preview');
  await type('Battery charge (required)', '80');
  expectTexts('Must be from 0 to 50');
  await tap('Back');
  expect(screen.getByLabelText('Max')).toHaveDisplayValue('50');
  expect(screen.queryByText('Leave without saving?')).toBeNull();
});

test('a double tap on Add question adds one', async () => {
  await openTemplates(site);
  await tap('New template');
  await tap('Add question');
  await tap('Add question');
  expectTexts('1 question', 'Question 1');
});

test('a name that another template has is pointed out', async () => {
  await openTemplates(site);
  await tap('New template');
  await type('Template name', 'FORKLIFT check ');
  await addQuestion('Doors shut?');
  await tap('Save');
  expectTexts('Another template has this name');
});

test('deactivating and activating make no version, and a failure is shown', async () => {
  await openTemplates(site);
  await tap('Deactivate: Forklift check');
  site.down = true;
  await tap('Deactivate template');
  expectTexts('The server cannot be reached');
  site.down = false;
  await tap('Deactivate template');
  expect(stored()).toMatchObject({ active: false, version: 1 });
  await tap('Activate: Forklift check');
  await tap('Activate template');
  expect(stored()).toMatchObject({ active: true, version: 1 });
});

test('an earlier version is read under its own name and wording', async () => {
  const questions = [{ ...site.template.questions[0], text: 'Do both brakes hold?' }];
  site.admin.updateTemplate(site.template.id, { name: 'Truck check', questions, version: 1 });
  await openTemplates(site);
  await tap('Versions: Truck check');
  expectTexts('1. Do both brakes hold?', '3 removed', 'Was “Forklift check”');
  await choose('Version', 'Version 1');
  expectTexts('Forklift check', '1. Do the brakes hold?', 'Number · from 0 to 100 · required', /FL-02/);
});

describe('with 200 questions', () => {
  beforeEach(async () => {
    site = sampleSite(
      Array.from({ length: 200 }, (_, index) => ({
        id: `bay${index + 1}`,
        text: `Is bay B${index + 1} clear?`,
        type: 'yesno',
      })),
    );
    await editSampleTemplate(site);
  });

  test('a keystroke draws its own question again, and nothing else', async () => {
    await reword(2, 'Is it');
    Words.mockClear();
    await type('Wording', 'Is it?');
    const drawn = Words.mock.calls.map(([{ children }]) => children).join('\n');
    expect(drawn).toContain('Question 2');
    expect(drawn).not.toMatch(/Is bay|Template name|Edit template/);
  });

  test('a question is found by its number and moved any distance', async () => {
    await tap('Find a question');
    await type('Find a question', 'b187');
    expectTexts('187. Is bay B187 clear?');
    await type('Find a question', ' 3');
    await openQuestion(3);
    await type('Move to position', '201');
    await tap('Move');
    expectTexts('Enter a whole number from 1 to 200');
    await type('Move to position', '150');
    await tap('Move');
    await saveWith('Save version 2');
    expect(storedIds().slice(148, 151)).toEqual(['bay150', 'bay3', 'bay151']);
  });

  test('one more is refused at once', async () => {
    await tap('Add question');
    expectTexts('A template holds 200 questions at most', 'Version 1');
  });
});
