import type { FastifyRequest } from 'fastify';
import type { Api } from './api';
import { HOUR_MS } from '@pora/core/time/days';
import { Refusal } from '../lib/errors';
import { digestOf } from '../lib/secrets';

const MAILS_PER_CALLER = 30;
const MAILS_PER_ADDRESS = 5;

/** Spellings that commonly reach one mailbox share a key: case, dots and `+suffix` do not count. */
function mailboxKey({ body }: FastifyRequest): string {
  return digestOf((body as { email: string }).email.trim().toLowerCase().replace(/\+[^@]*|\./g, ''));
}

/** Runs `send` unless the request's caller or its `email` has had enough mail for this hour. */
export function limitMail(api: Api): <Result>(request: FastifyRequest, send: () => Promise<Result>) => Promise<Result> {
  const byCaller = api.createRateLimit({ max: MAILS_PER_CALLER, timeWindow: HOUR_MS });
  const byAddress = api.createRateLimit({ max: MAILS_PER_ADDRESS, timeWindow: HOUR_MS, keyGenerator: mailboxKey });
  return async (request, send) => {
    for (const count of [byCaller, byAddress]) {
      const state = await count(request);
      if (!state.isAllowed && state.isExceeded)
        throw new Refusal(429, 'too_many_requests', `Too many mails, retry in ${state.ttlInSeconds} seconds`);
    }
    return send().catch(async (error: unknown) => {
      await byAddress(request, { refund: true });
      throw error;
    });
  };
}
