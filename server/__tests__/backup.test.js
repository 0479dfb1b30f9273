import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ON_POSTGRES, scratchStorage } from './support/scratchStorage.js';
import { runCli } from './support/serverProcess.js';
import { sitesPerTest } from './support/sharedSite.js';

const open = sitesPerTest();

let spare;
beforeEach(async () => {
  spare = await scratchStorage();
});
afterEach(() => spare.remove());

// The PostgreSQL commands are those of docs/operations.md.
const WAYS = {
  embedded: {
    backUp: (site, file) => site.run('backup', file),
    restore: (file) => copyFileSync(file, join(spare.folder, 'warehouse.db')),
  },
  postgres: {
    backUp: ({ env }, file) =>
      execFileSync('pg_dump', [
        ...['--format=custom', '--exclude-table-data=epoch', '--exclude-table-data=sessions'],
        ...[`--file=${file}`, env.DATABASE_URL],
      ]),
    restore: (file) =>
      execFileSync('pg_restore', [
        '--no-owner',
        '--single-transaction',
        `--dbname=${spare.env.DATABASE_URL}`,
        file,
      ]),
  },
};

test('a site restored from a backup made while serving has a new epoch and takes its drafts again', async () => {
  const { backUp, restore } = ON_POSTGRES ? WAYS.postgres : WAYS.embedded;
  const site = await open();
  const [before, template] = [await site.user('picker'), await site.template()];
  const submitted = await site.submitted(before, template);
  const draft = await site.draft(before, template, { charge: 1 });

  const file = join(site.dataDir, 'copy');
  backUp(site, file);
  const edit = { answers: { charge: 2 }, revision: draft.revision, epoch: draft.epoch };
  await before.put(`/runs/${draft.id}`, edit);
  const late = await site.draft(before, template, { charge: 3 });

  await site.stop();
  restore(file);
  Object.assign(site.env, spare.env);
  await site.start();

  await before.get('/auth/me', 401);
  const picker = await site.signIn(before.username);
  const { run } = await picker.put(`/runs/${draft.id}`, edit, 409);
  const { epoch } = run;
  expect(epoch).not.toBe(draft.epoch);
  expect(run).toEqual({ ...draft, epoch });
  expect(await picker.get(`/runs/${submitted.id}`)).toEqual({ ...submitted, epoch });
  await picker.put(`/runs/${draft.id}`, { ...edit, epoch }, 200);
  await picker.get(`/runs/${late.id}`, 404);
  await picker.post('/runs', late, 201);
});

test('a backup is one file for its owner alone, leaves the site as it was, and overwrites nothing', async () => {
  const site = await open({}, { postgres: false });
  const file = join(spare.folder, "night's copy.db");
  site.run('backup', file);
  expect(readdirSync(spare.folder)).toEqual(["night's copy.db"]);
  expect(statSync(file).mode & 0o777).toBe(0o600);
  await site.admin.get('/auth/me', 200);

  expect(runCli(['backup', file], site.env)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('already exists'),
  });
  expect(runCli(['backup', join(file, 'below')], site.env).stderr).toMatch(/^Cannot write the backup: .*\n$/);
});

test('a restored copy that anyone could read is made private', () => {
  const file = join(spare.folder, 'warehouse.db');
  writeFileSync(file, '', { mode: 0o644 });
  expect(runCli(['seed-admin', 'admin'], { DATA_DIR: spare.folder }).status).toBe(0);
  expect(statSync(file).mode & 0o777).toBe(0o600);
});

test.each([
  [{}, 'There is no database at'],
  [{ DATABASE_URL: 'postgres://127.0.0.1/unused' }, 'pg_dump'],
])('with %j there is nothing to back up, and no file is made', (env, message) => {
  const file = join(spare.folder, 'copy');
  expect(runCli(['backup', file], { DATA_DIR: spare.folder, ...env }).stderr).toContain(message);
  expect(existsSync(file)).toBe(false);
});
