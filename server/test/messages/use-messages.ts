import { spawn } from 'node:child_process';
import { once } from 'node:events';
import process from 'node:process';
import { text } from 'node:stream/consumers';
import { afterEach, onTestFinished } from 'vitest';
import { until } from '../../../test/support/until';
import { useWorld } from '../use-world';

/** A time in Kyiv in March 2027 before the clocks change: `kyiv('14:30')` on the 10th, `kyiv('07:00', 11)` the day after. */
export const kyiv = (time: string, date = 10) => new Date(`2027-03-${date}T${time}+02:00`).toISOString();

export const remindersIn = user => user.chat.fromBot.filter(message => /^[🔔💤✅]/u.test(message.text));
export const digestsIn = user => user.chat.fromBot.filter(message => /^(?:☀️|🌙)/u.test(message.text));

export const addTask = (user, fields = {}) => user.add('task', { title: 'Pay rent', dueDate: '2027-03-10', dueTime: '15:00', ...fields });

/** Presses a button, and returns the bot's notice once it has also updated the message. */
export async function press(user, label: string, message = remindersIn(user).at(-1)) {
  const { text } = message;
  const pressed = user.chat.press(label, message.id);
  await until(() => pressed.answer !== null && message.text !== text);
  return pressed.answer;
}

export function useMessages(options: Parameters<typeof useWorld>[0] = {}) {
  const world = useWorld(options);
  const query = async (text: string, values: unknown[] = []) => (await world.deps.db.$client.query(text, values)).rows;
  // Otherwise each jump of the clock would send the digests of every earlier test's users.
  afterEach(() => query('delete from users'));

  /** Waits until everything that is due has been dealt with. */
  function settled() {
    return until(async () => (await query(`
      select from (select state, attempt_at from reminders union all select state, attempt_at from digests) messages
      where state in ('scheduled', 'deferred') and attempt_at <= $1
      union all select from pgboss.job`, [world.clock.now()])).length === 0, 30_000);
  }

  return {
    world,
    query,
    settled,
    async reach(time: string) {
      world.clock.set(time);
      await settled();
    },
    async rowsOf(user) {
      const rows = await query('select * from reminders where user_id = $1 order by fire_at', [user.id]);
      return rows.map(row => ({ state: row.state, fireAt: row.fire_at.toISOString(), attemptAt: row.attempt_at.toISOString(), failures: row.failures }));
    },
  };
}

/** A server in a process of its own, on the real clock. */
export function startProcess(world) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/index.ts'], { env: { ...world.env, PORT: '0' } });
  onTestFinished(() => void child.kill('SIGKILL'));
  const ended = Promise.all([once(child, 'exit'), text(child.stdout), text(child.stderr)]);
  return { child, ended: ended.then(([[code], ...output]) => ({ code, output: output.join('') })) };
}

/** An interceptor that has Telegram refuse the bot's messages, to everyone or to one user. */
export function refuseMessages(error: Error, user?) {
  return ({ method, body }) => {
    if (method === 'sendMessage' && (!user || body.chat_id === user.chat.account.id))
      throw error;
  };
}

/** Keeps the bot's messages, to everyone or to one user, on their way until `release`. */
export function stallMessages(user?) {
  const stall = { count: 0, release: (_?: 'drop') => {} };
  const released = new Promise<'drop' | void>(resolve => stall.release = resolve);
  return Object.assign(stall, {
    intercept({ method, body }) {
      if (method !== 'sendMessage' || (user && body.chat_id !== user.chat.account.id))
        return;
      stall.count++;
      return released;
    },
  });
}
