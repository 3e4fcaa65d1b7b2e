import type { Planner } from '@pora/core/model/planner';
import type { Habit, Task } from '@pora/core/model/records';
import type { Reminder } from '../../db/schema/messages';
import type { Writer } from '../sync/write-planner';
import { isChecked } from '@pora/core/habits/checks';
import { settingsOf, userOf } from '@pora/core/model/planner';
import { isLive } from '@pora/core/model/records';
import { heldUntil } from '@pora/core/reminders/quiet-hours';

/** What a reminder is about, as it stands now. */
export type Subject = { reminder: Reminder; record: Task | Habit; planner: Planner };

export async function loadSubject({ load }: Writer, reminder: Reminder): Promise<Subject> {
  const id = reminder.taskId ?? reminder.habitId ?? '';
  const planner = await load(reminder.taskId ? { task: [id] } : { habit: [id], checkDays: [reminder.day] });
  const record = planner[reminder.taskId ? 'task' : 'habit'].get(id);
  if (!record)
    throw new Error('A reminder has neither a task nor a habit');
  return { reminder, record, planner };
}

export function standingOf({ reminder, record, planner }: Subject): 'open' | 'alreadyDone' | 'archived' | 'deleted' {
  if (!isLive(record))
    return 'deleted';
  if (record.entity === 'task')
    return record.status === 'done' ? 'alreadyDone' : 'open';
  if (record.archived)
    return 'archived';
  return isChecked(planner, record.id, reminder.day) ? 'alreadyDone' : 'open';
}

/** When quiet hours would release a reminder due `at`, or null if they would not hold it. */
export function releaseTime({ record, planner }: Subject, at: Date): Date | null {
  return record.entity === 'task' && record.ignoreQuietHours ? null : heldUntil(at, settingsOf(planner), userOf(planner).timeZone);
}
