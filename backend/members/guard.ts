import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context/context';
import type { Api } from '../http/topic';
import { TryLater } from '../platform/errors';
import { admit, bearerToken, type Access } from './access';
import type { Caller } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that isn't `public`. */
    caller: Caller;
  }
}

const CALLS_PER_MINUTE = 1000;

/** Puts every route of this scope behind the bearer token, before any body is read. */
export function guard(api: Api, context: Context): void {
  const calls = new RateLimiterMemory({ points: CALLS_PER_MINUTE, duration: 60 });
  api.decorateRequest('caller');

  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { access = 'member' } = request.routeOptions.config;
    if (access === 'public') return;

    request.caller = await admit(context, bearerToken(request.headers.authorization), access);
    if (!context.settings.rateLimits) return;
    await calls.consume(request.caller.id).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new TryLater('rate_limited', 'Too many requests. Wait a moment.', msBeforeNext / 1000);
    });
  });
}
