import type { Entity, Instant, RecordOf } from './records';

type ServerOwned
  = | 'entity' | 'id' | 'version' | 'updatedAt'
    | 'telegramId' | 'isInbox' | 'pristine' | 'reminderFailedAt';

/** The fields of a record that a change may set. `createdAt` counts only when it makes the record. */
export type FieldsOf<E extends Entity> = Partial<Omit<RecordOf<E>, ServerOwned>>;

export type EditOf<E extends Entity> = {
  entity: E;
  id: string;
  fields: FieldsOf<E>;
  /** For derived ids: makes or revives the record, and never overwrites a live one. */
  create?: boolean;
  /** For a task's tag that follows a repeat's predecessor. It yields to whatever a person has done with that tag. */
  inherited?: boolean;
};

/** What a command returns. Whoever applies it stamps it, which makes it a `Change`. */
export type Edit = { [E in Entity]: EditOf<E> }[Entity];

export type Change = Edit & { updatedAt: Instant };

/** What commands take from the outside world. */
export type Context = { now: Date; newId: () => string };

export function keyOf({ entity, id }: { entity: Entity; id: string }): string {
  return `${entity}:${id}`;
}
