// The indent editor's values, to and from what the server takes.
import { indentProblems } from '../../rules/indents';
import { ambiguityOf, quantityFrom } from '../../rules/quantities';
import { inWalkingOrder } from '../../rules/walkingOrder';

const NEW_INDENT = { number: '', destination: '', priority: 'normal', checklistTemplateId: null, lines: [] };

export const formOf = ({ number, destination, priority, checklistTemplateId, lines } = NEW_INDENT) => ({
  number,
  destination,
  priority,
  checklistTemplateId,
  lines: lines.map(({ id, itemId, itemCode, itemDescription, locationCode, requestedQty }) => ({
    id,
    itemId,
    itemCode,
    itemDescription,
    locationCode,
    requestedQty: String(requestedQty),
  })),
});

export const draftOf = ({ lines, ...header }) => ({
  ...header,
  number: header.number.trim(),
  destination: header.destination.trim(),
  lines: lines.map(({ itemId, locationCode, requestedQty }) => ({
    itemId,
    locationCode,
    requestedQty: quantityFrom(requestedQty),
  })),
});

export const holdsDraft = (indent, draft) =>
  JSON.stringify(draftOf(formOf(indent))) ===
  JSON.stringify({ ...draft, lines: inWalkingOrder(draft.lines) });

/** Problems as `{field: message}`. A line's lie likewise under its id, so that they stay with it if it moves. */
export function byField(problems, { lines }) {
  const messages = {};
  for (const { index, field, message } of problems) {
    const holder = index === undefined ? messages : (messages[lines[index].id] ??= {});
    holder[field] = message;
  }
  return messages;
}

export function formProblems(values) {
  const draft = draftOf(values);
  const withCause = (problem) => {
    const cause = problem.field === 'requestedQty' && ambiguityOf(draft.lines[problem.index].requestedQty);
    return cause ? { ...problem, message: cause } : problem;
  };
  return byField(indentProblems(draft).map(withCause), values);
}

/** The problems that a failed call names, if any. */
export const refusedFields = ({ body }, values) =>
  byField(body?.problems ?? (body?.field ? [body] : []), values);
