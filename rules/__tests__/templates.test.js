import { sameContent, templateProblems, tidyTemplate } from '../templates.js';
import { question } from './support/templates.js';

const problemsOf = (questions, name = 'Forklift') => templateProblems(tidyTemplate({ name, questions }));
const many = (length, make) => Array.from({ length }, (_, index) => make(`n${index}`));

test('tidying trims, drops blank and repeated options, and keeps only what the type uses', () => {
  const typed = {
    id: 'a',
    text: ' Which? ',
    type: 'choice',
    options: [' A', '', 'B\r', 'A '],
    min: 1,
    max: 2,
  };
  expect(tidyTemplate({ name: ' Dock ', questions: [typed] })).toEqual({
    name: 'Dock',
    questions: [
      { id: 'a', text: 'Which?', type: 'choice', required: false, options: ['A', 'B'], min: null, max: null },
    ],
  });
});

test.each([
  [{ text: '  ' }, 'text', 'Required'],
  [{ text: 'x'.repeat(501) }, 'text', 'Must be 500 characters or fewer'],
  [{ type: 'choice', options: ['A', ' A '] }, 'options', 'Give at least two different options'],
  [{ type: 'choice', options: many(101, String) }, 'options', 'Give 100 options or fewer'],
  [{ type: 'choice', options: ['A', 'x'.repeat(501)] }, 'options', 'Must be 500 characters or fewer'],
  [{ type: 'number', min: 0, max: -18 }, 'max', 'Max is below min'],
  [{ id: 'first' }, 'id', 'Another question has the same id'],
])('problem %# names its question and its field', (fields, field, message) => {
  expect(problemsOf([question('first'), question('second', fields)])).toEqual([{ index: 1, field, message }]);
});

test('a template needs a name and from 1 to 200 questions', () => {
  expect(problemsOf([], ' ').map(({ field }) => field)).toEqual(['name', 'questions']);
  expect(problemsOf(many(200, question))).toEqual([]);
  expect(problemsOf(many(201, question))).toEqual([
    { field: 'questions', message: 'Use 200 questions or fewer' },
  ]);
});

test('equal limits, and 500 characters outside the basic plane, are allowed', () => {
  expect(problemsOf([question('a', { type: 'number', min: 0, max: 0, text: '🚚'.repeat(500) })])).toEqual([]);
});

test('spaces and unused fields are no change, but a new order is', () => {
  const [a, b] = ['a', 'b'].map((id) => question(id));
  const template = { name: 'Dock', questions: [a, b] };
  expect(sameContent(template, { name: 'Dock ', questions: [{ ...a, text: ' a', max: 5 }, b] })).toBe(true);
  expect(sameContent(template, { name: 'Dock', questions: [b, a] })).toBe(false);
});
