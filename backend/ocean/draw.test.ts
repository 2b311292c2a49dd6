import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { transact } from '../context/transaction';
import { onBothDatabases } from '../testing/harness';
import { drawBottle } from './draw';

onBothDatabases('drawing', (app) => {
  /** `slots` bottles, of which only those in `adrift` can be found. The `others` are spent or skipped. */
  async function ocean(slots, adrift, others) {
    const [author, finder] = [await app.member(), await app.member()];
    await finder.ok('PUT', '/me/preferences', { skippedLanguages: ['de'] });
    await sql`
      insert into bottles (author_id, client_id, text, state, language, created_at, expires_at)
      select ${author.id}::uuid, gen_random_uuid(), n::text,
        case when n = any(${adrift}::int[]) or ${others === 'skipped'} then 'drifting' else 'expired' end,
        case when n <> all(${adrift}::int[]) then 'de' when n = 1 then 'und' when n < 4 then 'it' else 'fr' end,
        '2027-03-01', '2027-03-31'
      from generate_series(1, ${slots}::int) as n`.execute(app.db);

    return (draws) =>
      transact(app.server.context, async (tx) => {
        await sql`select setseed(0.42)`.execute(tx.db);
        const counts = new Map(adrift.map((n) => [String(n), 0]));
        for (let draw = 0; draw < draws; draw += 1) {
          const { text } = await drawBottle(tx, finder.id);
          counts.set(text, counts.get(text) + 1);
        }
        return [...counts.values()];
      });
  }

  test.each([
    ['in a crowd and after long gaps', 600, [1, 2, 3, 4, 5, 6, 7, 150, 599, 600], 'spent'],
    ['when nearly every slot is spent', 6000, [1, 2, 3, 4, 5, 6, 7, 8, 3000, 6000], 'spent'],
    ['when most are in a skipped language', 600, [1, 2, 3, 4, 5, 6, 7, 150, 599, 600], 'skipped'],
    ['when nearly all are', 6000, [1, 2, 3, 4, 5, 6, 7, 8, 3000, 5990], 'skipped'],
  ])('every bottle is equally likely %s', async (_name, slots, adrift, others) => {
    const counts = await (await ocean(slots, adrift, others))(300);
    const chiSquared = counts.reduce((sum, count) => sum + (count - 30) ** 2 / 30, 0);
    // With 9 degrees of freedom, a fair draw passes 45 once in a million runs.
    expect(chiSquared).toBeLessThan(45);
  });
});
