import { randomUUID } from 'node:crypto';
import { SetupError } from '../setupError.js';
import { migrate } from './migrate.js';

/** Only the engine in use is loaded. */
export async function connect(storage) {
  const engine = await (storage.databaseUrl ? import('./postgres.js') : import('./sqlite.js'));
  return engine.connect(storage);
}

async function ensureEpoch(db) {
  const stored = await db.selectFrom('epoch').select('id').executeTakeFirst();
  if (stored) return stored.id;
  const id = randomUUID();
  await db.insertInto('epoch').values({ id }).execute();
  return id;
}

/**
 * Connects and migrates. `read` and `write` call an action with `{db, epoch, jsonObject, user, now}` and the
 * further arguments; `jsonObject` is the engine's name for that SQL function. A write is one transaction,
 * durable by the time it settles. It may be run more than once, and holds up other writes, so it waits for
 * nothing but its queries.
 */
export async function openDatabase(storage) {
  let engine;
  try {
    engine = await connect(storage);
    await migrate(engine);
    const epoch = await engine.write(ensureEpoch);
    const { jsonObject } = engine;
    const contextOf = (db, user) => ({ db, epoch, jsonObject, user, now: new Date().toISOString() });
    return {
      db: engine.db,
      read: (user, action, ...args) => action(contextOf(engine.db, user), ...args),
      write: (user, action, ...args) => engine.write((db) => action(contextOf(db, user), ...args)),
      close: () => engine.db.destroy(),
    };
  } catch (error) {
    await engine?.db.destroy();
    if (error instanceof SetupError) throw error;
    const place = storage.databaseUrl ? 'at DATABASE_URL' : storage.databaseFile;
    throw new SetupError(`Cannot open the database ${place}: ${error.message || error.code}`);
  }
}

export async function withDatabase(storage, work) {
  const database = await openDatabase(storage);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
