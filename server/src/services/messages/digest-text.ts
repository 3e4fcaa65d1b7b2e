import type { Task } from '@pora/core/model/records';
import type { Digest } from '../../db/schema/messages';
import type { DayReport } from './day-report';
import type { Voice } from './voice';
import { escapeHtml } from '../../lib/html';
import { fullDayText, momentText } from './voice';

/** Telegram's 4,096 characters, less room for the headings and the last line. */
const LIST_CHARACTERS = 3700;
/** No more than this could fit, so the rest are not even written. */
const MOST_LINES = 1000;

type Section = { heading: string; total: number; lines: string[] };

export function hasNews(kind: Digest['kind'], { overdue, due, done, habits, uncheckedHabits }: DayReport): boolean {
  return [overdue, due, ...kind === 'morningDigest' ? [uncheckedHabits] : [done, habits]].some(list => list.length > 0);
}

/** The sections take a line each in turn, so that a long list of overdue tasks leaves room for today's. */
function fitted(sections: Section[]): Section[] {
  let depth = 0;
  for (let room = LIST_CHARACTERS; sections.some(({ lines }) => depth < lines.length); depth++) {
    room -= sections.reduce((sum, { lines }) => sum + (lines[depth]?.length ?? -1) + 1, 0);
    if (room < 0 && depth > 0)
      break;
  }
  return sections.map(section => ({ ...section, lines: section.lines.slice(0, depth) }));
}

export function digestText(voice: Voice, kind: Digest['kind'], report: DayReport): string {
  const { t } = voice;
  const { day, overdue, due, done, habits, uncheckedHabits } = report;

  function taskLine({ title, dueDate, dueTime, priority }: Task): string {
    const name = `${escapeHtml(title)}${priority === 1 ? ' ❗' : ''}`;
    if (dueDate !== null && dueDate !== day)
      return `• ${name} · ${momentText(voice, { day: dueDate, time: null })}`;
    return dueTime ? `• ${dueTime} ${name}` : `• ${name}`;
  }
  const taskSection = (name: 'overdue' | 'due' | 'left', tasks: Task[]): Section =>
    ({ heading: t(`messages.digest.${name}`, { count: tasks.length }), total: tasks.length, lines: tasks.slice(0, MOST_LINES).map(taskLine) });

  const isMorning = kind === 'morningDigest';
  const sections = fitted([
    taskSection('overdue', overdue),
    taskSection(isMorning ? 'due' : 'left', due),
    {
      heading: t(isMorning ? 'messages.digest.habits' : 'messages.digest.habitsLeft'),
      total: uncheckedHabits.length,
      lines: uncheckedHabits.map(habit => `• ${escapeHtml(habit.name)}`),
    },
  ].filter(section => section.total > 0));
  const omitted = sections.reduce((sum, { total, lines }) => sum + total - lines.length, 0);
  const results = [
    done.length > 0 && t('messages.digest.completed', { count: done.length }),
    habits.length > uncheckedHabits.length && t('messages.digest.checked', { checked: habits.length - uncheckedHabits.length, total: habits.length }),
  ];

  return [
    t(`messages.digest.${kind}`, { day: fullDayText(voice, day) }),
    !isMorning && results.filter(Boolean).join('\n'),
    ...sections.map(({ heading, lines }) => [`<b>${heading}</b>`, ...lines].join('\n')),
    sections.length === 0 && t(isMorning ? 'messages.digest.nothingDue' : 'messages.digest.nothingLeft'),
    omitted > 0 && t('messages.digest.more', { count: omitted }),
  ].filter(Boolean).join('\n\n');
}
