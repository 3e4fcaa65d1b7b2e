import type { Day } from '../model/records';
import type { Pattern, Repeat } from './repeat-rule';
import { LIMITS } from '../model/limits';
import { dayFrom, daysBetween, monthLength, monthStart, partsOf, plusDays, plusMonths, weekdayOf, weekStart } from '../time/days';

type Period = {
  startOf: (day: Day) => Day;
  plus: (day: Day, count: number) => Day;
  longestDays: number;
};

const PERIODS: Record<Pattern['unit'], Period> = {
  daily: { startOf: day => day, plus: plusDays, longestDays: 1 },
  weekly: { startOf: weekStart, plus: (day, count) => plusDays(day, 7 * count), longestDays: 7 },
  monthly: { startOf: monthStart, plus: plusMonths, longestDays: 31 },
  yearly: { startOf: day => `${day.slice(0, 4)}-01-01`, plus: (day, count) => plusMonths(day, 12 * count), longestDays: 366 },
};

function dayOfMonth(first: Day, on: Extract<Pattern, { unit: 'monthly' }>['on']): Day {
  const length = monthLength(first);
  if (typeof on !== 'object')
    return plusDays(first, (on === 'last' ? length : Math.min(on, length)) - 1);
  const firstMatch = (on.weekday - weekdayOf(first) + 7) % 7;
  const weeks = on.nth === -1 ? Math.floor((length - 1 - firstMatch) / 7) : on.nth - 1;
  return plusDays(first, firstMatch + 7 * weeks);
}

/** The pattern's days, in order, in the period that begins on `start`. */
function daysInPeriod(pattern: Pattern, start: Day, anchor: Day): Day[] {
  switch (pattern.unit) {
    case 'daily':
      return [start];
    case 'weekly':
      return pattern.weekdays.map(weekday => plusDays(start, weekday)).sort();
    case 'monthly':
      return [dayOfMonth(start, pattern.on)];
    case 'yearly': {
      const { month, date } = pattern.on ?? partsOf(anchor);
      return [dayOfMonth(dayFrom({ ...partsOf(start), month }), date)];
    }
  }
}

/** The first day of the series on or after `earliest`, counting periods from the one that holds `anchor`. */
function firstFrom(repeat: Pattern & { every: number }, anchor: Day, earliest: Day): Day {
  const period = PERIODS[repeat.unit];
  const origin = period.startOf(anchor);
  const surelyPast = Math.floor(daysBetween(origin, earliest) / (period.longestDays * repeat.every));
  for (let step = Math.max(0, surelyPast); ; step++) {
    const found = daysInPeriod(repeat, period.plus(origin, step * repeat.every), anchor).find(day => day >= earliest);
    if (found)
      return found;
  }
}

/** Where a series that has no date yet begins: its first day on or after `earliest`. */
export function firstOccurrence(pattern: Pattern, earliest: Day): Day {
  return firstFrom({ ...pattern, every: 1 }, earliest, earliest);
}

function afterCompletion(repeat: Repeat, today: Day): Day {
  const keepsItsDays = repeat.unit === 'weekly' && repeat.weekdays.length > 1;
  return keepsItsDays ? firstFrom(repeat, today, plusDays(today, 1)) : PERIODS[repeat.unit].plus(today, repeat.every);
}

/** The day of the instance that follows one due on `due` and finished `today`; null once the series has ended. */
export function nextOccurrence(repeat: Repeat, due: Day, today: Day): Day | null {
  const dayAfter = plusDays(due, 1);
  const next = repeat.fromDone ? afterCompletion(repeat, today) : firstFrom(repeat, due, today > dayAfter ? today : dayAfter);
  return (repeat.until !== null && next > repeat.until) || partsOf(next).year > LIMITS.lastYear ? null : next;
}

/** A bare `yearly` takes its day from the deadline, which would lose 29 February in the first common year. */
export function anchored(repeat: Repeat, due: Day): Repeat {
  return repeat.unit === 'yearly' && repeat.on === null && due.endsWith('-02-29')
    ? { ...repeat, on: { month: 2, date: 29 } }
    : repeat;
}

/** The next `count` days of the series after `due`, if each instance is finished on its day. */
export function upcomingOccurrences(repeat: Repeat, { due, today }: { due: Day; today: Day }, count: number): Day[] {
  const series = anchored(repeat, due);
  const days: Day[] = [];
  let next = nextOccurrence(series, due, today > due ? today : due);
  while (next !== null && days.length < count) {
    days.push(next);
    next = nextOccurrence(series, next, next);
  }
  return days;
}
