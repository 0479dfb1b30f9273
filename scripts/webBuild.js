import { join } from 'node:path';
import { expo } from './expo.js';
import { ROOT, makeIfStale } from './freshness.js';
import { precompress } from './precompress.js';

const DIST = join(ROOT, 'app/dist');
const BUILD = {
  sources: ['app', 'rules', 'package-lock.json', 'scripts/webBuild.js'],
  stamp: 'app/dist/.built',
};

/** Caches the app's own files and nothing else: API replies never pass through it. */
async function writeServiceWorker() {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: DIST,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
    globIgnores: [],
    swDest: join(DIST, 'service-worker.js'),
    navigateFallback: 'index.html',
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  // Workbox only warns when it leaves a file out, and the app would then not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

export const buildWebIfStale = () =>
  makeIfStale(BUILD, async () => {
    console.error('Building the web app.');
    expo('export', '--platform', 'web', '--output-dir', DIST);
    await writeServiceWorker();
    await precompress(DIST);
  });
