import { entryFor, idsIn } from './answers.js';

/**
 * Decides one field: "keep" the local value, "take" the server's, or "clash". `sent` is what the request
 * that this reply answers held, so a value that we sent ourselves never counts as someone else's.
 */
function decide({ local, base, sent, server }, restored) {
  const changedThere = server !== base && server !== sent;
  const changedHere = local !== base || local !== sent;
  if (!changedThere || server === local) return 'keep';
  if (!restored) return changedHere ? 'clash' : 'take';

  // A restored server may be behind us, so its value never wins over an answer.
  if (server === undefined) return 'keep';
  return local === undefined ? 'take' : 'clash';
}

/** Merges a run from the server into the draft, question by question, and makes it the new base. */
export function mergeRun(draft, run) {
  const base = draft.base ?? { answers: {}, indentId: null, epoch: run.epoch };
  const sent = draft.request?.answers ? draft.request : base;
  const restored = base.epoch !== run.epoch;
  const decideBy = (read) =>
    decide({ local: read(draft), base: read(base), sent: read(sent), server: read(run) }, restored);

  const merged = { ...draft, base: run };
  for (const field of ['answers', 'typed', 'clashes', 'broughtIn']) merged[field] = { ...draft[field] };
  let changed = false;

  for (const id of idsIn(draft.answers, run.answers)) {
    const decision = decideBy(({ answers }) => entryFor(answers, id));
    if (decision === 'keep') continue;
    changed = true;

    const local = entryFor(draft.answers, id);
    const server = entryFor(run.answers, id);
    const held = [...(entryFor(draft.clashes, id) ?? []), ...(decision === 'clash' ? [local ?? null] : [])];
    const rivals = [...new Set(held)].filter((value) => value !== (server ?? null));

    for (const field of ['answers', 'typed', 'clashes', 'broughtIn']) delete merged[field][id];
    if (server !== undefined) merged.answers[id] = server;
    if (rivals.length > 0) merged.clashes[id] = rivals;
    else merged.broughtIn[id] = local === undefined ? 'added' : 'changed';
  }

  // The link is not an answer, so there is no choice to offer: the server's stands.
  if (decideBy(({ indentId }) => indentId ?? undefined) !== 'keep') {
    changed = true;
    Object.assign(merged, { indentId: run.indentId, indentNumber: run.indentNumber });
  }

  if (!changed) return { ...draft, base: run };
  return { ...merged, review: 'none', discarding: false, editedAt: run.updatedAt };
}
