import type { Change, Edit } from '../model/changes';
import type { Planner } from '../model/planner';
import type { Instant } from '../model/records';
import { keyOf } from '../model/changes';

/** Stamps each edit at `time`, or just after the record it edits if that is later. */
export function stampEdits(edits: readonly Edit[], planner: Planner, time: number): Change[] {
  const latest = new Map<string, number>();
  return edits.map((edit) => {
    const key = keyOf(edit);
    const edited = planner[edit.entity].get(edit.id);
    const previous = latest.get(key) ?? (edited ? Date.parse(edited.updatedAt) : 0);
    const stamp = Math.max(time, previous + 1);
    latest.set(key, stamp);
    return { ...edit, updatedAt: new Date(stamp).toISOString() };
  });
}

/** The device's clock, corrected by the server's. */
export class StampClock {
  constructor(private readonly deviceTime: () => number, public offset: number) {}

  now(): Date {
    return new Date(this.deviceTime() + this.offset);
  }

  stamp(edits: readonly Edit[], planner: Planner): Change[] {
    return stampEdits(edits, planner, this.now().getTime());
  }

  /**
   * The server read its clock at some moment between `sentAt` and now. The offset moves only as far as it
   * must to agree with that, so a reply that was slow, or waited for the app to wake, does not spoil it.
   */
  correct(serverTime: Instant, sentAt: number): void {
    const server = Date.parse(serverTime);
    this.offset = Math.min(Math.max(this.offset, server - this.deviceTime()), server - sentAt);
  }
}
