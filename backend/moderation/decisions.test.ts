import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { moderator } from '../back-office/testing/moderator';
import { DAY_MS, HOUR_MS } from '../platform/calendar';
import { chatting, FLAGGED, THREAT } from '../realtime/testing/chat';
import { onBothDatabases } from '../testing/harness';

const changesOf = async (member) => (await member.ok('GET', '/me/trust')).changes;
const reasonsOf = async (member) => (await changesOf(member)).map(({ reason }) => reason);

onBothDatabases('decisions', (app) => {
  async function reported(target = {}) {
    const { author: reporter, finder: member, conversationId } = await app.pair({}, target);
    await reporter.ok('POST', '/reports', { conversationId, reason: 'harassment' });
    const office = await moderator(app);
    const [path] = await office.queue();
    return { reporter, member, office, path };
  }

  test('flags of one conversation and rule share a case, and a text is charged once', async () => {
    const { author, id, a } = await chatting(app);
    const second = `Please. ${FLAGGED}`;
    for (const text of [FLAGGED, 'Nice weather', second]) await a.say(id, text);
    const office = await moderator(app);
    const queue = await office.queue();
    expect(queue).toHaveLength(1);
    expect((await office.visit(queue[0])).html.match(/>Flagged</g)).toHaveLength(2);
    await office.decideFirst('confirm');

    await a.say(id, second.toUpperCase());
    expect((await office.decideFirst('confirm')).status).toBe(303);
    expect(await changesOf(author)).toMatchObject([
      { delta: -5, reason: 'confirmed_flag', text: { source: 'message', excerpt: FLAGGED } },
    ]);
  });

  test('another rule, or the other side, has its own case', async () => {
    const { id, a, b } = await chatting(app);
    await a.say(id, FLAGGED);
    await a.say(id, "I'm in 9th grade");
    await b.say(id, FLAGGED);
    expect(await (await moderator(app)).queue()).toHaveLength(3);
  });

  test('an emptied bio is charged once, as a bio', async () => {
    const [member, office] = [await app.member(), await moderator(app)];
    for (let time = 0; time < 2; time += 1) {
      await member.ok('PUT', '/me/profile', { firstName: 'Léa', bio: FLAGGED });
      await office.decideFirst('confirm');
      expect((await member.ok('GET', '/me/profile')).bio).toBe('');
    }
    expect(await changesOf(member)).toMatchObject([
      { reason: 'confirmed_flag', text: { source: 'bio' } },
    ]);
  });

  test('a reason typed with Confirm stays on the case, and the member reads it', async () => {
    const { member, office, path } = await reported();
    await office.submit(path, 'confirm', { note: 'No means no.' });
    expect((await office.visit(path)).html).toContain('No means no.');
    expect((await member.ok('GET', '/me/warnings')).warnings).toMatchObject([
      { kind: 'note', note: 'No means no.' },
    ]);
  });

  test('a warning at trust 25 says first that it suspends, and the member reads why', async () => {
    const { member, office, path } = await reported({ trustScore: 25 });
    expect((await office.visit(path)).html).toMatch(
      /as a warning. Trust goes from 25 to 5, which suspends them/,
    );
    await office.submit(path, 'warn', { note: 'No means no.' });
    await app.server.idle();

    expect((await member.get('/me')).body.error.sanction).toMatchObject({
      reason: 'low_trust',
      note: 'No means no.',
      automatic: false,
    });
    expect(app.server.mailbox.read(member.email).at(-1).text).toContain('No means no.');
    await office.decide(`/moderation/members/${member.id}`, 'reinstate');
    expect((await member.me()).trustScore).toBe(30);
  });

  test('overturning the last rejection of an ended week pays it, if it had activity', async () => {
    const [active, idle] = [await app.member({ premium: true }), await app.member()];
    const offend = (member, text) => member.post('/bottles', { text, clientId: randomUUID() });
    await active.throw();
    for (const text of [THREAT, `${THREAT} Soon.`]) await offend(active, text);
    await offend(idle, THREAT);
    await app.wait(8 * DAY_MS);

    const office = await moderator(app);
    for (const path of await office.queue()) await office.submit(path, 'dismiss');
    expect((await reasonsOf(active)).slice(0, 3)).toEqual([
      'clean_week',
      'rejection_overturned',
      'rejection_overturned',
    ]);
    expect([(await active.me()).trustScore, (await idle.me()).trustScore]).toEqual([72, 70]);
  });

  test('a report in bad faith spoils its author’s week', async () => {
    const { reporter, office, path } = await reported();
    await office.submit(path, 'bad_faith');
    await app.wait(8 * DAY_MS);
    expect(await reasonsOf(reporter)).toEqual(['bad_faith_report']);
  });

  test('after a ban during a mail outage and a reinstatement, the last mail is the true one', async () => {
    const [member, office] = [await app.member(), await moderator(app)];
    const outage = vi.spyOn(app.server.context.mailer, 'send').mockRejectedValue(new Error('451'));
    await office.decide(`/moderation/members/${member.id}`, 'ban');
    await app.server.idle();
    outage.mockRestore();
    expect(app.subjectsTo(member)).toEqual([]);

    await office.decide(`/moderation/members/${member.id}`, 'reinstate');
    await app.server.idle();
    await app.wait(HOUR_MS);
    expect(app.subjectsTo(member).at(-1)).toBe('Your Bottle account is open again');
  });

  test('Premium is granted to the end of a day in Zurich, and logged once', async () => {
    const [member, office] = [await app.member(), await moderator(app)];
    const grant = async (until) =>
      (await office.decide(`/moderation/members/${member.id}`, 'grant_premium', { until })).status;
    for (const until of ['', '2027-03-08', '2027-02-30']) expect(await grant(until)).toBe(400);
    expect([await grant('2027-03-20'), await grant('2027-03-20')]).toEqual([303, 303]);
    expect(
      (await office.visit('/moderation/log')).html.match(/Granted Premium until 2027-03-20/g),
    ).toHaveLength(1);

    await app.setClock('2027-03-20T22:50:00Z');
    expect(await member.me()).toMatchObject({ isPremium: true, quota: { bottlesLeft: 10 } });
    await app.setClock('2027-03-20T23:00:00Z');
    expect((await member.me()).isPremium).toBe(false);
  });
});
