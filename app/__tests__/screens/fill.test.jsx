import { fireEvent, screen } from '@testing-library/react-native';
import { CHARGE, fillComplete, runsOn, startChecklist, submit } from '../../test-utils/checklistSteps';
import { choose, pass, renderApp, tap, type } from '../../test-utils/renderApp';
import { sampleSite } from '../../test-utils/samples';

const READING = { id: 'reading', text: 'Freezer', type: 'number', min: -30, max: 2000 };
const shown = (label) => screen.getByLabelText(label).props.value;

async function stored(site) {
  await pass(1000);
  return runsOn(site)[0].answers;
}

test('nothing is preselected, and 0 and No count as answers', async () => {
  const site = sampleSite();
  await startChecklist(site);
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(screen.getByText('From 0 to 100')).toBeOnTheScreen();
  await tap('No', 'radio');
  await type(CHARGE, '0');
  await choose('Which truck? (required)', 'FL-02');
  expect(screen.getByText('3 of 4 answered')).toBeOnTheScreen();

  await tap('Review');
  expect(screen.getByLabelText('1. Do the brakes hold? No')).toBeOnTheScreen();
  expect(screen.getByLabelText('2. Battery charge 0')).toBeOnTheScreen();
  await submit();
  expect(runsOn(site)).toMatchObject([{ status: 'submitted', answers: { brakes: false, charge: 0 } }]);
});

test('numbers are read as people type them, and the text is never rewritten', async () => {
  const site = sampleSite([READING]);
  await startChecklist(site);
  for (const [text, reading] of Object.entries({
    '3,5': 3.5,
    '.5': 0.5,
    ' 3.5 ': 3.5,
    '+4': 4,
    '−18': -18,
  })) {
    await type('Freezer', text);
    expect(await stored(site)).toEqual({ reading });
    expect(shown('Freezer')).toBe(text);
  }
});

test('text that is no number stays, with the reason beside it', async () => {
  const site = sampleSite([READING]);
  await startChecklist(site);
  for (const text of ['12x', '1,2,3', '1e3', '0x10', '-', '1,250']) {
    await type('Freezer', text);
    expect(await stored(site)).toEqual({ reading: text });
    expect(shown('Freezer')).toBe(text);
    expect(screen.getByText(text === '1,250' ? 'Write 1250 or 1.25' : 'Enter a number')).toBeOnTheScreen();
  }
});

test('the ± key enters a minus where the keypad has none', async () => {
  const site = sampleSite([READING]);
  await startChecklist(site);
  await type('Freezer', '18');
  await tap('Plus or minus: Freezer');
  expect(await stored(site)).toEqual({ reading: -18 });
});

test('an optional number that was synced and then erased is gone, and Submit is allowed', async () => {
  const site = sampleSite([READING]);
  await startChecklist(site);
  await type('Freezer', '7');
  expect(await stored(site)).toEqual({ reading: 7 });
  await type('Freezer', '');
  await tap('Review');
  await submit();
  expect(runsOn(site).map(({ status, answers }) => [status, answers])).toEqual([['submitted', {}]]);
});

test('every kind of answer can be cleared', async () => {
  const site = sampleSite();
  await startChecklist(site);
  await fillComplete();
  await type('Remarks', 'Fine');
  expect(Object.keys(await stored(site))).toHaveLength(4);
  for (const number of [1, 2, 3, 4]) await tap(`Clear answer ${number}`);
  expect(await stored(site)).toEqual({});
});

test('600 pasted characters are all kept, with a counter and an error', async () => {
  const site = sampleSite();
  await startChecklist(site);
  await type('Remarks', 'x'.repeat(600));
  expect(screen.getByText('600 / 500')).toBeOnTheScreen();
  expect(screen.getByText('Must be 500 characters or fewer')).toBeOnTheScreen();
  expect((await stored(site)).remarks).toHaveLength(600);
});

test('a double tap on a template makes one draft', async () => {
  const site = sampleSite();
  await renderApp(site, 'picker');
  await tap('Checklists', 'tab');
  await tap('New checklist');
  const choice = screen.getByRole('button', { name: 'Forklift check' });
  fireEvent.press(choice);
  fireEvent.press(choice);
  await pass(2000);
  expect(runsOn(site)).toHaveLength(1);
});

test('choosing a template that has a draft offers to resume it or to start another', async () => {
  const site = sampleSite();
  await startChecklist(site);
  await type(CHARGE, '80');
  for (const [way, charge] of Object.entries({ 'Resume draft': '80', 'Start another': '' })) {
    await tap('Back');
    await tap('New checklist');
    await tap('Forklift check');
    await tap(way);
    expect(shown(CHARGE)).toBe(charge);
  }
  await pass(1000);
  expect(runsOn(site)).toHaveLength(2);
});

test('a draft is discarded only after a confirmation', async () => {
  const site = sampleSite();
  await startChecklist(site);
  await type(CHARGE, '80');
  await tap('Back');
  await tap('Discard Forklift check');
  await tap('Keep draft');
  expect(await stored(site)).toEqual({ charge: 80 });
  await tap('Discard Forklift check');
  await tap('Discard');
  expect(screen.getByText('No drafts')).toBeOnTheScreen();
  expect(runsOn(site)).toEqual([]);
});
