// The simulation is only worth trusting if it can fail. Each test breaks one rule of docs/sync.md, and expects it to.
import { trySchedules } from '../../test-utils/simulation/schedules';

const DRAFT_SYNC = '../../../rules/draftSync';
const SYNC_LOOP = '../../services/offline/syncLoop';
const LONE_DEVICE = /A lone device (clashed|lost)/;

/** A broken rule does several kinds of harm. This looks for the one that the rule exists to prevent. */
async function expectHarm(harm, { path, replace, deviceCount }) {
  jest.resetModules();
  const real = jest.requireActual(path);
  jest.doMock(path, () => ({ ...real, ...replace(real) }));
  const { playSchedule } = require('../../test-utils/simulation/world');
  jest.dontMock(path);
  const play = (schedule) =>
    playSchedule(deviceCount, schedule).catch((error) => {
      if (harm.test(error.message)) throw error;
    });
  await expect(trySchedules(play, 5000, { endOnFailure: true })).rejects.toThrow(harm);
}

test('rule 3: sending newer answers in place of an unanswered request makes a device clash with itself', () =>
  expectHarm(LONE_DEVICE, {
    deviceCount: 1,
    path: DRAFT_SYNC,
    replace: ({ nextDraftRequest }) => ({
      nextDraftRequest: (draft) =>
        (draft.request?.answers && nextDraftRequest({ ...draft, request: null })) || nextDraftRequest(draft),
    }),
  }));

test('rule 4: taking a 200 as the new base without merging it loses an answer', () =>
  expectHarm(/A saved answer vanished/, {
    deviceCount: 2,
    path: DRAFT_SYNC,
    replace: ({ settleDraft }) => ({
      settleDraft: (draft, reply) =>
        settleDraft(
          reply.code === 'ok' && reply.run && draft.request ? { ...draft, base: reply.run } : draft,
          reply,
        ),
    }),
  }));

test('rule 5: believing a refresh that a newer reply has overtaken loses an edit', () =>
  expectHarm(LONE_DEVICE, {
    deviceCount: 1,
    path: SYNC_LOOP,
    replace: ({ createSyncLoop }) => ({
      createSyncLoop: (parts) => ({
        ...createSyncLoop(parts),
        beginRead: () => (id) => !parts.records.get(id)?.request,
      }),
    }),
  }));
