import type { Entity, Instant, RecordOf } from './records';
import { inboxId } from './ids';

/** Sort indexes grow by this much a millisecond, which leaves room between any two new records. */
export const SORT_STEP = 1024;

export const DEFAULT_SETTINGS = {
  morningDigest: '08:00',
  eveningDigest: '20:00',
  quietStart: '22:00',
  quietEnd: '07:00',
  theme: 'system',
  dateOrder: null,
  chatCapture: false,
} as const;

/** A task with nothing filled in, as a new one starts and an erased one ends. */
export const BLANK_TASK = {
  notes: '',
  status: 'todo',
  priority: 0,
  dueDate: null,
  dueTime: null,
  allDay: false,
  repeatRule: null,
  ignoreQuietHours: false,
  nagMinutes: null,
  reminderFailedAt: null,
  completedAt: null,
} as const;

/** Only signing in makes a user and their settings. */
type Creatable = Exclude<Entity, 'user' | 'settings'>;
type Origin = { userId: string; at: Instant };

/** Taken from the clock, so that records added on different devices fall in the order they were made. */
export function sortIndexAt(at: Instant): number {
  return Date.parse(at) * SORT_STEP;
}

/** What a new record holds in the fields that its first change leaves out. */
export const DEFAULTS: { [E in Creatable]: (origin: Origin, given: { categoryId?: string }) => Partial<RecordOf<E>> } = {
  category: ({ at }) => ({ kind: 'tasks', color: 'violet', icon: null, view: 'list', sortIndex: sortIndexAt(at), isInbox: false }),
  task: ({ userId, at }, given) => ({
    categoryId: given.categoryId ?? inboxId(userId),
    parentId: null,
    ...BLANK_TASK,
    reminderOffsets: [0],
    sortIndex: sortIndexAt(at),
    removal: null,
    pristine: false,
  }),
  tag: () => ({}),
  taskTag: () => ({}),
  habit: () => ({ weekdays: 0b111_1111, reminderTime: null, archived: false }),
  habitCheck: () => ({}),
};

/** The fields without a default: a change that makes a record has to carry them. */
export const REQUIRED: { [E in Creatable]: (keyof RecordOf<E> & string)[] } = {
  category: ['name'],
  task: ['title'],
  tag: ['name'],
  taskTag: ['taskId', 'tagId'],
  habit: ['name'],
  habitCheck: ['habitId', 'date'],
};
