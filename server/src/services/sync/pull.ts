import type { Edit } from '@pora/core/model/changes';
import type { SyncRecord } from '@pora/core/model/records';
import type { Db } from '../../db/database';
import { groupBy } from '@pora/core/model/group-by';
import { LIMITS } from '@pora/core/model/limits';
import { ENTITIES } from '@pora/core/model/records';
import { sql } from 'drizzle-orm';
import { prepared } from '../../db/database';
import { isOwned, isOwnedAmong, listIn, RECORD_TABLES, recordJson } from '../../db/record-tables';

export type PulledPage = { records: SyncRecord[]; cursor: number; more: boolean };

const selectPage = prepared((db) => {
  const limit = sql.raw(String(LIMITS.recordsPerPull));
  const selects = ENTITIES.map((entity) => {
    const table = RECORD_TABLES[entity];
    return sql`(select ${table.version} as version, ${recordJson(entity)} as record from ${table}
      where ${isOwned(entity)} and ${table.version} > ${sql.placeholder('cursor')} order by ${table.version} limit ${limit})`;
  });
  return db
    .select({ record: sql<SyncRecord>`record` })
    .from(sql`(${sql.join(selects, sql` union all `)} order by version limit ${limit}) page`)
    .orderBy(sql`version`)
    .prepare('select_page');
});

export async function pullPage(db: Db, userId: string, cursor: number): Promise<PulledPage> {
  const records = (await selectPage(db).execute({ userId, cursor })).map(row => row.record);
  return { records, cursor: records.at(-1)?.version ?? cursor, more: records.length === LIMITS.recordsPerPull };
}

const selectNamed = prepared((db) => {
  const selects = ENTITIES.map((entity) => {
    const table = RECORD_TABLES[entity];
    return sql`select ${recordJson(entity)} as record from ${table} where ${isOwnedAmong(entity, table.id, listIn(entity))}`;
  });
  return db
    .select({ record: sql<SyncRecord>`record` })
    .from(sql`(${sql.join(selects, sql` union all `)}) named`)
    .prepare('select_named');
});

/** The records that these edits name, as they now stand. */
export async function pullNamed(db: Db, userId: string, edits: readonly Edit[]): Promise<SyncRecord[]> {
  const byEntity = groupBy(edits, edit => edit.entity);
  const ids = Object.fromEntries(ENTITIES.map(entity => [entity, byEntity.get(entity)?.map(edit => edit.id) ?? []]));
  return (await selectNamed(db).execute({ ...ids, userId })).map(row => row.record);
}
