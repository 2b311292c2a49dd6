import { execFile, execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { findOnPath } from './shell';

/** A throwaway PostgreSQL server on loopback, for tests and benchmarks. */
export interface Cluster {
  url: string;
  /** Its data folder, and who must own any file that it reads, if not the caller. */
  folder: string;
  owner: { uid: number; gid: number } | undefined;
  /** `immediate` is a crash: the server comes back through its write-ahead log. */
  restart(mode?: 'fast' | 'immediate'): Promise<void>;
  /** Stops the server for the length of `meanwhile`. */
  suspend(meanwhile: () => Promise<void>): Promise<void>;
  /** Restarts as a read-only standby, until `promote`. */
  demote(): Promise<void>;
  promote(): Promise<void>;
  /** Halts every process of the server with SIGSTOP, for the length of `meanwhile`. */
  freeze(meanwhile: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's programs, which Debian keeps off the PATH. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  const initdb =
    versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin/initdb')).find(existsSync) ??
    findOnPath('initdb');
  return initdb && dirname(initdb);
}

/** Below the range that the system hands out, or another server could get it before it is used. */
export async function freePort(): Promise<number> {
  const port = randomInt(11_000, 32_000);
  const server = createServer().listen(port, '127.0.0.1');
  return once(server, 'listening').then(
    () => once(server.close(), 'close').then(() => port),
    () => freePort(),
  );
}

export async function startPostgres(host = '127.0.0.1'): Promise<Cluster> {
  const programs = findPostgres();
  if (!programs) throw new Error("PostgreSQL isn't installed.");

  const folder = mkdtempSync(join(tmpdir(), 'bottle-postgres-'));
  const owner = process.getuid?.() === 0 ? nobody() : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const call = async (program: string, ...words: string[]): Promise<void> => {
    await promisify(execFile)(join(programs, program), ['-D', folder, ...words], {
      cwd: folder,
      ...owner,
    });
  };

  const port = await freePort();
  const options = `-p ${port} -h ${host} -k ${folder} -c max_connections=300`;
  const serving = ['-w', '-l', join(folder, 'log'), '-o', options];
  await call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await call('pg_ctl', 'start', ...serving);

  return {
    url: `postgres://postgres@${host}:${port}/postgres`,
    folder,
    owner,
    restart: (mode = 'fast') => call('pg_ctl', 'restart', '-m', mode, ...serving),
    async suspend(meanwhile) {
      await call('pg_ctl', 'stop', '-m', 'fast');
      await meanwhile().finally(() => call('pg_ctl', 'start', ...serving));
    },
    demote() {
      writeFileSync(join(folder, 'standby.signal'), '');
      return call('pg_ctl', 'restart', '-m', 'fast', ...serving);
    },
    promote: () => call('pg_ctl', 'promote', '-w'),
    freeze(meanwhile) {
      const postmaster = parseInt(readFileSync(join(folder, 'postmaster.pid'), 'utf8'));
      // First, so that it starts no further process.
      return whileFrozen([postmaster], () => {
        const children = execFileSync('pgrep', ['-P', String(postmaster)], { encoding: 'utf8' });
        return whileFrozen(children.trim().split('\n').map(Number), meanwhile);
      });
    },
    async stop() {
      await call('pg_ctl', 'stop', '-m', 'immediate');
      rmSync(folder, { recursive: true });
    },
  };
}

export async function whileFrozen(pids: number[], meanwhile: () => Promise<void>): Promise<void> {
  try {
    for (const pid of pids) process.kill(pid, 'SIGSTOP');
    await meanwhile();
  } finally {
    for (const pid of pids) process.kill(pid, 'SIGCONT');
  }
}

/** PostgreSQL refuses to run as root. */
function nobody(): { uid: number; gid: number } {
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}
