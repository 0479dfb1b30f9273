import { PASSWORD, uniqueName } from './support/samples.js';
import { idsOf, sharedSite, sitesPerTest } from './support/sharedSite.js';

const site = sharedSite();
const open = sitesPerTest();

const account = (fields) => ({
  username: uniqueName('user'),
  displayName: 'Ana Ruiz',
  role: 'picker',
  password: PASSWORD,
  ...fields,
});

test('a new user is trimmed and active, and the server chooses the id and the time', async () => {
  const sent = account({ username: ' 007Ana ', displayName: ' Ana ', id: 'mine', createdAt: 'then' });
  expect(await site.admin.post('/users', sent, 201)).toEqual({
    id: expect.stringMatching(/^[0-9a-f-]{36}$/),
    username: '007Ana',
    displayName: 'Ana',
    role: 'picker',
    active: true,
    createdAt: expect.stringMatching(/Z$/),
  });
});

test.each([
  ['username', ' ', 422],
  ['displayName', '', 422],
  ['password', '😀'.repeat(7), 422],
  ['password', 'x'.repeat(129), 400],
  ['username', 'x'.repeat(65), 400],
  ['role', 'owner', 400],
])('a bad %s is refused by name', async (field, value, status) => {
  expect((await site.admin.post('/users', account({ [field]: value }), status)).field).toBe(field);
});

test('a username is unique whatever its letter case', async () => {
  const username = site.picker.username.toUpperCase();
  const duplicate = { code: 'duplicate', field: 'username' };
  expect(await site.admin.post('/users', account({ username }), 409)).toMatchObject(duplicate);
  expect(await site.admin.put(`/users/${site.otherPicker.id}`, { username }, 409)).toMatchObject(duplicate);
});

test('a change touches only the fields named, and leaves sessions and the password alone', async () => {
  const user = await site.user('picker');
  const before = await user.get('/auth/me');
  const changed = await site.admin.put(`/users/${user.id}`, { displayName: '<b>x</b>', passwordHash: 'x' });
  expect(changed).toEqual({ ...before, displayName: '<b>x</b>' });
  expect(await user.get('/auth/me')).toEqual(changed);
  await site.signIn(user.username);
  await site.admin.put('/users/unknown', {}, 404);
});

test("a new password ends the user's sessions and replaces the old one", async () => {
  const user = await site.user('picker');
  await site.admin.put(`/users/${user.id}`, { password: 'a-new-password' });
  await user.get('/auth/me', 401);
  await site.nobody.post('/auth/login', { username: user.username, password: PASSWORD }, 401);
  expect((await site.signIn(user.username, 'a-new-password')).id).toBe(user.id);
});

test('deactivation ends sessions, and reactivation does not bring them back', async () => {
  const user = await site.user('picker');
  await site.admin.put(`/users/${user.id}`, { active: false });
  await site.admin.put(`/users/${user.id}`, { active: true });
  expect((await user.get('/auth/me', 401)).code).toBe('unauthenticated');
});

test('a new role holds from the next request', async () => {
  const user = await site.user('supervisor');
  await user.get('/users', 200);
  await site.admin.put(`/users/${user.id}`, { role: 'picker' });
  expect((await user.get('/users', 403)).message).toBe('Not allowed');
});

test('a refused change ends no session', async () => {
  const user = await site.user('picker');
  await site.admin.put(`/users/${user.id}`, { username: 'admin', password: 'a-new-password' }, 409);
  expect((await user.get('/auth/me')).username).toBe(user.username);
});

test('users are found by username or name, deactivated ones included, and never with a hash', async () => {
  const { id } = await site.admin.post(
    '/users',
    account({ username: 'zq.17', displayName: 'Zoë Quist', active: false }),
  );
  for (const q of ['zq17', 'quist zoe']) {
    expect(idsOf((await site.supervisor.get(`/users?q=${q}`)).items)).toEqual([id]);
  }
  expect(JSON.stringify(await site.admin.get('/users'))).not.toMatch(/argon2|password/i);
});

test('the last active administrator can be neither deactivated nor demoted', async () => {
  const own = await open();
  const path = `/users/${own.admin.id}`;
  for (const change of [{ active: false }, { role: 'picker' }]) {
    expect((await own.admin.put(path, change, 409)).code).toBe('last_admin');
  }
  await own.user('admin');
  expect((await own.admin.put(path, { role: 'picker' })).role).toBe('picker');
});
