import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { Clients } from './clients';
import type { Config } from './config/settings';
import type { Deps } from './services/deps';
import { fileURLToPath } from 'node:url';
import { MINUTE_MS } from '@pora/core/time/days';
import Fastify, { LogController } from 'fastify';
import { runBot } from './bot';
import { SettingsError } from './config/settings';
import { ChangeSignals } from './db/change-signals';
import { applyMigrations, closeDatabase, openDatabase } from './db/database';
import { runHousekeeping } from './jobs/housekeeping';
import { runMessageJobs } from './jobs/messages';
import { createTranslator } from './lib/i18n';
import { serveApi } from './routes';
import { replyWithError } from './routes/error-replies';
import { setSecurityHeaders } from './routes/headers';
import { BODY_BYTES, limitRequests } from './routes/limits';
import { drainOnClose } from './routes/shutdown';
import { serveWebApp } from './routes/web-app';

export type ServerParts = {
  config: Config;
  clients: Clients;
  clock: () => Date;
  log: Logger;
  /** The web app: either its exported files, which this server serves, or the origin that serves it. */
  web: { root?: string; origin?: string };
};

export type PoraServer = { app: FastifyInstance; deps: Deps };

function createHttpServer(config: Config, log: Logger): FastifyInstance {
  try {
    return Fastify({
      loggerInstance: log as FastifyBaseLogger,
      logController: new LogController({ disableRequestLogging: true }),
      trustProxy: config.TRUST_PROXY,
      frameworkErrors: replyWithError,
      bodyLimit: BODY_BYTES,
      requestTimeout: 5 * MINUTE_MS,
      forceCloseConnections: true,
      return503OnClosing: false,
    });
  }
  catch {
    throw new SettingsError('TRUST_PROXY: Must be addresses or ranges, separated by commas');
  }
}

/** Builds the whole server. The bot and the jobs start when `app` is ready, and stop when it closes. */
export async function createServer({ config, clients, clock, log, web }: ServerParts): Promise<PoraServer> {
  const app = createHttpServer(config, log);
  const signals = new ChangeSignals(config.DATABASE_URL, log);
  await signals.start().catch(async (error: NodeJS.ErrnoException) => {
    await signals.stop();
    throw new SettingsError(`DATABASE_URL: PostgreSQL does not answer (${error.message || error.code})`);
  });
  const db = openDatabase(config.DATABASE_URL, log);
  await applyMigrations(db, fileURLToPath(new URL('../migrations', import.meta.url)));
  const deps: Deps = { ...clients, config, clock, log, db, signals, translator: createTranslator() };

  app.setErrorHandler(replyWithError);
  // First, since it ends the long polls that `drainOnClose` would otherwise wait for.
  app.addHook('preClose', () => signals.stop());
  app.addHook('onClose', () => closeDatabase(db));

  await setSecurityHeaders(app, web.origin);
  drainOnClose(app);
  await limitRequests(app);
  await serveApi(app, deps);
  await serveWebApp(app, web.root);
  runBot(app, deps);
  runMessageJobs(app, deps);
  runHousekeeping(app, deps);
  return { app, deps };
}
