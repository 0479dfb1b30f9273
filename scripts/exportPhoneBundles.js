// Proves that the Android and iOS bundles build, which catches imports that only the web accepts.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expo } from './expo.js';

const folder = mkdtempSync(join(tmpdir(), 'warehouse-bundles-'));
// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
try {
  expo('export', '--platform', 'android', '--platform', 'ios', '--output-dir', folder, ...bytecode);
} finally {
  rmSync(folder, { recursive: true });
}
