import type { Task } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { categoryOf } from '@pora/core/tasks/queries';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';
import { openTask } from '@/features/tasks/task-actions';
import { TaskFacts } from '@/features/tasks/task-facts';
import { TaskTitle } from '@/features/tasks/task-row';
import { usePlanner } from '@/store/planner-store';
import { listTone } from './list-look';

export function IdeaCard({ task }: { task: Task }): ReactNode {
  const tone = usePlanner(planner => listTone(categoryOf(planner, task)));
  return (
    <Touchable className={`min-h-28 grow gap-1 rounded-2xl p-3.5 ${TONES[tone].soft}`} onPress={() => openTask(task.id)}>
      <TaskTitle task={task} />
      {task.notes !== '' && <Text variant="detail" tone="muted" numberOfLines={4}>{task.notes}</Text>}
      <TaskFacts task={task} known="list" />
    </Touchable>
  );
}
