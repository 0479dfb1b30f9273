import { screen } from '@testing-library/react-native';
import { pass, renderApp, tap, type } from '../../test-utils/renderApp';
import { stockedSite } from '../../test-utils/sampleIndents';

const BOLTS = 'Picked, of 5: BOLT at A-03-2';

let site;
beforeEach(() => {
  site = stockedSite();
});

const sees = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
const button = (name) => screen.getByRole('button', { name });

async function openIndent(list = 'In picking', username = 'picker') {
  await renderApp(site, username);
  await tap('Indents', 'tab');
  await tap(list, 'tab');
  await tap(/^IND-1/);
}

async function pickEverything() {
  await tap('All: BOLT at A-03-2');
  await tap('All: 00123 at B-1');
}

test('the list shows number, destination, lines, priority and assignee, and a picker cannot make indents', async () => {
  site.supervisor.assignIndent(site.readyIndent({ priority: 'high' }).id, site.colleague.id);
  await renderApp(site, 'picker');
  await tap('Indents', 'tab');
  for (const text of ['IND-1', 'High', 'Dock 1 · 2 lines · Picker Two']) sees(text);
  expect(screen.queryByText('New indent')).toBeNull();
  expect(screen.queryByRole('tab', { name: 'Drafts' })).toBeNull();
});

test('starting an indent that was just taken says so, and it leaves the list', async () => {
  const { id } = site.readyIndent();
  await openIndent('Ready');
  site.colleague.startIndent(id);
  await tap('Start picking');
  sees('Already taken by another user');
  await tap('Done');
  sees('No indents ready to pick');
});

test('Start needs a connection, and one whose reply was lost is found to have worked', async () => {
  site.readyIndent();
  await openIndent('Ready');
  site.loseNextReply('startIndent');
  await tap('Start picking');
  expect(button('Connect to submit')).toBeDisabled();
  await pass(2000);
  expect(screen.getByLabelText(BOLTS)).toBeOnTheScreen();
  expect(screen.queryByText('The server cannot be reached')).toBeNull();
});

test.each([
  ['50', 'Only 5 requested'],
  ['2,5', 'Enter a whole number'],
  ['5.000', 'Write it with no comma or point'],
])('a quantity of "%s" stays as typed, is not sent, and holds Complete back', async (text, problem) => {
  const indent = site.startedIndent();
  await openIndent();
  await pickEverything();
  await pass(1500);
  await type(BOLTS, text);
  await pass(1500);
  sees(problem);
  expect(screen.getByLabelText(BOLTS)).toHaveDisplayValue(text);
  expect(button('Complete picking')).toBeDisabled();
  expect(site.quantitiesOf(indent)).toEqual([5, 12]);
});

test('a quantity is not rewritten under the cursor when it syncs', async () => {
  const indent = site.startedIndent();
  await openIndent();
  await type(BOLTS, '03,');
  await pass(1500);
  expect(site.quantitiesOf(indent)).toEqual([3, null]);
  expect(screen.getByLabelText(BOLTS)).toHaveDisplayValue('03,');
  sees('Pick 2 more, or mark it Short');
});

test('Complete sends the lines still waiting, and leaves the indent read-only', async () => {
  const { id } = site.startedIndent();
  await openIndent();
  await pickEverything();
  sees('2 of 2 lines · 100%');
  expect(site.calls).not.toContain('saveLine');
  await tap('Complete picking');
  expect(site.supervisor.getIndent(id).status).toBe('picked');
  sees('12 of 12 picked');
  expect(screen.queryByLabelText(BOLTS)).toBeNull();
});

test('lines picked offline are counted by the pill and by sign-out', async () => {
  site.startedIndent();
  await openIndent();
  site.down = true;
  await pickEverything();
  await pass(1500);
  expect(button('Connect to submit')).toBeDisabled();
  await tap('Back');
  sees('Not synced');
  sees('Offline · 2 lines saved on this device');
  await tap('Profile', 'tab');
  sees(/^Not sent yet: 2 lines/);
});

test('lines refused after a handover are dropped only once the picker confirms', async () => {
  const indent = site.startedIndent();
  await openIndent();
  site.supervisor.assignIndent(indent.id, site.colleague.id);
  await pickEverything();
  await pass(1500);
  sees('Not allowed: this indent is no longer assigned to you');
  await tap('Send again');
  await tap('Drop');
  await tap('Keep');
  sees('12 of 12 picked');
  await tap('Drop');
  await tap('Drop for good');
  sees('No indents in picking');
  expect(screen.queryByText(/could not be sent/)).toBeNull();
  expect(site.quantitiesOf(indent)).toEqual([null, null]);
});

describe('the linked checklist', () => {
  let indent;
  beforeEach(() => {
    indent = site.startedIndent({ checklistTemplateId: site.template.id });
  });

  async function complete() {
    await pickEverything();
    await tap('Complete picking');
    await pass(2000);
  }

  test('is started by Complete', async () => {
    await openIndent();
    await complete();
    sees('IND-1 · 0 of 4 answered');
    expect(site.picker.listRuns().items).toMatchObject([{ indentId: indent.id }]);
  });

  test('is resumed if it was begun already, even on another device', async () => {
    await openIndent();
    const version = { templateId: site.template.id, templateVersion: 1 };
    site.picker.createRun({ id: 'begun', ...version, indentId: indent.id, answers: { brakes: true } });
    await complete();
    sees('IND-1 · 1 of 4 answered');
    expect(site.picker.listRuns().items).toHaveLength(1);
  });

  test('is not started from a deactivated template, and the indent is picked all the same', async () => {
    await openIndent();
    site.admin.updateTemplate(site.template.id, { active: false });
    await complete();
    sees('The checklist for this indent is not available');
    expect(site.supervisor.getIndent(indent.id).status).toBe('picked');
  });

  test('can still be opened if the reply to Complete was lost', async () => {
    await openIndent();
    site.loseNextReply('completeIndent');
    await complete();
    await pass();
    await tap('Open checklist');
    sees('IND-1 · 0 of 4 answered');
  });

  test('can be begun from New checklist, offline too', async () => {
    await openIndent();
    await tap('Back');
    site.down = true;
    await tap('Checklists', 'tab');
    await tap('New checklist');
    await tap('Indent (optional): None');
    await type('Search by indent number', ' ind1');
    await tap(/^IND-1/);
    await tap(/^Forklift check/);
    sees('IND-1 · 0 of 4 answered');
  });
});
