import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { PASSWORD } from './support/samples.js';
import { inDatabase, sharedSite, sitesPerTest, times } from './support/sharedSite.js';

const site = sharedSite({ SESSION_HOURS: 0.5, TRUST_PROXY: '127.0.0.1' });
const open = sitesPerTest();

const logIn = (username, password, headers) =>
  site.nobody.send('POST', '/auth/login', { username, password }, headers);
const from = (address) => ({ 'x-forwarded-for': address, 'x-forwarded-proto': 'https' });

describe('signing in', () => {
  test('gives a token, its expiry and a profile with no secret in it', async () => {
    const { id, username } = site.picker;
    const before = Date.now();
    const { body } = await logIn(username, PASSWORD);
    expect(body.profile).toEqual({
      id,
      username,
      displayName: username,
      role: 'picker',
      active: true,
      createdAt: expect.stringMatching(/^\d{4}-.*Z$/),
    });
    const openedAt = Date.parse(body.expiresAt) - 30 * 60_000;
    expect(openedAt).toBeGreaterThanOrEqual(before);
    expect(openedAt).toBeLessThanOrEqual(Date.now());
    expect(await site.picker.get('/auth/me')).toEqual(body.profile);
  });

  test('ignores letter case and spaces around the username, and keeps its spelling', async () => {
    await site.user('picker', { username: 'Élodie.M' });
    expect((await site.signIn('  éLODIE.m ')).username).toBe('Élodie.M');
  });

  test('accepts a password however the keyboard composed its accents', async () => {
    const { id, username } = await site.user('picker', { password: 'caf\u00e9-au-lait' });
    expect((await site.signIn(username, 'cafe\u0301-au-lait')).id).toBe(id);
  });

  test('answers a wrong password and an unknown user alike', async () => {
    for (const username of [site.picker.username, 'nobody-here', "'; --"]) {
      const { status, body } = await logIn(username, 'not-the-password');
      expect([status, body]).toEqual([401, { code: 'invalid_credentials', message: 'Invalid credentials' }]);
    }
  });

  test('tells a deactivated user so only for the right password, and gives no token', async () => {
    const { id, username } = await site.user('picker');
    await site.admin.put(`/users/${id}`, { active: false });
    expect((await logIn(username, PASSWORD)).body).toMatchObject({ token: null, profile: { active: false } });
    expect((await logIn(username, 'not-the-password')).status).toBe(401);
  });
});

describe('failed sign-ins', () => {
  test('stop at ten for a username and address, even in a burst and for the right password', async () => {
    const { username } = await site.user('picker');
    const burst = await times(15, () => logIn(username, 'not-the-password', from('192.0.2.1')));
    expect(burst.filter(({ status }) => status === 401)).toHaveLength(10);

    const refused = await logIn(username.toUpperCase(), PASSWORD, from('192.0.2.1'));
    expect([refused.status, refused.body.code]).toEqual([429, 'too_many_attempts']);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await logIn(site.picker.username, PASSWORD, from('192.0.2.1'))).status).toBe(200);
    expect((await logIn(username, PASSWORD, from('192.0.2.2'))).status).toBe(200);
  });

  test('do not include successful ones', async () => {
    const replies = await times(12, () => logIn(site.otherPicker.username, PASSWORD));
    expect(replies.map(({ status }) => status)).toEqual(Array(12).fill(200));
  });
});

describe('a session', () => {
  test('ends on sign-out, and leaves the same user signed in elsewhere', async () => {
    const second = await site.signIn(site.picker.username);
    await second.post('/auth/logout', undefined, 204);
    expect((await second.get('/auth/me', 401)).code).toBe('unauthenticated');
    await site.picker.get('/auth/me', 200);
  });

  test('ends when it expires', async () => {
    const user = await site.user('picker');
    await inDatabase(site, ({ db, now }) =>
      db.updateTable('sessions').set({ expiresAt: now }).where('userId', '=', user.id).execute(),
    );
    expect((await user.get('/auth/me', 401)).code).toBe('unauthenticated');
  });

  test.each(['', 'Bearer', 'Bearer made-up', 'Basic YTpi'])(
    'is not opened by the header "%s"',
    async (authorization) => {
      expect((await site.nobody.send('GET', '/auth/me', undefined, { authorization })).status).toBe(401);
    },
  );

  test('outlives a restart of the server', async () => {
    await site.restart();
    expect((await site.picker.get('/auth/me')).id).toBe(site.picker.id);
  });
});

test('no password or token reaches the log or the data folder, even when a request fails', async () => {
  const own = await open();
  const account = { username: 'ana', displayName: 'Ana', role: 'picker', password: 'a-second-secret' };
  await own.nobody.post('/auth/login', `{"username":"admin","password":"${PASSWORD}`, 400);
  await inDatabase(own, ({ db }) => db.schema.dropTable('phrase_tokens').execute());
  await own.admin.post('/users', account, 500);
  await own.stop();

  const log = own.server.output();
  const files = readdirSync(own.dataDir).map((name) => readFileSync(join(own.dataDir, name), 'latin1'));
  expect(log).toContain('POST /users failed');
  expect(log).not.toContain('argon2');
  for (const secret of [PASSWORD, account.password, own.admin.token]) {
    expect([log, ...files].some((text) => text.includes(secret))).toBe(false);
  }
});
