import type { Lead } from '../lexicon/senses';
import type { Certainty, FoundClock } from './facts';
import type { Reader } from './reader';
import { isCapitalised } from '../tokens';
import { isFirm, LIKELY, NEVER, SURE, WEAK } from './facts';
import { within } from './numbers';

export function clockOf(hour: string, minute: string, certainty: Certainty): FoundClock | undefined {
  const minutes = Number(hour) * 60 + Number(minute);
  return Number(minute) < 60 && minutes <= 24 * 60 ? { minutes, exact: hour.startsWith('0') || Number(hour) > 12, certainty } : undefined;
}

/** "9:30", but not "scale 1:50" or "John 3:16". */
function withColon(reader: Reader, lead?: Lead): FoundClock | undefined {
  const isRatio = reader.follows('ratio');
  const afterName = reader.at > 1 && isCapitalised(reader.peek(-1));
  const [, hour, minute = ''] = reader.digits(/^(\d\d?):(\d\d)(?::\d\d)?$/) ?? [];
  const isOdd = !lead && ((afterName && Number(minute) % 5 > 0 && Number(hour) < 13) || (hour === '1' && Number(minute) % 15 > 0));
  return hour && !isRatio ? clockOf(hour, minute, isOdd ? WEAK : SURE) : undefined;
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
  return hour && !isNamed ? clockOf(hour, minute, isLikely ? LIKELY : WEAK) : undefined;
}

/** "15h30", and "в 9-30". "1h30" is a duration, and "в 9-10" a range. */
function withLetterOrDash(reader: Reader, lead?: Lead): FoundClock | undefined {
  const [hour] = reader.digits(/^\d\d?$/) ?? [];
  const hasDash = reader.gluedSign('-');
  const [minute] = ((hasDash || reader.take('hourWord')) && reader.peek()?.glued && reader.digits(/^\d\d$/)) || [];
  if (!hour || !minute)
    return undefined;
  if (!hasDash)
    return clockOf(hour, minute, isFirm(lead) || Number(hour) >= 7 ? SURE : NEVER);
  const isRange = Number(minute) % 5 > 0 || (within(Number(minute) - Number(hour), 1, lead === 'at' ? 3 : 10) && Number(minute) < 24);
  return isRange ? undefined : clockOf(hour, minute, lead || minute === '00' ? LIKELY : WEAK);
}

/** "At 1030", but not an oven's "at 350". */
function compact(reader: Reader, lead?: Lead): FoundClock | undefined {
  const [, hour, minute = ''] = reader.digits(/^(\d\d?)(\d[05])$/) ?? [];
  if (!hour)
    return undefined;
  const isPadded = hour.length === 2 && hour.startsWith('0');
  const isLikely = (lead === 'at' && (hour.length === 2 || Number(hour) >= 6)) || (isPadded && isFirm(lead));
  // After a day, "1430" is a time, while "1500" may be a sum and "2030" a year.
  const isQuarter = within(Number(hour), 10, 18) && ['15', '30', '45'].includes(minute);
  return clockOf(hour, minute, isLikely ? LIKELY : isPadded || isQuarter ? WEAK : NEVER);
}

export const WRITTEN_CLOCKS = [withColon, withDot, withLetterOrDash, compact];
