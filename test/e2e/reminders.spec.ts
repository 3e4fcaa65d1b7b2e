import { BotApiError } from '../../dev/telegram/bot-api-error';
import { expect, test } from './fixtures';

const remindersOf = (user, title) => user.chat.fromBot.filter(message => message.buttons.length > 0 && message.text.includes(title));
const reminderRows = user => expect.poll(async () => (await user.call('GET /export')).body.reminders);

test('a task typed in the app is announced in Telegram, and Done there completes it in the app', async ({ app, user, travelTo, stored }) => {
  await app.quickAdd('Take the bread out in 5 minutes');
  await stored('Take the bread out').toMatchObject({ dueTime: '14:05' });
  await travelTo('2027-03-10T14:05:00+02:00');
  await expect.poll(() => remindersOf(user, 'Take the bread out')).toHaveLength(1);
  user.chat.press('Done');
  await expect(app.checkbox('Take the bread out')).toBeChecked();
});

test('acceptance 3: an all-day task reminds at 09:00 and is overdue only after midnight', async ({ app, user, travelTo }) => {
  await app.quickAdd('Water the plants tomorrow');
  await reminderRows(user).toMatchObject([{ fireAt: '2027-03-11T07:00:00.000Z', state: 'scheduled' }]);
  await travelTo('2027-03-11T08:59:00+02:00');
  await expect(app.heading('Today · 1')).toBeVisible();
  expect(remindersOf(user, 'Water the plants')).toEqual([]);
  await travelTo('2027-03-11T09:00:00+02:00');
  await expect.poll(() => remindersOf(user, 'Water the plants')).toHaveLength(1);

  await travelTo('2027-03-11T23:00:00+02:00');
  await expect(app.heading('Today · 1')).toBeVisible();
  await travelTo('2027-03-12T00:00:01+02:00');
  await expect(app.heading('Overdue · 1')).toBeVisible();
  await expect(app.text('Friday, 12 March')).toBeVisible();
});

test('acceptance 6: a reminder for 23:30 waits out quiet hours and arrives at 07:00', async ({ app, user, travelTo }) => {
  await app.quickAdd('Lock the door 23:30');
  await reminderRows(user).toHaveLength(1);
  await travelTo('2027-03-10T23:30:00+02:00');
  await reminderRows(user).toMatchObject([{ state: 'deferred' }]);
  await travelTo('2027-03-11T06:59:00+02:00');
  await expect(app.heading('Overdue · 1')).toBeVisible();
  expect(remindersOf(user, 'Lock the door')).toEqual([]);
  await travelTo('2027-03-11T07:00:00+02:00');
  await expect.poll(() => remindersOf(user, 'Lock the door')).toHaveLength(1);
  await reminderRows(user).toMatchObject([{ state: 'sent', fireAt: '2027-03-10T21:30:00.000Z' }]);
});

test('acceptance 11: a blocked bot makes the link inactive and raises the banner, until Start', async ({ app, user, travelTo, context }) => {
  user.chat.setBlocked(true, false);
  await user.add('task', { title: 'Unheard', dueDate: '2027-03-10', dueTime: '15:00' });
  await travelTo('2027-03-10T15:00:00+02:00');
  const banner = app.text('Reminders paused: open the bot and press Start');
  await expect(banner).toBeVisible();
  expect((await user.call('GET /bot/status')).body.active).toBe(false);

  const opening = context.waitForEvent('page');
  await app.press('Open');
  const telegram = await opening;
  await telegram.getByLabel('Telegram account').selectOption(String(user.chat.account.id));
  await telegram.getByRole('button', { name: 'Start' }).click();
  await expect(banner).toBeHidden();
});

test('a task shows that its reminder failed', async ({ app, user, world, travelTo }) => {
  let attempts = 0;
  world.telegram.intercept = ({ method, body }) => {
    if (method === 'sendMessage' && body.chat_id === user.chat.account.id && ++attempts)
      throw new BotApiError(500, 'Internal Server Error');
  };
  await user.add('task', { title: 'Doomed', dueDate: '2027-03-10', dueTime: '15:00' });
  await expect(async () => {
    await travelTo(new Date(world.clock.now().getTime() + 20 * 60_000).toISOString());
    await expect(app.row('Doomed')).toContainText('Reminder failed', { timeout: 1500 });
  }).toPass();
  expect(attempts).toBe(4);
});
