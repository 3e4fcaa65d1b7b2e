import type { Task } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import type { Known } from './task-facts';
import type { ItemView } from '@/components/ui/sectioned-list';
import { View } from 'react-native';
import { CheckCircle } from '@/components/ui/check-circle';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { usePlanner } from '@/store/planner-store';
import { openTask, toggleDone } from './task-actions';
import { PriorityFlag, TaskFacts } from './task-facts';
import { PRIORITY_TONES } from './task-text';

/** A list item that follows one task in the store, so an edit redraws that item alone. */
export function taskItem(draw: (task: Task) => ReactNode): ItemView {
  return function TaskItem({ id }) {
    const task = usePlanner(planner => planner.task.get(id));
    return task && draw(task);
  };
}

export function TaskCheck({ task, shape, className }: { task: Task; shape?: 'box'; className: string }): ReactNode {
  return (
    <CheckCircle
      label={task.title}
      checked={task.status === 'done'}
      tone={PRIORITY_TONES[task.priority]}
      shape={shape}
      className={className}
      onPress={() => toggleDone(task)}
    />
  );
}

export function TaskTitle({ task }: { task: Task }): ReactNode {
  const done = task.status === 'done';
  return <Text tone={done ? 'muted' : 'ink'} numberOfLines={3} className={done ? 'line-through' : ''}>{task.title}</Text>;
}

/** Without `known` it is a checklist's row: a box and a title. */
export function TaskRow({ task, known }: { task: Task; known?: Known }): ReactNode {
  return (
    <View className="flex-row">
      <TaskCheck task={task} shape={known ? undefined : 'box'} className="w-11 pl-2" />
      <Touchable className="min-h-13 flex-1 flex-row items-center gap-2 rounded-2xl py-2.5 pr-3.5 pl-2 web:hover:bg-raised" onPress={() => openTask(task.id)}>
        <View className="flex-1">
          <TaskTitle task={task} />
          {known && <TaskFacts task={task} known={known} />}
        </View>
        {known && <PriorityFlag task={task} />}
      </Touchable>
    </View>
  );
}

/** For lists that gather tasks from everywhere. */
export const FullTaskItem = taskItem(task => <TaskRow task={task} known="nothing" />);
