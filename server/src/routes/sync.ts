import type { Deps } from '../services/deps';
import type { Api } from './api';
import { LIMITS } from '@pora/core/model/limits';
import { z } from 'zod';
import { exchange } from '../services/sync/exchange';
import { waitForChange } from '../services/sync/wait-for-change';
import { WriteQueue } from '../services/sync/write-queue';

export function syncRoutes(api: Api, deps: Deps): void {
  const queued = { ...deps, queue: new WriteQueue(deps) };

  api.post('/sync', {
    config: { rateLimit: { max: 200_000 } },
    bodyLimit: 4 * LIMITS.pushCharacters,
    schema: {
      body: z.object({
        cursor: z.int().min(0),
        changes: z.array(z.looseObject({})).max(LIMITS.changesPerPush),
      }),
    },
  }, async (request, reply) => {
    const json = await exchange(queued, request.caller.userId, request.body);
    return reply.type('application/json').send(json);
  });

  api.get('/sync/wait', {
    schema: { querystring: z.object({ cursor: z.coerce.number().int().min(0) }) },
  }, async (request, reply) => {
    const hungUp = new AbortController();
    reply.raw.once('close', () => hungUp.abort());
    return { changed: await waitForChange(deps, { ...request.caller, ...request.query }, hungUp.signal) };
  });
}
