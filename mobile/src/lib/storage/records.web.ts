import type { SyncRecord } from '@pora/core/model/records';
import type { RecordStorage } from '@pora/core/sync/device-storage';
import type { IDBPDatabase } from 'idb';
import { keyOf } from '@pora/core/model/changes';
// In a browser MMKV is localStorage, whose five million characters are too few for years of records.
import { ENTITIES } from '@pora/core/model/records';
import { unstoredPart } from '@pora/core/sync/device-storage';
import { openDB, unwrap } from 'idb';

type Schema = {
  /** Kept as JSON text, which loads faster than cloned objects do. */
  records: { key: string; value: string };
  position: { key: 'cursor'; value: number };
};

const STORES = ['records', 'position'] as const;
let connection: Promise<IDBPDatabase<Schema>> | undefined;

function connect(): Promise<IDBPDatabase<Schema>> {
  return connection ??= openDB<Schema>('pora', 1, {
    upgrade: db => STORES.forEach(name => db.createObjectStore(name)),
    terminated: () => connection = undefined,
  });
}

/** Every key, in parts by the first digit of the id, so that one part is parsed while the browser reads the next. */
function keyRanges(): IDBKeyRange[] {
  const edges = ['', '4', '8', 'c'];
  return ENTITIES.flatMap(entity => edges.map((edge, index) => IDBKeyRange.bound(`${entity}:${edge}`, `${entity}:${edges[index + 1] ?? '~'}`, false, true)));
}

export const recordStorage: RecordStorage = {
  async load() {
    const tx = (await connect()).transaction(STORES);
    const read = async (range: IDBKeyRange): Promise<SyncRecord[]> =>
      (await tx.objectStore('records').getAll(range)).map(text => JSON.parse(text) as SyncRecord);
    const [cursor = 0, ...parts] = await Promise.all([tx.objectStore('position').get('cursor'), ...keyRanges().map(read)]);
    return { cursor, records: parts.flat() };
  },
  async save(page) {
    const tx = (await connect()).transaction(STORES, 'readwrite');
    // Unwrapped, since a promise for each record would cost more than writing it. `tx.done` reports any failure.
    const recordStore = unwrap(tx.objectStore('records'));
    const position = tx.objectStore('position');
    const write = async (): Promise<void> => {
      const { records, cursor } = unstoredPart(page, await position.get('cursor') ?? 0);
      records.forEach(record => recordStore.put(JSON.stringify(record), keyOf(record)));
      await position.put(cursor, 'cursor');
    };
    await Promise.all([write(), tx.done]);
  },
  async clear() {
    const tx = (await connect()).transaction(STORES, 'readwrite');
    await Promise.all([...STORES.map(name => tx.objectStore(name).clear()), tx.done]);
  },
};
