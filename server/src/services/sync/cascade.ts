import type { Instant, SyncRecord, Task } from '@pora/core/model/records';
import type { WorkingSet } from './working-set';
import { inboxId } from '@pora/core/model/ids';
import { isLive } from '@pora/core/model/records';
import { tombstoneOf } from '@pora/core/sync/settle-task';

function underParent(task: Task, parent: Task): Task {
  const placed = task.categoryId === parent.categoryId ? task : { ...task, categoryId: parent.categoryId };
  if (parent.removal === 'erased')
    return task.removal === 'erased' ? placed : tombstoneOf({ ...placed, deletedAt: parent.deletedAt });
  if (!isLive(parent) && isLive(task))
    return { ...placed, deletedAt: parent.deletedAt, removal: 'parent' };
  return isLive(parent) && task.removal === 'parent' ? { ...placed, deletedAt: null, removal: null } : placed;
}

/** A subtask shares its parent's list and fate, and a task whose list is deleted goes to the Inbox. */
export function inPlace(set: WorkingSet, task: Task): Task {
  const parent = task.parentId === null ? undefined : set.get('task', task.parentId);
  if (parent)
    return underParent(task, parent);
  if (task.parentId === null && task.removal === 'parent')
    return inPlace(set, { ...task, deletedAt: null, removal: null });
  return isLive(task) && set.get('category', task.categoryId)?.deletedAt ? { ...task, categoryId: inboxId(set.userId) } : task;
}

/** Editing a task's tags or subtasks touches the task. */
export function touchOwner(set: WorkingSet, part: SyncRecord, at: Instant): void {
  const ownerId = part.entity === 'taskTag' ? part.taskId : part.entity === 'task' && !part.pristine && part.parentId;
  const owner = ownerId ? set.get('task', ownerId) : undefined;
  if (owner?.pristine) {
    const touched = { ...owner, pristine: false };
    set.overwrite(touched, at);
    touchOwner(set, touched, at);
  }
}

/** Carries a change of a list on to its tasks, and of a task on to its subtasks. */
export function cascadeFrom(set: WorkingSet, record: SyncRecord, at: Instant): void {
  let dependents: Task[] = [];
  if (record.entity === 'task')
    dependents = set.tasksWhere('parentId', record.id);
  else if (record.entity === 'category' && !isLive(record))
    dependents = set.tasksWhere('categoryId', record.id).filter(task => task.parentId === null);

  for (const task of dependents) {
    const placed = inPlace(set, task);
    if (placed !== task) {
      set.overwrite(placed, at);
      cascadeFrom(set, placed, at);
    }
  }
}
