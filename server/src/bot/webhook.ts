import type { FastifyInstance } from 'fastify';
import type { Update } from 'grammy/types';
import type { Deps } from '../services/deps';
import type { UpdateQueue } from './update-queue';
import { Refusal } from '../lib/errors';
import { digestOf } from '../lib/secrets';

export const WEBHOOK_PATH = '/bot/webhook';

export function serveWebhook(app: FastifyInstance, { config, telegram }: Deps, queue: UpdateQueue): void {
  const secret = config.TELEGRAM_WEBHOOK_SECRET;
  if (secret === undefined)
    return;
  app.post<{ Body: Update }>(WEBHOOK_PATH, {
    // Every user's updates come from the same few addresses.
    config: { rateLimit: { max: 60_000 } },
    schema: { body: { type: 'object', required: ['update_id'], properties: { update_id: { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER } } } },
    async preParsing(request) {
      // Digests, so that the time the comparison takes says nothing about the secret.
      if (digestOf(String(request.headers['x-telegram-bot-api-secret-token'] ?? '')) !== digestOf(secret))
        throw new Refusal(401, 'wrong_secret', 'X-Telegram-Bot-Api-Secret-Token is not this server\'s secret');
    },
  }, async (request, reply) => {
    if (!telegram.bot.isInited() || !await queue.receive(request.body))
      throw new Refusal(503, 'not_ready', 'Deliver this update again');
    return reply.send();
  });
}
