import type { DeviceStorage } from '@pora/core/sync/device-storage';
import type { ApiUser } from './api-user';
import type { TestClock } from './clock';
import { randomUUID } from 'node:crypto';
import { keyOf } from '@pora/core/model/changes';
import { unstoredPart } from '@pora/core/sync/device-storage';
import { SyncEngine } from '@pora/core/sync/engine';

/** Keeps JSON text, as the app's storage does. `room` is how many characters the shelves and the records may hold. */
class TestStorage implements DeviceStorage {
  room = { shelves: Infinity, records: Infinity };
  private cursor = 0;
  private offset = 0;
  private readonly texts = { shelves: new Map<string, string>(), records: new Map<string, string>() };

  outbox = this.shelf('outbox/');
  refused = this.shelf('refused/');
  clockOffset = { get: () => this.offset, set: ms => this.offset = ms };
  records = {
    load: async () => ({ cursor: this.cursor, records: [...this.texts.records.values()].map(text => JSON.parse(text)) }),
    save: async (page) => {
      const { records, cursor } = unstoredPart(page, this.cursor);
      records.forEach(record => this.write('records', keyOf(record), record));
      this.cursor = cursor;
    },
    clear: async () => {
      this.texts.records.clear();
      this.cursor = 0;
    },
  };

  used(area: 'shelves' | 'records') {
    return [...this.texts[area].values()].join('').length;
  }

  private write(area: 'shelves' | 'records', key: string, value: object) {
    const text = JSON.stringify(value);
    if (this.room[area] < Infinity && this.used(area) + text.length > this.room[area])
      throw new Error('No room');
    this.texts[area].set(key, text);
  }

  private shelf(prefix: string) {
    const { shelves } = this.texts;
    return {
      keys: () => [...shelves.keys()].filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length)),
      get: key => shelves.has(prefix + key) ? JSON.parse(shelves.get(prefix + key)) : undefined,
      put: item => this.write('shelves', prefix + item.key, item),
      remove: key => shelves.delete(prefix + key),
    };
  }
}

/** The real engine on test storage, with a network and a clock that a test can spoil. */
export class Device {
  engine: SyncEngine;
  /** How far this device's clock is ahead, in milliseconds. */
  skew = 0;
  /** Replace it to lose, delay or watch calls. `deliver` takes one to the server. */
  network = (request, deliver) => deliver(request);

  constructor(readonly user: ApiUser, private readonly clock: TestClock, readonly storage = new TestStorage()) {}

  get state() {
    return this.engine.state;
  }

  get planner() {
    return this.state.planner;
  }

  get now() {
    return this.engine.clock.now();
  }

  /** Starts the app, ending the run before it. Only the storage carries over. */
  async open() {
    this.engine?.close();
    this.engine = new SyncEngine({
      userId: this.user.id,
      storage: this.storage,
      send: async request => this.network(request, sent => this.user.send(sent)),
      deviceTime: () => this.clock.now().getTime() + this.skew,
      newId: randomUUID,
    });
    await this.engine.load();
    return this;
  }

  commit(edits) {
    return this.engine.commit(edits);
  }

  edit(entity, id, fields) {
    return this.commit([{ entity, id, fields }]);
  }

  /** Returns the new record's id. */
  add(entity, fields) {
    const id = randomUUID();
    this.edit(entity, id, fields);
    return id;
  }

  task(id: string) {
    return this.planner.task.get(id);
  }

  async sync() {
    await this.engine.sync();
    return this;
  }
}

/** Each device sends its changes, in this order, and then all of them hold the result. */
export async function syncAll(...devices: Device[]) {
  for (const device of [...devices, ...devices.slice(0, -1)])
    await device.sync();
}

/** Two devices of a new account, which both hold the records that `edits` makes. */
export async function twoDevices(world, edits = _planner => []) {
  const user = await world.signIn();
  await user.commit(edits(user.planner));
  const open = async () => (await new Device(user, world.clock).open()).sync();
  return { user, phone: await open(), laptop: await open() };
}
