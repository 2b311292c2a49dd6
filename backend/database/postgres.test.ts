import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { findPostgres, startPostgres } from '../../scripts/postgres';
import { askForCode } from '../accounts/testing/sign-in';
import { browser } from '../back-office/testing/moderator';
import { startSmtp } from '../mail/testing/smtp';
import { cannotTestTls, makeCertificate, OTHER_HOST } from '../server/testing/certificate';
import { production, refusalOf, standIn } from '../server/testing/in-process';
import { BOTTLE_TEXT, newMember } from '../testing/client';
import { scratchFolder } from '../testing/folder';
import { query, TEST_DATABASE_URL } from '../testing/postgres';
import { newDatabase } from '../testing/process-in-test';

const programs = findPostgres();
const run = (program, ...words) => promisify(execFile)(join(programs, program), words);

describe.runIf(TEST_DATABASE_URL)('on PostgreSQL', () => {
  test.runIf(programs)('a restored dump keeps a session, a bottle and the quota', async () => {
    const [original, restored] = [await newDatabase(), await newDatabase()];
    const dump = join(scratchFolder(), 'bottle.dump');
    const server = await standIn({ DATABASE_URL: original });
    const member = await newMember(server.url);
    const { id } = await member.throw();

    await run('pg_dump', '-Fc', '--file', dump, original);
    await server.close();
    await run('pg_restore', '--dbname', restored, dump);
    await standIn({ DATABASE_URL: restored, PORT: new URL(server.url).port });

    expect(await member.bottles()).toMatchObject([{ id, state: 'drifting' }]);
    expect(await member.me()).toMatchObject({ quota: { bottlesLeft: 0 } });
  });

  test.runIf(programs)('calls get 503 while it is down, and work once it is back', async () => {
    const cluster = await startPostgres();
    onTestFinished(cluster.stop);
    const server = await standIn({ DATABASE_URL: cluster.url });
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

  test("works whatever the database's own date style and isolation are", async () => {
    const DATABASE_URL = await newDatabase();
    const alter = `alter database ${new URL(DATABASE_URL).pathname.slice(1)} set`;
    await query(
      DATABASE_URL,
      `${alter} DateStyle = 'SQL, DMY'; ${alter} default_transaction_isolation = serializable`,
    );
    const member = await newMember((await standIn({ DATABASE_URL })).url);
    const { expiresAt } = await member.throw();

    expect(await member.bottles()).toMatchObject([{ expiresAt }]);
    expect(await member.me()).toMatchObject({ quota: { bottlesLeft: 0 } });
  });

  test('a LATIN1 database is refused, and left empty', async () => {
    const url = new URL(TEST_DATABASE_URL);
    const name = (url.pathname = `bottle_test_${randomUUID().slice(0, 8)}`);
    await query(
      TEST_DATABASE_URL,
      `create database ${name} encoding LATIN1 locale 'C' template template0`,
    );
    onTestFinished(
      async () => void (await query(TEST_DATABASE_URL, `drop database ${name} with (force)`)),
    );

    expect(await refusalOf(production({ DATABASE_URL: url.href }))).toMatch(/LATIN1.*UTF8/);
    expect(await query(url.href, `select from pg_tables where schemaname = 'public'`)).toEqual([]);
  });

  test.skipIf(!programs || cannotTestTls)(
    'another host needs TLS, unless the URL turns it off',
    async () => {
      const cluster = await startPostgres(OTHER_HOST);
      onTestFinished(cluster.stop);
      const inTheClear = `${cluster.url}?sslmode=disable`;
      expect(await refusalOf(standIn({ DATABASE_URL: cluster.url }))).toContain('sslmode=disable');
      await (await standIn({ DATABASE_URL: inTheClear })).close();

      const { key, cert } = makeCertificate(cluster.folder);
      if (cluster.owner) chownSync(key, cluster.owner.uid, cluster.owner.gid);
      await query(inTheClear, 'alter system set ssl = on');
      await cluster.restart();
      expect(await refusalOf(standIn({ DATABASE_URL: cluster.url }))).toContain('certificate');

      const documented = `${cluster.url}?sslmode=verify-full&sslrootcert=${cert}`;
      await newMember((await standIn({ DATABASE_URL: documented })).url);
      expect(await query(documented, 'select distinct ssl from pg_stat_ssl')).toEqual([
        { ssl: true },
      ]);
      expect((await run('pg_dump', '--schema-only', documented)).stdout).toContain('bottles');
    },
  );

  test('production starts without sample members', async () => {
    const DATABASE_URL = await newDatabase();
    await production({ DATABASE_URL });

    expect(await query(DATABASE_URL, 'select id from users')).toEqual([]);
  });

  test('two nodes started together share the limit on sign-in codes', async () => {
    const smtp = await startSmtp();
    onTestFinished(smtp.close);
    const settings = { SMTP_URL: smtp.url, DATABASE_URL: await newDatabase() };
    const nodes = await Promise.all([production(settings), production(settings)]);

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
