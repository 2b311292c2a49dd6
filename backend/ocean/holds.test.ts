import { expect, test } from 'vitest';
import { MINUTE_MS } from '../platform/calendar';
import { onBothDatabases } from '../testing/harness';

onBothDatabases('what became of a hold', (app) => {
  async function holding(minutesBeforeExpiry = 60) {
    const [author, finder] = [await app.member(), await app.member()];
    const { id, expiresAt } = await author.throw();
    app.server.clock.set(new Date(Date.parse(expiresAt) - minutesBeforeExpiry * MINUTE_MS));
    await finder.find();
    return { author, finder, id };
  }

  test.each([
    ['returned', true, 60, ({ finder, id }) => finder.throwBack(id)],
    ['opened', false, 60, ({ finder, id }) => finder.open(id)],
    ['lapsed', false, 60, () => app.skip(10 * MINUTE_MS)],
    ['expired', true, 5, () => app.skip(5 * MINUTE_MS)],
    ['unavailable', true, 60, ({ author, id }) => author.ok('DELETE', `/bottles/${id}`)],
  ])('%s, with the pickup back: %s', async (outcome, pickupBack, minutes, end) => {
    const hold = await holding(minutes);
    expect(await hold.finder.me()).toMatchObject({ endedHold: null, quota: { pickupsLeft: 2 } });
    await end(hold);

    const expected = {
      endedHold: { bottleId: hold.id, outcome, pickupBack },
      quota: { pickupsLeft: pickupBack ? 3 : 2 },
    };
    expect(await hold.finder.me()).toMatchObject(expected);
    await app.wait(0);
    expect(await hold.finder.me()).toMatchObject(expected);
  });

  test('a bottle that comes again is marked, and counts as no further find', async () => {
    const { author, finder, id } = await holding();
    expect((await finder.me()).heldBottle.seenBefore).toBe(false);
    await finder.throwBack(id);
    expect(await finder.ok('GET', '/ocean')).toEqual({
      bottles: 'few',
      hasNew: false,
      onlySkipped: false,
    });

    expect(await finder.find()).toMatchObject({ id, seenBefore: true });
    expect(await finder.me()).toMatchObject({
      heldBottle: { seenBefore: true },
      quota: { findsLeft: 29 },
    });
    expect(await author.bottles()).toMatchObject([{ timesFound: 1 }]);
  });
});
