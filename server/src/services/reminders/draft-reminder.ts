import type { Habit } from '@pora/core/model/records';
import type { Reminder } from '../../db/schema/messages';
import type { Deps } from '../deps';
import type { Draft } from '../messages/draft';
import type { Writer } from '../sync/write-planner';
import { isTargetDay } from '@pora/core/habits/checks';
import { userOf } from '@pora/core/model/planner';
import { nextHabitReminder } from '@pora/core/reminders/habit-timing';
import { plusDays } from '@pora/core/time/days';
import { instantOf, wallClock } from '@pora/core/time/zone';
import { startOfMinute } from 'date-fns/startOfMinute';
import { wordingFor } from '../messages/wording';
import { armHabits } from './habit-schedule';
import { armNags } from './nags';
import { reminderContent } from './reminder-text';
import { loadSubject, releaseTime, standingOf } from './subject';

/** Arms the habit's next reminder, and tells whether the one for `day` is still worth sending. */
async function advanceHabit(writer: Writer, { habit, day }: { habit: Habit; day: string }, zone: string): Promise<boolean> {
  const today = wallClock(writer.now, zone).day;
  const from = today > day ? today : plusDays(day, 1);
  await armHabits(writer, [{ habit, from }], zone);
  const next = nextHabitReminder(habit, from);
  return isTargetDay(habit, day) && day >= plusDays(today, -1) && next !== null && instantOf(next, zone) > writer.now;
}

export async function draftReminder(deps: Deps, writer: Writer, reminder: Reminder): Promise<Draft> {
  const subject = await loadSubject(writer, reminder);
  const { record, planner } = subject;
  const user = userOf(planner);
  const isCurrent = record.entity === 'task' || reminder.offsetMin === null || await advanceHabit(writer, { habit: record, day: reminder.day }, user.timeZone);
  if (!isCurrent || standingOf(subject) !== 'open')
    return { action: 'drop' };
  const until = releaseTime(subject, writer.now);
  return until ? { action: 'hold', until } : { action: 'send', compose: () => reminderContent(wordingFor(deps, user, writer.now), subject) };
}

/** After a task's reminder was sent or given up on: shows which on the task, and goes on nagging. */
export async function followUpReminder(writer: Writer, reminder: Reminder): Promise<void> {
  const { record: task } = await loadSubject(writer, reminder);
  if (task.entity !== 'task')
    return;
  const now = writer.now.toISOString();
  const reminderFailedAt = reminder.state === 'failed' ? now : null;
  if (task.reminderFailedAt !== reminderFailedAt)
    writer.set.overwrite({ ...task, reminderFailedAt }, now);
  await armNags(writer, [{ task, from: startOfMinute(writer.now) }]);
}
