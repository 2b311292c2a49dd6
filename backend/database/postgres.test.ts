import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { findPostgres, startPostgres } from '../../scripts/postgres';
import { askForCode } from '../accounts/testing/sign-in';
import { browser } from '../back-office/testing/moderator';
import { startSmtp } from '../mail/testing/smtp';
import { BOTTLE_TEXT, newMember } from '../testing/client';
import { scratchFolder } from '../testing/folder';
import { query, TEST_DATABASE_URL } from '../testing/postgres';
import { PRODUCTION } from '../testing/process';
import { newDatabase, running } from '../testing/process-in-test';

const programs = findPostgres();
const run = (program, ...words) => promisify(execFile)(join(programs, program), words);

describe.runIf(TEST_DATABASE_URL)('on PostgreSQL', () => {
  test.runIf(programs)('a restored dump keeps a session, a bottle and the quota', async () => {
    const [original, restored] = [await newDatabase(), await newDatabase()];
    const dump = join(scratchFolder(), 'bottle.dump');
    const server = await running('stand-in', { DATABASE_URL: original });
    const member = await newMember(server.url);
    const { id } = await member.throw();

    await run('pg_dump', '-Fc', '--file', dump, original);
    await server.stop();
    await run('pg_restore', '--dbname', restored, dump);
    await running('stand-in', { DATABASE_URL: restored, PORT: server.port });

    expect(await member.bottles()).toMatchObject([{ id, state: 'drifting' }]);
    expect(await member.me()).toMatchObject({ quota: { bottlesLeft: 0 } });
  });

  test.runIf(programs)('calls get 503 while it is down, and work once it is back', async () => {
    const cluster = await startPostgres();
    onTestFinished(cluster.stop);
    const server = await running('stand-in', { DATABASE_URL: cluster.url });
    const member = await newMember(server.url);
    const bottle = { text: BOTTLE_TEXT, clientId: randomUUID() };
    const office = browser(server.url);
    await office.visit('/moderation/sign-in');

    await cluster.suspend(async () => {
      for (const answer of [await member.get('/health'), await member.post('/bottles', bottle)]) {
        expect(answer).toMatchObject({ status: 503, code: 'unavailable' });
        expect(answer.headers.get('retry-after')).toBe('1');
      }
      const page = await office.visit('/moderation/sign-in', { email: 'someone@example.org' });
      expect(page.status).toBe(503);
    });

    await member.ok('POST', '/bottles', bottle);
    expect(await member.bottles()).toHaveLength(1);
  });

  test('production starts without sample members', async () => {
    const DATABASE_URL = await newDatabase();
    await running('serve', { ...PRODUCTION, DATABASE_URL });

    expect(await query(DATABASE_URL, 'select id from users')).toEqual([]);
  });

  test('two nodes started together share the limit on sign-in codes', async () => {
    const smtp = await startSmtp();
    onTestFinished(smtp.close);
    const settings = { ...PRODUCTION, SMTP_URL: smtp.url, DATABASE_URL: await newDatabase() };
    const nodes = await Promise.all([running('serve', settings), running('serve', settings)]);

    const answers = await Promise.all(
      nodes.flatMap(({ url }) =>
        Array.from({ length: 4 }, () => askForCode(url, 'member@example.org')),
      ),
    );

    expect(answers.map(({ status }) => status).sort()).toEqual([
      200, 200, 200, 200, 200, 429, 429, 429,
    ]);
    expect(smtp.received).toHaveLength(5);
  });
});
