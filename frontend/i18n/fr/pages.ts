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
      secondChance: {
        heading: 'La seconde chance d’une bouteille',
        body: 'Seul un dévoilement met fin au voyage d’une bouteille. Si la conversation se termine sans, elle repart à la dérive, sauf si la personne qui l’a écrite la retire. Ses {{driftDays}} jours continuent de s’écouler pendant ce temps.',
      },
      silence: {
        heading: 'En cas de silence',
        body: 'Avant {{underWayMessages}} messages chacun ou un dévoilement, le silence met fin à la conversation : après {{finderHours}} heures si la personne qui a trouvé la bouteille n’écrit rien, ou {{replyDays}} jours après un message resté sans réponse. Si tu n’as pas lu ce message, tes bouteilles attendent ton retour.',
      },
      languages: {
        heading: 'Une langue que tu ne lis pas',
        body: 'Il n’y a qu’un océan, pour toutes les langues. Indique sur une bouteille que tu ne peux pas la lire, et celles de cette langue ne t’arrivent plus, jusqu’à ce que tu l’annules dans les réglages.',
      },
      watch: {
        heading: 'S’il n’y a rien de nouveau',
        body: 'Tu peux nous demander de te prévenir quand une bouteille passe, une fois par jour au plus. Elle ne t’est pas réservée. L’alerte est en pause pendant une conversation, et s’arrête si tu la coupes ou ne viens pas {{missedCalls}} fois de suite.',
      },
      checks: {
        heading: 'Comment les règles s’appliquent',
        body: 'Un logiciel vérifie chaque bouteille et chaque message, et la modération revoit ce qu’il refuse ou signale. Enfreindre les règles fait baisser ton score de confiance, et peut mener à un avertissement, une suspension ou un bannissement. Nous te disons pourquoi, et où contester. Écrire que tu veux mettre fin à tes jours n’est jamais sanctionné : nous t’indiquons où trouver de l’aide, et prévenons la modération.',
      },
      report: {
        heading: 'Signaler et bloquer',
        body: 'Tu peux signaler une bouteille pendant {{reportDays}} jours après l’avoir trouvée, ou une conversation jusqu’à {{reportDays}} jours après sa fin. Nous ne disons jamais à l’autre personne qui l’a signalée, et te prévenons une fois la décision prise. Un signalement de mauvaise foi fait baisser ton propre score. Tu peux bloquer quelqu’un, avec ou sans signalement, tant que la conversation est dans ton historique.',
      },
    },
  },
  privacy: {
    title: 'Confidentialité',
    parts: {
      kept: {
        heading: 'Ce que nous gardons',
        body: 'Ton adresse e-mail, ta date de naissance, ton pays, ta langue et celles que tu écartes, ton profil, tes clés d’accès et leur dernier usage, tes bouteilles lancées et trouvées, tes conversations et jusqu’où tu les as lues, ton score de confiance, tes signalements, tes blocages, ton abonnement et tes choix de notifications. Il n’y a ni publicité ni traceur. Ton pays vient de la région ou du fuseau horaire de ton appareil, et nous ne demandons jamais ta position. Une session prend fin après {{sessionDays}} jours sans usage, ou quand tu la fermes dans les réglages.',
      },
      members: {
        heading: 'Ce que voient les autres membres',
        body: 'Tes mots et leur langue, sous un nouvel alias à chaque conversation. Une fois que vous vous êtes dévoilés : une carte avec ta photo, ton prénom, ton âge, tes liens et ta bio. L’autre personne la garde, sauf si tu la bloques, si elle est bannie ou si tu supprimes ton compte. Elle ne voit jamais ton adresse e-mail, ta date de naissance, ton score, ni si tu as lu un message.',
      },
      notices: {
        heading: 'E-mails et notifications',
        body: 'Nous te prévenons de ce que tu n’as pas vu dans l’app : un message, un dévoilement ou sa demande, une conversation terminée, une bouteille expirée, ta nouvelle bouteille le 1er du mois et, si tu l’as demandé, une bouteille qui passe. Quand c’est à toi d’écrire, nous pouvons te le rappeler une fois. Après {{unansweredDays}} jours sans réponse, nous pouvons te dire une fois que tu peux partir. Ces avis ne contiennent ni nom, ni alias, ni extrait. Tu peux les couper dans les réglages.',
      },
      face: {
        heading: 'Ton visage',
        body: 'La vérification se fait sur notre propre serveur, avec ton accord. En cas de doute, ou si tu sembles avoir moins de {{secondLookAge}} ans, la modération peut regarder les images. Elles sont supprimées dès la décision prise. Nous gardons une empreinte chiffrée, uniquement pour la comparer à ta photo de profil.',
      },
      moderators: {
        heading: 'Ce que voit la modération',
        body: 'Les messages ne sont pas chiffrés de bout en bout : un logiciel vérifie chacun d’eux. La modération voit une bouteille signalée, une conversation signalée en entier, un texte douteux ou refusé avec les messages qui le précèdent, et les vérifications et photos qui demandent un avis humain. Elle ne peut pas parcourir les autres conversations.\n\nElle voit aussi ton adresse e-mail, ton âge, ton pays, ton offre, l’historique de ton score, tes avertissements et le nombre de signalements, ainsi que ton profil en cas de doute sur ta majorité ou de signalement après un dévoilement. À ta demande, elle peut changer ton adresse ou te déconnecter. Chaque consultation et chaque action est consignée. Le dossier d’un mineur présumé peut être transmis à la police, avec les adresses des personnes concernées.',
      },
      deletion: {
        heading: 'Export et suppression',
        body: 'Les deux se trouvent dans les réglages. La suppression efface aussitôt ton adresse, ta date de naissance, ton profil, ton empreinte, tes bouteilles, tes clés d’accès, tes cartes dévoilées et ton Premium.',
      },
      outlives: {
        heading: 'Ce qui survit à ton compte',
        body: 'Tes messages restent {{messageDays}} jours sous ton alias, pour pouvoir être signalés. Les preuves restent tant qu’un dossier est en attente ou transmis aux autorités. Le journal de la modération, ainsi que le motif et l’issue des signalements, restent sans limite de durée sous un numéro aléatoire, sans tes mots.',
      },
      rejoining: {
        heading: 'Si tu reviens',
        body: 'Nous gardons une empreinte illisible de ta boîte e-mail (un hachage à clé), quelle qu’en soit la graphie, et jamais l’adresse elle-même. Elle conserve ton quota jusqu’à la fin du mois ; ton score, tes anciens partenaires, une vérification refusée et une suspension pendant {{standingDays}} jours ; une suspension tant que son dossier n’est pas réglé ; un bannissement pour toujours ; et un blocage tant que la personne qui l’a décidé a un compte. Il en va de même pour une boîte que tu quittes en changeant d’adresse.',
      },
      complain: {
        heading: 'Où te plaindre',
        body: 'Pour consulter, corriger ou effacer tes données, ou t’opposer à leur usage, écris-nous. Tu peux aussi saisir le Préposé fédéral à la protection des données et à la transparence en Suisse (edoeb.admin.ch), ou la CNIL en France (cnil.fr).',
      },
    },
  },
  safety: {
    title: 'Protection des mineurs',
    parts: {
      adults: {
        heading: 'Réservé aux adultes',
        body: 'Bottle s’adresse aux personnes de {{adultAge}} ans et plus. Nous demandons une date de naissance et estimons l’âge lors de la vérification du visage. La modération revoit toute personne qui semble avoir moins de {{secondLookAge}} ans. Une estimation se trompe souvent : tes signalements comptent.',
      },
      never: {
        heading: 'Jamais toléré',
        body: 'Les abus et l’exploitation sexuels d’enfants, le grooming et tout ce qui sexualise un mineur sont interdits.',
      },
      report: {
        heading: 'Si quelqu’un semble mineur',
        body: 'Signale la bouteille ou la conversation en donnant ce motif. Le dossier passe en tête de la file de modération, et le compte est aussitôt suspendu, sauf si plusieurs de tes signalements de ce type sont en attente ou si l’un était de mauvaise foi. La modération rétablit le compte ou saisit les autorités. Dire clairement qu’on a moins de {{adultAge}} ans suspend aussi le compte, et une bouteille qui pourrait venir d’un mineur attend la modération.',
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
        body: 'Les personnes de {{adultAge}} ans et plus, en Suisse et en France, qui passent la vérification du visage et respectent les règles. Chaque boîte e-mail donne droit à un compte, et un membre peut se connecter de partout.',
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
      complain: {
        heading: 'Où te plaindre',
        body: 'Écris-nous d’abord. En Suisse, tu peux signaler une pratique commerciale déloyale au SECO (seco.admin.ch). En France, passe par SignalConso (signal.conso.gouv.fr), ou par l’Arcom (arcom.fr) s’il s’agit de notre modération.',
      },
    },
  },
  contact: {
    title: 'Contact',
    parts: {
      write: {
        heading: 'Écris-nous',
        body: 'Pour une question, une contestation, la protection des mineurs ou tes données, écris depuis l’adresse avec laquelle tu te connectes. Si tu n’y as plus accès, dis-le-nous : la modération peut changer ton adresse.',
      },
      report: {
        heading: 'À propos d’un autre membre',
        body: 'Choisis « Signaler » sur la bouteille ou dans la conversation. La modération reçoit ton signalement directement, avec ce qu’il lui faut.',
      },
    },
  },
  updated: 'Mis à jour le {{date, datetime(dateStyle: long)}}',
  operator: {
    title: 'Qui exploite Bottle',
    hosting: 'Pays où tes données sont hébergées : {{country}}',
  },
};
