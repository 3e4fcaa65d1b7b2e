import type { FastifyInstance } from 'fastify';
import type { Deps } from '../services/deps';
import { TELEGRAM_TIMEOUT_SECONDS } from '../clients/telegram';
import { handleConversation } from './conversation';

/** Receives Telegram's updates for as long as the server runs. */
export function runBot(app: FastifyInstance, deps: Deps): void {
  const { bot } = deps.telegram;
  handleConversation(bot.chatType('private'), deps);
  bot.catch(({ error }) => deps.log.error({ err: error }, 'A bot update failed'));

  app.addHook('onReady', async () => {
    await bot.init();
    bot.start({ timeout: TELEGRAM_TIMEOUT_SECONDS - 5 }).catch(err => deps.log.error({ err }, 'The bot stopped'));
  });
  app.addHook('preClose', () => bot.stop());
}
