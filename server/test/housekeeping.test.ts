import { randomUUID } from 'node:crypto';
import { successorId } from '@pora/core/model/ids';
import { isLive } from '@pora/core/model/records';
import { addTask, restoreTask, trashTask } from '@pora/core/tasks/edit';
import { setStatus } from '@pora/core/tasks/status';
import { DAY_MS, HOUR_MS } from '@pora/core/time/days';
import { expect, it } from 'vitest';
import { until } from '../../test/support/until';
import { dropExpired } from '../src/services/housekeeping/drop-expired';
import { emptyTrash } from '../src/services/housekeeping/empty-trash';
import { useWorld } from './use-world';

const world = useWorld();

/** By then the user's token has expired. */
async function tidyAfter(ms, user) {
  world.clock.advance(ms);
  await Promise.all([emptyTrash(world.deps), emptyTrash(world.deps)]);
  user.token = (await world.signIn({ chat: user.chat })).token;
  return user.pull();
}

it('erases a task with its subtasks and tag links after 30 days in the trash, and tells the devices', async () => {
  const user = await world.signIn();
  const [old, subtask, restored] = [randomUUID(), randomUUID(), randomUUID()];
  await user.commit([
    ...addTask(user.planner, { id: old, title: 'Secret', notes: 'Secret', tags: ['home'] }),
    ...addTask(user.planner, { id: subtask, title: 'Secret', parentId: old, tags: ['home'] }),
    ...addTask(user.planner, { id: restored, title: 'Restored', tags: ['home'] }),
    ...[old, restored].flatMap(id => trashTask(id, world.clock.now())),
  ]);
  expect((await tidyAfter(30 * DAY_MS - HOUR_MS, user)).task.get(old)).toMatchObject({ title: 'Secret', removal: 'trash' });
  await user.commit(restoreTask(restored));

  const planner = await tidyAfter(HOUR_MS, user);
  expect([old, subtask, restored].map(id => planner.task.get(id).removal)).toEqual(['erased', 'erased', null]);
  expect([...planner.taskTag.values()].filter(isLive)).toMatchObject([{ taskId: restored }]);
  expect(JSON.stringify(await world.query('select * from tasks'))).not.toContain('Secret');
  expect(world.logLines.join()).not.toContain('not emptied');
});

it('lets a repeat go on that was ticked, unticked, and ticked again a month later', async () => {
  const user = await world.signIn();
  const { id } = await user.add('task', { title: 'Renew insurance', dueDate: '2027-05-01', repeatRule: 'yearly' });
  const mark = status => user.commit(setStatus(user.planner, { task: user.planner.task.get(id), status }, world.clock.now()));
  await mark('done');
  await mark('todo');
  await tidyAfter(31 * DAY_MS, user);
  await mark('done');
  expect(user.planner.task.get(successorId(id))).toMatchObject({ dueDate: '2028-05-01', deletedAt: null });
});

it('empties a trash larger than one batch when the server starts', async () => {
  const user = await world.signIn();
  await user.commit(Array.from({ length: 1001 }, () => ({ entity: 'task', id: randomUUID(), fields: { title: 'Old', deletedAt: world.clock.now().toISOString() } })));
  await world.stopServer();
  world.clock.advance(30 * DAY_MS);
  await world.startServer();
  await until(async () => (await world.query('select from users where id = $1 and task_count = 0', [user.id])).length);
  expect(await world.query('select distinct removal from tasks where user_id = $1', [user.id])).toEqual([{ removal: 'erased' }]);
});

it('prunes the bot\'s bookkeeping when the server starts', async () => {
  await world.signIn();
  await world.stopServer();
  expect(await world.query('select from seen_updates')).not.toEqual([]);
  world.clock.advance(100 * DAY_MS);
  await world.startServer();
  await until(async () => (await world.query('select from seen_updates')).length === 0);
});

it('drops expired codes, tokens, sessions and request counts, and keeps the live ones', async () => {
  await world.query('delete from users');
  const kept = await world.signIn();
  await world.signIn();
  world.clock.advance(6 * DAY_MS);
  const { body: { token } } = await kept.call('POST /auth/refresh');
  world.clock.advance(DAY_MS);
  const { body: { code } } = await world.call('POST /auth/code', { body: { language: 'en', timeZone: 'UTC' } });
  await world.query(`insert into ai_requests (user_id, type, status, created_at) values ($1, 'steps', 'ok', '2027-02-14'), ($1, 'voice', 'ok', '2027-02-17')`, [kept.id]);

  await Promise.all([dropExpired(world.deps), dropExpired(world.deps)]);
  expect(await world.query('select code from login_codes')).toEqual([{ code }]);
  expect(await world.query('select user_id from sessions')).toEqual([{ user_id: kept.id }]);
  expect(await world.query('select from session_tokens')).toHaveLength(1);
  expect(await world.query('select type from ai_requests')).toEqual([{ type: 'voice' }]);
  expect((await world.call('GET /devices', { token })).status).toBe(200);
});
