import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { readSettings } from '../settings.js';
import { caller } from './support/caller.js';
import { scratchStorage } from './support/scratchStorage.js';
import { COMMAND, runCli, startServer } from './support/serverProcess.js';
import { sharedSite } from './support/sharedSite.js';

const site = sharedSite();

let scratch;
beforeEach(async () => {
  scratch = await scratchStorage({ postgres: false });
});
afterEach(() => scratch.remove());

const oneLine = (text) => ({
  status: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^.*${text}.*\n$`)),
});
const printedPassword = (output) => /shown once: (\S+)/.exec(output)?.[1];

test('--help names the commands and the settings', () => {
  expect(runCli(['serve', '--help'], {})).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/serve.*seed-admin USERNAME.*backup FILE.*DATA_DIR/s),
  });
});

test.each([[[]], [['constructor']], [['seed-admin']], [['serve', '--port=1']], [['seed-admin', '--force']]])(
  '%j gets one line of usage',
  (args) => expect(runCli(args, scratch.env)).toMatchObject(oneLine('Usage')),
);

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ PORT: '70000' }, 'PORT'],
  [{ SESSION_HOURS: '0' }, 'SESSION_HOURS'],
  [{ SITE_TIMEZONE: 'Mars/Olympus' }, 'SITE_TIMEZONE'],
  [{ DATABASE_URL: 'mysql://127.0.0.1/unused' }, 'DATABASE_URL'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY'],
  [{ TRUST_PROXY: '0.0.0.0/0' }, 'TRUST_PROXY'],
  [{ TLS_CERT: COMMAND }, 'TLS_KEY'],
  [{ TLS_CERT: 'absent.pem', TLS_KEY: COMMAND }, 'Cannot read TLS_CERT'],
  [{ TLS_CERT: COMMAND, TLS_KEY: COMMAND }, 'matching PEM pair'],
  [{ HOST: '0.0.0.0' }, 'plain HTTP'],
  [{ DATA_DIR: COMMAND }, 'Cannot open the database'],
])('the setting %j gets one line', (env, text) => {
  expect(runCli(['serve'], { ...scratch.env, PORT: 0, ...env })).toMatchObject(oneLine(text));
});

test('a port in use gets one line', () => {
  expect(runCli(['serve'], site.env)).toMatchObject(oneLine(`Port ${site.env.PORT} is in use`));
});

test('a file that is no database gets one line', () => {
  writeFileSync(join(scratch.folder, 'warehouse.db'), 'These are not the pages of a database.');
  expect(runCli(['serve'], scratch.env)).toMatchObject(oneLine('Cannot open the database'));
});

test('another host needs a proxy or a certificate, but for the demo, which then offers no web build', () => {
  const HOST = '192.0.2.7';
  expect(readSettings({ HOST, TRUST_PROXY: '192.0.2.1, 2001:db8::/32' }).proxies).toEqual([
    '192.0.2.1',
    '2001:db8::/32',
  ]);
  expect(readSettings({ HOST }, { plainHttpApi: true })).toMatchObject({ host: HOST, webDir: null });
});

describe('seed-admin', () => {
  test('resets the password, ends sessions and reactivates, printing a password that it made up', async () => {
    const user = await site.user('admin');
    await site.admin.put(`/users/${user.id}`, { active: false });
    const { stdout } = runCli(['seed-admin', user.username], site.storage.env);
    expect(await site.signIn(user.username, printedPassword(stdout))).toMatchObject({
      id: user.id,
      active: true,
    });
    await user.get('/auth/me', 401);
  });

  test('never prints a password that it was given, and refuses a short one', () => {
    expect(site.run('seed-admin', 'second')).not.toContain(site.env.ADMIN_PASSWORD);
    expect(runCli(['seed-admin', 'third'], { ...site.env, ADMIN_PASSWORD: 'short' })).toMatchObject(
      oneLine('ADMIN_PASSWORD'),
    );
  });
});

describe("a checkout's scripts", () => {
  const script = (name) => fileURLToPath(new URL(`../../scripts/${name}.js`, import.meta.url));

  async function whileRunning(name, env, work) {
    const server = await startServer({ ...scratch.env, ...env }, [process.execPath, script(name)]);
    async function signIn(username, password) {
      const { token } = await caller(server.url).post('/auth/login', { username, password });
      return caller(server.url, token);
    }
    return work(server.output(), signIn).finally(() => server.stop());
  }

  test("start prints the administrator's password the first time only", async () => {
    const password = await whileRunning('start', {}, async (output) => printedPassword(output));
    await whileRunning('start', {}, async (output, signIn) => {
      expect(output).toMatch(/^Open http:\S+\/app\/\n$/);
      expect((await (await signIn('admin', password)).get('/templates')).items).toEqual([]);
    });
  });

  test('demo fills its folder once, prints its accounts each time, and ignores DATABASE_URL', async () => {
    for (const DATABASE_URL of ['', 'not even a URL']) {
      await whileRunning('demo', { DATABASE_URL }, async (output, signIn) => {
        expect(output).toMatch(/picker.*supervisor.*admin/s);
        const picker = await signIn('picker', /password (\S+)/.exec(output)[1]);
        expect((await picker.get('/templates')).items).toHaveLength(3);
        expect(await picker.get('/progress')).toMatchObject({ ready: 3, picking: 1 });
      });
    }
  });

  test("demo refuses a real site's folder", () => {
    runCli(['seed-admin', 'admin'], scratch.env);
    expect(runCli([], { ...scratch.env, PORT: 0 }, script('demo'))).toMatchObject(oneLine('not the demo'));
  });
});
