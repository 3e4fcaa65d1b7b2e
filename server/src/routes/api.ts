import type { FastifyBaseLogger, FastifyInstance, RawReplyDefaultExpression, RawRequestDefaultExpression, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Caller } from '../services/auth/sessions';
import type { Deps } from '../services/deps';
import { authenticate } from '../services/auth/sessions';

/* eslint-disable ts/consistent-type-definitions -- only an interface merges with the library's */
declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not `public`. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** The route needs no bearer token. */
    public?: boolean;
  }
}
/* eslint-enable ts/consistent-type-definitions */

export type Api = FastifyInstance<RawServerDefault, RawRequestDefaultExpression, RawReplyDefaultExpression, FastifyBaseLogger, ZodTypeProvider>;

const BAD_TOKENS_A_MINUTE = 1000;

/**
 * Makes every route of `api` ask for a token, before it reads the body, unless the route says it is public.
 * Refused tokens are counted by address. They never hold back a good one, since strangers share addresses.
 */
export function requireSignIn(api: Api, deps: Deps): void {
  const countBadToken = api.rateLimit({ max: BAD_TOKENS_A_MINUTE });
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.config.public)
      return;
    try {
      request.caller = await authenticate(deps, /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
    }
    catch (error) {
      await countBadToken.call(api, request, reply);
      throw error;
    }
  });
}
