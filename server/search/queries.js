// Each query starts from the leading word's range of an index and stops at the cap. A cross join is an inner
// join that SQLite may not reorder.
import { sql } from 'kysely';
import { compareText } from '../../rules/codes.js';
import { visibleGroups } from '../../rules/indents.js';
import { LIMITS } from '../../rules/limits.js';
import { SEARCH_FIELDS } from '../../rules/search.js';
import { whereEqual } from '../database/prepared.js';
import { toLine, withHeader } from '../indents/queries.js';
import { beginningWith, havingWords, leadingWordFirst, phrasesHaving } from './tokens.js';

const LINE_PHRASES = {
  location: { kind: 'locations', column: 'lines.locationPhrase' },
  item: { kind: 'items', column: 'lines.itemPhrase' },
};

const inGroup = (query, table, { status, assigneeId }) =>
  whereEqual(query, { [`${table}.status`]: status, [`${table}.assigneeId`]: assigneeId })
    .limit(sql.lit(LIMITS.searchResults + 1))
    .execute();

function indentsByNumber(db, group, [leading, ...others]) {
  const found = withHeader(db.selectFrom('number_tokens as hit').crossJoin('indents'))
    .whereRef('indents.id', '=', 'hit.indentId')
    .where(beginningWith('hit', leading))
    .where(havingWords(others, { table: 'number_tokens', key: 'indentId', columns: ['hit.indentId'] }));
  return inGroup(found, 'hit', group);
}

/** The leading word must be in `field`; each of the others may be in any of `fields`. */
function linesBy(db, group, [leading, ...others], { field, fields }) {
  const { kind, column } = LINE_PHRASES[field];
  const columns = fields.filter((name) => name in LINE_PHRASES).map((name) => LINE_PHRASES[name].column);
  const found = db
    .selectFrom('phrase_tokens as hit')
    .crossJoin('lines')
    .crossJoin('indents')
    .selectAll('lines')
    .select(['indents.number as indentNumber', 'indents.listKey'])
    .where('hit.kind', '=', kind)
    .where(beginningWith('hit', leading))
    .whereRef(column, '=', 'hit.phrase')
    .whereRef('indents.id', '=', 'lines.indentId')
    .where(phrasesHaving(others, columns));
  return inGroup(found, 'lines', group);
}

const inListOrder = (left, right) =>
  compareText(left.listKey, right.listKey) ||
  compareText(left.indentId, right.indentId) ||
  left.position - right.position;

export async function search({ db, user }, { q, field: chosen }) {
  const words = leadingWordFirst(q);
  const fields = chosen ? [chosen] : SEARCH_FIELDS;
  const steps = visibleGroups(user).flatMap((group) => fields.map((field) => ({ group, field })));

  // By id, since a line may be found by both its location and its item.
  const found = new Map();
  for (const { group, field } of words.length > 0 ? steps : []) {
    if (found.size > LIMITS.searchResults) break;
    const rows = await (field === 'number'
      ? indentsByNumber(db, group, words)
      : linesBy(db, group, words, { field, fields }));
    for (const row of rows) found.set(row.id, row);
  }

  const shown = [...found.values()].slice(0, LIMITS.searchResults);
  return {
    indents: shown
      .filter((row) => !row.indentId)
      .sort((left, right) => compareText(left.listKey, right.listKey)),
    lines: shown
      .filter((row) => row.indentId)
      .sort(inListOrder)
      .map(toLine),
    capped: found.size > LIMITS.searchResults,
  };
}
