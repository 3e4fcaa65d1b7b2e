import type { SignedInDevice } from '@pora/core/model/api';
import type { Caller } from '../auth/sessions';
import type { Deps } from '../deps';
import { and, desc, eq } from 'drizzle-orm';
import { sessions } from '../../db/schema/accounts';
import { isSessionLive } from '../auth/sessions';

export function listDevices({ db, clock }: Deps, { userId, sessionId }: Caller): Promise<SignedInDevice[]> {
  const { id, device, createdAt, lastSeenAt } = sessions;
  const current = eq(id, sessionId).mapWith(Boolean);
  return db.select({ id, device, createdAt, lastSeenAt, current })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), isSessionLive(db, clock())))
    .orderBy(desc(current), desc(lastSeenAt))
    .execute();
}
