import type { Deps } from '../deps';
import type { Content } from '../messages/draft';
import type { Writer } from '../sync/write-planner';
import type { Button } from './reminder-text';
import type { Subject } from './subject';
import { setChecked } from '@pora/core/habits/checks';
import { derivedId, successorId } from '@pora/core/model/ids';
import { todayOf, userOf } from '@pora/core/model/planner';
import { ALL_DAY_TIME, wantsReminders } from '@pora/core/reminders/timing';
import { subtasksOf } from '@pora/core/tasks/queries';
import { setStatus } from '@pora/core/tasks/status';
import { HOUR_MS, MINUTE_MS, plusDays } from '@pora/core/time/days';
import { instantOf, wallClock } from '@pora/core/time/zone';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { reminders } from '../../db/schema/messages';
import { momentText, wordingFor } from '../messages/wording';
import { writePlanner } from '../sync/write-planner';
import { belongTo } from './reminder-rows';
import { keyboard, nameOf } from './reminder-text';
import { loadSubject, releaseTime, standingOf } from './subject';

type Snooze = Exclude<Button, 'done'>;
/** What the message becomes, and the plain-text notice shown over the chat. */
type Answer = Content & { notice: string };

async function complete({ load, commit, now }: Writer, { reminder, record, planner }: Subject): Promise<void> {
  if (record.entity === 'habit')
    return commit(setChecked(planner, { habitId: record.id, date: reminder.day, checked: true }, now));
  const family = [record, ...subtasksOf(planner, record.id)].flatMap(task => [task.id, successorId(task.id)]);
  return commit(setStatus(await load({ task: family, tagsOfTasks: family }), { task: record, status: 'done' }, now));
}

function snoozeTime({ reminder, planner }: Subject, button: Snooze, now: Date): Date {
  if (button !== 'tomorrow')
    return new Date(now.getTime() + (button === 'hour' ? HOUR_MS : 15 * MINUTE_MS));
  // The time at which this one came, not its `fireAt`, which quiet hours would hold for yet another night.
  const zone = userOf(planner).timeZone;
  return instantOf({ day: plusDays(todayOf(planner, now), 1), time: wallClock(new Date(reminder.attemptAt), zone).time }, zone);
}

/** Returns when the snooze ends. A message is snoozed once: pressing again finds the first press's row. */
async function snooze({ tx, set, now }: Writer, subject: Subject, button: Snooze): Promise<Date> {
  const { reminder, record } = subject;
  const { userId, taskId, habitId, day, time } = reminder;
  const id = derivedId('snooze', reminder.id);
  const [earlier] = await tx.select().from(reminders).where(and(eq(reminders.id, id), ne(reminders.state, 'cancelled')));
  if (earlier)
    return new Date(earlier.fireAt);

  const sameSubject = belongTo(`${record.entity}Id`, { ids: [record.id], userId });
  await tx.delete(reminders).where(and(sameSubject, isNull(reminders.offsetMin), ne(reminders.state, 'sent')));
  const fireAt = snoozeTime(subject, button, now).toISOString();
  // The deadline may have moved since the message was sent.
  const about = record.entity === 'task' && record.dueDate ? { day: record.dueDate, time: record.dueTime ?? ALL_DAY_TIME } : { day, time };
  await tx.insert(reminders).values({ id, userId, taskId, habitId, ...about, fireAt, attemptAt: fireAt });
  if (record.entity === 'task' && record.reminderFailedAt)
    set.overwrite({ ...record, reminderFailedAt: null }, now.toISOString());
  return new Date(fireAt);
}

/** Returns nothing if this user has no such reminder. */
export function pressButton(deps: Deps, userId: string, { button, reminderId }: { button: Button; reminderId: string }): Promise<Answer | undefined> {
  return writePlanner(deps, userId, async (writer) => {
    const [reminder] = await writer.tx.select().from(reminders).where(and(eq(reminders.id, reminderId), eq(reminders.userId, userId)));
    if (!reminder)
      return;
    const subject = await loadSubject(writer, reminder);
    const user = userOf(subject.planner);
    const wording = wordingFor(deps, user, writer.now);
    const { t } = wording;
    const standing = standingOf(subject);

    if (standing === 'deleted' || standing === 'archived') {
      const notice = t(standing === 'archived' ? 'messages.archived' : `messages.deleted.${subject.record.entity}`);
      return { notice, html: `${nameOf(subject)}\n${notice}`.trim(), buttons: [] };
    }
    if (standing === 'open' && button !== 'done') {
      const end = await snooze(writer, subject, button);
      const release = releaseTime(subject, end);
      const notice = t(release ? 'messages.snoozedPastQuiet' : 'messages.snoozed', { when: momentText(wording, wallClock(release ?? end, user.timeZone)) });
      return { notice, html: `💤 <b>${nameOf(subject)}</b>\n${notice}`, buttons: keyboard(wording, subject, [['done']]) };
    }
    if (standing === 'open')
      await complete(writer, subject);
    const next = writer.set.get('task', successorId(subject.record.id));
    const notice = t(standing === 'open' ? 'messages.done' : 'messages.alreadyDone');
    const coming = next?.dueDate && wantsReminders(next) ? ` ${t('messages.next', { when: momentText(wording, { day: next.dueDate, time: next.dueTime }) })}` : '';
    return { notice, html: `✅ <s>${nameOf(subject)}</s>\n${notice}${coming}`, buttons: [] };
  });
}
