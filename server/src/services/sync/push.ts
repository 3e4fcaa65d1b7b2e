import type { Change } from '@pora/core/model/changes';
import type { Category } from '@pora/core/model/records';
import type { ChangeRefused } from '@pora/core/sync/protocol';
import type { Deps } from '../deps';
import type { Writer } from './write-planner';
import { isLive } from '@pora/core/model/records';
import { and, isNull } from 'drizzle-orm';
import { isOwnedAmong, listIn } from '../../db/record-tables';
import { tasks } from '../../db/schema/planner';
import { cascadeFrom } from './cascade';
import { writeInSteps } from './write-planner';

/** A list may hold the whole account, which would not fit in memory at once. */
const TASKS_A_STEP = 1000;

/** Returns how many tasks it moved. */
async function moveSomeToInbox({ tx, set, load }: Writer, list: Category): Promise<number> {
  const left = await tx.select({ id: tasks.id })
    .from(tasks)
    .where(and(isOwnedAmong('task', tasks.categoryId, listIn('lists')), isNull(tasks.parentId), isNull(tasks.deletedAt)))
    .limit(TASKS_A_STEP)
    .execute({ userId: set.userId, lists: [list.id] });
  await load({ task: left.map(task => task.id) });
  cascadeFrom(set, list, list.updatedAt);
  return left.length;
}

/** Applies a device's changes, empties the lists that they delete, and returns the changes that were refused. */
export function push(deps: Deps, userId: string, changes: Change[]): Promise<Map<Change, ChangeRefused>> {
  return writeInSteps(deps, userId, async (step) => {
    const { refused, changed } = await step(async ({ set, apply }) => ({ refused: await apply(changes), changed: set.changedEntries() }));
    for (const { record } of changed) {
      if (record.entity === 'category' && !isLive(record)) {
        while (await step(writer => moveSomeToInbox(writer, record)) === TASKS_A_STEP);
      }
    }
    return refused;
  });
}
