import type { Edit } from '../model/changes';
import type { Planner } from '../model/planner';
import type { Task } from '../model/records';
import type { WallClock } from '../time/zone';
import { userOf } from '../model/planner';
import { plusDays } from '../time/days';
import { instantOf } from '../time/zone';
import { isPast, setDeadline } from './deadline';
import { editTask } from './edit';
import { byLatestCompletion, byUrgency } from './order';
import { presentTasks } from './queries';

export type DayPlan = {
  overdue: Task[];
  due: Task[];
  /** Priority 1 with no deadline. */
  important: Task[];
  /** Top-level tasks completed on that day. */
  done: Task[];
};

export function planDay(planner: Pick<Planner, 'task' | 'user'>, now: WallClock): DayPlan {
  const { timeZone } = userOf(planner);
  const start = instantOf({ day: now.day, time: '00:00' }, timeZone).toISOString();
  const end = instantOf({ day: plusDays(now.day, 1), time: '00:00' }, timeZone).toISOString();
  const plan: DayPlan = { overdue: [], due: [], important: [], done: [] };
  for (const task of presentTasks(planner)) {
    if (task.completedAt !== null) {
      if (task.parentId === null && task.completedAt >= start && task.completedAt < end)
        plan.done.push(task);
    }
    else if (isPast(task, now)) {
      plan.overdue.push(task);
    }
    else if (task.dueDate === now.day) {
      plan.due.push(task);
    }
    else if (task.dueDate === null && task.priority === 1) {
      plan.important.push(task);
    }
  }
  for (const open of [plan.overdue, plan.due, plan.important])
    open.sort(byUrgency);
  plan.done.sort(byLatestCompletion);
  return plan;
}

/** A time that has already gone by today is dropped, or the task would be overdue again at once. A repeat keeps it for its later days. */
export function moveToToday(tasks: readonly Task[], now: WallClock): Edit[] {
  return tasks.flatMap((task) => {
    const sameTime = { dueDate: now.day, dueTime: task.dueTime };
    // A bare `yearly` takes its day from the deadline, and catching up on a birthday must not move the next one.
    const anchor = task.repeatRule === 'yearly' && task.dueDate ? editTask(task.id, { repeatRule: `yearly:${task.dueDate.slice(5)}` }) : [];
    return [...setDeadline(task, task.repeatRule === null && isPast(sameTime, now) ? { dueDate: now.day, dueTime: null } : sameTime), ...anchor];
  });
}
