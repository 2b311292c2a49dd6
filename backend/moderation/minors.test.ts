import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { moderator, SENT } from '../back-office/testing/moderator';
import { joinAs } from '../members/testing/joining';
import { DAY_MS } from '../platform/calendar';
import { chatting } from '../realtime/testing/chat';
import { onBothDatabases } from '../testing/harness';

const STATED = 'Hi I am 15 years old and looking for a boyfriend';
const WITH_CONTACT = `${STATED}, call 079 123 45 67`;
const DOUBTFUL = "I'm in 9th grade and I love the lake";

const toss = (member, text) => member.post('/bottles', { text, clientId: randomUUID() });
const sanctionOf = async (member) => (await member.get('/me')).body.error?.sanction.reason;

onBothDatabases('suspected minors', (app) => {
  test('a stated age is never delivered, and suspends until a moderator restores', async () => {
    const author = await app.member();
    expect((await toss(author, STATED)).code).toBe('content_rejected');
    expect(await sanctionOf(author)).toBe('age_check');

    await (await moderator(app)).decideFirst('dismiss');
    expect(await author.me()).toMatchObject({ trustScore: 70, quota: { bottlesLeft: 1 } });
    expect(await (await app.member()).find()).toBeNull();
  });

  test.each([
    ['a bottle, with none left', ({ author }) => toss(author, WITH_CONTACT)],
    ['a message', ({ a, id }) => a.say(id, WITH_CONTACT)],
    [
      'a bio',
      ({ author }) => author.put('/me/profile', { firstName: 'Salope', bio: WITH_CONTACT }),
    ],
  ])('it suspends from %s, even beside contact details', async (_where, write) => {
    const chat = await chatting(app);
    await write(chat);
    expect(await sanctionOf(chat.author)).toBe('age_check');
    expect(await chat.finder.ok('GET', chat.path)).toMatchObject({
      state: 'closed',
      messageCount: 0,
    });
    expect(await (await moderator(app)).queue()).toHaveLength(1);
  });

  test.each([
    ["J'ai 15 ans de métier dans la menuiserie", 0],
    ['I learned to sail when I was 15, on this lake', 0],
    [DOUBTFUL, 1],
  ])('"%s" suspends nobody, and opens %i case', async (text, cases) => {
    const author = await app.member();
    await author.throw(text);
    expect(await sanctionOf(author)).toBeUndefined();
    expect(await (await moderator(app)).queue()).toHaveLength(cases);
  });

  test('confirming a doubtful line suspends its author', async () => {
    const author = await app.member();
    await author.throw(DOUBTFUL);
    await (await moderator(app)).decideFirst('confirm');
    expect([await sanctionOf(author), await (await app.member()).find()]).toEqual([
      'age_check',
      null,
    ]);
  });

  test.each(['dismiss', 'confirm', 'warn', 'suspend', 'ban'])(
    'after %s the case can be escalated, and restored',
    async (action) => {
      for (const escalates of action === 'dismiss' ? [true] : [true, false]) {
        await app.reset();
        const author = await app.member();
        await author.throw(DOUBTFUL);
        const office = await moderator(app);
        const [path] = await office.queue();
        await office.submit(path, action);
        if (escalates) {
          expect((await office.visit(path)).html).toContain('Record the escalation');
          await office.submit(path, 'escalate', SENT);
          expect((await author.get('/me')).status).toBe(403);
          expect((await office.visit(`${path}/file`)).html).toContain(author.email);
        }
        expect((await office.submit(path, 'dismiss')).status).toBe(303);
        expect((await author.me()).trustScore).toBe(70);
      }
    },
  );

  test('restoring leaves trust at 15, and the other reasons in the queue', async () => {
    const {
      author: reporter,
      finder: target,
      conversationId,
    } = await app.pair({}, { trustScore: 15 });
    await reporter.ok('POST', '/reports', {
      conversationId,
      reason: 'scam',
      text: 'Asked for money',
    });
    await reporter.ok('POST', '/reports', { conversationId, reason: 'minor' });
    const office = await moderator(app);
    const { location } = await office.decideFirst('dismiss');

    expect((await target.me()).trustScore).toBe(15);
    expect((await office.visit(location)).html).toMatch(
      /Reported conversation: scam.*Asked for money.*missed my train/,
    );
  });

  async function reportBottleBy(author, finder) {
    const { id: bottleId } = await author.throw();
    await finder.find();
    await finder.ok('POST', '/reports', { bottleId, reason: 'minor' });
    return sanctionOf(author);
  }

  test('one finder suspends three authors a day, and beyond that hides the bottle', async () => {
    const [finder, other] = [await app.member({ premium: true }), await app.member()];
    const outcomes = [];
    for (let count = 0; count < 4; count += 1)
      outcomes.push(await reportBottleBy(await app.member(), finder));
    expect(outcomes).toEqual(['age_check', 'age_check', 'age_check', undefined]);
    expect(await other.find()).toBeNull();

    const office = await moderator(app);
    await office.submit((await office.queue())[3], 'dismiss');
    expect(await other.find()).not.toBeNull();
    app.skip(DAY_MS);
    expect(await reportBottleBy(await app.member(), finder)).toBe('age_check');
  });

  test('after a report in bad faith they suspend none, even on rejoining', async () => {
    const [finder, wronged] = [await app.member(), await app.member()];
    await reportBottleBy(wronged, finder);
    await (await moderator(app)).decideFirst('bad_faith');
    for (const member of [finder, wronged]) await member.ok('DELETE', '/me');
    expect(
      await reportBottleBy(await app.member(), await joinAs(app, finder.email)),
    ).toBeUndefined();
  });
});
