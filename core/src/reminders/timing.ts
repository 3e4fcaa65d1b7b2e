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

/** A finished or deleted task sends nothing. */
export function wantsReminders(task: Task | undefined): boolean {
  return task !== undefined && isLive(task) && task.status !== 'done';
}
