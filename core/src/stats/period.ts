import type { Planner } from '../model/planner';
import type { Day, Task } from '../model/records';
import { userOf } from '../model/planner';
import { isPast } from '../tasks/deadline';
import { daysFrom, plusDays } from '../time/days';
import { wallClock } from '../time/zone';
import { completionsByDay } from './completions';

export type DayCount = { day: Day; count: number };

export type PeriodStats = {
  days: DayCount[];
  completed: number;
  /** The share of completed tasks with a deadline that met it; null if none had one. */
  onTimeRate: number | null;
};

/** The `length` days that end today. */
export function periodStats(planner: Planner, today: Day, length: number): PeriodStats {
  const { timeZone } = userOf(planner);
  const completedOn = (day: Day): readonly Task[] => completionsByDay(planner).get(day) ?? [];
  const days = daysFrom(plusDays(today, 1 - length), length);
  const tasks = days.flatMap(completedOn);
  const dated = tasks.filter(task => task.dueDate !== null);
  const onTime = dated.filter(task => task.completedAt !== null && !isPast(task, wallClock(new Date(task.completedAt), timeZone)));
  return {
    days: days.map(day => ({ day, count: completedOn(day).length })),
    completed: tasks.length,
    onTimeRate: dated.length === 0 ? null : onTime.length / dated.length,
  };
}
