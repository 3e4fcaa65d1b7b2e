import { randomUUID } from 'node:crypto';
import { inboxId, successorId } from '../src/model/ids';
import { Replica } from '../src/sync/replica';
import { stampEdits } from '../src/sync/stamp-clock';
import { undoEdits } from '../src/sync/undo';
import { addTask } from '../src/tasks/edit';
import { setStatus } from '../src/tasks/status';

/** What a device shows while it has no server: a new account with edits laid over it. */
export class OfflinePlanner {
  now: Date;
  private readonly replica = new Replica('user');

  constructor(now: string | Date, timeZone = 'Europe/Kyiv') {
    this.now = new Date(now);
    const synced = { version: 1, deletedAt: null, updatedAt: this.now.toISOString() };
    this.replica.rebase([{ entity: 'user', id: 'user', timeZone, ...synced }, { entity: 'category', id: inboxId('user'), isInbox: true, ...synced }], [], []);
  }

  get planner() {
    return this.replica.planner;
  }

  /** Returns the function that undoes the edits. */
  commit(edits) {
    const before = this.planner;
    this.replica.overlay(stampEdits(edits, before, this.now.getTime()));
    return () => this.commit(undoEdits(before, edits, this.now));
  }

  add(draft) {
    const id = randomUUID();
    this.commit(addTask(this.planner, { id, title: 'Task', ...draft }));
    return id;
  }

  task(id: string) {
    return this.planner.task.get(id);
  }

  next(id: string) {
    return this.task(successorId(id));
  }

  setStatus(id: string, status) {
    return this.commit(setStatus(this.planner, { task: this.task(id), status }, this.now));
  }
}
