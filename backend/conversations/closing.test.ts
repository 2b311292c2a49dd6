import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../platform/calendar';
import { chatting } from '../realtime/testing/chat';
import { suspend } from '../realtime/testing/suspend';
import { onBothDatabases } from '../testing/harness';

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
    ['the finder is suspended', ({ finder }) => suspend(app, finder)],
    ['the finder deletes their account', ({ finder }) => finder.ok('DELETE', '/me')],
  ])('one message short of taking, it drifts again when %s', async (_how, close) => {
    const chat = await chatting(app);
    const [{ expiresAt }] = await chat.author.bottles();
    await chat.exchange(2);
    await chat.b.say(chat.id, 'A third from me');
    await chat.b.say(chat.id, 'And a fourth');
    await app.wait(HOUR_MS);
    await close(chat);

    expect(await chat.author.bottles()).toMatchObject([
      {
        state: 'drifting',
        expiresAt,
        openings: [{ closedAt: expect.any(String), closedForSilence: false }],
      },
    ]);
    expect((await chat.author.me()).quota.bottlesLeft).toBe(0);
    expect(await foundByAnother()).toBe(chat.bottleId);
  });

  test('three messages each way spend it', async () => {
    const { author, finder, id, path, exchange } = await chatting(app);
    await exchange(3);
    await finder.leave(id);
    expect(await author.ok('GET', path)).toMatchObject({
      taken: true,
      bottle: { state: 'opened' },
    });
    expect(await foundByAnother()).toBeUndefined();
  });

  test('its author can keep it out of the sea, unknown to the finder', async () => {
    const { author, finder, bottleId, id, path } = await chatting(app);
    const before = await finder.ok('GET', path);
    await author.ok('DELETE', `/bottles/${bottleId}`);
    expect(await author.ok('GET', path)).toMatchObject({
      state: 'active',
      bottle: { keptOut: true },
    });
    expect(await finder.ok('GET', path)).toEqual(before);

    await finder.leave(id);
    expect(await author.bottles()).toMatchObject([{ state: 'removed' }]);
    expect(await foundByAnother()).toBeUndefined();
  });

  test('its 30 days run during the conversation, and its author hears that it expired', async () => {
    const { author, id, revealBoth } = await chatting(app);
    await revealBoth();
    await author.read(id, 0);
    await app.wait(31 * DAY_MS);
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

  test('a finder who writes nothing has 24 hours, whatever the author writes', async () => {
    const { author, finder, bottleId, id, path, a, b, settle } = await chatting(app);
    await app.wait(20 * HOUR_MS);
    await a.say(id, 'Hello?');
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
});
