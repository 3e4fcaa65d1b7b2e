import type { Features } from '@pora/core/model/api';
import type { Language, Theme } from '@pora/core/model/records';
import type { TextRange } from '@pora/core/quick-add';
import { createMMKV } from 'react-native-mmkv';

export type Session = { userId: string; token: string; issuedAt: number };

type Values = {
  formatVersion: number;
  session: Session;
  /** Whose changes the outbox holds. It outlives the session, so that they are sent when that user returns. */
  outboxOwner: string;
  clockOffset: number;
  language: Language;
  theme: Theme;
  features: Features;
  /** Quick Add's unsaved line, and the parts of it that are to be left as words. */
  draft: { text: string; literal: TextRange[] };
  calendarMode: 'week' | 'month';
  /** The device zone that the user chose not to switch to. */
  declinedZone: string;
};

const mmkv = createMMKV({ id: 'pora' });

export const values = {
  get<Key extends keyof Values>(key: Key): Values[Key] | undefined {
    const json = mmkv.getString(key);
    return json === undefined ? undefined : JSON.parse(json) as Values[Key];
  },

  /** Returns false if the device has no room for the value. */
  set<Key extends keyof Values>(key: Key, value: Values[Key]): boolean {
    try {
      mmkv.set(key, JSON.stringify(value));
      return true;
    }
    catch {
      return false;
    }
  },

  remove(...keys: (keyof Values)[]): void {
    keys.forEach(key => mmkv.remove(key));
  },
};
