import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';

/** A pattern for each of the router's files: `(planner)/task/[id].tsx` stands for /task/anything. */
async function appRoutes(): Promise<RegExp[]> {
  const files = await readdir(new URL('../src/app', import.meta.url), { recursive: true });
  return files.filter(file => /^[^_+].*\.tsx$/.test(path.basename(file))).sort().map((file) => {
    const segments = file.replace(/\.tsx$/, '').split(path.sep).filter(name => name !== 'index' && !name.startsWith('('));
    return new RegExp(`^/${segments.map(name => name.startsWith('[') ? '[^/?]+' : name).join('/')}/?(\\?|$)`);
  });
}

/** The worker keeps the files in `dist` and answers the app's own routes. Every other request goes to the server. */
export async function writeServiceWorker(dist: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(dist, 'sw.js'),
    globDirectory: dist,
    globPatterns: ['**'],
    globIgnores: ['**/*.{br,gz}', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    // These have a hash in their names, so the worker can take them from the browser's cache.
    dontCacheBustURLsMatching: /^(?:_expo\/static|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: await appRoutes(),
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0)
    throw new Error(warnings.join('\n'));
}
