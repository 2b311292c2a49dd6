import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const welcome: Catalogue<typeof en.welcome> = {
  headline: 'Un incontro,\nper caso',
  tagline: 'Niente foto. Niente swipe.\nSolo un messaggio.',
  createAccount: 'Crea un account',
  signIn: 'Accedi',
  audience: 'Solo maggiorenni · Svizzera e Francia',
  samples: {
    open: 'Prova con un membro fittizio',
    title: 'Membri fittizi',
    intro:
      'Questi membri sono inventati ed esistono solo su questo computer. Scegline un altro in una seconda finestra per fare entrambe le parti.',
    badge: 'Fittizio',
    create: 'Nuovo membro fittizio',
  },
};
