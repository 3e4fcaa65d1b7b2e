import { MINUTE_MS } from '@pora/core/time/days';
import { expect, it } from 'vitest';
import { addTask, kyiv, press, remindersIn, useMessages } from './use-messages';

const { world, reach, rowsOf, settled } = useMessages();

const comingFor = async user => (await rowsOf(user)).filter(row => ['scheduled', 'deferred'].includes(row.state)).map(row => row.attemptAt.slice(0, 16));
const only = (time: string, date?: number) => [kyiv(time, date).slice(0, 16)];

it('repeats a reminder ten times at most', async () => {
  const user = await world.signIn();
  await addTask(user, { nagMinutes: 15 });
  await reach(kyiv('15:00'));
  expect(await comingFor(user)).toEqual(only('15:15'));
  for (let repeat = 1; repeat <= 10; repeat++) {
    world.clock.advance(15 * MINUTE_MS);
    await settled();
    expect(remindersIn(user)).toHaveLength(1 + repeat);
  }
  expect(await comingFor(user)).toEqual([]);
});

it('starts after the last reminder, pauses for a snooze and stops at Done', async () => {
  const user = await world.signIn();
  await addTask(user, { nagMinutes: 15, reminderOffsets: [0, 45] });
  await reach(kyiv('14:15'));
  expect(await comingFor(user)).toEqual(only('15:00'));
  await reach(kyiv('15:00'));
  await press(user, 'Snooze 1h');
  expect(await comingFor(user)).toEqual(only('16:00'));
  await reach(kyiv('16:01'));
  expect(await comingFor(user)).toEqual(only('16:16'));
  await press(user, 'Done');
  expect(await comingFor(user)).toEqual([]);
});

it('sleeps through quiet hours without piling up', async () => {
  const user = await world.signIn();
  await addTask(user, { nagMinutes: 60, dueTime: '21:30' });
  for (const time of [kyiv('21:30'), kyiv('22:30'), kyiv('07:00', 11)])
    await reach(time);
  expect(remindersIn(user)).toHaveLength(2);
  expect(await comingFor(user)).toEqual(only('08:00', 11));
});

it('follows the switch on a task that is already overdue', async () => {
  const user = await world.signIn();
  const { id } = await addTask(user, { dueTime: '09:00' });
  for (const [nagMinutes, coming] of [[60, only('15:00')], [30, only('14:30')], [null, []]]) {
    await user.edit('task', id, { nagMinutes });
    expect(await comingFor(user)).toEqual(coming);
  }
});
