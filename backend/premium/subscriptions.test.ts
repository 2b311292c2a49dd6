import { localReceipt, PREMIUM_MONTHLY } from '@bottle/protocol/products';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS } from '../platform/calendar';
import { onBothDatabases } from '../testing/harness';

const newReceipt = () => localReceipt(PREMIUM_MONTHLY, randomUUID());
const submit = (member, receipt = newReceipt()) => member.post('/me/subscription', { receipt });
const subscriptionOf = async (member) => (await member.ok('GET', '/me/subscription')).subscription;

onBothDatabases('Premium', (app) => {
  test('buying raises the limits and keeps the count', async () => {
    const member = await app.member();
    await member.throw();
    expect(await subscriptionOf(member)).toBeNull();

    const { body } = await submit(member);
    expect(body.subscription).toMatchObject({ productId: PREMIUM_MONTHLY, state: 'active' });
    expect(body.subscription.expiresAt).toMatch(/^2027-04-09/);
    expect(await member.me()).toMatchObject({
      isPremium: true,
      quota: { bottlesLeft: 9, pickupsLeft: 10 },
    });
  });

  test('the clock takes it through grace to expired, with or without the job', async () => {
    const member = await app.member();
    await submit(member);

    app.skip(32 * DAY_MS);
    expect((await subscriptionOf(member)).state).toBe('grace');
    expect((await member.me()).isPremium).toBe(true);

    app.skip(3 * DAY_MS);
    expect((await subscriptionOf(member)).state).toBe('expired');
    expect(await member.me()).toMatchObject({ isPremium: false, quota: { bottlesLeft: 1 } });

    await app.server.runJobs();
    const stored = await app.db.selectFrom('subscriptions').select('state').execute();
    expect(stored).toEqual([{ state: 'expired' }]);
  });

  test('a receipt sent again adds nothing, at once or after it ran out', async () => {
    const member = await app.member();
    const receipt = newReceipt();
    const answers = await Promise.all([1, 2, 3].map(() => submit(member, receipt)));
    const bought = await subscriptionOf(member);
    expect(bought).toMatchObject({ receipt, expiresAt: expect.stringMatching(/^2027-04-09/) });
    expect(answers.map(({ body }) => body.subscription)).toEqual([bought, bought, bought]);

    await app.setClock('2027-05-01T09:00:00Z');
    expect((await submit(member, receipt)).body.subscription).toEqual({
      ...bought,
      state: 'expired',
    });
  });

  test('a second purchase adds to the time left, and an older receipt stays spent', async () => {
    const member = await app.member();
    const first = newReceipt();
    await submit(member, first);
    await submit(member);
    await submit(member, first);
    expect((await subscriptionOf(member)).expiresAt).toMatch(/^2027-05-09/);
  });

  test('a receipt serves one member, even when two send it together', async () => {
    const members = [await app.member(), await app.member()];
    const receipt = newReceipt();
    const answers = await Promise.all(members.map((member) => submit(member, receipt)));

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
    const loser = answers.findIndex(({ status }) => status === 400);
    expect(answers[loser].body.error.cause).toBe('other_member');
    expect((await members[loser].me()).isPremium).toBe(false);
  });

  test.each(['', 'free, please', localReceipt('premium.given', randomUUID()), 'local:\0'])(
    '%j is no receipt',
    async (receipt) => {
      const member = await app.member();
      expect(await submit(member, receipt)).toMatchObject({ status: 400, code: 'invalid' });
      expect((await member.me()).isPremium).toBe(false);
    },
  );

  test('a local Premium member stays one for years', async () => {
    const member = await app.member({ premium: true });
    for (let hop = 0; hop < 10; hop += 1) {
      app.skip(80 * DAY_MS);
      await app.server.runJobs();
      expect((await member.me()).isPremium).toBe(true);
    }
  });
});
