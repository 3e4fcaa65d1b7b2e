import type { Day } from '@pora/core/model/records';
import type { Repeat } from '@pora/core/tasks/repeat-rule';
import { nextOccurrence, upcomingOccurrences } from '@pora/core/tasks/repeat-dates';
import { formatRepeat, MAX_EVERY, parseRepeat, WEEKDAY_CODES } from '@pora/core/tasks/repeat-rule';
import { daysBetween, partsOf, plusDays, twoDigits, weekdayOf } from '@pora/core/time/days';

/** The deadline's day for the user, and in the zone that the rule was written in. */
type RuleDays = { due: Day; original: Day };
/** Gives a part of the rule and crosses it off. A rule with a part left over says more than Pora can hold. */
type Take = (name: string) => string | undefined;

function weekly(codes: string | undefined, { due, original }: RuleDays): string | null {
  const weekdays = codes?.split(',').map(code => WEEKDAY_CODES.indexOf(code)) ?? [weekdayOf(original)];
  const shift = 7 + daysBetween(original, due);
  return weekdays.includes(-1) ? null : `weekly:${weekdays.map(weekday => WEEKDAY_CODES[(weekday + shift) % 7]).join(',')}`;
}

function monthly(take: Take, { due, original }: RuleDays): string | null {
  const weekday = take('BYDAY');
  if (weekday)
    return due === original ? `monthly:${take('BYSETPOS') ?? ''}${weekday}`.replace('+', '') : null;
  const date = Number(take('BYMONTHDAY') ?? partsOf(original).date);
  // Counting the last day as 0 lets a change of zone carry it over to the first, and back.
  const shifted = (date === -1 ? 0 : date) + daysBetween(original, due);
  return `monthly:${shifted === 0 ? 'last' : shifted}`;
}

function yearly(take: Take, { due, original }: RuleDays): string | null {
  const { month, date } = partsOf(original);
  const named = [take('BYMONTH') ?? month, take('BYMONTHDAY') ?? date].map(Number).map(twoDigits).join('-');
  if (named === original.slice(5))
    return 'yearly';
  return due === original ? `yearly:${named}` : null;
}

function patternOf(take: Take, every: string, days: RuleDays): string | null {
  switch (take('FREQ')) {
    case 'DAILY': {
      const only = take('BYDAY') ?? take('TT_SKIP')?.replace('WEEKEND', 'MO,TU,WE,TH,FR');
      return only === undefined ? 'daily' : every === '1' ? weekly(only, days) : null;
    }
    case 'WEEKLY':
      return weekly(take('BYDAY'), days);
    case 'MONTHLY':
      return monthly(take, days);
    case 'YEARLY':
      return yearly(take, days);
    default:
      return null;
  }
}

/** The day of the last of `count` occurrences, the first of which is `due`. */
function lastOf(repeat: Repeat, due: Day, count: number): Day | null {
  const perPeriod = repeat.unit === 'weekly' ? repeat.weekdays.length : 1;
  const periods = Math.floor((count - 1) / perPeriod) * repeat.every;
  if (!Number.isInteger(count) || count < 1 || periods > MAX_EVERY)
    return null;
  if (repeat.unit === 'weekly')
    return plusDays(upcomingOccurrences(repeat, { due, today: due }, (count - 1) % perPeriod).at(-1) ?? due, 7 * periods);
  return periods === 0 ? due : nextOccurrence({ ...repeat, every: periods }, due, due);
}

/** An iCalendar RRULE as one of Pora's repeat rules, or null if there is none that means the same. */
export function repeatFromRrule(rrule: string, days: RuleDays): string | null {
  const parts = new Map(rrule.toUpperCase().replace(/^RRULE:/, '').split(';').filter(Boolean).map(part => [part.split('=')[0], part.slice(part.indexOf('=') + 1)]));
  const take: Take = (name) => {
    const value = parts.get(name);
    parts.delete(name);
    return value;
  };
  const [every = '1', count, until, weekStart = 'MO'] = ['INTERVAL', 'COUNT', 'UNTIL', 'WKST'].map(take);
  const end = until === undefined ? '' : `;until=${until.replace(/^(\d{4})(\d\d)(\d\d)(?:T\d{6}Z?)?$/, '$1-$2-$3')}`;
  const repeat = parseRepeat(`${patternOf(take, every, days) ?? ''};every=${every}${end}`);
  if (!repeat || parts.size > 0)
    return null;
  // Pora's weeks begin on Monday, which matters once weeks are skipped and the rule's days lie either side of its start.
  const isEarly = (weekday: number): boolean => weekday < (WEEKDAY_CODES.indexOf(weekStart) + 7 + daysBetween(days.original, days.due)) % 7;
  if (repeat.unit === 'weekly' && repeat.every > 1 && new Set(repeat.weekdays.map(isEarly)).size > 1)
    return null;
  if (count === undefined)
    return formatRepeat(repeat);
  const last = lastOf(repeat, days.due, Number(count));
  return last && formatRepeat({ ...repeat, until: last });
}
