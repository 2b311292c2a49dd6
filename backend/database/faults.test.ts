import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, chownSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { findPostgres, startPostgres } from '../../scripts/postgres';
import { refusalOf, standIn, statusOf } from '../server/testing/in-process';
import { newMember } from '../testing/client';
import { scratchFolder } from '../testing/folder';
import { query } from '../testing/postgres';
import { refusal, running } from '../testing/process-in-test';
import { skipping } from '../testing/skipping';

const lacksNamespaces = skipping(
  spawnSync('unshare', ['-rm', 'true']).status !== 0,
  'the tests of full disks and missing rights, since unshare is unavailable',
);

/** A small disk in memory, mounted where only this test sees it. */
async function smallDisk(size, owner = undefined) {
  const folder = scratchFolder();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const mount = `mount -t tmpfs -o size=${size} tmpfs "$0" && echo mounted && exec cat`;
  const holder = spawn('unshare', ['-rm', 'sh', '-c', mount, folder], owner);
  onTestFinished(() => void holder.kill());
  await once(holder.stdout, 'data');
  return `/proc/${holder.pid}/root${folder}`;
}

/** Fills a disk, and gives the function that frees it again. */
function fill(folder, owner = undefined) {
  const filler = join(folder, 'filler');
  const { stderr } = spawnSync('cp', ['--sparse=never', '/dev/zero', filler], {
    ...owner,
    env: { PATH: process.env.PATH },
  });
  expect(String(stderr)).toContain('No space left');
  return () => rmSync(filler);
}

test.skipIf(lacksNamespaces || !findPostgres())(
  "the status tells of PostgreSQL's full disk, until there is space",
  async () => {
    const cluster = await startPostgres();
    onTestFinished(cluster.stop);
    const disk = await smallDisk('30m', cluster.owner);
    await query(cluster.url, `create tablespace small location '${disk}'`);
    await query(cluster.url, 'create database bottle tablespace small');
    const server = await standIn({ DATABASE_URL: cluster.url.replace(/postgres$/, 'bottle') });
    expect(await statusOf(server)).toMatchObject({ Chat: 'working', alerts: [] });

    const freeSpace = fill(disk, cluster.owner);
    expect(await statusOf(server)).toMatchObject({
      Chat: "down, since PostgreSQL's disk is full",
      alerts: ['Chat'],
    });

    freeSpace();
    expect((await statusOf(server)).alerts).toEqual([]);
  },
);

describe.skipIf(lacksNamespaces)('the embedded database', { timeout: 240_000 }, () => {
  test('on a full disk says so and exits, and has lost nothing once there is space', async () => {
    const DATA_DIR = await smallDisk('100m');
    const server = await running('stand-in', { DATA_DIR });
    const members = [await newMember(server.url)];

    const freeSpace = fill(DATA_DIR);
    await expect(async () => {
      for (;;) members.push(await newMember(server.url));
    }).rejects.toThrow();

    expect(await server.exitCode).toBe(1);
    expect(server.output()).toMatch(/running at .*\nThe disk that holds .* is full\..*\n$/);

    freeSpace();
    await standIn({ DATA_DIR, PORT: server.port });
    for (const member of members) expect(await member.me()).toMatchObject({ trustScore: 70 });
  });

  test('that has no room to be created says so', async () => {
    expect(await refusal('stand-in', { DATA_DIR: await smallDisk('5m') })).toMatch(/free.* space/i);
  });

  test('names a file that it may not write', async () => {
    const DATA_DIR = scratchFolder();
    const file = join(DATA_DIR, 'database', 'PG_VERSION');
    mkdirSync(join(DATA_DIR, 'database'));
    writeFileSync(file, '');
    chmodSync(file, 0o400);

    // In a namespace of its own, even root is bound by a file's mode.
    const line = await refusal('stand-in', { DATA_DIR }, ['unshare', '-U']);
    expect(line).toContain(`Can't write to ${file}`);
  });
});

test.runIf(findPostgres())(
  'missing rights, a newer schema and a standby each get one line',
  { timeout: 240_000 },
  async () => {
    const cluster = await startPostgres();
    onTestFinished(cluster.stop);
    const settings = { DATABASE_URL: cluster.url };

    await query(cluster.url, 'create user guest');
    const asGuest = { DATABASE_URL: cluster.url.replace('postgres@', 'guest@') };
    expect(await refusalOf(standIn(asGuest))).toContain('must own the database');

    await cluster.demote();
    expect(await refusalOf(standIn(settings))).toContain('read-only');
    await cluster.promote();

    await (await standIn(settings)).close();
    await query(cluster.url, `insert into kysely_migration values ('999-future', '9999-01-01')`);
    expect(await refusalOf(standIn(settings))).toContain('a newer version of Bottle (999-future)');
  },
);
