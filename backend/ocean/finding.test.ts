import { expect, test } from 'vitest';
import { transact } from '../context/transaction';
import { block } from '../members/blocks';
import { sanction } from '../members/sanctions';
import { DAY_MS, MINUTE_MS } from '../platform/calendar';
import { BOTTLE_TEXT } from '../testing/client';
import { onBothDatabases } from '../testing/harness';
import { changeTrust } from '../trust/score';

const pickupsLeft = async (member) => (await member.me()).quota.pickupsLeft;

onBothDatabases('finding', (app) => {
  const inTransaction = (work) => transact(app.server.context, work);
  const suspend = ({ id }) =>
    inTransaction((tx) =>
      sanction(tx, id, 'suspended', { reason: 'rules', note: null, automatic: false }),
    );
  const addTrust = ({ id }, delta) =>
    inTransaction((tx) =>
      changeTrust(tx, { memberId: id, delta, reason: 'clean_week', eventKey: `${delta}` }),
    );

  async function adrift(options = {}) {
    const [author, finder] = [await app.member(options), await app.member()];
    return { author, finder, id: (await author.throw()).id };
  }

  test('a find shows the text alone, is held for ten minutes, and costs one pickup', async () => {
    const { author, finder, id } = await adrift();
    const found = await finder.find();

    expect(found).toEqual({
      id,
      text: BOTTLE_TEXT,
      language: 'en',
      caution: false,
      seenBefore: false,
      foundAt: expect.stringContaining('T09:00:'),
      heldUntil: expect.stringContaining('T09:10:'),
    });
    expect(await finder.find()).toEqual(found);
    expect(await finder.me()).toMatchObject({ heldBottle: found, quota: { pickupsLeft: 2 } });
    expect(await author.bottles()).toMatchObject([{ state: 'drifting', timesFound: 1 }]);
    expect(await (await app.member()).find()).toBeNull();
  });

  test('an ocean with only your own bottle is empty, and costs nothing', async () => {
    const { author } = await adrift();
    expect(await author.find()).toBeNull();
    expect(await pickupsLeft(author)).toBe(3);
  });

  test('throwing back returns the pickup, once', async () => {
    const { finder, id } = await adrift();
    await finder.find();
    await finder.throwBack(id);

    expect((await finder.post(`/bottles/${id}/return`)).code).toBe('hold_lapsed');
    expect(await finder.me()).toMatchObject({ heldBottle: null, quota: { pickupsLeft: 3 } });
  });

  test('a bottle thrown back comes again only when there is no other', async () => {
    const [author, finder] = [await app.member({ premium: true }), await app.member()];
    for (let thrown = 0; thrown < 10; thrown += 1) await author.throw();

    const seen = [];
    for (let finds = 0; finds < 11; finds += 1) {
      seen.push((await finder.find()).id);
      await finder.throwBack(seen.at(-1));
    }
    expect(new Set(seen.slice(0, 10)).size).toBe(10);
  });

  test('finds stop at thirty a day', async () => {
    const { finder } = await adrift();
    for (const count of [10, 10, 9]) {
      const author = await app.member({ premium: true });
      for (let thrown = 0; thrown < count; thrown += 1) await author.throw();
    }
    for (let finds = 0; finds < 30; finds += 1) await finder.throwBack((await finder.find()).id);

    const refused = await finder.post('/bottles/pickup');
    expect(refused.code).toBe('find_limit');
    app.skip(Number(refused.headers.get('retry-after')) * 1000);
    expect((await finder.find()).seenBefore).toBe(true);
  });

  test('a hold lapses by the clock and stays counted, until midnight in Zurich', async () => {
    const { finder, id } = await adrift();
    for (let holds = 0; holds < 3; holds += 1) {
      await finder.find();
      app.skip(10 * MINUTE_MS);
    }

    expect((await finder.post(`/bottles/${id}/open`)).code).toBe('hold_lapsed');
    expect((await finder.post('/bottles/pickup')).code).toBe('pickup_quota');
    expect((await (await app.member()).find()).id).toBe(id);
    expect((await finder.post(`/bottles/${id}/return`)).code).toBe('hold_lapsed');

    await app.setClock('2027-03-09T23:00:00Z');
    expect(await pickupsLeft(finder)).toBe(3);
  });

  test('a hold across midnight earns no fourth pickup', async () => {
    const { finder, id } = await adrift();
    await app.setClock('2027-03-09T22:58:00Z');
    await finder.find();
    app.skip(5 * MINUTE_MS);
    await finder.throwBack(id);
    expect(await pickupsLeft(finder)).toBe(3);
  });

  test('a bottle expires by the clock, and no hold outlives it', async () => {
    const { author, finder } = await adrift();
    app.skip(30 * DAY_MS - 5 * MINUTE_MS);
    expect((await finder.find()).heldUntil).toBe((await author.bottles())[0].expiresAt);

    app.skip(5 * MINUTE_MS);
    expect(await finder.find()).toBeNull();
    expect(await author.bottles()).toMatchObject([{ state: 'expired' }]);
  });

  test('a bottle that you never held is not found', async () => {
    const { author, finder, id } = await adrift();
    await finder.find();
    for (const member of [author, await app.member()]) {
      for (const action of ['open', 'return']) {
        expect((await member.post(`/bottles/${id}/${action}`)).code).toBe('not_found');
      }
    }
    expect((await finder.me()).heldBottle.id).toBe(id);
  });

  test('bottles hide under trust 30 and come back at 30', async () => {
    const { author, finder, id } = await adrift({ trustScore: 29 });
    expect(await finder.find()).toBeNull();
    await addTrust(author, 1);
    expect((await finder.find()).id).toBe(id);
  });

  test.each([
    ['takes it back', ({ author, id }) => author.ok('DELETE', `/bottles/${id}`)],
    ['is suspended', ({ author }) => suspend(author)],
    ['falls under trust 30', ({ author }) => addTrust(author, -41)],
    [
      'blocks the finder',
      ({ author, finder }) => inTransaction((tx) => block(tx, author.id, finder.id)),
    ],
    ['is blocked', ({ author, finder }) => inTransaction((tx) => block(tx, finder.id, author.id))],
    [
      'gets busy',
      async ({ author }) => {
        await (await app.member()).throw();
        await author.open((await author.find()).id);
      },
    ],
  ])('when the author %s, the pickup comes back and the bottle is gone', async (_name, change) => {
    const scene = await adrift();
    const { finder, id } = scene;
    await finder.find();
    await change(scene);

    expect((await finder.post(`/bottles/${id}/open`)).code).toBe('bottle_unavailable');
    expect((await finder.post(`/bottles/${id}/return`)).code).toBe('bottle_unavailable');
    expect(await finder.find()).toBeNull();
    expect(await finder.me()).toMatchObject({ heldBottle: null, quota: { pickupsLeft: 3 } });
  });

  test("when the finder's own bottle is answered, their hold ends and the pickup comes back", async () => {
    const { finder, id } = await adrift();
    await finder.find();
    await finder.throw();
    const third = await app.member();
    await third.open((await third.find()).id);

    expect((await finder.post(`/bottles/${id}/open`)).code).toBe('conversation_active');
    expect(await pickupsLeft(finder)).toBe(3);
    expect((await (await app.member()).find()).id).toBe(id);
  });

  test('a bottle that asks for money comes with a caution', async () => {
    await (await app.member()).throw('Can you send me some money by Western Union?');
    const finder = await app.member();
    expect((await finder.find()).caution).toBe(true);
    expect((await finder.me()).heldBottle.caution).toBe(true);
  });

  test('finds are purged once the bottle can neither come again nor be reported', async () => {
    const { finder, id } = await adrift();
    await finder.throwBack((await finder.find()).id);
    const pair = await app.pair();
    const kept = () => app.db.selectFrom('finds').select(['bottle_id', 'outcome']).execute();

    await app.wait(30 * DAY_MS - MINUTE_MS);
    expect(await kept()).toContainEqual({ bottle_id: id, outcome: 'returned' });
    await app.wait(15 * DAY_MS);
    const late = await finder.post('/reports', { bottleId: id, reason: 'other' });
    expect(late.body.error.cause).toBe('too_late');
    await app.wait(16 * DAY_MS);
    expect(await kept()).toEqual([{ bottle_id: pair.bottleId, outcome: 'opened' }]);
    expect(await pair.finder.open(pair.bottleId)).toBe(pair.conversationId);
  });

  test('the sea shows what this member could find', async () => {
    const [author, finder] = [await app.member({ premium: true }), await app.member()];
    const view = async (member) => (await member.ok('GET', '/ocean')).bottles;

    await author.throw();
    expect([await view(author), await view(finder)]).toEqual(['none', 'few']);
    for (let more = 0; more < 5; more += 1) await author.throw();
    expect(await view(finder)).toBe('many');
  });
});
