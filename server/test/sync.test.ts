import { randomUUID } from 'node:crypto';
import { addTask } from '@pora/core/tasks/edit';
import { inboxOf } from '@pora/core/tasks/queries';
import { tagsOf } from '@pora/core/tasks/tags';
import { expect, it } from 'vitest';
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

it('wakes a waiting device when another one writes', async () => {
  const user = await world.signIn();
  const waiting = user.call(`GET /sync/wait?cursor=${user.cursor}`);
  await user.add('task', { title: 'News' });
  expect((await waiting).body).toEqual({ changed: true });
});
