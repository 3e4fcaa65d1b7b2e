import type { DeviceStorage, OutboxEntry, RefusedChange } from '@pora/core/sync/device-storage';
import { recordStorage } from './records';
import { openShelf } from './shelf';
import { values } from './values';

/** The shape of everything that the app stores. A release that changes it raises this and migrates here. */
const FORMAT_VERSION = 1;

const outbox = openShelf<OutboxEntry>('pora-outbox');
const refused = openShelf<RefusedChange>('pora-refused');

export function dropUnsentChanges(): void {
  outbox.clear();
  refused.clear();
}

/** Changes left by another user are dropped; this user's own are kept, to be sent now. */
export function openDeviceStorage(userId: string): DeviceStorage {
  if ((values.get('formatVersion') ?? 0) > FORMAT_VERSION)
    throw new Error('This device\'s copy was written by a newer version of Pora');
  values.set('formatVersion', FORMAT_VERSION);
  if (values.get('outboxOwner') !== userId) {
    dropUnsentChanges();
    if (!values.set('outboxOwner', userId))
      throw new Error('This device has no room left');
  }
  return {
    records: recordStorage,
    outbox,
    refused,
    clockOffset: { get: () => values.get('clockOffset') ?? 0, set: ms => values.set('clockOffset', ms) },
  };
}
