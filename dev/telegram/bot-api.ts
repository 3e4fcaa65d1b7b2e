import type { Chat } from './chat';
import type { SentContent } from './content';
import type { Updates, Webhook } from './updates';
import { isDeepStrictEqual } from 'node:util';
import { badRequest, BotApiError, tooManyRequests } from './bot-api-error';
import { BOT } from './chat';
import { readContent } from './content';
import { Rate } from './rate';

type Command = { command: string; description: string };

export type World = {
  chats: Map<number, Chat>;
  updates: Updates;
  files: Map<string, Uint8Array>;
  /** By language; the empty string holds the fallback list. */
  commands: Map<string, Command[]>;
};

type InChat = SentContent & { chat_id: number; message_id?: number; reply_parameters?: { message_id: number } };

const NOT_MODIFIED = 'message is not modified: specified new message content and reply markup are exactly the same as a current content and reply markup of the message';

/** The Bot API methods that Pora calls, by name. */
export function botApiMethods({ chats, updates, files, commands }: World): Record<string, (call: never) => unknown> {
  const overallRate = new Rate(30, 30);
  const chatRates = new WeakMap<Chat, Rate>();

  function reachableChat({ chat_id }: InChat): Chat {
    const chat = chats.get(Number(chat_id));
    if (!chat)
      throw badRequest('chat not found');
    if (chat.blocked)
      throw new BotApiError(403, 'Forbidden: bot was blocked by the user');
    if (!chat.started)
      throw new BotApiError(403, 'Forbidden: bot can\'t initiate conversation with a user');
    return chat;
  }

  function editMessageText(call: InChat): object {
    const change = readContent(call);
    const chat = reachableChat(call);
    const message = chat.fromBot.find(each => each.id === call.message_id);
    if (!message)
      throw badRequest('message to edit not found');
    if (isDeepStrictEqual(message, { ...message, ...change }))
      throw badRequest(NOT_MODIFIED);
    return chat.describe(Object.assign(message, change));
  }

  function setWebhook(webhook?: Webhook): true {
    updates.setWebhook(webhook);
    return true;
  }

  return {
    getMe: () => BOT,
    getUpdates: (call: object) => updates.poll(call),
    setWebhook,
    deleteWebhook: () => setWebhook(),
    sendMessage(call: InChat) {
      const chat = reachableChat(call);
      const content = readContent(call);
      const chatRate = chatRates.get(chat) ?? new Rate(1, 10);
      chatRates.set(chat, chatRate);
      if (!chatRate.take() || !overallRate.take())
        throw tooManyRequests(1);
      return chat.describe(chat.append('bot', { ...content, replyTo: call.reply_parameters?.message_id }));
    },
    sendChatAction: (call: InChat) => reachableChat(call).started,
    editMessageText,
    answerCallbackQuery({ callback_query_id, text = '' }: { callback_query_id: string; text?: string }) {
      const press = [...chats.values()].flatMap(chat => chat.presses).find(each => each.id === callback_query_id);
      if (press?.answer !== null)
        throw badRequest('query is too old and response timeout expired or query ID is invalid');
      if (text.length > 200)
        throw badRequest('MESSAGE_TOO_LONG');
      press.answer = text;
      return true;
    },
    setMyCommands(call: { commands: Command[]; language_code?: string }) {
      if (call.commands.some(({ command, description }) => !/^[a-z0-9_]{1,32}$/.test(command) || !/^.{1,256}$/s.test(description)))
        throw badRequest('BOT_COMMAND_INVALID');
      commands.set(call.language_code ?? '', call.commands);
      return true;
    },
    getFile({ file_id }: { file_id: string }) {
      const file = files.get(file_id);
      if (!file)
        throw badRequest('invalid file_id');
      if (file.length > 20 * 1024 * 1024)
        throw badRequest('file is too big');
      return { file_id, file_unique_id: file_id, file_size: file.length, file_path: `voice/${file_id}` };
    },
  };
}
