import type { Task } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tones';
import { isOverdue } from '@pora/core/tasks/deadline';
import { categoryOf, isOpen, subtasksOf } from '@pora/core/tasks/queries';
import { tagsOf } from '@pora/core/tasks/tags';
import { plusDays } from '@pora/core/time/days';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { listIcon, listName } from '@/features/lists/list-look';
import { deadlineText, formatTime } from '@/lib/date-text';
import { i18n } from '@/lib/i18n';
import { useClock, useToday } from '@/store/clock';
import { usePlanner } from '@/store/planner-store';
import { PRIORITY_TONES, shortRepeatText, spanText } from './task-text';

/** What the place where a task is shown already says about it: its list, its list and status, that it is due today, or its day. */
export type Known = 'list' | 'column' | 'today' | 'day' | 'nothing';

type Fact = { text: string; icon?: IconName; tone?: Tone };

function useDeadlineFact(task: Task, known: Known): Fact | false {
  const today = useToday();
  const overdue = useClock(clock => isOverdue(task, clock));
  const { dueDate, dueTime } = task;
  if (dueDate === null)
    return false;
  const soon = isOpen(task) && dueDate <= plusDays(today, 1) ? 'action' : 'muted';
  const tone = overdue ? 'danger' : soon;
  if (known !== 'day' && (known !== 'today' || dueDate !== today))
    return { icon: 'calendar-outline', text: deadlineText(task, today), tone };
  if (dueTime !== null)
    return { icon: 'time-outline', text: formatTime(dueTime), tone };
  return known === 'day' && { icon: 'sunny-outline', text: i18n.t('dates.allDay') };
}

/** The line under a task's title. */
export function TaskFacts({ task, known }: { task: Task; known: Known }): ReactNode {
  const tags = usePlanner(planner => tagsOf(planner, task.id).map(tag => `#${tag.name}`).join('  '));
  const list = usePlanner(planner => categoryOf(planner, task));
  const parentTitle = usePlanner(planner => task.parentId && planner.task.get(task.parentId)?.title);
  const progress = usePlanner((planner) => {
    const subtasks = subtasksOf(planner, task.id);
    return subtasks.length > 0 && `${subtasks.filter(each => !isOpen(each)).length}/${subtasks.length}`;
  });
  const earliest = task.dueDate === null ? 0 : Math.max(0, ...task.reminderOffsets);
  const place: Fact | false = parentTitle
    ? { icon: 'return-down-forward-outline', text: parentTitle }
    : !list.isInbox && { icon: `${listIcon(list)}-outline`, text: listName(list) };

  const candidates: (Fact | false | '' | null | undefined)[] = [
    known !== 'column' && task.status === 'doing' && { icon: 'play-circle-outline', text: i18n.t('status.doing'), tone: 'info' },
    useDeadlineFact(task, known),
    isOpen(task) && task.reminderFailedAt && { icon: 'alert-circle-outline', text: i18n.t('reminders.failedShort'), tone: 'danger' },
    earliest > 0 && { icon: 'notifications-outline', text: spanText(earliest) },
    task.repeatRule && { icon: 'repeat-outline', text: shortRepeatText(task.repeatRule) },
    progress && { icon: 'checkmark-done-outline', text: progress },
    known !== 'list' && known !== 'column' && place,
    tags && { text: tags, tone: 'done' },
  ];
  const facts = candidates.filter(fact => !!fact);
  return facts.length > 0 && (
    <View className="mt-0.5 flex-row flex-wrap gap-x-2.5">
      {facts.map(({ icon, text, tone = 'muted' }, index) => (
        <View key={index} className="max-w-full flex-row items-center gap-1">
          {icon && <Icon name={icon} tone={tone} size={13} />}
          <Text variant="detail" tone={tone} numberOfLines={icon ? 1 : 2} className="shrink">{text}</Text>
        </View>
      ))}
    </View>
  );
}

export function PriorityFlag({ task }: { task: Task }): ReactNode {
  const tone = PRIORITY_TONES[task.priority];
  return task.priority > 0 && isOpen(task) && (
    <View
      accessible
      role="img"
      aria-label={i18n.t('priority.named', { name: i18n.t(`priority.${task.priority}`) })}
      className="flex-row items-center gap-0.5"
    >
      <Icon name="flag" tone={tone} size={13} />
      <Text variant="detailStrong" tone={tone}>{task.priority}</Text>
    </View>
  );
}
