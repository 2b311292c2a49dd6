import { memberExport } from '@bottle/protocol/export';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { TEXTS_AT_ONCE } from '../conversations/export';
import { chatting } from '../realtime/testing/chat';
import { BOTTLE_TEXT, introduce } from '../testing/client';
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

  async function fill({ conversationId, author, finder }, count, letters) {
    await sql`
      with counted as (update conversations set message_count = ${count} where id = ${conversationId})
      insert into messages (conversation_id, seq, sender_id, client_id, text, created_at)
      select ${conversationId}, seq, case when seq > ${count / 2} then ${author.id}::uuid else ${finder.id} end,
        seq, repeat('a', ${letters}), now()
      from generate_series(1, ${count}::int) as seq`.execute(app.db);
  }

  test('keeps long conversations whole and in order, with only the fields of the schema', async () => {
    const author = await app.member({ premium: true });
    const lengths = [2, 0, TEXTS_AT_ONCE, 4, 2 * TEXTS_AT_ONCE + 2];
    for (const length of lengths) {
      const pair = await introduce(author, await app.member());
      await fill(pair, length, 1);
      await author.ok('DELETE', `/bottles/${pair.bottleId}`);
      await author.leave(pair.conversationId);
    }

    const exported = await exportOf(author);
    expect(exported).toStrictEqual(memberExport.parse(exported));
    expect(exported.conversations.map(({ messages }) => messages.map(({ seq }) => seq))).toEqual(
      lengths.map((length) => Array.from({ length }, (_, index) => index + 1)),
    );

    await author.ok('DELETE', `/conversations/${exported.conversations.at(-1).id}`);
    expect((await exportOf(author)).conversations.at(-1).messages).toHaveLength(TEXTS_AT_ONCE + 1);

    await app.db.deleteFrom('messages').where('sender_id', '<>', author.id).execute();
    expect((await exportOf(author)).conversations.at(-1).messages).toHaveLength(TEXTS_AT_ONCE + 1);
  });

  test('reads no further than its client has, and holds nobody up meanwhile', async () => {
    const pair = await app.pair();
    await fill(pair, 2000, 32_000);
    const headers = { authorization: `Bearer ${pair.author.token}` };
    const unread = await fetch(`${app.url}/me/export`, { headers });

    for (let call = 0; call < 20; call += 1) await pair.finder.me();
    await app.db.updateTable('messages').set({ text: 'Late' }).where('seq', '=', 2000).execute();

    const { messages } = (await unread.json()).conversations[0];
    expect([messages.length, messages.at(-1).text.slice(0, 9)]).toEqual([2000, 'Late']);
  });
});
