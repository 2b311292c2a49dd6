export const LANGUAGES = ['en', 'fr', 'de', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The languages that the server can tell a bottle to be in, as ISO 639-1 codes. */
// prettier-ignore
export const BOTTLE_LANGUAGES = [
  'am', 'ar', 'az', 'be', 'bg', 'bn', 'ca', 'cs', 'da', 'de', 'el', 'en', 'es', 'et', 'eu',
  'fa', 'fi', 'fr', 'gu', 'he', 'hi', 'hr', 'hu', 'hy', 'is', 'it', 'ja', 'ka', 'kn', 'ko',
  'ku', 'lo', 'lt', 'lv', 'ml', 'mr', 'ms', 'nl', 'no', 'or', 'pa', 'pl', 'pt', 'ro', 'ru',
  'sk', 'sl', 'sq', 'sr', 'sv', 'ta', 'te', 'th', 'tl', 'tr', 'uk', 'ur', 'vi', 'yo', 'zh',
] as const;
export type BottleLanguage = (typeof BOTTLE_LANGUAGES)[number];

/** The first supported language among tags such as `fr-CH`. Swiss German reads German. */
export function pickLanguage(tags: readonly string[]): Language {
  const codes = tags.map((tag) => tag.trim().toLowerCase().split(/[-_]/)[0]?.replace('gsw', 'de'));
  return codes.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}
