import type { DateOrder, Day, Language, Priority, Time } from '../model/records';
import { toTagName } from '../tasks/tags';
import { plusDays } from '../time/days';
import { wallClock } from '../time/zone';

/** UTF-16 offsets into the text as given. */
export type TextRange = { start: number; end: number };
/** A filler is a lead-in, a final full stop or a stranded comma. */
export type Match = TextRange & { kind: 'deadline' | 'repeat' | 'priority' | 'tag' | 'filler' };

export type QuickAddOptions = {
  now: Date;
  timeZone: string;
  language: Language;
  dateOrder?: DateOrder | null;
  /** Nothing inside these ranges is recognised. */
  literal?: readonly TextRange[];
};

export type QuickAddResult = {
  title: string;
  tags: string[];
  priority: Priority;
  dueDate: Day | null;
  dueTime: Time | null;
  repeatRule: string | null;
  /** Everything taken out of the title: sorted, disjoint, prepositions included. */
  matches: Match[];
};

const MARKS = /(?<!\S)(?:#(\S+)|!([1-3])|(today|сьогодні|сегодня)|(tomorrow|завтра)|(?:(?:at|о|в) )?((?:[01]?\d|2[0-3]):[0-5]\d))(?!\S)/giu;

export function parseQuickAdd(text: string, { now, timeZone, literal = [] }: QuickAddOptions): QuickAddResult {
  const clock = wallClock(now, timeZone);
  const result: QuickAddResult = { title: '', tags: [], priority: 0, dueDate: null, dueTime: null, repeatRule: null, matches: [] };
  let taken = 0;
  for (const found of text.matchAll(MARKS)) {
    const [whole, tag, priority, today, tomorrow, time] = found;
    const [start, end] = [found.index, found.index + whole.length];
    if (literal.some(range => range.start < end && start < range.end))
      continue;
    if (tag)
      result.tags.push(toTagName(tag));
    if (priority)
      result.priority = Number(priority) as Priority;
    if (today ?? tomorrow)
      result.dueDate = plusDays(clock.day, today ? 0 : 1);
    if (time)
      result.dueTime = time.padStart(5, '0');
    result.matches.push({ start, end, kind: tag ? 'tag' : priority ? 'priority' : 'deadline' });
    result.title += text.slice(taken, start);
    taken = end;
  }
  if (result.dueTime)
    result.dueDate ??= plusDays(clock.day, result.dueTime > clock.time ? 0 : 1);
  return { ...result, title: (result.title + text.slice(taken)).replace(/\s+/g, ' ').trim() };
}
