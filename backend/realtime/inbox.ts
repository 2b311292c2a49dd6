import { SOCKET_LIMITS, type ServerEvent } from '@bottle/protocol/socket';
import { setImmediate } from 'node:timers/promises';
import { transact } from '../context/transaction';
import { setReveal } from '../conversations/reveal';
import { screen, sendSuspect, type Letter } from '../conversations/sending';
import { Refusal } from '../platform/errors';
import type { Connection } from './connection';
import type { Desk } from './desk';
import { readFrame, type Frame, type MessageName } from './frames';

const SERVER_FAULT = 1011;
const FRAMES_AT_ONCE = 100;
/** Past either of these, the socket isn't read until its frames have been dealt with. */
const MAX_WAITING = { frames: 200, bytes: 256 * 1024 };

type Retryable = 'unavailable' | 'rate_limited';

/** A run is a row of messages to one conversation, which succeed or fail together. */
function continues([first]: Letter[], frame: Frame): boolean {
  return !first || (frame.type === 'message.send' && frame.conversationId === first.conversationId);
}

/** Acts on one socket's frames, and answers them, in the order sent. */
export class Inbox {
  private readonly waiting: Buffer[] = [];
  private waitingBytes = 0;
  private working = false;
  /** Answers may still be on their way over the bus, and a direct one must not pass them. */
  private answersUnderWay = false;
  /** The message that has to be sent again before any that was already on its way behind it. */
  private stall: { clientId: string; code: Retryable; until: number } | null = null;

  constructor(
    private readonly desk: Desk,
    private readonly connection: Connection,
  ) {}

  receive(frame: Buffer): void {
    if (this.connection.dismissed) return;
    this.waiting.push(frame);
    this.waitingBytes += frame.length;
    if (this.isFull()) this.connection.socket.pause();
    if (this.working) return;
    this.working = true;
    this.desk.context.inBackground('inbox', () => this.work());
  }

  private isFull(): boolean {
    return this.waiting.length > MAX_WAITING.frames || this.waitingBytes > MAX_WAITING.bytes;
  }

  private async work(): Promise<void> {
    try {
      // `ws` hands over all the frames of one read before this goes on, so a burst shares a commit.
      await Promise.resolve();
      while (this.waiting.length > 0 && !this.connection.dismissed) {
        const taken = this.waiting.splice(0, FRAMES_AT_ONCE);
        for (const frame of taken) this.waitingBytes -= frame.length;
        if (this.connection.socket.isPaused && !this.isFull()) this.connection.socket.resume();
        await this.handle(taken.map(readFrame));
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

  private async handle(frames: Frame[]): Promise<void> {
    const { memberId } = this.connection;
    const counted = frames.filter((frame) => frame.type !== 'ping').length;
    let allowance = await this.desk.allow(memberId, counted);
    const run: Letter[] = [];

    for (const frame of frames) {
      const fits = frame.type === 'ping' || allowance-- > 0;
      if (!continues(run, frame)) await this.sendRun(run.splice(0));
      const letter =
        frame.type === 'message.send' && fits && !this.stallBefore(frame)
          ? screen(memberId, frame)
          : null;
      if (letter?.judgement.verdict === 'allow') {
        run.push(letter);
        continue;
      }
      await this.sendRun(run.splice(0));
      if (this.connection.dismissed) return;
      await (letter ? this.sendAlone(letter) : this.handleOther(frame, fits));
    }
    await this.sendRun(run);
  }

  private async sendRun(run: Letter[]): Promise<void> {
    if (run.length > 0) await this.send(run, this.desk.sendTogether(run));
  }

  private async sendAlone(letter: Letter): Promise<void> {
    const stall = this.stallBefore(letter);
    if (stall) await this.turnAway(letter, stall);
    else await this.send([letter], sendSuspect(this.desk.context, letter));
  }

  private async send(letters: Letter[], commit: Promise<void>): Promise<void> {
    try {
      await commit;
      this.answersUnderWay = true;
    } catch (err) {
      this.desk.context.log.error({ err }, 'messages not stored');
      for (const letter of letters) await this.stallOn(letter, 'unavailable');
    }
  }

  private async handleOther(frame: Frame, fits: boolean): Promise<void> {
    switch (frame.type) {
      case 'ping':
        return this.answer({ type: 'pong' });
      case 'malformed':
        return frame.message
          ? this.turnAway(frame.message, 'invalid')
          : this.answer({ type: 'error', code: 'invalid', message: frame.problem });
      case 'message.send':
        return fits
          ? this.turnAway(frame, this.stall?.code ?? 'unavailable')
          : this.stallOn(frame, 'rate_limited');
      case 'reveal.set': {
        const { conversationId } = frame;
        const code = fits ? await this.reveal(conversationId, frame.requested) : 'rate_limited';
        if (code) await this.answer({ type: 'error', code, conversationId });
      }
    }
  }

  /** The reason why not, if it couldn't be done. */
  private async reveal(
    conversationId: string,
    requested: boolean,
  ): Promise<Refusal['code'] | null> {
    const { context } = this.desk;
    const request = { conversationId, memberId: this.connection.memberId, requested };
    try {
      await transact(context, (tx) => setReveal(tx, request));
      this.answersUnderWay = true;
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
    return this.turnAway(message, code);
  }

  private turnAway(
    { conversationId, clientId }: MessageName,
    code: Refusal['code'],
  ): Promise<void> {
    return this.answer({ type: 'message.rejected', conversationId, clientId, code });
  }

  /** For what concerns this socket alone, and must get through when the database doesn't. */
  private async answer(event: ServerEvent): Promise<void> {
    if (this.answersUnderWay) await this.desk.context.bus.caughtUp(this.desk.context.db);
    this.answersUnderWay = false;
    this.connection.send(event);
  }
}
