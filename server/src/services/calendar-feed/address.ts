import type { CalendarFeed } from '@pora/core/model/api';
import type { Deps } from '../deps';
import { eq } from 'drizzle-orm';
import { calendarFeeds } from '../../db/schema/calendar-feeds';
import { newSecret } from '../../lib/secrets';

const addressOf = (deps: Deps, key: string): string => `${deps.config.PUBLIC_URL}/calendar-feed/${key}/pora.ics`;

export async function feedAddress(deps: Deps, userId: string): Promise<CalendarFeed> {
  const [feed] = await deps.db.select().from(calendarFeeds).where(eq(calendarFeeds.userId, userId));
  return { url: feed ? addressOf(deps, feed.key) : null };
}

/** Turns the feed on at a new address. Any earlier one stops working. */
export async function replaceFeedAddress(deps: Deps, userId: string): Promise<CalendarFeed> {
  const key = newSecret();
  await deps.db.insert(calendarFeeds).values({ userId, key }).onConflictDoUpdate({ target: calendarFeeds.userId, set: { key } });
  return { url: addressOf(deps, key) };
}

export async function switchFeedOff(deps: Deps, userId: string): Promise<CalendarFeed> {
  await deps.db.delete(calendarFeeds).where(eq(calendarFeeds.userId, userId));
  return { url: null };
}
