// Prefix search is a range of an index of tokens. A "phrase" is one wording of an item, location or user:
// its tokens are stored once, however many lines repeat it, and stay for the lines that keep an old wording.
import { hash } from 'node:crypto';
import { tokensOf } from '../../rules/search.js';
import { insertInto, prepared } from '../database/prepared.js';

const LAST_CHARACTER = '\u{10ffff}';

const inByteOrder = (left, right) => Buffer.compare(Buffer.from(left), Buffer.from(right));

/** Rows of `{token, previous}`, in the database's order. A token that begins the next one adds nothing. */
export const tokenRows = (texts) =>
  tokensOf(texts.map((text) => text.toWellFormed()))
    .sort(inByteOrder)
    .filter((token, index, tokens) => !tokens[index + 1]?.startsWith(token))
    .map((token, index, tokens) => ({ token, previous: tokens[index - 1] ?? '' }));

const insertToken = insertInto('phrase_tokens');
const selectPhrase = prepared((db, { phrase }) =>
  db.selectFrom('phrase_tokens').select('phrase').where('phrase', '=', phrase),
);

/** Stores the tokens of these texts unless they are there, and gives the phrase's id. */
export async function indexPhrase(db, kind, texts) {
  const phrase = hash('sha256', JSON.stringify([kind, ...texts]), 'base64url').slice(0, 16);
  if ((await selectPhrase(db, { phrase })).length > 0) return phrase;
  for (const row of tokenRows(texts)) await insertToken(db, { ...row, kind, phrase });
  return phrase;
}

export const begunBy = (table, word) => (eb) =>
  eb.and([eb(`${table}.token`, '>=', word), eb(`${table}.token`, '<', word + LAST_CHARACTER)]);

/** Keeps one row of `table` for each record with a token that `word` begins: the first such token's. */
export const firstBegunBy = (table, word) => (eb) =>
  eb.and([begunBy(table, word)(eb), eb(`${table}.previous`, '<', word)]);

/** The query for the phrases of a kind that have a token that `word` begins. */
export const phrasesWith = (db, kind, word) =>
  db
    .selectFrom('phrase_tokens as known')
    .select('known.phrase')
    .where('known.kind', '=', kind)
    .where(begunBy('known', word));
