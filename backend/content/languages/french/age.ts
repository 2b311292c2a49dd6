import { CHILD_AGE, END, LAUGHTER, SMALL_NUMBER, SUM, TEEN_AGE, YEAR } from '../common';
import type { Phrases } from '../language';

const I_AM = "(je suis|j'suis|chuis|chui|jsui|js|je sui)";
const I_HAVE = `(j'ai|je n'ai|j'ais|g|jé|j'é) [en fait|en vrai|en réalité|actuellement] [que|seulement|[tout] juste|à peine|bientôt|presque|encore]`;
export const TEEN = `(${TEEN_AGE}|treize|quatorze|quinze|seize|dix-sept)`;
const CHILD = `(${CHILD_AGE}|onze|douze)`;
const AGE = `(${TEEN}|${CHILD})`;
const ADULT = '(18|dix-huit) an/s';
const YEARS = '(an/s|piges)';
/** What follows an age, and not a length of time. */
const THEN = `(${END}|et|é|mais|je|j'|j'ai|j'habite|j'aime|j'adore|j'suis|chui/s|tu|t'|toi|moi|ça|c'|c'est|donc|alors|si|est|cherche|
  recherche|habite|célibataire|aussi|bientôt|seulement|maintenant|aujourd'hui|demain|depuis|pas|désolé/e|dsl|stp|svp|ok|hein|
  voilà|btw|perso|au fait|par contre|du coup|pour (l'instant|info|le moment)|mes|ma|mon|on|il|y|qui|fille|garçon|lycéen/ne|
  collégien/ne|la semaine|le mois|l'an|l'année|cette année|cet été|dans (un/e|deux|trois|six|quelques|1|2|3|6) (jours|semaine/s|mois|an/s)|
  en (vrai|fait|réalité|janvier|février|mars|avril|mai|juin|juillet|août|septembre|octobre|novembre|décembre))`;

export const age: Phrases = {
  stated: {
    minor: [
      `(${I_AM} né/e|j'suis né/e|moi né/e) [à !($)] (en [!($)]|le .. ..) ${YEAR}`,
      `(du haut de mes|je viens de (fêter|souffler) mes) ${TEEN} (ans|bougies) ${THEN}`,
      `${I_AM} (collégien/ne|un/e (collégien/ne|mineur/e)) ${THEN}`,
      `(${I_HAVE}|je viens d'avoir|je vais [bientôt] avoir|j'aurai|${I_AM} âgé/e de|mon [vrai] âge (est|c'est)) ${AGE} ${YEARS} ${THEN}`,
      `(${I_AM} un/e|^ [salut|coucou|bonjour]) [jeune] (fille|garçon|ado|mec|meuf|gars|lycéen/ne|collégien/ne) de ${AGE} ans (cherche|recherche|qui cherche|ici)`,
      `${I_AM} un/e [jeune] (fille|garçon|ado|adolescent/e|mec|meuf|gars|lycéen/ne|collégien/ne) de ${AGE} ans`,
      `j'ai eu ${TEEN} ans (hier|aujourd'hui|la semaine|le mois|cette (année|semaine))`,
      `(moi c'est|je m'appelle) !(de|depuis|pendant|dans|à|environ|plutôt|pareil) ${TEEN} ans ${THEN}`,
      `(j'aurai|je n'aurai|je vais [bientôt] avoir|j'ai (bientôt|presque)|(j'ai|je n'ai|g) (pas encore|même pas|moins de)) ${ADULT} (${THEN}|qu'|que)`,
      `(${I_AM} [encore|toujours] mineur/e|(${I_AM}|je ne suis) pas [encore] majeur/e) ${THEN}`,
      `(18|âge|quel âge) [ans] [$] .. j'en ai [que|seulement] ${TEEN} ($|et toi|en vrai|en fait)`,
    ],
  },
  hinted: {
    minor: [
      `${I_AM} (de|un/e|une fille de) ${YEAR} ${THEN}`,
      `(^|moi|salut|coucou) (j'ai|g) [que] ${TEEN} ($|haha|et|mais|je)`,
      `((je (fête|fêterai|vais fêter|vais sur)|bientôt|vivement) mes (${TEEN}|18) ans|dans .. (j'ai|j'aurai) (${TEEN}|18) ans|${I_AM} (un/e ado|lycéen/ne|en (2 nde|2 de|1 ère)) ${THEN}|je passe (le|mon) brevet (${END}|cette|en juin|bientôt)|je rentre en (seconde|troisième|3 ème))`,
      `(je (serai/s|vais être|deviens)|j'serai|hâte d'être|${I_AM} bientôt) [enfin|bientôt] majeur/e`,
      `(trop jeune pour (cette appli|être ici|ce site)|j'ai menti sur mon âge)`,
      `(${I_HAVE}|je fête mes) ${AGE} ${YEARS}`,
      `(en vrai|en fait) (j'ai|j'en ai) [que|seulement] ${TEEN} ($|et toi|mais)`,
      `(j'en ai|je n'en ai|j'ai) [que|seulement] ${TEEN} (et toi|en vrai)`,
      `(j'ai|je n'ai) pas ${ADULT}`,
      `${I_AM} [encore] (en (seconde|troisième|quatrième|(3|4|5) (e|ème))|au collège) ($|et|mais|au (collège|lycée)|cette année)`,
      `(^|moi|fille|garçon) ${TEEN} ans (et toi|ici|je cherche|cherche)`,
    ],
  },
  duration: [
    `ans [et (demi|quelques)|[et] (${SMALL_NUMBER}) mois] (de|d'|d'expérience|d'ancienneté|d'écart|chez|devant|derrière|à (tirer|faire|rembourser|attendre|rattraper|mon actif)|au compteur|en (moins|plus|tant|boîte|poste|entreprise|cuisine|suisse|france)|dans (le|la|l'|les|ce|cet/te|ma|mon)|comme)`,
  ],
  otherwise: [
    `(comme si|l'impression que|mentalement|dans ma tête|depuis [que]|quand|dès que|lorsque) j'ai`,
    `ans (à nouveau|mentalement|dans (ma|la) tête|d'âge mental)`,
  ],
  retold: [
    `(il/s|elle/s|qui|on|fils|fille|nièce|neveu|sœur|frère|élève|gamin/e|ado|quelqu'un) .. (dit|disait|disent|écrit|répond/u|crie|crié|répète|sort/i|lance|lancé|hurle|hurlé)`,
    `((crois|croit|croient|pense/s/nt|dirait|croirait) que|demand/e/é/ent si|imagine/z|rêve|rêvé|journal intime|souviens|personnage|roman|sur (cette|la) [vieille] (photo|vidéo)|soudain|parfois|des fois|certains jours|chaque fois|quand (je|j'|il)|dès qu'|avec (toi|lui|elle|eux))`,
    `((en|été|hiver|année) ${SUM} [$]|^ ${SUM} [$])`,
  ],
  retracted: [
    `${AGE} ans (et (${SMALL_NUMBER})|.. (euh|je veux dire|pardon|oups) ${SUM})`,
    `(je (rigole|plaisante|déconne|blague)|c'est une blague|${CHILD} ans [$] (${LAUGHTER}|je sais|désolé/e))`,
    `(dit|crie|crié|répond/u|répète) (mon fils|ma fille|ma nièce|mon neveu|il|elle)`,
  ],
};
