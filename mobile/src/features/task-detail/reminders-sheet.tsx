import type { Day, Task } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { LIMITS } from '@pora/core/model/limits';
import { userOf } from '@pora/core/model/planner';
import { NAG_INTERVALS } from '@pora/core/model/records';
import { ALL_DAY_TIME, fireTime } from '@pora/core/reminders/timing';
import { editTask } from '@pora/core/tasks/edit';
import { wallClock } from '@pora/core/time/zone';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ChoiceRow, Footnote, RowGroup, SectionTitle, SwitchRow } from '@/components/ui/rows';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import { showFailure } from '@/components/ui/toast';
import { DeadlineSheet } from '@/features/pickers/deadline-sheet';
import { ReminderChannelContext } from '@/features/shell/reminder-channel';
import { save } from '@/features/shell/save';
import { heldText } from '@/features/tasks/quiet-hours-text';
import { reschedule } from '@/features/tasks/task-actions';
import { offsetText, spanText } from '@/features/tasks/task-text';
import { deadlineText, formatTime } from '@/lib/date-text';
import { i18n } from '@/lib/i18n';
import { reminderId } from '@/lib/reminder-channel';
import { useToday } from '@/store/clock';
import { usePlanner } from '@/store/planner-store';

const DAY = 24 * 60;
const TIMED_OFFSETS = [0, 5, 15, 30, 60, 120, DAY, 7 * DAY];
const ALL_DAY_OFFSETS = [0, DAY, 2 * DAY, 3 * DAY, 7 * DAY];

export function reminderText(task: Task, offset: number): string {
  return task.allDay && offset === 0 ? i18n.t('reminders.onTheDay', { time: formatTime(ALL_DAY_TIME) }) : offsetText(offset);
}

function ReminderOptions({ task, dueDate }: { task: Task; dueDate: Day }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const channel = use(ReminderChannelContext);
  const { timeZone } = usePlanner(userOf);
  const held = usePlanner(planner => heldText(planner, task));
  const [offsets] = useState(() => [...new Set([...task.allDay ? ALL_DAY_OFFSETS : TIMED_OFFSETS, ...task.reminderOffsets])].sort((a, b) => a - b));

  function toggle(offsetMin: number): void {
    const reminder = { taskId: task.id, offsetMin };
    if (task.reminderOffsets.includes(offsetMin))
      channel.cancel(reminderId(reminder));
    else if (task.reminderOffsets.length < LIMITS.remindersPerTask)
      channel.schedule(reminder);
    else
      showFailure(t('reminders.tooMany', { limit: LIMITS.remindersPerTask }));
  }

  function firesAt(offset: number): string {
    const { day, time } = wallClock(fireTime({ dueDate, dueTime: task.dueTime }, offset, timeZone), timeZone);
    return deadlineText({ dueDate: day, dueTime: time }, today);
  }

  const nagOptions = [{ value: 0, label: t('common.no') } as const, ...NAG_INTERVALS.map(value => ({ value, label: spanText(value) }))];
  return (
    <>
      <RowGroup>
        {offsets.map(offset => (
          <ChoiceRow
            key={offset}
            role="checkbox"
            label={reminderText(task, offset)}
            value={firesAt(offset)}
            checked={task.reminderOffsets.includes(offset)}
            onPress={() => toggle(offset)}
          />
        ))}
      </RowGroup>
      <SectionTitle title={t('reminders.nag')} />
      <Segmented
        label={t('reminders.nag')}
        options={nagOptions}
        value={task.nagMinutes ?? 0}
        onChange={minutes => save(editTask(task.id, { nagMinutes: minutes || null }))}
      />
      {task.nagMinutes !== null && <Footnote>{t('reminders.nagHint', { span: spanText(task.nagMinutes) })}</Footnote>}
      <RowGroup className="mt-4">
        <SwitchRow
          icon="moon-outline"
          tone="info"
          label={t('reminders.evenInQuietHours')}
          detail={held}
          on={task.ignoreQuietHours}
          onChange={ignoreQuietHours => save(editTask(task.id, { ignoreQuietHours }))}
        />
      </RowGroup>
    </>
  );
}

export function RemindersSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [pickingDeadline, setPickingDeadline] = useState(false);
  return (
    <Sheet label={t('reminders.title')} onClose={onClose}>
      {task.dueDate === null ? (
        <EmptyState icon="notifications" tone="warn" title={t('reminders.needDeadline')}>
          <Button shape="pill" label={t('reminders.setDeadline')} onPress={() => setPickingDeadline(true)} />
        </EmptyState>
      ) : <ReminderOptions key={String(task.allDay)} task={task} dueDate={task.dueDate} />}
      {pickingDeadline && <DeadlineSheet value={task} onChange={deadline => reschedule(task, deadline)} onClose={() => setPickingDeadline(false)} />}
    </Sheet>
  );
}
