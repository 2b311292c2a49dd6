import { sql } from 'kysely';
import fs from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLog } from '../platform/log';
import { readSettings } from '../platform/settings';
import { scratchFolder } from '../testing/folder';
import { openDatabase, tidyEmbedded } from './open';

async function open(folder) {
  const database = await openDatabase(
    readSettings('local', { DATA_DIR: folder }),
    createLog('silent'),
  );
  onTestFinished(database.close);
  return database.db;
}

test('every commit reaches the disk', async () => {
  const db = await open(scratchFolder());
  await sql`create table notes (n int)`.execute(db);
  const fsync = vi.spyOn(fs, 'fsyncSync');

  for (let n = 0; n < 20; n += 1) await sql`insert into notes values (${n})`.execute(db);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
});

test('tidying stops a busy table from growing, even after a first start was cut short', async () => {
  const folder = scratchFolder();
  fs.mkdirSync(join(folder, 'database.new'));
  fs.writeFileSync(join(folder, 'database.new', 'PG_VERSION'), '');
  const db = await open(folder);
  await sql`create table notes as select generate_series(1, 5000) as n`.execute(db);

  const sizes = [];
  for (let round = 0; round < 6; round += 1) {
    await sql`update notes set n = n + 1`.execute(db);
    await tidyEmbedded(db);
    sizes.push((await sql`select pg_relation_size('notes') as size`.execute(db)).rows[0].size);
  }
  expect(sizes.at(-1)).toBeLessThan(sizes[0] * 1.2);

  await sql`update notes set n = 0 where n = 100`.execute(db);
  await tidyEmbedded(db);
  const { rows } = await sql`select pg_stat_get_vacuum_count('notes'::regclass) as n`.execute(db);
  expect(rows, 'a table that has barely changed is left alone').toEqual([{ n: 6 }]);
});
