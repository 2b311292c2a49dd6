import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Settings } from '../platform/settings';

/** This machine and private networks: where a proxy stands, and the public can't call from. */
const NEARBY = [
  '127.0.0.0/8',
  '10.0.0.0/8',
  '100.64.0.0/10',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '::1/128',
  'fc00::/7',
  'fe80::/10',
];
const RANGES = { nearby: NEARBY.map((range) => ipaddr.parseCIDR(range)) };

/** Production speaks plain HTTP, so it has a proxy whether or not the settings name one. */
function hasUnnamedProxy({ mode, trustedProxies }: Settings): boolean {
  return mode === 'production' && trustedProxies.length === 0;
}

/** The addresses and ranges whose `X-Forwarded-For` is believed. */
export function believedProxies(settings: Settings): string[] {
  return hasUnnamedProxy(settings) ? NEARBY : settings.trustedProxies;
}

/**
 * The network that a request's attempts count against. Null when a proxy doesn't say who is
 * calling, since a limit on its own address would be one limit for everybody.
 */
export function callerNetwork(settings: Settings, { ip, socket }: FastifyRequest): string | null {
  // Some proxies add the caller's port.
  const host = ip.replace(/^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/, '$1$2');
  if (!ipaddr.isValid(host)) return null;

  const address = ipaddr.process(host);
  const isProxy = ip === socket.remoteAddress && ipaddr.subnetMatch(address, RANGES) === 'nearby';
  if (isProxy && hasUnnamedProxy(settings)) return null;
  // One IPv6 subscriber has a whole /64 to call from.
  return String(
    address.kind() === 'ipv4' ? address : ipaddr.IPv6.networkAddressFromCIDR(`${host}/64`),
  );
}
