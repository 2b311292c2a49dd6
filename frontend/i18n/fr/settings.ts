import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const settings: Catalogue<typeof en.settings> = {
  sections: {
    account: 'Compte',
    notifications: 'Notifications',
    about: 'À propos de Bottle',
    data: 'Tes données',
  },
  profile: { label: 'Modifier le profil', detail: 'Caché tant que tu restes anonyme' },
  plan: { label: 'Premium', free: 'Offre gratuite', premium: 'Actif' },
  language: { label: 'Langue', automatic: 'Comme cet appareil' },
  invite: {
    label: 'Inviter un proche',
    message: 'Une rencontre par hasard, avec une bouteille à la mer.',
    copied: 'Lien copié. Il ne reste qu’à l’envoyer.',
    address: 'Envoie-lui cette adresse :',
  },
  homeScreen: {
    title: 'Ajoute Bottle à l’écran d’accueil',
    safari:
      'Touche Partager, puis « Sur l’écran d’accueil », et connecte-toi. Safari t’oublie après 7 jours d’absence.',
    other: 'Dans le menu du navigateur, choisis « Ajouter à l’écran d’accueil » ou « Installer ».',
    dismiss: 'Masquer ce conseil',
  },
  push: {
    label: 'Notifications push',
    detail: 'Sur cet appareil',
    unavailable: 'Pas encore disponibles',
    refused:
      'Les notifications sont bloquées dans les réglages de cet appareil. Tu reçois quand même tout en direct tant que l’app est ouverte.',
    test: 'Envoyer une notification d’essai',
    testMessage: 'Ceci est une notification d’essai.',
  },
  mail: { label: 'E-mail', detail: 'Pour ce que tu n’as pas vu dans l’app' },
  notices:
    'Messages, dévoilements, rappels, fins de conversation et bouteilles, sans nom ni extrait. Les codes de connexion et les décisions sur ton compte arrivent toujours par e-mail.',
  export: 'Exporter mes données',
  licences: {
    title: 'Licences',
    libraries: 'Bottle est construit avec ces logiciels libres.',
    data: 'Le filtre de contenu de Bottle a appris de ces jeux de données publics.',
  },
  deletion: {
    label: 'Supprimer le compte',
    title: 'Supprimer ton compte ?',
    premium: 'Le temps de Premium qu’il te reste sera perdu, et ne pourra pas être restauré.',
    erased:
      'Ton profil, ton empreinte faciale et tes bouteilles sont effacés tout de suite, et ta conversation se termine. Tes messages disparaissent après {{messageDays}} jours. C’est irréversible.',
    erasedJoining:
      'Ton adresse, ta date de naissance, ton profil et ton empreinte faciale sont effacés tout de suite, et les photos en cours d’examen dès la décision prise. C’est irréversible.',
    rejoining:
      'Si tu reviens dans les {{standingDays}} jours, tu retrouves ton score et toute sanction. Bannissements et blocages subis demeurent.',
    confirm: 'Oui, supprimer',
    done: 'Ton compte est supprimé.',
  },
  stopJoining: { label: 'Quitter l’inscription', later: 'Tu reprendras ici plus tard' },
  signOut: {
    title: 'Se déconnecter ?',
    message: 'Les brouillons et les messages non envoyés seront retirés de cet appareil.',
  },
  trust: {
    title: 'Score de confiance',
    score: '{{score}} / {{max}}',
    visible: 'Tes bouteilles sont visibles.',
    hidden: 'Tes bouteilles sont cachées pour l’instant.',
    explanation:
      'Tout le monde commence à {{start}}, et aucun autre membre ne voit ton score. Sous {{hiddenBelow}}, tes bouteilles sont cachées. Sous {{suspendedBelow}}, ton compte est suspendu.',
    recent: 'Derniers changements',
    noChange: 'Rien n’a encore changé.',
    date: '{{date, datetime(dateStyle: long)}}',
    causes: 'Ce qui le fait varier',
    reasons: {
      clean_week: 'Une semaine sans incident',
      rejection: 'Un texte refusé',
      rejection_overturned: 'Un refus annulé',
      confirmed_flag: 'Un texte contraire aux règles',
      confirmed_report: 'Un signalement confirmé',
      decision_reversed: 'Une décision annulée',
      bad_faith_report: 'Un signalement de mauvaise foi',
      reinstated: 'Compte rétabli',
    },
    texts: {
      bottle: 'Bouteille : « {{excerpt}} »',
      message: 'Message : « {{excerpt}} »',
      bio: 'Bio : « {{excerpt}} »',
      name: 'Prénom : « {{excerpt}} »',
    },
    details: {
      clean_week: 'Tu as écrit, sans aucun des incidents ci-dessous',
      rejection:
        'Une seule fois par texte. Les points sont rendus si la modération annule le refus',
      confirmed_flag: 'Il est passé, puis la modération l’a sanctionné. Une seule fois par texte',
      confirmed_report: 'La modération a donné raison à un signalement te concernant',
      bad_faith_report: 'La modération a jugé que ton signalement était inventé',
    },
  },
  warning: {
    title: 'Avertissement',
    noteTitle: 'Un mot de la modération',
    unnamedRule: 'Tu as enfreint les règles.',
    consequence: 'Si cela se reproduit, ton compte pourra être suspendu.',
    appeal: 'Pour contester, écris à {{address}}.',
    acknowledge: 'J’ai compris',
  },
  noAddress: 'Ce serveur n’a pas indiqué d’adresse de contact.',
  sanction: {
    suspended: 'Ton compte est suspendu',
    banned: 'Ton compte est banni',
    reasons: {
      age_check: 'Bottle est réservé aux adultes, et la modération doit vérifier ton âge.',
      low_trust: 'Ton score de confiance est tombé trop bas.',
      rules: 'Il a été utilisé d’une façon contraire aux règles.',
    },
    automatic: 'Cette mesure est automatique.',
    byModerator: 'Cette décision vient de la modération.',
    note: 'Message de la modération',
    appeal: 'Tu penses que c’est une erreur ?',
    appealHow: 'Pour contester, écris-nous depuis l’adresse avec laquelle tu te connectes.',
    rules: 'Lire les règles',
  },
};
