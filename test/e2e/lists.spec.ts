import { inboxOf } from '@pora/core/tasks/queries';
import { expect, test } from './fixtures';

test('acceptance 8: a tag gathers its tasks from every list', async ({ app, user }) => {
  await user.add('category', { name: 'Office' });
  await app.quickAdd('From the inbox #work');
  await app.tab('Lists');
  await app.row('Office').click();
  await app.quickAdd('From the office #Work');
  await app.quickAdd('Untagged');
  await app.press('Back');
  await app.row('#work').click();
  await expect.poll(() => app.checkboxOrder()).toEqual(['From the inbox', 'From the office']);
  await expect(app.row('From the office')).toContainText('Office');
});

test('makes a checklist and takes one item after another', async ({ app }) => {
  await app.tab('Lists');
  await app.press('New list');
  await app.field('Name').fill('Groceries');
  // The field has the focus from the start, which must not lift the sheet off the bottom of the screen.
  await expect.poll(async () => (await app.button('Create').boundingBox()).y).toBe(844 - 20 - 52);
  await app.choose('Checklist');
  await app.press('Create');
  await app.row('Groceries').click();
  await app.field('Add an item').pressSequentially('Milk\n2 eggs\nBread\n');
  await expect.poll(() => app.checkboxOrder()).toEqual(['Milk', '2 eggs', 'Bread']);
  await app.checkbox('Milk').click();
  await app.press('Back');
  await expect(app.button('Groceries, 1 of 3')).toBeVisible();
});

test('renames, recolours and reorders a list', async ({ app, user }) => {
  const first = await user.add('category', { name: 'First' });
  const { id } = await user.add('category', { name: 'Second' });
  await app.tab('Lists');
  await app.row('Second').click();
  await app.press('Edit list');
  await app.field('Name').fill('Garden');
  await app.choose('Green');
  await app.press('Move up');
  await app.press('Done');
  await expect(app.heading('Garden')).toBeVisible();
  await expect.poll(async () => (await user.pull()).category.get(id).sortIndex).toBeLessThan(first.sortIndex);
  expect(user.planner.category.get(id)).toMatchObject({ name: 'Garden', color: 'green' });
});

for (const answer of ['Move tasks to Inbox', 'Delete tasks too']) {
  test(`deleting a list with "${answer}" loses no task`, async ({ app, user, stored }) => {
    const list = await user.add('category', { name: 'Old project' });
    await user.add('task', { title: 'Leftover', categoryId: list.id });
    await app.tab('Lists');
    await app.press('Old project, 1');
    await app.press('Edit list');
    await app.press('Delete list');
    await app.press(answer);
    await expect(app.heading('Lists')).toBeVisible();
    await expect(app.row('Old project')).toBeHidden();
    if (answer === 'Delete tasks too') {
      await app.press('Trash, 1');
      await expect(app.text('30 days left')).toBeVisible();
      await app.press('Restore: Leftover');
    }
    await stored('Leftover').toMatchObject({ categoryId: inboxOf(user.planner).id, deletedAt: null });
  });
}

test('an idea board shows cards and no status', async ({ app, user }) => {
  const list = await user.add('category', { name: 'Trips', kind: 'ideas' });
  await user.add('task', { title: 'Carpathians', notes: 'In autumn', categoryId: list.id });
  await app.tab('Lists');
  await app.row('Trips').click();
  await expect(app.row('Carpathians')).toContainText('In autumn');
  await expect(app.page.getByRole('checkbox').or(app.page.getByRole('radio'))).toHaveCount(0);
});

test('searches as you type, with filters', async ({ app, user }) => {
  await user.add('task', { title: 'Їжа для кота', priority: 1 });
  await user.add('task', { title: 'Vet', notes: 'Щеплення для кота', status: 'done' });
  await app.press('Search');
  await app.field(/^Search/).pressSequentially('КОТ');
  await expect(app.heading('Found · 2')).toBeVisible();
  await app.checkbox('Done').click();
  await expect(app.checkbox('Vet')).toBeVisible();
  await expect(app.checkbox('Їжа для кота')).toBeHidden();
  await app.checkbox('High').click();
  await expect(app.text('Nothing found')).toBeVisible();
});
