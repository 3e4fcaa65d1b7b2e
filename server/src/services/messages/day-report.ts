import type { Day, Task, User } from '@pora/core/model/records';
import type { WallClock } from '@pora/core/time/zone';
import type { SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { isTargetDay } from '@pora/core/habits/checks';
import { plusDays } from '@pora/core/time/days';
import { instantOf } from '@pora/core/time/zone';
import { and, count, eq, exists, gte, isNull, lt, lte, not, sql } from 'drizzle-orm';
import { prepared } from '../../db/database';
import { isOwned } from '../../db/record-tables';
import { habitChecks, habits, tasks } from '../../db/schema/planner';

/** `total` counts the whole list, of which only the start is read. */
export type ListedTask = Pick<Task, 'title' | 'dueDate' | 'dueTime' | 'priority'> & { total: number };
export type DayReport = { day: Day; overdue: ListedTask[]; due: ListedTask[]; completed: number; habits: { name: string; checked: boolean }[] };

/** More than a message can hold. */
const MOST_LISTED = 1000;

const isPresent = and(isOwned('task'), isNull(tasks.deletedAt));
const isPast = sql`((${tasks.dueDate}, coalesce(${tasks.dueTime}, '24:00')) < (${sql.placeholder('day')}, ${sql.placeholder('time')}))`;

function prepareList(db: Db, name: string, condition: SQL): { execute: (values: WallClock & { userId: string }) => Promise<ListedTask[]> } {
  // Asking for this order makes PostgreSQL take the index that skips finished tasks, however small it thinks the account is.
  const open = db.select()
    .from(tasks)
    .where(and(isPresent, isNull(tasks.completedAt), lte(tasks.dueDate, sql.placeholder('day')), condition))
    .orderBy(tasks.completedAt, tasks.dueDate)
    .as('open');
  const { title, dueDate, dueTime, priority } = open;
  return db.select({ title, dueDate, dueTime, priority, total: sql`count(*) over ()`.mapWith(Number) })
    .from(open)
    .orderBy(dueDate, dueTime, sql`nullif(${priority}, 0)`, open.sortIndex, open.id)
    .limit(MOST_LISTED)
    .prepare(name);
}

const statements = prepared((db) => {
  const check = db.select().from(habitChecks).where(and(
    isOwned('habitCheck'),
    eq(habitChecks.habitId, habits.id),
    eq(habitChecks.date, sql.placeholder('day')),
    isNull(habitChecks.deletedAt),
  ));
  return {
    overdue: prepareList(db, 'list_overdue', isPast),
    due: prepareList(db, 'list_due', not(isPast)),
    completed: db.select({ count: count() })
      .from(tasks)
      .where(and(isPresent, isNull(tasks.parentId), gte(tasks.completedAt, sql.placeholder('start')), lt(tasks.completedAt, sql.placeholder('end'))))
      .prepare('count_completed'),
    habits: db.select({ name: habits.name, weekdays: habits.weekdays, checked: exists(check).mapWith(Boolean) })
      .from(habits)
      .where(and(isOwned('habit'), isNull(habits.deletedAt), not(habits.archived)))
      .orderBy(habits.createdAt)
      .prepare('list_habits'),
  };
});

/** What `planDay` shows in the app, asked of the database so that no account's tasks have to fit in memory. */
export async function reportOnDay(db: Db, { id: userId, timeZone }: User, { day, time }: WallClock): Promise<DayReport> {
  const midnight = (of: Day): string => instantOf({ day: of, time: '00:00' }, timeZone).toISOString();
  const values = { userId, day, time, start: midnight(day), end: midnight(plusDays(day, 1)) };
  const { overdue, due, completed, habits } = statements(db);
  return {
    day,
    overdue: await overdue.execute(values),
    due: await due.execute(values),
    completed: (await completed.execute(values))[0]?.count ?? 0,
    habits: (await habits.execute(values)).filter(habit => isTargetDay(habit, day)),
  };
}
