import { expect, onTestFinished, test, vi } from 'vitest';
import { LIMITS } from '../accounts/attempts';
import { askForCode } from '../accounts/testing/sign-in';
import { startSmtp } from '../mail/testing/smtp';
import { httpClient } from '../testing/client';
import { scratchFolder } from '../testing/folder';
import { PRODUCTION } from '../testing/process';
import { running } from '../testing/process-in-test';

// Each test creates an embedded database, which is slow on a busy machine.
vi.setConfig({ testTimeout: 180_000 });

const CODES_PER_CALLER = LIMITS.codesByCaller.allowed;

async function serving(settings = {}) {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  return running('serve', {
    ...PRODUCTION,
    SMTP_URL: smtp.url,
    DATA_DIR: scratchFolder(),
    ...settings,
  });
}

test('has no local controls, names its operator, sends security headers and stops cleanly', async () => {
  const server = await serving({ OPERATOR_NAME: 'Bouteille SA', HOSTING_COUNTRY: 'ch' });
  const client = httpClient(server.url);

  expect((await client.get('/local/samples')).status).toBe(404);
  expect((await client.post('/local/members', {})).status).toBe(404);

  expect((await client.ok('GET', '/config')).operator).toEqual({
    name: 'Bouteille SA',
    address: null,
    hostingCountry: 'CH',
    hostingCountryNames: { en: 'Switzerland', fr: 'Suisse', de: 'Schweiz', it: 'Svizzera' },
  });

  for (const path of ['/health', '/moderation', '/me']) {
    expect(Object.fromEntries((await client.get(path)).headers)).toMatchObject({
      'content-security-policy': expect.stringContaining('default-src'),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  }

  expect(await server.stop('SIGTERM')).toBe(0);
});

test.each([
  ['believed from this machine by default', undefined, 200],
  ['ignored from an address that is not listed', '192.0.2.1', 429],
  ['believed from a trusted proxy', '127.0.0.0/8', 200],
])('X-Forwarded-For is %s', async (_, TRUSTED_PROXIES, statusForAnotherCaller) => {
  const client = httpClient((await serving({ TRUSTED_PROXIES })).url);
  let asked = 0;
  async function askFrom(caller) {
    const body = { email: `member${asked++}@example.org`, locale: 'fr-CH', storeRegion: 'CH' };
    const headers = { 'x-forwarded-for': caller };
    return (await client.call('POST', '/auth/email-code', body, headers)).status;
  }

  const allowed = Array.from({ length: CODES_PER_CALLER }, () => askFrom('203.0.113.1'));
  expect(new Set(await Promise.all(allowed))).toEqual(new Set([200]));

  expect(await askFrom('203.0.113.1')).toBe(429);
  expect(await askFrom('203.0.113.2')).toBe(statusForAnotherCaller);
});

test('members behind a proxy that names no caller share no limit', async () => {
  const { url } = await serving();
  const answers = await Promise.all(
    Array.from({ length: CODES_PER_CALLER + 1 }, (_, n) => askForCode(url, `m${n}@example.org`)),
  );
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200]));
});
