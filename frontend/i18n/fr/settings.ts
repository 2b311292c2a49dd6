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
  passkey: {
    label: 'Ajouter une clé d’accès',
    detail: 'Pour te connecter sans code',
    unmade: 'Aucune nouvelle clé d’accès n’a été créée.',
  },
  push: {
    label: 'Notifications push',
    detail: 'Sans nom ni extrait',
    unavailable: 'Pas encore disponibles',
    refused:
      'Les notifications sont bloquées dans les réglages de cet appareil. Tu reçois quand même tout en direct tant que l’app est ouverte.',
    test: 'Envoyer une notification d’essai',
    testMessage: 'Ceci est une notification d’essai.',
  },
  mail: { label: 'E-mail', detail: 'Quand une bouteille reçoit une réponse en ton absence' },
  export: 'Exporter mes données',
  deletion: {
    label: 'Supprimer le compte',
    title: 'Supprimer ton compte ?',
    erased:
      'Ton profil, ton empreinte faciale et tes bouteilles sont effacés tout de suite, et ta conversation se termine. Tes messages disparaissent après {{messageDays}} jours. C’est irréversible.',
    erasedJoining:
      'Ton adresse, ta date de naissance, ton profil et ton empreinte faciale sont effacés tout de suite, et les photos en cours d’examen dès la décision prise. C’est irréversible.',
    rejoining:
      'Si tu reviens dans les {{standingDays}} jours, tu retrouves ton score de confiance, ton quota et une éventuelle suspension. Un bannissement est définitif.',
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
      confirmed_report: 'Un signalement confirmé',
      bad_faith_report: 'Un signalement de mauvaise foi',
      reinstated: 'Compte rétabli',
    },
    details: {
      clean_week: 'Tu as écrit, sans refus ni signalement confirmé',
      rejection:
        'Une seule fois par texte. Les points sont rendus si la modération annule le refus',
      confirmed_report: 'La modération a donné raison à un signalement te concernant',
      bad_faith_report: 'La modération a jugé que ton signalement était inventé',
    },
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
