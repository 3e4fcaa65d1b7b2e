import type { Edit } from '../model/changes';
import type { Planner } from '../model/planner';
import type { Category, Task } from '../model/records';
import { groupBy } from '../model/group-by';
import { derive } from '../model/planner';
import { isLive } from '../model/records';
import { editTask, trashTask } from '../tasks/edit';
import { bySortIndex } from '../tasks/order';
import { categoryOf, inboxOf, isOpen, presentTasks, subtasksOf } from '../tasks/queries';

/** The Inbox, then the others in the user's order. */
export const liveCategories = derive(['category'], ({ category }): readonly Category[] =>
  [...category.values()].filter(isLive).sort((a, b) => Number(b.isInbox) - Number(a.isInbox) || bySortIndex(a, b)));

/** Top-level tasks by the id of their list, in no order. */
export const tasksByCategory = derive(['task', 'category'], (planner): ReadonlyMap<string, readonly Task[]> =>
  groupBy(presentTasks(planner), task => task.parentId === null ? categoryOf(planner, task).id : null));

/** A list's top-level tasks in the user's order. */
export function tasksIn(planner: Planner, categoryId: string): Task[] {
  return [...tasksByCategory(planner).get(categoryId) ?? []].sort(bySortIndex);
}

/** The tasks that this one is shown among, itself included. */
export function siblingsOf(planner: Planner, task: Task): readonly Task[] {
  if (task.parentId !== null)
    return subtasksOf(planner, task.parentId);
  const { id, kind, view } = categoryOf(planner, task);
  const onBoard = kind === 'tasks' && view === 'board';
  return tasksIn(planner, id).filter(other => kind === 'ideas' || (onBoard ? other.status === task.status : isOpen(other) === isOpen(task)));
}

export function deleteCategory(planner: Planner, { id, tasks }: { id: string; tasks: 'move' | 'trash' }, now: Date): Edit[] {
  const categoryId = inboxOf(planner).id;
  return [
    // The tasks go first: the server moves whatever is left in a deleted list to the Inbox.
    ...tasksIn(planner, id).flatMap(task => tasks === 'move' ? editTask(task.id, { categoryId }) : trashTask(task.id, now)),
    { entity: 'category', id, fields: { deletedAt: now.toISOString() } },
  ];
}
