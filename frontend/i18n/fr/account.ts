import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const account: Catalogue<typeof en.account> = {
  title: 'Ton compte',
  detail: 'Adresse e-mail, clés d’accès et appareils',
  address: {
    title: 'Adresse e-mail',
    change: 'Changer d’adresse',
    question: 'Ta nouvelle adresse ?',
    explanation: 'Nous y enverrons un code. Ton ancienne adresse sera prévenue du changement.',
    label: 'Nouvelle adresse e-mail',
    same: 'C’est déjà ton adresse.',
    taken: 'Cette adresse ne peut pas servir pour ton compte. Choisis-en une autre.',
    codeTitle: 'Ouvre ta nouvelle boîte',
    codeMessage:
      'Nous avons écrit à {{email}}. Saisis le code de cet e-mail dans les {{minutes}} minutes.',
    codeLabel: 'Code de confirmation',
    changed: 'Ton adresse a changé.',
  },
  signInAgain: {
    title: 'Reconnecte-toi d’abord',
    message:
      'Ainsi, quelqu’un qui emprunte ton téléphone ne peut pas prendre ton compte. Les codes vont à {{email}}.',
    otherPasskey: 'Cette clé d’accès appartient à un autre compte.',
    refused: 'Cette adresse ne reçoit plus d’e-mails.',
    lost: 'Boîte perdue ? Écris-nous',
  },
  passkeys: {
    title: 'Clés d’accès',
    none: 'Aucune clé d’accès',
    name: 'Clé d’accès {{number}}',
    added: 'Ajoutée : {{date, datetime(dateStyle: medium; timeStyle: short)}}',
    used: 'Utilisée : {{date, datetime(dateStyle: medium; timeStyle: short)}}',
    unused: 'Pas encore utilisée',
    add: 'Ajouter une clé d’accès',
    addDetail: 'Pour te connecter sans code',
    remove: 'Retirer la clé d’accès {{number}}',
    removeTitle: 'Retirer cette clé d’accès ?',
    removeMessage: 'Elle ne te connectera plus. Tu peux toujours recevoir un code par e-mail.',
    confirm: 'Retirer',
  },
  devices: {
    title: 'Autres appareils',
    signOut: 'Se déconnecter partout ailleurs',
    lost: 'Téléphone perdu ? Déconnecte-le, et retire aussi sa clé d’accès.',
    question: 'Se déconnecter partout ailleurs ?',
    message:
      'Ta session reste ouverte ici. Les brouillons et messages non envoyés des autres appareils seront perdus.',
    confirm: 'Les déconnecter',
    done: 'Tous les autres appareils sont déconnectés.',
  },
};
