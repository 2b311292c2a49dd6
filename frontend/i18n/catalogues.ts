import type { Language } from '@bottle/protocol/languages';
import type { Catalogue } from './catalogue';
import * as en from './en';
import * as fr from './fr';

/** To add a language: copy `fr/`, translate it, and list it here. */
export const CATALOGUES = { en, fr } satisfies Partial<Record<Language, Catalogue<typeof en>>>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
