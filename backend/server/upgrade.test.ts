import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { signIn } from '../accounts/testing/sign-in';
import { browser } from '../back-office/testing/moderator';
import { startStandIn } from '../local/start';
import { hoursAfter } from '../platform/calendar';
import { connect } from '../realtime/testing/socket';
import { httpClient } from '../testing/client';
import { scratchFolder } from '../testing/folder';
import { TEST_DATABASE_URL } from '../testing/postgres';
import { newDatabase } from '../testing/process-in-test';
import {
  HOURS_AFTER_UPGRADE,
  loadAndUpgrade,
  readReleasedData,
  RELEASED_KEY,
} from './testing/released-data';

const RELEASES = [
  { version: '0.1.0', ...readReleasedData('d14b163') },
  { version: '0.2.0', ...readReleasedData('76405ae') },
];
const rowsOf = ({ dump }, table) => dump.tables.find(({ name }) => name === table).rows;

const DATABASES = {
  PGlite: async () => ({ DATA_DIR: scratchFolder() }),
  ...(TEST_DATABASE_URL && { PostgreSQL: async () => ({ DATABASE_URL: await newDatabase() }) }),
};

/** Gives a function that runs `work` on a server of the upgraded database, started with a key. */
async function upgraded(released, engine) {
  const database = await DATABASES[engine]();
  await loadAndUpgrade(database, released);
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(released.now) });
  onTestFinished(() => void vi.useRealTimers());

  return async (settings, work = async () => {}) => {
    const errors = [];
    const server = await startStandIn(
      { ...database, ...settings, PORT: '0', LOG_LEVEL: 'error' },
      { print() {}, scheduled: false, logTo: { write: (line) => errors.push(line) } },
    );
    await server.idle();
    await work(server).finally(server.close);
    expect(errors).toEqual([]);
  };
}

/** What the release answered, less past months' quotas, and with a revealed bottle spent. */
function underTodaysRules({ now, version }, name, answer) {
  const expected = structuredClone(answer);
  const { body = {} } = expected;
  if (body.quotas) body.quotas = body.quotas.filter(({ month }) => now.startsWith(month));
  if (version === '0.2.0' && name === 'left: author' && body.bottles) {
    body.bottles[0].state = 'opened';
  }
  return expected;
}

async function casePages(released, { url }) {
  const office = browser(url);
  for (const [name, value] of released.moderatorCookies) office.cookies.set(name, value);
  const pages = [];
  for (const { id } of rowsOf(released, 'cases'))
    pages.push(await office.visit(`/moderation/cases/${id}`));
  expect(new Set(pages.map(({ status }) => status))).toEqual(new Set([200]));
  return pages.map(({ html }) => html).join();
}

describe.each(
  RELEASES.flatMap((released) =>
    Object.keys(DATABASES).map((engine) => [released.version, engine, released]),
  ),
)('data written by %s, on %s', { timeout: 240_000 }, (version, engine, released) => {
  test('opens whole, and the upgrade itself sends nothing and closes nothing', async () => {
    const run = await upgraded(released, engine);
    await run({ SECRET_KEY: RELEASED_KEY }, async (server) => {
      const {
        url,
        context: { db },
      } = server;
      const as = (name) => httpClient(url, released.tokens[name]);

      for (const { name, path, answer } of released.answers) {
        expect
          .soft(await as(name).get(path), `${name}: ${path}`)
          .toMatchObject(underTodaysRules(released, name, answer));
      }
      const { token, code } = released.pendingCode;
      const halfWay = await httpClient(url, token).post('/auth/email-code/confirm', { code });
      // Version 0.1 hashed its codes another way, so a member who is half-way asks for a new one.
      expect(halfWay.status).toBe(version === '0.1.0' ? 401 : 200);

      const pages = await casePages(released, server);
      for (const words of ['Evidence that stays', 'Homework calls', 'Fedpol', 'Western Union']) {
        expect(pages.includes(words), words).toBe(true);
      }

      server.clock.set(hoursAfter(server.clock.now(), HOURS_AFTER_UPGRADE));
      await server.runJobs();
      await server.idle();
      const others = rowsOf(released, 'users').filter(
        ({ email }) => !released.mailedNext?.includes(email),
      );
      expect(others.flatMap(({ email }) => server.mailbox.read(email ?? '-'))).toEqual([]);
      expect(server.push.sent).toEqual([]);
      for (const table of ['conversations', 'cases', 'reports']) {
        expect(new Set(await db.selectFrom(table).select(['id', 'state']).execute())).toEqual(
          new Set(rowsOf(released, table).map(({ id, state }) => ({ id, state }))),
        );
      }

      const name = Object.keys(released.tokens).find((key) => /^unanswered.*author$/.test(key));
      const { activeConversationId } = await as(name).ok('GET', '/me');
      const socket = await connect({ url, token: released.tokens[name] });
      expect(await socket.say(activeConversationId, 'Hello')).toMatchObject({ messageCount: 2 });

      const { banned, confirmed } = released.formerAddresses;
      expect((await (await signIn(url, banned)).get('/me')).code).toBe('banned');
      expect((await (await signIn(url, confirmed)).ok('GET', '/me')).trustScore).toBe(50);
    });
  });

  test('is refused with another key, until the first is declared lost', async () => {
    const run = await upgraded(released, engine);
    const SECRET_KEY = 'another key, which is long enough too';

    // Before a check of the key has been stored, and after.
    await expect(run({ SECRET_KEY })).rejects.toThrow("SECRET_KEY isn't the key");
    await run({ SECRET_KEY: RELEASED_KEY });
    const refusal = await run({ SECRET_KEY }).catch(String);
    const [, REPLACE_LOST_KEY] = /REPLACE_LOST_KEY=(\w+)/.exec(refusal);

    await run({ SECRET_KEY, REPLACE_LOST_KEY }, async (server) => {
      const as = (name) => httpClient(server.url, released.tokens[name]);
      await casePages(released, server);
      expect(await as('lea').ok('GET', '/me/export')).toMatchObject({
        account: { verification: 'passed' },
        faceCheck: { hasTemplate: false },
      });
      await as('in-review').ok('POST', '/me/verification', { consent: true });
    });
    await run({ SECRET_KEY });
    await expect(run({ SECRET_KEY: RELEASED_KEY, REPLACE_LOST_KEY })).rejects.toThrow('SECRET_KEY');
  });
});
