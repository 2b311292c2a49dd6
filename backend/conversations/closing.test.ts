import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../platform/calendar';
import { chatting } from '../realtime/testing/chat';
import { suspend } from '../realtime/testing/suspend';
import { onBothDatabases } from '../testing/harness';
import { recordOutage } from '../uptime/testing/outage';

onBothDatabases("a bottle's second chance", (app) => {
  const foundByAnother = async () => (await (await app.member()).find())?.id;
  const hoursLeft = async (member, path) => {
    const { closesAt } = await member.ok('GET', path);
    return closesAt && Math.round((Date.parse(closesAt) - app.server.clock.now()) / HOUR_MS);
  };

  test.each([
    ['the finder leaves', ({ finder, id }) => finder.leave(id)],
    ['the author leaves', ({ author, id }) => author.leave(id)],
    [
      'the finder reports',
      ({ finder, id }) => finder.ok('POST', '/reports', { conversationId: id, reason: 'scam' }),
    ],
    ['the finder blocks', ({ finder, path }) => finder.ok('POST', `${path}/block`)],
    ['the finder is suspended', ({ finder }) => suspend(app, finder)],
    ['the finder deletes their account', ({ finder }) => finder.ok('DELETE', '/me')],
  ])('without a reveal, however much was said, it drifts again when %s', async (_how, close) => {
    const chat = await chatting(app);
    const [{ expiresAt }] = await chat.author.bottles();
    await chat.exchange(4);
    await app.wait(HOUR_MS);
    await close(chat);

    expect(await chat.author.bottles()).toMatchObject([
      {
        state: 'drifting',
        expiresAt,
        openings: [{ closedAt: expect.any(String), closedForSilence: false }],
      },
    ]);
    expect((await chat.author.ok('GET', chat.path)).bottle.fate).toBe('drifts');
    expect((await chat.author.me()).quota.bottlesLeft).toBe(0);
    expect(await foundByAnother()).toBe(chat.bottleId);
  });

  test('a reveal spends it, even without a word', async () => {
    const { author, finder, id, path, revealBoth } = await chatting(app);
    await revealBoth();
    await finder.leave(id);
    expect(await author.ok('GET', path)).toMatchObject({
      bottle: { state: 'opened', fate: 'spent' },
    });
    expect(await foundByAnother()).toBeUndefined();
  });

  test('History follows the bottle into its next conversation', async () => {
    const { author, finder, id, path, bottleId } = await chatting(app);
    await finder.leave(id);
    const next = await app.member();
    await next.find();
    await next.open(bottleId);
    expect((await author.ok('GET', path)).bottle.fate).toBe('opened_again');
  });

  test('it is under way at three messages from each side', async () => {
    const { author, id, path, a, b, exchange } = await chatting(app);
    await exchange(2);
    await b.say(id, 'A third from me');
    await b.say(id, 'And a fourth');
    expect(await author.ok('GET', path)).toMatchObject({ underWay: false, taken: false });
    await a.say(id, 'And my third');
    expect(await author.ok('GET', path)).toMatchObject({ underWay: true, taken: true });
  });

  test('its author can keep it out of the sea, unknown to the finder', async () => {
    const { author, finder, bottleId, id, path } = await chatting(app);
    const before = await finder.ok('GET', path);
    await author.ok('DELETE', `/bottles/${bottleId}`);
    expect(await author.ok('GET', path)).toMatchObject({
      state: 'active',
      bottle: { keptOut: true, fate: 'kept_out' },
    });
    expect(await finder.ok('GET', path)).toEqual(before);

    await finder.leave(id);
    expect(await author.bottles()).toMatchObject([{ state: 'removed' }]);
    expect(await foundByAnother()).toBeUndefined();
  });

  test('its 30 days run during the conversation, and its author hears that it expired', async () => {
    const { author, id, path, b, exchange } = await chatting(app);
    await exchange();
    await b.say(id, 'Hello');
    await author.read(id, 7);
    await app.wait(31 * DAY_MS);
    expect((await author.ok('GET', path)).bottle.fate).toBe('expired');
    await author.leave(id);
    expect(await foundByAnother()).toBeUndefined();

    await app.wait(MINUTE_MS);
    expect(app.subjectsTo(author)).toEqual([]);
    await app.wait(MINUTE_MS);
    expect(app.server.mailbox.read(author.email)).toMatchObject([
      { text: expect.stringContaining(`${app.url}/my-bottles`) },
    ]);
  });

  test('one run of the jobs tells of an overdue closing and of the expiry since', async () => {
    const { author } = await chatting(app);
    await app.wait(31 * DAY_MS);
    expect(app.server.mailbox.read(author.email)).toMatchObject([
      { text: expect.stringMatching(/\/conversation\n.*\/my-bottles\n/s) },
    ]);
  });

  test('a closing that the job comes to late is dated at its deadline', async () => {
    const { author, path } = await chatting(app);
    const { closesAt } = await author.ok('GET', path);
    await app.wait(40 * DAY_MS);
    expect(await author.bottles()).toMatchObject([
      { state: 'expired', openings: [{ closedAt: closesAt, driftedAgain: true }] },
    ]);
  });

  test('a finder who writes nothing has 24 hours from the author’s first message', async () => {
    const { author, finder, bottleId, id, path, a, b, settle } = await chatting(app);
    await app.wait(20 * HOUR_MS);
    expect(await hoursLeft(author, path)).toBe(4);
    await a.say(id, 'Hello?');
    await app.wait(20 * HOUR_MS);
    await a.say(id, 'Anyone?');
    expect([await hoursLeft(author, path), await hoursLeft(finder, path)]).toEqual([4, 4]);
    await app.wait(4 * HOUR_MS - MINUTE_MS);
    expect((await author.ok('GET', path)).state).toBe('active');

    await app.wait(4 * MINUTE_MS);
    await settle();
    for (const [member, socket] of [
      [author, a],
      [finder, b],
    ]) {
      expect(await member.ok('GET', path)).toMatchObject({
        state: 'closed',
        closedForSilence: true,
        partnerLeft: false,
        closesAt: null,
      });
      expect([socket.ofType('conversation.closed').length, socket.ofType('partner.left')]).toEqual([
        1,
        [],
      ]);
    }
    expect(app.subjectsTo(author)).toEqual(['Your conversation has closed']);
    expect([await finder.find(), await foundByAnother()]).toEqual([null, bottleId]);
  });

  test('after that, three days run from the first message that is still unanswered', async () => {
    const { author, id, path, a, b } = await chatting(app);
    await b.say(id, 'One');
    await app.wait(2 * DAY_MS);
    await b.say(id, 'Two');
    expect(await hoursLeft(author, path)).toBe(24);
    await a.say(id, 'Three');
    expect(await hoursLeft(author, path)).toBe(72);
    await app.wait(3 * DAY_MS);
    expect((await author.ok('GET', path)).closedForSilence).toBe(true);
  });

  test.each(['exchange', 'revealBoth'])('after %s, silence closes nothing', async (step) => {
    const chat = await chatting(app);
    await chat[step]();
    await app.wait(60 * DAY_MS);
    expect(await chat.author.ok('GET', chat.path)).toMatchObject({
      state: 'active',
      underWay: true,
      closesAt: null,
    });
  });

  test.each([
    ['never read the message waits for their next call', false],
    ['read the message drifts at once', true],
  ])('the bottle of an author who %s', async (_what, hasRead) => {
    const { author, bottleId, id, b } = await chatting(app);
    await b.say(id, 'One');
    if (hasRead) await author.read(id, 1);
    await b.say(id, 'Two');
    await app.wait(3 * DAY_MS);

    if (!hasRead) {
      expect(await foundByAnother()).toBeUndefined();
      await author.me();
    }
    expect(await foundByAnother()).toBe(bottleId);
  });

  test('after an outage there are 24 hours to answer, as shown and mailed, and nobody is absent', async () => {
    const [silent, answered] = [await chatting(app), await chatting(app)];
    for (const { b, id } of [silent, answered]) await b.say(id, 'Hello');
    app.skip(4 * DAY_MS);
    await recordOutage(app.db, app.server.clock.now());
    await app.wait(0);

    expect(await hoursLeft(silent.finder, silent.path)).toBe(24);
    expect(app.server.mailbox.read(silent.author.email)).toMatchObject([
      { text: expect.stringMatching(/close by itself on Sunday,? 14 March 2027 at 10:00/) },
    ]);
    await app.wait(24 * HOUR_MS - MINUTE_MS);
    expect((await silent.finder.ok('GET', silent.path)).state).toBe('active');
    expect(await app.db.selectFrom('users').where('absent', '=', true).execute()).toEqual([]);
    await answered.a.say(answered.id, 'Here I am');
    const { closesAt } = await silent.finder.ok('GET', silent.path);

    await app.wait(MINUTE_MS);
    expect(await silent.finder.ok('GET', silent.path)).toMatchObject({
      closedForSilence: true,
      closedAt: closesAt,
    });
    expect(await hoursLeft(answered.finder, answered.path)).toBe(72);
  });
});
