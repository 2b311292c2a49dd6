import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const verification: Catalogue<typeof en.verification> = {
  title: 'Gesichtsprüfung',
  contact: 'Schreib uns',
  consent: {
    heading: 'Zeig uns, dass du es bist',
    why: 'Alle auf Bottle machen diese Prüfung.',
    pictures: {
      label: 'Vier kurze Selfies',
      detail: 'Unser eigener Server prüft, ob du den Schritten folgst, und schätzt dein Alter.',
    },
    deleted: {
      label: 'Nach dem Entscheid gelöscht',
      detail:
        'Kein Mitglied sieht sie. Die Moderation kann sie ansehen, wenn die Prüfung dich nicht bestätigt oder du jünger als {{secondLookAge}} wirkst.',
    },
    template: {
      label: 'Eine verschlüsselte Gesichtsvorlage',
      detail:
        'Sie dient nur dem Abgleich mit deinem Profilfoto und wird mit deinem Konto gelöscht.',
    },
    agree: 'Ich willige in diese Nutzung meiner biometrischen Daten ein',
    privacy: 'Mehr zum Datenschutz',
  },
  camera: {
    title: 'Wir brauchen deine Kamera',
    message: 'Nur für diese vier Selfies, sonst für nichts.',
    open: 'Kamera öffnen',
  },
  denied: {
    title: 'Die Kamera ist aus',
    message:
      'Alle auf Bottle sind verifiziert, ohne Kamera geht es also nicht weiter. Erlaube sie in den Einstellungen, schliesse andere Apps, die sie nutzen, und komm dann zurück.',
    settings: 'Einstellungen öffnen',
    browserTitle: 'Erlaube die Kamera',
    browser:
      'Wähle das Symbol neben der Adresse dieser Seite, erlaube die Kamera und versuch es nochmals. Prüfe auch, ob eine Kamera angeschlossen ist. Bist du in einer anderen App, öffne die Seite in Safari oder Chrome.',
  },
  noCamera: {
    title: 'Öffne diese Seite in Safari oder Chrome',
    message:
      'Dieser Browser hat keinen Kamerazugriff. Melde dich dort mit derselben E-Mail-Adresse an, dann geht es hier weiter.',
  },
  steps: {
    front: { prompt: 'Schau geradeaus', hint: 'Halte dein Gesicht ins Oval, bei gutem Licht.' },
    left: { prompt: 'Dreh dich nach links', hint: 'Dreh den Kopf ein Stück und halte still.' },
    right: { prompt: 'Dreh dich nach rechts', hint: 'Dreh den Kopf ein Stück und halte still.' },
  },
  capture: {
    shoot: 'Foto aufnehmen',
    cameraFailed:
      'Die Kamera liefert kein Bild. Schliesse andere Apps, die sie nutzen, und versuch es nochmals.',
    sideways: 'Dein Handy liegt quer. Halte es aufrecht und mach dieses Foto nochmals.',
    resend: 'Nochmals senden',
    refused: 'Diese Bilder sind nicht mehr verwendbar. Bitte mach neue.',
    restart: 'Neu beginnen',
  },
  pending: { title: 'Wir prüfen deine Bilder', message: 'Das dauert meist ein paar Sekunden.' },
  retake: {
    start: 'Neue Bilder machen',
    free: 'Das zählt nicht als Versuch.',
    no_face: {
      title: 'Dein Gesicht war nicht zu sehen',
      message: 'Halte dein ganzes Gesicht im Oval, auch beim Drehen.',
    },
    two_faces: {
      title: 'Es war noch jemand im Bild',
      message: 'Achte darauf, dass nur dein Gesicht zu sehen ist.',
    },
    too_dark: {
      title: 'Es war zu dunkel',
      message: 'Dreh dich zu einem Fenster oder einer Lampe.',
    },
    interrupted: {
      title: 'Die Prüfung wurde unterbrochen',
      message: 'Bei uns ist etwas schiefgelaufen. Entschuldige!',
    },
  },
  failed: {
    title: 'Wir konnten dich nicht verifizieren',
    message: 'Folge den Schritten der Reihe nach und bewege den Kopf, nicht das Handy.',
    left_one: 'Noch {{count}} Versuch. Danach prüft die Moderation.',
    left_other: 'Noch {{count}} Versuche. Danach prüft die Moderation.',
  },
  review: {
    title: 'Die Moderation sieht es sich an',
    message:
      'Die automatische Prüfung konnte dich nicht bestätigen, darum übernimmt ein Mensch. Du kannst die App schliessen und später wiederkommen.',
  },
  declined: {
    title: 'Deine Verifizierung wurde abgelehnt',
    message:
      'Die Moderation konnte dich anhand der Bilder nicht bestätigen. Falls das ein Fehler ist, sag es uns.',
  },
};
