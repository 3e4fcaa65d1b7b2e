import { expect, test } from './fixtures';

test('makes a habit, checks today and earlier days, archives and deletes it', async ({ app, user }) => {
  await app.tab('Habits');
  await app.press('New habit');
  await app.field('Name').fill('Run');
  for (const day of ['Tuesday', 'Thursday', 'Saturday', 'Sunday'])
    await app.checkbox(day).click();
  await app.control('switch', 'Reminder').click();
  await app.press('Create');

  await app.checkbox('Run, Today').click();
  await app.checkbox('Run, Monday, 8 March').click();
  await app.press('Run, Streak 2, Mo, We, Fr · 09:00 · best 2');
  await app.checkbox('Friday, 5 March 2027').click();
  await expect(app.control('group', 'Streak: 3')).toBeVisible();
  await expect.poll(async () => (await user.pull()).habitCheck.size).toBe(3);

  await app.press('Archive');
  await expect(app.button('Resume')).toBeVisible();
  await app.press('Delete habit');
  await expect(app.text('No habits yet')).toBeVisible();
});

test('asks before closing a new habit that has a name', async ({ app }) => {
  await app.tab('Habits');
  await app.press('New habit');
  await app.field('Name').fill('Stretch');
  await app.press('Close');
  await app.press('Cancel');
  await expect(app.field('Name')).toHaveValue('Stretch');
});

test('Done on a habit’s reminder checks it in the app', async ({ app, user, travelTo }) => {
  await user.add('habit', { name: 'Read', reminderTime: '18:00' });
  await app.tab('Habits');
  await travelTo('2027-03-10T18:00:00+02:00');
  await expect.poll(() => user.chat.fromBot.at(-1).text).toContain('Read');
  user.chat.press('Done');
  await expect(app.checkbox('Read, Today')).toBeChecked();
});
