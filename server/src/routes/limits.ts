import type { FastifyContextConfig, FastifyInstance, FastifyRequest } from 'fastify';
import multipart from '@fastify/multipart';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS } from '@pora/core/time/days';

/** For every route that does not set its own `bodyLimit`. */
export const BODY_BYTES = 256 * 1024;
/** Shared by the routes that do not set their own `config.rateLimit`. */
const CALLS_A_MINUTE = 6000;
const CALLERS_REMEMBERED = 50_000;

/** The limiter runs after sign-in is checked, so only a public route has no caller. */
function callerKey({ caller, ip }: Pick<FastifyRequest, 'ip'> & Partial<FastifyRequest>): string {
  return caller?.userId ?? normalizeIP(ip);
}

/** The limits of a route whose JSON body is a few short fields at most. */
export function smallCalls(perMinute: number, config?: FastifyContextConfig): { bodyLimit: number; config: FastifyContextConfig } {
  return { bodyLimit: 4096, config: { ...config, rateLimit: { max: perMinute } } };
}

/** Limits every route that is added after it. Each process counts for itself. */
export async function limitRequests(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, { max: CALLS_A_MINUTE, timeWindow: MINUTE_MS, cache: CALLERS_REMEMBERED, keyGenerator: callerKey });
  await app.register(multipart, { limits: { files: 1, fields: 10, fieldSize: 1024, fileSize: BODY_BYTES } });
}
