import { PGlite } from '@electric-sql/pglite';
import { Kysely } from 'kysely';
import { vi } from 'vitest';
import { openEmbedded } from '../database/embedded';
import { migrate } from '../database/migrate';
import type { Tables } from '../database/tables';

// Creating an embedded database takes seconds, and loading a copy of one takes a fraction of that.

let migrated: Promise<Blob> | undefined;

async function dumpMigrated() {
  const create = vi.spyOn(PGlite, 'create');
  const engine = await openEmbedded(null);
  const pglite = await create.mock.results[0].value;
  create.mockRestore();

  const db = new Kysely<Tables>({ dialect: engine.dialect });
  await migrate(db);
  await db.destroy();
  return pglite.dumpDataDir('none').finally(engine.close);
}

/** Has the in-memory database that `start` opens begin as a copy of an empty, migrated one. */
export async function onEmbeddedCopy<Started>(start: () => Promise<Started>) {
  const copy = await PGlite.create({ loadDataDir: await (migrated ??= dumpMigrated()) });
  const create = vi.spyOn(PGlite, 'create').mockResolvedValueOnce(copy);
  return start().finally(() => create.mockRestore());
}
