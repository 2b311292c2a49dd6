import { Kysely, sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { readCase } from '../cases/cases';
import { caseMessages } from '../cases/evidence';
import { closesAt, remindsAt } from '../conversations/deadlines';
import { HOUR_MS } from '../platform/calendar';
import { createLog } from '../platform/log';
import { scratchDatabase, TEST_DATABASE_URL } from '../testing/postgres';
import { openEmbedded } from './embedded';
import { migrate, migrator } from './migrate';
import { openPostgres } from './postgres';

const LAST_OF_0_1_0 = '011-privacy';

async function onPostgres() {
  const { url, drop } = await scratchDatabase();
  onTestFinished(drop);
  return openPostgres(url, createLog('silent'));
}

const ENGINES = {
  PGlite: () => openEmbedded(null),
  ...(TEST_DATABASE_URL && { PostgreSQL: onPostgres }),
};

async function databaseAt(migration, engineName) {
  const engine = await ENGINES[engineName]();
  const db = new Kysely({ dialect: engine.dialect });
  onTestFinished(() => db.destroy().then(engine.close));
  expect((await migrator(db).migrateTo(migration)).error).toBeUndefined();
  return db;
}

async function twoMembers(db) {
  const member = { birth_date: '1990-01-01', trust_score: 70, created_at: new Date() };
  const rows = await db.insertInto('users').values([member, member]).returning('id').execute();
  return rows.map(({ id }) => id);
}

test.each(Object.keys(ENGINES))('a report of 0.1.0 keeps each line once, on %s', async (name) => {
  const db = await databaseAt(LAST_OF_0_1_0, name);
  const [subject, reporter] = await twoMembers(db);
  const [conversationId, caseId] = [randomUUID(), randomUUID()];
  await sql`
    with talk as (
      insert into conversations (id, user_a, user_b, alias_a, alias_b, state, created_at)
      values (${conversationId}, ${subject}, ${reporter}, 'A', 'B', 'closed', now())
    ), said as (
      insert into messages (conversation_id, seq, sender_id, client_id, text, created_at)
      values (${conversationId}, 1, ${reporter}, 'one', 'Hello', now())
    ), reported as (
      insert into cases (id, kind, subject_id, other_id, evidence, created_at)
      values (${caseId}, 'report', ${subject}, ${reporter}, ${{ conversationId }}, now())
    )
    insert into case_messages
    values (${caseId}, 0, true, 'A bottle', now()), (${caseId}, 1, false, 'Hello', now())
  `.execute(db);

  await migrate(db);

  const scope = { db, now: new Date() };
  expect(await caseMessages(scope, await readCase(scope, caseId)).execute()).toMatchObject([
    { seq: 1, by_subject: false, text: 'Hello' },
    { seq: 0, by_subject: true, text: 'A bottle' },
  ]);
});

test.each(Object.keys(ENGINES))(
  'an old conversation is read, and silent only from the upgrade, on %s',
  async (name) => {
    const db = await databaseAt('012-reported-conversations', name);
    const [author, finder] = await twoMembers(db);
    const id = randomUUID();
    await sql`
    with talk as (
      insert into conversations (id, user_a, user_b, alias_a, alias_b, message_count, created_at)
      values (${id}, ${author}, ${finder}, 'A', 'B', 3, '2020-01-01')
    )
    insert into messages (conversation_id, seq, sender_id, client_id, text, created_at)
    select ${id}, seq, sender, seq, 'Hello', '2020-01-01'
    from unnest(${[author, finder, finder]}::uuid[]) with ordinality as said (sender, seq)
  `.execute(db);

    await migrate(db);

    const row = await db.selectFrom('conversations').selectAll().executeTakeFirstOrThrow();
    expect(row).toMatchObject({
      sent_a: 1,
      sent_b: 2,
      read_a: 3,
      turn: 'a',
      turn_seq: 2,
      notice_from: null,
    });
    expect(remindsAt(row)).toBeNull();
    expect((closesAt(row, null) - Date.now()) / HOUR_MS).toBeCloseTo(72, 1);
  },
);

test.each(Object.keys(ENGINES))(
  'a stop before the upgrade, and a mail server that is down, count as outages, on %s',
  async (name) => {
    const db = await databaseAt('016-operating', name);
    const then = new Date(Date.now() - 96 * HOUR_MS);
    await sql`insert into moderator_digest (morning) values (${then})`.execute(db);
    await sql`insert into last_mail_failure values (true, ${then}, 'down', true)`.execute(db);

    await migrate(db);

    const rowsOf = (table) => db.selectFrom(table).selectAll().execute();
    expect(await rowsOf('uptime')).toMatchObject([{ seen_at: then }]);
    expect(await rowsOf('last_mail_failure')).toMatchObject([{ down_since: then }]);
  },
);
