// Brings drafts within Pora's limits. Whatever is cut stays readable in the notes.
import type { DraftTask } from './draft';
import type { Labels } from './wording';
import { LIMITS } from '@pora/core/model/limits';
import { toTagName } from '@pora/core/tasks/tags';
import { head, shortened } from '../../lib/text';

export function oneLine(text: string): string {
  return text.split('\n').map(line => line.trim()).filter(Boolean).join(' ');
}

/** Hangs every subtask under its topmost ancestor. Of tasks that are each other's ancestors, one becomes that. */
export function flatten(tasks: DraftTask[]): void {
  for (const task of tasks) {
    const below = new Set<DraftTask>();
    let top = task;
    for (; top.parent && !below.has(top); top = top.parent)
      below.add(top);
    if (below.delete(top)) {
      top.parent = null;
      top.remarks.push({ notice: 'parent_missing' });
    }
    for (const each of below) {
      if (each.parent && each.parent !== top)
        each.remarks.push({ notice: 'nesting', kept: ['parent', shortened(each.parent.title, LIMITS.title)] });
      each.parent = top;
    }
  }
}

export function fitTitle(task: DraftTask, labels: Labels): string {
  const whole = oneLine(task.title);
  const title = shortened(whole, LIMITS.title);
  if (title === '')
    task.remarks.push({ notice: 'untitled' });
  else if (title !== whole)
    task.remarks.push({ notice: 'long_title', kept: ['title', whole] });
  return title || labels.untitled;
}

export function fitTags(task: DraftTask): Set<string> {
  return new Set(task.tags.map(toTagName).filter(Boolean).map((whole) => {
    const name = head(whole, LIMITS.tagName);
    if (name !== whole)
      task.remarks.push({ notice: 'long_tag', kept: ['tag', whole] });
    return name;
  }));
}

/** The notes with the remarks below them, in as many parts as they need. Parts end at a word where they can. */
export function fitNotes(task: DraftTask, labels: Labels): string[] {
  const kept = task.remarks.flatMap(({ kept }) => kept ? `${labels[kept[0]]}: ${kept[1].trim()}` : []).join('\n');
  const parts: string[] = [];
  let rest = [...task.notes, kept].map(paragraph => paragraph.trim()).filter(Boolean).join('\n\n');
  while (rest !== '') {
    const most = head(rest, LIMITS.notes);
    const gap = Math.max(most.lastIndexOf(' '), most.lastIndexOf('\n')) + 1;
    const length = most.length < rest.length && gap > most.length / 2 ? gap : most.length;
    parts.push(rest.slice(0, length));
    rest = rest.slice(length);
  }
  if (parts.length > 1)
    task.remarks.push({ notice: 'long_notes' });
  return parts;
}
