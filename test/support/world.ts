import type { PoraServer } from '../../server/src/app';
import { runStatement } from '../../dev/database';
import { TelegramStandIn } from '../../dev/telegram/stand-in';
import { createServer } from '../../server/src/app';
import { buildClients } from '../../server/src/clients';
import { readConfig } from '../../server/src/config/settings';
import { createLog } from '../../server/src/lib/log';
import { call, signIn } from './api-user';
import { TestClock } from './clock';
import { createScratchDatabase } from './scratch-database';

/** Wednesday 10 March 2027, 14:00 in Kyiv. */
export const START = '2027-03-10T12:00:00Z';

type Options = { now?: string | Date; env?: Record<string, string>; webRoot?: string };

/** The real server on a scratch database, with the Telegram stand-in and a clock that the test moves. */
export class World {
  readonly clock: TestClock;
  readonly telegram = new TelegramStandIn(() => this.clock.now());
  readonly logLines: string[] = [];
  database: Awaited<ReturnType<typeof createScratchDatabase>>;
  server: PoraServer;
  url = '';

  constructor(private readonly options: Options = {}) {
    this.clock = new TestClock(options.now ?? START);
  }

  get deps() {
    return this.server.deps;
  }

  /** The settings that put a server process into this world. */
  get env() {
    return {
      DATABASE_URL: this.database.url,
      PUBLIC_URL: 'http://localhost',
      TELEGRAM_BOT_TOKEN: this.telegram.token,
      TELEGRAM_API_ROOT: this.telegram.url,
      ...this.options.env,
    };
  }

  async start() {
    this.database = await createScratchDatabase();
    await this.telegram.listen();
    await this.startServer();
    return this;
  }

  /** After `stopServer`, it comes back at the same address. */
  async startServer() {
    const config = readConfig(this.env);
    this.server = await createServer({
      config,
      clients: buildClients(config, this.telegram.url),
      clock: this.clock.now,
      log: createLog(config, { write: line => this.logLines.push(line) }),
      web: { root: this.options.webRoot },
    });
    this.url = await this.server.app.listen({ host: '127.0.0.1', port: this.url ? Number(new URL(this.url).port) : 0 });
  }

  stopServer() {
    return this.server.app.close();
  }

  async stop() {
    await this.stopServer();
    await this.telegram.close();
    await this.database.drop();
  }

  call(route: string, options?: Parameters<typeof call>[2]) {
    return call(this.url, route, options);
  }

  query(text: string, values: unknown[] = []) {
    return runStatement(this.database.url, text, values);
  }

  /** A Telegram account that Pora has not met. Its id is wider than 32 bits, as real ones are. */
  newChat() {
    const number = this.telegram.chats.size + 1;
    return this.telegram.chatWith({ id: 6_000_000_000 + number, first_name: `Account ${number}` });
  }

  signIn({ chat = this.newChat(), ...request }: Record<string, any> = {}) {
    return signIn(this, chat, request);
  }
}
