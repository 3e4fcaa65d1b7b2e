import type { Change, EditOf } from '@pora/core/model/changes';
import type { Entity } from '@pora/core/model/records';
import type { Incoming } from './incoming';
import type { NamedFile } from './upload';
import { habitCheckId, inboxId } from '@pora/core/model/ids';
import { changeSchema } from '@pora/core/model/schemas';
import { EXPORT_FORMAT_VERSION } from '../export';
import { inTurns } from './bulk';
import { checkLimit, FILE_LIMITS, FileRefused, tooLarge } from './refusal';
import { textOf } from './upload';

const TABLES = { category: 'categories', task: 'tasks', tag: 'tags', taskTag: 'taskTags', habit: 'habits', habitCheck: 'habitChecks' } as const;
const SETTABLE = new Map(changeSchema.options.map(({ shape }) => [shape.entity.value, Object.keys(shape.fields.shape)]));
const [BRACE, BRACKET, COMMA] = new TextEncoder().encode('{[,');

type Row = Record<string, unknown>;

const asRow = (value: unknown): Row => typeof value === 'object' && value !== null ? value as Row : {};

/** Parsing takes memory by the value and not by the byte, so values are counted first. Reminders need the slack. */
function checkValueCount(bytes: Uint8Array): void {
  let [containers, commas] = [0, 0];
  for (let index = 0; index < bytes.length; index++) {
    if (bytes[index] === COMMA)
      commas++;
    else if (bytes[index] === BRACE || bytes[index] === BRACKET)
      containers++;
  }
  if (containers > 4 * FILE_LIMITS.records || commas > 30 * FILE_LIMITS.records)
    throw tooLarge('records');
}

function parseBackup(file: NamedFile): Row {
  checkValueCount(file.bytes);
  const text = textOf(file);
  if (!text.includes('"formatVersion"'))
    throw new FileRefused('unknown');
  try {
    return JSON.parse(text);
  }
  catch {
    throw new FileRefused('damagedJson');
  }
}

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

/**
 * Ids are unique only within an account, so records keep theirs, and a repeat still finds its next instance.
 * Only the ids that derive from the user's have to change.
 */
export async function readBackup(file: NamedFile, userId: string): Promise<Incoming> {
  const backup = parseBackup(file);
  if (backup.formatVersion !== EXPORT_FORMAT_VERSION)
    throw new FileRefused(Number(backup.formatVersion) > EXPORT_FORMAT_VERSION ? 'newerFormat' : 'unknown');

  function rowsOf(name: string): Row[] {
    const rows = backup[name];
    if (!Array.isArray(rows))
      throw new FileRefused('badValue', { place: name });
    return rows.map(asRow);
  }
  const erased = new Set(rowsOf('tasks').filter(row => row.removal === 'erased').map(row => row.id));
  checkLimit('tasks', rowsOf('tasks').length - erased.size);
  checkLimit('records', Object.values(TABLES).reduce((sum, name) => sum + rowsOf(name).length, -erased.size));

  async function editsOf<E extends keyof typeof TABLES>(entity: E): Promise<EditOf<E>[]> {
    const kept = [...rowsOf(TABLES[entity]).entries()].filter(([, row]) => !row.isInbox && !erased.has(entity === 'task' ? row.id : row.taskId));
    return inTurns(kept, ([index, row]) => toChange(entity, row, `${TABLES[entity]}[${index}]`) as unknown as EditOf<E>);
  }

  const inbox = rowsOf('categories').find(row => row.isInbox);
  const newInboxId = inboxId(userId);
  const tasks = await editsOf('task');
  for (const { fields } of tasks.filter(task => task.fields.categoryId === inbox?.id))
    fields.categoryId = newInboxId;
  const pristine = new Set<string | undefined>(tasks.filter(task => task.create).map(task => task.id));
  const records = {
    category: await editsOf('category'),
    task: [...tasks.filter(task => !task.fields.parentId), ...tasks.filter(task => task.fields.parentId)],
    tag: await editsOf('tag'),
    // A tag that is not inherited counts as an edit of its task.
    taskTag: (await editsOf('taskTag')).map(link => ({ inherited: pristine.has(link.fields.taskId), ...link })),
    habit: await editsOf('habit'),
    habitCheck: await inTurns(await editsOf('habitCheck'), check => ({ ...check, id: habitCheckId(check.fields.habitId ?? '', check.fields.date ?? '') })),
  };
  const preferences = [
    // The name stays that of the Telegram account.
    toChange('user', { ...asRow(backup.user), id: userId, displayName: undefined }, 'user'),
    toChange('settings', { ...asRow(backup.settings), id: userId }, 'settings'),
    toChange('category', { ...inbox, id: newInboxId, createdAt: undefined }, 'categories[Inbox]'),
  ];
  return { source: 'pora', records, preferences, notices: [] };
}
