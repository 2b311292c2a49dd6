import type { FastifyRequest } from 'fastify';
import { timingSafeEqual } from 'node:crypto';
import { databaseScope } from '../context/transaction';
import type { Topic } from '../http/topic';
import { bearerToken } from '../members/access';
import { notFound } from '../platform/errors';
import { hashToken } from '../platform/secrets';
import { STATUS_PATH, statusToken } from './command';
import { statusLines } from './lines';
import { setupLines } from './setup';

/**
 * Where `bottle status` asks. It answers whoever knows `SECRET_KEY`, and those whom `isTrusted`
 * admits without it. For anyone else it doesn't exist.
 */
export const statusRoute = (isTrusted?: (request: FastifyRequest) => boolean): Topic => ({
  unguarded(app, context) {
    const expected = hashToken(statusToken(context.secrets));

    app.get(STATUS_PATH, { schema: { hide: true } }, async (request, reply) => {
      const given = hashToken(bearerToken(request.headers.authorization) ?? '');
      if (!timingSafeEqual(given, expected) && !isTrusted?.(request)) throw notFound();
      reply.header('cache-control', 'no-store');
      return [...(await statusLines(databaseScope(context))), ...(await setupLines(context))];
    });
  },
});
