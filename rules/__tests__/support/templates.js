import * as fc from 'fast-check';
import { QUESTION_TYPES } from '../../answers.js';
import { tidyQuestion } from '../../templates.js';

export const question = (id, fields) => tidyQuestion({ id, text: id, type: 'yesno', ...fields });

// Few ids, texts and values, so that two versions often meet on one. An id may be a name that objects inherit.
const IDS = ['a', 'b', 'c', '7', 'constructor', 'toString'];
const OPTIONS = ['North', 'South', '7'];

const anyQuestion = fc
  .record({
    id: fc.constantFrom(...IDS),
    text: fc.constantFrom('Is it safe?', 'Is it unsafe?'),
    type: fc.constantFrom(...QUESTION_TYPES),
    required: fc.boolean(),
    options: fc.shuffledSubarray(OPTIONS, { minLength: 2 }),
    min: fc.constantFrom(null, -18, 0),
    max: fc.constantFrom(null, 0, 5, 50),
  })
  .map(tidyQuestion);

export const anyTemplate = fc.record({
  name: fc.constantFrom('Forklift', 'Dock', 'Yard'),
  questions: fc.uniqueArray(anyQuestion, { selector: ({ id }) => id, minLength: 1 }),
});

const anyAnswer = fc.constantFrom(true, false, 0, -18, 7, 140, ...OPTIONS, '1,250', ' ', 'x'.repeat(501));

export const anyAnswers = fc.dictionary(fc.constantFrom(...IDS), anyAnswer, { noNullPrototype: true });

export const holdsFor = (...arbitrariesAndCheck) =>
  fc.assert(fc.property(...arbitrariesAndCheck), { seed: 4, numRuns: 1000 });
