import { afterAll, afterEach, beforeAll, beforeEach, describe, expect } from 'vitest';
import { startStandIn, type LocalServer } from '../local/start';
import { useStandInModels } from '../verification/testing/stand-in-models';
import { httpClient, introduce, newMember } from './client';
import { migrateNextEmbedded } from './embedded-copy';
import { emptyTables } from './empty-tables';
import { scratchDatabase, TEST_DATABASE_URL } from './postgres';

/** A Tuesday morning, far from midnight and from the ends of the month. */
export const START = '2027-03-09T09:00:00.000Z';

type Engine = 'PGlite' | 'PostgreSQL';
type Suite = (app: TestApp) => void;
export type TestApp = ReturnType<typeof useServer>;

/** Runs a suite against the real server on each database. Every test starts on empty tables. */
export function onBothDatabases(name: string, suite: Suite, environment = {}) {
  onEmbedded(name, suite, environment);
  onPostgres(name, suite, environment);
}

export function onEmbedded(name: string, suite: Suite, environment = {}) {
  describe(`${name}, on PGlite`, () => suite(useServer('PGlite', environment)));
}

/** For races, which the embedded database's single connection can't show. */
export function onPostgres(name: string, suite: Suite, environment = {}) {
  describe.skipIf(!TEST_DATABASE_URL)(`${name}, on PostgreSQL`, () =>
    suite(useServer('PostgreSQL', environment)),
  );
}

function useServer(engine: Engine, environment: object) {
  let server: LocalServer;
  let database: Awaited<ReturnType<typeof scratchDatabase>> | undefined;
  const logs: string[] = [];

  const app = {
    engine,
    logs,
    get server() {
      return server;
    },
    get db() {
      return server.context.db;
    },
    get url() {
      return server.url;
    },
    get databaseUrl() {
      return database?.url;
    },
    client: (token?: string) => httpClient(server.url, token),
    member: (options = {}) => newMember(server.url, options),
    /** Two new members in a conversation. */
    pair: async (author = {}, finder = {}) =>
      introduce(await app.member(author), await app.member(finder)),
    /** Sets the clock and runs the jobs that are due. */
    setClock: (now: string | Date) => app.client().ok('POST', '/local/clock', { now }),
    /** Moves the clock without running any job. */
    skip: (ms: number) => server.clock.set(new Date(server.clock.now().getTime() + ms)),
    /** Moves the clock on, and runs the jobs that are due. */
    async wait(ms: number) {
      app.skip(ms);
      await server.runJobs();
      await server.idle();
    },
    subjectsTo: ({ email }) => server.mailbox.read(email).map(({ subject }) => subject),
    async reset() {
      await emptyTables(server);
      server.push.sent.length = 0;
      server.clock.set(new Date(START));
    },
  };

  beforeAll(async () => {
    if (engine === 'PostgreSQL') database = await scratchDatabase(process.env.MIGRATED_DATABASE);
    else await migrateNextEmbedded();
    server = await startStandIn(
      { PORT: '0', LOG_LEVEL: 'info', DATABASE_URL: database?.url, ...environment },
      { print() {}, scheduled: false, logTo: { write: (line) => void logs.push(line) } },
    );
    useStandInModels(server.context);
  });
  beforeEach(async () => {
    await app.reset();
    logs.length = 0;
  });
  // A test that provokes an error on purpose takes it out of `app.logs`.
  afterEach(() => expect(logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]));
  afterAll(async () => {
    await server?.close();
    await database?.drop();
  });
  return app;
}
