import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, expect, it } from 'vitest';
import { useWorld } from './use-world';

const BUNDLE = '/_expo/static/js/web/entry-1a2b.js';
const webRoot = mkdtempSync(path.join(tmpdir(), 'pora-web-'));
const FILES = {
  '/index.html': 'the app',
  '/index.html.gz': gzipSync('the app'),
  '/sw.js': 'the worker',
  '/assets/font.3c4d.ttf': 'a font',
  [BUNDLE]: 'the bundle',
  [`${BUNDLE}.br`]: brotliCompressSync('the bundle'),
  [`${BUNDLE}.gz`]: gzipSync('the bundle'),
};
for (const [name, content] of Object.entries(FILES)) {
  mkdirSync(path.dirname(webRoot + name), { recursive: true });
  writeFileSync(webRoot + name, content);
}
afterAll(() => rmSync(webRoot, { recursive: true }));

const world = useWorld({ webRoot });
const open = (address, headers) => world.call(`GET ${address}`, { headers: { 'Accept': 'text/html', 'Accept-Encoding': 'gzip, deflate, br, zstd', ...headers } });

it.for(['/', '/welcome', '/lists', '/list/1', '/tag/1', '/task/1', '/calendar', '/habits', '/stats', '/search?q=v2.0', '/trash', '/settings/devices'])('serves the app at %s, to be checked on each visit', async (address) => {
  const { status, body, headers } = await open(address);
  expect([status, body, headers.get('cache-control')]).toEqual([200, 'the app', 'no-cache']);
  expect((await open(address, { 'If-None-Match': headers.get('etag'), 'Cache-Control': 'max-age=0' })).status).toBe(304);
});

it.for([['gzip, deflate, br, zstd', 'br'], ['gzip', 'gzip'], ['identity', null]])('serves a browser that takes %s the bundle as %s', async ([accepted, encoding]) => {
  const { body, headers } = await open(BUNDLE, { 'Accept-Encoding': accepted });
  expect([body, headers.get('content-encoding')]).toEqual(['the bundle', encoding]);
  expect(headers.get('content-type')).toContain('javascript');
});

it('lets browsers keep for good only the files that are named by their content', async () => {
  const kept = async address => (await open(address)).headers.get('cache-control').includes('immutable');
  expect([await kept(BUNDLE), await kept('/assets/font.3c4d.ttf'), await kept('/sw.js')]).toEqual([true, true, false]);
});

it.for(['/_expo/static/js/web/entry-old.js', '/assets/gone', '/favicon.ico'])('answers the missing %s with 404', async (address) => {
  const { status, body, headers } = await open(address);
  expect([status, body.error.code, headers.get('cache-control')]).toEqual([404, 'not_found', null]);
});

it('serves nothing from outside its folder', async () => {
  expect((await open(`/..%2F${path.basename(webRoot)}%2Fsw.js`)).status).toBe(403);
  expect((await open(`/${encodeURIComponent(webRoot)}/sw.js`)).status).toBe(404);
});

it('sends security headers that leave the app its styles, recordings and new tab', async () => {
  const headers = Object.fromEntries((await open('/lists')).headers);
  expect(headers).toMatchObject({
    'strict-transport-security': expect.stringMatching(/max-age=\d{8}/),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'cross-origin-opener-policy': 'same-origin-allow-popups',
    'permissions-policy': expect.stringContaining('microphone=(self)'),
  });
  expect(headers['content-security-policy'].replaceAll('\'', '').split(';'))
    .toEqual(expect.arrayContaining(['script-src self', 'frame-ancestors self', 'style-src self unsafe-inline', 'connect-src self blob:', 'media-src self blob:']));
});

it('compresses large API replies, not small ones, and lets nothing cache or another site read them', async () => {
  const user = await world.signIn();
  await user.add('task', { title: 'Long', notes: 'x'.repeat(5000) });
  const pull = cursor => world.call('POST /sync', { token: user.token, body: { cursor, changes: [] }, headers: { 'Accept-Encoding': 'gzip', 'Origin': 'https://other.example' } });
  const named = ({ headers }) => ['content-encoding', 'cache-control', 'access-control-allow-origin'].map(name => headers.get(name));
  expect([named(await pull(0)), named(await pull(user.cursor))]).toEqual([['gzip', 'no-store', null], [null, 'no-store', null]]);
});
