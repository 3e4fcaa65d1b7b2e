import { eraseTask, trashTask } from '@pora/core/tasks/edit';
import { removeTag, tagsOf } from '@pora/core/tasks/tags';
import { DAY_MS } from '@pora/core/time/days';
import { expect, it } from 'vitest';
import { fileForm, tickTickCsv, todoistCsv } from '../../../test/support/import-files';
import { useWorld } from '../use-world';
import { importInto, NOTHING, titled } from './helpers';

const world = useWorld();
const TWINS = {
  Todoist: todoistCsv([1, 2].flatMap(() => [{ CONTENT: 'Water @home', DATE: 'today', RESPONSIBLE: 'Neighbour' }, { CONTENT: 'Fill the can', INDENT: 2 }])),
  TickTick: tickTickCsv([1, 2].map(() => ({ 'List Name': 'Home', 'Title': 'Water', 'Tags': 'home', 'Is Check list': 'Y', 'Content': '▫Fill the can' }))),
};

it.each(Object.entries(TWINS))('keeps identical rows from %s apart, and adds nothing the next day', async (_, file) => {
  const { user, report } = await importInto(await world.signIn(), file);
  expect(report.counts).toEqual({ ...NOTHING, lists: 1, tasks: 4, subtasks: 2, tags: 1 });
  const { cursor } = user;
  world.clock.advance(DAY_MS);
  expect((await importInto(user, file, 'Home (1).csv')).report).toMatchObject({ counts: NOTHING, alreadyImported: 4, notices: [] });
  expect(user.cursor).toBe(cursor);
});

it('imports a file once when it is sent twice at the same moment', async () => {
  const user = await world.signIn();
  const replies = await Promise.all([1, 2].map(() => user.call('POST /import', fileForm(TWINS.Todoist))));
  expect(replies.map(reply => reply.body.counts.tasks).sort()).toEqual([0, 4]);
});

it('previews exactly what it then imports, in the user\'s language, and changes nothing', async () => {
  const user = await world.signIn({ language: 'uk' });
  const preview = await user.call('POST /import?preview=1', fileForm(TWINS.Todoist, 'Дім і сад.csv'));
  expect((await user.exchange()).records).toEqual([]);
  expect(preview.body.notices).toEqual([{ code: 'details', count: 2, message: 'Виконавців і тривалість збережено в нотатках.', examples: ['Water'] }]);
  const { report, tasks } = await importInto(user, TWINS.Todoist, 'Дім і сад.csv');
  expect(report).toEqual(preview.body);
  expect(tasks[0]).toMatchObject({ list: 'Дім і сад', notes: 'Виконавець: Neighbour' });
});

it('neither overwrites nor revives what the user has changed since', async () => {
  const file = todoistCsv(['Edited @home', 'Trashed', 'Erased'].map(CONTENT => ({ CONTENT })));
  const { user } = await importInto(await world.signIn(), file);
  const edited = await user.edit('task', titled(user, 'Edited').id, { title: 'Mine now', status: 'done' });
  await user.edit('category', edited.categoryId, { name: 'Flat' });
  const now = world.clock.now();
  await user.commit([
    ...removeTag(user.planner, { taskId: edited.id, tagId: tagsOf(user.planner, edited.id)[0].id }, now),
    ...trashTask(titled(user, 'Trashed').id, now),
    ...eraseTask(titled(user, 'Erased').id, now),
  ]);
  const { cursor } = user;
  expect((await importInto(user, file)).report).toMatchObject({ counts: NOTHING, alreadyImported: 3 });
  expect(user.cursor).toBe(cursor);
});

it('fits the new tasks of a later export around what the user has changed', async () => {
  const { user } = await importInto(await world.signIn(), todoistCsv(['Top', 'Demoted', 'Trashed'].map(CONTENT => ({ CONTENT }))));
  await user.edit('task', titled(user, 'Demoted').id, { parentId: titled(user, 'Top').id });
  await user.commit(trashTask(titled(user, 'Trashed').id, world.clock.now()));
  await user.edit('category', titled(user, 'Top').categoryId, { deletedAt: world.clock.now().toISOString() });

  const later = [['New', 1], ['Top', 1], ['Demoted', 1], ['New step', 2], ['Trashed', 1], ['Step of the trashed', 2]];
  const { report, tasks, notices } = await importInto(user, todoistCsv(later.map(([CONTENT, INDENT]) => ({ CONTENT, INDENT }))));
  expect(report.counts).toEqual({ ...NOTHING, tasks: 2, subtasks: 1 });
  expect(tasks.filter(task => task.title.startsWith('New'))).toMatchObject([{ list: 'Inbox' }, { list: 'Inbox', parent: 'Top' }]);
  expect(notices).toEqual({ list_deleted: ['New', 'New step'] });
});

it('uses the list and the tag that the account has under the same name', async () => {
  const user = await world.signIn();
  const [list, tag] = [await user.add('category', { name: 'HOME' }), await user.add('tag', { name: 'home' })];
  expect((await importInto(user, TWINS.Todoist)).report.counts).toMatchObject({ lists: 0, tags: 0, tasks: 4 });
  expect(titled(user, 'Water').categoryId).toBe(list.id);
  expect(tagsOf(user.planner, titled(user, 'Water').id)).toEqual([tag]);
  await user.edit('category', list.id, { name: 'Flat' });
  expect((await importInto(user, TWINS.Todoist)).report.counts).toEqual(NOTHING);
});
