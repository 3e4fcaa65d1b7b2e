import type { Entry } from '../lexicon';
import type { DayPart, Lead } from '../lexicon/senses';
import type { Finding, FoundClock } from './facts';
import type { Reader } from './reader';
import { HALF_DAY, minutesIn, WHOLE_DAY } from '../day-parts';
import { isFirm, LIKELY, namesDay, NEVER, repeats, SURE, WEAK } from './facts';
import { DASHES } from './reader';
import { SPOKEN_CLOCKS } from './spoken-clocks';
import { WRITTEN_CLOCKS } from './written-clocks';

const FACES = [...WRITTEN_CLOCKS, ...SPOKEN_CLOCKS];

/** `marked` is set when "pm" or "вечора" gave the half of the day. */
type MarkedClock = FoundClock & { marked?: boolean; part?: DayPart };

function withMeridiem(reader: Reader, face: FoundClock): MarkedClock | undefined {
  const token = reader.peek();
  const meridiem = reader.take('meridiem', entry => !entry.doubtful || (token?.glued === true && token.text === token.key));
  if (!meridiem)
    return undefined;
  const isAfternoon = meridiem.value === 'pm' || face.minutes >= HALF_DAY + 60;
  const certainty = meridiem.doubtful ? face.certainty || WEAK : SURE;
  return { minutes: face.minutes % HALF_DAY + (isAfternoon ? HALF_DAY : 0), exact: true, marked: true, certainty };
}

/** "7 вечера". Unless the number already looks like an hour, "2 дня" and "3 ночи" are days and nights. */
function withPart(reader: Reader, face: FoundClock): MarkedClock | undefined {
  const isHour = face.certainty !== NEVER || reader.follows('hourWord');
  const part = reader.take('partOfHour', entry => isHour || !entry.doubtful)?.value;
  return part && { minutes: minutesIn(part, face), exact: true, marked: true, part, certainty: SURE };
}

function clock(reader: Reader, lead?: Lead): MarkedClock | undefined {
  const canStart = reader.peek()?.kind === 'digits' || reader.sees('number', 'hourOrdinal', 'clockFraction', 'without', 'namedHour');
  const face = canStart && reader.best(FACES, lead);
  if (!face || reader.sees('measure'))
    return undefined;
  reader.take('hourWord', entry => !entry.doubtful || isFirm(lead) || face.exact);
  return withMeridiem(reader, face) ?? withPart(reader, face) ?? face;
}

/** The end of "3-4pm" or "з 10 до 12". The deadline is the start, whose half of the day the end may settle. */
function rangeFrom(start: MarkedClock, reader: Reader, lead?: Lead): MarkedClock | undefined {
  const end = clock(reader, lead);
  // After a repeat, the "01.06" of "в 19:00 до 01.06" is its last day.
  if (!end || (end.certainty === WEAK && repeats(reader.known)))
    return undefined;
  const certainty = end.certainty === SURE ? SURE : start.certainty || (lead ? NEVER : WEAK);
  if (start.exact || !end.marked)
    return { ...start, certainty };
  const length = (end.minutes - start.minutes + WHOLE_DAY) % HALF_DAY;
  return { minutes: (end.minutes - length + WHOLE_DAY) % WHOLE_DAY, exact: true, certainty };
}

function clockOrRange(reader: Reader, lead?: Lead): MarkedClock | undefined {
  const opening = reader.take('between') ?? reader.take('from');
  const start = clock(reader, opening ? 'by' : lead);
  if (!start)
    return undefined;
  if (opening)
    return reader.sign(DASHES) || reader.take(opening.sense === 'between' ? 'and' : 'through') ? rangeFrom(start, reader, 'by') : undefined;
  // In "room 5 - 6pm" and "главу 5 до 18:00" the first number belongs to the title.
  const canStart = start.certainty !== NEVER || reader.peek()?.glued || (reader.sees('to') && !reader.sees('by'));
  return reader.attempt(() => canStart && (reader.sign(DASHES) || reader.take('through')) && rangeFrom(start, reader, lead)) ?? start;
}

function timeAfter(reader: Reader, lead?: Lead): Finding | undefined {
  const found = clockOrRange(reader, lead);
  if (!found || found.certainty === NEVER || (found.certainty === WEAK && !namesDay(reader.known)))
    return undefined;
  const { minutes, exact, part } = found;
  const certainty = reader.take('exactly') ? SURE : found.certainty;
  // Only the night is kept as a fact: it can move "сегодня в 2 ночи" to the next day.
  return { facts: { clock: { minutes, exact }, ...(part === 'night' && !reader.known.part && { part }) }, certainty, lead };
}

export function time(reader: Reader): Finding | undefined {
  const isApt = (preposition: Entry): boolean => !preposition.doubtful || namesDay(reader.known);
  return reader.best([
    () => reader.take('at', isApt) && timeAfter(reader, 'at'),
    () => (reader.take('by') ?? reader.take('after')) && timeAfter(reader, 'by'),
    () => reader.take('for') && timeAfter(reader, 'for'),
    () => reader.take('from', isApt) && timeAfter(reader, 'from'),
    () => timeAfter(reader),
  ]);
}

/** "In the evening", "tonight", "this morning", and the "night" of "Friday night" but not of "movie night". */
export function partOfDay(reader: Reader): Finding | undefined {
  const part = reader.take('part');
  if (part)
    return { facts: { part: part.value }, certainty: part.doubtful ? WEAK : SURE };
  const noun = namesDay(reader.known) && reader.take('partNoun');
  if (noun)
    return { facts: { part: noun.value }, certainty: noun.language === 'en' ? LIKELY : WEAK };
  const lead = (reader.take('by') ?? reader.take('for'))?.sense;
  const ofToday = reader.value('partOfToday') ?? (reader.takeValue('which', 'this') ? reader.value('partNoun') : undefined);
  return ofToday && { facts: { day: { day: reader.setting.today }, part: ofToday }, certainty: SURE, lead };
}

export function endOfDay(reader: Reader): Finding | undefined {
  const lead = (reader.take('by') ?? reader.take('at'))?.sense;
  return reader.take('endOfDay') && { facts: { endOfDay: true }, certainty: lead ? SURE : LIKELY, lead };
}
