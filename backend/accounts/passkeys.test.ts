import { isoCBOR } from '@simplewebauthn/server/helpers';
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../server/calendar';
import { onBothDatabases } from '../testing/harness';

const CERTIFICATE = Array(32).fill('AB').join(':');
const sha256 = (data) => createHash('sha256').update(data).digest();
const text = (bytes) => Buffer.from(bytes).toString('base64url');

/** A software authenticator. The browser tests use Chromium's. */
function authenticator() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  const credential = (response) => ({
    id: text(id),
    rawId: text(id),
    type: 'public-key',
    response,
  });
  const header = (flags) => Buffer.concat([sha256('localhost'), Buffer.from([flags, 0, 0, 0, 0])]);

  return {
    create({ challenge }, origin) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const [keyX, keyY] = [x, y].map((part) => Buffer.from(part, 'base64url'));
      const key = isoCBOR.encode(
        new Map([
          [1, 2],
          [3, -7],
          [-1, 1],
          [-2, keyX],
          [-3, keyY],
        ]),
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
          isoCBOR.encode(
            new Map([
              ['fmt', 'none'],
              ['attStmt', new Map()],
              ['authData', authData],
            ]),
          ),
        ),
      });
    },
    get({ challenge }, origin) {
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

onBothDatabases(
  'passkeys',
  (app) => {
    const challenge = () => app.client().ok('POST', '/auth/passkey/options');
    const verify = (assertion) => app.client().post('/auth/passkey/verify', assertion);

    async function enrolled() {
      const [member, device] = [await app.member({ trustScore: 42 }), authenticator()];
      await member.ok(
        'POST',
        '/me/passkeys',
        device.create(await member.ok('POST', '/me/passkeys/options'), app.url),
      );
      return { member, device };
    }

    test('a passkey signs its owner in, once for each challenge', async () => {
      const { member, device } = await enrolled();
      const assertion = device.get(await challenge(), app.url);

      const { token } = (await verify(assertion)).body;
      expect((await app.client(token).get('/me')).body.trustScore).toBe(42);
      expect((await member.get('/me/passkeys')).body).toEqual({ count: 1 });
      expect((await verify(assertion)).code).toBe('unauthenticated');
    });

    test('the Android app is an origin, and another site is not', async () => {
      const { device } = await enrolled();
      const android = `android:apk-key-hash:${text(Buffer.alloc(32, 0xab))}`;

      expect((await verify(device.get(await challenge(), android))).status).toBe(200);
      expect((await verify(device.get(await challenge(), 'https://example.org'))).status).toBe(401);
    });

    test('an old challenge, an unknown key, a forged signature and rubbish are refused', async () => {
      const { device } = await enrolled();
      const late = device.get(await challenge(), app.url);
      app.skip(6 * MINUTE_MS);
      const unknown = authenticator().get(await challenge(), app.url);
      const forged = {
        ...authenticator().get(await challenge(), app.url),
        id: late.id,
        rawId: late.id,
      };
      const rubbish = { ...late, response: { ...late.response, clientDataJSON: 'AAAA' } };

      for (const assertion of [late, unknown, forged, rubbish])
        expect((await verify(assertion)).status).toBe(401);
      expect((await verify({})).status).toBe(400);
    });

    test("one member's challenge adds no passkey for another", async () => {
      const [member, other] = [await app.member(), await app.member()];
      const attestation = authenticator().create(
        await member.ok('POST', '/me/passkeys/options'),
        app.url,
      );
      expect((await other.post('/me/passkeys', attestation)).code).toBe('invalid');
    });

    test('the association files name the phone apps', async () => {
      const apple = await app.client().ok('GET', '/.well-known/apple-app-site-association');
      const [android] = await app.client().ok('GET', '/.well-known/assetlinks.json');

      expect(apple.webcredentials.apps).toEqual(['TEAM123456.ch.bottle.app']);
      expect(android.target).toMatchObject({
        package_name: 'ch.bottle.app',
        sha256_cert_fingerprints: [CERTIFICATE],
      });
    });
  },
  { APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERTIFICATES: CERTIFICATE.toLowerCase() },
);
