import type { Edit } from '../model/changes';
import type { Day, Task } from '../model/records';
import type { Pattern, Repeat } from './repeat-rule';
import { monthLength, partsOf, weekdayOf } from '../time/days';
import { setDeadline } from './deadline';
import { editTask } from './edit';
import { firstOccurrence } from './repeat-dates';
import { formatRepeat } from './repeat-rule';

export type MonthDay = Extract<Pattern, { unit: 'monthly' }>['on'];

/** The plainest pattern of a unit that includes `day`. */
export function patternFrom(unit: Pattern['unit'], day: Day): Pattern {
  switch (unit) {
    case 'daily':
      return { unit };
    case 'weekly':
      return { unit, weekdays: [weekdayOf(day)] };
    case 'monthly':
      return { unit, on: partsOf(day).date };
    case 'yearly':
      return { unit, on: null };
  }
}

/** The ways to name `day` within its month, and the month's last day. */
export function monthlyChoices(day: Day): MonthDay[] {
  const { date } = partsOf(day);
  const nths = [...date <= 28 ? [Math.ceil(date / 7)] : [], ...date + 7 > monthLength(day) ? [-1] : []];
  return [date, ...nths.map(nth => ({ nth, weekday: weekdayOf(day) })), 'last'];
}

/** A repeat needs a date, so a task without one becomes due on the rule's first day. */
export function setRepeat(task: Task, repeat: Repeat, today: Day): Edit[] {
  const dated = task.dueDate === null ? setDeadline(task, { dueDate: firstOccurrence(repeat, today), dueTime: null }) : [];
  return [...dated, ...editTask(task.id, { repeatRule: formatRepeat(repeat) })];
}
