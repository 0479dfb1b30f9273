import { isBlank, textProblem } from './limits.js';
import { problemsIn } from './problems.js';

export const UNPICKED = { pickedQty: null, short: false, shortReason: null };

/** Why a picked quantity cannot be stored, or null. No quantity yet is no problem. */
export function pickedQtyProblem(pickedQty, requestedQty) {
  if (pickedQty === null) return null;
  if (!Number.isInteger(pickedQty)) return 'Enter a whole number';
  if (pickedQty < 0) return 'Must be 0 or more';
  return pickedQty > requestedQty ? `Only ${requestedQty} requested` : null;
}

const hasReason = ({ shortReason }) => shortReason !== null && !isBlank(shortReason);

/** What stops a line from being stored. An unresolved line may be stored. */
export const pickProblems = (line) =>
  problemsIn({
    pickedQty: pickedQtyProblem(line.pickedQty, line.requestedQty),
    shortReason: hasReason(line) && textProblem(line.shortReason),
  });

export function isResolved(line) {
  if (line.pickedQty === null || pickProblems(line).length > 0) return false;
  return line.pickedQty === line.requestedQty || (line.short && hasReason(line));
}

export const countResolved = (lines) => lines.filter(isResolved).length;

/** Rounded down, so that 100 means that every line is resolved. */
export const percentResolved = (lines) =>
  lines.length === 0 ? 0 : Math.floor((100 * countResolved(lines)) / lines.length);

/** The change that the Short switch makes. Short on a blank quantity means that none was picked. */
export const shortChange = ({ pickedQty, shortReason }, short) =>
  short ? { short, pickedQty: pickedQty ?? 0, shortReason } : { short, pickedQty, shortReason: null };
