import type PgBoss from 'pg-boss';
import type { Db } from '../../db/database';
import type { MessageKind } from '../../db/schema/messages';
import type { Deps } from '../deps';
import type { MessageJob } from './queue';
import { and, sql } from 'drizzle-orm';
import { inTransaction, prepared } from '../../db/database';
import { isWaiting, MESSAGE_TABLES } from '../../db/schema/messages';
import { usersPaused } from './pace';
import { enqueue, usersWithJobs } from './queue';

/** Digests leave this much room unused, so that a reminder finds the line short. */
const KEPT_FOR_REMINDERS = 4;

function prepareClaim(db: Db, kind: MessageKind): { execute: (values: { now: string; limit: number }) => Promise<MessageJob[]> } {
  const table = MESSAGE_TABLES[kind];
  return db
    .select({ kind: sql<MessageKind>`${kind}::text`, id: table.id, userId: table.userId })
    .from(table)
    .where(and(
      isWaiting(table.state),
      sql`${table.attemptAt} <= ${sql.placeholder('now')}`,
      sql`${table.userId} <> all(array(${usersWithJobs} union all ${usersPaused}))`,
    ))
    .orderBy(table.attemptAt, table.fireAt)
    .limit(sql.placeholder('limit'))
    .for('update', { skipLocked: true })
    .prepare(`claim_${kind}`);
}

const claims = prepared(db => ({ reminders: prepareClaim(db, 'reminder'), digests: prepareClaim(db, 'digest') }));

/** Makes jobs of at most `room` messages that are due at `now`, passing over chats that are busy or paused. */
export function sweep({ db }: Deps, boss: PgBoss, { now, room }: { now: Date; room: number }): Promise<void> {
  return inTransaction(db, async (tx) => {
    const reminders = await claims(tx).reminders.execute({ now: now.toISOString(), limit: room });
    const limit = room - reminders.length - KEPT_FOR_REMINDERS;
    const digests = limit > 0 ? await claims(tx).digests.execute({ now: now.toISOString(), limit }) : [];
    await enqueue(boss, tx, [...reminders, ...digests]);
  });
}
