import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../platform/calendar';
import { tablesHolding } from '../testing/dump';
import { onBothDatabases } from '../testing/harness';
import { LIMITS } from './attempts';
import { askForCode, pendingSignIn, signIn } from './testing/sign-in';

const LEA = 'lea@example.ch';
const LONDON = { locale: 'en-GB', storeRegion: null, timeZone: 'Europe/London', returning: true };
const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

onBothDatabases('signing in by e-mail', (app) => {
  const users = () => app.db.selectFrom('users').selectAll().execute();

  test('a code makes a draft account, for which the ocean is closed', async () => {
    const lea = await signIn(app.url, LEA);
    expect((await lea.get('/me')).body).toMatchObject({ onboarding: 'birth_date', trustScore: 70 });
    expect((await lea.post('/bottles/pickup')).code).toBe('onboarding_incomplete');
  });

  test('case and spaces in the address or the code change nothing', async () => {
    await signIn(app.url, ' Lea@Example.ch ');
    const { code, confirm } = await pendingSignIn(app.url, LEA);

    expect((await confirm(` ${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
    expect(await users()).toMatchObject([{ email: LEA }]);
  });

  test('the first token opens nothing else, and its code works once', async () => {
    const { token, confirm } = await pendingSignIn(app.url, LEA);
    expect((await app.client(token).get('/me')).status).toBe(401);

    const answers = await Promise.all([confirm(), confirm(), confirm()]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong codes, the right one gets %i', async (mistakes, status) => {
    const { code, confirm } = await pendingSignIn(app.url, LEA);
    const answers = await Promise.all(Array.from({ length: mistakes }, () => confirm(wrong(code))));

    expect(answers.map((answer) => answer.code)).toEqual(Array(mistakes).fill('wrong_code'));
    expect((await confirm()).status).toBe(status);
  });

  test.each(['mailto:lea@example.ch', 'Léa Muster <lea@example.ch>'])(
    '%j is read as the address in it',
    async (pasted) => {
      app.server.mailbox.clear();
      await askForCode(app.url, pasted);
      expect(app.server.mailbox.read()).toMatchObject([{ to: LEA }]);
    },
  );

  test.each([
    [1, 0],
    [1, 1],
    [0, 0],
    [0, 1],
  ])('after asking again, token %i takes code %i, once', async (token, code) => {
    const asked = [await pendingSignIn(app.url, LEA), await pendingSignIn(app.url, LEA)];

    expect((await asked[token].confirm(asked[code].code)).status).toBe(200);
    for (const { confirm } of asked) expect((await confirm(asked[code].code)).status).toBe(401);
  });

  test('asking again gives the earlier code no more tries', async () => {
    const first = await pendingSignIn(app.url, LEA);
    for (let tries = 0; tries < 3; tries += 1) await first.confirm(wrong(first.code));
    const second = await pendingSignIn(app.url, LEA);
    for (let tries = 0; tries < 2; tries += 1) await second.confirm(wrong(first.code));

    expect((await second.confirm(first.code)).status).toBe(401);
    expect((await first.confirm()).status).toBe(401);
    expect((await second.confirm()).status).toBe(200);
  });

  test('asking again gives the earlier code no more time', async () => {
    const first = await pendingSignIn(app.url, LEA);
    app.skip(9 * MINUTE_MS);
    const second = await pendingSignIn(app.url, LEA);
    app.skip(MINUTE_MS);

    expect((await second.confirm(first.code)).code).toBe('wrong_code');
    expect((await second.confirm()).status).toBe(200);
  });

  test("another address's code is wrong, and its guesses cost this one nothing", async () => {
    const lea = await pendingSignIn(app.url, LEA);
    const noah = await pendingSignIn(app.url, 'noah@example.ch');

    for (let tries = 0; tries < 5; tries += 1)
      expect((await noah.confirm(lea.code)).code).toBe('wrong_code');
    expect((await lea.confirm()).status).toBe(200);
  });

  test('a code lasts ten minutes', async () => {
    const { confirm } = await pendingSignIn(app.url, LEA);
    app.skip(10 * MINUTE_MS);
    expect((await confirm()).status).toBe(401);
  });

  test('tokens and codes are stored hashed, and never logged', async () => {
    const session = await signIn(app.url, LEA);
    const { token, code } = await pendingSignIn(app.url, LEA);

    for (const secret of [session.token, token])
      expect(await tablesHolding(app.db, secret)).toEqual([]);
    const stored = await app.db.selectFrom('sign_in_codes').selectAll().executeTakeFirstOrThrow();
    expect(Object.values(stored)).not.toContain(code);
    expect(app.logs.join()).not.toMatch(new RegExp([session.token, token, LEA].join('|')));
  });

  test.each([
    ['fr-CH', 'ton code'],
    ['gsw-CH', 'dein Bottle-Code'],
    ['it-CH', 'il tuo codice'],
    ['pt-CH', 'your Bottle code'],
  ])('the mail for %s says "%s"', async (locale, words) => {
    await askForCode(app.url, LEA, { locale });
    expect(app.server.mailbox.read(LEA).at(-1).subject).toContain(words);
  });

  test.each([
    [{ locale: 'en-US', storeRegion: 'FR' }, 'FR'],
    [{ locale: 'fr-RE', storeRegion: null }, 'FR'],
    [{ locale: 'fr', storeRegion: null, timeZone: 'Indian/Reunion' }, 'FR'],
    [{ locale: 'en-US', storeRegion: null, timeZone: 'Europe/Zurich' }, 'CH'],
  ])('%o joins from %s', async (whereabouts, country) => {
    await signIn(app.url, LEA, whereabouts);
    expect(await users()).toMatchObject([{ country }]);
  });

  test('another country is refused, and nothing is kept or sent', async () => {
    const abroad = { locale: 'de-DE', storeRegion: 'DE', timeZone: 'Europe/Zurich' };
    expect((await askForCode(app.url, 'max@example.de', abroad)).code).toBe('country_unavailable');
    expect(app.server.mailbox.read('max@example.de')).toEqual([]);
  });

  test('signing in with the app in a skipped language stops skipping it', async () => {
    const lea = await app.member();
    await lea.ok('PUT', '/me/preferences', { language: 'fr', skippedLanguages: ['de'] });
    await signIn(app.url, lea.email, { locale: 'de-CH' });
    expect(await lea.ok('GET', '/me/preferences')).toMatchObject({
      language: 'de',
      skippedLanguages: [],
    });
  });

  test('a member signs in from anywhere, and keeps their country', async () => {
    await signIn(app.url, LEA);
    expect((await (await signIn(app.url, LEA, LONDON)).get('/me')).status).toBe(200);
    expect(await users()).toMatchObject([{ country: 'CH' }]);
  });

  test('a newcomer who says that they are returning is refused after the code', async () => {
    const { code, confirm } = await pendingSignIn(app.url, LEA, LONDON);
    expect((await confirm(wrong(code))).code).toBe('wrong_code');
    expect((await confirm()).code).toBe('country_unavailable');
    expect(await users()).toEqual([]);
  });

  test('signing in with no account says so after the code, and leaves the choice open', async () => {
    const { code, confirm } = await pendingSignIn(app.url, LEA, { returning: true });
    expect((await confirm(wrong(code), { create: false })).code).toBe('wrong_code');
    expect((await confirm(code, { create: false })).body.error).toMatchObject({
      code: 'not_found',
      cause: 'no_account',
    });
    expect(await users()).toEqual([]);

    expect((await confirm()).status).toBe(200);
    expect(
      (await (await pendingSignIn(app.url, LEA)).confirm(undefined, { create: false })).status,
    ).toBe(200);
  });

  test('declining an account leaves no address once the code has expired', async () => {
    await (await pendingSignIn(app.url, LEA)).confirm(undefined, { create: false });
    await app.wait(10 * MINUTE_MS);
    expect(await tablesHolding(app.db, LEA)).toEqual([]);
  });

  test.each([
    'lea',
    'lea@example.ch\r\nBcc: x@example.ch',
    'a@example.ch, b@example.ch',
    'l\0@example.ch',
  ])('%j is not an address', async (email) => {
    expect((await askForCode(app.url, email)).body.error).toMatchObject({
      code: 'invalid',
      field: 'email',
    });
  });

  test('codes are limited by address, until the window ends', async () => {
    for (let sent = 0; sent < 5; sent += 1)
      expect((await askForCode(app.url, LEA)).status).toBe(200);
    const refused = await askForCode(app.url, LEA.toUpperCase());
    expect(refused.code).toBe('rate_limited');

    app.skip(Number(refused.headers.get('retry-after')) * 1000);
    expect((await askForCode(app.url, LEA)).status).toBe(200);
  });

  test('codes are limited by caller, whatever it says it forwards', async () => {
    const ask = (n) =>
      app
        .client()
        .call(
          'POST',
          '/auth/email-code',
          { email: `n${n}@example.ch`, locale: 'fr-CH' },
          { 'x-forwarded-for': `203.0.113.${n}` },
        );
    const answers = await Promise.all(
      Array.from({ length: LIMITS.codesByNetwork.allowed + 2 }, (_, n) => ask(n)),
    );
    expect(answers.filter(({ code }) => code === 'rate_limited')).toHaveLength(2);
  });

  test('signing out ends that session alone', async () => {
    const [phone, laptop] = [await signIn(app.url, LEA), await signIn(app.url, LEA)];
    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    expect([(await phone.get('/me')).status, (await laptop.get('/me')).status]).toEqual([401, 200]);
  });

  test('a session ends after 90 days unused, and an abandoned draft goes with it', async () => {
    const lea = await signIn(app.url, LEA);
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ]) {
      app.skip(days * DAY_MS);
      expect((await lea.get('/me')).status).toBe(status);
    }
    await app.server.runJobs();
    await app.server.runJobs();
    expect(await users()).toEqual([]);
  });

  test('at 17 the account is gone, address included', async () => {
    const lea = await signIn(app.url, LEA);
    await askForCode(app.url, 'lea+2@example.ch');

    expect((await lea.put('/me/birth-date', { birthDate: '2009-03-10' })).code).toBe('underage');
    expect((await lea.get('/me')).status).toBe(401);
    expect(await tablesHolding(app.db, LEA)).toEqual([]);
  });

  test.each([
    ['2009-03-10', '2027-03-09T22:59:00Z', 403],
    ['2009-03-10', '2027-03-09T23:00:00Z', 204],
    ['2008-02-29', '2026-02-28T12:00:00Z', 403],
    ['2008-02-29', '2026-03-01T12:00:00Z', 204],
  ])('born on %s, at %s: %i', async (birthDate, now, status) => {
    await app.setClock(now);
    expect((await (await signIn(app.url, LEA)).put('/me/birth-date', { birthDate })).status).toBe(
      status,
    );
  });

  test('a slip of the finger costs no account, and the date is given once', async () => {
    const lea = await signIn(app.url, LEA);
    const give = async (birthDate) => (await lea.put('/me/birth-date', { birthDate })).status;

    for (const slip of ['2099-01-01', '1990-02-30', '01.03.2000', '0200-03-01'])
      expect(await give(slip)).toBe(400);
    expect([await give('2000-03-01'), await give('2000-03-01'), await give('2015-01-01')]).toEqual([
      204, 204, 400,
    ]);
    expect(await users()).toMatchObject([{ birth_date: '2000-03-01' }]);
  });
});
