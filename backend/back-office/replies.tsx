/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { ERROR_STATUS } from '@bottle/protocol/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { notFound, Refusal, TryLater } from '../platform/errors';
import { formOf } from './forms';
import type { Draft } from './pages/fields';
import { ProblemPage } from './pages/problem-page';

export const HTML = 'text/html; charset=utf-8';

export function renderPage(page: VNode): string {
  return `<!doctype html>${renderToString(page)}`;
}

export function sendPage(reply: FastifyReply, page: VNode): FastifyReply {
  return reply.type(HTML).send(renderPage(page));
}

/** Turns a refusal into the form as it was typed, with the cause beside a field. Other errors are rethrown. */
export function draftAfter(error: unknown, reply: FastifyReply, field: string): Draft {
  if (!(error instanceof Refusal) || error.code === 'not_found') throw error;
  if (error instanceof TryLater) reply.header('retry-after', error.seconds);
  reply.code(ERROR_STATUS[error.code]);
  return {
    values: formOf(reply.request),
    field: error.details.field ?? field,
    message: error.message,
  };
}

type Thrown = Error & { statusCode?: number; validationContext?: string };

export function sendProblem(thrown: Thrown, request: FastifyRequest, reply: FastifyReply): void {
  const error: Thrown = thrown.validationContext === 'params' ? notFound() : thrown;
  const status = error instanceof Refusal ? ERROR_STATUS[error.code] : (error.statusCode ?? 500);
  if (status >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  }

  const title = status === 404 ? 'Not found' : 'That didn’t work';
  const message = status >= 500 ? 'Something went wrong on our side. Try again.' : error.message;
  sendPage(reply.code(status), <ProblemPage title={title} message={message} />);
}
