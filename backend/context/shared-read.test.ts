import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { onBothDatabases } from '../testing/harness';
import { sharedRead } from './shared-read';
import { databaseScope, transact } from './transaction';

onBothDatabases('shared reads', (app) => {
  const scoreOf = (_now, member) => sql`select trust_score from users where id = ${member}`;

  test('those that arrive together make one query, and each gets its own rows', async () => {
    const query = vi.fn(scoreOf);
    const read = sharedRead(query);
    const [low, high] = await Promise.all([40, 90].map((trustScore) => app.member({ trustScore })));
    const ids = [high.id, crypto.randomUUID(), low.id, high.id];

    const rows = await Promise.all(ids.map((id) => read(databaseScope(app.server.context), id)));

    expect(rows).toEqual([[{ trust_score: 90 }], [], [{ trust_score: 40 }], [{ trust_score: 90 }]]);
    expect(query).toHaveBeenCalledOnce();
  });

  test('one in a transaction sees what that has written', async () => {
    const { id } = await app.member();
    const rows = await transact(app.server.context, async (tx) => {
      await sql`update users set trust_score = 55`.execute(tx.db);
      return sharedRead(scoreOf)(tx, id);
    });
    expect(rows).toEqual([{ trust_score: 55 }]);
  });

  test('members who catch up at once get the answers that they would get one by one', async () => {
    const pairs = [await app.pair({ premium: true }), await app.pair()];
    const members = pairs.flatMap(({ author, finder }) => [author, finder]);
    const paths = ['/me', '/ocean', '/bottles/mine', '/conversations', '/conversations/nonsense'];
    paths.push(...pairs.map(({ conversationId }) => `/conversations/${conversationId}`));
    const calls = members.flatMap((member) =>
      paths.map((path) => async () => (await member.call('GET', path)).body),
    );

    const oneByOne = [];
    for (const call of calls) oneByOne.push(await call());

    expect(await Promise.all(calls.map((call) => call()))).toEqual(oneByOne);
  });
});
