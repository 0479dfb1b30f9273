import { mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect } from '@playwright/test';
import { ROOT } from '../scripts/freshness.js';
import { openSite } from '../server/__tests__/support/liveSite.js';
import { test as base } from './scratch.js';

const readJson = (...path) => JSON.parse(readFileSync(join(...path), 'utf8'));

const SOURCES = {
  async 'the tarball'({ path, run }) {
    const [{ filename }] = JSON.parse(
      await run('npm', ['pack', '--json', '--pack-destination', path()], { cwd: ROOT }),
    );
    return path(filename);
  },

  // A repository of its own, so that uncommitted work is what gets tested.
  async 'a git URL'({ path, run }) {
    const git = (...args) => run('git', ['--git-dir', path('origin'), '--work-tree', ROOT, ...args]);
    await run('git', ['init', '--bare', 'origin']);
    await git('add', '--all');
    await git(
      '-c',
      'user.name=Test',
      '-c',
      'user.email=test@example.com',
      'commit',
      '--quiet',
      '--no-gpg-sign',
      '-m',
      'Snapshot',
    );
    return `git+${pathToFileURL(path('origin'))}`;
  },
};

/**
 * The SQLite driver's install script downloads a binary, or else compiles for minutes. It still runs here, but
 * finds the checkout's binary first, provided that it wants the same version. Gives the setting for that.
 */
async function offerBuiltDriver({ path, run }) {
  const driver = join(ROOT, 'node_modules/better-sqlite3');
  const { version } = readJson(driver, 'package.json');
  const { versions, platform, arch } = process;
  const archive = `better-sqlite3-v${version}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  await run('tar', ['-czf', archive, '-C', driver, 'build/Release/better_sqlite3.node']);
  return { npm_config_better_sqlite3_local_prebuilds: path() };
}

for (const [name, makeSource] of Object.entries(SOURCES)) {
  const test = base.extend({
    site: async ({ scratch }, provide) => {
      const cwd = scratch.path('site');
      mkdirSync(cwd);
      const env = { ...process.env, ...(await offerBuiltDriver(scratch)) };
      writeFileSync(join(cwd, 'package.json'), '{"allowScripts": {"better-sqlite3": true}}');
      await scratch.run('npm', ['install', '--prefer-offline', await makeSource(scratch)], { cwd, env });
      const site = await openSite({}, { script: join(cwd, 'node_modules/.bin/warehouse-picking') });
      await provide(site);
      await site.close();
    },
  });

  test(`installed from ${name}, the server stands alone and takes a checklist from its web build`, async ({
    scratch,
    handheld,
    picker,
    template,
  }) => {
    const installed = scratch.path('site/node_modules');
    const packages = Object.keys(readJson(installed, '.package-lock.json').packages);
    expect(packages).toContain('node_modules/fastify');
    expect(packages.filter((path) => /\b(expo|react|metro)\b/.test(path))).toEqual([]);
    expect(readdirSync(join(installed, 'warehouse-picking/app'))).toEqual(['dist']);
    expect(await scratch.run(join(installed, '.bin/warehouse-picking'), ['--help'])).toContain('seed-admin');

    await handheld.signIn(picker);
    const id = await handheld.startChecklist(template);
    await handheld.fillComplete();
    await handheld.reviewAndSubmit();
    expect(await picker.get(`/runs/${id}`)).toMatchObject({ status: 'submitted' });
    // The service worker takes over only once it has fetched every file of the build, fonts included.
    await handheld.installed();
  });
}
