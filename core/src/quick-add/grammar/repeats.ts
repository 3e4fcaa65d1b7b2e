import type { Pattern } from '../../tasks/repeat-rule';
import type { Entry } from '../lexicon';
import type { Sense, Unit } from '../lexicon/senses';
import type { Facts, Finding } from './facts';
import type { Reader } from './reader';
import { MAX_EVERY } from '../../tasks/repeat-rule';
import { CUE } from '../lexicon/cues';
import { isNumeral } from '../tokens';
import { besideRepeat, calendarDate } from './calendar-dates';
import { LIKELY, namesDay, NEVER, repeats, SURE } from './facts';
import { cardinal, ordinal, within } from './numbers';
import { DASHES } from './reader';
import { span, term } from './spans';
import { time } from './times';

const WORKDAYS = [0, 1, 2, 3, 4];
const WEEKEND = [5, 6];
const WEEK = [...WORKDAYS, ...WEEKEND];
const LIST_STARTS: Sense[] = ['weekday', 'weekdayPlural', 'workdays', 'weekends', 'from'];
const DAILY = { unit: 'daily', every: 1 } as const;

const CYCLES: Partial<Record<Unit, [Pattern['unit'], number]>> = {
  day: ['daily', 1],
  week: ['weekly', 1],
  fortnight: ['weekly', 2],
  month: ['monthly', 1],
  quarter: ['monthly', 3],
  year: ['yearly', 1],
};

const onWeekdays = (weekdays: number[]): Facts => ({ pattern: { unit: 'weekly', weekdays } });

function everySoMany(count: number, of: Unit): Finding | undefined {
  if (of === 'year' && !Number.isInteger(count))
    return everySoMany(count * 12, 'month');
  if (of === 'hour')
    return everySoMany(count / 24, 'day');
  const [unit, size = 0] = CYCLES[of] ?? [];
  const every = count * size;
  return unit && Number.isInteger(every) && within(every, 1, MAX_EVERY) ? { facts: { cycle: { unit, every } }, certainty: SURE } : undefined;
}

/** "Mon", "Mondays", "Mon-Fri", "з понеділка по п’ятницю", "weekdays". */
function weekdayRun(reader: Reader): number[] | undefined {
  if (reader.take('workdays') || reader.takeValue('unit', 'workday'))
    return WORKDAYS;
  if (reader.take('weekends') ?? reader.take('weekend'))
    return WEEKEND;
  const hasFrom = reader.take('from');
  const name = (): number | undefined => reader.value('weekdayPlural') ?? reader.value('weekday');
  const first = name();
  if (first === undefined)
    return undefined;
  const last = reader.attempt(() => (reader.sign(DASHES) || reader.take('through')) && name());
  if (last === undefined)
    return hasFrom ? undefined : [first];
  return WEEK.filter(weekday => (weekday - first + 7) % 7 <= (last - first + 7) % 7);
}

/** "Mon, Wed and Fri", "пн/ср/пт", "щовівторка і щочетверга". */
function weekdayList(reader: Reader): number[] | undefined {
  const weekdays: number[] = [];
  let run = weekdayRun(reader);
  while (run) {
    weekdays.push(...run);
    run = reader.attempt(() => {
      reader.sign(',/');
      reader.take('and');
      reader.attempt(() => reader.take('every') ?? reader.take('on') ?? (reader.sees('weekends') ? undefined : reader.take('onEach')));
      const next = weekdayRun(reader);
      return next?.every(weekday => !weekdays.includes(weekday)) && next;
    });
  }
  return weekdays.length > 0 ? weekdays : undefined;
}

function everyUnit(reader: Reader): Finding | undefined {
  const nth = reader.take('other') ? 2 : ordinal(reader, 'ordinal');
  const each = term(reader);
  // "Each day of the trip" is part of a title.
  return each && nth !== 1 && !reader.take('of', entry => !entry.doubtful) ? everySoMany((nth ?? 1) * each.count, each.unit) : undefined;
}

function everyWeekday(reader: Reader): Finding | undefined {
  const every = reader.take('other') ? 2 : cardinal(reader);
  const weekdays = every === 0 ? undefined : weekdayList(reader);
  return weekdays && { facts: { ...onWeekdays(weekdays), ...(every && { cycle: { unit: 'weekly', every } }) }, certainty: SURE };
}

function everyPartOfDay(reader: Reader): Finding | undefined {
  const every = reader.take('other') ? 2 : 1;
  const part = reader.value('partNoun');
  return part && { facts: { cycle: { unit: 'daily', every }, part }, certainty: SURE };
}

/** "Every 15th", "every 3rd Friday", "every last day", "кожного 8 березня". */
function everyDate(reader: Reader): Finding | undefined {
  const { known } = reader;
  reader.known = { cycle: DAILY };
  const found = calendarDate(reader, 'on');
  reader.known = known;
  return found?.pattern && { facts: { pattern: found.pattern }, certainty: found.certainty === SURE ? SURE : LIKELY };
}

function afterEvery(reader: Reader): Finding | undefined {
  reader.take('on');
  if (!reader.take('every') && !reader.ahead(() => reader.take('other', entry => !entry.doubtful)))
    return undefined;
  const fromDone = reader.gluedSign('!');
  const found = reader.best([everyUnit, everyWeekday, everyPartOfDay, everyDate]);
  return found && fromDone ? { ...found, facts: { ...found.facts, fromDone } } : found;
}

/** "Once a week", "раз на два тижні", "що три дні", but not "5 раз в день". */
function afterOnce(reader: Reader): Finding | undefined {
  const isCounted = isNumeral(reader.peek(-1)) || reader.follows('amount');
  const word = reader.take('once', entry => entry.doubtful ? isNumeral(reader.peek(1)) : entry.language === 'en' || !isCounted);
  const found = word && everyUnit(reader);
  return found && { ...found, certainty: word.doubtful ? LIKELY : SURE };
}

/** "Daily", "по вечерам", but not the adjective of "weekly report". */
function adverb(reader: Reader): Finding | undefined {
  const word = reader.take('frequency') ?? reader.take('partEachDay');
  const goesOn = isNumeral(reader.peek()) || reader.sees('weekday', 'leadingMonth', 'every', 'from', 'until', 'except', 'lasting');
  if (!word || (word.doubtful && !goesOn && (!reader.atBoundary() || reader.sees('verb'))))
    return undefined;
  return word.sense === 'frequency'
    ? everySoMany(1, word.value)
    : { facts: { cycle: reader.known.cycle ?? DAILY, part: word.value }, certainty: SURE };
}

/** "Mornings at 9". With no hour they are a noun, and with a count a stay. */
function partsAtHour(reader: Reader): Finding | undefined {
  const part = reader.sees('partPlural') && !namesDay(reader.known) && !isNumeral(reader.peek(-1)) && reader.value('partNoun');
  return part && reader.ahead(() => reader.sees('at') && time(reader) && reader.atBoundary())
    ? { facts: { cycle: DAILY, part }, certainty: LIKELY }
    : undefined;
}

/** "Mon/Wed" and "з понеділка по п’ятницю" recur. "Tuesday and Thursday" may be two days of one week. */
function readsAsTimetable(first: Entry, weekdays: number[]): boolean {
  return first.sense === 'from' ? weekdays.length > 4 && !first.doubtful : first.short || weekdays.length > 2;
}

/** With no "every": "on Mondays", "по будням", "Mon/Wed/Fri", and the "Monday and Thursday" beside "weekly". */
function bareWeekdays(reader: Reader): Finding | undefined {
  if (!reader.nears(CUE.weekday))
    return undefined;
  const isCounted = isNumeral(reader.peek(-1)) && !reader.known.clock;
  const isAskedAbout = reader.follows('whether', 6);
  const preposition = reader.sees('weekends') ? undefined : reader.take('onEach') ?? reader.take('on') ?? reader.take('at', entry => !entry.doubtful);
  const first = reader.peek()?.entries.find(entry => LIST_STARTS.includes(entry.sense));
  const weekdays = first && weekdayList(reader);
  if (!weekdays)
    return undefined;
  const isPlural = (first.sense !== 'weekday' && first.sense !== 'from') || (first.short && preposition?.sense === 'onEach')
    || reader.sees('partPlural');
  // "5 working days", "трудовые будни".
  const isNoun = !preposition && (isCounted || (first.doubtful && !isNumeral(reader.peek()) && !reader.sees('partPlural')));
  if (isPlural ? isNoun : weekdays.length === 1)
    return undefined;
  const isRepeat = !isAskedAbout && (isPlural || readsAsTimetable(first, weekdays) || besideRepeat(reader));
  const certainty = preposition || first.language !== 'en' ? SURE : LIKELY;
  return { facts: onWeekdays(weekdays), certainty: isRepeat ? certainty : NEVER, lead: preposition && 'on' };
}

/** What can follow a repeat: "except Sunday", "for 2 weeks", "after completion". */
function refinement(reader: Reader): Finding | undefined {
  if (!repeats(reader.known))
    return undefined;
  if (reader.take('fromDone'))
    return { facts: { fromDone: true }, certainty: SURE };
  if (reader.take('lasting')) {
    const lasting = span(reader);
    return lasting?.minutes === 0 ? { facts: { lasting }, certainty: SURE } : undefined;
  }
  const skipped = reader.known.cycle?.unit === 'daily' && reader.take('except') && weekdayList(reader);
  return skipped && skipped.length < WEEK.length
    ? { facts: onWeekdays(WEEK.filter(weekday => !skipped.includes(weekday))), certainty: SURE }
    : undefined;
}

export function repeat(reader: Reader): Finding | undefined {
  return reader.best(reader.nears(CUE.repeat) ? [afterEvery, afterOnce, adverb, partsAtHour, bareWeekdays, refinement] : [bareWeekdays, refinement]);
}
