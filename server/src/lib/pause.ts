import { setTimeout } from 'node:timers/promises';

/** Ends early, without an error, when `signal` aborts. */
export function pause(seconds: number, signal: AbortSignal): Promise<void> {
  return setTimeout(seconds * 1000, undefined, { signal }).catch(() => {});
}
