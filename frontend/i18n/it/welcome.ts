import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const welcome: Catalogue<typeof en.welcome> = {
  headline: 'Un incontro,\nper caso',
  tagline: 'Niente swipe. Solo un messaggio.',
  waiting: {
    headline: 'Qualcosa\nti aspetta',
    tagline: 'Accedi per vederlo.',
  },
  bottle: {
    label: 'Una bottiglia di esempio',
    text: 'Ho perso il treno e guardato il lago per un’ora. E la tua ultima bella coincidenza?',
  },
  steps: {
    throw: 'Lancia un messaggio in mare.',
    talk: 'Qualcuno lo trova. Parlate in anonimato.',
    reveal: 'Vi svelate solo se lo volete in due.',
  },
  joining:
    'Per iscriverti servono una verifica del volto e una foto, nascosta finché non vi svelate.',
  createAccount: 'Crea un account',
  signIn: 'Accedi',
  audience: 'Solo maggiorenni · Svizzera e Francia',
  page: {
    description:
      'Incontri con un messaggio in bottiglia, per maggiorenni in Svizzera e Francia. Qualcuno trova le tue parole, parlate in anonimato e vi svelate solo se lo volete in due.',
    picture: 'Un messaggio in bottiglia su un mare blu',
    noScript: 'Bottle ha bisogno di JavaScript.',
  },
  samples: {
    open: 'Prova con un membro fittizio',
    title: 'Membri fittizi',
    intro:
      'Questi membri sono inventati ed esistono solo su questo computer. Scegline uno: gli altri rispondono da soli.',
    badge: 'Fittizio',
    create: 'Nuovo membro fittizio',
  },
};
