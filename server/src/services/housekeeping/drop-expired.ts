import type { SQL, Table } from 'drizzle-orm';
import type { Deps } from '../deps';
import { DAY_MS } from '@pora/core/time/days';
import { lte, not, sql } from 'drizzle-orm';
import { loginCodes, sessions, sessionTokens } from '../../db/schema/accounts';
import { aiRequests } from '../../db/schema/assistant';
import { isSessionLive } from '../auth/sessions';

const AI_REQUEST_LIFE_MS = 30 * DAY_MS;

export async function dropExpired({ db, clock }: Deps): Promise<void> {
  const now = clock();
  const expired: [Table, SQL][] = [
    [loginCodes, lte(loginCodes.expiresAt, now.toISOString())],
    [sessionTokens, lte(sessionTokens.expiresAt, now.toISOString())],
    [sessions, not(isSessionLive(db, now))],
    [aiRequests, lte(aiRequests.createdAt, new Date(now.getTime() - AI_REQUEST_LIFE_MS).toISOString())],
  ];
  // Passing over locked rows rules out a deadlock with another process, or with an account being deleted.
  for (const [table, condition] of expired)
    await db.execute(sql`delete from ${table} where ctid = any(array(select ctid from ${table} where ${condition} for update skip locked))`);
}
