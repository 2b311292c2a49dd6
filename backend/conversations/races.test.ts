import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../platform/calendar';
import { chatting, FLAGGED } from '../realtime/testing/chat';
import { connect } from '../realtime/testing/socket';
import { onPostgres } from '../testing/harness';
import { checkDueConversations } from './check-due';

const ROUNDS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
/** Staggers the racers differently in each round, so that each gets to win. */
const after = (ms: number, act: () => unknown) => setTimeout(ms).then(act);

onPostgres('races in a conversation', (app) => {
  /** Both members were told the same, it is what is stored, and only a reveal leaves cards or spends. */
  async function expectOneOutcome({ author, finder, id, path, a, b, settle }) {
    await settle();
    const cards = await app.db
      .selectFrom('cards')
      .select('owner_id')
      .where('conversation_id', '=', id)
      .execute();
    const revealed = cards.length > 0;
    expect(cards).toHaveLength(revealed ? 2 : 0);
    expect((await author.ok('GET', path)).bottle.fate).toBe(revealed ? 'spent' : 'drifts');
    for (const [member, socket] of [
      [author, a],
      [finder, b],
    ]) {
      const view = await member.ok('GET', path);
      expect([view.reveal === 'revealed', view.card !== null]).toEqual([revealed, revealed]);
      expect(socket.frames.some((frame) => frame.card)).toBe(revealed);
      if (view.state === 'active') {
        expect(socket.ofType('reveal.state').at(-1).reveal).toBe(view.reveal);
      } else {
        const types = socket.frames.map((frame) => frame.type);
        expect(types.lastIndexOf('reveal.state')).toBeLessThan(
          types.indexOf('conversation.closed'),
        );
      }
    }
    return revealed;
  }

  async function asked() {
    const chat = await chatting(app);
    chat.a.reveal(chat.id);
    await chat.b.next('reveal.state');
    return chat;
  }

  test('asking at the same instant reveals', async () => {
    for (let round = 0; round < 5; round += 1) {
      const chat = await chatting(app);
      await chat.revealBoth();
      expect(await expectOneOutcome(chat)).toBe(true);
    }
  });

  test('accept against withdraw', async () => {
    for (const round of ROUNDS) {
      const chat = await asked();
      await Promise.all([
        after(round % 2, () => chat.b.reveal(chat.id)),
        after(round % 3, () => chat.a.reveal(chat.id, false)),
      ]);
      await expectOneOutcome(chat);
    }
  });

  test('accept against withdraw against leave', async () => {
    for (const round of ROUNDS) {
      const chat = await asked();
      await Promise.all([
        after(round, () => chat.b.reveal(chat.id)),
        after(round % 2 ? 0 : 12, () => chat.a.reveal(chat.id, false)),
        chat.author.leave(chat.id),
      ]);
      await expectOneOutcome(chat);
    }
  });

  test('when both leave at once, one of them stayed', async () => {
    for (let round = 0; round < 5; round += 1) {
      const { author, finder, id, a, b, settle } = await chatting(app);
      await Promise.all([author.leave(id), finder.leave(id)]);
      await settle();
      expect([...a.ofType('partner.left'), ...b.ofType('partner.left')]).toHaveLength(1);
      expect(a.ofType('conversation.closed')).toHaveLength(1);
    }
  });

  test('a message against a leave: delivered and counted, or neither', async () => {
    for (const round of ROUNDS) {
      const { author, bottleId, id, path, a, b, settle } = await chatting(app);
      await Promise.all([after(round, () => b.say(id, 'Hello')), author.leave(id)]);
      await settle();

      const count = b.ofType('message.accepted').length;
      expect(a.ofType('message.received')).toHaveLength(count);
      expect((await author.ok('GET', path)).messageCount).toBe(count);
      await author.ok('DELETE', `/bottles/${bottleId}`);
    }
  });

  test('a reply against the closing for silence: stored and open, or refused and closed', async () => {
    for (const round of ROUNDS) {
      const { author, finder, bottleId, id, path, b } = await chatting(app);
      app.skip(DAY_MS);
      const [answer] = await Promise.all([
        after(round, () => b.say(id, 'Just in time?')),
        after(round % 3, () => checkDueConversations(app.server.context)),
        checkDueConversations(app.server.context),
      ]);
      await app.wait(0);

      const stored = answer.type === 'message.accepted';
      expect(answer.code).toBe(stored ? undefined : 'conversation_closed');
      expect(await author.ok('GET', path)).toMatchObject({
        state: stored ? 'active' : 'closed',
        messageCount: Number(stored),
        bottle: { state: stored ? 'opened' : 'drifting' },
      });
      expect((await finder.me()).activeConversationId).toBe(stored ? id : null);
      await author.ok('DELETE', `/bottles/${bottleId}`);
    }
  });

  test('reading against the job that turns a message into a notice: no mail', async () => {
    for (const round of ROUNDS) {
      const { author, id, b } = await chatting(app);
      await b.say(id, 'Hello');
      app.skip(MINUTE_MS);
      await Promise.all([
        author.read(id, 1),
        after(round, () => checkDueConversations(app.server.context)),
      ]);
      await app.wait(2 * MINUTE_MS);
      expect(app.subjectsTo(author)).toEqual([]);
    }
  });

  test('keeping a bottle out against a leave: it never drifts', async () => {
    for (const round of ROUNDS) {
      const { author, finder, bottleId, conversationId } = await app.pair();
      await Promise.all([
        after(round, () => author.ok('DELETE', `/bottles/${bottleId}`)),
        after(3, () => finder.leave(conversationId)),
      ]);
      expect(await author.bottles()).toMatchObject([{ state: 'removed' }]);
    }
  });

  test('one message from two sockets at once is stored once', async () => {
    const { author, finder, id, path, b } = await chatting(app);
    const b2 = await connect(finder);
    for (const round of ROUNDS) {
      // A flagged message has a transaction of its own, so these two really do race.
      const [text, clientId] = [`${FLAGGED} Take ${round}`, randomUUID()];
      await Promise.all([b.say(id, text, clientId), b2.say(id, text, clientId)]);
    }
    expect((await author.ok('GET', path)).messageCount).toBe(ROUNDS.length);
  });
});
