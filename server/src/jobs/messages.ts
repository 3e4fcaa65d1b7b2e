import type { FastifyInstance } from 'fastify';
import type { Deps } from '../services/deps';
import { HOUR_MS } from '@pora/core/time/days';
import { pruneMessages } from '../services/messages/prune';
import { createQueue, startQueue } from '../services/messages/queue';
import { MessageWorker } from './messages-worker';

/** Sends reminders and digests for as long as the server runs. */
export function runMessageJobs(app: FastifyInstance, deps: Deps): void {
  const boss = createQueue(deps);
  const worker = new MessageWorker(deps, boss);
  let pruning: NodeJS.Timeout | undefined;

  app.addHook('onReady', async () => {
    await startQueue(deps, boss);
    worker.start();
    pruning = setInterval(() => pruneMessages(deps, deps.clock()).catch(err => deps.log.warn({ err }, 'Pruning old messages failed')), HOUR_MS);
  });
  app.addHook('preClose', async () => {
    clearInterval(pruning);
    await worker.stop();
    await boss.stop({ graceful: false });
  });
}
