import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { transact } from '../context/transaction';
import { startStandIn } from '../local/start';
import { DAY_MS, HOUR_MS } from '../platform/calendar';
import { chatting } from '../realtime/testing/chat';
import { onBothDatabases } from '../testing/harness';
import { queueMail } from './queue';
import { startSmtp } from './testing/smtp';

const smtp = await startSmtp();
const SMTP_URL = `${smtp.url}?greetingTimeout=1000&socketTimeout=1000`;
const greeting = (to = 'lea@example.ch') => ({ to, subject: 'Hello', text: 'From the sea' });

beforeEach(smtp.reset);
afterAll(smtp.close);

onBothDatabases(
  'mail over SMTP',
  (app) => {
    const queued = () => app.db.selectFrom('mail_queue').selectAll().execute();
    const queue = (mail) => transact(app.server.context, (tx) => queueMail(tx, mail));
    async function after(ms) {
      await app.server.idle();
      app.skip(ms);
      await app.server.runJobs();
    }

    test('reaches its reader, from the contact address', async () => {
      await queue(greeting());
      await app.server.idle();

      expect(smtp.received).toMatchObject([{ to: ['lea@example.ch'] }]);
      expect(smtp.received[0].source).toMatch(/^From: Bottle <hello@bottle.example>/m);
      expect(await queued()).toEqual([]);
    });

    test("a mail that is refused for its content holds up none of its reader's later mail", async () => {
      await queue({ ...greeting(), text: 'You sent spam.example' });
      await queue({ ...greeting(), subject: 'Later' });
      await after(HOUR_MS);
      expect([smtp.subjectsTo('lea@example.ch'), (await queued()).length]).toEqual([['Later'], 1]);
    });

    test('one full mailbox is no outage', async () => {
      smtp.mood = 'has a full mailbox';
      await queue(greeting());
      await after(2 * HOUR_MS);
      const failure = await app.db.selectFrom('last_mail_failure').selectAll().executeTakeFirst();
      expect([failure.down_since, (await queued()).length]).toEqual([null, 1]);
    });

    test.each(['refuses', 'relays nothing', 'never greets', 'never answers'])(
      'a server that %s fails no call, and gets the mail once when it recovers',
      async (mood) => {
        smtp.mood = mood;
        await queue(greeting());
        await app.server.idle();

        smtp.mood = 'accepts';
        await after(0);
        expect(smtp.received).toEqual([]);
        await after(HOUR_MS);
        await after(DAY_MS);
        expect(smtp.received).toMatchObject([{ to: ['lea@example.ch'] }]);
        expect(app.logs.join()).not.toContain('lea@example.ch');
      },
    );

    test('waits longer after each failure, but never gives up', async () => {
      smtp.mood = 'refuses';
      await queue(greeting());
      await after(20_000);
      await after(20_000);
      expect(smtp.offers).toBe(2);

      await app.db.updateTable('mail_queue').set({ attempts: 5000 }).execute();
      for (let tries = 0; tries < 3; tries += 1) await after(21 * 60_000);
      expect(smtp.offers).toBe(5);
      expect(await queued()).toHaveLength(1);
    });

    test('an address refused with 550 is tried once', async () => {
      smtp.mood = 'knows nobody';
      await queue(greeting());
      await after(DAY_MS);

      expect(smtp.offers).toBe(1);
      expect(await queued()).toEqual([]);
    });

    test('a notice to an address refused with 550 is tried once', async () => {
      const chat = await chatting(app);
      smtp.mood = 'knows nobody';
      await chat.b.say(chat.id, 'Hello');
      for (let hour = 0; hour < 3; hour += 1) await app.wait(HOUR_MS);

      expect(smtp.offers).toBe(1);
    });

    test('one reader gets all their mail in order, however much an outage held back', async () => {
      const subjects = Array.from({ length: 12 }, (_, index) => `Mail ${index}`);
      for (const subject of subjects) {
        smtp.mood = subject === subjects.at(-1) ? 'accepts' : 'refuses';
        await queue({ ...greeting(), subject });
        await app.server.idle();
      }

      expect(smtp.subjectsTo('lea@example.ch')).toEqual(subjects);
    });

    test('sends nothing for a transaction that fails', async () => {
      const failing = transact(app.server.context, async (tx) => {
        await queueMail(tx, greeting());
        throw new Error('changed its mind');
      });
      await expect(failing).rejects.toThrow('changed its mind');
      await after(DAY_MS);
      expect(smtp.offers).toBe(0);
    });

    test('takes over from a node that died while sending, once its claim runs out', async () => {
      const claim = (seconds) =>
        sql`update mail_queue set claimed_until = now() + make_interval(secs => ${seconds})`.execute(
          app.db,
        );
      smtp.mood = 'refuses';
      await queue(greeting());
      await app.server.idle();
      smtp.mood = 'accepts';

      await claim(300);
      await after(DAY_MS);
      expect(smtp.received).toEqual([]);
      await claim(-1);
      await after(0);
      expect(smtp.received).toHaveLength(1);
    });

    // The embedded database serves one node.
    if (app.engine === 'PGlite') return;

    test('two nodes send each mail once', async () => {
      const other = await startStandIn({ PORT: '0', DATABASE_URL: app.databaseUrl, SMTP_URL });
      await other.idle();
      const addresses = Array.from({ length: 25 }, (_, index) => `m${10 + index}@example.ch`);
      smtp.mood = 'refuses';
      await Promise.all(addresses.map((address) => queue(greeting(address))));
      await app.server.idle();

      smtp.mood = 'accepts';
      app.skip(HOUR_MS);
      other.clock.set(app.server.clock.now());
      await Promise.all([app.server.runJobs(), other.runJobs()]).finally(other.close);
      expect(smtp.received.flatMap(({ to }) => to).sort()).toEqual(addresses);
    });
  },
  { SMTP_URL, CONTACT_EMAIL: 'hello@bottle.example' },
);
