import type { Deps } from '../services/deps';
import type { UpdateQueue } from './update-queue';
import { LANGUAGES } from '@pora/core/model/records';
import { GrammyError } from 'grammy';
import { forGrammy, TELEGRAM_TIMEOUT_SECONDS } from '../clients/telegram';
import { pause } from '../lib/pause';
import { rememberBotName } from '../services/bot-link';
import { WEBHOOK_PATH } from './webhook';

const UPDATE_KINDS = ['message', 'callback_query', 'my_chat_member'] as const;
const LONGEST_PAUSE_SECONDS = 5;
/** The most that Telegram allows, both of updates in one poll and of webhook calls at once. */
const UPDATES_AT_ONCE = 100;
const MOST_UNFINISHED = 1000;
/** While an update is unconfirmed every poll returns at once, so polls are spaced. */
const POLL_GAP_SECONDS = 0.6;

export async function identifyBot(deps: Deps, signal: AbortSignal): Promise<void> {
  const { bot } = deps.telegram;
  const me = await bot.api.getMe(forGrammy(signal));
  await rememberBotName(deps, me.username);
  bot.botInfo = me;
}

/**
 * Gets updates flowing, and keeps them flowing through outages. grammY's own `start` would handle one update
 * at a time, so a slow chat would hold up all others, and it gives up on a 409, which every rolling restart causes.
 */
export class Connection {
  constructor(private readonly deps: Deps, private readonly queue: UpdateQueue, private readonly closing: AbortSignal) {}

  /** Never rejects. When polling, it resolves only as the server closes. */
  async keepUp(): Promise<void> {
    const { telegram: { bot }, config: { TELEGRAM_WEBHOOK_SECRET: secret, PUBLIC_URL: url } } = this.deps;
    const signal = forGrammy(this.closing);
    if (!bot.isInited())
      await this.persist(() => identifyBot(this.deps, this.closing));
    const options = { secret_token: secret, allowed_updates: UPDATE_KINDS, max_connections: UPDATES_AT_ONCE };
    await Promise.all([
      this.persist(() => this.listCommands()),
      secret ? this.persist(() => bot.api.setWebhook(url + WEBHOOK_PATH, options, signal)) : this.poll(),
    ]);
  }

  private async listCommands(): Promise<void> {
    for (const language of [undefined, ...LANGUAGES]) {
      const t = this.deps.translator(language ?? 'en');
      const commands = (['today', 'start'] as const).map(command => ({ command, description: t(`messages.command.${command}`) }));
      await this.deps.telegram.bot.api.setMyCommands(commands, { language_code: language }, forGrammy(this.closing));
    }
  }

  private async poll(): Promise<void> {
    const { api } = this.deps.telegram.bot;
    const signal = forGrammy(this.closing);
    await this.persist(() => api.deleteWebhook({}, signal));
    const { queue, closing } = this;
    let taken: number[] = [];
    let offset: number | undefined;
    while (!closing.aborted) {
      const updates = await this.persist(() => api.getUpdates({ offset, timeout: TELEGRAM_TIMEOUT_SECONDS - 5, allowed_updates: UPDATE_KINDS }, signal)) ?? [];
      const handled = updates.filter(update => !taken.includes(update.update_id) || queue.isBusyWith(update)).map(update => queue.receive(update));
      taken = updates.map(update => update.update_id);
      await Promise.race([Promise.all(handled), pause(POLL_GAP_SECONDS, closing)]);
      await queue.untilFewerThan(MOST_UNFINISHED);

      // Telegram forgets what comes before the offset, so that waits at an unfinished update, unless it would hide newer ones.
      const unfinished = updates.length < UPDATES_AT_ONCE ? updates.find(update => queue.isBusyWith(update)) : undefined;
      // Not kept once it has been sent: after a silent week the next id is random, and may be lower.
      const last = updates.at(-1);
      offset = unfinished?.update_id ?? (last && last.update_id + 1);
    }
  }

  /** Tries until `call` succeeds or the server closes. */
  private async persist<Result>(call: () => Promise<Result>): Promise<Result | undefined> {
    for (let failures = 0; !this.closing.aborted; failures++) {
      try {
        return await call();
      }
      catch (err) {
        if (failures === 0 && !this.closing.aborted)
          this.deps.log.warn({ err }, 'A call to Telegram failed, and will be repeated until it succeeds');
        const asked = err instanceof GrammyError ? err.parameters.retry_after : undefined;
        await pause(asked ?? Math.min(2 ** failures / 2, LONGEST_PAUSE_SECONDS), this.closing);
      }
    }
  }
}
