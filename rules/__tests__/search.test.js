import * as fc from 'fast-check';
import { codeKey } from '../codes.js';
import { isSearchable, lineTexts, matchesSearch, tokensOf } from '../search.js';

test('a word gives itself, itself without punctuation, and its parts', () => {
  expect(tokensOf(['A-03-2'])).toEqual(['a-03-2', 'a032', 'a', '03', '2']);
});

test.each([
  ['a-03', 'A-03-2', true],
  ['a032', 'A-03-2', true],
  ['001', '00123', true],
  ['cafe', 'Café filters', true],
  ['FILT café', 'Cafe filters', true],
  ['strasse', 'Straße', true],
  ['ΟΔΟΣ', 'οδόστρωμα', true],
  ['चाव', 'बासमती-चावल', true],
  ['123', '00123', false],
  ['a/03', 'A-03-2', false],
  ['c%', 'Café', false],
  ['cafe mugs', 'Café filters', false],
])('"%s" against "%s" is %s', (typed, text, matches) => {
  expect(matchesSearch(typed, [text])).toBe(matches);
});

test('any text is found by itself, however long', () => {
  const findsItself = fc.property(fc.string({ unit: 'grapheme', maxLength: 100, size: 'max' }), (text) =>
    matchesSearch(text, [text]),
  );
  expect(fc.check(findsItself, { seed: 1 }).counterexample).toBeNull();
});

test('a chip narrows what a line is found by', () => {
  const line = { locationCode: 'A-1', itemCode: 'P7', itemDescription: 'Pin' };
  expect([undefined, 'location', 'item', 'number'].map((field) => lineTexts(line, field))).toEqual([
    ['A-1', 'P7', 'Pin'],
    ['A-1'],
    ['P7', 'Pin'],
    [],
  ]);
});

test('a search needs two characters besides the spaces around them', () => {
  expect([' a ', '😀', 'ab'].map(isSearchable)).toEqual([false, false, true]);
});

test('codes are the same whatever their case or composition, but not their accents or zeros', () => {
  expect(codeKey(' CAFE\u0301-01 ')).toBe(codeKey('café-01'));
  expect(new Set(['café-01', 'cafe-01', 'café-1'].map(codeKey)).size).toBe(3);
});
