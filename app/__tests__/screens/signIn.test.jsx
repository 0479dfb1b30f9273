import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../test-utils/memoryStorage';
import { pass, renderApp, tap, type } from '../../test-utils/renderApp';
import { sampleSite } from '../../test-utils/samples';
import { PASSWORD } from '../../test-utils/standIn';

let site;
beforeEach(() => {
  site = sampleSite();
});

async function signIn(username, password = PASSWORD) {
  await type('Username', username);
  await type('Password', password);
  await tap(/^(Sign in|Try again)$/);
}

const tabNames = () => screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);

test('a username typed with capitals and spaces signs in, and Home shows the name and role', async () => {
  await renderApp(site);
  await signIn(' Picker ');
  expect(screen.getByText('Picker One')).toBeOnTheScreen();
  expect(screen.getByText('Picker')).toBeOnTheScreen();
  expect(tabNames()).toContain('Checklists');
});

test('an administrator has no Checklists tab', async () => {
  await renderApp(site, 'admin');
  expect(tabNames()).toContain('Profile');
  expect(tabNames()).not.toContain('Checklists');
});

test('a wrong password says so and loads nothing', async () => {
  await renderApp(site);
  await signIn('picker', 'not-the-password');
  expect(screen.getByText('Invalid credentials')).toBeOnTheScreen();
  expect(site.calls).toEqual(['login']);
});

test('a deactivated account is told so and stays signed out', async () => {
  site.admin.updateUser(site.picker.id, { active: false });
  const { storage } = await renderApp(site);
  await signIn('picker');
  expect(screen.getByText('Account disabled, contact your supervisor')).toBeOnTheScreen();
  expect(storage.entries.has('session')).toBe(false);
});

test('blank fields and an address without HTTPS are named, and nothing is sent', async () => {
  await renderApp(site);
  await type('Server address', 'ftp://warehouse.test');
  await tap('Sign in');
  expect(screen.getByText('Enter your username')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(screen.getByText('The address must start with https://')).toBeOnTheScreen();
  expect(site.calls).toEqual([]);
});

test('an unreachable server offers a retry, which keeps what was typed', async () => {
  await renderApp(site);
  site.down = true;
  await signIn('picker');
  expect(screen.getByText('The server cannot be reached')).toBeOnTheScreen();
  site.down = false;
  await tap('Try again');
  expect(screen.getByText('Picker One')).toBeOnTheScreen();
});

test('a 401 on any call returns to Sign-in with the reason', async () => {
  await renderApp(site, 'picker');
  site.refuseNext('listTemplates', 'unauthenticated');
  await tap('Checklists', 'tab');
  expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

test('a 403 reads "Not allowed"', async () => {
  await renderApp(site, 'picker');
  await tap('Checklists', 'tab');
  site.refuseNext('listRuns', 'not_allowed', { message: 'Role lacks the right' });
  await tap('Submitted', 'tab');
  expect(screen.getByText('Not allowed')).toBeOnTheScreen();
});

test('a slow server shows a skeleton, then the list', async () => {
  await renderApp(site, 'picker');
  await tap('Checklists', 'tab');
  site.delay = 5000;
  await tap('Submitted', 'tab');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await pass(5000);
  expect(screen.getByText('Nothing submitted yet')).toBeOnTheScreen();
});

test('signing out removes the token here and on the server', async () => {
  const { storage, store } = await renderApp(site, 'picker');
  const { token } = store.getState().session;
  await tap('Profile', 'tab');
  await tap('Sign out');
  expect(screen.getByLabelText('Username')).toBeOnTheScreen();
  expect([...storage.entries.values()].join()).not.toContain(token);
  expect(site.tables().tokens).not.toHaveProperty(token);
});

test('storage that cannot be read is never taken for an empty device', async () => {
  const storage = Object.assign(createMemoryStorage(), { unreadable: true });
  await renderApp(site, null, storage);
  expect(screen.getByText("This device's storage cannot be read")).toBeOnTheScreen();
  storage.unreadable = false;
  await tap('Try again');
  expect(screen.getByLabelText('Username')).toBeOnTheScreen();
});

test('NetInfo is told never to probe an address of its own', () => {
  const [[configuration]] = NetInfo.configure.mock.calls;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
