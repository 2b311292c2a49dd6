import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const welcome: Catalogue<typeof en.welcome> = {
  headline: 'Triff jemanden\ndurch Zufall',
  tagline: 'Keine Fotos. Kein Swipen.\nNur eine Nachricht.',
  createAccount: 'Konto erstellen',
  signIn: 'Anmelden',
  audience: 'Ab 18 · Schweiz und Frankreich',
  samples: {
    open: 'Mit Testprofil ausprobieren',
    title: 'Testprofile',
    intro:
      'Diese Mitglieder sind erfunden und leben nur auf diesem Rechner. Wähle in einem zweiten Fenster ein anderes, um beide Seiten zu spielen.',
    badge: 'Test',
    create: 'Neues Testprofil',
  },
};
