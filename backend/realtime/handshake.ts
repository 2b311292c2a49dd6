import { ERROR_STATUS } from '@bottle/protocol/errors';
import { BEARER_PROTOCOL_PREFIX, SOCKET_PATH } from '@bottle/protocol/wire';
import { IncomingMessage, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import type { Context } from '../context/context';
import { admit, bearerToken } from '../members/access';
import type { Caller } from '../members/sessions';
import { TryLater, type Refusal } from '../platform/errors';

/**
 * Node hands every request with an `Upgrade` header to the socket's listener, even an ordinary call
 * that merely offers HTTP/2. It goes by this property. Early Node 22 has no `shouldUpgradeCallback`.
 */
export class RequestOrHandshake extends IncomingMessage {
  // Only declared, because Node's constructor sets it before a field would be initialised.
  declare private offersUpgrade: boolean;

  get upgrade(): boolean {
    return this.offersUpgrade && this.url?.split('?')[0] === SOCKET_PATH;
  }

  set upgrade(offered: boolean) {
    this.offersUpgrade = offered;
  }
}

/** Members who are still getting in are admitted too: they wait for `me.changed`. */
export async function admitUpgrade(context: Context, request: IncomingMessage): Promise<Caller> {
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
