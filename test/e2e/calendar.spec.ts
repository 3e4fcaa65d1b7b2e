import { centreOf } from './app';
import { expect, test } from './fixtures';

test.use({ hasTouch: true });

async function pointAt(app, day, hours) {
  const { x, y, width, height } = await app.page.getByTestId(`slots-${day}`).boundingBox();
  return { x: x + width / 2, y: y + height * hours / 24 };
}

test('acceptance 4: dragging a task from Monday to Wednesday moves it and its reminder by two days', async ({ app, user, world, stored }) => {
  const { id } = await user.add('task', { title: 'Call the bank', dueDate: '2027-03-15', dueTime: '11:10' });
  const waiting = () => world.query('select fire_at from reminders where task_id = $1 and state = $2', [id, 'scheduled']);
  expect(await waiting()).toEqual([{ fire_at: new Date('2027-03-15T09:10:00Z') }]);
  await app.tab('Calendar');
  await app.press('Next week');

  const { y } = await centreOf(app.row('Call the bank'));
  const finger = await app.longPress(app.row('Call the bank'));
  await finger.moveTo({ ...await pointAt(app, '2027-03-17', 0), y });
  await expect(app.text('We 17 Mar, 11:10')).toBeVisible();
  await finger.lift();

  await stored('Call the bank').toMatchObject({ dueDate: '2027-03-17', dueTime: '11:10' });
  expect(await waiting()).toEqual([{ fire_at: new Date('2027-03-17T09:10:00Z') }]);
});

test('drags into the all-day strip, and out of it to a 15-minute slot', async ({ app, user, stored }) => {
  await user.add('task', { title: 'Market', dueDate: '2027-03-12', dueTime: '12:00' });
  await app.tab('Calendar');
  await app.dragWithMouse(app.row('Market'), await centreOf(app.button('Plan something on 13 March')));
  await stored('Market').toMatchObject({ dueDate: '2027-03-13', dueTime: null, allDay: true });
  // The card is held by its middle, a quarter of an hour below its top.
  await app.dragWithMouse(app.row('Market'), await pointAt(app, '2027-03-11', 10.5));
  await stored('Market').toMatchObject({ dueDate: '2027-03-11', dueTime: '10:15', allDay: false });
});

test('shows overlapping tasks side by side, and adds a task in a tapped slot', async ({ app, user, stored }) => {
  await user.add('task', { title: 'Left', dueDate: '2027-03-11', dueTime: '10:00' });
  await user.add('task', { title: 'Right', dueDate: '2027-03-11', dueTime: '10:30' });
  await app.tab('Calendar');
  const right = await app.row('Right').boundingBox();
  const left = await app.row('Left').boundingBox();
  expect(left.x + left.width).toBeLessThanOrEqual(right.x);

  const slot = await pointAt(app, '2027-03-12', 15.7);
  await app.page.touchscreen.tap(slot.x, slot.y);
  await app.field('New task').fill('Haircut');
  await app.press('Save');
  await stored('Haircut').toMatchObject({ dueDate: '2027-03-12', dueTime: '15:30' });
});

test('in the month, a day’s task can be dragged to another day', async ({ app, user, stored }) => {
  await user.add('task', { title: 'Dentist', dueDate: '2027-03-18', dueTime: '16:30' });
  await app.tab('Calendar');
  await app.choose('Month');
  await app.press('Thursday, 18 March, 1 task');
  await app.dragWithMouse(app.row('Dentist'), await centreOf(app.button('Tuesday, 23 March, 0 tasks')));
  await stored('Dentist').toMatchObject({ dueDate: '2027-03-23', dueTime: '16:30' });
  await app.press('Undo');
  await stored('Dentist').toMatchObject({ dueDate: '2027-03-18' });
});
