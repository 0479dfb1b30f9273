// Keyset paging: a cursor holds the sort key and id of the last row shown, so every page costs the same.
import { sql } from 'kysely';
import { Refusal } from '../../rules/refusals.js';

const CURSOR = /^([\w-]{1,64}):([^\0]+)$/;

export const cursorAfter = (id, key) => Buffer.from(`${id}:${key}`).toString('base64url');

export function readCursor(cursor) {
  if (cursor === undefined) return {};
  const [, afterId, afterKey] = CURSOR.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (!afterId) throw new Refusal('bad_request', { message: 'The cursor is not valid' });
  return { afterKey, afterId };
}

/** Orders a query, starts it after the cursor, and takes one row more than a page to see if another follows. */
export function onePage(query, { afterKey, afterId }, { key, id, limit, direction = 'asc' }) {
  // SQLite would plan the statement again each time that a limit was bound to it.
  const ordered = query
    .orderBy(key, direction)
    .orderBy(id, direction)
    .limit(sql.lit(limit + 1));
  if (!afterId) return ordered;
  const beyond = direction === 'asc' ? '>' : '<';
  return ordered.where((eb) => eb(eb.refTuple(key, id), beyond, eb.tuple(afterKey, afterId)));
}

export function pageOf(rows, { limit, keyOf, toRecord = (row) => row }) {
  const last = rows.length > limit ? rows[limit - 1] : null;
  return {
    items: rows.slice(0, limit).map(toRecord),
    next: last && cursorAfter(last.id, keyOf(last)),
  };
}
