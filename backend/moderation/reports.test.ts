import { expect, test } from 'vitest';
import { moderator, SENT } from '../back-office/testing/moderator';
import { DAY_MS } from '../platform/calendar';
import { chatting, FLAGGED, THREAT } from '../realtime/testing/chat';
import { connect } from '../realtime/testing/socket';
import { introduce } from '../testing/client';
import { onBothDatabases } from '../testing/harness';

onBothDatabases('reports', (app) => {
  test('a report closes the conversation like a leave, and a repeat gives the first answer', async () => {
    const { author, finder, id, a } = await chatting(app);
    const report = () => finder.ok('POST', '/reports', { conversationId: id, reason: 'scam' });
    const [first, racing] = await Promise.all([report(), report()]);

    await a.next('partner.left');
    expect([racing, await report()]).toEqual([first, first]);
    expect(await author.me()).toMatchObject({ activeConversationId: null, trustScore: 70 });
  });

  test('"minor" suspends at once, closes the sockets and mails no word of a report', async () => {
    const { author, finder, id, a } = await chatting(app);
    await finder.ok('POST', '/reports', { conversationId: id, reason: 'minor' });

    expect(await a.closed).toBe(4401);
    expect((await author.get('/me')).body.error.sanction).toMatchObject({
      reason: 'age_check',
      automatic: true,
    });
    await app.server.idle();
    const mail = app.server.mailbox.read(author.email).at(-1);
    expect(mail.subject).toBe('Your Bottle account is suspended');
    expect(mail.text).not.toMatch(/report/i);
  });

  test('mutual "minor" reports race without a deadlock', async () => {
    const { author, finder, conversationId } = await app.pair();
    const answers = await Promise.all(
      [author, finder].map((side) => side.post('/reports', { conversationId, reason: 'minor' })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, expect.toBeOneOf([200, 403])]);
    expect(app.logs.join()).not.toContain('deadlock');
  });

  test('a reported bottle stays counted and never comes back', async () => {
    const [author, finder] = [await app.member(), await app.member()];
    const { id: bottleId } = await author.throw();
    const request = { bottleId, reason: 'other', text: 'Odd.', block: true };
    expect((await finder.post('/reports', request)).code).toBe('not_found');

    await finder.find();
    const first = await finder.ok('POST', '/reports', request);
    expect(await finder.me()).toMatchObject({ heldBottle: null, quota: { pickupsLeft: 2 } });
    expect(await finder.find()).toBeNull();

    app.skip(40 * DAY_MS);
    expect(await finder.ok('POST', '/reports', request)).toEqual(first);
  });

  test('whoever found a bottle can report it for 30 days, however their hold ended', async () => {
    const { id: bottleId } = await (await app.member()).throw();
    const [returner, lapser] = [await app.member(), await app.member()];
    const report = (member, reason) => member.post('/reports', { bottleId, reason });
    await returner.throwBack((await returner.find()).id);
    expect((await report(returner, 'scam')).status).toBe(200);
    expect(await returner.me()).toMatchObject({
      quota: { pickupsLeft: 3 },
      endedHold: { pickupBack: true },
    });
    expect(await returner.find()).toBeNull();

    await lapser.find();
    app.skip(29 * DAY_MS);
    expect((await report(lapser, 'scam')).status).toBe(200);
    app.skip(DAY_MS);
    expect((await report(lapser, 'other')).body.error.cause).toBe('too_late');
  });

  test('reporting the bottle of one’s conversation leaves that conversation', async () => {
    const { finder, bottleId } = await app.pair();
    await finder.ok('POST', '/reports', { bottleId, reason: 'scam' });
    expect((await finder.me()).activeConversationId).toBeNull();
  });

  test.each(['open', 'dismissed'])(
    'a later "minor" report is acted on, with the first one %s',
    async (state) => {
      const { author, finder, conversationId } = await app.pair();
      const office = await moderator(app);
      await finder.ok('POST', '/reports', { conversationId, reason: 'harassment' });
      if (state === 'dismissed') await office.decideFirst('dismiss');
      await finder.ok('POST', '/reports', {
        conversationId,
        reason: 'minor',
        text: 'Spoke of homework',
      });

      expect((await author.get('/me')).code).toBe('suspended');
      const queue = await office.queue();
      expect(queue).toHaveLength(1);
      expect((await office.visit(queue[0])).html).toContain('Spoke of homework');
    },
  );

  test('a repeat keeps its new words, and its block', async () => {
    const { finder, conversationId } = await app.pair();
    const report = (more) =>
      finder.ok('POST', '/reports', { conversationId, reason: 'scam', ...more });
    const first = await report({ text: 'One' });
    for (let time = 0; time < 2; time += 1)
      expect(await report({ text: 'Two', block: true })).toEqual(first);
    expect(await finder.ok('GET', '/me/export')).toMatchObject({
      reports: [{ text: 'One\n\nTwo' }],
      blocks: [{}],
    });
  });

  test.each(['dismiss', 'confirm'])(
    'after %s, new words put the same reason back in the queue, and a bare repeat doesn’t',
    async (action) => {
      const { author, finder, conversationId } = await app.pair();
      const report = (text) =>
        finder.ok('POST', '/reports', { conversationId, reason: 'harassment', text });
      const preview = () => finder.ok('GET', `/reports/preview?conversationId=${conversationId}`);
      const office = await moderator(app);
      const first = await report('He won’t stop');
      await office.decideFirst(action);
      for (const text of [undefined, 'he won’t  stop']) expect(await report(text)).toEqual(first);
      expect([await office.queue(), (await preview()).decidedReasons]).toEqual([
        [],
        ['harassment'],
      ]);

      for (let time = 0; time < 2; time += 1) {
        expect(await report('He came to my workplace today')).toEqual(first);
      }
      const queue = await office.queue();
      expect([queue.length, (await preview()).decidedReasons]).toEqual([1, []]);
      expect((await office.visit(queue[0])).html).toMatch(/my workplace.*missed my train/);
      await office.submit(queue[0], 'confirm');
      expect((await author.me()).trustScore).toBe(50);
    },
  );

  test('a bottle has one case and one charge, however many report it, and each is told', async () => {
    const author = await app.member();
    const { id: bottleId } = await author.throw(FLAGGED);
    async function report() {
      const finder = await app.member();
      await finder.find();
      await finder.ok('POST', '/reports', { bottleId, reason: 'scam' });
      return finder;
    }
    const finders = [await report(), await report(), await report(), await report()];
    const office = await moderator(app);
    expect(await office.queue()).toHaveLength(1);
    await office.decideFirst('confirm');
    await app.server.idle();
    expect(finders.flatMap(app.subjectsTo)).toEqual(Array(4).fill('We acted on your report'));

    await finders[0].ok('POST', '/reports', { bottleId, reason: 'other' });
    expect((await office.decideFirst('confirm')).status).toBe(303);
    expect((await author.me()).trustScore).toBe(50);
  });

  test.each([
    ['dismiss', 'Nous avons examiné ton signalement'],
    ['bad_faith', 'Ton signalement a été rejeté'],
    ['ban', 'Nous avons donné suite à ton signalement'],
    ['escalate', 'Nous avons donné suite à ton signalement'],
  ])(
    'after %s the reporter is told in their language, with nothing of the other',
    async (action, subject) => {
      const { author, finder, conversationId } = await app.pair({ firstName: 'Maximilien' });
      await finder.ok('PUT', '/me/preferences', { language: 'fr' });
      await finder.ok('POST', '/reports', { conversationId, reason: 'scam' });
      await (await moderator(app)).decideFirst(action, SENT);
      await app.server.idle();

      const mails = app.server.mailbox.read(finder.email);
      expect(mails).toMatchObject([{ subject }]);
      expect(mails[0].text).not.toMatch(new RegExp(`Maximilien|Wave|Not here|${author.email}`));
    },
  );

  test('a reported conversation’s bottle drifts again, until a moderator removes it', async () => {
    const { author, finder, conversationId } = await app.pair();
    await finder.ok('POST', '/reports', { conversationId, reason: 'scam', block: true });
    expect(await author.bottles()).toMatchObject([{ state: 'drifting', anchored: false }]);
    await (await moderator(app)).decideFirst('confirm', { removeBottle: 'on' });
    expect(await author.bottles()).toMatchObject([{ state: 'removed' }]);
  });

  test('a report shows rejected messages in place, even one first sent to someone else', async () => {
    const { author, id: earlier, a, bottleId } = await chatting(app, { premium: true });
    await a.say(earlier, THREAT);
    await author.ok('DELETE', `/bottles/${bottleId}`);
    await author.leave(earlier);
    const { finder, conversationId } = await introduce(author, await app.member());
    const b = await connect(finder);
    await b.say(conversationId, 'No, thank you');
    await a.say(conversationId, THREAT);
    await b.say(conversationId, 'Still there?');
    await finder.ok('POST', '/reports', { conversationId, reason: 'harassment' });
    await author.ok('DELETE', '/me');

    const office = await moderator(app);
    const { id } = await app.db
      .selectFrom('cases')
      .select('id')
      .where('kind', '=', 'report')
      .executeTakeFirst();
    for (const path of [`/moderation/cases/${id}`, `/moderation/cases/${id}/file`]) {
      expect((await office.visit(path)).html).toMatch(
        /No, thank you.*kill you.*Not delivered: threat.*Still there/,
      );
    }
  });

  test('History can be reported for 30 days, even hidden and after the partner has gone', async () => {
    const [gone, old] = [await app.pair(), await app.pair()];
    const report = ({ finder, conversationId }) =>
      finder.post('/reports', { conversationId, reason: 'minor' });
    await old.finder.leave(old.conversationId);
    await gone.author.ok('DELETE', '/me');
    await gone.finder.ok('DELETE', `/conversations/${gone.conversationId}`);

    app.skip(29 * DAY_MS);
    expect((await report(gone)).status).toBe(200);
    app.skip(2 * DAY_MS);
    expect((await report(old)).body.error).toMatchObject({ code: 'not_found', cause: 'too_late' });
  });

  test('strangers and bad input are refused, and close nothing', async () => {
    const { finder, conversationId, bottleId } = await app.pair();
    const valid = { conversationId, reason: 'scam' };
    expect((await (await app.member()).post('/reports', valid)).code).toBe('not_found');

    const faults = [{ reason: 'x' }, { bottleId }, { conversationId: null }, { text: '\0' }];
    for (const fault of [...faults, { text: 'a'.repeat(1001) }]) {
      expect((await finder.post('/reports', { ...valid, ...fault })).code).toBe('invalid');
    }
    expect((await finder.me()).activeConversationId).toBe(conversationId);
  });
});
