import { join } from 'node:path';

import { generateSW } from 'workbox-build';

/** Writes sw.js, which stores the whole built app at the first visit. */
export async function writeServiceWorker(directory: string): Promise<void> {
  const { count, size, warnings } = await generateSW({
    swDest: join(directory, 'sw.js'),
    globDirectory: directory,
    globPatterns: ['**/*'],
    // The routes' pages are copies of index.html, which answers for all of them.
    globIgnores: ['*/**/index.html', '404.html', 'sw.js'],
    navigateFallback: 'index.html',
    // These have a hash in their name, so the copy that the page just loaded will do.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    // The first visit is covered at once, also for screens that it has not opened yet.
    clientsClaim: true,
    // A new version waits until the app is closed. Taking over sooner would delete the screens
    // that the running version has yet to load, in the middle of a match.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // A warning means a file was left out, and the app would break only once it is offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`Stored for offline use: ${count} files, ${(size / 1e6).toFixed(1)} MB`);
}
