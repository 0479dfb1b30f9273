// What a draft asks of the server next, and what each reply does to it.
import { hasClashes, isReviewed, sameWork, unsentQuestionIds } from './draft.js';
import { mergeRun } from './draftMerge.js';

const naming = ({ revision, epoch }) => ({ revision, epoch });

/** The request that the draft needs now, or null. One without a definite answer is repeated unchanged. */
export function nextDraftRequest(draft) {
  const { request, base, answers, indentId, review } = draft;
  // Submit is only ever sent on a tap.
  if (request) return request.type === 'submit' ? { type: 'check' } : request;
  if (draft.ended || draft.refusal) return null;
  if (!base) return { type: 'create', answers, indentId };
  if (draft.discarding) return { type: 'discard', ...naming(base) };
  if (!sameWork(draft, base)) return { type: 'save', answers, indentId, ...naming(base) };
  if (review === 'unsent' || (review === 'sent' && !base.reviewedAt))
    return { type: 'review', ...naming(base) };
  return null;
}

export const needsAttention = (draft) => Boolean(draft.ended || draft.refusal) || hasClashes(draft);

export const isPendingSync = (draft) => needsAttention(draft) || nextDraftRequest(draft) !== null;

/** The request that submits `shown`, or null unless that is what was reviewed and what the server holds. */
export function submitRequest(draft, shown) {
  const ready = isReviewed(draft) && !isPendingSync(draft) && sameWork(draft, shown);
  return ready ? { type: 'submit', ...naming(draft.base) } : null;
}

function afterRun(draft, { code, run }) {
  const merged = { ...mergeRun(draft, run), request: null };
  if (run.status !== 'draft') {
    const keep = !draft.discarding && unsentQuestionIds(merged).length > 0;
    return keep ? { ...merged, ended: run.status, review: 'none', refusal: null } : null;
  }
  const reviewArrived = code === 'ok' && draft.request?.type === 'review' && merged.review === 'unsent';
  return reviewArrived ? { ...merged, review: 'sent' } : merged;
}

/**
 * The draft after a definite reply to its request, or to a refresh; null when it is finished with.
 * A reply is `{code: 'ok', run}` or the body of a refusal.
 */
export function settleDraft(draft, reply) {
  if (reply.run) return afterRun(draft, reply);

  const answered = { ...draft, request: null };
  if (reply.code === 'ok') return null;
  if (reply.code === 'not_found' && draft.base) return draft.discarding ? null : { ...answered, base: null };
  if (draft.request?.type === 'submit') {
    return reply.reviewed === false && isReviewed(draft) ? { ...answered, review: 'unsent' } : answered;
  }
  if (draft.discarding && draft.request?.type !== 'discard') return draft.base ? answered : null;

  // What was refused may already have been edited away.
  const overtaken = draft.request?.answers && !sameWork(draft, draft.request);
  return overtaken ? answered : { ...answered, discarding: false, refusal: reply.message };
}
