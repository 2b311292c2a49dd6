import { SOCKET_LIMITS, type ServerEvent } from '@bottle/protocol/socket';
import type { Duplex } from 'node:stream';
import { WebSocket } from 'ws';

/** Unsent bytes beyond which a client counts as no longer reading. */
const MAX_BACKLOG_BYTES = 2 * 1024 * 1024;

const FRAME_TOO_LARGE = 1009;
const TOO_LARGE: ServerEvent = {
  type: 'error',
  code: 'too_large',
  message: `A frame takes at most ${SOCKET_LIMITS.frameBytes} bytes. Send a shorter message.`,
};

/** `ws` closes on an oversized frame before it tells any listener, so the cause is named here. */
export class ExplainingSocket extends WebSocket {
  override close(code?: number, reason?: string | Buffer): void {
    if (code === FRAME_TOO_LARGE) this.send(JSON.stringify(TOO_LARGE));
    super.close(code, reason);
  }
}

/** The server's end of one socket. A class, so that idle sockets share their methods. */
export class Connection {
  /** Events that came before `ready`, which has to be the first frame. */
  private early: ServerEvent[] | null = [];
  private heard = true;
  /** Closed by the server: nothing more that it sent is acted on. */
  dismissed = false;

  constructor(
    readonly socket: WebSocket,
    private readonly stream: Duplex,
    readonly memberId: string,
    readonly sessionId: string,
  ) {}

  begin(): void {
    const early = this.early ?? [];
    this.early = null;
    for (const event of [{ type: 'ready' } as const, ...early]) this.send(event);
    this.socket.resume();
  }

  send(event: ServerEvent): void {
    this.dropIfNotReading();
    if (this.early) this.early.push(event);
    else if (!this.dismissed) this.write(JSON.stringify(event));
  }

  /** The frames of one commit leave in one write to the network. */
  private write(frame: string): void {
    if (!this.stream.writableCorked) {
      this.stream.cork();
      process.nextTick(() => this.stream.uncork());
    }
    this.socket.send(frame);
  }

  dropIfNotReading(): void {
    if (this.socket.bufferedAmount > MAX_BACKLOG_BYTES) this.drop();
  }

  close(code: number): void {
    this.dismissed = true;
    this.socket.close(code);
    // The closing handshake needs the client's answer to be read.
    this.socket.resume();
  }

  noteSignOfLife(): void {
    this.heard = true;
  }

  /** Drops a socket that has been silent since the last probe, and probes any other. */
  probe(): void {
    if (!this.heard) return this.drop();
    this.heard = false;
    this.socket.ping();
  }

  private drop(): void {
    this.dismissed = true;
    this.socket.terminate();
  }
}
