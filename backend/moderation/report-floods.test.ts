import { expect, test } from 'vitest';
import { moderator, SENT } from '../back-office/testing/moderator';
import { joinAs } from '../members/testing/joining';
import { DAY_MS } from '../platform/calendar';
import { FLAGGED } from '../realtime/testing/chat';
import { introduce } from '../testing/client';
import { onBothDatabases } from '../testing/harness';

const isSuspended = async (member) => (await member.get('/me')).code === 'suspended';
const reportMinor = (reporter, target, more = {}) =>
  reporter.ok('POST', '/reports', { ...target, reason: 'minor', ...more });

onBothDatabases('a flood of minor reports', (app) => {
  /** The reporter finds a new member's bottle, and reports it. */
  async function reportBottle(reporter, text = undefined) {
    const author = await app.member();
    const { id: bottleId } = await author.throw(text);
    for (let found = await reporter.find(); found.id !== bottleId; found = await reporter.find()) {
      await reporter.throwBack(found.id);
    }
    const { minorSuspends } = await reporter.ok('GET', `/reports/preview?bottleId=${bottleId}`);
    const { suspended } = await reportMinor(reporter, { bottleId });
    expect([minorSuspends, await isSuspended(author)]).toEqual([suspended, suspended]);
    return { author, bottleId, suspended };
  }

  async function reportBottles(reporter, count) {
    const reported = [];
    while (reported.length < count) reported.push(await reportBottle(reporter));
    return reported;
  }

  test('thirty conversations over ten days, all reported, suspend three and hide nothing', async () => {
    const reporter = await app.member();
    const met = [];
    for (let day = 0; day < 10; day += 1) {
      for (let count = 0; count < 3; count += 1) {
        met.push(await introduce(await app.member(), reporter));
        await reporter.leave(met.at(-1).conversationId);
      }
      app.skip(DAY_MS);
    }
    for (const { conversationId } of met) await reportMinor(reporter, { conversationId });

    const suspended = await Promise.all(met.map(({ author }) => isSuspended(author)));
    expect(suspended).toEqual([...Array(3).fill(true), ...Array(27).fill(false)]);
    for (const { author } of met.slice(3)) {
      expect(await author.bottles()).toMatchObject([{ state: 'drifting', anchored: false }]);
    }
    const { html } = await (await moderator(app)).visit('/moderation');
    expect(html.match(/>Suspected minor</g)).toHaveLength(30);
  });

  test('bottles and conversations count together, whatever the day, until one is decided', async () => {
    const reporter = await app.member({ premium: true });
    const { conversationId } = await introduce(await app.member(), reporter);
    expect((await reportMinor(reporter, { conversationId })).suspended).toBe(true);
    await reportBottles(reporter, 2);
    app.skip(2 * DAY_MS);
    const beyond = await reportBottle(reporter);
    expect(beyond.suspended).toBe(false);
    expect((await (await app.member()).find()).id).toBe(beyond.bottleId);

    const office = await moderator(app);
    for (const action of ['dismiss', 'escalate']) {
      await office.decideFirst(action, SENT);
      expect((await reportBottles(reporter, 2)).map(({ suspended }) => suspended)).toEqual([
        true,
        false,
      ]);
    }
  });

  test('reports sent at the same moment suspend three', async () => {
    const reporter = await app.member({ premium: true });
    const met = [];
    while (met.length < 6) {
      met.push(await introduce(await app.member(), reporter));
      await reporter.leave(met.at(-1).conversationId);
    }
    const answers = await Promise.all(
      met.map(({ conversationId }) => reportMinor(reporter, { conversationId })),
    );
    expect(answers.filter(({ suspended }) => suspended)).toHaveLength(3);
  });

  test('deleting and rejoining frees none of the three', async () => {
    const reporter = await app.member();
    await reportBottles(reporter, 3);
    await reporter.ok('DELETE', '/me');
    const again = await joinAs(app, reporter.email.replace('@', '+2@'));
    expect((await reportBottle(again)).suspended).toBe(false);
  });

  test('after a report in bad faith they suspend none, even on rejoining', async () => {
    const reporter = await app.member();
    const { author } = await reportBottle(reporter);
    await (await moderator(app)).decideFirst('bad_faith');
    for (const member of [reporter, author]) await member.ok('DELETE', '/me');
    expect((await reportBottle(await joinAs(app, reporter.email))).suspended).toBe(false);
  });

  test('new words bring a restored member back to the queue, but can’t suspend them again', async () => {
    const reporter = await app.member();
    const { author, bottleId } = await reportBottle(reporter);
    const office = await moderator(app);
    await office.decideFirst('dismiss');
    expect(await reportMinor(reporter, { bottleId }, { text: 'Look again' })).toMatchObject({
      suspended: false,
    });
    expect([await isSuspended(author), (await office.queue()).length]).toEqual([false, 1]);
  });

  test('a ruling of bad faith can dismiss all of their reports at one cost, and be reversed', async () => {
    const reporter = await app.member({ premium: true });
    const reported = await reportBottles(reporter, 5);
    const suspensions = () => Promise.all(reported.map(({ author }) => isSuspended(author)));
    const office = await moderator(app);
    const queue = await office.queue();
    expect((await office.visit(queue[0])).html).toContain('Also dismiss 4 other open reports');
    await office.submit(queue[0], 'bad_faith', { dismissAll: 'on' });
    await app.server.idle();

    expect([await office.queue(), await suspensions()]).toEqual([[], Array(5).fill(false)]);
    expect((await reporter.me()).trustScore).toBe(50);
    expect(app.subjectsTo(reporter)).toEqual(['Your report was dismissed']);

    await office.submit(queue[0], 'reverse');
    expect([await office.queue(), await suspensions()]).toEqual([
      queue,
      [true, true, true, false, false],
    ]);
    expect((await reporter.me()).trustScore).toBe(70);
  });

  test('that ruling leaves others’ reports, and the content check’s flags, in the queue', async () => {
    const [reporter, honest] = [await app.member({ premium: true }), await app.member()];
    await reportBottle(reporter);
    const flagged = await reportBottle(reporter, FLAGGED);
    const author = await app.member();
    const { id: bottleId } = await author.throw();
    for (const finder of [honest, reporter]) await finder.throwBack((await finder.find()).id);
    for (const finder of [reporter, honest]) await reportMinor(finder, { bottleId });

    const office = await moderator(app);
    await office.decideFirst('bad_faith', { dismissAll: 'on' });
    expect([await isSuspended(flagged.author), await isSuspended(author)]).toEqual([false, true]);
    const { html } = await office.visit('/moderation');
    expect(html).toMatch(/2 cases are.*Reported bottle: minor.*Flagged bottle: scam/);
    expect((await honest.ok('GET', '/me/export')).reports).toMatchObject([{ state: 'open' }]);
  });
});
