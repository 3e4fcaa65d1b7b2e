import type { SyncRecord } from '@pora/core/model/records';
import type { RecordStorage } from '@pora/core/sync/device-storage';
import { keyOf } from '@pora/core/model/changes';
import { unstoredPart } from '@pora/core/sync/device-storage';
import { createMMKV } from 'react-native-mmkv';

const CURSOR = 'cursor';
const mmkv = createMMKV({ id: 'pora-records' });
const storedCursor = (): number => mmkv.getNumber(CURSOR) ?? 0;

export const recordStorage: RecordStorage = {
  async load() {
    const json = mmkv.getAllKeys().filter(key => key !== CURSOR).map(key => mmkv.getString(key));
    return { cursor: storedCursor(), records: JSON.parse(`[${json.join(',')}]`) as SyncRecord[] };
  },
  async save(page) {
    const { records, cursor } = unstoredPart(page, storedCursor());
    records.forEach(record => mmkv.set(keyOf(record), JSON.stringify(record)));
    mmkv.set(CURSOR, cursor);
  },
  clear: async () => mmkv.clearAll(),
};
