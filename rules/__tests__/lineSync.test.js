import { UNPICKED, isResolved } from '../lines.js';
import { editLine, isStuckLine, lineRecord, nextLineRequest, settleLine } from '../lineSync.js';
import { ambiguityOf, quantityFrom } from '../quantities.js';

const OK = { code: 'ok' };
const REFUSED = { code: 'not_allowed', message: 'Not allowed' };

const untouched = lineRecord({ number: 'IND-1' }, { id: 'line', requestedQty: 5, ...UNPICKED });
const after = (...changes) => changes.reduce((record, change) => editLine(record, change), untouched);
const sending = (record) => ({ ...record, request: nextLineRequest(record) });

describe('a typed quantity', () => {
  test.each([
    [' 12 ', 12],
    ['007', 7],
    ['+4', 4],
    ['4,0', 4],
    ['1 200', 1200],
    ['1,000,000', 1_000_000],
    ['१२', 12],
    [' ', null],
    ['12x', '12x'],
  ])('"%s" reads as %p', (text, quantity) => {
    expect(quantityFrom(text)).toBe(quantity);
    expect(ambiguityOf(quantity)).toBeNull();
  });

  test.each(['1.000', '1,000', ' 12.500 '])('"%s" could be read in two ways, so it is neither', (text) => {
    expect(quantityFrom(text)).toBe(text);
    expect(ambiguityOf(text)).toBe('Write it with no comma or point');
  });
});

describe('editing', () => {
  test('Short on a blank quantity fills in 0, and a reason resolves it', () => {
    expect(after({ short: true })).toMatchObject({ pickedQty: 0, short: true });
    expect(isResolved(after({ short: true }))).toBe(false);
    expect(isResolved(after({ short: true }, { shortReason: 'Bin empty' }))).toBe(true);
  });

  test('the quantity of a short line can be erased to type another', () => {
    expect(after({ short: true }, { pickedQty: null })).toMatchObject({ pickedQty: null, short: true });
  });

  test('a line is never both short and picked in full', () => {
    const found = after({ short: true }, { shortReason: 'Bin empty' }, { pickedQty: 5 });
    expect(nextLineRequest(found)).toEqual({ pickedQty: 5, short: false, shortReason: null });
    expect(editLine(found, { short: true })).toMatchObject({ pickedQty: null, short: true });
  });

  test.each([6, -1, 2.5, '12x'])('a quantity of %p is kept, and never sent', (pickedQty) => {
    const record = after({ pickedQty: 5 }, { pickedQty });
    expect([record.pickedQty, isStuckLine(record), nextLineRequest(record)]).toEqual([pickedQty, true, null]);
  });
});

describe('sending', () => {
  const inFlight = sending(after({ pickedQty: 2 }));

  test('the record goes once the server has it', () => {
    expect(settleLine(inFlight, OK)).toBeNull();
  });

  test.each([OK, REFUSED])(
    'an edit made in flight waits for the reply "$code", and is then sent',
    (reply) => {
      const edited = editLine(inFlight, { pickedQty: 3 });
      expect(nextLineRequest(edited)).toBe(inFlight.request);
      expect(nextLineRequest(settleLine(edited, reply))).toMatchObject({ pickedQty: 3 });
    },
  );

  test('a refused line is kept with the reason, and rests until the next edit', () => {
    const refused = settleLine(inFlight, REFUSED);
    expect(refused).toMatchObject({ pickedQty: 2, refusal: REFUSED });
    expect(nextLineRequest(refused)).toBeNull();
    expect(nextLineRequest(editLine(refused, { pickedQty: 1 }))).toMatchObject({ pickedQty: 1 });
  });
});
