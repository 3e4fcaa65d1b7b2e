import { Buffer } from 'node:buffer';
import { trashTask } from '@pora/core/tasks/edit';
import ICAL from 'ical.js';
import { expect, it } from 'vitest';
import { useWorld } from './use-world';

const world = useWorld({ env: { PUBLIC_URL: 'https://pora.example', LOG_LEVEL: 'debug' } });

const turnOn = async user => (await user.call('POST /calendar-feed')).body.url;
const fetchFeed = url => world.call(`GET ${new URL(url).pathname}`);

async function eventsAt(url) {
  const calendar = new ICAL.Component(ICAL.parse((await fetchFeed(url)).body));
  return calendar.getAllSubcomponents('vevent').map(component => new ICAL.Event(component));
}

const spans = events => events.map(event => [event.summary, event.startDate.toString(), event.endDate.toString()]);

it('is off until it is turned on, and can be replaced and switched off', async () => {
  const user = await world.signIn();
  expect((await user.call('GET /calendar-feed')).body).toEqual({ url: null });

  const first = await turnOn(user);
  expect(first).toMatch(/^https:\/\/pora\.example\/calendar-feed\/[\w-]{32}\/pora\.ics$/);
  expect((await user.call('GET /calendar-feed')).body).toEqual({ url: first });
  expect((await fetchFeed(first)).headers.get('content-type')).toBe('text/calendar; charset=utf-8');

  const second = await turnOn(user);
  expect((await fetchFeed(first)).status).toBe(404);
  expect(await eventsAt(second)).toEqual([]);

  expect((await user.call('DELETE /calendar-feed')).body).toEqual({ url: null });
  expect((await fetchFeed(second)).status).toBe(404);
});

it('gives the right days and times, across clock changes and a change of zone', async () => {
  const user = await world.signIn();
  await user.add('task', { title: 'Winter', dueDate: '2027-03-11', dueTime: '00:15' });
  await user.add('task', { title: 'Skipped hour', dueDate: '2027-03-28', dueTime: '03:30' });
  await user.add('task', { title: 'All day', dueDate: '2027-03-31' });
  await user.add('task', { title: 'Summer', dueDate: '2027-07-01', dueTime: '09:00', repeatRule: 'daily' });
  await user.add('task', { title: 'Doubled hour', dueDate: '2027-10-31', dueTime: '03:30' });
  const url = await turnOn(user);
  expect(spans(await eventsAt(url))).toEqual([
    ['Winter', '2027-03-10T22:15:00Z', '2027-03-10T22:45:00Z'],
    ['Skipped hour', '2027-03-28T01:30:00Z', '2027-03-28T02:00:00Z'],
    ['All day', '2027-03-31', '2027-04-01'],
    ['Summer', '2027-07-01T06:00:00Z', '2027-07-01T06:30:00Z'],
    ['Doubled hour', '2027-10-31T00:30:00Z', '2027-10-31T01:00:00Z'],
  ]);

  await user.edit('user', user.id, { timeZone: 'America/Chicago' });
  expect(spans(await eventsAt(url)).slice(2, 4)).toEqual([
    ['All day', '2027-03-31', '2027-04-01'],
    ['Summer', '2027-07-01T14:00:00Z', '2027-07-01T14:30:00Z'],
  ]);
});

it('holds only its owner\'s open dated tasks', async () => {
  const [user, other] = [await world.signIn(), await world.signIn()];
  const dueDate = '2027-03-01';
  await other.add('task', { title: 'Not mine', dueDate });
  const undated = await user.add('task', { title: 'Undated' });
  const step = await user.add('task', { title: 'Overdue step', dueDate, parentId: undated.id });
  await user.add('task', { title: 'Done', dueDate, status: 'done' });
  const trashed = await user.add('task', { title: 'Trashed', dueDate });
  await user.add('task', { title: 'Gone with it', dueDate, parentId: trashed.id });
  await user.commit(trashTask(trashed.id, world.clock.now()));
  expect((await eventsAt(await turnOn(user))).map(event => event.uid)).toEqual([step.id]);
});

it('keeps text as text, in lines of at most 75 bytes', async () => {
  const user = await world.signIn();
  const title = `Купити: хліб, сіль; \\n $& "<b>" ${'🥖ї'.repeat(60)}`;
  await user.add('task', { title, notes: 'One\r\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Two\u0007', dueDate: '2027-03-11' });
  const url = await turnOn(user);
  expect((await eventsAt(url)).map(event => [event.summary, event.description])).toEqual([[title, 'One\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Two']]);
  const lines = (await fetchFeed(url)).body.split('\r\n');
  expect(Math.max(...lines.map(line => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});

it('limits each feed by itself', async () => {
  const [busy, quiet] = [await turnOn(await world.signIn()), await turnOn(await world.signIn())];
  const replies = await Promise.all(Array.from({ length: 61 }, () => fetchFeed(busy)));
  expect(replies.filter(reply => reply.status === 429)).toHaveLength(1);
  expect((await fetchFeed(quiet)).status).toBe(200);
});

it('keeps its address out of the log, even when a request for it fails', async () => {
  const url = await turnOn(await world.signIn());
  await world.query('alter table calendar_feeds rename to away');
  const { status } = await fetchFeed(url);
  await world.query('alter table away rename to calendar_feeds');
  expect(status).toBe(500);
  expect(world.logLines.join('')).toContain('/calendar-feed/:key/pora.ics');
  expect(world.logLines.join('')).not.toContain(url.split('/').at(-2));
});

it('limits unknown keys by the caller’s address', async () => {
  const headers = { 'X-Forwarded-For': '203.0.113.77' };
  const statuses = [];
  for (let count = 0; count <= 300; count++)
    statuses.push((await world.call(`GET /calendar-feed/unknown${count}/pora.ics`, { headers })).status);
  expect(statuses.slice(-2)).toEqual([404, 429]);
});
