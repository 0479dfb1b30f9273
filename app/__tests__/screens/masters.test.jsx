import { fireEvent, screen } from '@testing-library/react-native';
import { choose, pass, renderApp, tap, type } from '../../test-utils/renderApp';
import { sampleSite } from '../../test-utils/samples';
import { PASSWORD } from '../../test-utils/standIn';

let site;
let bolt;
beforeEach(() => {
  site = sampleSite();
  bolt = site.admin.createItem({ code: 'BOLT-M8', description: 'Hex bolt' });
});

const stored = (table) => Object.values(site.tables()[table]);
const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function open(tile, ...buttons) {
  await renderApp(site, 'admin');
  for (const name of [tile, ...buttons]) await tap(name);
}

async function save(fields) {
  for (const [label, text] of Object.entries(fields)) await type(label, text);
  await tap('Save');
}

describe('items and locations', () => {
  test('an empty master says what to add, and lists the first record once it is saved', async () => {
    await open('Locations');
    sees('No locations yet');
    await tap('New location');
    await save({ Code: ' A-03-2 ', Zone: 'Dry goods' });
    expect(stored('locations')).toMatchObject([{ code: 'A-03-2', zone: 'Dry goods' }]);
    expect(screen.getByRole('button', { name: 'A-03-2' })).toBeOnTheScreen();
  });

  test('a search asks once typing pauses, and clearing it brings the whole list back', async () => {
    site.admin.createItem({ code: '00123', description: 'Café filters' });
    await open('Items');
    site.calls.length = 0;
    for (const text of ['c', 'ca', 'CAFE ']) await type('Search items', text);
    await pass(300);
    await pass();
    expect(site.calls).toEqual(['listItems']);
    sees('00123');
    expect(screen.queryByText('BOLT-M8')).toBeNull();

    await tap('Clear the search');
    await pass(300);
    sees('BOLT-M8');
  });

  test('blank and overlong values are named beside their fields, and nothing is sent', async () => {
    await open('Items', 'New item');
    await save({ Code: 'X'.repeat(65), Description: '  ' });
    ['Must be 64 characters or fewer', 'Required', 'Code: Must be 64 characters or fewer'].forEach(sees);
    expect(site.calls).not.toContain('createItem');
  });

  test('a duplicate code is named until it is changed, and what was typed stays', async () => {
    await open('Items', 'New item');
    await save({ Code: 'bolt-m8', Description: 'Longer bolt' });
    await type('Unit', 'box');
    sees('Already in use');
    await type('Code', 'BOLT-M9');
    expect(screen.queryByText('Already in use')).toBeNull();
    await tap('Save');
    expect(stored('items')[1]).toMatchObject({ code: 'BOLT-M9', description: 'Longer bolt', unit: 'box' });
  });

  test('a save with no connection keeps the form, and a double tap then sends it once', async () => {
    await open('Items', 'New item');
    site.down = true;
    await save({ Code: 'TAPE', Description: 'Packing tape' });
    sees('The server cannot be reached');

    Object.assign(site, { down: false, delay: 50, calls: [] });
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await tap('Save');
    expect(site.calls.filter((name) => name === 'createItem')).toHaveLength(1);
    sees('Packing tape · each');
  });

  test("an edit leaves another administrator's change to another field", async () => {
    await open('Items', 'BOLT-M8');
    site.admin.updateItem(bolt.id, { unit: 'box' });
    await save({ Description: 'Hex bolt M8' });
    sees('Hex bolt M8 · box');
  });

  test('deactivating asks first, keeps what was typed, shows in the list and can be undone', async () => {
    await open('Items', 'BOLT-M8');
    await type('Description', 'Old bolt');
    await tap('Deactivate');
    expect(stored('items')[0].active).toBe(true);
    await tap('Deactivate item');
    await tap('Save');
    expect(stored('items')).toMatchObject([{ description: 'Old bolt', active: false }]);
    sees('Inactive');

    await tap('BOLT-M8');
    await tap('Reactivate');
    expect(stored('items')[0].active).toBe(true);
  });

  test('going back from unsaved edits asks first', async () => {
    await open('Items', 'BOLT-M8');
    await type('Description', 'Half typed');
    await tap('Back');
    await tap('Keep editing');
    expect(screen.getByDisplayValue('Half typed')).toBeOnTheScreen();
    await tap('Back');
    await tap('Discard changes');
    sees('Hex bolt · each');
  });
});

describe('users', () => {
  const passwordOf = ({ id }) => site.tables().passwords[id];

  test('a new user needs a role and a password of 8, which keeps its spaces', async () => {
    await open('Users', 'New user');
    await choose('Role', 'Choose…');
    await save({ Username: 'night', 'Display name': 'Supervisor Two', Password: 'short' });
    ['Choose a role', 'Use 8 characters or more'].forEach(sees);

    await choose('Role', 'Supervisor');
    await save({ Password: ' two words ' });
    expect(stored('users').at(-1)).toMatchObject({ username: 'night', role: 'supervisor', active: true });
    expect(passwordOf(stored('users').at(-1))).toBe(' two words ');
  });

  test('a new role leaves the password and the session, and a new password replaces both', async () => {
    await open('Users', 'Picker One');
    await choose('Role', 'Supervisor');
    await tap('Save');
    expect([site.picker.getProfile().role, passwordOf(site.picker)]).toEqual(['supervisor', PASSWORD]);

    await tap('Picker One');
    await save({ 'New password': 'a-new-password' });
    expect(passwordOf(site.picker)).toBe('a-new-password');
    expect(site.picker.getProfile).toThrow('Your session has ended');
  });

  test('the last administrator is told why they cannot step down', async () => {
    const refusal = /^The last active administrator cannot/;
    await open('Users', 'Admin One', 'Deactivate', 'Deactivate user');
    sees(refusal);
    await choose('Role', 'Picker');
    await tap('Save');
    await tap('Change my account');
    expect(screen.getAllByText(refusal)).toHaveLength(2);
    expect(site.admin.getProfile()).toMatchObject({ role: 'admin', active: true });
  });

  test("one's own new name shows on Home at once", async () => {
    await open('Users', 'Admin One');
    await save({ 'Display name': 'Site Admin' });
    await tap('Home', 'tab');
    sees('Site Admin');
  });

  test("one's own new password warns, then leads to Sign-in", async () => {
    await open('Users', 'Admin One');
    await save({ 'New password': 'a-new-password' });
    sees(/^You will be signed out/);
    expect(passwordOf(site.admin)).toBe(PASSWORD);
    await tap('Change my account');
    expect(passwordOf(site.admin)).toBe('a-new-password');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test("one's own new role brings that role's tabs", async () => {
    site.addUser('second', 'admin');
    await open('Users', 'Admin One');
    await choose('Role', 'Picker');
    await tap('Save');
    await tap('Change my account');
    expect(screen.queryByRole('tab', { name: 'Masters' })).toBeNull();
    sees('Ready indents');
  });

  test("deactivating one's own account warns, then leads to Sign-in", async () => {
    site.addUser('second', 'admin');
    await open('Users', 'Admin One', 'Deactivate');
    sees(/^This is your own account/);
    await tap('Deactivate user');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
