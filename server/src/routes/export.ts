import type { Caller } from '../services/auth/sessions';
import type { Deps } from '../services/deps';
import type { Api } from './api';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import pLimit from 'p-limit';
import { Refusal } from '../lib/errors';
import { ScratchFile } from '../lib/scratch-file';
import { exportAccount } from '../services/account/export';
import { smallCalls } from './limits';

/** An export waits on disk until it has been downloaded, so a slow download holds no database connection. */
const EXPORTS_A_USER = 4;
/** Leaves most of the pool's connections to sync and reminders. */
const READ_AT_ONCE = 4;

export function exportRoutes(api: Api, deps: Deps): void {
  const exporting = new Set<Caller>();
  const inTurn = pLimit(READ_AT_ONCE);

  api.get('/export', smallCalls(120), async ({ caller }, reply) => {
    if ([...exporting].filter(other => other.userId === caller.userId).length >= EXPORTS_A_USER)
      throw new Refusal(429, 'too_many_requests', 'Earlier exports are still being downloaded');
    exporting.add(caller);
    let file: ScratchFile | undefined;
    try {
      file = await ScratchFile.open();
      await inTurn(exportAccount, deps, caller.userId, file);
      return reply.type('application/json; charset=utf-8').header('Content-Disposition', 'attachment; filename="pora-export.json"').send(Readable.from(file.pieces()));
    }
    finally {
      // Awaiting `reply` would never end for a caller who hung up before it was sent.
      void Promise.allSettled([reply.raw.closed || once(reply.raw, 'close')]).then(() => {
        exporting.delete(caller);
        return file?.close();
      });
    }
  });
}
