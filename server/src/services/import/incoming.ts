import type { Change, EditOf } from '@pora/core/model/changes';
import type { ImportReport } from '@pora/core/model/import-report';
import type { NoticeCode } from './wording';

/** One with a `taskId` is reported only if that task is new to the account. */
export type Notice = { code: NoticeCode; example?: string; taskId?: string };

export type Records = { [E in 'category' | 'task' | 'tag' | 'taskTag' | 'habit' | 'habitCheck']: EditOf<E>[] };

/** All that a file holds, whatever its format, as the edits that would make it in an empty account. */
export type Incoming = {
  source: ImportReport['source'];
  /** Parents come before their subtasks. The ids of tags and of their links hold only within the file. */
  records: Records;
  /** For the records that every account has: the user, the settings and the Inbox. Stamped as they were when exported. */
  preferences: Change[];
  notices: Notice[];
  /** Notes that were too long to keep in `records`. */
  longNotesOf?: (taskId: string) => Promise<string | undefined>;
};
