import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { createConnection } from 'node:net';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connect } from '../realtime/testing/socket';
import { newStorage } from '../server/testing/in-process';
import { BOTTLE_TEXT, newMember } from '../testing/client';
import { spawnServer } from '../testing/process';

// Each test may create an embedded database, which is slow on a busy machine.
vi.setConfig({ testTimeout: 180_000 });

async function running() {
  const server = await spawnServer(await newStorage());
  onTestFinished(() => server.stop('SIGKILL'));
  return { server, member: await newMember(server.url) };
}

/** A throw that the server has taken up, and whose body is still to be sent. */
async function beginThrow({ url, token }) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const call = request(`${url}/bottles`, { method: 'POST', headers });
  await once(call, 'continue');
  return call;
}

test('SIGTERM finishes requests, refuses new ones, and waits for no idle connection', async () => {
  const { server, member } = await running();
  const unused = createConnection(Number(server.port), '127.0.0.1');
  const unusedClosed = once(unused, 'close');
  const socket = await connect(member);
  const call = await beginThrow(member);

  const exitCode = server.stop('SIGTERM');
  await expect
    .poll(() => member.get('/health'), { timeout: 20_000 })
    .toMatchObject({ status: 503, code: 'unavailable' });
  call.end(JSON.stringify({ text: BOTTLE_TEXT, clientId: randomUUID() }));

  expect(await json((await once(call, 'response'))[0])).toHaveProperty('expiresAt');
  expect(await socket.closed).toBe(1001);
  await unusedClosed;
  expect(await exitCode).toBe(0);
  expect(server.output()).not.toContain('unfinished');
});

test('SIGTERM gives up on a request that never ends', async () => {
  const { server, member } = await running();
  const cut = once(await beginThrow(member), 'error');

  expect(await server.stop('SIGTERM')).toBe(0);
  expect(await cut).toMatchObject([{ code: 'ECONNRESET' }]);
  expect(server.output()).toContain('stopping with requests unfinished');
});
