import { expect, onTestFinished, test } from 'vitest';
import { LIMITS } from '../accounts/attempts';
import { askForCode } from '../accounts/testing/sign-in';
import { startSmtp } from '../mail/testing/smtp';
import { httpClient } from '../testing/client';
import { PRODUCTION } from '../testing/process';
import { running } from '../testing/process-in-test';
import { newStorage, production, statusOf } from './testing/in-process';

const CODES_PER_CALLER = LIMITS.codesByNetwork.allowed;

async function serving(settings = {}) {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  return production({ SMTP_URL: smtp.url, ...(await newStorage()), ...settings });
}

test('has no local controls, names its operator, sends security headers and stops cleanly', async () => {
  const server = await running('serve', {
    ...PRODUCTION,
    ...(await newStorage()),
    OPERATOR_NAME: 'Bouteille SA',
    HOSTING_COUNTRY: 'ch',
  });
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

  expect(server.output()).toContain('Created a new, empty database');
  expect(await server.stop('SIGTERM')).toBe(0);
});

test.each([
  ['believed from this machine by default', undefined, 200],
  ['ignored from an address that is not listed', '192.0.2.1', 429],
  ['believed from a trusted proxy', '127.0.0.0/8', 200],
])('X-Forwarded-For is %s', async (_, TRUSTED_PROXIES, statusForAnotherCaller) => {
  const server = await serving({ TRUSTED_PROXIES });
  const client = httpClient(server.url);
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
  expect((await statusOf(server)).Proxy).toEqual(
    statusForAnotherCaller === 429
      ? expect.stringMatching(/^127.0.0.1 .*TRUSTED_PROXIES/)
      : undefined,
  );
});

test('members behind a proxy that names no caller share no limit', async () => {
  const { url } = await serving();
  const answers = await Promise.all(
    Array.from({ length: CODES_PER_CALLER + 1 }, (_, n) => askForCode(url, `m${n}@example.org`)),
  );
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200]));
});

test('says that it has created a database only when it has, and names no missing operator who is set', async () => {
  const settings = { ...(await newStorage()), OPERATOR_NAME: 'Bouteille SA' };
  const first = await production(settings);
  expect(first.logs.join()).toContain('Created a new, empty database');
  await first.close();

  const second = await production(settings);
  expect(second.logs.join()).not.toContain('Created');
  expect(await statusOf(second)).not.toHaveProperty('Operator');
});
