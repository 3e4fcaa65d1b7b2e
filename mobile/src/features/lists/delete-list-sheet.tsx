import type { Category } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { deleteCategory, tasksByCategory } from '@pora/core/lists/categories';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { saveWithUndo } from '@/features/shell/save';
import { currentPlanner, serverNow, usePlanner } from '@/store/planner-store';

export function DeleteListSheet({ list: { id, name }, onClose }: { list: Category; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const count = usePlanner(planner => tasksByCategory(planner).get(id)?.length ?? 0);
  const remove = (tasks: 'move' | 'trash'): void => void saveWithUndo(deleteCategory(currentPlanner(), { id, tasks }, serverNow()), t('lists.deleted'));
  return (
    <ConfirmSheet
      title={t('lists.deleteQuestion', { name })}
      text={count > 0 ? t('lists.deleteHint', { count }) : t('lists.deleteEmptyHint')}
      onClose={onClose}
    >
      {count > 0 && <Button label={t('lists.moveToInbox')} onPress={() => remove('move')} />}
      <Button tone="danger" label={t(count > 0 ? 'lists.deleteWithTasks' : 'common.delete')} onPress={() => remove('trash')} />
    </ConfirmSheet>
  );
}
