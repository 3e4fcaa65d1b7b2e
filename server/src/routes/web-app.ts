import type { FastifyInstance, FastifyRequest } from 'fastify';
import staticFiles from '@fastify/static';
import { Refusal } from '../lib/errors';

/** The export puts a hash of each file's content in these names. */
const HASHED = /^\/(?:_expo\/static|assets)\//;
const NAMES_A_FILE = /^[^?]*\./;

function asksForPage({ method, url, headers }: FastifyRequest): boolean {
  return method === 'GET' && Boolean(headers.accept?.includes('text/html')) && !HASHED.test(url) && !NAMES_A_FILE.test(url);
}

/** Serves the exported web app. A page that a browser opens at any other address is one of the app's own routes. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(staticFiles, {
      root,
      preCompressed: true,
      setHeaders: reply => reply.header('Cache-Control', HASHED.test(reply.request.url) ? 'public, max-age=31536000, immutable' : 'no-cache'),
    });
  }
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, (request, reply) => {
    if (root && asksForPage(request))
      return reply.sendFile('index.html');
    throw new Refusal(404, 'not_found', 'There is no such route');
  });
}
