import type { Day, Entity, RecordOf, Settings, SyncRecord, User } from './records';
import { wallClock } from '../time/zone';
import { ENTITIES } from './records';

/**
 * One user's records, deleted ones included. A table is replaced whenever one of its records is,
 * so whatever is computed from a table stays good for as long as that table is the same object.
 */
export type Planner = { readonly [E in Entity]: ReadonlyMap<string, RecordOf<E>> };

export const EMPTY_PLANNER = Object.fromEntries(ENTITIES.map(entity => [entity, new Map()])) as unknown as Planner;

export function withRecords(
  planner: Planner,
  records: Iterable<SyncRecord>,
  dropped: Iterable<{ entity: Entity; id: string }> = [],
): Planner {
  const copies: Partial<Record<Entity, Map<string, SyncRecord>>> = {};
  const copyOf = (entity: Entity): Map<string, SyncRecord> => copies[entity] ??= new Map<string, SyncRecord>(planner[entity]);
  for (const record of records)
    copyOf(record.entity).set(record.id, record);
  for (const { entity, id } of dropped)
    copyOf(entity).delete(id);
  return Object.keys(copies).length === 0 ? planner : { ...planner, ...copies } as Planner;
}

function only<Value>(table: ReadonlyMap<string, Value>): Value {
  const [value] = table.values();
  if (value === undefined)
    throw new Error('The planner has not been loaded');
  return value;
}

export const userOf = (planner: Pick<Planner, 'user'>): User => only(planner.user);
export const settingsOf = (planner: Pick<Planner, 'settings'>): Settings => only(planner.settings);

export function todayOf(planner: Pick<Planner, 'user'>, now: Date): Day {
  return wallClock(now, userOf(planner).timeZone).day;
}

/** A value computed from the named tables, and computed again only when one of them has changed. */
export function derive<E extends Entity, Value>(
  entities: readonly [E, ...E[]],
  compute: (planner: Pick<Planner, E>) => Value,
): (planner: Pick<Planner, E>) => Value {
  const cache = new WeakMap<object, { tables: unknown[]; value: Value }>();
  return (planner) => {
    const anchor = planner[entities[0]];
    const known = cache.get(anchor);
    if (known && entities.every((entity, index) => planner[entity] === known.tables[index]))
      return known.value;
    const value = compute(planner);
    cache.set(anchor, { tables: entities.map(entity => planner[entity]), value });
    return value;
  };
}
