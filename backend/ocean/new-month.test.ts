import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../platform/calendar';
import { chatting } from '../realtime/testing/chat';
import { introduce } from '../testing/client';
import { onBothDatabases } from '../testing/harness';

/** 1 April in Zurich, which is two hours ahead. */
const firstAt = (hour) => new Date(Date.UTC(2027, 3, 1, hour - 2));

const toldBy = (app) => (member) =>
  app.server.mailbox.read(member.email).filter(({ text }) => text.includes('new month')).length;

onBothDatabases('a new month', (app) => {
  const told = toldBy(app);

  async function thrower(options = {}) {
    const member = await app.member(options);
    await member.throw();
    return member;
  }

  test("whoever used up last month's bottles is told once, in the daytime of the 1st", async () => {
    const members = [await thrower(), await thrower({ premium: true }), await app.member()];
    await members[2].find();
    await app.setClock(firstAt(3));
    await app.wait(HOUR_MS);
    expect(members.map(told)).toEqual([0, 0, 0]);

    await app.setClock(firstAt(10));
    for (let hours = 0; hours < 3; hours += 1) await app.wait(5 * HOUR_MS);
    expect(members.map(told)).toEqual([1, 0, 0]);
    expect(await app.db.selectFrom('quotas').select('month').execute()).toEqual([]);
  });

  test('a member whose conversation was due to close is told, however late the jobs run', async () => {
    const { author } = await app.pair();
    await app.setClock(firstAt(12));
    await app.wait(2 * HOUR_MS);
    expect(told(author)).toBe(1);
  });

  test('nobody is told who has already thrown it, or once the day is over', async () => {
    const [early, late] = [await thrower(), await thrower()];
    await app.setClock(firstAt(7));
    await early.throw();
    await app.setClock(firstAt(22));
    await app.wait(12 * HOUR_MS);
    expect([early, late].map(told)).toEqual([0, 0]);
    expect((await early.me()).quota.bottlesLeft).toBe(0);
  });

  test('a member who is talking is told only if they are free by evening', async () => {
    const { author, exchange, id } = await chatting(app);
    await exchange();
    await app.setClock(firstAt(10));
    await app.wait(2 * HOUR_MS);
    expect(told(author)).toBe(0);

    await author.leave(id);
    await app.wait(HOUR_MS);
    expect(told(author)).toBe(1);
  });

  test('the notice is dropped if a conversation begins before it goes out', async () => {
    const member = await thrower();
    await app.setClock(firstAt(9));
    await introduce(await app.member(), member);
    await app.wait(5 * MINUTE_MS);
    expect(told(member)).toBe(0);
  });
});

onBothDatabases(
  'Premium for all',
  (app) => {
    test('lasts to the end of its last day in Zurich, and keeps the count', async () => {
      const member = await app.member();
      await member.throw();
      await app.setClock('2027-03-31T21:58:00Z');
      expect(await member.me()).toMatchObject({
        isPremium: true,
        premiumForAllUntil: '2027-03-31',
        quota: { bottlesLeft: 9, pickupsLeft: 10, findsLeft: 100 },
      });

      await app.setClock('2027-03-31T22:00:00Z');
      expect(await member.me()).toMatchObject({
        isPremium: false,
        premiumForAllUntil: null,
        quota: { bottlesLeft: 1, pickupsLeft: 3 },
      });
      // One of ten is not all of last month's bottles.
      await app.setClock(firstAt(12));
      expect(toldBy(app)(member)).toBe(0);
    });
  },
  { PREMIUM_FOR_ALL_UNTIL: '2027-03-31' },
);
