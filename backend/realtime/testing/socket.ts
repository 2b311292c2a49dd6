import { SOCKET_PATH } from '@bottle/protocol/wire';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { json } from 'node:stream/consumers';
import { WebSocket, type ClientOptions } from 'ws';

const PATIENCE_MS = 20_000;

type Frame = ReturnType<typeof JSON.parse>;

export const socketUrl = (url: string) => url.replace(/^http/, 'ws') + SOCKET_PATH;

/** Opens a socket as a phone does and waits for `ready`. A refusal throws its `status` and `code`. */
export function connect({ url, token }: { url: string; token: string }, options?: ClientOptions) {
  const headers = { authorization: `Bearer ${token}` };
  return follow(new WebSocket(socketUrl(url), { headers, ...options }));
}

export type TestSocket = Awaited<ReturnType<typeof follow>>;

/** Records all that a new socket receives. */
export async function follow(ws: WebSocket) {
  const frames: Frame[] = [];
  const unread: Frame[] = [];
  const changes = new EventEmitter().setMaxListeners(0);
  let closeCode: number | undefined;

  ws.on('message', (bytes) => {
    const frame = JSON.parse(bytes.toString());
    frames.push(frame);
    unread.push(frame);
    changes.emit('change');
  });
  const closed = new Promise<number>((resolve) =>
    ws.on('close', (code) => {
      resolve((closeCode = code));
      changes.emit('change');
    }),
  );

  /** Takes the oldest unread frame of a type, or that passes a test, waiting for it if need be. */
  async function next(wanted: string | ((frame: Frame) => boolean)): Promise<Frame> {
    const matches = typeof wanted === 'string' ? (frame: Frame) => frame.type === wanted : wanted;
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const index = unread.findIndex(matches);
      if (index >= 0) return unread.splice(index, 1)[0];
      if (closeCode || signal.aborted) {
        const cause = closeCode ? `closed with ${closeCode}` : 'timed out';
        throw new Error(
          `Waiting for ${wanted}: ${cause}. Unread: ${JSON.stringify(unread.slice(-9))}`,
        );
      }
      await once(changes, 'change', { signal }).catch(() => {});
    }
  }

  const send = (frame: object) => ws.send(JSON.stringify(frame));

  await new Promise((resolve, reject) => {
    ws.on('open', resolve).on('error', reject);
    ws.on('unexpected-response', async (_request, response) => {
      const { error }: Frame = await json(response);
      reject(Object.assign(new Error(error.message), error, { status: response.statusCode }));
    });
  });
  await next('ready');

  return {
    ws,
    /** Everything received so far, read or not. */
    frames,
    /** Resolves with the close code. */
    closed,
    next,
    send,
    ofType: (type: string) => frames.filter((frame) => frame.type === type),
    /** Sends a message and gives its `message.accepted` or `message.rejected`. */
    say(conversationId: string, text: unknown, clientId: string = randomUUID()) {
      send({ type: 'message.send', conversationId, text, clientId });
      return next((frame) => frame.clientId === clientId);
    },
    /** Asks or withdraws. The answer is a `reveal.state` or an `error`. */
    reveal: (conversationId: string, requested = true) =>
      send({ type: 'reveal.set', conversationId, requested }),
    /** Resolves once everything that this socket has sent is answered. */
    async settle() {
      send({ type: 'ping' });
      await next('pong');
    },
    close() {
      ws.close();
      return closed;
    },
  };
}
