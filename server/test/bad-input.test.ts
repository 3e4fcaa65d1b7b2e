import { randomUUID } from 'node:crypto';
import { ENTITIES, REMOVALS } from '@pora/core/model/records';
import { addTask } from '@pora/core/tasks/edit';
import fc from 'fast-check';
import { afterEach, expect, it } from 'vitest';
import { Dice } from '../../test/support/dice';
import { useEveryRoute } from './use-every-route';

const { world, routes } = await useEveryRoute();

const ODD_TEXT = ['', ' ', '\0', 'a\0b', '\uD800', '😀'.repeat(200), 'x'.repeat(300), '\'; --', '%', '../x', '__proto__', 'İ', 'NaN', '1e99', '-1'];
const ODD_TIMES = ['2027-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '24:00', '09:00:00', '1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59.9999-23:59'];
const ODD_VALUES = [...ODD_TEXT, ...ODD_TIMES, ...REMOVALS, 'done', 'yearly;every=999', null, true, false, 0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, [], [null], [527_040], {}];

afterEach(() => expect(world.logLines.filter(line => JSON.parse(line).level >= 50)).toEqual([]));

async function userWithOneOfEach() {
  const user = await world.signIn();
  const id = randomUUID();
  await user.edit('user', user.id, { aiEnabled: true });
  await user.commit(addTask(user.planner, { id, title: 'Parent', dueDate: '2027-04-01', dueTime: '09:00', repeatRule: 'daily', tags: ['home'] }));
  await user.add('task', { title: 'Child', parentId: id });
  await user.add('task', { title: 'Other', categoryId: (await user.add('category', { name: 'Work' })).id });
  await user.add('habitCheck', { habitId: (await user.add('habit', { name: 'Walk', reminderTime: '09:00' })).id, date: '2027-03-10' });
  return Object.assign(user, { records: ENTITIES.flatMap(entity => [...user.planner[entity].values()]) });
}

it('takes or rejects, one by one, changes with any value in any field, and leaves other accounts alone', async () => {
  const [user, other] = [await userWithOneOfEach(), await userWithOneOfEach()];
  const dice = new Dice(3);
  const anyId = () => dice.pick([...user.records, ...other.records]).id;
  const odd = () => dice.chance(0.7) ? dice.pick(ODD_VALUES) : anyId();
  const mostly = value => dice.chance(0.9) ? value : odd();

  function spoiledChange() {
    const { entity, id, updatedAt, version, telegramId, isInbox, pristine, reminderFailedAt, ...fields } = dice.pick(user.records);
    const spoiled = Object.keys(fields).filter((_, __, names) => dice.chance(1 / names.length)).map(name => [name, name.endsWith('Id') ? mostly(anyId()) : odd()]);
    return {
      entity: mostly(entity),
      id: mostly(dice.chance(0.5) ? id : dice.id()),
      updatedAt: mostly('2027-03-11T00:00:00Z'),
      create: mostly(dice.chance(0.2)),
      fields: mostly({ ...dice.chance(0.5) && fields, ...Object.fromEntries(spoiled) }),
    };
  }

  const codes = [];
  for (let push = 0; push < 30; push++)
    codes.push(...(await user.exchange(Array.from({ length: 200 }, spoiledChange))).rejected.map(each => each.code));
  expect(codes).toEqual(expect.arrayContaining(['invalid', 'unknown_record', 'unknown_reference', 'subtask_depth', 'duplicate']));
  expect(6000 - codes.length, 'changes taken').toBeGreaterThan(100);
  expect((await other.exchange()).records).toEqual([]);

  const feed = new URL((await user.call('POST /calendar-feed')).body.url).pathname;
  for (const reader of ['GET /export', 'POST /ai/summary', `GET ${feed}`])
    expect((await user.call(reader)).status, reader).toBe(200);
});

it('answers odd paths, queries, headers and bodies on every route without a server error', async () => {
  const text = fc.constantFrom(...ODD_TEXT, ...ODD_TIMES, randomUUID());
  const inUrl = fc.oneof(text.map(each => encodeURIComponent(each.toWellFormed())), fc.constantFrom('%', '%E0%A4', '1&cursor=2'));
  const good = { language: 'en', timeZone: 'UTC', dateOrder: 'dmy', device: 'ipad', cursor: 0, changes: [], taskId: randomUUID(), update_id: 1 };
  const spoiled = fc.dictionary(fc.constantFrom(...Object.keys(good), 'email', 'message', 'callback_query'), fc.constantFrom(...ODD_VALUES), { maxKeys: 2 }).map(bad => ({ ...good, update_id: good.update_id++, ...bad }));
  const upload = fc.tuple(fc.constantFrom('file', ''), fc.constantFrom('a.csv', 'a.json', 'a.zip', 'a.webm', ...ODD_TEXT), fc.oneof(text, fc.json()), fc.constantFrom('\r\n--b--', ''))
    .map(([field, name, content, end]) => `--b\r\nContent-Disposition: form-data; name="${field}"; filename="${name}"\r\n\r\n${content}${end}`);
  const types = fc.constantFrom('application/json', 'text/plain', 'multipart/form-data', 'multipart/form-data; boundary=b', 'x');
  const bodies = fc.oneof(
    fc.tuple(fc.constant('application/json'), fc.oneof(spoiled, spoiled, fc.constantFrom(...ODD_VALUES)).map(value => JSON.stringify(value))),
    fc.tuple(fc.constant('multipart/form-data; boundary=b'), upload),
    fc.tuple(types, fc.oneof(text, fc.constantFrom('{"__proto__":{}}', `{"cursor":0,"changes":[{"fields":${'['.repeat(20_000)}${']'.repeat(20_000)}}]}`))),
  );

  const asTelegram = { 'X-Telegram-Bot-Api-Secret-Token': world.env.TELEGRAM_WEBHOOK_SECRET };
  await Promise.all(routes().map(async (route, seed) => {
    let user = await world.signIn();
    for (const [part, query, [type, body]] of fc.sample(fc.tuple(inUrl, fc.option(inUrl, { freq: 2 }), bodies), { seed, numRuns: 25 })) {
      const [method, path] = route.replace(/:\w+|\*/, part).split(' ');
      const request = `${method} ${path} ${query} ${type} ${JSON.stringify(body.slice(0, 300))}`;
      const reply = await fetch(`${world.url}${path}${query ? `?cursor=${query}&preview=${query}` : ''}`, {
        method,
        headers: { ...asTelegram, 'Authorization': `Bearer ${user.token}`, 'Content-Type': type, 'X-Login-Secret': part, 'Range': part, 'X-Forwarded-For': part },
        body: method === 'GET' ? undefined : body,
        signal: AbortSignal.timeout(15_000),
      }).catch(error => expect.unreachable(`${request}: ${error.cause ?? error}`));
      const answer = await reply.text();
      expect(reply.status, `${request} ${answer}`).toBeLessThan(500);
      if (!reply.ok)
        expect(JSON.parse(answer).error, request).toMatchObject({ code: expect.any(String), message: expect.any(String) });
      // The call before this one signed the user out, or deleted them.
      if (reply.status === 401)
        user = await world.signIn();
    }
  }));
});

it.for([
  ['POST /sync', { changes: [] }, 'cursor'],
  ['POST /sync', { cursor: 1e20, changes: [] }, 'cursor'],
  ['POST /sync', { cursor: 0, changes: [7] }, 'changes.0'],
  ['POST /sync', { cursor: 0, changes: Array.from({ length: 1001 }, () => ({})) }, 'changes'],
  ['POST /sync', null, 'body'],
  ['GET /sync/wait?cursor=soon', undefined, 'cursor'],
  ['POST /auth/code', { language: 'en', timeZone: 'Mars/Olympus' }, 'timeZone'],
  ['GET /auth/code/abc', undefined, 'x-login-secret'],
  ['DELETE /devices/7', undefined, 'id'],
  ['POST /ai/steps', { taskId: '\0' }, 'taskId'],
  ['POST /import?preview=perhaps', undefined, 'preview'],
])('names the field at fault in a malformed %s', async ([route, body, field]) => {
  const reply = await (await world.signIn()).call(route, body);
  expect([reply.status, reply.body.error.code, reply.body.error.message.split(':')[0]]).toEqual([400, 'invalid_request', field]);
});
