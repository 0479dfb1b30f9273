// The editor holds questions as they are typed: untrimmed, and with a limit as text once it has been touched.
import { readTypedNumber } from '../../rules/numbers';
import { matchesSearch } from '../../rules/search';
import { questionProblems, sameContent, tidyQuestion } from '../../rules/templates';

/** From this many questions on, the editor offers to find one, and to move one by number. */
export const LONG_TEMPLATE = 10;

function readLimit(question, field) {
  if (question.type !== 'number') return {};
  return typeof question[field] === 'string' ? readTypedNumber(question[field]) : { value: question[field] };
}

export const questionOf = (typed) =>
  tidyQuestion({ ...typed, min: readLimit(typed, 'min').value, max: readLimit(typed, 'max').value });

export const contentOf = ({ name, questions }) => ({
  name: name.trim(),
  questions: questions.map(questionOf),
});

/** A message or nothing for each field. */
export function typedProblems(typed) {
  const problems = questionProblems(questionOf(typed));
  return {
    ...problems,
    min: readLimit(typed, 'min').problem,
    max: readLimit(typed, 'max').problem ?? problems.max,
  };
}

export const isFaulty = (typed) => Object.values(typedProblems(typed)).some(Boolean);

export function hasEdits(form) {
  const content = contentOf(form);
  if (form.base) return !sameContent(content, form.base) || form.questions.some(isFaulty);
  return content.name !== '' || content.questions.some(({ text, options }) => text || options.length > 0);
}

/** The questions with this number, or with these words. */
export const findQuestions = (questions, typed) =>
  questions.filter(({ text }, index) => Number(typed) === index + 1 || matchesSearch(typed, [text]));
