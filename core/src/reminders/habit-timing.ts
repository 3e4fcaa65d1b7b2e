import type { Day, Habit, Time } from '../model/records';
import type { WallClock } from '../time/zone';
import { isTargetDay } from '../habits/checks';
import { isLive } from '../model/records';
import { daysFrom, plusDays } from '../time/days';
import { instantOf, wallClock } from '../time/zone';

/** Null for a habit that sends no reminders. */
export function activeReminderTime(habit: Habit | undefined): Time | null {
  return habit && isLive(habit) && !habit.archived ? habit.reminderTime : null;
}

/** The first local day on which `time` has not passed by `at`. */
export function firstDayWith(time: Time, at: Date, zone: string): Day {
  const { day } = wallClock(at, zone);
  return instantOf({ day, time }, zone) >= at ? day : plusDays(day, 1);
}

/** The habit's first reminder on or after the day `from`. */
export function nextHabitReminder(habit: Habit, from: Day): WallClock | null {
  const time = activeReminderTime(habit);
  const day = daysFrom(from, 7).find(each => isTargetDay(habit, each));
  return time && day ? { day, time } : null;
}
