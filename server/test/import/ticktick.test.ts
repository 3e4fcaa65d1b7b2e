import { completionsByDay } from '@pora/core/stats/completions';
import { expect, it } from 'vitest';
import { TICKTICK_COLUMNS, tickTickCsv } from '../../../test/support/import-files';
import { useWorld } from '../use-world';
import { importInto } from './helpers';

const world = useWorld();
const imported = async (rows, style = {}) => importInto(await world.signIn(), tickTickCsv(rows, style));
const timed = at => ({ 'Due Date': `${at}:00+0000`, 'Is All Day': 'false' });
const allDay = at => ({ 'Due Date': `${at}:00+0000`, 'Is All Day': 'true' });

it('brings over lists, notes, tags, priorities and order', async () => {
  const { user, report, tasks, notices } = await imported([
    { 'Folder Name': 'Work', 'List Name': 'Plans', 'Title': 'Second', 'Priority': 3, 'Order': 1099511627776, 'Column Name': 'Next up' },
    { 'Folder Name': 'Work', 'List Name': 'Plans', 'Title': 'First\nof all', 'Priority': 5, 'Order': -2199023255552, 'Tags': 'Deep Work, Учёба' },
    { 'List Name': 'Plans', 'Title': 'Купить хлеб завтра', 'Priority': 1, 'Content': 'Ржаной\n\n"Бородинский"' },
    { 'List Name': 'Ідеї', 'Title': 'Сад на даху', 'Kind': 'NOTE', 'Priority': 9 },
    { Title: 'Loose end' },
  ]);
  expect(report).toMatchObject({ source: 'ticktick', counts: { lists: 3, tasks: 5, tags: 2 } });
  expect(tasks).toMatchObject([
    { list: 'Work / Plans', title: 'First of all', priority: 1, tags: ['deep-work', 'учёба'], createdAt: '2025-01-20T08:30:15.000Z' },
    { list: 'Work / Plans', title: 'Second', priority: 2, notes: 'Section: Next up' },
    { list: 'Plans', title: 'Купить хлеб завтра', priority: 3, dueDate: null, notes: 'Ржаной\n\n"Бородинский"' },
    { list: 'Ідеї', priority: 0, notes: 'Priority: 9' },
    { list: 'Inbox', priority: 0 },
  ]);
  expect([...user.planner.category.values()].map(list => list.kind)).toEqual(['tasks', 'tasks', 'tasks', 'ideas']);
  expect(Object.keys(notices)).toEqual(['value_unread', 'sections', 'folders']);
});

it.each([['CR', '\r'], ['LF', '\n'], ['nothing', '']])('makes subtasks of checklist items parted by %s', async (_, gap) => {
  const Content = `For Sunday\n▫Молоко${gap}▪Хліб, два${gap}▫Eggs`;
  const { tasks } = await imported([{ 'Title': 'Shop', 'Kind': 'CHECKLIST', 'Is Check list': 'Y', Content }, { Title: 'Plain', Content: '▪ a bullet' }]);
  expect(tasks.map(task => [task.title, task.parent, task.status, task.notes])).toEqual([
    ['Shop', null, 'todo', 'For Sunday'],
    ['Plain', null, 'todo', '▪ a bullet'],
    ['Молоко', 'Shop', 'todo', ''],
    ['Хліб, два', 'Shop', 'done', ''],
    ['Eggs', 'Shop', 'todo', ''],
  ]);
});

it('reads all-day dates in the row\'s zone, and moves times to the user\'s', async () => {
  const Timezone = 'America/Chicago';
  const { tasks } = await imported([
    { Title: 'Tokyo day', ...allDay('2027-03-28T15:00'), Timezone: 'Asia/Tokyo' },
    { Title: 'Tokyo again', ...allDay('2027-03-29T15:00'), Timezone: 'Asia/Tokyo' },
    { 'Title': 'Blank flag', ...allDay('2027-03-30T15:00'), 'Is All Day': '', 'Timezone': 'Asia/Tokyo' },
    { Title: 'Blank zone', ...allDay('2027-03-31T15:00'), Timezone: '' },
    { 'Title': 'Call', ...timed('2027-03-12T23:30'), 'Start Date': '2027-03-12T21:00:00+0000', Timezone },
    { 'Title': 'Floating', ...timed('2027-03-12T23:30'), 'Is Floating': 'true', Timezone },
    { 'Title': 'Start alone', 'Start Date': '2027-03-12T08:00:00+0000' },
    { 'Title': 'Unreadable', 'Due Date': '46458', 'Repeat': 'FREQ=DAILY' },
  ]);
  expect(tasks.map(task => [task.dueDate, task.dueTime, task.notes])).toEqual([
    ['2027-03-29', null, ''],
    ['2027-03-30', null, ''],
    ['2027-03-31', null, ''],
    ['2027-04-01', null, ''],
    ['2027-03-13', '01:30', 'Start: 2027-03-12 23:00'],
    ['2027-03-12', '17:30', ''],
    ['2027-03-12', '10:00', ''],
    [null, null, 'Date: 46458\nRepeat: FREQ=DAILY'],
  ]);
  expect((await imported([{ Title: 'No zone at all', ...allDay('2027-03-14T22:00'), Timezone: '' }])).tasks[0].dueDate).toBe('2027-03-15');
});

it('reads reminders, counting all-day ones back from 09:00', async () => {
  const { tasks } = await imported([
    { Title: 'Timed', ...timed('2027-03-12T08:00'), Reminder: 'PT0S\n-PT60M\nTRIGGER:-P1W' },
    { Title: 'All day', ...allDay('2027-03-14T22:00'), Reminder: 'P0DT9H0M0S\n-P0DT15H0M0S' },
    { Title: 'Evening', ...allDay('2027-03-14T22:00'), Reminder: 'P0DT18H0M0S' },
    { Title: 'Many', ...timed('2027-03-12T08:00'), Reminder: Array.from({ length: 12 }, (_, index) => `-PT${index}M`).join('\n') },
  ]);
  expect(tasks.map(task => [task.reminderOffsets, task.notes])).toEqual([
    [[0, 60, 10_080], ''],
    [[0, 1440], ''],
    [[0], 'Reminder: 18:00'],
    [[0, 1, 2, 3, 4, 5, 6, 7, 8, 9], 'Reminder: -PT10M -PT11M'],
  ]);
});

it('reads repeats, and keeps in the notes those that Pora has no rule for', async () => {
  const cases = [
    ['RRULE:FREQ=DAILY;INTERVAL=1', 'daily'],
    ['FREQ=DAILY;INTERVAL=3;COUNT=4', 'daily;every=3;until=2027-03-24'],
    ['FREQ=DAILY;INTERVAL=1;TT_SKIP=WEEKEND', 'weekly:MO,TU,WE,TH,FR'],
    ['FREQ=WEEKLY', 'weekly:MO'],
    ['FREQ=WEEKLY;WKST=SU;INTERVAL=2;BYDAY=WE,MO;UNTIL=20270601', 'weekly:MO,WE;every=2;until=2027-06-01'],
    ['FREQ=WEEKLY;BYDAY=MO,FR;COUNT=4', 'weekly:MO,FR;until=2027-03-26'],
    ['FREQ=MONTHLY;COUNT=3', 'monthly:15;until=2027-05-15'],
    ['FREQ=MONTHLY;BYMONTHDAY=-1', 'monthly:last'],
    ['FREQ=MONTHLY;BYDAY=3MO', 'monthly:3MO'],
    ['FREQ=MONTHLY;BYDAY=FR;BYSETPOS=-1', 'monthly:-1FR'],
    ['FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=15', 'yearly'],
    ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=29', 'yearly:02-29'],
    ['FREQ=WEEKLY;WKST=SU;INTERVAL=2;BYDAY=SU,MO', null],
    ['FREQ=MONTHLY;BYMONTHDAY=1,15', null],
    ['FREQ=YEARLY;BYMONTH=3;BYDAY=3MO', null],
    ['FREQ=DAILY;TT_SKIP=HOLIDAY,WEEKEND', null],
    ['FREQ=DAILY;COUNT=99999999', null],
    ['FREQ=HOURLY', null],
    ['ERULE:NAME=CUSTOM;BYDATE=20270315,20270320', null],
  ];
  const { tasks, report } = await imported(cases.map(([Repeat]) => ({ Title: Repeat, Repeat, ...allDay('2027-03-14T22:00') })));
  expect(tasks.map(task => [task.title, task.repeatRule])).toEqual(cases);
  expect(tasks.map(task => task.notes)).toEqual(cases.map(([text, rule]) => rule ? '' : `Repeat: ${text}`));
  expect(report.notices).toMatchObject([{ code: 'repeat_unread', count: 7, examples: cases.slice(12, 17).map(([text]) => text) }]);
});

it('moves a repeat\'s days along when the user\'s zone puts the task on another day', async () => {
  const evening = { Title: 'Evening in Chicago', ...timed('2027-04-01T01:00'), Timezone: 'America/Chicago' };
  const { tasks } = await imported(['FREQ=WEEKLY;BYDAY=WE,SU', 'FREQ=MONTHLY;BYMONTHDAY=-1', 'FREQ=MONTHLY;BYDAY=-1WE'].map(Repeat => ({ ...evening, Repeat })));
  expect(tasks.map(task => task.repeatRule)).toEqual(['weekly:MO,TH', 'monthly:1', null]);
});

it('links a subtask whose row comes before its parent\'s', async () => {
  const { tasks } = await imported([{ Title: 'Child', parentId: 2 }, { Title: 'Parent' }]);
  expect(tasks).toMatchObject([{ title: 'Parent', parent: null }, { title: 'Child', parent: 'Parent' }]);
});

it('keeps subtasks that are nested deeply, orphaned or each other\'s parents', async () => {
  const parents = { Grandchild: 2, Child: 3, Top: '', Orphan: 99, Hen: 6, Egg: 5, Itself: 7 };
  const { tasks, notices } = await imported(Object.entries(parents).map(([Title, parentId]) => ({ Title, parentId })));
  expect(Object.fromEntries(tasks.map(task => [task.title, task.parent])))
    .toEqual({ Grandchild: 'Top', Child: 'Top', Top: null, Orphan: null, Hen: null, Egg: 'Hen', Itself: null });
  expect(notices).toEqual({ parent_missing: ['Orphan', 'Hen', 'Itself'], nesting: ['Grandchild'] });
});

it('keeps finished tasks finished, on their own day and with no reminder', async () => {
  const { user, tasks, report } = await imported([
    { 'Title': 'Done', 'Status': 2, 'Completed Time': '2025-03-14T10:00:00+0000', ...timed('2027-04-01T10:00'), 'Reminder': 'PT0S', 'Repeat': 'FREQ=DAILY' },
    { Title: 'Done, with no date', Status: 1 },
    { 'Title': 'Given up', 'Status': -1, 'Completed Time': '2025-03-14T11:00:00+0000' },
    { 'Title': 'Reopened', 'Status': 0, 'Completed Time': '2025-03-14T10:00:00+0000' },
  ]);
  expect(tasks).toMatchObject([
    { status: 'done', completedAt: '2025-03-14T10:00:00.000Z', repeatRule: null },
    { status: 'done' },
    { status: 'done', notes: 'Status: Won’t do' },
    { status: 'todo', completedAt: null },
  ]);
  expect(report.counts.completed).toBe(3);
  expect([...completionsByDay(user.planner).keys()]).toEqual(['2025-03-14', '2025-01-20']);
  expect((await user.call('GET /export')).body.reminders).toEqual([]);
});

it('reads the same tasks under 24 and 25 columns', async () => {
  const rows = [{ 'Title': 'Parent', 'List Name': 'Дім', 'Tags': 'a, b', ...timed('2027-03-12T08:00'), 'projectKind': 'TASK' }, { 'Title': 'Child', 'List Name': 'Дім', 'parentId': 1 }];
  const { tasks } = await imported(rows);
  expect(tasks).toHaveLength(2);
  expect((await imported(rows, { columns: [...TICKTICK_COLUMNS, 'projectKind'] })).tasks).toEqual(tasks);
  expect((await imported(rows, { columns: TICKTICK_COLUMNS.toSpliced(2, 0, 'projectKind') })).tasks).toEqual(tasks);
});
