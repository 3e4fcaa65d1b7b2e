import { userOf } from '@pora/core/model/planner';
import { DAY_MS, MINUTE_MS } from '@pora/core/time/days';
import { expect, it } from 'vitest';
import { confirmCode, presentCode } from '../../test/support/api-user';
import { until } from '../../test/support/until';
import { useWorld } from './use-world';

const world = useWorld();

async function askForCode(request = {}) {
  const { body } = await world.call('POST /auth/code', { body: { language: 'en', timeZone: 'Europe/Kyiv', ...request } });
  return { ...body, poll: (secret = body.secret) => world.call(`GET /auth/code/${body.code}`, { headers: { 'X-Login-Secret': secret } }) };
}

const statusWith = async token => (await world.call('GET /bot/status', { token })).status;

it('starts a new user with only the Inbox, in the language and zone of the device', async () => {
  const { planner, chat } = await world.signIn({ language: 'uk', timeZone: 'Europe/Kiev' });
  expect(userOf(planner)).toMatchObject({ language: 'uk', timeZone: 'Europe/Kiev', telegramId: chat.account.id, aiEnabled: false });
  expect([...planner.category.values()]).toMatchObject([{ isInbox: true }]);
  expect([...planner.settings.values()]).toMatchObject([{ morningDigest: '08:00', eveningDigest: '20:00', quietStart: '22:00', quietEnd: '07:00' }]);
  expect(planner.task.size).toBe(0);
  expect(chat.fromBot[0].text).toContain('Ви ввійшли');
});

it('waits for a confirming tap that names the device', async () => {
  const { code, botUrl, poll } = await askForCode({ device: 'iphone' });
  expect(botUrl).toMatch(/\?start=[\w-]{32}$/);
  const question = await presentCode(world.newChat(), code);
  expect(question.text).toContain('on an iPhone');
  expect(question.buttons.flat().map(button => button.text)).toEqual(['Yes, sign in', 'No']);
  expect((await poll()).body).toEqual({ status: 'pending' });
});

it('gives the token once, and only with the secret', async () => {
  const { code, poll } = await askForCode();
  await confirmCode(world.newChat(), code);
  expect((await poll('a guess')).status).toBe(403);
  const replies = await Promise.all([poll(), poll()]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 410]);
});

it('ends the code on "No"', async () => {
  const { code, poll } = await askForCode();
  const chat = world.newChat();
  const question = await presentCode(chat, code);
  chat.press('No');
  await until(() => question.text.includes('cancelled'));
  expect(await poll()).toMatchObject({ status: 410, body: { error: { code: 'login_declined' } } });
});

it('counts only the first account to present a code', async () => {
  const { code, poll } = await askForCode();
  await presentCode(world.newChat(), code);
  const second = world.newChat();
  const answer = await presentCode(second, code);
  expect(answer.text).toContain('expired');
  const press = second.pressWithData(`login:yes:${code}`, answer);
  await until(() => press.answer !== null);
  expect((await poll()).body).toEqual({ status: 'pending' });
});

it('ignores a code presented in a group', async () => {
  const { code } = await askForCode();
  world.newChat().say(`/start ${code}`, { chat: { id: -100, type: 'group', title: 'A group' } });
  expect((await presentCode(world.newChat(), code)).text).toContain('Sign in to Pora');
});

it('expires a code after ten minutes', async () => {
  const { code, poll } = await askForCode();
  world.clock.advance(10 * MINUTE_MS);
  expect(await poll()).toMatchObject({ status: 410, body: { error: { code: 'link_expired' } } });
  expect((await presentCode(world.newChat(), code)).text).toContain('expired');
});

it('keeps the old token until the new one is first used', async () => {
  const user = await world.signIn();
  const { body: { token } } = await user.call('POST /auth/refresh');
  expect([await statusWith(user.token), await statusWith(token), await statusWith(user.token)]).toEqual([200, 200, 401]);
});

it('ends a token after seven days, or at sign-out', async () => {
  const phone = await world.signIn();
  const laptop = await world.signIn({ chat: phone.chat });
  expect(laptop.id).toBe(phone.id);
  await phone.call('POST /auth/sign-out');
  expect([await statusWith(phone.token), await statusWith(laptop.token)]).toEqual([401, 200]);
  world.clock.advance(7 * DAY_MS);
  expect(await statusWith(laptop.token)).toBe(401);
});

it('keeps tokens out of the database and the log', async () => {
  const { token } = await world.signIn();
  expect(JSON.stringify([await world.query('select * from session_tokens'), world.logLines])).not.toContain(token);
});

it.each([
  [{ language: 'de', timeZone: 'Europe/Kyiv' }, 'language'],
  [{ language: 'en', timeZone: 'Mars/Olympus' }, 'timeZone'],
  [{ language: 'en', timeZone: 'UTC', device: 'your bank' }, 'device'],
])('names the field of a malformed request: %j', async (body, field) => {
  expect(await world.call('POST /auth/code', { body })).toMatchObject({
    status: 400,
    body: { error: { code: 'invalid_request', message: expect.stringContaining(field) } },
  });
});
