import type { Day, Habit } from '@pora/core/model/records';
import type { Writer } from '../sync/write-planner';
import type { History } from './histories';
import { activeReminderTime, firstDayWith, nextHabitReminder } from '@pora/core/reminders/habit-timing';
import { plusDays } from '@pora/core/time/days';
import { instantOf, wallClock } from '@pora/core/time/zone';
import { armReminders, cancelHabitReminders, slotKey } from './reminder-rows';

/** Arms the first reminder from each start. When that falls due, it arms the one after it. */
export function armHabits(writer: Writer, starts: { habit: Habit; from: Day }[], zone: string): Promise<void> {
  const slots = starts.flatMap(({ habit, from }) => {
    const next = nextHabitReminder(habit, from);
    return next ? [{ id: habit.id, ...next, offsetMin: 0, fireAt: instantOf(next, zone).toISOString() }] : [];
  });
  return armReminders(writer, 'habit', [...new Map(slots.map(slot => [slotKey(slot), slot])).values()]);
}

export async function scheduleHabits(writer: Writer, histories: History<'habit'>[], zone: string): Promise<void> {
  const isRetimed = ({ before, after }: History<'habit'>): boolean => activeReminderTime(before) !== activeReminderTime(after);
  await cancelHabitReminders(writer, histories.filter(each => activeReminderTime(each.before) && isRetimed(each)).map(each => each.after.id));

  const changed = histories.filter(each => isRetimed(each) || each.before?.weekdays !== each.after.weekdays);
  const tomorrow = plusDays(wallClock(writer.now, zone).day, 1);
  await armHabits(writer, changed.flatMap(({ before, after: habit, at }) => {
    const time = habit.reminderTime;
    if (time === null)
      return [];
    // An older habit may have had that first reminder already, and then it would arm no other.
    const later = before ? [firstDayWith(time, writer.now, zone), tomorrow] : [];
    return [firstDayWith(time, new Date(at), zone), ...later].map(from => ({ habit, from }));
  }), zone);
}
