import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { connect } from 'node:net';
import process from 'node:process';
import { promisify } from 'node:util';
import pg from 'pg';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { runStatement, withDatabaseName } from '../../dev/database';
import { ProductionWorld } from '../../test/support/production-server';
import { until } from '../../test/support/until';

const run = promisify(execFile);
const world = new ProductionWorld({ LOG_LEVEL: 'silent' });

beforeAll(async () => {
  await run('npm', ['run', 'build', '--workspace', 'server']);
  await world.start();
});
afterAll(() => world.stop());

it('is built from the server\'s and the core\'s source alone', () => {
  const { sources } = JSON.parse(readFileSync('server/dist/index.js.map', 'utf8'));
  expect(sources).toContain('../src/index.ts');
  expect(sources.filter(source => !/^\.\.\/(?:\.\.\/core\/)?src\//.test(source))).toEqual([]);
});

it.concurrent.for([
  ['PUBLIC_URL', () => 'http://pora.example'],
  ['DATABASE_URL', () => withDatabaseName(world.database.url, 'pora_test_missing')],
  ['TRUST_PROXY', () => 'true'],
  ['PORT', () => new URL(world.url).port],
])('stops with one line that names a wrong %s', async ([name, value]) => {
  const env = { ...world.env, LOG_LEVEL: 'silent', PORT: '0', [name]: value() };
  const { code, stderr } = await run(process.execPath, ['server/dist/index.js'], { env, timeout: 50_000 }).catch(error => error);
  expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(name)]]);
});

it('is live but not ready while the database is away, and ready again when it returns', async () => {
  const name = new URL(world.database.url).pathname.slice(1);
  const outside = statement => runStatement(withDatabaseName(world.database.url, 'postgres'), statement);
  const status = async route => (await world.call(route)).status;
  await outside(`alter database ${name} allow_connections false`);
  await outside(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`);
  await until(async () => await status('GET /health') === 503);
  expect(await status('GET /health/live')).toBe(200);
  await outside(`alter database ${name} allow_connections true`);
  await until(async () => await status('GET /health') === 200);
});

it('on SIGTERM answers a long poll, finishes the write under way and exits, whatever connections are open', async () => {
  const user = await world.signIn();
  const silent = connect(new URL(world.url).port, '127.0.0.1').on('error', () => {});
  const poll = user.call(`GET /sync/wait?cursor=${user.cursor + 1}`);
  const holder = new pg.Client(world.database.url);
  await holder.connect();
  await holder.query('begin; select from users for update');
  const write = user.add('task', { title: 'Just in time' });
  await until(async () => (await world.query('select from pg_stat_activity where datname = current_database() and wait_event_type = \'Lock\'')).length > 0);

  const exit = once(world.process, 'exit');
  world.process.kill('SIGTERM');
  expect((await poll).body).toEqual({ changed: true });
  expect((await world.call('GET /health')).body.error.code).toBe('not_ready');
  await holder.end();
  expect([(await write).title, await exit]).toEqual(['Just in time', [0, null]]);
  silent.destroy();
});
