import { afterAll, beforeEach, expect, test } from 'vitest';
import { startStandIn } from '../local/start';
import { startSmtp } from '../mail/testing/smtp';
import { HOUR_MS, MINUTE_MS } from '../platform/calendar';
import { chatting } from '../realtime/testing/chat';
import { onBothDatabases } from '../testing/harness';

const smtp = await startSmtp();
beforeEach(smtp.reset);
afterAll(smtp.close);

onBothDatabases(
  'notices over SMTP',
  (app) => {
    async function unreadDuringOutage() {
      const chat = await chatting(app);
      smtp.mood = 'refuses';
      await chat.b.say(chat.id, 'Hello');
      await app.wait(3 * MINUTE_MS);
      chat.b.reveal(chat.id);
      await chat.settle();
      await app.wait(2 * HOUR_MS);
      expect(smtp.received).toEqual([]);
      smtp.mood = 'accepts';
      return chat;
    }

    test('after an outage, all that waited goes out as one mail', async () => {
      const { author } = await unreadDuringOutage();
      await app.wait(2 * HOUR_MS);
      await app.wait(2 * HOUR_MS);

      expect(smtp.received).toMatchObject([{ to: [author.email] }]);
      const { source } = smtp.received[0];
      expect(source).toMatch(/^List-Unsubscribe:\s+<http:\S+\/mail\/unsubscribe\/\S+>/m);
      expect(source).toMatch(/^List-Unsubscribe-Post: List-Unsubscribe=One-Click/m);
    });

    test.each([
      ['reads', ({ author, id }) => author.read(id, 1)],
      ['turns mail off', ({ author }) => author.ok('PUT', '/me/preferences', { mail: false })],
    ])('nothing goes to a member who %s during the outage', async (_what, act) => {
      await act(await unreadDuringOutage());
      await app.wait(2 * HOUR_MS);
      expect(smtp.received).toEqual([]);
    });

    // The embedded database serves one node.
    if (app.engine === 'PGlite') return;

    test('nodes that start later send each notice, once between them', async () => {
      const authors = [];
      for (let count = 0; count < 8; count += 1) {
        const { author, id, b } = await chatting(app);
        await author.ok('PUT', '/me/device', { pushToken: author.email, platform: 'ios' });
        await b.say(id, 'Hello');
        authors.push(author.email);
      }
      const settings = { PORT: '0', DATABASE_URL: app.databaseUrl, SMTP_URL: smtp.url };
      const nodes = await Promise.all([1, 2, 3].map(() => startStandIn(settings)));
      const later = new Date(app.server.clock.now().getTime() + 3 * MINUTE_MS);
      for (const node of nodes) node.clock.set(later);
      await Promise.all(nodes.map((node) => node.runJobs().finally(node.close)));

      authors.sort();
      expect(smtp.received.flatMap(({ to }) => to).sort()).toEqual(authors);
      expect(nodes.flatMap(({ push }) => push.sent.map(({ token }) => token)).sort()).toEqual(
        authors,
      );
    });
  },
  { SMTP_URL: smtp.url },
);
