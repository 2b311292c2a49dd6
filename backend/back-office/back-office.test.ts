import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { darkColours, lightColours } from '../../frontend/theme/colours';
import { openCase } from '../cases/cases';
import { transact } from '../context/transaction';
import { sanction } from '../members/sanctions';
import { chatting, THREAT } from '../realtime/testing/chat';
import { tablesHolding } from '../testing/dump';
import { onBothDatabases } from '../testing/harness';
import { STYLE } from './assets';
import { moderator, MODERATOR, SENT } from './testing/moderator';

const sanctionOf = async (member) => (await member.get('/me')).body.error?.sanction.reason;
const offend = (member, take = 0) =>
  member.post('/bottles', { text: `${THREAT} ${take}`, clientId: randomUUID() });

test('the style sheet has the colours of the app', () => {
  const [light, dark] = STYLE.split('prefers-color-scheme').map((part) =>
    Object.fromEntries([...part.matchAll(/--(\w+): (#\w+)/g)].map((match) => match.slice(1))),
  );
  expect(lightColours).toMatchObject(light);
  expect(darkColours).toMatchObject({ ...light, ...dark });
});

onBothDatabases('the back office', (app) => {
  async function reported(reason: string, author = {}) {
    const pair = await app.pair(author);
    await pair.finder.ok('POST', '/reports', { conversationId: pair.conversationId, reason });
    return pair;
  }

  test('two moderators decide a case once, and the log of it is append-only', async () => {
    const { author } = await reported('harassment');
    const offices = [await moderator(app), await moderator(app)];
    const [path] = await offices[0].queue();
    const answers = await Promise.all(offices.map((office) => office.decide(path, 'warn')));

    expect(answers.map(({ status }) => status).sort()).toEqual([303, 409]);
    expect((await author.me()).trustScore).toBe(50);
    expect((await author.ok('GET', '/me/warnings')).warnings).toMatchObject([
      { rule: 'harassment', note: 'Not here.' },
    ]);
    expect(
      await app.db.selectFrom('moderation_log').selectAll().orderBy('id').execute(),
    ).toMatchObject([{ action: 'warn', moderator: MODERATOR }, { action: 'view_conversation' }]);
    await expect(app.db.deleteFrom('moderation_log').execute()).rejects.toThrow('append-only');
  });

  test('a minor comes first, and a bad-faith report is undone at its author’s cost', async () => {
    await reported('scam');
    const { author, finder } = await reported('minor');
    const office = await moderator(app);
    expect((await office.decideFirst('confirm')).status).toBe(400);
    await office.decideFirst('bad_faith');

    expect([(await author.me()).trustScore, (await finder.me()).trustScore]).toEqual([70, 50]);
    expect(await author.bottles()).toMatchObject([{ state: 'drifting', anchored: false }]);
    const { html } = await office.visit(`/moderation/members/${finder.id}`);
    expect(html).toContain('1 (1 in bad faith)');
  });

  test('a suspension stays while another case justifies it, and reinstating lifts trust to 30', async () => {
    const { author, finder, conversationId } = await app.pair({ trustScore: 30, premium: true });
    for (let take = 0; take < 5; take += 1) await offend(author, take);
    await finder.ok('POST', '/reports', { conversationId, reason: 'minor' });
    const office = await moderator(app);
    expect(await sanctionOf(author)).toBe('low_trust');

    const { location } = await office.visit('/moderation/members', { email: author.email });
    await office.decide(location, 'reinstate');
    expect(await sanctionOf(author)).toBe('age_check');
    await office.decideFirst('dismiss');
    expect((await author.me()).trustScore).toBe(30);
  });

  test('a low-trust case shows the changes that led to it', async () => {
    await offend(await app.member({ trustScore: 12 }));
    const office = await moderator(app);
    const { html } = await office.visit((await office.queue())[1]);
    expect(html).toContain('A text broke the rules, to 7');
  });

  test('overturning a rejection refunds it, tells the member, and lets their text pass', async () => {
    const author = await app.member();
    await offend(author);
    await (await moderator(app)).decideFirst('dismiss');
    await app.server.idle();
    expect(app.subjectsTo(author)).toEqual(['We were wrong to refuse your text']);
    expect((await offend(author)).status).toBe(200);
    expect((await offend(await app.member())).code).toBe('content_rejected');
    expect((await author.ok('GET', '/me/trust')).changes.map(({ delta }) => delta)).toEqual([
      5, -5,
    ]);
  });

  test('a ban needs a reason, and reaches someone who deleted their account', async () => {
    const { author } = await reported('sexual');
    await author.ok('DELETE', '/me');
    const office = await moderator(app);
    const standing = () => app.db.selectFrom('standings').select('status').executeTakeFirst();

    expect((await office.decideFirst('ban', { note: ' ' })).html).toContain('Write the reason');
    await office.decideFirst('ban');
    expect(await standing()).toEqual({ status: 'banned' });
    const { location } = await office.visit('/moderation/members', { email: author.email });
    expect((await office.visit(location)).html).toContain('deleted, and banned');
    await office.decide(location, 'reinstate');
    expect(await standing()).toEqual({ status: 'active' });
  });

  test('an escalated case keeps its evidence through a deletion, until it is settled', async () => {
    const { author, finder, id, a } = await chatting(app);
    await a.say(id, 'My maths teacher is kind');
    await finder.ok('POST', '/reports', { conversationId: id, reason: 'minor' });
    const office = await moderator(app);
    const [path] = await office.queue();
    await office.decide(path, 'escalate', SENT);
    await author.ok('DELETE', '/me');
    await app.setClock('2027-04-20T09:00:00Z');

    const later = await moderator(app);
    const { html } = await later.visit(`${path}/file`);
    for (const kept of [author.email, 'maths teacher', SENT.sentTo]) expect(html).toContain(kept);
    expect((await later.decide(path, 'dismiss')).status).toBe(409);
    await later.decide(path, 'ban', { seen: 'escalated' });
    expect(await tablesHolding(app.db, 'maths teacher')).toEqual([]);
    expect(await tablesHolding(app.db, author.email)).toEqual([]);
  });

  test('confirming a flag costs 5 and removes the bottle, saying why and where to appeal', async () => {
    const author = await app.member();
    const { id: bottleId } = await author.throw();
    const evidence = { source: 'bottle', text: 'A doubtful text', rule: 'scam', bottleId };
    await transact(app.server.context, (tx) =>
      openCase(tx, { kind: 'flag', subjectId: author.id, evidence }),
    );
    await (await moderator(app)).decideFirst('confirm');

    expect(await author.bottles()).toMatchObject([{ state: 'removed', removedFor: 'scam' }]);
    expect((await author.me()).trustScore).toBe(65);
    await app.server.idle();
    expect(app.server.mailbox.read(author.email)).toMatchObject([
      {
        subject: 'Your bottle was removed',
        text: expect.stringMatching(/Not here\..*To appeal, write to/s),
      },
    ]);
  });

  test('passing an age estimate ends its suspension, but never a moderator’s', async () => {
    const [adult, { author: offender }] = [await app.member(), await reported('scam')];
    const office = await moderator(app);
    await office.decideFirst('suspend');

    for (const { id } of [adult, offender]) {
      await transact(app.server.context, async (tx) => {
        await openCase(tx, { kind: 'age', subjectId: id, suspends: 'age_check' });
        await sanction(tx, id, 'suspended', { reason: 'age_check', note: null, automatic: true });
      });
      await office.decideFirst('pass');
    }
    expect([await sanctionOf(adult), await sanctionOf(offender)]).toEqual([undefined, 'rules']);
  });
});
