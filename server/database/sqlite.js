import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, sql } from 'kysely';
import { boundedCache } from '../boundedCache.js';
import { groupCommit } from './groupCommit.js';

const PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON'];
const KEPT_STATEMENTS = 300;

/** Kysely prepares a statement anew for every query. */
function keepingStatements(sqlite) {
  const remember = boundedCache(KEPT_STATEMENTS);
  return {
    prepare: (text) => remember(text, () => sqlite.prepare(text)),
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
}

export function connect({ databaseFile }) {
  // SQLite gives its journal files the mode of the database, so this covers them too.
  mkdirSync(dirname(databaseFile), { recursive: true, mode: 0o700 });
  closeSync(openSync(databaseFile, 'a', 0o600));

  const sqlite = new Sqlite(databaseFile);
  for (const pragma of PRAGMAS) sqlite.pragma(pragma);
  const db = new Kysely({ dialect: new SqliteDialect({ database: keepingStatements(sqlite) }) });
  const write = groupCommit(sqlite, db);
  // Kysely's migrator opens no transaction on SQLite, so it is given one.
  return { db, write, migrating: write, textType: sql`text` };
}
