import { DAY_MS } from '@pora/core/time/days';
import { expect, it } from 'vitest';
import { BotApiError } from '../../../dev/telegram/bot-api-error';
import { presentCode } from '../../../test/support/api-user';
import { until } from '../../../test/support/until';
import { World } from '../../../test/support/world';
import { addTask, kyiv, remindersIn, stallMessages, startProcess, useMessages } from './use-messages';

const { world, query, reach, rowsOf, settled } = useMessages();

it('loses no reminder when a process is killed in mid-send', async () => {
  // The other process is on the real clock, by which this task is a day overdue.
  world.clock.set(new Date(Date.now() - 3 * DAY_MS));
  const user = await world.signIn();
  await addTask(user, { dueDate: new Date(Date.now() - DAY_MS).toISOString().slice(0, 10), ignoreQuietHours: true });
  await world.stopServer();
  const stall = stallMessages();
  world.telegram.intercept = stall.intercept;
  const { child, ended } = startProcess(world);
  await until(() => stall.count, 40_000);
  child.kill('SIGKILL');
  await ended;
  stall.release('drop');

  world.telegram.intercept = undefined;
  world.clock.set(new Date());
  await world.startServer();
  expect(remindersIn(user)).toEqual([]);
  // pg-boss expires jobs by the database's clock, which a test cannot move.
  expect(await query('update pgboss.job set started_on = started_on - expire_in returning state')).toEqual([{ state: 'active' }]);
  await settled();
  expect(remindersIn(user)).toHaveLength(1);
});

it('loses no reminder when database connections keep dropping', async () => {
  const users = await Promise.all(Array.from({ length: 12 }, () => world.signIn()));
  await Promise.all(users.map(user => addTask(user)));
  world.clock.set(kyiv('15:00'));
  const untilSent = count => until(async () => {
    // Spares the wait for the jobs that a drop has stranded.
    await world.query(`update pgboss.job set expire_in = '1 second' where id in (select id from pgboss.job for update skip locked)`);
    return (await world.query(`select from reminders where state = 'sent'`)).length >= count;
  }, 30_000);
  for (const count of [1, 4, 8]) {
    await untilSent(count);
    await world.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()');
  }
  await untilSent(users.length);
  expect(users.filter(user => remindersIn(user).length === 0)).toEqual([]);
});

it('starts, syncs and loses no reminder while Telegram is down for ten minutes', async () => {
  const user = await world.signIn();
  const status = (await user.call('GET /bot/status')).body;
  world.telegram.intercept = () => 'drop';
  await world.stopServer();
  await world.startServer();
  await addTask(user);
  expect((await user.call('GET /bot/status')).body).toEqual(status);
  for (const time of ['15:00', '15:02', '15:08', '15:10'])
    await reach(kyiv(time));
  expect(await rowsOf(user)).toMatchObject([{ state: 'scheduled', failures: 3 }]);

  world.telegram.intercept = undefined;
  await reach(kyiv('15:24'));
  expect(remindersIn(user)).toHaveLength(1);
  expect((await presentCode(user.chat)).text).toContain('Reminders are on');
});

it('sends once what fell due while the server was off for a day', async () => {
  const user = await world.signIn();
  await addTask(user);
  await addTask(user, { title: 'Take out the bins', dueDate: '2027-03-11', dueTime: null });
  await world.stopServer();
  world.clock.advance(DAY_MS);
  await world.startServer();
  await settled();
  expect(remindersIn(user).map(message => message.text)).toEqual(['🔔 Pay rent\nWas due yesterday at 15:00', '🔔 Take out the bins\nDue today']);
});

it('finishes a send in flight before it shuts down', async () => {
  const user = await world.signIn();
  await addTask(user);
  const stall = stallMessages();
  world.telegram.intercept = stall.intercept;
  world.clock.set(kyiv('15:00'));
  await until(() => stall.count);
  const stopping = world.stopServer();
  await until(async () => (await world.call('GET /health')).status === 503);
  stall.release();
  await stopping;
  await world.startServer();
  expect(await rowsOf(user)).toMatchObject([{ state: 'sent' }]);
  await settled();
  expect(remindersIn(user)).toHaveLength(1);
});

it('does not start with a token that Telegram refuses', async () => {
  const other = Object.assign(new World({ env: { TELEGRAM_BOT_TOKEN: '1:wrong' } }), { database: world.database, telegram: world.telegram });
  await expect(other.startServer()).rejects.toThrow(/^TELEGRAM_BOT_TOKEN: /);
  await other.stopServer();
});

it('stops with a line naming the setting when the token is revoked', async () => {
  world.telegram.intercept = ({ method }) => {
    if (method === 'deleteWebhook')
      throw new BotApiError(401, 'Unauthorized');
  };
  expect(await startProcess(world).ended).toEqual({ code: 1, output: expect.stringContaining('TELEGRAM_BOT_TOKEN: ') });
});
