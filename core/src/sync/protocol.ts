import type { Change } from '../model/changes';
import type { Instant, SyncRecord } from '../model/records';

export type RejectionCode
  = | 'invalid'
    | 'unknown_record'
    | 'unknown_reference'
    | 'duplicate'
    | 'inbox_protected'
    | 'subtask_depth'
    | 'repeat_needs_date'
    | 'too_many_tasks';

/** Thrown for a change that cannot be applied. It rejects that change alone. */
export class ChangeRefused extends Error {
  constructor(readonly code: RejectionCode, message: string) {
    super(message);
  }
}

export type Rejection = {
  /** The change's place in the request. */
  index: number;
  entity: string | null;
  id: string | null;
  code: RejectionCode;
  message: string;
};

export type SyncRequest = { cursor: number; changes: Change[] };

export type SyncReply = {
  cursor: number;
  more: boolean;
  serverTime: Instant;
  /** The next page after the request's cursor, and every record that the request's changes named. */
  records: SyncRecord[];
  rejected: Rejection[];
};
