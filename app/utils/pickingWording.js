import { countResolved, isResolved, percentResolved, pickProblems } from '../../rules/lines';
import { ambiguityOf } from '../../rules/quantities';
import { counted, dotted } from './wording';

export const STATUS_PILLS = {
  draft: { text: 'Draft' },
  ready: { tone: 'accent', text: 'Ready' },
  picking: { tone: 'caution', text: 'In picking' },
  picked: { tone: 'good', text: 'Picked' },
  cancelled: { tone: 'danger', text: 'Cancelled' },
};

export const PRIORITY_PILLS = {
  low: { text: 'Low' },
  normal: { text: 'Normal' },
  high: { tone: 'danger', text: 'High' },
};

export const assigneeInWords = (indent) => indent.assigneeDisplayName ?? 'Unassigned';

export const indentInWords = (indent) =>
  dotted(indent.destination, counted(indent.lineCount, 'line'), assigneeInWords(indent));

export const pickingProgressInWords = (lines) =>
  dotted(`${countResolved(lines)} of ${counted(lines.length, 'line')}`, `${percentResolved(lines)}%`);

export const itemInWords = (line) => dotted(line.itemCode, line.itemDescription);

export const quantitiesInWords = ({ pickedQty, requestedQty }) =>
  pickedQty === null ? `${requestedQty} to pick` : `${pickedQty} of ${requestedQty} picked`;

export function linePill(line) {
  if (!isResolved(line)) return null;
  return line.pickedQty === line.requestedQty ? STATUS_PILLS.picked : { tone: 'caution', text: 'Short' };
}

function quantityHint({ pickedQty, requestedQty, short }) {
  if (pickedQty === null) return short && 'Enter how many you picked';
  return !short && pickedQty < requestedQty && `Pick ${requestedQty - pickedQty} more, or mark it Short`;
}

/** The `{problem, hint}` under each of a line's two fields. */
export function lineCaptions(line) {
  const problemOf = (name) => pickProblems(line).find(({ field }) => field === name)?.message;
  return {
    quantity: { problem: ambiguityOf(line.pickedQty) ?? problemOf('pickedQty'), hint: quantityHint(line) },
    reason: {
      problem: problemOf('shortReason'),
      hint: !line.shortReason?.trim() && 'A short line needs a reason',
    },
  };
}

const LINE_REFUSALS = {
  not_allowed: 'Not allowed: this indent is no longer assigned to you',
  wrong_status: 'This indent is no longer in picking',
  not_found: 'The server no longer has this indent',
};

export const lineRefusalInWords = ({ code, message }) => LINE_REFUSALS[code] ?? message;
