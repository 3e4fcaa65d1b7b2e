import type { FastifyInstance } from 'fastify';
import type { Deps } from '../services/deps';
import { createQueue, startQueue } from '../services/messages/queue';
import { MessageWorker } from './messages-worker';

/** Sends reminders and digests for as long as the server runs. */
export function runMessageJobs(app: FastifyInstance, deps: Deps): void {
  const boss = createQueue(deps);
  const worker = new MessageWorker(deps, boss);

  app.addHook('onReady', async () => {
    await startQueue(deps, boss);
    worker.start();
  });
  app.addHook('preClose', async () => {
    await worker.stop();
    await boss.stop({ graceful: false });
  });
}
