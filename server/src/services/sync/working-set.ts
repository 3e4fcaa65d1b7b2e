import type { Planner } from '@pora/core/model/planner';
import type { Entity, Instant, RecordOf, SyncRecord } from '@pora/core/model/records';
import type { MergeState } from '../../db/schema/planner';
import { keyOf } from '@pora/core/model/changes';
import { EMPTY_PLANNER, withRecords } from '@pora/core/model/planner';
import { overrule } from '@pora/core/sync/merge';

export type StoredRecord = MergeState & { record: SyncRecord };

/** One record going from one state to the next, at the time the user made that change. */
export type Step<R extends SyncRecord = SyncRecord> = { before: R | undefined; after: R; at: Instant };

/** The records that one write has read or changed, held in memory until it saves them all at once. */
export class WorkingSet {
  /** Every change so far, in order. */
  readonly steps: Step[] = [];
  /** Tasks that have not been erased, across the whole account. */
  taskCount: number;
  private readonly entries = new Map<string, StoredRecord>();
  private readonly changed = new Map<string, StoredRecord>();
  /** Ids of the tasks that are, or during this write were, under a parent or in a list. */
  private readonly members = new Map<string, Set<string>>();

  constructor(readonly userId: string, taskCount: number) {
    this.taskCount = taskCount;
  }

  /** Adds what was read from the database, keeping any record that is already here. */
  include(loaded: StoredRecord[]): void {
    loaded.filter(entry => !this.entries.has(keyOf(entry.record))).forEach(entry => this.hold(entry));
  }

  entry(target: { entity: Entity; id: string }): StoredRecord | undefined {
    return this.entries.get(keyOf(target));
  }

  get<E extends Entity>(entity: E, id: string): RecordOf<E> | undefined {
    return this.entry({ entity, id })?.record as RecordOf<E> | undefined;
  }

  tasksWhere(field: 'parentId' | 'categoryId', id: string): RecordOf<'task'>[] {
    return [...this.members.get(id) ?? []].flatMap(taskId => this.get('task', taskId) ?? []).filter(task => task[field] === id);
  }

  /** Just the records read so far, in the shape that the commands in `core` take. */
  planner(): Planner {
    return withRecords(EMPTY_PLANNER, this.records());
  }

  records(): SyncRecord[] {
    return [...this.entries.values()].map(entry => entry.record);
  }

  put(entry: StoredRecord, at: Instant): void {
    const before = this.entry(entry.record)?.record;
    this.steps.push({ before, after: entry.record, at });
    this.taskCount += Number(countsAsTask(entry.record)) - Number(countsAsTask(before));
    this.changed.set(keyOf(entry.record), entry);
    this.hold(entry);
  }

  /** Writes what the server decides by itself, which wins no conflict with a user's later edit. */
  overwrite(record: SyncRecord, at: Instant): void {
    const current = this.entry(record) ?? { record, stamps: {} };
    this.put({ ...current, ...overrule(current, record) }, at);
  }

  hasChanged(target: { entity: Entity; id: string }): boolean {
    return this.changed.has(keyOf(target));
  }

  changedEntries(): StoredRecord[] {
    return [...this.changed.values()];
  }

  private hold(entry: StoredRecord): void {
    const { record } = entry;
    this.entries.set(keyOf(record), entry);
    if (record.entity !== 'task')
      return;
    for (const owner of [record.categoryId, record.parentId]) {
      if (owner !== null)
        this.members.set(owner, (this.members.get(owner) ?? new Set<string>()).add(record.id));
    }
  }
}

function countsAsTask(record: SyncRecord | undefined): boolean {
  return record?.entity === 'task' && record.removal !== 'erased';
}
