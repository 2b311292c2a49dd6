import { expect, test } from 'vitest';
import { pendingSignIn, signIn } from '../accounts/testing/sign-in';
import { moderator, SENT } from '../back-office/testing/moderator';
import { transact } from '../context/transaction';
import { DAY_MS } from '../platform/calendar';
import { httpClient, introduce } from '../testing/client';
import { onBothDatabases } from '../testing/harness';
import { block } from './blocks';
import { joinAs, siblingOf } from './testing/joining';

onBothDatabases('a mailbox', (app) => {
  const decide = async ({ id }, action) =>
    (await moderator(app)).submit(`/moderation/members/${id}`, action);
  const refusalAt = async (email, mailedTo = email) =>
    (await (await signIn(app.url, email, {}, mailedTo)).get('/me')).code;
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
      expect(await refusalAt(second, refusal && !deletes ? first : second)).toBe(refusal);
    }
  });

  test('a new spelling signs in to its account, by a code sent to that account’s address', async () => {
    const [lea, max] = [await app.member(), await joinAs(app, 'max@example.ch')];
    await lea.leave((await introduce(lea, max)).conversationId);
    await app.db.updateTable('users').set({ trust_score: 25 }).where('id', '=', max.id).execute();

    const respelled = await signIn(app.url, 'max+2@example.ch', {}, 'max@example.ch');
    expect(app.server.mailbox.read('max+2@example.ch')).toEqual([]);
    expect((await respelled.ok('GET', '/me/export')).account).toMatchObject({
      id: max.id,
      trustScore: 25,
    });
    expect((await respelled.ok('POST', '/bottles/pickup')).bottle).toBeNull();
  });

  test.each([
    [0, true],
    [89, true],
    [91, false],
  ])('rejoining after %i days keeps former partners apart: %s', async (days, apart) => {
    const [lea, max] = [await app.member({ premium: true }), await joinAs(app, 'max@example.ch')];
    const { bottleId, conversationId } = await introduce(lea, max);
    await lea.leave(conversationId);
    await lea.ok('DELETE', `/bottles/${bottleId}`);
    // Somebody else's block keeps the hash, but not Léa's link to it, past the 90 days.
    const blocker = await app.member();
    await transact(app.server.context, (tx) => block(tx, blocker.id, max.id));
    await max.ok('DELETE', '/me');
    for (const half of [days / 2, days / 2]) {
      await app.wait(half * DAY_MS);
      await lea.me();
    }

    const again = await joinAs(app, 'max+2@example.ch');
    await app.wait(5 * DAY_MS);
    await lea.throw();
    await again.throw();
    expect([await again.find(), await lea.find()].map((found) => !found)).toEqual([apart, apart]);
  });

  test('accounts that share one never meet each other, or each other’s partners', async () => {
    const [lea, first] = [await app.member(), await joinAs(app, 'max@example.ch')];
    const second = await siblingOf(app, first, 'max+2@example.ch');
    await lea.leave((await introduce(lea, first)).conversationId);
    await first.throw();
    await second.throw();

    for (const member of [lea, first, second]) expect(await member.find()).toBeNull();
    expect(await (await app.member()).find()).not.toBeNull();
    for (const { id, email } of [first, second]) {
      const signedIn = await signIn(app.url, email);
      expect((await signedIn.ok('GET', '/me/export')).account.id).toBe(id);
    }
  });

  test('accounts that share one are sanctioned and reinstated together', async () => {
    const first = await joinAs(app, 'max@example.ch');
    const second = await siblingOf(app, first, 'max+2@example.ch');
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
    expect(await first.ok('GET', '/me/email')).toEqual(await second.ok('GET', '/me/email'));
  });

  test('a code sent to another spelling before the account was made does not open it', async () => {
    const early = await pendingSignIn(app.url, 'max+1@example.ch');
    await joinAs(app, 'max@example.ch');
    expect((await early.confirm()).code).toBe('unauthenticated');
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

      const again = deletes ? await joinAs(app, email) : await siblingOf(app, offender, email);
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

  test.each([
    ['escalate', 'suspended'],
    [null, 'suspended'],
    ['dismiss', undefined],
  ])('a suspected minor who deletes and waits, after %s, rejoins %s', async (action, refusal) => {
    const { author, finder, conversationId } = await app.pair();
    await finder.ok('POST', '/reports', { conversationId, reason: 'minor' });
    const decideCase = async (choice) => {
      const office = await moderator(app);
      const { id } = await app.db.selectFrom('cases').select('id').executeTakeFirstOrThrow();
      await office.submit(`/moderation/cases/${id}`, choice, SENT);
    };
    if (action === 'escalate') await decideCase(action);
    await author.ok('DELETE', '/me');
    await app.wait(400 * DAY_MS);
    if (action === 'dismiss') await decideCase(action);

    expect(await refusalAt(author.email.replace('@', '+2@'))).toBe(refusal);
  });

  test('a block shields the blocker’s other account, also once the first is deleted', async () => {
    const { victim, offender } = await blocked();
    const sibling = await siblingOf(app, victim, 'lea+2@example.ch');
    await victim.ok('DELETE', '/me');
    expect((await sibling.ok('GET', '/me/export')).blocks).toHaveLength(1);
    await sibling.throw();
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
