import type { Instant, Task } from '@pora/core/model/records';
import type { Writer } from '../sync/write-planner';
import type { History } from './histories';
import type { Slot } from './reminder-rows';
import { ALL_DAY_TIME, fireTime, wantsReminders } from '@pora/core/reminders/timing';
import { and, eq, sql } from 'drizzle-orm';
import { tasks } from '../../db/schema/planner';
import { restartNags } from './nags';
import { armReminders, cancelTaskReminders, resumeTaskReminders } from './reminder-rows';

/** The zone that the user is in now, and the one they were in when they made a change. */
type Zones = { current: string; at: (at: Instant) => string };

/** `reopened`: the task came back with this reminder, as against the user having just set it. */
type Gained = Slot & { at: Instant; reopened: boolean };

function slotsOf(task: Task | undefined): Slot[] {
  if (!task?.dueDate)
    return [];
  const { id, dueDate: day, dueTime } = task;
  return [...task.reminderOffsets, null].map(offsetMin => ({ id, day, time: dueTime ?? ALL_DAY_TIME, offsetMin }));
}

const activeSlotsOf = (task: Task | undefined): Slot[] => wantsReminders(task) ? slotsOf(task) : [];

function holds(slots: Slot[], slot: Slot): boolean {
  return slots.some(each => each.offsetMin === slot.offsetMin && each.day === slot.day && each.time === slot.time);
}

function onlyIn(task: Task | undefined, other: Task | undefined): Slot[] {
  const shared = activeSlotsOf(other);
  return activeSlotsOf(task).filter(slot => !holds(shared, slot));
}

function gainedSlots({ before, after, at, steps }: History<'task'>): Gained[] {
  return onlyIn(after, before).map(slot => ({
    at: steps.find(step => step.after === after || holds(activeSlotsOf(step.after), slot))?.at ?? at,
    reopened: holds(slotsOf(before), slot),
    ...slot,
  }));
}

/** Leaves out the reminders whose time had passed when the user asked for them. */
function withFireTimes(slots: Gained[], zones: Zones): (Slot & { fireAt: Instant })[] {
  // Zone arithmetic is slow, and an import has few distinct deadlines.
  const known = new Map<string, Instant>();
  return slots.flatMap(({ id, day, time, offsetMin, at }) => {
    if (offsetMin === null)
      return [];
    const timeIn = (zone: string): Instant => {
      const key = `${day} ${time} ${offsetMin} ${zone}`;
      const fireAt = known.get(key) ?? fireTime({ dueDate: day, dueTime: time }, offsetMin, zone).toISOString();
      known.set(key, fireAt);
      return fireAt;
    };
    return timeIn(zones.at(at)) < at ? [] : [{ id, day, time, offsetMin, fireAt: timeIn(zones.current) }];
  });
}

export async function scheduleTasks(writer: Writer, histories: History<'task'>[], zones: Zones): Promise<void> {
  const { tx, set } = writer;
  const gained = histories.flatMap(gainedSlots);
  const armed = withFireTimes(gained, zones);
  await cancelTaskReminders(writer, histories.flatMap(({ before, after }) => onlyIn(before, after)));
  await armReminders(writer, 'task', armed);
  await resumeTaskReminders(writer, gained.filter(slot => slot.reopened));
  await restartNags(writer, histories.filter(({ before, after }) => before && before.nagMinutes !== after.nagMinutes).map(({ after }) => after), zones.current);

  // This write has already saved these tasks under a new version, so devices will see the flag go.
  const flagged = armed.map(slot => slot.id).filter(id => set.get('task', id)?.reminderFailedAt);
  if (flagged.length > 0)
    await tx.update(tasks).set({ reminderFailedAt: null }).where(and(eq(tasks.userId, set.userId), sql`${tasks.id} = any(${sql.param(flagged)})`));
}
