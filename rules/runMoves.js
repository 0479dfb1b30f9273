// What the server does to a stored run. Each move gives the fields to change, or null if the run is to
// stay as it is, or throws a Refusal. A stored run's status may also be "discarded".
import { judgeAnswers, sameAnswers } from './answers.js';
import { Refusal } from './refusals.js';
import { mayReadRun } from './roles.js';

function requireKept(run) {
  if (run.status === 'discarded') throw new Refusal('discarded', { run });
}

function requireDraft(run) {
  if (run.status === 'submitted') throw new Refusal('already_submitted', { run });
}

function requireCurrent(run, { revision, epoch = run.epoch }) {
  if (revision === undefined) return;
  if (revision !== run.revision || epoch !== run.epoch) throw new Refusal('stale', { run });
}

function requireOwner(user, run) {
  if (!run) throw new Refusal('not_found');
  if (run.userId !== user.id) throw new Refusal('not_allowed');
}

export function requireReadableRun(user, run) {
  if (!run) throw new Refusal('not_found');
  if (!mayReadRun(user, run)) throw new Refusal('not_allowed');
  requireKept(run);
}

/** Also decides a repeated create, which answers the stored run if this passes. */
export function requireOwnRun(user, run) {
  requireOwner(user, run);
  requireKept(run);
}

export function requireKnownQuestions(questions, answers) {
  const known = new Set(questions.map(({ id }) => id));
  const unknown = Object.keys(answers).find((id) => !known.has(id));
  if (unknown === undefined) return;
  throw new Refusal('invalid', { message: `This version of the checklist has no question "${unknown}"` });
}

export function saveMove({ user, run, questions, now }, { answers, indentId = run?.indentId, ...named }) {
  requireOwnRun(user, run);
  if (indentId === run.indentId && sameAnswers(answers, run.answers)) return null;
  requireDraft(run);
  requireCurrent(run, named);
  requireKnownQuestions(questions, answers);
  return { answers, indentId, revision: run.revision + 1, reviewedAt: null, updatedAt: now };
}

export function reviewMove({ user, run, now }, named) {
  requireOwnRun(user, run);
  requireDraft(run);
  requireCurrent(run, named);
  return { reviewedAt: now, updatedAt: now };
}

export function submitMove({ user, run, questions, now }, named) {
  requireOwnRun(user, run);
  requireCurrent(run, named);
  if (run.status === 'submitted') return null;
  const { complete, missing, invalid } = judgeAnswers(questions, run.answers);
  const reviewed = run.reviewedAt !== null;
  if (!complete || !reviewed) throw new Refusal('not_submittable', { missing, invalid, reviewed });
  return { status: 'submitted', submittedAt: now, updatedAt: now };
}

export function discardMove({ user, run, now }, named) {
  requireOwner(user, run);
  if (run.status === 'discarded') return null;
  requireDraft(run);
  requireCurrent(run, named);
  return { status: 'discarded', updatedAt: now };
}
