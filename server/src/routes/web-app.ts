import type { FastifyInstance, FastifyRequest } from 'fastify';
import staticFiles from '@fastify/static';
import { Refusal } from '../lib/errors';

/** The export puts a hash of each file's content in these names. */
const HASHED = /^\/(?:_expo\/static|assets)\//;

type FileRequest = FastifyRequest<{ Params: { '*': string } }>;

/** A page that a browser opens at an address that names no file is one of the app's own routes. */
function fileFor({ url, headers, params }: FileRequest): string {
  const isPage = headers.accept?.includes('text/html') && !HASHED.test(url) && !params['*'].includes('.');
  return isPage || params['*'] === '' ? 'index.html' : params['*'];
}

export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(staticFiles, {
      root,
      serve: false,
      preCompressed: true,
      setHeaders: reply => reply.header('Cache-Control', HASHED.test(reply.request.url) ? 'public, max-age=31536000, immutable' : 'no-cache'),
    });
    app.get('/*', (request: FileRequest, reply) => void reply.sendFile(fileFor(request)));
  }
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
    throw new Refusal(404, 'not_found', 'There is no such route');
  });
}
