import type { InlineKeyboardButton } from 'grammy/types';
import type { Content } from '../messages/draft';
import type { Wording } from '../messages/wording';
import type { Subject } from './subject';
import { isPast } from '@pora/core/tasks/deadline';
import { escapeHtml } from '../../lib/html';
import { momentText } from '../messages/wording';

export const BUTTONS = ['done', 'hour', 'quarter', 'tomorrow'] as const;
export type Button = typeof BUTTONS[number];

export function nameOf({ record }: Subject): string {
  return escapeHtml(record.entity === 'task' ? record.title : record.name);
}

export function keyboard({ t }: Wording, { reminder }: Subject, rows: Button[][]): InlineKeyboardButton[][] {
  return rows.map(row => row.map(button => ({ text: t(`messages.button.${button}`), callback_data: `reminder:${button}:${reminder.id}` })));
}

export function reminderContent(wording: Wording, subject: Subject): Content {
  const { t, now } = wording;
  const { reminder, record, planner } = subject;
  const heading = `🔔 <b>${nameOf(subject)}</b>`;
  if (record.entity === 'habit') {
    const detail = t('messages.habitFor', { when: momentText(wording, { day: reminder.day, time: null }) });
    // Tomorrow has a check of its own, so a habit cannot be put off until then.
    return { html: `${heading}\n${detail}`, buttons: keyboard(wording, subject, [['done', 'hour'], ['quarter']]) };
  }
  const parent = record.parentId && planner.task.get(record.parentId);
  const lines = [
    heading,
    parent && t('messages.partOf', { title: parent.title }),
    record.dueDate && t(isPast(record, now) ? 'messages.wasDue' : 'messages.due', { when: momentText(wording, { day: record.dueDate, time: record.dueTime }) }),
  ];
  return { html: lines.filter(Boolean).join('\n'), buttons: keyboard(wording, subject, [['done', 'hour'], ['quarter', 'tomorrow']]) };
}
