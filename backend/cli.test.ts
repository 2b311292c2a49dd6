import { cpSync } from 'node:fs';
import { expect, test } from 'vitest';
import { httpClient, newMember } from './testing/client';
import { scratchFolder } from './testing/folder';
import { PRODUCTION } from './testing/process';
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
    await running('', { DATA_DIR: backup, PORT: port });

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
    const server = await running('stand-in', { DATA_DIR: folder });

    expect(await refusal('stand-in', { PORT: server.port })).toContain(
      `Port ${server.port} is in use`,
    );
    expect(await refusal('', { DATA_DIR: folder })).toContain('locked by another Bottle server');
    expect((await httpClient(server.url).get('/local/samples')).body).toEqual({ samples: [] });

    await server.stop();
    expect(await refusal('serve', { ...PRODUCTION, DATA_DIR: folder })).toContain(
      'created in local mode',
    );
  },
);

test.each([
  ['serve', {}, 'SECRET_KEY is missing'],
  ['sail', {}, 'bottle --help'],
  ['stand-in', { DATABASE_URL: 'postgres://127.0.0.1:1/bottle' }, "Can't reach DATABASE_URL"],
])('bottle %s with %j says "%s"', async (command, settings, line) => {
  expect(await refusal(command, settings)).toContain(line);
});
