import { expect, test } from './fixtures';

test.use({ viewport: { width: 1280, height: 800 } });

async function tabTo(page, control) {
  for (let presses = 0; presses < 40 && !await control.evaluate(element => element === document.activeElement); presses++)
    await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline-style', 'none');
}

test('a task can be added, changed, completed and found with the keyboard alone', async ({ app, page, stored }) => {
  await page.keyboard.press('q');
  await expect(app.field('New task')).toBeFocused();
  await page.keyboard.type('Quarterly report\n');

  await tabTo(page, app.row('Quarterly report'));
  await page.keyboard.press('Enter');
  await tabTo(page, app.row('Priority'));
  await page.keyboard.press('Enter');
  await tabTo(page, app.control('radio', 'High'));
  await page.keyboard.press('Space');
  await expect(app.button('Priority, High')).toBeFocused();
  await app.closeSheet();

  await tabTo(page, app.checkbox('Quarterly report'));
  await page.keyboard.press('Space');
  await stored('Quarterly report').toMatchObject({ status: 'done', priority: 1 });

  await page.keyboard.press('/');
  await expect(app.field(/^Search/)).toBeFocused();
  await page.keyboard.type('quart');
  await expect(app.heading('Found · 1')).toBeVisible();
});

test('Back and reload keep your place', async ({ app, page }) => {
  await app.quickAdd('Renew passport 20 April');
  await app.press('Calendar');
  await app.choose('Month');
  await app.press('Next month');
  await page.reload();
  await app.row('Renew passport').click();
  await expect(app.field('Title')).toHaveValue('Renew passport');
  await page.goBack();
  await expect(app.heading('April')).toBeVisible();
  await expect(app.field('Title')).toBeHidden();

  await app.press('Lists');
  await app.row('Inbox').click();
  await app.row('Renew passport').click();
  await expect(page).toHaveURL(/task/);
  await page.reload();
  await expect(app.field('Title')).toHaveValue('Renew passport');
});

test('the rail leads anywhere from anywhere, and the board shows all three columns', async ({ app }) => {
  await app.press('Settings');
  await app.press('Lists');
  await app.row('Inbox').click();
  await app.choose('Board');
  for (const column of ['To do', 'Doing', 'Done'])
    await expect(app.control('group', column)).toBeInViewport({ ratio: 1 });
  await app.press('Habits');
  await expect(app.heading('Habits')).toBeVisible();
});

test('Tab follows the order on the screen after rows have been recycled', async ({ app, page }) => {
  await app.quickAdd('Lower');
  await app.quickAdd('Upper !1');
  await app.row('Upper').focus();
  await page.keyboard.press('Tab');
  await expect(app.checkbox('Lower')).toBeFocused();
});
