import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const verification: Catalogue<typeof en.verification> = {
  title: 'Vérification du visage',
  contact: 'Nous contacter',
  consent: {
    heading: 'Montre-nous que c’est bien toi',
    why: 'Sur Bottle, chaque membre est vérifié.',
    pictures: {
      label: 'Quatre selfies rapides',
      detail: 'Notre propre serveur vérifie que tu suis les étapes et estime ton âge.',
    },
    deleted: {
      label: 'Effacés après la décision',
      detail:
        'Aucun membre ne les voit. La modération peut les regarder en cas de doute, ou si tu sembles avoir moins de {{secondLookAge}} ans.',
    },
    template: {
      label: 'Une empreinte chiffrée',
      detail: 'Elle sert seulement à vérifier ta photo de profil et disparaît avec ton compte.',
    },
    agree: 'J’accepte cet usage de mes données biométriques',
    privacy: 'Lire la politique de confidentialité',
  },
  camera: {
    title: 'Il nous faut ta caméra',
    message: 'Elle sert à ces quatre selfies, et à rien d’autre.',
    open: 'Ouvrir la caméra',
  },
  denied: {
    title: 'La caméra est désactivée',
    message:
      'La vérification est obligatoire, et impossible sans caméra. Autorise-la dans tes réglages, ferme les autres apps qui l’utilisent, puis reviens.',
    settings: 'Ouvrir les réglages',
    browserTitle: 'Autoriser la caméra',
    browser:
      'Clique sur l’icône à côté de l’adresse du site, autorise la caméra, puis réessaie. Vérifie aussi qu’une caméra est branchée. Dans une autre app, ouvre plutôt cette page dans Safari ou Chrome.',
  },
  noCamera: {
    title: 'Ouvre cette page dans Safari ou Chrome',
    message:
      'Ce navigateur n’a pas accès à la caméra. Connecte-toi là-bas avec la même adresse e-mail, et tu reprendras ici.',
  },
  steps: {
    front: { prompt: 'Regarde devant toi', hint: 'Place ton visage dans l’ovale, bien éclairé.' },
    left: { prompt: 'Tourne la tête à gauche', hint: 'De trois quarts, et garde la pose.' },
    right: { prompt: 'Tourne la tête à droite', hint: 'De trois quarts, et garde la pose.' },
  },
  capture: {
    shoot: 'Prendre la photo',
    cameraFailed: 'La caméra ne répond pas. Ferme les autres apps qui l’utilisent, puis réessaie.',
    sideways: 'Ton téléphone est à l’horizontale. Tiens-le droit, et reprends cette photo.',
    resend: 'Renvoyer',
    refused: 'Ces photos ne sont plus utilisables. Prends-en de nouvelles.',
    restart: 'Recommencer',
  },
  pending: { title: 'Vérification en cours', message: 'Ça prend en général quelques secondes.' },
  retake: {
    start: 'Reprendre les photos',
    free: 'Ça ne compte pas comme un essai.',
    no_face: {
      title: 'Ton visage n’était pas visible',
      message: 'Garde tout ton visage dans l’ovale, même en tournant la tête.',
    },
    two_faces: {
      title: 'Quelqu’un d’autre était sur la photo',
      message: 'Seul ton visage doit apparaître.',
    },
    too_dark: {
      title: 'Il faisait trop sombre',
      message: 'Mets-toi face à une fenêtre ou une lampe.',
    },
    interrupted: {
      title: 'La vérification a été interrompue',
      message: 'Le problème vient de chez nous. Pardon !',
    },
  },
  failed: {
    title: 'La vérification a échoué',
    message: 'Suis les étapes une à une, en bougeant la tête plutôt que le téléphone.',
    left_one: 'Il te reste {{count}} essai. Ensuite, la modération prend le relais.',
    left_other: 'Il te reste {{count}} essais. Ensuite, la modération prend le relais.',
  },
  review: {
    title: 'La modération prend le relais',
    message:
      'Le contrôle automatique n’a pas abouti : une personne va examiner tes photos. Tu peux fermer l’app et revenir plus tard.',
  },
  declined: {
    title: 'Ta vérification a été refusée',
    message: 'La modération n’a pas pu valider tes photos. Si c’est une erreur, écris-nous.',
  },
};
