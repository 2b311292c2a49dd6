export type Country = 'CH' | 'FR';

const OVERSEAS_FRANCE = ['GF', 'GP', 'MQ', 'RE', 'YT'];

const TIME_ZONES = new Map<string, Country>([
  ['europe/zurich', 'CH'],
  ['europe/paris', 'FR'],
  ['america/cayenne', 'FR'],
  ['america/guadeloupe', 'FR'],
  ['america/martinique', 'FR'],
  ['indian/reunion', 'FR'],
  ['indian/mayotte', 'FR'],
]);

/** What a phone can tell about where its owner lives. */
export interface Whereabouts {
  storeRegion: string | null;
  /** Such as `fr-CH`. */
  locale: string;
  timeZone?: string | null;
}

/** The first sign that fits. The time zone counts only while no store can name a region. */
export function memberCountry({ storeRegion, locale, timeZone }: Whereabouts): Country | null {
  const localeRegion = /^[a-z]{2,3}(?:[-_][a-z]{4})?[-_]([a-z]{2})(?![a-z])/i.exec(locale.trim());
  const byRegion = countryOf(storeRegion) ?? countryOf(localeRegion?.[1]);
  if (byRegion || storeRegion?.trim()) return byRegion;
  return TIME_ZONES.get(timeZone?.trim().toLowerCase() ?? '') ?? null;
}

function countryOf(region: string | null | undefined): Country | null {
  const code = region?.trim().toUpperCase() ?? '';
  if (code === 'CH' || code === 'FR') return code;
  return OVERSEAS_FRANCE.includes(code) ? 'FR' : null;
}
