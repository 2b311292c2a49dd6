import helmet from '@fastify/helmet';
import type { Context } from '../context/context';
import type { Api } from './topic';

export function addSecurityHeaders(app: Api, { settings }: Context): void {
  const secure = settings.publicUrl?.startsWith('https:') ?? false;
  app.register(helmet, {
    strictTransportSecurity: secure,
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
}
