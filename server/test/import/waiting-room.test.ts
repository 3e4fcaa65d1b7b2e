import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { MEGABYTE } from '../../src/services/import/refusal';
import { WaitingRoom } from '../../src/services/import/waiting-room';

it('leaves room for others when one user sends the largest files, and has room again once one leaves', () => {
  const room = new WaitingRoom();
  const [first, again, second, third] = ['a', 'a', 'b', 'c'].map(userId => room.enter(userId));
  const hold = place => () => room.hold(place, 256 * MEGABYTE);
  expect(hold(first)).not.toThrow();
  expect(hold(again)).toThrow('busy');
  room.leave(again);
  expect(hold(second)).not.toThrow();
  expect(hold(third)).toThrow('busy');
  room.leave(first);
  expect(hold(third)).not.toThrow();
});

it('runs one import at a time, taking users in turn, and goes on after a failure', async () => {
  const room = new WaitingRoom();
  const events = [];
  await Promise.allSettled(['a1', 'a2', 'a3', 'b1'].map(name => room.inTurn(room.enter(name[0]), async () => {
    events.push(name);
    await setImmediate();
    events.push('end');
    throw new Error('Refused');
  })));
  expect(events.join(' ')).toBe('a1 end b1 end a2 end a3 end');
});
