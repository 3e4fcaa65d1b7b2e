import type { DeviceKind } from '@pora/core/model/api';
import type { SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { Deps } from '../deps';
import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@pora/core/time/days';
import { and, eq, exists, gt, ne, sql } from 'drizzle-orm';
import { prepared } from '../../db/database';
import { sessions, sessionTokens } from '../../db/schema/accounts';
import { Refusal } from '../../lib/errors';
import { digestOf, newSecret } from '../../lib/secrets';

const TOKEN_LIFE_MS = 7 * DAY_MS;

export type Caller = { userId: string; sessionId: string };

export function signedOut(): Refusal {
  return new Refusal(401, 'signed_out', 'Sign in again');
}

export async function issueToken(db: Db, sessionId: string, now: Date): Promise<string> {
  const token = newSecret();
  const expiresAt = new Date(now.getTime() + TOKEN_LIFE_MS).toISOString();
  await db.insert(sessionTokens).values({ digest: digestOf(token), sessionId, expiresAt });
  return token;
}

/** Returns the new session's token. */
export async function startSession(db: Db, owner: { userId: string; device: DeviceKind }, now: Date): Promise<string> {
  const id = randomUUID();
  await db.insert(sessions).values({ id, ...owner, createdAt: now.toISOString(), lastSeenAt: now.toISOString() });
  return issueToken(db, id, now);
}

/** For a query on `sessions`: a session lasts as long as its newest token. */
export function isSessionLive(db: Db, now: Date): SQL {
  return exists(db.select().from(sessionTokens).where(and(eq(sessionTokens.sessionId, sessions.id), gt(sessionTokens.expiresAt, now.toISOString()))));
}

const selectByToken = prepared(db => db
  .select({ userId: sessions.userId, sessionId: sessions.id, lastSeenAt: sessions.lastSeenAt, used: sessionTokens.used })
  .from(sessionTokens)
  .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
  .where(and(eq(sessionTokens.digest, sql.placeholder('digest')), gt(sessionTokens.expiresAt, sql.placeholder('now'))))
  .prepare('select_by_token'));

/** The first use of a token ends the one it replaced. */
export async function authenticate({ db, clock }: Deps, token: string): Promise<Caller> {
  const now = clock();
  const digest = digestOf(token);
  const [found] = await selectByToken(db).execute({ digest, now: now.toISOString() });
  if (!found)
    throw signedOut();
  const { userId, sessionId } = found;
  if (!found.used) {
    await db.delete(sessionTokens).where(and(eq(sessionTokens.sessionId, sessionId), ne(sessionTokens.digest, digest)));
    await db.update(sessionTokens).set({ used: true }).where(eq(sessionTokens.digest, digest));
  }
  if (now.getTime() - Date.parse(found.lastSeenAt) > HOUR_MS)
    await db.update(sessions).set({ lastSeenAt: now.toISOString() }).where(eq(sessions.id, sessionId));
  return { userId, sessionId };
}

/** The signal wakes that device if it is open, and its next call signs it out. */
export async function endSession({ db, signals }: Deps, { userId, sessionId }: Caller): Promise<void> {
  await db.delete(sessions).where(and(eq(sessions.id, sessionId), eq(sessions.userId, userId)));
  void signals.announce(db, userId);
}
