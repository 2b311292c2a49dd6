import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { moderator, SENT } from '../back-office/testing/moderator';
import { joinAs } from '../members/testing/joining';
import { DAY_MS } from '../platform/calendar';
import { FLAGGED, THREAT } from '../realtime/testing/chat';
import { introduce } from '../testing/client';
import { onBothDatabases } from '../testing/harness';

const SORRY = { note: 'Our mistake, sorry.' };
const errorOf = async (member) => (await member.get('/me')).body.error;
const trustOf = async (member) => (await member.me()).trustScore;
const offend = (member) => member.post('/bottles', { text: THREAT, clientId: randomUUID() });

onBothDatabases('reversing a decision', (app) => {
  async function mailsTo(member) {
    await app.server.idle();
    return app.server.mailbox
      .read(member.email)
      .map(({ text }) => text)
      .join('\n');
  }

  /** A member's bottle is reported, and the moderator has the case. */
  async function reported({ reason = 'scam', author: options = {}, reporter: theirs = {} } = {}) {
    const [author, reporter] = [await app.member(options), await app.member(theirs)];
    const { id: bottleId } = await author.throw();
    await reporter.find();
    await reporter.ok('POST', '/reports', { bottleId, reason });
    const office = await moderator(app);
    const [path] = await office.queue();
    return { author, reporter, bottleId, office, path };
  }

  test.each(['confirm', 'warn', 'suspend', 'ban'])(
    '%s: the trust, the bottle and the record come back, the member is told, and the log keeps both',
    async (action) => {
      const { author, bottleId, office, path } = await reported();
      await office.submit(path, action);
      const { location } = await office.submit(path, 'reverse', SORRY);

      expect([location.split('?')[0], await office.queue()]).toEqual([path, [path]]);
      expect(await author.me()).toMatchObject({ trustScore: 70, hasWarnings: false });
      expect((await (await app.member()).find()).id).toBe(bottleId);
      expect(await mailsTo(author)).toContain(SORRY.note);
      const { html } = await office.visit(path);
      expect(html).toMatch(/Warnings<\/dt><dd>0.*1 \(1 undecided\)/);
      expect(html).toMatch(/Reversed the decision.*(Confirmed|Warned|Suspended|Banned)/);
    },
  );

  test('it needs words, and a double click reverses once', async () => {
    const { author, office, path } = await reported();
    await office.submit(path, 'confirm');
    expect((await office.submit(path, 'reverse', { note: '' })).status).toBe(400);
    const reverse = () => office.decide(path, 'reverse', { seen: 'actioned' });
    expect((await Promise.all([reverse(), reverse()])).map(({ status }) => status)).toEqual([
      303, 303,
    ]);
    expect(await trustOf(author)).toBe(70);
  });

  test('a case can be decided and reversed again and again, and costs once', async () => {
    const { author, office, path } = await reported();
    for (const action of ['confirm', 'reverse', 'warn', 'reverse', 'confirm']) {
      await office.submit(path, action);
      expect(await trustOf(author)).toBe(action === 'reverse' ? 70 : 50);
    }
  });

  test('the week that the charge spoilt is paid', async () => {
    const { author, office, path } = await reported();
    await office.submit(path, 'confirm');
    await app.wait(8 * DAY_MS);
    await (await moderator(app)).submit(path, 'reverse');
    expect(await trustOf(author)).toBe(72);
  });

  test('a suspension through low trust ends at the earlier score, and its conversation reopens', async () => {
    const { author, office, path } = await reported({ author: { trustScore: 30, premium: true } });
    await offend(author);
    const { conversationId } = await introduce(await app.member(), author);
    await office.submit(path, 'confirm');
    expect((await errorOf(author)).sanction.reason).toBe('low_trust');

    await office.submit(path, 'reverse');
    expect(await author.me()).toMatchObject({
      trustScore: 25,
      activeConversationId: conversationId,
    });
  });

  test('dismiss: the reporter is told, and the reported member hears nothing', async () => {
    const { author, reporter, office, path } = await reported();
    await office.submit(path, 'dismiss');
    await office.submit(path, 'reverse', SORRY);
    expect([await mailsTo(reporter), await mailsTo(author)]).toEqual([
      expect.stringContaining(SORRY.note),
      '',
    ]);
    await office.submit(path, 'confirm');
    expect(await trustOf(author)).toBe(50);
  });

  test('bad faith: the reporter gets back their trust, their standing and their record', async () => {
    const { author, reporter, office, path } = await reported({
      reason: 'minor',
      reporter: { trustScore: 25 },
    });
    await office.submit(path, 'bad_faith');
    expect((await errorOf(reporter)).code).toBe('suspended');
    await office.submit(path, 'reverse', SORRY);

    expect(await trustOf(reporter)).toBe(25);
    expect(await mailsTo(reporter)).toContain(SORRY.note);
    expect(await reporter.ok('GET', `/reports/preview?bottleId=${randomUUID()}`)).toMatchObject({
      minorSuspends: true,
    });
    expect((await errorOf(author)).sanction.reason).toBe('age_check');
  });

  test('an overturn: the refund goes, and the text is refused again', async () => {
    const [author, office] = [await app.member(), await moderator(app)];
    await offend(author);
    const [path] = await office.queue();
    for (const action of ['dismiss', 'reverse']) await office.submit(path, action);
    expect([(await offend(author)).code, await trustOf(author)]).toEqual(['content_rejected', 65]);
    await office.submit(path, 'dismiss');
    expect(await trustOf(author)).toBe(70);
  });

  test('a reinstatement: the score and the suspension are as before', async () => {
    const [author, office] = [await app.member({ trustScore: 12 }), await moderator(app)];
    await offend(author);
    const path = (await office.queue())[1];
    await office.submit(path, 'reinstate');
    expect(await trustOf(author)).toBe(30);
    await office.submit(path, 'reverse');
    expect((await errorOf(author)).sanction.reason).toBe('low_trust');
    expect((await office.visit(path)).html).toContain('Trust</dt><dd>7');
  });

  test.each([
    [undefined, FLAGGED],
    ['I like trains', 'I like trains'],
  ])('an emptied bio comes back, unless it was rewritten (%s)', async (rewritten, bio) => {
    const [member, office] = [await app.member(), await moderator(app)];
    await member.ok('PUT', '/me/profile', { firstName: 'Léa', bio: FLAGGED });
    const [path] = await office.queue();
    await office.submit(path, 'confirm');
    if (rewritten) await member.ok('PUT', '/me/profile', { firstName: 'Léa', bio: rewritten });
    await office.submit(path, 'reverse');
    expect((await member.ok('GET', '/me/profile')).bio).toBe(bio);
  });

  test('a bottle stays out if its author took it back, or another case removed it too', async () => {
    const [tookBack, office] = [await app.member(), await moderator(app)];
    await tookBack.ok('DELETE', `/bottles/${(await tookBack.throw(FLAGGED)).id}`);
    const [flag] = await office.queue();
    for (const action of ['confirm', 'reverse', 'dismiss']) await office.submit(flag, action);
    expect(await tookBack.bottles()).toMatchObject([{ state: 'removed' }]);

    const { author, reporter, bottleId, path } = await reported();
    await office.submit(path, 'confirm');
    await reporter.ok('POST', '/reports', { bottleId, reason: 'sexual' });
    const [second] = await office.queue();
    await office.submit(second, 'confirm');
    await office.submit(path, 'reverse');
    expect(await author.bottles()).toMatchObject([{ state: 'removed' }]);
    await office.submit(second, 'reverse');
    expect(await author.bottles()).toMatchObject([{ state: 'drifting' }]);
  });

  test('a ban: the cases that it settled reopen, and the suspension that it replaced returns', async () => {
    const { author, reporter, bottleId, office, path } = await reported({
      author: { premium: true },
    });
    await author.throw(FLAGGED);
    await office.submit(path, 'suspend', { note: 'The first matter.' });
    await reporter.ok('POST', '/reports', { bottleId, reason: 'sexual' });
    const queue = await office.queue();
    await office.submit(queue[0], 'ban');
    expect(await office.queue()).toEqual([]);

    await office.submit(queue[0], 'reverse');
    expect(await office.queue()).toEqual(queue);
    expect(await errorOf(author)).toMatchObject({
      code: 'suspended',
      sanction: { note: 'The first matter.' },
    });
    await office.submit(path, 'reverse');
    expect(await trustOf(author)).toBe(70);
  });

  test('a sanction from elsewhere stays', async () => {
    const { author, office, path } = await reported();
    await office.submit(path, 'suspend');
    await office.submit(`/moderation/members/${author.id}`, 'ban', { note: 'Another matter.' });
    await office.submit(path, 'reverse');
    expect(await errorOf(author)).toMatchObject({
      code: 'banned',
      sanction: { note: 'Another matter.' },
    });
  });

  test('a decision after an escalation goes back to the escalated cases', async () => {
    const { author, office, path } = await reported({ reason: 'minor' });
    for (const action of ['escalate', 'ban', 'reverse']) await office.submit(path, action, SENT);
    expect((await office.visit('/moderation/escalated')).html).toContain(path);
    expect((await errorOf(author)).sanction.reason).toBe('age_check');
    await office.submit(path, 'dismiss');
    expect(await author.bottles()).toMatchObject([{ state: 'drifting', anchored: false }]);
  });

  test('a refused appeal is mailed and logged, and changes nothing', async () => {
    const { author, office, path } = await reported();
    await office.submit(path, 'suspend');
    await office.submit(path, 'refuse_appeal', { note: 'We read it again.' });
    expect(await mailsTo(author)).toMatch(/It stands.*We read it again/s);
    expect((await office.visit(path)).html).toContain('Refused an appeal');
    expect((await errorOf(author)).code).toBe('suspended');
  });

  async function rejoin(member) {
    await member.ok('DELETE', '/me');
    return joinAs(app, member.email);
  }

  test('bad faith can be reversed after the reported member and the reporter have deleted their accounts', async () => {
    const { author, reporter, office, path } = await reported();
    await office.submit(path, 'bad_faith');
    await author.ok('DELETE', '/me');
    const back = await rejoin(reporter);
    expect(await trustOf(back)).toBe(50);
    await office.submit(path, 'reverse', SORRY);
    expect([await trustOf(back), await office.queue()]).toEqual([70, [path]]);
  });

  test("a deleted member's ban can be reversed for 90 days, though the case has lost its words", async () => {
    const { author, office, path } = await reported();
    await office.submit(path, 'ban');
    await author.ok('DELETE', '/me');
    expect((await office.visit(path)).html).not.toContain('missed my train');
    for (const action of ['reverse', 'dismiss']) await office.submit(path, action, SORRY);
    expect(await trustOf(await joinAs(app, author.email))).toBe(70);

    await app.wait(91 * DAY_MS);
    expect((await (await moderator(app)).visit(path)).status).toBe(404);
  });

  test('an overturned text passes, though its author has rejoined since', async () => {
    const member = await app.member();
    await offend(member);
    const back = await rejoin(member);
    await (await moderator(app)).decideFirst('dismiss');
    expect([(await offend(back)).status, await trustOf(back)]).toEqual([200, 70]);
  });

  test('reversing a suspension brings back none that has lapsed', async () => {
    const { author, office, path } = await reported();
    await office.submit(path, 'suspend');
    await author.ok('DELETE', '/me');
    await app.wait(100 * DAY_MS);
    const {
      author: back,
      finder,
      conversationId,
    } = await introduce(await joinAs(app, author.email), await app.member());
    await finder.ok('POST', '/reports', { conversationId, reason: 'scam' });
    const later = await moderator(app);
    const [newer] = await later.queue();
    for (const action of ['suspend', 'reverse']) await later.submit(newer, action, SORRY);
    expect(await trustOf(back)).toBe(70);
  });
});
