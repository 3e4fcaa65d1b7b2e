import type { Features, LoginCodeReply } from '@pora/core/model/api';
import type { Language, Task, Theme } from '@pora/core/model/records';
import type { TextRange } from '@pora/core/quick-add';
import { createMMKV } from 'react-native-mmkv';

export type Session = { userId: string; token: string; issuedAt: number };

export type DraftFields = Pick<Task, 'dueDate' | 'dueTime' | 'priority' | 'categoryId' | 'ignoreQuietHours'> & { tags: string[] };
/** Quick Add's unsaved line, the parts of it that are to be left as words, and what was picked by hand. */
export type StoredDraft = { text: string; literal: TextRange[]; picked: Partial<DraftFields> };

type Values = {
  formatVersion: number;
  /** A sign-in that is waiting to be confirmed. */
  login: LoginCodeReply;
  session: Session;
  /** Whose changes the outbox holds. It outlives the session, so that they are sent when that user returns. */
  outboxOwner: string;
  clockOffset: number;
  language: Language;
  theme: Theme;
  features: Features;
  draft: StoredDraft;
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
  set<Key extends keyof Values>(key: Key, value: Values[Key] | undefined): boolean {
    try {
      if (value === undefined)
        mmkv.remove(key);
      else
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
