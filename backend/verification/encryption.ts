import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Secrets } from '../platform/secrets';

const CIPHER = 'aes-256-gcm';
const NONCE = 12;
const TAG = 16;

/** Encrypts face data. It opens only for the same `owner`, so it can't be moved to another row. */
export function seal(secrets: Secrets, owner: string, plain: Buffer): Buffer {
  const nonce = randomBytes(NONCE);
  const cipher = createCipheriv(CIPHER, secrets.key('faces'), nonce).setAAD(Buffer.from(owner));
  return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

export function unseal(secrets: Secrets, owner: string, sealed: Buffer): Buffer {
  const decipher = createDecipheriv(CIPHER, secrets.key('faces'), sealed.subarray(0, NONCE))
    .setAAD(Buffer.from(owner))
    .setAuthTag(sealed.subarray(-TAG));
  return Buffer.concat([decipher.update(sealed.subarray(NONCE, -TAG)), decipher.final()]);
}

export function sealTemplate(secrets: Secrets, memberId: string, template: number[]): Buffer {
  return seal(secrets, memberId, Buffer.from(JSON.stringify(template)));
}

export function unsealTemplate(secrets: Secrets, memberId: string, sealed: Buffer): number[] {
  return JSON.parse(unseal(secrets, memberId, sealed).toString());
}
