import { tagsOf } from '@pora/core/tasks/tags';
import { expect, test } from './fixtures';

test('acceptance 2: one line gives a task its tag, priority and deadline', async ({ app, user, stored }) => {
  await app.quickAdd('Pay rent #home !2 tomorrow 9:00');
  await stored('Pay rent').toMatchObject({ priority: 2, dueDate: '2027-03-11', dueTime: '09:00' });
  const [id] = user.planner.task.keys();
  expect(tagsOf(user.planner, id).map(tag => tag.name)).toEqual(['home']);
  await app.press('Open');
  for (const row of ['Deadline, Tomorrow, 09:00', 'Priority, Medium', 'Tags, #home'])
    await expect(app.button(row)).toBeVisible();
});

test('removing a chip returns its words to the title', async ({ app, stored }) => {
  await app.press('Add task');
  await app.field('New task').pressSequentially('Watch Edge of tomorrow !3');
  await app.press('Remove Low');
  await app.field('New task').fill('Watch the film tomorrow !3');
  await app.press('Remove Tomorrow');
  await app.press('Save');
  await stored('Watch the film tomorrow !3').toMatchObject({ dueDate: null, priority: 0 });
});

test('keeps a dismissed draft, through a reload too', async ({ app }) => {
  await app.press('Add task');
  await app.field('New task').fill('Half a thou');
  await app.closeSheet();
  await app.page.reload();
  await app.press('Add task');
  await app.page.keyboard.type('ght');
  await expect(app.field('New task')).toHaveValue('Half a thought');
});

test('suggests tags, and saves to the chosen list', async ({ app, user, stored }) => {
  const list = await user.add('category', { name: 'Errands' });
  await app.quickAdd('Milk #groceries');
  await app.press('Add task');
  await app.field('New task').fill('Bread #gr');
  await app.press('Add #groceries');
  await app.press('List, Inbox');
  await app.choose('Errands');
  await expect(app.field('New task')).toBeFocused();
  await app.page.keyboard.press('Enter');
  await expect(app.row('Bread')).toContainText('#groceries');
  await stored('Bread').toMatchObject({ categoryId: list.id });
});

test('stops a title over the limit with a message, and cuts nothing', async ({ app }) => {
  await app.press('Add task');
  await app.field('New task').fill('x'.repeat(201));
  await expect(app.text('Too long: 201 characters, and the limit is 200.')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await expect(app.field('New task')).toHaveValue('x'.repeat(201));
});

test('says when quiet hours will hold the reminder, and offers to send it on time', async ({ app, stored }) => {
  await app.press('Add task');
  await app.field('New task').fill('Taxi tomorrow 05:30');
  await expect(app.text('the message will wait until 07:00')).toBeVisible();
  await app.press('Send on time');
  await app.press('Save');
  await stored('Taxi').toMatchObject({ ignoreQuietHours: true });
});

test('explains how to allow a microphone that was denied', async ({ app }) => {
  await app.press('Add task');
  await app.press('Record by voice');
  await expect(app.text('The microphone is blocked')).toBeVisible();
});

test.describe('with a microphone', () => {
  test.use({ permissions: ['microphone'] });

  test('puts what was said in the field for review', async ({ app, assistant, stored }) => {
    assistant.transcript = 'Call the doctor on Friday.';
    await app.press('Add task');
    await app.press('Record by voice');
    await expect(app.page.getByRole('timer')).toContainText('0:01');
    await app.press('Stop');
    await expect(app.field('New task')).toHaveValue('Call the doctor on Friday.');
    await app.press('Save');
    await stored('Call the doctor').toMatchObject({ dueDate: '2027-03-12' });
  });

  test('stops by itself after 60 s', async ({ app, assistant, context }) => {
    assistant.transcript = 'A long story';
    await app.press('Add task');
    await app.press('Record by voice');
    await expect(app.page.getByRole('timer')).toContainText('0:01');
    await context.clock.fastForward(60_000);
    await expect(app.field('New task')).toHaveValue('A long story');
  });
});

test('a day picked by hand survives dismissing the draft, and takes a typed time', async ({ app, stored }) => {
  await app.press('Add task');
  await app.field('New task').fill('Concert friday');
  await app.press('Friday');
  await app.choose('Saturday, 20 March 2027');
  await app.closeSheet();
  await app.closeSheet();
  await app.press('Add task');
  await app.field('New task').pressSequentially(' at 19:00\n');
  await stored('Concert').toMatchObject({ dueDate: '2027-03-20', dueTime: '19:00' });
});

test('a double tap on Save presses nothing under the sheet', async ({ app }) => {
  await app.press('Add task');
  await app.field('New task').fill('Once');
  await app.button('Save').dblclick();
  await expect(app.checkbox('Once')).toBeVisible();
  await expect(app.control('tab', 'Today')).toHaveAttribute('aria-selected', 'true');
});
