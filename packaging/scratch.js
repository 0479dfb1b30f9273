import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { test as base } from '../e2e/support/fixtures.js';

export const test = base.extend({
  /** An empty folder outside the checkout. `run` runs a program in it, and gives what that printed. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  scratch: async ({}, provide) => {
    const folder = await mkdtemp(join(tmpdir(), 'warehouse-packaging-'));
    await provide({
      path: (...parts) => join(folder, ...parts),
      run: async (program, args, options) =>
        (await promisify(execFile)(program, args, { cwd: folder, ...options })).stdout,
    });
    await rm(folder, { recursive: true });
  },
});
