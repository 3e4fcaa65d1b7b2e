import type { Lead } from '../lexicon/senses';
import type { Finding, FoundDay } from './facts';
import type { Reader } from './reader';
import { firstOccurrence } from '../../tasks/repeat-dates';
import { monthStart, plusMonths, weekdayOf } from '../../time/days';
import { besideRepeat, calendarDate } from './calendar-dates';
import { fillsCycle, isWeekday, LIKELY, NEVER, repeats, SURE } from './facts';
import { dayIn, namedMonth } from './months';
import { DASHES } from './reader';
import { relativeDay } from './relative-days';

const LEADS = ['until', 'by', 'on', 'from', 'for'] as const;

function oneDay(reader: Reader, lead?: Lead): FoundDay | undefined {
  return reader.peek()?.cuesAhead ? reader.best([calendarDate, relativeDay], lead) : undefined;
}

/** "Next month on the 20th", "наступного року 5 травня". */
function withinPeriod({ day, period }: FoundDay, { pattern, certainty }: FoundDay): FoundDay | undefined {
  const start = period === 'month' ? monthStart(day) : `${day.slice(0, 4)}-01-01`;
  return pattern?.unit === `${period}ly` ? { day: firstOccurrence(pattern, start), certainty } : undefined;
}

/** One day said in two ways: "Fri, 12 Mar", "Monday the 15th", "завтра, 11 березня", "15 марта (пн)". */
function restated(reader: Reader, first: FoundDay): FoundDay | undefined {
  if (!reader.peek()?.cuesAhead)
    return undefined;
  const inBrackets = reader.sign('(');
  reader.sign(',');
  const lead = reader.take('on')?.sense;
  const couldBeTime = /^\d\d?\.\d\d$/.test(reader.peek()?.key ?? '');
  const second = oneDay(reader, lead);
  if (!second || first.period === 'week' || second.period || (inBrackets && !reader.sign(')')))
    return undefined;
  if (first.period)
    return withinPeriod(first, second);
  if (isWeekday(first) === isWeekday(second))
    return first.day === second.day ? { day: first.day, certainty: SURE } : undefined;
  const [weekday, date] = isWeekday(first) ? [first, second] : [second, first];
  const hasMonth = date.pattern?.unit !== 'monthly';
  // "У п’ятницю 2-ге завдання".
  if (date.certainty !== SURE && date.day !== weekday.day && !reader.atBoundary())
    return undefined;
  const day = [date.day, ...hasMonth ? [] : [plusMonths(date.day, 1)]].find(each => weekdayOf(each) === weekdayOf(weekday.day));
  if (day)
    return { day, certainty: SURE };
  if (date === first || couldBeTime || reader.follows('nearDay'))
    return undefined;
  // A full date outweighs a wrong weekday. "Friday the 13th" with no such day ahead is a film.
  return hasMonth ? date : { ...date, certainty: NEVER };
}

/** "From 15 March to 20 March". The deadline is the first day. */
function rangeEnd(reader: Reader, first: FoundDay): boolean {
  const last = (reader.sign(DASHES) || reader.take('through')) && oneDay(reader, 'by');
  return last ? last.certainty >= LIKELY && (last.day > first.day || isWeekday(last)) && !besideRepeat(reader) : false;
}

/** Reads the rest of a range. The date that began at `start` may already have held it, as "13 to 15 July" does. */
function takeRange(reader: Reader, first: FoundDay, { start, lead }: { start: number; lead?: Lead }): boolean {
  const canGoOn = lead === 'from' || !reader.sees('through') || (!reader.sees('by', 'until') && !isWeekday(first) && !reader.follows('nearDay'));
  return (canGoOn && reader.attempt(() => rangeEnd(reader, first))) || (lead === 'from' && reader.follows('through', reader.at - start));
}

/** A repeat can start or end with a bare month: "until June". */
function wholeMonth(reader: Reader): FoundDay | undefined {
  reader.take('of');
  const month = repeats(reader.known) ? namedMonth(reader) : undefined;
  const first = month && dayIn(reader, month, 1);
  return first && { ...first, certainty: LIKELY };
}

function dayAfter(reader: Reader, lead?: Lead): Finding | undefined {
  const preposition = lead && reader.take(lead);
  if (lead && !preposition)
    return undefined;
  if (lead === 'by')
    reader.take('on');
  const start = reader.at;
  const first = oneDay(reader, lead) ?? (lead === 'until' || lead === 'from' ? wholeMonth(reader) : undefined);
  if (!first)
    return undefined;
  const { day, pattern, certainty, period } = reader.attempt(() => restated(reader, first)) ?? first;
  const named = { day, pattern };
  const isRange = !repeats(reader.known) && takeRange(reader, first, { start, lead });
  // "Notes from Monday" and "from Monday to Friday" name no deadline.
  if (preposition?.doubtful && !(isRange && !isWeekday(first)) && !besideRepeat(reader))
    return undefined;
  if (isRange && reader.follows('moving', reader.at - start + 5) && reader.follows('through', reader.at - start))
    return { facts: {}, certainty: NEVER, lead };
  reader.take('exactly', () => !reader.sees('at') || lead === 'by');
  if (lead !== 'from' && fillsCycle(reader.known, named))
    return { facts: { pattern }, certainty, lead };
  return { facts: lead === 'until' ? { end: named } : period === 'week' ? { week: named } : { day: named }, certainty, lead };
}

const AFTER_EACH_LEAD = [...LEADS.map(lead => (reader: Reader) => dayAfter(reader, lead)), dayAfter];

export function day(reader: Reader): Finding | undefined {
  return reader.best(AFTER_EACH_LEAD);
}
