// A draft as one device holds it, and what its user can do to it. docs/sync.md describes the fields.
import { answerFromInput, entryFor, idsIn, sameAnswers, withEntry } from './answers.js';
import { formatNumber } from './numbers.js';

export function newDraft({ id, version, indent = null, answers = {}, clashes = {}, now }) {
  return {
    kind: 'draft',
    id,
    templateId: version.id,
    templateVersion: version.version,
    templateName: version.name,
    indentId: indent?.id ?? null,
    indentNumber: indent?.number ?? null,
    answers,
    typed: {},
    clashes,
    broughtIn: {},
    review: 'none',
    discarding: false,
    keptDespite: null,
    base: null,
    request: null,
    refusal: null,
    ended: null,
    editedAt: now,
  };
}

export const indentOf = ({ indentId, indentNumber }) =>
  indentId ? { id: indentId, number: indentNumber } : null;

/** The draft for a run that was begun on another device. */
export function draftFromRun(run) {
  const version = { id: run.templateId, version: run.templateVersion, name: run.templateName };
  const draft = newDraft({
    id: run.id,
    version,
    indent: indentOf(run),
    answers: run.answers,
    now: run.updatedAt,
  });
  return { ...draft, base: run };
}

/** What the question's control shows. A number shows as it was typed. */
export function inputFor(draft, question) {
  const value = entryFor(draft.answers, question.id);
  return entryFor(draft.typed, question.id) ?? (typeof value === 'number' ? formatNumber(value) : value);
}

const edited = (draft, changes, now) => ({
  ...draft,
  ...changes,
  review: 'none',
  refusal: null,
  editedAt: now,
});

export function editAnswer(draft, question, input, now) {
  const { id } = question;
  const value = answerFromInput(question, input);
  const held = entryFor(draft.clashes, id);
  // A keystroke can land just after a clash does. It must not settle a choice that nobody saw.
  if (held) {
    const clashes = withEntry(draft.clashes, id, [value ?? null, ...held.slice(1)]);
    return edited(draft, { clashes }, now);
  }
  const typed = withEntry(draft.typed, id, question.type === 'number' && input ? input : undefined);
  return edited(draft, { answers: withEntry(draft.answers, id, value), typed }, now);
}

/** The values to choose from in a clash: this device's first, the server's last. Null is "not answered". */
export function clashChoices(draft, questionId) {
  const held = entryFor(draft.clashes, questionId);
  return held && [...new Set([...held, entryFor(draft.answers, questionId) ?? null])];
}

export function settleClash(draft, questionId, value, now) {
  const answers = withEntry(draft.answers, questionId, value ?? undefined);
  return edited(draft, { answers, clashes: withEntry(draft.clashes, questionId, undefined) }, now);
}

export const unlinkIndent = (draft, now) => edited(draft, { indentId: null, indentNumber: null }, now);

export const hasClashes = (draft) => Object.keys(draft.clashes).length > 0;

export const sameWork = (left, right) =>
  left.indentId === right.indentId && sameAnswers(left.answers, right.answers);

/** Records that Review showed `shown`, provided that the draft still holds exactly that. */
export function markReviewed(draft, shown) {
  if (draft.review !== 'none' || draft.ended || hasClashes(draft) || !sameWork(draft, shown)) return draft;
  return { ...draft, review: 'unsent', broughtIn: {} };
}

export const isReviewed = (draft) => draft.review !== 'none';

/** Null if there is nothing on the server to discard. */
export function markDiscarded(draft) {
  if (draft.ended || (!draft.base && !draft.request)) return null;
  return { ...draft, discarding: true, refusal: null };
}

/** The questions for which this device holds something that the server's run does not. */
export function unsentQuestionIds({ answers, clashes, base }) {
  const sent = base?.answers ?? {};
  return idsIn(answers, clashes, sent).filter(
    (id) => entryFor(clashes, id) || entryFor(answers, id) !== entryFor(sent, id),
  );
}
