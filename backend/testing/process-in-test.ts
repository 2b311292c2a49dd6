import { expect, onTestFinished } from 'vitest';
import { scratchDatabase } from './postgres';
import { BOTTLE, launch, spawnServer } from './process';

// Apart from `process.ts`, which benchmarks use without Vitest. The command '' is local mode.

const bottle = (command: string) => (command ? [BOTTLE, command] : [BOTTLE]);

/** A healthy server, which is killed when the test ends. */
export async function running(command: string, settings = {}) {
  const server = await spawnServer(settings, bottle(command));
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

/** The one line with which a command fails. */
export async function refusal(command: string, settings = {}, wrapper: string[] = []) {
  const attempt = launch(bottle(command), { PORT: '0', ...settings }, undefined, wrapper);
  onTestFinished(async () => void (await attempt.stop('SIGKILL')));
  expect(await attempt.exitCode).not.toBe(0);
  expect(attempt.output()).toMatch(/^.+\n$/);
  return attempt.output();
}

/** The URL of an empty PostgreSQL database, which goes when the test ends. */
export async function newDatabase() {
  const { url, drop } = await scratchDatabase();
  onTestFinished(drop);
  return url;
}
