import type { Deps } from '../services/deps';
import type { Api } from './api';
import { DEVICE_KINDS } from '@pora/core/model/api';
import { DATE_ORDERS } from '@pora/core/model/records';
import { languageSchema, timeZoneSchema } from '@pora/core/model/schemas';
import { z } from 'zod';
import { issueLoginCode, pollLogin } from '../services/auth/login-codes';
import { endSession, issueToken } from '../services/auth/sessions';

export function authRoutes(api: Api, deps: Deps): void {
  api.post('/auth/code', {
    config: { public: true },
    schema: {
      body: z.object({
        language: languageSchema,
        timeZone: timeZoneSchema,
        dateOrder: z.enum(DATE_ORDERS).optional(),
        device: z.enum(DEVICE_KINDS).optional(),
      }),
    },
  }, request => issueLoginCode(deps, request.body));

  api.get('/auth/code/:code', {
    config: { public: true },
    // A HEAD request would use up the code and drop the token.
    exposeHeadRoute: false,
    schema: {
      params: z.object({ code: z.string().regex(/^[\w-]+$/) }),
      headers: z.looseObject({ 'x-login-secret': z.string() }),
    },
  }, request => pollLogin(deps, request.params.code, request.headers['x-login-secret']));

  api.post('/auth/refresh', async request => ({ token: await issueToken(deps.db, request.caller.sessionId, deps.clock()) }));

  api.post('/auth/sign-out', async (request, reply) => {
    await endSession(deps, request.caller);
    return reply.status(204).send();
  });
}
