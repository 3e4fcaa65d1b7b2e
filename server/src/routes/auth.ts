import type { Deps } from '../services/deps';
import type { Api } from './api';
import { DEVICE_KINDS } from '@pora/core/model/api';
import { DATE_ORDERS } from '@pora/core/model/records';
import { languageSchema, timeZoneSchema } from '@pora/core/model/schemas';
import { z } from 'zod';
import { issueLoginCode, pollLogin } from '../services/auth/login-codes';
import { checkedAddress, mailLoginCode } from '../services/auth/mail-link';
import { endSession, issueToken } from '../services/auth/sessions';
import { smallCalls } from './limits';
import { limitMail } from './mail-limits';

export function authRoutes(api: Api, deps: Deps): void {
  const withinMailLimits = limitMail(api);

  // The two public routes count by network address, which a whole mobile carrier's users may share.
  api.post('/auth/code', {
    ...smallCalls(1200, { public: true }),
    schema: {
      body: z.object({
        language: languageSchema,
        timeZone: timeZoneSchema,
        dateOrder: z.enum(DATE_ORDERS).optional(),
        device: z.enum(DEVICE_KINDS).optional(),
        email: z.string().optional(),
      }),
    },
  }, (request) => {
    const { body } = request;
    if (body.email === undefined)
      return issueLoginCode(deps, body);
    const email = checkedAddress(body.email);
    return withinMailLimits(request, () => mailLoginCode(deps, { ...body, email }));
  });

  api.get('/auth/code/:code', {
    ...smallCalls(6000, { public: true }),
    // A HEAD request would use up the code and drop the token.
    exposeHeadRoute: false,
    schema: {
      params: z.object({ code: z.string().regex(/^[\w-]+$/) }),
      headers: z.looseObject({ 'x-login-secret': z.string() }),
    },
  }, request => pollLogin(deps, request.params.code, request.headers['x-login-secret']));

  api.post('/auth/refresh', smallCalls(30), async request => ({ token: await issueToken(deps.db, request.caller.sessionId, deps.clock()) }));

  api.post('/auth/sign-out', smallCalls(120), async (request, reply) => {
    await endSession(deps, request.caller);
    return reply.status(204).send();
  });
}
