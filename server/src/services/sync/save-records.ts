import type { Entity } from '@pora/core/model/records';
import type { Column } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { StoredRecord } from './working-set';
import { groupBy } from '@pora/core/model/group-by';
import { ENTITIES } from '@pora/core/model/records';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { prepared } from '../../db/database';
import { isOwned, RECORD_TABLES } from '../../db/record-tables';
import { users } from '../../db/schema/planner';

/** The columns that are not part of a record. */
type Account = { userId: string; cursor: number; taskCount: number };
type Upsert = { execute: (values: Account & { rows: string }) => Promise<unknown> };

/** All rows travel as one JSON parameter, so one statement serves a single edit and a whole import. */
function prepareUpsert(db: Db, entity: Entity): Upsert {
  const table = RECORD_TABLES[entity];
  const columns = Object.entries<Column>(getTableColumns(table));
  const shape = sql.join(columns.map(([name, column]) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`), sql`, `);
  // Setting a key, even to the value it has, would lock out the rows that refer to this one.
  const updated = columns.filter(([name, column]) => name !== 'id' && name !== 'userId' && !column.isUnique);
  // The same statement raises the cursor, which saves a round trip. The user's own row carries it already.
  const advanced = db.$with('advanced').as(db.update(users)
    .set({ cursor: sql`${sql.placeholder('cursor')}`, taskCount: sql`${sql.placeholder('taskCount')}` })
    .where(isOwned('user')));
  return db
    .with(...entity === 'user' ? [] : [advanced])
    .insert(table)
    .select(sql`select * from json_to_recordset(${sql.placeholder('rows')}) as incoming(${shape})`)
    .onConflictDoUpdate({
      target: 'userId' in table ? [table.id, table.userId] : table.id,
      set: Object.fromEntries(updated.map(([name]) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`])),
    })
    .prepare(`upsert_${entity}`);
}

const upserts = prepared(db => ENTITIES.map(entity => ({ entity, upsert: prepareUpsert(db, entity) })));

export async function saveRecords(db: Db, account: Account, entries: StoredRecord[]): Promise<void> {
  const byEntity = groupBy(entries, entry => entry.record.entity);
  for (const { entity, upsert } of upserts(db)) {
    // Joined as text, since copying a record into a wider object takes as long as writing it out.
    const rows = byEntity.get(entity)?.map(({ record, ...mergeState }) => `${JSON.stringify(record).slice(0, -1)},${JSON.stringify({ ...account, mergeState }).slice(1)}`);
    if (rows)
      await upsert.execute({ ...account, rows: `[${rows.join(',')}]` });
  }
}
