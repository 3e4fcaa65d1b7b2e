import type { Task } from '@pora/core/model/records';
import type { Writer } from '../sync/write-planner';
import { ALL_DAY_TIME, fireTime, wantsReminders } from '@pora/core/reminders/timing';
import { MINUTE_MS } from '@pora/core/time/days';
import { and, isNotNull, ne, sql } from 'drizzle-orm';
import { isWaiting, reminders } from '../../db/schema/messages';
import { belongTo } from './reminder-rows';

const NAGS_PER_DEADLINE = 10;

/** Arms each task's next "until it's done" repeat, one interval after `from`, unless another reminder is still to come. */
export async function armNags({ tx, set }: Writer, starts: { task: Task; from: Date }[]): Promise<void> {
  const rows = starts.flatMap(({ task, from }) => task.nagMinutes && task.dueDate && wantsReminders(task)
    ? [{ id: task.id, day: task.dueDate, time: task.dueTime ?? ALL_DAY_TIME, at: new Date(from.getTime() + task.nagMinutes * MINUTE_MS) }]
    : []);
  if (rows.length === 0)
    return;
  await tx.execute(sql`
    insert into ${reminders} (user_id, task_id, day, time, fire_at, attempt_at, nag)
    select ${set.userId}, task.id, task.day, task.time, task.at, task.at, so_far.nags + 1
    from json_to_recordset(${JSON.stringify(rows)}) as task(id uuid, day date, time time, at timestamptz), lateral (
      select coalesce(max(${reminders.nag}), 0) as nags, bool_or(${isWaiting(reminders.state)}) as waiting from ${reminders}
      where (${reminders.taskId}, ${reminders.day}, ${reminders.time}) = (task.id, task.day, task.time)
        and ${reminders.userId} is not distinct from ${set.userId}
    ) so_far
    where so_far.nags < ${NAGS_PER_DEADLINE} and so_far.waiting is not true`);
}

/** For tasks whose interval was just set, changed or switched off. */
export async function restartNags(writer: Writer, tasks: Task[], zone: string): Promise<void> {
  const { tx, set, now } = writer;
  if (tasks.length === 0)
    return;
  const theirs = belongTo('taskId', { ids: tasks.map(task => task.id), userId: set.userId });
  await tx.delete(reminders).where(and(theirs, isNotNull(reminders.nag), ne(reminders.state, 'sent')));
  await armNags(writer, tasks.map((task) => {
    const due = task.dueDate ? fireTime({ dueDate: task.dueDate, dueTime: task.dueTime }, 0, zone) : now;
    return { task, from: due > now ? due : now };
  }));
}
