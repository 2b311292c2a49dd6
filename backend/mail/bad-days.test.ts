import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { askForCode } from '../accounts/testing/sign-in';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../platform/calendar';
import { chatting } from '../realtime/testing/chat';
import { statusOf } from '../server/testing/in-process';
import { httpClient } from '../testing/client';
import { onBothDatabases } from '../testing/harness';
import { noClosingUntil } from '../uptime/outages';
import { startSmtp } from './testing/smtp';

const MODERATOR = 'moderator@bottle.example';

const smtp = await startSmtp();
beforeEach(smtp.reset);
afterAll(smtp.close);

onBothDatabases(
  'a bad day for mail',
  (app) => {
    const stateOf = async ({ author, path }) => (await author.ok('GET', path)).state;
    const hoursOfGrace = async () => {
      const now = app.server.clock.now();
      const until = await noClosingUntil({ db: app.db, now });
      return until && Math.round((until - now) / HOUR_MS);
    };
    async function unreadMessage() {
      const chat = await chatting(app);
      await chat.b.say(chat.id, 'Hello');
      return chat;
    }
    const reportMinor = ({ finder, conversationId }) =>
      finder.ok('POST', '/reports', { conversationId, reason: 'minor', text: '', block: false });

    test('three days without mail close nothing, until a day after it is back', async () => {
      const chat = await unreadMessage();
      smtp.mood = 'refuses';
      for (const ms of [3 * MINUTE_MS, DAY_MS, DAY_MS, DAY_MS + HOUR_MS]) await app.wait(ms);
      expect(await stateOf(chat)).toBe('active');

      smtp.mood = 'accepts';
      await app.wait(HOUR_MS);
      expect(smtp.subjectsTo(chat.author.email)).toHaveLength(1);
      await app.wait(23 * HOUR_MS);
      expect(await stateOf(chat)).toBe('active');
      await app.wait(2 * HOUR_MS);
      expect(await stateOf(chat)).toBe('closed');
    });

    test('a break of under an hour is no outage', async () => {
      await unreadMessage();
      smtp.mood = 'refuses';
      await app.wait(3 * MINUTE_MS);
      smtp.mood = 'accepts';
      await app.wait(50 * MINUTE_MS);

      expect(smtp.received).toHaveLength(1);
      expect(await hoursOfGrace()).toBeNull();
    });

    test('one mail that keeps failing while others go out is no outage', async () => {
      const { author } = await unreadMessage();
      Object.assign(smtp, { mood: 'refuses', onlyFor: author.email });
      await app.wait(3 * MINUTE_MS);
      await askForCode(app.url, 'lea@example.ch');
      for (let hour = 0; hour < 3; hour += 1) await app.wait(HOUR_MS);

      expect(await hoursOfGrace()).toBeNull();
      expect(await statusOf(app.server)).toMatchObject({ 'Waiting mail': '1', alerts: [] });
    });

    test("a suspension's mail and the alert outlast 71 hours, and one digest comes", async () => {
      const pair = await app.pair();
      smtp.mood = 'refuses';
      await reportMinor(pair);
      await app.wait(MINUTE_MS);
      // As many as 71 hours of retries come to.
      await app.db.updateTable('mail_queue').set({ attempts: 215 }).execute();
      for (const hours of [24, 24, 23]) await app.wait(hours * HOUR_MS);

      smtp.mood = 'accepts';
      await app.wait(20 * MINUTE_MS);
      expect(smtp.subjectsTo(pair.author.email)).toEqual([expect.stringMatching(/suspended/)]);
      expect(smtp.subjectsTo(MODERATOR).sort()).toEqual([
        expect.stringContaining('suspected minor'),
        expect.stringContaining('1 case waiting'),
      ]);
    });

    test.each(['rejects the sender', 'fails to verify the sender', 'wants a password'])(
      'a server that %s is our fault: 503, the mail is kept, and the status says so',
      async (mood) => {
        const { author } = await unreadMessage();
        smtp.mood = mood;
        expect(await askForCode(app.url, 'lea@example.ch')).toMatchObject({ status: 503 });
        await app.wait(3 * MINUTE_MS);
        expect(await statusOf(app.server)).toMatchObject({
          'Waiting mail': '1',
          alerts: ['Last mail failure'],
        });

        smtp.mood = 'accepts';
        await app.wait(MINUTE_MS);
        expect(smtp.subjectsTo(author.email)).toHaveLength(1);
        expect((await statusOf(app.server)).alerts).toEqual([]);
      },
    );

    test("notices to an address that doesn't exist stop until it next signs in", async () => {
      const chat = await unreadMessage();
      const { author } = chat;
      async function anotherMessage() {
        await chat.a.say(chat.id, 'Good morning');
        await chat.b.say(chat.id, 'Are you there?');
        await app.wait(2 * HOUR_MS);
      }
      smtp.mood = 'knows nobody';
      await app.wait(3 * MINUTE_MS);
      smtp.mood = 'accepts';
      await anotherMessage();

      expect(smtp.offers).toBe(1);
      expect(await statusOf(app.server)).toMatchObject({ 'Waiting mail': '0', alerts: [] });
      expect((await author.ok('GET', '/me/export')).mailRefusedAt).toEqual(expect.any(String));

      const { body } = await askForCode(app.url, author.email);
      const [code] = smtp.subjectsTo(author.email)[0].match(/\d{6}/);
      await httpClient(app.url, body.token).ok('POST', '/auth/email-code/confirm', { code });
      await anotherMessage();
      expect(smtp.subjectsTo(author.email)).toHaveLength(2);
    });

    test('mail that hangs holds up no alert, push or closing', async () => {
      const slow = [];
      for (let count = 0; count < 4; count += 1) slow.push((await unreadMessage()).author.email);
      const [reported, silent, pushed] = [
        await app.pair(),
        await chatting(app),
        await chatting(app),
      ];
      await pushed.author.ok('PUT', '/me/device', { pushToken: 'phone', platform: 'ios' });
      const resume = smtp.hold(slow);
      onTestFinished(resume);
      app.skip(3 * MINUTE_MS);
      const runs = [app.server.runJobs()];
      await expect.poll(() => smtp.offers, { timeout: 20_000 }).toBeGreaterThan(0);

      await reportMinor(reported);
      await pushed.b.say(pushed.id, 'Hello');
      app.skip(25 * HOUR_MS);
      runs.push(app.server.runJobs());

      const soon = (read) => expect.poll(read, { timeout: 20_000 });
      await soon(() => smtp.subjectsTo(MODERATOR).join()).toContain('suspected minor');
      await soon(() => stateOf(silent)).toBe('closed');
      await soon(() => app.server.push.sent.length).toBeGreaterThan(0);
      expect(slow.flatMap(smtp.subjectsTo)).toEqual([]);

      resume();
      await Promise.all(runs);
      expect(slow.flatMap(smtp.subjectsTo)).toHaveLength(4);
    });
  },
  { SMTP_URL: smtp.url },
);
