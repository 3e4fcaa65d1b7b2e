import type { Planner } from '../model/planner';
import type { Category, Task } from '../model/records';
import { groupBy } from '../model/group-by';
import { derive } from '../model/planner';
import { isLive } from '../model/records';
import { bySortIndex } from './order';

const NO_TASKS: readonly Task[] = [];

export const isOpen = (task: Task): boolean => task.status !== 'done';

/** A subtask counts as deleted with its parent at once, before the server has written that down. */
export function isPresent(planner: Pick<Planner, 'task'>, task: Task): boolean {
  if (task.parentId === null)
    return isLive(task);
  return (isLive(task) || task.removal === 'parent') && planner.task.get(task.parentId)?.deletedAt === null;
}

/** Every task and subtask that is not deleted. */
export const presentTasks = derive(['task'], (planner): readonly Task[] =>
  [...planner.task.values()].filter(task => isPresent(planner, task)));

const subtasksByParent = derive(['task'], (planner): Map<string, Task[]> =>
  groupBy(presentTasks(planner).filter(task => task.parentId !== null).sort(bySortIndex), task => task.parentId));

export function subtasksOf(planner: Pick<Planner, 'task'>, taskId: string): readonly Task[] {
  return subtasksByParent(planner).get(taskId) ?? NO_TASKS;
}

export const inboxOf = derive(['category'], (planner): Category => {
  const inbox = [...planner.category.values()].find(category => category.isInbox);
  if (!inbox)
    throw new Error('The planner has no Inbox');
  return inbox;
});

/** The list that shows a task: its parent's for a subtask, and the Inbox if that list is deleted. */
export function categoryOf(planner: Pick<Planner, 'task' | 'category'>, task: Task): Category {
  const owner = (task.parentId !== null && planner.task.get(task.parentId)) || task;
  const category = planner.category.get(owner.categoryId);
  return category && isLive(category) ? category : inboxOf(planner);
}
