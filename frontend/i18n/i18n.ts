import './plural-rules';
import type { Language } from '@bottle/protocol/languages';
import { createInstance, type BackendModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { reloadIfUpgraded } from '../browser/upgrade';
import { TRANSLATIONS } from './catalogues';
import * as en from './en';
import { formatDate } from './typeset';

const translations: BackendModule = {
  type: 'backend',
  init: () => undefined,
  async read(language, topic) {
    const catalogue = await TRANSLATIONS.get(language as Language)
      ?.load()
      .catch(reloadIfUpgraded);
    return catalogue?.[topic as keyof typeof en];
  },
};

export const i18n = createInstance();

void i18n
  .use(translations)
  .use(initReactI18next)
  .init({
    // English is always at hand, for a translation that can't be fetched.
    resources: { en },
    partialBundledLanguages: true,
    lng: 'en',
    fallbackLng: 'en',
    supportedLngs: [...TRANSLATIONS.keys()],
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    react: { useSuspense: false },
    // React escapes what it renders.
    interpolation: { escapeValue: false },
  });

i18n.services.formatter?.add('datetime', formatDate);
