import { randomUUID } from 'node:crypto';
import { setChecked } from '@pora/core/habits/checks';
import { userOf } from '@pora/core/model/planner';
import { planDay } from '@pora/core/tasks/today';
import { expect, it } from 'vitest';
import { benchEdits } from '../../../test/bench/data';
import { reportOnDay } from '../../src/services/messages/day-report';
import { addTask, digestsIn, kyiv, useMessages } from './use-messages';

const { world, reach, settled } = useMessages();

const SILENT = { reminderOffsets: [] };

function addMany(user, count: number, fields: object) {
  return user.commit(Array.from({ length: count }, () => ({ entity: 'task', id: randomUUID(), fields: { title: 'Task', dueDate: '2027-03-10', ...SILENT, ...fields } })));
}

async function earlyBird(request = {}) {
  world.clock.set(kyiv('07:30'));
  return world.signIn(request);
}

async function withOneTask(settings = {}) {
  const user = await earlyBird();
  await addMany(user, 1, {});
  await user.edit('settings', user.id, settings);
  return user;
}

const headings = user => digestsIn(user).map(message => message.text.split('\n')[0]);

it('plans the day in the morning and sums it up in the evening', async () => {
  const user = await earlyBird();
  const rent = await addTask(user, SILENT);
  const trip = await addTask(user, { ...SILENT, title: 'Trip', dueDate: '2027-04-01' });
  await addTask(user, { ...SILENT, title: 'Book <hotel> & car', parentId: trip.id, dueTime: null, priority: 1 });
  await addTask(user, { ...SILENT, title: 'Return the books', dueDate: '2026-12-30' });
  await addTask(user, { ...SILENT, title: 'Trashed', deletedAt: kyiv('07:00') });
  await addTask(user, { ...SILENT, title: 'Done yesterday', status: 'done', completedAt: '2027-03-09T21:59:00.000Z' });
  const stretch = await user.add('habit', { name: 'Stretch' });
  await user.add('habit', { name: 'Read' });
  await user.add('habit', { name: 'On Mondays', weekdays: 1 });
  await user.add('habit', { name: 'Archived', archived: true });
  await reach(kyiv('08:00'));
  await user.edit('task', rent.id, { status: 'done' });
  await user.commit(setChecked(user.planner, { habitId: stretch.id, date: '2027-03-10', checked: true }, world.clock.now()));
  await reach(kyiv('20:00'));

  expect(digestsIn(user).map(message => message.text.split('\n\n'))).toEqual([[
    '☀️ Your plan for Wednesday, 10 March',
    '1 task overdue\n• Return the books · 30 December 2026',
    '2 tasks today\n• 15:00 Pay rent\n• Book <hotel> & car ❗',
    'Habits\n• Stretch\n• Read',
  ], [
    '🌙 Your summary for Wednesday, 10 March',
    'You completed 1 task.\nHabits checked: 1 of 2.',
    '1 task overdue\n• Return the books · 30 December 2026',
    '1 task left\n• Book <hotel> & car ❗',
    'Habits not checked\n• Read',
  ]]);
});

it.each([
  ['uk', ['Підсумки дня: середа, 10 березня', 'Ви виконали 21 завдання.', 'Прострочено 3 завдання', 'Залишилося 11 завдань']],
  ['ru', ['Итоги дня: среда, 10 марта', 'Вы выполнили 21 задачу.', 'Просрочены 3 задачи', 'Осталось 11 задач\n']],
])('has the right plurals in %s', async (language, phrases) => {
  const user = await world.signIn();
  await addMany(user, 21, { status: 'done' });
  await addMany(user, 3, { dueDate: '2027-03-09' });
  await addMany(user, 11, {});
  await user.edit('user', user.id, { language });
  await reach(kyiv('20:00'));
  for (const phrase of phrases)
    expect(digestsIn(user)[0].text).toContain(phrase);
});

it.each(['x', '&', '😀'])('cuts a long digest of %s, keeps every section and counts the rest', async (character) => {
  const user = await earlyBird();
  await addMany(user, 60, { title: character.repeat(150), dueDate: '2027-03-01' });
  await addMany(user, 1, { title: 'Pay rent' });
  await user.add('habit', { name: 'Stretch' });
  await reach(kyiv('08:00'));
  const [{ text }] = digestsIn(user);
  expect(text.length).toBeLessThanOrEqual(4096);
  expect(text).toMatch(new RegExp(`Pay rent.*Stretch\\n\\n…and ${62 - text.match(/•/g).length} more$`, 's'));
});

it('lists and counts what the app\'s Today screen does', async () => {
  const user = await world.signIn();
  await user.commit(benchEdits(user.planner, 600, world.clock.now()));
  const titles = ({ overdue, due }) => [overdue, due].map(tasks => tasks.map(task => task.title));
  for (const moment of ['07', '08', '09', '10'].flatMap(date => ['00:00', '14:00', '23:59'].map(time => ({ day: `2027-03-${date}`, time })))) {
    const [report, plan] = [await reportOnDay(world.deps.db, userOf(user.planner), moment), planDay(user.planner, moment)];
    expect([titles(report), report.completed]).toEqual([titles(plan), plan.done.length]);
  }
});

it('skips an empty day and carries on the next', async () => {
  const user = await earlyBird();
  await addMany(user, 1, { dueDate: '2027-03-11' });
  for (const time of [kyiv('08:00'), kyiv('20:00'), kyiv('08:00', 11)])
    await reach(time);
  expect(headings(user)).toEqual(['☀️ Your plan for Thursday, 11 March']);
});

it('sends one a day through a restart, a later time and a zone where it is morning again', async () => {
  const user = await withOneTask({ eveningDigest: null });
  await reach(kyiv('08:00'));
  await world.stopServer();
  await world.startServer();
  await settled();
  await user.edit('settings', user.id, { morningDigest: '09:00' });
  await user.edit('user', user.id, { timeZone: 'Europe/Lisbon' });
  await reach('2027-03-10T09:00:00Z');
  await reach('2027-03-11T08:59:00Z');
  expect(digestsIn(user)).toHaveLength(1);
  await reach('2027-03-11T09:00:00Z');
  expect(digestsIn(user)).toHaveLength(2);
});

it('follows its switch and its time', async () => {
  const user = await withOneTask({ morningDigest: null, eveningDigest: '18:00' });
  await reach(kyiv('10:00'));
  expect(digestsIn(user)).toEqual([]);
  await user.edit('settings', user.id, { morningDigest: '11:00' });
  await reach(kyiv('11:00'));
  await reach(kyiv('18:00'));
  expect(headings(user)).toEqual(['☀️ Your plan for Wednesday, 10 March', '🌙 Your summary for Wednesday, 10 March']);
});

it('names the day it reports on when quiet hours hold it overnight', async () => {
  const user = await withOneTask({ morningDigest: null, eveningDigest: '22:30' });
  await addMany(user, 2, { status: 'done' });
  await reach(kyiv('22:30'));
  await reach(kyiv('00:30', 11));
  await addMany(user, 1, { status: 'done' });
  expect(digestsIn(user)).toEqual([]);
  await reach(kyiv('07:00', 11));
  expect(digestsIn(user)).toMatchObject([{ text: expect.stringContaining('Wednesday, 10 March\n\nYou completed 2 tasks.') }]);
});

it.each([[[kyiv('10:00', 11)]], [[kyiv('23:00'), kyiv('10:00', 11)]]])('drops those that an outage pushed past their day: %j', async (times) => {
  const user = await withOneTask();
  for (const time of times)
    await reach(time);
  expect(headings(user)).toEqual(['☀️ Your plan for Thursday, 11 March']);
});
