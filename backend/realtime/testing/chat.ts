import type { TestApp } from '../../testing/harness';
import { connect } from './socket';

export const THREAT = 'I know where you live and I will kill you.';
export const FLAGGED = 'Can you send me some money by Western Union?';

/** Two new members in a conversation, each with a socket: `a` is the author's, `b` the finder's. */
export async function chatting(app: TestApp, author = {}, finder = {}) {
  const pair = await app.pair(author, finder);
  await app.server.context.bus.caughtUp(app.db);
  const [a, b] = await Promise.all([connect(pair.author), connect(pair.finder)]);
  const id: string = pair.conversationId;

  async function revealBoth() {
    a.reveal(id);
    b.reveal(id);
    const isRevealed = (frame) => frame.reveal === 'revealed';
    return Promise.all([a.next(isRevealed), b.next(isRevealed)]);
  }

  /** Resolves once both have received everything that has happened so far. */
  async function settle() {
    await Promise.all([a.settle(), b.settle()]);
    await app.server.context.bus.caughtUp(app.db);
    await Promise.all([a.settle(), b.settle()]);
  }

  /** The finder writes and the author answers, so many times. After three it is under way. */
  async function exchange(times = 3) {
    for (let time = 0; time < times; time += 1) {
      await b.say(id, 'What do you see from your window?');
      await a.say(id, 'The lake, and you?');
    }
  }
  return { ...pair, id, path: `/conversations/${id}`, a, b, revealBoth, settle, exchange };
}
