// A sample warehouse in a folder of its own. With --plain-http, its API is open to phones on the network.
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { dirname, join } from 'node:path';
import { runCommand } from '../server/cli/runCommand.js';
import { serve } from '../server/cli/serve.js';
import { withDatabase } from '../server/database/open.js';
import { readSettings } from '../server/settings.js';
import { SetupError } from '../server/setupError.js';
import { ACCOUNTS, DEMO_PASSWORD, fillIfEmpty } from './demo/fill.js';
import { ROOT } from './freshness.js';

/** The demo's password is public, so it must never be added to a real site's database, or serve one. */
function claimFolder({ databaseFile }) {
  const folder = dirname(databaseFile);
  const mark = join(folder, 'demo');
  if (existsSync(databaseFile) && !existsSync(mark)) {
    throw new SetupError(
      `${folder} holds a site that is not the demo. Unset DATA_DIR, or name an empty folder.`,
    );
  }
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  writeFileSync(mark, 'This folder holds the sample warehouse. Delete it to start again.\n');
}

function addressesForPhones(address) {
  const { hostname, port } = new URL(address);
  if (hostname !== '0.0.0.0') return [address];
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map((network) => `http://${network.address}:${port}`);
}

await runCommand(async () => {
  const plainHttpApi = process.argv.includes('--plain-http');
  const env = { ...process.env, DATABASE_URL: undefined };
  env.DATA_DIR ||= join(ROOT, 'demo-data');
  if (plainHttpApi) env.HOST ||= '0.0.0.0';
  const settings = readSettings(env, { plainHttpApi });

  claimFolder(settings);
  await withDatabase(settings, fillIfEmpty);
  const address = await serve(settings);

  const accounts = ACCOUNTS.map(({ username, displayName }) => `  ${username.padEnd(12)}${displayName}`);
  const invitation = plainHttpApi
    ? `The API alone, unencrypted. Server address for a development build: ${addressesForPhones(address).join(' or ')}`
    : `Open ${address}/app/`;
  console.log([`Demo accounts, all with the password ${DEMO_PASSWORD}`, ...accounts, invitation].join('\n'));
});
