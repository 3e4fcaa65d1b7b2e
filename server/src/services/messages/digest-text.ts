import type { Digest } from '../../db/schema/messages';
import type { DayReport, ListedTask } from './day-report';
import type { Wording } from './wording';
import { escapeHtml } from '../../lib/html';
import { fullDayText, momentText } from './wording';

/** Telegram's 4,096 characters, less room for the headings and the last line. */
const LIST_CHARACTERS = 3700;

type Section = { heading: string; total: number; lines: string[] };

export function hasNews(kind: Digest['kind'], { overdue, due, completed, habits }: DayReport): boolean {
  return overdue.length + due.length > 0 || (kind === 'morningDigest' ? habits.some(habit => !habit.checked) : completed + habits.length > 0);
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

export function digestText(wording: Wording, kind: Digest['kind'], report: DayReport): string {
  const { t } = wording;
  const { day, overdue, due, completed, habits } = report;
  const unchecked = habits.filter(habit => !habit.checked);

  function taskLine({ title, dueDate, dueTime, priority }: ListedTask): string {
    const name = `${escapeHtml(title)}${priority === 1 ? ' ❗' : ''}`;
    if (dueDate !== null && dueDate !== day)
      return `• ${name} · ${momentText(wording, { day: dueDate, time: null })}`;
    return dueTime ? `• ${dueTime} ${name}` : `• ${name}`;
  }

  function taskSection(name: 'overdue' | 'due' | 'left', tasks: ListedTask[]): Section {
    const total = tasks[0]?.total ?? 0;
    return { heading: t(`messages.digest.${name}`, { count: total }), total, lines: tasks.map(taskLine) };
  }

  const isMorning = kind === 'morningDigest';
  const sections = fitted([
    taskSection('overdue', overdue),
    taskSection(isMorning ? 'due' : 'left', due),
    {
      heading: t(isMorning ? 'messages.digest.habits' : 'messages.digest.habitsLeft'),
      total: unchecked.length,
      lines: unchecked.map(habit => `• ${escapeHtml(habit.name)}`),
    },
  ].filter(section => section.total > 0));
  const omitted = sections.reduce((sum, { total, lines }) => sum + total - lines.length, 0);
  const results = [
    completed > 0 && t('messages.digest.completed', { count: completed }),
    habits.length > unchecked.length && t('messages.digest.checked', { checked: habits.length - unchecked.length, total: habits.length }),
  ];

  return [
    t(`messages.digest.${kind}`, { day: fullDayText(wording, day) }),
    !isMorning && results.filter(Boolean).join('\n'),
    ...sections.map(({ heading, lines }) => [`<b>${heading}</b>`, ...lines].join('\n')),
    sections.length === 0 && t(isMorning ? 'messages.digest.nothingDue' : 'messages.digest.nothingLeft'),
    omitted > 0 && t('messages.digest.more', { count: omitted }),
  ].filter(Boolean).join('\n\n');
}
