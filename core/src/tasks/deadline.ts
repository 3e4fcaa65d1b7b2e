import type { Edit } from '../model/changes';
import type { Day, Task, Time } from '../model/records';
import type { WallClock } from '../time/zone';
import { editTask } from './edit';

export type Deadline = { dueDate: Day | null; dueTime: Time | null };

/** An all-day deadline lasts until the day ends, and a timed one until its minute does. */
export function isPast({ dueDate, dueTime }: Deadline, now: WallClock): boolean {
  if (dueDate === null)
    return false;
  return dueDate < now.day || (dueDate === now.day && dueTime !== null && dueTime < now.time);
}

export function isOverdue(task: Task, now: WallClock): boolean {
  return task.status !== 'done' && isPast(task, now);
}

export function setDeadline(task: Task, { dueDate, dueTime }: Deadline): Edit[] {
  // The repeat goes in so many words, so that an undo brings it back.
  if (dueDate === null)
    return editTask(task.id, { dueDate, dueTime: null, repeatRule: null });
  const needsReminder = task.dueDate === null && task.reminderOffsets.length === 0;
  return editTask(task.id, { dueDate, dueTime, ...(needsReminder && { reminderOffsets: [0] }) });
}
