import type { FastifyContextConfig } from 'fastify';
import { MINUTE_MS } from '@pora/core/time/days';

/** The limits of a route whose body is a few short fields at most. */
export function smallCalls(perMinute: number, config?: FastifyContextConfig): { bodyLimit: number; config: FastifyContextConfig } {
  return { bodyLimit: 4096, config: { ...config, rateLimit: { max: perMinute, timeWindow: MINUTE_MS } } };
}
