import { randomUUID } from 'node:crypto';
import { userOf } from '@pora/core/model/planner';
import { MINUTE_MS } from '@pora/core/time/days';
import { expect, it } from 'vitest';
import { badRequest, BotApiError, tooManyRequests } from '../../../dev/telegram/bot-api-error';
import { presentCode } from '../../../test/support/api-user';
import { until } from '../../../test/support/until';
import { addTask, digestsIn, kyiv, refuseMessages, remindersIn, stallMessages, useMessages } from './use-messages';

const { world, query, reach, rowsOf, settled } = useMessages();

const SERVER_ERROR = new BotApiError(500, 'Internal Server Error');

const failedAt = async (user, task) => (await user.pull()).task.get(task.id).reminderFailedAt;
const isActive = async user => (await user.call('GET /bot/status')).body.active;

async function refused(error: Error, fields = {}) {
  const user = await world.signIn();
  const task = await addTask(user, fields);
  world.telegram.intercept = refuseMessages(error, user);
  return { user, task };
}

it('retries after 1, 5 and 15 minutes, then shows the failure on the task until a new reminder is set', async () => {
  const { user, task } = await refused(SERVER_ERROR);
  await reach(kyiv('15:00'));
  for (const minutes of [1, 5, 15]) {
    const [{ state, attemptAt }] = await rowsOf(user);
    expect([state, Math.round((Date.parse(attemptAt) - world.clock.now().getTime()) / MINUTE_MS)]).toEqual(['scheduled', minutes]);
    expect(await failedAt(user, task)).toBeNull();
    await reach(attemptAt);
  }
  expect(await rowsOf(user)).toMatchObject([{ state: 'failed', fireAt: kyiv('15:00') }]);
  expect(await failedAt(user, task)).toMatch('2027-03-10T13:21');
  expect(await user.edit('task', task.id, { dueDate: '2027-03-11', dueTime: '15:00' })).toMatchObject({ reminderFailedAt: null });
});

it('does not retry an unknown chat, and clears the failure when a later reminder is sent', async () => {
  const { user, task } = await refused(badRequest('chat not found'), { reminderOffsets: [0, 30] });
  await reach(kyiv('14:30'));
  expect(await failedAt(user, task)).not.toBeNull();
  world.telegram.intercept = undefined;
  await reach(kyiv('15:00'));
  expect(await rowsOf(user)).toMatchObject([{ state: 'failed' }, { state: 'sent' }]);
  expect(await failedAt(user, task)).toBeNull();
});

it('holds a retry that falls in quiet hours', async () => {
  const { user } = await refused(SERVER_ERROR, { dueTime: '21:59' });
  await reach(kyiv('21:59'));
  world.telegram.intercept = undefined;
  await reach(kyiv('22:01'));
  expect(await rowsOf(user)).toMatchObject([{ state: 'deferred', attemptAt: kyiv('07:00', 11) }]);
});

it('waits out each 429 without counting it as a retry', async () => {
  const { user } = await refused(tooManyRequests(600));
  const before = world.telegram.refusals.length;
  world.clock.set(kyiv('15:00'));
  for (let count = 1; count <= 5; count++) {
    await until(async () => (await query('select from chat_paces where free_at > $1::timestamptz + interval \'9 minutes\'', [world.clock.now()])).length);
    expect(world.telegram.refusals.length - before).toBe(count);
    expect(await rowsOf(user)).toMatchObject([{ state: 'scheduled', failures: 0 }]);
    if (count === 5)
      world.telegram.intercept = undefined;
    world.clock.advance(10 * MINUTE_MS);
  }
  await settled();
  expect(remindersIn(user)).toHaveLength(1);
});

it.each([['a 403', false], ['my_chat_member', true]])('learns of a block from %s, and resumes on Start with no flood', async (_, tellBot) => {
  const user = await world.signIn();
  for (const dueTime of ['15:00', '16:00', '21:00'])
    await addTask(user, { dueTime });
  const versions = [userOf(user.planner).version];

  user.chat.setBlocked(true, tellBot);
  await (tellBot ? until(async () => !await isActive(user)) : reach(kyiv('15:00')));
  expect(await isActive(user)).toBe(false);
  versions.push(userOf(await user.pull()).version);
  const refusals = world.telegram.refusals.length;
  await reach(kyiv('20:00'));
  expect(world.telegram.refusals).toHaveLength(refusals);

  expect((await presentCode(user.chat)).text).toContain('Reminders are on');
  expect(await isActive(user)).toBe(true);
  versions.push(userOf(await user.pull()).version);
  expect(new Set(versions).size).toBe(3);
  await reach(kyiv('21:00'));
  expect((await rowsOf(user)).map(row => row.state)).toEqual(['failed', 'failed', 'sent']);
  expect([remindersIn(user).length, digestsIn(user).length]).toEqual([1, 0]);
});

it.each(['slow', 'refusing', 'merely busy'])('is not held up by a %s chat with a long backlog', async (kind) => {
  const [hog, other] = [await world.signIn(), await world.signIn()];
  await hog.commit(Array.from({ length: 200 }, () => ({ entity: 'task', id: randomUUID(), fields: { title: 'Many', dueDate: '2027-03-10', dueTime: '14:30' } })));
  await addTask(other);
  const stall = stallMessages(hog);
  world.telegram.intercept = { slow: stall.intercept, refusing: refuseMessages(tooManyRequests(600), hog) }[kind];
  world.clock.set(kyiv('15:00'));
  await until(() => remindersIn(other).length === 1);
  expect(stall.count).toBeLessThanOrEqual(1);
  expect(remindersIn(hog).length).toBeLessThan(20);
  stall.release();
});

it('sends a reminder ahead of digests that were due before it', async () => {
  const users = await Promise.all(Array.from({ length: 20 }, () => world.signIn()));
  await Promise.all(users.map(user => addTask(user, { reminderOffsets: [] })));
  await addTask(users[0], { dueTime: '20:01' });
  const order = [];
  world.telegram.intercept = ({ method, body }) => void (method === 'sendMessage' && order.push(body.text));
  await reach(kyiv('20:01'));
  expect(order).toHaveLength(21);
  expect(order.findIndex(text => text.startsWith('🔔'))).toBeLessThan(10);
});

it('keeps the bot token and the task out of the log when the network fails', async () => {
  const user = await world.signIn();
  await addTask(user);
  world.telegram.intercept = ({ method }) => method === 'sendMessage' ? 'drop' : undefined;
  await reach(kyiv('15:00'));
  user.chat.start();
  await until(() => world.logLines.some(line => line.includes('A bot update failed')));
  const log = world.logLines.join('');
  expect(log).toContain('Network request for \'sendMessage\' failed');
  for (const secret of [world.telegram.token.split(':')[1], 'Pay rent'])
    expect(log).not.toContain(secret);
});
