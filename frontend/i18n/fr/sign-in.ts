import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const signIn: Catalogue<typeof en.signIn> = {
  create: {
    title: 'Quel est ton e-mail ?',
    message:
      'Pas de mot de passe : nous t’envoyons un code. Aucun autre membre ne verra ton adresse.',
  },
  return: {
    title: 'Te revoilà',
    message: 'Reprends là où tu en étais.',
  },
  email: {
    label: 'Adresse e-mail',
    placeholder: 'toi@example.com',
    send: 'Recevoir un code',
    malformed: 'Cette adresse ne semble pas valide.',
    refused: 'Cette adresse ne reçoit pas d’e-mails. Vérifie son orthographe.',
  },
  legal: {
    agreement:
      'En continuant, tu acceptes les conditions, les règles et la façon dont nous traitons tes données.',
    terms: 'Conditions',
    rules: 'Règles',
    privacy: 'Confidentialité',
  },
  code: {
    title: 'Saisis ton code',
    message:
      'Nous avons envoyé un code à {{digits}} chiffres à {{email}}. Il est valable {{minutes}} minutes.',
    label: 'Code de connexion',
    localHint:
      'En mode local, aucun e-mail ne part. Le code s’affiche dans le terminal où tourne Bottle.',
    resend: 'Envoyer un nouveau code',
    resent: 'Un nouveau code est en route.',
    delayed: 'L’e-mail tarde un peu. Patiente une minute.',
    tooMany: 'Pas de nouveau code pour l’instant. Utilise un de ceux déjà envoyés.',
    spent: 'Ce code n’est plus valable. Demandes-en un nouveau.',
  },
  noAccount: {
    title: 'Aucun compte ici',
    message:
      '{{email}} n’a pas de compte Bottle. Crées-en un, ou essaie l’adresse de ton inscription.',
    create: 'Créer un compte',
    other: 'Essayer une autre adresse',
  },
  passkey: {
    use: 'Utiliser une clé d’accès',
    or: 'ou reçois un code par e-mail',
    unused: 'Aucune clé d’accès n’a été utilisée. Réessaie, ou reçois un code par e-mail.',
    unknown: 'Cette clé d’accès nous est inconnue. Reçois plutôt un code par e-mail.',
    saved: 'Clé d’accès enregistrée.',
    exists: 'Cet appareil a déjà ta clé d’accès.',
    dismissed: 'Aucune nouvelle clé d’accès n’a été créée.',
    failed:
      'Les clés d’accès ne fonctionnent pas sur cet appareil. Tu peux toujours recevoir un code par e-mail.',
  },
  offer: {
    title: 'Plus besoin de code',
    message:
      'Une clé d’accès te connecte avec le visage, l’empreinte ou le code qui déverrouille cet appareil. Nous n’en recevons rien.',
    accept: 'Créer une clé d’accès',
    decline: 'Pas maintenant',
  },
  waitingList: {
    title: 'Pas encore sur ton rivage',
    message: 'Pour l’instant, Bottle n’est disponible qu’en Suisse et en France.',
    join: 'Pour rejoindre la liste d’attente, écris à {{email}} en indiquant ton pays.',
    member: 'Déjà membre ? Connecte-toi',
  },
  age: {
    title: 'Ta date de naissance ?',
    message:
      'Bottle est réservé aux {{age}} ans et plus. Si tu te dévoiles, l’autre voit ton âge, jamais la date.',
    label: 'Date de naissance',
    pick: 'Choisis ta date de naissance',
    day: { label: 'Jour', placeholder: 'JJ' },
    month: { label: 'Mois', placeholder: 'MM' },
    year: { label: 'Année', placeholder: 'AAAA' },
    missing: 'Indique le jour, le mois et les quatre chiffres de l’année.',
    impossible: 'Cette date de naissance est impossible. Vérifie le jour, le mois et l’année.',
    confirm: {
      title: 'C’est bien le {{date}} ?',
      message:
        'Cette date ne pourra plus être modifiée. Si tu as moins de {{age}} ans, ton compte sera supprimé.',
      yes: 'Oui, c’est ça',
      no: 'Modifier',
    },
  },
  underage: {
    title: 'Bottle est réservé aux adultes',
    message:
      'Il faut avoir {{age}} ans pour s’inscrire. Nous avons supprimé ton compte et n’avons rien gardé, pas même ton adresse e-mail.',
  },
};
