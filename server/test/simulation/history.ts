import { deepStrictEqual } from 'node:assert';
import { withRecords } from '@pora/core/model/planner';
import { isLive } from '@pora/core/model/records';
import { undoEdits } from '@pora/core/sync/undo';
import { DAY_MS, HOUR_MS } from '@pora/core/time/days';
import { expect } from 'vitest';
import { Device, syncAll } from '../../../test/support/device';
import { Dice } from '../../../test/support/dice';
import { until } from '../../../test/support/until';
import { randomEdits } from './actions';
import { expectNoEditLost, expectOneNextInstance, expectRemindersMatch, expectTasksInPlace } from './invariants';
import { Ledger } from './ledger';

const STEPS = 60;
/** What two devices can bring about between them, each by an edit that was fine where it was made. */
const FAIR_REFUSALS = ['repeat_needs_date', 'subtask_depth'];

class NetworkDown extends Error {}

/** One account's life on three devices and in the bot, decided by a seed. */
export class History {
  readonly log: string[] = [];
  private readonly dice: Dice;
  private readonly ledger = new Ledger();
  private readonly devices = [];
  /** Every request that a device sent, arrived or not. Any of them may still reach the server later. */
  private readonly requests = [];
  private readonly refusedIds = new Set();
  private user;

  constructor(private readonly world, seed: number, private readonly tally: Record<string, number>) {
    this.dice = new Dice(seed);
  }

  async run() {
    this.user = await this.world.signIn();
    for (const name of ['A', 'B', 'C'])
      this.devices.push(await this.openDevice(name));
    for (let count = 0; count < 4; count++)
      this.act(this.devices[0]);
    await syncAll(...this.devices);
    for (let step = 0; step < STEPS; step++) {
      this.world.clock.advance(1000 + this.dice.below(this.dice.chance(0.1) ? 8 * HOUR_MS : 60_000));
      await this.step(this.dice.pick(this.devices));
    }
    await this.check();
  }

  private note(event: string, detail = '') {
    this.tally[event] = (this.tally[event] ?? 0) + 1;
    this.log.push(`${this.world.clock.now().toISOString()} ${event} ${detail}`);
  }

  private async openDevice(name: string) {
    const device = Object.assign(new Device(this.user, this.world.clock), { name, offline: false, fault: undefined, undo: undefined });
    const { put } = device.storage.outbox;
    device.storage.outbox.put = (entry) => {
      put(entry);
      for (const change of entry.changes) {
        this.ledger.noteMade(change, name, device.engine.position);
        this.note('change', `${name} ${JSON.stringify(change)}`);
      }
    };
    device.network = request => this.carry(device, request);
    return (await device.open()).sync();
  }

  private async step(device) {
    const { dice } = this;
    const roll = dice.below(100);
    if (roll < 50) {
      this.act(device);
    }
    else if (roll < 78) {
      device.fault = dice.chance(0.4) ? dice.pick(['lost request', 'lost reply', 'edit in flight', 'restart in flight']) : undefined;
      await device.sync().catch(error => error instanceof NetworkDown || Promise.reject(error));
    }
    else if (roll < 83) {
      device.offline = !device.offline && dice.chance(0.5);
    }
    else if (roll < 86) {
      device.skew = dice.pick([-DAY_MS, 0, DAY_MS]);
      this.note('clock set', `${device.name} ${device.skew}`);
    }
    else if (roll < 89) {
      await this.restart(device);
    }
    else if (roll < 91) {
      device.storage.room.records = device.storage.room.records === 0 ? Infinity : 0;
      this.note('storage filled or freed', device.name);
    }
    else if (roll < 96) {
      await this.replay(dice.pick(this.requests));
    }
    else {
      await this.pressDone();
    }
  }

  private act(device) {
    const { planner, now, undo } = device;
    const isUndo = undo && this.dice.chance(0.1);
    const edits = isUndo ? undo(now) : randomEdits(this.dice, planner, now);
    device.undo = isUndo ? undefined : at => undoEdits(planner, edits, at);
    if (isUndo)
      this.note('undo', device.name);
    expect(device.commit(edits)).toBe(true);
  }

  private async restart(device) {
    const { planner, storageFull } = device.state;
    this.note('restart', device.name);
    device.undo = undefined;
    await device.open();
    if (!storageFull)
      deepStrictEqual(device.planner, planner);
  }

  private async carry(device, request) {
    const fault = device.offline ? 'offline' : device.fault;
    device.fault = undefined;
    this.note(fault ?? 'sync', device.name);
    if (fault !== 'offline' && request.changes.length > 0)
      this.requests.push(request);
    if (fault === 'offline' || fault === 'lost request')
      throw new NetworkDown();
    const reply = await this.deliver(request);
    if (fault === 'lost reply')
      throw new NetworkDown();
    if (fault === 'edit in flight')
      this.act(device);
    if (fault === 'restart in flight')
      await this.restart(device);
    return reply;
  }

  private async deliver(request) {
    const reply = await this.user.send(request);
    request.changes.forEach((change, index) => {
      const rejection = reply.rejected.find(each => each.index === index);
      if (!rejection)
        return this.ledger.noteAcknowledged(change, reply);
      this.note('refusal', JSON.stringify(rejection));
      const buildsOnRefused = [change.id, ...Object.values(change.fields)].some(value => this.refusedIds.has(value));
      expect([...FAIR_REFUSALS, ...buildsOnRefused ? ['unknown_record', 'unknown_reference'] : []]).toContain(rejection.code);
      this.refusedIds.add(change.id);
      expect(this.ledger.isAcknowledged(change), 'refused after it was accepted').toBe(false);
    });
    const planner = this.user.planner = withRecords(this.user.planner, reply.records);
    expectTasksInPlace({ planner });
    expectOneNextInstance({ planner, ledger: this.ledger });
    return reply;
  }

  private async replay(request) {
    if (!request)
      return;
    const isRepeated = request.changes.every(change => this.ledger.isAcknowledged(change));
    this.note(isRepeated ? 'replay' : 'late request', request.changes.map(change => change.updatedAt).join(' '));
    await this.user.pull();
    const { records } = await this.deliver({ ...request, cursor: this.user.cursor });
    if (isRepeated)
      expect(records, 'written by a replay').toEqual([]);
  }

  /** On any reminder that a task has had, however much has happened to the task since. */
  private async pressDone() {
    const rows = await this.reminders('true');
    const reminderOf = task => rows.find(row => row.task_id === task.id);
    const task = this.dice.pick([...(await this.user.pull()).task.values()].filter(reminderOf));
    if (!task)
      return;
    this.note('Done in the bot', task.id);
    const press = this.user.chat.pressWithData(`reminder:done:${reminderOf(task).id}`);
    await until(() => press.answer !== null);
    if (!isLive(task) || task.status === 'done')
      return;
    const updatedAt = this.world.clock.now().toISOString();
    const change = { entity: 'task', id: task.id, updatedAt, fields: { status: 'done', completedAt: updatedAt } };
    this.ledger.noteMade(change, 'bot', this.user.cursor);
    this.ledger.noteAcknowledged(change, await this.user.exchange());
  }

  private async check() {
    for (const device of this.devices) {
      Object.assign(device, { offline: false, fault: undefined });
      device.storage.room.records = Infinity;
    }
    this.world.clock.advance(1000);
    await syncAll(...this.devices);
    const { planner } = await (await new Device(this.user, this.world.clock).open()).sync();
    for (const device of this.devices) {
      expect(device.state).toMatchObject({ unsent: 0, storageFull: false });
      deepStrictEqual(device.planner, planner);
      await this.restart(device);
    }
    const end = { planner, ledger: this.ledger, now: this.world.clock.now() };
    expectNoEditLost(end);
    expectTasksInPlace(end);
    expectOneNextInstance(end);
    expectRemindersMatch(end, await this.reminders('state in (\'scheduled\', \'deferred\')'));
  }

  private async reminders(condition: string) {
    const query = `select * from reminders where user_id = $1 and task_id is not null and ${condition} order by fire_at`;
    return (await this.world.deps.db.$client.query(query, [this.user.id])).rows;
  }
}
