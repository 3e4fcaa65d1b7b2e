import type { Day, Habit } from '@pora/core/model/records';
import type { Writer } from '../sync/write-planner';
import type { History } from './histories';
import { activeReminderTime, firstDayWith, nextHabitReminder } from '@pora/core/reminders/habit-timing';
import { instantOf } from '@pora/core/time/zone';
import { armReminders, cancelHabitReminders } from './reminder-rows';

/** Only a habit's next reminder is stored. When that falls due, it arms the one after it. */
export function armHabits(writer: Writer, starts: { habit: Habit; from: Day }[], zone: string): Promise<void> {
  return armReminders(writer, 'habit', starts.flatMap(({ habit, from }) => {
    const next = nextHabitReminder(habit, from);
    return next ? [{ id: habit.id, ...next, offsetMin: 0, fireAt: instantOf(next, zone).toISOString() }] : [];
  }));
}

export async function scheduleHabits(writer: Writer, histories: History<'habit'>[], zone: string): Promise<void> {
  const isRetimed = ({ before, after }: History<'habit'>): boolean => activeReminderTime(before) !== activeReminderTime(after);
  await cancelHabitReminders(writer, histories.filter(each => activeReminderTime(each.before) && isRetimed(each)).map(each => each.after.id));

  const changed = histories.filter(each => isRetimed(each) || each.before?.weekdays !== each.after.weekdays);
  await armHabits(writer, changed.flatMap(({ after: habit, at }) =>
    habit.reminderTime ? [{ habit, from: firstDayWith(habit.reminderTime, new Date(at), zone) }] : []), zone);
}
