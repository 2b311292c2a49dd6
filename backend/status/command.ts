import { isIPv6 } from 'node:net';
import { StartupError } from '../platform/errors';
import { deriveSecrets, type Secrets } from '../platform/secrets';
import { readSettings, type Environment, type Settings } from '../platform/settings';
import type { StatusLine } from './lines';

export const STATUS_PATH = '/operator/status';

const PATIENCE_MS = 15_000;
const LOOPBACK_FOR: Record<string, string> = { '0.0.0.0': '127.0.0.1', '::': '::1' };

export function statusToken(secrets: Secrets): string {
  return secrets.key('status').toString('base64url');
}

/**
 * `bottle status`. It asks the running server, which alone can open the embedded database, and
 * alone knows whether it is delivering chat.
 */
export async function printStatus(environment: Environment): Promise<void> {
  const lines = await askServer(readSettings('local', environment));
  const text = lines.map(
    ({ label, value, needsOperator }) =>
      `${label}: ${value}${needsOperator ? '  <- needs attention' : ''}`,
  );
  // In one write, which a reader such as `head` can't break off.
  console.log(text.join('\n'));
  if (lines.some(({ needsOperator }) => needsOperator)) process.exitCode = 1;
}

async function askServer({ host, port, secretKey }: Settings): Promise<StatusLine[]> {
  const name = LOOPBACK_FOR[host] ?? host;
  const server = `${isIPv6(name) ? `[${name}]` : name}:${port}`;

  const response = await fetch(`http://${server}${STATUS_PATH}`, {
    headers: secretKey ? { authorization: `Bearer ${statusToken(deriveSecrets(secretKey))}` } : {},
    signal: AbortSignal.timeout(PATIENCE_MS),
  }).catch(() => {
    throw new StartupError(`No server answers at ${server}. Start it, or check HOST and PORT.`);
  });

  if (response.status >= 500) {
    throw new StartupError(`The server at ${server} can't use its database, or is stopping.`);
  }
  const lines: unknown = await response.json().catch(() => null);
  if (Array.isArray(lines)) return lines;
  throw new StartupError(
    `The server at ${server} won't tell its status. Use the same SECRET_KEY, HOST and PORT as it does.`,
  );
}
