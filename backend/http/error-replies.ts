import { ERROR_STATUS } from '@bottle/protocol/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseOutage, notFound, Refusal, TryLater } from '../platform/errors';

/** Answers whatever was thrown in the contract's one error shape. */
export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = error instanceof Refusal ? error : asRefusal(error as FastifyError);
  if (refusal.code === 'internal' || error instanceof DatabaseOutage) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  }
  if (refusal instanceof TryLater) reply.header('retry-after', refusal.seconds);
  reply
    .code(ERROR_STATUS[refusal.code])
    .type('application/json')
    .send(JSON.stringify(refusal.body));
}

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof DatabaseOutage) {
    return new TryLater('unavailable', 'The database is busy or out of reach. Try again.', 1);
  }
  const { statusCode = 500, validation, validationContext } = error;
  if (validationContext === 'params' || statusCode === 404 || statusCode === 414) return notFound();

  const [issue] = validation ?? [];
  if (issue) {
    const field = issue.instancePath.split('/')[1] || undefined;
    return new Refusal('invalid', `${field ?? validationContext}: ${issue.message}`, { field });
  }
  if (statusCode === 413) return new Refusal('too_large', 'That request is too large.');
  if (statusCode < 500) return new Refusal('invalid', error.message);
  return new Refusal('internal', 'Something went wrong on our side. Try again.');
}
