import { BLOCK_MINUTES, layOutDay, slotAt } from '@pora/core/calendar/day-layout';
import { reorder } from '@pora/core/lists/reorder';
import { bySortIndex } from '@pora/core/tasks/order';
import { timeFrom } from '@pora/core/time/days';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const SEEDED = { seed: 2027, numRuns: 500 };
const rows = indexes => indexes.map((sortIndex, id) => ({ entity: 'task', id: String(id), sortIndex })).sort(bySortIndex);

it('puts a moved row exactly where it was dropped, however crowded the indexes', () => {
  fc.assert(fc.property(fc.array(fc.constantFrom(0, 1, 2, 300, 5000), { minLength: 1 }), fc.nat(), fc.nat(), (indexes, from, to) => {
    const siblings = rows(indexes);
    const [moved, gap] = [siblings[from % siblings.length], to % (siblings.length + 1)];
    const edits = reorder(moved, siblings, gap);
    const after = siblings.map(row => ({ ...row, ...edits.find(edit => edit.id === row.id)?.fields })).sort(bySortIndex);
    const others = part => part.filter(row => row !== moved);
    expect(after.map(row => row.id)).toEqual([...others(siblings.slice(0, gap)), moved, ...others(siblings.slice(gap))].map(row => row.id));
  }), SEEDED);
});

it('writes one record while there is room, and none for a drop in place', () => {
  const siblings = rows([0, 1024, 2048, 3072]);
  expect([0, 1, 2, 3, 4].map(gap => reorder(siblings[1], siblings, gap).length)).toEqual([1, 0, 0, 1, 1]);
});

it('lays a day out with no block over another and every task shown or counted', () => {
  fc.assert(fc.property(fc.array(fc.integer({ min: 480, max: 840 }), { maxLength: 25, size: 'max' }), (starts) => {
    const blocks = layOutDay(starts.map((minutes, id) => ({ id, dueTime: timeFrom(minutes) })), 3);
    expect(blocks.reduce((sum, block) => sum + (block.hidden || 1), 0)).toBe(starts.length);
    for (const block of blocks) {
      const beside = blocks.filter(other => other !== block && Math.abs(other.minutes - block.minutes) < BLOCK_MINUTES);
      expect(beside.filter(other => other.lane === block.lane || other.lanes !== block.lanes)).toEqual([]);
    }
  }), SEEDED);
});

it('snaps a drop to a quarter of an hour within the day', () => {
  expect([slotAt(607, null), slotAt(608, null), slotAt(-40, null), slotAt(1500, null), slotAt(612, '10:10')]).toEqual(['10:00', '10:15', '00:00', '23:45', '10:10']);
});
