import { expect, test } from 'vitest';
import { PRODUCTION } from '../testing/process';
import { readSettings } from './settings';

test('local mode needs nothing, and listens on loopback', () => {
  expect(readSettings('local', {})).toMatchObject({
    port: 8080,
    host: '127.0.0.1',
    rateLimits: true,
  });
});

test('production names everything that is missing', () => {
  expect(() => readSettings('production', { SECRET_KEY: ' ' })).toThrow(
    /DATABASE_URL.*SMTP_URL.*PUBLIC_URL.*SECRET_KEY.*MODERATOR_EMAILS.*CONTACT_EMAIL/,
  );
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://localhost'],
  ['SMTP_URL', 'mail.example.ch'],
  ['PUBLIC_URL', 'example.ch'],
  ['SECRET_KEY', 'short'],
  ['MODERATOR_EMAILS', 'a@example.org, b'],
  ['HOSTING_COUNTRY', 'Atlantis'],
  ['HOSTING_COUNTRY', 'QQ'],
  ['TRUSTED_PROXIES', 'everyone'],
  ['PREMIUM_FOR_ALL_UNTIL', '31.03.2027'],
  ['PREMIUM_FOR_ALL_UNTIL', '2027-02-30'],
  ['CONFIRM_DATE', 'yes'],
])('%s=%s is refused by name, without its value', (name, value) => {
  expect(() => readSettings('local', { [name]: value })).toThrow(
    new RegExp(`^(?!.*${value}).*${name} must`),
  );
});

test('settings are read as people type them', () => {
  const typed = {
    PORT: ' 9000 ',
    PUBLIC_URL: 'https://Bottle.example.org/',
    MODERATOR_EMAILS: 'A@example.org; b@example.org,',
  };
  expect(readSettings('local', typed)).toMatchObject({
    port: 9000,
    publicUrl: 'https://bottle.example.org',
    moderatorEmails: ['a@example.org', 'b@example.org'],
  });
});

test.each([
  [{ PUBLIC_URL: 'http://bottle.example.org' }, 'PUBLIC_URL must start with https://'],
  [{ PUBLIC_URL: 'http://localhost.example.org' }, 'PUBLIC_URL must start with https://'],
  [{ DATA_DIR: '/no/such/folder' }, "DATA_DIR /no/such/folder doesn't exist"],
])('production refuses %j, which local mode takes', (wrong, cause) => {
  const settings = { ...PRODUCTION, DATA_DIR: '.', ...wrong };
  expect(() => readSettings('production', settings)).toThrow(cause);
  expect(readSettings('local', settings).mode).toBe('local');
});

test('production can be tried on http://localhost', () => {
  const settings = { ...PRODUCTION, DATA_DIR: '.', PUBLIC_URL: 'http://localhost:8080' };
  expect(readSettings('production', settings).publicUrl).toBe('http://localhost:8080');
});

test('production keeps its rate limits', () => {
  expect(
    readSettings('production', { ...PRODUCTION, DATA_DIR: '.', RATE_LIMITS: 'off' }).rateLimits,
  ).toBe(true);
});

test.each([
  ['ch', 'CH'],
  ['Switzerland', 'CH'],
  ['suisse', 'CH'],
  ['Deutschland', 'DE'],
  ['France', 'FR'],
  ['UK', 'GB'],
  ['etats unis', 'US'],
])('HOSTING_COUNTRY=%s is %s', (HOSTING_COUNTRY, code) => {
  expect(readSettings('local', { HOSTING_COUNTRY }).operator.hostingCountry).toBe(code);
});
