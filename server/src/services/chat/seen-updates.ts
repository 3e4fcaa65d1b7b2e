import type { Deps } from '../deps';
import { and, eq, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { seenUpdates } from '../../db/schema/bot';

const RENEW_EVERY_MS = 3000;
const claimedUntil = sql`clock_timestamp() + interval '15 seconds'`;

/**
 * Runs `handle` unless the update has been handled, and resolves to false if another process is at it now.
 * If `handle` throws or this process dies, the update can be taken again.
 */
export async function handleOnce({ db, clock }: Deps, id: number, handle: () => Promise<unknown>): Promise<boolean> {
  const isThis = eq(seenUpdates.id, id);
  const isClaimed = and(isThis, isNotNull(seenUpdates.claimedUntil));
  const { rowCount } = await db.insert(seenUpdates)
    .values({ id, seenAt: clock().toISOString(), claimedUntil })
    .onConflictDoUpdate({ target: seenUpdates.id, set: { claimedUntil }, setWhere: lt(seenUpdates.claimedUntil, sql`clock_timestamp()`) });
  if (rowCount === 0)
    return await db.$count(seenUpdates, and(isThis, isNull(seenUpdates.claimedUntil))) > 0;

  const renewing = setInterval(() => db.update(seenUpdates).set({ claimedUntil }).where(isClaimed).catch(() => {}), RENEW_EVERY_MS).unref();
  try {
    await handle();
    await db.update(seenUpdates).set({ claimedUntil: null }).where(isThis);
    return true;
  }
  catch (error) {
    await db.delete(seenUpdates).where(isClaimed);
    throw error;
  }
  finally {
    clearInterval(renewing);
  }
}
