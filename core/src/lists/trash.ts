import type { Task } from '../model/records';
import { LIMITS } from '../model/limits';
import { derive } from '../model/planner';
import { compareText } from '../tasks/order';
import { DAY_MS } from '../time/days';

/** What can be restored, latest first. A subtask whose parent is deleted too waits for that parent. */
export const trashedTasks = derive(['task'], (planner): readonly Task[] =>
  [...planner.task.values()]
    .filter(task => task.deletedAt !== null && (task.removal ?? 'trash') === 'trash')
    .filter(task => task.parentId === null || planner.task.get(task.parentId)?.deletedAt === null)
    .sort((a, b) => compareText(b.deletedAt ?? '', a.deletedAt ?? '')));

export function daysLeftInTrash(task: Task, now: Date): number {
  const daysGone = Math.trunc((now.getTime() - Date.parse(task.deletedAt ?? task.updatedAt)) / DAY_MS);
  return Math.max(0, LIMITS.trashDays - daysGone);
}
