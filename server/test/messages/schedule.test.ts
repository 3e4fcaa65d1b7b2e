import { randomUUID } from 'node:crypto';
import { setStatus } from '@pora/core/tasks/status';
import { DAY_MS } from '@pora/core/time/days';
import pg from 'pg';
import { expect, it, vi } from 'vitest';
import { until } from '../../../test/support/until';
import { pruneMessages } from '../../src/services/housekeeping/prune-messages';
import { addTask, kyiv, remindersIn, stallMessages, useMessages } from './use-messages';

const { world, query, reach, rowsOf, settled } = useMessages();

const change = (id, time, fields) => ({ entity: 'task', id, updatedAt: kyiv(time), fields });
const DUE_AT_ONE = { title: 'Pay rent', dueDate: '2027-03-10', dueTime: '13:00' };

it('sends each offset at its time and not before', async () => {
  const user = await world.signIn();
  await addTask(user, { reminderOffsets: [0, 30] });
  for (const [time, count] of [['14:29', 0], ['14:30', 1], ['14:59', 1], ['15:00', 2]]) {
    await reach(kyiv(time));
    expect(remindersIn(user)).toHaveLength(count);
  }
  expect(await rowsOf(user)).toMatchObject([{ state: 'sent', fireAt: kyiv('14:30') }, { state: 'sent', fireAt: kyiv('15:00') }]);
});

it.each([
  ['an all-day task', { dueDate: '2027-03-11', dueTime: null }, '2027-03-11T07:00:00.000Z'],
  ['an hour before an all-day task', { dueDate: '2027-03-11', dueTime: null, reminderOffsets: [60] }, '2027-03-11T06:00:00.000Z'],
  ['a time that the clock change skips', { dueDate: '2027-03-28', dueTime: '03:30' }, '2027-03-28T01:30:00.000Z'],
  ['a time that occurs twice', { dueDate: '2027-10-31', dueTime: '03:30' }, '2027-10-31T00:30:00.000Z'],
])('reminds once of %s', async (_, fields, fireAt) => {
  const user = await world.signIn();
  await addTask(user, { ...fields, ignoreQuietHours: true });
  await reach(fireAt);
  expect(await rowsOf(user)).toMatchObject([{ state: 'sent', fireAt }]);
  world.clock.advance(DAY_MS);
  await settled();
  expect(remindersIn(user)).toHaveLength(1);
});

it('keeps a daily repeat at 09:00 across the clock change', async () => {
  const user = await world.signIn();
  const task = await addTask(user, { dueDate: '2027-03-27', dueTime: '09:00', repeatRule: 'daily' });
  await user.commit(setStatus(user.planner, { task, status: 'done' }, world.clock.now()));
  expect(await rowsOf(user)).toMatchObject([{ state: 'cancelled' }, { state: 'scheduled', fireAt: '2027-03-28T06:00:00.000Z' }]);
});

it('delivers titles as they were typed', async () => {
  const user = await world.signIn();
  const parent = await user.add('task', { title: '<b>{{when}} $t(messages.done)' });
  await addTask(user, { title: 'Renew plan_b (v2.0) <5 & more!', parentId: parent.id });
  await reach(kyiv('15:00'));
  expect(remindersIn(user)[0].text).toBe('🔔 Renew plan_b (v2.0) <5 & more!\nPart of “<b>{{when}} $t(messages.done)”\nDue today at 15:00');
});

it('cancels and recreates reminders when the deadline moves, and leaves them alone on other edits', async () => {
  const user = await world.signIn();
  const { id } = await addTask(user);
  await user.edit('task', id, { dueDate: '2027-03-12', dueTime: '15:00' });
  await user.edit('task', id, { title: 'Pay the rent', status: 'doing' });
  expect(await rowsOf(user)).toMatchObject([{ state: 'cancelled' }, { state: 'scheduled', fireAt: kyiv('15:00', 12) }]);
});

it.each([{ status: 'done' }, { deletedAt: kyiv('14:00') }, { dueDate: null, dueTime: null }, { reminderOffsets: [] }])('cancels on %j', async (fields) => {
  const user = await world.signIn();
  await user.edit('task', (await addTask(user)).id, fields);
  expect(await rowsOf(user)).toMatchObject([{ state: 'cancelled' }]);
});

it('cancels and restores a subtask\'s reminder with its parent', async () => {
  const user = await world.signIn();
  const parent = await user.add('task', { title: 'Move house' });
  await addTask(user, { parentId: parent.id });
  await user.edit('task', parent.id, { deletedAt: kyiv('14:00') });
  expect(await rowsOf(user)).toMatchObject([{ state: 'cancelled' }]);
  await user.edit('task', parent.id, { deletedAt: null });
  expect(await rowsOf(user)).toMatchObject([{ state: 'scheduled' }]);
});

it.each([
  ['set after its time', [['13:01', DUE_AT_ONE]], 0],
  ['set in time and synced late', [['12:00', DUE_AT_ONE], ['13:30', { title: 'Renamed' }]], 1],
  ['set in time, with done and undo before the late sync', [['12:00', DUE_AT_ONE], ['13:30', { status: 'done' }], ['13:31', { status: 'todo' }]], 1],
  ['given a second offset too late', [['12:00', DUE_AT_ONE], ['12:50', { reminderOffsets: [0, 30] }]], 1],
  ['deleted, then given a deadline on a stale device', [['11:00', { title: 'Gone' }], ['11:30', { deletedAt: kyiv('11:30') }], ['12:00', DUE_AT_ONE]], 0],
])('handles a reminder %s, also when the push is replayed', async (_, steps, count) => {
  const user = await world.signIn();
  const id = randomUUID();
  for (let push = 0; push < 2; push++) {
    await user.exchange(steps.map(([time, fields]) => change(id, time, fields)));
    await settled();
    expect(remindersIn(user)).toHaveLength(count);
  }
});

it('does not resend after a done and undo that were made before the reminder and synced after it', async () => {
  const user = await world.signIn();
  const { id } = await addTask(user);
  await reach(kyiv('15:00'));
  await user.exchange([change(id, '14:30', { status: 'done' })]);
  await user.exchange([change(id, '14:31', { status: 'todo' })]);
  await settled();
  expect(remindersIn(user)).toHaveLength(1);
});

it('does not resend after a done in mid-send and an undo', async () => {
  const user = await world.signIn();
  const { id } = await addTask(user);
  const stall = stallMessages();
  world.telegram.intercept = stall.intercept;
  world.clock.set(kyiv('15:00'));
  await until(() => stall.count);
  await user.exchange([change(id, '14:58', { status: 'done' })]);
  stall.release();
  await settled();
  await user.exchange([change(id, '14:59', { status: 'todo' })]);
  await settled();
  expect(remindersIn(user)).toHaveLength(1);
});

it('sends nothing for a time that passed while the task was done', async () => {
  const user = await world.signIn();
  const { id } = await addTask(user);
  await user.edit('task', id, { status: 'done' });
  await reach(kyiv('18:00'));
  await user.edit('task', id, { status: 'todo' });
  expect(await rowsOf(user)).toMatchObject([{ state: 'cancelled' }]);
});

it('keeps wall times in a new zone, and does not resend', async () => {
  const user = await world.signIn();
  const { id } = await addTask(user, { dueTime: '18:00', reminderOffsets: [10, 180] });
  await reach(kyiv('15:00'));
  await user.edit('task', id, { status: 'done' });
  await user.edit('user', user.id, { timeZone: 'Europe/Lisbon' });
  await user.edit('task', id, { status: 'todo' });
  expect(await rowsOf(user)).toMatchObject([{ state: 'sent', fireAt: kyiv('15:00') }, { state: 'scheduled', fireAt: '2027-03-10T17:50:00.000Z' }]);
});

it('sends once the reminders that a switch of zone made late', async () => {
  const user = await world.signIn();
  await addTask(user);
  world.clock.set(kyiv('14:30'));
  await user.exchange([
    change(randomUUID(), '14:10', { ...DUE_AT_ONE, dueTime: '16:00' }),
    { entity: 'user', id: user.id, updatedAt: kyiv('14:20'), fields: { timeZone: 'Asia/Tokyo' } },
  ]);
  await settled();
  expect(remindersIn(user).map(message => message.text.split('\n')[1])).toEqual(['Was due today at 15:00', 'Was due today at 16:00']);
});

it('costs no statement for an edit that changes no reminder, and one for 500 new deadlines', async () => {
  const user = await world.signIn();
  const { id } = await addTask(user);
  const statements = vi.spyOn(pg.Client.prototype, 'query');
  const count = () => statements.mock.calls.filter(([{ text = '' }]) => /"reminders"|"digests"/.test(text) && !text.includes('skip locked')).length;
  await user.edit('task', id, { title: 'Renamed' });
  expect(count()).toBe(0);
  await user.commit(Array.from({ length: 500 }, () => ({ entity: 'task', id: randomUUID(), fields: { title: 'New', dueDate: '2027-04-01' } })));
  expect(count()).toBe(1);
  statements.mockRestore();
  expect(await rowsOf(user)).toHaveLength(501);
});

it('prunes old bookkeeping, and nothing that still waits', async () => {
  const user = await world.signIn();
  await addTask(user);
  await addTask(user, { dueDate: '2027-03-12' });
  await reach(kyiv('20:00'));
  await pruneMessages({ ...world.deps, clock: () => new Date('2027-04-10') });
  expect(await rowsOf(user)).toHaveLength(2);
  expect(await query(`select from seen_updates union all select from chat_paces union all select from digests where state = 'sent'`)).toEqual([]);
  await pruneMessages({ ...world.deps, clock: () => new Date('2027-07-10') });
  expect(await rowsOf(user)).toMatchObject([{ state: 'scheduled' }]);
});
