import type { Writer } from '../sync/write-planner';
import { DIGEST_KINDS } from '../../db/schema/messages';
import { dropComingDigests, startDigests } from '../messages/digest-schedule';
import { moveToZone, reviewHeld } from '../messages/retime';
import { scheduleHabits } from './habit-schedule';
import { historiesOf } from './histories';
import { scheduleTasks } from './task-schedule';

/** Brings reminders and digests in line with what a write changed, in that write's transaction. */
export async function updateSchedule(writer: Writer): Promise<void> {
  const { tx, set, now } = writer;
  const zone = set.get('user', set.userId)?.timeZone;
  const settings = set.get('settings', set.userId);
  if (!zone || !settings)
    throw new Error('A write changed records without loading its user');
  const [userChange] = historiesOf(set.steps, 'user');
  const [settingsChange] = historiesOf(set.steps, 'settings');
  const tasks = historiesOf(set.steps, 'task');
  const formerZone = userChange?.before?.timeZone ?? zone;
  const former = settingsChange?.before ?? settings;

  if (formerZone !== zone)
    await moveToZone(writer, zone);
  await scheduleTasks(writer, tasks, { current: zone, at: at => userChange && at < userChange.at ? formerZone : zone });
  await scheduleHabits(writer, historiesOf(set.steps, 'habit'), zone);

  const retimed = DIGEST_KINDS.filter(kind => former[kind] !== settings[kind]);
  if (retimed.length > 0)
    await dropComingDigests(writer, retimed, zone);
  if (retimed.length > 0 || formerZone !== zone)
    await startDigests(tx, { settings, zone }, now);

  const optedOut = tasks.some(({ before, after }) => before?.ignoreQuietHours === false && after.ignoreQuietHours);
  if (optedOut || formerZone !== zone || former.quietStart !== settings.quietStart || former.quietEnd !== settings.quietEnd)
    await reviewHeld(writer);
}
