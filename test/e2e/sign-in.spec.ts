import { confirmCode } from '../support/api-user';
import { expect, test } from './fixtures';

/** Goes through the stand-in's chat page, as a person would. */
async function signInThroughChat(app, chat) {
  const opening = app.page.context().waitForEvent('page');
  await app.press('Sign in with Telegram');
  const telegram = await opening;
  await telegram.getByLabel('Telegram account').selectOption(String(chat.account.id));
  await telegram.getByRole('button', { name: 'Start' }).click();
  await telegram.getByRole('button', { name: 'Yes, sign in' }).click();
}

test('acceptance 1: signing in with the bot leads to Home within 5 s, with an Inbox', async ({ visitor, world }) => {
  await signInThroughChat(visitor, world.newChat());
  await expect(visitor.heading('Today')).toBeVisible({ timeout: 5000 });
  await visitor.tab('Lists');
  await expect(visitor.button('Inbox')).toBeVisible();
});

test('acceptance 12: a deleted account that signs in again has only the Inbox', async ({ app, user }) => {
  const list = await user.add('category', { name: 'Work' });
  await user.add('task', { title: 'Old task', categoryId: list.id, dueDate: '2027-03-10' });
  await expect(app.checkbox('Old task')).toBeVisible();
  await app.press('Settings');
  await app.press('Delete account');
  await expect(app.button('Delete everything')).toBeDisabled();
  await app.field('Type DELETE to confirm').fill('delete');
  await app.press('Delete everything');

  await signInThroughChat(app, user.chat);
  await expect(app.text('A clear day')).toBeVisible();
  await app.tab('Lists');
  await expect(app.text('0 open tasks')).toBeVisible();
  await expect(app.button('Inbox')).toBeVisible();
  await expect(app.row('Work')).toBeHidden();
});

test('says so when the link has expired', async ({ visitor, travelTo }) => {
  await visitor.press('Sign in with Telegram');
  await expect(visitor.text('In Telegram, press Start')).toBeVisible();
  await travelTo('2027-03-10T12:11:00Z');
  await expect(visitor.text('Link expired, try again')).toBeVisible();
});

test('disables the button while offline', async ({ visitor, context }) => {
  await expect(visitor.button('Sign in with Telegram')).toBeEnabled();
  await visitor.page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);
  await expect(visitor.button('Sign in with Telegram')).toBeDisabled();
  await expect(visitor.text('You’re offline')).toBeVisible();
});

test('mails the link to another device, and keeps the QR code after a bad address', async ({ visitor, mail, world }) => {
  await visitor.press('Telegram is on another device');
  await visitor.field('Email address').fill('not an address');
  await visitor.press('Send the link');
  await expect(visitor.text('That is not an email address.')).toBeVisible();
  await expect(visitor.control('img', 'QR code of the sign-in link')).toBeVisible();

  await visitor.field('Email address').fill('reader@example.com');
  await visitor.press('Send the link');
  await expect(visitor.text('Sent to reader@example.com')).toBeVisible();
  await confirmCode(world.newChat(), /start=([\w-]+)/.exec(mail.inbox.at(-1).text)[1]);
  await expect(visitor.heading('Today')).toBeVisible();
});

test.describe('on a Ukrainian device', () => {
  test.use({ locale: 'uk-UA' });

  test('starts in Ukrainian, and the picker changes that', async ({ visitor }) => {
    await expect(visitor.button('Увійти через Telegram')).toBeVisible();
    await visitor.choose('RU');
    await expect(visitor.button('Войти через Telegram')).toBeVisible();
  });
});

test('swaps its token every day, so a device in use outlasts the first token', async ({ app, travelTo, world }) => {
  const token = () => app.page.evaluate(() => JSON.parse(localStorage.getItem('pora\\session')).token);
  for (const day of ['2027-03-15', '2027-03-20']) {
    const before = await token();
    await travelTo(`${day}T12:00:00Z`);
    await app.quickAdd('Still signed in');
    await expect.poll(token).not.toBe(before);
  }
  await expect.poll(() => world.query('select 1 from tasks where title = $1', ['Still signed in'])).toHaveLength(2);
});

test('asks before signing out with unsent changes, and drops them if someone else signs in', async ({ app, context, world }) => {
  await context.route('**/sync', route => route.abort());
  await app.quickAdd('Private thought');
  await app.press('Settings');
  await app.press('Sign out');
  await expect(app.text('1 change has not reached the server')).toBeVisible();
  await app.press('Sign out anyway');
  await expect(app.button('Sign in with Telegram')).toBeVisible();
  await context.unrouteAll();

  await signInThroughChat(app, world.newChat());
  await expect(app.text('A clear day')).toBeVisible();
  expect(await world.query('select 1 from tasks where title = $1', ['Private thought'])).toEqual([]);
});

test('keeps the outbox through a 401, and sends it when the same user returns', async ({ app, context, user, stored }) => {
  await context.route('**/sync**', route => route.abort());
  await app.quickAdd('Written before the 401 #kept');
  const { body: devices } = await user.call('GET /devices');
  await user.call(`DELETE /devices/${devices.find(device => !device.current).id}`);
  await context.unrouteAll();

  await signInThroughChat(app, user.chat);
  await expect(app.row('Written before the 401')).toContainText('#kept');
  await stored('Written before the 401').toBeDefined();
});

test('finishes signing in after the app was closed while Telegram was in front', async ({ visitor, context, world }) => {
  const opening = context.waitForEvent('page');
  await visitor.press('Sign in with Telegram');
  const telegram = await opening;
  await telegram.waitForURL(/start=/);
  await visitor.page.reload();
  await confirmCode(world.newChat(), new URL(telegram.url()).searchParams.get('start'));
  await expect(visitor.heading('Today')).toBeVisible();
});
