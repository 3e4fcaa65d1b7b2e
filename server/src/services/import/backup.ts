import type { Change } from '@pora/core/model/changes';
import type { Entity } from '@pora/core/model/records';
import type { ScratchFile, Span } from '../../lib/scratch-file';
import type { Incoming, Records } from './incoming';
import { Buffer } from 'node:buffer';
import { habitCheckId, inboxId } from '@pora/core/model/ids';
import { changeSchema } from '@pora/core/model/schemas';
import { EXPORT_FORMAT_VERSION } from '../account/export';
import { inTurns } from './bulk';
import { jsonParts } from './json-parts';
import { checkLimit, FileRefused, MEGABYTE } from './refusal';

const ENTITIES = new Map(Object.entries({ categories: 'category', tasks: 'task', tags: 'tag', taskTags: 'taskTag', habits: 'habit', habitChecks: 'habitCheck' } as const));
const NEEDED = ['formatVersion', 'user', 'settings', ...ENTITIES.keys()];
const SETTABLE = new Map(changeSchema.options.map(({ shape }) => [shape.entity.value, Object.keys(shape.fields.shape)]));
/** Longer notes wait on disk until their task is saved. */
const NOTES_IN_MEMORY = 200;
/** Reminders and tombstones are only passed over, so there may be this many times more of them than of records. */
const ROWS_A_RECORD = 4;
const MOST_KEYS = 100;

type Row = Record<string, unknown>;
type Contents = { records: Records; longNotes: Map<string, Span>; values: Row };

const asRow = (value: unknown): Row => typeof value === 'object' && value !== null ? value as Row : {};

/** A row as the change that makes it, checked as any change from a device is. */
function toChange(entity: Entity, row: Row, place: string): Change {
  const fields: Row = {};
  for (const name of SETTABLE.get(entity) ?? [])
    fields[name] = row[name];
  // Only `create` makes a task pristine, which lets reopening a repeat take its next instance back.
  const { data, error } = changeSchema.safeParse({ entity, id: row.id, updatedAt: row.updatedAt, fields, create: entity !== 'task' || row.pristine === true });
  if (error)
    throw new FileRefused('badValue', { place: `${place}.${error.issues[0]?.path.filter(step => step !== 'fields').join('.')}` });
  return data;
}

async function putNotesAside(tasks: Records['task'], file: ScratchFile, spans: Contents['longNotes']): Promise<void> {
  const long = tasks.filter(({ fields: { notes = '' } }) => notes.length > NOTES_IN_MEMORY);
  let { start } = await file.append(long.map(task => task.fields.notes).join(''));
  for (const { id, fields } of long) {
    const length = Buffer.byteLength(fields.notes ?? '');
    spans.set(id, { start, length });
    start += length;
    fields.notes = '';
  }
}

/** Checks each row as it is read, so a file is refused at its first fault and nothing unchecked is held. */
async function readContents(file: ScratchFile): Promise<Contents> {
  const records: Records = { category: [], task: [], tag: [], taskTag: [], habit: [], habitCheck: [] };
  const longNotes = new Map<string, Span>();
  const values: Row = {};
  const taskIds = new Set<string>();
  let [keys, rows, kept] = [0, 0, 0];

  function keep(change: Change, place: string): void {
    checkLimit('records', ++kept);
    (records[change.entity as keyof Records] as object[]).push(change);
    if (change.entity !== 'task')
      return;
    if (taskIds.has(change.id))
      throw new FileRefused('badValue', { place: `${place}.id` });
    checkLimit('tasks', taskIds.add(change.id).size);
  }

  for await (const parts of jsonParts(file.pieces())) {
    const earlierTasks = records.task.length;
    for (const { name, index, value } of parts) {
      checkLimit('records', ++rows / ROWS_A_RECORD);
      if (index === undefined && ++keys > MOST_KEYS)
        throw new FileRefused('unknown');
      if (name === 'formatVersion' && value !== EXPORT_FORMAT_VERSION)
        throw new FileRefused(typeof value === 'number' && value > EXPORT_FORMAT_VERSION ? 'newerFormat' : 'unknown');
      const [entity, row, place] = [ENTITIES.get(name), asRow(value), `${name}[${index}]`];
      if (index === undefined && NEEDED.includes(name))
        values[name] = value;
      else if (entity === 'category' && row.isInbox)
        values.inbox = row;
      else if (entity && row.removal !== 'erased')
        keep(toChange(entity, row, place), place);
    }
    await putNotesAside(records.task.slice(earlierTasks), file, longNotes);
  }
  const missing = NEEDED.find(name => ENTITIES.has(name) ? !Array.isArray(values[name]) : !values[name]);
  if (missing)
    throw new FileRefused('badValue', { place: missing });
  return { records, longNotes, values };
}

/**
 * Ids are unique only within an account, so records keep theirs, and a repeat still finds its next instance.
 * Only the ids that derive from the user's have to change.
 */
export async function readBackup(file: ScratchFile, userId: string): Promise<Incoming> {
  if (!(await file.read({ start: 0, length: MEGABYTE })).includes('"formatVersion"'))
    throw new FileRefused('unknown');
  const { records, longNotes, values } = await readContents(file);

  const inbox = asRow(values.inbox);
  const newInboxId = inboxId(userId);
  for (const { fields } of records.task.filter(task => task.fields.categoryId === inbox.id))
    fields.categoryId = newInboxId;
  records.task = [...records.task.filter(task => !task.fields.parentId), ...records.task.filter(task => task.fields.parentId)];
  const pristine = new Set<string | undefined>(records.task.filter(task => task.create).map(task => task.id));
  // A tag that is not inherited counts as an edit of its task.
  await inTurns(records.taskTag, link => link.inherited = pristine.has(link.fields.taskId));
  await inTurns(records.habitCheck, check => check.id = habitCheckId(check.fields.habitId ?? '', check.fields.date ?? ''));

  return {
    source: 'pora',
    records,
    notices: [],
    preferences: [
      // The name stays that of the Telegram account.
      toChange('user', { ...asRow(values.user), id: userId, displayName: undefined }, 'user'),
      toChange('settings', { ...asRow(values.settings), id: userId }, 'settings'),
      toChange('category', { ...inbox, id: newInboxId, createdAt: undefined }, 'categories[Inbox]'),
    ],
    async longNotesOf(taskId) {
      const span = longNotes.get(taskId);
      return span && (await file.read(span)).toString();
    },
  };
}
