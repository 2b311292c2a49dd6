import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const conversation: Catalogue<typeof en.conversation> = {
  count_one: '{{count}} message',
  count_other: '{{count}} messages',
  messages: 'Messages',
  you: 'Toi',
  said: '{{name}} : {{text}}',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  noConnection: 'Pas de connexion. L’envoi se fera plus tard.',
  start: {
    mine: 'Ta bouteille',
    theirs: 'Sa bouteille',
    gone: 'Cette bouteille a disparu avec le compte qui l’a lancée.',
    wait: 'Quelqu’un a ouvert ta bouteille. Dis bonjour, ou attends son premier mot.',
    reply: 'Vous êtes anonymes. Dis-lui bonjour.',
  },
  older: 'Charger les messages précédents',
  input: {
    label: 'Message',
    placeholder: 'Écris un message',
    send: 'Envoyer',
    too_long: 'Un message compte au plus {{max}} caractères.',
    unreadable: 'Un de ces caractères ne peut pas être envoyé.',
  },
  delivery: {
    sending: 'envoi en cours',
    sent: 'envoyé',
    breaksRules: 'Non distribué – enfreint les règles',
    refused: 'Non distribué',
    edit: 'Modifier',
    remove: 'Supprimer',
  },
  reveal: {
    none: 'Proposer de se dévoiler',
    waiting: 'En attente',
    asked: 'Demande reçue – accepter',
    revealed: 'Dévoilés',
    withdraw: 'Retirer ma demande',
    seeCard: 'Voir sa carte',
    title: 'Se dévoiler ?',
    shares:
      'Tu verras sa photo, son prénom, son âge, ses liens et sa bio, et l’autre verra les tiens.',
    beforeAsking: 'Rien n’est montré sans son accord. D’ici là, tu peux retirer ta demande.',
    beforeAccepting: 'L’autre a déjà dit oui : c’est immédiat et définitif.',
    ask: 'Proposer',
    accept: 'Accepter et me dévoiler',
    notNow: 'Pas maintenant',
  },
  card: {
    title: '{{firstName}}, {{age}} ans',
    photo: 'Photo de {{firstName}}',
    linkFailed: 'Ce lien n’a pas pu être ouvert.',
  },
  menu: { title: 'Menu', leave: 'Quitter', report: 'Signaler' },
  leave: {
    title: 'Quitter cette conversation ?',
    warning:
      'Elle prendra fin pour vous deux, définitivement. Tu pourras la relire dans l’historique.',
  },
  closed: {
    partnerLeft: 'L’autre personne est partie',
    byYou: 'Cette conversation est terminée',
    free: 'Tu peux repêcher une autre bouteille.',
  },
  history: {
    emptyTitle: 'Rien pour l’instant',
    empty: 'Quand une conversation se termine, tu peux la relire ici.',
    toOcean: 'Aller à l’océan',
    details: '{{day}} · {{messages}}',
    options: 'Options pour {{name}}',
    delete: 'Supprimer',
    deleteTitle: 'Supprimer ta conversation avec {{name}} ?',
    deleteWarning:
      'Elle disparaîtra de ton historique pour de bon. L’autre personne garde sa copie.',
    deleted: 'Conversation supprimée',
  },
};
