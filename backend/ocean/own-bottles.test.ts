import { expect, test } from 'vitest';
import { transact } from '../context/transaction';
import { DAY_MS, HOUR_MS } from '../platform/calendar';
import { chatting } from '../realtime/testing/chat';
import { connect } from '../realtime/testing/socket';
import { onBothDatabases } from '../testing/harness';
import { removeBottle, restoreBottle, setBottleAwaitsReview } from './availability';

onBothDatabases("a bottle's fate", (app) => {
  const own = async (author) => (await author.bottles())[0];
  const apply = (change, ...args) => transact(app.server.context, (tx) => change(tx, ...args));

  test('a long conversation without a reveal returns it to the sea, and a reveal spends it', async () => {
    const { author, finder, bottleId, id, exchange, a } = await chatting(app);
    const { expiresAt } = await own(author);
    await exchange(4);
    await finder.leave(id);
    expect(await own(author)).toMatchObject({ state: 'drifting', spent: false, expiresAt });
    expect((await author.me()).quota.bottlesLeft).toBe(0);

    const second = await app.member();
    const next = await second.open((await second.find()).id);
    const b = await connect(second);
    for (const socket of [a, b]) socket.reveal(next);
    await b.next(({ reveal }) => reveal === 'revealed');
    await second.leave(next);

    expect(await own(author)).toMatchObject({
      id: bottleId,
      state: 'opened',
      spent: true,
      openings: [
        { revealedAt: null, driftedAgain: true },
        { revealedAt: expect.any(String), driftedAgain: false },
      ],
    });
    expect(await (await app.member()).find()).toBeNull();
  });

  test("opened on day 29 and left on day 31, it has expired and didn't drift again", async () => {
    const [author, finder] = [await app.member(), await app.member()];
    const { id } = await author.throw();
    app.skip(29 * DAY_MS);
    await finder.find();
    const conversationId = await finder.open(id);
    app.skip(2 * DAY_MS);
    await finder.leave(conversationId);
    expect(await own(author)).toMatchObject({
      state: 'expired',
      openings: [{ driftedAgain: false }],
    });
  });

  test('its author reads the true cause of a wait', async () => {
    const [trusted, distrusted] = [await app.member(), await app.member({ trustScore: 25 })];
    await distrusted.throw();
    await apply(setBottleAwaitsReview, (await trusted.throw()).id, true);
    expect([(await own(trusted)).waitsFor, (await own(distrusted)).waitsFor]).toEqual([
      'review',
      'trust',
    ]);
  });

  test("a moderator's removal says why, and can be undone", async () => {
    const [author, finder] = [await app.member(), await app.member()];
    const { id } = await author.throw();
    await finder.find();
    await apply(removeBottle, id, 'scam');
    expect(await own(author)).toMatchObject({ state: 'removed', removedFor: 'scam' });
    expect((await finder.me()).endedHold).toMatchObject({
      outcome: 'unavailable',
      pickupBack: true,
    });

    app.skip(HOUR_MS);
    await apply(restoreBottle, id);
    expect(await own(author)).toMatchObject({ state: 'drifting', removedFor: null });
    expect((await finder.find()).id).toBe(id);
  });

  test.each([
    ['in its conversation', 'opened', async () => {}],
    [
      'revealed and left',
      'opened',
      ({ revealBoth, finder, id }) => revealBoth().then(() => finder.leave(id)),
    ],
    [
      'past its 30 days',
      'expired',
      ({ finder, id }) => finder.leave(id).then(() => app.skip(30 * DAY_MS)),
    ],
    [
      'given up by its author',
      'removed',
      ({ author, bottleId, id }) =>
        author.ok('DELETE', `/bottles/${bottleId}`).then(() => author.leave(id)),
    ],
  ])('restored when %s, it stays out of the sea', async (_when, state, meanwhile) => {
    const chat = await chatting(app);
    await apply(removeBottle, chat.bottleId);
    await meanwhile(chat);
    await apply(restoreBottle, chat.bottleId);
    expect(await own(chat.author)).toMatchObject({ state, removedFor: null });
  });

  test('one that its author took back is neither removed nor restored', async () => {
    const author = await app.member();
    const { id } = await author.throw();
    await author.ok('DELETE', `/bottles/${id}`);
    for (const change of [removeBottle, restoreBottle]) await apply(change, id);
    expect(await own(author)).toMatchObject({ state: 'removed', removedFor: null, refunded: true });
  });
});
