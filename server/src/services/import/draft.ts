// What the readers of other planners' files hand on, before it is fitted to Pora's limits and given ids.
import type { FieldsOf } from '@pora/core/model/changes';
import type { CategoryKind, DateOrder, Language } from '@pora/core/model/records';
import type { Labels, NoticeCode } from './wording';
import { LIMITS } from '@pora/core/model/limits';

/** The user who imports, and when. */
export type Reader = { userId: string; now: Date; timeZone: string; language: Language; dateOrder: DateOrder | null; labels: Labels };

export type DraftList = { name: string; kind: CategoryKind };

/** Something adjusted or not understood. `kept` becomes a line of the task's notes. */
type Remark = { notice: NoticeCode; kept?: [label: keyof Labels, text: string] };

export type DraftTask = {
  list: DraftList;
  /** At any depth. */
  parent: DraftTask | null;
  title: string;
  /** What tells this task from others of the same title and place. It never depends on the day of the import. */
  identity: string;
  /** Paragraphs. */
  notes: string[];
  tags: string[];
  fields: FieldsOf<'task'>;
  remarks: Remark[];
};

/** Tasks are in the order in which their lists show them. */
export type Draft = { source: 'todoist' | 'ticktick'; lists: DraftList[]; tasks: DraftTask[] };

export function draftTask(list: DraftList, title: string, rest: Partial<DraftTask> = {}): DraftTask {
  return { list, title, parent: null, identity: '', notes: [], tags: [], fields: {}, remarks: [], ...rest };
}

/** Adds a reminder so many minutes before the deadline. One that Pora cannot hold goes to the notes, as `written`. */
export function keepReminder(task: DraftTask, offset: number, written: string): void {
  const offsets = task.fields.reminderOffsets ?? [];
  if (Number.isInteger(offset) && offset >= 0 && offset <= LIMITS.reminderOffsetMinutes && offsets.length < LIMITS.remindersPerTask)
    task.fields.reminderOffsets = [...offsets, offset];
  else
    task.remarks.push({ notice: 'reminder_unread', kept: ['reminder', written] });
}
