import { expect, test } from 'vitest';
import { MINUTE_MS } from '../platform/calendar';
import { onBothDatabases } from '../testing/harness';
import { MODERATOR } from '../back-office/testing/moderator';
import { LIMITS } from './attempts';

const LEA = 'lea@example.ch';
const [OWNER, STRANGER] = ['203.0.113.1', '198.51.100.1'];
const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

onBothDatabases(
  'codes asked for from several networks',
  (app) => {
    const latestCode = (email) => /\d{6}/.exec(app.server.mailbox.read(email).at(-1).text)[0];
    const ask = (network, email = LEA) =>
      app
        .client()
        .call(
          'POST',
          '/auth/email-code',
          { email, locale: 'fr-CH' },
          { 'x-forwarded-for': network },
        );
    const confirm = ({ body }, code) =>
      app.client(body.token).post('/auth/email-code/confirm', { code });

    /** The back office's two forms, from one network. Gives whether the code let it in. */
    async function officeFrom(network) {
      const cookies = new Map();
      let csrf = '';
      async function visit(path, form?) {
        const response = await fetch(app.url + path, {
          method: form ? 'POST' : 'GET',
          redirect: 'manual',
          headers: { cookie: [...cookies.values()].join('; '), 'x-forwarded-for': network },
          body: form && new URLSearchParams({ csrf, ...form }),
        });
        for (const line of response.headers.getSetCookie())
          cookies.set(line.split('=')[0], line.split(';')[0]);
        csrf = /name="csrf" value="([^"]+)"/.exec(await response.text())?.[1] ?? csrf;
        await app.server.idle();
        return response.status;
      }
      await visit('/moderation/sign-in');
      return {
        ask: () => visit('/moderation/sign-in', { email: MODERATOR }),
        confirm: (code) => visit('/moderation/sign-in/code', { code }),
      };
    }

    test('a stranger who uses up all of their codes and tries keeps nobody out', async () => {
      app.server.mailbox.clear();
      for (let round = 0; round < 6; round += 1) {
        app.skip(10 * MINUTE_MS);
        for (let asked = 0; asked < 6; asked += 1) await ask(STRANGER);
      }
      expect(app.server.mailbox.read(LEA)).toHaveLength(20);
      expect((await ask(STRANGER)).code).toBe('rate_limited');

      expect((await confirm(await ask(OWNER), latestCode(LEA))).status).toBe(200);
    });

    test("a stranger's guesses leave the owner all five tries", async () => {
      const own = await ask(OWNER);
      const code = latestCode(LEA);
      for (let round = 0; round < 5; round += 1) {
        const theirs = await ask(STRANGER);
        for (let tries = 0; tries < 6; tries += 1) await confirm(theirs, wrong(code));
      }

      for (let tries = 0; tries < 4; tries += 1)
        expect((await confirm(own, wrong(code))).code).toBe('wrong_code');
      expect((await confirm(own, code)).status).toBe(200);
    });

    test('nor do they keep a moderator out', async () => {
      const [stranger, owner] = [await officeFrom(STRANGER), await officeFrom(OWNER)];
      for (let round = 0; round < 4; round += 1) {
        app.skip(10 * MINUTE_MS);
        for (let asked = 0; asked < 5; asked += 1) expect(await stranger.ask()).toBe(303);
      }
      expect(await stranger.ask()).toBe(429);

      expect(await owner.ask()).toBe(303);
      const code = latestCode(MODERATOR);
      for (let tries = 0; tries < 6; tries += 1) await stranger.confirm(wrong(code));
      expect(await owner.confirm(code)).toBe(303);
    });

    test.each([
      [1, 200],
      [2, 401],
    ])('on another network, after %i slips, the first code gets %i', async (slips, status) => {
      await ask(OWNER);
      const first = latestCode(LEA);
      const again = await ask('192.0.2.1');
      for (let tries = 0; tries < slips; tries += 1) await confirm(again, wrong(first));
      expect((await confirm(again, first)).status).toBe(status);
    });

    test('200 spellings of one mailbox share one limit', async () => {
      app.server.mailbox.clear();
      for (let n = 0; n < 200; n += 1) await ask(STRANGER, `lea+${n}@example.ch`);
      expect(app.server.mailbox.read()).toHaveLength(LIMITS.codesByAsker.allowed);
    });

    test('many networks together are bounded too', async () => {
      app.server.mailbox.clear();
      const sent = [];
      for (let round = 0; round < 5; round += 1) {
        app.skip(10 * MINUTE_MS);
        for (let n = 0; n < 16; n += 1) await ask(`192.0.2.${n}`, `l.ea+${round}.${n}@gmail.com`);
        sent.push(app.server.mailbox.read().length);
      }
      expect(sent).toEqual([15, 30, 45, 50, 50]);
    });
  },
  { TRUSTED_PROXIES: '127.0.0.1,::1' },
);
