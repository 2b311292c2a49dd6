import type { FastifyReply } from 'fastify';
import helmet from 'helmet';
import { createHash } from 'node:crypto';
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

/** Lets this one script run in the answer's page. The policy refuses every other inline script. */
export function allowInlineScript(reply: FastifyReply, script: string): void {
  const hash = createHash('sha256').update(script).digest('base64');
  const policy = String(reply.getHeader('content-security-policy'));
  reply.header('content-security-policy', policy.replace('script-src ', `$&'sha256-${hash}' `));
}
