import fc from 'fast-check';
import { expect, it } from 'vitest';
import { unstoredPart } from '../src/sync/device-storage';
import { mergeChange } from '../src/sync/merge';
import { StampClock } from '../src/sync/stamp-clock';

const at = second => `2027-03-10T12:00:0${second}.000Z`;
const change = (second, fields) => ({ entity: 'task', id: 'task', updatedAt: at(second), fields });
const mergeAll = (changes, start) => changes.reduce((merged, each) => mergeChange(merged, each, 'user'), start);

it('gives the same record in whatever order changes arrive, ties included, and does nothing when they come again', () => {
  const fields = fc.constantFrom(
    { title: 'A' },
    { title: 'B', priority: 1 },
    { priority: 2, reminderOffsets: [5, 5, 0] },
    { status: 'done', completedAt: at(1) },
    { status: 'done', completedAt: at(2) },
    { status: 'todo', completedAt: null },
    { dueDate: '2027-03-11', dueTime: '09:00' },
    { dueDate: '2027-03-12', dueTime: null },
    { dueDate: null, dueTime: null, repeatRule: null },
    { deletedAt: at(1), removal: 'trash' },
    { deletedAt: null },
  );
  const changes = fc.array(fc.tuple(fc.integer({ min: 1, max: 3 }), fields).map(([second, each]) => change(second, each)));
  const twoOrders = changes.chain(list => fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })));
  const start = mergeAll([change(0, { title: 'First' })]);
  fc.assert(fc.property(twoOrders, ([one, other]) => {
    const merged = mergeAll(one, start);
    expect(mergeAll(other, start)).toEqual(merged);
    expect(mergeAll(other, merged)).toBe(merged);
  }), { seed: 11, numRuns: 1000 });
});

it('leaves a right clock alone when a reply is slow, and corrects a wrong one', () => {
  const clock = new StampClock(() => Date.parse(at(8)), 0);
  clock.correct(at(1), Date.parse(at(0)));
  expect(clock.offset).toBe(0);
  clock.correct(at(2), Date.parse(at(8)));
  expect(clock.now().toISOString()).toBe(at(2));
});

it('stores nothing older than what another tab has stored, and never moves the cursor over a gap', () => {
  const page = { from: 10, cursor: 12, records: [{ version: 11 }, { version: 12 }] };
  expect(unstoredPart(page, 11)).toEqual({ cursor: 12, records: [{ version: 12 }] });
  expect(unstoredPart(page, 20)).toEqual({ cursor: 20, records: [] });
  expect(unstoredPart(page, 5).cursor).toBe(5);
});
