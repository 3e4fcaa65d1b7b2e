import type { InlineKeyboardButton } from 'grammy/types';

/** `html` is in Telegram's markup. */
export type Content = { html: string; buttons: InlineKeyboardButton[][] };

/** What to do with a message that has fallen due. */
export type Draft
  = | { action: 'drop' }
    | { action: 'hold'; until: Date }
    | { action: 'send'; compose: () => Content };
