import { afterAll, beforeAll, expect, it } from 'vitest';
import { freePort } from '../../../test/support/production-server';
import { until } from '../../../test/support/until';
import { World } from '../../../test/support/world';
import { addTask, digestsIn, kyiv, press, remindersIn, useMessages } from './use-messages';

const SECRET = 'webhook-secret';
const url = `http://127.0.0.1:${await freePort()}`;
const options = { env: { PUBLIC_URL: url, TELEGRAM_WEBHOOK_SECRET: SECRET } };
const { world, reach } = useMessages(options);
world.url = url;
// Shares nothing with the first but the database, Telegram and the time.
const second = new World(options);

beforeAll(async () => {
  await Object.assign(second, { database: world.database, telegram: world.telegram, clock: world.clock }).startServer();
  await until(() => world.telegram.updates.webhook);
});
afterAll(() => second.stopServer());

const post = (server, body, secret = SECRET) => server.call('POST /bot/webhook', { body, headers: { 'X-Telegram-Bot-Api-Secret-Token': secret } });

it('takes only well-formed updates that carry the secret', async () => {
  expect(world.telegram.updates.webhook).toMatchObject({ url: `${url}/bot/webhook`, secret_token: SECRET });
  expect(await post(world, { update_id: 1 }, 'a guess')).toMatchObject({ status: 401, body: { error: { code: 'wrong_secret' } } });
  expect((await world.call('POST /bot/webhook', { body: { update_id: 1 } })).status).toBe(401);
  expect(await post(world, { update_id: 'one' })).toMatchObject({ status: 400, body: { error: { message: expect.stringContaining('update_id') } } });
  expect((await post(world, { update_id: 1 })).status).toBe(200);
});

it('does nothing more for an update that either server gets again', async () => {
  const user = await world.signIn();
  const task = await addTask(user);
  await reach(kyiv('15:00'));
  await press(user, 'Done');
  await user.pull();
  await user.edit('task', task.id, { status: 'todo' });
  const shown = user.chat.messages.length;

  const replies = await Promise.all(world.telegram.updates.history.flatMap(update => [post(world, update), post(second, update)]));
  expect(new Set(replies.map(reply => reply.status))).toEqual(new Set([200]));
  expect(user.chat.messages).toHaveLength(shown);
  expect((await user.pull()).task.get(task.id).status).toBe('todo');
});

it('sends nothing twice, and together stays within Telegram\'s rate', async () => {
  const users = [];
  while (users.length < 30) {
    users.push(await world.signIn());
    await addTask(users.at(-1), { dueTime: '20:00', reminderOffsets: [0, 1, 2] });
  }
  await reach(kyiv('20:00'));
  expect(users.map(user => [remindersIn(user).length, digestsIn(user).length])).toEqual(users.map(() => [3, 1]));
  expect(world.telegram.refusals).toEqual([]);
});
