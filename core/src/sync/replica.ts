import type { Change } from '../model/changes';
import type { Planner } from '../model/planner';
import type { Entity, SyncRecord } from '../model/records';
import type { Stamped, Stamps } from './merge';
import { keyOf } from '../model/changes';
import { groupBy } from '../model/group-by';
import { EMPTY_PLANNER, withRecords } from '../model/planner';
import { ENTITIES } from '../model/records';
import { mergeChange } from './merge';
import { ChangeRefused } from './protocol';

type Target = { entity: Entity; id: string };

const stamped = (record: SyncRecord | undefined, stamps: Stamps = {}): Stamped | undefined => record && { record, stamps };

/** What a device shows: the records as the server last sent them, with unsent changes laid on top. */
export class Replica {
  planner: Planner = EMPTY_PLANNER;
  private readonly confirmed = Object.fromEntries(ENTITIES.map(entity => [entity, new Map()])) as Record<Entity, Map<string, SyncRecord>>;
  /** Of the unsent changes to each record that has any. */
  private readonly stamps = new Map<string, Stamps>();

  constructor(private readonly userId: string) {}

  /** Lays new changes over what is shown. */
  overlay(changes: Change[]): void {
    this.show(changes, changes, target => stamped(this.planner[target.entity].get(target.id), this.stamps.get(keyOf(target))));
  }

  /** Takes the server's records, and works out again those and `alsoAffected` under the changes still unsent. */
  rebase(records: SyncRecord[], alsoAffected: Target[], unsent: Change[]): void {
    const newer = records.filter(({ entity, id, version }) => version > (this.confirmed[entity].get(id)?.version ?? 0));
    newer.forEach(record => this.confirmed[record.entity].set(record.id, record));
    this.planner = withRecords(this.planner, newer);
    const changed = new Set(unsent.map(change => change.id));
    this.show([...newer.filter(record => changed.has(record.id)), ...alsoAffected], unsent, ({ entity, id }) => stamped(this.confirmed[entity].get(id)));
  }

  confirmedAfter(cursor: number): SyncRecord[] {
    return ENTITIES.flatMap(entity => [...this.confirmed[entity].values()]).filter(record => record.version > cursor);
  }

  private show(targets: Target[], changes: Change[], baseOf: (target: Target) => Stamped | undefined): void {
    const changesByKey = groupBy(changes, keyOf);
    const shown: SyncRecord[] = [];
    const dropped: Target[] = [];
    for (const [key, target] of new Map(targets.map(each => [keyOf(each), each]))) {
      const unsent = changesByKey.get(key) ?? [];
      const merged = unsent.reduce(this.apply, baseOf(target));
      if (merged && unsent.length > 0)
        this.stamps.set(key, merged.stamps);
      else
        this.stamps.delete(key);
      if (merged)
        shown.push(merged.record);
      else
        dropped.push(target);
    }
    this.planner = withRecords(this.planner, shown, dropped);
  }

  private readonly apply = (current: Stamped | undefined, change: Change): Stamped | undefined => {
    // Only the server knows which fields of a touched task were edited, so here reviving it overwrites none.
    const keepsFields = change.create && current?.record.entity === 'task' && !current.record.pristine;
    try {
      return mergeChange(current, keepsFields ? { ...change, fields: {} } : change, this.userId);
    }
    catch (error) {
      // The server has the last word, and tells the user if it refuses the change too.
      if (error instanceof ChangeRefused)
        return current;
      throw error;
    }
  };
}
