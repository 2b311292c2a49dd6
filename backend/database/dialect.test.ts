import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { DatabaseOutage } from '../platform/errors';
import { onBothDatabases, onEmbedded, onPostgres } from '../testing/harness';
import { QUERIES_BETWEEN_PLANS } from './dialect';

onBothDatabases('statements', (app) => {
  test('give values as the same JavaScript types', async () => {
    const { rows } = await sql`
      select count(*) as count, '2000-03-01'::date as day, ${new Date(0)}::timestamptz as instant,
        ${Buffer.from([0, 255])}::bytea as bytes, ${['a,"b', 'NULL']}::text[] as list,
        ${{ a: [1] }}::jsonb as json`.execute(app.db);

    expect(rows).toStrictEqual([
      {
        count: 1,
        day: '2000-03-01',
        instant: new Date(0),
        bytes: Buffer.from([0, 255]),
        list: ['a,"b', 'NULL'],
        json: { a: [1] },
      },
    ]);
  });

  test('that fail leave the connection in working order', async () => {
    const divide = (by) => sql`select 6 / ${by}::int as n`.execute(app.db);
    await expect(sql`select ${1} from nowhere`.execute(app.db)).rejects.toThrow('nowhere');
    await expect(divide(0)).rejects.toMatchObject({ code: '22012' });
    await expect(divide('six')).rejects.toMatchObject({ code: '22P02' });

    const answers = await Promise.all([divide(1), divide(2), divide(3)]);
    expect(answers.map(({ rows }) => rows[0].n)).toEqual([6, 3, 2]);
  });

  test('that fail unnoticed in a transaction fail its commit', async () => {
    const commit = app.db.transaction().execute(async (tx) => {
      await sql`select 1 / 0`.execute(tx).catch(() => {});
    });
    await expect(commit).rejects.toThrow();
  });

  test('are planned again after their table has grown', async () => {
    await app.db.connection().execute(async (db) => {
      const lookUp = () => sql`select from notes where n = ${1}`.execute(db);
      async function plan() {
        const { rows } = await sql`
          select name from pg_prepared_statements where statement like 'select from notes%'`.execute(
          db,
        );
        return JSON.stringify(await sql`explain execute ${sql.id(rows[0].name)}(1)`.execute(db));
      }
      await sql`create temporary table notes (n int primary key)`.execute(db);
      await sql`analyze notes`.execute(db);
      for (let run = 0; run < 10; run += 1) await lookUp();
      expect(await plan()).toContain('Seq Scan');

      await sql`insert into notes select generate_series(1, 20000)`.execute(db);
      for (let run = 0; run < QUERIES_BETWEEN_PLANS; run += 1) await sql`select ${1}`.execute(db);
      expect(await plan()).toContain('Index');
    });
  });
});

onPostgres('statements', (app) => {
  test('whose connection is cut under them fail as an outage, in a transaction too', async () => {
    const cut = (db) => sql`select pg_terminate_backend(pg_backend_pid())`.execute(db);
    await expect(app.db.transaction().execute(cut)).rejects.toBeInstanceOf(DatabaseOutage);
    await expect(cut(app.db)).rejects.toBeInstanceOf(DatabaseOutage);

    expect((await sql`select 1 as n`.execute(app.db)).rows).toEqual([{ n: 1 }]);
  });

  test("work again after another node's migration has added a column", async () => {
    const read = () => sql`select * from notes where n = ${1}`.execute(app.db);
    await sql`create table notes as select 1 as n`.execute(app.db);
    await app.server.idle();
    await read();
    await sql`alter table notes add column text text`.execute(app.db);

    await expect.poll(async () => (await read()).rows).toEqual([{ n: 1, text: null }]);
  });
});

// On a server of its own: the driver leaves the connection in disorder after this fault.
onEmbedded('a value that the driver can’t write', (app) => {
  test('is a fault, not an outage', async () => {
    await app.server.idle();
    await expect(sql`select ${{ n: 1n }}::jsonb`.execute(app.db)).rejects.toBeInstanceOf(TypeError);
    // Every connection shares the driver's half-written buffer, which garbles the next statement.
    await sql`select ${1}`.execute(app.db).catch(() => {});
  });
});
