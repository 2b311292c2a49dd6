const OWN_NAMES = ['localhost', '127.0.0.1', '::1', '[::1]'];

/** A connection to this host name, or socket folder, crosses no network and so needs no TLS. */
export function isThisMachine(host: string): boolean {
  return host.startsWith('/') || OWN_NAMES.includes(host.toLowerCase());
}
