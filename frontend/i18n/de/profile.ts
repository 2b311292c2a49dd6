import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const profile: Catalogue<typeof en.profile> = {
  progress: 'Schritt {{step}} von {{total}}',
  verified: {
    title: 'Du bist verifiziert',
    message:
      'Nun zu deinem Profil. Es bleibt verborgen, bis du und dein Gegenüber euch beide zeigen wollt.',
  },
  firstName: {
    question: 'Wie heisst du?',
    hint: 'Verborgen, bis ihr euch beide zeigt.',
    label: 'Vorname',
  },
  socialLinks: {
    question: 'Wo findet man dich?',
    hint: 'Freiwillig und verborgen, bis ihr euch beide zeigt.',
    label: 'Link {{number}}',
    example: 'instagram.com/dein.name',
  },
  bio: {
    question: 'Ein paar Worte über dich',
    hint: 'Freiwillig und verborgen, bis ihr euch beide zeigt.',
    label: 'Bio',
  },
  help: 'Du bist nicht allein',
  photo: {
    question: 'Füge dein Foto hinzu',
    hint: 'Nur du, mit sichtbarem Gesicht. Verborgen, bis ihr euch beide zeigt.',
    label: 'Dein Foto',
    unsaved: 'Dein neues Foto, noch nicht gespeichert',
    choose: 'Foto wählen',
    change: 'Foto ändern',
    inReview:
      'Wir konnten dein Foto nicht zuordnen, darum prüft es die Moderation. Du kannst inzwischen ein anderes versuchen.',
    kept: 'Oben steht dein bisheriges Foto, und es bleibt.',
    problems: {
      not_a_picture: 'Diese Datei können wir nicht als Bild lesen. Wähle ein JPEG, PNG oder WebP.',
      heic: 'Dieses Gerät kann das HEIC-Bild nicht umwandeln. Wähle ein JPEG.',
      damaged: 'Dieses Bild ist unvollständig oder beschädigt. Wähle ein anderes.',
      file_size: 'Diese Datei ist zu gross. Wähle eine kleinere.',
      pixel_count: 'Dieses Bild hat zu viele Pixel. Wähle ein kleineres.',
      no_face: 'Wir finden kein Gesicht auf dem Foto. Wähle ein näheres, schärferes.',
      two_faces: 'Das Foto zeigt mehrere Gesichter. Wähle eines von dir allein.',
      other_face:
        'Das Foto passt nicht zu deinem verifizierten Gesicht. Wähle ein aktuelles, scharfes.',
      nudity: 'Das Foto scheint Nacktheit zu zeigen. Wähle ein anderes.',
    },
  },
  textProblems: {
    too_short: 'Gib deinen Vornamen ein.',
    too_long: 'Verwende höchstens {{max}} Zeichen.',
    unreadable: 'Ein Zeichen können wir nicht speichern. Tippe den Text nochmals.',
  },
  linkProblems: {
    not_https: 'Nur Weblinks sind erlaubt, etwa instagram.com/dein.name.',
    not_an_address:
      'Ein Profilname reicht nicht. Gib die ganze Adresse ein, etwa instagram.com/dein.name oder https://deine.site.',
    too_long: 'Dieser Link ist zu lang.',
  },
  edit: {
    title: 'Profil bearbeiten',
    hidden: 'Verborgen, bis ihr euch beide zeigt. Schon gezeigte Karten bleiben, wie sie waren.',
    save: 'Speichern',
    saved: 'Profil gespeichert',
    savedWithOldPhoto: 'Ohne das neue Foto gespeichert. Dein bisheriges bleibt.',
    savedInReview:
      'Gespeichert. Dein bisheriges Foto bleibt, während die Moderation das neue prüft.',
    notSaved: 'Noch nicht gespeichert. Prüfe die roten Felder.',
    photoRefused: 'Das neue Foto wurde abgelehnt. Wähle ein anderes oder speichere ohne.',
    discardTitle: 'Änderungen verwerfen?',
    discardMessage: 'Dein Profil bleibt, wie es war.',
    discardWords:
      'Dein neues Foto ist schon gesendet und bleibt. Deine Eingaben sind nicht gespeichert.',
    discard: 'Verwerfen',
    keep: 'Weiter bearbeiten',
  },
};
