import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const premium: Catalogue<typeof en.premium> = {
  title: 'Premium',
  headline: {
    offer: 'Donne plus de chances au hasard',
    free: 'Tu as l’offre gratuite',
    bottle_quota: 'Bouteilles du mois épuisées',
    pickup_quota: 'Repêchages du jour épuisés',
    find_limit: 'Assez cherché pour aujourd’hui',
  },
  owned: 'Tu es Premium',
  promise: 'Le même océan, et davantage d’occasions de faire une rencontre.',
  freePlan: '{{bottlesPerMonth}} bouteille par mois, et {{pickupsPerDay}} repêchages par jour.',
  refill: {
    bottles: 'Ta prochaine bouteille gratuite arrive dans {{wait}}.',
    pickups: 'Tu pourras chercher à nouveau dans {{wait}}.',
  },
  sooner: {
    bottles: 'Avec Premium, lance-la sans attendre.',
    pickups: 'Avec Premium, continue sans attendre.',
  },
  state: {
    active: 'Ton abonnement court jusqu’au {{date, datetime(dateStyle: long)}}.',
    given: 'Nous te l’offrons jusqu’au {{date, datetime(dateStyle: long)}}.',
    grace:
      'Ton mois est écoulé. Renouvelle d’ici au {{date, datetime(dateStyle: long)}} pour garder Premium.',
    expired: 'Ton abonnement a pris fin le {{date, datetime(dateStyle: long)}}.',
    forAll: 'Tout le monde a Premium jusqu’au {{date, datetime(dateStyle: long)}}.',
  },
  benefits: {
    bottlesPerMonth: 'bouteilles par mois',
    pickupsPerDay: 'repêchages par jour',
    findsPerDay: 'bouteilles à lire par jour',
  },
  insteadOf: 'au lieu de {{free}}',
  buy: 'Acheter · {{price}} par mois',
  restore: 'Restaurer mon achat',
  restored: 'Ton achat est restauré.',
  nothingToRestore: 'Il n’y a aucun achat en cours à restaurer.',
  localPurchase: 'Ce serveur est en mode local : l’achat ne coûte rien.',
  notOnSale: 'L’achat de Premium n’est pas disponible.',
};
