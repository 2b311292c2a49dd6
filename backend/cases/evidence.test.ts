import { expect, test } from 'vitest';
import { moderator } from '../back-office/testing/moderator';
import { DAY_MS } from '../platform/calendar';
import { chatting } from '../realtime/testing/chat';
import { BOTTLE_TEXT } from '../testing/client';
import { tablesHolding } from '../testing/dump';
import { onBothDatabases } from '../testing/harness';

const [SUBJECTS, REPORTERS] = ['Send me the savings', 'That sounds odd'];
const WHOLE = [BOTTLE_TEXT, SUBJECTS, REPORTERS];

onBothDatabases('a reported conversation', (app) => {
  async function reported() {
    const { author, finder, id, a, b } = await chatting(app);
    await a.say(id, SUBJECTS);
    await b.say(id, REPORTERS);
    await finder.ok('POST', '/reports', { conversationId: id, reason: 'scam' });
    const [path] = await (await moderator(app)).queue();

    async function lines() {
      const { html } = await (await moderator(app)).visit(path);
      return [...html.matchAll(/"words (?:paper|bubble)">([^<]*)/g)].map(([, text]) => text);
    }
    const settle = async () => (await moderator(app)).decide(path, 'dismiss');
    return { id, subject: author, reporter: finder, lines, settle };
  }

  async function purge() {
    app.skip(31 * DAY_MS);
    await app.server.runJobs();
  }

  test('is read in place, with no second copy of its messages', async () => {
    const { lines } = await reported();
    expect(await lines()).toEqual(WHOLE);
    expect(await tablesHolding(app.db, SUBJECTS)).toEqual(['messages']);
  });

  test.each([[['subject']], [['reporter']], [['subject', 'reporter']]])(
    'stays whole in an open case, each line once, after the deletion of %j',
    async (leavers) => {
      const report = await reported();
      for (const leaver of leavers) await report[leaver].ok('DELETE', '/me');
      expect(await report.lines()).toEqual(WHOLE);

      await purge();
      expect(await report.lines()).toEqual(WHOLE);
      const erased = leavers.includes('subject') ? SUBJECTS : REPORTERS;
      expect(await tablesHolding(app.db, erased)).toEqual(['case_messages']);
    },
  );

  test.each(['before', 'after'])(
    'loses the words of a reporter who leaves %s its case is settled, and keeps the rest',
    async (when) => {
      const { reporter, lines, settle } = await reported();
      if (when === 'after') await settle();
      await reporter.ok('DELETE', '/me');
      if (when === 'before') await settle();
      expect(await lines()).toEqual([BOTTLE_TEXT, SUBJECTS]);

      await purge();
      expect(await lines()).toEqual([BOTTLE_TEXT, SUBJECTS]);
      expect(await tablesHolding(app.db, REPORTERS)).toEqual([]);
    },
  );

  test('stays whole in the reports of both sides', async () => {
    const { id, subject, reporter } = await reported();
    await subject.ok('POST', '/reports', { conversationId: id, reason: 'other' });
    for (const member of [subject, reporter]) await member.ok('DELETE', '/me');
    await purge();

    const office = await moderator(app);
    const pages = await Promise.all((await office.queue()).map((path) => office.visit(path)));
    expect(pages.map(({ html }) => WHOLE.filter((line) => html.includes(line)))).toEqual([
      WHOLE,
      WHOLE,
    ]);
  });
});
