import type { Api } from 'grammy';
import type { InlineKeyboardButton, InlineKeyboardMarkup, LinkPreviewOptions } from 'grammy/types';
import type { Config } from '../config/settings';
import { Bot, GrammyError } from 'grammy';

export type Telegram = {
  bot: Bot;
  chatLinkRoot: string;
  /** The link that opens the chat with the bot; `start` reaches the bot when the user presses Start. */
  chatLink: (start?: string) => Promise<string>;
};

/** `error` is worth another try, and `hopeless` is not. */
export type SendOutcome = { result: 'sent' | 'blocked' | 'error' | 'hopeless' } | { result: 'throttled'; seconds: number };

type MessageOptions = { parse_mode: 'HTML'; link_preview_options: LinkPreviewOptions; reply_markup?: InlineKeyboardMarkup };
type GrammySignal = Parameters<Api['getMe']>[0];

export const TELEGRAM_TIMEOUT_SECONDS = 15;

export function connectTelegram(config: Config, chatLinkRoot: string): Telegram {
  const bot = new Bot(config.TELEGRAM_BOT_TOKEN, {
    client: { apiRoot: config.TELEGRAM_API_ROOT, timeoutSeconds: TELEGRAM_TIMEOUT_SECONDS },
  });
  return {
    bot,
    chatLinkRoot,
    async chatLink(start) {
      const { username } = bot.isInited() ? bot.botInfo : await bot.api.getMe();
      return `${chatLinkRoot}/${username}${start ? `?start=${start}` : ''}`;
    },
  };
}

/** grammY takes Node's own signals, but its types describe a polyfill's. */
export const forGrammy = (signal: AbortSignal): GrammySignal => signal as unknown as GrammySignal;

export function messageOptions(buttons: InlineKeyboardButton[][] = []): MessageOptions {
  return { parse_mode: 'HTML', link_preview_options: { is_disabled: true }, ...buttons.length > 0 && { reply_markup: { inline_keyboard: buttons } } };
}

export function outcomeOf(error: unknown): SendOutcome {
  if (!(error instanceof GrammyError))
    return { result: 'error' };
  if (error.error_code === 429)
    return { result: 'throttled', seconds: error.parameters.retry_after ?? 1 };
  if (error.error_code === 403)
    return { result: 'blocked' };
  return { result: error.description.includes('chat not found') ? 'hopeless' : 'error' };
}
