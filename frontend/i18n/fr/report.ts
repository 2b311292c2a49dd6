import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const report: Catalogue<typeof en.report> = {
  title: 'Signaler',
  question: 'Quel est le problème ?',
  reasons: {
    minor: 'Semble avoir moins de 18 ans',
    harassment: 'Harcèlement',
    sexual: 'Contenu sexuel',
    scam: 'Arnaque',
    other: 'Autre chose',
  },
  chooseReason: 'Choisis d’abord un motif.',
  minorSuspends: 'Son compte est suspendu aussitôt, le temps que la modération vérifie.',
  minorComesFirst: 'La modération le traitera en priorité.',
  badFaith: 'Un signalement de mauvaise foi fait baisser ton score de confiance.',
  decided:
    'La modération a tranché ton précédent signalement. Dis ce qui est nouveau, et elle le réexaminera.',
  whatIsNew: 'Qu’y a-t-il de nouveau ?',
  needsWords: 'Dis d’abord ce qui est nouveau.',
  details: 'Que s’est-il passé ? (facultatif)',
  problems: {
    too_long: 'Un signalement compte {{max}} caractères au plus.',
    unreadable: 'Un de ces caractères ne peut pas être envoyé.',
  },
  block: 'Bloquer aussi cette personne',
  blockTakesCard: 'Elle n’aura plus ta carte.',
  effect: {
    conversation:
      'La conversation se termine pour vous deux, et la modération la lit. Cette personne ne saura pas que tu l’as signalée.',
    closed: 'La modération lit la conversation. Cette personne ne saura pas que tu l’as signalée.',
    bottle:
      'Tu ne reverras pas cette bouteille, et la signaler ne te rend pas de repêchage. La personne qui l’a écrite ne saura pas qui l’a signalée.',
  },
  tooLate: 'Un signalement n’est possible que pendant {{days}} jours.',
  send: 'Envoyer le signalement',
  sent: 'Merci. La modération va s’en occuper.',
  discard: {
    title: 'Abandonner ton signalement ?',
    message: 'Ce que tu as écrit sera perdu.',
    confirm: 'Abandonner',
    cancel: 'Continuer à écrire',
  },
};
