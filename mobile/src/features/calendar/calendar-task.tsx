import type { AgendaEntry } from '@pora/core/calendar/agenda';
import type { Task } from '@pora/core/model/records';
import type { Deadline } from '@pora/core/tasks/deadline';
import type { ReactNode } from 'react';
import type { Landing, Rect } from '@/components/ui/drag/drag-state';
import type { Tone } from '@/components/ui/tones';
import { categoryOf, isOpen } from '@pora/core/tasks/queries';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Draggable } from '@/components/ui/drag/draggable';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';
import { listTone } from '@/features/lists/list-look';
import { openTask, reschedule } from '@/features/tasks/task-actions';
import { formatDay, formatTime } from '@/lib/date-text';
import { i18n } from '@/lib/i18n';
import { currentPlanner } from '@/store/planner-store';

function slotText({ dueDate, dueTime }: Deadline): string {
  const day = dueDate && `${formatDay(dueDate, 'weekdayShort')} ${formatDay(dueDate, 'short')}`;
  return dueTime === null ? i18n.t('dates.dayAllDay', { day }) : `${day}, ${formatTime(dueTime)}`;
}

/** A drop that gives the dragged task a new deadline. */
export function landingAt(task: Task, deadline: Deadline, marker: Rect): Landing {
  return { marker, label: slotText(deadline), drop: () => reschedule(task, deadline) };
}

/** A task has its list's colour until it is done. */
export function calendarTone(task: Task): Tone {
  return isOpen(task) ? listTone(categoryOf(currentPlanner(), task)) : 'muted';
}

type Props = {
  task: AgendaEntry;
  lines: number;
  /** The box is too narrow for a word, so the title runs down its side, which is this long. */
  sideways?: number;
};

/** Fills the box that it is put in. A repeat's later day is only an outline, and stays where it is. */
export function CalendarTask({ task, lines, sideways }: Props): ReactNode {
  const tone = calendarTone(task);
  const inset = sideways ? 'items-center justify-center' : 'px-0.75 py-1 wide:px-1.5';
  const fill = task.isForecast ? `border border-dashed ${TONES[tone].border}` : TONES[tone].soft;
  const Box = task.isForecast ? View : Draggable;
  return (
    <Box id={task.isForecast ? `${task.id}-${task.dueDate}` : task.id} className="flex-1 p-px">
      <Touchable
        aria-label={`${task.title}, ${slotText(task)}`}
        className={`flex-1 overflow-hidden rounded-md ${inset} ${fill}`}
        onPress={() => openTask(task.id)}
      >
        <Text
          variant="tiny"
          tone={tone}
          numberOfLines={sideways ? 1 : lines}
          className={isOpen(task) ? '' : 'line-through'}
          style={sideways ? { width: sideways, maxWidth: sideways, paddingHorizontal: 4, transform: [{ rotate: '90deg' }] } : undefined}
        >
          {task.title}
        </Text>
      </Touchable>
    </Box>
  );
}

/** Stands for the tasks that did not fit. */
export function MoreTasks({ count, onPress }: { count: number; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('common.more', { count })} className="m-px flex-1 items-center justify-center rounded-md bg-raised" onPress={onPress}>
      <Text variant="tiny" tone="muted" className="text-center">{`+${count}`}</Text>
    </Touchable>
  );
}
