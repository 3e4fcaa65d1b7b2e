import type { Features } from '@pora/core/model/api';
import type { Deps } from '../services/deps';
import type { Api } from './api';
import { botStatus } from '../services/bot-link';
import { checkReadiness } from '../services/readiness';

export function statusRoutes(api: Api, deps: Deps): void {
  api.get('/health', { config: { public: true } }, async () => {
    await checkReadiness(deps);
    return { status: 'ok' };
  });

  // Restarting the process would not bring the database back, so liveness does not ask it.
  api.get('/health/live', { config: { public: true } }, () => ({ status: 'ok' }));

  api.get('/features', { config: { public: true } }, (): Features => ({
    mail: deps.config.SMTP_URL !== undefined,
    ai: deps.config.AI_BASE_URL !== undefined,
    voice: deps.config.TRANSCRIBE_BASE_URL !== undefined,
  }));

  api.get('/bot/status', request => botStatus(deps, request.caller.userId));
}
