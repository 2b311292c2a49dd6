import { ERROR_STATUS } from '@bottle/protocol/errors';
import { BEARER_PROTOCOL_PREFIX, SOCKET_PATH } from '@bottle/protocol/wire';
import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { admit, bearerToken } from '../members/access';
import type { Caller } from '../members/sessions';
import type { Context } from '../server/context';
import { notFound, TryLater, type Refusal } from '../server/errors';

/** Members who are still getting in are admitted too: they wait for `me.changed`. */
export async function admitUpgrade(context: Context, request: IncomingMessage): Promise<Caller> {
  if (request.url?.split('?')[0] !== SOCKET_PATH) throw notFound();
  return admit(
    context,
    bearerToken(request.headers.authorization) ?? offeredToken(request),
    'joining',
  );
}

function offeredToken({ headers }: IncomingMessage): string | null {
  const offer = headers['sec-websocket-protocol']
    ?.split(',')
    .map((protocol) => protocol.trim())
    .find((protocol) => protocol.startsWith(BEARER_PROTOCOL_PREFIX));
  return offer?.slice(BEARER_PROTOCOL_PREFIX.length) ?? null;
}

/** Answers in the same shape as any route. Node gives an upgrade no response object. */
export function refuseUpgrade(stream: Duplex, refusal: Refusal): void {
  const status = ERROR_STATUS[refusal.code];
  const body = JSON.stringify(refusal.body);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(body)}`,
    ...(refusal instanceof TryLater ? [`Retry-After: ${refusal.seconds}`] : []),
  ];
  stream.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => stream.destroy());
}
