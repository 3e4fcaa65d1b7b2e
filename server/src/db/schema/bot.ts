import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './planner';

/** One row, which all server processes share. */
export const botState = pgTable('bot_state', {
  id: boolean().primaryKey().default(true),
  /** Kept for a process that starts while Telegram is down. */
  username: text(),
  /** The latest turn to send that any process has taken, by the database's clock. */
  lastTurnAt: instant(),
}, table => [
  check('bot_state_one_row', sql`${table.id}`),
]);

/** When each chat may get its next message. */
export const chatPaces = pgTable('chat_paces', {
  userId: uuid().primaryKey().references(() => users.id, { onDelete: 'cascade' }),
  setAt: instant().notNull(),
  freeAt: instant().notNull(),
}, table => [
  index('chat_paces_by_end').on(table.freeAt),
]);

/** Every id, not just the highest: Telegram's updates repeat and arrive out of order. */
export const seenUpdates = pgTable('seen_updates', {
  id: bigint({ mode: 'number' }).primaryKey(),
  seenAt: instant().notNull(),
  /** Set while a process is handling the update, by the database's clock. */
  claimedUntil: instant(),
});
