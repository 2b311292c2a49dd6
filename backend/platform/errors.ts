import {
  ERROR_STATUS,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
} from '@bottle/protocol/errors';

/** A "no" that the caller is meant to read. Anything else thrown is a fault, and is logged. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

/** A refusal that time cures. It is answered with `Retry-After`. */
export class TryLater extends Refusal {
  readonly seconds: number;

  constructor(code: ErrorCode, message: string, seconds: number) {
    super(code, message);
    this.seconds = Math.max(1, Math.ceil(seconds));
  }
}

/** Also the answer for what belongs to someone else, so that ids can't be probed. */
export function notFound(): Refusal {
  return new Refusal('not_found', 'There is nothing here.');
}

/** The database can't serve just now. It is logged like a fault, but the caller may try again. */
export class DatabaseOutage extends Error {
  readonly statusCode = ERROR_STATUS.unavailable;
  readonly code: string | undefined;

  constructor(cause: NodeJS.ErrnoException) {
    super(`The database is unavailable: ${cause.message}`, { cause });
    this.code = cause.code;
  }
}

/** A reason not to start, printed as one line without a stack. */
export class StartupError extends Error {}

export function exitWith(message: string): never {
  console.error(message);
  process.exit(1);
}
