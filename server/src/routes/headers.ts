import type { FastifyInstance } from 'fastify';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';

const SELF = '\'self\'';

/** `webOrigin` is the one other origin whose pages may call this server. */
export async function setSecurityHeaders(app: FastifyInstance, webOrigin: string | undefined): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // React Native for Web writes its styles into the page.
        styleSrc: [SELF, '\'unsafe-inline\''],
        fontSrc: [SELF, 'data:'],
        // A voice recording is read back from its blob: address.
        connectSrc: [SELF, 'blob:'],
        mediaSrc: [SELF, 'blob:'],
        // It would break plain HTTP on loopback, and HSTS covers the rest.
        upgradeInsecureRequests: null,
      },
    },
    // Signing in opens an empty tab, then sends it to the bot.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
  });
  app.addHook('onRequest', async (_, reply) => void reply.header('Permissions-Policy', 'microphone=(self), camera=(), geolocation=()'));
  await app.register(cors, { origin: webOrigin ?? false, methods: ['GET', 'POST', 'DELETE'], maxAge: 3600 });
}
