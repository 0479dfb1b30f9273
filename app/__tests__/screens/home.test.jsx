import { randomUUID } from 'node:crypto';
import { screen, within } from '@testing-library/react-native';
import { pass, renderApp, tap, type } from '../../test-utils/renderApp';
import { COMPLETE, sampleSite } from '../../test-utils/samples';

let site;
beforeEach(() => {
  jest.setSystemTime(new Date(2027, 0, 6, 12));
  site = sampleSite();
});

const draftBy = (user, answers = {}) =>
  user.createRun({ id: randomUUID(), templateId: site.template.id, templateVersion: 1, answers });

function submitAs(user) {
  const { id, revision } = draftBy(user, COMPLETE);
  user.reviewRun(id, { revision });
  user.submitRun(id, { revision });
}

function expectTiles(...names) {
  for (const [count, name] of names.map((words) => words.split(/ (.*)/)))
    expect(within(screen.getByRole('button', { name })).getByText(count)).toBeOnTheScreen();
}

async function reopenOffline({ storage }) {
  screen.unmount();
  site.down = true;
  await renderApp(site, null, storage);
  await pass();
}

test("a picker's counts are their own, with no word of the team", async () => {
  [site.picker, site.colleague, site.colleague].forEach(submitAs);
  draftBy(site.colleague);
  await renderApp(site, 'picker');
  expectTiles('0 Ready indents', '0 Checklists in draft', '1 Checklists submitted');
  expect(screen.queryByText('Picker Two')).toBeNull();
  expect(screen.queryByText('Resume')).toBeNull();
});

test('each checklist tile opens its own list, whichever was open last', async () => {
  await renderApp(site, 'picker');
  await tap(/Checklists submitted/);
  expect(screen.getByRole('tab', { name: 'Submitted' })).toBeSelected();
  await tap('Home', 'tab');
  await tap(/Checklists in draft/);
  expect(screen.getByRole('tab', { name: 'Drafts' })).toBeSelected();
});

test('a draft that the server has never seen is counted, and Resume opens the latest', async () => {
  draftBy(site.picker, { charge: 10 });
  await renderApp(site, 'picker');
  site.down = true;
  await tap('Checklists', 'tab');
  await tap('New checklist');
  await tap(/Forklift check/);
  await tap('Start another');
  await type(/Battery charge/, '80');
  await tap('Back');
  await tap('Home', 'tab');
  expectTiles('2 Checklists in draft');
  expect(screen.getByText('1 of 4 answered')).toBeOnTheScreen();
  await tap('Resume');
  expect(screen.getByDisplayValue('80')).toBeOnTheScreen();
});

test('with no network the last counts show with their age', async () => {
  submitAs(site.picker);
  await reopenOffline(await renderApp(site, 'picker'));
  expect(screen.getByText('Last updated 12:00')).toBeOnTheScreen();
  expectTiles('1 Checklists submitted');
});

test("yesterday's completed work is never shown as today's", async () => {
  submitAs(site.picker);
  const device = await renderApp(site, 'picker');
  jest.setSystemTime(new Date(2027, 0, 7, 6));
  await reopenOffline(device);
  expect(screen.getByText('Last updated yesterday, 12:00')).toBeOnTheScreen();
  expectTiles('0 Ready indents', '– Checklists submitted');
});

test('counts that were never read show as dashes, and a draft can still be resumed', async () => {
  draftBy(site.picker);
  const device = await renderApp(site, 'picker');
  await device.workspace().reads.evict();
  await reopenOffline(device);
  expect(screen.getByText('No counts yet')).toBeOnTheScreen();
  expectTiles('– Ready indents', '1 Checklists in draft');
  await tap('Resume');
  expect(screen.getByLabelText(/Battery charge/)).toBeOnTheScreen();
});

test('a supervisor sees the totals and each member, those with work first, and they keep up', async () => {
  draftBy(site.supervisor);
  draftBy(site.picker);
  await renderApp(site, 'supervisor');
  submitAs(site.picker);
  await pass(60_000);
  expectTiles('2 Checklists in draft · 1 yours', '1 Checklists submitted');
  expect(screen.getAllByRole('group').map((card) => card.props['aria-label'])).toEqual([
    'Picker One, In picking: 0, In draft: 1, Picked: 0, Submitted: 1',
    'Supervisor One, In picking: 0, In draft: 1, Picked: 0, Submitted: 0',
    'Picker Two, In picking: 0, In draft: 0, Picked: 0, Submitted: 0',
  ]);
});

test('an administrator gets the set-up tiles and asks for no counts', async () => {
  await renderApp(site, 'admin');
  for (const name of ['Users', 'Templates', 'Items', 'Locations'])
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  expect(site.calls).not.toContain('getProgress');
});
