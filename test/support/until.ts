import { setTimeout } from 'node:timers/promises';

/** Resolves with the first truthy value of `probe`. */
export async function until<Value>(probe: () => Value | Promise<Value>, timeoutMs = 15_000) {
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await setTimeout(10)) {
    const value = await probe();
    if (value)
      return value;
  }
  throw new Error(`Still false after ${timeoutMs} ms: ${probe}`);
}
