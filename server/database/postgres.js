import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

const LOST_A_RACE = ['40001', '40P01'];
const ATTEMPTS = 40;
const PATIENCE_MS = 10_000;

/** Serializable transactions behave as if they ran one at a time, as SQLite's do, so no query needs a lock. */
async function writeSerially(db, work, attempt = 1) {
  try {
    return await db.transaction().setIsolationLevel('serializable').execute(work);
  } catch (error) {
    if (!LOST_A_RACE.includes(error.code) || attempt === ATTEMPTS) throw error;
    await sleep(Math.random() * 5 * attempt);
    return writeSerially(db, work, attempt + 1);
  }
}

export function connect({ databaseUrl }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: PATIENCE_MS,
    keepAlive: true,
  });
  // A dropped connection fails its query and leaves the pool. Unheard, its error would end the process.
  pool.on('connect', (client) =>
    client.on('error', (error) => console.error(`Lost a database connection: ${error.message}`)),
  );
  pool.on('error', () => {});

  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return {
    db,
    write: (work) => writeSerially(db, work),
    migrating: (work) => work(db),
    // Paging and prefix search need text ordered by its bytes, whatever the database's locale.
    textType: sql`text collate "C"`,
    jsonObject: 'json_build_object',
  };
}
