import type { DateOrder, Day, Time } from '@pora/core/model/records';
import type { Reader } from './draft';
import type { Row } from './table';
import { daySchema } from '@pora/core/model/schemas';
import { dayFrom, twoDigits } from '@pora/core/time/days';
import { isTimeZone } from '@pora/core/time/zone';
import { inTurns } from './bulk';

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)(?!\d)/;
const CLOCK = /^(?:T|,?\s)(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?(?:\s?([ap])m)?(?:\s?(Z|UTC|[+-]\d\d:?\d\d))?$/i;

export type WrittenDate = {
  day: Day;
  time: Time | null;
  /** Read as UTC unless the text has an offset. */
  at: Date;
  hasOffset: boolean;
  /** Day and month could be the other way round, and nothing in the file settles it. */
  guessed: boolean;
};
export type DateReader = (text: string) => WrittenDate | null;

/** The order of day and month, if this date can be read only one way. */
function orderShownBy(text: string): DateOrder | undefined {
  const [, first, separator, second] = YEAR_LAST.exec(text) ?? [];
  if (Number(second) > 12)
    return 'mdy';
  return Number(first) > 12 || separator === '.' ? 'dmy' : undefined;
}

function withClock(day: Day, text: string, guessed: boolean): WrittenDate | null {
  const [clock, hours = '0', minutes = '00', seconds = '00', half, offset] = CLOCK.exec(text) ?? [];
  const hour = half ? Number(hours) % 12 + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const time = `${twoDigits(hour)}:${minutes}`;
  const at = new Date(`${day}T${time}:${seconds}${offset && /\d/.test(offset) ? `${offset.slice(0, 3)}:${offset.slice(-2)}` : 'Z'}`);
  // A year short of Pora's range at each end, so that no change of zone can carry a date out of it.
  const isDay = day > '1901' && day < '2199' && daySchema.safeParse(day).success;
  if ((text && !clock) || !isDay || hour > 23 || Number.isNaN(at.getTime()))
    return null;
  return { day, time: clock ? time : null, at, hasOffset: offset !== undefined, guessed };
}

/** Reads dates in digits, as vendors write them and as spreadsheets save them again. `columns` hold all the file's dates. */
export async function dateReader(rows: Row[], columns: string[], { dateOrder, language }: Reader): Promise<DateReader> {
  const orders = new Set<DateOrder | undefined>();
  await inTurns(rows, row => columns.forEach(column => orders.add(orderShownBy(row(column)))));
  const [shown, contrary] = [...orders].filter(Boolean);
  const fileOrder = contrary ? undefined : shown;
  const userOrder = dateOrder ?? (language === 'en' ? 'mdy' : 'dmy');
  return (text) => {
    const [iso, year, month, date] = YEAR_FIRST.exec(text) ?? [];
    if (iso)
      return withClock(dayFrom({ year: Number(year), month: Number(month), date: Number(date) }), text.slice(iso.length), false);
    const [local, first, , second, lastYear = ''] = YEAR_LAST.exec(text) ?? [];
    if (!local)
      return null;
    const known = orderShownBy(text) ?? fileOrder;
    const [a, b] = [Number(first), Number(second)];
    const parts = (known ?? userOrder) === 'dmy' ? { date: a, month: b } : { month: a, date: b };
    return withClock(dayFrom({ year: Number(lastYear.padStart(4, '20')), ...parts }), text.slice(local.length), !known && a !== b);
  };
}

/** In one case, since a formatter is kept for each spelling of a zone that is ever used. */
export const knownZone = (name: string): string | null => isTimeZone(name) ? name.toLowerCase() : null;
