// Exports the web app to dist/, makes it work offline and compresses it.
import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import process from 'node:process';
import { build } from 'esbuild';
import { compressFiles } from './compress-files.mts';
import { writeServiceWorker } from './service-worker.mts';

const DIST = 'dist';
const PAGE = `${DIST}/index.html`;

execFileSync(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', DIST], {
  stdio: 'inherit',
  // The page may call only the server that serves it, whatever address the shell or mobile/.env holds for phones.
  env: { ...process.env, EXPO_PUBLIC_SERVER_URL: '', EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
await build({ entryPoints: ['src/releases.ts'], outdir: DIST, bundle: true, minify: true });
await writeFile(PAGE, (await readFile(PAGE, 'utf8')).replace('</body>', '<script src="/releases.js" async></script></body>'));
await writeServiceWorker(DIST);
await compressFiles(DIST);
