import type { Edit, FieldsOf } from '../model/changes';
import type { Planner } from '../model/planner';
import { addTag } from './tags';

export type TaskDraft = FieldsOf<'task'> & { id: string; title: string; tags?: readonly string[] };

export function editTask(id: string, fields: FieldsOf<'task'>): Edit[] {
  return [{ entity: 'task', id, fields }];
}

export function addTask(planner: Planner, { id, tags = [], ...fields }: TaskDraft): Edit[] {
  return [...editTask(id, fields), ...[...new Set(tags)].flatMap(name => addTag(planner, id, name))];
}

export function trashTask(id: string, now: Date): Edit[] {
  return editTask(id, { deletedAt: now.toISOString(), removal: 'trash' });
}

export function restoreTask(id: string): Edit[] {
  return editTask(id, { deletedAt: null });
}

/** Leaves a bare tombstone, which nothing brings back. */
export function eraseTask(id: string, now: Date): Edit[] {
  return editTask(id, { deletedAt: now.toISOString(), removal: 'erased' });
}
