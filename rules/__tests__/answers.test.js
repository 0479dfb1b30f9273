import { answerFromInput, answerProblem, countNoAnswers, judgeAnswers, sameAnswers } from '../answers.js';

const asking = (id, type, fields) => ({
  id,
  type,
  required: true,
  options: [],
  min: null,
  max: null,
  ...fields,
});
const horn = asking('horn', 'yesno');
const charge = asking('charge', 'number', { min: 0, max: 100 });
const truck = asking('truck', 'choice', { options: ['FL-01', 'FL-02'] });
const remarks = asking('remarks', 'text');

test('0 and No are answers', () => {
  expect(judgeAnswers([horn, charge], { horn: false, charge: 0 })).toMatchObject({
    complete: true,
    answered: 2,
  });
});

test('required text of spaces only is missing', () => {
  expect(judgeAnswers([remarks], { remarks: ' \u00a0\n' })).toMatchObject({
    complete: false,
    blank: ['remarks'],
  });
});

test('an invalid optional answer blocks Submit without being missing', () => {
  const verdict = judgeAnswers([{ ...charge, required: false }], { charge: 140 });
  expect(verdict).toMatchObject({ complete: false, invalid: ['charge'], missing: [] });
});

test("missing lists blank and invalid required questions in the template's order", () => {
  const verdict = judgeAnswers([horn, charge, truck, remarks], { charge: '12x', truck: 'FL-01' });
  expect(verdict.missing).toEqual(['horn', 'charge', 'remarks']);
});

test('a question named like an inherited property starts unanswered', () => {
  expect(judgeAnswers([asking('constructor', 'text')], {}).blank).toEqual(['constructor']);
});

test.each([
  [charge, 0, null],
  [charge, 100, null],
  [charge, 100.5, 'Must be from 0 to 100'],
  [{ ...charge, max: null }, -1, 'Must be 0 or more'],
  [{ ...charge, min: null, max: -15 }, -14, 'Must be −15 or less'],
  [charge, '1,250', 'Write 1250 or 1.25'],
  [charge, '50', 'Enter the number again'],
  [horn, 'true', 'Choose Yes or No'],
  [truck, 'FL-03', 'Choose one of the options'],
  [remarks, '🚜'.repeat(500), null],
  [remarks, 'x'.repeat(501), 'Must be 500 characters or fewer'],
  [remarks, 5, 'Enter text'],
])('answer %# gets the right problem in words, or none', (question, value, problem) => {
  expect(answerProblem(question, value)).toBe(problem);
});

test('typed text becomes a number only if it is one, and an erased field is no answer', () => {
  const stored = ['3,5', '12x', '', '  '].map((text) => answerFromInput(charge, text));
  expect(stored).toEqual([3.5, '12x', undefined, undefined]);
  expect(answerFromInput(remarks, '004417')).toBe('004417');
});

test('answers are the same whatever their order, but not across types', () => {
  expect(sameAnswers({ a: 1, b: false }, { b: false, a: 1 })).toBe(true);
  expect(sameAnswers({ a: 1 }, { a: '1' })).toBe(false);
  expect(sameAnswers({ a: 1 }, { a: 1, b: 2 })).toBe(false);
});

test('only a yes/no answer counts as No', () => {
  expect(countNoAnswers({ horn: false, brakes: true, charge: 0, remarks: 'No' })).toBe(1);
});
