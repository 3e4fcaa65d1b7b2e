import type { Bot } from 'grammy';
import type { Deps } from '../services/deps';
import { z } from 'zod';
import { messageOptions } from '../clients/telegram';
import { languageFromTag } from '../lib/i18n';
import { findChatUser } from '../services/bot-link';
import { pressButton } from '../services/reminders/press-button';
import { BUTTONS } from '../services/reminders/reminder-text';

const pressSchema = z.object({ button: z.enum(BUTTONS), reminderId: z.uuid() });

/** Not limited to private chats: a press may come without its message, and so without a chat. */
export function handleReminderButtons(bot: Bot, deps: Deps): void {
  bot.callbackQuery(/^reminder:(\w*):?(.*)/, async (context) => {
    const { from, match: [, button, reminderId] } = context;
    const press = pressSchema.safeParse({ button, reminderId }).data;
    const user = await findChatUser(deps.db, from.id);
    const answer = user && press && await pressButton(deps, user.id, press);
    const t = deps.translator(user?.language ?? languageFromTag(from.language_code));
    await Promise.all([
      answer && context.hasChatType('private') && context.editMessageText(answer.html, messageOptions(answer.buttons)),
      context.answerCallbackQuery(answer?.notice ?? t('messages.unknownButton')),
    ]);
  });
}
