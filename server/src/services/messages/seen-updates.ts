import type { Deps } from '../deps';
import { eq } from 'drizzle-orm';
import { seenUpdates } from '../../db/schema/bot';

/** Runs `handle` unless some process has already taken this update. If it throws, the update can be taken again. */
export async function handleOnce({ db, clock }: Deps, id: number, handle: () => Promise<void>): Promise<void> {
  const { rowCount } = await db.insert(seenUpdates).values({ id, seenAt: clock().toISOString() }).onConflictDoNothing();
  if (rowCount === 0)
    return;
  await handle().catch(async (error) => {
    await db.delete(seenUpdates).where(eq(seenUpdates.id, id));
    throw error;
  });
}
