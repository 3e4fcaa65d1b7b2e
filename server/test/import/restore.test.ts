import { randomUUID } from 'node:crypto';
import { setChecked } from '@pora/core/habits/checks';
import { habitCheckId, inboxId, successorId, tagId, taskTagId } from '@pora/core/model/ids';
import { settingsOf, userOf } from '@pora/core/model/planner';
import { addTask, eraseTask, restoreTask, trashTask } from '@pora/core/tasks/edit';
import { presentTasks } from '@pora/core/tasks/queries';
import { setStatus } from '@pora/core/tasks/status';
import { DAY_MS } from '@pora/core/time/days';
import { expect, it } from 'vitest';
import { fileForm, tickTickCsv } from '../../../test/support/import-files';
import { kyiv, remindersIn, useMessages } from '../messages/use-messages';
import { importInto, NOTHING, tasksOf, titled } from './helpers';

const { world, reach, settled } = useMessages();
const now = () => world.clock.now();
const exportOf = async user => (await user.call('GET /export')).body;
const restore = (user, backup) => importInto(user, JSON.stringify(backup), 'pora-export.json');
const REPEAT = randomUUID();

async function livedInAccount() {
  const user = await world.signIn({ language: 'uk', timeZone: 'Europe/Lisbon' });
  const add = draft => user.commit(addTask(user.planner, { id: randomUUID(), ...draft }));
  await user.edit('user', user.id, { aiEnabled: true });
  await user.edit('settings', user.id, { morningDigest: null, quietStart: '23:30', theme: 'dark' });
  await user.edit('category', inboxId(user.id), { view: 'board', color: 'green' });
  const list = await user.add('category', { name: 'Покупки', kind: 'checklist', color: 'pink', icon: 'cart' });
  const gone = await user.add('category', { name: 'Old' });

  await add({ title: 'Молоко', categoryId: list.id, status: 'doing', priority: 2, notes: 'Два\nпакети', tags: ['дім', 'їжа'] });
  await add({ id: REPEAT, title: 'Bins', dueDate: '2027-03-08', dueTime: '19:00', repeatRule: 'weekly:MO', reminderOffsets: [0, 30], nagMinutes: 15, tags: ['дім'] });
  await add({ title: 'Glass', parentId: REPEAT });
  await user.commit(setStatus(user.planner, { task: user.planner.task.get(REPEAT), status: 'done' }, now()));
  await add({ title: 'Trashed', categoryId: gone.id });
  await add({ title: 'Trashed with it', parentId: titled(user, 'Trashed').id });
  await add({ title: 'Erased', tags: ['дім'] });
  await user.commit([...trashTask(titled(user, 'Trashed').id, now()), ...eraseTask(titled(user, 'Erased').id, now())]);
  await user.edit('category', gone.id, { deletedAt: now().toISOString() });

  const habit = await user.add('habit', { name: 'Біг', weekdays: 0b10101, reminderTime: '07:30', createdAt: '2027-02-01T00:00:00.000Z' });
  for (const [date, checked] of [['2027-03-05', true], ['2027-03-08', true], ['2027-03-05', false]])
    await user.commit(setChecked(user.planner, { habitId: habit.id, date, checked }, now()));
  return user;
}

/** All that the user can see, without what ties it to one account or one moment of syncing. */
function contentOf(user) {
  const { planner } = user;
  const bare = ({ id: _, version: __, updatedAt: ___, ...rest }) => rest;
  const lists = [...planner.category.values()];
  return {
    own: [userOf(planner), settingsOf(planner), lists.find(list => list.isInbox)].map(record => ({ ...bare(record), createdAt: '', telegramId: 0, displayName: '' })),
    tasks: new Set(tasksOf(user).filter(task => task.removal !== 'erased')),
    order: Object.fromEntries(presentTasks(planner).map(task => [task.id, task.sortIndex])),
    others: new Set([...lists.filter(list => !list.isInbox), ...planner.tag.values(), ...planner.habit.values(), ...planner.habitCheck.values()].map(bare)),
  };
}

it('restores the planner as it was after the account is deleted', async () => {
  const before = await livedInAccount();
  const backup = await exportOf(before);
  await before.call('DELETE /account');
  const after = await world.signIn({ chat: before.chat });
  expect(after.planner.task.size).toBe(0);

  const { report } = await restore(after, backup);
  expect(report).toMatchObject({ source: 'pora', counts: { lists: 1, tasks: 5, subtasks: 2, completed: 1, tags: 2, habits: 1 }, notices: [{ code: 'settings' }] });
  expect(contentOf(after)).toEqual(contentOf(before));
  const waiting = ({ reminders }) => reminders.filter(row => row.state === 'scheduled').map(row => `${row.taskId ?? row.habitId} ${row.fireAt}`).sort();
  expect(waiting(backup)).toHaveLength(3);
  expect(waiting(await exportOf(after))).toEqual(waiting(backup));
});

it('imports into a second account while the first exists, and into either only once', async () => {
  const first = await livedInAccount();
  const backup = await exportOf(first);
  const { user: second } = await restore(await world.signIn(), backup);
  expect(contentOf(second)).toEqual(contentOf(first));
  expect(userOf(second.planner).displayName).not.toBe(backup.user.displayName);

  await second.edit('task', REPEAT, { title: 'Only mine' });
  await second.edit('settings', second.id, { theme: 'light' });
  await second.commit(setChecked(second.planner, { habitId: backup.habits[0].id, date: '2027-03-08', checked: false }, now()));
  for (const user of [first, second]) {
    const { cursor } = user;
    expect((await restore(user, backup)).report).toEqual({ source: 'pora', counts: NOTHING, alreadyImported: 5, notices: [] });
    expect(user.cursor).toBe(cursor);
  }
});

it('keeps derived ids working in the new account', async () => {
  const backup = await exportOf(await livedInAccount());
  const { user } = await restore(await world.signIn(), backup);
  expect(user.planner.taskTag.has(taskTagId(REPEAT, tagId(user.id, 'дім')))).toBe(true);
  expect(user.planner.habitCheck.has(habitCheckId(backup.habits[0].id, '2027-03-08'))).toBe(true);

  const turn = status => user.commit(setStatus(user.planner, { task: user.planner.task.get(REPEAT), status }, now()));
  const instances = () => presentTasks(user.planner).filter(task => task.title === 'Bins').map(task => task.id).sort();
  await turn('todo');
  expect(instances()).toEqual([REPEAT]);
  await turn('done');
  expect(instances()).toEqual([REPEAT, successorId(REPEAT)].sort());

  await user.commit(restoreTask(titled(user, 'Trashed').id));
  expect(titled(user, 'Trashed with it')).toMatchObject({ deletedAt: null, categoryId: inboxId(user.id) });
});

it('still knows what was imported before the account was restored', async () => {
  const file = tickTickCsv([{ Title: 'In the Inbox' }, { 'Title': 'In a list', 'List Name': 'Home' }]);
  const { user: first } = await importInto(await world.signIn(), file);
  const { user: second } = await restore(await world.signIn(), await exportOf(first));
  expect((await importInto(second, file)).report).toMatchObject({ counts: NOTHING, alreadyImported: 2 });
});

it('sends the reminders that are still to come, and none for the past', async () => {
  const first = await world.signIn();
  await first.add('task', { title: 'Passed since', dueDate: '2027-03-10', dueTime: '15:00', nagMinutes: 15 });
  await first.add('task', { title: 'Restored', dueDate: '2027-03-11', dueTime: '15:00', reminderOffsets: [0, 120] });
  await first.add('habit', { name: 'Passed today', reminderTime: '13:00' });
  const backup = await exportOf(first);
  await first.call('DELETE /account');

  world.clock.advance(DAY_MS);
  const { user } = await restore(await world.signIn(), backup);
  await importInto(user, tickTickCsv([{ 'Title': 'Overdue', 'Due Date': '2027-03-11T11:30:00+0000', 'Reminder': 'PT0S' }]));
  await settled();
  await reach(kyiv('15:00', 11));
  expect(remindersIn(user).map(message => message.text)).toEqual([expect.stringContaining('Restored')]);
});

it('restores thousands of records with long notes, in any order of keys and rows, or none of them', async () => {
  const first = await livedInAccount();
  const parents = Array.from({ length: 300 }, () => randomUUID());
  await first.commit(parents.flatMap((id, index) => [
    ...addTask(first.planner, { id, title: `Task ${index}`, notes: `${index}\n${'ї😀\uFEFF"'.repeat(index)}`, tags: ['дім', 'їжа'] }),
    ...addTask(first.planner, { id: randomUUID(), parentId: id, title: `Step ${index}` }),
  ]));
  const backup = await exportOf(first);
  const second = await world.signIn();
  expect((await second.call('POST /import', fileForm(JSON.stringify({ ...backup, habits: [] })))).status).toBe(400);
  expect((await second.call('POST /import?preview=1', fileForm(JSON.stringify(backup)))).status).toBe(200);
  expect((await second.exchange()).records).toEqual([]);

  await restore(second, Object.fromEntries(Object.entries({ ...backup, tasks: backup.tasks.toReversed() }).sort(([a], [b]) => a.localeCompare(b))));
  const inOrder = user => [...contentOf(user).tasks].sort((a, b) => `${a.title}${a.status}${a.pristine}`.localeCompare(`${b.title}${b.status}${b.pristine}`));
  expect(inOrder(second)).toEqual(inOrder(first));
});

it('imports nothing from an export with one bad record, and names it', async () => {
  const backup = await exportOf(await livedInAccount());
  const user = await world.signIn();
  const trashed = backup.tasks.find(task => task.title === 'Trashed');
  const damaged = [
    [{ tasks: backup.tasks.with(0, { ...backup.tasks[0], dueDate: '2027-02-30' }) }, 'tasks[0].dueDate'],
    [{ tasks: [trashed, trashed] }, 'tasks[1].id'],
    [{ habits: [] }, 'There is no such habit'],
    [{ habitChecks: [null] }, 'habitChecks[0].id'],
    [{ tags: undefined }, 'at tags'],
    [{ user: { ...backup.user, timeZone: 'Mars/Olympus' } }, 'user.timeZone'],
    [{ formatVersion: 2 }, 'newer version'],
  ];
  for (const [damage, cause] of damaged) {
    for (const route of ['POST /import?preview=1', 'POST /import']) {
      const reply = await user.call(route, fileForm(JSON.stringify({ ...backup, ...damage })));
      expect(reply).toMatchObject({ status: 400, body: { error: { code: 'import_refused', message: expect.stringContaining(cause) } } });
    }
  }
  expect((await user.exchange()).records).toEqual([]);
});

it('restores an account that has only habits, and refuses one that has nothing', async () => {
  const [first, second] = [await world.signIn(), await world.signIn()];
  expect((await second.call('POST /import', fileForm(JSON.stringify(await exportOf(first))))).body.error.message).toContain('no tasks');
  await first.add('habit', { name: 'Read' });
  expect((await restore(second, await exportOf(first))).report.counts).toEqual({ ...NOTHING, habits: 1 });
});
