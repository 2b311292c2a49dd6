import { cpSync, readdirSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { startLocal } from './local/start';
import { production, refusalOf, standIn } from './server/testing/in-process';
import { httpClient, newMember } from './testing/client';
import { scratchFolder } from './testing/folder';
import { BOTTLE, launch, PRODUCTION } from './testing/process';
import { refusal, running } from './testing/process-in-test';

test(
  'bottles and quotas survive kill -9, a clean stop, and a copy of the folder',
  { timeout: 180_000 },
  async () => {
    const [folder, backup] = [scratchFolder(), scratchFolder()];
    let server = await running('', { DATA_DIR: folder });
    const { port } = server;
    const member = await newMember(server.url);
    const { id } = await member.throw();
    const found = await member.find();

    await server.stop('SIGKILL');
    server = await running('', { DATA_DIR: folder, PORT: port });
    expect(await server.stop('SIGTERM')).toBe(0);
    cpSync(folder, backup, { recursive: true });
    onTestFinished((await startLocal({ DATA_DIR: backup, PORT: port })).close);

    expect(await member.bottles()).toMatchObject([{ id, state: 'drifting' }]);
    expect(await member.me()).toMatchObject({
      heldBottle: found,
      quota: { bottlesLeft: 0, pickupsLeft: 2 },
    });
    expect((await member.ok('GET', '/local/samples')).samples).toHaveLength(5);
  },
);

test(
  'a port in use, a locked folder and the wrong mode each get one line',
  { timeout: 180_000 },
  async () => {
    const folder = scratchFolder();
    const server = await standIn({ DATA_DIR: folder });
    const { port } = new URL(server.url);

    expect(await refusalOf(standIn({ PORT: port }))).toContain(`Port ${port} is in use`);
    expect(await refusalOf(startLocal({ DATA_DIR: folder }))).toContain(
      'locked by another Bottle server',
    );
    expect((await httpClient(server.url).get('/local/samples')).body).toEqual({ samples: [] });

    await server.close();
    expect(await refusalOf(production({ DATA_DIR: folder }))).toContain('created in local mode');
  },
);

test.each([
  ['all', PRODUCTION],
  ['most', { ...PRODUCTION, CONTACT_EMAIL: undefined }],
])(
  "bottle alone, with %s of production's settings, names bottle serve and stamps nothing",
  async (_, settings) => {
    const DATA_DIR = scratchFolder();
    expect(await refusalOf(startLocal({ ...settings, DATA_DIR }))).toContain('bottle serve');
    expect(readdirSync(DATA_DIR)).toEqual([]);
  },
);

test('bottle --help says to keep the key apart from the backups', async () => {
  const help = launch([BOTTLE, '--help']);
  expect(await help.exitCode).toBe(0);
  expect(help.output()).toMatch(/SECRET_KEY.*apart from the backups/);
});

test.each([
  ['serve', {}, 'SECRET_KEY is missing'],
  ['sail', {}, 'bottle --help'],
  ['stand-in', { DATABASE_URL: 'postgres://127.0.0.1:1/bottle' }, "Can't reach DATABASE_URL"],
])('bottle %s with %j says "%s"', async (command, settings, line) => {
  expect(await refusal(command, settings)).toContain(line);
});
