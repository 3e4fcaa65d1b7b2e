import type { Priority, Status } from '@pora/core/model/records';
import type { Draft, DraftList, DraftTask, Reader } from './draft';
import type { Row } from './table';
import type { TickTickContext } from './ticktick-schedule';
import { groupBy } from '@pora/core/model/group-by';
import { fold } from '@pora/core/text/fold';
import { DAY_MS } from '@pora/core/time/days';
import { inTurns, remembered } from './bulk';
import { draftTask } from './draft';
import { checkLimit } from './refusal';
import { numberIn } from './table';
import { dateOf, isYes, setSchedule } from './ticktick-schedule';
import { dateReader, knownZone } from './written-dates';

const PRIORITIES = new Map<number, Priority>([[5, 1], [3, 2], [1, 3], [0, 0]]);
const ABANDONED = -1;
const STATUSES = new Map<number, Status>([[0, 'todo'], [1, 'done'], [2, 'done'], [ABANDONED, 'done']]);
const CHECKLIST_ITEM = /([▫▪])\uFE0F?([^▫▪\n]*)\n?/g;

/** A blank zone means the file's commonest, or failing that the user's. */
function zoneFinder(rows: Row[], userZone: string): (row: Row) => string {
  const readZone = remembered(knownZone);
  const named = (row: Row): string | null => readZone(row('timezone'));
  const [commonest = userZone] = [...groupBy(rows, named)].sort(([, a], [, b]) => b.length - a.length)[0] ?? [];
  return row => named(row) ?? commonest;
}

/** Pora has no folders, so a folder is named only where it tells two lists apart. */
async function listsOf(rows: Row[]): Promise<{ list: DraftList; rows: Row[] }[]> {
  const foldName = remembered(fold);
  return (await inTurns([...groupBy(rows, row => foldName(row('listname'))).values()], (namesakes) => {
    const byFolder = groupBy(namesakes, row => row('foldername'));
    return [...byFolder].map(([folder, members]) => {
      const name = `${byFolder.size > 1 && folder ? `${folder} / ` : ''}${members[0]?.('listname')}`;
      const holdsNotes = members.every(row => (row('projectkind') || row('kind')).toUpperCase() === 'NOTE');
      return { list: { name, kind: holdsNotes ? 'ideas' : 'tasks' } as const, rows: inListOrder(members) };
    });
  })).flat();
}

function inListOrder(rows: Row[]): Row[] {
  return rows
    .map(row => ({ row, order: numberIn(row('order')) || 0 }))
    .sort((a, b) => a.order - b.order)
    .map(({ row }) => row);
}

function readTask(row: Row, list: DraftList, context: TickTickContext): DraftTask {
  const fields = { priority: PRIORITIES.get(numberIn(row('priority'))), status: STATUSES.get(numberIn(row('status'))) };
  const task = draftTask(list, row('title'), { notes: [row('content')], tags: row('tags').split(','), fields });
  for (const name of ['priority', 'status'] as const) {
    if (fields[name] === undefined)
      task.remarks.push({ notice: 'value_unread', kept: [name, row(name)] });
  }
  if (numberIn(row('status')) === ABANDONED)
    task.remarks.push({ notice: 'abandoned', kept: ['status', context.labels.abandoned] });
  if (row('columnname') && !row('parentid'))
    task.remarks.push({ notice: 'sections', kept: ['section', row('columnname')] });
  if (row('foldername'))
    task.remarks.push({ notice: 'folders' });
  setSchedule(task, row, context);

  const created = dateOf(task, ['created', row('createdtime')], context.readDate)?.at;
  task.fields.createdAt = created?.toISOString();
  if (fields.status === 'done') {
    // Without a date of its own, a finished task must still not count as finished today.
    const completed = dateOf(task, ['completed', row('completedtime')], context.readDate)?.at ?? created ?? new Date(context.now.getTime() - DAY_MS);
    task.fields.completedAt = completed.toISOString();
  }
  // To the minute, which is all that a spreadsheet keeps.
  task.identity = [created, context.readDate(row('duedate'))?.at].map(at => at?.toISOString().slice(0, 16)).join(' ');
  return task;
}

/** Takes a checklist's items out of its notes, as subtasks. */
function takeItems(parent: DraftTask, add: (item: DraftTask) => void): void {
  const { createdAt, completedAt = createdAt } = parent.fields;
  parent.notes = parent.notes.map(text => text.replace(CHECKLIST_ITEM, (_, mark: string, title: string) => {
    if (title.trim())
      add(draftTask(parent.list, title.trim(), { parent, fields: mark === '▪' ? { createdAt, status: 'done', completedAt } : { createdAt } }));
    return '';
  }));
}

export async function readTickTick(allRows: Row[], reader: Reader): Promise<Draft> {
  const rows = allRows.filter(row => row('listname') || row('title') || row('content'));
  const readDate = remembered(await dateReader(rows, ['startdate', 'duedate', 'createdtime', 'completedtime'], reader));
  const context = { ...reader, readDate, zoneOf: zoneFinder(rows, reader.timeZone) };
  const lists = await listsOf(rows);
  const tasks: DraftTask[] = [];
  const add = (task: DraftTask): void => checkLimit('tasks', tasks.push(task));

  const read = await inTurns(lists.flatMap(({ list, rows }) => rows.map(row => ({ list, row }))), ({ list, row }) => {
    const task = readTask(row, list, context);
    add(task);
    if (isYes(row('ischecklist')) || row('kind').toUpperCase() === 'CHECKLIST')
      takeItems(task, add);
    // Ids may be too long for a number, and some programs write a column with gaps as `2.0`.
    const [id, parentId] = ['taskid', 'parentid'].map(column => row(column).replace(/[.,]0+$/, ''));
    return { task, id, parentId };
  });

  const byId = new Map(read.map(({ id, task }) => [id, task]));
  for (const { task, parentId } of read.filter(each => each.parentId)) {
    task.parent = byId.get(parentId) ?? null;
    if (!task.parent)
      task.remarks.push({ notice: 'parent_missing' });
  }
  return { source: 'ticktick', lists: lists.map(({ list }) => list), tasks };
}
