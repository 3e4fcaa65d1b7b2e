import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { sql } from 'drizzle-orm';
import { check, date, foreignKey, index, integer, pgTable, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, isOneOf, wallTime } from './columns';
import { habits, tasks, users } from './planner';

const STATES = ['scheduled', 'sent', 'deferred', 'cancelled', 'failed'] as const;
/** Each is named after the setting that holds its time. */
export const DIGEST_KINDS = ['morningDigest', 'eveningDigest'] as const;

export const isWaiting = (state: AnyPgColumn): SQL => isOneOf(state, ['scheduled', 'deferred']);

const messageColumns = {
  id: uuid().primaryKey().defaultRandom(),
  userId: uuid().notNull().references(() => users.id, { onDelete: 'cascade' }),
  /** The local day and time that the message is about. Unlike `fireAt`, they outlast a change of zone. */
  day: date().notNull(),
  time: wallTime().notNull(),
  fireAt: instant().notNull(),
  state: text({ enum: STATES }).notNull().default('scheduled'),
  /** Starts as `fireAt`; quiet hours and retries move it. */
  attemptAt: instant().notNull(),
  failures: smallint().notNull().default(0),
};

export const reminders = pgTable('reminders', {
  ...messageColumns,
  taskId: uuid(),
  habitId: uuid(),
  /** Null for a follow-up, which is a snooze or a nag. */
  offsetMin: integer(),
  /** Which repeat of "until it's done" this is, counting from 1. */
  nag: smallint(),
}, table => [
  foreignKey({ name: 'reminders_task', columns: [table.taskId, table.userId], foreignColumns: [tasks.id, tasks.userId] }).onDelete('cascade'),
  foreignKey({ name: 'reminders_habit', columns: [table.habitId, table.userId], foreignColumns: [habits.id, habits.userId] }).onDelete('cascade'),
  index('reminders_by_user').on(table.userId),
  uniqueIndex('reminders_by_task').on(table.taskId, table.userId, table.day, table.time, table.offsetMin),
  uniqueIndex('reminders_by_habit').on(table.habitId, table.userId, table.day, table.time, table.offsetMin).where(sql`${table.habitId} is not null`),
  index('reminders_waiting').on(table.attemptAt, table.fireAt).where(isWaiting(table.state)),
  check('reminders_state', isOneOf(table.state, STATES)),
  check('reminders_subject', sql`(${table.taskId} is null) <> (${table.habitId} is null)`),
]);

export const digests = pgTable('digests', {
  ...messageColumns,
  kind: text({ enum: DIGEST_KINDS }).notNull(),
}, table => [
  uniqueIndex('digests_by_day').on(table.userId, table.kind, table.day),
  index('digests_waiting').on(table.attemptAt, table.fireAt).where(isWaiting(table.state)),
  check('digests_state', isOneOf(table.state, STATES)),
  check('digests_kind', isOneOf(table.kind, DIGEST_KINDS)),
]);

export const MESSAGE_TABLES = { reminder: reminders, digest: digests };

export type MessageKind = keyof typeof MESSAGE_TABLES;
export type Reminder = typeof reminders.$inferSelect;
export type Digest = typeof digests.$inferSelect;
