#!/usr/bin/env node
import { readSettings, readStorage } from '../settings.js';
import { SetupError } from '../setupError.js';
import { runCommand } from './runCommand.js';

const HELP = `Usage: warehouse-picking COMMAND

Commands:
  serve                Serve the API, and the web app under /app/
  seed-admin USERNAME  Create that administrator, or reset its password and reactivate it
  backup FILE          Copy the embedded database; the server may be running

Settings, from the environment:
  HOST, PORT           Where to listen (127.0.0.1, 3000)
  TLS_CERT, TLS_KEY    PEM files for HTTPS. Any other HOST needs these, or TRUST_PROXY
  TRUST_PROXY          The address of a proxy that ends TLS
  DATA_DIR             The folder of the embedded database (./data)
  DATABASE_URL         A PostgreSQL URL, in place of the embedded database
  SITE_TIMEZONE        The IANA name that decides what "today" means (this machine's)
  SESSION_HOURS        How long a sign-in lasts (16)
  ADMIN_PASSWORD       For seed-admin (a random one, printed once)`;

// Each takes as many arguments as it declares, loads only what it needs, and gives the line to print.
const COMMANDS = {
  async serve() {
    const settings = readSettings(process.env);
    const { serve } = await import('./serve.js');
    return `Listening on ${await serve(settings)}`;
  },

  async 'seed-admin'(username) {
    const { withDatabase } = await import('../database/open.js');
    const { seedAdminAccount } = await import('./seedAdmin.js');
    return withDatabase(readStorage(process.env), (database) =>
      seedAdminAccount(database, username, process.env),
    );
  },

  async backup(file) {
    const { backUp } = await import('../database/backup.js');
    backUp(readStorage(process.env), file);
    return `Backed up to ${file}`;
  },
};

async function respondTo(words) {
  if (words.includes('--help') || words.includes('-h')) return HELP;
  const [name, ...args] = words;
  const isKnown = Object.hasOwn(COMMANDS, name) && args.length === COMMANDS[name].length;
  if (isKnown && !args.some((arg) => arg.startsWith('-'))) return COMMANDS[name](...args);
  throw new SetupError('Usage: warehouse-picking serve | seed-admin USERNAME | backup FILE | --help');
}

await runCommand(async () => console.log(await respondTo(process.argv.slice(2))));
