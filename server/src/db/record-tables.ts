import type { Entity } from '@pora/core/model/records';
import type { Column, SQL, Table } from 'drizzle-orm';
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

/** A row as JSON, with the API's field names and formats. `extra` adds fields that are not columns. */
export function rowJson(table: Table, withheld: ReadonlySet<string>, extra: SQL[] = []): SQL {
  const fields = Object.entries<Column>(getTableColumns(table))
    .filter(([name]) => !withheld.has(name))
    .map(([name, column]) => sql`${inWireFormat(column)} as ${sql.identifier(name)}`);
  return sql`(select to_json(record) from (select ${sql.join([...extra, ...fields], sql`, `)}) record)`;
}

/** A row as the record that devices hold. As JSON, rows of different tables fit in one query and one snapshot. */
export function recordJson(entity: Entity): SQL {
  return rowJson(RECORD_TABLES[entity], SERVER_ONLY, [sql.raw(`'${entity}' as entity`)]);
}

function ownerOf(entity: Entity): Column {
  const table = RECORD_TABLES[entity];
  return 'userId' in table ? table.userId : table.id;
}

/** Limits a query to the account in its `userId` placeholder. */
export function isOwned(entity: Entity): SQL {
  return eq(ownerOf(entity), sql.placeholder('userId'));
}

/**
 * That account's rows whose `column` is among `ids`. The owner is checked in a way that no index serves:
 * PostgreSQL takes an account for a handful of rows, and would read all of it to find these.
 */
export function isOwnedAmong(entity: Entity, column: Column, ids: SQL): SQL {
  return sql`${column} = any(${ids}) and ${ownerOf(entity)} is not distinct from ${sql.placeholder('userId')}`;
}

/** The array in a placeholder. In a subquery its length is hidden, so PostgreSQL does not plan each call afresh. */
export function listIn(placeholder: string, type = 'uuid'): SQL {
  return sql`(select ${sql.placeholder(placeholder)}::${sql.raw(type)}[])::${sql.raw(type)}[]`;
}
