import type { Edit, FieldsOf } from '../model/changes';
import type { Planner } from '../model/planner';
import { SORT_STEP, sortIndexAt } from '../model/defaults';
import { addTag } from './tags';

export type TaskDraft = FieldsOf<'task'> & { id: string; title: string; tags?: readonly string[] };

export function editTask(id: string, fields: FieldsOf<'task'>): Edit[] {
  return [{ entity: 'task', id, fields }];
}

export function addTask(planner: Planner, { id, tags = [], ...fields }: TaskDraft): Edit[] {
  return [...editTask(id, fields), ...[...new Set(tags)].flatMap(name => addTag(planner, id, name))];
}

/** A task for each title, in that order. */
export function addTitles(titles: readonly string[], fields: FieldsOf<'task'>, { now, newId }: { now: Date; newId: () => string }): Edit[] {
  const first = sortIndexAt(now.toISOString());
  return titles.flatMap((title, index) => editTask(newId(), { ...fields, title, sortIndex: first + index * SORT_STEP }));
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
