import { beforeEach, expect, test } from 'vitest';
import { openCase } from '../cases/cases';
import { transact } from '../context/transaction';
import { HOUR_MS, MINUTE_MS } from '../platform/calendar';
import { chatting, FLAGGED, THREAT } from '../realtime/testing/chat';
import { onBothDatabases } from '../testing/harness';
import { moderator, MODERATOR } from './testing/moderator';

const COLLEAGUE = 'colleague@bottle.example';
const titlesIn = ({ html }) =>
  [...html.matchAll(/cases\/[\w-]+"><strong>([^<]+)/g)].map(([, title]) => title);

onBothDatabases(
  'the queue',
  (app) => {
    beforeEach(() => app.server.mailbox.clear());

    async function reported(reason) {
      const pair = await app.pair();
      await pair.author.ok('DELETE', `/bottles/${pair.bottleId}`);
      await pair.finder.ok('POST', '/reports', { conversationId: pair.conversationId, reason });
      return pair;
    }

    test('is ordered by harm, under what needs attention', async () => {
      const { id: subjectId } = await app.member();
      const text = (kind, rule, score) => ({
        kind,
        score,
        suspectedMinor: rule === 'minor',
        evidence: { source: 'message', rule },
      });
      for (const newCase of [
        text('rejection', 'hate', 1),
        text('flag', 'harassment', 0.99),
        text('rejection', 'sextortion', 0.8),
        text('rejection', 'threat', 0.9),
        text('flag', 'minor', 1),
        { kind: 'second_look', evidence: { estimatedAge: 21 } },
        text('flag', 'scam', 0.5),
        text('flag', 'distress', 1),
      ]) {
        await transact(app.server.context, (tx) => openCase(tx, { ...newCase, subjectId }));
      }
      await reported('scam');
      await reported('minor');

      const page = await (await moderator(app)).visit('/moderation');
      expect(titlesIn(page)).toEqual([
        'Reported conversation: minor',
        'Flagged message: mention of a minor',
        'Someone writes of ending their life',
        'Reported conversation: scam',
        'Rejected message: threat',
        'Rejected message: sextortion',
        'Flagged message: scam, or a request for money',
        'Flagged message: harassment',
        'Rejected message: hate',
        'Second look: the face seems under 23',
      ]);
      expect(page.html).toMatch(
        /Open cases.*10 \(2 about a suspected minor.*Reported conversation/,
      );
    });

    test('deciding leads to the next case, and the last one to the queue', async () => {
      await reported('scam');
      await reported('other');
      const office = await moderator(app);
      const [first, second] = await office.queue();
      const { location } = await office.submit(first, 'dismiss');
      expect(location).toContain(second);
      expect((await office.visit(location)).html).toContain('Decision recorded');
      expect((await office.submit(second, 'dismiss')).location).toMatch(/^\/moderation\?/);
    });

    test('cases come before the status, unless a line needs attention', async () => {
      await reported('scam');
      const { html } = await (await moderator(app)).visit('/moderation');
      expect(html).not.toContain('Needs attention');
      expect(html.indexOf('Reported conversation')).toBeLessThan(html.indexOf('Open cases'));
    });

    test('two moderators who follow the next case never get the same one', async () => {
      const { id: subjectId } = await app.member();
      await transact(app.server.context, async (tx) => {
        for (let count = 0; count < 20; count += 1) {
          await openCase(tx, {
            kind: 'rejection',
            subjectId,
            evidence: { source: 'bio', text: 'A text' },
          });
        }
      });
      async function work(office) {
        const statuses = [];
        let { location } = await office.visit('/moderation/next');
        while (location.includes('/cases/')) {
          const answer = await office.submit(location, 'confirm', { note: '' });
          statuses.push(answer.status);
          location = answer.location ?? '';
        }
        return statuses;
      }
      const offices = [await moderator(app), await moderator(app, COLLEAGUE)];
      expect((await Promise.all(offices.map(work))).flat()).toEqual(Array(20).fill(303));
    });

    test('a case says who else has it open, for a quarter of an hour', async () => {
      await reported('scam');
      const [office, colleague] = [await moderator(app), await moderator(app, COLLEAGUE)];
      const [path] = await office.queue();
      await colleague.visit(path);
      expect((await office.visit('/moderation')).html).toContain(`Open with ${COLLEAGUE}`);
      expect((await office.visit(path)).html).toContain(`${COLLEAGUE} has this case open too`);
      expect((await office.visit('/moderation/next')).location).toBe('/moderation');
      app.skip(15 * MINUTE_MS);
      expect((await office.visit('/moderation/next')).location).toBe(path);
    });

    test('a decision after the session has ended says so, and signing in leads back to the case', async () => {
      await reported('scam');
      const office = await moderator(app);
      const [path] = await office.queue();
      app.skip(13 * HOUR_MS);
      const { location } = await office.decide(path, 'warn');
      expect((await office.visit(location)).html).toContain('nothing was saved');
      expect((await office.signIn()).location).toBe(path);
      expect(await office.queue()).toEqual([path]);
    });

    test.each([false, true])(
      'a double click decides once, and says so twice (deleted: %s)',
      async (deletes) => {
        const { author, finder } = await reported('scam');
        if (deletes) await author.ok('DELETE', '/me');
        const office = await moderator(app);
        const [path] = await office.queue();
        const answers = await Promise.all([
          office.decide(path, 'warn'),
          office.decide(path, 'warn'),
        ]);
        await app.server.idle();

        expect(answers.map(({ status }) => status)).toEqual([303, 303]);
        expect(app.subjectsTo(finder)).toEqual(['We acted on your report']);
      },
    );

    test('a case that grew while it was being read isn’t decided unread', async () => {
      const { author, finder, conversationId } = await reported('scam');
      const office = await moderator(app);
      await finder.ok('POST', '/reports', { conversationId, reason: 'minor' });
      expect((await office.decideFirst('dismiss', { revision: 0 })).status).toBe(409);
      expect((await author.get('/me')).code).toBe('suspended');
    });

    test('a ban settles the member’s other cases, except a minor’s', async () => {
      const { author, finder, id, a } = await chatting(app);
      for (const text of [FLAGGED, THREAT, "I'm in 9th grade"]) await a.say(id, text);
      await finder.ok('POST', '/reports', { conversationId: id, reason: 'scam' });
      const office = await moderator(app);
      expect(await office.queue()).toHaveLength(4);
      await office.submit((await office.queue()).at(-1), 'ban');
      await app.server.idle();

      expect(titlesIn(await office.visit('/moderation'))).toEqual([
        'Flagged message: mention of a minor',
      ]);
      expect(app.subjectsTo(finder)).toEqual(['We acted on your report']);
      expect(app.subjectsTo(author)).toEqual(['Your Bottle account is banned']);
    });

    test('a burst of suspected minors gives each moderator one mail, with only a count', async () => {
      for (let count = 0; count < 3; count += 1) {
        await reported('minor');
        await app.wait(1000);
      }
      await app.wait(50_000);
      const text = `3 cases of a suspected minor went to the top of the queue. Please look now.\n${app.url}/moderation\n`;
      expect(app.server.mailbox.read(COLLEAGUE)).toMatchObject([{ text }]);
      await app.wait(10 * MINUTE_MS);
      expect(app.server.mailbox.read(MODERATOR)).toMatchObject([{ text }]);
    });

    test('other cases give one digest a day, while they wait', async () => {
      const subjectsAfter = async (hours) => {
        for (let hour = 0; hour < hours; hour += 6) await app.wait(6 * HOUR_MS);
        return app.subjectsTo({ email: COLLEAGUE });
      };
      await reported('scam');
      expect(await subjectsAfter(48)).toEqual(Array(2).fill('Bottle: 1 case waiting'));
      await (await moderator(app)).decideFirst('dismiss');
      expect(await subjectsAfter(24)).toHaveLength(2);
    });
  },
  { MODERATOR_EMAILS: `${MODERATOR},${COLLEAGUE}` },
);
