import type { FastifyInstance } from 'fastify';
import type { Deps } from '../services/deps';
import type { Api } from './api';
import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './account';
import { requireSignIn } from './api';
import { assistantRoutes } from './assistant';
import { authRoutes } from './auth';
import { calendarFeedRoutes } from './calendar-feed';
import { exportRoutes } from './export';
import { importRoutes } from './import';
import { statusRoutes } from './status';
import { syncRoutes } from './sync';

const ROUTES = [statusRoutes, authRoutes, syncRoutes, accountRoutes, assistantRoutes, importRoutes, exportRoutes, calendarFeedRoutes];

export async function serveApi(app: FastifyInstance, deps: Deps): Promise<void> {
  await app.register(async (api: Api) => {
    api.setValidatorCompiler(validatorCompiler);
    // The fastest levels: records are so alike that they shrink severalfold even so.
    await api.register(compress, {
      encodings: ['br', 'gzip'],
      brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
      zlibOptions: { level: 1 },
      threshold: 4096,
      globalDecompression: false,
    });
    api.addHook('onRequest', async (_, reply) => void reply.header('Cache-Control', 'no-store'));
    requireSignIn(api, deps);
    ROUTES.forEach(addRoutes => addRoutes(api, deps));
  });
}
