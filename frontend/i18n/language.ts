import { pickLanguage, type Language } from '@bottle/protocol/languages';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { deviceStorage } from '../storage/storage';
import { TRANSLATIONS } from './catalogues';
import { i18n } from './i18n';

const SAVED_CHOICE = 'language';

/** Each language under its own name, for a picker. */
export const LANGUAGE_NAMES = [...TRANSLATIONS].map(([language, { name }]) => ({ language, name }));

let choice: Language | null = null;

/** On the web `getLocales` would first work out each locale's number format, which is slow. */
function systemLanguages(): string[] {
  return Platform.OS === 'web'
    ? [...navigator.languages]
    : getLocales().map((locale) => locale.languageTag);
}

async function apply(chosen: Language | null): Promise<void> {
  choice = chosen;
  const language = chosen ?? pickLanguage(systemLanguages());
  await i18n.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = i18n.resolvedLanguage ?? language;
}

export async function restoreLanguage(): Promise<void> {
  await apply(await deviceStorage.get<Language>(SAVED_CHOICE));
}

/** Null follows the phone's language again. */
export async function chooseLanguage(chosen: Language | null): Promise<void> {
  // Saved first, since fetching the language may reload the page.
  await Promise.all([deviceStorage.set(SAVED_CHOICE, chosen), apply(chosen)]);
}

/** The language that overrides the phone's, if any. */
export function useLanguageChoice(): Language | null {
  // Every choice goes through `changeLanguage`, which renders this hook's component again.
  useTranslation();
  return choice;
}
