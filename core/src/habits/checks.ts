import type { Edit } from '../model/changes';
import type { Planner } from '../model/planner';
import type { Day, Habit, HabitCheck } from '../model/records';
import { habitCheckId } from '../model/ids';
import { derive } from '../model/planner';
import { weekdayOf } from '../time/days';

const NO_CHECKS: ReadonlyMap<Day, HabitCheck> = new Map();

export function isTargetDay(habit: Pick<Habit, 'weekdays'>, day: Day): boolean {
  return (habit.weekdays & (1 << weekdayOf(day))) !== 0;
}

const checksByHabit = derive(['habitCheck'], ({ habitCheck }): Map<string, Map<Day, HabitCheck>> => {
  const byHabit = new Map<string, Map<Day, HabitCheck>>();
  for (const check of habitCheck.values())
    byHabit.set(check.habitId, (byHabit.get(check.habitId) ?? new Map<Day, HabitCheck>()).set(check.date, check));
  return byHabit;
});

/** A habit's checks by day, unchecked (deleted) ones included. */
export function checksOf(planner: Pick<Planner, 'habitCheck'>, habitId: string): ReadonlyMap<Day, HabitCheck> {
  return checksByHabit(planner).get(habitId) ?? NO_CHECKS;
}

export function isChecked(planner: Pick<Planner, 'habitCheck'>, habitId: string, day: Day): boolean {
  return checksOf(planner, habitId).get(day)?.deletedAt === null;
}

export function setChecked(
  planner: Pick<Planner, 'habitCheck'>,
  { habitId, date, checked }: { habitId: string; date: Day; checked: boolean },
  now: Date,
): Edit[] {
  if (checked === isChecked(planner, habitId, date))
    return [];
  const id = checksOf(planner, habitId).get(date)?.id ?? habitCheckId(habitId, date);
  return [checked
    ? { entity: 'habitCheck', id, create: true, fields: { habitId, date } }
    : { entity: 'habitCheck', id, fields: { deletedAt: now.toISOString() } }];
}
