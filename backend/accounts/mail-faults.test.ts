import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startSmtp } from '../mail/testing/smtp';
import { DAY_MS } from '../platform/calendar';
import { smtpMailer } from '../platform/mailer';
import { onBothDatabases } from '../testing/harness';
import { LIMITS } from './attempts';
import { issueCode } from './codes';
import { askForCode } from './testing/sign-in';

const LEA = 'lea@example.ch';
const CROWD = Array.from({ length: 100 }, (_, index) => `m${100 + index}@example.ch`);

const smtp = await startSmtp({ maxClients: 10 });
beforeEach(() => void Object.assign(smtp, { mood: 'accepts', offers: 0, received: [] }));
afterAll(smtp.close);

const readers = ({ received }) => received.flatMap(({ to }) => to).sort();
const latestCode = () => smtp.received.at(-1).source.match(/^\d{6}/m)[0];

function pauseMail() {
  let resume;
  smtp.pause = new Promise((resolve) => (resume = resolve));
  onTestFinished(resume);
  return resume;
}

onBothDatabases(
  'codes over SMTP',
  (app) => {
    const ask = (email = LEA) => askForCode(app.url, email);
    const confirm = ({ body }, code = latestCode()) =>
      app.client(body.token).post('/auth/email-code/confirm', { code });
    const counts = async () =>
      (await app.db.selectFrom('sign_in_attempts').select('count').execute()).map(
        (row) => row.count,
      );

    test('asking all through an outage counts toward no limit, and a code comes once mail is back', async () => {
      smtp.mood = 'refuses';
      for (let asked = 0; asked <= LIMITS.codesByAskerDaily.allowed; asked += 1)
        expect((await ask()).code).toBe('unavailable');
      await Promise.all(Array.from({ length: 12 }, () => ask()));
      expect(await counts()).toEqual([0, 0, 0, 0, 0]);

      smtp.mood = 'accepts';
      expect((await confirm(await ask())).status).toBe(200);
    });

    test('a "send again" that fails leaves the earlier code good', async () => {
      const first = await ask();
      smtp.mood = 'refuses';
      await ask();

      expect((await confirm(first)).status).toBe(200);
    });

    test('an unsent code that was guessed at stays counted', async () => {
      const first = await ask();
      const resume = pauseMail();
      const second = ask();
      await expect.poll(() => smtp.offers, { timeout: 20_000 }).toBe(2);
      await confirm(first, latestCode() === '000000' ? '111111' : '000000');
      smtp.mood = 'refuses';
      resume();
      await second;
      await app.server.idle();

      expect(await counts()).toEqual([2, 2, 2, 2, 2]);
    });

    test('100 people on one network all get a code, over 10 connections', async () => {
      const answers = await Promise.all(CROWD.map((email) => ask(email)));
      await app.server.idle();

      expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200]));
      expect(readers(smtp)).toEqual(CROWD);
    });

    test('an address refused with 550 is invalid, and is tried once', async () => {
      smtp.mood = 'knows nobody';
      expect((await ask()).body.error).toMatchObject({ code: 'invalid', field: 'email' });
      await app.wait(DAY_MS);
      expect(smtp.offers).toBe(1);
    });

    test("a 550 that refuses the sender isn't blamed on the address", async () => {
      smtp.mood = 'relays nothing';
      expect((await ask()).code).toBe('unavailable');
    });

    test('the token comes ahead of a slow mail, whose code then works', async () => {
      const resume = pauseMail();
      const answer = await ask();
      expect(answer.body).toEqual({ token: expect.any(String), delayed: true });

      resume();
      await app.server.idle();
      expect((await confirm(answer)).status).toBe(200);
    });

    test("the app's codes and limits are apart from the back office's", async () => {
      const asMember = await ask();
      while ((await ask()).status === 200);

      const moderator = { audience: 'moderator', email: LEA, language: 'en', country: null };
      await (await issueCode(app.server.context, { ...moderator, network: '127.0.0.1' })).send();
      expect((await confirm(asMember)).code).toBe('wrong_code');
    });
  },
  { SMTP_URL: smtp.url },
);

test('a mail server that allows fewer connections than the pool opens gets every mail', async () => {
  const small = await startSmtp({ maxClients: 3 });
  const mailer = smtpMailer({ smtpUrl: small.url });
  onTestFinished(small.close);
  onTestFinished(mailer.close);

  const some = CROWD.slice(0, 20);
  await Promise.all(some.map((to) => mailer.send({ to, subject: 'Hello', text: 'From the sea' })));
  expect(readers(small)).toEqual(some);
});
