// A problem is `{field, message}`, with the `index` of the row if the field is in a list.
import { Refusal } from './refusals.js';

/** The problems in a `{field: message or null}` map. */
export const problemsIn = (messages, place = {}) =>
  Object.entries(messages)
    .filter(([, message]) => message)
    .map(([field, message]) => ({ ...place, field, message }));

/** Refuses with the first problem at the top of the body, and all of them as `problems`. */
export function requireNoProblems(problems) {
  if (problems.length > 0) throw new Refusal('invalid', { ...problems[0], problems });
}

export const duplicateOf = (field) => new Refusal('duplicate', { field, message: 'Already in use' });
