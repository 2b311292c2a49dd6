import { createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto';

/** Keys derived from the one secret. A `purpose` keeps each use from standing in for another. */
export interface Secrets {
  key(purpose: string): Buffer;
  /** A keyed hash: recognises a value again without storing it. */
  fingerprint(purpose: string, value: string): string;
}

export function deriveSecrets(secret: string): Secrets {
  const key = (purpose: string): Buffer => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  return {
    key,
    fingerprint: (purpose, value) =>
      createHmac('sha256', key(purpose)).update(value).digest('base64url'),
  };
}

/** URL-safe, so that it also fits in a WebSocket subprotocol. */
export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
