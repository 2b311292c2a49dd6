import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../platform/calendar';
import { chatting } from '../realtime/testing/chat';
import { introduce } from '../testing/client';
import { onBothDatabases } from '../testing/harness';

const NO_ANSWER = 'Still no answer';
const FREE = 'free to find another bottle';
const DRIFTS = 'Your bottle drifts again';

onBothDatabases('a mail is true when it is sent', (app) => {
  const mailsTo = ({ email }) => app.server.mailbox.read(email);
  const lastText = (member) => mailsTo(member).at(-1).text;

  test.each([
    ['lets it close', () => app.wait(DAY_MS)],
    ['leaves', ({ finder, id }) => finder.leave(id)],
  ])('the author hears that nobody wrote, when a wordless finder %s', async (_how, close) => {
    const chat = await chatting(app);
    await close(chat);
    await app.wait(3 * MINUTE_MS);
    expect(app.subjectsTo(chat.author)).toEqual(['Your bottle was opened, but nobody wrote']);
    expect(lastText(chat.author)).toContain(DRIFTS);
    expect(lastText(chat.author)).not.toMatch(/conversation has|partner/);
  });

  test.each([
    ['drifts', () => {}, true],
    ['was kept out', ({ author, bottleId }) => author.ok('DELETE', `/bottles/${bottleId}`), false],
  ])('a closing says so only if the bottle %s by then', async (_what, act, drifts) => {
    const chat = await chatting(app);
    await chat.exchange(1);
    await chat.finder.leave(chat.id);
    await act(chat);
    await app.wait(3 * MINUTE_MS);
    expect(lastText(chat.author)).toContain(FREE);
    expect(lastText(chat.author).includes(DRIFTS)).toBe(drifts);
  });

  test('an absent author hears that the bottle waits, and the finder nothing of it', async () => {
    const { author, finder, id, b } = await chatting(app);
    await b.say(id, 'Hello');
    await app.wait(3 * DAY_MS + 3 * MINUTE_MS);
    expect(lastText(author)).toContain('waits until you next open the app');
    expect(lastText(author)).not.toContain(DRIFTS);
    expect(lastText(finder)).not.toContain('Your bottle');
  });

  test('an absent author with low trust is promised no drifting', async () => {
    const { author, id, b } = await chatting(app);
    await b.say(id, 'Hello');
    await app.db
      .updateTable('users')
      .set({ trust_score: 27 })
      .where('id', '=', author.id)
      .execute();
    await app.wait(3 * DAY_MS + 3 * MINUTE_MS);
    expect(lastText(author)).toContain('closed by itself');
    expect(lastText(author)).not.toContain('drifts');
  });

  test('a wordless finder is not told that anybody waits', async () => {
    const { finder } = await chatting(app);
    await app.wait(12 * HOUR_MS);
    expect(lastText(finder)).toMatch(/^You opened a bottle, and nobody has written yet/);
  });

  test('two closings in one mail say nothing twice', async () => {
    const { author, finder, id, bottleId } = await chatting(app);
    await finder.leave(id);
    const next = await app.member();
    await next.find();
    await next.leave(await next.open(bottleId));
    await app.wait(3 * MINUTE_MS);
    const lines = lastText(author).split('\n').filter(Boolean);
    expect(lines).toEqual([...new Set(lines)]);
    expect(lastText(author)).toContain(DRIFTS);
  });

  test('someone who is talking again is not told that they are free', async () => {
    const { author, finder, id, exchange } = await chatting(app);
    await author.ok('PUT', '/me/device', { pushToken: 'phone', platform: 'ios' });
    await exchange(1);
    await finder.leave(id);
    await introduce(await app.member(), author);
    await app.wait(3 * MINUTE_MS);

    const subject = 'An earlier conversation has closed';
    expect(mailsTo(author)).toMatchObject([{ subject, text: expect.stringContaining('/history') }]);
    expect(lastText(author)).not.toMatch(/free|drifts/);
    expect(app.server.push.sent).toMatchObject([{ body: subject, path: '/history' }]);
  });

  test('a card that has been taken away is not said to be waiting', async () => {
    const { author, finder, id, path, a, b } = await chatting(app);
    for (const socket of [a, b]) {
      socket.reveal(id);
      await socket.settle();
    }
    await finder.ok('POST', `${path}/block`);
    await app.wait(3 * MINUTE_MS);
    expect(app.subjectsTo(author)).toEqual(['Your conversation has closed']);
    expect(lastText(author)).not.toMatch(/card|drifts/);
  });

  test.each([
    ['en', /Wednesday,? 10 March 2027 at 10:00/],
    ['fr', /le mercredi 10 mars 2027 à 10:00/],
    ['de', /am Mittwoch, 10\. März 2027 um 10:00/],
    ['it', /mercoledì 10 marzo 2027 alle ore 10:00/],
  ])('the reminder gives the deadline, in %s', async (language, deadline) => {
    const { finder } = await chatting(app);
    await finder.ok('PUT', '/me/preferences', { language });
    await app.wait(12 * HOUR_MS);
    expect(lastText(finder)).toMatch(deadline);
  });

  test('after five days without an answer, whoever waits is offered Leave and mailed once', async () => {
    const { author, finder, id, path, a, b, exchange } = await chatting(app);
    const daysToOffer = async (member) => {
      const { offerLeaveAt } = await member.ok('GET', path);
      return (
        offerLeaveAt && Math.round((Date.parse(offerLeaveAt) - app.server.clock.now()) / DAY_MS)
      );
    };
    await exchange(2);
    expect(await daysToOffer(author)).toBeNull();
    await exchange(1);
    await finder.read(id, 6);
    await app.wait(3 * DAY_MS);
    await a.say(id, 'Still there?');
    await app.wait(MINUTE_MS);
    expect([await daysToOffer(author), await daysToOffer(finder)]).toEqual([2, null]);

    await app.wait(2 * DAY_MS - 2 * MINUTE_MS);
    expect(app.subjectsTo(author)).toEqual([]);
    await app.wait(MINUTE_MS);
    await a.say(id, 'Hello?');
    await app.wait(10 * DAY_MS);
    expect(app.subjectsTo(author)).toEqual([NO_ANSWER]);
    expect(lastText(author)).toContain('If you leave, your bottle will drift again');

    await b.say(id, 'Sorry, I was away');
    expect([await daysToOffer(author), await daysToOffer(finder)]).toEqual([null, 5]);
  });

  test('after a reveal, Leave is offered but nothing is mailed', async () => {
    const { author, id, path, a, revealBoth } = await chatting(app);
    await revealBoth();
    await a.say(id, 'Nice to see you');
    await app.wait(6 * DAY_MS);
    const { offerLeaveAt } = await author.ok('GET', path);
    expect(Date.parse(offerLeaveAt)).toBeLessThan(app.server.clock.now().getTime());
    expect(app.subjectsTo(author)).toEqual([]);
  });

  test("the other's request to reveal starts the five days again, and one's own doesn't", async () => {
    const { author, id, path, a, b, exchange, settle } = await chatting(app);
    const offer = async () => Date.parse((await author.ok('GET', path)).offerLeaveAt);
    await exchange(3);
    const first = await offer();
    await app.wait(4 * DAY_MS);
    a.reveal(id);
    a.reveal(id, false);
    await settle();
    expect(await offer()).toBe(first);
    b.reveal(id);
    await settle();
    expect(((await offer()) - first) / DAY_MS).toBeCloseTo(4);
    await app.wait(2 * DAY_MS);
    expect(app.subjectsTo(author)).not.toContain(NO_ANSWER);
  });

  test('an answer that comes while the mail waits for its hour drops it', async () => {
    const { author, id, b, exchange } = await chatting(app);
    await exchange(3);
    await app.wait(5 * DAY_MS - 10 * MINUTE_MS);
    const mailedAt = app.server.clock.now();
    await app.db
      .insertInto('notice_mailings')
      .values({ user_id: author.id, sent_at: mailedAt })
      .execute();
    await app.wait(20 * MINUTE_MS);
    await b.say(id, 'Here I am');
    await app.wait(HOUR_MS);
    expect(app.subjectsTo(author)).toEqual(['You have a new message']);
    expect(lastText(author)).not.toContain('no answer');
  });
});
