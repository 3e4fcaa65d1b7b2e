import type { MonthDay } from '../../tasks/repeat-choices';
import type { Lead } from '../lexicon/senses';
import type { Certainty, FoundDay } from './facts';
import type { Month } from './months';
import type { Reader } from './reader';
import { plusDays, weekdayOf } from '../../time/days';
import { GENITIVE, NOT_GENITIVE } from '../lexicon';
import { CUE } from '../lexicon/cues';
import { isNumeral } from '../tokens';
import { isFirm, LIKELY, NEVER, repeats, SURE, WEAK } from './facts';
import { anyMonth, dayIn, monthOfYear, namedMonth, relativeMonth, yearAfterDate } from './months';
import { cardinal, ordinal, within } from './numbers';
import { numericDate, numericRange } from './numeric-dates';
import { DASHES } from './reader';

const EDGES = { start: 1, middle: 15, end: 'last' } as const;

/** Whether a repeat stands just before or after, as in "the first Monday of every month". */
export function besideRepeat(reader: Reader): boolean {
  return repeats(reader.known) || reader.ahead(() => {
    reader.take('of');
    return reader.sees('every', 'once', 'frequency');
  });
}

function dateNumber(reader: Reader): number | undefined {
  const date = ordinal(reader, 'dateOrdinal') ?? cardinal(reader);
  return within(date, 1, 31) ? date : undefined;
}

/** The "-17" of "15-17 March". The deadline is the first day. Unless `isDate`, spaces part them: "room 5 - 12 March". */
function skipRangeEnd(reader: Reader, first: number, isDate: boolean): void {
  reader.attempt(() => {
    const isGlued = reader.gluedSign(DASHES);
    if (!isGlued && !(isDate && (reader.sign(DASHES) || reader.take('through'))))
      return false;
    reader.take('article');
    return within(dateNumber(reader), first + 1, 31) && !reader.sees('meridiem')
      && (isGlued || reader.sees('month', 'of', 'dateWord') || (reader.atBoundary() && !reader.sees('part')));
  });
}

/** "May" and "march" in lower case are often verbs. */
function certaintyOfMonth(reader: Reader, lead?: Lead): Certainty {
  const token = reader.peek();
  const isDoubtful = token?.text === token?.key && token?.entries.some(entry => entry.sense === 'month' && entry.doubtful);
  return isDoubtful && !isFirm(lead) ? LIKELY : SURE;
}

/** A day that does not exist, such as 30 February, stays in the title whole. */
function found(reader: Reader, { month, on }: { month: Month; on: MonthDay }, certainty: Certainty): FoundDay {
  const day = dayIn(reader, month, on);
  return day ? { day: day.day, pattern: day.pattern, certainty } : { day: month.first, certainty: NEVER };
}

/** "March 15", "Mar. 15th, 2027", "March the twelfth". */
function monthThenDate(reader: Reader, lead?: Lead): FoundDay | undefined {
  const certainty = reader.sees('leadingMonth') && certaintyOfMonth(reader, lead);
  const month = reader.value('leadingMonth');
  if (!month || !certainty)
    return undefined;
  reader.gluedSign('-/');
  reader.take('article');
  const isSpelled = reader.peek()?.kind === 'word';
  const on = dateNumber(reader);
  if (!on || reader.atMeasure() || reader.sees('month') || reader.take('meridiem', entry => !entry.doubtful))
    return undefined;
  skipRangeEnd(reader, on, true);
  return found(reader, { month: monthOfYear(reader, month, yearAfterDate(reader)), on }, isSpelled && !isFirm(lead) ? LIKELY : certainty);
}

/** How a day of the month is written: "the 15th", "15", "п’ятнадцятого", "15 числа". */
type Spelling = { on: number } & Record<'hasArticle' | 'inDigits' | 'isOrdinal' | 'isGenitive' | 'hasDateWord', boolean>;

function withMonth(reader: Reader, { on, hasArticle, inDigits, isOrdinal, isGenitive, hasDateWord }: Spelling, lead?: Lead): FoundDay | undefined {
  const hasOf = reader.take('of', entry => !entry.doubtful) !== undefined;
  const isJoined = reader.gluedSign('-/');
  // The dot of "23. October" may also end a sentence, so it needs a preposition or a year.
  reader.attempt(() => inDigits && reader.gluedSign('.') && (isFirm(lead) || reader.ahead(() => namedMonth(reader)?.step === 0)));
  const certainty = certaintyOfMonth(reader, lead);
  // In "room 5 March 12" the month belongs to the number after it.
  if (!isOrdinal && !isJoined && reader.ahead(() => monthThenDate(reader) && reader.atBoundary()))
    return undefined;
  // Not "chapter 5 next month" or "first month".
  const canBeRelative = hasDateWord || (hasOf && (isOrdinal || (inDigits && reader.sees('which'))))
    || (isOrdinal && reader.sees('which') && (inDigits || hasArticle || isGenitive));
  const named = isOrdinal || inDigits ? reader.attempt(namedMonth) : undefined;
  const month = named ?? (canBeRelative ? relativeMonth(reader) : undefined);
  return month && found(reader, { month, on }, named || isOrdinal || hasDateWord ? certainty : LIKELY);
}

function certaintyWithoutMonth(reader: Reader, { on, hasArticle, inDigits, isOrdinal, isGenitive, hasDateWord }: Spelling, lead?: Lead): Certainty {
  // "До 20-го звіт": a genitive describes only another genitive, as in "до 20-го поверху".
  if (hasDateWord || (isGenitive && inDigits && NOT_GENITIVE.test(reader.peek()?.key ?? '')))
    return SURE;
  if (!isOrdinal)
    return (lead === 'on' || hasArticle) && inDigits && (besideRepeat(reader) || (hasArticle && isFirm(lead) && reader.known.clock)) ? WEAK : NEVER;
  if (isFirm(lead) || ((inDigits || on > 3) && (hasArticle || isGenitive || lead === 'for')))
    return LIKELY;
  return inDigits || ((hasArticle || isGenitive) && besideRepeat(reader)) ? WEAK : NEVER;
}

/** "15 March", "the 20th of next month", "п’ятнадцятого березня", and with no month "the 15th" and "15 числа". */
function dateThenMonth(reader: Reader, lead?: Lead): FoundDay | undefined {
  const hasArticle = reader.take('article') !== undefined;
  const isOrdinal = reader.ahead(() => ordinal(reader, 'dateOrdinal'));
  const inDigits = reader.peek()?.kind === 'digits';
  const on = dateNumber(reader);
  if (!on)
    return undefined;
  const isGenitive = isOrdinal && GENITIVE.test(reader.peek(-1)?.key ?? '');
  skipRangeEnd(reader, on, lead === 'from' || (isOrdinal && !reader.follows('moving', 8)));
  const spelling = { on, hasArticle, inDigits, isOrdinal, isGenitive, hasDateWord: reader.take('dateWord') !== undefined };
  return reader.attempt(() => withMonth(reader, spelling, lead)) ?? reader.attempt(() => {
    const certainty = certaintyWithoutMonth(reader, spelling, lead);
    return certainty !== NEVER && found(reader, { month: anyMonth(reader), on }, certainty);
  });
}

function monthAfterPlace(reader: Reader): Month | undefined {
  const month = reader.value('inMonth');
  if (month)
    return monthOfYear(reader, month, yearAfterDate(reader));
  reader.take('of');
  reader.gluedSign('-');
  return reader.attempt(namedMonth) ?? relativeMonth(reader);
}

function placeInMonth(reader: Reader): MonthDay | undefined {
  const edge = reader.value('edge');
  if (edge)
    return EDGES[edge];
  const nth = reader.take('last') ? -1 : ordinal(reader, 'ordinal');
  if (!nth || nth > 31)
    return undefined;
  if (reader.takeValue('unit', 'day') || reader.take('dateWord'))
    return nth === -1 ? 'last' : nth;
  const weekday = reader.value('weekday');
  return weekday !== undefined && nth <= 4 ? { nth, weekday } : undefined;
}

/** "The last Friday of May", "end of the month", "в середине апреля". */
function placeThenMonth(reader: Reader, lead?: Lead): FoundDay | undefined {
  const hasPreposition = reader.attempt(() => reader.take('inPeriod') && reader.sees('edge'));
  reader.take('article');
  const on = placeInMonth(reader);
  // In "trial end March 15" the month has a day of its own.
  if (!on || reader.ahead(monthThenDate))
    return undefined;
  const month = reader.attempt(monthAfterPlace) ?? (besideRepeat(reader) ? anyMonth(reader) : undefined);
  return month && found(reader, { month, on }, hasPreposition ?? isFirm(lead) ? SURE : LIKELY);
}

/** "The last working day of the month". No repeat rule can say that, so it has no pattern. */
function workdayOfMonth(reader: Reader): FoundDay | undefined {
  reader.take('article');
  const isLast = reader.take('last') !== undefined;
  const month = (isLast || ordinal(reader, 'ordinal') === 1) && reader.takeValue('unit', 'workday') && monthAfterPlace(reader);
  const day = month ? dayIn(reader, month, isLast ? 'last' : 1)?.day : undefined;
  if (!day)
    return undefined;
  const weekday = weekdayOf(day);
  return { day: weekday < 5 ? day : plusDays(day, isLast ? 4 - weekday : 7 - weekday), certainty: SURE };
}

const DATES = [numericDate, numericRange, monthThenDate, dateThenMonth];
const FORMS = [...DATES, placeThenMonth, workdayOfMonth];

export function calendarDate(reader: Reader, lead?: Lead): FoundDay | undefined {
  const canStart = isNumeral(reader.peek()) || reader.sees('leadingMonth', 'article', 'ordinal', 'last', 'edge', 'inPeriod');
  return canStart ? reader.best(reader.nears(CUE.place) ? FORMS : DATES, lead) : undefined;
}
