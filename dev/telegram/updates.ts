import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { BotApiError } from './bot-api-error';

export type Update = { update_id: number } & Record<string, unknown>;
export type Webhook = { url: string; secret_token?: string };

/** Updates on their way to the bot, by long polling or by webhook. */
export class Updates {
  /** Every update there has been, for tests that deliver one again. */
  readonly history: Update[] = [];
  webhook: Webhook | undefined;
  private waiting: Update[] = [];
  private readonly events = new EventEmitter();
  private readonly closing = new AbortController();
  /** From the clock, because the server remembers the ids of an earlier run. */
  private nextId = Date.now();
  private polls = 0;

  /** `clock` dates the messages. */
  constructor(readonly clock: () => Date) {}

  add(content: Record<string, unknown>): void {
    const update = { update_id: this.nextId++, ...content };
    this.history.push(update);
    this.deliver(update);
  }

  deliver(update: Update): void {
    if (this.webhook) {
      void this.post(update);
      return;
    }
    this.waiting.push(update);
    this.events.emit('wake');
  }

  setWebhook(webhook: Webhook | undefined): void {
    this.webhook = webhook;
    this.waiting.splice(0).forEach(update => this.deliver(update));
  }

  async poll({ offset = 0, limit = 100, timeout = 0 }: { offset?: number; limit?: number; timeout?: number }): Promise<Update[]> {
    if (this.webhook)
      throw new BotApiError(409, 'Conflict: can\'t use getUpdates method while webhook is active; use deleteWebhook to delete the webhook first');
    const poll = ++this.polls;
    this.events.emit('wake');
    this.waiting = this.waiting.filter(update => update.update_id >= offset);
    if (this.waiting.length === 0 && timeout > 0)
      await once(this.events, 'wake', { signal: AbortSignal.timeout(Math.min(timeout, 50) * 1000) }).catch(() => {});
    if (poll !== this.polls)
      throw new BotApiError(409, 'Conflict: terminated by other getUpdates request; make sure that only one bot instance is running');
    return this.waiting.slice(0, limit);
  }

  close(): void {
    this.closing.abort();
    this.events.emit('wake');
  }

  private async post(update: Update): Promise<void> {
    const { signal } = this.closing;
    for (let delay = 0; this.webhook && !signal.aborted; delay = Math.min(delay * 2 || 1000, 60_000)) {
      const headers = { 'Content-Type': 'application/json', 'X-Telegram-Bot-Api-Secret-Token': this.webhook.secret_token ?? '' };
      const reply = await fetch(this.webhook.url, { method: 'POST', headers, body: JSON.stringify(update), signal }).catch(() => undefined);
      if (reply?.ok)
        return;
      await setTimeout(delay, undefined, { signal }).catch(() => {});
    }
  }
}
