import type { Deps } from '../deps';
import { setTimeout } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/planner';

/** Below the 60 s after which reverse proxies commonly cut a silent connection. */
const WAIT_MS = 25_000;

/** Resolves to true as soon as the account may hold something after `cursor`, or to false when the wait is over. */
export async function waitForChange(deps: Deps, { userId, cursor }: { userId: string; cursor: number }, hungUp: AbortSignal): Promise<boolean> {
  const signalled = new AbortController();
  // Listening starts before the cursor is read, or a write between the two would go unnoticed.
  const unsubscribe = deps.signals.subscribe(userId, () => signalled.abort());
  try {
    const [account] = await deps.db.select({ cursor: users.cursor }).from(users).where(eq(users.id, userId));
    if (!account || account.cursor > cursor)
      return true;
    return await setTimeout(WAIT_MS, false, { signal: AbortSignal.any([signalled.signal, hungUp]) }).catch(() => true);
  }
  finally {
    unsubscribe();
  }
}
