import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const welcome: Catalogue<typeof en.welcome> = {
  headline: 'Une rencontre,\npar hasard',
  tagline: 'Pas de photos. Pas de swipe.\nJuste un message.',
  createAccount: 'Créer un compte',
  signIn: 'Se connecter',
  audience: 'Réservé aux adultes · Suisse et France',
  samples: {
    open: 'Essayer avec un membre fictif',
    title: 'Membres fictifs',
    intro:
      'Ces membres sont inventés et n’existent que sur cette machine. Choisis-en un autre dans une deuxième fenêtre pour jouer les deux rôles.',
    badge: 'Fictif',
    create: 'Nouveau membre fictif',
  },
};
