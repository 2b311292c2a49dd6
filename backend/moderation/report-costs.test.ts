import { expect, test } from 'vitest';
import { moderator, SENT } from '../back-office/testing/moderator';
import { FLAGGED } from '../realtime/testing/chat';
import { onBothDatabases } from '../testing/harness';

onBothDatabases('what reports lead to', (app) => {
  async function found(text?) {
    const [author, finder] = [await app.member(), await app.member()];
    const { id: bottleId } = await author.throw(text);
    await finder.find();
    const report = (reason, text?) => finder.post('/reports', { bottleId, reason, text });
    return { author, finder, report, office: await moderator(app) };
  }

  test('a flag and then a report of one bottle cost no more than the report alone', async () => {
    const { author, report, office } = await found(FLAGGED);
    await office.decideFirst('confirm');
    await report('scam');
    await office.decideFirst('confirm');
    expect((await author.me()).trustScore).toBe(50);
  });

  test("a bottle that speaks of ending one's life costs nothing, even if its report is confirmed", async () => {
    const { author, report, office } = await found('je veux mourir, je vais me tuer ce soir');
    await report('other', 'I am worried');
    await office.submit((await office.queue())[1], 'confirm');
    expect((await author.me()).trustScore).toBe(70);
  });

  test('new words count, though an earlier sentence held them', async () => {
    const { report, office } = await found();
    await report('harassment', 'I was afraid that he followed me home');
    await office.decideFirst('dismiss');
    await report('harassment', 'He followed me home');
    expect(await office.queue()).toHaveLength(1);
  });

  test("adding words again and again can't keep a case from being decided", async () => {
    const { report } = await found();
    const statuses = [];
    for (let time = 0; time < 7; time += 1)
      statuses.push((await report('minor', `${time}`)).status);
    expect(statuses).toEqual([200, 200, 200, 200, 200, 200, 400]);
  });

  test("a reporter isn't told that no rule was broken while another of their reasons waits", async () => {
    const { finder, report, office } = await found();
    await report('minor');
    await report('harassment');
    for (const mails of [0, 1]) {
      await office.decideFirst('dismiss');
      await app.server.idle();
      expect(app.subjectsTo(finder)).toHaveLength(mails);
    }
  });

  test('restoring two partners whom one reporter suspended reopens their conversation', async () => {
    const [a, b, reporter] = [await app.member(), await app.member(), await app.member()];
    const bottleIds = [];
    for (const author of [b, a]) {
      bottleIds.push((await author.throw()).id);
      await reporter.throwBack((await reporter.find()).id);
    }
    const conversationId = await b.open((await b.find()).id);
    for (const bottleId of bottleIds) {
      await reporter.ok('POST', '/reports', { bottleId, reason: 'minor' });
      app.skip(1000);
    }
    const office = await moderator(app);
    for (const path of await office.queue()) await office.submit(path, 'dismiss');
    expect((await a.me()).activeConversationId).toBe(conversationId);
  });

  test('once a case is escalated, its subject no longer reads that a moderator will look', async () => {
    const { author, report, office } = await found();
    await report('minor');
    await office.decideFirst('escalate', SENT);
    expect((await author.get('/me')).body.error.sanction.automatic).toBe(false);
  });
});
