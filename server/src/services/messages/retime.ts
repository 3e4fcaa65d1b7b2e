import type { Writer } from '../sync/write-planner';
import { instantOf } from '@pora/core/time/zone';
import { and, eq, gt, isNotNull, notInArray, sql } from 'drizzle-orm';
import { digests, reminders } from '../../db/schema/messages';

/** Unsent messages keep their wall time. A snooze or a nag is a span of time, so it keeps its instant. */
export async function moveToZone({ tx, set }: Writer, zone: string): Promise<void> {
  for (const [table, offsetMin] of [[reminders, sql`${reminders.offsetMin}`], [digests, sql`0`]] as const) {
    // Cancelled ones too, since an undo may bring them back.
    const unsent = and(eq(table.userId, set.userId), notInArray(table.state, ['sent', 'failed']), isNotNull(offsetMin));
    const moments = await tx.selectDistinct({ day: table.day, time: table.time }).from(table).where(unsent);
    const instants = JSON.stringify(Object.fromEntries(moments.map(moment => [`${moment.day} ${moment.time}`, instantOf(moment, zone)])));
    const fireAt = sql`(${instants}::jsonb ->> to_char(${table.day} + ${table.time}, 'YYYY-MM-DD HH24:MI'))::timestamptz - ${offsetMin} * interval '1 minute'`;
    await tx.update(table)
      .set({ fireAt, attemptAt: fireAt, state: sql`case ${table.state} when 'deferred' then 'scheduled' else ${table.state} end` })
      .where(unsent);
  }
}

/** Makes the held messages due, so that their next attempt decides afresh how long to hold them. */
export async function reviewHeld({ tx, set, now }: Writer): Promise<void> {
  const attemptAt = now.toISOString();
  for (const table of [reminders, digests])
    await tx.update(table).set({ attemptAt }).where(and(eq(table.userId, set.userId), eq(table.state, 'deferred'), gt(table.attemptAt, attemptAt)));
}
