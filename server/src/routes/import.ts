import type { Deps } from '../services/deps';
import type { Api } from './api';
import { Readable } from 'node:stream';
import { MINUTE_MS } from '@pora/core/time/days';
import { exportText, readAccount } from '../services/export';

export function importRoutes(api: Api, deps: Deps): void {
  api.get('/export', { config: { rateLimit: { max: 120, timeWindow: MINUTE_MS } } }, async (request, reply) => {
    const account = await readAccount(deps, request.caller.userId);
    return reply
      .type('application/json; charset=utf-8')
      .header('Content-Disposition', 'attachment; filename="pora-export.json"')
      .send(Readable.from(exportText(account)));
  });
}
