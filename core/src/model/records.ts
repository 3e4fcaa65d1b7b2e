/** A calendar day in the user's zone: `2027-03-11`. */
export type Day = string;
/** A wall-clock time in the user's zone: `09:00`. */
export type Time = string;
/** ISO 8601 in UTC with milliseconds, so that instants compare as strings. */
export type Instant = string;

export const LANGUAGES = ['en', 'uk', 'ru'] as const;
export const THEMES = ['system', 'dark', 'light'] as const;
export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export const CATEGORY_KINDS = ['tasks', 'checklist', 'ideas'] as const;
export const CATEGORY_VIEWS = ['list', 'board'] as const;
export const STATUSES = ['todo', 'doing', 'done'] as const;
/** 1 is highest, 3 lowest, 0 none. */
export const PRIORITIES = [1, 2, 3, 0] as const;
export const NAG_INTERVALS = [15, 30, 60] as const;
/** Why a task is deleted: trashed, taken back by an undo, gone with its parent, or erased for good. */
export const REMOVALS = ['trash', 'undo', 'parent', 'erased'] as const;

export type Language = typeof LANGUAGES[number];
export type Theme = typeof THEMES[number];
export type DateOrder = typeof DATE_ORDERS[number];
export type CategoryKind = typeof CATEGORY_KINDS[number];
export type CategoryView = typeof CATEGORY_VIEWS[number];
export type Status = typeof STATUSES[number];
export type Priority = typeof PRIORITIES[number];
export type NagInterval = typeof NAG_INTERVALS[number];
export type Removal = typeof REMOVALS[number];

type Synced<Name extends string> = {
  entity: Name;
  id: string;
  /** The user's cursor when the server last wrote the record; 0 until it has. */
  version: number;
  createdAt: Instant;
  updatedAt: Instant;
  deletedAt: Instant | null;
};

export type User = Synced<'user'> & {
  telegramId: number;
  displayName: string;
  language: Language;
  timeZone: string;
  aiEnabled: boolean;
};

export type Settings = Synced<'settings'> & {
  morningDigest: Time | null;
  eveningDigest: Time | null;
  quietStart: Time;
  quietEnd: Time;
  theme: Theme;
  dateOrder: DateOrder | null;
  /** Messages sent to the bot become tasks. */
  chatCapture: boolean;
};

export type Category = Synced<'category'> & {
  name: string;
  kind: CategoryKind;
  color: string;
  icon: string | null;
  view: CategoryView;
  sortIndex: number;
  isInbox: boolean;
};

export type Task = Synced<'task'> & {
  categoryId: string;
  parentId: string | null;
  title: string;
  notes: string;
  status: Status;
  priority: Priority;
  dueDate: Day | null;
  dueTime: Time | null;
  allDay: boolean;
  repeatRule: string | null;
  /** Minutes before the deadline. They count only while the task has one. */
  reminderOffsets: number[];
  ignoreQuietHours: boolean;
  /** "Remind me until it's done", every so many minutes. */
  nagMinutes: NagInterval | null;
  /** Set by the server when it gives up on a reminder, and cleared when another is armed or sent. */
  reminderFailedAt: Instant | null;
  sortIndex: number;
  completedAt: Instant | null;
  removal: Removal | null;
  /** Made by completing a repeat and not edited since, so reopening may take it back. */
  pristine: boolean;
};

export type Tag = Synced<'tag'> & { name: string };

export type TaskTag = Synced<'taskTag'> & { taskId: string; tagId: string };

export type Habit = Synced<'habit'> & {
  name: string;
  /** Bit 0 is Monday, bit 6 Sunday. */
  weekdays: number;
  reminderTime: Time | null;
  archived: boolean;
};

export type HabitCheck = Synced<'habitCheck'> & { habitId: string; date: Day };

export type SyncRecord = User | Settings | Category | Task | Tag | TaskTag | Habit | HabitCheck;
export type Entity = SyncRecord['entity'];
export type RecordOf<E extends Entity> = Extract<SyncRecord, { entity: E }>;

/** Ordered so that a record comes after those it refers to. */
export const ENTITIES = [
  'user',
  'settings',
  'category',
  'task',
  'tag',
  'taskTag',
  'habit',
  'habitCheck',
] as const satisfies Entity[];

export function isLive(record: SyncRecord): boolean {
  return record.deletedAt === null;
}
