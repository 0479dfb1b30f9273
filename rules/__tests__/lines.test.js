import * as fc from 'fast-check';
import { UNPICKED, isResolved, percentResolved, pickedQtyProblem, shortChange } from '../lines.js';
import { inWalkingOrder } from '../walkingOrder.js';

const line = (fields) => ({ requestedQty: 5, ...UNPICKED, ...fields });
const walked = (codes) =>
  inWalkingOrder(codes.map((locationCode) => ({ locationCode }))).map((at) => at.locationCode);

test.each([
  [{ pickedQty: 5 }, true],
  [{ pickedQty: 5, short: true }, true],
  [{ pickedQty: 0, short: true, shortReason: 'Bin empty' }, true],
  [{}, false],
  [{ pickedQty: 4 }, false],
  [{ pickedQty: 4, shortReason: 'Torn' }, false],
  [{ pickedQty: 4, short: true, shortReason: ' ' }, false],
  [{ pickedQty: 4, short: true, shortReason: 'x'.repeat(501) }, false],
  [{ pickedQty: 6, short: true, shortReason: 'Torn' }, false],
  [{ short: true, shortReason: 'Torn' }, false],
])('of 5 requested, case %# is resolved or not as the rule says', (fields, resolved) => {
  expect(isResolved(line(fields))).toBe(resolved);
});

test.each([
  [null, null],
  [0, null],
  [6, 'Only 5 requested'],
  [-1, 'Must be 0 or more'],
  [1.5, 'Enter a whole number'],
  [NaN, 'Enter a whole number'],
])('a quantity of %s has the problem %s', (quantity, problem) => {
  expect(pickedQtyProblem(quantity, 5)).toBe(problem);
});

test('Short fills a blank quantity with 0, and undoing it drops the reason', () => {
  expect(shortChange(line(), true)).toEqual({ pickedQty: 0, short: true, shortReason: null });
  expect(shortChange(line({ pickedQty: 2, shortReason: 'Torn' }), false)).toEqual({
    ...UNPICKED,
    pickedQty: 2,
  });
});

test('progress reaches 100 only when every line is resolved', () => {
  const done = Array(499).fill(line({ pickedQty: 5 }));
  expect([[], [...done, line()], done].map(percentResolved)).toEqual([0, 99, 100]);
});

test('the walk takes numbers by value and ignores letter case', () => {
  expect(walked(['B-1', 'A-10-1', 'A-2-10', 'a-03-2', 'A-2-2'])).toEqual([
    'A-2-2',
    'A-2-10',
    'a-03-2',
    'A-10-1',
    'B-1',
  ]);
});

test('lines at one place keep their order', () => {
  expect(walked(['A-02', 'a-2', 'A-2'])).toEqual(['A-02', 'a-2', 'A-2']);
});

test('bays of any size are walked in order', () => {
  const inOrder = fc.property(fc.array(fc.bigInt({ min: 0n, max: 10n ** 40n })), (bays) => {
    const codes = (numbers) => numbers.map((bay) => `A-${bay}`);
    expect(walked(codes(bays))).toEqual(codes([...bays].sort((left, right) => Number(left - right))));
  });
  fc.assert(inOrder, { seed: 1 });
});
