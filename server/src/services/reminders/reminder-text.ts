import type { InlineKeyboardButton } from 'grammy/types';
import type { Content } from '../messages/draft';
import type { Voice } from '../messages/voice';
import type { Subject } from './subject';
import { isPast } from '@pora/core/tasks/deadline';
import { escapeHtml } from '../../lib/html';
import { momentText } from '../messages/voice';

export const BUTTONS = ['done', 'hour', 'quarter', 'tomorrow'] as const;
export type Button = typeof BUTTONS[number];

export function nameOf({ record }: Subject): string {
  return escapeHtml(record.entity === 'task' ? record.title : record.name);
}

export function keyboard({ t }: Voice, { reminder }: Subject, rows: Button[][]): InlineKeyboardButton[][] {
  return rows.map(row => row.map(button => ({ text: t(`messages.button.${button}`), callback_data: `reminder:${button}:${reminder.id}` })));
}

export function reminderContent(voice: Voice, subject: Subject): Content {
  const { t, now } = voice;
  const { reminder, record, planner } = subject;
  const heading = `🔔 <b>${nameOf(subject)}</b>`;
  if (record.entity === 'habit') {
    const detail = t('messages.habitFor', { when: momentText(voice, { day: reminder.day, time: null }) });
    // Tomorrow has a check of its own, so a habit cannot be put off until then.
    return { html: `${heading}\n${detail}`, buttons: keyboard(voice, subject, [['done', 'hour'], ['quarter']]) };
  }
  const parent = record.parentId && planner.task.get(record.parentId);
  const lines = [
    heading,
    parent && t('messages.partOf', { title: parent.title }),
    record.dueDate && t(isPast(record, now) ? 'messages.wasDue' : 'messages.due', { when: momentText(voice, { day: record.dueDate, time: record.dueTime }) }),
  ];
  return { html: lines.filter(Boolean).join('\n'), buttons: keyboard(voice, subject, [['done', 'hour'], ['quarter', 'tomorrow']]) };
}
