// Helpers for going through files of a hundred thousand rows.
import { setImmediate } from 'node:timers/promises';

const TURN_MS = 20;

/** `map` that lets other requests have their turn now and then. */
export async function inTurns<Item, Result>(items: readonly Item[], work: (item: Item) => Result): Promise<Result[]> {
  const results: Result[] = [];
  let turnStart = performance.now();
  for (const item of items) {
    results.push(work(item));
    if (performance.now() - turnStart > TURN_MS) {
      await setImmediate();
      turnStart = performance.now();
    }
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
