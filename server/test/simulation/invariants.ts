import { keyOf } from '@pora/core/model/changes';
import { successorId } from '@pora/core/model/ids';
import { userOf } from '@pora/core/model/planner';
import { isLive } from '@pora/core/model/records';
import { inboxOf, isPresent } from '@pora/core/tasks/queries';
import { MINUTE_MS } from '@pora/core/time/days';
import { instantOf } from '@pora/core/time/zone';
import { expect } from 'vitest';
import { ZONES } from './actions';

/** The few ways in which an edit of something else rightly changes a task's field. */
function excuses({ planner, ledger }, task) {
  const leftWithAnother = value => value === null && ['parent', 'undo'].includes(task.removal);
  return {
    categoryId: id => ledger.everWrote(task, 'parentId', values => values.parentId)
      || (task.categoryId === inboxOf(planner).id && ledger.everWrote({ entity: 'category', id }, 'deletedAt', values => values.deletedAt)),
    repeatRule: () => task.repeatRule === null && ledger.everWrote(task, 'dueDate', values => values.dueDate === null),
    deletedAt: leftWithAnother,
    removal: leftWithAnother,
  };
}

export function expectNoEditLost({ planner, ledger }) {
  const records = Object.values(planner).flatMap(table => [...table.values()]);
  expect(records.map(keyOf), 'every record exists').toEqual(expect.arrayContaining(ledger.keys()));
  const isErased = record => (planner.task.get(record.taskId) ?? record).removal === 'erased';
  const lost = records.filter(record => !isErased(record)).flatMap(record =>
    ledger.lostFrom(record, (name, value) => record.entity === 'task' && excuses({ planner, ledger }, record)[name]?.(value)));
  expect(lost, 'lost edits').toEqual([]);

  const tasks = [...planner.task.values()];
  const erased = tasks.filter(task => task.removal === 'erased');
  const hasCause = task => ledger.everWrote(task, 'deletedAt', values => values.removal === 'erased')
    || erased.some(other => other.id === task.parentId || successorId(other.id) === task.id);
  expect(erased.filter(task => !hasCause(task)), 'erased for no reason').toEqual([]);
}

export function expectTasksInPlace({ planner }) {
  const misplaced = [...planner.task.values()].filter((task) => {
    const parent = planner.task.get(task.parentId);
    if (!parent)
      return task.removal === 'parent' || (isLive(task) && !isLive(planner.category.get(task.categoryId)));
    return parent.parentId !== null || task.categoryId !== parent.categoryId || isLive(task) !== isPresent(planner, task);
  });
  expect(misplaced, 'tasks out of step with their parent or list').toEqual([]);
}

export function expectOneNextInstance({ planner, ledger }) {
  const pairs = [...planner.task.values()]
    .map(task => ({ task, next: planner.task.get(successorId(task.id)) }))
    .filter(({ task, next }) => task.repeatRule && next?.parentId === task.parentId && !ledger.everWrote(task, 'repeatRule', values => !values.repeatRule));
  expect({
    doubled: pairs.filter(({ task, next }) => task.status !== 'done' && isLive(next) && next.pristine),
    ended: pairs.filter(({ task, next }) => task.status === 'done' && next.removal === 'undo'),
    editedYetUntouched: pairs.filter(({ next }) => next.pristine && next.removal !== 'erased' && ledger.everEdited(next, 'title')),
  }, 'repeats').toEqual({ doubled: [], ended: [], editedYetUntouched: [] });
}

/** Each reminder whose time has not come, in any zone the user has been in, has one waiting row. No row waits for anything else. */
export function expectRemindersMatch({ planner, ledger, now }, rows) {
  const user = userOf(planner);
  const zones = ZONES.filter((zone, index) => index === 0 || ledger.everWrote(user, 'timeZone', values => values.timeZone === zone));
  const waiting = rows.map(row => `${row.fire_at.toISOString()} ${row.task_id} ${row.offset_min}`).sort();
  const open = [...planner.task.values()].filter(task => isLive(task) && task.status !== 'done' && task.dueDate);
  const wanted = open.flatMap(task => task.reminderOffsets.flatMap((offset) => {
    const timeIn = zone => new Date(instantOf({ day: task.dueDate, time: task.dueTime ?? '09:00' }, zone) - offset * MINUTE_MS);
    const reminder = `${timeIn(user.timeZone).toISOString()} ${task.id} ${offset}`;
    return waiting.includes(reminder) || zones.every(zone => timeIn(zone) > now) ? reminder : [];
  }));
  expect(waiting, 'waiting reminders').toEqual(wanted.sort());
}
