import type { Edit } from '@pora/core/model/changes';
import type { Status, Task } from '@pora/core/model/records';
import type { Deadline } from '@pora/core/tasks/deadline';
import { setDeadline } from '@pora/core/tasks/deadline';
import { setStatus } from '@pora/core/tasks/status';
import { router } from 'expo-router';
import { saveWithUndo } from '@/features/shell/save';
import { deadlineText, relativeDay } from '@/lib/date-text';
import { tapFeedback } from '@/lib/haptics';
import { i18n } from '@/lib/i18n';
import { useClock } from '@/store/clock';
import { lingerLists } from '@/store/listed-planner';
import { currentPlanner } from '@/store/planner-store';
import { heldText } from './quiet-hours-text';

export function openTask(id: string): void {
  router.push(`/task/${id}`);
}

function statusMessage(status: Status, edits: readonly Edit[]): string {
  if (status !== 'done')
    return i18n.t('task.movedTo', { name: i18n.t(`status.${status}`) });
  const [nextDay] = edits.flatMap(edit => (edit.entity === 'task' && edit.create && edit.fields.dueDate) || []);
  return nextDay ? i18n.t('task.completedNext', { day: relativeDay(nextDay, useClock.getState().day) }) : i18n.t('task.completed');
}

/** `along` are further edits that the same Undo takes back. */
export function changeStatus(task: Task, status: Status, along: Edit[] = []): void {
  const edits = setStatus(currentPlanner(), { task, status }, new Date());
  saveWithUndo([...edits, ...along], edits.length > 0 ? statusMessage(status, edits) : i18n.t('common.moved'));
}

export function toggleDone(task: Task): void {
  lingerLists();
  tapFeedback();
  changeStatus(task, task.status === 'done' ? 'todo' : 'done');
}

export function reschedule(task: Task, deadline: Deadline): void {
  if (deadline.dueDate === task.dueDate && deadline.dueTime === task.dueTime)
    return;
  const moved = deadline.dueDate === null
    ? i18n.t(task.repeatRule === null ? 'task.deadlineRemoved' : 'task.repeatRemoved')
    : i18n.t('task.rescheduled', { when: deadlineText(deadline, useClock.getState().day) });
  const held = heldText(currentPlanner(), { ...task, ...deadline });
  saveWithUndo(setDeadline(task, deadline), held ? `${moved}\n${held}` : moved);
}
