import { PGlite } from '@electric-sql/pglite';
import { Kysely } from 'kysely';
import { existsSync } from 'node:fs';
import { openEmbedded } from '../database/embedded';
import { migrate } from '../database/migrate';
import type { Tables } from '../database/tables';

// Creating an embedded database takes seconds, and loading a copy of one takes a fraction of that.
// So within the tests' own processes, every new one starts as a copy.

const create = PGlite.create.bind(PGlite);
let blank: Promise<Blob> | undefined;
let migrated: Promise<Blob> | undefined;
let nextCopy: Blob | undefined;
let latest: PGlite;

PGlite.create = async (folder, options) => {
  // PGlite calls this itself, with options alone, while it creates the first.
  if (typeof folder === 'object' || existsSync(folder ?? '')) return create(folder, options);
  blank ??= create().then((pglite) => pglite.dumpDataDir('none').finally(() => pglite.close()));
  const loadDataDir = nextCopy ?? (await blank);
  nextCopy = undefined;
  return (latest = await create({ ...options, dataDir: folder, loadDataDir }));
};

async function dumpMigrated() {
  const engine = await openEmbedded(null);
  const db = new Kysely<Tables>({ dialect: engine.dialect });
  await migrate(db);
  await db.destroy();
  return latest.dumpDataDir('none').finally(engine.close);
}

/** Has the next new embedded database start with its migrations done. */
export async function migrateNextEmbedded() {
  nextCopy = await (migrated ??= dumpMigrated());
}
