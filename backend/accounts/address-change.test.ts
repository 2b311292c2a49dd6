import { expect, test } from 'vitest';
import { transact } from '../context/transaction';
import { lockPeople } from '../members/mailboxes';
import { sanction } from '../members/sanctions';
import { joinAs } from '../members/testing/joining';
import { DAY_MS, MINUTE_MS } from '../platform/calendar';
import { connect } from '../realtime/testing/socket';
import { introduce } from '../testing/client';
import { tablesHolding } from '../testing/dump';
import { onBothDatabases } from '../testing/harness';
import { changeAddress } from './address-change';
import { signIn } from './testing/sign-in';

const [OLD, NEW] = ['lea@example.ch', 'lea.muster@example.fr'];
const WHY = { reason: 'rules', note: 'Threats', automatic: false };

onBothDatabases("a member's address and sessions", (app) => {
  const latestMail = (email) => app.server.mailbox.read(email).at(-1);
  const codeAt = (email) => /\d{6}/.exec(latestMail(email).text)?.[0];
  const addressOf = async (member) => (await member.ok('GET', '/me/email')).email;
  const idOf = async (member) => (await member.ok('GET', '/me/export')).account.id;
  const ask = (member, email = NEW) => member.post('/me/email', { email });
  const confirm = (member, code) => member.post('/me/email/confirm', { code });
  const ban = ({ id }) => transact(app.server.context, (tx) => sanction(tx, id, 'banned', WHY));

  async function move(member, email = NEW) {
    await ask(member, email);
    expect((await confirm(member, codeAt(email))).status).toBe(204);
  }

  const moveByModerator = ({ id }, email) =>
    transact(app.server.context, async (tx) => {
      await lockPeople(tx, [id]);
      return changeAddress(tx, id, email, 'moderator');
    });

  test('a code to the new address moves the account, and the old one is told', async () => {
    const lea = await joinAs(app, OLD);
    expect((await ask(lea, ' Léa <Lea.Muster@example.fr> ')).status).toBe(204);
    const code = codeAt(NEW);
    expect(await addressOf(lea)).toBe(OLD);

    expect((await confirm(lea, code)).status).toBe(204);
    await app.server.idle();
    expect(await addressOf(lea)).toBe(NEW);
    expect(latestMail(OLD).subject).toContain('nouvelle adresse');
    expect(latestMail(OLD).text).not.toContain(NEW);
    expect(await tablesHolding(app.db, OLD)).toEqual([]);
    expect(await idOf(await signIn(app.url, NEW))).toBe(lea.id);
    expect(await idOf(await signIn(app.url, OLD))).not.toBe(lea.id);
  });

  test('confirming again after a lost answer succeeds, but undoes no later change', async () => {
    const lea = await joinAs(app, OLD);
    await move(lea);
    const code = codeAt(NEW);
    await app.server.idle();
    app.server.mailbox.clear();
    expect((await confirm(lea, code)).status).toBe(204);
    await app.server.idle();
    expect(app.server.mailbox.read()).toEqual([]);

    await moveByModerator(lea, OLD);
    expect((await confirm(lea, code)).body.error).toMatchObject({
      code: 'wrong_code',
      cause: 'code_expired',
    });
  });

  test('it takes a sign-in within ten minutes, which can renew the old session', async () => {
    const lea = await joinAs(app, OLD);
    app.skip(10 * MINUTE_MS);
    expect(await ask(lea)).toMatchObject({ status: 409, code: 'sign_in_again' });

    for (const { token } of [lea, await app.member()])
      expect((await lea.post('/auth/renew', { token })).code).toBe('invalid');
    const fresh = await signIn(app.url, OLD);
    await lea.ok('POST', '/auth/renew', { token: fresh.token });
    expect((await fresh.get('/me')).status).toBe(401);
    await move(lea);
  });

  test('its code has five tries, serves one session, and signs nobody in', async () => {
    const [lea, laptop] = [await joinAs(app, OLD), await signIn(app.url, OLD)];
    await ask(lea);
    const code = codeAt(NEW);
    expect((await confirm(laptop, code)).code).toBe('wrong_code');
    expect((await lea.post('/auth/email-code/confirm', { code })).status).toBe(401);

    const wrong = code === '000000' ? '111111' : '000000';
    for (let tries = 0; tries < 5; tries += 1) await confirm(lea, wrong);
    expect((await confirm(lea, code)).code).toBe('wrong_code');
    expect(await addressOf(lea)).toBe(OLD);
  });

  test("asking again keeps the earlier code, and correcting a typo ends the typo's", async () => {
    const lea = await joinAs(app, OLD);
    await ask(lea, 'lae@example.fr');
    await ask(lea);
    const first = codeAt(NEW);
    await ask(lea);

    expect((await confirm(lea, codeAt('lae@example.fr'))).code).toBe('wrong_code');
    expect((await confirm(lea, first)).status).toBe(204);
  });

  test.each([
    ['an account', async () => {}],
    ['a ban', (max) => ban(max).then(() => max.ok('DELETE', '/me'))],
  ])('a mailbox with %s gets the same answer, and no code', async (_, prepare) => {
    await prepare(await joinAs(app, 'max@example.ch'));
    const lea = await joinAs(app, OLD);

    expect((await ask(lea, 'max+2@example.ch')).status).toBe(204);
    expect(codeAt('max+2@example.ch')).toBeUndefined();
    expect((await confirm(lea, '123456')).body.error).toEqual({
      code: 'wrong_code',
      message: expect.any(String),
    });
    await expect(moveByModerator(lea, 'max+2@example.ch')).rejects.toThrow('has an account');
  });

  test('of two members who confirm one mailbox at once, one gets it', async () => {
    const members = [await app.member(), await app.member()];
    const spellings = ['sea+1@example.ch', 'sea+2@example.ch'];
    for (const [at, member] of members.entries()) await ask(member, spellings[at]);

    const answers = await Promise.all(members.map((m, at) => confirm(m, codeAt(spellings[at]))));
    expect(answers.map(({ body }) => body?.error.cause).sort()).toEqual([
      'address_taken',
      undefined,
    ]);
  });

  test('a member may respell their own mailbox', async () => {
    const lea = await joinAs(app, OLD);
    expect((await ask(lea, OLD)).body.error.cause).toBe('same_address');
    await move(lea, 'lea+bottle@example.ch');
    expect(await app.db.selectFrom('standings').selectAll().execute()).toEqual([]);
  });

  test('a sanctioned member can neither ask nor confirm', async () => {
    const lea = await joinAs(app, OLD);
    await ask(lea);
    await ban(lea);
    expect([(await ask(lea)).code, (await confirm(lea, codeAt(NEW))).code]).toEqual([
      'banned',
      'banned',
    ]);
  });

  test('one member can mail only ten addresses a day', async () => {
    const member = await app.member();
    const answers = [];
    for (let n = 0; n < 11; n += 1) answers.push((await ask(member, `n${n}@example.ch`)).status);
    expect(answers).toEqual([...Array(10).fill(204), 429]);
  });

  test('moving away and joining again at the old address is no fresh start', async () => {
    const [lea, max] = [await app.member(), await joinAs(app, 'max@example.ch')];
    await max.leave((await introduce(lea, max)).conversationId);
    await app.db.updateTable('users').set({ trust_score: 40 }).where('id', '=', max.id).execute();
    await move(max);

    const again = await joinAs(app, 'max@example.ch');
    expect((await again.me()).trustScore).toBe(40);
    expect(await again.find()).toBeNull();

    await app.db.updateTable('users').set({ trust_score: 25 }).where('id', '=', again.id).execute();
    await again.ok('DELETE', '/me');
    const third = await joinAs(app, 'max@example.ch');
    expect((await third.me()).trustScore).toBe(25);
    await ban(third);
    expect((await max.get('/me')).code).toBe('banned');
  });

  test('moving to a mailbox takes on its former partners', async () => {
    const [lea, max] = [await app.member(), await joinAs(app, NEW)];
    await introduce(lea, max);
    await max.ok('DELETE', '/me');
    const again = await app.member();
    await move(again);
    expect(await again.find()).toBeNull();
    expect(await (await app.member()).find()).not.toBeNull();
  });

  test("the old mailbox's hash goes after 90 days", async () => {
    const lea = await joinAs(app, OLD);
    await move(lea);
    await app.wait(60 * DAY_MS);
    await lea.me();
    await app.wait(30 * DAY_MS);
    expect(await app.db.selectFrom('standings').selectAll().execute()).toEqual([]);
    expect(await addressOf(lea)).toBe(NEW);
  });

  test('whoever has a lost mailbox is not the member, but its ban stays', async () => {
    const [lea, max] = [await joinAs(app, OLD), await joinAs(app, 'max@example.ch')];
    expect([await moveByModerator(lea, NEW), await moveByModerator(lea, NEW)]).toEqual([
      true,
      false,
    ]);
    await ban(await joinAs(app, OLD));
    expect((await (await signIn(app.url, NEW)).get('/me')).status).toBe(200);

    await ban(max);
    await moveByModerator(max, 'max@example.fr');
    expect((await (await signIn(app.url, 'max@example.ch')).get('/me')).code).toBe('banned');
  });

  test("signing out everywhere else ends those sessions and sockets, and nobody else's", async () => {
    const [lea, other] = [await joinAs(app, OLD), await app.member()];
    const lost = await signIn(app.url, OLD);
    const [own, theirs] = [await connect(lea), await connect({ url: app.url, ...lost })];

    expect((await lea.post('/auth/sign-out-others')).status).toBe(204);
    await theirs.closed;
    await own.settle();
    await own.close();
    const answers = await Promise.all([lea, lost, other].map((member) => member.get('/me')));
    expect(answers.map(({ status }) => status)).toEqual([200, 401, 200]);
  });
});
