export const LANGUAGES = ['en', 'fr', 'de', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first supported language among tags such as `fr-CH`. Swiss German reads German. */
export function pickLanguage(tags: readonly string[]): Language {
  const codes = tags.map((tag) => tag.trim().toLowerCase().split(/[-_]/)[0]?.replace('gsw', 'de'));
  return codes.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}
