// Helpers for going through files of a hundred thousand rows.
import { setImmediate } from 'node:timers/promises';

const ITEMS_A_TURN = 1000;

/** `map` that lets other requests have their turn now and then. */
export async function inTurns<Item, Result>(items: readonly Item[], work: (item: Item) => Result): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(work(item)) % ITEMS_A_TURN === 0)
      await setImmediate();
  }
  return results;
}

/** Computes the value of each key once. */
export function remembered<Value>(compute: (key: string) => Value): (key: string) => Value {
  const known = new Map<string, Value>();
  return (key) => {
    if (!known.has(key))
      known.set(key, compute(key));
    return known.get(key) as Value;
  };
}

/** Tells how many times it has been given each key, this time included. */
export function counter(): (key: string) => number {
  const tallyOf = remembered(() => ({ count: 0 }));
  return key => ++tallyOf(key).count;
}
