import { CallFailure } from '../api/failure';

const TYPING_PAUSE_MS = 1000;
const LANES = 6;

/** A call's definite outcome as a reply: `{code: 'ok', ...body}` or the refusal. Other failures reject. */
export const replyTo = (call) =>
  call.then(
    (body) => ({ code: 'ok', ...body }),
    (failure) => (failure.definite ? failure.body : Promise.reject(failure)),
  );

/** For work in the background: a failed call has already been noted and will be tried again. */
export function ignoreCallFailure(error) {
  if (!(error instanceof CallFailure)) throw error;
}

/**
 * Sends local records, one request at a time for each. It knows nothing of what they hold: a record's kind
 * gives its `nextRequest`, can `send` it, and says how a reply is to `settle` it.
 */
export function createSyncLoop({ records, kinds, canSend, onBusy }) {
  const pauses = new Map();
  const turns = new Map();
  const lastReplyAt = new Map();
  let clock = 0;

  function nextRequest(id) {
    const record = records.get(id);
    return record ? kinds[record.kind].nextRequest(record) : null;
  }

  function noteReply(id) {
    clock += 1;
    lastReplyAt.set(id, clock);
  }

  function takeReply(id, reply) {
    noteReply(id);
    return records.update(id, (record) => kinds[record.kind].settle(record, reply));
  }

  async function exchange(id, request) {
    const record = records.get(id);
    if (record.request !== request) await records.put(id, { ...record, request });
    const reply = await replyTo(kinds[record.kind].send(record, request));
    await takeReply(id, reply);
    return reply;
  }

  async function drain(id) {
    while (canSend() && !pauses.has(id) && nextRequest(id)) await exchange(id, nextRequest(id));
  }

  function endPause(id) {
    clearTimeout(pauses.get(id));
    pauses.delete(id);
  }

  /** Sends what the record has pending, then runs `andThen` before anything else may use its turn. */
  function inTurn(id, andThen) {
    endPause(id);
    const outcome = Promise.resolve(turns.get(id))
      .then(() => drain(id))
      .then(() => andThen?.((request) => exchange(id, request)));
    const finish = () => {
      if (turns.get(id) === turn) turns.delete(id);
      if (turns.size === 0) onBusy(false);
    };
    const turn = outcome.then(finish, finish);
    if (turns.size === 0) onBusy(true);
    turns.set(id, turn);
    return outcome;
  }

  async function sendNow(id) {
    if (nextRequest(id)) await inTurn(id).catch(ignoreCallFailure);
  }

  return {
    inTurn,
    sendNow,
    takeReply,
    noteReply,

    sendSoon(id) {
      endPause(id);
      const send = () => {
        pauses.delete(id);
        if (canSend()) sendNow(id);
      };
      pauses.set(id, setTimeout(send, TYPING_PAUSE_MS));
    },

    async sendAll(isWanted = () => true) {
      const waiting = records.all().filter(isWanted);
      const lane = async () => {
        while (waiting.length > 0 && canSend()) await sendNow(waiting.shift().id);
      };
      await Promise.all(Array.from({ length: LANES }, lane));
    },

    /** Call before a read. The result tells whether that read's news of a record can still be trusted. */
    beginRead() {
      const askedAt = clock;
      return (id) => !records.get(id)?.request && (lastReplyAt.get(id) ?? 0) <= askedAt;
    },

    stop: () => [...pauses.keys()].forEach(endPause),
  };
}
