import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../platform/calendar';
import { introduce } from '../testing/client';
import { onBothDatabases } from '../testing/harness';

onBothDatabases('the watch', (app) => {
  async function watcher(member?) {
    member ??= await app.member();
    await member.ok('PUT', '/me/watch');
    return member;
  }
  const calls = (member) =>
    app.subjectsTo(member).filter((subject) => subject === 'A bottle is drifting by').length;
  const throwOne = async () => (await app.member()).throw();

  test('it is turned on and off, however often each is asked', async () => {
    const member = await watcher(await watcher());
    expect((await member.me()).watching).toBe(true);
    await member.ok('DELETE', '/me/watch');
    await member.ok('DELETE', '/me/watch');
    await throwOne();
    await app.wait(HOUR_MS);
    expect([(await member.me()).watching, calls(member)]).toEqual([false, 0]);
  });

  test('a bottle calls three watchers an hour, each once a day, and is kept for none', async () => {
    const watchers = await Promise.all(Array.from({ length: 7 }, () => watcher()));
    const { id } = await throwOne();
    const totals = [];
    for (const minutes of [3, 55, 10, 65, 65]) {
      await app.wait(minutes * MINUTE_MS);
      totals.push(watchers.reduce((sum, member) => sum + calls(member), 0));
    }
    expect(totals).toEqual([3, 3, 6, 7, 7]);
    expect((await (await app.member()).find()).id).toBe(id);
  });

  test('nobody is called for their own bottle, one that they threw back, or with no pickup left', async () => {
    const [author, choosy, spent] = [await app.member(), await app.member(), await app.member()];
    await author.throw();
    await choosy.throwBack((await choosy.find()).id);
    for (let pickup = 0; pickup < 3; pickup += 1) {
      await spent.find();
      app.skip(11 * MINUTE_MS);
    }
    const watchers = await Promise.all([author, choosy, spent].map(watcher));
    await app.wait(HOUR_MS);
    expect(watchers.map(calls)).toEqual([0, 0, 0]);
    await app.wait(DAY_MS);
    expect(watchers.map(calls)).toEqual([0, 0, 1]);
  });

  test.each([
    ['is thrown back', 3, (finder, id) => finder.throwBack(id)],
    ['is no longer held', 9, () => app.skip(MINUTE_MS)],
  ])('the mail follows 2 minutes after a bottle %s', async (_how, minutes, release) => {
    const [{ id }, finder] = [await throwOne(), await app.member()];
    await finder.find();
    const member = await watcher();
    await app.wait(minutes * MINUTE_MS);
    await release(finder, id);
    await app.wait(MINUTE_MS);
    expect(calls(member)).toBe(0);
    await app.wait(MINUTE_MS);
    expect(calls(member)).toBe(1);
  });

  test.each([
    ['drifts again', async () => {}],
    [
      'waited for its author',
      async ({ author, finder, bottleId }) => {
        await author.ok('DELETE', `/bottles/${bottleId}`);
        await finder.throw();
      },
    ],
  ])('the mail follows 2 minutes after a closing frees a bottle that %s', async (_how, prepare) => {
    const pair = await app.pair();
    await prepare(pair);
    const member = await watcher();
    await app.wait(HOUR_MS);
    await pair.finder.leave(pair.conversationId);
    await app.wait(MINUTE_MS);
    expect(calls(member)).toBe(0);
    await app.wait(MINUTE_MS);
    expect(calls(member)).toBe(1);
  });

  test('one run of the jobs closes an overdue conversation and announces its bottle', async () => {
    await app.pair();
    const member = await watcher();
    await app.wait(DAY_MS + HOUR_MS);
    expect(calls(member)).toBe(1);
  });

  test('looking before the mail goes drops it', async () => {
    const member = await watcher();
    await throwOne();
    await app.wait(MINUTE_MS);
    await member.find();
    await app.wait(HOUR_MS);
    expect(calls(member)).toBe(0);
  });

  test('turning it off and on earns no second call that day', async () => {
    const member = await watcher();
    await throwOne();
    await app.wait(HOUR_MS);
    await member.ok('DELETE', '/me/watch');
    await app.wait(HOUR_MS);
    await watcher(member);
    await app.wait(2 * HOUR_MS);
    expect(calls(member)).toBe(1);
  });

  test('it ends for whoever stays away after two calls in a row', async () => {
    const [away, faithful] = [await watcher(), await watcher()];
    await throwOne();
    for (let day = 0; day < 4; day += 1) {
      await app.wait(DAY_MS + HOUR_MS);
      await faithful.me();
    }
    expect([calls(away), (await away.me()).watching]).toEqual([2, false]);
    expect([calls(faithful), (await faithful.me()).watching]).toEqual([4, true]);
  });

  test('it rests during a conversation, and calls again afterwards', async () => {
    const { author, finder, conversationId } = await introduce(await watcher(), await watcher());
    await throwOne();
    await app.wait(3 * HOUR_MS);
    expect([author, finder].map(calls)).toEqual([0, 0]);
    expect([(await author.me()).watching, (await finder.me()).watching]).toEqual([true, true]);

    await finder.leave(conversationId);
    await app.wait(MINUTE_MS);
    await app.wait(3 * MINUTE_MS);
    expect(calls(finder)).toBe(1);
  });

  test.each([
    [
      'opened',
      async (_author, id) => {
        const finder = await app.member();
        await finder.find();
        await finder.open(id);
      },
    ],
    ['taken back', (author, id) => author.ok('DELETE', `/bottles/${id}`)],
  ])(
    "a call for a bottle that is %s before it goes out is dropped, and doesn't count",
    async (_how, lose) => {
      const member = await watcher();
      // Three in a row, where two that counted would end the watch.
      for (let time = 0; time < 3; time += 1) {
        const author = await app.member();
        const { id } = await author.throw();
        await app.wait(MINUTE_MS);
        await lose(author, id);
        await app.wait(2 * MINUTE_MS);
      }
      expect(calls(member)).toBe(0);

      await throwOne();
      await app.wait(3 * MINUTE_MS);
      expect(calls(member)).toBe(1);
    },
  );

  test("dropped calls don't use up the bottle's hour, which still has only three", async () => {
    const watchers = await Promise.all(Array.from({ length: 5 }, () => watcher()));
    const [{ id }, finder] = [await throwOne(), await app.member()];
    const total = () => watchers.reduce((sum, member) => sum + calls(member), 0);
    await app.wait(MINUTE_MS);
    await finder.find();
    await app.wait(2 * MINUTE_MS);
    expect(total()).toBe(0);

    await finder.throwBack(id);
    for (const minutes of [3, 10, 10]) await app.wait(minutes * MINUTE_MS);
    expect(total()).toBe(3);
  });

  test('a call whose push has gone out counts, even if its mail is dropped', async () => {
    const [member, author] = [await watcher(), await app.member()];
    await member.ok('PUT', '/me/device', { pushToken: 'a-token', platform: 'ios' });
    const { id } = await author.throw();
    await app.wait(MINUTE_MS);
    await author.ok('DELETE', `/bottles/${id}`);
    await app.wait(2 * MINUTE_MS);
    await throwOne();
    await app.wait(HOUR_MS);
    expect([app.server.push.sent.length, calls(member)]).toEqual([1, 0]);
  });

  test("a watcher who can't be reached takes nobody's turn, and is called once mail is on", async () => {
    const member = await watcher();
    await member.ok('PUT', '/me/preferences', { mail: false });
    await throwOne();
    for (let day = 0; day < 3; day += 1) await app.wait(DAY_MS);
    await member.ok('PUT', '/me/preferences', { mail: true });
    await app.wait(10 * MINUTE_MS);
    expect(calls(member)).toBe(1);
  });

  test('a skipped language calls nobody', async () => {
    const member = await watcher();
    await member.ok('PUT', '/me/preferences', { skippedLanguages: ['it'] });
    await (await app.member()).throw('Ho perso il treno e ho guardato il lago per un’ora.');
    await app.wait(HOUR_MS);
    expect(calls(member)).toBe(0);

    await member.ok('PUT', '/me/preferences', { skippedLanguages: [] });
    await app.wait(10 * MINUTE_MS);
    expect(calls(member)).toBe(1);
  });

  test('two calls that go out as one mail are one missed call', async () => {
    const member = await watcher();
    await throwOne();
    await app.wait(MINUTE_MS);
    for (let day = 0; day < 3; day += 1) await app.wait(DAY_MS + MINUTE_MS);
    expect(calls(member)).toBe(2);
  });

  test("a call doesn't count if the watcher looks and finds nothing", async () => {
    const [member, author] = [await watcher(), await app.member()];
    const { id } = await author.throw();
    await app.wait(MINUTE_MS / 2);
    await author.ok('DELETE', `/bottles/${id}`);
    expect(await member.find()).toBeNull();
    await app.wait(5 * MINUTE_MS);
    await throwOne();
    await app.wait(HOUR_MS);
    expect(calls(member)).toBe(1);
  });

  test('a watcher who gets their last pickup back is called that day', async () => {
    const member = await watcher();
    await throwOne();
    for (let pickup = 0; pickup < 3; pickup += 1) {
      app.skip(11 * MINUTE_MS);
      await member.find();
    }
    await throwOne();
    await app.wait(MINUTE_MS);
    await member.throwBack((await member.find()).id);
    await app.wait(3 * HOUR_MS);
    expect(calls(member)).toBe(1);
  });

  test('the mail waits 2 minutes after a watcher leaves a conversation', async () => {
    const member = await watcher();
    const { conversationId } = await introduce(await app.member(), member);
    await throwOne();
    await app.wait(HOUR_MS);
    await member.leave(conversationId);
    await app.wait(MINUTE_MS);
    expect(calls(member)).toBe(0);
    await app.wait(2 * MINUTE_MS);
    expect(calls(member)).toBe(1);
  });
});
