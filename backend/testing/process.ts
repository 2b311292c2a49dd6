import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { freePort } from '../../scripts/postgres';

export const BOTTLE = fileURLToPath(new URL('../../bin/bottle.js', import.meta.url));

type Variables = Record<string, string | undefined>;

/** Runs Node with only these settings, whatever the developer's shell holds, under a `wrapper` if any. */
export function launch(
  nodeArguments: string[],
  settings: Variables = {},
  cwd?: string,
  wrapper: string[] = [],
) {
  const env = { PATH: process.env.PATH, HOME: process.env.HOME, ...settings };
  const [program = '', ...words] = [...wrapper, process.execPath, ...nodeArguments];
  const child = spawn(program, words, {
    env,
    cwd,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  return {
    child,
    exitCode,
    output: () => output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** A server in a process of its own, by default the stand-in. Resolves once it is healthy. */
export async function spawnServer(
  settings: Variables = {},
  nodeArguments = [BOTTLE, 'stand-in'],
  cwd?: string,
) {
  const port = settings.PORT ?? String(await freePort());
  const server = launch(nodeArguments, { ...settings, PORT: port }, cwd);
  const url = `http://localhost:${port}`;

  const isHealthy = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isHealthy())) {
    if (server.child.exitCode !== null || server.child.signalCode !== null) {
      throw new Error(`The server ended:\n${server.output()}`);
    }
    await setTimeout(100);
  }
  return { ...server, url, port };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** What `bottle serve` needs besides a database. Nothing listens at that SMTP address. */
export const PRODUCTION = {
  SMTP_URL: 'smtp://127.0.0.1:1',
  PUBLIC_URL: 'https://bottle.example.org',
  SECRET_KEY: 'a key that is long enough for the tests',
  MODERATOR_EMAILS: 'moderator@example.org',
  CONTACT_EMAIL: 'contact@example.org',
};
