import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { transact } from '../context/transaction';
import { startStandIn } from '../local/start';
import { MINUTE_MS } from '../platform/calendar';
import { httpClient, newMember } from '../testing/client';
import { onPostgres } from '../testing/harness';
import { submitFrames } from './attempts';
import { GIVE_UP_MINUTES } from './pending';
import { newcomer, storedPictures } from './testing/joining';
import { blankPicture } from './testing/pictures';
import { drawFace, useStandInModels } from './testing/stand-in-models';

const blanks = Array(4).fill(await blankPicture().jpeg().toBuffer());
const start = (settings) => startStandIn({ PORT: '0', LOG_LEVEL: 'silent', ...settings });

test('an attempt cut short by a restart is decided after it', async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'bottle-faces-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  const before = await start({ DATA_DIR });
  const app = { server: before, db: before.context.db, member: () => newMember(before.url) };
  const member = await newcomer(app, { realModels: true });
  await member.begin();
  expect((await member.send(blanks)).status).toBe(202);
  await before.close();

  const after = await start({ DATA_DIR });
  onTestFinished(after.close);
  const me = () => httpClient(after.url, member.token).ok('GET', '/me');
  expect((await me()).verification).toBe('pending');
  await after.idle();
  expect(await me()).toMatchObject({ verification: 'none', retake: 'no_face' });
});

onPostgres('attempts that a dead node left pending', (app) => {
  async function abandoned(frames) {
    const member = await newcomer(app);
    await member.begin();
    await transact(app.server.context, (tx) => submitFrames(tx, member, frames));
    return member;
  }

  test('count once, though two nodes take them up', async () => {
    const other = await start({ DATABASE_URL: app.databaseUrl });
    onTestFinished(other.close);
    await other.idle();
    useStandInModels(other.context);
    const member = await abandoned(Array(4).fill(await drawFace('b')));

    await Promise.all([app.server, other].map((node) => node.runJobs().then(node.idle)));
    expect((await member.me()).verification).toBe('failed');
    expect(await member.attemptsLeft()).toBe(2);
  });

  test('are given up when they are old, at no cost', async () => {
    const member = await abandoned(blanks);
    app.skip(GIVE_UP_MINUTES * MINUTE_MS);
    await app.server.runJobs();
    await app.server.idle();

    expect(await member.me()).toMatchObject({ verification: 'none', retake: 'interrupted' });
    expect(await storedPictures(app)).toEqual([]);
  });
});
