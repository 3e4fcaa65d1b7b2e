import { DAY_MS, HOUR_MS } from '@pora/core/time/days';
import { expect, it } from 'vitest';
import { sampleEdits } from '../../dev/sample-account';
import { presentCode } from '../../test/support/api-user';
import { until } from '../../test/support/until';
import { refusal } from './refusal';
import { recording, useAssistant } from './use-assistant';
import { useWorld } from './use-world';

const assistant = await useAssistant();
const world = useWorld({ env: assistant.env });

/** Each table of every schema, with the number of its rows that hold the user's id or Telegram id in any column. */
async function tracesOf(user) {
  const tables = await world.query(`select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  const counts = tables.map(({ name }) => `select '${name}' as name, count(*)::int from ${name} row where row::text ~ $1`);
  return Object.fromEntries((await world.query(counts.join(' union all '), [`${user.id}|${user.chat.account.id}`])).map(({ name, count }) => [name, count]));
}

const tablesWhere = (traces, test) => Object.keys(traces).filter(name => test(traces[name])).sort();

it('lists live sessions with the current one first, then the latest used', async () => {
  const { chat } = await world.signIn({ device: 'ipad' });
  world.clock.advance(7 * DAY_MS);
  const phone = await world.signIn({ chat, device: 'iphone' });
  await world.signIn({ chat, device: 'web-mac' });
  world.clock.advance(HOUR_MS / 2);
  await world.signIn({ chat, device: 'android' });
  await world.signIn({ device: 'web-linux' });

  const { body } = await phone.call('GET /devices');
  expect(body.map(({ device, current }) => [device, current])).toEqual([['iphone', true], ['android', false], ['web-mac', false]]);
  expect(body[0]).toEqual({ id: expect.any(String), device: 'iphone', current: true, createdAt: expect.stringMatching(/^2027-03-17T12.*Z$/), lastSeenAt: body[0].createdAt });
});

it('signs out another device, but never someone else’s', async () => {
  const phone = await world.signIn();
  const laptop = await world.signIn({ chat: phone.chat });
  const [{ id }] = (await laptop.call('GET /devices')).body;
  await (await world.signIn()).call(`DELETE /devices/${id}`);
  expect((await laptop.call('GET /devices')).status).toBe(200);

  expect((await phone.call(`DELETE /devices/${id}`)).status).toBe(204);
  expect(await laptop.call('GET /devices')).toMatchObject(refusal(401, 'signed_out'));
  expect(await phone.call('DELETE /devices/laptop')).toMatchObject(refusal(400, 'invalid_request'));
});

it('limits token refreshes for each user apart', async () => {
  const user = await world.signIn();
  const replies = await Promise.all(Array.from({ length: 31 }, () => user.call('POST /auth/refresh')));
  expect(replies.filter(reply => reply.status !== 200)).toMatchObject([refusal(429, 'too_many_requests')]);
  expect((await (await world.signIn()).call('POST /auth/refresh')).status).toBe(200);
});

it('leaves nothing of a deleted user in any table, and everything of another', async () => {
  const [user, neighbour] = [await world.signIn(), await world.signIn()];
  for (const each of [user, neighbour])
    await each.commit(sampleEdits(each.planner, world.clock.now()));
  await user.call('POST /transcribe', recording());
  await user.call('POST /calendar-feed');
  await presentCode(user.chat, (await world.call('POST /auth/code', { body: { language: 'en', timeZone: 'UTC' } })).body.code);

  // Telegram does not answer, so the reminder's job stays in the queue.
  let hangUp;
  world.telegram.intercept = ({ body }) => body.chat_id === user.chat.account.id ? new Promise(resolve => hangUp = resolve) : undefined;
  await user.add('task', { title: 'In flight', dueDate: '2027-03-10', dueTime: '14:05' });
  world.clock.set('2027-03-10T12:05:00Z');
  await until(() => hangUp);
  await world.query('insert into pgboss.archive select * from pgboss.job');

  // A new table has to be filled above, or named here as holding nothing about a user.
  expect(tablesWhere(await tracesOf(user), count => count === 0)).toEqual([
    'drizzle.__drizzle_migrations',
    'pgboss.queue',
    'pgboss.schedule',
    'pgboss.subscription',
    'pgboss.version',
    'public.bot_state',
    'public.seen_updates',
    'public.session_tokens',
  ]);
  const neighbourBefore = await tracesOf(neighbour);
  const [{ id: sessionId }] = (await user.call('GET /devices')).body;

  expect((await user.call('DELETE /account')).status).toBe(204);
  expect(tablesWhere(await tracesOf(user), count => count > 0)).toEqual([]);
  expect(await world.query('select * from session_tokens where session_id = $1', [sessionId])).toEqual([]);
  expect(await tracesOf(neighbour)).toEqual(neighbourBefore);

  hangUp('drop');
  await world.stopServer();
  await world.startServer();
  expect(tablesWhere(await tracesOf(user), count => count > 0)).toEqual([]);
});

it('wakes and signs out the other devices, and signing in again starts a new, empty account', async () => {
  const phone = await world.signIn();
  await phone.add('task', { title: 'Pay rent' });
  const laptop = await world.signIn({ chat: phone.chat });
  const signalled = new Promise(resolve => world.deps.signals.subscribe(phone.id, resolve));
  const waiting = laptop.call(`GET /sync/wait?cursor=${laptop.cursor}`);

  await phone.call('DELETE /account');
  await signalled;
  expect((await waiting).body).not.toEqual({ changed: false });
  expect(await laptop.call('POST /sync', { cursor: laptop.cursor, changes: [] })).toMatchObject(refusal(401, 'signed_out'));

  const again = await world.signIn({ chat: phone.chat });
  expect(again.id).not.toBe(phone.id);
  expect([...again.planner.task.values(), ...again.planner.category.values()]).toMatchObject([{ isInbox: true }]);
});

it('has an index behind every foreign key, so that deleting an account never scans a table for each row', async () => {
  expect(await world.query(`
    select conname from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace and not exists (
      select from pg_index where indrelid = conrelid and (indkey::int2[])[0:cardinality(conkey) - 1] @> conkey)`)).toEqual([]);
});
