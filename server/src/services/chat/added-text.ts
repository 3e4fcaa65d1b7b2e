import type { Planner } from '@pora/core/model/planner';
import type { Task } from '@pora/core/model/records';
import type { Pattern, Repeat } from '@pora/core/tasks/repeat-rule';
import type { Wording } from '../messages/wording';
import { settingsOf, userOf } from '@pora/core/model/planner';
import { heldUntil } from '@pora/core/reminders/quiet-hours';
import { fireTime } from '@pora/core/reminders/timing';
import { parseRepeat } from '@pora/core/tasks/repeat-rule';
import { tagsOf } from '@pora/core/tasks/tags';
import { wallClock } from '@pora/core/time/zone';
import { escapeHtml } from '../../lib/html';
import { shortened } from '../../lib/text';
import { momentText } from '../messages/wording';

/** Keeps the reply within a message, even when the message was all tags. */
const TAG_CHARACTERS = 500;

function daysText({ t }: Wording, pattern: Pattern): string | undefined {
  const weekdays = t('chat.repeat.weekdays', { returnObjects: true });
  if (pattern.unit === 'weekly')
    return pattern.weekdays.map(weekday => weekdays[weekday]).join(', ');
  if (pattern.unit !== 'monthly')
    return undefined;
  const { on } = pattern;
  if (typeof on === 'object')
    return t('chat.repeat.nthWeekday', { nth: t('chat.repeat.nth', { returnObjects: true }).at(on.nth > 0 ? on.nth - 1 : -1), weekday: weekdays[on.weekday] });
  return on === 'last' ? t('chat.repeat.lastDay') : t('chat.repeat.day', { day: on });
}

function repeatText(wording: Wording, repeat: Repeat): string {
  const { t } = wording;
  return [
    repeat.every === 1 ? t(`chat.repeat.each.${repeat.unit}`) : t(`chat.repeat.every.${repeat.unit}`, { count: repeat.every }),
    repeat.fromDone ? t('chat.repeat.fromDone') : daysText(wording, repeat),
    repeat.until && t('chat.repeat.until', { when: momentText(wording, { day: repeat.until, time: null }) }),
  ].filter(Boolean).join(' · ');
}

/** Everything that was understood from a message, in Telegram's HTML. */
export function addedText(wording: Wording, planner: Planner, task: Task): string {
  const { t } = wording;
  const { title, dueDate, dueTime, repeatRule, priority, notes } = task;
  const { timeZone } = userOf(planner);
  const repeat = repeatRule && parseRepeat(repeatRule);
  const fireAt = dueDate && fireTime({ dueDate, dueTime }, 0, timeZone);
  const held = fireAt && fireAt > new Date(task.createdAt) && heldUntil(fireAt, settingsOf(planner), timeZone);
  return [
    t('chat.added', { title }),
    dueDate && t('messages.due', { when: momentText(wording, { day: dueDate, time: dueTime }) }),
    repeat && repeatText(wording, repeat),
    priority !== 0 && t(`chat.priority.${priority}`),
    escapeHtml(shortened(tagsOf(planner, task.id).map(tag => `#${tag.name}`).join(' '), TAG_CHARACTERS)),
    notes && t('chat.inNotes'),
    held && t('chat.held', { when: momentText(wording, wallClock(held, timeZone)) }),
  ].filter(Boolean).join('\n');
}
