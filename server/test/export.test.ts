import { randomUUID } from 'node:crypto';
import { setChecked } from '@pora/core/habits/checks';
import { addTask } from '@pora/core/tasks/edit';
import { expect, it } from 'vitest';
import { useWorld } from './use-world';

const world = useWorld();

/** Each table's place in the export. */
const EXPORTED = {
  users: 'user',
  settings: 'settings',
  bot_links: 'botLink',
  categories: 'categories',
  tasks: 'tasks',
  tags: 'tags',
  task_tags: 'taskTags',
  reminders: 'reminders',
  habits: 'habits',
  habit_checks: 'habitChecks',
  ai_requests: 'aiRequests',
  login_codes: 'loginCodes',
  digests: 'digests',
  sessions: 'sessions',
};

const LEFT_OUT = {
  session_tokens: 'holds only secrets',
  calendar_feeds: 'holds only a secret',
  chat_paces: 'holds only the moment from which the bot may write to a chat again',
  bot_state: 'belongs to no user',
  seen_updates: 'belongs to no user',
};

async function accountWithEverything() {
  const user = await world.signIn();
  await user.commit(addTask(user.planner, { id: randomUUID(), title: 'Сплатити "оренду"', dueDate: '2027-03-11', dueTime: '09:00', tags: ['дім'] }));
  const habit = await user.add('habit', { name: 'Stretch' });
  await user.commit(setChecked(user.planner, { habitId: habit.id, date: '2027-03-09', checked: true }, world.clock.now()));
  await world.query(`insert into ai_requests (user_id, type, created_at, status) values ($1, 'summary', $2, 'ok')`, [user.id, world.clock.now()]);
  return user;
}

it('exports every table, or says why not', async () => {
  const tables = await world.query(`select tablename from pg_tables where schemaname = 'public'`);
  expect(tables.map(row => row.tablename).sort()).toEqual(Object.keys({ ...EXPORTED, ...LEFT_OUT }).sort());

  await accountWithEverything();
  const user = await accountWithEverything();
  const { body } = await user.call('GET /export');
  expect(Object.keys(body).sort()).toEqual(['formatVersion', ...Object.values(EXPORTED)].sort());
  for (const name of Object.values(EXPORTED))
    expect(new Set([body[name]].flat().map(row => row.userId ?? row.id)), name).toEqual(new Set([user.id]));
});

it('writes records with the field names and formats of the API', async () => {
  const user = await accountWithEverything();
  const userId = user.id;
  const { body } = await user.call('GET /export');
  const [{ entity: _, version: __, ...task }] = user.planner.task.values();
  expect(body.tasks).toEqual([{ ...task, userId }]);
  expect(body).toMatchObject({
    formatVersion: 1,
    user: { id: userId, telegramId: user.planner.user.get(userId).telegramId, language: 'en', timeZone: 'Europe/Kyiv', aiEnabled: false },
    settings: { userId, morningDigest: '08:00', eveningDigest: '20:00', quietStart: '22:00', quietEnd: '07:00' },
    botLink: { userId, chatId: body.user.telegramId, active: true },
    categories: [{ userId, name: 'Inbox', isInbox: true }],
    taskTags: [{ taskId: task.id, tagId: body.tags[0].id }],
    reminders: [{ taskId: task.id, habitId: null, fireAt: '2027-03-11T07:00:00.000Z', offsetMin: 0, state: 'scheduled' }],
    habitChecks: [{ habitId: body.habits[0].id, date: '2027-03-09' }],
    loginCodes: [{ telegramId: body.user.telegramId, consumed: true }],
  });
});

it('holds no secret', async () => {
  const user = await world.signIn();
  await user.call('POST /calendar-feed');
  const text = JSON.stringify((await user.call('GET /export')).body);
  const secrets = await world.query(`
    select unnest(array[code, secret_digest]) as secret from login_codes where user_id = $1
    union all select digest from session_tokens join sessions on sessions.id = session_id where user_id = $1
    union all select key from calendar_feeds where user_id = $1`, [user.id]);
  expect(secrets).toHaveLength(4);
  for (const secret of [user.token, ...secrets.map(row => row.secret)])
    expect(text).not.toContain(secret);
});

/** Starts exports, and runs `meanwhile` in a transaction that holds them up half way. */
async function heldUp(user, signals, meanwhile) {
  const writer = await world.deps.db.$client.connect();
  await writer.query('begin; lock table habit_checks');
  const replies = signals.map(signal => fetch(`${world.url}/export`, { signal, headers: { Authorization: `Bearer ${user.token}` } }).then(reply => reply.json(), () => null));
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock' and query like '%as json from%'`;
  await expect.poll(() => world.query(waiting), { timeout: 20_000 }).toHaveLength(signals.length);
  await meanwhile(writer);
  await writer.query('commit');
  writer.release();
  return Promise.all(replies);
}

it('shows one moment, whatever is written while it is read', async () => {
  const user = await accountWithEverything();
  const [exported] = await heldUp(user, [null], writer => writer.query('delete from habit_checks where user_id = $1', [user.id]));
  expect(exported.habitChecks).toHaveLength(1);
});

it('lets a user have four exports under way, and frees those that they give up on', async () => {
  const user = await world.signIn();
  const status = async () => (await user.call('GET /export')).status;
  const giveUp = new AbortController();
  await heldUp(user, Array.from({ length: 4 }).fill(giveUp.signal), async () => {
    expect(await status()).toBe(429);
    giveUp.abort();
    expect(await status()).toBe(429);
  });
  await expect.poll(status, { timeout: 20_000, interval: 250 }).toBe(200);
});

it('writes a long table whole', async () => {
  const user = await world.signIn();
  await user.commit(Array.from({ length: 2001 }, (_, index) => ({ entity: 'task', id: randomUUID(), fields: { title: `Task ${index}` } })));
  expect(new Set((await user.call('GET /export')).body.tasks.map(task => task.title)).size).toBe(2001);
});
