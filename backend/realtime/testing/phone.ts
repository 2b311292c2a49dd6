import type { Message } from '@bottle/protocol/conversations';
import { MESSAGE_PAGE } from '@bottle/protocol/limits';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { httpClient } from '../../testing/client';
import { connect, type TestSocket } from './socket';

const IN_FLIGHT = 20;

/**
 * Writes without pause as the app would: from an outbox, in order, reconnecting after any trouble
 * and catching up over HTTP. `url` is asked anew for each connection.
 */
export function phone(url: () => string, token: string, conversationId: string) {
  const outbox: { clientId: string; text: string }[] = [];
  const written: string[] = [];
  const state = { acknowledged: 0, connections: 0, writing: true };

  async function fetchAfter(after: number) {
    const path = `/conversations/${conversationId}/messages?after=${after}`;
    const { messages } = await httpClient(url(), token).ok('GET', path);
    // A short page is the last. An empty one may never come while the partner keeps writing.
    if (messages.length < MESSAGE_PAGE) return messages;
    return [...messages, ...(await fetchAfter(messages.at(-1).seq))];
  }

  async function drain(socket: TestSocket) {
    while (state.writing || outbox.length > 0) {
      while (state.writing && outbox.length < IN_FLIGHT) {
        const text = `Message ${written.length + 1}`;
        written.push(text);
        outbox.push({ clientId: randomUUID(), text });
      }
      for (const draft of outbox) socket.send({ type: 'message.send', conversationId, ...draft });
      while (outbox.length > 0) {
        const answer = await socket.next((frame) => frame.clientId === outbox[0]?.clientId);
        if (answer.type === 'message.rejected') throw new Error(answer.code);
        outbox.shift();
        state.acknowledged += 1;
      }
    }
  }

  const sockets: TestSocket[] = [];
  const caughtUp: Message[] = [];

  async function run() {
    while (state.writing || outbox.length > 0) {
      try {
        const socket = await connect({ url: url(), token });
        sockets.push(socket);
        state.connections += 1;
        caughtUp.push(...(await fetchAfter(0)));
        await drain(socket);
      } catch {
        sockets.at(-1)?.ws.terminate();
        await setTimeout(100);
      }
    }
  }
  const running = run();
  onTestFinished(() => {
    state.writing = false;
    outbox.length = 0;
  });

  return {
    state,
    /** Resolves once this many more messages are acknowledged. */
    progress: (count: number) =>
      expect
        .poll(() => state.acknowledged, { interval: 5, timeout: 40_000 })
        .toBeGreaterThan(state.acknowledged + count),
    async finish() {
      state.writing = false;
      await running;
    },
    /** What is stored is what was written, once and in order, and is all that this phone has seen. */
    async expectNothingLostOrDoubled() {
      const stored = await fetchAfter(0);
      expect(stored.map((message) => message.seq)).toEqual(stored.map((_, index) => index + 1));
      expect(stored.filter(({ mine }) => mine).map(({ text }) => text)).toEqual(written);

      const { messageCount } = await httpClient(url(), token).ok(
        'GET',
        `/conversations/${conversationId}`,
      );
      expect(messageCount).toBe(stored.length);

      const seen = () => {
        const live = sockets.flatMap(({ frames }) => frames.filter((frame) => frame.messageCount));
        return [...caughtUp, ...live.map((frame) => frame.message)];
      };
      const seenCount = () => new Set(seen().map((message) => message.seq)).size;
      await expect.poll(seenCount, { timeout: 20_000 }).toBe(stored.length);
      expect(seen()).toEqual(seen().map((message) => stored[message.seq - 1]));
    },
  };
}
