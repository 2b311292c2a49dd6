import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const ocean: Catalogue<typeof en.ocean> = {
  find: 'Trouver une bouteille',
  throw: 'Lancer une bouteille',
  skip: 'Passer l’animation',
  thrown: 'Ta bouteille prend le large',
  thrownForLater: 'Partira après ta conversation',
  thrownHidden: 'Ta bouteille patiente : personne ne peut encore la trouver',
  opened: 'Quelqu’un a ouvert ta bouteille !',
  counters: {
    // The word joiner keeps "ci" from wrapping alone.
    bottles: 'À lancer ce mois-\u2060ci',
    pickups: 'À repêcher aujourd’hui',
    refill: 'Recharge : {{wait}}',
  },
  wait: {
    minutes_one: '{{count}} min',
    minutes_other: '{{count}} min',
    hours_one: '{{count}} h',
    hours_other: '{{count}} h',
    days_one: '{{count}} jour',
    days_other: '{{count}} jours',
    shortDays_one: '{{count}} j',
    shortDays_other: '{{count}} j',
  },
  intro: {
    title: 'Mode d’emploi',
    throw: 'Lance un message à la mer.',
    find: 'Quelqu’un le trouve et répond.',
    reveal: 'Dévoilez-vous d’un commun accord.',
    dismiss: 'Compris',
  },
  empty: {
    title: 'Aucune bouteille en vue, réessaie plus tard',
    suggestion: 'Et si tu lançais la tienne ?',
    nothingNew: 'Rien de nouveau en mer',
  },
  watch: {
    start: 'Me prévenir s’il en passe une',
    on: 'Nous te préviendrons au passage d’une bouteille.',
    arrived: 'Une bouteille passe au large',
    stillOn: 'Nous te signalerons aussi la prochaine.',
    stop: 'Ne plus me prévenir',
  },
  limit: {
    findsLeft_one: 'Encore {{count}} bouteille à lire aujourd’hui',
    findsLeft_other: 'Encore {{count}} bouteilles à lire aujourd’hui',
    lastFind: 'C’est ta dernière bouteille du jour',
    why: 'Celles que tu remets à l’eau comptent aussi.',
    wait: 'Réessaie dans {{wait}}.',
  },
  banner: {
    title: 'Tu discutes avec {{name}}',
    untitled: 'Tu as une conversation en cours',
    open: 'Aller à la conversation',
    unread_one: '{{count}} nouveau message',
    unread_other: '{{count}} nouveaux messages',
    myTurn: 'À toi d’écrire',
    asked: 'On te propose de vous dévoiler',
    closed: {
      partner_left: 'La conversation est terminée',
      silence: 'Conversation close après un silence',
    },
    bottleStays: 'Ta bouteille a trouvé sa conversation',
    reread: 'Relire tes échanges avec {{name}}',
    writeForLater: 'Écrire pour plus tard',
  },
  holding: 'Tu as une bouteille en main',
  write: {
    title: 'Écris ta bouteille',
    label: 'Ton message',
    placeholder: 'À toi qui trouveras ce message…',
    anotherPrompt: 'Une autre idée',
    missing_one: 'Encore {{count}} caractère',
    missing_other: 'Encore {{count}} caractères',
    over_one: '{{count}} caractère de trop',
    over_other: '{{count}} caractères de trop',
    drifts: 'Dérive pendant {{days}} jours',
    waits: 'Partira après ta conversation. Ses {{days}} jours courent dès maintenant.',
    hidden: 'Introuvable pour l’instant',
    lowTrust:
      'Tes bouteilles restent cachées tant que ta confiance est sous {{score}}. Leurs {{days}} jours courent quand même.',
    nextBottle: 'Prochaine bouteille dans {{wait}}',
    unreadable: 'Une partie de ce texte est illisible. Essaie de le taper au lieu de le coller.',
    contact: '{{reason}} Modifie ton texte pour le lancer.',
    rejected: '{{reason}} Reformule et réessaie : ta bouteille n’est pas perdue.',
    kept: 'Ton brouillon est conservé, et ne partira pas deux fois.',
    submit: 'Lancer',
  },
  earlier: {
    title: 'Ton texte précédent était déjà parti',
    message:
      'Tes modifications restent en brouillon. Pour les envoyer à sa place, reprends cette bouteille.',
  },
  spent: {
    title: 'Bouteilles épuisées',
    next: 'Prochaine bouteille dans {{wait}}.',
    offer: 'Premium t’en donne {{bottles}} par mois.',
    premium: 'Découvrir Premium',
    draft: 'Préparer un brouillon',
  },
  found: {
    title: 'Une bouteille pour toi',
    text: 'Le message de la bouteille',
    report: 'Signaler cette bouteille',
    reportLast: 'Signaler la dernière bouteille trouvée',
    seenBefore: 'Déjà vue',
    nothingElse: 'Aucune nouvelle bouteille en vue',
    countdown: 'À toi pendant encore',
    open: 'Ouvrir et répondre',
    throwBack: 'Remettre à l’eau',
    leave: 'Retour à l’océan',
  },
  ended: {
    returned: {
      title: 'Remise à l’eau',
      message: 'Elle ne t’est pas décomptée.',
    },
    lapsed: {
      title: 'La marée l’a reprise',
      message: 'Tes {{minutes}} minutes sont écoulées. Cette bouteille t’a été décomptée.',
    },
    expired: {
      title: 'Cette bouteille a expiré',
      message: 'Son voyage s’est achevé entre tes mains. Elle ne t’est pas décomptée.',
    },
    timeUp: {
      title: 'Le temps est écoulé',
      message: 'Tu sauras si elle t’est décomptée dès le retour de la connexion.',
    },
    unavailable: {
      title: 'Cette bouteille t’a échappé',
      message:
        'Il n’est plus possible d’y répondre. Tu n’y es pour rien, et elle ne t’est pas décomptée.',
    },
    busy: {
      title: 'Une conversation t’attend',
      message:
        'Une seule à la fois : cette bouteille est repartie à la mer, sans t’être décomptée.',
    },
  },
  own: {
    title: 'Tes bouteilles',
    summary: {
      drifting_one: 'Ta bouteille dérive',
      drifting_other: '{{count}} de tes bouteilles dérivent',
      anchored_one: 'Ta bouteille patiente',
      anchored_other: '{{count}} de tes bouteilles patientent',
      again: 'Ta bouteille dérive à nouveau',
      talking: 'Ta bouteille a été ouverte',
      opened: 'Ta bouteille a eu une réponse',
      expired: 'Ta bouteille a expiré',
      removed: 'Ta bouteille n’est plus à l’eau',
      more: 'Voir tes bouteilles',
    },
    fate: {
      drifting: 'À la dérive',
      anchored: 'En attente',
      again: 'De nouveau à la dérive',
      talking: 'En conversation',
      opened: 'Réponse reçue',
      expired: 'Expirée',
      removed: 'Sortie de l’eau',
    },
    notFoundYet: 'Pas encore trouvée',
    neverFound: 'Jamais trouvée',
    foundOnce: 'Trouvée une fois',
    foundTwice: 'Trouvée deux fois',
    foundOften: 'Trouvée {{times}} fois',
    daysLeft_one: 'Dernier jour',
    daysLeft_other: 'Encore {{count}} jours',
    thrownOn: 'Lancée le {{date, datetime(day: numeric; month: long)}}',
    journey: {
      title: 'Son voyage',
      opened: 'Ouverte le {{date, datetime(day: numeric; month: long)}}',
      silence: 'Close après un silence le {{date, datetime(day: numeric; month: long)}}',
      closed: 'Conversation terminée le {{date, datetime(day: numeric; month: long)}}',
      drifting: 'Expire le {{date, datetime(day: numeric; month: long)}}',
      expired: 'Expirée le {{date, datetime(day: numeric; month: long)}}',
      removed: 'A quitté la mer pour de bon',
    },
    outlook: {
      secondChance:
        'Si une conversation s’arrête avant {{messages}} messages de chaque côté, elle repart à la dérive.',
      talk: 'Elle repartira dès la fin de ta conversation. Ses {{days}} jours courent en attendant.',
      trust:
        'Elle repartira quand ton score de confiance sera remonté à {{score}}. Ses {{days}} jours courent en attendant.',
      taken: 'Votre conversation est lancée : elle ne repartira plus.',
      keptOut: 'Tu la gardes hors de l’eau : elle ne repartira plus.',
    },
    keepOut: {
      action: 'La garder hors de l’eau',
      title: 'Garder cette bouteille hors de l’eau ?',
      message:
        'Ta conversation continue. Quelle qu’en soit l’issue, cette bouteille ne repartira pas.',
    },
    takeBack: 'La reprendre',
    confirm: {
      title: 'Reprendre cette bouteille ?',
      refunded: 'Personne ne l’a encore trouvée : tu pourras en lancer une autre à sa place.',
      found:
        'Plus personne ne la trouvera. Comme elle a déjà été trouvée, elle compte quand même comme lancée.',
      lastMonth:
        'Plus personne ne la trouvera. Elle date du mois dernier : ton compteur ne change pas.',
      cancel: 'La laisser dériver',
    },
    none: {
      title: 'Pas encore de bouteille',
      message: 'Lances-en une depuis l’océan, puis suis son voyage ici.',
    },
  },
};
