import type { Day, Time } from '@pora/core/model/records';
import type { Reader } from './draft';
import type { Row } from './table';
import type { NoticeCode } from './wording';
import { daySchema } from '@pora/core/model/schemas';
import { parseQuickAdd } from '@pora/core/quick-add';
import { formatRepeat, parseRepeat } from '@pora/core/tasks/repeat-rule';
import { DAY_MS, plusMonths } from '@pora/core/time/days';
import { wallClock } from '@pora/core/time/zone';
import { remembered } from './bulk';
import { dateReader } from './written-dates';

const LONGEST_WORDS = 150;
const HALF_A_YEAR_MS = 183 * DAY_MS;
/** "every!" counts from completion, in any language. */
const FROM_DONE = /^(\p{L}+)!/u;

type TodoistDate = { dueDate: Day; dueTime: Time | null; repeatRule: string | null; doubt?: NoticeCode };
export type TodoistDateReader = (words: string) => TodoistDate | null;

/** Todoist's own shorthands, and a spreadsheet's `4-Jan-27`, in words that Quick Add knows. */
function spelledOut(words: string): string {
  return words
    .replace(FROM_DONE, '$1')
    .replace(/^ev /i, 'every ')
    .replace(/^(\d\d?)[-.](\p{L}{3,})(?:[-.](?:20)?(\d\d))?/u, (...[, date, month, year]) => `${date} ${month}${year ? ` 20${year}` : ''}`);
}

/** Quick Add takes "4 Jan" for the next one, but in an export a day that has passed this year is overdue. */
function withLikelyYear(date: TodoistDate, words: string, reader: Reader): TodoistDate {
  if (Date.parse(date.dueDate) < reader.now.getTime() + HALF_A_YEAR_MS)
    return date;
  const past = parseQuickAdd(words, { ...reader, now: new Date(reader.now.getTime() - HALF_A_YEAR_MS) }).dueDate;
  if (past === null || past !== plusMonths(date.dueDate, -12))
    return date;
  const isThisYear = past.slice(0, 4) === wallClock(reader.now, reader.timeZone).day.slice(0, 4);
  return { ...date, dueDate: isThisYear ? past : date.dueDate, doubt: 'year_guessed' };
}

function readWords(written: string, reader: Reader): TodoistDate | null {
  const words = spelledOut(written);
  const { title, tags, priority, dueDate, dueTime, repeatRule } = parseQuickAdd(words, reader);
  if (title !== '' || tags.length > 0 || priority !== 0 || dueDate === null || !daySchema.safeParse(dueDate).success)
    return null;
  const repeat = repeatRule === null ? null : parseRepeat(repeatRule);
  if (!repeat)
    return withLikelyYear({ dueDate, dueTime, repeatRule: null }, words, reader);
  const fromDone = repeat.fromDone || FROM_DONE.test(written);
  // Words such as "every month" name no day, so they mean another series on each day that they are read.
  const later = parseQuickAdd(words, { ...reader, now: new Date(reader.now.getTime() + 2 * DAY_MS) });
  const isLoose = repeat.every > 1 || later.repeatRule !== repeatRule || (repeat.unit === 'yearly' && later.dueDate?.slice(5) !== dueDate.slice(5));
  return { dueDate, dueTime, repeatRule: formatRepeat({ ...repeat, fromDone }), doubt: isLoose ? 'repeat_restarted' : undefined };
}

/** `rows` are all the file's. */
export async function todoistDateReader(rows: Row[], reader: Reader): Promise<TodoistDateReader> {
  const readDigits = await dateReader(rows, ['date', 'deadline', 'reminderdate'], reader);
  return remembered((words): TodoistDate | null => {
    const date = readDigits(words);
    if (!date)
      return words === '' || words.length > LONGEST_WORDS ? null : readWords(words, reader);
    const { day, time } = date.hasOffset ? wallClock(date.at, reader.timeZone) : date;
    return { dueDate: day, dueTime: time, repeatRule: null, doubt: date.guessed ? 'date_order_guessed' : undefined };
  });
}
