import type { Edit } from '@pora/core/model/changes';
import type { Day, Entity, SyncRecord } from '@pora/core/model/records';
import type { Column, SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { MergeState } from '../../db/schema/planner';
import type { StoredRecord } from './working-set';
import { sql } from 'drizzle-orm';
import { prepared } from '../../db/database';
import { isOwned, RECORD_TABLES, recordJson } from '../../db/record-tables';
import { categories, habitChecks, habits, tags, tasks, taskTags } from '../../db/schema/planner';

/** Which records to read, by id unless the name says otherwise. The user, settings and Inbox always come too. */
export type Wanted = {
  /** Each comes with its parent, its subtasks and its list. */
  task: string[];
  category: string[];
  tasksInCategories: string[];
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
  return { task: [], category: [], tasksInCategories: [], tag: [], tagNames: [], taskTag: [], tagsOfTasks: [], habit: [], habitCheck: [], checkDays: [] };
}

const within = (column: Column, list: keyof Wanted): SQL => sql`${column} = any(${sql.placeholder(list)})`;

function valuesOf(column: Column, entity: Entity, condition: SQL): SQL {
  return sql`any(array(select ${column} from ${RECORD_TABLES[entity]} where ${isOwned(entity)} and ${condition}))`;
}

const selectWanted = prepared((db) => {
  const linkedTasks = valuesOf(taskTags.taskId, 'taskTag', within(taskTags.id, 'taskTag'));
  const sources: [Entity, SQL][] = [
    ['user', sql`true`],
    ['settings', sql`true`],
    ['category', sql`${categories.isInbox}`],
    ['category', within(categories.id, 'category')],
    ['category', sql`${categories.id} = ${valuesOf(tasks.categoryId, 'task', within(tasks.id, 'task'))}`],
    ['task', within(tasks.id, 'task')],
    ['task', within(tasks.parentId, 'task')],
    ['task', sql`${tasks.id} = ${valuesOf(tasks.parentId, 'task', within(tasks.id, 'task'))}`],
    ['task', sql`${tasks.id} = ${linkedTasks}`],
    ['task', sql`${tasks.id} = ${valuesOf(tasks.parentId, 'task', sql`${tasks.id} = ${linkedTasks}`)}`],
    ['task', within(tasks.categoryId, 'tasksInCategories')],
    ['tag', within(tags.id, 'tag')],
    ['tag', within(tags.name, 'tagNames')],
    ['tag', sql`${tags.id} = ${valuesOf(taskTags.tagId, 'taskTag', within(taskTags.taskId, 'tagsOfTasks'))}`],
    ['taskTag', within(taskTags.id, 'taskTag')],
    ['taskTag', within(taskTags.taskId, 'tagsOfTasks')],
    ['habit', within(habits.id, 'habit')],
    ['habit', sql`${habits.id} = ${valuesOf(habitChecks.habitId, 'habitCheck', within(habitChecks.id, 'habitCheck'))}`],
    ['habitCheck', within(habitChecks.id, 'habitCheck')],
    ['habitCheck', sql`${within(habitChecks.habitId, 'habit')} and ${within(habitChecks.date, 'checkDays')}`],
  ];
  const selects = sources.map(([entity, condition]) => {
    const table = RECORD_TABLES[entity];
    return sql`select ${recordJson(entity)} as record, ${table.mergeState} as state from ${table} where ${isOwned(entity)} and ${condition}`;
  });
  return db
    .select({ record: sql<SyncRecord>`record`, state: sql<MergeState>`state` })
    .from(sql`(${sql.join(selects, sql` union all `)}) wanted`)
    .prepare('select_wanted');
});

export async function loadRecords(db: Db, userId: string, wanted: Partial<Wanted>): Promise<StoredRecord[]> {
  const rows = await selectWanted(db).execute({ ...nothingWanted(), ...wanted, userId });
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

/** Everything that checking and applying these edits may look at. */
export function wantedFor(edits: readonly Edit[]): Wanted {
  const wanted = nothingWanted();
  for (const edit of edits) {
    if (edit.entity !== 'user' && edit.entity !== 'settings')
      wanted[edit.entity].push(edit.id);
    if (edit.entity === 'category' && edit.fields.deletedAt)
      wanted.tasksInCategories.push(edit.id);
    for (const [field, value] of Object.entries(edit.fields)) {
      if (typeof value === 'string')
        WANTED_BY_FIELD[field]?.forEach(list => wanted[list].push(value));
    }
  }
  return wanted;
}
