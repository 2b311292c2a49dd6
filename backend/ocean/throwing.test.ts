import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS } from '../platform/calendar';
import { BOTTLE_TEXT } from '../testing/client';
import { onBothDatabases, START } from '../testing/harness';

const THREAT = 'I know where you live and I will kill you.';
const attempt = (member, text = BOTTLE_TEXT, clientId = randomUUID()) =>
  member.post('/bottles', { text, clientId });

onBothDatabases('throwing', (app) => {
  test('a free member has one bottle a month, which drifts for 30 days', async () => {
    const author = await app.member();
    const { id, expiresAt } = await author.throw();

    expect(Math.round((Date.parse(expiresAt) - Date.parse(START)) / DAY_MS)).toBe(30);
    expect(await author.bottles()).toMatchObject([{ id, state: 'drifting', timesFound: 0 }]);
    expect((await author.me()).quota.bottlesLeft).toBe(0);
    expect(await attempt(author)).toMatchObject({ status: 429, code: 'bottle_quota' });
  });

  test('the month turns at midnight in Zurich, and Retry-After says so', async () => {
    const author = await app.member();
    await author.throw();

    await app.setClock('2027-03-31T21:58:00Z');
    const refused = await attempt(author);
    expect(Number(refused.headers.get('retry-after'))).toBeLessThanOrEqual(120);
    expect((await author.me()).quota.bottlesRefillAt).toBe('2027-03-31T22:00:00.000Z');

    await app.setClock('2027-03-31T22:00:00Z');
    expect((await attempt(author)).status).toBe(200);
  });

  test('Premium has ten', async () => {
    const author = await app.member({ premium: true });
    const answers = await Promise.all(Array.from({ length: 12 }, () => attempt(author)));
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(10);
  });

  test('a retried throw makes one bottle and costs one unit', async () => {
    const author = await app.member({ premium: true });
    const clientId = randomUUID();
    const answers = await Promise.all([1, 2, 3].map(() => attempt(author, BOTTLE_TEXT, clientId)));

    expect(answers.map(({ body }) => body)).toEqual(Array(3).fill(answers[0].body));
    expect(await author.bottles()).toHaveLength(1);
    expect((await author.me()).quota.bottlesLeft).toBe(9);
  });

  test("a retry is answered after the month's last bottle, and a clientId is its owner's alone", async () => {
    const [author, other] = [await app.member(), await app.member()];
    const clientId = randomUUID();
    const first = await attempt(author, BOTTLE_TEXT, clientId);

    expect((await attempt(author, BOTTLE_TEXT, clientId.toUpperCase())).body).toEqual(first.body);
    expect((await attempt(other, BOTTLE_TEXT, clientId)).body.id).not.toBe(first.body.id);
  });

  test.each([
    ['499 letters and an emoji', 'a'.repeat(499) + '😀', 200],
    ['500 families', '👨‍👩‍👧‍👦'.repeat(500), 200],
    ['18 letters and an emoji', 'a'.repeat(18) + '😀', 400],
    ['19 letters in spaces', `   ${'a'.repeat(19)}   `, 400],
    ['501 letters', 'a'.repeat(501), 400],
    ['invisible characters', '\u200b\u3164\u2800'.repeat(10), 400],
    ['a NUL', BOTTLE_TEXT + '\0', 400],
    ['half a surrogate pair', BOTTLE_TEXT + '\ud83d', 400],
    ['one letter under 40 KB of accents', BOTTLE_TEXT + '\u0301'.repeat(20_000), 400],
  ])('%s', async (_name, text, status) => {
    const author = await app.member();
    expect((await attempt(author, text)).status).toBe(status);
    expect((await author.me()).quota.bottlesLeft).toBe(status === 200 ? 0 : 1);
  });

  test('text is stored trimmed and composed, and otherwise as typed', async () => {
    const [author, finder] = [await app.member(), await app.member()];
    await author.throw("  Cafe\u0301 <img src=x onerror=alert(1)> '; -- =1+1 \n");
    expect((await finder.find()).text).toBe("Café <img src=x onerror=alert(1)> '; -- =1+1");
  });

  test('contact details are refused, and cost neither quota nor trust', async () => {
    const author = await app.member();
    const refused = await attempt(author, 'Appelle-moi ce soir au 079 123 45 67');

    expect(refused.body.error).toMatchObject({ code: 'contact_details', contact: 'phone' });
    expect(await author.me()).toMatchObject({ trustScore: 70, quota: { bottlesLeft: 1 } });
  });

  test('a rejection names its rule and costs 5 points once, but no quota', async () => {
    const author = await app.member();
    for (const text of [THREAT, THREAT, ` ${THREAT.toUpperCase()} `]) {
      const refused = await attempt(author, text);
      expect(refused.body.error).toMatchObject({ code: 'content_rejected', rule: 'threat' });
    }
    expect(await author.me()).toMatchObject({ trustScore: 65, quota: { bottlesLeft: 1 } });
    expect(await author.bottles()).toEqual([]);
  });

  test("a bottle that may be a minor's waits for a moderator, and its author is told", async () => {
    const author = await app.member();
    const [text, clientId] = [
      "Salut, je suis en 3ème et je cherche quelqu'un à qui parler",
      randomUUID(),
    ];
    const { body } = await attempt(author, text, clientId);

    expect(body.underReview).toBe(true);
    expect((await attempt(author, text, clientId)).body).toEqual(body);
    expect(await app.db.selectFrom('cases').selectAll().execute()).toMatchObject([
      { kind: 'flag', subject_id: author.id, suspected_minor: true },
    ]);
    expect(await author.bottles()).toMatchObject([{ state: 'drifting', waitsFor: 'review' }]);
    expect(await (await app.member()).find()).toBeNull();
  });

  test("a bottle that speaks of ending one's life costs nothing, and shows where to get help", async () => {
    const author = await app.member();
    expect((await author.throw('je veux mourir, je vais me tuer ce soir')).help).toBe(true);
    expect(await author.bottles()).toMatchObject([{ help: true }]);
    expect((await author.me()).trustScore).toBe(70);
  });

  test('a bottle thrown during a conversation waits until its author is free', async () => {
    const { author, finder, conversationId } = await app.pair();
    const { id } = await finder.throw();
    const stranger = await app.member();

    expect(await stranger.find()).toBeNull();
    expect(await finder.bottles()).toMatchObject([
      { state: 'drifting', anchored: true, waitsFor: 'conversation' },
    ]);

    await author.leave(conversationId);
    await author.ok('DELETE', `/bottles/${(await author.bottles())[0].id}`);
    expect((await stranger.find()).id).toBe(id);
  });

  test('taking back a bottle that nobody found returns its quota once, and only its author can', async () => {
    const [author, stranger] = [await app.member(), await app.member()];
    const { id } = await author.throw();

    expect((await stranger.delete(`/bottles/${id}`)).code).toBe('not_found');
    expect((await author.delete(`/bottles/${id}`)).status).toBe(204);
    expect((await author.delete(`/bottles/${id}`)).status).toBe(204);
    expect(await author.bottles()).toMatchObject([{ state: 'removed' }]);
    expect((await author.me()).quota.bottlesLeft).toBe(1);
    expect(await stranger.find()).toBeNull();
  });

  test('the quota comes back once a day, and the list says so before and after', async () => {
    const author = await app.member({ premium: true });
    const [first, second, third] = [
      await author.throw(),
      await author.throw(),
      await author.throw(),
    ];
    const marks = async () => (await author.bottles()).map((own) => [own.refundable, own.refunded]);
    expect(await marks()).toEqual(Array(3).fill([true, false]));

    for (const { id } of [first, second]) await author.ok('DELETE', `/bottles/${id}`);
    expect(await marks()).toEqual([
      [false, false],
      [false, false],
      [false, true],
    ]);
    expect((await author.me()).quota.bottlesLeft).toBe(8);

    app.skip(DAY_MS);
    await author.ok('DELETE', `/bottles/${third.id}`);
    expect((await author.me()).quota.bottlesLeft).toBe(9);
  });

  test("a bottle that somebody found returns no quota, nor does last month's to this month", async () => {
    const [author, finder] = [await app.member({ premium: true }), await app.member()];
    const found = await author.throw();
    await finder.throwBack((await finder.find()).id);
    const old = await author.throw();
    await author.ok('DELETE', `/bottles/${found.id}`);
    expect((await author.me()).quota.bottlesLeft).toBe(8);

    await app.setClock('2027-04-02T09:00:00Z');
    await author.throw();
    await author.ok('DELETE', `/bottles/${old.id}`);
    expect((await author.me()).quota.bottlesLeft).toBe(9);
  });
});
