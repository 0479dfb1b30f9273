import * as moves from '../indentMoves.js';
import { INDENT_STATUSES, indentProblems, mayReadIndent } from '../indents.js';

const ana = { id: 'ana', role: 'picker', active: true };
const ben = { id: 'ben', role: 'picker', active: true };
const supervisor = { id: 'sam', role: 'supervisor', active: true };
const now = '2027-01-06T08:00:00.000Z';
const line = { requestedQty: 1, pickedQty: 1, short: false, shortReason: null };
const draft = { number: 'IND-1', destination: 'Dock', priority: 'low', lines: [] };

const anasIndent = (status) => ({
  status,
  assigneeId: ana.id,
  releasedAt: status === 'draft' ? null : now,
  lineCount: 1,
  lines: [line],
});

function outcome(move, context, request) {
  try {
    const change = move(context, request);
    return change ? (change.status ?? 'changed') : 'same';
  } catch (refusal) {
    return refusal.code;
  }
}

const NO = 'wrong_status';

// In the order ready, picking, draft, picked, cancelled.
test.each([
  ['editMove', supervisor, draft, [NO, NO, 'changed', NO, NO]],
  ['releaseMove', supervisor, undefined, [NO, NO, 'ready', NO, NO]],
  ['cancelMove', supervisor, undefined, ['cancelled', NO, 'cancelled', NO, NO]],
  ['assignMove', supervisor, ben, ['changed', 'changed', 'changed', NO, NO]],
  ['startMove', ana, undefined, ['picking', 'same', 'not_allowed', NO, NO]],
  ['startMove', ben, undefined, ['picking', 'already_taken', 'not_allowed', 'already_taken', NO]],
  ['pickMove', ana, { pickedQty: 0 }, [NO, 'changed', NO, NO, NO]],
  ['pickMove', ben, { pickedQty: 0 }, Array(5).fill('not_allowed')],
  ['completeMove', ana, undefined, [NO, 'picked', NO, 'same', NO]],
  ['completeMove', supervisor, undefined, Array(5).fill('not_allowed')],
])("%s by %j on Ana's indent follows the states", (name, user, request, expected) => {
  const move = { ...moves }[name];
  const outcomes = INDENT_STATUSES.map((status) =>
    outcome(move, { user, indent: anasIndent(status), line, now }, request),
  );
  expect(outcomes).toEqual(expected);
  expect(outcome(move, { user, now }, request)).toBe('not_found');
});

test.each([
  [ana, ['ready', 'picking', 'picked']],
  [ben, ['ready']],
  [supervisor, INDENT_STATUSES],
  [{ id: ana.id, role: 'admin' }, []],
])("%j sees Ana's indent when it is %j", (user, statuses) => {
  expect(INDENT_STATUSES.filter((status) => mayReadIndent(user, anasIndent(status)))).toEqual(statuses);
});

test('every problem of a draft is named by its field and line', () => {
  const lines = [
    { itemId: 'pin', locationCode: 'A-1', requestedQty: 1 },
    { itemId: '', locationCode: '', requestedQty: 0 },
  ];
  expect(indentProblems({ number: ' ', destination: 'x'.repeat(501), priority: '', lines })).toEqual([
    { field: 'number', message: 'Required' },
    { field: 'destination', message: 'Must be 500 characters or fewer' },
    { field: 'priority', message: 'Choose a priority' },
    { index: 1, field: 'itemId', message: 'Choose an item' },
    { index: 1, field: 'locationCode', message: 'Choose a location' },
    { index: 1, field: 'requestedQty', message: 'Must be 1 or more' },
  ]);
});
