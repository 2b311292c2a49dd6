import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { moderator, SENT } from '../back-office/testing/moderator';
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

  test('doubtful bottles wait in one case, and dismissing it frees them all', async () => {
    const [author, finder] = [await app.member({ premium: true }), await app.member()];
    for (const text of [DOUBTFUL, `${DOUBTFUL} at dawn`]) await author.throw(text);
    expect(await finder.find()).toBeNull();

    const office = await moderator(app);
    const [path, ...others] = await office.queue();
    await office.submit(path, 'dismiss');
    expect(others).toEqual([]);
    expect(await author.bottles()).toMatchObject([{ anchored: false }, { anchored: false }]);

    await office.submit(path, 'reverse');
    expect(await finder.find()).toBeNull();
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
        } else if (action !== 'confirm') await office.submit(path, 'reverse');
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
});
