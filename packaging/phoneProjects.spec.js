// Checks the native projects that `expo prebuild` generates, which takes no SDK. Nothing here compiles them.
import { cpSync, existsSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { EXPO_COMMAND, EXPO_SETTINGS } from '../scripts/expo.js';
import { ROOT } from '../scripts/freshness.js';
import { test as base } from './scratch.js';

const test = base.extend({
  project: async ({ scratch: { path, run } }, provide) => {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
      cpSync(join(ROOT, 'app', name), path(name), { recursive: true });
    symlinkSync(join(ROOT, 'node_modules'), path('node_modules'));
    const read = (file) => readFileSync(path(file), 'utf8');
    await provide({
      read,
      readAndroid: (file) => read(`android/app/src/${file}`),
      generate: (platform, SITE_CA_FILE = '') =>
        run(process.execPath, [EXPO_COMMAND, 'prebuild', '--no-install', '--platform', platform], {
          env: { ...process.env, ...EXPO_SETTINGS, SITE_CA_FILE },
        }),
    });
  },
});

const found = (text, pattern) => [...text.matchAll(pattern)].map(([, part]) => part);

/** Gradle merges these into the app's own manifest. */
function libraryManifests() {
  const { packages } = JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8'));
  return Object.keys(packages)
    .map((folder) => join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
}

test('the app asks only for the network, is never backed up, and speaks plain HTTP only in development', async ({
  project,
}) => {
  await project.generate('all');

  const manifest = project.readAndroid('main/AndroidManifest.xml');
  const asked = found([manifest, ...libraryManifests()].join(), /<uses-permission[^>]*name="([^"]+)"/g);
  const removed = found(manifest, /<uses-permission[^>]*name="([^"]+)"[^>]*tools:node="remove"/g);
  expect([...new Set(asked)].filter((name) => !removed.includes(name)).sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.INTERNET',
  ]);

  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/no_device_transfer"');
  expect(project.readAndroid('main/res/xml/no_device_transfer.xml')).toMatch(
    /<device-transfer>.*<exclude domain="database"/s,
  );

  expect(manifest).toContain('android:networkSecurityConfig="@xml/site_trust"');
  const release = project.readAndroid('main/res/xml/site_trust.xml');
  expect(release).toContain('cleartextTrafficPermitted="false"');
  expect(found(release, /src="(.+?)"/g)).toEqual(['system']);
  expect(project.readAndroid('debug/res/xml/site_trust.xml')).toContain('cleartextTrafficPermitted="true"');

  const plist = project.read('ios/WarehousePicking/Info.plist');
  expect(found(plist, /<key>(\w+UsageDescription)</g)).toEqual(['NSLocalNetworkUsageDescription']);
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  expect(plist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/);
});

test("Android trusts the site's authority, and a key in the same file stays out of the app", async ({
  project,
  scratch,
}) => {
  await scratch.run(
    'openssl',
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=Site -keyout ca.key -out ca.crt'.split(' '),
  );
  writeFileSync(scratch.path('both.pem'), project.read('ca.key') + project.read('ca.crt'));
  await project.generate('android', scratch.path('both.pem'));

  expect(project.readAndroid('main/res/raw/site_ca.pem')).toBe(project.read('ca.crt'));
  const policy = project.readAndroid('main/res/xml/site_trust.xml');
  expect(found(policy, /src="(.+?)"/g)).toEqual(['system', '@raw/site_ca']);
});

test('an authority that is missing, or is no certificate, stops the build', async ({ project }) => {
  for (const file of ['missing.pem', 'app.json'])
    await expect(project.generate('android', file)).rejects.toThrow('SITE_CA_FILE must name a certificate');
});
