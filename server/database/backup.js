import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { SetupError } from '../setupError.js';

function using(file, work) {
  const sqlite = new Sqlite(file, { fileMustExist: true });
  try {
    work(sqlite);
  } finally {
    sqlite.close();
  }
}

/**
 * Copies one moment of the embedded database while others write to it. Without its epoch, devices can tell
 * the restored copy from the original; without its sessions, no token revoked since comes back to life.
 */
export function backUp({ databaseUrl, databaseFile }, target) {
  if (databaseUrl) throw new SetupError('DATABASE_URL is set. Back up PostgreSQL with pg_dump.');
  if (!existsSync(databaseFile)) throw new SetupError(`There is no database at ${databaseFile}.`);
  if (existsSync(target)) throw new SetupError(`${target} already exists. Name a new file.`);

  // The copy takes its name only when whole, so a backup that was cut short is never mistaken for one.
  const partial = `${target}.${process.pid}.partial`;
  try {
    const descriptor = openSync(partial, 'wx', 0o600);
    using(databaseFile, (source) => source.prepare('vacuum into ?').run(partial));
    using(partial, (copy) => copy.exec('delete from epoch; delete from sessions'));
    fsyncSync(descriptor);
    closeSync(descriptor);
    renameSync(partial, target);
  } catch (error) {
    if (existsSync(partial)) rmSync(partial);
    throw new SetupError(`Cannot write the backup: ${error.message}`);
  }
}
