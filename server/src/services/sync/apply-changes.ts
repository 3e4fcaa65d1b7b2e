import type { Change } from '@pora/core/model/changes';
import type { StoredRecord, WorkingSet } from './working-set';
import { LIMITS } from '@pora/core/model/limits';
import { mergeChange, overrule } from '@pora/core/sync/merge';
import { ChangeRefused } from '@pora/core/sync/protocol';
import { digestOf } from '../../lib/secrets';
import { cascadeFrom, inPlace, touchOwner } from './cascade';
import { checkRecord, identityOf } from './check-record';

const markOf = (change: Change): string => digestOf(JSON.stringify(change)).slice(0, 10);

/** A stamp from the future becomes now, or just after the record's own if that is later, which keeps the order. */
function withClampedStamp(change: Change, current: StoredRecord | undefined, now: Date): Change {
  const latest = Math.max(now.getTime(), current ? Date.parse(current.record.updatedAt) + 1 : 0);
  return Date.parse(change.updatedAt) > latest ? { ...change, updatedAt: new Date(latest).toISOString() } : change;
}

function applyChange(set: WorkingSet, claimed: Change, { now, identities }: { now: Date; identities: Set<string | null> }): void {
  const current = set.entry(claimed);
  // Sent again, a clamped change would get a later stamp and undo whatever was written in between.
  if (current?.clamped?.includes(markOf(claimed)))
    return;
  const change = withClampedStamp(claimed, current, now);
  const merged = mergeChange(current, change, set.userId);
  if (merged === current && change === claimed)
    return;

  checkRecord(set, merged.record);
  const identity = current ? null : identityOf(merged.record);
  if (identity !== null && identities.has(identity))
    throw new ChangeRefused('duplicate', `id: That ${change.entity} exists under another id`);
  identities.add(identity);

  const record = merged.record.entity === 'task' ? inPlace(set, merged.record) : merged.record;
  const clamped = change === claimed ? current?.clamped : [...current?.clamped ?? [], markOf(claimed)].slice(-LIMITS.changesPerPush);
  set.put({ ...overrule(merged, record), clamped }, change.updatedAt);
  cascadeFrom(set, record, change.updatedAt);
  if (!change.inherited)
    touchOwner(set, record, change.updatedAt);
}

/** Applies the changes in order, and returns those that were refused with the reason for each. */
export function applyChanges(set: WorkingSet, changes: readonly Change[], now: Date): Map<Change, ChangeRefused> {
  const identities = new Set(set.records().map(identityOf));
  const refused = new Map<Change, ChangeRefused>();
  for (const change of changes) {
    try {
      applyChange(set, change, { now, identities });
    }
    catch (error) {
      if (!(error instanceof ChangeRefused))
        throw error;
      refused.set(change, error);
    }
  }
  return refused;
}
