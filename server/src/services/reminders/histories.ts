import type { Entity, Instant, RecordOf } from '@pora/core/model/records';
import type { Step } from '../sync/working-set';
import { groupBy } from '@pora/core/model/group-by';

/** One record as a write found it and left it, the time of the last change, and the steps between. */
export type History<E extends Entity> = { before: RecordOf<E> | undefined; after: RecordOf<E>; at: Instant; steps: Step<RecordOf<E>>[] };

export function historiesOf<E extends Entity>(allSteps: readonly Step[], entity: E): History<E>[] {
  const byRecord = groupBy(allSteps, ({ after }) => after.entity === entity ? after.id : null) as Map<string, Step<RecordOf<E>>[]>;
  return [...byRecord.values()].map(steps => ({ steps, ...steps.reduce((first, last) => ({ ...last, before: first.before })) }));
}
