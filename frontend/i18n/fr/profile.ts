import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const profile: Catalogue<typeof en.profile> = {
  progress: 'Étape {{step}} sur {{total}}',
  verified: {
    title: 'Vérification réussie',
    message:
      'Place à ton profil. Personne ne le verra avant que vous décidiez, à deux, de vous dévoiler.',
  },
  firstName: {
    question: 'Quel est ton prénom ?',
    hint: 'Caché tant que tu restes anonyme.',
    label: 'Prénom',
  },
  socialLinks: {
    question: 'Où peut-on te retrouver ?',
    hint: 'Facultatif, et caché tant que tu restes anonyme.',
    label: 'Lien {{number}}',
    example: 'instagram.com/ton.nom',
  },
  bio: {
    question: 'Quelques mots sur toi',
    hint: 'Facultatif, et caché tant que tu restes anonyme.',
    label: 'Bio',
  },
  help: 'Quelqu’un peut t’aider',
  photo: {
    question: 'Ajoute ta photo',
    hint: 'Rien que toi, le visage bien visible. Cachée tant que tu restes anonyme.',
    label: 'Ta photo',
    unsaved: 'Ta nouvelle photo, pas encore enregistrée',
    choose: 'Choisir une photo',
    change: 'Changer de photo',
    inReview:
      'Nous n’avons pas pu te reconnaître : la modération va examiner ta photo. En attendant, tu peux en essayer une autre.',
    kept: 'La photo ci-dessus est l’ancienne, et elle reste.',
    problems: {
      not_a_picture: 'Ce fichier n’est pas une image lisible. Choisis un JPEG, un PNG ou un WebP.',
      heic: 'Cet appareil ne peut pas convertir cette image HEIC. Choisis plutôt un JPEG.',
      damaged: 'Cette image est incomplète ou abîmée. Choisis-en une autre.',
      file_size: 'Ce fichier est trop lourd. Choisis-en un plus léger.',
      pixel_count: 'Cette image a trop de pixels. Choisis-en une plus petite.',
      no_face:
        'Nous ne trouvons pas de visage sur cette photo. Choisis-en une plus proche et plus nette.',
      two_faces: 'Il y a plusieurs visages sur cette photo. Choisis-en une où il n’y a que toi.',
      other_face:
        'Cette photo ne correspond pas à ton visage vérifié. Choisis-en une récente et nette.',
      nudity: 'Cette photo semble montrer de la nudité. Choisis-en une autre.',
    },
  },
  textProblems: {
    too_short: 'Indique ton prénom.',
    too_long: '{{max}} caractères au maximum.',
    unreadable: 'Un caractère ne peut pas être enregistré. Essaie de retaper ton texte.',
  },
  linkProblems: {
    not_https: 'Seuls les liens web sont acceptés, comme instagram.com/ton.nom.',
    not_an_address:
      'Un pseudo ne suffit pas. Indique l’adresse entière, comme instagram.com/ton.nom ou https://ton.site.',
    too_long: 'Ce lien est trop long.',
  },
  edit: {
    title: 'Modifier le profil',
    hidden: 'Caché tant que tu restes anonyme. Ce qui a déjà été dévoilé ne change pas.',
    save: 'Enregistrer',
    saved: 'Profil enregistré',
    savedWithOldPhoto: 'Enregistré sans la nouvelle photo. L’ancienne reste.',
    savedInReview:
      'Enregistré. L’ancienne photo reste pendant que la modération examine la nouvelle.',
    notSaved: 'Pas encore enregistré. Vérifie les champs en rouge.',
    photoRefused: 'La nouvelle photo est refusée. Choisis-en une autre, ou enregistre sans elle.',
    discardTitle: 'Abandonner tes modifications ?',
    discardMessage: 'Ton profil restera comme avant.',
    discardWords:
      'Ta nouvelle photo est déjà envoyée, et reste. Ce que tu as écrit n’est pas enregistré.',
    discard: 'Abandonner',
    keep: 'Continuer à modifier',
  },
};
