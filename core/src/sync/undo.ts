import type { Edit } from '../model/changes';
import type { Planner } from '../model/planner';
import { isCopiedTag } from '../model/changes';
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
  // A tag may be in use elsewhere by now, and what was copied to a next instance leaves with it.
  const leavesWithParent = edit.entity === 'task' && edit.create && edit.fields.parentId && before.task.get(edit.fields.parentId)?.deletedAt !== null;
  if ((previous && isLive(previous)) || entity === 'tag' || leavesWithParent || isCopiedTag(edit))
    return [];
  const deletedAt = now.toISOString();
  return [entity === 'task'
    ? { entity, id, fields: { deletedAt, removal: edit.create ? 'undo' : 'trash' } }
    : { entity, id, fields: { deletedAt } }];
}

/** The edits that take back `edits`, given the planner as it was before them. */
export function undoEdits(before: Planner, edits: readonly Edit[], now: Date): Edit[] {
  return edits.flatMap(edit => reverse(before, edit, now)).reverse();
}
