import type { Deps } from '../services/deps';
import type { Api } from './api';
import { Readable } from 'node:stream';
import { z } from 'zod';
import { feedAddress, replaceFeedAddress, switchFeedOff } from '../services/calendar-feed/address';
import { calendarAt } from '../services/calendar-feed/calendar';
import { smallCalls } from './limits';

export function calendarFeedRoutes(api: Api, deps: Deps): void {
  api.get('/calendar-feed', smallCalls(120), request => feedAddress(deps, request.caller.userId));
  api.post('/calendar-feed', smallCalls(120), request => replaceFeedAddress(deps, request.caller.userId));
  api.delete('/calendar-feed', smallCalls(120), request => switchFeedOff(deps, request.caller.userId));

  api.get('/calendar-feed/:key/pora.ics', {
    // Counted for each feed, since a calendar service fetches all its users' feeds from the same addresses.
    config: { public: true, rateLimit: { max: 60, keyGenerator: request => (request.params as { key: string }).key } },
    schema: { params: z.object({ key: z.string().regex(/^[\w-]+$/) }) },
  }, async (request, reply) => {
    const calendar = await calendarAt(deps, request.params.key);
    return reply.type('text/calendar; charset=utf-8').send(Readable.from(calendar));
  });
}
