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
  minorNotice:
    'Son compte est suspendu aussitôt, le temps que la modération vérifie. Un signalement de mauvaise foi fait baisser ton score de confiance.',
  details: 'Que s’est-il passé ? (facultatif)',
  problems: {
    too_long: 'Un signalement compte {{max}} caractères au plus.',
    unreadable: 'Un de ces caractères ne peut pas être envoyé.',
  },
  block: 'Bloquer aussi cette personne',
  effect: {
    conversation:
      'La conversation se termine pour vous deux, et la modération la lit. Cette personne ne saura pas que tu l’as signalée.',
    bottle:
      'Tu ne reverras pas cette bouteille, et elle compte comme repêchée. La personne qui l’a écrite ne saura pas qui l’a signalée.',
  },
  tooLate: 'Une conversation ne peut être signalée que pendant {{days}} jours après sa fin.',
  send: 'Envoyer le signalement',
  sent: 'Merci. La modération va s’en occuper.',
  discard: {
    title: 'Abandonner ton signalement ?',
    message: 'Ce que tu as écrit sera perdu.',
    confirm: 'Abandonner',
    cancel: 'Continuer à écrire',
  },
  warning: {
    title: 'Avertissement',
    unnamedRule: 'Tu as enfreint les règles.',
    consequence: 'Si cela se reproduit, ton compte pourra être suspendu.',
    appeal: 'Pour contester, écris à {{address}}.',
    acknowledge: 'J’ai compris',
  },
};
