import { codeKey, compareText } from '../../../rules/codes';
import {
  assignMove,
  blankIndent,
  cancelMove,
  completeMove,
  editMove,
  pickMove,
  releaseMove,
  requireReadableIndent,
  startMove,
} from '../../../rules/indentMoves';
import { indentListKey, lineMasterProblems, mayReadIndent, newLine } from '../../../rules/indents';
import { countResolved } from '../../../rules/lines';
import { duplicateOf, problemsIn, requireNoProblems } from '../../../rules/problems';
import { indentTokens } from '../../../rules/search';
import { inWalkingOrder } from '../../../rules/walkingOrder';
import { pageOf } from './tables';

export const headerOf = (tables, { lines, ...header }) => ({
  ...header,
  assigneeDisplayName: tables.users[header.assigneeId]?.displayName ?? null,
});

const shown = (tables, indent) => ({
  ...headerOf(tables, indent),
  searchTokens: indentTokens(indent),
  lines: indent.lines,
});

/** The stored indents that the user may see, in list order. */
export const visibleIndents = ({ tables, user }) =>
  Object.values(tables.indents)
    .filter((indent) => mayReadIndent(user, indent))
    .sort((left, right) => compareText(indentListKey(left), indentListKey(right)));

function linesFromMasters({ tables, newId, now }, indentId, draftLines) {
  const locations = new Map(Object.values(tables.locations).map((row) => [codeKey(row.code), row]));
  const named = draftLines.map(({ itemId, locationCode, requestedQty }) => ({
    item: tables.items[itemId],
    location: locations.get(codeKey(locationCode)),
    requestedQty,
  }));
  requireNoProblems(lineMasterProblems(named));
  return named.map((masters) => ({ ...newLine(masters), id: newId(), indentId, updatedAt: now }));
}

function saveDraft(context, before, draft) {
  const { tables } = context;
  const header = { ...before, ...editMove({ indent: before }, draft) };
  const lines = inWalkingOrder(linesFromMasters(context, header.id, draft.lines));
  const lacksChecklist = header.checklistTemplateId !== null && !tables.templates[header.checklistTemplateId];
  requireNoProblems(problemsIn({ checklistTemplateId: lacksChecklist && 'There is no such checklist' }));
  const hasNumber = (other) => other.id !== header.id && codeKey(other.number) === codeKey(header.number);
  if (Object.values(tables.indents).some(hasNumber)) throw duplicateOf('number');
  tables.indents[header.id] = { ...header, lines };
  return shown(tables, tables.indents[header.id]);
}

const moving = (move) => (context, id, request) => {
  const indent = context.tables.indents[id];
  const change = move({ ...context, indent }, request);
  return shown(context.tables, Object.assign(indent, change));
};

function listIndents(context, { status, ...paging } = {}) {
  const rows = visibleIndents(context).filter((indent) => !status || indent.status === status);
  return pageOf(
    rows.map((indent) => headerOf(context.tables, indent)),
    paging,
  );
}

function getIndent({ tables, user }, id) {
  requireReadableIndent(user, tables.indents[id]);
  return shown(tables, tables.indents[id]);
}

function saveLine(context, id, lineId, pick) {
  const indent = context.tables.indents[id];
  const line = indent?.lines.find((candidate) => candidate.id === lineId);
  const change = pickMove({ ...context, indent, line }, pick);
  return { line: Object.assign(line, change), resolvedCount: countResolved(indent.lines) };
}

export const indentHandlers = {
  listIndents: ['pick', listIndents],
  getIndent: ['pick', getIndent],
  createIndent: [
    'manageIndents',
    (context, draft) => saveDraft(context, blankIndent({ ...context, id: context.newId() }), draft),
  ],
  updateIndent: [
    'manageIndents',
    (context, id, draft) => saveDraft(context, context.tables.indents[id], draft),
  ],
  releaseIndent: ['manageIndents', moving(releaseMove)],
  cancelIndent: ['manageIndents', moving(cancelMove)],
  assignIndent: [
    'manageIndents',
    (context, id, assigneeId) =>
      moving(assignMove)(context, id, assigneeId && context.tables.users[assigneeId]),
  ],
  startIndent: ['pick', moving(startMove)],
  saveLine: ['pick', saveLine],
  completeIndent: ['pick', moving(completeMove)],
};
