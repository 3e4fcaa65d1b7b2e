import { expect, it } from 'vitest';
import { addTask, kyiv, remindersIn, useMessages } from './use-messages';

const { world, reach, rowsOf, settled } = useMessages();

async function held() {
  const user = await world.signIn();
  const task = await addTask(user, { dueTime: '23:30' });
  await reach(kyiv('23:30'));
  return { user, task };
}

it('holds a reminder until quiet hours end, and keeps its fireAt', async () => {
  const { user } = await held();
  await reach(kyiv('06:59', 11));
  expect(await rowsOf(user)).toMatchObject([{ state: 'deferred', fireAt: kyiv('23:30') }]);
  await reach(kyiv('07:00', 11));
  expect(await rowsOf(user)).toMatchObject([{ state: 'sent', fireAt: kyiv('23:30') }]);
  expect(remindersIn(user)).toMatchObject([{ text: '🔔 Pay rent\nWas due yesterday at 23:30' }]);
});

it.each([
  [{ quietStart: '15:00', quietEnd: '16:00' }, {}, 'deferred'],
  [{ quietStart: '14:30', quietEnd: '15:00' }, {}, 'sent'],
  [{ quietStart: '15:00', quietEnd: '15:00' }, {}, 'sent'],
  [{ quietStart: '15:00', quietEnd: '16:00' }, { ignoreQuietHours: true }, 'sent'],
])('at 15:00 under %j, a task with %j is %s', async (quiet, fields, state) => {
  const user = await world.signIn();
  await addTask(user, fields);
  await user.edit('settings', user.id, quiet);
  await reach(kyiv('15:00'));
  expect(await rowsOf(user)).toMatchObject([{ state }]);
});

it.each([
  ['settings', { quietEnd: '06:00' }, { state: 'deferred', attemptAt: kyiv('06:00', 11) }],
  ['settings', { quietEnd: '09:00' }, { state: 'deferred', attemptAt: kyiv('09:00', 11) }],
  ['settings', { quietStart: '07:00' }, { state: 'sent' }],
  ['task', { ignoreQuietHours: true }, { state: 'sent' }],
  ['user', { timeZone: 'Europe/Lisbon' }, { state: 'scheduled', fireAt: '2027-03-10T23:30:00.000Z' }],
  ['user', { timeZone: 'Australia/Sydney' }, { state: 'sent' }],
])('applies a change of %s %j to a reminder that is being held', async (entity, fields, row) => {
  const { user, task } = await held();
  await user.edit(entity, entity === 'task' ? task.id : user.id, fields);
  await settled();
  expect(await rowsOf(user)).toMatchObject([row]);
});

it('keeps a held reminder through done and undo', async () => {
  const { user, task } = await held();
  world.clock.set(kyiv('23:45'));
  await user.edit('task', task.id, { status: 'done' });
  await user.edit('task', task.id, { status: 'todo' });
  expect(await rowsOf(user)).toMatchObject([{ state: 'deferred' }]);
  await reach(kyiv('07:00', 11));
  expect(remindersIn(user)).toHaveLength(1);
});

it('releases the night\'s reminders in the order they were due', async () => {
  const { user } = await held();
  await addTask(user, { title: 'Third', dueDate: '2027-03-11', dueTime: '05:00' });
  await addTask(user, { title: 'Second', dueDate: '2027-03-11', dueTime: '01:00' });
  await reach(kyiv('06:00', 11));
  await reach(kyiv('07:00', 11));
  expect(remindersIn(user).map(message => message.text.split('\n')[0])).toEqual(['🔔 Pay rent', '🔔 Second', '🔔 Third']);
});
