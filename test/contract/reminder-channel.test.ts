import { describe, expect, it } from 'vitest';
import { createLiveChannel, reminderId } from '../../mobile/src/lib/reminder-channel';
import { useWorld } from '../../server/test/use-world';
import { MemoryChannel } from '../support/memory-channel';
import { until } from '../support/until';
import { START } from '../support/world';

const world = useWorld();
const at = time => new Date(`2027-03-10T${time}:00+02:00`);

// Each gives a channel for one task that is due at 18:00. It is 14:00.
const CHANNELS = {
  async live() {
    const user = await world.signIn();
    const { id: taskId } = await user.add('task', { title: 'Dinner', dueDate: '2027-03-10', dueTime: '18:00', reminderOffsets: [] });
    let sent;
    const channel = createLiveChannel({
      planner: () => user.planner,
      commit: edits => sent = user.commit(edits),
      status: async () => (await user.call('GET /bot/status')).body,
    });
    return {
      channel,
      taskId,
      settled: () => sent,
      moveClockTo: time => world.clock.set(time),
      fired: () => user.chat.fromBot.filter(message => message.text.includes('Dinner')).length,
      block: () => user.chat.setBlocked(true),
    };
  },
  async memory() {
    const channel = new MemoryChannel(new Date(START), () => at('18:00'));
    return {
      channel,
      taskId: 'dinner',
      settled: async () => {},
      moveClockTo: time => channel.moveClockTo(time),
      fired: () => channel.fired.length,
      block: () => channel.active = false,
    };
  },
};

describe.each(Object.entries(CHANNELS))('the %s channel', (_, open) => {
  it('fires each scheduled reminder once, and none that was cancelled or already past', async () => {
    const { channel, taskId, settled, moveClockTo, fired } = await open();
    for (const offsetMin of [300, 120, 60, 60, 0]) {
      channel.schedule({ taskId, offsetMin });
      await settled();
    }
    channel.cancel(reminderId({ taskId, offsetMin: 120 }));
    await settled();

    moveClockTo(at('17:00'));
    expect(await until(fired)).toBe(1);
    moveClockTo(at('18:00'));
    await until(() => fired() > 1);
    expect(fired()).toBe(2);
  });

  it('reports whether the bot can reach the user', async () => {
    const { channel, block } = await open();
    expect(await channel.status()).toEqual({ active: true, botUrl: expect.stringMatching(/^http/) });
    block();
    await expect.poll(async () => (await channel.status()).active, { timeout: 15_000 }).toBe(false);
  });
});
