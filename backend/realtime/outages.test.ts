import { describe, expect, onTestFinished, test } from 'vitest';
import { findPostgres, startPostgres, whileFrozen } from '../../scripts/postgres';
import { standIn } from '../server/testing/in-process';
import { httpClient, introduce, newMember } from '../testing/client';
import { scratchFolder } from '../testing/folder';
import { query, TEST_DATABASE_URL } from '../testing/postgres';
import { newDatabase, running } from '../testing/process-in-test';
import { phone } from './testing/phone';
import { connect } from './testing/socket';

const startNode = (settings) => standIn({ ...settings, RATE_LIMITS: 'off' }, { scheduled: true });
/** In a process of its own, which takes far longer to start, but can be sent signals. */
const spawnNode = (settings) => running('stand-in', { ...settings, RATE_LIMITS: 'off' });

/** Two partners who write without pause, each through the node that their function names. */
async function startChat(authorUrl: () => string, finderUrl = authorUrl) {
  const [author, finder] = [await newMember(authorUrl()), await newMember(finderUrl())];
  const { conversationId } = await introduce(author, finder);
  const phones = [
    phone(authorUrl, author.token, conversationId),
    phone(finderUrl, finder.token, conversationId),
  ];
  return {
    connections: () => phones.map(({ state }) => state.connections),
    progress: () => Promise.all(phones.map((each) => each.progress(100))),
    async expectNothingLostOrDoubled() {
      await Promise.all(phones.map((each) => each.finish()));
      for (const each of phones) await each.expectNothingLostOrDoubled();
    },
  };
}

async function survivesKill(settings: Record<string, string>) {
  let node = await spawnNode(settings);
  const chat = await startChat(() => node.url);
  await chat.progress();
  await node.stop('SIGKILL');
  node = await startNode(settings);
  await chat.progress();
  await chat.expectNothingLostOrDoubled();
}

describe('nothing acknowledged is lost or doubled', { timeout: 180_000 }, () => {
  test('by kill -9 in mid-chat, on PGlite', async () => {
    await survivesKill({ DATA_DIR: scratchFolder() });
  });

  test.runIf(TEST_DATABASE_URL)('by kill -9 in mid-chat, on PostgreSQL', async () => {
    await survivesKill({ DATABASE_URL: await newDatabase() });
  });

  test.runIf(TEST_DATABASE_URL).each([
    ['SIGKILL', null],
    ['SIGTERM', 0],
  ] as const)('when one of two nodes gets %s in mid-chat', async (signal, exitCode) => {
    const settings = { DATABASE_URL: await newDatabase() };
    const [survivor, doomed] = await Promise.all([startNode(settings), spawnNode(settings)]);
    let findersNode = doomed;
    const chat = await startChat(
      () => survivor.url,
      () => findersNode.url,
    );
    await chat.progress();

    findersNode = survivor;
    expect(await doomed.stop(signal)).toBe(exitCode);
    await chat.progress();
    await chat.expectNothingLostOrDoubled();
    expect(chat.connections()).toEqual([1, 2]);
  });

  test.runIf(findPostgres())(
    'when PostgreSQL restarts, then crashes, under two nodes',
    async () => {
      const cluster = await startPostgres();
      onTestFinished(cluster.stop);
      const settings = { DATABASE_URL: cluster.url };
      const [one, two] = await Promise.all([startNode(settings), startNode(settings)]);
      const chat = await startChat(
        () => one.url,
        () => two.url,
      );

      for (const mode of ['fast', 'immediate'] as const) {
        await chat.progress();
        await cluster.restart(mode);
      }
      await chat.progress();
      await chat.expectNothingLostOrDoubled();
      expect(Math.min(...chat.connections())).toBeGreaterThanOrEqual(3);
    },
  );
});

describe.runIf(findPostgres())('a node recovers by itself', { timeout: 180_000 }, () => {
  const APP_PATIENCE_MS = 15_000;

  async function nodeOnCluster(start = startNode, options = '') {
    const cluster = await startPostgres();
    onTestFinished(cluster.stop);
    const node = await start({ DATABASE_URL: cluster.url + options });
    const member = await newMember(node.url);

    async function processesNamed(name) {
      const rows = await query(
        cluster.url,
        `select pid from pg_stat_activity where application_name = '${name}'
           and backend_type = 'client backend' and pid <> pg_backend_pid()`,
      );
      return rows.map(({ pid }) => pid);
    }
    return { cluster, node, member, processesNamed };
  }

  async function within(ms, work) {
    const start = performance.now();
    const result = await work;
    expect(performance.now() - start).toBeLessThan(ms);
    return result;
  }

  test('when PostgreSQL comes back as a standby, and is then promoted', async () => {
    const { cluster, node, member } = await nodeOnCluster();
    const chat = await startChat(() => node.url);
    await chat.progress();

    await cluster.demote();
    await expect
      .poll(() => node.logs.join(), { timeout: 30_000 })
      .toContain('LISTEN during recovery');
    expect(await member.get('/health')).toMatchObject({ status: 503 });
    expect(await member.put('/me/watch')).toMatchObject({ status: 503, code: 'unavailable' });
    await expect(connect(member)).rejects.toMatchObject({ status: 503 });

    await cluster.promote();
    await within(10_000, chat.progress());
    await member.ok('GET', '/health');
    await chat.expectNothingLostOrDoubled();
  });

  test("when all of PostgreSQL's processes freeze, and can be stopped meanwhile", async () => {
    const { cluster, node, member } = await nodeOnCluster();
    const stopped = await spawnNode({ DATABASE_URL: cluster.url });
    const chat = await startChat(() => node.url);
    await chat.progress();

    await cluster.freeze(async () => {
      const cutOff = httpClient(stopped.url, member.token)
        .get('/me')
        .catch(() => {});
      // More than the pool has connections.
      const calls = Promise.all(['/health', ...Array(30).fill('/me')].map(member.get));
      const [answers] = await within(
        APP_PATIENCE_MS,
        Promise.all([calls, cutOff, stopped.stop('SIGTERM')]),
      );
      expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([503]));
    });
    await chat.progress();
    await chat.expectNothingLostOrDoubled();
  });

  test('when only the listening process freezes', async () => {
    const { node, processesNamed } = await nodeOnCluster();
    await whileFrozen(await processesNamed('bottle listener'), async () => {
      const chat = await startChat(() => node.url);
      await chat.progress();
      await chat.expectNothingLostOrDoubled();
    });
  });

  test("when only the pool's connections go silent, but lets a slow query finish", async () => {
    const { cluster, member, processesNamed } = await nodeOnCluster(
      (settings) => standIn(settings),
      '?statement_timeout=2000',
    );
    await whileFrozen(await processesNamed(''), async () => {
      expect(await within(APP_PATIENCE_MS, member.get('/me'))).toMatchObject({ status: 503 });
    });

    const slow = query(cluster.url, 'begin; lock table watches; select pg_sleep(1); commit');
    const locks = `select from pg_stat_activity where wait_event = 'PgSleep'`;
    await expect.poll(() => query(cluster.url, locks), { timeout: 8000 }).toHaveLength(1);
    expect(await member.get('/me')).toMatchObject({ status: 200 });
    await slow;
  });
});
