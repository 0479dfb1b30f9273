import { join } from 'node:path';

/** Caches the app's own files and nothing else: API replies never pass through it. */
export async function writeServiceWorker(folder) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,webmanifest}'],
    globIgnores: [],
    swDest: join(folder, 'service-worker.js'),
    navigateFallback: 'index.html',
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  // Workbox only warns when it leaves a file out, and the app would then not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
