import type { Task } from '../model/records';

export type Sortable = { id: string; sortIndex: number };

/** For ids, days, times and instants, whose text order is their order. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** The order the user arranged. */
export function bySortIndex(a: Sortable, b: Sortable): number {
  return a.sortIndex - b.sortIndex || compareText(a.id, b.id);
}

const LAST = '~';

/** Earliest deadline first, timed before all-day and undated last; then by priority. */
export function byUrgency(a: Task, b: Task): number {
  return compareText(a.dueDate ?? LAST, b.dueDate ?? LAST)
    || compareText(a.dueTime ?? LAST, b.dueTime ?? LAST)
    || (a.priority || 4) - (b.priority || 4)
    || bySortIndex(a, b);
}

export function byLatestCompletion(a: Task, b: Task): number {
  return compareText(b.completedAt ?? '', a.completedAt ?? '') || bySortIndex(a, b);
}
