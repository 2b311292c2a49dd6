import { expect, onTestFinished, test } from 'vitest';
import { moderator } from '../back-office/testing/moderator';
import { startStandIn } from '../local/start';
import { DAY_MS } from '../platform/calendar';
import { chatting, THREAT } from '../realtime/testing/chat';
import { onBothDatabases, onPostgres } from '../testing/harness';
import { rewardCleanWeeks } from './clean-weeks';

const MONDAY = '2027-03-14T23:00:00Z';
const scores = (...members) => Promise.all(members.map(async (m) => (await m.me()).trustScore));

onBothDatabases('clean weeks', (app) => {
  test('a week with a message or a bottle and no rejection pays 2 as it ends in Zurich', async () => {
    const { finder: talker, author: rejected, id, b } = await chatting(app);
    const [idle, full] = [await app.member(), await app.member({ trustScore: 99 })];
    await b.say(id, 'Hello there');
    await full.throw();
    await rejected.put('/me/profile', { firstName: 'Léa', bio: THREAT, socialLinks: [] });

    await app.setClock('2027-03-14T22:58:00Z');
    expect(await scores(talker)).toEqual([70]);
    await app.setClock(MONDAY);
    expect(await scores(talker, rejected, idle, full)).toEqual([72, 65, 70, 100]);
    expect(await talker.ok('GET', '/me/trust')).toMatchObject({
      score: 72,
      changes: [{ delta: 2, scoreAfter: 72, reason: 'clean_week' }],
    });
  });

  test('each week pays once: late, side by side, and after the clock went back', async () => {
    const author = await app.member({ premium: true });
    for (let week = 0; week < 3; week += 1) {
      await author.throw();
      app.skip(7 * DAY_MS);
    }
    app.skip(60 * DAY_MS);
    await Promise.all([1, 2, 3].map(() => rewardCleanWeeks(app.server.context)));
    expect(await scores(author)).toEqual([76]);

    await app.setClock('2027-03-09T10:00:00Z');
    await app.setClock('2027-05-01T10:00:00Z');
    expect(await scores(author)).toEqual([76]);
  });

  test.each([
    ['confirm', 65],
    ['dismiss', 74],
  ])(
    'a rejected text sent again spoils its week, unless overturned (%s)',
    async (action, score) => {
      const author = await app.member({ premium: true });
      async function offendAndThrow() {
        await expect(author.throw(`${THREAT}, wherever you hide`)).rejects.toThrow(
          'content_rejected',
        );
        await author.throw();
      }
      await offendAndThrow();
      await app.setClock(MONDAY);
      await offendAndThrow();
      await (await moderator(app)).decideFirst(action);
      await app.setClock('2027-03-22T09:00:00Z');
      expect(await scores(author)).toEqual([score]);
    },
  );

  test('reaching 30 brings hidden bottles back', async () => {
    const [author, finder] = [await app.member({ trustScore: 28 }), await app.member()];
    const { id } = await author.throw();
    expect(await finder.find()).toBeNull();
    await app.setClock(MONDAY);
    expect((await finder.find()).id).toBe(id);
  });
});

onPostgres('clean weeks on two nodes', (app) => {
  test('each member is paid once for each week', async () => {
    const other = await startStandIn({ PORT: '0', DATABASE_URL: app.databaseUrl });
    onTestFinished(other.close);
    other.clock.set(app.server.clock.now());
    await other.runJobs();

    const authors = await Promise.all(
      Array.from({ length: 20 }, () => app.member({ premium: true })),
    );
    for (let week = 0; week < 3; week += 1) {
      await Promise.all(authors.map((author) => author.throw()));
      app.skip(7 * DAY_MS);
    }
    other.clock.set(app.server.clock.now());
    await Promise.all([app.server, other].map(({ context }) => rewardCleanWeeks(context)));

    expect(await scores(...authors)).toEqual(authors.map(() => 76));
  });
});
