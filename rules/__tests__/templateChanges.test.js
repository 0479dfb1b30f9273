import { rebaseEdits, templateChanges } from '../templateChanges.js';
import { sameContent } from '../templates.js';
import { anyTemplate, holdsFor, question } from './support/templates.js';

const of = (ids, name = 'Dock') => ({ name, questions: [...ids].map((id) => question(id)) });
const orderOf = ({ questions }) => questions.map(({ id }) => id).join('');
const textOf = ({ questions }, id) => JSON.stringify(questions.find((asked) => asked.id === id));

test('changes name what was added, removed and changed, and in which fields', () => {
  const reworded = question('b', { text: 'Reworded', required: true });
  expect(
    templateChanges(of('abc'), { name: 'Yard', questions: [question('d'), question('a'), reworded] }),
  ).toEqual({
    renamedFrom: 'Dock',
    added: [question('d')],
    removed: [question('c')],
    changed: [{ before: question('b'), after: reworded, fields: ['text', 'required'] }],
    reordered: false,
  });
});

test('a change is listed exactly when the server would make a version', () => {
  holdsFor(anyTemplate, anyTemplate, (earlier, other) => {
    for (const later of [other, earlier, { ...earlier, questions: [...earlier.questions].reverse() }]) {
      const listed = Object.values(templateChanges(earlier, later)).flat().some(Boolean);
      expect(listed).toBe(!sameContent(earlier, later));
    }
  });
});

test('where only one side edited, the result is that side', () => {
  holdsFor(anyTemplate, anyTemplate, (base, edited) => {
    expect(rebaseEdits(base, edited, base)).toEqual({ ...edited, contested: [] });
    expect(rebaseEdits(base, base, edited)).toEqual({ ...edited, contested: [] });
    expect(rebaseEdits(base, edited, edited)).toEqual({ ...edited, contested: [] });
  });
});

test('every edit of mine stands, and each of theirs either stands or is reported', () => {
  holdsFor(anyTemplate, anyTemplate, anyTemplate, (base, mine, theirs) => {
    const result = rebaseEdits(base, { ...mine, name: base.name }, theirs);
    const ids = new Set([base, mine, theirs].flatMap(({ questions }) => questions.map(({ id }) => id)));
    let replaced = 0;
    for (const id of ids) {
      const [old, my, their, now] = [base, mine, theirs, result].map((side) => textOf(side, id));
      expect(now).toBe(my === old ? their : my);
      if (their !== old && their !== now) replaced += 1;
    }
    expect(result.contested).toHaveLength(replaced);
    expect(new Set(result.questions.map(({ id }) => id)).size).toBe(result.questions.length);
  });
});

test.each([
  ['aXbc', 'abcY', 'aXbcY'],
  ['aXbc', 'cba', 'cbaX'],
  ['cab', 'abYc', 'cabY'],
  ['abXc', 'ac', 'aXc'],
  ['Xabc', 'bc', 'Xbc'],
])('from abc, my %s and their %s make %s', (mine, theirs, order) => {
  expect(orderOf(rebaseEdits(of('abc'), of(mine), of(theirs)))).toBe(order);
});

test('two new names are contested, and mine stands', () => {
  expect(rebaseEdits(of('a'), of('a', 'Mine'), of('a', 'Theirs'))).toMatchObject({
    name: 'Mine',
    contested: ['Mine'],
  });
});
