import type { Edit, FieldsOf } from '../model/changes';
import type { Planner } from '../model/planner';
import type { Day, Status, Task } from '../model/records';
import { successorId } from '../model/ids';
import { todayOf } from '../model/planner';
import { isLive } from '../model/records';
import { daysBetween, plusDays } from '../time/days';
import { editTask } from './edit';
import { subtasksOf } from './queries';
import { anchored, nextOccurrence } from './repeat-dates';
import { formatRepeat, parseRepeat } from './repeat-rule';
import { addTag, removeTag, tagsOf } from './tags';

type NextTurn = { dueDate: Day; repeatRule: string; shiftDays: number };

function nextTurn({ repeatRule, dueDate }: Task, today: Day): NextTurn | null {
  const repeat = repeatRule === null ? null : parseRepeat(repeatRule);
  if (repeat === null || dueDate === null)
    return null;
  const series = anchored(repeat, dueDate);
  const next = nextOccurrence(series, dueDate, today);
  return next === null ? null : { dueDate: next, repeatRule: formatRepeat(series), shiftDays: daysBetween(dueDate, next) };
}

/** Takes back a next instance. It is not in the trash: only completing its predecessor again brings it back. */
export function withdraw(task: Task, now: Date): Edit[] {
  return editTask(task.id, { deletedAt: now.toISOString(), removal: 'undo' });
}

const CARRIED_OVER = [
  'categoryId',
  'parentId',
  'title',
  'notes',
  'priority',
  'dueTime',
  'repeatRule',
  'reminderOffsets',
  'ignoreQuietHours',
  'nagMinutes',
  'sortIndex',
] as const;

function copyOf(task: Task, differences: FieldsOf<'task'>): Edit {
  const kept: FieldsOf<'task'> = Object.fromEntries(CARRIED_OVER.map(name => [name, task[name]]));
  return { entity: 'task', id: successorId(task.id), create: true, fields: { ...kept, ...differences } };
}

const asInherited = (edit: Edit): Edit => ({ ...edit, inherited: true });

function copyTags(planner: Planner, task: Task): Edit[] {
  return tagsOf(planner, task.id).flatMap(tag => addTag(planner, successorId(task.id), tag.name)).map(asInherited);
}

/** A withdrawn instance comes back as it was made, so it has to lose what its predecessor has lost since. */
function dropStaleParts(planner: Planner, task: Task, now: Date): Edit[] {
  const id = successorId(task.id);
  const tags = tagsOf(planner, task.id);
  const subtaskIds = new Set(subtasksOf(planner, task.id).map(subtask => successorId(subtask.id)));
  return [
    ...tagsOf(planner, id).filter(tag => !tags.includes(tag)).flatMap(tag => removeTag(planner, { taskId: id, tagId: tag.id }, now)).map(asInherited),
    ...[...planner.task.values()].filter(each => each.parentId === id && !subtaskIds.has(each.id)).flatMap(each => withdraw(each, now)),
  ];
}

export function makeSuccessor(planner: Planner, task: Task, now: Date): Edit[] {
  const turn = nextTurn(task, todayOf(planner, now));
  if (!turn)
    return [];
  const id = successorId(task.id);
  const existing = planner.task.get(id);
  if (existing && existing.removal !== 'undo')
    return [];
  const instance = copyOf(task, { dueDate: turn.dueDate, repeatRule: turn.repeatRule });
  const parts = [
    ...copyTags(planner, task),
    ...subtasksOf(planner, task.id).flatMap(subtask => [
      copyOf(subtask, { parentId: id, dueDate: subtask.dueDate && plusDays(subtask.dueDate, turn.shiftDays) }),
      ...copyTags(planner, subtask),
    ]),
  ];
  // The parts are renewed while the instance is still withdrawn: once it is live, nothing overwrites them.
  return existing ? [...parts, ...dropStaleParts(planner, task, now), instance] : [instance, ...parts];
}

function withdrawSuccessor(planner: Planner, task: Task, now: Date): Edit[] {
  const successor = planner.task.get(successorId(task.id));
  // Under another parent it is the copy that the parent's repeat made.
  if (!successor || !isLive(successor) || successor.parentId !== task.parentId)
    return [];
  const family = [successor, ...subtasksOf(planner, successor.id)];
  const tagNames = (each: Task): string => tagsOf(planner, each.id).map(tag => tag.name).join(' ');
  const untouched = family.every(each => each.pristine) && tagNames(successor) === tagNames(task);
  return untouched ? withdraw(successor, now) : [];
}

/** Completing a repeat makes its next instance; reopening takes that back unless someone has touched it. */
export function setStatus(planner: Planner, { task, status }: { task: Task; status: Status }, now: Date): Edit[] {
  if (status === task.status)
    return [];
  if (status === 'done')
    return [...editTask(task.id, { status, completedAt: now.toISOString() }), ...makeSuccessor(planner, task, now)];
  const withdrawal = task.status === 'done' ? withdrawSuccessor(planner, task, now) : [];
  return [...editTask(task.id, { status, completedAt: null }), ...withdrawal];
}

/** Moves a repeat on to its next day without counting a completion. Empty if the series has no next day. */
export function skipOccurrence(planner: Planner, task: Task, now: Date): Edit[] {
  const today = todayOf(planner, now);
  const turn = nextTurn(task, task.dueDate !== null && task.dueDate > today ? task.dueDate : today);
  if (!turn)
    return [];
  const { dueDate, repeatRule, shiftDays } = turn;
  return [
    ...editTask(task.id, { dueDate, dueTime: task.dueTime, ...repeatRule !== task.repeatRule && { repeatRule } }),
    ...subtasksOf(planner, task.id).flatMap(each =>
      each.dueDate === null ? [] : editTask(each.id, { dueDate: plusDays(each.dueDate, shiftDays), dueTime: each.dueTime })),
  ];
}
