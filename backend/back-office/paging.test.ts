import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openCase } from '../cases/cases';
import { transact } from '../context/transaction';
import { logAction } from '../moderation/log';
import { onBothDatabases } from '../testing/harness';
import { moderator, MODERATOR } from './testing/moderator';

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const linkedPages = ({ html }) =>
  [...html.matchAll(/\?page=(\d+)/g)].map(([, page]) => Number(page));
const casesIn = ({ html }) => html.match(/\/moderation\/cases\/[\w-]+/g) ?? [];

onBothDatabases('paging in the back office', (app) => {
  const inTurn = (count, work) =>
    transact(app.server.context, async (tx) => {
      for (const number of upTo(count)) await work(tx, number);
    });

  async function rejections(count) {
    const { id: subjectId } = await app.member();
    const evidence = { source: 'bio', text: 'A doubtful text', rule: 'scam' };
    await inTurn(count, (tx) => openCase(tx, { kind: 'rejection', subjectId, evidence }));
  }

  test('the queue shows each case once, 50 to a page, even when they tie', async () => {
    await rejections(101);
    const office = await moderator(app);
    const pages = await Promise.all(
      upTo(3).map((page) => office.visit(`/moderation?page=${page}`)),
    );

    expect(pages.map((page) => casesIn(page).length)).toEqual([50, 50, 1]);
    expect(new Set(pages.flatMap(casesIn)).size).toBe(101);
    expect(pages.map(linkedPages)).toEqual([[2], [1, 3], [2]]);
  });

  test('a page that is no number is the first, and so is one that has emptied', async () => {
    await rejections(1);
    const office = await moderator(app);
    for (const page of ['x', '0', '-1', '1e99', '7']) {
      expect(casesIn(await office.visit(`/moderation?page=${page}`))).toHaveLength(1);
    }
  });

  test('the log goes back in time', async () => {
    const { id: memberId } = await app.member();
    await inTurn(51, (tx, number) =>
      logAction(tx, { moderator: MODERATOR, memberId, action: number === 1 ? 'ban' : 'warn' }),
    );
    const office = await moderator(app);

    expect((await office.visit('/moderation/log')).html).not.toContain('Banned');
    expect((await office.visit('/moderation/log?page=2')).html).toContain('Banned');
  });

  test('a long conversation opens at its end, and its case file has all of it', async () => {
    const { author, finder, conversationId } = await app.pair();
    await sql`
      insert into messages (conversation_id, seq, sender_id, client_id, text, created_at)
      select ${conversationId}, n, ${author.id}, n, 'Line ' || n, now() from generate_series(1, 250) n
    `.execute(app.db);
    await finder.ok('POST', '/reports', { conversationId, reason: 'minor' });
    const office = await moderator(app);
    const [path] = await office.queue();
    const linesAt = async (url) =>
      [...(await office.visit(url)).html.matchAll(/Line (\d+)/g)].map(([, line]) => Number(line));

    expect(await linesAt(path)).toEqual(upTo(250).slice(50));
    expect(await linesAt(`${path}?page=2`)).toEqual(upTo(50));
    expect(await linesAt(`${path}/file`)).toEqual(upTo(250));
  });
});
