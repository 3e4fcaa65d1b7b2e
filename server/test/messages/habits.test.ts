import { isChecked, setChecked } from '@pora/core/habits/checks';
import { expect, it } from 'vitest';
import { kyiv, press, remindersIn, useMessages } from './use-messages';

const { world, reach, rowsOf } = useMessages();

const MON_WED_FRI = 0b001_0101;

async function withHabit(fields = {}) {
  const user = await world.signIn();
  return { user, habit: await user.add('habit', { name: 'Stretch', reminderTime: '21:00', ...fields }) };
}

const comingFor = async user => (await rowsOf(user)).filter(row => row.state === 'scheduled').map(row => row.fireAt);
const check = (user, habitId, checked) => user.commit(setChecked(user.planner, { habitId, date: '2027-03-10', checked }, world.clock.now()));

it('reminds on target days only', async () => {
  const { user } = await withHabit({ weekdays: MON_WED_FRI });
  await reach(kyiv('21:00'));
  expect(remindersIn(user)).toMatchObject([{ text: '🔔 Stretch\nYour habit for today' }]);
  expect(await comingFor(user)).toEqual([kyiv('21:00', 12)]);
  await reach(kyiv('21:00', 12));
  expect(await comingFor(user)).toEqual([kyiv('21:00', 15)]);
});

it('checks the day the reminder was for when Done is pressed after midnight', async () => {
  const { user, habit } = await withHabit();
  await reach(kyiv('21:00'));
  world.clock.set(kyiv('00:20', 11));
  await press(user, 'Done');
  const planner = await user.pull();
  expect(['2027-03-10', '2027-03-11'].map(day => isChecked(planner, habit.id, day))).toEqual([true, false]);
});

it.each([[[true], 0], [[true, false], 1]])('after checks %j sends %i today, and carries on tomorrow', async (checks, count) => {
  const { user, habit } = await withHabit();
  for (const checked of checks)
    await check(user, habit.id, checked);
  await reach(kyiv('21:00'));
  expect(remindersIn(user)).toHaveLength(count);
  expect(await comingFor(user)).toEqual([kyiv('21:00', 11)]);
});

it.each([
  [{ archived: true }, []],
  [{ deletedAt: kyiv('14:00') }, []],
  [{ reminderTime: null }, []],
  [{ reminderTime: '09:00' }, [kyiv('09:00', 11)]],
  [{ weekdays: 0b100_0000 }, [kyiv('21:00', 14)]],
])('sends nothing today after %j', async (fields, coming) => {
  const { user, habit } = await withHabit();
  await user.edit('habit', habit.id, fields);
  await reach(kyiv('21:00'));
  expect(remindersIn(user)).toEqual([]);
  expect(await comingFor(user)).toEqual(coming);
});

it('carries on after coming back from the archive on a day that has had its reminder', async () => {
  const { user, habit } = await withHabit();
  await reach(kyiv('21:00'));
  await user.exchange([{ entity: 'habit', id: habit.id, updatedAt: kyiv('20:00'), fields: { archived: true } }]);
  await user.exchange([{ entity: 'habit', id: habit.id, updatedAt: kyiv('20:01'), fields: { archived: false } }]);
  expect(await comingFor(user)).toEqual([kyiv('21:00', 11)]);
});

it('snoozes, unless the habit is checked meanwhile', async () => {
  const { user, habit } = await withHabit();
  await reach(kyiv('21:00'));
  await press(user, '15 min');
  await reach(kyiv('21:16'));
  await press(user, '15 min');
  await check(user, habit.id, true);
  await reach(kyiv('21:40'));
  expect(remindersIn(user)).toHaveLength(2);
});

it('follows the user to a new zone', async () => {
  world.clock.set('2027-02-09T19:00:00Z');
  const { user } = await withHabit({ reminderTime: '09:00' });
  await user.edit('user', user.id, { timeZone: 'Europe/Lisbon' });
  for (const [time, count] of [['08:59', 0], ['09:00', 1], ['20:00', 1]]) {
    await reach(`2027-02-10T${time}:00Z`);
    expect(remindersIn(user)).toHaveLength(count);
  }
});

it.each([[kyiv('10:00', 11), 'yesterday'], [kyiv('21:30', 13), 'today']])('sends one reminder after an outage until %s', async (end, day) => {
  const { user } = await withHabit();
  await reach(end);
  expect(remindersIn(user)).toMatchObject([{ text: `🔔 Stretch\nYour habit for ${day}` }]);
});
