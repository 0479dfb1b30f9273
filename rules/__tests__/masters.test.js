import { itemProblems, locationProblems, tidyItem } from '../masters.js';
import { requireAdminRemains, userProblems } from '../users.js';

const fieldsOf = (problems) => problems.map(({ field }) => field);

test('an item is trimmed, and counted in "each" unless it names a unit', () => {
  const typed = { code: ' 007 ', description: ' Pin ', unit: ' ' };
  expect(itemProblems(typed)).toEqual([]);
  expect(tidyItem(typed)).toEqual({ code: '007', description: 'Pin', unit: 'each', active: true });
});

test('blank and over-long values of items and locations are named by field', () => {
  expect(fieldsOf(itemProblems({ code: ' ', description: '', unit: 'x'.repeat(501) }))).toEqual([
    'code',
    'description',
    'unit',
  ]);
  expect(fieldsOf(locationProblems({ code: 'x'.repeat(65), zone: ' ' }))).toEqual(['code', 'zone']);
});

test('a password is judged only when one is given, and its spaces count', () => {
  const user = { username: 'ana', displayName: 'Ana', role: 'picker' };
  const problemsWith = (password) => fieldsOf(userProblems({ ...user, password }));
  expect([undefined, 'a b c d ', '', 'x'.repeat(129)].map(problemsWith)).toEqual([
    [],
    [],
    ['password'],
    ['password'],
  ]);
});

test('the last active administrator may change anything but being one', () => {
  const admin = { role: 'admin', active: true };
  const change = (fields, count) => () => requireAdminRemains(admin, { ...admin, ...fields }, count);
  expect(change({ displayName: 'New' }, 1)).not.toThrow();
  expect(change({ active: false }, 2)).not.toThrow();
  expect(change({ active: false }, 1)).toThrow('last active administrator');
  expect(change({ role: 'supervisor' }, 1)).toThrow('last active administrator');
});
