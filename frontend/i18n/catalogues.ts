import type { Language } from '@bottle/protocol/languages';
import type { Catalogue } from './catalogue';
import * as en from './en';

export interface Translation {
  /** The language's name for itself. */
  name: string;
  load(): Promise<Catalogue<typeof en>>;
}

/** To add a language: copy `fr/`, translate it, and list it here. The web fetches it on demand. */
export const TRANSLATIONS = new Map<Language, Translation>([
  ['en', { name: 'English', load: async () => en }],
  ['fr', { name: 'Français', load: () => import('./fr') }],
  ['de', { name: 'Deutsch', load: () => import('./de') }],
  ['it', { name: 'Italiano', load: () => import('./it') }],
]);

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
