import type { ChatTypeContext, Context } from 'grammy';
import type { Message } from 'grammy/types';
import type { ChatUser } from '../services/bot-link';
import type { Deps } from '../services/deps';
import type { Content } from '../services/messages/draft';
import type { PrivateChats } from './private-chats';
import { messageOptions } from '../clients/telegram';
import { languageFromTag } from '../lib/i18n';
import { findChatUser } from '../services/bot-link';
import { captureMessage, turnCaptureOn, undoCapture } from '../services/chat/capture';
import { todayText } from '../services/messages/today-text';
import { handleSignIn } from './sign-in';

type InChat = ChatTypeContext<Context, 'private'>;

/** Everything that a person can say to the bot. */
export function handleConversation(chats: PrivateChats, deps: Deps): void {
  const say = (user: ChatUser, key: 'help' | 'turnedOn'): Content => ({ html: deps.translator(user.language)(`chat.${key}`), buttons: [] });

  /** Answers a press by rewriting its message, and a message by quoting it. */
  async function answer(context: InChat, compose: (user: ChatUser) => Content | Promise<Content>): Promise<void> {
    const { from, message } = context;
    const user = await findChatUser(deps.db, from.id);
    const { html, buttons } = user
      ? await compose(user)
      : { html: deps.translator(languageFromTag(from.language_code))('signIn.stranger', { url: deps.config.PUBLIC_URL }), buttons: [] };
    if (message)
      await context.reply(html, { ...messageOptions(buttons), reply_parameters: { message_id: message.message_id, allow_sending_without_reply: true } });
    else
      await Promise.all([context.editMessageText(html, messageOptions(buttons)), context.answerCallbackQuery()]);
  }

  function capture(context: InChat, user: ChatUser, message: Message): Promise<Content> {
    if (message.voice)
      context.replyWithChatAction('typing').catch(() => {});
    return captureMessage(deps, user, message);
  }

  handleSignIn(chats, deps);
  chats.command('today', context => answer(context, async user => ({ html: await todayText(deps, user.id), buttons: [] })));
  chats.hears(/^\/[\w@]+$/, context => answer(context, user => say(user, 'help')));

  chats.on(['message:text', 'message:caption', 'message:voice'], context => answer(context, user => capture(context, user, context.message)));
  // An album arrives as several messages, and only one of them has its caption.
  chats.on(['message:file', 'message:location', 'message:contact', 'message:poll'], context =>
    context.message.media_group_id ?? answer(context, user => say(user, 'help')));

  // The offer quotes the message, so Telegram hands it back with the press and nothing is stored meanwhile.
  chats.callbackQuery('capture:on', (context) => {
    const quoted = context.msg?.reply_to_message;
    return answer(context, async (user) => {
      await turnCaptureOn(deps, user.id);
      return quoted ? capture(context, user, quoted) : say(user, 'turnedOn');
    });
  });

  chats.callbackQuery(/^capture:undo:([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/, (context) => {
    const [, taskId = ''] = context.match;
    return answer(context, user => undoCapture(deps, user.id, taskId));
  });
}
