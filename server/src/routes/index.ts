import type { FastifyInstance } from 'fastify';
import type { Deps } from '../services/deps';
import type { Api } from './api';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './account';
import { requireSignIn } from './api';
import { assistantRoutes } from './assistant';
import { authRoutes } from './auth';
import { calendarFeedRoutes } from './calendar-feed';
import { importRoutes } from './import';
import { statusRoutes } from './status';
import { syncRoutes } from './sync';

const ROUTES = [statusRoutes, authRoutes, syncRoutes, accountRoutes, assistantRoutes, importRoutes, calendarFeedRoutes];

export async function serveApi(app: FastifyInstance, deps: Deps): Promise<void> {
  await app.register(async (api: Api) => {
    api.setValidatorCompiler(validatorCompiler);
    requireSignIn(api, deps);
    ROUTES.forEach(addRoutes => addRoutes(api, deps));
  });
}
