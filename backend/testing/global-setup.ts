import { findPostgres, startPostgres } from '../../scripts/postgres';
import { query } from './postgres';
import { skipping } from './skipping';

/** Starts a throwaway PostgreSQL server for the run, unless `TEST_DATABASE_URL` names one. */
export async function setup() {
  if (process.env.TEST_DATABASE_URL) return;
  if (skipping(!findPostgres(), "the tests on PostgreSQL, which isn't installed")) return;

  const cluster = await startPostgres();
  // Tests of crashes start servers of their own.
  await query(cluster.url, 'alter system set fsync = off');
  await query(cluster.url, 'select pg_reload_conf()');
  process.env.TEST_DATABASE_URL = cluster.url;
  return cluster.stop;
}
