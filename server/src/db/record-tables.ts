import type { Entity } from '@pora/core/model/records';
import type { Column, SQL } from 'drizzle-orm';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { INSTANT_TYPE, WALL_TIME_TYPE } from './schema/columns';
import { categories, habitChecks, habits, settings, tags, tasks, taskTags, users } from './schema/planner';

export const RECORD_TABLES = {
  user: users,
  settings,
  category: categories,
  task: tasks,
  tag: tags,
  taskTag: taskTags,
  habit: habits,
  habitCheck: habitChecks,
} satisfies Record<Entity, unknown>;

const SERVER_ONLY = new Set(['userId', 'mergeState', 'cursor', 'taskCount']);

function inWireFormat(column: Column): SQL {
  switch (column.getSQLType()) {
    case INSTANT_TYPE:
      return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
    case WALL_TIME_TYPE:
      return sql`left(${column}::text, 5)`;
    default:
      return sql`${column}`;
  }
}

/** A row as the record that devices hold. As JSON, rows of different tables fit in one query and one snapshot. */
export function recordJson(entity: Entity): SQL {
  const fields = Object.entries<Column>(getTableColumns(RECORD_TABLES[entity]))
    .filter(([name]) => !SERVER_ONLY.has(name))
    .map(([name, column]) => sql`${inWireFormat(column)} as ${sql.identifier(name)}`);
  return sql`(select to_json(record) from (select ${sql.raw(`'${entity}'`)} as entity, ${sql.join(fields, sql`, `)}) record)`;
}

/** Limits a query to the account in its `userId` placeholder. */
export function isOwned(entity: Entity): SQL {
  const table = RECORD_TABLES[entity];
  return eq('userId' in table ? table.userId : table.id, sql.placeholder('userId'));
}
