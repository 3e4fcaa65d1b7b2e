import { expect, it } from 'vitest';
import { badRequest, tooManyRequests } from '../../../dev/telegram/bot-api-error';
import { presentCode } from '../../../test/support/api-user';
import { until } from '../../../test/support/until';
import { stallMessages, useMessages } from './use-messages';

const { world, query } = useMessages();

it('lists its commands in three languages, and in English for the rest', async () => {
  const { commands } = world.telegram;
  await until(() => commands.size === 4);
  expect(commands.get('').map(each => each.command)).toEqual(['today', 'start']);
  expect(['en', 'uk', 'ru'].map(language => commands.get(language)[1].description)).toEqual(['Turn reminders on', 'Увімкнути нагадування', 'Включить напоминания']);
});

it('keeps polling after another poller causes a 409', async () => {
  await until(async () => {
    await world.telegram.updates.poll({});
    return world.telegram.refusals.some(refusal => refusal.code === 409);
  });
  expect((await presentCode(world.newChat())).text).toContain('Pora is a planner');
});

it.each([1, 101])('answers one chat while the replies to %i messages of another hang', async (count) => {
  const slow = await world.signIn();
  const stall = stallMessages(slow);
  world.telegram.intercept = stall.intercept;
  for (let sent = 0; sent < count; sent++)
    slow.chat.start();
  await until(() => stall.count);
  expect((await presentCode(world.newChat())).text).toContain('Pora is a planner');
  slow.chat.setBlocked(true, false);
  stall.release();
});

it('waits out a 429 on a reply', async () => {
  world.telegram.intercept = ({ method }) => {
    if (method !== 'sendMessage')
      return;
    world.telegram.intercept = undefined;
    throw tooManyRequests(1);
  };
  expect((await presentCode(world.newChat())).text).toContain('Pora is a planner');
  expect(world.telegram.refusals).toContainEqual({ method: 'sendMessage', code: 429 });
});

it('carries on with a press that is too old to answer', async () => {
  world.telegram.intercept = ({ method }) => {
    if (method === 'answerCallbackQuery')
      throw badRequest('query is too old and response timeout expired or query ID is invalid');
  };
  expect((await world.signIn()).chat.fromBot[0].text).toContain('signed in');
});

it('tries an update again when the database refuses it', async () => {
  const user = await world.signIn();
  await query('alter table bot_links add constraint refuse check (active)');
  user.chat.setBlocked(true);
  await until(() => world.logLines.some(line => line.includes('A bot update failed')));
  await query('alter table bot_links drop constraint refuse');
  expect(await until(async () => (await query('select user_id from bot_links where not active'))[0])).toEqual({ user_id: user.id });
});

it('has no webhook route without a secret', async () => {
  expect((await world.call('POST /bot/webhook', { body: { update_id: 1 } })).status).toBe(404);
});
