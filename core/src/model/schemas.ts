// The app imports nothing from this file: zod would add half a megabyte to its bundle.
import type { FieldsOf } from './changes';
import type { Entity } from './records';
import { z } from 'zod';
import { parseRepeat } from '../tasks/repeat-rule';
import { fold } from '../text/fold';
import { isTimeZone } from '../time/zone';
import { lengthOf, LIMITS } from './limits';
import { CATEGORY_KINDS, CATEGORY_VIEWS, DATE_ORDERS, LANGUAGES, NAG_INTERVALS, PRIORITIES, REMOVALS, STATUSES, THEMES } from './records';

/** PostgreSQL can hold neither NUL nor half a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export function textSchema(max: number): z.ZodString {
  return z.string()
    .refine(text => text.length <= max || lengthOf(text) <= max, `Longer than ${max} characters`)
    .refine(text => !UNSTORABLE.test(text), 'Holds a character that cannot be stored');
}

function nameSchema(max: number): z.ZodString {
  return textSchema(max).refine(text => text.trim() !== '', 'Must not be empty');
}

const inRange = (date: string): boolean => date >= `${LIMITS.firstYear}` && date < `${LIMITS.lastYear + 1}`;
const OUT_OF_RANGE = `Must fall in the years ${LIMITS.firstYear} to ${LIMITS.lastYear}`;

export const idSchema = z.guid().toLowerCase();
export const daySchema = z.iso.date().refine(inRange, OUT_OF_RANGE);
const timeSchema = z.iso.time({ precision: -1 });
const instantSchema = z.iso.datetime({ offset: true })
  .refine(inRange, OUT_OF_RANGE)
  .transform(text => new Date(text).toISOString());
export const languageSchema = z.enum(LANGUAGES);
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Not an IANA time zone');

const lifetime = { createdAt: instantSchema, deletedAt: instantSchema.nullable() };

const FIELD_SCHEMAS = {
  user: z.strictObject({
    displayName: nameSchema(LIMITS.displayName),
    language: languageSchema,
    timeZone: timeZoneSchema,
    aiEnabled: z.boolean(),
  }).partial(),
  settings: z.strictObject({
    morningDigest: timeSchema.nullable(),
    eveningDigest: timeSchema.nullable(),
    quietStart: timeSchema,
    quietEnd: timeSchema,
    theme: z.enum(THEMES),
    dateOrder: z.enum(DATE_ORDERS).nullable(),
    chatCapture: z.boolean(),
  }).partial(),
  category: z.strictObject({
    ...lifetime,
    name: nameSchema(LIMITS.categoryName),
    kind: z.enum(CATEGORY_KINDS),
    color: nameSchema(30),
    icon: nameSchema(30).nullable(),
    view: z.enum(CATEGORY_VIEWS),
    sortIndex: z.int(),
  }).partial(),
  task: z.strictObject({
    ...lifetime,
    categoryId: idSchema,
    parentId: idSchema.nullable(),
    title: nameSchema(LIMITS.title),
    notes: textSchema(LIMITS.notes),
    status: z.enum(STATUSES),
    priority: z.literal(PRIORITIES),
    dueDate: daySchema.nullable(),
    dueTime: timeSchema.nullable(),
    allDay: z.boolean(),
    repeatRule: z.string().max(100).refine(rule => parseRepeat(rule) !== null, 'Not a repeat rule').nullable(),
    reminderOffsets: z.array(z.int().min(0).max(LIMITS.reminderOffsetMinutes)).max(LIMITS.remindersPerTask),
    ignoreQuietHours: z.boolean(),
    nagMinutes: z.literal(NAG_INTERVALS).nullable(),
    sortIndex: z.int(),
    completedAt: instantSchema.nullable(),
    removal: z.enum(REMOVALS).nullable(),
  }).partial(),
  tag: z.strictObject({
    ...lifetime,
    name: nameSchema(LIMITS.tagName).refine(name => name === fold(name) && !/\s/.test(name), 'Must be lower case, with no spaces'),
  }).partial(),
  taskTag: z.strictObject({ ...lifetime, taskId: idSchema, tagId: idSchema }).partial(),
  habit: z.strictObject({
    ...lifetime,
    name: nameSchema(LIMITS.habitName),
    weekdays: z.int().min(1).max(0b111_1111),
    reminderTime: timeSchema.nullable(),
    archived: z.boolean(),
  }).partial(),
  habitCheck: z.strictObject({ ...lifetime, habitId: idSchema, date: daySchema }).partial(),
} satisfies { [E in Entity]: z.ZodType<FieldsOf<E>> };

const envelope = z.object({ id: idSchema, updatedAt: instantSchema, create: z.boolean().optional() });

type ChangeShape<E extends Entity> = typeof envelope.shape & { entity: z.ZodLiteral<E>; fields: typeof FIELD_SCHEMAS[E] };

function changeOf<E extends Entity>(entity: E): z.ZodObject<ChangeShape<E>> {
  return z.object({ ...envelope.shape, entity: z.literal(entity), fields: FIELD_SCHEMAS[entity] });
}

export const changeSchema = z.discriminatedUnion('entity', [
  changeOf('user'),
  changeOf('settings'),
  changeOf('category'),
  changeOf('task'),
  changeOf('tag'),
  changeOf('taskTag').extend({ inherited: z.boolean().optional() }),
  changeOf('habit'),
  changeOf('habitCheck'),
]);

/** One line that names each field at fault: `fields.title: Must not be empty`. */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 5)
    .map(({ path, message }) => path.length > 0 ? `${path.join('.')}: ${message}` : message)
    .join('; ');
}
