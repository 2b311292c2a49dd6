import './plural-rules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { CATALOGUES } from './catalogues';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: CATALOGUES,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});
