import { expect, test } from 'vitest';
import { chatting } from '../realtime/testing/chat';
import { BOTTLE_TEXT } from '../testing/client';
import { onBothDatabases } from '../testing/harness';
import { LEA, livedIn } from './testing/traces';

const exportOf = (member) => member.ok('GET', '/me/export');

onBothDatabases('exporting', (app) => {
  async function secretsOf({ id, email }) {
    const { birth_date, first_name, social_links } = await app.db
      .selectFrom('users')
      .innerJoin('profiles', 'user_id', 'id')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    return { always: [id, email, birth_date], untilReveal: [first_name, ...social_links] };
  }

  async function expectNone(member, secrets) {
    const json = JSON.stringify(await exportOf(member));
    expect(secrets.filter((secret) => json.includes(secret))).toEqual([]);
    expect(json.match(/trustScore/g)).toHaveLength(1);
  }

  test('holds what the member wrote, was shown and was charged', async () => {
    const { lea, partner, photo } = await livedIn(app);

    expect(await exportOf(lea)).toMatchObject({
      account: { id: lea.id, email: lea.email, birthDate: LEA.birthDate, trustScore: 65 },
      preferences: { language: 'en', mail: true },
      profile: {
        firstName: LEA.name,
        bio: LEA.bio,
        socialLinks: [LEA.link],
        photo: `data:image/jpeg;base64,${photo.toString('base64')}`,
      },
      faceCheck: { hasTemplate: true },
      sessions: [{ createdAt: expect.stringMatching(/^2027-03-09T09:0/) }],
      passkeys: [{ createdAt: expect.any(String) }],
      devices: [{ pushToken: LEA.pushToken }],
      subscription: { state: 'active' },
      purchases: [{ productId: 'premium.monthly' }],
      quotas: [{ month: '2027-03', bottlesUsed: 2 }],
      bottles: [{ text: LEA.drifting }, { text: BOTTLE_TEXT }],
      conversations: [
        {
          card: { firstName: 'Noémien' },
          ownCard: { firstName: LEA.name },
          messages: [{ mine: true, text: LEA.message }, { mine: false }],
        },
      ],
      trustChanges: [{ delta: -5 }],
      rejectedTexts: [{ text: LEA.rejected }],
    });
    expect((await exportOf(partner)).finds).toMatchObject([{ outcome: 'opened' }]);
  });

  test('shows a partner only after a reveal, and never who they are', async () => {
    const chat = await chatting(app, { firstName: 'Ysaline' }, { firstName: 'Noémien' });
    const sides = [
      [chat.author, await secretsOf(chat.finder)],
      [chat.finder, await secretsOf(chat.author)],
    ];
    await chat.b.say(chat.id, 'Hello');
    chat.b.reveal(chat.id);
    await chat.settle();
    for (const [member, { always, untilReveal }] of sides) {
      await expectNone(member, [...always, ...untilReveal]);
    }

    await chat.revealBoth();
    for (const [member, { always }] of sides) await expectNone(member, always);
  });

  test('works while suspended, and gives no sign of who reported', async () => {
    const { author, finder, conversationId } = await app.pair();
    const report = { conversationId, reason: 'minor', text: 'Mentions homework', block: true };
    await finder.ok('POST', '/reports', report);

    expect(await exportOf(author)).toMatchObject({
      account: { status: 'suspended' },
      reports: [],
      blocks: [],
    });
    await expectNone(author, [finder.id, report.text, 'reported', 'moderation']);
    expect(await exportOf(finder)).toMatchObject({
      reports: [{ text: report.text }],
      blocks: [{}],
    });
  });

  test('of a conversation deleted from History, keeps only their own side', async () => {
    const { lea, id, path } = await livedIn(app);
    await lea.leave(id);
    await lea.ok('DELETE', path);

    expect((await exportOf(lea)).conversations).toMatchObject([
      { hidden: true, card: null, messages: [{ text: LEA.message }] },
    ]);
  });
});
