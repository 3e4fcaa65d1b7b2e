import type { Day, Habit } from '@pora/core/model/records';
import { isChecked, setChecked } from '@pora/core/habits/checks';
import { save } from '@/features/shell/save';
import { formatTime, WEEK, weekdaysText } from '@/lib/date-text';
import { tapFeedback } from '@/lib/haptics';
import { currentPlanner } from '@/store/planner-store';

export function weekdaysIn(mask: number): number[] {
  return WEEK.filter(weekday => mask & (1 << weekday));
}

export function maskOf(weekdays: readonly number[]): number {
  return weekdays.reduce((mask, weekday) => mask | (1 << weekday), 0);
}

/** "Mo, We, Fr · 07:30" */
export function scheduleText({ weekdays, reminderTime }: Habit): string {
  return [weekdaysText(weekdaysIn(weekdays)), reminderTime && formatTime(reminderTime)].filter(Boolean).join(' · ');
}

export function toggleCheck(habitId: string, date: Day): void {
  const planner = currentPlanner();
  tapFeedback();
  save(setChecked(planner, { habitId, date, checked: !isChecked(planner, habitId, date) }, new Date()));
}
