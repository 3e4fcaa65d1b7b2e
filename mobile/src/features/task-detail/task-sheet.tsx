import type { Task } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { trashedTasks } from '@pora/core/lists/trash';
import { STATUSES } from '@pora/core/model/records';
import { restoreTask, trashTask } from '@pora/core/tasks/edit';
import { categoryOf, isPresent } from '@pora/core/tasks/queries';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { listName } from '@/features/lists/list-look';
import { save, saveWithUndo } from '@/features/shell/save';
import { goBack } from '@/features/shell/screen';
import { changeStatus } from '@/features/tasks/task-actions';
import { TaskCheck } from '@/features/tasks/task-row';
import { useFirstFrame } from '@/lib/next-frame';
import { serverNow, usePlanner } from '@/store/planner-store';
import { AutosavedText } from './autosaved-text';
import { Subtasks } from './subtasks';
import { TaskActions, TaskFields } from './task-fields';

function TaskDetail({ task, onDelete }: { task: Task; onDelete: () => void }): ReactNode {
  const { t } = useTranslation();
  const list = usePlanner(planner => categoryOf(planner, task));
  const parent = usePlanner(planner => task.parentId === null ? undefined : planner.task.get(task.parentId));
  const isOverParent = useNavigation().getState()?.routes.at(-2)?.name === 'task/[id]';
  const isFirstFrame = useFirstFrame();
  const header = (
    <>
      <View className="flex-1 flex-row">
        {parent
          ? <Chip icon="return-up-back-outline" label={parent.title} onPress={() => isOverParent ? goBack() : router.replace(`/task/${parent.id}`)} />
          : <Text variant="label" tone="muted" numberOfLines={1}>{listName(list)}</Text>}
      </View>
      <IconButton icon="trash-outline" label={t('task.delete')} onPress={onDelete} />
    </>
  );
  return (
    <Sheet tall isRoute label={t('task.details')} header={header} onClose={goBack}>
      <View className="-mt-3 -ml-2.5 flex-row items-start pb-2">
        <TaskCheck task={task} className="mt-0.5 w-11" />
        <View className="flex-1">
          <AutosavedText task={task} field="title" />
          <View className="-mt-2"><AutosavedText task={task} field="notes" /></View>
        </View>
      </View>
      {task.reminderFailedAt !== null && task.status !== 'done' && <Banner tone="danger" icon="alert-circle-outline" text={t('reminders.failed')} />}
      {list.kind === 'tasks' && (
        <View className="mb-3">
          <Segmented
            label={t('task.status')}
            options={STATUSES.map(value => ({ value, label: t(`status.${value}`) }))}
            value={task.status}
            onChange={status => changeStatus(task, status)}
          />
        </View>
      )}
      {!isFirstFrame && (
        <>
          <TaskFields task={task} list={list} />
          {!parent && <Subtasks task={task} />}
          <TaskActions task={task} />
        </>
      )}
    </Sheet>
  );
}

function DeletedTask({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const isInTrash = usePlanner(planner => trashedTasks(planner).some(task => task.id === id));
  return (
    <Sheet isRoute label={t('task.details')} onClose={goBack}>
      <EmptyState icon="trash" tone="muted" title={t('task.gone')}>
        {isInTrash && <Button shape="pill" tone="action" label={t('trash.restore')} onPress={() => save(restoreTask(id))} />}
      </EmptyState>
    </Sheet>
  );
}

export function TaskSheet(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [deletedHere, setDeletedHere] = useState(false);
  const task = usePlanner((planner) => {
    const found = planner.task.get(id);
    return found && (deletedHere || isPresent(planner, found)) ? found : undefined;
  });
  const remove = (): void => {
    if (saveWithUndo(trashTask(id, serverNow()), t('task.trashed'))) {
      setDeletedHere(true);
      goBack();
    }
  };
  return task
    ? <TaskDetail key={id} task={task} onDelete={remove} />
    : <DeletedTask id={id} />;
}
