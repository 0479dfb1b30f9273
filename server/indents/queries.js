import { sql } from 'kysely';
import { codeKey } from '../../rules/codes.js';
import { indentListKey, visibleGroups } from '../../rules/indents.js';
import { cursorAfter, onePage, readCursor } from '../database/paging.js';
import { insertInto, prepared, updateById, whereEqual } from '../database/prepared.js';
import { tokenRows } from '../search/tokens.js';

const HEADER = [
  ...['id', 'number', 'destination', 'priority', 'status', 'assigneeId', 'checklistTemplateId', 'lineCount'],
  ...['createdBy', 'createdAt', 'releasedAt', 'pickedAt'],
];
const SEARCHED_TABLES = ['lines', 'number_tokens'];

const HEADER_SOURCES = [
  ...HEADER.map((field) => [field, `indents.${field}`]),
  ['assigneeDisplayName', 'users.displayName'],
];

const withAssignee = (query) => query.leftJoin('users', 'users.id', 'indents.assigneeId');

/** Adds an indent's header to a query that has `indents` in it. */
export const withHeader = (query) =>
  withAssignee(query)
    .select(HEADER_SOURCES.map(([field, column]) => `${column} as ${field}`))
    .select('indents.listKey');

const selectHeaders = prepared((db, { id, key }) =>
  whereEqual(withHeader(db.selectFrom('indents')).select('resolvedCount'), {
    'indents.id': id,
    'indents.codeKey': key,
  }),
);

export const findHeader = async ({ db }, id) => (await selectHeaders(db, { id }))[0];

export const findByNumber = async ({ db }, number) => (await selectHeaders(db, { key: codeKey(number) }))[0];

export const toLine = (row) => ({ ...row, short: row.short === 1 });

const selectLines = prepared((db, { id }) =>
  db.selectFrom('lines').selectAll().where('indentId', '=', id).orderBy('position'),
);

const selectLine = prepared((db, values) => whereEqual(db.selectFrom('lines').selectAll(), values));

export const findLine = async ({ db }, indentId, id) =>
  (await selectLine(db, { id, indentId })).map(toLine)[0];

/** The indent with its lines, in walking order. */
export async function findIndent(context, id) {
  const header = await findHeader(context, id);
  return header && { ...header, lines: (await selectLines(context.db, { id })).map(toLine) };
}

const selectPage = prepared((db, { status, assigneeId, ...cursor }, { limit, jsonObject }) => {
  const pairs = HEADER_SOURCES.flatMap(([field, column]) => [sql.lit(field), column]);
  const header = sql`cast(${db.fn(jsonObject, pairs)} as text)`.as('header');
  const group = { 'indents.status': status, 'indents.assigneeId': assigneeId };
  const found = whereEqual(withAssignee(db.selectFrom('indents')).select(header), group);
  return onePage(found, cursor, { key: 'listKey', id: 'indents.id', limit });
});

/**
 * Gives the page as JSON text, which the database writes in half the time that JavaScript would take.
 * List keys begin with the group's place, so the groups simply follow one another.
 */
export async function listIndents({ db, user, jsonObject }, { status, limit, cursor }) {
  const after = readCursor(cursor);
  const rows = [];
  for (const group of visibleGroups(user).filter((visible) => !status || visible.status === status)) {
    if (rows.length > limit) break;
    rows.push(...(await selectPage(db, { ...group, ...after }, { limit, jsonObject })));
  }
  const headers = rows.slice(0, limit).map((row) => row.header);
  const last = rows.length > limit ? JSON.parse(headers.at(-1)) : null;
  const next = last && cursorAfter(last.id, indentListKey(last));
  return `{"items":[${headers.join(',')}],"next":${JSON.stringify(next)}}`;
}

export const headerRow = (indent) => ({
  ...Object.fromEntries(HEADER.map((column) => [column, indent[column]])),
  codeKey: codeKey(indent.number),
  listKey: indentListKey(indent),
});

const insertHeaderRow = insertInto('indents');
const updateHeaderRow = updateById('indents');
const regroupings = SEARCHED_TABLES.map((table) =>
  prepared((db, { id, ...group }) => db.updateTable(table).set(group).where('indentId', '=', id)),
);

export const insertHeader = (db, indent) => insertHeaderRow(db, headerRow(indent));

export async function updateHeader(db, indent) {
  const { id, status, assigneeId } = indent;
  await updateHeaderRow(db, headerRow(indent));
  for (const regroup of regroupings) await regroup(db, { id, status, assigneeId });
}

const insertLineRow = insertInto('lines');
const insertTokenRow = insertInto('number_tokens');
const removals = SEARCHED_TABLES.map((table) =>
  prepared((db, { id }) => db.deleteFrom(table).where('indentId', '=', id)),
);

/** Replaces the indent's lines, which come in walking order, and the tokens of its number. */
export async function replaceContents(db, { id, number, status, assigneeId }, lines) {
  const group = { indentId: id, status, assigneeId };
  for (const remove of removals) await remove(db, { id });
  for (const row of tokenRows([number])) await insertTokenRow(db, { ...group, ...row });
  for (const [position, line] of lines.entries()) {
    await insertLineRow(db, { ...group, ...line, position, short: Number(line.short) });
  }
}

const updateLineRow = updateById('lines');

export const updateLine = (db, id, change) =>
  updateLineRow(db, { id, ...change, short: Number(change.short) });

export const setResolvedCount = (db, id, resolvedCount) => updateHeaderRow(db, { id, resolvedCount });
