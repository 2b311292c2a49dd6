import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { moderator } from '../back-office/testing/moderator';
import { startStandIn } from '../local/start';
import { loadAndUpgrade, readReleasedData, RELEASED_KEY } from '../server/testing/released-data';
import { httpClient } from '../testing/client';
import { scratchFolder } from '../testing/folder';
import { TEST_DATABASE_URL } from '../testing/postgres';
import { newDatabase } from '../testing/process-in-test';

const DATABASES = {
  PGlite: async () => ({ DATA_DIR: scratchFolder() }),
  ...(TEST_DATABASE_URL && { PostgreSQL: async () => ({ DATABASE_URL: await newDatabase() }) }),
};

describe.each(Object.keys(DATABASES))('a decision stored by a release, on %s', (engine) => {
  test.each(['d14b163', '76405ae'])(
    '%s: it can be reversed',
    { timeout: 120_000 },
    async (commit) => {
      const [released, database] = [readReleasedData(commit), await DATABASES[engine]()];
      await loadAndUpgrade(database, released);
      vi.useFakeTimers({ toFake: ['Date'], now: new Date(released.now) });
      onTestFinished(() => void vi.useRealTimers());
      const server = await startStandIn(
        { ...database, SECRET_KEY: RELEASED_KEY, PORT: '0', LOG_LEVEL: 'silent' },
        { print() {}, scheduled: false },
      );
      onTestFinished(() => server.close());

      const { case_id } = await server.context.db
        .selectFrom('moderation_log')
        .select('case_id')
        .where('action', '=', 'warn')
        .executeTakeFirstOrThrow();
      const name = Object.keys(released.tokens).find((key) => /^warned.*author$/.test(key));
      const me = () => httpClient(server.url, released.tokens[name]).ok('GET', '/me');
      expect(await me()).toMatchObject({ trustScore: 50, hasWarnings: true });

      const office = await moderator({ url: server.url, server });
      await office.submit(`/moderation/cases/${case_id}`, 'reverse');
      // Two of the points are for the week that the warning had spoilt.
      expect(await me()).toMatchObject({ trustScore: 72, hasWarnings: false });
      await office.submit(`/moderation/cases/${case_id}`, 'confirm');
      expect((await me()).trustScore).toBe(52);
    },
  );
});
