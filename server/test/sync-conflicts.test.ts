import { randomUUID } from 'node:crypto';
import { isChecked, setChecked } from '@pora/core/habits/checks';
import { successorId } from '@pora/core/model/ids';
import { completionsByDay } from '@pora/core/stats/completions';
import { setDeadline } from '@pora/core/tasks/deadline';
import { addTask, editTask, eraseTask, restoreTask, trashTask } from '@pora/core/tasks/edit';
import { inboxOf, isOpen, presentTasks, subtasksOf } from '@pora/core/tasks/queries';
import { setStatus } from '@pora/core/tasks/status';
import { addTag, removeTag, tagsOf } from '@pora/core/tasks/tags';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pora/core/time/days';
import { describe, expect, it } from 'vitest';
import { syncAll, twoDevices } from '../../test/support/device';
import { until } from '../../test/support/until';
import { useWorld } from './use-world';

const world = useWorld({ now: '2027-02-08T08:00:00Z' });
const [id, stepId, listId, habitId] = Array.from({ length: 4 }, () => randomUUID());
const nextId = successorId(id);

/** Both hold a list, a habit, and a weekly task in that list with a tag and a subtask. */
function devices() {
  return twoDevices(world, planner => [
    { entity: 'category', id: listId, fields: { name: 'Home' } },
    { entity: 'habit', id: habitId, fields: { name: 'Walk' } },
    ...addTask(planner, { id, title: 'Water plants', categoryId: listId, dueDate: '2027-02-08', dueTime: '18:00', repeatRule: 'weekly:MO', tags: ['home'] }),
    ...addTask(planner, { id: stepId, title: 'Balcony', parentId: id }),
  ]);
}

function later(device, edits) {
  world.clock.advance(3 * MINUTE_MS);
  device.commit(edits);
}
const mark = (device, status) => later(device, setStatus(device.planner, { task: device.task(id), status }, device.now));
const openDays = device => presentTasks(device.planner).filter(task => isOpen(task) && !task.parentId).map(task => task.dueDate).sort();
const waiting = user => world.query('select * from reminders where user_id = $1 and state in (\'scheduled\', \'deferred\')', [user.id]);

async function pressDone(user) {
  const press = user.chat.pressWithData(`reminder:done:${(await waiting(user))[0].id}`);
  await until(() => press.answer !== null);
}

describe.for(['phone', 'laptop'])('when the %s syncs first', (first) => {
  const meet = (phone, laptop) => first === 'phone' ? syncAll(phone, laptop) : syncAll(laptop, phone);

  it('edits of different fields both survive, and the later wins a shared one', async () => {
    const { phone, laptop } = await devices();
    later(phone, editTask(id, { title: 'Renamed', notes: 'Earlier' }));
    later(laptop, editTask(id, { priority: 1, notes: 'Later' }));
    await meet(phone, laptop);
    expect(phone.task(id)).toMatchObject({ title: 'Renamed', priority: 1, notes: 'Later' });
    expect(laptop.planner).toEqual(phone.planner);
  });

  it('a deadline\'s parts are one field, and so are status and completion', async () => {
    const { phone, laptop } = await devices();
    later(phone, [...editTask(id, { dueTime: '20:00' }), ...editTask(stepId, { status: 'done', completedAt: phone.now.toISOString() })]);
    later(laptop, [...setDeadline(laptop.task(id), { dueDate: '2027-02-09', dueTime: null }), ...editTask(stepId, { status: 'doing' })]);
    await meet(phone, laptop);
    expect([phone.task(id), phone.task(stepId)]).toMatchObject([{ dueDate: '2027-02-09', dueTime: null, allDay: true }, { status: 'doing', completedAt: null }]);
  });

  it.for([-DAY_MS, DAY_MS])('a clock that is %i ms off decides nothing', async (skew) => {
    const { phone, laptop } = await devices();
    phone.skew = skew;
    await (await phone.sync()).open();
    later(laptop, editTask(id, { title: 'Earlier' }));
    later(phone, editTask(id, { title: 'Later', notes: 'Earlier' }));
    later(laptop, editTask(id, { notes: 'Later' }));
    await meet(phone, laptop);
    expect(phone.task(id)).toMatchObject({ title: 'Later', notes: 'Later' });
  });

  it('a tag, a task\'s tag and a habit check made on both exist once', async () => {
    const { phone, laptop } = await devices();
    for (const device of [phone, laptop])
      later(device, [...addTag(device.planner, id, 'garden'), ...setChecked(device.planner, { habitId, date: '2027-02-08', checked: true }, device.now)]);
    await meet(phone, laptop);
    expect(['tag', 'taskTag', 'habitCheck'].map(entity => phone.planner[entity].size)).toEqual([2, 2, 1]);
    expect([...phone.state.refused, ...laptop.state.refused]).toEqual([]);
  });

  it('deleting a list trashes the tasks that the device knew of; others, and restored ones, go to the Inbox', async () => {
    const { phone, laptop } = await devices();
    const unknown = laptop.add('task', { title: 'New', categoryId: listId });
    later(phone, [...trashTask(id, phone.now), { entity: 'category', id: listId, fields: { deletedAt: phone.now.toISOString() } }]);
    await meet(phone, laptop);
    expect(presentTasks(phone.planner).map(task => task.id)).toEqual([unknown]);
    later(laptop, restoreTask(id));
    await meet(phone, laptop);
    for (const each of [unknown, id, stepId])
      expect(phone.task(each)).toMatchObject({ deletedAt: null, categoryId: inboxOf(phone.planner).id });
  });

  it('a subtask taken out of a parent that was trashed meanwhile stays', async () => {
    const { phone, laptop } = await devices();
    later(phone, trashTask(id, phone.now));
    later(laptop, editTask(stepId, { parentId: null }));
    await meet(phone, laptop);
    expect(presentTasks(phone.planner)).toMatchObject([{ id: stepId }]);
  });

  it('edits of the next instance survive a second completion', async () => {
    const { phone, laptop } = await devices();
    mark(phone, 'done');
    later(phone, [...editTask(nextId, { title: 'Edited' }), ...removeTag(phone.planner, { taskId: nextId, tagId: tagsOf(phone.planner, id)[0].id }, phone.now)]);
    later(phone, trashTask(successorId(stepId), phone.now));
    mark(laptop, 'done');
    await meet(phone, laptop);
    expect([laptop.task(nextId).title, tagsOf(laptop.planner, nextId), subtasksOf(laptop.planner, nextId)]).toEqual(['Edited', [], []]);
  });

  it('a trashed next instance stays in the trash however the other device ticks', async () => {
    const { phone, laptop } = await devices();
    mark(phone, 'done');
    later(phone, trashTask(nextId, phone.now));
    ['done', 'todo', 'done'].forEach(status => mark(laptop, status));
    await meet(phone, laptop);
    expect(laptop.task(nextId).removal).toBe('trash');
  });

  it('a completion that loses to a later status leaves no next instance', async () => {
    const { phone, laptop } = await devices();
    mark(phone, 'done');
    mark(laptop, 'doing');
    await meet(phone, laptop);
    expect(openDays(phone)).toEqual(['2027-02-08']);
  });
});

it('completes a repeat once when it is ticked offline and in the bot, and keeps an offline rename', async () => {
  const { user, phone, laptop } = await devices();
  mark(phone, 'done');
  await pressDone(user);
  later(laptop, editTask(id, { title: 'Renamed' }));
  await laptop.sync();
  expect(laptop.task(id)).toMatchObject({ title: 'Renamed', status: 'done' });
  await phone.sync();
  expect(openDays(phone)).toEqual(['2027-02-15']);
  expect(subtasksOf(phone.planner, nextId)).toHaveLength(1);
  expect([...completionsByDay(phone.planner).values()].flat()).toHaveLength(1);
  expect(await waiting(user)).toMatchObject([{ task_id: nextId }]);
});

it.for([
  ['its title', () => editTask(nextId, { title: 'Edited' })],
  ['a subtask', () => editTask(successorId(stepId), { title: 'Edited' })],
  ['a new subtask', () => editTask(randomUUID(), { title: 'Added', parentId: nextId })],
  ['a tag', ({ planner, now }) => removeTag(planner, { taskId: nextId, tagId: tagsOf(planner, id)[0].id }, now)],
])('does not withdraw a next instance when another device has touched %s', async ([, touch]) => {
  const { phone, laptop } = await devices();
  mark(phone, 'done');
  await syncAll(phone, laptop);
  later(laptop, touch(laptop));
  mark(phone, 'todo');
  await syncAll(laptop, phone);
  expect(openDays(phone)).toEqual(['2027-02-08', '2027-02-15']);
});

it('brings back a withdrawn instance, with its edits, for a device that never saw it go', async () => {
  const { phone, laptop } = await devices();
  mark(phone, 'done');
  await syncAll(phone, laptop);
  mark(phone, 'todo');
  later(laptop, [...editTask(nextId, { title: 'Edited' }), ...addTag(laptop.planner, nextId, 'garden')]);
  later(laptop, removeTag(laptop.planner, { taskId: nextId, tagId: tagsOf(laptop.planner, id)[0].id }, laptop.now));
  ['todo', 'done'].forEach(status => mark(laptop, status));
  await syncAll(phone, laptop);
  expect(phone.task(nextId)).toMatchObject({ title: 'Edited', deletedAt: null, pristine: false });
  expect(tagsOf(phone.planner, nextId)).toMatchObject([{ name: 'garden' }]);
});

it('renews a withdrawn instance\'s subtasks, and erases it with its predecessor', async () => {
  const { phone } = await devices();
  ['done', 'todo'].forEach(status => mark(phone, status));
  later(phone, editTask(stepId, { title: 'Kitchen' }));
  mark(phone, 'done');
  await phone.sync();
  expect(subtasksOf(phone.planner, nextId)).toMatchObject([{ title: 'Kitchen' }]);
  mark(phone, 'todo');
  later(phone, [...eraseTask(id, phone.now), ...restoreTask(id)]);
  await phone.sync();
  expect([...phone.planner.task.values()].map(task => [task.title, task.removal, ...tagsOf(phone.planner, task.id)]))
    .toEqual(Array.from({ length: 4 }).fill(['', 'erased']));
});

it.for([HOUR_MS, 40 * DAY_MS])('keeps a deleted task deleted when an offline edit arrives %i ms later', async (delay) => {
  const { user, phone, laptop } = await devices();
  later(phone, trashTask(id, phone.now));
  await phone.sync();
  later(laptop, editTask(id, { title: 'Edited', dueDate: '2027-06-01', dueTime: null }));
  world.clock.advance(delay);
  user.token = (await world.signIn({ chat: user.chat })).token;
  await laptop.sync();
  expect([presentTasks(laptop.planner), await waiting(user)]).toEqual([[], []]);
});

it('brings back a tag that is added again and a habit that is checked again', async () => {
  const { phone, laptop } = await devices();
  const check = (device, checked) => setChecked(device.planner, { habitId, date: '2027-02-08', checked }, device.now);
  later(phone, check(phone, true));
  later(phone, [...check(phone, false), ...removeTag(phone.planner, { taskId: id, tagId: tagsOf(phone.planner, id)[0].id }, phone.now)]);
  await syncAll(phone, laptop);
  expect([isChecked(laptop.planner, habitId, '2027-02-08'), tagsOf(laptop.planner, id).length]).toEqual([false, 0]);
  later(laptop, [...check(laptop, true), ...addTag(laptop.planner, id, 'home')]);
  await syncAll(laptop, phone);
  expect([isChecked(phone.planner, habitId, '2027-02-08'), tagsOf(phone.planner, id).length]).toEqual([true, 1]);
});

it('stamps an edit after the record it edits, even when the clock has been set back since the last sync', async () => {
  const { phone } = await devices();
  phone.skew = -DAY_MS;
  later(phone, editTask(id, { title: 'Renamed' }));
  expect((await phone.sync()).task(id).title).toBe('Renamed');
});
