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
      secondChance: {
        heading: 'Die zweite Chance einer Flasche',
        body: 'Eine Flasche ist erst verbraucht, wenn ihr euch zeigt. Endet das Gespräch vorher, treibt sie weiter, ausser wer sie schrieb, nimmt sie aus dem Meer. Ihre {{driftDays}} Tage laufen die ganze Zeit weiter.',
      },
      silence: {
        heading: 'Wenn es still wird',
        body: 'Bis ihr je {{underWayMessages}} Nachrichten gesendet oder euch gezeigt habt, beendet Stille das Gespräch: nach {{finderHours}} Stunden, wenn die findende Person nichts schreibt, oder {{replyDays}} Tage nach einer unbeantworteten Nachricht. Hast du diese nie gelesen, warten deine Flaschen, bis du zurück bist.',
      },
      languages: {
        heading: 'Eine Sprache, die du nicht liest',
        body: 'Es gibt ein Meer für alle Sprachen. Gib bei einer Flasche an, dass du sie nicht lesen kannst, und Flaschen in dieser Sprache kommen nicht mehr zu dir, bis du es in den Einstellungen aufhebst.',
      },
      watch: {
        heading: 'Wenn es nichts Neues gibt',
        body: 'Auf Wunsch sagen wir dir, wenn eine Flasche vorbeitreibt, höchstens einmal am Tag. Sie ist nicht für dich reserviert. Während eines Gesprächs pausieren wir, und wir hören auf, wenn du es ausschaltest oder {{missedCalls}}-mal in Folge nicht kommst.',
      },
      checks: {
        heading: 'So setzen wir sie durch',
        body: 'Software prüft jede Flasche und jede Nachricht. Was sie ablehnt oder markiert, sieht sich die Moderation an. Verstösse senken deinen Vertrauenswert und können zu einer Verwarnung oder einer vorläufigen oder dauerhaften Sperre führen. Du erfährst, warum und wo du Einsprache erheben kannst. Wer schreibt, nicht mehr leben zu wollen, wird nie bestraft: Wir zeigen, wo es Hilfe gibt, und informieren die Moderation.',
      },
      report: {
        heading: 'Melden und blockieren',
        body: 'Du kannst eine Flasche bis {{reportDays}} Tage nach dem Fund melden, ein Gespräch bis {{reportDays}} Tage nach seinem Ende. Wir sagen der anderen Person nie, wer sie gemeldet hat, und dir, wenn entschieden ist. Eine böswillige Meldung senkt deinen eigenen Vertrauenswert. Blockieren kannst du dein Gegenüber mit oder ohne Meldung, solange das Gespräch in deinem Verlauf steht.',
      },
    },
  },
  privacy: {
    title: 'Datenschutz',
    parts: {
      kept: {
        heading: 'Was wir speichern',
        body: 'E-Mail-Adresse, Geburtsdatum, Land, Sprache, übersprungene Sprachen, Profil, Passkeys und ihre letzte Nutzung, Flaschen, Funde, Gespräche und wie weit du sie gelesen hast, Vertrauenswert, Meldungen, Blockierungen, Abo und deine Wahl bei Mitteilungen. Es gibt weder Werbung noch Tracker. Dein Land ergibt sich aus Region oder Zeitzone deines Geräts, und wir fragen nie nach deinem Standort. Eine Sitzung endet nach {{sessionDays}} Tagen ohne Nutzung oder wenn du sie in den Einstellungen abmeldest.',
      },
      members: {
        heading: 'Was andere Mitglieder sehen',
        body: 'Deine Worte und ihre Sprache, in jedem Gespräch unter einem neuen Pseudonym. Wenn ihr euch beide zeigt: eine Karte mit Foto, Vorname, Alter, Links und Bio. Dein Gegenüber behält sie, ausser du blockierst es, es wird dauerhaft gesperrt oder du löschst dein Konto. Nie sieht es deine E-Mail-Adresse, dein Geburtsdatum, deinen Vertrauenswert oder ob du eine Nachricht gelesen hast.',
      },
      notices: {
        heading: 'E-Mails und Mitteilungen',
        body: 'Wir melden dir, was du in der App nicht gesehen hast: eine Nachricht, das Zeigen oder die Anfrage dazu, ein beendetes Gespräch, eine abgelaufene Flasche, deine neue am Monatsersten und auf Wunsch eine, die vorbeitreibt. Bist du mit Schreiben dran, erinnern wir dich höchstens einmal. Nach {{unansweredDays}} Tagen ohne Antwort sagen wir dir höchstens einmal, dass du gehen kannst. Nichts davon enthält Namen, Pseudonyme oder Inhalte. Du kannst es in den Einstellungen ausschalten.',
      },
      face: {
        heading: 'Dein Gesicht',
        body: 'Die Gesichtsprüfung läuft mit deiner Einwilligung auf unserem eigenen Server. Bestätigt sie dich nicht oder wirkst du jünger als {{secondLookAge}}, kann die Moderation die Bilder ansehen. Sie werden nach dem Entscheid gelöscht. Wir behalten eine verschlüsselte Vorlage, nur zum Abgleich mit deinem Profilfoto.',
      },
      moderators: {
        heading: 'Was die Moderation sieht',
        body: 'Nachrichten sind nicht Ende-zu-Ende-verschlüsselt: Software prüft jede einzelne. Die Moderation sieht eine gemeldete Flasche, ein gemeldetes Gespräch in voller Länge, einen markierten oder abgelehnten Text mit den Nachrichten davor sowie Gesichtsprüfungen und Fotos, die einen Menschen brauchen. Andere Gespräche kann sie nicht durchsehen.\n\nSie sieht auch E-Mail-Adresse, Alter, Land, Abo, Vertrauensverlauf, Verwarnungen und die Zahl der Meldungen, und dein Profil, wenn du minderjährig sein könntest oder nach dem Zeigen gemeldet wirst. Auf deinen Wunsch kann sie deine Adresse ändern oder dich abmelden. Jede Einsicht und Aktion wird protokolliert. Der Fall einer mutmasslich minderjährigen Person kann mit den Adressen der Beteiligten an die Polizei gehen.',
      },
      deletion: {
        heading: 'Export und Löschung',
        body: 'Beides findest du in den Einstellungen. Adresse, Geburtsdatum, Profil, Vorlage, Flaschen, Passkeys, gezeigte Karten und Premium werden sofort gelöscht.',
      },
      outlives: {
        heading: 'Was dein Konto überdauert',
        body: 'Deine Nachrichten bleiben {{messageDays}} Tage unter deinem Pseudonym, damit sie gemeldet werden können. Beweise bleiben, solange ein Fall offen ist oder bei den Behörden liegt. Das Protokoll der Moderation sowie Grund und Ausgang von Meldungen bleiben dauerhaft unter einer Zufallsnummer, ohne deine Worte.',
      },
      rejoining: {
        heading: 'Wenn du zurückkommst',
        body: 'Wir behalten einen Hash deines Postfachs mit geheimem Schlüssel, in jeder Schreibweise, und nie die Adresse selbst. Er bewahrt dein Kontingent bis Monatsende; Vertrauenswert, frühere Gegenüber, eine abgelehnte Gesichtsprüfung und eine vorläufige Sperre {{standingDays}} Tage lang; eine vorläufige Sperre, solange ihr Fall offen ist; eine dauerhafte Sperre für immer; und eine Blockierung, solange die blockierende Person ein Konto hat. Das gilt auch für ein Postfach, das du mit einem Adresswechsel verlässt.',
      },
      complain: {
        heading: 'Wo du dich beschweren kannst',
        body: 'Schreib uns, um deine Daten einzusehen, zu berichtigen, zu löschen oder ihrer Nutzung zu widersprechen. Du kannst dich auch an den EDÖB in der Schweiz (edoeb.admin.ch) oder an die CNIL in Frankreich (cnil.fr) wenden.',
      },
    },
  },
  safety: {
    title: 'Kinderschutz',
    parts: {
      adults: {
        heading: 'Nur für Erwachsene',
        body: 'Bottle ist für Menschen ab {{adultAge}}. Wir fragen nach dem Geburtsdatum und schätzen das Alter bei der Gesichtsprüfung. Wer jünger als {{secondLookAge}} wirkt, wird von der Moderation nochmals geprüft. Schätzungen sind oft falsch, darum zählen deine Meldungen.',
      },
      never: {
        heading: 'Nie geduldet',
        body: 'Sexueller Missbrauch und Ausbeutung von Kindern, Grooming und alles, was Minderjährige sexualisiert, sind verboten.',
      },
      report: {
        heading: 'Wenn jemand minderjährig wirkt',
        body: 'Melde die Flasche oder das Gespräch mit diesem Grund. Der Fall wird als Erstes geprüft und das Konto sofort vorläufig gesperrt, ausser mehrere solche Meldungen von dir sind noch offen oder eine war böswillig. Die Moderation gibt das Konto wieder frei oder übergibt den Fall den Behörden. Auch wer klar ein Alter unter {{adultAge}} nennt, wird vorläufig gesperrt, und eine Flasche, die von Minderjährigen stammen könnte, wartet auf die Moderation.',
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
        body: 'Menschen ab {{adultAge}} in der Schweiz und in Frankreich, die die Gesichtsprüfung bestehen und die Regeln einhalten. Pro Postfach gibt es ein Konto, und Mitglieder können sich von überall anmelden.',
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
      complain: {
        heading: 'Wo du dich beschweren kannst',
        body: 'Schreib zuerst uns. In der Schweiz kannst du unlautere Geschäftspraktiken dem SECO melden (seco.admin.ch). In Frankreich gibt es SignalConso (signal.conso.gouv.fr) und, wenn es um unsere Moderation geht, die Arcom (arcom.fr).',
      },
    },
  },
  contact: {
    title: 'Kontakt',
    parts: {
      write: {
        heading: 'Schreib uns',
        body: 'Bei Fragen, Einsprachen, zum Kinderschutz oder zu deinen Daten: Schreib von der Adresse, mit der du dich anmeldest. Hast du dieses Postfach verloren, sag es uns: Die Moderation kann deine Adresse ändern.',
      },
      report: {
        heading: 'Wegen eines Mitglieds',
        body: 'Wähle «Melden» bei der Flasche oder im Gespräch. Das geht mit allem Nötigen direkt an die Moderation.',
      },
    },
  },
  updated: 'Stand: {{date, datetime(dateStyle: long)}}',
  operator: {
    title: 'Wer Bottle betreibt',
    hosting: 'Wo deine Daten liegen: {{country}}',
  },
};
