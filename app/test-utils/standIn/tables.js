import { LIMITS } from '../../../rules/limits';
import { Refusal } from '../../../rules/refusals';

/** All that the stand-in's server holds, as plain data, so that it can be backed up by copying. */
export const emptyTables = () => ({
  users: {},
  passwords: {},
  tokens: {},
  templates: {},
  versions: {},
  runs: {},
  items: {},
  locations: {},
  indents: {},
});

export function pageOf(rows, { cursor = 0, limit = LIMITS.page } = {}) {
  const end = Number(cursor) + limit;
  return { items: rows.slice(Number(cursor), end), next: end < rows.length ? String(end) : null };
}

export function found(row) {
  if (!row) throw new Refusal('not_found');
  return row;
}
