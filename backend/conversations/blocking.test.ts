import { expect, test } from 'vitest';
import { DAY_MS } from '../platform/calendar';
import { chatting } from '../realtime/testing/chat';
import { onBothDatabases } from '../testing/harness';

onBothDatabases('blocking without a report', (app) => {
  test('closes an active conversation as a leave does, and can be repeated', async () => {
    const { author, finder, path, a, b, settle } = await chatting(app);
    for (let time = 0; time < 2; time += 1)
      expect((await finder.post(`${path}/block`)).status).toBe(204);
    await settle();

    const closed = { state: 'closed', partnerLeft: true, blocked: false };
    expect(await author.ok('GET', path)).toMatchObject(closed);
    expect([a.ofType('partner.left').length, a.ofType('conversation.changed')]).toEqual([1, []]);
    expect(await b.next('conversation.changed')).toMatchObject({ conversation: { blocked: true } });
    expect(await app.db.selectFrom('cases').execute()).toEqual([]);
    expect((await author.me()).trustScore).toBe(70);
  });

  test('takes the card back on day 32, at once, and leaves the blocker theirs', async () => {
    const { author, finder, id, path, b, revealBoth } = await chatting(app);
    await revealBoth();
    await finder.leave(id);
    await app.wait(32 * DAY_MS);
    await author.ok('POST', `${path}/block`);

    const { conversation } = await b.next('conversation.changed');
    expect(conversation).toEqual(await finder.ok('GET', path));
    expect(conversation).toMatchObject({ card: null, blocked: false });
    expect((await finder.get(`${path}/photo`)).status).toBe(404);
    expect((await author.get(`${path}/photo`)).status).toBe(200);
  });

  test.each([
    ['author', 'b', true],
    ['author', 'b', false],
    ['finder', 'a', true],
    ['finder', 'a', false],
  ])(
    "the %s's block looks like a deletion (socket %s, active: %s)",
    async (who, socket, active) => {
      async function heardAfter(end) {
        const chat = await chatting(app, { firstName: 'Otter' }, { firstName: 'Whale' });
        await chat.revealBoth();
        if (!active) await chat[who].leave(chat.id);
        await chat.settle();
        const { frames } = chat[socket];
        frames.length = 0;
        await end(chat[who], chat.path);
        await app.server.context.bus.caughtUp(app.db);
        await chat[socket].settle();
        return JSON.stringify(frames).replace(/[\da-f-]{8,36}|T[\d:.]+Z|#\d+|"age":\d+/g, '…');
      }
      const blocked = await heardAfter((member, path) => member.ok('POST', `${path}/block`));
      expect(blocked).toContain('conversation.changed');
      expect(await heardAfter((member) => member.ok('DELETE', '/me'))).toBe(blocked);
    },
  );

  test("an old partner's block leaves today's conversation open", async () => {
    const { author, finder, id, path, bottleId } = await chatting(app);
    await finder.leave(id);
    const next = await app.member();
    await next.find();
    const nextId = await next.open(bottleId);
    await author.ok('POST', `${path}/block`);
    expect((await author.me()).activeConversationId).toBe(nextId);
  });

  test('works on a deleted partner, but not for a stranger or once it has left History', async () => {
    const { author, finder, path } = await chatting(app);
    expect((await (await app.member()).post(`${path}/block`)).code).toBe('not_found');
    await finder.ok('DELETE', '/me');
    await author.ok('POST', `${path}/block`);
    expect((await author.ok('GET', path)).blocked).toBe(true);
    await author.ok('DELETE', path);
    expect((await author.post(`${path}/block`)).code).toBe('not_found');
  });
});
