import type { Change, FieldsOf } from '../model/changes';
import type { Task } from '../model/records';
import { BLANK_TASK } from '../model/defaults';
import { ChangeRefused } from './protocol';

export function tombstoneOf(task: Task): Task {
  return { ...task, ...BLANK_TASK, title: '', reminderOffsets: [], removal: 'erased' };
}

/** Makes the fields that depend on each other agree again, after `written` went into the task. */
export function settleTask(task: Task, written: FieldsOf<'task'>, change: Change): Task {
  const removal = task.deletedAt === null || (written.deletedAt && !written.removal) ? null : task.removal;
  if (removal === 'erased')
    return tombstoneOf(task);
  if (task.dueDate === null && written.repeatRule)
    throw new ChangeRefused('repeat_needs_date', 'fields.repeatRule: A repeat needs a dueDate');
  if (task.dueDate === null && written.dueTime)
    throw new ChangeRefused('invalid', 'fields.dueTime: A time needs a dueDate');
  const dueTime = task.dueDate === null || written.allDay ? null : task.dueTime;
  return {
    ...task,
    removal,
    dueTime,
    allDay: task.dueDate !== null && dueTime === null,
    repeatRule: task.dueDate === null ? null : task.repeatRule,
    reminderOffsets: written.reminderOffsets ? [...new Set(written.reminderOffsets)] : task.reminderOffsets,
    completedAt: task.status === 'done' ? task.completedAt ?? change.updatedAt : null,
    pristine: task.pristine && (change.create === true || written.removal === 'undo'),
  };
}
