import { SOCKET_SESSION_ENDED } from '@bottle/protocol/wire';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../platform/calendar';
import { BOTTLE_TEXT } from '../testing/client';
import { onBothDatabases } from '../testing/harness';
import { LEA, livedIn, tracesOf } from './testing/traces';

onBothDatabases('deleting an account', (app) => {
  async function after(ms) {
    app.skip(ms);
    await app.server.runJobs();
  }

  test('every table holds only what may stay: at once, after 30 days and after 90', async () => {
    const { lea, identity, a } = await livedIn(app);
    const holding = (...needles) => tracesOf(app, ...needles);
    const bottles = [BOTTLE_TEXT, LEA.drifting];
    const hash = app.server.context.secrets.fingerprint('standing', lea.email);
    const trust = () =>
      app.db.selectFrom('users').select('trust_score').where('id', '=', lea.id).execute();
    await app.db.updateTable('cases').set({ state: 'dismissed' }).execute();
    for (const needle of [...identity, ...bottles, LEA.message, LEA.rejected]) {
      expect(await holding(needle), needle).not.toEqual([]);
    }

    await lea.ok('DELETE', '/me');
    await a.closed;
    expect(await holding(...identity, ...bottles, LEA.rejected)).toEqual([]);
    await expect
      .poll(() => holding(lea.id))
      .toEqual(['bottles', 'cases', 'conversations', 'erasures', 'messages', 'standings', 'users']);

    await after(30 * DAY_MS - MINUTE_MS);
    expect(await holding(LEA.message)).toEqual(['messages']);
    await after(MINUTE_MS);
    expect(await holding(LEA.message)).toEqual([]);
    expect(await holding(lea.id)).toEqual([
      'cases',
      'conversations',
      'erasures',
      'standings',
      'users',
    ]);
    expect([await holding(hash), await trust()]).toEqual([['standings'], [{ trust_score: 65 }]]);

    await after(60 * DAY_MS);
    expect(await holding(lea.id)).toEqual(['conversations', 'users']);
    expect([await holding(hash), await trust()]).toEqual([[], [{ trust_score: 70 }]]);
  });

  test('the partner is freed, loses the card, and can read and report for 30 days', async () => {
    const { lea, partner, id, path, a, b } = await livedIn(app);
    expect((await lea.delete('/me')).status).toBe(204);

    expect(await a.closed).toBe(SOCKET_SESSION_ENDED);
    expect(await lea.get('/me')).toMatchObject({ status: 401 });
    await b.next('partner.left');
    expect((await partner.me()).activeConversationId).toBeNull();
    expect(await partner.ok('GET', path)).toMatchObject({
      state: 'closed',
      bottleText: '',
      card: null,
    });
    expect((await partner.get(`${path}/photo`)).status).toBe(404);

    const mine = async () =>
      (await partner.ok('GET', `${path}/messages`)).messages.map((message) => message.mine);
    await after(29 * DAY_MS);
    expect(await mine()).toEqual([false, true]);
    await partner.ok('POST', '/reports', {
      conversationId: id,
      reason: 'scam',
      text: '',
      block: true,
    });

    await after(DAY_MS);
    expect(await mine()).toEqual([true]);
    expect(await tracesOf(app, LEA.message)).toEqual(['case_messages']);
  });

  test('once both have gone, nothing of their conversation stays', async () => {
    const { lea, partner, id } = await livedIn(app);
    await app.db.updateTable('cases').set({ state: 'dismissed' }).execute();
    await lea.ok('DELETE', '/me');
    await after(10 * DAY_MS);
    await partner.ok('DELETE', '/me');

    await after(30 * DAY_MS);
    expect(await tracesOf(app, id)).toEqual([]);
  });

  test('whoever holds one of its bottles gets their pickup back', async () => {
    const [author, finder] = [await app.member(), await app.member()];
    await author.throw();
    const { id } = await finder.find();
    await author.ok('DELETE', '/me');

    expect(await finder.me()).toMatchObject({ heldBottle: null, quota: { pickupsLeft: 3 } });
    expect(await finder.post(`/bottles/${id}/open`)).toMatchObject({ code: 'bottle_unavailable' });
    expect(await finder.find()).toBeNull();
  });

  test.each(['held', 'lapsed', 'opened in silence'])(
    "another member's bottle that it had %s drifts again",
    async (state) => {
      const [author, leaver] = [await app.member(), await app.member()];
      const { id } = await author.throw();
      await leaver.find();
      if (state === 'lapsed') app.skip(11 * MINUTE_MS);
      if (state === 'opened in silence') await leaver.open(id);
      await leaver.ok('DELETE', '/me');

      expect(await tracesOf(app, leaver.id)).not.toContain('bottles');
      expect(await (await app.member()).find()).toMatchObject({ id, text: BOTTLE_TEXT });
    },
  );

  test('racing an open, a throw and itself leaves nobody stuck and no word behind', async () => {
    for (let round = 0; round < 5; round += 1) {
      const [author, finder] = [await app.member({ premium: true }), await app.member()];
      await author.throw();
      const { id } = await finder.find();

      const answers = await Promise.all([
        author.delete('/me'),
        finder.post(`/bottles/${id}/open`),
        author.post('/bottles', { text: LEA.drifting, clientId: crypto.randomUUID() }),
        author.put('/me/device', { pushToken: LEA.pushToken, platform: 'ios' }),
        author.delete('/me'),
      ]);
      expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
      expect((await finder.me()).activeConversationId).toBeNull();
      expect(await finder.find()).toBeNull();
    }

    await after(30 * DAY_MS);
    expect(await tracesOf(app, BOTTLE_TEXT, LEA.drifting, LEA.pushToken)).toEqual([]);
  });
});
