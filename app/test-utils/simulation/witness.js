import assert from 'node:assert/strict';

const valuesShownFor = (draft, questionId) => [
  draft.answers[questionId],
  ...(draft.clashes[questionId] ?? []),
];
const sorted = (answers) => JSON.stringify(Object.entries(answers).sort());

/**
 * Watches what users saw and did, knowing nothing of how sync works, and holds the product to its promise.
 * An answer is owed to its user from when it is typed until someone who can see it replaces or discards it.
 */
export function createWitness(site) {
  const owners = new Map();
  const owed = new Map();
  const lastTyped = new Map();
  const reviews = new Map();
  const taps = new Set();
  const submitted = new Map();
  const runs = () => site.tables().runs;

  function release(draft, questionIds, except) {
    for (const questionId of questionIds) {
      for (const value of valuesShownFor(draft, questionId)) {
        if (value !== except) owed.delete(`${draft.id} ${questionId} ${value}`);
      }
    }
  }
  const questionsOf = (draft) => Object.keys({ ...draft.answers, ...draft.clashes });

  return {
    started(id, userId, answers = {}) {
      owners.set(id, userId);
      lastTyped.set(id, { ...answers });
    },

    edited(handheld, draft, questionId, value, { typed }) {
      release(draft, [questionId], value);
      reviews.delete(`${handheld.name} ${draft.id}`);
      if (value === undefined) return delete lastTyped.get(draft.id)[questionId];
      lastTyped.get(draft.id)[questionId] = value;
      if (typed) owed.set(`${draft.id} ${questionId} ${value}`, { id: draft.id, questionId, value });
    },

    discarded: (draft) => release(draft, questionsOf(draft)),

    movedTo(id, draft) {
      for (const questionId of questionsOf(draft)) {
        for (const value of valuesShownFor(draft, questionId)) {
          if (owed.delete(`${draft.id} ${questionId} ${value}`)) {
            owed.set(`${id} ${questionId} ${value}`, { id, questionId, value });
          }
        }
      }
    },

    reviewed: (handheld, draft) => reviews.set(`${handheld.name} ${draft.id}`, sorted(draft.answers)),

    /** Gives the function to call when the tap has had its outcome. */
    tappedSubmit(handheld, { id }) {
      const tap = { handheld, id, seen: reviews.get(`${handheld.name} ${id}`) };
      taps.add(tap);
      return () => taps.delete(tap);
    },

    onSent(call) {
      if (call.name !== 'submitRun') return;
      const live = [...taps].filter(({ handheld, id }) => handheld === call.handheld && id === call.args[0]);
      assert.ok(live.length > 0, 'Submit was sent without a tap');
      call.seen = [...live.map(({ seen }) => seen), reviews.get(`${call.handheld.name} ${call.args[0]}`)];
    },

    onHandled(call) {
      for (const run of Object.values(runs())) {
        assert.equal(
          run.userId,
          owners.get(run.id),
          'A run has no draft behind it, or has the wrong name on it',
        );
        if (run.status !== 'submitted' || submitted.has(run.id)) continue;
        assert.ok(
          call.seen?.includes(sorted(run.answers)),
          'A run was submitted with answers that were not reviewed',
        );
        submitted.set(run.id, run);
      }
    },

    /** The known limit: a restore loses what was submitted after the backup. */
    beforeRestore(backup) {
      for (const [id, run] of submitted) {
        if (backup.runs[id]?.status === 'submitted') continue;
        release({ ...run, clashes: {} }, Object.keys(run.answers));
        submitted.delete(id);
      }
    },

    checkOwner: (draft, userId) => assert.equal(owners.get(draft.id), userId, "A user holds another's draft"),

    /** For one device and a server that was never restored, where the last edit simply stands. */
    checkAlone(draft) {
      assert.deepEqual(draft.clashes, {}, 'A lone device clashed with itself');
      assert.equal(sorted(draft.answers), sorted(lastTyped.get(draft.id)), 'A lone device lost an edit');
    },

    checkNothingVanished(draftsOnDevices) {
      for (const { id, questionId, value } of owed.values()) {
        const onServer = runs()[id]?.status !== 'discarded' && runs()[id]?.answers[questionId] === value;
        const onDevice = draftsOnDevices.some(
          (draft) =>
            draft.id === id && !draft.discarding && valuesShownFor(draft, questionId).includes(value),
        );
        assert.ok(onServer || onDevice, `A saved answer vanished: ${questionId} = ${value}`);
      }
    },
  };
}
