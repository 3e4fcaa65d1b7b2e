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

/** Makes every route of `api` ask for a token, before it reads the body, unless the route says it is public. */
export function requireSignIn(api: Api, deps: Deps): void {
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request) => {
    if (!request.routeOptions.config.public)
      request.caller = await authenticate(deps, /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
  });
}
