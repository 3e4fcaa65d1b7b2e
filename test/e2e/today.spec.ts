import { expect, test } from './fixtures';

test('shows overdue, then due, then important tasks, and completes one with Undo', async ({ app, user, stored }) => {
  await user.add('task', { title: 'Important', priority: 1 });
  await user.add('task', { title: 'Someday', priority: 2 });
  await user.add('task', { title: 'Due', dueDate: '2027-03-10' });
  await user.add('task', { title: 'Late', dueDate: '2027-03-08' });
  await expect.poll(() => app.checkboxOrder()).toEqual(['Late', 'Due', 'Important']);

  await app.checkbox('Late').click();
  await expect(app.text('1 of 3 done')).toBeVisible();
  await app.press('Undo');
  await expect(app.heading('Overdue · 1')).toBeVisible();
  await stored('Late').toMatchObject({ status: 'todo', completedAt: null });
});

test('moves every overdue task to today', async ({ app, user, stored }) => {
  await user.add('task', { title: 'Morning', dueDate: '2027-03-08', dueTime: '09:00' });
  await user.add('task', { title: 'Evening', dueDate: '2027-03-09', dueTime: '19:00' });
  await user.add('task', { title: 'Pills', dueDate: '2027-03-09', dueTime: '08:00', repeatRule: 'daily' });
  await expect(app.heading('Overdue · 3')).toBeVisible();
  await app.press('Move to today');
  await expect(app.heading('Today · 2')).toBeVisible();
  await stored('Evening').toMatchObject({ dueDate: '2027-03-10', dueTime: '19:00' });
  await stored('Pills').toMatchObject({ dueDate: '2027-03-10', dueTime: '08:00' });
});

test('acceptance 5: completing a weekly task from last week makes the next one, today or later', async ({ app, user }) => {
  await user.add('task', { title: 'Weekly review', dueDate: '2027-03-01', repeatRule: 'weekly:MO' });
  await app.checkbox('Weekly review').click();
  await expect(app.text('Completed. Next: Monday')).toBeVisible();
  await expect.poll(async () => [...(await user.pull()).task.values()]).toMatchObject([
    { status: 'done', dueDate: '2027-03-01' },
    { status: 'todo', dueDate: '2027-03-15', repeatRule: 'weekly:MO' },
  ]);
});
