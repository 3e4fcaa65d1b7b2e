import { editTask } from '@pora/core/tasks/edit';
import { ServerStandIn, USER_ID } from './support/server';

let server: ServerStandIn;
let app: Awaited<ReturnType<typeof launch>>;

const settle = () => jest.advanceTimersByTimeAsync(100);
const titles = () => [...app.currentPlanner().task.values()].map(task => task.title).sort();

/** Starts the app afresh: only what it wrote to MMKV is left of the last run. */
async function launch() {
  jest.clearAllTimers();
  jest.resetModules();
  jest.requireActual('@/lib/api').api.defaults.adapter = server.adapter;
  const parts = Object.assign({}, ...['lib/session', 'lib/device', 'lib/storage/device-storage', 'store/planner-store'].map(name => jest.requireActual(`@/${name}`)));
  await settle();
  return parts;
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new ServerStandIn();
  app = await launch();
  await app.beginSession(USER_ID, 'token');
  await settle();
});

afterEach(async () => {
  await app.endSession();
  app.dropUnsentChanges();
});

it('opens with every record and no network, then asks only for what is new', async () => {
  const before = titles();
  expect(before).toContain('Dentist');
  server.reachable = false;
  app = await launch();
  expect(titles()).toEqual(before);
  expect(app.currentPlanner().task.get(server.find('Dentist').id)).toEqual(server.find('Dentist'));

  server.reachable = true;
  await app.syncNow();
  expect(JSON.parse(server.calls.at(-1).data)).toEqual({ cursor: Math.max(...server.records.map(record => record.version)), changes: [] });
});

it('keeps edits made just before the app was killed, and sends them once, in order', async () => {
  server.reachable = false;
  const id = app.newId();
  const drafts = Array.from({ length: 12 }, (_, number) => `Чернетка ${number}`);
  drafts.forEach(title => app.commit(editTask(id, { title })));
  app = await launch();
  expect(app.currentPlanner().task.get(id).title).toBe('Чернетка 11');

  server.reachable = true;
  await launch();
  app = await launch();
  expect(server.calls.filter(call => call.url === '/sync').flatMap(call => JSON.parse(call.data).changes).map(change => change.fields.title)).toEqual(drafts);
  expect(titles()).toContain('Чернетка 11');
});

it('holds neither the session nor the records after signing out', async () => {
  await app.endSession();
  app = await launch();
  expect(app.useSignedInUser.getState()).toBeNull();
  expect(await app.openDeviceStorage(USER_ID).records.load()).toEqual({ cursor: 0, records: [] });
});
