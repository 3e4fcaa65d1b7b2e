import type { FastifyInstance } from 'fastify';
import type { Chat } from './chat';
import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { transform } from 'esbuild';
import { BOT } from './chat';

export type ChatView = Pick<Chat, 'account' | 'messages' | 'presses' | 'started' | 'blocked'>;

export type ChatAction
  = | { kind: 'start'; parameter?: string }
    | { kind: 'say'; text: string }
    | { kind: 'voice'; base64: string; seconds: number }
    | { kind: 'press'; label: string; messageId: number }
    | { kind: 'block' };

function perform(chat: Chat, action: ChatAction): unknown {
  switch (action.kind) {
    case 'start':
      return chat.start(action.parameter);
    case 'say':
      return chat.say(action.text);
    case 'voice':
      return chat.sendVoice(Buffer.from(action.base64, 'base64'), action.seconds);
    case 'press':
      return chat.press(action.label, action.messageId);
    case 'block':
      return chat.setBlocked(true);
  }
}

const pageFile = (name: string): Promise<string> => readFile(new URL(`page/${name}`, import.meta.url), 'utf8');

export function serveChatPage(http: FastifyInstance, chats: Map<number, Chat>): void {
  http.get('/', (_, reply) => reply.redirect(`/${BOT.username}`));
  http.get(`/${BOT.username}`, async (_, reply) => reply.type('text/html').send(await pageFile('index.html')));
  http.get('/page.js', async (_, reply) => reply.type('text/javascript').send((await transform(await pageFile('page.ts'), { loader: 'ts' })).code));

  http.get('/chats', (): ChatView[] =>
    [...chats.values()].map(({ account, messages, presses, started, blocked }) => ({ account, messages, presses, started, blocked })));

  http.post<{ Params: { id: string }; Body: ChatAction }>('/chats/:id', ({ params, body }, reply) => {
    const chat = chats.get(Number(params.id));
    if (!chat)
      return reply.callNotFound();
    perform(chat, body);
    return reply.status(204).send();
  });
}
