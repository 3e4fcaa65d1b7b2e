import type { Deps } from '../deps';
import { DAY_MS } from '@pora/core/time/days';
import { and, inArray, lt, not } from 'drizzle-orm';
import { chatPaces, seenUpdates } from '../../db/schema/bot';
import { digests, isWaiting, reminders } from '../../db/schema/messages';

/** A reminder's buttons work for as long as its row is kept. */
const REMINDER_DAYS = 90;
/** Telegram repeats an update for a day at most, and no change of zone brings back a date older than this. */
const OTHER_DAYS = 3;

export async function pruneMessages({ db, clock }: Deps): Promise<void> {
  const daysAgo = (days: number): string => new Date(clock().getTime() - days * DAY_MS).toISOString();
  for (const [table, days] of [[reminders, REMINDER_DAYS], [digests, OTHER_DAYS]] as const) {
    // It holds no user's lock, so it must never wait for one of their rows.
    const old = db.select({ id: table.id }).from(table).where(and(not(isWaiting(table.state)), lt(table.attemptAt, daysAgo(days))));
    await db.delete(table).where(inArray(table.id, old.for('update', { skipLocked: true })));
  }
  await db.delete(seenUpdates).where(lt(seenUpdates.seenAt, daysAgo(OTHER_DAYS)));
  await db.delete(chatPaces).where(lt(chatPaces.freeAt, daysAgo(OTHER_DAYS)));
}
