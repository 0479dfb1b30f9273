import { join } from 'node:path';
import { expo } from './expo.js';
import { ROOT, makeIfStale } from './freshness.js';
import { precompress } from './precompress.js';
import { writeServiceWorker } from './serviceWorker.js';

const DIST = join(ROOT, 'app/dist');
const BUILD = {
  sources: ['app', 'rules', 'package-lock.json', 'scripts/webBuild.js', 'scripts/serviceWorker.js'],
  stamp: 'app/dist/.built',
};

export const buildWebIfStale = () =>
  makeIfStale(BUILD, async () => {
    console.error('Building the web app.');
    expo('export', '--platform', 'web', '--output-dir', DIST);
    await writeServiceWorker(DIST);
    await precompress(DIST);
  });
