import { isToday } from 'date-fns/isToday';

export const hasWork = ({ picking, drafts, picked, submitted }) =>
  [picking, drafts, picked, submitted].some((count) => count > 0);

/** A count that is not known shows as a dash, never as 0. */
export const countInFigures = (count) => String(count ?? '–');

/**
 * The server's `progress`, read at `savedAt`, as Home shows it. The user's own drafts are counted on the
 * device, which also knows the unsent ones, and a copy from an earlier day says nothing about today.
 */
export function homeCounts({ progress, savedAt, userId, ownDrafts }) {
  if (!progress) return { drafts: ownDrafts, team: [] };
  const { users = [], ...totals } = progress;
  const outdated = !isToday(savedAt) && { picked: undefined, submitted: undefined };
  const othersDrafts = users.reduce((sum, { id, drafts }) => sum + (id === userId ? 0 : drafts), 0);
  const members = users.map((user) => ({
    ...user,
    ...outdated,
    drafts: user.id === userId ? ownDrafts : user.drafts,
  }));
  return {
    ...totals,
    ...outdated,
    drafts: ownDrafts + othersDrafts,
    team: [...members.filter(hasWork), ...members.filter((member) => !hasWork(member))],
  };
}
