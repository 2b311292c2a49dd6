import { SERVER_TIME_HEADER } from '@bottle/protocol/wire';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { believedProxies } from '../accounts/caller-network';
import type { Context } from '../context/context';
import { drainOnClose } from '../http/draining';
import { sendError } from '../http/error-replies';
import { acceptJson } from '../http/json-body';
import { addSecurityHeaders } from '../http/security-headers';
import type { Api, Topic } from '../http/topic';
import { guard } from '../members/guard';
import { notFound } from '../platform/errors';
import { RequestOrHandshake } from '../realtime/handshake';

/** Room for the largest text even when every character of it is escaped. */
const BODY_LIMIT = 256 * 1024;

/** The HTTP server with every topic's routes. They load when it is first awaited or listens. */
export function createHttp(context: Context, topics: Topic[]): Api {
  const app: Api = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT,
    requestTimeout: 120_000,
    trustProxy: believedProxies(context.settings),
    frameworkErrors: sendError,
    http: { IncomingMessage: RequestOrHandshake },
    // Both are left to `drainOnClose`.
    forceCloseConnections: true,
    return503OnClosing: false,
  });

  app.setValidatorCompiler(validatorCompiler);
  // The type provider's serializer calls `encode`, which is slower than `parse`. No answer needs it.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (answer) =>
        JSON.stringify(schema.parse(answer)),
  );
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  acceptJson(app);
  addSecurityHeaders(app, context);
  drainOnClose(app);

  app.addHook('onRequest', (request, reply, done) => {
    const now = context.clock.now();
    reply.header(SERVER_TIME_HEADER, now.toISOString());
    // `ips` lists the caller and each proxy that was believed.
    if (request.headers['x-forwarded-for'] && (request.ips?.length ?? 0) < 2) {
      context.warnings.untrustedProxy = { address: request.ip, at: now };
    }
    done();
  });
  // The route's pattern, never its URL: paths and queries hold ids and addresses.
  app.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });

  app.register(async (api: Api) => {
    guard(api, context);
    for (const topic of topics) api.register(async (scope: Api) => topic.routes?.(scope, context));
  });
  for (const topic of topics) app.register(async (scope: Api) => topic.unguarded?.(scope, context));
  return app;
}
