import type { BotError } from 'grammy';
import type { Update, User } from 'grammy/types';
import type { Deps } from '../services/deps';
import { GrammyError } from 'grammy';
import { languageFromTag } from '../lib/i18n';
import { pause } from '../lib/pause';
import { findChatUser } from '../services/bot-link';
import { handleOnce } from '../services/chat/seen-updates';

/** An update that still fails after these is given up on. */
const RETRY_SECONDS = [1, 4, 15];
/** How long a transcription may hold up its sender's next update. */
const PATIENCE_SECONDS = 5;

const senderOf = (update: Update): User | undefined => (update.message ?? update.callback_query ?? update.my_chat_member)?.from;
const holdsVoice = ({ message, callback_query: press }: Update): boolean => (message ?? press?.message?.reply_to_message)?.voice !== undefined;

/** Handles each person's updates in order, and different people's side by side. Every handler must be safe to repeat. */
export class UpdateQueue {
  private readonly latestBySender = new Map<number | undefined, Promise<unknown>>();
  private readonly unfinished = new Map<number, Promise<boolean>>();

  constructor(private readonly deps: Deps, private readonly closing: AbortSignal) {}

  /** Resolves to true once the update has been dealt with, or to false if the server closes first. */
  receive(update: Update): Promise<boolean> {
    return this.unfinished.get(update.update_id) ?? this.add(update);
  }

  isBusyWith({ update_id: id }: Update): boolean {
    return this.unfinished.has(id);
  }

  async untilFewerThan(count: number): Promise<void> {
    while (this.unfinished.size >= count)
      await Promise.race(this.unfinished.values());
  }

  private add(update: Update): Promise<boolean> {
    const sender = senderOf(update)?.id;
    const started = Promise.resolve(this.latestBySender.get(sender));
    const handled = started.then(() => this.handle(update)).finally(() => this.unfinished.delete(update.update_id));
    const passed = holdsVoice(update) ? started.then(() => Promise.race([handled, pause(PATIENCE_SECONDS, this.closing)])) : handled;
    this.unfinished.set(update.update_id, handled);
    this.latestBySender.set(sender, passed);
    void passed.then(() => this.latestBySender.get(sender) === passed && this.latestBySender.delete(sender));
    return handled;
  }

  /** A try counts only once the update is claimed, so a database that is down is waited out however long it takes. */
  private async handle(update: Update): Promise<boolean> {
    let tries = 0;
    const attempt = (): Promise<void> => tries++ > RETRY_SECONDS.length ? this.apologize(update) : this.run(update);
    do {
      if (await handleOnce(this.deps, update.update_id, attempt).catch(err => this.deps.log.error({ err }, 'A bot update failed')))
        return true;
      await pause(RETRY_SECONDS[tries - 1] ?? 1, this.closing);
    } while (!this.closing.aborted);
    return false;
  }

  private run(update: Update): Promise<void> {
    return this.deps.telegram.bot.handleUpdate(update).catch(({ error }: BotError) => {
      if (!(error instanceof GrammyError && error.error_code < 500))
        throw error;
      this.deps.log.warn({ err: error }, 'Telegram refused a reply');
    });
  }

  private async apologize(update: Update): Promise<void> {
    const { db, telegram, translator } = this.deps;
    const from = senderOf(update);
    if (!from)
      return;
    await findChatUser(db, from.id)
      .then(user => telegram.bot.api.sendMessage(from.id, translator(user?.language ?? languageFromTag(from.language_code))('chat.failed')))
      .catch(() => {});
  }
}
