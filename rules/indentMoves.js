// What the server does to a stored indent, which has its `lines`. Each move gives the fields to change,
// or null if the indent is to stay as it is, or throws a Refusal.
import { indentProblems, mayReadIndent } from './indents.js';
import { UNPICKED, isResolved, pickProblems } from './lines.js';
import { problemsIn, requireNoProblems } from './problems.js';
import { Refusal } from './refusals.js';
import { may } from './roles.js';

function requireFound(record) {
  if (!record) throw new Refusal('not_found');
}

function requireStatus(indent, ...statuses) {
  requireFound(indent);
  if (!statuses.includes(indent.status)) throw new Refusal('wrong_status');
}

function requireAssignee(user, indent) {
  requireFound(indent);
  if (indent.assigneeId !== user.id) throw new Refusal('not_allowed');
}

export function requireReadableIndent(user, indent) {
  requireFound(indent);
  if (!mayReadIndent(user, indent)) throw new Refusal('not_allowed');
}

/** A checklist may be linked to any indent that was released, whoever has taken it since. */
export function requireLinkableIndent(indent) {
  requireNoProblems(problemsIn({ indentId: !indent?.releasedAt && 'There is no such released indent' }));
}

/** A draft with nothing in it yet, for `editMove` to fill. */
export const blankIndent = ({ id, user, now }) => ({
  id,
  status: 'draft',
  assigneeId: null,
  createdBy: user.id,
  createdAt: now,
  releasedAt: null,
  pickedAt: null,
});

/** The header's change. The caller replaces the lines, after `lineMasterProblems`, with `newLine`s. */
export function editMove({ indent }, draft) {
  requireStatus(indent, 'draft');
  requireNoProblems(indentProblems(draft));
  return {
    number: draft.number.trim(),
    destination: draft.destination.trim(),
    priority: draft.priority,
    checklistTemplateId: draft.checklistTemplateId ?? null,
    lineCount: draft.lines.length,
  };
}

export function releaseMove({ indent, now }) {
  requireStatus(indent, 'draft');
  requireNoProblems(problemsIn({ lines: indent.lineCount === 0 && 'Add at least one line' }));
  return { status: 'ready', releasedAt: now };
}

export function cancelMove({ indent }) {
  requireStatus(indent, 'draft', 'ready');
  return { status: 'cancelled' };
}

/** `assignee` is the user named, undefined if there is no such user, or null to withdraw a suggestion. */
export function assignMove({ indent }, assignee) {
  requireStatus(indent, 'draft', 'ready', 'picking');
  if (assignee === null && indent.status !== 'picking') return { assigneeId: null };
  const canPick = assignee?.active && may(assignee, 'pick');
  requireNoProblems(problemsIn({ assigneeId: !canPick && 'Choose an active picker or supervisor' }));
  return { assigneeId: assignee.id };
}

export function startMove({ user, indent }) {
  requireFound(indent);
  // A picker may have had a released indent on screen, and is told what became of it.
  if (indent.releasedAt === null) requireReadableIndent(user, indent);
  const isTaken = indent.status === 'picking' || indent.status === 'picked';
  if (isTaken && indent.assigneeId !== user.id) throw new Refusal('already_taken');
  if (indent.status === 'picking') return null;
  requireStatus(indent, 'ready');
  return { status: 'picking', assigneeId: user.id };
}

/** Gives the change to `line`, not to the indent. */
export function pickMove({ user, indent, line, now }, pick) {
  requireFound(line);
  requireAssignee(user, indent);
  requireStatus(indent, 'picking');
  const { pickedQty, short, shortReason } = { ...UNPICKED, ...pick };
  requireNoProblems(pickProblems({ ...line, pickedQty, shortReason }));
  return { pickedQty, short, shortReason, updatedAt: now };
}

export function completeMove({ user, indent, now }) {
  requireAssignee(user, indent);
  if (indent.status === 'picked') return null;
  requireStatus(indent, 'picking');
  const message = 'Pick every line, or mark it short with a reason';
  requireNoProblems(problemsIn({ lines: !indent.lines.every(isResolved) && message }));
  return { status: 'picked', pickedAt: now };
}
