import type { Change } from '../model/changes';
import type { SyncRecord } from '../model/records';
import { DEFAULTS, REQUIRED } from '../model/defaults';
import { isLive } from '../model/records';
import { groupOf } from './field-groups';
import { ChangeRefused } from './protocol';
import { settleTask } from './settle-task';

/** When each field group was last set, and `create` last came or was withdrawn, in milliseconds. An absent one yields to any edit. */
export type Stamps = Record<string, number>;
export type Stamped<R extends SyncRecord = SyncRecord> = { record: R; stamps: Stamps };

type Fields = Record<string, unknown>;

/** The required fields of these entities are their identity, from which their id is derived. */
const FIXED_IDENTITY: readonly string[] = ['tag', 'taskTag', 'habitCheck'];

function withoutUndefined(fields: Fields): Fields {
  return Object.values(fields).includes(undefined) ? Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) : fields;
}

function byGroup({ createdAt: _, ...fields }: Fields): Map<string, Fields> {
  const groups = new Map<string, Fields>();
  for (const [name, value] of Object.entries(withoutUndefined(fields)))
    groups.set(groupOf(name), { ...groups.get(groupOf(name)), [name]: value });
  return groups;
}

const outlastsCreate = ({ removal }: Fields): boolean => removal === 'trash' || removal === 'erased';

function touched(record: SyncRecord, { updatedAt }: Change): SyncRecord {
  return updatedAt > record.updatedAt ? { ...record, updatedAt } : record;
}

function settled(record: SyncRecord, written: Fields, change: Change): SyncRecord {
  if (record.entity === 'category' && record.isInbox && !isLive(record))
    throw new ChangeRefused('inbox_protected', 'The Inbox cannot be deleted');
  return record.entity === 'task' ? settleTask(record, written, change) : record;
}

function withFields(record: SyncRecord, fields: Fields, change: Change): SyncRecord {
  return settled({ ...touched(record, change), ...fields } as SyncRecord, fields, change);
}

function makeRecord(change: Change, userId: string): Stamped {
  const { entity, id, updatedAt } = change;
  if (entity === 'user' || entity === 'settings')
    throw new ChangeRefused('unknown_record', 'id: Must be the id of the signed-in user');
  const given: Fields = change.fields;
  const missing = REQUIRED[entity].find(name => given[name] === undefined);
  if (missing)
    throw new ChangeRefused('unknown_record', `fields.${missing}: Required, as there is no such ${entity} yet`);
  const { createdAt = updatedAt, ...fields } = withoutUndefined(given);
  const frame = { entity, id, version: 0, createdAt, updatedAt, deletedAt: null };
  const untouched = entity === 'task' && change.create && { pristine: true };
  const record = Object.assign(frame, DEFAULTS[entity]({ userId, at: updatedAt }, given), untouched, fields) as SyncRecord;
  const stamps: Stamps = {};
  const stamp = Date.parse(updatedAt);
  // What `create` writes is only a starting point: an edit wins over it whichever was made first.
  if (change.create)
    stamps[change.inherited ? 'inherited' : 'create'] = stamp;
  else
    Object.keys(fields).forEach(name => stamps[groupOf(name)] = stamp);
  return { record: settled(record, fields, change), stamps };
}

function createAgain(current: Stamped, change: Change): Stamped {
  const { record, stamps } = current;
  const stamp = Date.parse(change.updatedAt);
  if (stamp <= Math.max(stamps.create ?? 0, stamps.deletedAt ?? 0))
    return current;
  // Noted on a live record too, so that an earlier removal still on its way does not win.
  const raised = { ...stamps, create: stamp };
  if (isLive(record) || outlastsCreate(record))
    return { record: touched(record, change), stamps: raised };
  const unedited = [...byGroup(change.fields)].filter(([group]) => !(group in stamps)).map(([, fields]) => fields);
  return { record: withFields(record, Object.assign({}, ...unedited, { deletedAt: null }), change), stamps: raised };
}

function inherit(current: Stamped, change: Change): Stamped {
  const stamp = Date.parse(change.updatedAt);
  const { inherited = 0, ...byPeople } = current.stamps;
  if (stamp <= inherited || Object.keys(byPeople).length > 0)
    return current;
  const { deletedAt = null }: Fields = change.fields;
  return { record: withFields(current.record, { deletedAt }, change), stamps: { inherited: stamp } };
}

function wins({ record, stamps }: Stamped, [group, fields]: [string, Fields], stamp: number): boolean {
  if (fields.removal === 'undo')
    return record.entity === 'task' && record.pristine && stamp > (stamps.create ?? 0);
  if (FIXED_IDENTITY.includes(record.entity) && group !== 'deletedAt')
    return false;
  if (fields.deletedAt && !outlastsCreate(fields) && stamp < (stamps.create ?? 0))
    return false;
  if (stamp !== stamps[group])
    return stamp > (stamps[group] ?? 0);
  // A tie goes to the greater value, so the order in which changes arrive does not matter.
  const names = Object.keys(fields).sort();
  const valuesIn = (source: Fields): string => JSON.stringify(names.map(name => source[name]));
  return valuesIn(fields) > valuesIn(record);
}

function update(current: Stamped, change: Change): Stamped {
  const stamp = Date.parse(change.updatedAt);
  const won = [...byGroup(change.fields)].filter(group => wins(current, group, stamp));
  if (won.length === 0)
    return current;
  const record = withFields(current.record, Object.assign({}, ...won.map(([, fields]) => fields)), change);
  // Sent again, a change ties with itself, and may win over the tidied form in which it was stored.
  if (won.every(([group]) => current.stamps[group] === stamp) && JSON.stringify(record) === JSON.stringify(current.record))
    return current;
  // A withdrawal answers a `create`, and like one it outweighs nothing that a person did.
  const raised = won.map(([group, fields]) => [fields.removal === 'undo' ? 'create' : group, stamp]);
  return { record, stamps: { ...current.stamps, ...Object.fromEntries(raised) } };
}

/**
 * For what the server decides by itself. Each field that it changes gains half a millisecond: the edit
 * that it overrules loses if it is sent again, and every later edit still wins.
 */
export function overrule({ record: before, stamps }: Stamped, record: SyncRecord): Stamped {
  const moved = Object.entries(stamps).filter(([group]) => (before as Fields)[group] !== (record as Fields)[group]);
  return { record, stamps: { ...stamps, ...Object.fromEntries(moved.map(([group, stamp]) => [group, Math.floor(stamp) + 0.5])) } };
}

/**
 * Applies a change field by field, the later stamp winning each. Returns `current` itself when the change
 * does nothing, as it does the second time it is sent. Throws `ChangeRefused` for one that cannot apply.
 */
export function mergeChange(current: Stamped | undefined, change: Change, userId: string): Stamped {
  if (!current)
    return makeRecord(change, userId);
  if (current.record.entity === 'task' && current.record.removal === 'erased')
    return current;
  if (change.inherited)
    return inherit(current, change);
  return change.create ? createAgain(current, change) : update(current, change);
}
