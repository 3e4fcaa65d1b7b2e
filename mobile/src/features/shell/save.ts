import type { Edit } from '@pora/core/model/changes';
import { undoEdits } from '@pora/core/sync/undo';
import { showFailure, showToast } from '@/components/ui/toast';
import { i18n } from '@/lib/i18n';
import { commit, currentPlanner, serverNow } from '@/store/planner-store';

/** Returns false, and tells the user, if the device could not store the edits. */
export function save(edits: readonly Edit[]): boolean {
  const saved = commit(edits);
  if (!saved)
    showFailure(i18n.t('sync.notSaved'));
  return saved;
}

export function saveWithUndo(edits: readonly Edit[], message: string): boolean {
  const before = currentPlanner();
  const saved = save(edits);
  if (saved && edits.length > 0)
    showToast(message, { label: i18n.t('common.undo'), onPress: () => save(undoEdits(before, edits, serverNow())) });
  return saved;
}
