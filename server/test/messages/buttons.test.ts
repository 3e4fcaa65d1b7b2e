import { successorId } from '@pora/core/model/ids';
import { subtasksOf } from '@pora/core/tasks/queries';
import { setStatus } from '@pora/core/tasks/status';
import { addTag, tagsOf } from '@pora/core/tasks/tags';
import { expect, it } from 'vitest';
import { until } from '../../../test/support/until';
import { addTask, kyiv, press, remindersIn, useMessages } from './use-messages';

const { world, reach, rowsOf } = useMessages();

async function reminded(fields = {}, request = {}) {
  const user = await world.signIn(request);
  const task = await addTask(user, fields);
  await reach(kyiv(task.dueTime));
  const [message] = remindersIn(user);
  const [done, snooze] = message.buttons[0].map(button => button.callback_data);
  return { user, task, message, done, snooze };
}

const answerTo = async pressed => (await until(() => pressed.answer !== null && pressed)).answer;

it.each([
  ['en', 'Due today at 15:00', [['Done', 'Snooze 1h'], ['15 min', 'Tomorrow']]],
  ['uk', 'Термін: сьогодні, 15:00', [['Готово', 'Через годину'], ['Через 15 хв', 'Завтра']]],
  ['ru', 'Срок — сегодня в 15:00', [['Готово', 'Через час'], ['Через 15 мин', 'Завтра']]],
])('reminds in %s', async (language, due, labels) => {
  const { message } = await reminded({}, { language });
  expect(message.text).toBe(`🔔 Pay rent\n${due}`);
  expect(message.buttons.map(row => row.map(button => button.text))).toEqual(labels);
});

it('completes the task on Done, once however often it is pressed', async () => {
  const { user, task, message, done } = await reminded();
  expect(await press(user, 'Done')).toBe('Done.');
  const completed = (await user.pull()).task.get(task.id);
  expect(completed.status).toBe('done');
  expect(message).toMatchObject({ text: '✅ Pay rent\nDone.', buttons: [] });
  for (let again = 0; again < 2; again++)
    expect(await answerTo(user.chat.pressWithData(done, message))).toBe('Done already.');
  expect((await user.pull()).task.get(task.id)).toEqual(completed);
  expect(world.logLines.join()).not.toContain('not modified');
});

it('makes one next instance of a repeat that is completed in the bot and on an offline device', async () => {
  const { user, task, message } = await reminded({ repeatRule: 'weekly:WE' });
  const subtask = await user.add('task', { title: 'Read the meter', parentId: task.id });
  await user.commit([...addTag(user.planner, task.id, 'home'), ...addTag(user.planner, subtask.id, 'meter')]);
  const offline = setStatus(user.planner, { task, status: 'done' }, world.clock.now());

  await press(user, 'Done');
  const planner = await user.pull();
  const family = [planner.task.get(successorId(task.id)), ...subtasksOf(planner, successorId(task.id))];
  expect(family.map(each => [each.dueDate, tagsOf(planner, each.id)[0].name])).toEqual([['2027-03-17', 'home'], [null, 'meter']]);
  expect(message.text).toContain('The next one is due 17 March at 15:00.');

  await user.commit(offline);
  expect(user.planner.task.size).toBe(4);
  expect(await rowsOf(user)).toMatchObject([{ state: 'sent' }, { state: 'scheduled', fireAt: kyiv('15:00', 17) }]);
});

it.each([
  ['15 min', 'today at 15:15', kyiv('15:14'), kyiv('15:16')],
  ['Snooze 1h', 'today at 16:00', kyiv('15:59'), kyiv('16:01')],
  ['Tomorrow', 'tomorrow at 15:00', kyiv('14:59', 11), kyiv('15:00', 11)],
])('reminds again after "%s", and leaves the deadline alone', async (label, when, ...[before, after]) => {
  const { user, task } = await reminded();
  expect(await press(user, label)).toBe(`Snoozed until ${when}.`);
  await reach(before);
  expect(remindersIn(user)).toHaveLength(1);
  await reach(after);
  expect(remindersIn(user)).toHaveLength(2);
  expect((await user.pull()).task.get(task.id)).toEqual(task);
});

it('snoozes once when pressed twice', async () => {
  const { user, message, snooze } = await reminded();
  await press(user, 'Snooze 1h');
  await reach(kyiv('15:10'));
  expect(await answerTo(user.chat.pressWithData(snooze, message))).toBe('Snoozed until today at 16:00.');
  await reach(kyiv('17:00'));
  expect(remindersIn(user)).toHaveLength(2);
});

it('says until when quiet hours will hold a snooze', async () => {
  const { user } = await reminded({ dueTime: '21:30' });
  expect(await press(user, 'Snooze 1h')).toBe('Snoozed until tomorrow at 07:00, when quiet hours end.');
  await reach(kyiv('22:31'));
  expect(remindersIn(user)).toHaveLength(1);
  await reach(kyiv('07:00', 11));
  expect(await press(user, 'Tomorrow')).toBe('Snoozed until tomorrow at 07:00.');
});

it.each([
  ['drops a snooze when the deadline moves', [{ dueDate: '2027-03-20', dueTime: '15:00' }], 1],
  ['drops a snooze when the task is done', [{ status: 'done' }], 1],
  ['keeps a snooze through done and undo', [{ status: 'done' }, { status: 'todo' }], 2],
])('%s', async (_, edits, count) => {
  const { user, task } = await reminded();
  await press(user, 'Snooze 1h');
  for (const fields of edits)
    await user.edit('task', task.id, fields);
  await reach(kyiv('16:01'));
  expect(remindersIn(user)).toHaveLength(count);
});

it.each([
  ['Snooze 1h', { status: 'done' }, 'Done already.'],
  ['Snooze 1h', { deletedAt: kyiv('15:00') }, 'This task has been deleted.'],
  ['Done', { deletedAt: kyiv('15:00') }, 'This task has been deleted.'],
])('answers "%s" on a task with %j, and changes nothing', async (label, fields, notice) => {
  const { user, task, message } = await reminded();
  const edited = await user.edit('task', task.id, fields);
  expect(await press(user, label)).toBe(notice);
  expect(message).toMatchObject({ text: expect.stringContaining(notice), buttons: [] });
  expect((await user.pull()).task.get(task.id)).toEqual(edited);
  expect(await rowsOf(user)).toHaveLength(1);
});

it('lets nobody but the owner press a button, and answers made-up data', async () => {
  const { user, task, done } = await reminded();
  const presses = [(await world.signIn()).chat.pressWithData(done), world.newChat().pressWithData(done), user.chat.pressWithData('reminder:done:1')];
  for (const pressed of presses)
    expect(await answerTo(pressed)).toContain('no longer works');
  expect(await answerTo(user.chat.pressWithData('anything'))).toBe('');
  expect((await user.pull()).task.get(task.id).status).toBe('todo');
});

it('acts on a press that comes without its message', async () => {
  const { user, task, done } = await reminded();
  expect(await answerTo(user.chat.pressWithData(done))).toBe('Done.');
  expect((await user.pull()).task.get(task.id).status).toBe('done');
});
