import {
  clashChoices,
  draftFromRun,
  editAnswer,
  inputFor,
  isReviewed,
  markDiscarded,
  markReviewed,
  newDraft,
  settleClash,
} from '../draft.js';
import { mergeRun } from '../draftMerge.js';
import { isPendingSync, nextDraftRequest, settleDraft, submitRequest } from '../draftSync.js';

const NOW = '2027-01-06T06:00:00.000Z';
const reading = (id) => ({ id, type: 'number' });
const runWith = (answers, fields) => ({
  ...{ id: 'run', status: 'draft', revision: 1, epoch: 'first', indentId: null, reviewedAt: null },
  ...{ answers, updatedAt: NOW, ...fields },
});
const synced = (answers) => draftFromRun(runWith(answers));
const unsent = () =>
  newDraft({ id: 'run', version: { id: 'template', version: 1, name: 'Round' }, now: NOW });
const typing = (draft, id, text) => editAnswer(draft, reading(id), text, NOW);
const reviewing = (draft) => markReviewed(draft, draft);
const sending = (draft) => ({ ...draft, request: nextDraftRequest(draft) });
const answered = (draft, run, code = 'ok') => settleDraft(draft, { code, run });
const readyToSubmit = () =>
  answered(sending(reviewing(synced({ a: 1 }))), runWith({ a: 1 }, { reviewedAt: NOW }));

describe('editing', () => {
  test.each(['1.0', '3,', '-', '12x'])('"%s" is never rewritten under the cursor', (text) => {
    const draft = sending(typing(synced({}), 'a', text));
    expect(inputFor(answered(draft, runWith(draft.answers, { revision: 2 })), reading('a'))).toBe(text);
  });

  test('many edits make one request, and an edit that is undone makes none', () => {
    const edited = ['2', '23', '234'].reduce((draft, text) => typing(draft, 'a', text), synced({ a: 1 }));
    expect(nextDraftRequest(edited)).toMatchObject({ type: 'save', answers: { a: 234 }, revision: 1 });
    expect(isPendingSync(typing(edited, 'a', '1'))).toBe(false);
  });

  test('a request with no answer is repeated unchanged, whatever was typed since', () => {
    const inFlight = sending(typing(synced({}), 'a', '1'));
    expect(nextDraftRequest(typing(inFlight, 'a', '2'))).toBe(inFlight.request);
  });
});

describe('merging', () => {
  test('edits to different questions are both kept, and the review is void', () => {
    const merged = mergeRun(reviewing(typing(synced({}), 'a', '1')), runWith({ b: 2 }));
    expect(merged).toMatchObject({ answers: { a: 1, b: 2 }, review: 'none' });
  });

  test("a clash sends the server's value, keeps ours beside it, and holds Review shut until it is settled", () => {
    const merged = mergeRun(typing(synced({}), 'a', '1'), runWith({ a: 2 }));
    expect(merged.answers).toEqual({ a: 2 });
    expect(clashChoices(merged, 'a')).toEqual([1, 2]);
    expect(isReviewed(reviewing(merged))).toBe(false);
    expect(reviewing(settleClash(merged, 'a', 1, NOW))).toMatchObject({
      answers: { a: 1 },
      review: 'unsent',
    });
  });

  test('an erasure here clashes with a change there', () => {
    const merged = mergeRun(typing(synced({ a: 1 }), 'a', ''), runWith({ a: 2 }));
    expect(clashChoices(merged, 'a')).toEqual([null, 2]);
  });

  test('our own earlier request, echoed back, is not a clash', () => {
    const draft = typing(sending(typing(synced({}), 'a', '1')), 'a', '2');
    const merged = answered(draft, runWith({ a: 1 }, { revision: 2 }));
    expect([merged.answers, merged.clashes]).toEqual([{ a: 2 }, {}]);
  });

  test('a restored server fills blanks, but never replaces or erases an answer', () => {
    const merged = mergeRun(synced({ a: 1, b: 2 }), runWith({ a: 9, c: 3 }, { epoch: 'second' }));
    expect(merged.answers).toMatchObject({ b: 2, c: 3 });
    expect(clashChoices(merged, 'a')).toEqual([1, 9]);
  });

  test('a run that the server no longer has is created again', () => {
    const draft = settleDraft(synced({ a: 1 }), { code: 'not_found' });
    expect(nextDraftRequest(draft)).toMatchObject({ type: 'create', answers: { a: 1 } });
  });
});

describe('the review gate', () => {
  test('Submit names the reviewed revision', () => {
    const draft = readyToSubmit();
    expect(submitRequest(draft, draft)).toEqual({ type: 'submit', revision: 1, epoch: 'first' });
  });

  test('an edit voids the review even when it is undone', () => {
    const draft = typing(typing(readyToSubmit(), 'a', '2'), 'a', '1');
    expect(submitRequest(draft, draft)).toBeNull();
  });

  test("another device's review does not count as ours", () => {
    const draft = answered(synced({ a: 1 }), runWith({ a: 1 }, { reviewedAt: NOW }));
    expect(submitRequest(draft, draft)).toBeNull();
  });

  test('a review of answers that have since changed is not recorded', () => {
    const shown = synced({ a: 1 });
    expect(isReviewed(markReviewed(typing(shown, 'a', '2'), shown))).toBe(false);
  });

  test('an offline review is sent after the answers', () => {
    const draft = sending(reviewing(typing(synced({}), 'a', '1')));
    expect(draft.request.type).toBe('save');
    const next = nextDraftRequest(answered(draft, runWith({ a: 1 }, { revision: 2 })));
    expect(next).toMatchObject({ type: 'review', revision: 2 });
  });

  test('a Submit with no reply is asked about, never repeated', () => {
    const draft = readyToSubmit();
    expect(nextDraftRequest({ ...draft, request: submitRequest(draft, draft) })).toEqual({ type: 'check' });
  });
});

describe('endings', () => {
  test('a draft that was never sent is just removed by a discard', () => {
    expect(markDiscarded(unsent())).toBeNull();
    expect(markDiscarded(sending(unsent()))).toMatchObject({ discarding: true });
  });

  test('an answer from another device cancels a discard', () => {
    const draft = answered(sending(markDiscarded(synced({}))), runWith({ a: 1 }, { revision: 2 }), 'stale');
    expect(draft).toMatchObject({ discarding: false, answers: { a: 1 } });
  });

  test.each(['submitted', 'discarded'])('a run %s elsewhere stays only if something is unsent', (status) => {
    const run = runWith({ a: 1 }, { status });
    expect(answered(synced({ a: 1 }), run)).toBeNull();
    const overtaken = answered(typing(synced({ a: 1 }), 'b', '2'), run);
    expect(overtaken).toMatchObject({ ended: status, answers: { a: 1, b: 2 } });
    expect(nextDraftRequest(overtaken)).toBeNull();
  });

  test('a refused draft keeps its answers and the reason, and is tried again after the next edit', () => {
    const refused = settleDraft(sending(typing(unsent(), 'a', '1')), { code: 'invalid', message: 'No such' });
    expect(refused).toMatchObject({ refusal: 'No such', answers: { a: 1 } });
    expect(nextDraftRequest(refused)).toBeNull();
    expect(nextDraftRequest(typing(refused, 'a', '2')).type).toBe('create');
  });
});
