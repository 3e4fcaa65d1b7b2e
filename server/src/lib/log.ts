import type { DestinationStream, Logger } from 'pino';
import type { Config } from '../config/settings';
import { DrizzleQueryError } from 'drizzle-orm';
import { pino } from 'pino';

type LoggedRequest = { method: string; routeOptions?: { url?: string } };

/** Chosen fields only: grammY's and axios's errors carry secrets in the others, and Drizzle's quote task text. */
function describeError(error: unknown): object {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? { type: cause.name, message: cause.message, stack: cause.stack } : { type: typeof cause };
}

export function createLog(config: Config, destination?: DestinationStream): Logger {
  return pino({
    level: config.LOG_LEVEL,
    serializers: {
      err: describeError,
      // The route's pattern, since a real path may hold a login code or a feed's key.
      req: ({ method, routeOptions }: LoggedRequest) => ({ method, route: routeOptions?.url }),
    },
    hooks: { streamWrite: line => line.replaceAll(config.TELEGRAM_BOT_TOKEN, '[bot token]') },
  }, destination);
}
