import helmet from 'helmet';
import type { Context } from '../context/context';
import type { Api } from './topic';

export function addSecurityHeaders(app: Api, { settings }: Context): void {
  const secure = settings.publicUrl?.startsWith('https:') ?? false;
  // Fastify's own plugin for it would work these out again for every request.
  const setHeaders = helmet({
    strictTransportSecurity: secure,
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}
