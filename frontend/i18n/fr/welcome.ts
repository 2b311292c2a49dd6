import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const welcome: Catalogue<typeof en.welcome> = {
  headline: 'Une rencontre,\npar hasard',
  tagline: 'Pas de swipe. Juste un message.',
  waiting: {
    headline: 'Quelque chose\nt’attend',
    tagline: 'Connecte-toi pour le voir.',
  },
  bottle: {
    label: 'Un exemple de bouteille',
    text: 'J’ai raté mon train et regardé le lac une heure. Et toi, ton dernier heureux hasard ?',
  },
  steps: {
    throw: 'Lance un message à la mer.',
    talk: 'Quelqu’un répond, anonyme.',
    reveal: 'Dévoilez-vous d’un commun accord.',
  },
  joining:
    'L’inscription demande une vérification du visage et une photo, cachée jusqu’au dévoilement.',
  createAccount: 'Créer un compte',
  signIn: 'Se connecter',
  audience: 'Réservé aux adultes · Suisse et France',
  page: {
    description:
      'Des rencontres par bouteille à la mer, pour adultes en Suisse et en France. Quelqu’un trouve tes mots, vous discutez anonymement, et vous ne vous dévoilez que d’un commun accord.',
    picture: 'Une bouteille à la mer, sur des vagues bleues',
    noScript: 'Bottle a besoin de JavaScript.',
  },
  samples: {
    open: 'Essayer avec un membre fictif',
    title: 'Membres fictifs',
    intro:
      'Ces membres sont inventés et n’existent que sur cette machine. Choisis-en un : les autres répondent tout seuls.',
    badge: 'Fictif',
    create: 'Nouveau membre fictif',
  },
};
