import { subscribe } from 'node:diagnostics_channel';
import { freePort } from '../../test/support/production-server';
import { newSecret } from '../src/lib/secrets';
import { useAssistant } from './use-assistant';
import { useWorld } from './use-world';

/** A world with the optional routes on. `routes` fills, as `POST /sync`, with whatever its server registers. */
export async function useEveryRoute(env = {}) {
  const added = new WeakMap();
  subscribe('fastify.initialization', ({ fastify }) => {
    added.set(fastify, []);
    fastify.addHook('onRoute', ({ method, url }) => void added.get(fastify).push(...[method].flat().map(each => `${each} ${url}`)));
  });
  const assistant = await useAssistant();
  const url = `http://127.0.0.1:${await freePort()}`;
  const world = useWorld({ env: { ...assistant.env, PUBLIC_URL: url, TELEGRAM_WEBHOOK_SECRET: newSecret(), ...env }, webRoot: import.meta.dirname });
  world.url = url;
  return { world, routes: (): string[] => added.get(world.server.app).filter(route => !/^(?:HEAD|OPTIONS)/.test(route)) };
}
