import type { FastifyInstance } from 'fastify';
import type { Deps } from '../services/deps';
import { once, setMaxListeners } from 'node:events';
import process from 'node:process';
import { GrammyError } from 'grammy';
import { forGrammy } from '../clients/telegram';
import { SettingsError } from '../config/settings';
import { setLinkActive } from '../services/bot-link';
import { handleReminderButtons } from './buttons';
import { Connection, identifyBot } from './connection';
import { handleConversation } from './conversation';
import { forgivingReplies } from './replies';
import { UpdateQueue } from './update-queue';
import { serveWebhook } from './webhook';

const TOKEN_REFUSED = 'TELEGRAM_BOT_TOKEN: Telegram does not accept this token';
/** How long the start waits to hear that the token is good before it carries on without Telegram. */
const FIRST_ANSWER_MS = 2000;
/** How long calls under way, reminders among them, may take to finish once the server is closing. */
const CLOSING_GRACE_MS = 5000;

/** Receives Telegram's updates for as long as the server runs. */
export function runBot(app: FastifyInstance, deps: Deps): void {
  const { bot } = deps.telegram;
  const closing = new AbortController();
  const cutOff = new AbortController();
  setMaxListeners(0, closing.signal, cutOff.signal);
  const queue = new UpdateQueue(deps, closing.signal);
  let connection: Promise<void> | undefined;

  bot.api.config.use(async (send, ...[method, payload, signal]) => {
    const reply = await send(method, payload, signal ?? forGrammy(cutOff.signal));
    // Running on with a revoked token would turn every reminder into a failed one.
    if (!reply.ok && reply.error_code === 401 && connection && !closing.signal.aborted) {
      closing.abort();
      deps.log.fatal(TOKEN_REFUSED);
      process.exitCode = 1;
      void app.close();
    }
    return reply;
  });
  bot.use((context, next) => {
    context.api.config.use(forgivingReplies(closing.signal));
    return next();
  });

  const chats = bot.chatType('private');
  chats.on('my_chat_member', ({ from, myChatMember }) => setLinkActive(deps, from.id, myChatMember.new_chat_member.status !== 'kicked'));
  handleReminderButtons(bot, deps);
  handleConversation(chats, deps);
  // A press that nothing answers would spin on the user's screen.
  bot.on('callback_query', context => context.answerCallbackQuery());
  serveWebhook(app, deps, queue);

  app.addHook('onReady', async () => {
    await identifyBot(deps, AbortSignal.timeout(FIRST_ANSWER_MS)).catch((error) => {
      if (error instanceof GrammyError && error.error_code === 401)
        throw new SettingsError(TOKEN_REFUSED);
    });
  });
  app.addHook('onListen', async () => {
    connection = new Connection(deps, queue, closing.signal).keepUp();
  });
  app.addHook('preClose', async () => {
    closing.abort();
    setTimeout(() => cutOff.abort(), CLOSING_GRACE_MS).unref();
    // An update that is cut off has not been confirmed, so Telegram delivers it again.
    await Promise.race([Promise.resolve(connection).then(() => queue.untilFewerThan(1)), once(cutOff.signal, 'abort')]);
  });
}
