import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { chatting } from '../realtime/testing/chat';
import { onPostgres } from '../testing/harness';
import { ADRIFT, isAnchored } from './eligibility';
import { TEXTS } from './testing/texts';

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const tryThrow = (member) => member.post('/bottles', { text: TEXTS.de, clientId: randomUUID() });

onPostgres('races', (app) => {
  const rows = async (query) => (await query.execute(app.db)).rows;

  test('twenty finders and five bottles: each bottle has one holder', async () => {
    const author = await app.member({ premium: true });
    await times(5, () => author.throw());
    const finders = await times(20, () => app.member());

    const found = (await Promise.all(finders.map((finder) => finder.find()))).filter(Boolean);
    expect(found).toHaveLength(5);
    expect(new Set(found.map(({ id }) => id)).size).toBe(5);
  });

  test('one member on many phones spends one bottle and one pickup', async () => {
    const [author, member] = [await app.member({ premium: true }), await app.member()];
    await times(10, () => author.throw());

    const [throws, finds] = await Promise.all([
      times(8, () => tryThrow(member)),
      times(8, () => member.find()),
    ]);
    expect(throws.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(new Set(finds.map(({ id }) => id)).size).toBe(1);
    expect((await member.me()).quota).toMatchObject({ bottlesLeft: 0, pickupsLeft: 2 });
  });

  test("ten finders open one author's bottles: one talks, nine get their pickup back", async () => {
    const author = await app.member({ premium: true });
    await times(10, () => author.throw());
    const finders = await times(10, () => app.member());
    const held = await Promise.all(finders.map((finder) => finder.find()));

    const answers = await times(10, (n) => finders[n].post(`/bottles/${held[n].id}/open`));
    const left = await times(10, async (n) => (await finders[n].me()).quota.pickupsLeft);
    expect(answers.filter(({ code }) => code === 'bottle_unavailable')).toHaveLength(9);
    expect(left).toEqual(answers.map(({ status }) => (status === 200 ? 2 : 3)));
  });

  test("two members open each other's bottles: one conversation", async () => {
    const pair = await times(2, () => app.member());
    await times(2, (n) => pair[n].throw());
    const held = await times(2, (n) => pair[n].find());

    const answers = await times(2, (n) => pair[n].post(`/bottles/${held[n].id}/open`));
    expect(answers.map(({ code }) => code).sort()).toEqual(['conversation_active', undefined]);
  });

  test('a double tap on "I can\'t read this" takes the finder out of the count once', async () => {
    const [author, earlier, finder] = await times(3, () => app.member());
    const { id } = await author.throw(TEXTS.de);
    await earlier.throwBack((await earlier.find()).id);
    await finder.find();
    await times(6, () => finder.post(`/bottles/${id}/return`, { unreadable: true }));
    expect(await author.bottles()).toMatchObject([{ timesFound: 1 }]);
    expect((await finder.me()).quota).toMatchObject({ pickupsLeft: 3, findsLeft: 30 });
  });

  test('five bottles taken back at once give one back', async () => {
    const author = await app.member({ premium: true });
    const thrown = await times(5, () => author.throw());
    await times(5, (n) => author.delete(`/bottles/${thrown[n].id}`));
    expect((await author.me()).quota.bottlesLeft).toBe(6);
  });

  test('when accepting races leaving, the bottle is spent exactly if the two were revealed', async () => {
    for (let round = 0; round < 6; round += 1) {
      const { author, bottleId, id, path, a, b } = await chatting(app);
      a.reveal(id);
      await b.next('reveal.state');
      const leaving = author.leave(id);
      await setTimeout(round * 2);
      b.reveal(id);
      await Promise.all([leaving, b.settle()]);

      const spent = (await author.ok('GET', path)).reveal === 'revealed';
      expect(await author.bottles()).toMatchObject([
        { spent, state: spent ? 'opened' : 'drifting' },
      ]);
      await author.delete(`/bottles/${bottleId}`);
    }
  });

  test('a throw, a find and a watch sent during a deletion leave nothing behind', async () => {
    const author = await app.member({ premium: true });
    await times(8, () => author.throw());
    await times(8, async () => {
      const member = await app.member();
      await Promise.all([
        member.delete('/me'),
        tryThrow(member),
        member.post('/bottles/pickup'),
        member.put('/me/watch'),
      ]);
    });
    const gone = sql`(select id from users where status = 'deleted')`;
    expect(
      await rows(sql`select id from bottles where held_by in ${gone} or (author_id in ${gone} and text <> '')
        union all select user_id from watches`),
    ).toEqual([]);
  });

  test('the database itself refuses a second active conversation', async () => {
    const [{ author }, third] = [await app.pair(), await app.member()];
    const second = {
      user_a: third.id,
      user_b: author.id,
      alias_a: 'a',
      alias_b: 'b',
      created_at: new Date(),
    };
    await expect(app.db.insertInto('conversations').values(second).execute()).rejects.toMatchObject(
      { code: '23505' },
    );
  });

  test('a storm of every move leaves the books straight, with no deadlock', async () => {
    const members = await times(16, () => app.member({ premium: true }));
    await times(16, async (n) => {
      const member = members[n];
      for (let round = n; round < n + 14; round += 1) {
        const [thrown, { body }] = await Promise.all([
          tryThrow(member),
          member.post('/bottles/pickup'),
        ]);
        const { activeConversationId } = await member.me();
        await Promise.all([
          body.bottle && member.post(`/bottles/${body.bottle.id}/open`),
          body.bottle &&
            round % 2 === 0 &&
            member.post(`/bottles/${body.bottle.id}/return`, { unreadable: round % 4 === 0 }),
          member.put('/me/preferences', { skippedLanguages: [] }),
          thrown.body.id && round % 3 === 0 && member.delete(`/bottles/${thrown.body.id}`),
          activeConversationId && member.leave(activeConversationId),
        ]);
      }
    });

    expect(app.logs.filter((line) => line.includes('deadlock'))).toEqual([]);
    expect((await rows(sql`select 1 from conversations`)).length).toBeGreaterThan(5);
    const faults = {
      wronglyAnchored: sql`select id from bottles b where ${ADRIFT} and anchored <> ${isAnchored(sql.ref('b.author_id'))}`,
      hopelessHolds: sql`select id from bottles
        where state = 'held' and (anchored or held_by in (select user_id from active_members))`,
      wrongTimesFound: sql`select id from bottles b
        where times_found <> (select count(*) from finds where bottle_id = b.id and not unreadable)`,
      miscounted: sql`select user_id from quotas q
        where bottles_used <> (select count(*) from bottles where author_id = q.user_id and not refunded)
          or pickups_used <> (select count(*) from finds where finder_id = q.user_id and outcome in ('held', 'opened'))
          or bottles_used > 10 or pickups_used > 10`,
    };
    for (const [fault, query] of Object.entries(faults))
      expect(await rows(query), fault).toEqual([]);
  });
});
