import type { Deps } from '../services/deps';
import type { Api } from './api';
import { z } from 'zod';
import { createImporter } from '../services/import/importer';
import { smallCalls } from './limits';

export function importRoutes(api: Api, deps: Deps): void {
  const importFile = createImporter(deps);
  api.post('/import', {
    ...smallCalls(120),
    schema: { querystring: z.object({ preview: z.stringbool().default(false) }) },
  }, async (request) => {
    // The importer limits the size, which depends on the kind of file, and says so when there is none.
    const upload = await request.file({ limits: { fileSize: Infinity } }).catch(() => undefined);
    return importFile({ userId: request.caller.userId, upload, preview: request.query.preview });
  });
}
