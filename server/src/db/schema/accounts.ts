import { DEVICE_KINDS } from '@pora/core/model/api';
import { DATE_ORDERS, LANGUAGES } from '@pora/core/model/records';
import { bigint, boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, lengthWithin } from './columns';
import { users } from './planner';

export const botLinks = pgTable('bot_links', {
  userId: uuid().primaryKey().references(() => users.id, { onDelete: 'cascade' }),
  chatId: bigint({ mode: 'number' }).notNull(),
  active: boolean().notNull(),
  linkedAt: instant().notNull(),
});

export const loginCodes = pgTable('login_codes', {
  code: text().primaryKey(),
  secretDigest: text().notNull(),
  /** The first account to present the code. */
  telegramId: bigint({ mode: 'number' }),
  /** Set once that account has confirmed. */
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  declined: boolean().notNull().default(false),
  consumed: boolean().notNull().default(false),
  language: text({ enum: LANGUAGES }).notNull(),
  timeZone: text().notNull(),
  dateOrder: text({ enum: DATE_ORDERS }),
  device: text({ enum: DEVICE_KINDS }).notNull(),
  expiresAt: instant().notNull(),
}, table => [
  index('login_codes_by_account').on(table.telegramId),
  index('login_codes_by_user').on(table.userId),
  index('login_codes_by_expiry').on(table.expiresAt),
  check('login_codes_code', lengthWithin(table.code, 32, 32)),
]);

/** One signed-in device. */
export const sessions = pgTable('sessions', {
  id: uuid().primaryKey().defaultRandom(),
  userId: uuid().notNull().references(() => users.id, { onDelete: 'cascade' }),
  device: text({ enum: DEVICE_KINDS }).notNull(),
  createdAt: instant().notNull(),
  lastSeenAt: instant().notNull(),
}, table => [
  index('sessions_by_user').on(table.userId),
]);

/** A session has two tokens from a refresh until the new one is first used. */
export const sessionTokens = pgTable('session_tokens', {
  digest: text().primaryKey(),
  sessionId: uuid().notNull().references(() => sessions.id, { onDelete: 'cascade' }),
  used: boolean().notNull().default(false),
  expiresAt: instant().notNull(),
}, table => [
  index('session_tokens_by_session').on(table.sessionId),
]);
