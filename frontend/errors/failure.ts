import type { ErrorCode, ErrorDetails } from '@bottle/protocol/errors';

/** Why a request failed. Plain data, so that it can be kept in the store. */
export interface Failure extends ErrorDetails {
  code: ErrorCode | 'offline' | 'timeout';
  retryAfterSeconds?: number;
}

export class RequestError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.code);
    this.name = 'RequestError';
    this.failure = failure;
  }
}

/** Anything but a failed request is a bug of the app's, so it is logged before it is shown. */
export function toFailure(error: unknown): Failure {
  if (error instanceof RequestError) return error.failure;
  console.error(error);
  return { code: 'internal' };
}

/** Nothing answered at all. */
export function isUnreachable(failure: Failure): boolean {
  return failure.code === 'offline' || failure.code === 'timeout';
}

/** Not a refusal: the server may or may not have acted on the request. */
export function isAnswerLost(failure: Failure): boolean {
  return isUnreachable(failure) || failure.code === 'unavailable' || failure.code === 'internal';
}
