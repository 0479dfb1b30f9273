import { isSameDay } from 'date-fns/isSameDay';
import { codeKey, compareText } from '../../../rules/codes';
import { may } from '../../../rules/roles';

const countIn = (rows, status) => rows.filter((row) => row.status === status).length;

/** One user's counts, or the whole team's if none is named. */
function countsOf({ tables, now }, userId) {
  const current = (table, owner, doneAt) =>
    Object.values(table)
      .filter((row) => !userId || row[owner] === userId)
      .filter((row) => isSameDay(row[doneAt] ?? now, now));
  const indents = current(tables.indents, 'assigneeId', 'pickedAt');
  const runs = current(tables.runs, 'userId', 'submittedAt');
  return {
    picking: countIn(indents, 'picking'),
    picked: countIn(indents, 'picked'),
    drafts: countIn(runs, 'draft'),
    submitted: countIn(runs, 'submitted'),
  };
}

function getProgress(context) {
  const { tables, user } = context;
  const ready = countIn(Object.values(tables.indents), 'ready');
  if (!may(user, 'watchTeam')) return { ready, ...countsOf(context, user.id) };

  const hasWork = ({ id }) => Object.values(countsOf(context, id)).some(Boolean);
  const users = Object.values(tables.users)
    .filter((member) => hasWork(member) || (member.active && may(member, 'pick')))
    .sort((left, right) => compareText(codeKey(left.username), codeKey(right.username)))
    .map(({ id, displayName }) => ({ id, displayName, ...countsOf(context, id) }));
  return { ready, ...countsOf(context), users };
}

export const progressHandlers = { getProgress: ['pick', getProgress] };
