import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { ROOT } from './freshness.js';

export const EXPO_COMMAND = join(ROOT, 'node_modules/expo/bin/cli');

/** With these, Expo's command makes no call to Expo's servers. */
export const EXPO_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs Expo's command in app/. Progress goes to stderr, clear of `npm pack`. */
export function expo(...args) {
  execFileSync(process.execPath, [EXPO_COMMAND, ...args], {
    cwd: join(ROOT, 'app'),
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, ...EXPO_SETTINGS },
  });
}
