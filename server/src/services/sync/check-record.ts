import type { Entity, SyncRecord, Task } from '@pora/core/model/records';
import type { WorkingSet } from './working-set';
import { LIMITS } from '@pora/core/model/limits';
import { ChangeRefused } from '@pora/core/sync/protocol';

const REFERENCES: [field: string, entity: Entity][] = [
  ['categoryId', 'category'],
  ['parentId', 'task'],
  ['taskId', 'task'],
  ['tagId', 'tag'],
  ['habitId', 'habit'],
];

/** What makes two records of an entity the same thing, whatever their ids. */
export function identityOf(record: SyncRecord): string | null {
  switch (record.entity) {
    case 'tag':
      return `tag ${record.name}`;
    case 'taskTag':
      return `taskTag ${record.taskId} ${record.tagId}`;
    case 'habitCheck':
      return `habitCheck ${record.habitId} ${record.date}`;
    default:
      return null;
  }
}

function checkTask(set: WorkingSet, task: Task): void {
  const before = set.get('task', task.id);
  if (!before && set.taskCount >= LIMITS.tasksPerAccount)
    throw new ChangeRefused('too_many_tasks', `An account holds at most ${LIMITS.tasksPerAccount} tasks`);
  if (task.parentId === null || task.parentId === before?.parentId)
    return;
  if (task.parentId === task.id || set.get('task', task.parentId)?.parentId || set.tasksWhere('parentId', task.id).length > 0)
    throw new ChangeRefused('subtask_depth', 'fields.parentId: Subtasks are one level deep');
}

/** Refuses a record that does not fit among the user's others. The set holds no other user's, so theirs are unknown. */
export function checkRecord(set: WorkingSet, record: SyncRecord): void {
  const before: Record<string, unknown> = set.entry(record)?.record ?? {};
  const after: Record<string, unknown> = record;
  for (const [field, entity] of REFERENCES) {
    const id = after[field];
    if (typeof id === 'string' && id !== before[field] && !set.get(entity, id))
      throw new ChangeRefused('unknown_reference', `fields.${field}: There is no such ${entity}`);
  }
  if (record.entity === 'task')
    checkTask(set, record);
}
