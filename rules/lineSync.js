// A line that this device has changed, held until the server has it. The record is the whole line, so that it
// can be shown even when its indent no longer can. Nothing is merged: the assignee's last write wins.
import { pickProblems, shortChange } from './lines.js';

const pickOf = ({ pickedQty, short, shortReason }) => ({ pickedQty, short, shortReason });

const holdsPick = (line, pick) => Object.entries(pick).every(([field, value]) => line[field] === value);

/** The record for a line of `indent` that had none. */
export const lineRecord = (indent, line) => ({
  ...line,
  kind: 'line',
  indentNumber: indent.number,
  request: null,
  refusal: null,
});

/** Changes the quantity, the Short switch or the reason. A line is never both short and picked in full. */
export function editLine(record, change) {
  const edited = { ...record, ...change, refusal: null };
  const isFull = edited.pickedQty === edited.requestedQty;
  if (change.short && isFull) return { ...edited, pickedQty: null };
  if (isFull || 'short' in change) return { ...edited, ...shortChange(edited, edited.short && !isFull) };
  return edited;
}

/** The server refused it, or would. */
export const isStuckLine = (record) => Boolean(record.refusal) || pickProblems(record).length > 0;

/** The request that the line needs now, or null. One without a definite answer is repeated unchanged. */
export const nextLineRequest = (record) => record.request ?? (isStuckLine(record) ? null : pickOf(record));

/** The record after a definite reply to its request; null once the server has all of it. */
export function settleLine(record, { code, message }) {
  const answered = { ...record, request: null };
  if (!record.request || !holdsPick(record, record.request)) return answered;
  return code === 'ok' ? null : { ...answered, refusal: { code, message } };
}
