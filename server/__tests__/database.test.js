import { statSync } from 'node:fs';
import { sql } from 'kysely';
import { MIGRATIONS, migrate } from '../database/migrate.js';
import { connect, openDatabase, withDatabase } from '../database/open.js';
import { readStorage } from '../settings.js';
import { ON_POSTGRES, scratchStorage } from './support/scratchStorage.js';

let scratch;
let storage;
let engine;
beforeEach(async () => {
  scratch = await scratchStorage();
  storage = readStorage(scratch.env);
  engine = await connect(storage);
});
afterEach(async () => {
  await engine.db.destroy();
  await scratch.remove();
});

const tableNames = async () => (await engine.db.introspection.getTables()).map(({ name }) => name).sort();
const epochs = async () =>
  (await engine.db.selectFrom('epoch').select('id').orderBy('id').execute()).map(({ id }) => id);
const addEpoch = (db, id) => db.insertInto('epoch').values({ id }).execute();

describe('migrations', () => {
  const ADDED_TABLES = {
    '001-accounts': ['epoch', 'sessions', 'users'],
    '002-masters': ['items', 'locations', 'phrase_tokens'],
    '003-indents': ['indents', 'lines', 'number_tokens'],
    '004-checklists': ['runs', 'template_versions', 'templates'],
  };

  test('each applies on top of those before it', async () => {
    const [applied, expected] = [{}, []];
    for (const [name, migration] of Object.entries(MIGRATIONS)) {
      await migrate(engine, Object.assign(applied, { [name]: migration }));
      expected.push(...ADDED_TABLES[name]);
      expect(await tableNames()).toEqual(expected.sort());
    }
  });

  test('one that fails leaves nothing behind', async () => {
    const broken = { up: () => Promise.reject(new Error('Half way')) };
    await expect(migrate(engine, { ...MIGRATIONS, '999-broken': broken })).rejects.toThrow('Half way');
    expect(await tableNames()).toEqual([]);
  });

  test('opening again changes nothing, and keeps the epoch', async () => {
    const epochOnOpening = () =>
      withDatabase(storage, (database) => database.read(null, ({ epoch }) => epoch));
    expect([await epochOnOpening()]).toEqual([await epochOnOpening()]);
    expect(await epochs()).toHaveLength(1);
  });

  test('a database from a newer release is refused', async () => {
    await migrate(engine, { ...MIGRATIONS, '999-future': { up: async () => {} } });
    await expect(openDatabase(storage)).rejects.toThrow('The database is from a newer release.');
  });
});

describe('writes that wait together', () => {
  beforeEach(() => migrate(engine));

  test('are each undone alone when they fail', async () => {
    const outcomes = await Promise.allSettled([
      engine.write((db) => addEpoch(db, 'a')),
      engine.write((db) => addEpoch(db, 'b').then(() => Promise.reject(new Error('Refused')))),
      engine.write((db) => addEpoch(db, 'c')),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(await epochs()).toEqual(['a', 'c']);
  });

  test('are never seen by a reader unless they commit', async () => {
    let seen;
    const failing = engine.write(async (db) => {
      await addEpoch(db, 'a');
      seen = epochs();
      await new Promise(setImmediate);
      throw new Error('Refused');
    });
    await expect(failing).rejects.toThrow('Refused');
    expect(await seen).toEqual([]);
  });
});

(ON_POSTGRES ? describe.skip : describe)('the embedded database', () => {
  beforeEach(() => migrate(engine));
  const pragma = async (text) =>
    Object.values((await sql.raw(`pragma ${text}`).execute(engine.db)).rows[0])[0];

  test('waits for the disk on every commit', async () => {
    expect([await pragma('journal_mode'), await pragma('synchronous')]).toEqual(['wal', 2]);
  });

  test('is readable by its owner alone, journal included', () => {
    const modes = ['', '-wal', '-shm'].map((suffix) => statSync(storage.databaseFile + suffix).mode & 0o777);
    expect(modes).toEqual([0o600, 0o600, 0o600]);
  });

  test('commits a write even though others keep arriving behind it', async () => {
    const write = (id) => engine.write((db) => addEpoch(db, id));
    let isCommitted = false;
    const writes = [write('first').then(() => (isCommitted = true))];
    while (!isCommitted && writes.length < 1000) {
      writes.push(write(`later ${writes.length}`));
      await new Promise(setImmediate);
    }
    await Promise.all(writes);
    expect(writes.length).toBeLessThan(100);
  });

  test('acknowledges exactly the writes that it kept when it fills up in the middle of a group', async () => {
    await pragma(`max_page_count = ${await pragma('page_count')}`);
    const ids = ['a', 'b'.repeat(100_000), 'c'];
    const outcomes = await Promise.allSettled(ids.map((id) => engine.write((db) => addEpoch(db, id))));
    expect(outcomes[1].reason.code).toBe('SQLITE_FULL');
    await engine.write((db) => addEpoch(db, 'd'));
    expect(await epochs()).toEqual([
      ...ids.filter((_, index) => outcomes[index].status === 'fulfilled'),
      'd',
    ]);
  });
});
