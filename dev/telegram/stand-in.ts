import type { FastifyInstance } from 'fastify';
import type { World } from './bot-api';
import type { Account } from './chat';
import { Buffer } from 'node:buffer';
import Fastify from 'fastify';
import { newSecret } from '../../server/src/lib/secrets';
import { botApiMethods } from './bot-api';
import { BotApiError } from './bot-api-error';
import { BOT, Chat } from './chat';
import { serveChatPage } from './chat-page';
import { Updates } from './updates';

type BotCall = { method: string; body: Record<string, unknown> };

/** Runs before each call. It may wait, throw a `BotApiError`, or return `'drop'` to cut the connection. */
type Interceptor = (call: BotCall) => 'drop' | void | Promise<'drop' | void>;

/** Speaks the Bot API over HTTP on loopback, and serves a page where a person chats with the bot. */
export class TelegramStandIn implements World {
  readonly token = `${BOT.id}:${newSecret()}`;
  readonly chats = new Map<number, Chat>();
  readonly updates: Updates;
  readonly files = new Map<string, Uint8Array>();
  readonly commands: World['commands'] = new Map();
  /** Every call that was answered with an error. */
  readonly refusals: { method: string; code: number }[] = [];
  intercept: Interceptor | undefined;
  url = '';
  private readonly http: FastifyInstance = Fastify({ forceCloseConnections: true });

  constructor(clock = (): Date => new Date()) {
    this.updates = new Updates(clock);
  }

  chatWith(account: Account): Chat {
    const chat = this.chats.get(account.id) ?? new Chat(account, this.updates, this.files);
    this.chats.set(account.id, chat);
    return chat;
  }

  async listen(port = 0): Promise<this> {
    const methods = botApiMethods(this);
    this.http.post<{ Params: { token: string; method: string }; Body?: BotCall['body'] }>('/bot:token/:method', async (request, reply) => {
      const { params: { token, method }, body = {} } = request;
      try {
        if (token !== this.token)
          throw new BotApiError(401, 'Unauthorized');
        if (await this.intercept?.({ method, body }) === 'drop')
          return reply.hijack().raw.destroy();
        const handle = methods[method];
        if (!handle)
          throw new BotApiError(404, 'Not Found: method not found');
        return { ok: true, result: await handle(body as never) };
      }
      catch (error) {
        if (!(error instanceof BotApiError))
          throw error;
        this.refusals.push({ method, code: error.code });
        if (error.retryAfter)
          reply.header('Retry-After', error.retryAfter);
        const parameters = error.retryAfter && { retry_after: error.retryAfter };
        return reply.status(error.code).send({ ok: false, error_code: error.code, description: error.message, parameters });
      }
    });
    this.http.get<{ Params: { token: string; id: string } }>('/file/bot:token/voice/:id', ({ params }, reply) => {
      const file = params.token === this.token && this.files.get(params.id);
      return file ? reply.send(Buffer.from(file)) : reply.callNotFound();
    });
    serveChatPage(this.http, this.chats);
    this.url = await this.http.listen({ host: '127.0.0.1', port });
    return this;
  }

  async close(): Promise<void> {
    this.updates.close();
    await this.http.close();
  }
}
