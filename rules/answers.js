import { LIMITS, characterCount, isBlank } from './limits.js';
import { formatNumber, readTypedNumber } from './numbers.js';

/** Looks up by question id. An id may be "constructor", so inherited properties must not answer. */
export const entryFor = (byQuestion, id) => (Object.hasOwn(byQuestion, id) ? byQuestion[id] : undefined);

/** A copy with one entry set, or left out if the value is undefined. */
export function withEntry(byQuestion, id, value) {
  const copy = { ...byQuestion, [id]: value };
  if (value === undefined) delete copy[id];
  return copy;
}

export const idsIn = (...maps) => [...new Set(maps.flatMap(Object.keys))];

export function sameAnswers(left, right) {
  const ids = Object.keys(left);
  return ids.length === Object.keys(right).length && ids.every((id) => left[id] === entryFor(right, id));
}

export const isAnswered = (value) => value !== undefined && !(typeof value === 'string' && isBlank(value));

export const countNoAnswers = (answers) => Object.values(answers).filter((value) => value === false).length;

/** What is stored for an input. Text that is no number stays text, so it is kept but never valid. */
export function answerFromInput(question, input) {
  if (input === '' || input === undefined) return undefined;
  if (question.type !== 'number' || typeof input !== 'string') return input;
  const { value, problem } = readTypedNumber(input);
  return problem ? input : value;
}

/** A question's limits in words, such as "from 0 to 100", or null if it has none. */
export function rangeInWords({ min, max }) {
  if (min !== null && max !== null) return `from ${formatNumber(min)} to ${formatNumber(max)}`;
  if (min !== null) return `${formatNumber(min)} or more`;
  return max === null ? null : `${formatNumber(max)} or less`;
}

const PROBLEM_BY_TYPE = {
  yesno: (question, value) => (typeof value === 'boolean' ? null : 'Choose Yes or No'),
  choice: (question, value) => (question.options.includes(value) ? null : 'Choose one of the options'),
  text(question, value) {
    if (typeof value !== 'string') return 'Enter text';
    return characterCount(value) > LIMITS.text ? `Must be ${LIMITS.text} characters or fewer` : null;
  },
  number(question, value) {
    if (typeof value !== 'number') return readTypedNumber(String(value)).problem ?? 'Enter the number again';
    const within = value >= (question.min ?? -Infinity) && value <= (question.max ?? Infinity);
    return within ? null : `Must be ${rangeInWords(question)}`;
  },
};

export const QUESTION_TYPES = ['yesno', 'number', 'text', 'choice'];

/** Why a given answer is invalid, in words, or null. A blank answer is not invalid. */
export const answerProblem = (question, value) =>
  isAnswered(value) ? PROBLEM_BY_TYPE[question.type](question, value) : null;

/**
 * Judges answers by their questions. `blank` holds the required questions with no answer, `invalid` all
 * with a bad one, and `missing` the required ones of both, each in the template's order.
 */
export function judgeAnswers(questions, answers) {
  const verdict = { answered: 0, blank: [], invalid: [], missing: [] };
  for (const question of questions) {
    const value = entryFor(answers, question.id);
    const answered = isAnswered(value);
    const invalid = answerProblem(question, value) !== null;
    if (answered) verdict.answered += 1;
    if (invalid) verdict.invalid.push(question.id);
    if (question.required && !answered) verdict.blank.push(question.id);
    if (question.required && (invalid || !answered)) verdict.missing.push(question.id);
  }
  return { ...verdict, complete: verdict.blank.length === 0 && verdict.invalid.length === 0 };
}
