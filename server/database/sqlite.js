import { chmodSync, closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, sql } from 'kysely';
import { boundedCache } from '../boundedCache.js';
import { groupCommit } from './groupCommit.js';

const PRAGMAS = [
  'synchronous = FULL',
  'foreign_keys = ON',
  // The system caches the file too, so a page cache above 4 MB costs memory and saves next to no time.
  'cache_size = -4000',
  // The same index pages are logged again and again, and a checkpoint copies each only once.
  'wal_autocheckpoint = 4000',
];
const KEPT_STATEMENTS = 300;

/** The driver takes twice as long to make an object of a row as to make an array, so objects are made here. */
function readingArrays(statement) {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values) {
    const row = { ...blank };
    for (let column = 0; column < names.length; column += 1) row[names[column]] = values[column];
    return row;
  }
  statement.raw();
  return { reader: true, all: (parameters) => statement.all(parameters).map(toRow) };
}

/** Kysely prepares a statement anew for every query. */
function keepingStatements(sqlite) {
  const remember = boundedCache(KEPT_STATEMENTS);
  return {
    prepare: (text) => remember(text, () => readingArrays(sqlite.prepare(text))),
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
}

/** Of two processes that do this to a new file at once, SQLite turns one away without waiting. */
function startWriteAheadLog(sqlite) {
  try {
    sqlite.pragma('journal_mode = WAL');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY') throw error;
    sqlite.exec('begin exclusive; commit'); // This does wait, and fails if the lock is never given up.
    startWriteAheadLog(sqlite);
  }
}

export function connect({ databaseFile }) {
  mkdirSync(dirname(databaseFile), { recursive: true, mode: 0o700 });
  // Only if it is new: closing the file would drop the lock that another thread's connection has on it.
  if (!existsSync(databaseFile)) closeSync(openSync(databaseFile, 'a', 0o600));
  // A restored copy may have come with any mode. SQLite gives its journal files the same one.
  chmodSync(databaseFile, 0o600);

  const sqlite = new Sqlite(databaseFile);
  startWriteAheadLog(sqlite);
  for (const pragma of PRAGMAS) sqlite.pragma(pragma);
  const db = new Kysely({ dialect: new SqliteDialect({ database: keepingStatements(sqlite) }) });
  const write = groupCommit(sqlite, db);
  // Kysely's migrator opens no transaction on SQLite, so it is given one.
  return { db, write, migrating: write, textType: sql`text`, jsonObject: 'json_object' };
}
