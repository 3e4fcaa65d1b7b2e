import { HOUR_MS } from '@pora/core/time/days';
import { describe, expect, it } from 'vitest';
import { freePort } from '../../test/support/production-server';
import { until } from '../../test/support/until';
import { handleOnce } from '../src/services/chat/seen-updates';
import { kyiv, remindersIn, startProcess } from './messages/use-messages';
import { useAssistant } from './use-assistant';
import { useWorld } from './use-world';

const assistant = await useAssistant();
const url = `http://127.0.0.1:${await freePort()}`;

const tasksOf = async user => [...(await user.pull()).task.values()];
const addedIn = ({ chat }) => chat.fromBot.filter(message => message.text.includes('Added to Inbox'));
const untilClaims = (world, count) => until(async () => (await world.query('select from seen_updates where claimed_until is not null')).length === count);

async function capturingUser(world) {
  const user = await world.signIn();
  await user.edit('settings', user.id, { chatCapture: true });
  await untilClaims(world, 0);
  return user;
}

/** Resolves once a server is waiting for a transcription that never comes. The next one does. */
async function speakInVain({ chat }) {
  assistant.transcript = 'Spoken';
  assistant.intercept = () => assistant.transcriptionRequests.length > 1 ? undefined : new Promise(() => {});
  chat.sendVoice(new Uint8Array([1]), 3);
  await until(() => assistant.transcriptionRequests.length, 60_000);
}

/** Claims lapse by the database's clock, which a test cannot move. */
async function expectTakenOver(world, user) {
  expect(await world.query('update seen_updates set claimed_until = now() where claimed_until is not null returning id')).toHaveLength(1);
  await world.startServer();
  await until(() => addedIn(user).length);
  expect(await tasksOf(user)).toMatchObject([{ title: 'Spoken' }]);
}

describe('by polling', () => {
  const world = useWorld({ env: assistant.env });

  it('adds a voice message whose process was killed while transcribing it', async () => {
    // The other process is on the real clock.
    world.clock.set(new Date());
    const user = await capturingUser(world);
    await world.stopServer();
    const { child, ended } = startProcess(world);
    await speakInVain(user);
    // Once this is answered, the process has polled again.
    user.chat.say('/help');
    await until(() => user.chat.fromBot.at(-1).text.includes('/today'));
    await untilClaims(world, 1);
    child.kill('SIGKILL');
    await ended;
    await expectTakenOver(world, user);
  }, 120_000);

  it('counts from when a message was sent, and sends the reminder that the outage made late', async () => {
    const user = await capturingUser(world);
    await world.stopServer();
    world.clock.set(kyiv('21:00'));
    user.chat.say('Call the bank tomorrow');
    user.chat.say('Take out the pie in 20 minutes');
    world.clock.advance(10.5 * HOUR_MS);
    await world.startServer();
    expect((await until(() => remindersIn(user)[0])).text).toBe('🔔 Take out the pie\nWas due yesterday at 21:20');
    expect((await tasksOf(user)).map(task => task.dueDate).sort()).toEqual(['2027-03-10', '2027-03-11']);
  });

  it('waits for the database, and for a reply to get through, and adds the task once', async () => {
    const user = await capturingUser(world);
    await world.query('alter table seen_updates rename to away');
    user.chat.say('Typed');
    // More than the tries that a faulty update gets.
    await until(() => world.logLines.filter(line => line.includes('A bot update failed')).length > 5);
    let replies = 0;
    world.telegram.intercept = ({ method }) => method === 'sendMessage' && replies++ === 0 ? 'drop' : undefined;
    await world.query('alter table away rename to seen_updates');
    await until(() => addedIn(user).length);
    expect(await tasksOf(user)).toMatchObject([{ title: 'Typed' }]);
  });

  it('says so when it gives up on a message, and goes on to the next', async () => {
    const user = await capturingUser(world);
    await world.query(`alter table tasks add constraint broken check (title <> 'Doomed')`);
    user.chat.say('Doomed');
    user.chat.say('Fine');
    await until(() => addedIn(user).length, 45_000);
    expect(user.chat.fromBot.at(-2).text).toContain('Something went wrong');
  });

  it('lets no second process handle an update, meanwhile or afterwards', async () => {
    const again = () => handleOnce(world.deps, 1, () => expect.unreachable());
    expect(await handleOnce(world.deps, 1, async () => expect(await again()).toBe(false))).toBe(true);
    expect(await again()).toBe(true);
  });
});

describe('by webhook', () => {
  const world = Object.assign(useWorld({ env: { ...assistant.env, PUBLIC_URL: url, TELEGRAM_WEBHOOK_SECRET: 'webhook-secret' } }), { url });

  it('adds a voice message that a shutdown cut off', async () => {
    const user = await capturingUser(world);
    await speakInVain(user);
    await world.stopServer();
    await expectTakenOver(world, user);
  });
});
