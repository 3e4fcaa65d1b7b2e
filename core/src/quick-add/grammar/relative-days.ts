import type { Day } from '../../model/records';
import type { Entry } from '../lexicon';
import type { Lead, ValueOf } from '../lexicon/senses';
import type { FoundDay } from './facts';
import type { Reader } from './reader';
import { monthStart, partsOf, plusDays, plusMonths, weekdayOf, weekStart } from '../../time/days';
import { CUE } from '../lexicon/cues';
import { isNumeral, isShouted } from '../tokens';
import { calendarDate } from './calendar-dates';
import { isFirm, isWeekday, LIKELY, NEVER, SURE, WEAK } from './facts';
import { cardinal } from './numbers';
import { plusSpan, span, spanAhead } from './spans';

const [WEDNESDAY, FRIDAY, SATURDAY] = [2, 4, 5];
const MONTHS_IN = { month: 1, quarter: 3, year: 12 };

const notBefore = (day: Day, earliest: Day): Day => day < earliest ? earliest : day;

function nearDay(reader: Reader, lead?: Lead): FoundDay | undefined {
  // The "on" of "turn the heating on tomorrow" belongs to the title.
  const word = lead === 'on' ? undefined : reader.take('nearDay');
  // The adjective counts in "до завтрашнего дня" and "к завтрашнему утру", not in "к завтрашнему уроку".
  const counts = !word?.doubtful || (isFirm(lead) && (reader.sees('partNoun') || reader.takeValue('unit', 'day')));
  return word && counts ? { day: plusDays(reader.setting.today, word.value), certainty: SURE } : undefined;
}

/** Not the exam "SAT", nor the watts of "60 Вт". */
function weekdayName(reader: Reader): Entry<'weekday'> | undefined {
  if (!reader.sees('weekday'))
    return undefined;
  const isAcronym = isShouted(reader.peek()) && !isShouted(reader.peek(-1));
  const isUnit = isNumeral(reader.peek(-1)) && !reader.known.clock;
  return reader.take('weekday', entry => !(entry.doubtful && entry.short && (entry.language === 'en' ? isAcronym : isUnit)));
}

/** "Friday", "this Friday", "next Friday", "Friday after next", and the British "Friday week". */
function weekday(reader: Reader, lead?: Lead): FoundDay | undefined {
  const { today } = reader.setting;
  const which = reader.value('which');
  const name = weekdayName(reader);
  if (!name)
    return undefined;
  const weeksAhead = reader.take('afterNext') ? 2 : Number(which === 'next');
  if (weeksAhead > 0)
    return { day: plusDays(weekStart(today), 7 * weeksAhead + name.value), certainty: SURE };
  const day = plusDays(today, (name.value - weekdayOf(today) + 7) % 7 || (which === 'this' ? 0 : 7));
  // With no preposition, "среда" is as likely an environment.
  const certainty = which || isFirm(lead) ? SURE : !lead && name.language === 'ru' && name.doubtful && !name.short ? WEAK : LIKELY;
  const isWeekLater = reader.followsEnglish()
    && reader.attempt(() => reader.take('unit', entry => entry.value === 'week' && !entry.doubtful) && reader.atBoundary());
  return isWeekLater ? { day: plusDays(day, 7), certainty } : { day, pattern: { unit: 'weekly', weekdays: [name.value] }, certainty };
}

function weekend(reader: Reader, lead?: Lead): FoundDay | undefined {
  const { today } = reader.setting;
  const isFor = lead === 'for' || reader.sees('for');
  const hasPreposition = reader.take('inPeriod') !== undefined;
  const which = reader.value('which');
  if (!(hasPreposition || which) || !reader.take('weekend'))
    return undefined;
  const day = notBefore(plusDays(weekStart(today), SATURDAY + (which === 'next' ? 7 : 0)), today);
  // "На выходных" says when, and "на выходные" what for.
  return { day, certainty: isFor && !reader.follows('whenCase') ? NEVER : which ? SURE : LIKELY };
}

function edgeOf(unit: 'week' | keyof typeof MONTHS_IN, edge: ValueOf<'edge'>, { today, ahead }: { today: Day; ahead: number }): Day {
  if (unit === 'week')
    return plusDays(weekStart(today), 7 * ahead + { start: 0, middle: WEDNESDAY, end: FRIDAY }[edge]);
  const size = MONTHS_IN[unit];
  const first = plusMonths(monthStart(today), size * ahead - (partsOf(today).month - 1) % size);
  return edge === 'end' ? plusDays(plusMonths(first, size), -1) : plusDays(first, edge === 'start' ? 0 : 15 * size - 1);
}

/** "Next week" is its start and "this week" its end; "end of the year", "на початку наступного тижня". */
function period(reader: Reader, lead?: Lead): FoundDay | undefined {
  const { today } = reader.setting;
  reader.take('inPeriod');
  reader.take('article');
  const abbreviated = reader.value('endOfPeriod');
  const named = abbreviated ? 'end' : reader.value('edge');
  if (named && !abbreviated) {
    reader.take('of');
    reader.take('article');
  }
  const which = abbreviated ? undefined : reader.take('which', entry => !entry.doubtful || named !== undefined)?.value;
  const unit = abbreviated ?? reader.take('unit', entry => !entry.doubtful)?.value;
  const ahead = reader.take('afterNext') ? 2 : Number(which !== undefined && which !== 'this');
  if ((unit !== 'week' && unit !== 'month' && unit !== 'quarter' && unit !== 'year') || (!named && !which && !ahead))
    return undefined;
  const edge = named ?? (ahead > 0 ? 'start' : 'end');
  const day = edgeOf(unit, edge, { today, ahead });
  const coming = day < today && edge !== 'end' && !which ? edgeOf(unit, edge, { today, ahead: 1 }) : notBefore(day, today);
  // In "meals for next week" and "спланировать следующую неделю" the period is the task's object.
  const saysWhen = (named !== undefined && !abbreviated) || isFirm(lead) || (reader.followsEnglish() ? lead !== 'for' : lead === 'from' || reader.follows('whenCase'));
  return { day: coming, period: named ? undefined : unit, certainty: !saysWhen ? NEVER : which || isFirm(lead) ? SURE : LIKELY };
}

function daysAhead(reader: Reader): FoundDay | undefined {
  const length = spanAhead(reader);
  if (length?.minutes !== 0)
    return undefined;
  const unit = length.days === 0 ? 'month' : length.months + length.days % 7 === 0 ? 'week' : undefined;
  return { day: plusSpan(reader.setting.today, length), period: unit, certainty: length.certainty };
}

/** "Two weeks from tomorrow", "a week on Friday". */
function daysAfterDay(reader: Reader): FoundDay | undefined {
  const length = reader.sees('unit') ? undefined : span(reader);
  const from = length?.minutes === 0
    && reader.take('countedFrom', entry => !entry.doubtful || length.days === 7)
    && reader.best([nearDay, weekday, calendarDate]);
  return from && from.certainty !== NEVER && (from.certainty === SURE || isWeekday(from)) ? { day: plusSpan(from.day, length), certainty: SURE } : undefined;
}

/** "Three Fridays from now". */
function weekdaysAhead(reader: Reader): FoundDay | undefined {
  const { today } = reader.setting;
  const count = cardinal(reader);
  const name = count ? reader.take('weekdayPlural') : undefined;
  return count && name && reader.take('fromNow')
    ? { day: plusDays(today, 7 * count - (weekdayOf(today) - name.value + 7) % 7), certainty: SURE }
    : undefined;
}

/** "By the next business day". With no preposition it is a kind of delivery. */
function nextWorkday(reader: Reader, lead?: Lead): FoundDay | undefined {
  reader.take('article');
  const length = isFirm(lead) && reader.takeValue('which', 'next') && reader.ahead(() => reader.takeValue('unit', 'workday')) && span(reader);
  return length ? { day: plusSpan(reader.setting.today, length), certainty: LIKELY } : undefined;
}

/** "By the end of tomorrow", "до кінця п’ятниці". */
function endOfNamedDay(reader: Reader, lead?: Lead): FoundDay | undefined {
  reader.take('article');
  return reader.takeValue('edge', 'end') && (reader.take('of') || isFirm(lead)) ? reader.best([nearDay, weekday], lead) : undefined;
}

const NAMED_FORMS = [nearDay, weekday, weekend, weekdaysAhead, endOfNamedDay];
const FORMS = [...NAMED_FORMS, period, daysAhead, daysAfterDay, nextWorkday];

export function relativeDay(reader: Reader, lead?: Lead): FoundDay | undefined {
  if (reader.nears(CUE.unit))
    return reader.best(FORMS, lead);
  return reader.nears(CUE.nearDay | CUE.weekday) ? reader.best(NAMED_FORMS, lead) : undefined;
}
