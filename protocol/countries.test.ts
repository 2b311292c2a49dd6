import { expect, test } from 'vitest';
import { memberCountry } from './countries';

test.each([
  ['CH', 'en-US', undefined, 'CH'],
  ['FR', 'de-CH', undefined, 'FR'],
  ['US', 'fr-CH', undefined, 'CH'],
  ['re', 'en', undefined, 'FR'],
  [null, 'fr_GP', undefined, 'FR'],
  [null, 'gsw-Latn-CH', undefined, 'CH'],
  [null, 'fr-FR-u-hc-h23', 'Europe/Zurich', 'FR'],
  [null, 'en-US', 'Europe/Zurich', 'CH'],
  [null, 'en', 'Europe/Paris', 'FR'],
  [null, 'fr', 'Indian/Reunion', 'FR'],
  [null, 'fr', 'America/Martinique', 'FR'],
  [null, 'fr', 'America/Guadeloupe', 'FR'],
  [null, 'fr', 'America/Cayenne', 'FR'],
  [null, 'fr', 'Indian/Mayotte', 'FR'],
  [null, 'fr', 'Indian/Mauritius', null],
  [' ', 'en', 'europe/paris ', 'FR'],
  ['US', 'en-US', 'Europe/Paris', null],
  [null, 'fr', 'Europe/Brussels', null],
  [null, 'fr-CA', 'America/Toronto', null],
  [null, 'chr-Cher-US', 'constructor', null],
])('store %s, locale %s and time zone %s give %s', (storeRegion, locale, timeZone, country) => {
  expect(memberCountry({ storeRegion, locale, timeZone })).toBe(country);
});
