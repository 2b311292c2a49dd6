import { SOCKET_LIMITS, type ServerEvent } from '@bottle/protocol/socket';
import { setImmediate } from 'node:timers/promises';
import { setReveal } from '../conversations/reveal';
import type { SentMessage } from '../conversations/sending';
import { transactInTurn } from '../conversations/turns';
import { Refusal } from '../platform/errors';
import type { Connection } from './connection';
import { isPing, overLimit, parseFrame, readFrame, type Frame, type MessageName } from './frames';
import type { InboxServices } from './inbox-services';

const SERVER_FAULT = 1011;
const FRAMES_AT_ONCE = 100;
/** Past either of these, the socket isn't read until its frames have been dealt with. */
const MAX_WAITING = { frames: 200, bytes: 256 * 1024 };

type Retryable = 'unavailable' | 'rate_limited';

/** Acts on one socket's frames, and answers them, in the order sent. */
export class Inbox {
  private readonly waiting: Buffer[] = [];
  private waitingBytes = 0;
  private working = false;
  /** Answers may still be on their way over the bus, and a direct one must not pass them. */
  private answersOnBus = false;
  /** The message that has to be sent again before any that was already on its way behind it. */
  private stall: { clientId: string; code: Retryable; until: number } | null = null;

  constructor(
    private readonly services: InboxServices,
    private readonly connection: Connection,
  ) {}

  receive(frame: Buffer): void {
    if (this.connection.dismissed) return;
    this.waiting.push(frame);
    this.waitingBytes += frame.length;
    if (this.isFull()) this.connection.socket.pause();
    if (this.working) return;
    this.working = true;
    this.services.context.inBackground('inbox', () => this.work());
  }

  private isFull(): boolean {
    return this.waiting.length > MAX_WAITING.frames || this.waitingBytes > MAX_WAITING.bytes;
  }

  private async work(): Promise<void> {
    try {
      // `ws` hands over all the frames of one read before this goes on, so a burst shares a commit.
      await Promise.resolve();
      while (this.waiting.length > 0 && !this.connection.dismissed) {
        const frames = this.waiting.splice(0, FRAMES_AT_ONCE);
        for (const frame of frames) this.waitingBytes -= frame.length;
        if (this.connection.socket.isPaused && !this.isFull()) this.connection.socket.resume();
        await this.handle(frames.map(parseFrame));
        // A flood that never reaches the database still gives other sockets their turn.
        if (this.waiting.length > 0) await setImmediate();
      }
    } catch (error) {
      // Frames have gone unanswered. On a new socket the app sends them again, in order.
      this.connection.close(SERVER_FAULT);
      throw error;
    } finally {
      this.working = false;
    }
  }

  private async handle(parsed: unknown[]): Promise<void> {
    const { memberId } = this.connection;
    const counted = parsed.filter((json) => !isPing(json)).length;
    let allowance = await this.services.allow(memberId, counted);
    const queue: SentMessage[] = [];

    for (const json of parsed) {
      const frame = isPing(json) || allowance-- > 0 ? readFrame(json) : overLimit(json);
      if (frame.type === 'message.send' && !this.stallBefore(frame)) {
        queue.push(frame);
        continue;
      }
      await this.sendAll(queue);
      if (this.connection.dismissed) return;
      await this.handleOther(frame);
    }
    await this.sendAll(queue);
  }

  /** Empties the queue. If one message can't be stored, all behind it are turned away too. */
  private async sendAll(queue: SentMessage[]): Promise<void> {
    try {
      while (queue.length > 0 && !this.connection.dismissed) {
        queue.splice(0, await this.services.sendNext(this.connection.memberId, queue));
        this.answersOnBus = true;
      }
    } catch (err) {
      if (!(err instanceof Refusal))
        this.services.context.log.error({ err }, 'messages not stored');
      for (const message of queue.splice(0)) await this.stallOn(message, 'unavailable');
    }
  }

  private async handleOther(frame: Frame): Promise<void> {
    switch (frame.type) {
      case 'ping':
        return this.answer({ type: 'pong' });
      case 'malformed':
        return frame.message
          ? this.reject(frame.message, 'invalid')
          : this.answer({ type: 'error', code: 'invalid', message: frame.problem });
      case 'over_limit': {
        const { message, conversationId } = frame;
        return message
          ? this.stallOn(message, 'rate_limited')
          : this.answer({ type: 'error', code: 'rate_limited', conversationId });
      }
      case 'message.send':
        return this.reject(frame, this.stall?.code ?? 'unavailable');
      case 'reveal.set': {
        const { conversationId } = frame;
        const code = await this.reveal(conversationId, frame.requested);
        if (code) await this.answer({ type: 'error', code, conversationId });
      }
    }
  }

  /** The reason why not, if it couldn't be done. */
  private async reveal(
    conversationId: string,
    requested: boolean,
  ): Promise<Refusal['code'] | null> {
    const { context } = this.services;
    const request = { conversationId, memberId: this.connection.memberId, requested };
    try {
      await transactInTurn(context, request.memberId, (tx) => setReveal(tx, request));
      this.answersOnBus = true;
      return null;
    } catch (err) {
      if (err instanceof Refusal) return err.code;
      context.log.error({ err }, 'reveal not stored');
      return 'unavailable';
    }
  }

  /** Why this message has to wait for an earlier one, if it has to. */
  private stallBefore({ clientId }: MessageName): Retryable | null {
    const { stall } = this;
    if (stall && (stall.clientId === clientId || stall.until < performance.now()))
      this.stall = null;
    return this.stall?.code ?? null;
  }

  private stallOn(message: MessageName, code: Retryable): Promise<void> {
    this.stallBefore(message);
    const { clientId } = this.stall ?? message;
    this.stall = { clientId, code, until: performance.now() + SOCKET_LIMITS.stallMs };
    return this.reject(message, code);
  }

  private reject({ conversationId, clientId }: MessageName, code: Refusal['code']): Promise<void> {
    return this.answer({ type: 'message.rejected', conversationId, clientId, code });
  }

  /** For what concerns this socket alone, and must get through when the database doesn't. */
  private async answer(event: ServerEvent): Promise<void> {
    if (this.answersOnBus) await this.services.context.bus.caughtUp(this.services.context.db);
    this.answersOnBus = false;
    this.connection.send(event);
  }
}
