import type { Day, Settings } from '@pora/core/model/records';
import type { Db } from '../../db/database';
import type { Digest } from '../../db/schema/messages';
import type { Writer } from '../sync/write-planner';
import { derivedId } from '@pora/core/model/ids';
import { firstDayWith } from '@pora/core/reminders/habit-timing';
import { plusDays } from '@pora/core/time/days';
import { instantOf, wallClock } from '@pora/core/time/zone';
import { and, eq, gte, inArray, ne } from 'drizzle-orm';
import { DIGEST_KINDS, digests } from '../../db/schema/messages';

type Reader = { settings: Pick<Settings, 'id' | Digest['kind']>; zone: string };

/** Leaves alone a digest that is switched off, or that its day already has. */
export async function armDigests(tx: Db, { settings, zone }: Reader, wanted: { kind: Digest['kind']; day: Day }[]): Promise<void> {
  const rows = wanted.flatMap(({ kind, day }) => {
    const time = settings[kind];
    if (time === null)
      return [];
    const fireAt = instantOf({ day, time }, zone).toISOString();
    // With a derived id, a digest that is re-armed while it is being sent is still marked as sent.
    return [{ id: derivedId(kind, settings.id, day), userId: settings.id, kind, day, time, fireAt, attemptAt: fireAt }];
  });
  if (rows.length > 0)
    await tx.insert(digests).values(rows).onConflictDoNothing();
}

/** Arms tomorrow's too, since today's may have been sent. From then on each digest arms the next. */
export function startDigests(tx: Db, reader: Reader, now: Date): Promise<void> {
  const tomorrow = plusDays(wallClock(now, reader.zone).day, 1);
  return armDigests(tx, reader, DIGEST_KINDS.flatMap((kind) => {
    const time = reader.settings[kind];
    return time ? [{ kind, day: firstDayWith(time, now, reader.zone) }, { kind, day: tomorrow }] : [];
  }));
}

export async function dropComingDigests({ tx, set, now }: Writer, kinds: Digest['kind'][], zone: string): Promise<void> {
  await tx.delete(digests)
    .where(and(eq(digests.userId, set.userId), inArray(digests.kind, kinds), gte(digests.day, wallClock(now, zone).day), ne(digests.state, 'sent')));
}
