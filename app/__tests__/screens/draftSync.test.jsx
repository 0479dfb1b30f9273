import { screen } from '@testing-library/react-native';
import { CHARGE, fillComplete, runsOn, startChecklist, submit } from '../../test-utils/checklistSteps';
import { pass, renderApp, tap, type } from '../../test-utils/renderApp';
import { sampleSite } from '../../test-utils/samples';
import { PASSWORD } from '../../test-utils/standIn';

const LONGEST_BACKOFF_MS = 30_000;
let site;
beforeEach(() => {
  site = sampleSite();
});

async function signIn() {
  await type('Username', 'picker');
  await type('Password', PASSWORD);
  await tap('Sign in');
}

test('a review made offline is sent later, but Submit waits for a tap', async () => {
  await startChecklist(site);
  site.down = true;
  await fillComplete();
  await tap('Review');
  expect(screen.getByRole('button', { name: 'Connect to submit' })).toBeDisabled();
  await tap('Edit');
  await tap('Back');
  expect(screen.getByText('Not synced')).toBeOnTheScreen();

  site.down = false;
  await pass(LONGEST_BACKOFF_MS);
  expect(screen.getByText('Ready to submit')).toBeOnTheScreen();
  expect(site.calls).not.toContain('submitRun');
});

test('answers that an expired session could not send go after the next sign-in', async () => {
  await startChecklist(site);
  site.expireSessions();
  await type(CHARGE, '64');
  await pass(1000);
  expect(runsOn(site)).toEqual([]);
  await signIn();
  expect(runsOn(site)).toMatchObject([{ answers: { charge: 64 } }]);
});

test('a user deactivated with unsent answers is told once, and the answers wait', async () => {
  await startChecklist(site);
  site.admin.updateUser(site.picker.id, { active: false });
  await type(CHARGE, '64');
  await pass(1000);
  await signIn();
  expect(screen.getByText('Account disabled, contact your supervisor')).toBeOnTheScreen();
  site.calls.length = 0;
  await pass(4 * LONGEST_BACKOFF_MS);
  expect(site.calls).toEqual([]);

  site.admin.updateUser(site.picker.id, { active: true });
  await signIn();
  expect(runsOn(site)).toMatchObject([{ answers: { charge: 64 } }]);
});

test('a refused draft says why, keeps its text, and goes through after the next edit', async () => {
  await startChecklist(site);
  await type('Remarks', 'x'.repeat(2001));
  await pass(1000);
  expect(screen.getByText('An answer is too long')).toBeOnTheScreen();
  expect(screen.getByText('2001 / 500')).toBeOnTheScreen();
  await tap('Back');
  expect(screen.getByText('1 draft needs attention')).toBeOnTheScreen();

  await tap('Forklift check');
  await type('Remarks', 'Shorter');
  await pass(1000);
  expect(runsOn(site)).toMatchObject([{ answers: { remarks: 'Shorter' } }]);
});

test('an edit to a draft that was discarded elsewhere is shown, and dropped only on request', async () => {
  await startChecklist(site);
  await pass(1000);
  site.picker.discardRun(runsOn(site)[0].id);
  await type('Remarks', 'Horn is faint');
  await pass(1000);
  await pass();
  expect(screen.getByText('This draft was discarded on another device')).toBeOnTheScreen();
  expect(screen.getByText('Horn is faint')).toBeOnTheScreen();
  await tap('Drop these changes');
  await tap('Drop them');
  expect(screen.getByText('No drafts')).toBeOnTheScreen();
});

test('no draft comes back after a submit and a restart', async () => {
  const { storage } = await startChecklist(site);
  await fillComplete();
  await tap('Review');
  await submit();
  screen.unmount();

  await renderApp(site, null, storage);
  await tap('Checklists', 'tab');
  await pass(LONGEST_BACKOFF_MS);
  expect(screen.getByText('No drafts')).toBeOnTheScreen();
  expect(runsOn(site)).toHaveLength(1);
});

test('a saved record that cannot be opened is reported and left as it is', async () => {
  const { storage } = await startChecklist(site);
  await pass(1000);
  screen.unmount();
  const key = [...storage.entries.keys()].find((name) => name.startsWith('work/'));
  storage.entries.set(key, '{"format":99,"value":{}}');

  await renderApp(site, null, storage);
  await tap('Checklists', 'tab');
  expect(screen.getByText('1 saved record on this device cannot be opened')).toBeOnTheScreen();
  expect(storage.entries.get(key)).toBe('{"format":99,"value":{}}');
});
