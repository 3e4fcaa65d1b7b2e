// Every change that the server acknowledged, and from those alone what each field may hold. It shares no code with the merge.
import { isDeepStrictEqual } from 'node:util';
import { keyOf } from '@pora/core/model/changes';

const SAME_FIELD = { completedAt: 'status', dueTime: 'dueDate', allDay: 'dueDate', removal: 'deletedAt' };
/** A stamp from the future becomes the time of its arrival, give or take the milliseconds that keep edits in order. */
const CLAMP_SLACK_MS = 500;

function isLater(a, b) {
  if (a.startingPoint || b.startingPoint)
    return !a.startingPoint;
  return a.earliest > b.latest || a.madeAtCursor >= b.cursor || (a.author === b.author && a.order > b.order);
}

export class Ledger {
  private readonly made = new Map();
  private readonly writes = new Map();

  /** `cursor` is how much of the server's copy the author had seen. */
  noteMade(change, author, cursor) {
    this.made.set(JSON.stringify(change), { author, madeAtCursor: cursor, order: this.made.size });
  }

  noteAcknowledged(change, { cursor, serverTime }) {
    const made = this.made.get(JSON.stringify(change));
    if (made.cursor)
      return;
    const [claimed, arrival] = [Date.parse(change.updatedAt), Date.parse(serverTime)];
    Object.assign(made, { cursor, earliest: Math.min(claimed, arrival), latest: Math.min(claimed, arrival + CLAMP_SLACK_MS) });
    // Withdrawing a next instance is a wish and not an edit: it holds only if nobody has touched that instance.
    if (change.fields.removal === 'undo')
      return;

    // Adding a tag or checking a habit is an edit like any other. What a completed repeat copies is not.
    const fields = change.create ? { ...change.fields, deletedAt: null } : change.fields;
    const startingPoint = change.inherited || (change.create && change.entity === 'task');
    const byField = this.writes.get(keyOf(change)) ?? {};
    this.writes.set(keyOf(change), byField);
    for (const field of new Set(Object.keys(fields).map(name => SAME_FIELD[name] ?? name))) {
      const values = Object.fromEntries(Object.entries(fields).filter(([name]) => (SAME_FIELD[name] ?? name) === field));
      (byField[field] ??= []).push({ ...made, startingPoint, values });
    }
  }

  isAcknowledged(change) {
    return this.made.get(JSON.stringify(change)).cursor !== undefined;
  }

  keys() {
    return [...this.writes.keys()];
  }

  /** Whether any acknowledged change gave the record's field values that pass the test. */
  everWrote(record, field, test) {
    return this.writes.get(keyOf(record))?.[field]?.some(({ values }) => test(values)) ?? false;
  }

  everEdited(record, field) {
    return this.writes.get(keyOf(record))?.[field]?.some(write => !write.startingPoint) ?? false;
  }

  /** The fields of a record that hold none of the values that no later edit replaced. */
  lostFrom(record, isExcused) {
    return Object.entries(this.writes.get(keyOf(record)) ?? {}).flatMap(([field, writes]) => {
      const standing = writes.filter(write => !writes.some(other => other !== write && isLater(other, write)));
      const holds = ({ values, startingPoint }) => startingPoint
        || Object.entries(values).every(([name, value]) => isDeepStrictEqual(record[name], value) || isExcused(name, value));
      return standing.some(holds) ? [] : [{ field, expected: standing.map(write => write.values), record }];
    });
  }
}
