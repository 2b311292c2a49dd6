import { expect, test } from 'vitest';
import { MINUTE_MS } from '../platform/calendar';
import { onBothDatabases } from '../testing/harness';
import { authenticator } from './testing/authenticator';

const CERTIFICATE = Array(32).fill('AB').join(':');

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
      const android = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`;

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
