import { describe, expect, it } from 'vitest';
import { successorId } from '../src/model/ids';
import { completionsByDay } from '../src/stats/completions';
import { editTask, trashTask } from '../src/tasks/edit';
import { isOpen, presentTasks, subtasksOf } from '../src/tasks/queries';
import { firstOccurrence, upcomingOccurrences } from '../src/tasks/repeat-dates';
import { formatRepeat, parseRepeat } from '../src/tasks/repeat-rule';
import { skipOccurrence } from '../src/tasks/status';
import { addTag, removeTag, tagsOf } from '../src/tasks/tags';
import { OfflinePlanner } from './offline-planner';

const openDays = app => presentTasks(app.planner).filter(task => isOpen(task) && !task.parentId).map(task => task.dueDate);
const tagNames = (app, id) => tagsOf(app.planner, id).map(tag => tag.name);
const subtaskTitles = (app, id) => subtasksOf(app.planner, id).map(task => task.title).sort();

function weekly() {
  const app = new OfflinePlanner('2027-02-08T10:00:00Z');
  const id = app.add({ dueDate: '2027-02-08', dueTime: '18:00', repeatRule: 'weekly:MO', reminderOffsets: [0, 60], tags: ['home'] });
  const stepId = app.add({ title: 'Step', parentId: id, dueDate: '2027-02-07' });
  return { app, id, stepId, nextId: successorId(id) };
}

describe('the series', () => {
  it.for([
    ['monthly:30', '2027-01-30 2027-02-28 2027-03-30'],
    ['monthly:31', '2027-01-31 2027-02-28 2027-03-31 2027-04-30'],
    ['yearly', '2028-02-29 2029-02-28 2030-02-28 2031-02-28 2032-02-29'],
    ['yearly:02-29', '2027-02-28 2028-02-29 2029-02-28'],
    ['monthly:last', '2027-12-31 2028-01-31 2028-02-29'],
    ['monthly:2TU', '2027-01-12 2027-02-09 2027-03-09 2027-04-13'],
    ['monthly:-1FR', '2027-01-29 2027-02-26 2027-03-26 2027-04-30'],
    ['weekly:MO,WE', '2027-02-08 2027-02-10 2027-02-15'],
    ['weekly:MO,SU;every=2', '2027-02-08 2027-02-14 2027-02-22 2027-02-28'],
    ['daily;every=3', '2027-02-26 2027-03-01'],
    ['monthly:31;every=3', '2027-08-31 2027-11-30 2028-02-29 2028-05-31'],
  ])('%s, completed on time, runs %s', ([repeatRule, series]) => {
    const [first, ...rest] = series.split(' ');
    const app = new OfflinePlanner(first);
    let id = app.add({ dueDate: first, repeatRule });
    for (const day of rest) {
      app.now = new Date(app.task(id).dueDate);
      app.setStatus(id, 'done');
      expect(openDays(app)).toEqual([day]);
      id = successorId(id);
    }
    expect(upcomingOccurrences(parseRepeat(repeatRule), { due: first, today: first }, rest.length)).toEqual(rest);
    expect(formatRepeat(parseRepeat(repeatRule))).toBe(repeatRule);
  });

  it.for([
    ['weekly:MO', '2027-03-01', ['2027-03-15']],
    ['weekly:WE', '2027-03-03', ['2027-03-10']],
    ['weekly:MO;every=2', '2027-01-11', ['2027-03-22']],
    ['daily', '2001-01-01', ['2027-03-10']],
    ['daily', '2027-03-20', ['2027-03-21']],
    ['daily;every=3;from=done', '2027-03-02', ['2027-03-13']],
    ['monthly:2;from=done', '2027-03-02', ['2027-04-10']],
    ['daily;until=2027-03-11', '2027-03-10', ['2027-03-11']],
    ['daily;until=2027-03-10', '2027-03-10', []],
    ['yearly;every=999', '2027-03-10', []],
  ])('%s due on %s and completed on 10 March leaves %j open', ([repeatRule, dueDate, open]) => {
    const app = new OfflinePlanner('2027-03-09T22:30:00Z');
    app.setStatus(app.add({ dueDate, repeatRule }), 'done');
    expect(openDays(app)).toEqual(open);
  });

  it('starts on the first day that fits', () => {
    expect(['weekly:WE', 'weekly:TU;every=4', 'monthly:1'].map(rule => firstOccurrence(parseRepeat(rule), '2027-03-10')))
      .toEqual(['2027-03-10', '2027-03-16', '2027-04-01']);
  });

  it.for(['', 'weekly', 'weekly:XX', 'monthly:0', 'monthly:32', 'monthly:5MO', 'yearly:02-30', 'daily;every=0', 'daily;until=2027-02-30', 'daily;'])('"%s" is no rule', (rule) => {
    expect(parseRepeat(rule)).toBeNull();
  });
});

describe('the next instance', () => {
  it('takes the time, offsets, tags and unchecked subtasks', () => {
    const { app, id, stepId, nextId } = weekly();
    app.setStatus(stepId, 'done');
    app.setStatus(id, 'done');
    expect(app.task(nextId)).toMatchObject({ status: 'todo', dueDate: '2027-02-15', dueTime: '18:00', reminderOffsets: [0, 60] });
    expect(tagNames(app, nextId)).toEqual(['home']);
    expect(subtasksOf(app.planner, nextId)).toMatchObject([{ title: 'Step', status: 'todo', dueDate: '2027-02-14' }]);
  });

  it('exists once after Done, To do, Done', () => {
    const { app, id, nextId } = weekly();
    for (const [status, day] of [['done', '2027-02-15'], ['todo', '2027-02-08'], ['done', '2027-02-15']]) {
      app.setStatus(id, status);
      expect(openDays(app)).toEqual([day]);
    }
    expect(subtaskTitles(app, nextId)).toEqual(['Step']);
  });

  it.for([
    ['its title', ({ nextId }) => editTask(nextId, { title: 'Changed' })],
    ['a subtask', ({ stepId }) => editTask(successorId(stepId), { title: 'Changed' })],
    ['its tags', ({ app, nextId }) => addTag(app.planner, nextId, 'work')],
  ])('outlasts a reopening once someone has changed %s', ([, touch]) => {
    const made = weekly();
    made.app.setStatus(made.id, 'done');
    made.app.commit(touch(made));
    made.app.setStatus(made.id, 'todo');
    expect(openDays(made.app)).toEqual(['2027-02-08', '2027-02-15']);
  });

  it('loses what its predecessor lost while it was withdrawn', () => {
    const { app, id, stepId, nextId } = weekly();
    app.setStatus(id, 'done');
    app.setStatus(id, 'todo');
    app.commit([...trashTask(stepId, app.now), ...removeTag(app.planner, { taskId: id, tagId: tagsOf(app.planner, id)[0].id }, app.now)]);
    app.setStatus(id, 'done');
    expect([openDays(app), subtaskTitles(app, nextId), tagNames(app, nextId)]).toEqual([['2027-02-15'], [], []]);
  });

  it('keeps its subtask when the one it was copied from is unticked', () => {
    const { app, id, stepId, nextId } = weekly();
    app.setStatus(stepId, 'done');
    app.setStatus(id, 'done');
    app.setStatus(stepId, 'todo');
    expect(subtaskTitles(app, nextId)).toEqual(['Step']);
  });

  it('goes and comes back whole with each undo', () => {
    const { app, id, nextId } = weekly();
    app.setStatus(id, 'done')();
    expect(openDays(app)).toEqual(['2027-02-08']);
    app.setStatus(id, 'done');
    app.setStatus(id, 'todo')();
    expect([openDays(app), subtaskTitles(app, nextId), tagNames(app, nextId)]).toEqual([['2027-02-15'], ['Step'], ['home']]);
  });
});

describe('skipping', () => {
  it('moves the task and its dated subtasks on, and counts no completion', () => {
    const { app, id, stepId } = weekly();
    app.commit(skipOccurrence(app.planner, app.task(id), app.now));
    expect(app.task(id)).toMatchObject({ status: 'todo', dueDate: '2027-02-15', dueTime: '18:00' });
    expect(app.task(stepId).dueDate).toBe('2027-02-14');
    expect([app.planner.task.size, completionsByDay(app.planner).size]).toEqual([2, 0]);
  });

  it.for([
    ['daily;every=3;from=done', '2027-03-20', { dueDate: '2027-03-23' }],
    ['weekly:MO', '2027-01-04', { dueDate: '2027-03-15' }],
    ['yearly', '2028-02-29', { dueDate: '2029-02-28', repeatRule: 'yearly:02-29' }],
    ['daily;until=2027-03-10', '2027-03-10', { dueDate: '2027-03-10' }],
  ])('%s due on %s gives %j on 10 March', ([repeatRule, dueDate, expected]) => {
    const app = new OfflinePlanner('2027-03-10T10:00:00Z');
    const id = app.add({ dueDate, repeatRule });
    app.commit(skipOccurrence(app.planner, app.task(id), app.now));
    expect(app.task(id)).toMatchObject(expected);
  });
});
