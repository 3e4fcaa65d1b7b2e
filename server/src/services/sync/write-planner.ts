import type { Change, Edit } from '@pora/core/model/changes';
import type { Planner } from '@pora/core/model/planner';
import type { ChangeRefused } from '@pora/core/sync/protocol';
import type { Transaction } from '../../db/database';
import type { Deps } from '../deps';
import type { Wanted } from './load-records';
import { stampEdits } from '@pora/core/sync/stamp-clock';
import { eq, sql } from 'drizzle-orm';
import { inTransaction, prepared } from '../../db/database';
import { users } from '../../db/schema/planner';
import { signedOut } from '../auth/sessions';
import { updateSchedule } from '../reminders/update-schedule';
import { applyChanges } from './apply-changes';
import { finishErasing, settleRepeats } from './follow-ups';
import { loadRecords, referredToBy, wantedFor } from './load-records';
import { saveRecords } from './save-records';
import { WorkingSet } from './working-set';

export type Writer = {
  tx: Transaction;
  now: Date;
  set: WorkingSet;
  /** Reads more records into `set`, and returns all that it holds. */
  load: (wanted?: Partial<Wanted>) => Promise<Planner>;
  /** Applies a device's changes, and returns those that were refused. */
  apply: (changes: readonly Change[]) => Promise<Map<Change, ChangeRefused>>;
  /** The same for changes that make records which the account is known not to have, and so with far less to read. */
  add: Writer['apply'];
  /** Stamps and applies edits made on the server. Throws the first `ChangeRefused`, which undoes the whole write. */
  commit: (edits: readonly Edit[]) => Promise<void>;
};

/** Saves what `work` changed, and then lets go of those records. */
export type WriteStep = <Result>(work: (writer: Writer) => Promise<Result>) => Promise<Result>;

const lockAccount = prepared(db => db
  .select({ cursor: users.cursor, taskCount: users.taskCount })
  .from(users)
  .where(eq(users.id, sql.placeholder('userId')))
  .for('no key update')
  .prepare('lock_account'));

function openWriter(tx: Transaction, set: WorkingSet, now: Date): Writer {
  const read = async (wanted: Partial<Wanted>): Promise<void> => set.include(await loadRecords(tx, set.userId, wanted));

  async function applyRead(changes: readonly Change[]): Promise<Map<Change, ChangeRefused>> {
    const earlierSteps = set.steps.length;
    const refused = applyChanges(set, changes, now);
    const followUps = [
      ...await settleRepeats({ set, read, now }, changes),
      ...await finishErasing({ set, read, now }, set.steps.slice(earlierSteps)),
    ];
    if (followUps.length > 0)
      await applyEdits(followUps);
    return refused;
  }

  async function applyEdits(edits: readonly Edit[]): Promise<Map<Change, ChangeRefused>> {
    await read(wantedFor(edits));
    return applyRead(stampEdits(edits, set.planner(), now.getTime()));
  }

  return {
    tx,
    now,
    set,
    async load(wanted = {}) {
      await read(wanted);
      return set.planner();
    },
    async apply(changes) {
      await read(wantedFor(changes));
      return applyRead(changes);
    },
    async add(changes) {
      await read(referredToBy(changes));
      return applyChanges(set, changes, now);
    },
    async commit(edits) {
      const [refusal] = (await applyEdits(edits)).values();
      if (refusal)
        throw refusal;
    },
  };
}

/**
 * The one way a user's records change: sync, the bot and imports all come through here. The steps share one
 * transaction under the user's row lock. Each numbers what it changed and brings the reminders up to date.
 */
export async function writeInSteps<Result>(deps: Deps, userId: string, takeSteps: (step: WriteStep) => Promise<Result>): Promise<Result> {
  let wrote = false;
  const outcome = await inTransaction(deps.db, tx => takeSteps(async (work) => {
    const [locked] = await lockAccount(tx).execute({ userId });
    if (!locked)
      throw signedOut();
    const set = new WorkingSet(userId, locked.taskCount);
    const writer = openWriter(tx, set, deps.clock());
    const result = await work(writer);

    const changed = set.changedEntries().map((entry, index) => ({ ...entry, record: { ...entry.record, version: locked.cursor + index + 1 } }));
    if (changed.length > 0) {
      await saveRecords(tx, { userId, cursor: locked.cursor + changed.length, taskCount: set.taskCount }, changed);
      await updateSchedule(writer);
      wrote = true;
    }
    return result;
  }));
  if (wrote)
    void deps.signals.announce(deps.db, userId);
  return outcome;
}

/** A write of one step. */
export function writePlanner<Result>(deps: Deps, userId: string, work: (writer: Writer) => Promise<Result>): Promise<Result> {
  return writeInSteps(deps, userId, step => step(work));
}
