import { expect, onTestFinished } from 'vitest';
import { freePort } from '../../../scripts/postgres';
import { movableClock } from '../../local/clock';
import { startStandIn } from '../../local/start';
import { StartupError } from '../../platform/errors';
import { createLog } from '../../platform/log';
import { STATUS_PATH, statusToken } from '../../status/command';
import { httpClient } from '../../testing/client';
import { scratchFolder } from '../../testing/folder';
import { TEST_DATABASE_URL } from '../../testing/postgres';
import { PRODUCTION } from '../../testing/process';
import { newDatabase } from '../../testing/process-in-test';
import { startProduction } from '../production';

// Servers of a test's own, which start far sooner in this process than in a new one.

/** PostgreSQL where there is one, since an embedded database takes seconds to create. */
export const newStorage = async () =>
  TEST_DATABASE_URL ? { DATABASE_URL: await newDatabase() } : { DATA_DIR: scratchFolder() };

function closedAtTheEnd(server, logs: string[]) {
  let closing;
  const close = () => (closing ??= server.close());
  onTestFinished(close);
  return { ...server, close, logs };
}

export async function standIn(settings = {}, options = {}) {
  const logs: string[] = [];
  const server = await startStandIn(
    { PORT: '0', ...settings },
    { print() {}, scheduled: false, logTo: { write: (line) => void logs.push(line) }, ...options },
  );
  await server.idle();
  return closedAtTheEnd(server, logs);
}

/** `bottle serve`, on a machine whose clock is off by so much. */
export async function production(settings = {}, clockErrorMs = 0) {
  const logs: string[] = [];
  const clock = movableClock();
  clock.set(new Date(Date.now() + clockErrorMs));
  const port = String(await freePort());
  const server = await startProduction(
    { ...PRODUCTION, PORT: port, ...settings },
    { clock, scheduled: false, log: createLog('warn', { write: (line) => void logs.push(line) }) },
  );
  await server.idle();
  return closedAtTheEnd({ ...server, url: `http://localhost:${port}`, clock }, logs);
}

/** The one line with which a server refuses to start. */
export async function refusalOf(starting: Promise<unknown>) {
  const error = await starting.catch((thrown) => thrown);
  expect(error).toBeInstanceOf(StartupError);
  expect(error.message).not.toContain('\n');
  return error.message;
}

/** What `bottle status` is told, by label. It exits with 1 if there are `alerts`. */
export async function statusOf(server) {
  const token = statusToken(server.context.secrets);
  const lines = await httpClient(server.url, token).ok('GET', STATUS_PATH);
  return {
    ...Object.fromEntries(lines.map(({ label, value }) => [label, value])),
    alerts: lines.filter(({ needsOperator }) => needsOperator).map(({ label }) => label),
  };
}
