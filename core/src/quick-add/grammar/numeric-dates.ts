import type { Lead } from '../lexicon/senses';
import type { Certainty, FoundDay, NamedDay } from './facts';
import type { Reader } from './reader';
import { isCapitalised, isSign, means } from '../tokens';
import { isFirm, LIKELY, SURE, WEAK } from './facts';
import { dayIn, monthOfYear } from './months';
import { within } from './numbers';
import { DASHES } from './reader';

const YEAR_FIRST = /^((?:19|20|21)\d\d)([-./])(\d\d?)\2(\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-./])(\d\d?)(?:\2((?:19|20|21)?\d\d))?$/;
const FRACTION = /^(?:1\/[2348]|2\/3|3\/[48]|[57]\/8)$/;

function dayOf(reader: Reader, [month, date]: [string, string], year?: string): NamedDay | undefined {
  return within(Number(month), 1, 12) && within(Number(date), 1, 31)
    ? dayIn(reader, monthOfYear(reader, Number(month), year ? Number(year.padStart(4, '20')) : undefined), Number(date))
    : undefined;
}

/** Tells "15.03" and "3/15" from "3.12", "1.5", "1.2.30" and "3/4". */
function certaintyOf([text = '', first = '', separator, second = '', year]: string[], lead: Lead | undefined, inEnglish: boolean): Certainty {
  const isPadded = first.startsWith('0') || second.startsWith('0');
  if (year)
    return year.length === 4 || separator === '/' || second.length === 2 ? SURE : WEAK;
  if (FRACTION.test(text))
    return isFirm(lead) ? LIKELY : WEAK;
  if (separator === '/')
    return isPadded || isFirm(lead) ? SURE : LIKELY;
  if (second.length === 1 || Number(second) > 12)
    return lead === 'on' && inEnglish ? LIKELY : WEAK;
  // "В 10.05" is left to be read as a time.
  if (inEnglish ? first.length === 1 : lead === 'on')
    return isFirm(lead) ? LIKELY : WEAK;
  return isPadded || (!inEnglish && (first.length === 2 || isFirm(lead))) ? SURE : LIKELY;
}

/** Whether the words before make it a reference, a version, an operand or a house number ("на Франка 12/3"). */
function isOtherNumber(reader: Reader, digits: string, lead?: Lead): boolean {
  if (digits.includes('.'))
    return reader.follows('label') || reader.follows('product', reader.followsEnglish() ? 1 : 2);
  const isAddress = reader.follows('street', 4) || (isCapitalised(reader.peek(-1)) && means(reader.peek(-2), 'toward'));
  return reader.follows('label') || (isAddress && !lead) || ((!lead || FRACTION.test(digits)) && reader.follows('arithmetic', 6));
}

export function numericDate(reader: Reader, lead?: Lead): FoundDay | undefined {
  const token = reader.peek();
  if (token?.kind !== 'digits' || !/[-./]/.test(token.key))
    return undefined;
  const [, isoYear, , isoMonth = '', isoDate = ''] = reader.digits(YEAR_FIRST) ?? [];
  if (isoYear) {
    const found = dayOf(reader, [isoMonth, isoDate], isoYear);
    return found && { ...found, certainty: SURE };
  }
  const isNamed = isOtherNumber(reader, token.key, lead);
  const inEnglish = reader.followsEnglish();
  const parts = reader.digits(YEAR_LAST);
  const [, first = '', , second = '', year] = parts ?? [];
  const hasYearWord = year && reader.take('yearWord');
  if (!parts || (isNamed && year?.length !== 4) || (!hasYearWord && (reader.atMeasure() || reader.sees('meridiem', 'partOfHour'))))
    return undefined;
  const [month, date] = reader.setting.dateOrder === 'mdy' ? [first, second] : [second, first];
  const found = dayOf(reader, [month, date], year) ?? dayOf(reader, [date, month], year);
  return found && { ...found, certainty: certaintyOf(parts, lead, inEnglish) };
}

/** "14-15.10". The deadline is the first day. After "в" it is left to be read as hours. */
export function numericRange(reader: Reader, lead?: Lead): FoundDay | undefined {
  if (!isSign(reader.peek(1), DASHES) || lead === 'on' || isOtherNumber(reader, '.', lead))
    return undefined;
  const [first = ''] = reader.digits(/^\d\d?$/) ?? [];
  const [, last, month = ''] = (reader.gluedSign(DASHES) && reader.digits(/^(\d\d)\.(\d\d)$/)) || [];
  const found = Number(first) < Number(last) && !reader.atMeasure() ? dayOf(reader, [month, first]) : undefined;
  return found && { ...found, certainty: LIKELY };
}
