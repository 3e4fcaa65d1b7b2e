import type { Deps } from '../services/deps';
import type { Inbox } from './inbox';
import { LANGUAGES } from '@pora/core/model/records';
import { GrammyError } from 'grammy';
import { forGrammy, TELEGRAM_TIMEOUT_SECONDS } from '../clients/telegram';
import { rememberBotName } from '../services/bot-link';
import { pause } from './pause';
import { WEBHOOK_PATH } from './webhook';

const UPDATE_KINDS = ['message', 'callback_query', 'my_chat_member'] as const;
const LONGEST_PAUSE_SECONDS = 5;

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
  constructor(private readonly deps: Deps, private readonly inbox: Inbox, private readonly closing: AbortSignal) {}

  /** Never rejects. When polling, it resolves only as the server closes. */
  async keepUp(): Promise<void> {
    const { telegram: { bot }, config: { TELEGRAM_WEBHOOK_SECRET: secret, PUBLIC_URL: url } } = this.deps;
    const signal = forGrammy(this.closing);
    if (!bot.isInited())
      await this.persist(() => identifyBot(this.deps, this.closing));
    await Promise.all([
      this.persist(() => this.listCommands()),
      secret ? this.persist(() => bot.api.setWebhook(url + WEBHOOK_PATH, { secret_token: secret, allowed_updates: UPDATE_KINDS }, signal)) : this.poll(),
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
    let offset: number | undefined;
    while (!this.closing.aborted) {
      const updates = await this.persist(() => api.getUpdates({ offset, timeout: TELEGRAM_TIMEOUT_SECONDS - 5, allowed_updates: UPDATE_KINDS }, signal)) ?? [];
      updates.forEach(update => void this.inbox.receive(update));
      // Not kept once it has been sent: after a silent week the next id is random, and may be lower.
      const last = updates.at(-1);
      offset = last && last.update_id + 1;
      await this.inbox.untilRoom();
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
