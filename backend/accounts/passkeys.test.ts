import { expect, test } from 'vitest';
import { transact } from '../context/transaction';
import { MINUTE_MS } from '../platform/calendar';
import { onBothDatabases } from '../testing/harness';
import { endSessionsAndPasskeys } from './passkeys';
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
      expect((await member.get('/me/passkeys')).body).toMatchObject({ count: 1 });
      expect((await verify(assertion)).code).toBe('unauthenticated');
    });

    test('a member lists their passkeys, and one that they remove signs nobody in', async () => {
      const { member, device } = await enrolled();
      const list = async () => (await member.ok('GET', '/me/passkeys')).passkeys;
      expect(await list()).toEqual([
        {
          id: expect.any(String),
          createdAt: expect.stringMatching(/^2027-03-09/),
          lastUsedAt: null,
        },
      ]);
      await verify(device.get(await challenge(), app.url));
      const [{ id, lastUsedAt }] = await list();
      expect(lastUsedAt).toMatch(/^2027-03-09/);

      expect((await (await app.member()).delete(`/me/passkeys/${id}`)).status).toBe(404);
      expect((await member.delete(`/me/passkeys/${id}`)).status).toBe(204);
      expect(await list()).toEqual([]);
      expect((await verify(device.get(await challenge(), app.url))).status).toBe(401);
    });

    test('the browser waits as long as the challenge lasts, and the algorithms are ours', async () => {
      const { member, device } = await enrolled();
      const [creating, getting] = [
        await member.ok('POST', '/me/passkeys/options'),
        await challenge(),
      ];
      expect([creating.timeout, getting.timeout]).toEqual([5 * MINUTE_MS, 5 * MINUTE_MS]);
      expect(creating.pubKeyCredParams.map(({ alg }) => alg)).toEqual([-8, -7, -257]);

      app.skip(4.5 * MINUTE_MS);
      expect((await verify(device.get(getting, app.url))).status).toBe(200);
    });

    test('an old session can add no passkey, and so cannot make itself a fresh one', async () => {
      const member = await app.member();
      app.skip(10 * MINUTE_MS);
      expect((await member.post('/me/passkeys/options')).code).toBe('sign_in_again');
    });

    test('an account in the wrong hands loses its passkeys with its sessions', async () => {
      const { member, device } = await enrolled();
      await transact(app.server.context, (tx) => endSessionsAndPasskeys(tx, member.id));
      expect((await member.get('/me')).status).toBe(401);
      expect((await verify(device.get(await challenge(), app.url))).status).toBe(401);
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
      const [{ appIDs, components }] = apple.applinks.details;
      expect(appIDs).toEqual(apple.webcredentials.apps);
      expect(components).toContainEqual({ '/': '/conversation' });
      expect(JSON.stringify(components)).not.toMatch(/moderation|\*/);
      expect(android.target).toMatchObject({
        package_name: 'ch.bottle.app',
        sha256_cert_fingerprints: [CERTIFICATE],
      });
    });
  },
  { APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERTIFICATES: CERTIFICATE.toLowerCase() },
);
