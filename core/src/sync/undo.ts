import type { Edit } from '../model/changes';
import type { Planner } from '../model/planner';
import { isLive } from '../model/records';
import { fieldsGroupedWith } from './field-groups';

function reverse(before: Planner, edit: Edit, now: Date): Edit[] {
  const { entity, id } = edit;
  const previous = before[entity].get(id);
  if (edit.entity === 'task' && edit.fields.removal === 'undo')
    return [{ entity, id, create: true, fields: {} }];
  if (previous && !edit.create) {
    const values: Record<string, unknown> = previous;
    const names = Object.keys(edit.fields).flatMap(fieldsGroupedWith).filter(name => name in values);
    return [{ entity, id, fields: Object.fromEntries(names.map(name => [name, values[name]])) }];
  }
  // A tag may be in use elsewhere by now, and a copied subtask leaves with its parent.
  const leavesWithParent = edit.entity === 'task' && edit.create && edit.fields.parentId && before.task.get(edit.fields.parentId)?.deletedAt !== null;
  if ((previous && isLive(previous)) || entity === 'tag' || leavesWithParent)
    return [];
  const deletedAt = now.toISOString();
  return [entity === 'task'
    ? { entity, id, fields: { deletedAt, removal: edit.create ? 'undo' : 'trash' } }
    : { entity, id, fields: { deletedAt } }];
}

/** The edits that take back `edits`, given the planner as it was before them. Inherited tags leave with their task. */
export function undoEdits(before: Planner, edits: readonly Edit[], now: Date): Edit[] {
  return edits.filter(edit => !edit.inherited).flatMap(edit => reverse(before, edit, now)).reverse();
}
