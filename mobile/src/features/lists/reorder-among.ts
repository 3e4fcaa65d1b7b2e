import type { Category, Task } from '@pora/core/model/records';
import { reorder } from '@pora/core/lists/reorder';
import { saveWithUndo } from '@/features/shell/save';
import { i18n } from '@/lib/i18n';

/** What a drop between two of these records does. */
export function reorderAmong(siblings: readonly (Task | Category)[]): (id: string, gap: number) => void {
  return (id, gap) => {
    const moved = siblings.find(each => each.id === id);
    if (moved)
      saveWithUndo(reorder(moved, siblings, gap), i18n.t('common.moved'));
  };
}
