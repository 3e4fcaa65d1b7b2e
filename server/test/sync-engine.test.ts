import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pora/core/model/limits';
import { addTask } from '@pora/core/tasks/edit';
import { describe, expect, it } from 'vitest';
import { Device, syncAll, twoDevices } from '../../test/support/device';
import { useWorld } from './use-world';

const world = useWorld();
const titles = device => [...device.planner.task.values()].map(task => task.title).sort();

/** Runs `work` once, after the server has handled the device's next call and before the device hears of it. */
function duringNextCall(device, work) {
  const { network } = device;
  device.network = async (request, deliver) => {
    device.network = network;
    const reply = await deliver(request);
    await work();
    return reply;
  };
}

it('keeps an edit made just before the app closed', async () => {
  const { phone, laptop } = await twoDevices(world);
  phone.add('task', { title: 'Last thought' });
  await phone.open();
  expect([titles(phone), phone.state.unsent]).toEqual([['Last thought'], 1]);
  await syncAll(phone, laptop);
  expect([titles(laptop), phone.state.unsent]).toEqual([['Last thought'], 0]);
});

it('sends an edit made while a sync is in flight, and never shows the older value', async () => {
  const { phone, laptop } = await twoDevices(world);
  const id = phone.add('task', { title: 'Draft' });
  duringNextCall(phone, () => {
    phone.edit('task', id, { title: 'Final' });
    duringNextCall(phone, () => expect([titles(phone), phone.state.syncing]).toEqual([['Final'], true]));
  });
  await phone.sync();
  expect(titles(await laptop.sync())).toEqual(['Final']);
});

it('keeps the outbox when a reply is lost, and sending it again undoes nothing', async () => {
  const { phone, laptop } = await twoDevices(world);
  const id = phone.add('task', { title: 'Draft' });
  duringNextCall(phone, () => Promise.reject(new Error('Timed out')));
  await expect(phone.sync()).rejects.toThrow('Timed out');
  expect(phone.state).toMatchObject({ unsent: 1, unreachable: true, syncing: false });
  (await laptop.sync()).edit('task', id, { title: 'Final' });
  await syncAll(laptop, phone);
  expect([titles(phone), phone.state]).toMatchObject([['Final'], { unsent: 0, unreachable: false }]);
});

it('sends the outbox that a 401 left behind once the same user has signed in again', async () => {
  const { user, phone } = await twoDevices(world, planner => addTask(planner, { id: randomUUID(), title: 'Old' }));
  phone.edit('task', [...phone.planner.task.keys()][0], { title: 'Renamed' });
  phone.add('task', { title: 'New' });
  await user.call('POST /auth/sign-out');
  await expect(phone.sync()).rejects.toThrow('401');
  await phone.storage.records.clear();
  user.token = (await world.signIn({ chat: user.chat })).token;
  await (await phone.open()).sync();
  expect(titles({ planner: await user.pull() })).toEqual(['New', 'Renamed']);
});

it('loses nothing from two tabs that share one storage offline, even if only a third one gets to sync', async () => {
  const { user, phone: first, laptop } = await twoDevices(world);
  const second = await new Device(user, world.clock, first.storage).open();
  const id = first.add('task', { title: 'From the first' });
  second.add('task', { title: 'From the second' });
  second.engine.adoptStoredChanges();
  second.edit('task', id, { notes: 'Seen in the second' });
  first.edit('task', id, { priority: 1 });
  await syncAll(await new Device(user, world.clock, first.storage).open(), laptop);
  expect([titles(laptop), laptop.task(id)]).toMatchObject([['From the first', 'From the second'], { notes: 'Seen in the second', priority: 1 }]);
  await syncAll(first, second);
  expect([first.planner, second.planner, first.storage.outbox.keys()]).toEqual([laptop.planner, laptop.planner, []]);
});

it('pushes 5,000 queued changes in pages, and a device that is pages behind never loses sight of its own', async () => {
  const { phone, laptop } = await twoDevices(world);
  for (let batch = 0; batch < 500; batch++)
    phone.commit(Array.from({ length: 10 }, () => ({ entity: 'task', id: randomUUID(), fields: { title: 'Queued' } })));
  await phone.open();
  const pushed = [];
  phone.network = (request, deliver) => pushed.push(request.changes.length) && deliver(request);
  await phone.sync();
  expect(pushed).toEqual(Array.from({ length: 5 }).fill(LIMITS.changesPerPush));

  const id = laptop.add('task', { title: 'Own' });
  const shown = [];
  laptop.network = (request, deliver) => shown.push(laptop.task(id)?.title) && deliver(request);
  await (await laptop.sync()).open();
  expect([shown, laptop.planner.task.size]).toEqual([['Own', 'Own'], 5001]);
});

it('keeps pushes and pulls of the longest notes to a few megabytes each', async () => {
  const { phone, laptop } = await twoDevices(world);
  phone.commit(Array.from({ length: 400 }, () => ({ entity: 'task', id: randomUUID(), fields: { title: 'Long', notes: '字'.repeat(LIMITS.notes) } })));
  const pages = [];
  laptop.network = (request, deliver) => deliver(request).then(reply => pages.push(reply.records.length) && reply);
  await syncAll(phone, laptop);
  expect([pages.length, pages[0] + pages[1], laptop.planner.task.size]).toEqual([2, 400, 400]);
});

it('shows a refused change with its text until it is dismissed, and sends the ones behind it', async () => {
  const { phone } = await twoDevices(world);
  phone.commit(addTask(phone.planner, { id: randomUUID(), title: 'Call the bank', notes: 'Ask about fees', categoryId: randomUUID(), tags: ['money'] }));
  phone.add('task', { title: 'Fine' });
  phone.storage.room.shelves = phone.storage.used('shelves');
  await (await phone.sync()).open();
  expect([titles(phone), phone.state]).toMatchObject([['Fine'], { unsent: 0, refused: [{ code: 'unknown_reference', text: 'Call the bank\nAsk about fees' }] }]);
  phone.engine.dismissRefused(phone.state.refused[0].key);
  expect((await phone.open()).state.refused).toEqual([]);
});

describe('when the device is full', () => {
  it('says so, shows and stores no part of an edit that does not fit, and keeps the outbox', async () => {
    const { phone, laptop } = await twoDevices(world);
    phone.add('task', { title: 'Kept' });
    phone.storage.room.shelves = 200_000;
    expect(phone.commit(Array.from({ length: 2000 }, () => ({ entity: 'task', id: randomUUID(), fields: { title: 'Too much' } })))).toBe(false);
    expect([titles(phone), phone.state]).toMatchObject([['Kept'], { storageFull: true, unsent: 1 }]);
    phone.add('task', { title: 'Small' });
    expect(phone.state.storageFull).toBe(false);
    await syncAll(await phone.open(), laptop);
    expect(titles(laptop)).toEqual(['Kept', 'Small']);
  });

  it('still shows a sent edit after a restart offline, and gives up its copy only to make room for a new one', async () => {
    const { phone } = await twoDevices(world);
    phone.storage.room.records = 0;
    phone.add('habit', { name: 'Walk' });
    const id = phone.add('task', { title: 'Draft' });
    (await phone.sync()).edit('task', id, { title: 'Sent' });
    await (await phone.sync()).open();
    expect(titles(phone)).toEqual(['Sent']);
    phone.storage.room.shelves = phone.storage.used('shelves');
    (await phone.sync()).add('task', { title: 'Next' });
    expect(titles(phone)).toEqual(['Next', 'Sent']);
  });

  it.for([true, false])('never stores a cursor ahead of the records, and catches up once there is room (restarted: %s)', async (restarted) => {
    const { phone, laptop } = await twoDevices(world);
    const { cursor } = await phone.storage.records.load();
    ['A', 'B', 'C'].forEach(title => laptop.add('task', { title }));
    phone.storage.room.records = phone.storage.used('records') + 800;
    await syncAll(laptop, phone);
    expect([titles(phone), phone.state.storageFull]).toEqual([['A', 'B', 'C'], true]);
    expect((await phone.storage.records.load()).cursor).toBe(cursor);
    if (restarted)
      await phone.open();
    phone.storage.room.records = Infinity;
    expect((await phone.sync()).state.storageFull).toBe(false);
    expect(titles(await phone.open())).toEqual(['A', 'B', 'C']);
  });
});
