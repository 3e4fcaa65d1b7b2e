import type { Day } from '../../model/records';
import type { MonthDay } from '../../tasks/repeat-choices';
import type { Pattern } from '../../tasks/repeat-rule';
import type { NamedDay } from './facts';
import type { Reader } from './reader';
import { firstOccurrence } from '../../tasks/repeat-dates';
import { dayFrom, monthStart, partsOf, plusMonths, twoDigits } from '../../time/days';
import { isSign } from '../tokens';
import { cardinal, ordinal, within } from './numbers';

/** A month, and how many months on to look if the day has passed in it: 12 for "May", 0 for "May 2027". */
export type Month = { first: Day; step: 0 | 1 | 12 };

/** Leap years can be eight years apart. */
const MOST_STEPS = 8;
const SHORTEST_MONTH = 28;

export const anyMonth = (reader: Reader): Month => ({ first: monthStart(reader.setting.today), step: 1 });

export function monthOfYear(reader: Reader, month: number, year?: number): Month {
  return { first: dayFrom({ year: year ?? partsOf(reader.setting.today).year, month, date: 1 }), step: year ? 0 : 12 };
}

function spelledYear(reader: Reader): number | undefined {
  const years = ordinal(reader, 'ordinal') ?? cardinal(reader);
  return within(years, 20, 99) ? 2000 + years : undefined;
}

/** ", 2027", "2027 року", "next year", the end of "21-Apr-27", but not the price in "15 марта 2000 грн". */
export function yearAfterDate(reader: Reader): number | undefined {
  return reader.attempt(() => {
    reader.gluedSign(',-/');
    const isShort = isSign(reader.peek(-1), '-/') && isSign(reader.peek(-3), '-/') && reader.follows('month', 2) && reader.peek()?.key.length === 2;
    const year = isShort || reader.take('century') ? spelledYear(reader) : Number(reader.digits(/^\d{4}$/)?.[0]);
    return within(year, 1900, 2199) && (reader.take('yearWord') !== undefined || !reader.sees('measure')) && year;
  }) ?? reader.attempt(() => {
    reader.take('of');
    const which = reader.value('which');
    return which && reader.takeValue('unit', 'year') && partsOf(reader.setting.today).year + Number(which === 'next');
  });
}

export function namedMonth(reader: Reader): Month | undefined {
  const month = reader.value('month');
  return month ? monthOfYear(reader, month, yearAfterDate(reader)) : undefined;
}

/** "Next month", "this month", "the month". */
export function relativeMonth(reader: Reader): Month | undefined {
  reader.take('article');
  const which = reader.value('which');
  if (!reader.takeValue('unit', 'month'))
    return undefined;
  return which ? { first: plusMonths(monthStart(reader.setting.today), Number(which !== 'this')), step: 0 } : anyMonth(reader);
}

/** The next such day, today included, or nothing if the month has no such day. */
export function dayIn(reader: Reader, { first, step }: Month, on: MonthDay): NamedDay | undefined {
  const monthly: Pattern = { unit: 'monthly', on };
  for (let steps = 0; steps <= (step && MOST_STEPS); steps++) {
    const start = steps > 0 ? plusMonths(first, steps * step) : first;
    const day = typeof on === 'number' && on <= SHORTEST_MONTH ? start.slice(0, 8) + twoDigits(on) : firstOccurrence(monthly, start);
    const { month, date } = partsOf(day);
    if ((step > 0 && day < reader.setting.today) || (typeof on === 'number' && date !== on))
      continue;
    return { day, pattern: step === 1 ? monthly : step === 12 ? { unit: 'yearly', on: { month, date } } : undefined };
  }
  return undefined;
}
