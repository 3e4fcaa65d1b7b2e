import type { SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { LIMITS } from '@pora/core/model/limits';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { tasks } from '../../db/schema/planner';
import { Refusal } from '../../lib/errors';
import { head } from '../../lib/text';

/** All that the AI server ever learns of a task. */
type SharedTask = { title: string; notes?: string; due?: string };

const MAX_TASKS = 100;
/** Characters of JSON, which leaves a model with a context of 8,000 tokens room to answer. */
const MAX_CHARACTERS = 10_000;
const NOTES_IN_A_LIST = 300;
const MAX_SUBTASKS = 20;

const nothingOpen = (): Refusal => new Refusal(409, 'no_open_tasks', 'AI works only on open tasks');
const isTheirs = (userId: string): SQL | undefined => and(eq(tasks.userId, userId), isNull(tasks.deletedAt));

/** In the order of `byUrgency`. */
async function mostUrgent(db: Db, which: SQL | undefined, notesLength: number): Promise<SharedTask[]> {
  const rows = await db
    .select({ title: tasks.title, notes: tasks.notes, dueDate: tasks.dueDate, dueTime: tasks.dueTime })
    .from(tasks)
    .where(and(which, ne(tasks.status, 'done')))
    .orderBy(tasks.dueDate, tasks.dueTime, sql`nullif(${tasks.priority}, 0)`, tasks.sortIndex)
    .limit(MAX_TASKS);
  return rows.map(({ title, notes, dueDate, dueTime }) => ({
    title,
    notes: head(notes, notesLength) || undefined,
    due: [dueDate, dueTime].join(' ').trim() || undefined,
  }));
}

export async function tasksToSummarize(db: Db, userId: string): Promise<{ tasks: SharedTask[] }> {
  const open = await mostUrgent(db, isTheirs(userId), NOTES_IN_A_LIST);
  if (open.length === 0)
    throw nothingOpen();
  let room = MAX_CHARACTERS;
  return { tasks: open.filter(task => (room -= JSON.stringify(task).length + 1) > 0) };
}

export async function taskToBreakDown(db: Db, userId: string, taskId: string): Promise<{ task: SharedTask; subtasks: string[] }> {
  const isTheTask = and(isTheirs(userId), eq(tasks.id, taskId));
  const [task] = await mostUrgent(db, isTheTask, LIMITS.notes);
  if (!task)
    throw await db.$count(tasks, isTheTask) > 0 ? nothingOpen() : new Refusal(404, 'not_found', 'taskId: There is no such task');
  const subtasks = await mostUrgent(db, and(isTheirs(userId), eq(tasks.parentId, taskId)), 0);
  return { task, subtasks: subtasks.slice(0, MAX_SUBTASKS).map(({ title }) => title) };
}
