import type { Entry } from '../lexicon';
import type { Lead } from '../lexicon/senses';
import type { Certainty, FoundClock } from './facts';
import type { Reader } from './reader';
import { HALF_DAY } from '../day-parts';
import { CUE } from '../lexicon/cues';
import { isNumeral, means } from '../tokens';
import { isFirm, LIKELY, NEVER, SURE, WEAK } from './facts';
import { cardinal, endsQuantity, ordinal, within } from './numbers';
import { clockOf } from './written-clocks';

/** Whether the number just read is a day of the month. In "at 5 March 12" the month has its own. */
function atDateEnd(reader: Reader): boolean {
  const hasOwnDay = reader.ahead(() => reader.take('leadingMonth') && reader.digits(/^\d\d?$/) && !reader.sees('meridiem'));
  return reader.sees('dateWord', 'month') && !hasOwnDay;
}

/** The "thirty" of "five thirty" and the "ноль пять" of "девять ноль пять", but not the "15" of "в 10 15 марта". */
function minutesAfterHour(reader: Reader): number | false {
  const isPadded = reader.takeValue('number', 0) || /^0\d$/.test(reader.peek()?.key ?? '');
  const minute = reader.ahead(() => ordinal(reader, 'dateOrdinal')) ? undefined : cardinal(reader);
  const hasUnit = reader.takeValue('unit', 'minute');
  const isOther = reader.atMeasure() || atDateEnd(reader);
  return within(minute, isPadded || hasUnit ? 0 : 10, 59) && !isOther && minute;
}

/** Whether the words before a number make it an operand or a limit: "multiply by 3", "дети от 3 до 5". */
function expectsQuantity(reader: Reader, lead?: Lead): boolean {
  const endsRange = isNumeral(reader.peek(-2)) && means(reader.peek(-3), 'topic') && !means(reader.peek(-3), 'from');
  return lead !== 'at' && (endsRange || reader.follows('arithmetic', 6));
}

/** A numbered thing takes no article unless it is a make: "chapter 8" and "the Pixel 8", but never "the bank 8". */
function numbersNothing({ tokens }: Reader, at: number): boolean {
  const noun = tokens[at - 1];
  return !noun || means(noun, 'appointment', 'eveningEvent')
    || (noun.kind === 'word' && noun.text === noun.key && noun.entries.length === 0 && means(tokens[at - 2], 'article'));
}

/** "Dentist 9 tomorrow morning" and "11ish", but not "chapter 9 tomorrow morning" or "10ish apples". */
function isBareHour(reader: Reader, start: number): boolean {
  if (reader.peek()?.glued)
    return reader.ahead(() => reader.take('exactly') && (reader.atBoundary() || reader.sees('nearDay', 'partOfToday', 'weekday')));
  return reader.nears(CUE.part) && numbersNothing(reader, start) && reader.ahead(() =>
    (reader.take('nearDay') ?? reader.take('which') ? reader.take('partNoun') : reader.take('part') ?? reader.take('partOfToday'))?.language === 'en');
}

type Hour = { hour: number; isOrdinal: boolean; isDoubtful: boolean; hourWord?: Entry; minute?: number };

function certaintyOf({ hour, isOrdinal, isDoubtful, hourWord, minute }: Hour, reader: Reader, lead?: Lead): Certainty {
  // "Часа" is "o'clock" after "в", and "hours" after "на".
  if (hourWord && (isFirm(lead) || !hourWord.doubtful || isOrdinal))
    return SURE;
  if (lead === 'for' && isOrdinal && hour > 2)
    return LIKELY;
  if (isDoubtful || hour === 0)
    return NEVER;
  if (isFirm(lead) || (lead && reader.sees('part')))
    return LIKELY;
  // "Friday 10" and "у понеділок на 9" end with an hour, but "a table on Friday for 8" does not.
  const couldBeHour = !lead || (hour > 7 && !reader.followsEnglish(reader.at - 1));
  const endsLine = reader.peek()?.kind !== 'word' && reader.peek()?.kind !== 'digits';
  return reader.sees('part') || minute !== undefined || (hourWord ? hour > 8 : couldBeHour && endsLine) ? WEAK : NEVER;
}

/** "5", "five thirty", "5 o'clock", "о сьомій", "в 9 часов 15 минут". */
function hourFirst(reader: Reader, lead?: Lead): FoundClock | undefined {
  const start = reader.at;
  const first = reader.peek();
  const isQuantity = expectsQuantity(reader, lead);
  const couldBeRate = endsQuantity(reader.peek(-2)) && !reader.known.day && !reader.followsEnglish();
  const asOrdinal = ordinal(reader, 'hourOrdinal');
  const hour = asOrdinal ?? cardinal(reader);
  if (!first || !within(hour, 0, 24) || atDateEnd(reader))
    return undefined;
  const isOtherWord = (asOrdinal ? reader.peek(-1) : first)?.entries.some(entry => entry.doubtful && entry.sense !== 'hourWord');
  const isDoubtful = isOtherWord || isQuantity || (hour === 1 && couldBeRate);
  const hourWord = reader.take('hourWord');
  const minute = reader.attempt(() => {
    if (first.kind === 'word')
      reader.gluedSign('-');
    return minutesAfterHour(reader);
  });
  const certainty = !lead && within(hour, 1, 12) && isBareHour(reader, start)
    ? LIKELY
    : certaintyOf({ hour, isOrdinal: asOrdinal !== undefined, isDoubtful, hourWord, minute }, reader, lead);
  return clockOf(first.kind === 'digits' ? first.key : String(hour), String(minute ?? 0), certainty);
}

/** "Без двадцати пять" is twenty to five, unless another hour follows. */
function minutesShort(reader: Reader): number | undefined {
  return reader.attempt(() => {
    const minutes = cardinal(reader);
    return (isNumeral(reader.peek()) || reader.sees('unit', 'to', 'hourOrdinal', 'namedHour')) && minutes;
  }) ?? reader.value('number');
}

/** "Half past four", "ten to six", "пів на восьму", "за чверть шоста", "без пяти час", "двадцать минут шестого". */
function minutesFirst(reader: Reader, lead?: Lead): FoundClock | undefined {
  const without = reader.take('without');
  const inDigits = reader.peek()?.kind === 'digits';
  const fraction = reader.take('clockFraction', entry => !entry.doubtful || isFirm(lead));
  const offset = fraction?.value ?? (without ? minutesShort(reader) : cardinal(reader));
  if (!within(offset, 1, 30))
    return undefined;
  const isMinutes = fraction !== undefined || reader.takeValue('unit', 'minute');
  reader.gluedSign('-');
  const link = reader.take('to') ?? (without ? undefined : reader.take('past') ?? reader.take('toward'));
  const asOrdinal = ordinal(reader, 'hourOrdinal') ?? (link || without ? undefined : ordinal(reader, 'dateOrdinal'));
  const hour = asOrdinal ?? cardinal(reader) ?? reader.value('namedHour');
  if (!within(hour, 1, 24) || atDateEnd(reader) || (!isMinutes && offset % 5 > 0))
    return undefined;
  const isPlain = isMinutes || without !== undefined || (link?.sense === 'past' && !link.doubtful);
  const needsOrdinal = !fraction && !without && (!link || link.sense === 'toward');
  if ((needsOrdinal && !asOrdinal) || (!isPlain && (inDigits || !link || !isFirm(lead))))
    return undefined;
  reader.take('hourWord');
  // English "half five" is past five, while "пол пятого" is on the way to it.
  const isPast = link ? link.sense === 'past' : fraction?.language === 'en';
  const minutes = hour * 60 + (without || link?.sense === 'to' ? -offset : isPast ? offset : offset - 60);
  const isSure = without ? !inDigits : isPlain && link && (isFirm(lead) || asOrdinal);
  return { minutes: minutes < 60 ? minutes + HALF_DAY : minutes, exact: hour > 12, certainty: isSure ? SURE : LIKELY };
}

function named(reader: Reader, lead?: Lead): FoundClock | undefined {
  const hour = reader.take('namedHour', entry => !entry.doubtful || isFirm(lead));
  return hour && { minutes: hour.value * 60, exact: true, certainty: isFirm(lead) || hour.language === 'uk' ? SURE : LIKELY };
}

export const SPOKEN_CLOCKS = [minutesFirst, hourFirst, named];
