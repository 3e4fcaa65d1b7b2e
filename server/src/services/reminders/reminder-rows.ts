// Each function is one statement however many reminders it is given, and none when it is given none.
import type { Day, Instant, Time } from '@pora/core/model/records';
import type { SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { Writer } from '../sync/write-planner';
import { and, eq, isNotNull, not, sql } from 'drizzle-orm';
import { prepared } from '../../db/database';
import { listIn } from '../../db/record-tables';
import { isOneOf } from '../../db/schema/columns';
import { reminders } from '../../db/schema/messages';

/** What makes a reminder the same one. `id` is its task's or habit's; a null offset stands for all follow-ups. */
export type Slot = { id: string; day: Day; time: Time; offsetMin: number | null };

export function slotKey({ id, day, time, offsetMin }: Slot): string {
  return `${id} ${day} ${time} ${offsetMin ?? ''}`;
}

const rowKey = sql`concat(${reminders.taskId}, to_char(${reminders.day} + ${reminders.time}, ' YYYY-MM-DD HH24:MI '), ${reminders.offsetMin})`;
const slotValue = sql`(${sql.placeholder('slots')}::jsonb ->> ${rowKey})`;
// Not worded as the index of waiting rows is, which PostgreSQL would read whole while it thinks the table is small.
const isUnfinished = not(isOneOf(reminders.state, ['sent', 'cancelled', 'failed']));

/** The reminders of these tasks or habits. No index serves this test of the owner, so the whole account is never read. */
export function belongTo(subject: 'taskId' | 'habitId', given?: { ids: string[]; userId: string }): SQL {
  const ids = given ? sql.param(given.ids) : listIn('ids');
  return sql`${reminders[subject]} = any(${ids}) and ${reminders.userId} is not distinct from ${given?.userId ?? sql.placeholder('userId')}`;
}

function prepareArm(db: Db, subject: 'taskId' | 'habitId'): { execute: (values: { userId: string; rows: string }) => Promise<unknown> } {
  return db
    .insert(reminders)
    .select(sql`select gen_random_uuid(), ${sql.placeholder('userId')}, day, time, "fireAt", 'scheduled', "fireAt", 0,
        ${subject === 'taskId' ? sql`id, null` : sql`null, id`}, "offsetMin", null
      from json_to_recordset(${sql.placeholder('rows')}) as slot(id uuid, day date, time time, "offsetMin" int, "fireAt" timestamptz)`)
    .onConflictDoUpdate({
      target: [reminders.userId, reminders[subject], reminders.day, reminders.time, reminders.offsetMin],
      targetWhere: isNotNull(reminders[subject]),
      set: { state: 'scheduled', fireAt: sql`excluded.fire_at`, attemptAt: sql`excluded.fire_at`, failures: 0 },
      setWhere: isOneOf(reminders.state, ['cancelled', 'failed']),
    })
    .prepare(`arm_reminders_by_${subject}`);
}

const statements = prepared(db => ({
  arm: { task: prepareArm(db, 'taskId'), habit: prepareArm(db, 'habitId') },
  cancelSlots: db.update(reminders)
    .set({ state: 'cancelled' })
    .where(and(belongTo('taskId'), isUnfinished, isNotNull(slotValue)))
    .prepare('cancel_task_reminders'),
  cancelHabits: db.update(reminders)
    .set({ state: 'cancelled' })
    .where(and(belongTo('habitId'), isUnfinished))
    .prepare('cancel_habit_reminders'),
  resume: db.update(reminders)
    .set({ state: sql`case when ${reminders.attemptAt} > ${reminders.fireAt} and ${reminders.failures} = 0 then 'deferred' else 'scheduled' end` })
    .where(and(belongTo('taskId'), eq(reminders.state, 'cancelled'), sql`${reminders.attemptAt} >= ${slotValue}::timestamptz`))
    .prepare('resume_task_reminders'),
}));

/** A slot whose reminder has been sent stays as it is. */
export async function armReminders({ tx, set }: Writer, subject: 'task' | 'habit', slots: (Slot & { fireAt: Instant })[]): Promise<void> {
  if (slots.length > 0)
    await statements(tx).arm[subject].execute({ userId: set.userId, rows: JSON.stringify(slots) });
}

function slotParameters(slots: (Slot & { at?: Instant })[]): { ids: string[]; slots: string } {
  return {
    ids: [...new Set(slots.map(slot => slot.id))],
    slots: JSON.stringify(Object.fromEntries(slots.map(slot => [slotKey(slot), slot.at ?? '']))),
  };
}

export async function cancelTaskReminders({ tx, set }: Writer, slots: Slot[]): Promise<void> {
  if (slots.length > 0)
    await statements(tx).cancelSlots.execute({ userId: set.userId, ...slotParameters(slots) });
}

/** Brings back the cancelled reminders whose next attempt was still ahead `at` the time their task was reopened. */
export async function resumeTaskReminders({ tx, set }: Writer, slots: (Slot & { at: Instant })[]): Promise<void> {
  if (slots.length > 0)
    await statements(tx).resume.execute({ userId: set.userId, ...slotParameters(slots) });
}

export async function cancelHabitReminders({ tx, set }: Writer, ids: string[]): Promise<void> {
  if (ids.length > 0)
    await statements(tx).cancelHabits.execute({ userId: set.userId, ids });
}
