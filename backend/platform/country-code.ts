import { LANGUAGES, type Language } from '@bottle/protocol/languages';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** The ISO 3166 code of a country that is given by its code, or its name in one of our languages. */
export function countryCode(typed: string): string | undefined {
  const { compare } = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });
  const namers = LANGUAGES.map(
    (language) => new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }),
  );
  const found = LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).find((code) => {
    const names = namers.flatMap((namer) => namer.of(code) ?? []);
    return names.length > 0 && [code, ...names].some((name) => compare(name, typed) === 0);
  });
  // Turns a withdrawn code, such as DD or UK, into today's.
  return found && new Intl.Locale('und', { region: found }).region;
}

/** For the phone apps, whose JavaScript engine knows no country names. */
export function countryNames(code: string): Record<Language, string> {
  return Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      new Intl.DisplayNames(language, { type: 'region' }).of(code),
    ]),
  ) as Record<Language, string>;
}
