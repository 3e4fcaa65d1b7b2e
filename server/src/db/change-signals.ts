import type { Logger } from 'pino';
import type { Database } from './database';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

/** Its payload is the id of the user whose records changed. */
const CHANGE_CHANNEL = 'planner_changed';
const RECONNECT_MS = 1000;
const ANNOUNCEMENT_GAP_MS = 10;

/** Tells this process of writes made by any process, through LISTEN. */
export class ChangeSignals {
  private readonly listeners = new EventEmitter().setMaxListeners(0);
  private readonly unannounced = new Set<string>();
  private announcing = false;
  private client: pg.Client | undefined;
  private retry: NodeJS.Timeout | undefined;
  private stopped = false;

  constructor(private readonly connectionString: string, private readonly log: Logger) {}

  async start(): Promise<void> {
    const client = this.client = new pg.Client({ connectionString: this.connectionString, keepAlive: true });
    client.on('notification', ({ payload = '' }) => this.listeners.emit(payload));
    client.on('error', err => this.log.warn({ err }, 'The connection that listens for changes dropped'));
    client.once('end', () => {
      if (!this.stopped)
        this.retry = setTimeout(() => this.start().catch(() => this.client?.end()), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANGE_CHANNEL}`);
    // Anything may have changed while nobody was listening.
    this.wakeAll();
  }

  /** Returns the function that stops listening. */
  subscribe(userId: string, listener: () => void): () => void {
    this.listeners.on(userId, listener);
    if (this.stopped)
      listener();
    return () => this.listeners.off(userId, listener);
  }

  /**
   * Tells every process of a write that has committed. A NOTIFY inside the write would hold a lock on the whole
   * database until it reached the disk, so no two writes could commit together. A lost one only delays a device.
   */
  async announce({ $client: pool }: Database, userId: string): Promise<void> {
    this.unannounced.add(userId);
    if (this.announcing)
      return;
    this.announcing = true;
    while (this.unannounced.size > 0) {
      const userIds = [...this.unannounced];
      this.unannounced.clear();
      await pool.query('select pg_notify($1, id) from unnest($2::text[]) id', [CHANGE_CHANNEL, userIds])
        .catch(err => this.log.warn({ err }, 'A change could not be announced'));
      await sleep(ANNOUNCEMENT_GAP_MS);
    }
    this.announcing = false;
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.retry);
    this.wakeAll();
    await this.client?.end();
  }

  private wakeAll(): void {
    this.listeners.eventNames().forEach(userId => this.listeners.emit(userId));
  }
}
