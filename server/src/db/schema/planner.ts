import type { NagInterval, Priority } from '@pora/core/model/records';
import type { Stamps } from '@pora/core/sync/merge';
import { LIMITS } from '@pora/core/model/limits';
import { CATEGORY_KINDS, CATEGORY_VIEWS, DATE_ORDERS, LANGUAGES, NAG_INTERVALS, REMOVALS, STATUSES, THEMES } from '@pora/core/model/records';
import { sql } from 'drizzle-orm';
import { bigint, boolean, check, date, foreignKey, index, integer, jsonb, pgTable, primaryKey, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, isOneOf, lengthWithin, wallTime } from './columns';

/** What the merge remembers about a record. `clamped` marks the changes whose stamps came from the future. */
export type MergeState = { stamps: Stamps; clamped?: string[] };

const syncColumns = {
  version: bigint({ mode: 'number' }).notNull(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
  deletedAt: instant(),
  mergeState: jsonb().$type<MergeState>().notNull().default({ stamps: {} }),
};

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  telegramId: bigint({ mode: 'number' }).notNull().unique('users_telegram_id'),
  displayName: text().notNull(),
  language: text({ enum: LANGUAGES }).notNull(),
  timeZone: text().notNull(),
  aiEnabled: boolean().notNull().default(false),
  /** The highest `version` among this user's records. It is raised only under this row's lock. */
  cursor: bigint({ mode: 'number' }).notNull(),
  /** Tasks that have not been erased, kept here so that the limit costs no count. */
  taskCount: integer().notNull().default(0),
  ...syncColumns,
}, table => [
  check('users_language', isOneOf(table.language, LANGUAGES)),
]);

/** Devices choose ids, so an id is unique only within an account, and every reference includes the owner. */
const ownedColumns = {
  userId: uuid().notNull().references(() => users.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
};

export const settings = pgTable('settings', {
  id: uuid().primaryKey().references(() => users.id, { onDelete: 'cascade' }),
  morningDigest: wallTime(),
  eveningDigest: wallTime(),
  quietStart: wallTime().notNull(),
  quietEnd: wallTime().notNull(),
  theme: text({ enum: THEMES }).notNull(),
  dateOrder: text({ enum: DATE_ORDERS }),
  chatCapture: boolean().notNull(),
  ...syncColumns,
}, table => [
  check('settings_theme', isOneOf(table.theme, THEMES)),
  check('settings_date_order', isOneOf(table.dateOrder, DATE_ORDERS)),
]);

export const categories = pgTable('categories', {
  ...ownedColumns,
  name: text().notNull(),
  kind: text({ enum: CATEGORY_KINDS }).notNull(),
  color: text().notNull(),
  icon: text(),
  view: text({ enum: CATEGORY_VIEWS }).notNull(),
  sortIndex: bigint({ mode: 'number' }).notNull(),
  isInbox: boolean().notNull(),
  ...syncColumns,
}, table => [
  primaryKey({ columns: [table.id, table.userId] }),
  index('categories_by_version').on(table.userId, table.version),
  uniqueIndex('categories_one_inbox').on(table.userId).where(sql`${table.isInbox}`),
  check('categories_name', lengthWithin(table.name, 1, LIMITS.categoryName)),
  check('categories_kind', isOneOf(table.kind, CATEGORY_KINDS)),
  check('categories_view', isOneOf(table.view, CATEGORY_VIEWS)),
  check('categories_inbox_stays', sql`not ${table.isInbox} or ${table.deletedAt} is null`),
]);

export const tasks = pgTable('tasks', {
  ...ownedColumns,
  categoryId: uuid().notNull(),
  parentId: uuid(),
  title: text().notNull(),
  notes: text().notNull(),
  status: text({ enum: STATUSES }).notNull(),
  priority: smallint().$type<Priority>().notNull(),
  dueDate: date(),
  dueTime: wallTime(),
  allDay: boolean().notNull(),
  repeatRule: text(),
  reminderOffsets: integer().array().notNull(),
  ignoreQuietHours: boolean().notNull(),
  nagMinutes: smallint().$type<NagInterval>(),
  reminderFailedAt: instant(),
  sortIndex: bigint({ mode: 'number' }).notNull(),
  completedAt: instant(),
  removal: text({ enum: REMOVALS }),
  pristine: boolean().notNull(),
  ...syncColumns,
}, table => [
  primaryKey({ columns: [table.id, table.userId] }),
  foreignKey({ name: 'tasks_category', columns: [table.categoryId, table.userId], foreignColumns: [categories.id, categories.userId] }).onDelete('cascade'),
  foreignKey({ name: 'tasks_parent', columns: [table.parentId, table.userId], foreignColumns: [table.id, table.userId] }).onDelete('cascade'),
  index('tasks_by_version').on(table.userId, table.version),
  index('tasks_by_category').on(table.categoryId, table.userId),
  index('tasks_by_parent').on(table.parentId, table.userId).where(sql`${table.parentId} is not null`),
  index('tasks_by_completion').on(table.userId, table.completedAt, table.dueDate).where(
    sql`${table.deletedAt} is null and (${table.completedAt} is not null or ${table.dueDate} is not null)`,
  ),
  index('tasks_in_trash').on(table.deletedAt).where(sql`${table.deletedAt} is not null and ${table.removal} is distinct from 'erased'`),
  // Keep this one last. While accounts look tiny every index costs the same and PostgreSQL takes the newest,
  // so without it each foreign key check would go on reading a whole account through `tasks_by_version`.
  index('tasks_with_id').on(table.id),
  check('tasks_title', sql`${table.removal} is not distinct from 'erased' or ${lengthWithin(table.title, 1, LIMITS.title)}`),
  check('tasks_notes', lengthWithin(table.notes, 0, LIMITS.notes)),
  check('tasks_status', isOneOf(table.status, STATUSES)),
  check('tasks_priority', sql`${table.priority} between 0 and 3`),
  check('tasks_completion', sql`(${table.status} = 'done') = (${table.completedAt} is not null)`),
  check('tasks_all_day', sql`${table.allDay} = (${table.dueDate} is not null and ${table.dueTime} is null)`),
  check('tasks_need_date', sql`${table.dueDate} is not null or (${table.dueTime} is null and ${table.repeatRule} is null)`),
  check('tasks_nag', isOneOf(table.nagMinutes, NAG_INTERVALS)),
  check('tasks_removal', isOneOf(table.removal, REMOVALS)),
  check('tasks_not_own_parent', sql`${table.parentId} <> ${table.id}`),
]);

export const tags = pgTable('tags', {
  ...ownedColumns,
  name: text().notNull(),
  ...syncColumns,
}, table => [
  primaryKey({ columns: [table.id, table.userId] }),
  index('tags_by_version').on(table.userId, table.version),
  uniqueIndex('tags_by_name').on(table.name, table.userId),
  check('tags_name', lengthWithin(table.name, 1, LIMITS.tagName)),
]);

export const taskTags = pgTable('task_tags', {
  ...ownedColumns,
  taskId: uuid().notNull(),
  tagId: uuid().notNull(),
  ...syncColumns,
}, table => [
  primaryKey({ columns: [table.id, table.userId] }),
  foreignKey({ name: 'task_tags_task', columns: [table.taskId, table.userId], foreignColumns: [tasks.id, tasks.userId] }).onDelete('cascade'),
  foreignKey({ name: 'task_tags_tag', columns: [table.tagId, table.userId], foreignColumns: [tags.id, tags.userId] }).onDelete('cascade'),
  index('task_tags_by_version').on(table.userId, table.version),
  index('task_tags_by_tag').on(table.tagId, table.userId),
  uniqueIndex('task_tags_by_task').on(table.taskId, table.userId, table.tagId),
]);

export const habits = pgTable('habits', {
  ...ownedColumns,
  name: text().notNull(),
  weekdays: smallint().notNull(),
  reminderTime: wallTime(),
  archived: boolean().notNull(),
  ...syncColumns,
}, table => [
  primaryKey({ columns: [table.id, table.userId] }),
  index('habits_by_version').on(table.userId, table.version),
  check('habits_name', lengthWithin(table.name, 1, LIMITS.habitName)),
  check('habits_weekdays', sql`${table.weekdays} between 1 and 127`),
]);

export const habitChecks = pgTable('habit_checks', {
  ...ownedColumns,
  habitId: uuid().notNull(),
  date: date().notNull(),
  ...syncColumns,
}, table => [
  primaryKey({ columns: [table.id, table.userId] }),
  foreignKey({ name: 'habit_checks_habit', columns: [table.habitId, table.userId], foreignColumns: [habits.id, habits.userId] }).onDelete('cascade'),
  index('habit_checks_by_version').on(table.userId, table.version),
  uniqueIndex('habit_checks_by_day').on(table.habitId, table.userId, table.date),
]);
