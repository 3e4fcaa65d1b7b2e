import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './planner';

/** A user has a row only while their feed is on. */
export const calendarFeeds = pgTable('calendar_feeds', {
  userId: uuid().primaryKey().references(() => users.id, { onDelete: 'cascade' }),
  /** Not hashed, because Settings shows the address again on any device. */
  key: text().notNull().unique('calendar_feeds_key'),
});
