// Each query starts from the leading word's range of an index and stops at the cap. A cross join is an inner
// join that SQLite may not reorder.
import { sql } from 'kysely';
import { compareText } from '../../rules/codes.js';
import { visibleGroups } from '../../rules/indents.js';
import { LIMITS } from '../../rules/limits.js';
import { SEARCH_FIELDS, searchWords } from '../../rules/search.js';
import { unindexed, unjoined, whereEqual } from '../database/prepared.js';
import { toLine, withHeader } from '../indents/queries.js';
import { begunBy, firstBegunBy, phrasesWith } from './tokens.js';

const LINE_PHRASES = {
  location: { kind: 'locations', column: 'lines.locationPhrase' },
  item: { kind: 'items', column: 'lines.itemPhrase' },
};

const COMMON_WORD_HITS = 500;

const inGroup = (query, table, { status, assigneeId }, limit = LIMITS.searchResults + 1) =>
  whereEqual(query, { [`${table}.status`]: status, [`${table}.assigneeId`]: assigneeId }).limit(
    sql.lit(limit),
  );

/**
 * Most numbers share a word, such as "ind". A search led by that one would read them all.
 * If a word is in no number, this gives none.
 */
async function rarestFirst(db, group, words) {
  if (words.length === 1) return words;
  const hits = new Map();
  for (const word of words) {
    const tokens = db.selectFrom('number_tokens as hit').select('token').where(begunBy('hit', word));
    const some = inGroup(tokens, 'hit', group, COMMON_WORD_HITS).as('some');
    const { count } = await db.selectFrom(some).select(db.fn.countAll().as('count')).executeTakeFirst();
    if (Number(count) === 0) return [];
    hits.set(word, count);
  }
  return words.toSorted((left, right) => hits.get(left) - hits.get(right));
}

async function indentsByNumber(db, group, words) {
  const [leading, ...others] = await rarestFirst(db, group, words);
  if (!leading) return [];
  const ownTokens = db
    .selectFrom('number_tokens as own')
    .select('own.token')
    .whereRef('own.indentId', '=', 'hit.indentId');
  const found = withHeader(db.selectFrom('number_tokens as hit').crossJoin('indents'))
    .whereRef('indents.id', '=', 'hit.indentId')
    .where(firstBegunBy('hit', leading))
    .where((eb) => eb.and(others.map((word) => unjoined(eb.exists(ownTokens.where(begunBy('own', word)))))));
  return inGroup(found, 'hit', group).execute();
}

/**
 * Gives each word as `{word, fields}`: those of a line's fields in which any master has it. The longest comes
 * first, as the likeliest to be rare. If one is nowhere, such as a mistyped one, this gives none.
 */
async function placedInLines(db, words, searched) {
  const placed = [];
  for (const word of words.toSorted((left, right) => right.length - left.length)) {
    const fields = [];
    for (const field of searched.filter((name) => name in LINE_PHRASES)) {
      if (await phrasesWith(db, LINE_PHRASES[field].kind, word).limit(sql.lit(1)).executeTakeFirst())
        fields.push(field);
    }
    if (fields.length === 0) return [];
    placed.push({ word, fields });
  }
  return placed;
}

/** The lines that have the leading word in `field`, and each of the others anywhere. */
async function linesBy(db, group, [leading, ...others], field) {
  if (!leading?.fields.includes(field)) return [];
  // Testing the hit, and not the line's copy of it, rules a phrase out before its lines are read.
  const phraseIn = (name) => (name === field ? 'hit.phrase' : unindexed(LINE_PHRASES[name].column));
  const has = (eb, { word, fields }) =>
    eb.or(fields.map((name) => eb(phraseIn(name), 'in', phrasesWith(db, LINE_PHRASES[name].kind, word))));

  const found = db
    .selectFrom('phrase_tokens as hit')
    .crossJoin('lines')
    .crossJoin('indents')
    .selectAll('lines')
    .select(['indents.number as indentNumber', 'indents.listKey'])
    .where('hit.kind', '=', LINE_PHRASES[field].kind)
    .where(firstBegunBy('hit', leading.word))
    .whereRef(LINE_PHRASES[field].column, '=', 'hit.phrase')
    .whereRef('indents.id', '=', 'lines.indentId')
    .where((eb) => eb.and(others.map((other) => unjoined(has(eb, other)))));
  return inGroup(found, 'lines', group).execute();
}

const inListOrder = (left, right) =>
  compareText(left.listKey, right.listKey) ||
  compareText(left.indentId, right.indentId) ||
  left.position - right.position;

export async function search({ db, user }, { q, field: chosen }) {
  const words = searchWords(q);
  const fields = chosen ? [chosen] : SEARCH_FIELDS;
  const lineWords = await placedInLines(db, words, fields);
  const steps = visibleGroups(user).flatMap((group) => fields.map((field) => ({ group, field })));

  // By id, since a line may be found by both its location and its item.
  const found = new Map();
  for (const { group, field } of steps) {
    if (found.size > LIMITS.searchResults) break;
    const rows = await (field === 'number'
      ? indentsByNumber(db, group, words)
      : linesBy(db, group, lineWords, field));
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
