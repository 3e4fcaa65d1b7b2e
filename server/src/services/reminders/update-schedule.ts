import type { Writer } from '../sync/write-planner';
import { activeOffsets, fireTime, newlyArmedOffsets } from '@pora/core/reminders/timing';
import { and, eq, inArray, notInArray } from 'drizzle-orm';
import { reminders } from '../../db/schema/messages';

/** Brings the Reminder rows in line with what a write changed, in that write's transaction. */
export async function updateSchedule({ tx, set }: Writer): Promise<void> {
  const { userId } = set;
  const zone = set.get('user', userId)?.timeZone ?? 'UTC';
  for (const { before, after, at } of set.steps) {
    if (after.entity !== 'task' || (before && before.entity !== 'task'))
      continue;
    const armed = newlyArmedOffsets(before, after);
    const kept = activeOffsets(after).filter(offset => !armed.includes(offset));
    if (activeOffsets(before).length > kept.length) {
      await tx.update(reminders).set({ state: 'cancelled' }).where(and(
        eq(reminders.userId, userId),
        eq(reminders.taskId, after.id),
        inArray(reminders.state, ['scheduled', 'deferred']),
        notInArray(reminders.offsetMin, kept),
      ));
    }
    const { dueDate, dueTime } = after;
    for (const offsetMin of armed) {
      const fireAt = dueDate && fireTime({ dueDate, dueTime }, offsetMin, zone).toISOString();
      if (fireAt && fireAt >= at)
        await tx.insert(reminders).values({ userId, taskId: after.id, offsetMin, fireAt });
    }
  }
}
