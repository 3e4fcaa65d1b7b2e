import type { Priority } from '@pora/core/model/records';
import type { Draft, DraftList, DraftTask, Reader } from './draft';
import type { Row, Table } from './table';
import type { TodoistDateReader } from './todoist-dates';
import { LIMITS } from '@pora/core/model/limits';
import { fireTime } from '@pora/core/reminders/timing';
import { fold } from '@pora/core/text/fold';
import { MINUTE_MS } from '@pora/core/time/days';
import { offsetMinutes } from '@pora/core/time/zone';
import { z } from 'zod';
import { shortened } from '../../lib/text';
import { counter, inTurns, remembered } from './bulk';
import { draftTask, keepReminder } from './draft';
import { numberIn } from './table';
import { todoistDateReader } from './todoist-dates';
import { knownZone } from './written-dates';

const LABEL = /(?:^|\s)@\S+/g;
const PRIORITIES = new Map<number, Priority>([[1, 1], [2, 2], [3, 3], [4, 0], [0, 0]]);
const attachmentSchema = z.object({ file_name: z.string(), title: z.string(), file_url: z.string(), url: z.string() }).partial();

type Context = Reader & { readDate: TodoistDateReader; readZone: (name: string) => string | null };

/** `Name [id].csv`, perhaps in a folder or numbered by a browser's second download. */
function projectName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1).replace(/(?: ?\[\w+\])?(?: ?\(\d\d?\))?(?:\.(?:csv|tsv|txt))?$/i, '').replaceAll('\0', '').normalize('NFC');
}

function setDeadline(task: DraftTask, row: Row, context: Context): void {
  for (const [label, words] of [['date', row('date')], ['deadline', row('deadline')]] as const) {
    if (words === '')
      continue;
    const date = task.fields.dueDate ? null : context.readDate(words);
    const notice = date ? date.doubt : task.fields.dueDate ? 'second_date' : 'date_unread';
    if (date)
      Object.assign(task.fields, { dueDate: date.dueDate, dueTime: date.dueTime, repeatRule: date.repeatRule });
    if (notice)
      task.remarks.push({ notice, kept: [label, words] });
  }
  const { dueDate, dueTime } = task.fields;
  const zone = dueTime && context.readZone(row('timezone'));
  if (dueDate && zone && offsetMinutes(zone, new Date(dueDate)) !== offsetMinutes(context.timeZone, new Date(dueDate)))
    task.remarks.push({ notice: 'other_zone', kept: ['timeZone', row('timezone')] });
}

function readTask(row: Row, list: DraftList, context: Context): DraftTask {
  const content = row('content').replace(/^\* /, '');
  const priority = PRIORITIES.get(numberIn(row('priority')));
  const task = draftTask(list, content.replace(LABEL, '').trim() || content, {
    identity: row('date'),
    notes: [row('description')],
    tags: [...new Set(content.match(LABEL))].map(label => label.trim().slice(1)),
    fields: { priority },
  });
  setDeadline(task, row, context);
  if (content !== row('content'))
    task.remarks.push({ notice: 'no_checkbox' });
  if (priority === undefined)
    task.remarks.push({ notice: 'value_unread', kept: ['priority', row('priority')] });
  if (row('responsible'))
    task.remarks.push({ notice: 'details', kept: ['assignee', row('responsible')] });
  if (row('duration'))
    task.remarks.push({ notice: 'details', kept: ['duration', `${row('duration')} ${row('durationunit')}`] });
  return task;
}

/** A comment may end with `[[file {JSON}]]`, of which the name and the address are worth reading. */
function withPlainAttachment(comment: string): string {
  const start = comment.indexOf('[[file ');
  if (start < 0 || !comment.endsWith(']]'))
    return comment;
  try {
    const attachment = attachmentSchema.parse(JSON.parse(comment.slice(start + '[[file '.length, -2)));
    return `${comment.slice(0, start).trim()}\n${Object.values(attachment).join(' ')}`.trim();
  }
  catch {
    return comment;
  }
}

function addComment(task: DraftTask, row: Row): void {
  const written = row('date').replace(/^(\d{4}-\d\d-\d\d)T.*/, '$1');
  task.notes.push(`${written && `${written}: `}${withPlainAttachment(row('content'))}`);
  task.remarks.push({ notice: 'comments' });
  if (row('content').includes('[[file '))
    task.remarks.push({ notice: 'attachments' });
}

/** Minutes before the deadline, or NaN for a reminder that cannot be put that way. */
function reminderOffset({ dueDate, dueTime = null }: DraftTask['fields'], row: Row, context: Context): number {
  if (!dueDate)
    return Number.NaN;
  const at = context.readDate(row('reminderdate'));
  if (at && at.repeatRule === null && row('remindertype').toLowerCase() !== 'relative')
    return (fireTime({ dueDate, dueTime }, 0, context.timeZone).getTime() - fireTime(at, 0, context.timeZone).getTime()) / MINUTE_MS;
  return row('reminderoffset') ? numberIn(row('reminderoffset')) : Number.NaN;
}

function addReminder(task: DraftTask, row: Row, context: Context): void {
  const written = ['reminderdate', 'reminderoffset', 'content', 'locname', 'remindertype'].map(row).find(Boolean) ?? '';
  keepReminder(task, reminderOffset(task.fields, row, context), written);
}

async function readProject(rows: Row[], list: DraftList, context: Context): Promise<DraftTask[]> {
  const tasks: DraftTask[] = [];
  let ancestors: { indent: number; task: DraftTask }[] = [];
  let section = '';

  /** What stands above the first task of a project or a section is about that, and needs a task to hold it. */
  function taskAbove(): DraftTask {
    const task = ancestors.at(-1)?.task ?? draftTask(list, `${context.labels.comments}: ${section || shortened(list.name, LIMITS.categoryName)}`, { remarks: [{ notice: 'list_comments' }] });
    if (ancestors.length === 0) {
      ancestors.push({ indent: Infinity, task });
      tasks.push(task);
    }
    return task;
  }

  function addTask(row: Row): void {
    const task = readTask(row, list, context);
    const indent = numberIn(row('indent')) || 1;
    ancestors.length = ancestors.findLastIndex(above => above.indent < indent) + 1;
    task.parent = ancestors.at(-1)?.task ?? null;
    if (section && !task.parent)
      task.remarks.push({ notice: 'sections', kept: ['section', section] });
    ancestors.push({ indent, task });
    tasks.push(task);
  }

  await inTurns(rows, (row) => {
    const type = row('type').toLowerCase();
    if (type === 'task') {
      addTask(row);
    }
    else if (type === 'section') {
      [section, ancestors] = [shortened(row('content'), LIMITS.title), []];
      if (row('description'))
        taskAbove().notes.push(row('description'));
    }
    else if (type === 'note' || type === 'project_note') {
      addComment(taskAbove(), row);
    }
    else if (type === 'reminder') {
      addReminder(taskAbove(), row, context);
    }
    else if (type !== 'meta' && (row('content') || row('description'))) {
      taskAbove().remarks.push({ notice: 'row_unread', kept: ['row', ['type', 'content', 'description', 'date'].map(row).filter(Boolean).join(', ')] });
    }
  });
  return tasks;
}

/** Each table is one project. */
export async function readTodoist(tables: Table[], reader: Reader): Promise<Draft> {
  const context = { ...reader, readDate: await todoistDateReader(tables.flatMap(table => table.rows), reader), readZone: remembered(knownZone) };
  const countName = counter();
  const lists: DraftList[] = [];
  const projects: DraftTask[][] = [];
  for (const table of tables) {
    const name = projectName(table.name);
    const count = countName(fold(name));
    const list: DraftList = { name: count > 1 ? `${name} (${count})` : name, kind: 'tasks' };
    lists.push(list);
    projects.push(await readProject(table.rows, list, context));
  }
  return { source: 'todoist', lists, tasks: projects.flat() };
}
