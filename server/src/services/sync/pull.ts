import type { Edit } from '@pora/core/model/changes';
import type { SyncRecord } from '@pora/core/model/records';
import type { Db } from '../../db/database';
import { Buffer } from 'node:buffer';
import { groupBy } from '@pora/core/model/group-by';
import { LIMITS } from '@pora/core/model/limits';
import { ENTITIES } from '@pora/core/model/records';
import { sql } from 'drizzle-orm';
import { prepared } from '../../db/database';
import { isOwned, isOwnedAmong, listIn, RECORD_TABLES, recordJson } from '../../db/record-tables';

/** `records` holds each one's JSON. PostgreSQL writes it and the server passes it on unread. */
export type PulledPage = { records: string[]; cursor: number; more: boolean };

/** A page ends with the record that takes it past this size, so long notes make more pages and not larger ones. */
const PAGE_BYTES = 4_000_000;

const selectPage = prepared((db) => {
  const limit = sql.raw(String(LIMITS.recordsPerPull));
  const selects = ENTITIES.map((entity) => {
    const table = RECORD_TABLES[entity];
    return sql`(select ${table.version} as version, ${recordJson(entity)}::text as record from ${table}
      where ${isOwned(entity)} and ${table.version} > (select ${sql.placeholder('cursor')}::bigint) order by ${table.version} limit ${limit})`;
  });
  return db
    .select({ record: sql<string>`record` })
    .from(sql`(select *, sum(octet_length(record)) over (order by version rows unbounded preceding) - octet_length(record) as bytes_before
      from (${sql.join(selects, sql` union all `)} order by version limit ${limit}) merged) page`)
    .where(sql`bytes_before < ${PAGE_BYTES}`.inlineParams())
    .orderBy(sql`version`)
    .prepare('select_page');
});

export async function pullPage(db: Db, userId: string, cursor: number): Promise<PulledPage> {
  const records = (await selectPage(db).execute({ userId, cursor })).map(row => row.record);
  const last = records.at(-1);
  const more = records.length === LIMITS.recordsPerPull || records.reduce((bytes, record) => bytes + Buffer.byteLength(record), 0) >= PAGE_BYTES;
  return { records, cursor: last ? (JSON.parse(last) as SyncRecord).version : cursor, more };
}

const selectNamed = prepared((db) => {
  const selects = ENTITIES.map((entity) => {
    const table = RECORD_TABLES[entity];
    return sql`select ${recordJson(entity)}::text as record from ${table}
      where ${isOwnedAmong(entity, table.id, listIn(entity))} and ${table.version} - ${sql.placeholder('cursor')} > 0`;
  });
  return db
    .select({ record: sql<string>`record` })
    .from(sql`(${sql.join(selects, sql` union all `)}) named`)
    .prepare('select_named');
});

/** The JSON of each record past `cursor` that these edits name. */
export async function pullNamed(db: Db, position: { userId: string; cursor: number }, edits: readonly Edit[]): Promise<string[]> {
  const byEntity = groupBy(edits, edit => edit.entity);
  const ids = Object.fromEntries(ENTITIES.map(entity => [entity, byEntity.get(entity)?.map(edit => edit.id) ?? []]));
  return (await selectNamed(db).execute({ ...ids, ...position })).map(row => row.record);
}
