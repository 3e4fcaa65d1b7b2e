import type { Logger } from 'pino';
import { EventEmitter } from 'node:events';
import pg from 'pg';

/** Its payload is the id of the user whose records changed. */
export const CHANGE_CHANNEL = 'planner_changed';
const RECONNECT_MS = 1000;

/** Tells this process of writes made by any process, through LISTEN. */
export class ChangeSignals {
  private readonly listeners = new EventEmitter().setMaxListeners(0);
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
