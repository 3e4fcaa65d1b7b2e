import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { useEveryRoute } from './use-every-route';

const PROXY = '192.0.2.1';
const { world, routes } = await useEveryRoute({ TRUST_PROXY: PROXY });

/** Handed straight to the server, so that it can come from any address and be of any size. */
function inject(route, { token, headers, ...rest } = {}) {
  const [method, url] = route.replace(/:\w+/, randomUUID()).split(' ');
  return world.server.app.inject({ method, url, headers: { ...token && { authorization: `Bearer ${token}` }, ...headers }, ...rest });
}

const callsLeft = async (route, options) => Number((await inject(route, options)).headers['x-ratelimit-remaining']);
const from = (client, remoteAddress = PROXY) => ({ remoteAddress, headers: { 'x-forwarded-for': client } });

it('limits the rate of every route, and the size of every body', async () => {
  expect(routes()).toEqual(expect.arrayContaining(['POST /sync', 'GET /*', 'DELETE /account']));
  const headers = { 'x-telegram-bot-api-secret-token': world.env.TELEGRAM_WEBHOOK_SECRET };
  let { token } = await world.signIn();
  for (const route of [...routes(), 'POST /no-such-route']) {
    if (!route.startsWith('GET')) {
      const reply = await inject(route, { token, headers, payload: { text: 'x'.repeat(4_000_000) } });
      expect([reply.statusCode, reply.json().error.code], route).toEqual([413, 'too_large']);
    }
    const reply = await inject(route, { token, headers });
    expect(reply.statusCode, route).not.toBe(401);
    expect(Number(reply.headers['x-ratelimit-limit']), route).toBeGreaterThan(0);
    if (reply.statusCode === 204)
      ({ token } = await world.signIn());
  }
});

it('counts a signed-in route by user, whatever the device or address', async () => {
  const [phone, stranger] = [await world.signIn(), await world.signIn()];
  const laptop = await world.signIn({ chat: phone.chat });
  const first = await callsLeft('GET /bot/status', { token: phone.token });
  expect(await callsLeft('GET /bot/status', { token: laptop.token, ...from('203.0.113.1') })).toBe(first - 1);
  expect(await callsLeft('GET /bot/status', { token: stranger.token })).toBe(first);
});

it.for([
  ['two clients of the proxy apart', from('203.0.113.2'), from('203.0.113.3'), 0],
  ['a client that claims another address as itself', from('203.0.113.4'), from('198.51.100.1, 203.0.113.4'), 1],
  ['a caller that is not the proxy as itself', from('203.0.113.5', '198.51.100.2'), from('203.0.113.6', '198.51.100.2'), 1],
  ['one IPv6 network as one client', from('2001:db8::1'), from('2001:db8::2'), 1],
])('counts %s on a public route', async ([, first, second, difference]) => {
  expect(await callsLeft('GET /features', first) - await callsLeft('GET /features', second)).toBe(difference);
});

it('answers a run of wrong tokens with 429, and still serves a good token from that address', async () => {
  const { token } = await world.signIn();
  const attempt = each => inject('GET /bot/status', { token: each, ...from('203.0.113.7') });
  const refused = await Promise.all(Array.from({ length: 1000 }, () => attempt('wrong')));
  expect(new Set(refused.map(reply => reply.statusCode))).toEqual(new Set([401]));
  const held = await attempt('wrong');
  expect([held.statusCode, held.json().error.code, held.headers['retry-after'] > 0]).toEqual([429, 'too_many_requests', true]);
  expect((await attempt(token)).statusCode).toBe(200);
});
