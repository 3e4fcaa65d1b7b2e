import type { Task } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { daysLeftInTrash, trashedTasks } from '@pora/core/lists/trash';
import { LIMITS } from '@pora/core/model/limits';
import { eraseTask, restoreTask } from '@pora/core/tasks/edit';
import { categoryOf } from '@pora/core/tasks/queries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { InfoRow } from '@/components/ui/rows';
import { SectionedList } from '@/components/ui/sectioned-list';
import { save, saveWithUndo } from '@/features/shell/save';
import { LIST_PADDING, Screen } from '@/features/shell/screen';
import { taskItem } from '@/features/tasks/task-row';
import { lingerLists, useListedPlanner } from '@/store/listed-planner';
import { currentPlanner, serverNow } from '@/store/planner-store';
import { listName } from './list-look';

function TrashedRow({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const restore = (): void => {
    lingerLists();
    saveWithUndo(restoreTask(task.id), t('trash.restored', { name: listName(categoryOf(currentPlanner(), task)) }));
  };
  return (
    <InfoRow icon="trash-outline" tone="muted" label={task.title} detail={t('trash.daysLeft', { count: daysLeftInTrash(task, serverNow()) })}>
      <Button
        shape="smallLink"
        label={t('trash.restore')}
        aria-label={`${t('trash.restore')}: ${task.title}`}
        disabled={task.deletedAt === null}
        onPress={restore}
      />
    </InfoRow>
  );
}

const TrashedItem = taskItem(task => <TrashedRow task={task} />);

export function TrashScreen(): ReactNode {
  const { t } = useTranslation();
  const tasks = trashedTasks(useListedPlanner());
  const [asking, setAsking] = useState(false);
  const eraseAll = (): void => {
    save(tasks.flatMap(task => eraseTask(task.id, new Date())));
    setAsking(false);
  };
  return (
    <Screen
      nested
      parent="/lists"
      title={t('trash.title')}
      actions={tasks.length > 0 && <Button shape="link" tone="danger" label={t('trash.emptyIt')} onPress={() => setAsking(true)} />}
    >
      <SectionedList
        sections={[{ key: 'trash', items: tasks }]}
        Item={TrashedItem}
        padding={LIST_PADDING}
        empty={<EmptyState icon="trash" tone="muted" title={t('trash.empty')} hint={t('trash.kept', { count: LIMITS.trashDays })} />}
      />
      {asking && (
        <ConfirmSheet title={t('trash.emptyQuestion')} text={t('trash.emptyHint', { count: tasks.length })} onClose={() => setAsking(false)}>
          <Button tone="danger" label={t('trash.erase')} onPress={eraseAll} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
