import { expect, test } from 'vitest';
import { signIn } from '../accounts/testing/sign-in';
import { moderator } from '../back-office/testing/moderator';
import { databaseScope, transact } from '../context/transaction';
import { DAY_MS } from '../platform/calendar';
import { tracesOf } from '../privacy/testing/traces';
import { onBothDatabases } from '../testing/harness';
import { currentAccountOf } from './mailboxes';
import { sanction } from './sanctions';

const WHY = { reason: 'rules', note: 'Threats', automatic: false };
const SPENT = { trustScore: 40, quota: { bottlesLeft: 0, pickupsLeft: 2 } };

onBothDatabases('rejoining after a deletion', (app) => {
  const rejoin = ({ email }) => signIn(app.url, email);
  const meAgain = async (member) => (await rejoin(member)).get('/me');

  async function leaver(status?) {
    await (await app.member()).throw();
    const member = await app.member({ trustScore: 40 });
    await member.throw();
    await member.find();
    if (status) await transact(app.server.context, (tx) => sanction(tx, member.id, status, WHY));
    await member.ok('DELETE', '/me');
    return member;
  }

  test('brings back the trust score and the quota, however often', async () => {
    const member = await leaver();
    const second = await rejoin(member);
    expect(await second.ok('GET', '/me')).toMatchObject({ ...SPENT, onboarding: 'birth_date' });

    await second.ok('DELETE', '/me');
    expect((await meAgain(member)).body).toMatchObject(SPENT);
  });

  test('being turned away at the age gate wipes no slate', async () => {
    const member = await leaver();
    const young = await (await rejoin(member)).put('/me/birth-date', { birthDate: '2015-01-01' });
    expect(young.code).toBe('underage');
    expect((await meAgain(member)).body).toMatchObject(SPENT);
  });

  test.each([
    ['signing out', (draft) => draft.post('/auth/sign-out')],
    ['the age gate', (draft) => draft.put('/me/birth-date', { birthDate: '2015-01-01' })],
  ])('a charge that lands on the next draft outlasts %s', async (_, drop) => {
    const { author, finder, conversationId } = await app.pair();
    await finder.ok('POST', '/reports', { conversationId, reason: 'scam' });
    await author.ok('DELETE', '/me');
    const draft = await rejoin(author);
    const office = await moderator(app);
    await office.submit((await office.queue())[0], 'confirm');
    await app.server.idle();
    await drop(draft);

    expect((await draft.get('/me')).status).toBe(401);
    expect(await tracesOf(app, author.email)).toEqual([]);
    expect((await meAgain(author)).body.trustScore).toBe(50);
  });

  test('a new month brings a new quota, and 90 days a new score', async () => {
    const [early, late] = [await leaver(), await leaver()];
    app.skip(89 * DAY_MS);
    expect((await meAgain(early)).body).toMatchObject({
      trustScore: 40,
      quota: { bottlesLeft: 1 },
    });
    app.skip(DAY_MS);
    expect((await meAgain(late)).body).toMatchObject({ trustScore: 70 });
  });

  test('a suspension waits 90 days, and a ban for good', async () => {
    const [early, late] = [await leaver('suspended'), await leaver('suspended')];
    const banned = await leaver('banned');
    expect((await meAgain(early)).body.error).toMatchObject({ code: 'suspended', sanction: WHY });

    await app.setClock('2030-01-01T12:00:00Z');
    expect(await tracesOf(app, banned.email)).toEqual([]);
    expect((await meAgain(late)).status).toBe(200);
    expect((await meAgain(early)).code).toBe('suspended');
    expect((await meAgain(banned)).code).toBe('banned');
  });

  test('a decision made after the deletion reaches the next account', async () => {
    const member = await leaver();
    const { context } = app.server;
    expect(await currentAccountOf(databaseScope(context), member.id)).toBe(member.id);
    await transact(context, (tx) => sanction(tx, member.id, 'banned', WHY));
    await transact(context, (tx) => sanction(tx, member.id, 'suspended', WHY));

    const { account } = await (await rejoin(member)).ok('GET', '/me/export');
    expect(account.status).toBe('banned');
    expect(await currentAccountOf(databaseScope(context), member.id)).toBe(account.id);
  });
});
