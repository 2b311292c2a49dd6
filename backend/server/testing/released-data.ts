import { Kysely, sql } from 'kysely';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { openEmbedded } from '../../database/embedded';
import { migrate, migrator } from '../../database/migrate';
import { openPostgres } from '../../database/postgres';
import type { Database, Tables } from '../../database/tables';
import { createLog } from '../../platform/log';
import type { recordRelease } from './record-release';

export const fixtureOf = (commit: string) =>
  new URL(`./releases/${commit}.json.gz`, import.meta.url);
export const RELEASED_KEY = 'the key that the released data was written with';
/** How long the tests watch an upgraded server for mail and closings. */
export const HOURS_AFTER_UPGRADE = 23;

export type ReleasedData = Awaited<ReturnType<typeof recordRelease>>;

export const readReleasedData = (commit: string): ReleasedData =>
  JSON.parse(gunzipSync(readFileSync(fixtureOf(commit))).toString());

/** Every row and sequence, in a form that either database can load. */
export async function dumpDatabase(db: Database) {
  const { rows: layout } = await sql<{ name: string; columns: string[] }>`
    select table_name as name, json_agg(column_name) as columns from information_schema.columns
    where table_schema = 'public' and table_name not like 'kysely%' and is_generated = 'NEVER'
    group by table_name`.execute(db);
  const tables = [];
  for (const { name, columns } of layout) {
    const { rows } = await sql<{ row: object }>`
      select to_json(t) as row from ${sql.table(name)} as t`.execute(db);
    tables.push({ name, columns, rows: rows.map(({ row }) => row) });
  }
  const { rows: sequences } = await sql<{ name: string; value: number | null }>`
    select sequencename as name, last_value as value from pg_sequences`.execute(db);
  const { rows } = await sql<{ max: string }>`select max(name) from kysely_migration`.execute(db);
  return { migration: String(rows[0]?.max), tables, sequences };
}

/** Fills an empty database as the release left it, and migrates it at the instant of the recording. */
export async function loadAndUpgrade(
  { DATABASE_URL, DATA_DIR }: { DATABASE_URL?: string; DATA_DIR?: string },
  { dump, now }: ReleasedData,
) {
  const engine = await (DATABASE_URL
    ? openPostgres(DATABASE_URL, createLog('silent'))
    : openEmbedded(DATA_DIR ?? null));
  const db = new Kysely<Tables>({ dialect: engine.dialect });
  await migrator(db).migrateTo(dump.migration);

  await db.transaction().execute(async (tx) => {
    // No triggers and no foreign keys, as in any restore.
    await sql`set local session_replication_role = replica`.execute(tx);
    for (const { name, columns, rows } of dump.tables) {
      const [table, list] = [sql.table(name), sql.join(columns.map(sql.ref))];
      await sql`
        insert into ${table} (${list}) overriding system value
        select ${list} from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})
      `.execute(tx);
    }
    for (const { name, value } of dump.sequences) {
      await sql`select setval(${name}, ${value})`.execute(tx);
    }
  });

  // Shadows `now()` on this pool's one connection, or the fixture would age with every day.
  await sql`create function public.now() returns timestamptz return ${sql.lit(now)}::timestamptz`.execute(
    db,
  );
  await sql`set search_path = public, pg_catalog`.execute(db);
  await migrate(db).finally(() => db.destroy().then(engine.close));
}
