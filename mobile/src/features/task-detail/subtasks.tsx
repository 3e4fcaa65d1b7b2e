import type { Task } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { isOpen, subtasksOf } from '@pora/core/tasks/queries';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionTitle } from '@/components/ui/rows';
import { BreakIntoSteps } from '@/features/assistant/break-into-steps';
import { AddItemField } from '@/features/tasks/add-item-field';
import { TaskRow } from '@/features/tasks/task-row';
import { usePlanner } from '@/store/planner-store';

export function Subtasks({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const subtasks = usePlanner(planner => subtasksOf(planner, task.id));
  const progress = subtasks.length > 0 ? ` · ${subtasks.filter(each => !isOpen(each)).length}/${subtasks.length}` : '';
  return (
    <>
      <SectionTitle title={t('task.subtasks') + progress}><BreakIntoSteps task={task} /></SectionTitle>
      <RowGroup>
        {subtasks.map(subtask => <TaskRow key={subtask.id} task={subtask} known="list" />)}
        <AddItemField label={t('task.addSubtask')} fields={{ parentId: task.id, categoryId: task.categoryId }} />
      </RowGroup>
    </>
  );
}
