import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const settings: Catalogue<typeof en.settings> = {
  sections: {
    account: 'Konto',
    notifications: 'Mitteilungen',
    about: 'Über Bottle',
    data: 'Deine Daten',
  },
  profile: { label: 'Profil bearbeiten', detail: 'Verborgen, bis ihr euch zeigt' },
  plan: { label: 'Premium', free: 'Gratis', premium: 'Aktiv' },
  language: { label: 'Sprache', automatic: 'Wie das Gerät' },
  invite: {
    label: 'Jemanden einladen',
    message: 'Triff jemanden durch Zufall, mit einer Flaschenpost.',
    copied: 'Link kopiert. Schick ihn weiter.',
    address: 'Schick diese Adresse weiter:',
  },
  homeScreen: {
    title: 'Bottle auf den Home-Bildschirm',
    safari:
      'Tippe auf Teilen, dann «Zum Home-Bildschirm», und melde dich dort an. Safari vergisst dich nach 7 Tagen.',
    other: 'Wähle im Browsermenü «Zum Startbildschirm hinzufügen» oder «Installieren».',
    dismiss: 'Tipp ausblenden',
  },
  push: {
    label: 'Push-Mitteilungen',
    detail: 'Auf diesem Gerät',
    unavailable: 'Noch nicht verfügbar',
    refused:
      'Mitteilungen sind in den Geräteeinstellungen blockiert. Solange die App offen ist, erhältst du trotzdem alles sofort.',
    test: 'Testmitteilung senden',
    testMessage: 'Das ist eine Testmitteilung.',
  },
  mail: { label: 'E-Mail', detail: 'Für alles, was du in der App nicht gesehen hast' },
  notices:
    'Nachrichten, Anfragen zum Zeigen, Erinnerungen, beendete Gespräche und Flaschen, nie mit Namen oder Inhalten. Anmeldecodes und Entscheide zu deinem Konto kommen immer per E-Mail.',
  export: 'Daten exportieren',
  licences: {
    title: 'Lizenzen',
    libraries: 'Bottle ist mit dieser freien Software gebaut.',
    data: 'Die Inhaltsprüfung von Bottle hat aus diesen öffentlichen Datensätzen gelernt.',
  },
  deletion: {
    label: 'Konto löschen',
    title: 'Dein Konto löschen?',
    premium: 'Verbleibende Premium-Zeit verfällt und lässt sich nicht wiederherstellen.',
    erased:
      'Profil, Gesichtsvorlage und Flaschen werden sofort gelöscht, und dein Gespräch endet. Deine Nachrichten verschwinden nach {{messageDays}} Tagen. Das ist endgültig.',
    erasedJoining:
      'Adresse, Geburtsdatum, Profil und Gesichtsvorlage werden sofort gelöscht, Bilder bei der Moderation nach deren Entscheid. Das ist endgültig.',
    rejoining:
      'Kommst du innert {{standingDays}} Tagen zurück, gelten Vertrauenswert und Sanktionen wieder. Dauerhafte Sperren und Blockierungen durch andere bleiben.',
    confirm: 'Endgültig löschen',
    done: 'Dein Konto ist gelöscht.',
  },
  stopJoining: { label: 'Registrierung abbrechen', later: 'Später geht es hier weiter' },
  signOut: {
    title: 'Abmelden?',
    message: 'Entwürfe und ungesendete Nachrichten werden von diesem Gerät entfernt.',
  },
  trust: {
    title: 'Vertrauenswert',
    score: '{{score}} / {{max}}',
    visible: 'Deine Flaschen sind auffindbar.',
    hidden: 'Deine Flaschen sind vorerst verborgen.',
    explanation:
      'Alle starten bei {{start}}, und kein anderes Mitglied sieht deinen Wert. Unter {{hiddenBelow}} sind deine Flaschen verborgen. Unter {{suspendedBelow}} wird dein Konto vorläufig gesperrt.',
    recent: 'Letzte Änderungen',
    noChange: 'Noch hat sich nichts geändert.',
    date: '{{date, datetime(dateStyle: long)}}',
    causes: 'Was ihn beeinflusst',
    reasons: {
      clean_week: 'Woche ohne Verstoss',
      rejection: 'Abgelehnter Text',
      rejection_overturned: 'Aufgehobene Ablehnung',
      confirmed_flag: 'Regelwidriger Text',
      confirmed_report: 'Bestätigte Meldung',
      decision_reversed: 'Aufgehobener Entscheid',
      bad_faith_report: 'Böswillige Meldung',
      reinstated: 'Konto entsperrt',
    },
    texts: {
      bottle: 'Flasche: «{{excerpt}}»',
      message: 'Nachricht: «{{excerpt}}»',
      bio: 'Bio: «{{excerpt}}»',
      name: 'Vorname: «{{excerpt}}»',
    },
    details: {
      clean_week: 'Du hast geschrieben, und nichts vom Folgenden ist passiert',
      rejection: 'Einmal pro Text, und erstattet, wenn die Moderation die Ablehnung aufhebt',
      confirmed_flag: 'Er kam durch, dann hat ihn die Moderation beanstandet. Einmal pro Text',
      confirmed_report: 'Die Moderation hat eine Meldung über dich bestätigt',
      bad_faith_report: 'Laut Moderation hast du eine Meldung erfunden',
    },
  },
  warning: {
    title: 'Verwarnung der Moderation',
    noteTitle: 'Ein Wort der Moderation',
    unnamedRule: 'Du hast gegen die Regeln verstossen.',
    consequence: 'Kommt das wieder vor, kann dein Konto gesperrt werden.',
    appeal: 'Für eine Einsprache schreib an {{address}}.',
    acknowledge: 'Verstanden',
  },
  noAddress: 'Dieser Server nennt keine Kontaktadresse.',
  sanction: {
    suspended: 'Dein Konto ist vorläufig gesperrt',
    banned: 'Dein Konto ist dauerhaft gesperrt',
    reasons: {
      age_check: 'Bottle ist für Erwachsene, und die Moderation muss dein Alter prüfen.',
      low_trust: 'Dein Vertrauenswert ist zu tief gesunken.',
      rules: 'Mit dem Konto wurde gegen die Regeln verstossen.',
    },
    automatic: 'Das geschah automatisch.',
    byModerator: 'Das hat die Moderation entschieden.',
    note: 'Von der Moderation',
    appeal: 'Hältst du das für einen Fehler?',
    appealHow: 'Für eine Einsprache schreib uns von der Adresse, mit der du dich anmeldest.',
    rules: 'Regeln lesen',
  },
};
