import type { Config } from '../config/settings';
import { Bot } from 'grammy';

export type Telegram = {
  bot: Bot;
  /** The link that opens the chat with the bot; `start` reaches the bot when the user presses Start. */
  chatLink: (start?: string) => Promise<string>;
};

export const TELEGRAM_TIMEOUT_SECONDS = 15;

export function connectTelegram(config: Config, chatLinkRoot: string): Telegram {
  const bot = new Bot(config.TELEGRAM_BOT_TOKEN, {
    client: { apiRoot: config.TELEGRAM_API_ROOT, timeoutSeconds: TELEGRAM_TIMEOUT_SECONDS },
  });
  return {
    bot,
    async chatLink(start) {
      const { username } = bot.isInited() ? bot.botInfo : await bot.api.getMe();
      return `${chatLinkRoot}/${username}${start ? `?start=${start}` : ''}`;
    },
  };
}
