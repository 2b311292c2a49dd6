import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { chatting, FLAGGED, THREAT } from '../realtime/testing/chat';
import { connect } from '../realtime/testing/socket';
import { introduce } from '../testing/client';
import { onBothDatabases } from '../testing/harness';

const PHONE = 'Call me on +41 79 123 45 67';
const numbers = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

onBothDatabases('sending', (app) => {
  const cases = () => app.db.selectFrom('cases').select('kind').execute();
  const texts = async (member, path) =>
    (await member.ok('GET', `${path}/messages`)).messages.map((message) => message.text);

  test('a message is counted, acknowledged and delivered to every socket of both', async () => {
    const { author, finder, id, path, a, b } = await chatting(app);
    const [a2, b2] = await Promise.all([connect(author), connect(finder)]);
    const clientId = randomUUID();

    const accepted = await b.say(id, '  Salut e\u0301toile ', clientId);
    const message = { seq: 1, text: 'Salut étoile' };
    expect(accepted).toMatchObject({ type: 'message.accepted', conversationId: id, clientId });
    expect(accepted).toMatchObject({ messageCount: 1, message: { ...message, mine: true } });
    expect(await b2.next('message.accepted')).toEqual(accepted);

    const received = await a.next('message.received');
    expect(received).toMatchObject({ messageCount: 1, message: { ...message, mine: false } });
    expect(await a2.next('message.received')).toEqual(received);
    expect((await author.ok('GET', `${path}/messages`)).messages).toEqual([received.message]);
    expect((await finder.ok('GET', `${path}/messages`)).messages).toEqual([accepted.message]);
    expect((await author.ok('GET', path)).messageCount).toBe(1);
  });

  test('a message sent again is answered again and stored once, also after closing', async () => {
    const { author, finder, id, path, a, b, settle } = await chatting(app);
    const clientId = randomUUID();

    const [first, twin] = await Promise.all([b.say(id, 'Hi', clientId), b.say(id, 'Hi', clientId)]);
    expect(twin).toEqual(first);
    expect(await (await connect(finder)).say(id, 'Edited', clientId)).toEqual(first);
    await author.leave(id);
    expect(await (await connect(finder)).say(id, THREAT, clientId)).toEqual(first);

    await settle();
    expect(a.ofType('message.received')).toHaveLength(1);
    expect(await texts(author, path)).toEqual(['Hi']);
    expect((await finder.me()).trustScore).toBe(70);
  });

  test("a clientId is one member's own", async () => {
    const { id, a, b } = await chatting(app);
    const clientId = randomUUID();
    await a.say(id, 'One', clientId);
    expect(await b.say(id, 'Two', clientId)).toMatchObject({ message: { seq: 2, text: 'Two' } });
  });

  test('an outbox of 100 from each side at once keeps its order, with no gap', async () => {
    const { id, a, b, settle } = await chatting(app);
    await Promise.all(numbers(100).flatMap((n) => [a.say(id, `A ${n}`), b.say(id, `B ${n}`)]));
    await settle();

    const seen = (socket) => socket.frames.filter((frame) => frame.message).map((f) => f.message);
    expect(seen(a).map((message) => message.seq)).toEqual(numbers(200));
    expect(seen(b).map((message) => message.id)).toEqual(seen(a).map((message) => message.id));
    const fromA = seen(b).filter((message) => !message.mine);
    expect(fromA.map((message) => message.text)).toEqual(numbers(100).map((n) => `A ${n}`));
  });

  test('answers of every kind come in the order of their frames', async () => {
    const { id, a, b } = await chatting(app);
    a.reveal(id);
    await b.next('reveal.state');
    const before = b.frames.length;

    for (const text of ['One', THREAT, 'Two', '', PHONE]) void b.say(id, text);
    b.reveal(id);
    for (const text of [PHONE, 'Three']) void b.say(id, text);
    await b.settle();

    const answers = b.frames.slice(before).filter((frame) => frame.type !== 'me.changed');
    expect(answers.map((f) => f.code ?? f.reveal ?? f.message?.text ?? f.type)).toEqual([
      ...['One', 'content_rejected', 'Two', 'invalid', 'contact_details'],
      ...['revealed', PHONE, 'Three', 'pong'],
    ]);
  });

  test('a late message to a closed conversation is answered before the next, to a new one', async () => {
    const { author, finder, id: old } = await chatting(app);
    await (await connect(finder)).say(old, 'Bye');
    await author.leave(old);
    const newcomer = await app.member();
    const { conversationId: id } = await introduce(newcomer, finder);
    const [b] = await Promise.all([connect(finder), connect(newcomer)]);

    await Promise.all([b.say(old, 'Wait'), b.say(id, 'Hello')]);
    expect(b.frames.filter((frame) => frame.clientId)).toMatchObject([
      { conversationId: old, code: 'conversation_closed' },
      { conversationId: id, messageCount: 1 },
    ]);
  });

  test('a rejected message is not delivered or counted, and costs 5 once', async () => {
    const { finder, id, path, a, b, settle } = await chatting(app);
    const rejected = { type: 'message.rejected', code: 'content_rejected', rule: 'threat' };
    expect(await b.say(id, THREAT)).toMatchObject(rejected);
    expect((await finder.me()).trustScore).toBe(65);
    expect(await b.say(id, THREAT)).toMatchObject(rejected);

    await settle();
    expect(a.ofType('message.received')).toEqual([]);
    expect((await finder.ok('GET', path)).messageCount).toBe(0);
    expect((await finder.me()).trustScore).toBe(65);
    expect(await cases()).toEqual([{ kind: 'rejection' }]);
  });

  test('a rejection that suspends is answered before the socket closes', async () => {
    const { id, a, b } = await chatting(app, {}, { trustScore: 12 });
    expect(await b.say(id, THREAT)).toMatchObject({ code: 'content_rejected' });
    expect(await b.closed).toBe(4401);
    expect(await a.next('partner.left')).toEqual({ type: 'partner.left', conversationId: id });
  });

  test('a flagged message is delivered, and queued for moderators once', async () => {
    const { id, a, b } = await chatting(app);
    const clientId = randomUUID();
    expect(await b.say(id, FLAGGED, clientId)).toMatchObject({ type: 'message.accepted' });
    await b.say(id, FLAGGED, clientId);
    expect((await a.next('message.received')).message.text).toBe(FLAGGED);
    expect(await cases()).toEqual([{ kind: 'flag' }]);
  });

  test('contact details are refused at no cost until the reveal', async () => {
    const { finder, id, b, revealBoth } = await chatting(app);
    expect(await b.say(id, PHONE)).toMatchObject({ code: 'contact_details', contact: 'phone' });
    expect((await finder.me()).trustScore).toBe(70);
    await revealBoth();
    expect(await b.say(id, PHONE)).toMatchObject({ type: 'message.accepted', messageCount: 1 });
  });

  test("nothing comes of writing after closing, or to someone else's conversation", async () => {
    const { author, finder, id, path, b } = await chatting(app);
    const stranger = await app.member();
    const outside = await connect(stranger);

    for (const text of ['Hello', THREAT, FLAGGED, PHONE]) {
      expect(await outside.say(id, text)).toMatchObject({ code: 'not_found' });
      expect(await b.say(randomUUID(), text)).toMatchObject({ code: 'not_found' });
    }
    await author.leave(id);
    for (const text of ['Hello', THREAT, FLAGGED, PHONE]) {
      expect(await b.say(id, text)).toMatchObject({ code: 'conversation_closed' });
    }

    expect(await texts(author, path)).toEqual([]);
    expect([(await finder.me()).trustScore, (await stranger.me()).trustScore]).toEqual([70, 70]);
    expect(await cases()).toEqual([]);
  });

  test('a doubtful age reaches a moderator after closing, but not from a stranger', async () => {
    const { author, id, b } = await chatting(app);
    await author.leave(id);
    await (await connect(await app.member())).say(id, "I'm in 9th grade");
    expect(await cases()).toEqual([]);
    expect(await b.say(id, "I'm in 9th grade")).toMatchObject({ code: 'conversation_closed' });
    expect(await cases()).toEqual([{ kind: 'flag' }]);
  });

  test("bad messages harm nobody else's in the same commit", async () => {
    const { id, a, b } = await chatting(app);
    const bad = ['a\0b', '\ud83d', ' \u200b ', 'x'.repeat(1001), 'x'.repeat(300_000), 7, null];
    const [good, ...refused] = await Promise.all([
      a.say(id, 'Still here'),
      ...bad.map((text) => b.say(id, text)),
      b.say('not-an-id', 'Hi'),
      b.say(id, 'Hi', 'a\0b'),
    ]);
    expect(good).toMatchObject({ type: 'message.accepted', messageCount: 1 });
    for (const answer of refused) {
      expect(answer).toMatchObject({ type: 'message.rejected', code: 'invalid' });
    }
  });

  test('text arrives as typed, whatever it looks like and however many bytes it takes', async () => {
    const { author, id, path, a, b } = await chatting(app);
    const typed = ['<img src=x onerror=alert(1)>', `'; --`, 'NULL', '{"a",\\}', 'a\n\tb'];
    typed.push('👨‍👩‍👧‍👦'.repeat(1000));
    await Promise.all(typed.map((text) => b.say(id, text)));

    for (const text of typed) expect((await a.next('message.received')).message.text).toBe(text);
    expect(await texts(author, path)).toEqual(typed);
  });

  test('after a database failure nothing overtakes the message that failed', async () => {
    const { author, id, path, b } = await chatting(app);
    const [one, two] = [randomUUID(), randomUUID()];

    await sql`alter table messages add constraint broken check (text <> 'One')`.execute(app.db);
    expect(await b.say(id, 'One', one)).toMatchObject({ code: 'unavailable' });
    expect(await b.say(id, 'Two', two)).toMatchObject({ code: 'unavailable' });
    await sql`alter table messages drop constraint broken`.execute(app.db);
    expect(app.logs.splice(0).join()).toContain('messages not stored');

    await Promise.all([b.say(id, 'One', one), b.say(id, 'Two', two)]);
    expect(await texts(author, path)).toEqual(['One', 'Two']);
  });

  test("a flood is cut off in order, by member, and leaves the partner's limit alone", async () => {
    const { finder, id, a, b } = await chatting(app);
    const answers = await Promise.all(numbers(1000).map((n) => b.say(id, `Flood ${n}`)));

    const accepted = answers.filter((answer) => answer.type === 'message.accepted');
    expect(accepted.map((answer) => answer.message.text)).toEqual(
      numbers(300).map((n) => `Flood ${n}`),
    );
    expect(new Set(answers.slice(300).map((answer) => answer.code))).toEqual(
      new Set(['rate_limited']),
    );
    expect(await (await connect(finder)).say(id, 'Hi')).toMatchObject({ code: 'rate_limited' });
    expect(await a.say(id, 'Calm down')).toMatchObject({ messageCount: 301 });
  });
});
