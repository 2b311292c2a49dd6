import { expect, test } from 'vitest';
import { transact } from '../context/transaction';
import { chatting } from '../realtime/testing/chat';
import { connect } from '../realtime/testing/socket';
import { onBothDatabases } from '../testing/harness';
import { playSamples, sampleReplies } from './sample-replies';
import { stockSamples } from './samples';

onBothDatabases('sample members', (app) => {
  const stock = () => transact(app.server.context, stockSamples);
  const reply = () => playSamples(app.server.context);

  async function openSample(language) {
    await stock();
    const member = await app.member();
    let bottle = await member.find();
    for (; bottle.language !== language; bottle = await member.find()) {
      await member.throwBack(bottle.id);
    }
    const id = await member.open(bottle.id);
    return { member, id, path: `/conversations/${id}`, socket: await connect(member) };
  }

  test.each([
    ['en', 'sample member'],
    ['fr', 'membre d’exemple'],
    ['de', 'Beispielmitglied'],
  ])(
    'answer once a turn in %s, say what they are, and accept a reveal',
    async (language, words) => {
      const { member, id, path, socket } = await openSample(language);
      await reply();
      expect((await member.ok('GET', path)).messageCount).toBe(0);
      for (let turn = 0; turn < 5; turn += 1) {
        await socket.say(id, 'Hello');
        await Promise.all([reply(), reply()]);
      }
      expect((await socket.next('message.received')).message.text).toContain(words);
      expect(await member.ok('GET', path)).toMatchObject({ messageCount: 10, reveal: 'none' });

      socket.reveal(id);
      await socket.settle();
      await reply();
      expect((await member.ok('GET', path)).card.bio).toContain('sample');
    },
  );

  test('are silent while somebody is signed in as them', async () => {
    const { member, id, path, socket } = await openSample('de');
    const { samples } = await app.client().ok('GET', '/local/samples');
    const sample = samples.find(({ firstName }) => firstName === 'Jellyfish');
    app.skip(1000);
    const { token } = await app.client().ok('POST', `/local/samples/${sample.id}/session`);
    await socket.say(id, 'Hallo');
    await reply();
    expect((await member.ok('GET', path)).messageCount).toBe(1);

    await app.client(token).ok('POST', '/auth/sign-out');
    await reply();
    expect((await member.ok('GET', path)).messageCount).toBe(2);
  });

  test('a member from POST /local/members never answers, even as a signed-out namesake', async () => {
    await stock();
    const { author, finder, id, path, b } = await chatting(app, {
      firstName: 'Whale',
      sample: true,
    });
    await author.ok('POST', '/auth/sign-out');
    await b.say(id, 'Hello');
    b.reveal(id);
    await b.settle();
    await reply();
    expect(await finder.ok('GET', path)).toMatchObject({ messageCount: 1, reveal: 'waiting' });
  });

  test("open a bottle from the app after a minute and write first, but not a script's", async () => {
    await stock();
    const [visitor, scripted] = [await app.member({ sample: true }), await app.member()];
    await visitor.throw('Stasera provo a fare il risotto di mia nonna, e tu che cosa cucini?');
    await scripted.throw();
    await reply();
    expect((await visitor.me()).activeConversationId).toBeNull();

    app.skip(61_000);
    await reply();
    const path = `/conversations/${(await visitor.me()).activeConversationId}/messages`;
    expect((await visitor.ok('GET', path)).messages).toMatchObject([
      { text: expect.stringContaining('membro di esempio') },
    ]);
    expect(await app.db.selectFrom('conversations').execute()).toHaveLength(1);
  });

  test('throw new bottles once theirs have expired', async () => {
    await stock();
    app.skip(31 * 24 * 3_600_000);
    const member = await app.member();
    expect(await member.find()).toBeNull();
    await sampleReplies.jobs.restockSamples(app.server.context);
    expect(await member.find()).not.toBeNull();
  });
});
