import { LIMITS, isBlank, textProblem } from './limits.js';
import { problemsIn } from './problems.js';

export const QUESTION_ID = /^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$/;

export function tidyQuestion({ id, text, type, required = false, options = [], min = null, max = null }) {
  const isNumber = type === 'number';
  const trimmedOptions = options.map((option) => option.trim()).filter((option) => !isBlank(option));
  return {
    id,
    text: text.trim(),
    type,
    required,
    options: type === 'choice' ? [...new Set(trimmedOptions)] : [],
    min: isNumber ? min : null,
    max: isNumber ? max : null,
  };
}

/** A template's content in its stored form: trimmed, with defaults, and only what each type uses. */
export const tidyTemplate = ({ name, questions }) => ({
  name: name.trim(),
  questions: questions.map(tidyQuestion),
});

function optionsProblem({ type, options }) {
  if (type !== 'choice') return null;
  if (options.length < 2) return 'Give at least two different options';
  if (options.length > LIMITS.options) return `Give ${LIMITS.options} options or fewer`;
  return options.map((option) => textProblem(option)).find(Boolean) ?? null;
}

function countProblem({ length }) {
  if (length === 0) return 'Add at least one question';
  return length > LIMITS.questions ? `Use ${LIMITS.questions} questions or fewer` : null;
}

/** What is wrong with a tidy question, as a message or null for each field. */
export const questionProblems = (question) => ({
  text: textProblem(question.text),
  options: optionsProblem(question),
  max: (question.min ?? -Infinity) > (question.max ?? Infinity) ? 'Max is below min' : null,
});

/** Likewise for what stands outside the questions. */
export const outlineProblems = ({ name, questions }) => ({
  name: textProblem(name),
  questions: countProblem(questions),
});

/** What is wrong with tidy content, as `{field, message}`, with the `index` of the question if it is in one. */
export function templateProblems(template) {
  const seen = new Set();
  const inQuestions = template.questions.flatMap((question, index) => {
    const id = seen.has(question.id) ? 'Another question has the same id' : null;
    seen.add(question.id);
    return problemsIn({ id, ...questionProblems(question) }, { index });
  });
  return [...problemsIn(outlineProblems(template)), ...inQuestions];
}

const contentText = (template) => JSON.stringify(tidyTemplate(template));

export const sameContent = (left, right) => contentText(left) === contentText(right);
