import type { AiAllowance } from '@pora/core/model/api';
import type { Db } from '../../db/database';
import type { Deps } from '../deps';
import { randomUUID } from 'node:crypto';
import { and, eq, gte, inArray } from 'drizzle-orm';
import { inTransaction } from '../../db/database';
import { aiRequests } from '../../db/schema/assistant';
import { users } from '../../db/schema/planner';
import { Refusal } from '../../lib/errors';
import { signedOut } from '../auth/sessions';

type Request = Pick<typeof aiRequests.$inferSelect, 'userId' | 'type'>;
type Quota = { code: string; label: string; limit: number; types: Request['type'][] };

const AI: Quota = { code: 'ai', label: 'AI', limit: 30, types: ['summary', 'steps'] };
const VOICE: Quota = { code: 'voice', label: 'transcription', limit: 100, types: ['voice'] };

/** Days are UTC days, so that switching zones earns nothing. */
async function allowanceOf({ db, clock }: { db: Db; clock: Deps['clock'] }, userId: string, { limit, types }: Quota): Promise<AiAllowance> {
  const used = await db.$count(aiRequests, and(
    eq(aiRequests.userId, userId),
    gte(aiRequests.createdAt, `${clock().toISOString().slice(0, 10)}T00:00Z`),
    inArray(aiRequests.type, types),
    eq(aiRequests.status, 'ok'),
  ));
  return { limit, remaining: limit - used };
}

export const aiAllowance = (deps: Deps, userId: string): Promise<AiAllowance> => allowanceOf(deps, userId, AI);

/** Takes one request from the day's allowance before `call` runs, and gives it back if `call` fails. */
export async function spend<Answer>({ db, clock, log }: Deps, request: Request, call: () => Promise<Answer>): Promise<[Answer, AiAllowance]> {
  const quota = request.type === 'voice' ? VOICE : AI;
  const id = randomUUID();
  const allowance = await inTransaction(db, async (tx) => {
    const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.id, request.userId)).for('no key update');
    if (!user)
      throw signedOut();
    const { limit, remaining } = await allowanceOf({ db: tx, clock }, user.id, quota);
    if (remaining <= 0)
      throw new Refusal(429, `${quota.code}_limit`, `Today’s ${limit} ${quota.label} requests are used up`).with({ limit });
    await tx.insert(aiRequests).values({ id, ...request, createdAt: clock().toISOString(), status: 'ok' });
    return { limit, remaining: remaining - 1 };
  });
  try {
    return [await call(), allowance];
  }
  catch (err) {
    log.warn({ err }, `The ${quota.label} server failed`);
    await db.update(aiRequests).set({ status: 'failed' }).where(eq(aiRequests.id, id));
    throw new Refusal(502, `${quota.code}_failed`, `The ${quota.label} server gave no usable answer`);
  }
}
