import type { Change } from '@pora/core/model/changes';
import type { ChangeRefused } from '@pora/core/sync/protocol';
import type { Deps } from '../deps';
import { LIMITS } from '@pora/core/model/limits';
import { push } from './push';

type Batch = { changes: Change[]; started: boolean; refused: Promise<Map<Change, ChangeRefused>> };

/**
 * Pushes that arrive while their account is being written wait here and share its next transaction.
 * Waiting on the row lock instead, one busy account would hold every connection of the pool.
 */
export class WriteQueue {
  private readonly lastBatches = new Map<string, Batch>();

  constructor(private readonly deps: Deps) {}

  /** Resolves once the changes are committed, with the refusals of the whole batch. */
  apply(userId: string, changes: Change[]): Batch['refused'] {
    const last = this.lastBatches.get(userId);
    const hasRoom = last?.started === false && last.changes.length + changes.length <= LIMITS.changesPerPush;
    const batch = hasRoom ? last : this.addBatch(userId, last);
    batch.changes.push(...changes);
    return batch.refused;
  }

  private addBatch(userId: string, previous: Batch | undefined): Batch {
    const batch: Batch = { changes: [], started: false, refused: Promise.allSettled([previous?.refused]).then(() => this.write(userId, batch)) };
    this.lastBatches.set(userId, batch);
    return batch;
  }

  private async write(userId: string, batch: Batch): Batch['refused'] {
    batch.started = true;
    try {
      return await push(this.deps, userId, batch.changes);
    }
    finally {
      if (this.lastBatches.get(userId) === batch)
        this.lastBatches.delete(userId);
    }
  }
}
