import type { BotError } from 'grammy';
import type { Update } from 'grammy/types';
import type { Deps } from '../services/deps';
import { GrammyError, HttpError } from 'grammy';
import { handleOnce } from '../services/messages/seen-updates';
import { pause } from './pause';

/** Enough to outlast a restart of the database. */
const RETRY_SECONDS = [1, 4, 15];
const CAPACITY = 1000;

/** Handles each person's updates in order, and different people's side by side. */
export class Inbox {
  private readonly latestBySender = new Map<number | undefined, Promise<boolean>>();
  private readonly unfinished = new Set<Promise<boolean>>();

  constructor(private readonly deps: Deps, private readonly closing: AbortSignal) {}

  /** Resolves with whether the update has been dealt with, now or earlier. */
  receive(update: Update): Promise<boolean> {
    const sender = (update.message ?? update.callback_query ?? update.my_chat_member)?.from?.id;
    const handled = Promise.resolve(this.latestBySender.get(sender)).then(() => this.handle(update)).finally(() => {
      this.unfinished.delete(handled);
      if (this.latestBySender.get(sender) === handled)
        this.latestBySender.delete(sender);
    });
    this.latestBySender.set(sender, handled);
    this.unfinished.add(handled);
    return handled;
  }

  async untilRoom(): Promise<void> {
    while (this.unfinished.size >= CAPACITY)
      await Promise.race(this.unfinished);
  }

  async untilEmpty(): Promise<void> {
    await Promise.all(this.unfinished);
  }

  private async handle(update: Update, retry = 0): Promise<boolean> {
    const { telegram, log } = this.deps;
    try {
      await handleOnce(this.deps, update.update_id, () => telegram.bot.handleUpdate(update).catch(({ error }: BotError) => {
        // Only the reply was lost. Handling the update again could do its work twice.
        if (!(error instanceof GrammyError || error instanceof HttpError))
          throw error;
        log.warn({ err: error }, 'A reply was not sent');
      }));
      return true;
    }
    catch (err) {
      log.error({ err }, 'A bot update failed');
      const seconds = RETRY_SECONDS[retry];
      if (seconds === undefined || this.closing.aborted)
        return false;
      await pause(seconds, this.closing);
      return this.handle(update, retry + 1);
    }
  }
}
