import { foldCase } from './codes.js';
import { LIMITS, characterCount } from './limits.js';

export const SEARCH_FIELDS = ['number', 'location', 'item'];

const ACCENTS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[^\p{L}\p{N}\p{M}]+/u;

// Tokens and typed words are cut alike, so that any of them fits a database index.
const cut = (word) => Array.from(word).slice(0, LIMITS.code).join('');
const distinct = (words) => [...new Set(words.filter(Boolean).map(cut))];
const wordsIn = (text) => foldCase(text).normalize('NFD').replace(ACCENTS, '').split(/\s+/);

export const isSearchable = (typed) => characterCount(typed.trim()) >= LIMITS.searchMin;

export const searchWords = (typed) => distinct(wordsIn(typed));

/** Each word gives itself, itself without punctuation, and its parts: a-03-2, a032, a, 03, 2. */
export const tokensOf = (texts) =>
  distinct(
    texts.flatMap(wordsIn).flatMap((word) => {
      const parts = word.split(PUNCTUATION);
      return [word, parts.join(''), ...parts];
    }),
  );

/** Whether every typed word begins a token of these texts. */
export function matchesSearch(typed, texts) {
  const tokens = tokensOf(texts);
  return searchWords(typed).every((word) => tokens.some((token) => token.startsWith(word)));
}

/** What a line is found by under a filter chip, or under none. */
export function lineTexts({ locationCode, itemCode, itemDescription }, field) {
  const byField = { number: [], location: [locationCode], item: [itemCode, itemDescription] };
  return field ? byField[field] : Object.values(byField).flat();
}

/** An indent's `searchTokens`. */
export const indentTokens = ({ number, lines }) =>
  tokensOf([...new Set([number, ...lines.flatMap((line) => lineTexts(line))])]);
