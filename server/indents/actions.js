import { randomUUID } from 'node:crypto';
import {
  assignMove,
  blankIndent,
  editMove,
  pickMove,
  requireReadableIndent,
} from '../../rules/indentMoves.js';
import { lineMasterProblems, newLine } from '../../rules/indents.js';
import { countResolved } from '../../rules/lines.js';
import { duplicateOf, problemsIn, requireNoProblems } from '../../rules/problems.js';
import { indentTokens } from '../../rules/search.js';
import { inWalkingOrder } from '../../rules/walkingOrder.js';
import { items, locations } from '../masters/actions.js';
import { findTemplate } from '../templates/queries.js';
import { users } from '../users/actions.js';
import {
  findByNumber,
  findHeader,
  findIndent,
  findLine,
  insertHeader,
  replaceContents,
  setResolvedCount,
  updateHeader,
  updateLine,
} from './queries.js';

const withTokens = (indent) => ({ ...indent, searchTokens: indentTokens(indent) });

export async function readIndent(context, id) {
  const indent = await findIndent(context, id);
  requireReadableIndent(context.user, indent);
  return withTokens(indent);
}

async function linesFromMasters(context, draftLines) {
  const named = [];
  for (const { itemId, locationCode, requestedQty } of draftLines) {
    const item = await items.find(context, itemId);
    named.push({ item, location: await locations.findByCode(context, locationCode), requestedQty });
  }
  requireNoProblems(lineMasterProblems(named));
  return named.map((masters) => ({
    ...newLine(masters),
    id: randomUUID(),
    itemPhrase: masters.item.phrase,
    locationPhrase: masters.location.phrase,
    updatedAt: context.now,
  }));
}

async function saveDraft(context, { before, storeHeader }, draft) {
  const indent = { ...before, ...editMove({ indent: before }, draft) };
  const lines = await linesFromMasters(context, draft.lines);
  const lacksChecklist =
    indent.checklistTemplateId !== null && !(await findTemplate(context, indent.checklistTemplateId));
  requireNoProblems(problemsIn({ checklistTemplateId: lacksChecklist && 'There is no such checklist' }));
  const holder = await findByNumber(context, indent.number);
  if (holder && holder.id !== indent.id) throw duplicateOf('number');

  await storeHeader(context.db, indent);
  await replaceContents(context.db, indent, inWalkingOrder(lines));
  return readIndent(context, indent.id);
}

export function createIndent(context, draft) {
  const before = blankIndent({ ...context, id: randomUUID() });
  return saveDraft(context, { before, storeHeader: insertHeader }, draft);
}

export const editIndent = async (context, id, draft) =>
  saveDraft(context, { before: await findIndent(context, id), storeHeader: updateHeader }, draft);

/** Applies one of the rules' moves to a stored indent, and gives the indent as it then stands. */
export async function moveIndent(context, move, id, request) {
  const indent = await findIndent(context, id);
  const change = move({ ...context, indent }, request);
  if (!change) return withTokens(indent);
  await updateHeader(context.db, { ...indent, ...change });
  return readIndent(context, id);
}

export async function assignIndent(context, id, assigneeId) {
  const assignee = assigneeId === null ? null : await users.find(context, assigneeId);
  return moveIndent(context, assignMove, id, assignee);
}

/** The indent keeps its count of resolved lines, so that a line costs the same however many others there are. */
export async function pickLine(context, { id, lineId }, pick) {
  const indent = await findHeader(context, id);
  const before = await findLine(context, id, lineId);
  const change = pickMove({ ...context, indent, line: before }, pick);
  const line = { ...before, ...change };
  const resolvedCount = indent.resolvedCount - countResolved([before]) + countResolved([line]);
  await updateLine(context.db, lineId, change);
  await setResolvedCount(context.db, id, resolvedCount);
  return { line, resolvedCount };
}
