import type { Edit } from '@pora/core/model/changes';
import type { Day, Entity, SyncRecord } from '@pora/core/model/records';
import type { Column, SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { MergeState } from '../../db/schema/planner';
import type { StoredRecord } from './working-set';
import { sql } from 'drizzle-orm';
import { prepared } from '../../db/database';
import { isOwned, isOwnedAmong, listIn, RECORD_TABLES, recordJson } from '../../db/record-tables';
import { categories, habitChecks, tags, tasks, taskTags } from '../../db/schema/planner';

/** Which records to read, by id unless the name says otherwise. The user, settings and Inbox always come too. */
export type Wanted = {
  /** Each comes with its parent, its subtasks and its list. */
  task: string[];
  /** Tasks, each with its parent alone. */
  owners: string[];
  category: string[];
  tag: string[];
  tagNames: string[];
  taskTag: string[];
  /** The tags and links of these tasks. */
  tagsOfTasks: string[];
  habit: string[];
  habitCheck: string[];
  /** The checks of the wanted habits on these days. */
  checkDays: Day[];
};

function nothingWanted(): Wanted {
  return { task: [], owners: [], category: [], tag: [], tagNames: [], taskTag: [], tagsOfTasks: [], habit: [], habitCheck: [], checkDays: [] };
}

type List = keyof Wanted;
type Source = { entity: Entity; condition: SQL };
type Select = { execute: (values: Record<string, unknown>) => Promise<{ record: SyncRecord; state: MergeState }[]> };

const LISTS = Object.keys(nothingWanted()) as List[];

const by = (entity: Entity, column: Column, ids: SQL): Source => ({ entity, condition: isOwnedAmong(entity, column, ids) });
const byId = (entity: Entity, ids: SQL): Source => by(entity, RECORD_TABLES[entity].id, ids);
const owned = (entity: Entity, condition = sql`true`): Source => ({ entity, condition: sql`${isOwned(entity)} and ${condition}` });
const valuesOf = (column: Column, { entity, condition }: Source): SQL => sql`array(select ${column} from ${RECORD_TABLES[entity]} where ${condition})`;

function withParents(taskIds: SQL): Source[] {
  return [byId('task', taskIds), byId('task', valuesOf(tasks.parentId, byId('task', taskIds)))];
}

const SOURCES: Record<List, (ids: SQL) => Source[]> = {
  task: ids => [...withParents(ids), by('task', tasks.parentId, ids), byId('category', valuesOf(tasks.categoryId, byId('task', ids)))],
  owners: withParents,
  category: ids => [byId('category', ids)],
  tag: ids => [byId('tag', ids)],
  tagNames: () => [owned('tag', sql`${tags.name} = any(${listIn('tagNames', 'text')})`)],
  taskTag: ids => [byId('taskTag', ids), ...withParents(valuesOf(taskTags.taskId, byId('taskTag', ids)))],
  tagsOfTasks: ids => [by('taskTag', taskTags.taskId, ids), byId('tag', valuesOf(taskTags.tagId, by('taskTag', taskTags.taskId, ids)))],
  habit: ids => [byId('habit', ids)],
  habitCheck: ids => [byId('habitCheck', ids), byId('habit', valuesOf(habitChecks.habitId, byId('habitCheck', ids)))],
  checkDays: () => [{
    entity: 'habitCheck',
    condition: sql`${isOwnedAmong('habitCheck', habitChecks.habitId, listIn('habit'))} and ${habitChecks.date} = any(${listIn('checkDays', 'date')})`,
  }],
};

function prepareSelect(db: Db, lists: List[], name: string): Select {
  const always = [owned('user'), owned('settings'), owned('category', sql`${categories.isInbox}`)];
  const selects = [...always, ...lists.flatMap(list => SOURCES[list](listIn(list)))].map(({ entity, condition }) => {
    const table = RECORD_TABLES[entity];
    return sql`select ${recordJson(entity)} as record, ${table.mergeState} as state from ${table} where ${condition}`;
  });
  return db
    .select({ record: sql<SyncRecord>`record`, state: sql<MergeState>`state` })
    .from(sql`(${sql.join(selects, sql` union all `)}) wanted`)
    .prepare(name);
}

/** Each source costs time even with nothing to find, so the commonest writes get statements with fewer. */
const SHAPES: List[][] = [['task', 'category'], ['task', 'category', 'tag', 'tagNames', 'taskTag', 'tagsOfTasks'], ['habit', 'habitCheck', 'checkDays']];

const selectWanted = prepared(db => ({
  some: SHAPES.map((lists, index) => prepareSelect(db, lists, `select_wanted_${index}`)),
  all: prepareSelect(db, LISTS, 'select_wanted'),
}));

export async function loadRecords(db: Db, userId: string, wanted: Partial<Wanted>): Promise<StoredRecord[]> {
  const { some, all } = selectWanted(db);
  const shape = SHAPES.findIndex(lists => LISTS.every(list => lists.includes(list) || !wanted[list]?.length));
  const rows = await (some[shape] ?? all).execute({ ...nothingWanted(), ...wanted, userId });
  return rows.map(({ record, state }) => ({ ...state, record }));
}

const WANTED_BY_FIELD: Record<string, (keyof Wanted)[]> = {
  categoryId: ['category'],
  parentId: ['task'],
  taskId: ['task', 'tagsOfTasks'],
  tagId: ['tag'],
  habitId: ['habit'],
  date: ['checkDays'],
  name: ['tagNames'],
};

/** What these edits refer to, without the subtasks and tags that a task may have by the thousand. */
export function referredToBy(edits: readonly Edit[]): Partial<Wanted> {
  const idsIn = (field: string): string[] => [...new Set(edits.flatMap(edit => (edit.fields as Record<string, string | null>)[field] ?? []))];
  return { owners: [...idsIn('parentId'), ...idsIn('taskId')], category: idsIn('categoryId'), tag: idsIn('tagId'), habit: idsIn('habitId') };
}

/** Everything that checking and applying these edits may look at. */
export function wantedFor(edits: readonly Edit[]): Wanted {
  const wanted = nothingWanted();
  for (const edit of edits) {
    if (edit.entity !== 'user' && edit.entity !== 'settings')
      wanted[edit.entity].push(edit.id);
    for (const [field, value] of Object.entries(edit.fields)) {
      if (typeof value === 'string')
        WANTED_BY_FIELD[field]?.forEach(list => wanted[list].push(value));
    }
  }
  return wanted;
}
