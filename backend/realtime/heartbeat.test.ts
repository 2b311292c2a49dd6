import { SOCKET_LIMITS } from '@bottle/protocol/socket';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startStandIn } from '../local/start';
import { newMember } from '../testing/client';
import { connect } from './testing/socket';

async function start() {
  const server = await startStandIn({ PORT: '0' });
  return { server, member: await newMember(server.url) };
}

test('a socket that answers no ping is dropped, and a quiet one that does is kept', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const { server, member } = await start();
  onTestFinished(server.close);
  const [quiet, dead] = await Promise.all([connect(member), connect(member, { autoPong: false })]);

  vi.advanceTimersByTime(SOCKET_LIMITS.probeMs);
  await once(quiet.ws, 'ping');
  // A ping of the socket's own, unlike a frame, is no sign of life, and returns behind the pong.
  quiet.ws.ping();
  await once(quiet.ws, 'pong');
  vi.advanceTimersByTime(SOCKET_LIMITS.probeMs);

  expect(await dead.closed).toBe(1006);
  await quiet.settle();
});

test('a server that stops says so, and waits for no client', async () => {
  const { server, member } = await start();
  const [polite, deaf] = await Promise.all([connect(member), connect(member)]);
  deaf.ws.pause();
  await server.close();
  expect(await polite.closed).toBe(1001);
  deaf.ws.terminate();
});
