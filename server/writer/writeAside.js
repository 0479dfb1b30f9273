import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '../../rules/refusals.js';
import { packCall } from './calls.js';

/**
 * The same embedded database, with its writes on a thread of their own. SQLite holds its thread until the disk
 * answers, and meanwhile this one can read and take requests.
 */
export function writeAside(database, { databaseFile }) {
  const thread = new Worker(new URL('thread.js', import.meta.url), {
    workerData: { databaseFile },
    resourceLimits: { maxYoungGenerationSizeMb: 6 },
  });
  const waiting = new Map();
  let lastId = 0;

  function settle({ id, result, refusal, stack }) {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (refusal) reject(new Refusal(refusal.code, refusal));
    else if (stack) reject(Object.assign(new Error('A write failed'), { stack }));
    else resolve(result);
  }
  thread.on('message', (outcomes) => outcomes.forEach(settle));

  return {
    read: database.read,
    write: (...call) =>
      new Promise((resolve, reject) => {
        lastId += 1;
        thread.postMessage({ id: lastId, call: packCall(call) });
        waiting.set(lastId, { resolve, reject });
      }),
    async close() {
      thread.postMessage(null);
      await once(thread, 'exit');
      await database.close();
    },
  };
}
