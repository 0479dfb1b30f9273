import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT } from './freshness.js';

/** Runs Expo's command in app/, with no call to Expo's servers. Progress goes to stderr, clear of `npm pack`. */
export function expo(...args) {
  const command = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [command, ...args], {
    cwd: join(ROOT, 'app'),
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
