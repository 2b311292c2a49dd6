import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS } from '../platform/calendar';
import { chatting } from '../realtime/testing/chat';
import { BOTTLE_TEXT } from '../testing/client';
import { onBothDatabases, START } from '../testing/harness';

onBothDatabases('reading and leaving conversations', (app) => {
  const listed = async (member) => (await member.ok('GET', '/conversations')).conversations;

  test('a new conversation is headed by the bottle, under two aliases', async () => {
    const { author, finder, id, path } = await chatting(app);
    const [mine, theirs] = [await author.ok('GET', path), await finder.ok('GET', path)];

    const common = { id, state: 'active', bottleText: BOTTLE_TEXT, messageCount: 0, card: null };
    expect(mine).toMatchObject({ ...common, reveal: 'none', bottleIsMine: true });
    expect(theirs).toMatchObject({ ...common, reveal: 'none', bottleIsMine: false });
    expect(mine.alias).toMatch(/^Wave #\d{4}$/);
    expect(mine.alias).not.toBe(theirs.alias);
    expect(await listed(author)).toEqual([mine]);
  });

  test('leaving frees both at once, tells the one who stayed, and can be repeated', async () => {
    const { author, finder, id, path, a, b, settle } = await chatting(app);
    await b.say(id, 'Bye');
    for (const member of [finder, finder, author]) {
      expect((await member.post(`${path}/leave`)).status).toBe(204);
    }
    await settle();

    const endings = (socket) => socket.frames.filter(({ type }) => /left|closed/.test(type));
    const closed = { type: 'conversation.closed', conversationId: id };
    expect(endings(a)).toMatchObject([{ type: 'partner.left', conversationId: id }, closed]);
    expect(endings(b)).toMatchObject([closed]);
    expect(await author.ok('GET', path)).toMatchObject({ state: 'closed', partnerLeft: true });
    expect(await finder.ok('GET', path)).toMatchObject({ state: 'closed', partnerLeft: false });
    expect((await author.me()).activeConversationId).toBeNull();
    expect((await finder.me()).activeConversationId).toBeNull();
  });

  test("the bottle's language is null where it was never told", async () => {
    const { finder, path } = await chatting(app);
    expect((await finder.ok('GET', path)).bottleLanguage).toBe('en');
    await app.db.updateTable('bottles').set({ language: 'und' }).execute();
    expect((await finder.ok('GET', path)).bottleLanguage).toBeNull();
  });

  test('a deleted conversation takes its messages with it', async () => {
    const [gone, kept] = [await chatting(app), await chatting(app)];
    for (const chat of [gone, kept]) await chat.exchange(1);
    await app.db.deleteFrom('conversations').where('id', '=', gone.id).execute();
    const left = await app.db.selectFrom('messages').select('conversation_id as id').execute();
    expect(left).toEqual([{ id: kept.id }, { id: kept.id }]);
  });

  test('a closed conversation can be reported for 30 days', async () => {
    const { author, id, path } = await chatting(app);
    await author.leave(id);
    app.skip(30 * DAY_MS - 60_000);
    expect((await author.ok('GET', path)).reportable).toBe(true);
    app.skip(60_000);
    expect((await author.ok('GET', path)).reportable).toBe(false);
  });

  test('deleting hides a closed conversation from the caller alone', async () => {
    const { author, finder, id, path, revealBoth } = await chatting(app);
    await revealBoth();
    expect(await author.delete(path)).toMatchObject({ status: 409, code: 'conversation_active' });

    await author.leave(id);
    expect((await author.delete(path)).status).toBe(204);
    expect((await author.delete(path)).status).toBe(204);
    expect(await listed(author)).toEqual([]);
    expect(await listed(finder)).toMatchObject([{ id }]);
    for (const part of ['', '/messages', '/photo']) {
      expect((await author.get(path + part)).status).toBe(404);
      expect((await finder.get(path + part)).status).toBe(200);
    }
  });

  test("someone else's conversation is no different from one that doesn't exist", async () => {
    const { author, id, path } = await chatting(app);
    const stranger = await app.member();
    for (const other of [id, randomUUID(), 'nonsense']) {
      const at = `/conversations/${other}`;
      const answers = await Promise.all([
        ...['', '/messages', '/photo'].map((part) => stranger.get(at + part)),
        stranger.post(`${at}/leave`),
        stranger.delete(at),
      ]);
      expect(answers.map((answer) => answer.code)).toEqual(Array(5).fill('not_found'));
    }
    expect((await stranger.get(`/conversations?cursor=${id}`)).code).toBe('not_found');
    expect((await author.ok('GET', path)).state).toBe('active');
  });

  test('messages come in pages of 100, oldest first', async () => {
    const { author, id, path, b } = await chatting(app);
    await Promise.all(Array.from({ length: 230 }, (_, n) => b.say(id, `Message ${n + 1}`)));
    async function span(query: string) {
      const { messages } = await author.ok('GET', `${path}/messages${query}`);
      return [messages[0]?.seq, messages.at(-1)?.seq, messages.length];
    }

    expect(await span('')).toEqual([131, 230, 100]);
    expect(await span('?before=131')).toEqual([31, 130, 100]);
    expect(await span('?before=31')).toEqual([1, 30, 30]);
    expect(await span('?after=0')).toEqual([1, 100, 100]);
    expect(await span('?after=228')).toEqual([229, 230, 2]);
    expect(await span('?after=5&before=9')).toEqual([6, 8, 3]);
    expect(await span('?after=230')).toEqual([undefined, undefined, 0]);
    for (const query of ['after=-1', 'before=abc', 'after=1.5', 'after=99999999999']) {
      expect((await author.get(`${path}/messages?${query}`)).code).toBe('invalid');
    }
  });

  test('History pages through both roles, newest first, each conversation once', async () => {
    const [member, other] = [await app.member(), await app.member()];
    const rows = Array.from({ length: 120 }, (_, n) => ({
      id: randomUUID(),
      user_a: n % 3 ? member.id : other.id,
      user_b: n % 3 ? other.id : member.id,
      alias_a: 'Wave #1000',
      alias_b: 'Wave #2000',
      state: 'closed' as const,
      // Several share an instant, also across the end of a page.
      created_at: new Date(Date.parse(START) - Math.floor(n / 7) * DAY_MS),
    }));
    await app.db.insertInto('conversations').values(rows).execute();

    const first = await member.ok('GET', '/conversations');
    await member.delete(`/conversations/${first.nextCursor}`);
    const second = await member.ok('GET', `/conversations?cursor=${first.nextCursor}`);
    const third = await member.ok('GET', `/conversations?cursor=${second.nextCursor}`);

    const all = [first, second, third].flatMap((page) => page.conversations);
    expect(third.nextCursor).toBeNull();
    expect(all.map(({ id }) => id).sort()).toEqual(rows.map(({ id }) => id).sort());
    const dates = all.map(({ createdAt }) => createdAt);
    expect(dates).toEqual(dates.toSorted().reverse());
  });
});
