import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const report: Catalogue<typeof en.report> = {
  title: 'Segnala',
  question: 'Cosa non va?',
  reasons: {
    minor: 'Sembra minorenne',
    harassment: 'Molestie',
    sexual: 'Contenuti sessuali',
    scam: 'Truffa',
    other: 'Altro',
  },
  chooseReason: 'Prima scegli un motivo.',
  minorSuspends: 'Il suo account viene sospeso subito, mentre la moderazione controlla.',
  minorComesFirst: 'La moderazione la esamina per prima.',
  badFaith: 'Una segnalazione in malafede abbassa il tuo punteggio di fiducia.',
  decided:
    'La moderazione ha già deciso sulla tua segnalazione. Scrivi cosa c’è di nuovo e la riesaminerà.',
  whatIsNew: 'Cosa c’è di nuovo?',
  needsWords: 'Prima scrivi cosa c’è di nuovo.',
  details: 'Cos’è successo? (facoltativo)',
  problems: {
    too_long: 'Una segnalazione ha al massimo {{max}} caratteri.',
    unreadable: 'Uno di questi caratteri non si può inviare.',
  },
  block: 'Blocca anche questa persona',
  blockTakesCard: 'Non avrà più la tua scheda.',
  effect: {
    conversation:
      'La conversazione si chiude per voi due, e la moderazione la legge. L’altra persona non saprà della tua segnalazione.',
    closed:
      'La moderazione legge la conversazione. L’altra persona non saprà della tua segnalazione.',
    bottle:
      'Non rivedrai questa bottiglia, e segnalarla non ti restituisce la raccolta. Chi l’ha scritta non saprà chi l’ha segnalata.',
  },
  tooLate: 'Si può segnalare solo entro {{days}} giorni.',
  send: 'Invia segnalazione',
  sent: 'Grazie. Se ne occuperà la moderazione.',
  discard: {
    title: 'Scartare la segnalazione?',
    message: 'Perderai ciò che hai scritto.',
    confirm: 'Scarta',
    cancel: 'Continua a scrivere',
  },
};
