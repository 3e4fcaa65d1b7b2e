import { expect, test } from './fixtures';

async function turnAiOn(app) {
  await app.press('Settings');
  await app.control('switch', /^AI features/).click();
  await app.press('Back');
}

test.beforeEach(({ app }) => app.quickAdd('Move house'));

test('acceptance 10: with AI off, the summary and steps buttons are hidden', async ({ app }) => {
  await app.row('Move house').click();
  await expect(app.field('Add subtask')).toBeVisible();
  await expect(app.button('Break into steps')).toBeHidden();
  await app.closeSheet();
  await app.tab('Stats');
  await expect(app.heading('Completed per day')).toBeVisible();
  await expect(app.button('Summarize open tasks')).toBeHidden();
});

test('adds only the ticked steps as subtasks', async ({ app }) => {
  await turnAiOn(app);
  await app.row('Move house').click();
  await app.press('Break into steps');
  await app.control('dialog', 'Suggested steps').getByRole('checkbox').first().click();
  await app.press('Add 3 subtasks');
  await expect(app.heading('Subtasks · 0/3')).toBeVisible();
});

test('shows a summary, a toast when it fails, and "Needs internet" offline', async ({ app, assistant, context }) => {
  await turnAiOn(app);
  await app.tab('Stats');
  await app.press('Summarize open tasks');
  await expect(app.page.getByRole('status').filter({ hasText: 'Move house' })).toBeVisible();
  await expect(app.text('29 of 30 left today')).toBeVisible();

  assistant.intercept = () => ({ status: 500, body: {} });
  await app.press('Summarize open tasks');
  await expect(app.text('The AI did not answer. Nothing was changed.')).toBeVisible();

  await context.setOffline(true);
  await expect(app.button('Needs internet')).toBeDisabled();
  await app.tab('Today');
  await app.press('Add task');
  await expect(app.control('dialog', 'Quick Add')).toContainText('Needs internet');
});
