import type { Caller } from '../services/auth/sessions';
import type { Deps } from '../services/deps';
import type { Api } from './api';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { MINUTE_MS } from '@pora/core/time/days';
import { z } from 'zod';
import { Refusal } from '../lib/errors';
import { exportAccount } from '../services/export';
import { createImporter } from '../services/import/importer';

/** For each user. An export is held in memory until it has been downloaded. */
const EXPORTS_AT_ONCE = 4;

export function importRoutes(api: Api, deps: Deps): void {
  const config = { rateLimit: { max: 120, timeWindow: MINUTE_MS } };
  const importFile = createImporter(deps);
  api.post('/import', {
    config,
    schema: { querystring: z.object({ preview: z.stringbool().default(false) }) },
  }, async (request) => {
    // The importer limits the size, which depends on the kind of file, and says so when there is none.
    const upload = await request.file({ limits: { fileSize: Infinity } }).catch(() => undefined);
    return importFile({ userId: request.caller.userId, upload, preview: request.query.preview });
  });

  const exporting = new Set<Caller>();
  api.get('/export', { config }, async ({ caller }, reply) => {
    if ([...exporting].filter(other => other.userId === caller.userId).length >= EXPORTS_AT_ONCE)
      throw new Refusal(429, 'too_many_requests', 'Earlier exports are still being downloaded');
    exporting.add(caller);
    const pieces = exportAccount(deps, caller.userId);
    // Awaiting `reply` would never end for a caller who hung up before it was sent.
    void Promise.allSettled([pieces, reply.raw.closed || once(reply.raw, 'close')]).then(() => exporting.delete(caller));
    const body = Readable.from(await pieces);
    return reply.type('application/json; charset=utf-8').header('Content-Disposition', 'attachment; filename="pora-export.json"').send(body);
  });
}
