import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.quickAdd('Pack');
  await app.row('Pack').click();
});

test('edits every field', async ({ app, user, stored }) => {
  const list = await user.add('category', { name: 'Home' });
  await app.field('Title').fill('Pack for Lviv');
  await app.field('Notes').fill('Platform 4.\n<b>Early</b>');
  await app.choose('Doing');
  await app.row('Priority').click();
  await app.choose('Low');
  await app.row('List').click();
  await app.choose('Home');

  await app.row('Deadline').click();
  await app.choose('Friday, 19 March 2027');
  await app.row('Time').click();
  await app.choose('18');
  await app.choose(':45');
  await app.press('Done');
  await app.closeSheet();

  await app.row('Reminders').click();
  await app.checkbox(/^1 h before/).click();
  await app.checkbox(/^1 day before/).click();
  await app.checkbox(/^At the deadline/).click();
  await app.choose('30 min');
  await app.closeSheet();

  await app.row('Tags').click();
  await app.field('Find or add a tag').fill('#Long Trip');
  await app.press('Done');
  await expect(app.button('Tags, #long-trip')).toBeVisible();

  await stored('Pack for Lviv').toMatchObject({
    notes: 'Platform 4.\n<b>Early</b>',
    status: 'doing',
    priority: 3,
    categoryId: list.id,
    dueDate: '2027-03-19',
    dueTime: '18:45',
    reminderOffsets: [60, 1440],
    nagMinutes: 30,
  });
});

test('says a repeat in words with its next three dates, and skips one', async ({ app, user, stored }) => {
  await app.row('Repeat').click();
  await app.choose('Month');
  await app.choose('On the second Wednesday');
  await app.press('Less often');
  await expect(app.text('Every 2 months on the second Wednesday')).toBeVisible();
  await expect(app.text('Next: We 12 May · We 14 Jul · We 8 Sep')).toBeVisible();
  await app.closeSheet();
  await app.press('Skip this one');
  await stored('Pack').toMatchObject({ dueDate: '2027-05-12', status: 'todo', repeatRule: 'monthly:2WE;every=2' });
  expect(user.planner.task.size).toBe(1);
});

test('subtasks go to the trash and come back with their parent', async ({ app, stored }) => {
  await app.field('Add subtask').pressSequentially('Tickets\nCharger\n');
  await app.checkbox('Tickets').click();
  await expect(app.heading('Subtasks · 1/2')).toBeVisible();
  await app.press('Delete task');
  await stored('Charger').toMatchObject({ deletedAt: expect.any(String) });
  await app.press('Undo');
  await expect(app.row('Pack')).toContainText('1/2');
  await stored('Charger').toMatchObject({ deletedAt: null });
});

test('saves text when the sheet closes, and refuses text over the limit with a message', async ({ app, stored }) => {
  await app.field('Notes').fill('Kept');
  await app.field('Notes').fill('x'.repeat(5001));
  await expect(app.text('Too long: 5001 characters, and the limit is 5000.')).toBeVisible();
  await app.field('Title').fill('Pack light');
  await app.closeSheet();
  await stored('Pack light').toMatchObject({ notes: 'Kept' });
});

test('pasted lines become a subtask each, and a subtask leads back to its parent', async ({ app, page }) => {
  await app.field('Add subtask').fill('Socks\n\nPassport');
  await app.press('Add');
  await app.row('Passport').click();
  await app.press('Pack');
  await expect(page.locator('dialog')).toHaveCount(1);
  await expect(app.heading('Subtasks · 0/2')).toBeVisible();
});

test('a swipe down from the title’s row closes the sheet', async ({ app, page }) => {
  await expect.poll(async () => (await app.button('Close').boundingBox()).y).toBe(48);
  await page.mouse.move(150, 70);
  await page.mouse.down();
  await page.mouse.move(150, 700, { steps: 10 });
  await page.mouse.up();
  await expect(page.locator('dialog')).toHaveCount(0);
});
