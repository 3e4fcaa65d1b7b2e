import { randomUUID } from 'node:crypto';
import { successorId } from '@pora/core/model/ids';
import { addTask } from '@pora/core/tasks/edit';
import { inboxOf } from '@pora/core/tasks/queries';
import { setStatus } from '@pora/core/tasks/status';
import { tagsOf } from '@pora/core/tasks/tags';
import { DAY_MS, MINUTE_MS } from '@pora/core/time/days';
import { expect, it } from 'vitest';
import { writePlanner } from '../src/services/sync/write-planner';
import { useWorld } from './use-world';

const world = useWorld();
const change = (entity, fields, id = randomUUID()) => ({ entity, id, fields, updatedAt: world.clock.now().toISOString() });

it('brings a task with its tag and defaults to a second device', async () => {
  const phone = await world.signIn();
  const id = randomUUID();
  await phone.commit(addTask(phone.planner, { id, title: 'Pay rent', dueDate: '2027-03-11', dueTime: '09:00', tags: ['home'] }));
  const { planner } = await world.signIn({ chat: phone.chat });
  expect(planner.task.get(id)).toMatchObject({ categoryId: inboxOf(planner).id, dueTime: '09:00', allDay: false, status: 'todo', reminderOffsets: [0] });
  expect(tagsOf(planner, id).map(tag => tag.name)).toEqual(['home']);
});

it('rejects a bad change alone, naming the field', async () => {
  const user = await world.signIn();
  const reply = await user.exchange([change('task', { title: 'x'.repeat(201) }), change('task', { title: 'Fine' })]);
  expect(reply.rejected).toMatchObject([{ index: 0, code: 'invalid', message: expect.stringContaining('title') }]);
  expect(reply.records).toMatchObject([{ title: 'Fine' }]);
});

it('lets one account neither read, change nor refer to the records of another', async () => {
  const [owner, other] = [await world.signIn(), await world.signIn()];
  const task = await owner.add('task', { title: 'Private' });
  const reply = await other.exchange([
    change('task', { status: 'done' }, task.id),
    change('task', { title: 'Child', parentId: task.id }),
    change('task', { title: 'Guest', categoryId: task.categoryId }),
    change('user', { language: 'ru' }, owner.id),
    change('settings', { quietStart: '01:00' }, owner.id),
  ]);
  expect(reply.rejected).toHaveLength(5);
  expect(reply.records).toEqual([]);
  expect((await owner.exchange()).records).toEqual([]);
});

it('refuses to delete the Inbox, to nest subtasks, to repeat without a date and to make a tag twice', async () => {
  const user = await world.signIn();
  const parent = await user.add('task', { title: 'Parent' });
  const child = await user.add('task', { title: 'Child', parentId: parent.id });
  const other = await user.add('task', { title: 'Other' });
  await user.add('tag', { name: 'home' });
  const { rejected, records } = await user.exchange([
    change('category', { deletedAt: world.clock.now() }, inboxOf(user.planner).id),
    change('category', { name: 'Second Inbox', isInbox: true }),
    change('task', { title: 'Grandchild', parentId: child.id }),
    change('task', { parentId: child.id }, parent.id),
    change('task', { parentId: other.id }, parent.id),
    change('task', { parentId: other.id }, other.id),
    change('task', { repeatRule: 'daily' }, other.id),
    change('tag', { name: 'home' }),
  ]);
  expect(rejected.map(each => each.code))
    .toEqual(['inbox_protected', 'invalid', ...Array.from({ length: 4 }).fill('subtask_depth'), 'repeat_needs_date', 'duplicate']);
  expect(records).toEqual([]);
});

it('refuses a task beyond the account\'s limit, until one is erased', async () => {
  const user = await world.signIn();
  const { id } = await user.add('task', { title: 'Old' });
  await world.query('update users set task_count = 100000 where id = $1', [user.id]);
  const erasure = change('task', { deletedAt: world.clock.now(), removal: 'erased' }, id);
  const { rejected } = await user.exchange([change('task', { title: 'Too many' }), erasure, change('task', { title: 'Fits' })]);
  expect(rejected).toMatchObject([{ index: 0, code: 'too_many_tasks' }]);
});

it('clamps a stamp from the future, and does nothing more when that change comes again', async () => {
  const user = await world.signIn();
  const { id } = await user.add('task', { title: 'First' });
  const ahead = { ...change('task', { title: 'From tomorrow' }, id), updatedAt: new Date(world.clock.now().getTime() + DAY_MS) };
  const { records: [clamped], serverTime } = await user.exchange([ahead]);
  expect(clamped.updatedAt <= serverTime).toBe(true);
  world.clock.advance(MINUTE_MS);
  expect((await user.exchange([change('task', { title: 'Latest' }, id)])).records).toMatchObject([{ title: 'Latest' }]);
  world.clock.advance(2 * DAY_MS);
  expect(await user.exchange([ahead])).toMatchObject({ records: [], rejected: [] });
});

it('lets a reader that follows the cursor miss nothing under eight writers', async () => {
  const user = await world.signIn();
  const throughRoute = each => user.send({ cursor: user.cursor, changes: [each] });
  // As the bot, an import or another server process would write.
  const directly = each => writePlanner(world.deps, user.id, writer => writer.apply([each]));
  let writing = 8;
  const write = async (_, writer) => {
    for (let count = 0; count < 40; count++)
      await (writer % 2 ? throughRoute : directly)(change(count % 2 ? 'task' : 'habit', count % 2 ? { title: 'Task' } : { name: 'Habit' }));
    writing--;
  };
  const read = async () => writing > 0 && user.exchange().then(read);
  await Promise.all([...Array.from({ length: writing }, write), read()]);
  const { task, habit } = await user.pull();
  expect([task.size, habit.size, user.cursor]).toEqual([160, 160, 323]);
});

it('gives each of several pushes that arrive together its own rejections', async () => {
  const user = await world.signIn();
  const pushes = Array.from({ length: 10 }, (_, index) => [change('task', { title: 'Task', ...index % 2 && { repeatRule: 'daily' } })]);
  const replies = await Promise.all(pushes.map(changes => user.send({ cursor: user.cursor, changes })));
  replies.forEach(({ records, rejected }, index) =>
    expect([rejected.length, records.some(record => record.id === pushes[index][0].id)]).toEqual(index % 2 ? [1, false] : [0, true]));
});

it('keeps a daily 09:00 across a clock change and a switch of zone, and moves its reminder', async () => {
  const user = await world.signIn();
  const task = await user.add('task', { title: 'Pills', dueDate: '2027-03-27', dueTime: '09:00', repeatRule: 'daily' });
  const waiting = () => world.query('select fire_at from reminders where user_id = $1 and state = \'scheduled\'', [user.id]);
  await user.commit(setStatus(user.planner, { task, status: 'done' }, world.clock.now()));
  expect(await waiting()).toEqual([{ fire_at: new Date('2027-03-28T06:00:00Z') }]);
  await user.edit('user', user.id, { timeZone: 'Europe/Lisbon' });
  expect(user.planner.task.get(successorId(task.id))).toMatchObject({ dueDate: '2027-03-28', dueTime: '09:00' });
  expect(await waiting()).toEqual([{ fire_at: new Date('2027-03-28T08:00:00Z') }]);
});

it('wakes a waiting device when another one writes', async () => {
  const user = await world.signIn();
  const waiting = user.call(`GET /sync/wait?cursor=${user.cursor}`);
  await user.add('task', { title: 'News' });
  expect((await waiting).body).toEqual({ changed: true });
});

it('moves thousands of tasks out of a deleted list, each with its subtasks', async () => {
  const user = await world.signIn();
  const list = await user.add('category', { name: 'Large' });
  await user.commit(Array.from({ length: 1001 }, () => randomUUID()).flatMap(id => [
    { entity: 'task', id, fields: { title: 'Task', categoryId: list.id } },
    { entity: 'task', id: randomUUID(), fields: { title: 'Step', parentId: id } },
  ]));
  await user.edit('category', list.id, { deletedAt: world.clock.now() });
  const planner = await user.pull();
  expect([...planner.task.values()].filter(task => planner.category.get(task.categoryId).isInbox)).toHaveLength(2002);
});
