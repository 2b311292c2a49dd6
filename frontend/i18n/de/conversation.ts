import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const conversation: Catalogue<typeof en.conversation> = {
  count_one: '{{count}} Nachricht',
  count_other: '{{count}} Nachrichten',
  messages: 'Nachrichten',
  you: 'Du',
  said: '{{name}}: {{text}}',
  today: 'Heute',
  yesterday: 'Gestern',
  noConnection: 'Keine Verbindung. Nachrichten gehen später raus.',
  start: {
    mine: 'Deine Flaschenpost',
    theirs: 'Die gefundene Flaschenpost',
    gone: 'Diese Flasche wurde samt ihrem Konto gelöscht.',
    wait: 'Jemand hat deine Flasche geöffnet. Sag Hallo oder warte auf die erste Nachricht.',
    reply: 'Ihr seid beide anonym. Sag Hallo.',
  },
  older: 'Ältere Nachrichten laden',
  input: {
    label: 'Nachricht',
    placeholder: 'Schreib etwas',
    send: 'Senden',
    too_long: 'Eine Nachricht fasst höchstens {{max}} Zeichen.',
    unreadable: 'Eines dieser Zeichen lässt sich nicht senden.',
  },
  delivery: {
    sending: 'wird gesendet',
    sent: 'gesendet',
    breaksRules: 'Nicht zugestellt – Regelverstoss',
    refused: 'Nicht zugestellt',
    edit: 'Ändern',
    remove: 'Entfernen',
  },
  reveal: {
    none: 'Uns zeigen?',
    waiting: 'Antwort offen',
    asked: 'Anfrage annehmen',
    revealed: 'Gezeigt',
    withdraw: 'Zurückziehen',
    seeCard: 'Karte ansehen',
    title: 'Wollt ihr euch zeigen?',
    shares: 'Dann seht ihr voneinander Foto, Vorname, Alter, Links und Bio.',
    beforeAsking:
      'Nichts wird gezeigt, bis dein Gegenüber zustimmt. So lange kannst du die Anfrage zurückziehen.',
    beforeAccepting: 'Dein Gegenüber hat zugestimmt. Es geschieht sofort und ist endgültig.',
    ask: 'Anfragen',
    accept: 'Annehmen und zeigen',
    notNow: 'Nicht jetzt',
  },
  card: {
    title: '{{firstName}}, {{age}}',
    photo: 'Foto von {{firstName}}',
    linkFailed: 'Dieser Link liess sich nicht öffnen.',
  },
  menu: { title: 'Menü', leave: 'Verlassen', report: 'Melden' },
  leave: {
    title: 'Gespräch verlassen?',
    warning: 'Es endet für euch beide endgültig. Im Verlauf kannst du es nachlesen.',
  },
  closed: {
    partnerLeft: 'Dein Gegenüber ist gegangen',
    byYou: 'Dieses Gespräch ist beendet',
    free: 'Du kannst eine neue Flasche finden.',
  },
  history: {
    emptyTitle: 'Noch nichts hier',
    empty: 'Wenn ein Gespräch endet, kannst du es hier nachlesen.',
    toOcean: 'Zum Meer',
    details: '{{day}} · {{messages}}',
    options: 'Optionen für {{name}}',
    delete: 'Löschen',
    deleteTitle: 'Gespräch mit {{name}} löschen?',
    deleteWarning:
      'Es verschwindet endgültig aus deinem Verlauf. Dein Gegenüber behält die eigene Kopie.',
    deleted: 'Gespräch gelöscht',
  },
};
