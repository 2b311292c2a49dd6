import { sql } from 'kysely';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { livedIn, tracesOf } from '../privacy/testing/traces';
import { onEmbedded } from '../testing/harness';
import { TOPICS } from './topics';

const BACKEND = new URL('../', import.meta.url);
const SOURCES = readdirSync(BACKEND, { recursive: true })
  .filter((path) => /\.tsx?$/.test(path) && !/\.test\.|testing|node_modules/.test(path))
  .map((path) => ({ path, text: readFileSync(new URL(path, BACKEND), 'utf8') }));
const RETENTION = TOPICS.flatMap(({ personalData }) => Object.entries(personalData?.tables ?? {}));

const foldersMatching = (pattern, sources = SOURCES) => [
  ...new Set(
    sources.filter(({ text }) => pattern.test(text)).map(({ path }) => path.split(/[\\/]/)[0]),
  ),
];

test.each(RETENTION)('only the topic that declares %s writes to it', (table) => {
  const declarations = SOURCES.filter(({ path }) => path.endsWith('tables.ts'));
  const owners = foldersMatching(new RegExp(`^ {4}${table}: `, 'm'), declarations);
  const writers = foldersMatching(
    new RegExp(
      `((insertInto|updateTable|deleteFrom)\\('|deleteRowsOf\\([^)]*'|(insert into|update|delete from)\\s+)${table}\\b`,
    ),
  );

  expect(owners).toHaveLength(1);
  expect(writers.filter((folder) => folder !== owners[0])).toEqual([]);
});

onEmbedded('the tables', (app) => {
  test('each has one topic that says what deleting an account does to it', async () => {
    const { rows } = await sql`
      select tablename from pg_tables
      where schemaname = 'public' and tablename not like 'kysely%' and tablename <> 'installation'
    `.execute(app.db);
    expect(RETENTION.map(([table]) => table).sort()).toEqual(
      rows.map((row) => row.tablename).sort(),
    );
  });

  test('only those that are declared as kept still name a deleted member', async () => {
    const { lea } = await livedIn(app);
    await lea.ok('DELETE', '/me');
    await app.server.idle();

    const kept = RETENTION.filter(([, retention]) => retention === 'kept').map(([table]) => table);
    expect(kept).toEqual(expect.arrayContaining(await tracesOf(app, lea.id, lea.email)));
  });
});
