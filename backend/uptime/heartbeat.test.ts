import { createServer } from 'node:net';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { transact } from '../context/transaction';
import { createLocalMember } from '../local/members';
import { DAY_MS, HOUR_MS, MINUTE_MS, zurichDay } from '../platform/calendar';
import { production, refusalOf, standIn, statusOf } from '../server/testing/in-process';
import { httpClient, introduce, newMember } from '../testing/client';
import { onBothDatabases } from '../testing/harness';
import { TEST_DATABASE_URL } from '../testing/postgres';
import { newDatabase } from '../testing/process-in-test';
import { noClosingUntil } from './outages';

async function hoursOfGrace({ context }) {
  const now = context.clock.now();
  const until = await noClosingUntil({ db: context.db, now });
  return until && Math.round((until - now) / HOUR_MS);
}

onBothDatabases('a running node', (app) => {
  test('takes skipped time for no outage', async () => {
    await app.wait(MINUTE_MS);
    await app.setClock(new Date(app.server.clock.now().getTime() + 400 * DAY_MS));
    expect(await hoursOfGrace(app.server)).toBeNull();
  });

  test('that could record nothing for hours notices the outage before any job', async () => {
    const { author, conversationId } = await app.pair();
    await app.wait(MINUTE_MS);
    const now = Date.now;
    vi.spyOn(Date, 'now').mockImplementation(() => now() + 30 * HOUR_MS);
    await app.server.runJobs();

    expect(await hoursOfGrace(app.server)).toBe(24);
    expect((await author.ok('GET', `/conversations/${conversationId}`)).state).toBe('active');
  });
});

describe.runIf(TEST_DATABASE_URL)('after a stop', () => {
  /** A database whose only node stopped so long ago, with a conversation that had just opened. */
  async function stoppedFor(ms) {
    const settings = { DATABASE_URL: await newDatabase() };
    const server = await standIn(settings);
    await httpClient(server.url).ok('POST', '/local/clock', { now: new Date(Date.now() - ms) });
    const pair = await introduce(await newMember(server.url), await newMember(server.url));
    await server.close();
    return { settings, ...pair };
  }

  test('of four days, members have a day to answer', async () => {
    const { settings, finder, conversationId } = await stoppedFor(4 * DAY_MS);
    const server = await standIn(settings);
    const client = httpClient(server.url, finder.token);
    async function conversationAfter(hours) {
      await client.ok('POST', '/local/clock', { now: new Date(Date.now() + hours * HOUR_MS) });
      return client.ok('GET', `/conversations/${conversationId}`);
    }

    const { state, closesAt } = await conversationAfter(0);
    expect(state).toBe('active');
    expect((new Date(closesAt) - Date.now()) / HOUR_MS).toBeCloseTo(24, 1);
    expect((await conversationAfter(23)).state).toBe('active');
    expect((await conversationAfter(25)).state).toBe('closed');
  });

  test('of under an hour, no deadline moves', async () => {
    const { settings } = await stoppedFor(50 * MINUTE_MS);
    expect(await hoursOfGrace(await standIn(settings))).toBeNull();
  });

  test("a start that fails doesn't count as being back", async () => {
    const { settings } = await stoppedFor(4 * DAY_MS);
    const taken = createServer();
    await new Promise((resolve) => taken.listen(0, '127.0.0.1', resolve));
    onTestFinished(() => void taken.close());
    await refusalOf(standIn({ ...settings, PORT: String(taken.address().port) }));

    const now = Date.now;
    vi.spyOn(Date, 'now').mockImplementation(() => now() + 30 * MINUTE_MS);
    const server = await standIn(settings);
    const until = await noClosingUntil({ db: server.context.db, now: server.clock.now() });
    expect((until - Date.now()) / HOUR_MS).toBeCloseTo(24, 1);
  });
});

describe.runIf(TEST_DATABASE_URL)("production's clock", () => {
  async function livedIn() {
    const settings = { DATABASE_URL: await newDatabase() };
    const server = await production(settings);
    const { token } = await transact(server.context, (tx) => createLocalMember(tx, {}));
    return { settings, server, token };
  }
  const sessions = ({ context }) => context.db.selectFrom('sessions').select('id').execute();

  test('a year ahead runs no job and signs nobody out, and all is well once it is corrected', async () => {
    const { settings, server: first, token } = await livedIn();
    await first.close();

    const server = await production(settings, 365 * DAY_MS);
    await server.runJobs();
    expect(await sessions(server)).toHaveLength(1);
    expect((await httpClient(server.url, token).get('/me')).status).toBe(503);
    const advice = `CONFIRM_DATE=${zurichDay(server.clock.now()).day}`;
    expect(server.logs.filter((line) => line.includes(advice))).toHaveLength(1);
    expect(await statusOf(server)).toMatchObject({
      Clock: expect.stringContaining(advice),
      alerts: ['Clock'],
    });

    server.clock.set(new Date());
    await server.runJobs();
    expect((await statusOf(server)).alerts).toEqual([]);
    await httpClient(server.url, token).ok('GET', '/me');
  });

  test.each([
    [-2 * HOUR_MS, ['Clock']],
    [-30 * MINUTE_MS, []],
    [4 * DAY_MS, []],
    [8 * DAY_MS, ['Clock']],
  ])('moved by %i ms under a running node gives the alerts %j', async (ms, alerts) => {
    const { server } = await livedIn();
    server.clock.set(new Date(Date.now() + ms));
    await server.runJobs();
    expect((await statusOf(server)).alerts).toEqual(alerts);
  });

  test('that really is a year on is confirmed for that day alone, and counts as an outage', async () => {
    const { settings, server: first } = await livedIn();
    await first.close();
    const CONFIRM_DATE = zurichDay(new Date(Date.now() + 365 * DAY_MS)).day;

    const server = await production({ ...settings, CONFIRM_DATE }, 365 * DAY_MS);
    expect(await sessions(server)).toEqual([]);
    expect(await hoursOfGrace(server)).toBe(24);

    server.clock.set(new Date(Date.now() + 730 * DAY_MS));
    await server.runJobs();
    expect((await statusOf(server)).alerts).toEqual(['Clock']);
  });
});
