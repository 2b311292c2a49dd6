import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const pages: Catalogue<typeof en.pages> = {
  rules: {
    title: 'Die Regeln',
    parts: {
      kind: {
        heading: 'Sei freundlich',
        body: 'Kein Hass, keine Beleidigungen, keine Drohungen, kein Drängen zur Selbstverletzung. Nichts sexuell Explizites, kein Sex gegen Geld und kein Druck mit intimen Bildern.',
      },
      honest: {
        heading: 'Sei du selbst',
        body: 'Nutze dein eigenes Gesicht und dein echtes Alter. Bitte nie um Geld und wirb nicht für Geldanlagen.',
      },
      anonymous: {
        heading: 'Zeigt euch beide oder gar nicht',
        body: 'Telefonnummern, E-Mail-Adressen, Links und Profilnamen werden abgelehnt, bis ihr euch beide gezeigt habt. Ein Versuch kostet kein Vertrauen. Ihr könnt beide jederzeit gehen.',
      },
      checks: {
        heading: 'So setzen wir sie durch',
        body: 'Software prüft jede Flasche und jede Nachricht. Was sie ablehnt oder markiert, sieht sich die Moderation an. Verstösse senken deinen Vertrauenswert und können zu einer Verwarnung oder einer vorläufigen oder dauerhaften Sperre führen. Du erfährst, warum und wo du Einsprache erheben kannst.',
      },
      report: {
        heading: 'Melden',
        body: 'Du kannst eine Flasche melden, die du hältst, oder ein Gespräch bis {{reportDays}} Tage nach seinem Ende. Die andere Person sieht nur, dass du gegangen bist.',
      },
    },
  },
  privacy: {
    title: 'Datenschutz',
    parts: {
      kept: {
        heading: 'Was wir speichern',
        body: 'E-Mail-Adresse, Geburtsdatum, Land, Sprache, Profil, Passkeys, Flaschen, Gespräche, Vertrauenswert, Meldungen und Abo. Es gibt weder Werbung noch Tracker, und wir fragen nie, wo du bist. Eine Sitzung endet nach {{sessionDays}} Tagen ohne Nutzung.',
      },
      members: {
        heading: 'Was andere Mitglieder sehen',
        body: 'Deine Worte, in jedem Gespräch unter einem neuen Pseudonym. Wenn ihr euch beide zeigt: Foto, Vorname, Alter, Links und Bio. Nie deine E-Mail-Adresse, dein Geburtsdatum oder deinen Vertrauenswert.',
      },
      face: {
        heading: 'Dein Gesicht',
        body: 'Die Gesichtsprüfung läuft mit deiner Einwilligung auf unserem eigenen Server. Die Bilder werden nach dem Entscheid gelöscht. Wir behalten eine verschlüsselte Vorlage, nur zum Abgleich mit deinem Profilfoto.',
      },
      moderators: {
        heading: 'Was die Moderation sieht',
        body: 'Nachrichten sind nicht Ende-zu-Ende-verschlüsselt: Software prüft jede einzelne. Die Moderation sieht, was gemeldet, markiert oder abgelehnt wurde, das Gespräch dazu und Gesichtsprüfungen, die einen Menschen brauchen. Jede Einsicht in ein Gespräch oder ein Gesicht wird protokolliert.',
      },
      deletion: {
        heading: 'Export und Löschung',
        body: 'Beides findest du in den Einstellungen. Profil, Vorlage, Flaschen, Passkeys und gezeigte Karten werden sofort gelöscht. Deine Nachrichten bleiben {{messageDays}} Tage unter deinem Pseudonym, damit sie gemeldet werden können. Beweise bleiben, solange ein Fall offen ist oder bei den Behörden liegt.',
      },
      rejoining: {
        heading: 'Wenn du zurückkommst',
        body: 'Ein Hash deiner Adresse mit geheimem Schlüssel bewahrt Vertrauenswert, Monatskontingent und eine vorläufige Sperre {{standingDays}} Tage lang, eine dauerhafte Sperre für immer.',
      },
    },
  },
  safety: {
    title: 'Kinderschutz',
    parts: {
      adults: {
        heading: 'Nur für Erwachsene',
        body: 'Bottle ist für Menschen ab {{adultAge}}. Wir fragen nach dem Geburtsdatum und schätzen das Alter bei der Gesichtsprüfung. Schätzungen können falsch sein, darum zählen deine Meldungen.',
      },
      never: {
        heading: 'Nie geduldet',
        body: 'Sexueller Missbrauch und Ausbeutung von Kindern, Grooming und alles, was Minderjährige sexualisiert, sind verboten.',
      },
      report: {
        heading: 'Wenn jemand minderjährig wirkt',
        body: 'Melde die Flasche oder das Gespräch mit diesem Grund. Das Konto wird sofort vorläufig gesperrt und als Erstes geprüft. Die Moderation gibt es wieder frei oder übergibt den Fall den Behörden.',
      },
      help: {
        heading: 'Wenn ein Kind in Gefahr ist',
        body: 'Ruf die Polizei: 117 in der Schweiz, 17 in Frankreich. Junge Menschen erreichen gratis die 147 in der Schweiz und die 119 oder 3018 in Frankreich.',
      },
    },
  },
  terms: {
    title: 'AGB',
    parts: {
      who: {
        heading: 'Wer mitmachen darf',
        body: 'Menschen ab {{adultAge}} in der Schweiz und in Frankreich, die die Gesichtsprüfung bestehen und die Regeln einhalten.',
      },
      words: {
        heading: 'Deine Worte',
        body: 'Sie gehören dir, und du bist für sie verantwortlich. Du erlaubst uns, sie zu speichern, zu prüfen und denen zu zeigen, die deine Flasche finden oder mit dir schreiben.',
      },
      chance: {
        heading: 'Was wir nicht versprechen können',
        body: 'Dass eine Flasche beantwortet wird oder Fremde die Wahrheit sagen. Die Gesichtsprüfung ist keine Identitätsprüfung. Wenn ihr euch trefft, wähle einen öffentlichen Ort und sag einer vertrauten Person Bescheid.',
      },
      end: {
        heading: 'Aufhören',
        body: 'Du kannst dein Konto jederzeit löschen. Bei Verstössen können wir es vorläufig oder dauerhaft sperren. Deine Daten kannst du auch dann exportieren und löschen.',
      },
    },
  },
  contact: {
    title: 'Kontakt',
    parts: {
      write: {
        heading: 'Schreib uns',
        body: 'Bei Fragen, Einsprachen, zum Kinderschutz oder zu deinen Daten: Schreib von der Adresse, mit der du dich anmeldest.',
      },
      report: {
        heading: 'Wegen eines Mitglieds',
        body: 'Wähle «Melden» bei der Flasche oder im Gespräch. Das geht mit allem Nötigen direkt an die Moderation.',
      },
    },
  },
};
