import { Kysely } from 'kysely';
import { findPostgres, startPostgres } from '../../scripts/postgres';
import { migrate } from '../database/migrate';
import { openPostgres } from '../database/postgres';
import { createLog } from '../platform/log';
import { skipping } from './skipping';

/**
 * Starts a throwaway PostgreSQL server for the run, unless `TEST_DATABASE_URL` names one, and
 * migrates one database there, of which each suite gets a copy.
 */
export async function setup() {
  const isMissing = !process.env.TEST_DATABASE_URL && !findPostgres();
  if (skipping(isMissing, "the tests on PostgreSQL, which isn't installed")) return;

  const cluster = process.env.TEST_DATABASE_URL ? undefined : await startPostgres();
  process.env.TEST_DATABASE_URL ??= cluster.url;
  // It reads that variable as it loads.
  const { query, scratchDatabase } = await import('./postgres');
  if (cluster) {
    // Tests of crashes start servers of their own.
    await query(cluster.url, 'alter system set fsync = off');
    await query(cluster.url, 'select pg_reload_conf()');
  }

  const template = await scratchDatabase();
  const engine = await openPostgres(template.url, createLog('silent'));
  const db = new Kysely({ dialect: engine.dialect });
  await migrate(db).finally(() => db.destroy().then(engine.close));
  process.env.MIGRATED_DATABASE = template.name;
  return cluster ? cluster.stop : template.drop;
}
