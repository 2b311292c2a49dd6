import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { askForCode } from '../accounts/testing/sign-in';
import { transact } from '../context/transaction';
import { DAY_MS } from '../platform/calendar';
import { onEmbedded } from '../testing/harness';
import { isDirectRequest } from './direct-request';
import { stockSamples } from './samples';

onEmbedded('local controls', (app) => {
  // `fetch` won't send a Host of our choosing.
  async function statusWith(headers) {
    const [response] = await once(
      request(`${app.url}/local/members`, { method: 'POST', headers }).end(),
      'response',
    );
    return response.resume().statusCode;
  }

  test.each([
    { 'x-forwarded-for': '127.0.0.1' },
    { forwarded: 'for=203.0.113.7' },
    { via: '1.1 proxy' },
    { 'x-real-ip': '203.0.113.7' },
    { host: 'localhost.example.org' },
    { origin: 'https://example.org' },
    { origin: 'http://localhost:1' },
    { origin: 'null' },
  ])('a request with %o gets 404', async (headers) => {
    expect(await statusWith(headers)).toBe(404);
  });

  test("the app's own page is let in, and another machine is not", async () => {
    expect(await statusWith({ origin: app.url })).toBe(200);
    expect(
      isDirectRequest({ socket: { remoteAddress: '203.0.113.7' }, headers: { host: 'localhost' } }),
    ).toBe(false);
  });

  test('a member is made to order', async () => {
    const member = await app.member({ firstName: 'Léa', premium: true, trustScore: 35 });
    expect(await member.me()).toMatchObject({
      onboarding: 'complete',
      verification: 'passed',
      trustScore: 35,
      isPremium: true,
      quota: { bottlesLeft: 10, pickupsLeft: 10 },
    });
    expect((await app.client().post('/local/members', { trustScore: 101 })).code).toBe('invalid');
  });

  test.each(['0027-03-09T09:00:00Z', '2027-02-30T09:00:00Z', '2027-03-09T09:00:00'])(
    'the clock is not set to %s',
    async (now) => {
      expect((await app.client().post('/local/clock', { now })).code).toBe('invalid');
    },
  );

  test('mail is found by its address, however the query spells it', async () => {
    await askForCode(app.url, 'lea+sea@example.ch');
    for (const to of ['lea%2Bsea@example.ch', 'Lea+sea@Example.ch%20']) {
      expect((await app.client().ok('GET', `/local/mail?to=${to}`)).mail).toHaveLength(1);
    }
  });

  test('the check gives a verdict for each text, up to 1,000', async () => {
    const check = (texts) => app.client().post('/local/check', { texts });
    expect((await check(['Ho fame', 'I will kill you'])).body).toEqual({
      verdicts: ['allow', 'reject'],
    });
    expect((await check(Array(1001).fill('Ho fame'))).code).toBe('invalid');
  });

  test('each sample keeps one bottle adrift, and still has their own to throw', async () => {
    const stock = () => transact(app.server.context, stockSamples);
    await stock();
    app.skip(31 * DAY_MS);
    await stock();
    await stock();

    const { samples } = await app.client().ok('GET', '/local/samples');
    expect(samples).toHaveLength(5);
    const sample = app.client(
      (await app.client().ok('POST', `/local/samples/${samples[0].id}/session`)).token,
    );
    expect(await sample.ok('GET', '/me')).toMatchObject({
      isSample: true,
      quota: { bottlesLeft: 1 },
    });
    expect((await sample.ok('GET', '/bottles/mine')).bottles).toMatchObject([
      { state: 'drifting' },
      { state: 'expired' },
    ]);
    expect((await app.client().get(samples[0].photoUrl)).headers.get('content-type')).toBe(
      'image/jpeg',
    );
  });

  test('a member who is no sample is not handed out as one', async () => {
    const { id } = await app.member();
    expect((await app.client().post(`/local/samples/${id}/session`)).code).toBe('not_found');
  });
});
