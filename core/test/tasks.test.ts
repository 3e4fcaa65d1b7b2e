import { describe, expect, it } from 'vitest';
import { isChecked, setChecked } from '../src/habits/checks';
import { setDeadline } from '../src/tasks/deadline';
import { addTask, editTask, restoreTask, trashTask } from '../src/tasks/edit';
import { categoryOf, presentTasks } from '../src/tasks/queries';
import { setStatus, skipOccurrence } from '../src/tasks/status';
import { addTag, removeTag, tagsOf, toTagName } from '../src/tasks/tags';
import { moveToToday, planDay } from '../src/tasks/today';
import { wallClock } from '../src/time/zone';
import { OfflinePlanner } from './offline-planner';

const NOW = '2027-03-10T12:00:00Z';
const TWO_PM = { day: '2027-03-10', time: '14:00' };

function titlesOn(app, now) {
  return Object.fromEntries(Object.entries(planDay(app.planner, now)).map(([part, tasks]) => [part, tasks.map(task => task.title)]));
}

describe('the day\'s plan', () => {
  it('holds what is overdue, due, of priority 1 and done, each in order', () => {
    const app = new OfflinePlanner(NOW);
    const dueDate = TWO_PM.day;
    [0, 3, 1].forEach(priority => app.add({ title: `All day !${priority}`, dueDate, priority }));
    ['14:00', '13:59'].forEach(dueTime => app.add({ title: dueTime, dueDate, dueTime }));
    [1, 2].forEach(priority => app.add({ title: `Undated !${priority}`, priority }));
    app.add({ title: 'Yesterday', dueDate: '2027-03-09' });
    const parentId = app.add({ title: 'Tomorrow', dueDate: '2027-03-11', priority: 1 });
    app.add({ title: 'Step', parentId, status: 'done' });
    app.add({ title: 'After midnight', status: 'done', completedAt: '2027-03-09T22:00:00.000Z' });
    app.add({ title: 'Before midnight', status: 'done', completedAt: '2027-03-09T21:59:00.000Z', dueDate });
    app.commit(trashTask(app.add({ dueDate }), app.now));
    expect(titlesOn(app, TWO_PM)).toEqual({
      overdue: ['Yesterday', '13:59'],
      due: ['14:00', 'All day !1', 'All day !3', 'All day !0'],
      important: ['Undated !1'],
      done: ['After midnight'],
    });
  });

  it.for([['05:00', 'due'], ['05:59', 'due'], ['06:00', 'overdue']])('at %sZ the next day, an all-day task in Chicago is %s', ([time, part]) => {
    const app = new OfflinePlanner(`2027-02-11T${time}Z`, 'America/Chicago');
    app.add({ dueDate: '2027-02-10' });
    expect(titlesOn(app, wallClock(app.now, 'America/Chicago'))[part]).toEqual(['Task']);
  });

  it('has nothing overdue after "Move to today", which keeps times still ahead and a birthday\'s date', () => {
    const app = new OfflinePlanner(NOW);
    const ids = [{ dueTime: '18:00' }, { dueTime: '09:00' }, { repeatRule: 'yearly' }].map(fields => app.add({ dueDate: '2027-03-08', ...fields }));
    app.commit(moveToToday(planDay(app.planner, TWO_PM).overdue, TWO_PM));
    expect(planDay(app.planner, TWO_PM).due).toHaveLength(3);
    expect(ids.map(id => app.task(id).dueTime)).toEqual(['18:00', null, null]);
    app.setStatus(ids[2], 'done');
    expect(app.next(ids[2]).dueDate).toBe('2028-03-08');
  });
});

it('moves, trashes and restores subtasks with their parent before any sync', () => {
  const app = new OfflinePlanner(NOW);
  const parentId = app.add({});
  const [kept, dropped] = [app.add({ parentId }), app.add({ parentId })];
  app.commit([{ entity: 'category', id: 'work', fields: { name: 'Work' } }, ...editTask(parentId, { categoryId: 'work' })]);
  expect(categoryOf(app.planner, app.task(kept)).name).toBe('Work');
  app.commit([...trashTask(dropped, app.now), ...trashTask(parentId, app.now)]);
  expect(presentTasks(app.planner)).toEqual([]);
  app.commit(restoreTask(parentId));
  expect(presentTasks(app.planner).map(task => task.id)).toEqual([parentId, kept]);
});

it('folds a tag\'s case in any script, and its apostrophes', () => {
  expect(['#Сім’я', 'СІМʼЯ', 'сім\'я', 'CAFE\u0301', ' #Big Plans '].map(toTagName)).toEqual(['сім\'я', 'сім\'я', 'сім\'я', 'café', 'big-plans']);
});

describe('undo', () => {
  const shown = ({ planner }) => ({
    tasks: presentTasks(planner).map(task => ({ ...task, updatedAt: '', list: categoryOf(planner, task).id, tags: tagsOf(planner, task.id).map(tag => tag.name) })),
    checked: ['2027-03-09', '2027-03-10'].map(day => isChecked(planner, 'walk', day)),
  });

  it.for(Object.entries({
    'adding a task': ({ planner }) => addTask(planner, { id: 'new', title: 'New', tags: ['new'] }),
    'an edit': ({ task }) => editTask(task.id, { title: 'Changed', priority: 1 }),
    'completing a repeat': ({ planner, task, now }) => setStatus(planner, { task, status: 'done' }, now),
    'skipping': ({ planner, task, now }) => skipOccurrence(planner, task, now),
    'moving to today': ({ task }) => moveToToday([task], TWO_PM),
    'clearing the deadline of a repeat': ({ task }) => setDeadline(task, { dueDate: null, dueTime: null }),
    'trashing': ({ task, now }) => trashTask(task.id, now),
    'adding a tag': ({ planner, task }) => addTag(planner, task.id, 'work'),
    'removing a tag': ({ planner, task, now }) => removeTag(planner, { taskId: task.id, tagId: tagsOf(planner, task.id)[0].id }, now),
    'deleting a list': ({ now }) => [{ entity: 'category', id: 'work', fields: { deletedAt: now.toISOString() } }],
    'checking a habit': ({ planner, now }) => setChecked(planner, { habitId: 'walk', date: '2027-03-10', checked: true }, now),
    'unchecking a habit': ({ planner, now }) => setChecked(planner, { habitId: 'walk', date: '2027-03-09', checked: false }, now),
  }))('takes back %s', ([, command]) => {
    const app = new OfflinePlanner(NOW);
    app.commit([{ entity: 'category', id: 'work', fields: { name: 'Work' } }, { entity: 'habit', id: 'walk', fields: { name: 'Walk' } }]);
    app.commit(setChecked(app.planner, { habitId: 'walk', date: '2027-03-09', checked: true }, app.now));
    const id = app.add({ categoryId: 'work', dueDate: '2027-03-08', dueTime: '09:00', repeatRule: 'weekly:MO', tags: ['home'] });
    app.add({ parentId: id });
    const before = shown(app);
    const undo = app.commit(command({ planner: app.planner, task: app.task(id), now: app.now }));
    expect(shown(app)).not.toEqual(before);
    undo();
    expect(shown(app)).toEqual(before);
  });
});
