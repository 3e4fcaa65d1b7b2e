import type { SQL } from 'drizzle-orm';
import type { Deps } from '../deps';
import { LIMITS } from '@pora/core/model/limits';
import { eraseTask } from '@pora/core/tasks/edit';
import { DAY_MS } from '@pora/core/time/days';
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import { tasks } from '../../db/schema/planner';
import { writePlanner } from '../sync/write-planner';

/** Keeps the user's lock short, however much they threw away at once. */
const BATCH = 1000;

/**
 * A subtask is erased with its parent, and a repeat's withdrawn instance with the task before it: until then,
 * completing that task has to revive it. The second condition only lets PostgreSQL use the trash's index.
 */
function isExpired(now: Date): SQL | undefined {
  const cutoff = new Date(now.getTime() - LIMITS.trashDays * DAY_MS).toISOString();
  return and(lte(tasks.deletedAt, cutoff), sql`${tasks.removal} is distinct from 'erased'`, or(isNull(tasks.removal), eq(tasks.removal, 'trash')));
}

/** Returns how many tasks it erased. They are chosen under the lock, so a restore or another process may come first. */
function eraseBatch(deps: Deps, userId: string): Promise<number> {
  return writePlanner(deps, userId, async ({ tx, now, commit }) => {
    const expired = await tx.select({ id: tasks.id }).from(tasks).where(and(eq(tasks.userId, userId), isExpired(now))).limit(BATCH);
    await commit(expired.flatMap(({ id }) => eraseTask(id, now)));
    return expired.length;
  });
}

/** Erases what has been in the trash for 30 days. One account's failure does not hold up the others. */
export async function emptyTrash(deps: Deps, stopping?: AbortSignal): Promise<void> {
  for (const { userId } of await deps.db.selectDistinct({ userId: tasks.userId }).from(tasks).where(isExpired(deps.clock()))) {
    try {
      while (!stopping?.aborted && await eraseBatch(deps, userId) === BATCH);
    }
    catch (err) {
      deps.log.error({ err }, 'An account’s trash was not emptied');
    }
  }
}
