import { expect, test } from 'vitest';
import { chatting } from '../realtime/testing/chat';
import { onBothDatabases } from '../testing/harness';

onBothDatabases('read positions', (app) => {
  test('only reading and sending move it, never back and never past the end', async () => {
    const { author, id, path, a, b } = await chatting(app);
    const unread = async () => (await author.ok('GET', path)).unread;
    for (const text of ['One', 'Two', 'Three']) await b.say(id, text);
    await author.ok('GET', `${path}/messages`);
    expect(await author.ok('GET', path)).toMatchObject({ unread: 3, readSeq: 0, myTurn: true });

    await author.read(id, 2);
    await author.read(id, 1);
    expect(await unread()).toBe(1);
    await author.read(id, 2 ** 40);
    await b.say(id, 'Four');
    expect(await unread()).toBe(1);
    await a.say(id, 'Five');
    expect(await author.ok('GET', path)).toMatchObject({ unread: 0, readSeq: 5, myTurn: false });
  });

  test("the reader's other devices hear of it, and the partner learns nothing", async () => {
    const { author, finder, id, path, a, b, settle } = await chatting(app);
    await b.say(id, 'Hello');
    const before = await finder.ok('GET', path);
    await author.read(id, 1);
    await settle();

    expect(a.ofType('conversation.read')).toMatchObject([{ conversationId: id, seq: 1 }]);
    expect([b.ofType('conversation.read'), await finder.ok('GET', path)]).toEqual([[], before]);
  });

  test("a bad position is invalid, and a stranger's conversation doesn't exist", async () => {
    const { author, path } = await chatting(app);
    for (const body of [undefined, {}, { seq: -1 }, { seq: 0.5 }, { seq: 'one' }]) {
      expect((await author.post(`${path}/read`, body)).code).toBe('invalid');
    }
    expect((await (await app.member()).post(`${path}/read`, { seq: 0 })).code).toBe('not_found');
  });

  test('a request is news each time it is made, and so are the reveal and the closing', async () => {
    const { author, finder, id, path, a, b, settle } = await chatting(app);
    async function newsAfter(step) {
      await step();
      await settle();
      return [(await author.ok('GET', path)).news, (await finder.ok('GET', path)).news];
    }
    expect(await newsAfter(() => b.reveal(id))).toEqual(['asked', null]);
    expect(await newsAfter(() => author.read(id, 0))).toEqual([null, null]);
    expect(await newsAfter(() => b.reveal(id, false))).toEqual([null, null]);
    expect(await newsAfter(() => b.reveal(id))).toEqual(['asked', null]);
    expect(await newsAfter(() => b.say(id, 'Well?'))).toEqual(['asked', null]);
    expect(await newsAfter(() => a.reveal(id))).toEqual([null, 'revealed']);
    expect(await newsAfter(() => b.say(id, 'There you are'))).toEqual([null, null]);
    expect(await newsAfter(() => finder.leave(id))).toEqual(['closed', null]);
    expect(a.ofType('conversation.closed')[0].conversation).toEqual(await author.ok('GET', path));
  });

  test('a delayed read moves the position, but leaves later news unseen', async () => {
    const { author, finder, id, path, a, b } = await chatting(app);
    await b.say(id, 'Goodbye');
    await finder.leave(id);
    await author.ok('POST', `${path}/read`, { seq: 1, news: null });
    expect(await a.next('conversation.read')).toMatchObject({ seq: 1, news: 'closed' });
    await app.wait(3 * 60_000);
    expect(app.server.mailbox.read(author.email)).toMatchObject([
      { subject: 'Your conversation has closed', text: expect.not.stringContaining('wrote') },
    ]);

    await author.ok('POST', `${path}/read`, { seq: 1, news: 'closed' });
    expect(await a.next('conversation.read')).toMatchObject({ seq: 1, news: null });
  });
});
