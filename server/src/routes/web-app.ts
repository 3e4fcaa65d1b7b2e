import type { FastifyInstance } from 'fastify';
import staticFiles from '@fastify/static';
import { Refusal } from '../lib/errors';

/** Serves the exported web app. A page that a browser opens at any other address is one of the app's own routes. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root)
    await app.register(staticFiles, { root });
  app.setNotFoundHandler((request, reply) => {
    if (root && request.method === 'GET' && request.headers.accept?.includes('text/html'))
      return reply.sendFile('index.html');
    throw new Refusal(404, 'not_found', 'There is no such route');
  });
}
