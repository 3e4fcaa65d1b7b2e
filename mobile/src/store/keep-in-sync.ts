import type { SyncEngine } from '@pora/core/sync/engine';
import { api, refreshTokenDaily } from '@/lib/api';
import { useOnline } from '@/lib/connectivity';
import { onForeground } from '@/lib/foreground';
import { onWriteByAnotherTab } from '@/lib/storage/other-tabs';

/** Longer than the 25 s for which the server holds the call. */
const WAIT_TIMEOUT_MS = 40_000;
const LONGEST_PAUSE_MS = 15_000;

export type SyncLoop = { wake: () => void; stop: () => void };

function pause(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Syncs now, then whenever it is woken, the server signals a change, the app comes forward or the network returns. */
export function keepInSync(engine: SyncEngine): SyncLoop {
  let stopped = false;
  let rest = new AbortController();
  const wake = (): void => rest.abort();

  async function run(): Promise<void> {
    // eslint-disable-next-line no-unmodified-loop-condition -- `stop` sets it
    for (let failures = 0; !stopped;) {
      const { signal } = rest = new AbortController();
      try {
        await engine.sync();
        await refreshTokenDaily();
        await api.get('/sync/wait', { params: { cursor: engine.position }, timeout: WAIT_TIMEOUT_MS, signal });
        failures = 0;
      }
      catch {
        if (!signal.aborted)
          await pause(Math.min(500 * 2 ** failures++, LONGEST_PAUSE_MS), signal);
      }
    }
  }

  const subscriptions = [
    onForeground(wake),
    useOnline.subscribe(wake),
    onWriteByAnotherTab(() => engine.adoptStoredChanges()),
  ];
  void run();
  return {
    wake,
    stop() {
      stopped = true;
      wake();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
