import type { Change } from '../model/changes';
import type { SyncRecord } from '../model/records';
import type { RejectionCode } from './protocol';

/** The changes of one action, stored under one key so that they are kept or lost together. Keys sort by age. */
export type OutboxEntry = { key: string; changes: Change[] };

/** A change that the server refused, kept with the user's text until they have seen it. */
export type RefusedChange = { key: string; code: RejectionCode; text: string };

export type StoredCopy = { cursor: number; records: SyncRecord[] };

/** Everything the server wrote after `from` and up to `cursor`, and perhaps some later records. */
export type Page = StoredCopy & { from: number };

/** Small values, written at once. `put` throws if there is no room. */
export type Shelf<Item extends { key: string }> = {
  keys: () => string[];
  get: (key: string) => Item | undefined;
  put: (item: Item) => void;
  remove: (key: string) => void;
};

export type RecordStorage = {
  load: () => Promise<StoredCopy>;
  /** Writes what `unstoredPart` returns, the records no later than the cursor. Rejects if there is no room. */
  save: (page: Page) => Promise<void>;
  clear: () => Promise<void>;
};

export type DeviceStorage = {
  records: RecordStorage;
  outbox: Shelf<OutboxEntry>;
  refused: Shelf<RefusedChange>;
  /** Milliseconds to add to the device's clock to get the server's. */
  clockOffset: { get: () => number; set: (ms: number) => void };
};

export function itemsOn<Item extends { key: string }>(shelf: Shelf<Item>, keys = shelf.keys()): Item[] {
  return keys.sort().flatMap(key => shelf.get(key) ?? []);
}

/**
 * What a page adds to a store that stands at `storedCursor`. Another tab may be ahead, so nothing older
 * than that cursor is written; an earlier write may have failed, so the cursor never jumps a gap.
 */
export function unstoredPart(page: Page, storedCursor: number): StoredCopy {
  return {
    records: page.records.filter(record => record.version > storedCursor),
    cursor: page.from <= storedCursor ? Math.max(storedCursor, page.cursor) : storedCursor,
  };
}
