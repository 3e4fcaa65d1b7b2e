import type { Db, Transaction } from '../../db/database';
import type { MessageKind } from '../../db/schema/messages';
import type { Deps } from '../deps';
import { compareText } from '@pora/core/tasks/order';
import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import { inTransaction } from '../../db/database';

export type MessageJob = { kind: MessageKind; id: string; userId: string };

export const QUEUE = 'messages';
/** A job still active after this long is taken to have died with its process, and runs again. */
export const JOB_LIFE_SECONDS = 25;
const SETUP_LOCK = 0x706F7262;

/** A job has its user's id, so a chat has at most one at a time, whichever process made it. */
export const usersWithJobs = sql`select id from pgboss.job where name = ${QUEUE}`;

export function createQueue({ db, log }: Deps): PgBoss {
  return new PgBoss({
    db: { executeSql: (text, values) => db.$client.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: 2,
    // Once a job that ran out of retries is archived, the sweep finds its message again.
    archiveFailedAfterSeconds: 60,
    deleteAfterHours: 1,
  }).on('error', err => log.warn({ err }, 'The queue\'s upkeep failed'));
}

/** Under a lock, because two processes that create the same queue at once deadlock. */
export function startQueue({ db }: Deps, boss: PgBoss): Promise<void> {
  return inTransaction(db, async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${SETUP_LOCK})`);
    await boss.start();
    await boss.createQueue(QUEUE);
  });
}

/** Of several messages for one user, only the first gets a job. */
export async function enqueue(boss: PgBoss, tx: Transaction, messages: MessageJob[]): Promise<void> {
  // In one order everywhere, or two sweeps could each wait for an id that the other has just inserted.
  const jobs = messages
    .filter(message => message === messages.find(each => each.userId === message.userId))
    .sort((a, b) => compareText(a.userId, b.userId))
    .map(data => ({ id: data.userId, name: QUEUE, data, expireInSeconds: JOB_LIFE_SECONDS, retryLimit: 5, retryDelay: 1, retryBackoff: true }));
  if (jobs.length > 0)
    await boss.insert(jobs, { db: { executeSql: (text, values) => tx.$client.query(text, values) } });
}

/** For account deletion. Call it after deleting the user, when no sweep can add another. */
export async function dropQueuedMessages(tx: Db, userId: string): Promise<void> {
  for (const table of [sql`pgboss.job`, sql`pgboss.archive`])
    await tx.execute(sql`delete from ${table} where name = ${QUEUE} and id = ${userId}`);
}
