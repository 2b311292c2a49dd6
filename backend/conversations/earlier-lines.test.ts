import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { moderator } from '../back-office/testing/moderator';
import { startStandIn } from '../local/start';
import { chatting, THREAT } from '../realtime/testing/chat';
import { connect } from '../realtime/testing/socket';
import { onBothDatabases } from '../testing/harness';
import { storeMessages } from './store-messages';

const HOW_OLD = "t'as quel âge ?";
const MONEY = 'Can you send me some money by Western Union?';
const DISTRESS = 'je veux mourir, je vais me tuer ce soir';
const ACCEPTED = { type: 'message.accepted' };
const CONTACT = { code: 'contact_details' };

onBothDatabases('a message is read with those before it', (app) => {
  const isSuspended = async (member) => (await member.get('/me')).code === 'suspended';
  const messagesOf = async (member, path) => (await member.ok('GET', `${path}/messages`)).messages;

  /** Stores a message that this node never hears of, as one from before a restart. */
  async function storeUnheard(conversationId, sender, text) {
    const { events } = app.server.context.bus;
    const deaf = vi.spyOn(events, 'emit').mockReturnValue(true);
    const message = { conversationId, senderId: sender.id, clientId: randomUUID(), text };
    await storeMessages({ db: app.db, now: app.server.clock.now() }, [message]);
    await app.server.context.bus.caughtUp(app.db);
    deaf.mockRestore();
  }

  test.each([
    [HOW_OLD, '15', true],
    [HOW_OLD, '35', false],
    ['tu pars à quelle heure ?', '17', false],
  ])('"%s", answered by "%s"', async (question, answer, suspends) => {
    const { author, id, a, b } = await chatting(app);
    await b.say(id, question);
    await a.say(id, answer);
    expect(await isSuspended(author)).toBe(suspends);
    expect(await app.db.selectFrom('cases').execute()).toHaveLength(suspends ? 1 : 0);
  });

  test.each([HOW_OLD, 'Salut'])(
    'an age counts just after the closing, after "%s"',
    async (line) => {
      const { author, finder, id, path, a, b } = await chatting(app);
      await b.say(id, line);
      await finder.leave(id);
      await a.say(id, line === HOW_OLD ? '15' : "j'ai 15 ans");
      expect(await isSuspended(author)).toBe(true);
      expect(await messagesOf(finder, path)).toHaveLength(1);
    },
  );

  test('a message that is sent again is not read as the answer to a later question', async () => {
    const { author, id, a, b } = await chatting(app);
    await b.say(id, 'tu pars à quelle heure ?');
    await a.say(id, '17', 'first');
    await b.say(id, HOW_OLD);
    expect(await a.say(id, '17', 'first')).toMatchObject({ message: { seq: 2 } });
    expect(await isSuspended(author)).toBe(false);
  });

  test('a split number is refused after a reconnect, and what follows passes', async () => {
    const { finder, id, b } = await chatting(app);
    expect(await b.say(id, '079 123')).toMatchObject(ACCEPTED);
    await b.close();
    const again = await connect(finder);
    expect(await again.say(id, '45 67')).toMatchObject(CONTACT);
    expect(await again.say(id, 'Sorry about that')).toMatchObject(ACCEPTED);
  });

  test('and within one burst, also when the burst repeats what was stored', async () => {
    const { id, b } = await chatting(app);
    const burst = () =>
      Promise.all(['Hi', '079 123', '45 67'].map((text) => b.say(id, text, text)));
    expect(await burst()).toMatchObject([ACCEPTED, ACCEPTED, CONTACT]);
    expect(await burst()).toMatchObject([ACCEPTED, ACCEPTED, CONTACT]);
  });

  test.each([false, true])('and with replies between its pieces (read anew: %s)', async (anew) => {
    const { author, id, a, b } = await chatting(app);
    for (const piece of ['06', '12', '34', '56']) {
      expect(await b.say(id, piece)).toMatchObject(ACCEPTED);
      for (const text of ['go on', 'yes']) await a.say(id, text);
    }
    if (anew) await storeUnheard(id, author, 'and then');
    expect(await b.say(id, '78')).toMatchObject(CONTACT);
  });

  test('a question of age that was answered long ago gives no meaning to a number', async () => {
    const { author, id, a, b } = await chatting(app);
    await b.say(id, HOW_OLD);
    for (const text of ['32', ...Array(6).fill('Il fait beau'), '15']) await a.say(id, text);
    expect(await isSuspended(author)).toBe(false);
  });

  test('and after a flagged line in the same burst', async () => {
    const { id, b } = await chatting(app);
    const burst = [`${MONEY} 079 123`, '45 67'].map((text) => b.say(id, text));
    expect(await Promise.all(burst)).toMatchObject([ACCEPTED, CONTACT]);
  });

  test.each([
    ['knows nothing of the conversation', []],
    ['has missed a message', ['Hello']],
  ])('a node that %s reads the lines first', async (_what, heard) => {
    const { author, finder, id, a, b } = await chatting(app);
    for (const text of heard) await b.say(id, text);
    await storeUnheard(id, finder, '079 123');
    expect(await b.say(id, '45 67')).toMatchObject(CONTACT);
    await storeUnheard(id, finder, HOW_OLD);
    await a.say(id, '15');
    expect(await isSuspended(author)).toBe(true);
  });

  test('a message takes one query', async () => {
    const { id, a, b } = await chatting(app);
    await b.say(id, 'Hello');
    await app.server.idle();
    const queries = vi.spyOn(app.db.getExecutor(), 'executeQuery');
    onTestFinished(() => queries.mockRestore());
    for (const socket of [a, b, b, a, a, b]) await socket.say(id, 'What a lovely day');
    expect(queries).toHaveBeenCalledTimes(6);
  });

  test('the reader is cautioned once a conversation, unknown to the writer', async () => {
    const { author, finder, id, path, a, b } = await chatting(app);
    for (const text of [MONEY, `Please. ${MONEY}`]) await b.say(id, text);
    expect((await a.next('message.received')).message.caution).toBe(true);
    expect((await messagesOf(author, path)).map((each) => each.caution)).toEqual([true, undefined]);
    expect(JSON.stringify([b.frames, await messagesOf(finder, path)])).not.toContain('caution');
  });

  test('a writer in distress is shown help, at no cost and unknown to the reader', async () => {
    const { author, finder, id, path, a, b } = await chatting(app);
    expect(await b.say(id, DISTRESS)).toMatchObject({ message: { help: true } });
    expect(await messagesOf(finder, path)).toMatchObject([{ help: true }]);
    await a.next('message.received');
    expect(JSON.stringify([a.frames, await messagesOf(author, path)])).not.toContain('help');
    expect(await app.db.selectFrom('cases').execute()).toHaveLength(1);

    await author.leave(id);
    expect(await b.say(id, DISTRESS)).toMatchObject({ code: 'conversation_closed', help: true });
    expect((await finder.me()).trustScore).toBe(70);
  });

  test('a text that a moderator has overturned is then delivered, at no cost', async () => {
    const { finder, id, b } = await chatting(app);
    expect(await b.say(id, THREAT)).toMatchObject({ code: 'content_rejected' });
    await (await moderator(app)).decideFirst('dismiss');
    expect(await b.say(id, THREAT)).toMatchObject(ACCEPTED);
    expect((await finder.me()).trustScore).toBe(70);
  });

  // The embedded database serves one node.
  if (app.engine === 'PGlite') return;

  test('on two nodes', async () => {
    const node = await startStandIn(
      { PORT: '0', DATABASE_URL: app.databaseUrl },
      { scheduled: false },
    );
    onTestFinished(node.close);
    node.clock.set(app.server.clock.now());
    const { author, finder, id, b } = await chatting(app);
    const [a2, b2] = await Promise.all(
      [author, finder].map((one) => connect({ ...one, url: node.url })),
    );

    await a2.say(id, 'Hello');
    await b.say(id, '079 123');
    expect(await b2.say(id, '45 67')).toMatchObject(CONTACT);
    await b.say(id, HOW_OLD);
    await a2.say(id, '15');
    expect(await isSuspended(author)).toBe(true);
  });
});
