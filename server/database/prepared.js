import { sql } from 'kysely';
import { boundedCache } from '../boundedCache.js';

const KEPT_SHAPES = 100;

class Slot {
  constructor(name) {
    this.name = name;
  }
}

/**
 * Makes `(db, values, literals) => rows` of a query that is built once for each set of value names and
 * literals, since building costs more than running does. `build(db, slots, literals)` gets a stand-in for
 * each value that is not undefined: it may test whether one is there, never what it is.
 */
export function prepared(build) {
  const cacheByDialect = new WeakMap();

  return async (db, values = {}, literals = {}) => {
    const dialect = db.getExecutor().adapter;
    if (!cacheByDialect.has(dialect)) cacheByDialect.set(dialect, boundedCache(KEPT_SHAPES));

    const names = Object.keys(values).filter((name) => values[name] !== undefined);
    const query = cacheByDialect.get(dialect)(`${names} ${Object.values(literals)}`, () => {
      const slots = Object.fromEntries(names.map((name) => [name, new Slot(name)]));
      return build(db, slots, literals).compile();
    });

    const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.name] : value));
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}

export const insertInto = (table) => prepared((db, row) => db.insertInto(table).values(row));

export const updateById = (table) =>
  prepared((db, { id, ...change }) => db.updateTable(table).set(change).where('id', '=', id));

/** Keeps the rows whose columns equal those of `values` that are not undefined. */
export const whereEqual = (query, values) =>
  Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .reduce((narrowed, [column, value]) => narrowed.where(column, '=', value), query);

/** A text column to test where the planner must not pick that column's index, on either engine. */
export const unindexed = (column) => sql`${sql.ref(column)} || ''`;

/** PostgreSQL would make a join of a condition's subquery, and it is very slow to plan many joins. */
export const unjoined = (condition) => sql`(${condition}) is true`;
