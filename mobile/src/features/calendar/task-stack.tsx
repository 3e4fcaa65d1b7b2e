import type { AgendaEntry } from '@pora/core/calendar/agenda';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CalendarTask, MoreTasks } from './calendar-task';

const MOST_LINES = 3;

/** A day's tasks, a line each, with the last line counting any that did not fit. */
export function TaskStack({ tasks, onMore }: { tasks: AgendaEntry[]; onMore: () => void }): ReactNode {
  const shown = tasks.length > MOST_LINES ? tasks.slice(0, MOST_LINES - 1) : tasks;
  return (
    <>
      {shown.map(task => <View key={task.id} className="h-6.5"><CalendarTask task={task} lines={1} /></View>)}
      {shown !== tasks && <View className="h-6.5"><MoreTasks count={tasks.length - shown.length} onPress={onMore} /></View>}
    </>
  );
}
