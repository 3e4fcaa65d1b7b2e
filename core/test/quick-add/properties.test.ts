import type { QuickAddOptions } from '../../src/quick-add';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DATE_ORDERS, LANGUAGES } from '../../src/model/records';
import { daySchema } from '../../src/model/schemas';
import { parseQuickAdd } from '../../src/quick-add';
import { parseRepeat } from '../../src/tasks/repeat-rule';
import { LINES, OPTIONS } from './labelled-lines';

const RUNS = { seed: 2027, numRuns: 3000 };

// Runs of words cut from real lines reach much deeper into the grammar than random text does.
const fragment = fc.tuple(fc.constantFrom(...LINES), fc.nat(8), fc.integer({ min: 1, max: 5 }))
  .map(([{ text }, from, length]) => text.split(' ').slice(from, from + length).join(' '));
const part = fc.oneof(
  { weight: 8, arbitrary: fragment },
  { weight: 2, arbitrary: fc.stringMatching(/^\d{1,4}(?:[.:/-]\d{1,4}){0,2}$/) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
  { weight: 1, arbitrary: fc.string({ maxLength: 4 }) },
);
const line = fc.array(fc.tuple(part, fc.constantFrom(' ', ' ', ' ', ' ', ', ', '', '\n', '. ', '-')), { maxLength: 8 })
  .map(parts => parts.flat().join(''));
const options: fc.Arbitrary<QuickAddOptions> = fc.record({
  now: fc.date({ min: new Date('2020-01-01'), max: new Date('2199-12-31'), noInvalidDate: true }),
  timeZone: fc.constantFrom('Europe/Kyiv', 'America/Chicago', 'Pacific/Kiritimati'),
  language: fc.constantFrom(...LANGUAGES),
  dateOrder: fc.constantFrom(...DATE_ORDERS, null),
});

const squeezed = (text: string) => text.replace(/\s/g, '');

it('drops nothing from the title that it does not report', () => {
  fc.assert(fc.property(line, options, (text, given) => {
    const { title, matches } = parseQuickAdd(text, given);
    let [kept, at] = ['', 0];
    for (const { start, end } of matches) {
      expect(at <= start && start < end && end <= text.length).toBe(true);
      [kept, at] = [kept + text.slice(at, start), end];
    }
    expect(squeezed(title)).toBe(squeezed(kept + text.slice(at)));
  }), RUNS);
});

it('gives only what the server accepts, and a match for each thing it gives', () => {
  fc.assert(fc.property(line, options, (text, given) => {
    const { dueDate, dueTime, repeatRule, tags, priority, matches } = parseQuickAdd(text, given);
    const has = (...kinds: string[]) => matches.some(match => kinds.includes(match.kind));
    expect(dueDate === null ? dueTime ?? repeatRule : daySchema.safeParse(dueDate).error ?? null).toBeNull();
    expect(dueTime ?? '00:00').toMatch(/^(?:[01]\d|2[0-3]):[0-5]\d$/);
    expect(parseRepeat(repeatRule ?? 'daily')).not.toBeNull();
    expect(tags.filter(tag => !/^\S+$/.test(tag))).toEqual([]);
    expect([has('deadline', 'repeat'), has('repeat'), has('tag'), has('priority')])
      .toEqual([dueDate !== null, repeatRule !== null, tags.length > 0, priority > 0]);
  }), RUNS);
});

it('recognises nothing in a match that is made literal', () => {
  fc.assert(fc.property(line, (text) => {
    for (const removed of parseQuickAdd(text, OPTIONS).matches) {
      const { matches } = parseQuickAdd(text, { ...OPTIONS, literal: [removed] });
      expect(matches.filter(match => match.start < removed.end && removed.start < match.end)).toEqual([]);
    }
  }), RUNS);
});
