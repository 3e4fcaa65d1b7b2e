import type { Planner } from '../model/planner';
import type { Day, Task } from '../model/records';
import { groupBy } from '../model/group-by';
import { derive, userOf } from '../model/planner';
import { presentTasks } from '../tasks/queries';
import { plusDays } from '../time/days';
import { localDayReader } from '../time/zone';

/** Remembers each record's answer, since completing one task leaves thousands of others as they were. */
const completionDayReader = derive(['user'], (planner): (task: Task) => Day | null => {
  const localDay = localDayReader(userOf(planner).timeZone);
  const known = new WeakMap<Task, Day>();
  return (task) => {
    if (task.completedAt === null || task.parentId !== null)
      return null;
    let day = known.get(task);
    if (day === undefined)
      known.set(task, day = localDay(task.completedAt));
    return day;
  };
});

/** Completed top-level tasks by the user's local day. */
export const completionsByDay = derive(['task', 'user'], (planner): ReadonlyMap<Day, readonly Task[]> =>
  groupBy(presentTasks(planner), completionDayReader(planner)));

/** Days in a row with a completion, ending today or yesterday. */
export function taskStreak(planner: Pick<Planner, 'task' | 'user'>, today: Day): number {
  const completions = completionsByDay(planner);
  let streak = 0;
  for (let day = completions.has(today) ? today : plusDays(today, -1); completions.has(day); day = plusDays(day, -1))
    streak++;
  return streak;
}
