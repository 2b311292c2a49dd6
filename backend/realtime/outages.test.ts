import { describe, expect, onTestFinished, test } from 'vitest';
import { findPostgres, startPostgres } from '../../scripts/postgres';
import { introduce, newMember } from '../testing/client';
import { scratchFolder } from '../testing/folder';
import { scratchDatabase, TEST_DATABASE_URL } from '../testing/postgres';
import { spawnServer } from '../testing/process';
import { phone } from './testing/phone';

async function startNode(settings: Record<string, string>) {
  const node = await spawnServer({ ...settings, RATE_LIMITS: 'off' });
  onTestFinished(async () => void (await node.stop('SIGKILL')));
  return node;
}

async function newDatabase() {
  const { url, drop } = await scratchDatabase();
  onTestFinished(drop);
  return { DATABASE_URL: url };
}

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
  let node = await startNode(settings);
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
    await survivesKill(await newDatabase());
  });

  test.runIf(TEST_DATABASE_URL).each([
    ['SIGKILL', null],
    ['SIGTERM', 0],
  ] as const)('when one of two nodes gets %s in mid-chat', async (signal, exitCode) => {
    const settings = await newDatabase();
    const [survivor, doomed] = await Promise.all([startNode(settings), startNode(settings)]);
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
