import { expect, test } from 'vitest';
import { pendingSignIn, signIn } from '../accounts/testing/sign-in';
import { moderator } from '../back-office/testing/moderator';
import { DAY_MS } from '../platform/calendar';
import { httpClient, introduce } from '../testing/client';
import { onBothDatabases } from '../testing/harness';
import { joinAs } from './testing/joining';

onBothDatabases('a mailbox', (app) => {
  const decide = async ({ id }, action) =>
    (await moderator(app)).decide(`/moderation/members/${id}`, action);
  const refusalAt = async (email) => (await (await signIn(app.url, email)).get('/me')).code;
  const standings = () => app.db.selectFrom('standings').selectAll().execute();

  async function blocked() {
    const [victim, offender] = [
      await joinAs(app, 'lea@example.ch'),
      await joinAs(app, 'max@example.ch'),
    ];
    const { conversationId } = await introduce(victim, offender);
    await victim.ok('POST', '/reports', { conversationId, reason: 'harassment', block: true });
    return { victim, offender };
  }

  test.each([
    ['name@example.ch', 'name+2@example.ch', 'banned'],
    ['name+1@example.ch', 'name@example.ch', 'banned'],
    ['first.last@gmail.com', 'f.irstlast+a.b@googlemail.com', 'banned'],
    ['first.last@example.ch', 'firstlast@example.ch', undefined],
    ['name@example.ch', 'name@example.fr', undefined],
    ['+41@example.ch', '+33@example.ch', undefined],
  ])('after a ban of %s, deleted or not, %s is %s', async (first, second, refusal) => {
    for (const deletes of [false, true]) {
      await app.reset();
      const member = await joinAs(app, first);
      await decide(member, 'ban');
      if (deletes) await member.ok('DELETE', '/me');
      expect(await refusalAt(second)).toBe(refusal);
    }
  });

  test('its accounts stay separate, and are sanctioned and reinstated together', async () => {
    const [first, second] = [
      await joinAs(app, 'max@example.ch'),
      await joinAs(app, 'max+2@example.ch'),
    ];
    const { finder } = await introduce(second, await app.member());
    expect((await first.me()).activeConversationId).toBeNull();

    await decide(first, 'ban');
    expect((await second.get('/me')).code).toBe('banned');
    expect((await finder.me()).activeConversationId).toBeNull();
    await decide(second, 'reinstate');
    expect([await refusalAt(first.email), await refusalAt(second.email)]).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('two spellings that join at once are one mailbox', async () => {
    const pending = [
      await pendingSignIn(app.url, 'max+1@example.ch'),
      await pendingSignIn(app.url, 'max+2@example.ch'),
    ];
    const answers = await Promise.all(pending.map(({ confirm }) => confirm()));
    const [first, second] = answers.map(({ body }) => httpClient(app.url, body.token));
    await decide((await first.ok('GET', '/me/export')).account, 'ban');
    expect((await second.get('/me')).code).toBe('banned');
  });

  test.each([
    ['max@example.ch', true],
    ['max+again@example.ch', true],
    ['max+again@example.ch', false],
  ])(
    'someone blocked who comes back a year on as %s (deleted: %s) never meets the blocker',
    async (email, deletes) => {
      const { victim, offender } = await blocked();
      if (deletes) await offender.ok('DELETE', '/me');
      for (let turn = 0; turn < 5; turn += 1) {
        await app.wait(80 * DAY_MS);
        await victim.me();
      }

      const again = await joinAs(app, email);
      await victim.throw();
      await again.throw();
      expect([await again.find(), await victim.find()]).toEqual([null, null]);
      expect(await (await app.member()).find()).not.toBeNull();
      expect((await victim.ok('GET', '/me/export')).blocks).toHaveLength(1);
    },
  );

  test('a ban reaches it even when the case is decided long after the deletion', async () => {
    const { author, finder, conversationId } = await app.pair();
    await finder.ok('POST', '/reports', { conversationId, reason: 'scam' });
    await author.ok('DELETE', '/me');
    await app.wait(120 * DAY_MS);
    await (await moderator(app)).decideFirst('ban');
    await app.wait(DAY_MS);
    expect(await refusalAt(author.email)).toBe('banned');
  });

  test('a block also shields the blocker’s other spelling', async () => {
    const { offender } = await blocked();
    await (await joinAs(app, 'lea+2@example.ch')).throw();
    expect(await offender.find()).toBeNull();
  });

  test('a block keeps only the hash past 90 days, and not past the blocker’s account', async () => {
    const { victim, offender } = await blocked();
    await (await moderator(app)).decideFirst('suspend');
    await offender.ok('DELETE', '/me');
    await app.wait(60 * DAY_MS);
    await victim.me();
    await app.wait(60 * DAY_MS);
    expect(await standings()).toMatchObject([
      { status: 'active', sanction: null, quota: null, check_at: null },
    ]);

    await victim.ok('DELETE', '/me');
    await app.wait(0);
    expect(await standings()).toMatchObject([{ user_id: victim.id }]);
  });
});
