// The edits that the server adds to a write, where the device could not know that they were needed.
import type { Change, Edit } from '@pora/core/model/changes';
import type { Task } from '@pora/core/model/records';
import type { Wanted } from './load-records';
import type { Step, WorkingSet } from './working-set';
import { successorId } from '@pora/core/model/ids';
import { isLive } from '@pora/core/model/records';
import { eraseTask } from '@pora/core/tasks/edit';
import { makeSuccessor, withdraw } from '@pora/core/tasks/status';
import { removeTag, tagsOf } from '@pora/core/tasks/tags';

type Write = { set: WorkingSet; now: Date; read: (wanted: Partial<Wanted>) => Promise<void> };

/** Those of the tasks that have a next instance, each with it. */
async function withSuccessors({ set, read }: Write, tasks: Task[]): Promise<{ task: Task; next: Task }[]> {
  if (tasks.length > 0)
    await read({ task: tasks.map(task => successorId(task.id)) });
  return tasks.flatMap((task) => {
    const next = set.get('task', successorId(task.id));
    return next?.parentId === task.parentId ? { task, next } : [];
  });
}

/** Whichever device's status won, an open repeat has no untouched next instance, and a completed one has its next. */
export async function settleRepeats(write: Write, changes: readonly Change[]): Promise<Edit[]> {
  const { set, read, now } = write;
  const ticked = changes.flatMap(change => (change.entity === 'task' && change.fields.status && !change.create && set.get('task', change.id)) || []);
  const pairs = (await withSuccessors(write, [...new Set(ticked)].filter(task => task.repeatRule !== null)))
    .filter(({ task, next }) => set.hasChanged(task) || set.hasChanged(next));
  const withdrawals = pairs.flatMap(({ task, next }) => task.status !== 'done' && isLive(next) && next.pristine ? withdraw(next, now) : []);
  const lacking = pairs.filter(({ task, next }) => task.status === 'done' && next.removal === 'undo');
  if (lacking.length === 0)
    return withdrawals;

  const families = lacking.flatMap(({ task, next }) => [task, next]).flatMap(task => [task, ...set.tasksWhere('parentId', task.id)]);
  await read({ tagsOfTasks: families.map(task => task.id) });
  const planner = set.planner();
  return [...withdrawals, ...lacking.flatMap(({ task }) => makeSuccessor(planner, task, now))];
}

/** A tombstone is bare: its tags go too, and so does a withdrawn next instance, which holds a copy of its text. */
export async function finishErasing(write: Write, steps: Step[]): Promise<Edit[]> {
  const { set, read, now } = write;
  const erased = steps.flatMap(({ after }) => after.entity === 'task' && after.removal === 'erased' ? after : []);
  if (erased.length === 0)
    return [];
  const pairs = await withSuccessors(write, erased);
  await read({ tagsOfTasks: erased.map(task => task.id) });
  const planner = set.planner();
  return [
    ...pairs.flatMap(({ next }) => next.removal === 'undo' ? eraseTask(next.id, now) : []),
    ...erased.flatMap(task => tagsOf(planner, task.id).flatMap(tag => removeTag(planner, { taskId: task.id, tagId: tag.id }, now))),
  ];
}
