import { screen } from '@testing-library/react-native';
import { choose, pass, renderApp, tap, type } from '../../test-utils/renderApp';
import { stockedSite } from '../../test-utils/sampleIndents';

let site;
beforeEach(async () => {
  site = stockedSite();
  await renderApp(site, 'supervisor');
  await tap('Indents', 'tab');
});

const stored = () => Object.values(site.tables().indents);

async function writeIndent(number = 'IND-1', quantity = '5') {
  await tap('New indent');
  await type('Indent number', number);
  await type('Destination', 'Dock 2');
  await tap('Add line');
  await tap(/^BOLT/);
  await tap(/^B-1/);
  await type('Quantity, line 1', quantity);
}

async function openDraft() {
  const draft = site.draftIndent();
  await tap('Drafts', 'tab');
  await tap(/^IND-1/);
  return draft;
}

test('a draft that is saved, changed and released is one indent, with all that was entered', async () => {
  await writeIndent(' 0042 ', '1 200');
  await tap('Save draft');
  await choose('Priority', 'High');
  await choose('Checklist after picking', 'Forklift check');
  await tap('Release');
  expect(screen.getByText('Dock 2 · 1 line · Unassigned')).toBeOnTheScreen();
  expect(stored()).toMatchObject([
    {
      number: '0042',
      status: 'ready',
      priority: 'high',
      checklistTemplateId: site.template.id,
      lines: [{ itemCode: 'BOLT', locationCode: 'B-1', requestedQty: 1200 }],
    },
  ]);
});

test('a blank number and a quantity that reads two ways are named, and nothing is sent', async () => {
  await writeIndent(' ', '1.000');
  await tap('Release');
  expect(screen.getByText('Required')).toBeOnTheScreen();
  expect(screen.getByText('Write it with no comma or point')).toBeOnTheScreen();
  expect(site.calls).not.toContain('createIndent');
});

test('an indent with no lines stays a draft', async () => {
  await writeIndent();
  await tap('Remove line 1');
  await tap('Release');
  expect(screen.getByText('Add at least one line')).toBeOnTheScreen();
  expect(stored()).toMatchObject([{ status: 'draft' }]);
});

test('a number in use is refused beside its field, even after a try that got no answer', async () => {
  site.draftIndent();
  await writeIndent();
  site.loseNextReply('createIndent');
  await tap('Save draft');
  await tap('Save draft');
  expect(screen.getByText('Already in use')).toBeOnTheScreen();
  expect(stored()).toMatchObject([{ destination: 'Dock 1', lineCount: 2 }]);
});

test('a save whose reply is lost keeps what was typed, and the next try makes no second indent', async () => {
  await writeIndent();
  site.loseNextReply('createIndent');
  await tap('Release');
  expect(screen.getByText('What you typed is still here.')).toBeOnTheScreen();
  await type('Quantity, line 1', '7');
  await tap('Release');
  expect(stored()).toMatchObject([{ status: 'ready', lines: [{ requestedQty: 7 }] }]);
});

test('Release tapped again after a lost reply shows that the indent is ready', async () => {
  await writeIndent();
  site.loseNextReply('releaseIndent');
  await tap('Release');
  await tap('Release');
  expect(screen.getByText('Start picking')).toBeOnTheScreen();
});

test('edits to a draft that was released elsewhere stay on screen, with the refusal', async () => {
  site.supervisor.releaseIndent((await openDraft()).id);
  await type('Destination', 'Dock 9');
  await tap('Save draft');
  expect(screen.getByText('That is no longer possible for this indent')).toBeOnTheScreen();
  expect(screen.getByLabelText('Destination')).toHaveDisplayValue('Dock 9');
});

test('an item deactivated since the draft was saved is marked on its line', async () => {
  await openDraft();
  site.admin.updateItem(site.bolt.id, { active: false });
  await tap('Release');
  expect(screen.getByText('This item is deactivated')).toBeOnTheScreen();
  await tap(/^Item, line 1/);
  await tap(/Café filters · each/);
  await tap('Release');
  expect(stored()[0].status).toBe('ready');
});

test('assigning leaves unsaved edits alone, and leaving asks about them', async () => {
  await openDraft();
  await type('Destination', 'Dock 9');
  await tap('Assign');
  expect(screen.queryByText('Admin One')).toBeNull();
  await tap(/^Picker Two/);
  expect(stored()).toMatchObject([{ assigneeId: site.colleague.id, destination: 'Dock 1' }]);
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Destination')).toHaveDisplayValue('Dock 9');
  await tap('Assign');
  await tap('Assign to nobody');
  expect(stored()[0].assigneeId).toBeNull();
});

test('a draft is cancelled after a confirmation, and leaves the list', async () => {
  await openDraft();
  await tap('Cancel indent');
  expect(stored()[0].status).toBe('draft');
  await tap('Cancel it for good');
  await pass();
  expect(stored()[0].status).toBe('cancelled');
  expect(screen.getByText('No draft indents')).toBeOnTheScreen();
});
