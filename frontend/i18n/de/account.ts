import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const account: Catalogue<typeof en.account> = {
  title: 'Dein Konto',
  detail: 'E-Mail-Adresse, Passkeys und Geräte',
  address: {
    title: 'E-Mail-Adresse',
    change: 'Adresse ändern',
    question: 'Deine neue Adresse?',
    explanation: 'Wir senden einen Code dorthin und melden die Änderung an deine alte Adresse.',
    label: 'Neue E-Mail-Adresse',
    same: 'Das ist schon deine Adresse.',
    taken: 'Diese Adresse geht für dein Konto nicht. Wähle eine andere.',
    codeTitle: 'Schau ins neue Postfach',
    codeMessage:
      'Wir haben an {{email}} geschrieben. Gib den Code daraus innert {{minutes}} Minuten ein.',
    codeLabel: 'Bestätigungscode',
    changed: 'Deine Adresse ist geändert.',
  },
  signInAgain: {
    title: 'Melde dich zuerst neu an',
    message:
      'So kann niemand, der dein Handy ausleiht, dein Konto übernehmen. Codes gehen an {{email}}.',
    otherPasskey: 'Dieser Passkey gehört zu einem anderen Konto.',
    refused: 'Diese Adresse nimmt keine E-Mails mehr an.',
    lost: 'Postfach verloren? Schreib uns',
  },
  passkeys: {
    title: 'Passkeys',
    none: 'Noch kein Passkey',
    name: 'Passkey {{number}}',
    added: 'Erstellt: {{date, datetime(dateStyle: medium; timeStyle: short)}}',
    used: 'Zuletzt: {{date, datetime(dateStyle: medium; timeStyle: short)}}',
    unused: 'Noch nicht verwendet',
    add: 'Passkey hinzufügen',
    addDetail: 'Ohne Code anmelden',
    remove: 'Passkey {{number}} entfernen',
    removeTitle: 'Diesen Passkey entfernen?',
    removeMessage: 'Er meldet dich dann nicht mehr an. Ein Code per E-Mail geht immer.',
    confirm: 'Entfernen',
  },
  devices: {
    title: 'Andere Geräte',
    signOut: 'Überall sonst abmelden',
    lost: 'Handy verloren? Melde es ab und entferne auch seinen Passkey.',
    question: 'Überall sonst abmelden?',
    message:
      'Hier bleibst du angemeldet. Entwürfe und ungesendete Nachrichten auf anderen Geräten gehen verloren.',
    confirm: 'Abmelden',
    done: 'Alle anderen Geräte sind abgemeldet.',
  },
};
