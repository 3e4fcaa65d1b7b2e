import type { Edit } from '../model/changes';
import type { Planner } from '../model/planner';
import type { DeviceStorage, Page, RefusedChange } from './device-storage';
import type { SyncReply, SyncRequest } from './protocol';
import { EMPTY_PLANNER } from '../model/planner';
import { itemsOn } from './device-storage';
import { Outbox } from './outbox';
import { describeRefusals } from './refusals';
import { Replica } from './replica';
import { StampClock } from './stamp-clock';

export type SyncState = {
  planner: Planner;
  /** Changes in the outbox. */
  unsent: number;
  syncing: boolean;
  /** The last call to the server failed. */
  unreachable: boolean;
  /** The device had no room for a write. */
  storageFull: boolean;
  refused: RefusedChange[];
};

export const INITIAL_SYNC_STATE: SyncState = {
  planner: EMPTY_PLANNER,
  unsent: 0,
  syncing: false,
  unreachable: false,
  storageFull: false,
  refused: [],
};

export type EngineParts = {
  userId: string;
  storage: DeviceStorage;
  send: (request: SyncRequest) => Promise<SyncReply>;
  /** The device's own clock, in milliseconds. */
  deviceTime: () => number;
  newId: () => string;
  onState?: (state: SyncState) => void;
};

/** One device's side of sync. It has no timers: its owner decides when to call `sync`. */
export class SyncEngine {
  state: SyncState = INITIAL_SYNC_STATE;
  readonly clock: StampClock;
  private readonly outbox: Outbox;
  private readonly replica: Replica;
  private cursor = 0;
  /** Where the stored copy stopped, while it lacks records that there was no room for. */
  private unsavedFrom: number | null = null;
  private running: Promise<void> | null = null;
  private askedAgain = false;
  private closed = false;

  constructor(private readonly parts: EngineParts) {
    this.clock = new StampClock(parts.deviceTime, parts.storage.clockOffset.get());
    this.outbox = new Outbox(parts.storage.outbox, parts.newId);
    this.replica = new Replica(parts.userId);
  }

  /** Reads the device's copy. Call it once, before anything else. */
  async load(): Promise<void> {
    const { cursor, records } = await this.parts.storage.records.load();
    this.cursor = cursor;
    this.replica.rebase(records, this.outbox.adoptStored(), this.outbox.changes());
    this.publish({ refused: itemsOn(this.parts.storage.refused) });
  }

  /** Stores the edits in the outbox, then shows them. Returns false, and shows nothing, if they could not be stored. */
  commit(edits: readonly Edit[]): boolean {
    const changes = this.clock.stamp(edits, this.replica.planner);
    if (!this.shelve(() => this.outbox.add(changes))) {
      this.publish({ storageFull: true });
      return false;
    }
    this.replica.overlay(changes);
    this.publish({ storageFull: this.unsavedFrom !== null });
    return true;
  }

  /** Shows what another tab has put in the outbox. */
  adoptStoredChanges(): void {
    const found = this.outbox.adoptStored();
    if (found.length > 0) {
      this.replica.rebase([], found, this.outbox.changes());
      this.publish({});
    }
  }

  /** Resolves once everything committed so far is sent and everything the server holds is here. */
  sync(): Promise<void> {
    this.askedAgain = true;
    return this.running ??= this.exchangeUntilLevel();
  }

  /** How far this device has read the server's records. */
  get position(): number {
    return this.cursor;
  }

  dismissRefused(key: string): void {
    this.parts.storage.refused.remove(key);
    this.publish({ refused: this.state.refused.filter(each => each.key !== key) });
  }

  /** From now on a reply that is still on its way touches neither the storage nor the state. */
  close(): void {
    this.closed = true;
  }

  private async exchangeUntilLevel(): Promise<void> {
    this.publish({ syncing: true });
    let unreachable = true;
    try {
      let more: boolean;
      do {
        this.askedAgain = false;
        more = await this.exchange();
      } while (!this.closed && (more || this.askedAgain || this.outbox.size > 0));
      unreachable = false;
    }
    finally {
      this.running = null;
      this.publish({ syncing: false, unreachable });
    }
  }

  private async exchange(): Promise<boolean> {
    const { storage, send, deviceTime } = this.parts;
    this.adoptStoredChanges();
    const entries = this.outbox.nextPush();
    const changes = entries.flatMap(entry => entry.changes);
    const from = this.cursor;
    const sentAt = deviceTime();
    const { records, cursor, rejected, serverTime, more } = await send({ cursor: from, changes });
    if (this.closed)
      return false;

    this.clock.correct(serverTime, sentAt);
    const refused = describeRefusals(rejected, changes, this.replica.planner)
      .filter(({ key }) => !this.state.refused.some(each => each.key === key));
    this.cursor = cursor;
    this.replica.rebase(records, [], this.outbox.changes());
    this.publish(refused.length > 0 ? { refused: [...this.state.refused, ...refused] } : {});

    const storageFull = records.length > 0 || this.unsavedFrom !== null ? !await this.save({ from, cursor, records }) : this.state.storageFull;
    if (this.closed)
      return false;
    this.outbox.acknowledge(entries);
    // Only once their results are stored, so that a device switched off still has each change in one place or the other.
    if (this.unsavedFrom === null)
      this.outbox.discardSent();
    this.replica.rebase([], changes, this.outbox.changes());
    const noted = this.shelve(() => {
      refused.forEach(each => storage.refused.put(each));
      storage.clockOffset.set(this.clock.offset);
    });
    this.publish({ storageFull: storageFull || !noted });
    return more;
  }

  /** Stores the page with whatever could not be stored before it. Returns false if there is no room. */
  private async save(page: Page): Promise<boolean> {
    const from = this.unsavedFrom ?? page.from;
    const records = this.unsavedFrom === null ? page.records : this.replica.confirmedAfter(from);
    this.unsavedFrom = await this.parts.storage.records.save({ from, cursor: page.cursor, records }).then(() => null, () => from);
    return this.unsavedFrom === null;
  }

  /** Returns false if there is no room for the write, even without the changes that the server already has. */
  private shelve(write: () => void): boolean {
    for (let attempt = 0; attempt < 2; attempt++) {
      try {
        write();
        return true;
      }
      catch {
        this.outbox.discardSent();
      }
    }
    return false;
  }

  private publish(update: Partial<SyncState>): void {
    if (this.closed)
      return;
    this.state = { ...this.state, ...update, planner: this.replica.planner, unsent: this.outbox.size };
    this.parts.onState?.(this.state);
  }
}
