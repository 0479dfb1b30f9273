import { answerProblem, entryFor, isAnswered } from './answers.js';

/**
 * Takes answers into another version. An answer is kept if its question has the same id, type and wording
 * there and it is valid there. Gives the new `answers`, and the questions that are `kept`, to answer
 * `again`, `added`, and `dropped` (answered, but no longer asked).
 */
export function carryAnswers(answers, fromQuestions, toQuestions) {
  const before = new Map(fromQuestions.map((question) => [question.id, question]));
  const carried = { answers: {}, kept: [], again: [], added: [] };

  for (const question of toQuestions) {
    const old = before.get(question.id);
    const value = entryFor(answers, question.id);
    before.delete(question.id);
    if (!old) {
      carried.added.push(question);
    } else if (isAnswered(value)) {
      const holds =
        old.type === question.type && old.text === question.text && !answerProblem(question, value);
      carried[holds ? 'kept' : 'again'].push(question);
      if (holds) carried.answers[question.id] = value;
    }
  }

  const dropped = [...before.values()].filter(({ id }) => isAnswered(entryFor(answers, id)));
  return { ...carried, dropped };
}
