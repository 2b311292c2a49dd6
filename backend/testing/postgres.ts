import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** A PostgreSQL server on which tests may create databases. Without it they use PGlite alone. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

/** The rows of one statement, on a connection of its own. */
export async function query(url: string | undefined, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

const administer = (statement: string) => query(TEST_DATABASE_URL, statement).then(() => {});

export async function scratchDatabase(template = 'template1') {
  const name = `bottle_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name} template ${template}`);
  const url = new URL(TEST_DATABASE_URL ?? '');
  url.pathname = name;
  return { name, url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
