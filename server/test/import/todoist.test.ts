import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { todoistCsv } from '../../../test/support/import-files';
import { useWorld } from '../use-world';
import { importInto } from './helpers';

const world = useWorld();
const imported = async (rows, request = {}) => importInto(await world.signIn(request), todoistCsv(rows));

it('brings over a project with its notes, labels, priorities and subtasks', async () => {
  const { report, tasks } = await imported([
    { TYPE: 'meta', CONTENT: 'view_style=list' },
    { CONTENT: 'Полагодити кран @Дім @Сім’я', DESCRIPTION: 'Прокладка 1/2",\nключ на 17', PRIORITY: 1, INDENT: 1 },
    { CONTENT: 'Write to shop@example.org', PRIORITY: 3, INDENT: 2 },
    { TYPE: '' },
    { CONTENT: 'Watch Tomorrow Never Dies #2 at 9:00 !1', PRIORITY: 4 },
  ]);
  expect(report).toEqual({ source: 'todoist', counts: { lists: 1, tasks: 3, subtasks: 1, completed: 0, tags: 2, habits: 0 }, alreadyImported: 0, notices: [] });
  expect(tasks).toMatchObject([
    { list: 'Home', title: 'Полагодити кран', notes: 'Прокладка 1/2",\nключ на 17', priority: 1, tags: ['дім', 'сім\'я'] },
    { title: 'Watch Tomorrow Never Dies #2 at 9:00 !1', priority: 0, dueDate: null, tags: [], parent: null },
    { title: 'Write to shop@example.org', priority: 3, parent: 'Полагодити кран', tags: [] },
  ]);
});

it('reads dates and repeats from their words', async () => {
  const cases = [
    ['today', '2027-03-10', null, null],
    ['завтра о 18:30', '2027-03-11', '18:30', null],
    ['2027-04-02', '2027-04-02', null, null],
    ['2027-04-02T06:00:00', '2027-04-02', '06:00', null],
    ['2027-04-02T06:00:00Z', '2027-04-02', '09:00', null],
    ['4 Apr', '2027-04-04', null, null],
    ['4-Apr', '2027-04-04', null, null],
    ['04-Apr-28', '2028-04-04', null, null],
    ['Dec 5 2025 4:30 PM', '2025-12-05', '16:30', null],
    ['15 апреля', '2027-04-15', null, null],
    ['every friday at 4pm', '2027-03-12', '16:00', 'weekly:FR'],
    ['ev day', '2027-03-10', null, 'daily'],
    ['every workday', '2027-03-10', null, 'weekly:MO,TU,WE,TH,FR'],
    ['every 15th', '2027-03-15', null, 'monthly:15'],
    ['every! day', '2027-03-10', null, 'daily;from=done'],
    ['каждый! день', '2027-03-10', null, 'daily;from=done'],
    ['щопонеділка', '2027-03-15', null, 'weekly:MO'],
  ];
  const { tasks, notices } = await imported(cases.map(([DATE]) => ({ CONTENT: DATE, DATE, TIMEZONE: 'Europe/Kiev' })));
  expect(tasks.map(task => [task.title, task.dueDate, task.dueTime, task.repeatRule])).toEqual(cases);
  expect(notices).toEqual({});
});

it('says which dates it guessed or could not read, and keeps their words', async () => {
  const { tasks, notices } = await imported([
    { CONTENT: 'Overdue', DATE: '4 Jan' },
    { CONTENT: 'Either way', DATE: '04/05/2027' },
    { CONTENT: 'No start', DATE: 'every 3 days' },
    { CONTENT: 'No day', DATE: 'every month' },
    { CONTENT: 'German', DATE: 'jeden Montag 9:00' },
    { CONTENT: 'No such day', DATE: '2027-02-30' },
    { CONTENT: 'Midnight', DATE: '2027-04-01 24:00' },
    { CONTENT: 'Both', DATE: '2027-04-01', DEADLINE: '2027-04-09' },
    { CONTENT: 'Deadline alone', DEADLINE: '2027-04-09' },
    { CONTENT: 'Abroad', DATE: '2027-04-01 10:00', TIMEZONE: 'Europe/Lisbon' },
  ], { dateOrder: 'dmy' });
  expect(tasks.map(task => [task.dueDate, task.notes])).toEqual([
    ['2027-01-04', 'Date: 4 Jan'],
    ['2027-05-04', 'Date: 04/05/2027'],
    ['2027-03-10', 'Date: every 3 days'],
    ['2027-03-10', 'Date: every month'],
    [null, 'Date: jeden Montag 9:00'],
    [null, 'Date: 2027-02-30'],
    ['2027-04-02', ''],
    ['2027-04-01', 'Deadline: 2027-04-09'],
    ['2027-04-09', ''],
    ['2027-04-01', 'Time zone: Europe/Lisbon'],
  ]);
  expect(notices).toEqual({
    year_guessed: ['Overdue'],
    date_order_guessed: ['Either way'],
    repeat_restarted: ['No start', 'No day'],
    date_unread: ['German', 'No such day'],
    second_date: ['Both'],
    other_zone: ['Abroad'],
  });
});

it('turns reminder rows into offsets', async () => {
  const { tasks, notices } = await imported([
    { CONTENT: 'Train', DATE: '2027-04-02 10:00' },
    { TYPE: 'reminder', REMINDER_TYPE: 'relative', REMINDER_OFFSET: 15 },
    { TYPE: 'reminder', REMINDER_TYPE: 'absolute', REMINDER_DATE: '2027-04-01 20:00' },
    { TYPE: 'reminder', REMINDER_TYPE: 'absolute', REMINDER_DATE: '2027-04-03 08:00' },
    { CONTENT: 'No rows', DATE: '2027-04-02' },
  ]);
  expect(tasks).toMatchObject([{ reminderOffsets: [15, 840], notes: 'Reminder: 2027-04-03 08:00' }, { reminderOffsets: [0] }]);
  expect(notices).toEqual({ reminder_unread: ['Train'] });
});

it('keeps in the notes what Pora has no place for', async () => {
  const attachment = JSON.stringify({ file_size: 9, file_url: 'https://example.org/plan.pdf', file_name: 'plan.pdf' });
  const { tasks, notices } = await imported([
    { TYPE: 'note', CONTENT: 'About the project' },
    { TYPE: 'section', CONTENT: 'Kitchen' },
    { CONTENT: '* Repaint', DESCRIPTION: 'White', RESPONSIBLE: 'Painter (17)', DURATION: 90, DURATION_UNIT: 'minute' },
    { TYPE: 'note', CONTENT: `The plan [[file ${attachment}]]`, DATE: '2026-11-02T09:12:00.000000Z' },
    { TYPE: 'note', CONTENT: '[[file not JSON]]' },
    { TYPE: 'poll', CONTENT: 'Matt or gloss?' },
    { CONTENT: 'Buy paint', INDENT: 2 },
    { CONTENT: 'Measure the walls', INDENT: 4 },
    { CONTENT: 'Cover the floor', INDENT: 2 },
    { TYPE: 'section', CONTENT: 'Hall' },
    { CONTENT: 'Indented under nothing', INDENT: 2 },
  ]);
  expect(tasks.map(task => [task.title, task.parent, task.dueDate, task.notes])).toEqual([
    ['Comments: Home', null, null, 'About the project'],
    ['Repaint', null, null, 'White\n\n2026-11-02: The plan\nplan.pdf https://example.org/plan.pdf\n\n[[file not JSON]]\n\n'
    + 'Assigned to: Painter (17)\nDuration: 90 minute\nSection: Kitchen\nFrom the file: poll, Matt or gloss?'],
    ['Indented under nothing', null, null, 'Section: Hall'],
    ['Buy paint', 'Repaint', null, ''],
    ['Measure the walls', 'Repaint', null, 'Part of: Buy paint'],
    ['Cover the floor', 'Repaint', null, ''],
  ]);
  expect(Object.keys(notices)).toEqual(['row_unread', 'nesting', 'attachments', 'comments', 'list_comments', 'sections', 'details', 'no_checkbox']);
});

it('loses nothing of text that is too long', async () => {
  const [title, tag, notes] = ['🐛'.repeat(201), 'т'.repeat(31), 'слово '.repeat(2000).trim()];
  const user = await world.signIn();
  const { tasks, notices } = await importInto(user, todoistCsv([{ CONTENT: `${title} @${tag}` }, { CONTENT: 'Essay', DESCRIPTION: notes }, { DESCRIPTION: 'No\0 title' }]), `${'L'.repeat(61)}.csv`);
  expect(tasks[0]).toMatchObject({ list: `${'L'.repeat(59)}…`, title: `${'🐛'.repeat(199)}…`, tags: ['т'.repeat(30)], notes: `Full title: ${title}\nTag: ${tag}` });
  expect(tasks.slice(1, 4).map(task => [task.title, task.parent])).toEqual([['Essay', null], ['Notes, part 2: Essay', 'Essay'], ['Notes, part 3: Essay', 'Essay']]);
  expect(tasks.slice(1, 4).map(task => task.notes).join('')).toBe(notes);
  expect(tasks[4]).toMatchObject({ title: 'Untitled', notes: 'No title' });
  expect(Object.keys(notices)).toEqual(['long_title', 'long_notes', 'long_tag', 'long_list_name', 'untitled']);
});

it.each([
  [encodeURIComponent('Робота [123].csv'), 'Робота'],
  ['На 100% готово.csv', 'На 100% готово'],
  ['Agent %007.csv', 'Agent 7'],
  ['Trip (2027).csv', 'Trip (2027)'],
])('names the list of %s %s', async (name, list) => {
  expect((await importInto(await world.signIn(), todoistCsv([{ CONTENT: 'One' }]), name)).tasks).toMatchObject([{ list }]);
});

it('reads a backup, with a list for each project', async () => {
  const project = (...titles) => strToU8(todoistCsv(titles.map(CONTENT => ({ CONTENT })), { columns: ['TYPE', 'CONTENT', 'PRIORITY', 'INDENT', 'DATE'] }));
  const { user, tasks, notices } = await importInto(await world.signIn(), zipSync({
    'Inbox [1].csv': project('Loose end'),
    'backup/Робота [6Jf8VQXxpwv56VQ7].csv': project('Звіт'),
    'backup/Робота [3].csv': project('Звіт'),
    'Empty [4].csv': project(),
    '__MACOSX/._Inbox [1].csv': new Uint8Array([0, 5, 255]),
    'photo.png': new Uint8Array([137, 80]),
  }), 'backup.zip');
  expect(tasks.map(task => [task.list, task.title])).toEqual([['Inbox', 'Loose end'], ['Робота', 'Звіт'], ['Робота (2)', 'Звіт']]);
  expect([...user.planner.category.values()].map(list => list.name)).toEqual(['Inbox', 'Робота', 'Робота (2)', 'Empty']);
  expect(notices).toEqual({ file_skipped: ['photo.png'] });
});
