import { randomUUID } from 'node:crypto';
import { centreOf } from './app';
import { expect, test } from './fixtures';

async function openInbox(app, user, titles) {
  await user.commit(titles.map((title, index) => ({ entity: 'task', id: randomUUID(), fields: { title, sortIndex: index * 1000 } })));
  await app.tab('Lists');
  await app.press(`Inbox, ${titles.length}`);
}

const numbered = count => Array.from({ length: count }, (_, index) => `Row ${index + 1}.`);

test('acceptance 7: dragging a card to Done completes it and raises today’s count in Stats', async ({ app, user, stored }) => {
  await user.add('task', { title: 'Finished earlier', status: 'done' });
  await app.tab('Stats');
  await expect(app.control('img', 'Today: 1 completed')).toBeVisible();
  await openInbox(app, user, ['Review the contract']);
  await app.choose('Board');

  // The Done column is off the screen until the board scrolls at its edge.
  await app.row('Review the contract').hover();
  await app.page.mouse.down();
  await app.page.mouse.move(385, 400, { steps: 12 });
  await expect(app.control('group', 'Done')).toBeInViewport({ ratio: 0.99 });
  await app.page.mouse.move(250, 400, { steps: 4 });
  await app.page.mouse.up();

  await stored('Review the contract').toMatchObject({ status: 'done', completedAt: expect.stringContaining('2027-03-10') });
  await app.press('Back');
  await app.tab('Stats');
  await expect(app.control('img', 'Today: 2 completed')).toBeVisible();
});

test('a reorder by mouse writes one record, and the drop opens nothing', async ({ app, user }) => {
  await openInbox(app, user, ['Alpha', 'Beta', 'Gamma']);
  const { cursor } = user;
  const target = await centreOf(app.row('Beta'));
  await app.dragWithMouse(app.row('Alpha'), { ...target, y: target.y + 15 });
  await expect.poll(() => app.checkboxOrder()).toEqual(['Beta', 'Alpha', 'Gamma']);
  await expect.poll(async () => (await user.exchange()).cursor).toBe(cursor + 1);

  const own = await centreOf(app.row('Gamma'));
  await app.dragWithMouse(app.row('Gamma'), { ...own, x: own.x + 30 });
  await app.checkbox('Beta').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a swipe scrolls a long list, which draws only the rows in view', async ({ app, user }) => {
    await openInbox(app, user, numbered(500));
    const finger = await app.touch(await centreOf(app.row('Row 12\\.')));
    await finger.moveTo({ x: 200, y: 150 });
    await finger.lift();
    await expect(app.row('Row 20\\.')).toBeInViewport();
    expect(await app.page.getByRole('checkbox').count()).toBeLessThan(60);
    expect((await user.exchange()).records).toEqual([]);
  });

  test('a long press lifts a row, and holding it at the edge scrolls the list', async ({ app, user }) => {
    await openInbox(app, user, numbered(30));
    const finger = await app.longPress(app.row('Row 2\\.'));
    await finger.moveTo({ x: 200, y: 835 });
    await expect(app.row('Row 30\\.')).toBeInViewport({ ratio: 1 });
    await finger.lift();
    await expect.poll(async () => (await app.checkboxOrder()).slice(-2)).toEqual(['Row 30.', 'Row 2.']);
  });

  test('a card dropped on a column’s chip goes to that column, and the list remembers its view', async ({ app, user, stored }) => {
    await openInbox(app, user, ['Draft the plan']);
    await app.choose('Board');
    const finger = await app.longPress(app.row('Draft the plan'));
    await finger.moveTo(await centreOf(app.button('Doing 0')));
    await finger.lift();
    await stored('Draft the plan').toMatchObject({ status: 'doing' });
    await app.page.reload();
    await expect(app.button('Doing 1')).toBeVisible();
  });
});
