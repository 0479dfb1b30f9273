import { format } from 'date-fns/format';
import { compareText } from '../../../rules/codes';
import { requireLinkableIndent } from '../../../rules/indentMoves';
import { LIMITS, characterCount } from '../../../rules/limits';
import { Refusal } from '../../../rules/refusals';
import { mayReadRun } from '../../../rules/roles';
import {
  discardMove,
  requireKnownQuestions,
  requireOwnRun,
  requireReadableRun,
  reviewMove,
  saveMove,
  submitMove,
} from '../../../rules/runMoves';
import { pageOf } from './tables';

const versionOf = (tables, run) => tables.versions[`${run.templateId}@${run.templateVersion}`];

function shown({ tables, epoch }, id) {
  const run = tables.runs[id];
  if (!run) return undefined;
  const { name, questions } = versionOf(tables, run);
  return {
    ...run,
    epoch,
    templateName: name,
    questionCount: questions.length,
    userDisplayName: tables.users[run.userId].displayName,
    indentNumber: tables.indents[run.indentId]?.number ?? null,
  };
}

function requireWithinLimit({ answers = {} } = {}) {
  const tooLong = (value) => typeof value === 'string' && characterCount(value) > LIMITS.draftAnswer;
  if (Object.values(answers).some(tooLong))
    throw new Refusal('bad_request', { message: 'An answer is too long' });
}

function createRun(context, body) {
  const { tables, user, now } = context;
  const { id, templateId, templateVersion, indentId = null, answers = {} } = body;
  requireWithinLimit(body);
  if (tables.runs[id]) {
    requireOwnRun(user, shown(context, id));
    return shown(context, id);
  }
  const version = versionOf(tables, body);
  if (!version) throw new Refusal('invalid', { message: 'There is no such version of this checklist' });
  requireKnownQuestions(version.questions, answers);
  if (indentId) requireLinkableIndent(tables.indents[indentId]);
  const progress = { status: 'draft', revision: 1, reviewedAt: null, submittedAt: null, updatedAt: now };
  tables.runs[id] = { id, templateId, templateVersion, indentId, answers, userId: user.id, ...progress };
  return shown(context, id);
}

const moving =
  (move) =>
  (context, id, body = {}) => {
    const { tables, user, now } = context;
    requireWithinLimit(body);
    const run = shown(context, id);
    const change = move({ user, run, now, questions: run && versionOf(tables, run).questions }, body);
    if (change?.indentId) requireLinkableIndent(tables.indents[change.indentId]);
    Object.assign(tables.runs[id], change);
    return shown(context, id);
  };

function listRuns(context, { from, to, cursor, limit, ...wanted } = {}) {
  const isSubmittedWithin = ({ submittedAt }) => {
    const day = submittedAt && format(submittedAt, 'yyyy-MM-dd');
    return day && day >= (from ?? day) && day <= (to ?? day);
  };
  const rows = Object.values(context.tables.runs)
    .filter((run) => run.status !== 'discarded' && mayReadRun(context.user, run))
    .filter((run) => Object.entries(wanted).every(([field, value]) => run[field] === value))
    .filter((run) => !(from || to) || isSubmittedWithin(run))
    .sort((left, right) => compareText(right.updatedAt, left.updatedAt));
  return pageOf(
    rows.map(({ id }) => shown(context, id)),
    { cursor, limit },
  );
}

function getRun(context, id) {
  requireReadableRun(context.user, shown(context, id));
  return shown(context, id);
}

const handlers = {
  listRuns,
  getRun,
  createRun,
  saveRun: moving(saveMove),
  reviewRun: moving(reviewMove),
  submitRun: moving(submitMove),
  discardRun: (...call) => void moving(discardMove)(...call),
};

export const runHandlers = Object.fromEntries(
  Object.entries(handlers).map(([name, handle]) => [name, ['fillChecklists', handle]]),
);
