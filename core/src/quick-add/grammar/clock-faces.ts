import type { Lead } from '../lexicon/senses';
import type { Certainty, FoundClock } from './facts';
import type { Reader } from './reader';
import { isCapitalised } from '../tokens';
import { isFirm, LIKELY, NEVER, SURE, WEAK } from './facts';
import { cardinal, followsQuantity, ordinal, within } from './numbers';

function written(hour: string, minute: string, certainty: Certainty): FoundClock | undefined {
  const minutes = Number(hour) * 60 + Number(minute);
  return Number(minute) < 60 && minutes <= 24 * 60 ? { minutes, exact: hour.startsWith('0') || Number(hour) > 12, certainty } : undefined;
}

/** "9:30", but not "scale 1:50" or "John 3:16". */
function withColon(reader: Reader, lead?: Lead): FoundClock | undefined {
  const isRatio = reader.follows('ratio');
  const afterName = reader.at > 1 && isCapitalised(reader.peek(-1));
  const [, hour, minute = ''] = reader.digits(/^(\d\d?):(\d\d)(?::\d\d)?$/) ?? [];
  const isOdd = !lead && ((afterName && Number(minute) % 5 > 0 && Number(hour) < 13) || (hour === '1' && Number(minute) % 15 > 0));
  return hour && !isRatio ? written(hour, minute, isOdd ? WEAK : SURE) : undefined;
}

/** "9.30", which could also be a price, a version or a date. */
function withDot(reader: Reader, lead?: Lead): FoundClock | undefined {
  const isNamed = lead !== 'at' && (reader.follows('label') || reader.follows('product', 2) || reader.follows('arithmetic', 5));
  const [, hour, minute = ''] = reader.digits(/^(\d\d?)\.(\d\d)$/) ?? [];
  const couldBeDate = within(Number(minute), 1, 12);
  const isRound = Number(minute) % 5 === 0;
  const isLikely = lead === 'at'
    ? isRound || !couldBeDate
    : (lead === 'by' && isRound && !couldBeDate) || (Number(hour) >= 7 && Number(minute) % 15 === 0);
  return hour && !isNamed ? written(hour, minute, isLikely ? LIKELY : WEAK) : undefined;
}

/** "15h30", and "в 9-30". "1h30" is a duration, and "в 9-10" a range. */
function withLetterOrDash(reader: Reader, lead?: Lead): FoundClock | undefined {
  const [hour] = reader.digits(/^\d\d?$/) ?? [];
  const hasDash = reader.gluedSign('-');
  const [minute] = ((hasDash || reader.take('hourWord')) && reader.peek()?.glued && reader.digits(/^\d\d$/)) || [];
  if (!hour || !minute)
    return undefined;
  if (!hasDash)
    return written(hour, minute, isFirm(lead) || Number(hour) >= 7 ? SURE : NEVER);
  const isRange = Number(minute) % 5 > 0 || (within(Number(minute) - Number(hour), 1, lead === 'at' ? 3 : 10) && Number(minute) < 24);
  return isRange ? undefined : written(hour, minute, lead || minute === '00' ? LIKELY : WEAK);
}

/** "At 1030", but not an oven's "at 350". */
function compact(reader: Reader, lead?: Lead): FoundClock | undefined {
  const [, hour, minute = ''] = reader.digits(/^(\d\d?)(\d[05])$/) ?? [];
  if (!hour)
    return undefined;
  const isPadded = hour.length === 2 && hour.startsWith('0');
  const isLikely = (lead === 'at' && (hour.length === 2 || Number(hour) >= 6)) || (isPadded && isFirm(lead));
  return written(hour, minute, isLikely ? LIKELY : isPadded ? WEAK : NEVER);
}

/** The "thirty" of "five thirty" and the "ноль пять" of "девять ноль пять", but not the "15" of "в 10 15 марта". */
function minutesAfterHour(reader: Reader): number | false {
  const isPadded = reader.takeValue('number', 0) || /^0\d$/.test(reader.peek()?.key ?? '');
  const minute = reader.ahead(() => ordinal(reader, 'dateOrdinal')) ? undefined : cardinal(reader);
  const hasUnit = reader.takeValue('unit', 'minute');
  const isOther = reader.sees('month', 'dateWord', 'measure', 'unit') && !reader.sees('partOfHour', 'leadingMonth');
  return within(minute, isPadded || hasUnit ? 0 : 10, 59) && !isOther && minute;
}

/** "5", "five thirty", "5 o'clock", "о сьомій", "в 9 часов 15 минут". */
function spoken(reader: Reader, lead?: Lead): FoundClock | undefined {
  const first = reader.peek();
  const isRate = followsQuantity(reader);
  const isOperand = lead !== 'at' && reader.follows('arithmetic', 6);
  const asOrdinal = ordinal(reader, 'hourOrdinal');
  const hour = asOrdinal ?? cardinal(reader);
  if (!first || !within(hour, 0, 24))
    return undefined;
  const isDoubtful = [first, asOrdinal && reader.peek(-1)].some(token => token && token.entries.some(entry => entry.doubtful && entry.sense !== 'hourWord'));
  const hourWord = reader.take('hourWord');
  const minute = reader.attempt(() => {
    if (first.kind === 'word')
      reader.gluedSign('-');
    return minutesAfterHour(reader);
  });

  function certainty(hour: number): Certainty {
    // "Часа" is "o'clock" after "в", and "hours" after "на".
    if (hourWord && (isFirm(lead) || !hourWord.doubtful || asOrdinal))
      return SURE;
    if (lead === 'for' && within(asOrdinal, 3, 24))
      return LIKELY;
    if (isDoubtful || isOperand || hour === 0 || (hour === 1 && isRate))
      return NEVER;
    if (isFirm(lead) || (lead && reader.sees('part')))
      return LIKELY;
    return reader.sees('part') || minute !== undefined || (hourWord && hour > 8) ? WEAK : NEVER;
  }
  return written(first.kind === 'digits' ? first.key : String(hour), String(minute ?? 0), certainty(hour));
}

/** "Half past four", "ten to six", "пів на восьму", "за чверть шоста", "без пяти час", "двадцать минут шестого". */
function besideHour(reader: Reader, lead?: Lead): FoundClock | undefined {
  const without = reader.take('without');
  const inDigits = reader.peek()?.kind === 'digits';
  const fraction = reader.take('clockFraction');
  const offset = fraction?.value ?? cardinal(reader);
  if (!within(offset, 1, 30))
    return undefined;
  const isMinutes = fraction !== undefined || reader.takeValue('unit', 'minute');
  reader.gluedSign('-');
  const link = reader.take('to') ?? (without ? undefined : reader.take('past') ?? reader.take('toward'));
  const asOrdinal = ordinal(reader, 'hourOrdinal') ?? (link || without ? undefined : ordinal(reader, 'dateOrdinal'));
  const hour = asOrdinal ?? cardinal(reader) ?? reader.value('namedHour');
  if (!within(hour, 1, 24) || (!isMinutes && offset % 5 > 0))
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
  return { minutes: minutes < 60 ? minutes + 12 * 60 : minutes, exact: hour > 12, certainty: isSure ? SURE : LIKELY };
}

function named(reader: Reader, lead?: Lead): FoundClock | undefined {
  const hour = reader.take('namedHour', entry => !entry.doubtful || isFirm(lead));
  return hour && { minutes: hour.value * 60, exact: true, certainty: isFirm(lead) || hour.language === 'uk' ? SURE : LIKELY };
}

const FACES = [besideHour, withColon, withDot, withLetterOrDash, compact, spoken, named];

/** An hour and its minutes, in any spelling, without "pm" or "вечора". */
export function clockFace(reader: Reader, lead?: Lead): FoundClock | undefined {
  const canStart = reader.peek()?.kind === 'digits' || reader.sees('number', 'hourOrdinal', 'clockFraction', 'without', 'namedHour');
  return canStart ? reader.best(FACES.map(face => () => face(reader, lead))) : undefined;
}
