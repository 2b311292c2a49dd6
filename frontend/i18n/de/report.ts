import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const report: Catalogue<typeof en.report> = {
  title: 'Melden',
  question: 'Was stimmt nicht?',
  reasons: {
    minor: 'Wirkt jünger als 18',
    harassment: 'Belästigung',
    sexual: 'Sexuelle Inhalte',
    scam: 'Betrug',
    other: 'Etwas anderes',
  },
  chooseReason: 'Wähle zuerst einen Grund.',
  minorSuspends: 'Das Konto wird sofort gesperrt, während die Moderation prüft.',
  minorComesFirst: 'Die Moderation prüft das zuerst.',
  badFaith: 'Eine böswillige Meldung senkt deinen Vertrauenswert.',
  decided:
    'Über deine frühere Meldung ist entschieden. Schreib, was neu ist, dann prüft die Moderation erneut.',
  whatIsNew: 'Was ist neu?',
  needsWords: 'Schreib zuerst, was neu ist.',
  details: 'Was ist passiert? (freiwillig)',
  problems: {
    too_long: 'Eine Meldung fasst höchstens {{max}} Zeichen.',
    unreadable: 'Eines dieser Zeichen lässt sich nicht senden.',
  },
  block: 'Person auch blockieren',
  blockTakesCard: 'Sie verliert damit deine Karte.',
  effect: {
    conversation:
      'Das Gespräch endet für euch beide, und die Moderation liest es. Dein Gegenüber erfährt nicht, dass du es gemeldet hast.',
    closed:
      'Die Moderation liest das Gespräch. Dein Gegenüber erfährt nicht, dass du es gemeldet hast.',
    bottle:
      'Du siehst diese Flasche nie wieder, und die Meldung gibt dir keinen Fund zurück. Wer sie geschrieben hat, erfährt nicht, von wem die Meldung kommt.',
  },
  tooLate: 'Eine Meldung ist nur {{days}} Tage lang möglich.',
  send: 'Meldung senden',
  sent: 'Danke. Die Moderation sieht es sich an.',
  discard: {
    title: 'Meldung verwerfen?',
    message: 'Dein Text geht verloren.',
    confirm: 'Verwerfen',
    cancel: 'Weiterschreiben',
  },
};
