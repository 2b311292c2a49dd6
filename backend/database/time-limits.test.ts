import { sql } from 'kysely';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DatabaseOutage } from '../platform/errors';
import { standIn } from '../server/testing/in-process';
import { introduce, newMember } from '../testing/client';
import { TEST_DATABASE_URL } from '../testing/postgres';
import { newDatabase } from '../testing/process-in-test';

async function lock(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`begin; ${statement}`);
  let ended;
  const release = () => (ended ??= client.end());
  onTestFinished(release);
  return release;
}

describe.runIf(TEST_DATABASE_URL)("PostgreSQL's time limits", () => {
  test('give a call on a locked row its answer, while others are served, under SET ROLE too', async () => {
    const DATABASE_URL = await newDatabase();
    const { url, context } = await standIn({ DATABASE_URL });
    const pair = async () => introduce(await newMember(url), await newMember(url));
    const [stuck, other] = [await pair(), await pair()];
    const release = await lock(
      DATABASE_URL,
      `select from conversations where id = '${stuck.conversationId}' for update`,
    );

    const slowButHealthy = context.db.transaction().execute(async (db) => {
      await sql`set local role pg_signal_backend`.execute(db);
      await sql`select pg_sleep(5.5)`.execute(db);
    });
    const leaving = stuck.finder.post(`/conversations/${stuck.conversationId}/leave`);
    const otherLeaving = other.finder.leave(other.conversationId).then(() => 'the other');
    expect(await Promise.race([leaving, otherLeaving])).toBe('the other');
    expect(await leaving).toMatchObject({ status: 503, code: 'unavailable' });

    await slowButHealthy;
    await release();
    await stuck.finder.leave(stuck.conversationId);
  });

  test('end a statement that takes too long', async () => {
    const { context } = await standIn({
      DATABASE_URL: `${await newDatabase()}?statement_timeout=1500`,
    });
    await expect(sql`select pg_sleep(60)`.execute(context.db)).rejects.toThrow(DatabaseOutage);
  });

  test("don't apply to migrations", async () => {
    const DATABASE_URL = await newDatabase();
    await (await standIn({ DATABASE_URL })).close();
    const release = await lock(DATABASE_URL, 'lock table kysely_migration');
    setTimeout(release, 2000);

    const { url } = await standIn({ DATABASE_URL: `${DATABASE_URL}?statement_timeout=1000` });
    expect((await fetch(`${url}/health`)).status).toBe(200);
  });
});
