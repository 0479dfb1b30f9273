import { requireLinkableIndent } from '../../rules/indentMoves.js';
import { Refusal } from '../../rules/refusals.js';
import { requireKnownQuestions, requireOwnRun, requireReadableRun } from '../../rules/runMoves.js';
import { findHeader } from '../indents/queries.js';
import { findVersion, questionsOf } from '../templates/queries.js';
import { findRun, insertRun, updateRun } from './queries.js';

/** Checks that a run may be linked to this indent, and gives its number. */
async function linkedNumber(context, indentId) {
  if (indentId === null) return null;
  const indent = await findHeader(context, indentId);
  requireLinkableIndent(indent);
  return indent.number;
}

export async function readRun(context, id) {
  const { run } = await findRun(context, id);
  requireReadableRun(context.user, run);
  return run;
}

/** Gives `{run, created}`. The device names the run, so a repeat finds it and changes nothing. */
export async function createRun(context, { id, templateId, templateVersion, indentId = null, answers = {} }) {
  const { db, user, now } = context;
  const { run: stored } = await findRun(context, id);
  if (stored) {
    requireOwnRun(user, stored);
    return { run: stored, created: false };
  }

  const version = await findVersion(context, { id: templateId, version: templateVersion });
  if (!version)
    throw new Refusal('invalid', { field: 'templateId', message: 'There is no such checklist version' });
  requireKnownQuestions(version.questions, answers);
  await linkedNumber(context, indentId);

  const draft = { status: 'draft', revision: 1, userId: user.id, updatedAt: now };
  await insertRun(db, { id, templateId, templateVersion, indentId, answers, ...draft });
  return { run: (await findRun(context, id)).run, created: true };
}

/** Applies one of the rules' moves to a stored run, and gives the run as it then stands. */
export async function moveRun(context, move, id, request) {
  const { db, user, now } = context;
  const { run, contentId } = await findRun(context, id);
  const questions = run && (await questionsOf(db, contentId));
  const change = move({ user, run, questions, now }, request);
  if (!change) return run;

  const moved = { ...run, ...change };
  if (moved.indentId !== run.indentId) moved.indentNumber = await linkedNumber(context, moved.indentId);
  await updateRun(db, id, change);
  return moved;
}
