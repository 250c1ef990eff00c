// Adds a service worker that precaches the exported site in the directory given as the argument.
import path from 'node:path';

import { generateSW } from 'workbox-build';

async function buildServiceWorker(siteDirectory: string): Promise<void> {
  const { count, warnings } = await generateSW({
    globDirectory: siteDirectory,
    globPatterns: ['**/*.{html,webmanifest,js,ttf,png,mp3}'],
    globIgnores: [],
    swDest: path.join(siteDirectory, 'service-worker.js'),
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
    navigateFallback: '/index.html',
    // The first visit works offline without a reload.
    clientsClaim: true,
    // An update activates only after every tab has closed, so it cannot interrupt a take.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`The service worker precaches ${count} files.`);
}

void buildServiceWorker(process.argv[2]);
