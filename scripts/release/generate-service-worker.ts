import { generateSW } from 'workbox-build';

async function generateServiceWorker(): Promise<void> {
  const { count, size, warnings } = await generateSW({
    globDirectory: 'dist',
    swDest: 'dist/sw.js',
    globPatterns: ['**/*'],
    // The default would also ignore dist/assets/node_modules, where Expo puts the libraries' images.
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\b/,
    navigateFallback: '/index.html',
    // skipWaiting stays off, because an open tab needs the chunks of its own version until it is closed.
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // Workbox only warns about a file that it skipped, and the app would then fail offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`dist/sw.js precaches ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
}

void generateServiceWorker();
