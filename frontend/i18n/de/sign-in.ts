import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const signIn: Catalogue<typeof en.signIn> = {
  create: {
    title: 'Deine E-Mail?',
    message:
      'Wir senden dir einen Code, ein Passwort brauchst du nicht. Kein anderes Mitglied sieht deine Adresse.',
  },
  return: { title: 'Willkommen zurück', message: 'Mach weiter, wo du aufgehört hast.' },
  email: {
    label: 'E-Mail-Adresse',
    placeholder: 'du@example.com',
    send: 'Code senden',
    malformed: 'Das sieht nicht nach einer E-Mail-Adresse aus.',
    refused: 'Diese Adresse nimmt keine E-Mails an. Prüfe die Schreibweise.',
  },
  legal: {
    agreement:
      'Wenn du fortfährst, akzeptierst du die AGB, die Regeln und unseren Umgang mit deinen Daten.',
    terms: 'AGB',
    rules: 'Regeln',
    privacy: 'Datenschutz',
  },
  code: {
    title: 'Gib deinen Code ein',
    message: 'Wir haben {{digits}} Ziffern an {{email}} gesendet. Sie gelten {{minutes}} Minuten.',
    label: 'Anmeldecode',
    localHint:
      'Der lokale Modus sendet keine E-Mail. Der Code steht im Terminal, in dem Bottle läuft.',
    resend: 'Neuen Code senden',
    resent: 'Ein neuer Code ist unterwegs.',
    delayed: 'Die E-Mail verspätet sich. Gib ihr eine Minute.',
    tooMany: 'Vorerst kein neuer Code. Nimm einen, den wir schon gesendet haben.',
    spent: 'Dieser Code gilt nicht mehr. Fordere einen neuen an.',
  },
  noAccount: {
    title: 'Hier gibt es kein Konto',
    message:
      '{{email}} hat kein Bottle-Konto. Erstelle eines oder versuch die Adresse, mit der du dich registriert hast.',
    create: 'Konto erstellen',
    other: 'Andere Adresse versuchen',
  },
  passkey: {
    use: 'Mit Passkey anmelden',
    or: 'oder per E-Mail-Code',
    unused: 'Kein Passkey verwendet. Versuch es nochmals oder hol dir einen Code per E-Mail.',
    unknown: 'Diesen Passkey kennen wir nicht. Hol dir einen Code per E-Mail.',
    saved: 'Passkey gespeichert.',
    exists: 'Dieses Gerät hat deinen Passkey schon.',
    dismissed: 'Es wurde kein neuer Passkey erstellt.',
    failed: 'Passkeys funktionieren auf diesem Gerät nicht. Ein Code per E-Mail geht immer.',
  },
  offer: {
    title: 'Nächstes Mal ohne Code',
    message:
      'Ein Passkey meldet dich mit Gesicht, Fingerabdruck oder PIN dieses Geräts an. Diese Daten verlassen es nie.',
    accept: 'Passkey erstellen',
    decline: 'Nicht jetzt',
  },
  waitingList: {
    title: 'Noch nicht an deinem Ufer',
    message: 'Bottle gibt es vorerst nur in der Schweiz und in Frankreich.',
    join: 'Für die Warteliste schreib an {{email}} und nenne dein Land.',
    member: 'Schon Mitglied? Anmelden',
  },
  age: {
    title: 'Wann bist du geboren?',
    message:
      'Bottle ist für Menschen ab {{age}}. Wenn ihr euch zeigt, erscheint dein Alter, nie das Datum.',
    label: 'Geburtsdatum',
    pick: 'Geburtsdatum wählen',
    day: { label: 'Tag', placeholder: 'TT' },
    month: { label: 'Monat', placeholder: 'MM' },
    year: { label: 'Jahr', placeholder: 'JJJJ' },
    missing: 'Gib Tag, Monat und das vierstellige Jahr an.',
    impossible: 'Das kann kein Geburtsdatum sein. Prüfe Tag, Monat und Jahr.',
    confirm: {
      title: 'Geboren am {{date}}?',
      message:
        'Das lässt sich später nicht ändern. Bist du unter {{age}}, wird dein Konto gelöscht.',
      yes: 'Ja, stimmt',
      no: 'Ändern',
    },
  },
  underage: {
    title: 'Bottle ist nur für Erwachsene',
    message:
      'Du musst mindestens {{age}} sein. Wir haben dein Konto gelöscht und nichts behalten, auch nicht deine E-Mail-Adresse.',
  },
};
