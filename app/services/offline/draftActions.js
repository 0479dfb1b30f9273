import { carryAnswers } from '../../../rules/carryOver';
import {
  editAnswer,
  indentOf,
  markDiscarded,
  markReviewed,
  newDraft,
  settleClash,
  unlinkIndent,
} from '../../../rules/draft';
import { isPendingSync, needsAttention, submitRequest } from '../../../rules/draftSync';
import { CallFailure } from '../api/failure';

const now = () => new Date().toISOString();

/** Everything that a user does to drafts. Each writes the device first; only `save` and `submit` wait. */
export function createDraftActions({ records, shelf, loop, newId, reconnect }) {
  function edit(id, change) {
    const written = records.update(id, change);
    loop.sendSoon(id);
    return written;
  }

  function editAndSend(id, change) {
    const written = records.update(id, change);
    loop.sendNow(id);
    return written;
  }

  function begin(contents) {
    const id = newId();
    const written = records.put(id, newDraft({ id, now: now(), ...contents }));
    loop.sendSoon(id);
    return { id, written };
  }

  return {
    /** Gives the new draft's id. */
    start: (version, indent) => begin({ version, indent }).id,

    startVersion(oldId, version) {
      const old = records.get(oldId);
      const { answers } = carryAnswers(old.answers, shelf.versionOf(old).questions, version.questions);
      return begin({ version, indent: indentOf(old), answers }).id;
    },

    /** Moves work that was overtaken by a submit or a discard into a new draft. */
    startAgain(oldId) {
      const old = records.get(oldId);
      const version = { id: old.templateId, version: old.templateVersion, name: old.templateName };
      const { id, written } = begin({
        version,
        indent: indentOf(old),
        answers: old.answers,
        clashes: old.clashes,
      });
      written.then(() => records.isStored(id) && records.put(oldId, null));
      return id;
    },

    answer: (id, question, input) => edit(id, (draft) => editAnswer(draft, question, input, now())),
    choose: (id, questionId, value) => edit(id, (draft) => settleClash(draft, questionId, value, now())),
    unlink: (id) => editAndSend(id, (draft) => unlinkIndent(draft, now())),
    retry: (id) => editAndSend(id, (draft) => ({ ...draft, refusal: null })),
    keepVersion: (id, newer) => records.update(id, (draft) => ({ ...draft, keptDespite: newer })),
    review: (id, shown) => editAndSend(id, (draft) => markReviewed(draft, shown)),
    discard: (id) => editAndSend(id, markDiscarded),

    /** Sends the draft now, and tells where it is safe: `{stored, synced}`. */
    async save(id) {
      await reconnect();
      await loop.sendNow(id);
      const draft = records.get(id);
      return { stored: records.isStored(id), synced: !draft || !isPendingSync(draft) };
    },

    /** Submits exactly `shown`. Gives the server's reply, or `{code: 'changed'}`; rejects if there is none. */
    async submit(id, shown) {
      const reply = await loop.inTurn(id, (exchange) => {
        const draft = records.get(id);
        const request = draft && submitRequest(draft, shown);
        if (request) return exchange(request);
        const unsent = draft && draft.review !== 'none' && isPendingSync(draft) && !needsAttention(draft);
        if (unsent) throw CallFailure.silence();
        return { code: 'changed' };
      });
      // A refusal can show that the server lacks the draft, an answer or the review.
      loop.sendNow(id);
      return reply;
    },
  };
}
