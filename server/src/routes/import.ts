import type { Deps } from '../services/deps';
import type { Api } from './api';
import { Readable } from 'node:stream';
import { MINUTE_MS } from '@pora/core/time/days';
import { z } from 'zod';
import { exportText, readAccount } from '../services/export';
import { createImporter } from '../services/import/importer';

export function importRoutes(api: Api, deps: Deps): void {
  const importFile = createImporter(deps);
  api.post('/import', {
    config: { rateLimit: { max: 120, timeWindow: MINUTE_MS } },
    schema: { querystring: z.object({ preview: z.stringbool().default(false) }) },
  }, async (request) => {
    // The importer limits the size, which depends on the kind of file, and says so when there is none.
    const upload = await request.file({ limits: { fileSize: Infinity } }).catch(() => undefined);
    return importFile({ userId: request.caller.userId, upload, preview: request.query.preview });
  });

  api.get('/export', { config: { rateLimit: { max: 120, timeWindow: MINUTE_MS } } }, async (request, reply) => {
    const account = await readAccount(deps, request.caller.userId);
    return reply
      .type('application/json; charset=utf-8')
      .header('Content-Disposition', 'attachment; filename="pora-export.json"')
      .send(Readable.from(exportText(account)));
  });
}
