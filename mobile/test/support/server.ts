import { keyOf } from '@pora/core/model/changes';
import { DEFAULT_SETTINGS } from '@pora/core/model/defaults';
import { inboxId } from '@pora/core/model/ids';
import { EMPTY_PLANNER, withRecords } from '@pora/core/model/planner';
import { mergeChange } from '@pora/core/sync/merge';
import { sampleEdits } from '../../../dev/sample-account';

export const USER_ID = '7d1f6a52-0c3b-4e8f-9a27-5b6c4d3e2f10';
export const BOT_URL = 'https://t.me/pora_bot?start=code';

/** Answers the app's calls from memory, with the sample account. The browser tests use the real server. */
export class ServerStandIn {
  readonly calls = [];
  reachable = true;
  private readonly stored = new Map();
  private cursor = 0;

  constructor() {
    const now = new Date();
    const made = { createdAt: now.toISOString(), updatedAt: now.toISOString(), deletedAt: null };
    [
      { entity: 'user', id: USER_ID, displayName: 'Sample', language: 'en', timeZone: 'America/New_York', aiEnabled: true },
      { entity: 'settings', id: USER_ID, ...DEFAULT_SETTINGS },
      { entity: 'category', id: inboxId(USER_ID), name: 'Inbox', kind: 'tasks', color: 'violet', icon: null, view: 'list', sortIndex: 0, isInbox: true },
    ].forEach(record => this.keep({ record: { ...record, ...made }, stamps: {} }));
    this.apply(sampleEdits(withRecords(EMPTY_PLANNER, this.records, []), now).map(edit => ({ ...edit, updatedAt: made.updatedAt })));
  }

  get records() {
    return [...this.stored.values()].map(each => each.record);
  }

  /** The record with this title or name. */
  find(name: string) {
    return this.records.find(record => (record.title ?? record.name) === name);
  }

  /** Takes the place of axios's network adapter. */
  readonly adapter = async (config) => {
    if (!this.reachable)
      throw new Error('Network Error');
    this.calls.push(config);
    return { status: 200, headers: {}, config, data: await this.replies[config.url.split('?')[0]](config) };
  };

  readonly replies = {
    '/sync': ({ data }) => {
      const { cursor, changes } = JSON.parse(data);
      this.apply(changes);
      return { cursor: this.cursor, more: false, serverTime: new Date().toISOString(), records: this.records.filter(record => record.version > cursor), rejected: [] };
    },
    '/sync/wait': ({ signal }) => new Promise(resolve => signal.addEventListener('abort', resolve)),
    '/features': () => ({ mail: true, ai: true, voice: true }),
    '/bot/status': () => ({ active: true, botUrl: BOT_URL }),
    '/ai/allowance': () => ({ limit: 30, remaining: 30 }),
    '/calendar-feed': () => ({ url: 'https://pora.test/calendar-feed/key/pora.ics' }),
    '/devices': () => [{ id: 'this', device: 'iphone', lastSeenAt: new Date().toISOString(), current: true }],
    '/auth/code': () => ({ code: 'code', secret: 'secret', botUrl: BOT_URL }),
    '/auth/code/code': () => ({ status: 'pending' }),
  };

  private keep({ record, stamps }) {
    this.stored.set(keyOf(record), { record: { ...record, version: ++this.cursor }, stamps });
  }

  private apply(changes) {
    changes.forEach(change => this.keep(mergeChange(this.stored.get(keyOf(change)), change, USER_ID)));
  }
}
