import { expect, test } from 'vitest';
import { DAY_MS } from '../platform/calendar';
import { chatting } from '../realtime/testing/chat';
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

  test('a reported bottle stays counted, never comes back, and can be reported only while held', async () => {
    const [author, finder, late] = [await app.member(), await app.member(), await app.member()];
    const { id: bottleId } = await author.throw();
    const request = { bottleId, reason: 'other', text: 'Odd.', block: true };
    expect((await finder.post('/reports', request)).code).toBe('not_found');

    await finder.find();
    const first = await finder.ok('POST', '/reports', request);
    expect(await finder.me()).toMatchObject({ heldBottle: null, quota: { pickupsLeft: 2 } });
    expect(await finder.find()).toBeNull();

    await late.find();
    app.skip(DAY_MS);
    expect((await late.post('/reports', request)).code).toBe('hold_lapsed');
    expect(await finder.ok('POST', '/reports', request)).toEqual(first);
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
