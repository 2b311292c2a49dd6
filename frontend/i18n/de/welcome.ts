import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const welcome: Catalogue<typeof en.welcome> = {
  headline: 'Triff jemanden\ndurch Zufall',
  tagline: 'Kein Swipen. Nur eine Nachricht.',
  waiting: {
    headline: 'Etwas wartet\nauf dich',
    tagline: 'Melde dich an, um es zu sehen.',
  },
  bottle: {
    label: 'Eine Beispielflasche',
    text: 'Zug verpasst, eine Stunde auf den See geschaut. Was war dein letzter schöner Zufall?',
  },
  steps: {
    throw: 'Wirf eine Nachricht ins Meer.',
    talk: 'Jemand antwortet, anonym.',
    reveal: 'Zeigt euch, wenn beide wollen.',
  },
  joining:
    'Zum Mitmachen braucht es eine Gesichtsprüfung und ein Foto. Es bleibt verborgen, bis ihr euch zeigt.',
  createAccount: 'Konto erstellen',
  signIn: 'Anmelden',
  audience: 'Ab 18 · Schweiz und Frankreich',
  page: {
    description:
      'Dating per Flaschenpost, für Erwachsene in der Schweiz und in Frankreich. Jemand findet deine Worte, ihr schreibt anonym und zeigt euch nur, wenn beide wollen.',
    picture: 'Eine Flaschenpost auf blauem Meer',
    noScript: 'Bottle braucht JavaScript.',
  },
  samples: {
    open: 'Mit Testprofil ausprobieren',
    title: 'Testprofile',
    intro:
      'Diese Mitglieder sind erfunden und leben nur auf diesem Rechner. Wähle eines: Die anderen antworten von selbst.',
    badge: 'Test',
    create: 'Neues Testprofil',
  },
};
