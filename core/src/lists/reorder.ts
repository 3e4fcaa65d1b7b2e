import type { Edit } from '../model/changes';
import type { Category, Task } from '../model/records';
import type { Sortable } from '../tasks/order';
import { SORT_STEP } from '../model/defaults';

/**
 * Puts `moved` into the gap before `siblings[gap]`. That writes one record, unless the gap has been
 * halved so often that its neighbours have to make room.
 */
export function reorder(moved: Task | Category, siblings: readonly Sortable[], gap: number): Edit[] {
  const [before, after] = [siblings[gap - 1], siblings[gap]];
  if (before?.id === moved.id || after?.id === moved.id)
    return [];
  const place = (id: string, sortIndex: number): Edit => ({ entity: moved.entity, id, fields: { sortIndex } });
  if (!before)
    return after ? [place(moved.id, after.sortIndex - SORT_STEP)] : [];
  if (after && after.sortIndex - before.sortIndex > 1)
    return [place(moved.id, before.sortIndex + Math.floor((after.sortIndex - before.sortIndex) / 2))];

  let sortIndex = before.sortIndex + SORT_STEP / 4;
  const edits = [place(moved.id, sortIndex)];
  for (const sibling of siblings.slice(gap).filter(each => each.id !== moved.id)) {
    if (sibling.sortIndex > sortIndex)
      break;
    edits.push(place(sibling.id, sortIndex += SORT_STEP / 4));
  }
  return edits;
}

/** One place up or down among its siblings. Empty at either end. */
export function nudge(moved: Task | Category, siblings: readonly Sortable[], direction: 'up' | 'down'): Edit[] {
  const index = siblings.findIndex(each => each.id === moved.id);
  const gap = direction === 'up' ? index - 1 : index + 2;
  return index < 0 || gap < 0 || gap > siblings.length ? [] : reorder(moved, siblings, gap);
}
