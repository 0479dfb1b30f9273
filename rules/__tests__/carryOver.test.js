import { entryFor, isAnswered, judgeAnswers } from '../answers.js';
import { carryAnswers } from '../carryOver.js';
import { anyAnswers, anyTemplate, holdsFor, question } from './support/templates.js';

const idsOf = (questions) => questions.map(({ id }) => id);
const asked = ({ questions }, id) => questions.find((candidate) => candidate.id === id);

test('carrying never yields an invalid answer, or one under a changed question', () => {
  let carriedInAll = 0;
  holdsFor(anyTemplate, anyTemplate, anyAnswers, (from, to, answers) => {
    const carried = carryAnswers(answers, from.questions, to.questions).answers;
    expect(judgeAnswers(to.questions, carried).invalid).toEqual([]);
    for (const [id, value] of Object.entries(carried)) {
      const { text, type } = asked(from, id);
      expect(asked(to, id)).toMatchObject({ text, type });
      expect(value).toBe(answers[id]);
      carriedInAll += 1;
    }
  });
  expect(carriedInAll).toBeGreaterThan(20);
});

test('the offer accounts for every answer exactly once, as kept, to answer again or no longer asked', () => {
  holdsFor(anyTemplate, anyTemplate, anyAnswers, (from, to, answers) => {
    const { kept, again, dropped, added, ...carried } = carryAnswers(answers, from.questions, to.questions);
    const answered = idsOf(from.questions).filter((id) => isAnswered(entryFor(answers, id)));
    expect(idsOf([...kept, ...again, ...dropped]).sort()).toEqual(answered.sort());
    expect(idsOf(kept).sort()).toEqual(Object.keys(carried.answers).sort());
    expect(added).toEqual(to.questions.filter(({ id }) => !asked(from, id)));
  });
});

test('reordering questions, or making them required, costs no valid answer', () => {
  holdsFor(anyTemplate, anyAnswers, ({ questions }, answers) => {
    const reversed = questions.map((old) => ({ ...old, required: true })).reverse();
    const { again } = carryAnswers(answers, questions, reversed);
    expect(idsOf(again)).toEqual(judgeAnswers(reversed, answers).invalid);
  });
});

test.each([
  ['a reading that only the new max allows', { type: 'number', max: 5 }, { max: 50 }, 7, 'kept'],
  ['a reading that only the old max allowed', { type: 'number', max: 50 }, { max: 5 }, 7, 'again'],
  ['zero', { type: 'number' }, {}, 0, 'kept'],
  ['No', {}, {}, false, 'kept'],
  ['a half-typed number', { type: 'number' }, {}, '1,250', 'again'],
  ['an answer to reworded text', { text: 'Any leaks?' }, { text: 'No leaks?' }, false, 'again'],
  [
    'a choice that was removed',
    { type: 'choice', options: ['A', 'B'] },
    { options: ['B', 'C'] },
    'A',
    'again',
  ],
  ['text that became an option', { type: 'text' }, { type: 'choice', options: ['A', 'B'] }, 'A', 'again'],
])('%s is kept only if it means the same', (title, before, change, value, outcome) => {
  const after = question('q', { ...before, ...change });
  expect(carryAnswers({ q: value }, [question('q', before)], [after])[outcome]).toEqual([after]);
});
