import * as fc from 'fast-check';

// How often each step comes up: what users do, then what the network does, then what befalls devices and server.
const WEIGHTS = {
  ...{
    start: 1,
    edit: 22,
    erase: 5,
    save: 8,
    review: 3,
    submit: 3,
    reviewAndSubmit: 2,
    discard: 1,
    refresh: 8,
  },
  ...{ deliver: 22, deliverAll: 8, calm: 10, loseRequest: 3, loseReply: 5, holdReply: 8, releaseReply: 4 },
  ...{ strand: 3, duplicate: 3, haunt: 4 },
  ...{ wait: 8, restart: 2, switchUser: 1, expireSessions: 1, backUp: 1, restore: 1 },
};
const STEPS = Object.entries(WEIGHTS).flatMap(([step, weight]) => Array(weight).fill(step));

const step = fc.noBias(fc.tuple(fc.constantFrom(...STEPS), fc.nat(1), fc.nat(255)));
const schedules = fc.array(step, { maxLength: 120, size: 'max' });

/** Plays seeded schedules. `SYNC_SEED` gives other ones. Rejects with the shortest that breaks the promise. */
export async function trySchedules(play, numRuns, options) {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'performance', 'hrtime'] });
  const { random } = Math;
  Math.random = () => 0.5;
  try {
    const seed = Number(process.env.SYNC_SEED ?? 1);
    await fc.assert(fc.asyncProperty(schedules, play), {
      seed,
      numRuns,
      includeErrorInReport: true,
      ...options,
    });
  } finally {
    Math.random = random;
    jest.useRealTimers();
  }
}

/** For each of the two tests: half of `SYNC_SCHEDULES`. */
export const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULES ?? 600) / 2;
export const NO_TIME_LIMIT = 2 ** 31 - 1;
