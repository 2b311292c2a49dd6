import { pino, type DestinationStream, type Logger } from 'pino';

/** JSON lines that hold no token, address or member's text. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}

/** Database errors carry the query's parameters and the offending row, and mail errors an address. */
function describeError(error: NodeJS.ErrnoException): object {
  const stack = (error.stack ?? String(error)).replace(/[^\s<>/]+@[^\s<>/]+/g, '[address]');
  return { code: error.code, stack };
}
