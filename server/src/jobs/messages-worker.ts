import type PgBoss from 'pg-boss';
import type { Deps } from '../services/deps';
import type { MessageJob } from '../services/messages/queue';
import { TELEGRAM_TIMEOUT_SECONDS } from '../clients/telegram';
import { Refusal } from '../lib/errors';
import { prepareMessage, sendMessage } from '../services/messages/deliver';
import { JOB_LIFE_SECONDS, QUEUE } from '../services/messages/queue';
import { sweep } from '../services/messages/sweep';

const SWEEP_EVERY_MS = 200;
const PAUSE_AFTER_FAILURE_MS = 1000;
/** Messages that may be waiting for their turn at once. Those that Telegram is slow to answer do not count. */
const LINE_LENGTH = 8;

/**
 * Sweeps, and runs each job on its own. pg-boss's `work` would make a whole batch wait for its slowest chat,
 * and it leaves a rejection unhandled, which ends the process, if the connection drops as a job completes.
 */
export class MessageWorker {
  private readonly running = new Set<Promise<void>>();
  private inLine = 0;
  private stopped = false;
  private loop: Promise<void> | undefined;
  private wake = (): void => {};

  constructor(private readonly deps: Deps, private readonly boss: PgBoss) {}

  start(): void {
    this.loop = this.keepTakingJobs();
  }

  /** Resolves once the messages in flight have been sent and recorded. */
  async stop(): Promise<void> {
    this.stopped = true;
    this.wake();
    await this.loop;
    await Promise.all(this.running);
  }

  private async keepTakingJobs(): Promise<void> {
    const { clock, log } = this.deps;
    while (!this.stopped) {
      const woken = new Promise<void>(resolve => this.wake = resolve);
      // In step with the clock, because nearly every message is due on the minute.
      const pause = await this.takeJobs().then(() => SWEEP_EVERY_MS - clock().getTime() % SWEEP_EVERY_MS + 1, (err) => {
        log.warn({ err }, 'A sweep for due messages failed');
        return PAUSE_AFTER_FAILURE_MS;
      });
      const timer = setTimeout(this.wake, pause);
      await woken;
      clearTimeout(timer);
    }
  }

  private async takeJobs(): Promise<void> {
    const room = LINE_LENGTH - this.inLine;
    if (room === 0)
      return;
    await sweep(this.deps, this.boss, { now: this.deps.clock(), room });
    for (const job of await this.boss.fetch<MessageJob>(QUEUE, { batchSize: room })) {
      const run = this.run(job)
        .catch(err => this.deps.log.warn({ err }, 'A message job was left to expire'))
        .finally(() => {
          this.running.delete(run);
          this.wake();
        });
      this.running.add(run);
    }
  }

  private async run({ id, data }: PgBoss.Job<MessageJob>): Promise<void> {
    // A long wait for the user's lock can outlast the job, which by then is another run's to send and to end.
    const startedAt = performance.now();
    const secondsLeft = (): number => JOB_LIFE_SECONDS - (performance.now() - startedAt) / 1000;
    try {
      this.inLine++;
      const outgoing = await prepareMessage(this.deps, data).finally(() => {
        this.inLine--;
        this.wake();
      });
      if (outgoing && secondsLeft() > TELEGRAM_TIMEOUT_SECONDS + 1)
        await sendMessage(this.deps, outgoing);
    }
    catch (err) {
      // A refusal means that the account has been deleted.
      if (!(err instanceof Refusal)) {
        this.deps.log.error({ err, messageId: data.id }, 'A message job failed');
        if (secondsLeft() > 0)
          await this.boss.fail(QUEUE, id);
        return;
      }
    }
    if (secondsLeft() > 0)
      await this.boss.deleteJob(QUEUE, id);
  }
}
