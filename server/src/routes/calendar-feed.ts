import type { Deps } from '../services/deps';
import type { Api } from './api';
import { Readable } from 'node:stream';
import { z } from 'zod';
import { Refusal } from '../lib/errors';
import { feedAddress, replaceFeedAddress, switchFeedOff } from '../services/calendar-feed/address';
import { calendarAt } from '../services/calendar-feed/calendar';
import { smallCalls } from './limits';

const UNKNOWN_KEYS_A_MINUTE = 300;

export function calendarFeedRoutes(api: Api, deps: Deps): void {
  api.get('/calendar-feed', smallCalls(120), request => feedAddress(deps, request.caller.userId));
  api.post('/calendar-feed', smallCalls(120), request => replaceFeedAddress(deps, request.caller.userId));
  api.delete('/calendar-feed', smallCalls(120), request => switchFeedOff(deps, request.caller.userId));

  const countMiss = api.createRateLimit({ max: UNKNOWN_KEYS_A_MINUTE });
  api.get('/calendar-feed/:key/pora.ics', {
    // Counted for each feed, since a calendar service fetches all its users' feeds from the same addresses.
    config: { public: true, rateLimit: { max: 60, keyGenerator: request => (request.params as { key: string }).key } },
    schema: { params: z.object({ key: z.string().regex(/^[\w-]+$/) }) },
  }, async (request, reply) => {
    const calendar = await calendarAt(deps, request.params.key).catch(async (error: unknown) => {
      const misses = await countMiss(request);
      throw !misses.isAllowed && misses.isExceeded ? new Refusal(429, 'too_many_requests', 'Too many unknown addresses') : error;
    });
    return reply.type('text/calendar; charset=utf-8').send(Readable.from(calendar));
  });
}
