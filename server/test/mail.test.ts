import { afterAll, beforeEach, expect, it } from 'vitest';
import { MailStandIn } from '../../dev/mail/stand-in';
import { confirmCode } from '../../test/support/api-user';
import { refusal } from './refusal';
import { useWorld } from './use-world';

const mail = await new MailStandIn().listen();
const world = useWorld({ env: mail.env });
let caller = 0;

beforeEach(() => {
  mail.inbox.length = 0;
  mail.refusal = undefined;
  caller++;
});
afterAll(() => mail.close());

/** Each test is another caller, as a reverse proxy on loopback would report it. */
function askByMail(email, request = {}) {
  return world.call('POST /auth/code', { body: { language: 'en', timeZone: 'Europe/Kyiv', email, ...request }, headers: { 'X-Forwarded-For': `192.0.2.${caller}` } });
}

it('mails a link that signs in, without the secret, and keeps the address nowhere', async () => {
  const { body: login } = await askByMail(' reader@example.com ', { device: 'web-mac' });
  const [letter] = mail.inbox;
  expect(letter).toMatchObject({ to: ['reader@example.com'], subject: 'Sign in to Pora' });
  expect(letter.text).toContain(`\n${login.botUrl}\n`);
  expect(letter.text).toContain('in a browser on a Mac');
  expect(letter.html).toContain(`href="${login.botUrl}"`);
  expect(letter.text + letter.html).not.toContain(login.secret);
  expect(await (await fetch(mail.url)).text()).toContain(login.code);

  await confirmCode(world.newChat(), login.code);
  expect((await world.call(`GET /auth/code/${login.code}`, { headers: { 'X-Login-Secret': login.secret } })).body.status).toBe('ok');
  expect(JSON.stringify([await world.query('select * from login_codes'), world.logLines])).not.toContain('reader@');
});

it.each([
  ['uk', 'Вхід до Pora', 'на iPhone'],
  ['ru', 'Вход в Pora', 'действует 10 минут'],
])('writes in %s', async (language, subject, words) => {
  await askByMail(`${language}@example.com`, { language, device: 'iphone' });
  expect(mail.inbox).toMatchObject([{ subject, text: expect.stringContaining(words), html: expect.stringContaining(words) }]);
});

it.each([
  '',
  'reader',
  'reader@example',
  'one@example.com, two@example.com',
  'one@example.com\r\nBcc: two@example.com',
  `${'a'.repeat(250)}@example.com`,
])('refuses the address %j and sends nothing', async (email) => {
  expect(await askByMail(email)).toMatchObject({ status: 400, body: { error: { code: 'invalid_email', message: 'email: Not an email address' } } });
  expect(mail.inbox).toEqual([]);
});

it.each([
  ['550 5.1.1 <private@example.com>: no such mailbox', refusal(400, 'invalid_email')],
  ['554 5.7.1 <private@example.com>: relay access denied', refusal(502, 'mail_failed')],
  ['451 4.3.0 <private@example.com>: try later', refusal(502, 'mail_failed')],
])('tells whose fault "%s" is, and logs no address', async (answer, expected) => {
  mail.refusal = answer;
  expect(await askByMail('private@example.com')).toMatchObject(expected);
  expect(world.logLines.join()).not.toContain('private@');
});

it('sends one mailbox five mails an hour, whoever asks and however it is spelled, not counting failures', async () => {
  mail.refusal = '451 4.3.0 Try later';
  await askByMail('busy@example.com');
  mail.refusal = undefined;
  for (const email of ['busy@example.com', 'BUSY@example.com', 'busy+1@example.com', 'bu.sy@example.com', 'busy@EXAMPLE.com']) {
    expect((await askByMail(email)).status).toBe(200);
    caller++;
  }
  expect(await askByMail('busy@example.com')).toMatchObject(refusal(429, 'too_many_requests'));
  expect((await askByMail('quiet@example.com')).status).toBe(200);
});

it('sends thirty mails an hour for one caller, who can still use Telegram', async () => {
  const replies = await Promise.all(Array.from({ length: 32 }, (_, index) => askByMail(`reader${index}@example.com`)));
  expect(replies.filter(reply => reply.status === 429)).toHaveLength(2);
  expect(mail.inbox).toHaveLength(30);
  expect((await askByMail(undefined)).status).toBe(200);
});

it('limits the size of a request for a code', async () => {
  expect(await askByMail('a'.repeat(5000))).toMatchObject(refusal(413, 'too_large'));
});

it('says so when the SMTP server is down, and leaves the Telegram way working', async () => {
  await mail.close();
  expect(await askByMail('late@example.com')).toMatchObject(refusal(502, 'mail_failed'));
  expect((await world.signIn()).planner.category.size).toBe(1);
});
