import { sql } from 'drizzle-orm';
import { check, foreignKey, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, isOneOf } from './columns';
import { habits, tasks, users } from './planner';

export const REMINDER_STATES = ['scheduled', 'sent', 'deferred', 'cancelled', 'failed'] as const;

export const reminders = pgTable('reminders', {
  id: uuid().primaryKey().defaultRandom(),
  userId: uuid().notNull().references(() => users.id, { onDelete: 'cascade' }),
  taskId: uuid(),
  habitId: uuid(),
  fireAt: instant().notNull(),
  offsetMin: integer(),
  state: text({ enum: REMINDER_STATES }).notNull().default('scheduled'),
}, table => [
  foreignKey({ name: 'reminders_task', columns: [table.taskId, table.userId], foreignColumns: [tasks.id, tasks.userId] }).onDelete('cascade'),
  foreignKey({ name: 'reminders_habit', columns: [table.habitId, table.userId], foreignColumns: [habits.id, habits.userId] }).onDelete('cascade'),
  index('reminders_by_user').on(table.userId),
  index('reminders_by_task').on(table.taskId, table.userId),
  check('reminders_state', isOneOf(table.state, REMINDER_STATES)),
  check('reminders_subject', sql`(${table.taskId} is null) <> (${table.habitId} is null)`),
]);
