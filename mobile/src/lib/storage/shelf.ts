import type { Shelf } from '@pora/core/sync/device-storage';
import { createMMKV } from 'react-native-mmkv';

export function openShelf<Item extends { key: string }>(id: string): Shelf<Item> & { clear: () => void } {
  const mmkv = createMMKV({ id });
  return {
    keys: () => mmkv.getAllKeys(),
    get(key) {
      const json = mmkv.getString(key);
      return json === undefined ? undefined : JSON.parse(json) as Item;
    },
    put: item => mmkv.set(item.key, JSON.stringify(item)),
    remove: key => mmkv.remove(key),
    clear: () => mmkv.clearAll(),
  };
}
