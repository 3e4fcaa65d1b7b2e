import type { QuickAddOptions } from '../../src/quick-add';
import { describe, expect, it } from 'vitest';
import { parseQuickAdd } from '../../src/quick-add';
import { OPTIONS } from './labelled-lines';

const parse = (text: string, options: Partial<QuickAddOptions> = {}) => parseQuickAdd(text, { ...OPTIONS, ...options });
const matched = (text: string) => parse(text).matches.map(({ kind, start, end }) => [kind, text.slice(start, end)]);

describe('matches', () => {
  it('cover each recognised part with its preposition', () => {
    expect(matched('Remind me to 🏃 run every Friday at 7am until 1 June #gym #Я !2.')).toEqual([
      ['filler', 'Remind me to'],
      ['repeat', 'every Friday'],
      ['deadline', 'at 7am'],
      ['repeat', 'until 1 June'],
      ['tag', '#gym'],
      ['tag', '#Я'],
      ['priority', '!2'],
      ['filler', '.'],
    ]);
  });

  it.each([
    ['deadline', { title: 'Swim at 7am', dueDate: '2027-03-12', dueTime: null, repeatRule: 'weekly:FR' }],
    ['repeat', { title: 'Swim every Friday', dueDate: '2027-03-11', dueTime: '07:00', repeatRule: null }],
    ['tag', { title: 'Swim #gym', tags: [], priority: 1 }],
    ['priority', { title: 'Swim !1', tags: ['gym'], priority: 0 }],
  ])('of a %s go back to the title when made literal', (kind, expected) => {
    const text = 'Swim every Friday at 7am #gym !1';
    expect(parse(text, { literal: parse(text).matches.filter(match => match.kind === kind) })).toMatchObject(expected);
  });
});

it.each([
  [{ language: 'en' }, '2027-04-05'],
  [{ language: 'uk' }, '2027-05-04'],
  [{ language: 'en', dateOrder: 'dmy' }, '2027-05-04'],
  [{ language: 'ru', dateOrder: 'mdy' }, '2027-04-05'],
] as const)('reads 4/5 with %o as %s', (options, dueDate) => {
  expect(parse('Dentist 4/5', options).dueDate).toBe(dueDate);
});

it.each([
  ['across a clock change', '2027-03-28T02:30+02:00', 'in 1 hour', '2027-03-28', '04:30'],
  ['on a Sunday', '2027-03-14T10:00+02:00', 'next Monday', '2027-03-15', null],
  ['on a Sunday', '2027-03-14T10:00+02:00', 'this weekend', '2027-03-14', null],
  ['on a Saturday', '2027-03-13T10:00+02:00', 'end of the week', '2027-03-13', null],
  ['on the 31st', '2027-01-31T10:00+02:00', 'in a month', '2027-02-28', null],
  ['in February', '2027-02-10T10:00+02:00', 'on the 30th', '2027-03-30', null],
  ['on the last night of a year', '2027-12-31T23:50+02:00', 'in 20 min', '2028-01-01', '00:10'],
  ['in its own minute', '2027-03-10T14:00:30+02:00', '14:00', '2027-03-11', '14:00'],
])('%s (%s) reads "%s"', (...[, now, text, dueDate, dueTime]) => {
  expect(parse(text, { now: new Date(now) })).toMatchObject({ title: '', dueDate, dueTime });
});

it('takes today from the user\'s zone', () => {
  const now = new Date('2027-03-10T23:30Z');
  expect(['Europe/Kyiv', 'America/Chicago'].map(timeZone => parse('today', { now, timeZone }).dueDate)).toEqual(['2027-03-11', '2027-03-10']);
});

it('reports a tag that is too long, for the form to refuse', () => {
  expect(parse(`Read #${'a'.repeat(40)}`)).toMatchObject({ title: 'Read', tags: ['a'.repeat(40)] });
});

describe('a day and time that are already chosen', () => {
  it.each([
    ['Market', '2027-03-13', '12:00', null],
    ['Market 11:00', '2027-03-13', '11:00', null],
    ['Market on Friday', '2027-03-12', '12:00', null],
    ['Yoga every week', '2027-03-13', '12:00', 'weekly:SA'],
    ['Piano every Thursday 18:00', '2027-03-18', '18:00', 'weekly:TH'],
  ])('yield only to what "%s" names', (text, ...[dueDate, dueTime, repeatRule]) => {
    expect(parse(text, { given: { dueDate: '2027-03-13', dueTime: '12:00' } })).toMatchObject({ dueDate, dueTime, repeatRule });
  });

  it('do not hold a time that has passed to today', () => {
    expect(parse('Call 9am', { given: { dueDate: '2027-03-10', dueTime: null } }).dueDate).toBe('2027-03-11');
  });
});
