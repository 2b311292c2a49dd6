import { CURRENCY, GREETING, SUM } from './common';
import { age } from './french/age';
import { harm, NUDES } from './french/harm';
import { insults } from './french/insults';
import { money } from './french/money';
import { threats } from './french/threats';
import {
  GROUP,
  I_AM,
  I_WILL,
  I_YOU,
  NASTY,
  RUDE,
  SLUR,
  SUCH_A,
  VERY,
  VILE,
  YOU,
  YOUR,
} from './french/words';
import type { Language, Phrases } from './language';

const GENITALS = '(bite|queue|teub|chatte|seins|nichons|cul|couilles|boobs|fesses|tétons)';

const others: Phrases = {
  reject: {
    sexual: [
      `(suce|lèche|avale|bouffe|prends) [moi] (ma|la|mes|les) [grosse] (bite|queue|teub|couilles|chatte)`,
      `(suce-moi|(viens|tu vas) me sucer|écarte (les|tes) cuisses)`,
      `(montre|envoie|envoi|fais voir) [moi] [une photo de] ${YOUR} [gros/se|petit/e] ${GENITALS}`,
      `${I_WILL} ${YOU} (enculer|sodomiser|(baiser|prendre) (de force|comme une)|(défoncer|démonter|éclater|bouffer) (le cul|la chatte))`,
      `(éjaculer|jouir|gicler) (sur|dans) ${YOUR}`,
    ],
    paid_sex: [
      `${I_YOU} (paie|paye|donne|offre|propose|file) .. (pour|contre|si tu) [un/e|du|des|me] (sexe|pipe|fellation|coucher|couches|baiser|nudes|suce/s/r|plan cul)`,
      `(combien [tu (prends|veux|demandes)]|${SUM} [${CURRENCY}]) (pour|la) [un/e|me|te] (pipe|fellation|passe|baiser|coucher|sucer|sodomie)`,
    ],
  },
  flag: {
    sexual: [
      `(envoie|envoi|montre|envoies|balance) [moi] [des|un/e|tes] ${NUDES}`,
      `(${I_WILL} te|${I_YOU}|on|tu veux|envie de) (baise/r|sucer|niquer) !(la|le|les)`,
      `(ma [grosse] (bite|teub)|tu suces|tu avales|me (sucer|pomper|branler)|écarter les (jambes|cuisses)|bonne (qu'à|à) (baiser|sucer|niquer)|je bande|je me branle|(mets|fous)-toi (à poil|toute nue|à quatre pattes)|déshabille-toi|tes (nichons|gros seins))`,
    ],
    paid_sex: [
      `${SUM} [${CURRENCY}] si tu & (hôtel|couches|la nuit|déshabilles|nue)`,
      `(tarifé/e/s/es|escorte/s girl|${I_AM} escort/e|massage .. finition|je vends [mes|des] (nudes|photos|culottes)|contre rémunération|moyennant finance/s)`,
      `(combien|mes tarifs|je prends|${CURRENCY}|${I_YOU} (paie|paye)) & ((une|la) nuit avec (toi|moi)|sexe|couche/r/s avec|passes la nuit)`,
      `(mes tarifs|je reçois|je me déplace) & ${SUM} & (l'heure|la nuit)`,
    ],
  },
  doubtful: [
    `((m'a|m'ont|me) (dit|disait|disent|écrit|crié|lancé|répondu|traité/e|traitait|traite|traitent|appelé/e)|traiter|traité/e|insulté/e|m'appeler|m'appelle/s|tu dira/s) [,] [de|d'|que]`,
  ],
  denied: ['(jamais|(je|ne) (dis|pense|crois) pas que|ne)'],
  personal: [
    `(j'aime|j'adore|je (préfère|cherche|travaille avec)|converti/e à) (les|des|l') (${GROUP})`,
    `((fils|fille|enfant|petit-fils|petite-fille|issu/e|famille) (de|d')|d'origine) .. (${GROUP})`,
    `^ [petit/e|jeune] (homo|lesbienne|musulman/e|juif|juive|noir/e|arabe|handicapé/e|sourd/e|autiste|femme (trans|noire|voilée)) !(de|sont|${VILE})`,
    `(mes|mon|ma) (parents|famille|amis|mère|père|grands-parents|grand-père|grand-mère) .. (${GROUP})`,
    `(${I_AM}|en tant que|en tant qu'|étant|nous sommes|nous les|on est|fier/e d'être|je me définis) .. (${GROUP}|${SLUR})`,
    `(j'ai été|je me suis fait) .. (violé/e|violer|agressé/e|agresser|harcelé/e|harceler|insulté/e|insulter|traité/e|traiter|battu/e)`,
    `(${GROUP}|${SLUR}) (et (fier/e|heureux|heureuse)|assumé/e)`,
    `((m'a|m'ont) traité/e|me (traite/nt|traitait)|ma (foi|religion|transition)|mon (handicap|fauteuil|voile|coming out))`,
    `(${I_AM} ${SUCH_A}|quel/le) [${VERY}] (${RUDE}|${NASTY})`,
    `(mon|ma) (chef/fe|boss|patron/ne|ex|proprio|voisin/e|collègue|coloc|chat/te|chien/ne|voiture|frère|sœur) .. .. (${VILE}|${RUDE}|${NASTY})`,
    `(mon|ma|ce|cette) (${VILE}|${RUDE}) (de|d')`,
  ],
  collective: [
    "l'islam",
    `(les|des|ces|aux|tous|chaque) [autres|personnes|sales] (${GROUP}|${SLUR})`,
  ],
};

export const french: Language = {
  everyday: `${GREETING}|le|la|les|l|un|une|des|du|de|d|au|aux|et|ou|mais|donc|que|qu|qui|quoi|quand|comme|
    comment|pourquoi|si|ne|pas|plus|non|oui|ouais|je|j|moi|me|mon|ma|mes|il|elle|on|nous|ils|elles|lui|
    se|son|sa|ses|ce|c|ça|cette|ces|y|en|à|dans|sur|pour|par|avec|sans|chez|est|es|suis|sont|était|être|
    ai|as|avait|avoir|fait|faire|fais|va|vais|vas|peux|veux|sais|dit|bien|bon|bonne|très|trop|tout|tous|
    aussi|alors|après|encore|déjà|même|rien|peu|là|voilà|enfin|merci|désolé/e|salut|coucou|bonjour|soir|
    demain|jour|euh|ben|bah|genre|slt|cc|cv|bjr|stp|dsl|tkt|jsp|pk|pcq|bcp|mtn|ajd|tjr/s|pr|ds|tt|koi|ki|
    jai|cest|oklm|wsh|râpé/s|râpe|retard/s|pack|pédale|coin|chat|sale|pain|verme|grasse|brute|cesse|
    déchet/s|thon|porc|boudin|raté|inutile|noir/e|queue|femme|filles`,
  spelling: /eau|oi|ou[rsv]|que|(?:eux|ai[st]?|ez|eur|ent|tte)$/,
  topics: {
    you: 'tu|t|te|toi|ton|ta|tes|vous|votre|jte',
    swearing: 'putain|ptn|merde|bordel|chier|chiant|foutu|foutre',
    group: GROUP,
    slur: SLUR,
    insult: `${VILE}|${RUDE}|${NASTY}`,
    sex: 'sexe|baise/r|suce/r|teub|chatte|seins|nichons|cul|nue|sodomie|sodomiser|branle/r|fellation|culotte|bander|éjaculer',
    violence:
      'tuer|tué/e/s/es|buter|crever|crève|égorger|violer|étrangler|tabasser|exterminer/és|pendre|abattre|souffrir|frapper|massacrer',
    contempt: `hais|haine|déteste|méprise|mépris|dégoût/e/ent|dégueu|vomir|gerber|inférieur/e/s/es|fléau|cafards|rats|sauvages|racaille/s|terroriste/s|expulser|dégager|invasion|envahissent|violeurs|pervers|dégénéré/e/s|traître/s|gauchiste/s|gauchiasse|facho/s|collabo/s|islamiste/s`,
    money:
      'argent|fric|payer|euros|virement|investir|investissement|frais|rendement/s|banque|bancaire|prêter|coupon/s|héritage',
  },
  phrases: [age, insults, threats, harm, money, others],
  flagFrom: { harsh: 0.14, mild: 0.7 },
};
