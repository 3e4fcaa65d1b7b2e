import type { Day, Habit, SyncRecord, User } from '@pora/core/model/records';
import type { DayPlan } from '@pora/core/tasks/today';
import type { WallClock } from '@pora/core/time/zone';
import type { Db } from '../../db/database';
import { isChecked, isTargetDay } from '@pora/core/habits/checks';
import { EMPTY_PLANNER, withRecords } from '@pora/core/model/planner';
import { compareText } from '@pora/core/tasks/order';
import { planDay } from '@pora/core/tasks/today';
import { instantOf } from '@pora/core/time/zone';
import { sql } from 'drizzle-orm';
import { prepared } from '../../db/database';
import { isOwned, recordJson } from '../../db/record-tables';
import { habitChecks, habits, tasks } from '../../db/schema/planner';

export type DayReport = Pick<DayPlan, 'overdue' | 'due' | 'done'> & { day: Day; habits: Habit[]; uncheckedHabits: Habit[] };

const selectDay = prepared((db) => {
  const day = sql.placeholder('day');
  const liveTasks = sql`from ${tasks} where ${isOwned('task')} and ${tasks.deletedAt} is null`;
  const open = sql`${liveTasks} and ${tasks.completedAt} is null and ${tasks.dueDate} <= ${day}`;
  const activeHabits = sql`from ${habits} where ${isOwned('habit')} and ${habits.deletedAt} is null and not ${habits.archived}`;
  const selects = [
    sql`select ${recordJson('task')} as record ${open}`,
    // A subtask counts as present only beside its parent.
    sql`select ${recordJson('task')} from ${tasks} where ${isOwned('task')} and ${tasks.id} = any(array(select ${tasks.parentId} ${open}))`,
    sql`select ${recordJson('task')} ${liveTasks} and ${tasks.completedAt} >= ${sql.placeholder('start')}`,
    sql`select ${recordJson('habit')} ${activeHabits}`,
    sql`select ${recordJson('habitCheck')} from ${habitChecks}
      where ${isOwned('habitCheck')} and ${habitChecks.date} = ${day} and ${habitChecks.habitId} = any(array(select ${habits.id} ${activeHabits}))`,
  ];
  return db.select({ record: sql<SyncRecord>`record` }).from(sql`(${sql.join(selects, sql` union all `)}) report`).prepare('select_day');
});

/** Reads only what bears on that day, so years of finished tasks cost nothing. */
export async function reportOnDay(db: Db, user: User, moment: WallClock): Promise<DayReport> {
  const { day } = moment;
  const rows = await selectDay(db).execute({ userId: user.id, day, start: instantOf({ day, time: '00:00' }, user.timeZone).toISOString() });
  const planner = withRecords(EMPTY_PLANNER, [user, ...rows.map(row => row.record)]);
  const due = [...planner.habit.values()].filter(habit => isTargetDay(habit, day)).sort((a, b) => compareText(a.createdAt, b.createdAt));
  return { ...planDay(planner, moment), day, habits: due, uncheckedHabits: due.filter(habit => !isChecked(planner, habit.id, day)) };
}
