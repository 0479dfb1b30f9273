import * as fc from 'fast-check';
import { flipSign, formatNumber, readTypedNumber } from '../numbers.js';

test.each([
  ['3,5', 3.5],
  [' 3.5 ', 3.5],
  ['.5', 0.5],
  ['+4', 4],
  ['−18', -18],
  ['- 18', -18],
  ['3,', 3],
  ['-0', 0],
  ['007', 7],
  ['0,250', 0.25],
  ['1.250', 1.25],
  ['1 250,5', 1250.5],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['1,250,000', 1_250_000],
  ['٣٫٥', 3.5],
  ['१२', 12],
])('"%s" reads as %d', (text, value) => {
  expect(readTypedNumber(text)).toEqual({ value });
});

test('a comma before three digits could be either mark, so both readings are offered', () => {
  expect(readTypedNumber('1,250')).toEqual({ problem: 'Write 1250 or 1.25' });
  expect(readTypedNumber('-12,345')).toEqual({ problem: 'Write -12345 or -12.345' });
});

test.each(['12x', '1,2,3', '1e3', '0x10', '-', '.', '--4', '4-', 'Infinity', '1 2'])(
  '"%s" is not a number',
  (text) => expect(readTypedNumber(text)).toEqual({ problem: 'Enter a number' }),
);

test('blank text is neither a number nor a problem', () => {
  expect(readTypedNumber('  ')).toEqual({});
});

test('a number too long to be stored exactly is refused, not rounded', () => {
  expect(readTypedNumber('123456789012345')).toEqual({ value: 123456789012345 });
  expect(readTypedNumber('12345678901234567')).toEqual({ problem: 'Use 15 digits or fewer' });
});

test('any number that can be typed is shown in a form that reads back the same', () => {
  const typed = fc.stringMatching(/^-?\d{1,6}(\.0{0,7}\d{1,2})?$/);
  const readsBack = (text) => {
    const { value } = readTypedNumber(text);
    expect(value).toBe(Number(text) + 0);
    expect(readTypedNumber(formatNumber(value))).toEqual({ value });
  };
  fc.assert(fc.property(typed, readsBack), { seed: 1, numRuns: 500 });
});

test.each([
  ['', '−'],
  ['18', '−18'],
  ['+18', '−18'],
  ['-18', '18'],
  ['−', ''],
])('the ± key turns "%s" into "%s"', (before, after) => expect(flipSign(before)).toBe(after));
