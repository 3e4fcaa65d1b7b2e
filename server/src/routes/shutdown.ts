import type { FastifyInstance } from 'fastify';
import type { ServerResponse } from 'node:http';
import { once } from 'node:events';
import { Refusal } from '../lib/errors';

const GRACE_MS = 8000;

/** Closing refuses new requests and waits for those under way. Fastify then cuts the connections that are left. */
export function drainOnClose(app: FastifyInstance): void {
  const underWay = new Set<ServerResponse>();
  let closing = false;

  app.addHook('onRequest', async (_, { raw }) => {
    if (closing)
      throw new Refusal(503, 'not_ready', 'The server is shutting down');
    underWay.add(raw.once('close', () => underWay.delete(raw)));
  });

  app.addHook('preClose', async () => {
    closing = true;
    await Promise.allSettled([...underWay].map(response => once(response, 'close', { signal: AbortSignal.timeout(GRACE_MS) })));
  });
}
