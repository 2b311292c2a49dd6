import { execFileSync, spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { skipping } from '../../testing/skipping';

/** On loopback, but not one of the names by which Bottle knows its own machine. */
export const OTHER_HOST = '127.0.0.2';

export const cannotTestTls = skipping(
  process.platform !== 'linux' || spawnSync('openssl', ['version']).status !== 0,
  'the tests of TLS, since they need Linux and openssl',
);

/** The files of a self-signed certificate for `OTHER_HOST`. */
export function makeCertificate(folder: string) {
  const [key, cert] = [join(folder, 'server.key'), join(folder, 'server.crt')];
  const request = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test -addext subjectAltName=IP:${OTHER_HOST}`;
  execFileSync('openssl', [...request.split(' '), '-keyout', key, '-out', cert], { stdio: 'pipe' });
  return { key, cert };
}
