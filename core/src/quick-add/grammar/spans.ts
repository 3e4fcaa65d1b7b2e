import type { Day } from '../../model/records';
import type { Unit } from '../lexicon/senses';
import type { Certainty, Finding, Span } from './facts';
import type { Reader } from './reader';
import { MINUTE_MS, minutesOf, plusDays, plusMonths, weekdayOf } from '../../time/days';
import { wallClock } from '../../time/zone';
import { WHOLE_DAY } from '../day-parts';
import { INFINITIVE } from '../lexicon';
import { CUE } from '../lexicon/cues';
import { isNumeral, means } from '../tokens';
import { LIKELY, SURE } from './facts';
import { cardinal, endsQuantity, within } from './numbers';
import { DASHES } from './reader';

const SIZES: Record<Exclude<Unit, 'workday'>, Partial<Span>> = {
  minute: { minutes: 1 },
  hour: { minutes: 60 },
  day: { days: 1 },
  week: { days: 7 },
  fortnight: { days: 14 },
  month: { months: 1 },
  quarter: { months: 3 },
  year: { months: 12 },
};
const MOST_TERMS = 3;

type Term = { count: number; unit: Unit };

function count(reader: Reader): number | undefined {
  if (reader.sees('amount'))
    return reader.value('amount');
  const decimal = reader.digits(/^(\d{1,3})[.,](\d\d?)$/);
  const least = decimal ? Number(`${decimal[1]}.${decimal[2]}`) : cardinal(reader);
  // "In 2-3 days" is due in two.
  reader.attempt(() => least !== undefined && (reader.gluedSign(DASHES) || reader.take('or') || reader.take('through'))
    && within(cardinal(reader), least + 1, 999));
  return least;
}

/** "3 days", "an hour and a half", "два с половиной часа", "тиждень". */
export function term(reader: Reader): Term | undefined {
  if (!reader.nears(CUE.unit))
    return undefined;
  const whole = count(reader);
  const halfBefore = reader.take('andAHalf');
  // "3D" and "60W" are no spans, and an abbreviation needs its number.
  const isLowerCase = reader.peek()?.text === reader.peek()?.key;
  const unit = reader.take('unit', entry => whole === undefined ? !entry.short && !entry.doubtful : isLowerCase || !entry.doubtful);
  return unit && { unit: unit.value, count: (whole ?? 1) + (halfBefore ?? reader.take('andAHalf') ? 0.5 : 0) };
}

/** What follows the first term: "and 15 minutes", or the "30" of "1h30". */
function furtherTerm(reader: Reader, previous: Term): Term | undefined {
  return reader.attempt(() => {
    reader.take('and');
    return isNumeral(reader.peek()) && term(reader);
  }) ?? reader.attempt(() => {
    const isAttached = reader.peek()?.glued || reader.sees('number');
    const minutes = cardinal(reader);
    return previous.unit === 'hour' && isAttached && within(minutes, 5, 59) && { count: minutes, unit: 'minute' as const };
  });
}

function calendarDays(workdays: number, from: Day): number {
  const weekday = weekdayOf(from);
  const reached = Math.min(weekday, 4) + Math.ceil(workdays);
  return Math.floor(reached / 5) * 7 + reached % 5 - weekday;
}

export function span(reader: Reader): Span | undefined {
  let [months, days, minutes] = [0, 0, 0];
  let next = term(reader);
  for (let terms = 1; next; terms++) {
    const { unit, count } = next;
    const size = unit === 'workday' ? {} : SIZES[unit];
    months += count * (size.months ?? 0);
    days += unit === 'workday' ? calendarDays(count, reader.setting.today) : count * (size.days ?? 0);
    minutes += count * (size.minutes ?? 0);
    next = terms < MOST_TERMS ? furtherTerm(reader, next) : undefined;
  }
  if (days < 1)
    [days, minutes] = [0, minutes + days * WHOLE_DAY];
  return months + days + minutes > 0
    ? { months: Math.floor(months), days: Math.floor(days + months % 1 * 30), minutes: Math.round(minutes) }
    : undefined;
}

export const plusSpan = (day: Day, { months, days }: Span): Day => plusDays(plusMonths(day, months), days);

type SpanAhead = Span & { certainty: Certainty };

function afterPreposition(reader: Reader): SpanAhead | undefined {
  const preposition = reader.take('in');
  // English needs a count: "in a week", but not "in weeks".
  const length = preposition && !(preposition.doubtful && reader.sees('unit') && !reader.sees('amount')) ? span(reader) : undefined;
  reader.take('spanEnd');
  return length && { ...length, certainty: preposition?.doubtful ? LIKELY : SURE };
}

/** Ukrainian "за годину" is "in an hour", but "звіт за тиждень" is a week's report and "5 км за годину" a speed. */
function afterInOrFor(reader: Reader): SpanAhead | undefined {
  if (!reader.take('inOrFor') || reader.setting.language !== 'uk' || endsQuantity(reader.peek(-2)) || reader.follows('account', 6))
    return undefined;
  const length = span(reader);
  return length && length.months < 3 ? { ...length, certainty: LIKELY } : undefined;
}

/** "Оплатить в течение недели" sets a limit, while "пить в течение недели" only lasts. */
function withinLimit(reader: Reader): SpanAhead | undefined {
  const verb = reader.sees('lasting') ? reader.tokens.slice(Math.max(0, reader.at - 6), reader.at).reverse().find(token => INFINITIVE.test(token.key)) : undefined;
  const length = means(verb, 'oneOff') && reader.take('lasting') && span(reader);
  // "В течение дня" is today.
  return length && length.days !== 1 ? { ...length, certainty: SURE } : undefined;
}

/** "Минут через двадцать", "через минут двадцать". */
function unitFirst(reader: Reader): SpanAhead | undefined {
  const isLed = reader.attempt(() => reader.take('in') && reader.sees('unitsOf'));
  const unit = reader.take('unit', entry => entry.language !== 'en')?.value;
  const times = unit && (isLed ?? reader.take('in') ?? reader.take('inOrFor')) && cardinal(reader);
  if (!times || unit === 'workday' || reader.sees('unit'))
    return undefined;
  const { months = 0, days = 0, minutes = 0 } = SIZES[unit];
  return { months: months * times, days: days * times, minutes: minutes * times, certainty: SURE };
}

function fromNow(reader: Reader): SpanAhead | undefined {
  const length = span(reader);
  return length && reader.take('fromNow') && { ...length, certainty: SURE };
}

/** "In 3 days", "two weeks from now", but not "in 2 days before the flight", which counts from something else. */
export function spanAhead(reader: Reader): SpanAhead | undefined {
  const found = reader.best([afterPreposition, afterInOrFor, withinLimit, unitFirst, fromNow]);
  const next = reader.peek(1);
  return reader.sees('relativeTo') && !reader.sees('part') && !isNumeral(next) && !means(next, 'namedHour') ? undefined : found;
}

/** Hours and minutes are real time, so a clock change on the way is allowed for. */
export function momentAhead(reader: Reader): Finding | undefined {
  const length = spanAhead(reader);
  if (!length?.minutes)
    return undefined;
  const { now, timeZone } = reader.setting;
  const { day, time } = wallClock(new Date(now.getTime() + length.minutes * MINUTE_MS), timeZone);
  return { facts: { day: { day: plusSpan(day, length) }, clock: { minutes: minutesOf(time), exact: true } }, certainty: length.certainty };
}
