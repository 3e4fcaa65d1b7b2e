import type { Ordinal } from '../lexicon/senses';
import type { Token } from '../tokens';
import type { Reader } from './reader';
import { isNumeral, means } from '../tokens';

export function within(value: number | undefined, least: number, most: number): value is number {
  return value !== undefined && value >= least && value <= most;
}

/** "Twenty-five", "двадцять п’ятого": only the last word has the sense. */
function spelled(reader: Reader, sense: 'number' | Ordinal): number | undefined {
  if (!reader.sees('number'))
    return reader.value(sense);
  return reader.attempt(() => {
    const tens = reader.value('number');
    if (!within(tens, 20, 90))
      return undefined;
    reader.gluedSign('-');
    const ones = reader.value(sense);
    return within(ones, 1, 9) && tens + ones;
  }) ?? reader.value(sense);
}

export function cardinal(reader: Reader): number | undefined {
  const digits = reader.digits(/^\d{1,3}$/);
  return digits ? Number(digits[0]) : spelled(reader, 'number');
}

/** "5th", "5-го", "fifth". */
export function ordinal(reader: Reader, sense: Ordinal): number | undefined {
  return reader.attempt(() => {
    const digits = reader.peek(1)?.glued && reader.digits(/^\d\d?$/);
    reader.gluedSign('-');
    return digits && reader.peek()?.glued && reader.takeValue('ending', sense) && Number(digits[0]);
  }) ?? spelled(reader, sense);
}

/** Whether a quantity ends here, as before the "в час" of "60 км в час". */
export function endsQuantity(token: Token | undefined): boolean {
  return isNumeral(token) || means(token, 'measure');
}
