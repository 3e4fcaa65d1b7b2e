import type { Change, Edit, EditOf } from '@pora/core/model/changes';
import type { Writer } from '../sync/write-planner';
import type { Notice, Records } from './incoming';
import { tagId, taskTagId } from '@pora/core/model/ids';
import { groupOf } from '@pora/core/sync/field-groups';
import { fold } from '@pora/core/text/fold';
import { eq } from 'drizzle-orm';
import { categories, habitChecks, habits, tags, tasks } from '../../db/schema/planner';
import { inTurns } from './bulk';

type NewTasks = EditOf<'task'>[];

/** A list or a tag comes in with a new task that uses it, or because nothing in the file does. */
function neededBy<Item>(all: Item[], fresh: Item[], idOf: (item: Item) => string | undefined): (record: { id: string }) => boolean {
  const [used, usedByFresh] = [new Set(all.map(idOf)), new Set(fresh.map(idOf))];
  return ({ id }) => usedByFresh.has(id) || !used.has(id);
}

async function newTasks({ tx, set }: Writer, records: Records): Promise<NewTasks> {
  const rows = await tx.select({ id: tasks.id, parentId: tasks.parentId, deletedAt: tasks.deletedAt }).from(tasks).where(eq(tasks.userId, set.userId));
  const held = new Map(rows.map(task => [task.id, task]));
  return records.task.flatMap((task) => {
    const parent = held.get(task.fields.parentId ?? '');
    if (held.has(task.id) || parent?.deletedAt)
      return [];
    // The parent has since become a subtask itself.
    return parent?.parentId ? { ...task, fields: { ...task.fields, parentId: parent.parentId } } : task;
  });
}

/** A list that the account has under the same name is used, not doubled. */
async function placeInLists({ tx, set }: Writer, records: Records, fresh: NewTasks): Promise<Pick<Records, 'category' | 'task'> & { notices: Notice[] }> {
  const rows = await tx.select().from(categories).where(eq(categories.userId, set.userId));
  const held = new Map(rows.map(list => [list.id, list]));
  const byName = new Map(rows.filter(list => !list.deletedAt).map(list => [fold(list.name), list.id]));
  const unmatched = records.category.filter(({ id, fields }) => held.get(id)?.deletedAt !== null && !fields.deletedAt);
  const namesakes = new Map<string | undefined, string | undefined>(unmatched.map(({ id, fields }) => [id, byName.get(fold(fields.name ?? ''))]));

  const isNeeded = neededBy(records.task, fresh, task => task.fields.categoryId);
  const task = fresh.map((each) => {
    const categoryId = namesakes.get(each.fields.categoryId);
    return categoryId ? { ...each, fields: { ...each.fields, categoryId } } : each;
  });
  return {
    category: records.category.filter(list => !held.has(list.id) && !namesakes.get(list.id) && isNeeded(list)),
    task,
    notices: task.filter(({ fields }) => held.get(fields.categoryId ?? '')?.deletedAt).map(({ fields }) => ({ code: 'list_deleted', example: fields.title })),
  };
}

/** Tags go by name, and take the ids that this account's devices would derive for them. */
async function newTags({ tx, set }: Writer, records: Records, fresh: NewTasks): Promise<Pick<Records, 'tag' | 'taskTag'>> {
  const rows = await tx.select({ id: tags.id, name: tags.name }).from(tags).where(eq(tags.userId, set.userId));
  const held = new Map(rows.map(tag => [tag.name, tag.id]));
  const ids = new Map(await inTurns(records.tag, ({ id, fields: { name = '' } }) => [id, held.get(name) ?? tagId(set.userId, name)] as const));
  const idHere = (id = ''): string => ids.get(id) ?? id;

  const freshIds = new Set(fresh.map(task => task.id));
  const links = records.taskTag.filter(link => freshIds.has(link.fields.taskId ?? ''));
  const isNeeded = neededBy(records.taskTag, links, link => link.fields.tagId);
  return {
    tag: records.tag.filter(tag => !held.has(tag.fields.name ?? '') && isNeeded(tag)).map(tag => ({ ...tag, id: idHere(tag.id) })),
    taskTag: await inTurns(links, (link) => {
      const fields = { ...link.fields, tagId: link.fields.tagId && idHere(link.fields.tagId) };
      return { ...link, id: taskTagId(fields.taskId ?? '', fields.tagId ?? ''), fields };
    }),
  };
}

async function newHabits({ tx, set }: Writer, records: Records): Promise<Pick<Records, 'habit' | 'habitCheck'>> {
  const dayOf = ({ habitId, date }: { habitId?: string; date?: string }): string => `${habitId} ${date}`;
  const held = new Set((await tx.select({ id: habits.id }).from(habits).where(eq(habits.userId, set.userId))).map(habit => habit.id));
  const checks = await tx.select({ habitId: habitChecks.habitId, date: habitChecks.date }).from(habitChecks).where(eq(habitChecks.userId, set.userId));
  const heldDays = new Set(checks.map(dayOf));
  return {
    habit: records.habit.filter(habit => !held.has(habit.id)),
    habitCheck: records.habitCheck.filter(check => !heldDays.has(dayOf(check.fields))),
  };
}

/** The part of a file that the account has never had. What it has, edited or deleted since or not, is left alone. */
export async function additionsTo(writer: Writer, records: Records): Promise<{ added: Records; notices: Notice[] }> {
  const fresh = await newTasks(writer, records);
  const { notices, ...placed } = await placeInLists(writer, records, fresh);
  return { added: { ...placed, ...await newTags(writer, records, fresh), ...await newHabits(writer, records) }, notices };
}

/** The exported settings that differ here, but for those that the user has set since. */
export async function preferenceEdits(writer: Writer, preferences: Change[]): Promise<Edit[]> {
  await writer.load();
  return preferences.flatMap(({ entity, id, updatedAt, fields }) => {
    const current = writer.set.entry({ entity, id });
    const record: Record<string, unknown> = current?.record ?? {};
    const restored = Object.entries(fields).filter(([name, value]) =>
      value !== undefined && value !== record[name] && (current?.stamps[groupOf(name)] ?? 0) < Date.parse(updatedAt));
    return restored.length > 0 ? [{ entity, id, fields: Object.fromEntries(restored) }] : [];
  });
}
