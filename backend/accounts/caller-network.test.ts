import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { believedProxies, callerNetwork } from './caller-network';

async function networkOf(remoteAddress, forwarded, changes = {}) {
  const settings = { mode: 'production', trustedProxies: [], ...changes };
  const app = Fastify({ trustProxy: believedProxies(settings) });
  app.get('/', (request) => ({ network: callerNetwork(settings, request) }));
  const headers = forwarded ? { 'x-forwarded-for': forwarded } : {};
  return (await app.inject({ url: '/', remoteAddress, headers })).json().network;
}

test.each([
  ['a proxy on this machine', '127.0.0.1', '203.0.113.7', '203.0.113.7'],
  ['a proxy in another container', '::ffff:172.18.0.2', '203.0.113.7', '203.0.113.7'],
  ['a balancer before the proxy', '::1', '203.0.113.7, 10.0.0.4', '203.0.113.7'],
  ['a proxy that adds the port', '10.0.0.4', '203.0.113.7:50123', '203.0.113.7'],
  ['a header forged before the proxy', '127.0.0.1', '192.0.2.1, 203.0.113.7', '203.0.113.7'],
  ['a header forged with no proxy', '::ffff:203.0.113.7', '192.0.2.1', '203.0.113.7'],
  ['an IPv6 caller', '127.0.0.1', '2001:0db8:0:1:ffff::2', '2001:db8:0:1::'],
  ['a proxy that names nobody', '127.0.0.1', undefined, null],
])(
  'by default, with %s (%s, forwarding %s), the caller is %s',
  async (_, peer, forwarded, network) => {
    expect(await networkOf(peer, forwarded)).toBe(network);
  },
);

test.each([
  [{ trustedProxies: ['192.0.2.1'] }, '192.0.2.1', '203.0.113.7'],
  [{ trustedProxies: ['192.0.2.1'] }, '127.0.0.1', '127.0.0.1'],
  [{ mode: 'local' }, '127.0.0.1', '127.0.0.1'],
])('with %j, what %s forwards counts against %s', async (settings, peer, network) => {
  expect(await networkOf(peer, '203.0.113.7', settings)).toBe(network);
});
