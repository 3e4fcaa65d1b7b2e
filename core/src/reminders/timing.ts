import type { Day, Task, Time } from '../model/records';
import { isLive } from '../model/records';
import { MINUTE_MS } from '../time/days';
import { instantOf } from '../time/zone';

/** All-day offsets count back from this time. */
export const ALL_DAY_TIME: Time = '09:00';

export function fireTime(deadline: { dueDate: Day; dueTime: Time | null }, offsetMin: number, zone: string): Date {
  const due = instantOf({ day: deadline.dueDate, time: deadline.dueTime ?? ALL_DAY_TIME }, zone);
  return new Date(due.getTime() - offsetMin * MINUTE_MS);
}

/** The offsets that should have a reminder waiting: none for a finished, deleted or undated task. */
export function activeOffsets(task: Task | undefined): number[] {
  return task && isLive(task) && task.status !== 'done' && task.dueDate !== null ? task.reminderOffsets : [];
}

export function hasSameDeadline(a: Task | undefined, b: Task): boolean {
  return a?.dueDate === b.dueDate && a.dueTime === b.dueTime;
}

/** The offsets that one change set going: all of them for a new deadline, otherwise only those it added. */
export function newlyArmedOffsets(before: Task | undefined, after: Task): number[] {
  const running = hasSameDeadline(before, after) ? activeOffsets(before) : [];
  return activeOffsets(after).filter(offset => !running.includes(offset));
}
