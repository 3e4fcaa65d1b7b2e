import { adoptSession } from '../support/app-session';
import { App } from './app';
import { expect, test } from './fixtures';

const cutOffServer = context => context.route(/\/sync/, route => route.abort());

test('acceptance 9: a task made offline reaches a second device after reconnecting', async ({ app, user, world, browser, context }) => {
  const otherContext = await browser.newContext();
  await otherContext.clock.install({ time: world.clock.now() });
  await adoptSession(otherContext, user, world.clock.now());
  const other = new App(await otherContext.newPage());
  await other.page.goto('/');
  await expect(other.text('A clear day')).toBeVisible();

  await context.setOffline(true);
  await app.quickAdd('Written in a tunnel');
  await expect(app.checkbox('Written in a tunnel')).toBeVisible();
  await expect(app.text('Offline · 1 change to send')).toBeVisible();
  await expect(other.checkbox('Written in a tunnel')).toBeHidden();

  await context.setOffline(false);
  await expect(other.checkbox('Written in a tunnel')).toBeVisible();
  await expect(app.text(/to send/)).toBeHidden();
  await otherContext.close();
});

test('an edit survives closing the app right after it', async ({ app, user, context, stored }) => {
  await user.add('task', { title: 'Synced before', dueDate: '2027-03-10' });
  await expect(app.checkbox('Synced before')).toBeVisible();
  await cutOffServer(context);
  await app.quickAdd('Last words');
  await app.page.close();

  const reopened = new App(await context.newPage());
  await reopened.page.goto('/');
  await expect.poll(() => reopened.checkboxOrder()).toEqual(['Synced before', 'Last words']);
  await context.unrouteAll();
  await stored('Last words').toBeDefined();
});

test('two tabs that edit offline see each other and both reach the server', async ({ app, user, context, stored }) => {
  await user.add('task', { title: 'Shared', dueDate: '2027-03-10' });
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await expect(second.checkbox('Shared')).toBeVisible();
  await expect(app.checkbox('Shared')).toBeVisible();

  await cutOffServer(context);
  await app.quickAdd('Typed in one tab');
  await second.quickAdd('Typed in the other');
  await second.checkbox('Shared').click();
  await expect(app.checkbox('Shared')).toBeChecked();
  await second.page.close();

  await context.unrouteAll();
  await stored('Typed in one tab').toBeDefined();
  await stored('Typed in the other').toBeDefined();
  await stored('Shared').toMatchObject({ status: 'done' });
});

test('a full device says so, shows nothing as saved and keeps the typed text', async ({ app, stored }) => {
  await app.page.evaluate(() => {
    for (let size = 2 ** 22, count = 0; size >= 1;) {
      try {
        localStorage.setItem(`filler${count++}`, 'x'.repeat(size));
      }
      catch {
        size /= 2;
      }
    }
  });
  await app.press('Add task');
  await app.field('New task').fill('No room for this');
  await app.press('Save');
  await expect(app.text('Not saved: this device has no room left.')).toBeVisible();
  await expect(app.checkbox('No room for this')).toBeHidden();

  await app.page.evaluate(() => localStorage.removeItem('filler0'));
  await app.press('Save');
  await stored('No room for this').toBeDefined();
  await expect(app.text('storage is full')).toBeHidden();
});

test('a change that the server refuses is shown with its text', async ({ app, user, world }) => {
  await world.query('update users set task_count = 100000 where id = $1', [user.id]);
  await app.quickAdd('One too many');
  const banner = app.page.getByRole('alert');
  await expect(banner).toContainText('the account has reached its limit of tasks');
  await expect(banner).toContainText('One too many');
  await expect(app.checkbox('One too many')).toBeHidden();
  await app.press('Dismiss');
  await expect(banner).toBeHidden();
});
