import type { FastifyInstance } from 'fastify';
import type { Deps } from '../services/deps';
import { pause } from '../lib/pause';
import { dropExpired } from '../services/housekeeping/drop-expired';
import { emptyTrash } from '../services/housekeeping/empty-trash';
import { pruneMessages } from '../services/housekeeping/prune-messages';

const EVERY_SECONDS = 3600;

/** Clears out what has expired, at the start and then hourly. Any number of processes may do so at once. */
export function runHousekeeping(app: FastifyInstance, deps: Deps): void {
  const closing = new AbortController();
  let running: Promise<void> | undefined;

  async function keepHouse(): Promise<void> {
    while (!closing.signal.aborted) {
      for (const chore of [dropExpired, pruneMessages, emptyTrash])
        await chore(deps, closing.signal).catch(err => deps.log.warn({ err }, 'Housekeeping failed'));
      await pause(EVERY_SECONDS, closing.signal);
    }
  }

  app.addHook('onReady', async () => {
    running = keepHouse();
  });
  app.addHook('preClose', async () => {
    closing.abort();
    await running;
  });
}
