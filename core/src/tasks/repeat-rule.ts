import type { Day } from '../model/records';
import { fromDate, toDate, twoDigits } from '../time/days';

export const WEEKDAY_CODES: readonly string[] = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
export const MAX_EVERY = 999;

/** Weekdays count from Monday as 0. `nth` is 1 to 4, or -1 for the last. */
export type Pattern
  = | { unit: 'daily' }
    | { unit: 'weekly'; weekdays: number[] }
    | { unit: 'monthly'; on: number | 'last' | { nth: number; weekday: number } }
    | { unit: 'yearly'; on: { month: number; date: number } | null };

export type Repeat = Pattern & { every: number; fromDone: boolean; until: Day | null };

const isDay = (text: string): boolean => /^\d{4}-\d\d-\d\d$/.test(text) && fromDate(toDate(text)) === text;

function parseMonthly(detail: string): Pattern | null {
  if (detail === 'last')
    return { unit: 'monthly', on: 'last' };
  if (/^(?:[1-9]|[12]\d|3[01])$/.test(detail))
    return { unit: 'monthly', on: Number(detail) };
  const weekday = WEEKDAY_CODES.indexOf(detail.slice(-2));
  const nth = detail.slice(0, -2);
  return weekday >= 0 && /^(?:[1-4]|-1)$/.test(nth) ? { unit: 'monthly', on: { nth: Number(nth), weekday } } : null;
}

function parsePattern(text: string): Pattern | null {
  if (text === 'daily')
    return { unit: 'daily' };
  if (text === 'yearly')
    return { unit: 'yearly', on: null };
  const [, unit, detail = ''] = /^(\w+):(.+)$/.exec(text) ?? [];
  if (unit === 'weekly') {
    const weekdays = detail.split(',').map(code => WEEKDAY_CODES.indexOf(code));
    return weekdays.includes(-1) ? null : { unit, weekdays: [...new Set(weekdays)].sort() };
  }
  if (unit === 'yearly' && isDay(`2000-${detail}`))
    return { unit, on: { month: Number(detail.slice(0, 2)), date: Number(detail.slice(3)) } };
  return unit === 'monthly' ? parseMonthly(detail) : null;
}

/** Reads `weekly:MO,WE;every=2;from=done;until=2027-06-01`, or returns null if the text is no rule. */
export function parseRepeat(rule: string): Repeat | null {
  const [head = '', ...suffixes] = rule.split(';');
  const pattern = parsePattern(head);
  if (!pattern)
    return null;
  const repeat: Repeat = { ...pattern, every: 1, fromDone: false, until: null };
  for (const suffix of suffixes) {
    const value = suffix.slice(suffix.indexOf('=') + 1);
    if (/^every=[1-9]\d*$/.test(suffix) && Number(value) <= MAX_EVERY)
      repeat.every = Number(value);
    else if (suffix === 'from=done')
      repeat.fromDone = true;
    else if (suffix.startsWith('until=') && isDay(value))
      repeat.until = value;
    else
      return null;
  }
  return repeat;
}

function formatPattern(pattern: Pattern): string {
  switch (pattern.unit) {
    case 'daily':
      return 'daily';
    case 'weekly':
      return `weekly:${WEEKDAY_CODES.filter((_, weekday) => pattern.weekdays.includes(weekday)).join(',')}`;
    case 'monthly':
      return `monthly:${typeof pattern.on === 'object' ? `${pattern.on.nth}${WEEKDAY_CODES[pattern.on.weekday]}` : pattern.on}`;
    case 'yearly':
      return pattern.on ? `yearly:${twoDigits(pattern.on.month)}-${twoDigits(pattern.on.date)}` : 'yearly';
  }
}

export function formatRepeat(repeat: Repeat): string {
  return [
    formatPattern(repeat),
    repeat.every > 1 && `every=${repeat.every}`,
    repeat.fromDone && 'from=done',
    repeat.until && `until=${repeat.until}`,
  ].filter(Boolean).join(';');
}
