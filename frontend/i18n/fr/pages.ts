import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const pages: Catalogue<typeof en.pages> = {
  rules: {
    title: 'Les règles',
    parts: {
      kind: {
        heading: 'Respecte l’autre',
        body: 'Pas de haine, d’insultes, de menaces ni d’incitation à se faire du mal. Rien de sexuellement explicite, pas de sexe tarifé, aucun chantage aux images intimes.',
      },
      honest: {
        heading: 'Sois toi-même',
        body: 'Utilise ton propre visage et ton vrai âge. Ne demande jamais d’argent et ne vante aucun placement.',
      },
      anonymous: {
        heading: 'Se dévoiler à deux, ou pas du tout',
        body: 'Les numéros, adresses e-mail, liens et pseudos sont refusés tant que vous ne vous êtes pas dévoilés. Un tel refus ne coûte aucun point. Chacun peut partir à tout moment.',
      },
      checks: {
        heading: 'Comment les règles s’appliquent',
        body: 'Un logiciel vérifie chaque bouteille et chaque message, et la modération revoit ce qu’il refuse ou signale. Enfreindre les règles fait baisser ton score de confiance, et peut mener à un avertissement, une suspension ou un bannissement. Nous te disons pourquoi, et où contester.',
      },
      report: {
        heading: 'Signaler',
        body: 'Tu peux signaler une bouteille que tu tiens, ou une conversation jusqu’à {{reportDays}} jours après sa fin. L’autre personne ne voit que ton départ.',
      },
    },
  },
  privacy: {
    title: 'Confidentialité',
    parts: {
      kept: {
        heading: 'Ce que nous gardons',
        body: 'Ton adresse e-mail, ta date de naissance, ton pays, ta langue, ton profil, tes clés d’accès, tes bouteilles, tes conversations, ton score de confiance, tes signalements et ton abonnement. Il n’y a ni publicité ni traceur, et nous ne demandons jamais ta position. Une session prend fin après {{sessionDays}} jours sans usage.',
      },
      members: {
        heading: 'Ce que voient les autres membres',
        body: 'Tes mots, sous un nouvel alias à chaque conversation. Une fois que vous vous êtes dévoilés : ta photo, ton prénom, ton âge, tes liens et ta bio. Jamais ton adresse e-mail, ta date de naissance ni ton score.',
      },
      face: {
        heading: 'Ton visage',
        body: 'La vérification se fait sur notre propre serveur, avec ton accord. Les images sont supprimées dès la décision prise. Nous gardons une empreinte chiffrée, uniquement pour la comparer à ta photo de profil.',
      },
      moderators: {
        heading: 'Ce que voit la modération',
        body: 'Les messages ne sont pas chiffrés de bout en bout : un logiciel vérifie chacun d’eux. La modération voit ce qui a été signalé ou refusé, la conversation qui l’entoure, et les vérifications qui demandent un avis humain. Chaque consultation d’une conversation ou d’un visage est consignée.',
      },
      deletion: {
        heading: 'Export et suppression',
        body: 'Les deux se trouvent dans les réglages. La suppression efface aussitôt ton profil, ton empreinte, tes bouteilles, tes clés d’accès et tes cartes dévoilées. Tes messages restent {{messageDays}} jours sous ton alias, pour pouvoir être signalés. Les preuves restent tant qu’un dossier est en attente ou transmis aux autorités.',
      },
      rejoining: {
        heading: 'Si tu reviens',
        body: 'Une empreinte illisible de ton adresse (un hachage à clé) nous permet de conserver ton score, le quota du mois et une éventuelle suspension pendant {{standingDays}} jours, et un bannissement pour toujours.',
      },
    },
  },
  safety: {
    title: 'Protection des mineurs',
    parts: {
      adults: {
        heading: 'Réservé aux adultes',
        body: 'Bottle s’adresse aux personnes de {{adultAge}} ans et plus. Nous demandons une date de naissance et estimons l’âge lors de la vérification du visage. Une estimation peut se tromper : tes signalements comptent.',
      },
      never: {
        heading: 'Jamais toléré',
        body: 'Les abus et l’exploitation sexuels d’enfants, le grooming et tout ce qui sexualise un mineur sont interdits.',
      },
      report: {
        heading: 'Si quelqu’un semble mineur',
        body: 'Signale la bouteille ou la conversation en donnant ce motif. Le compte est aussitôt suspendu et passe en tête de la file de modération, qui le rétablit ou transmet le dossier aux autorités.',
      },
      help: {
        heading: 'Si un enfant est en danger',
        body: 'Appelle la police : le 117 en Suisse, le 17 en France. Les jeunes peuvent appeler gratuitement le 147 en Suisse, et le 119 ou le 3018 en France.',
      },
    },
  },
  terms: {
    title: 'Conditions d’utilisation',
    parts: {
      who: {
        heading: 'Qui peut s’inscrire',
        body: 'Les personnes de {{adultAge}} ans et plus, en Suisse et en France, qui passent la vérification du visage et respectent les règles.',
      },
      words: {
        heading: 'Tes mots',
        body: 'Ils restent à toi, et tu en réponds. Tu nous permets de les conserver, de les vérifier et de les montrer à qui trouve ta bouteille ou parle avec toi.',
      },
      chance: {
        heading: 'Ce que nous ne pouvons pas promettre',
        body: 'Qu’une bouteille reçoive une réponse, ou qu’une personne inconnue dise la vérité. La vérification du visage n’est pas un contrôle d’identité. Pour une rencontre, choisis un lieu public et préviens un proche.',
      },
      end: {
        heading: 'Partir',
        body: 'Tu peux supprimer ton compte à tout moment. Nous pouvons suspendre ou bannir un compte qui enfreint les règles ; ses données restent exportables et supprimables.',
      },
    },
  },
  contact: {
    title: 'Contact',
    parts: {
      write: {
        heading: 'Écris-nous',
        body: 'Pour une question, une contestation, la protection des mineurs ou tes données, écris depuis l’adresse avec laquelle tu te connectes.',
      },
      report: {
        heading: 'À propos d’un autre membre',
        body: 'Choisis « Signaler » sur la bouteille ou dans la conversation. La modération reçoit ton signalement directement, avec ce qu’il lui faut.',
      },
    },
  },
};
