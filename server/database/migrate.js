import { Migrator } from 'kysely';
import { SetupError } from '../setupError.js';
import * as accounts from './migrations/001-accounts.js';
import * as masters from './migrations/002-masters.js';
import * as indents from './migrations/003-indents.js';
import * as checklists from './migrations/004-checklists.js';

export const MIGRATIONS = {
  '001-accounts': accounts,
  '002-masters': masters,
  '003-indents': indents,
  '004-checklists': checklists,
};

const UNKNOWN_MIGRATION = /previously executed migration .* is missing/;

/** Applies the migrations that the database lacks: all of them, or none. */
export function migrate({ migrating, textType }, migrations = MIGRATIONS) {
  const steps = Object.entries(migrations).map(([name, { up }]) => [name, { up: (db) => up(db, textType) }]);
  const provider = { getMigrations: async () => Object.fromEntries(steps) };

  return migrating(async (db) => {
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (!error) return;
    if (!UNKNOWN_MIGRATION.test(error.message)) throw error;
    throw new SetupError('The database is from a newer release. Upgrade, or restore an earlier backup.');
  });
}
