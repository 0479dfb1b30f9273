// Runs the writes that it is sent, until it is sent null.
import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '../../rules/refusals.js';
import { openDatabase } from '../database/open.js';
import { unpackCall } from './calls.js';

const database = await openDatabase(workerData);
const outcomes = [];

/** Writes that shared a commit share a message. */
function report(outcome) {
  if (outcomes.push(outcome) === 1) process.nextTick(() => parentPort.postMessage(outcomes.splice(0)));
}

async function write({ id, call }) {
  try {
    report({ id, result: await database.write(...unpackCall(call)) });
  } catch (error) {
    report(error instanceof Refusal ? { id, refusal: error.body } : { id, stack: error.stack });
  }
}

async function close() {
  await database.close();
  parentPort.close();
}

parentPort.on('message', (message) => (message ? write(message) : close()));
