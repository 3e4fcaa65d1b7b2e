import type { ChatTypeContext, Composer, Context } from 'grammy';

/** The bot answers only one-to-one chats, where the sender is the chat's owner. */
export type PrivateChats = Composer<ChatTypeContext<Context, 'private'>>;
