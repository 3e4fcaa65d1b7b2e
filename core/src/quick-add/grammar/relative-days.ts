import type { Day } from '../../model/records';
import type { Lead, ValueOf } from '../lexicon/senses';
import type { FoundDay } from './facts';
import type { Reader } from './reader';
import { monthStart, partsOf, plusDays, plusMonths, weekdayOf, weekStart } from '../../time/days';
import { isNumeral, isShouted } from '../tokens';
import { isFirm, LIKELY, SURE } from './facts';
import { plusSpan, span, spanAhead } from './spans';

const [WEDNESDAY, FRIDAY, SATURDAY] = [2, 4, 5];
const MONTHS_IN = { month: 1, quarter: 3, year: 12 };

const notBefore = (day: Day, earliest: Day): Day => day < earliest ? earliest : day;

function nearDay(reader: Reader, lead?: Lead): FoundDay | undefined {
  // The "on" of "turn the heating on tomorrow" belongs to the title.
  const ahead = lead === 'on' ? undefined : reader.value('nearDay');
  return ahead === undefined ? undefined : { day: plusDays(reader.setting.today, ahead), certainty: SURE };
}

/** The Monday of "next week", "на цьому тижні" or "in two weeks". */
function week(reader: Reader): Day | undefined {
  const days = reader.attempt(() => {
    reader.take('inPeriod');
    const which = reader.value('which');
    return which && reader.takeValue('unit', 'week') && (which === 'this' ? 0 : 7);
  }) ?? reader.attempt(() => {
    const length = spanAhead(reader);
    return length && length.months + length.minutes + length.days % 7 === 0 && length.days;
  });
  return days === undefined ? undefined : plusDays(weekStart(reader.setting.today), days);
}

/** Not the exam "SAT", nor the watts of "60 Вт". */
function weekdayName(reader: Reader): number | undefined {
  const isOther = (isShouted(reader.peek()) && !isShouted(reader.peek(-1))) || (isNumeral(reader.peek(-1)) && !reader.known.clock);
  return reader.take('weekday', entry => !(entry.doubtful && entry.short && isOther))?.value;
}

/** "Friday", "next Friday", "Friday next week", "через тиждень у п’ятницю". */
function weekday(reader: Reader, lead?: Lead): FoundDay | undefined {
  const { today } = reader.setting;
  const weekBefore = week(reader);
  if (weekBefore) {
    reader.sign(',');
    reader.take('on');
  }
  const which = reader.value('which');
  const hasArticle = reader.take('article');
  const named = weekdayName(reader);
  if (named === undefined)
    return undefined;
  const weeksAhead = reader.take('afterNext') ? 2 : Number(which === 'next');
  const monday = weeksAhead > 0
    ? plusDays(weekStart(today), 7 * weeksAhead)
    : weekBefore ?? reader.attempt(() => {
      reader.take('of', entry => !entry.doubtful);
      return week(reader);
    });
  if (monday)
    return { day: plusDays(monday, named), certainty: SURE };
  const ahead = (named - weekdayOf(today) + 7) % 7 || (which === 'this' ? 0 : 7);
  const certainty = which || isFirm(lead) ? SURE : LIKELY;
  return hasArticle ? undefined : { day: plusDays(today, ahead), pattern: { unit: 'weekly', weekdays: [named] }, certainty };
}

function weekend(reader: Reader, lead?: Lead): FoundDay | undefined {
  const { today } = reader.setting;
  const hasPreposition = reader.take('inPeriod') !== undefined;
  const which = reader.value('which');
  if (!(hasPreposition || which) || lead === 'for' || !reader.take('weekend'))
    return undefined;
  return { day: notBefore(plusDays(weekStart(today), SATURDAY + (which === 'next' ? 7 : 0)), today), certainty: which ? SURE : LIKELY };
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
  const named = reader.value('edge');
  if (named) {
    reader.take('of');
    reader.take('article');
  }
  const which = reader.value('which');
  const unit = reader.take('unit', entry => !entry.doubtful)?.value;
  const ahead = reader.take('afterNext') ? 2 : Number(which !== undefined && which !== 'this');
  if ((unit !== 'week' && unit !== 'month' && unit !== 'quarter' && unit !== 'year') || lead === 'for' || (!named && !which && !ahead))
    return undefined;
  const edge = named ?? (ahead > 0 ? 'start' : 'end');
  const day = edgeOf(unit, edge, { today, ahead });
  const coming = day < today && edge !== 'end' && !which ? edgeOf(unit, edge, { today, ahead: 1 }) : notBefore(day, today);
  return { day: coming, certainty: which || isFirm(lead) ? SURE : LIKELY };
}

function daysAhead(reader: Reader): FoundDay | undefined {
  const length = spanAhead(reader);
  return length?.minutes === 0 ? { day: plusSpan(reader.setting.today, length), certainty: length.certainty } : undefined;
}

/** "Two weeks from tomorrow", "a week on Friday". */
function daysAfterDay(reader: Reader): FoundDay | undefined {
  const length = reader.sees('unit') ? undefined : span(reader);
  const from = length?.minutes === 0
    && reader.take('countedFrom', entry => !entry.doubtful || length.days === 7)
    && reader.best([nearDay, weekday]);
  return from ? { day: plusSpan(from.day, length), certainty: SURE } : undefined;
}

const FORMS = [nearDay, weekday, weekend, period, daysAhead, daysAfterDay];

export function relativeDay(reader: Reader, lead?: Lead): FoundDay | undefined {
  return reader.best(FORMS.map(form => () => form(reader, lead)));
}
