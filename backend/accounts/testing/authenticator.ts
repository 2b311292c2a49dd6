import { isoCBOR } from '@simplewebauthn/server/helpers';
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

type Cbor = Parameters<typeof isoCBOR.encode>[0];

interface Options {
  challenge: string;
}

const sha256 = (data: string) => createHash('sha256').update(data).digest();
const text = (bytes: Uint8Array | string) => Buffer.from(bytes).toString('base64url');
const cborMap = (...entries: [string | number, Cbor][]) => isoCBOR.encode(new Map(entries));
const header = (flags: number) =>
  Buffer.concat([sha256('localhost'), Buffer.from([flags, 0, 0, 0, 0])]);

/** A software authenticator for `localhost`. The browser tests use Chromium's. */
export function authenticator() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  const credential = (response: Record<string, string>) => ({
    id: text(id),
    rawId: text(id),
    type: 'public-key',
    response,
  });

  return {
    create({ challenge }: Options, origin: string) {
      const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
      const key = cborMap(
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')],
      );
      const authData = Buffer.concat([
        header(0x45),
        Buffer.alloc(16),
        Buffer.from([0, 16]),
        id,
        key,
      ]);
      return credential({
        clientDataJSON: text(JSON.stringify({ type: 'webauthn.create', challenge, origin })),
        attestationObject: text(
          cborMap(['fmt', 'none'], ['attStmt', new Map()], ['authData', authData]),
        ),
      });
    },
    get({ challenge }: Options, origin: string) {
      const clientData = JSON.stringify({ type: 'webauthn.get', challenge, origin });
      return credential({
        clientDataJSON: text(clientData),
        authenticatorData: text(header(0x05)),
        signature: text(
          sign('sha256', Buffer.concat([header(0x05), sha256(clientData)]), privateKey),
        ),
      });
    },
  };
}
