import type { Day, Time } from '@pora/core/model/records';
import type { DraftTask, Reader } from './draft';
import type { Row } from './table';
import type { Labels } from './wording';
import type { DateReader, WrittenDate } from './written-dates';
import { LIMITS } from '@pora/core/model/limits';
import { ALL_DAY_TIME } from '@pora/core/reminders/timing';
import { minutesOf, timeFrom } from '@pora/core/time/days';
import { wallClock } from '@pora/core/time/zone';
import { keepReminder } from './draft';
import { repeatFromRrule } from './rrule';

const DURATION = /^(?:TRIGGER:)?(-?)P(?=.)(?:(\d+)W)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:\d+S)?)?$/i;
const DAY_MINUTES = 24 * 60;

export type TickTickContext = Reader & { readDate: DateReader; zoneOf: (row: Row) => string };
/** `original` is the day in the row's own zone. */
type Moment = { day: Day; time: Time | null; original: Day };

/** Spreadsheets translate `true` when they save a file again. */
export const isYes = (cell: string): boolean => /^(?:true|yes|[y1]|істина|истина)$/i.test(cell);
const isNo = (cell: string): boolean => /^(?:false|no|[n0]|хибність|ложь)$/i.test(cell);

/** Reads one of a task's dates, and remarks on it if it is unreadable or in doubt. */
export function dateOf(task: DraftTask, kept: [label: keyof Labels, cell: string], readDate: DateReader): WrittenDate | null {
  const date = kept[1] === '' ? undefined : readDate(kept[1]);
  if (date === null || date?.guessed)
    task.remarks.push({ notice: date ? 'date_order_guessed' : 'date_unread', kept });
  return date ?? null;
}

function momentOf(date: WrittenDate, row: Row, context: TickTickContext): Moment {
  const own = date.time === null ? date : wallClock(date.at, context.zoneOf(row));
  if (own.time === null || isYes(row('isallday')) || (!isNo(row('isallday')) && own.time === '00:00'))
    return { day: own.day, time: null, original: own.day };
  // A floating time reads the same on the clock in every zone.
  const { day, time } = isYes(row('isfloating')) ? own : wallClock(date.at, context.timeZone);
  return { day, time, original: own.day };
}

/** A trigger counts from the deadline, or from midnight on an all-day task. */
function addReminder(task: DraftTask, trigger: string, due: Moment | null): void {
  const [isDuration, sign, weeks = 0, days = 0, hours = 0, minutes = 0] = DURATION.exec(trigger) ?? [];
  const after = ((7 * Number(weeks) + Number(days)) * DAY_MINUTES + 60 * Number(hours) + Number(minutes)) * (sign ? -1 : 1);
  const base = due?.time === null ? minutesOf(ALL_DAY_TIME) : 0;
  keepReminder(task, isDuration && due ? base - after : Number.NaN, base > 0 && after > 0 && after < DAY_MINUTES ? timeFrom(after) : trigger);
}

/** Sets the deadline, the repeat and the reminders. */
export function setSchedule(task: DraftTask, row: Row, context: TickTickContext): void {
  const [startCell, dueCell] = row('duedate') ? [row('startdate'), row('duedate')] : ['', row('startdate')];
  const dueAt = dateOf(task, ['date', dueCell], context.readDate);
  const due = dueAt && momentOf(dueAt, row, context);
  if (due)
    Object.assign(task.fields, { dueDate: due.day, dueTime: due.time });

  const startAt = startCell === dueCell ? null : dateOf(task, ['start', startCell], context.readDate);
  if (startAt) {
    const { day, time } = momentOf(startAt, row, context);
    task.remarks.push({ notice: 'second_date', kept: ['start', `${day} ${time ?? ''}`] });
  }

  const triggers = row('reminder').split(/[\s,;]+/);
  const surplus = triggers.splice(LIMITS.remindersPerTask).join(' ');
  for (const trigger of [...triggers, surplus].filter(Boolean))
    addReminder(task, trigger, due);

  // Each past occurrence has a row of its own, and only the open one carries the series on.
  if (row('repeat') === '' || task.fields.status === 'done')
    return;
  task.fields.repeatRule = due && repeatFromRrule(row('repeat'), { due: due.day, original: due.original });
  if (!task.fields.repeatRule)
    task.remarks.push({ notice: 'repeat_unread', kept: ['repeat', row('repeat')] });
}
