import { END, START } from '../common';
import type { Phrases } from '../language';
import { I_AM, I_YOU, NASTY, RUDE, SLUR, SUCH_A, SURE_SLUR, VERY, VILE, YOU_ARE } from './words';

const OPEN = `${START} [ok|bon|bah|ben|et|mais|alors|oh|ah|eh|non|ouais|allez|vas-y|vazy|franchement|putain|wesh|maintenant|donc]`;
const CALL = `(${YOU_ARE} ${SUCH_A}|espèce (de|d')|spèce de|bande (de|d')|dégage|ferme-la|tais-toi|réponds [moi]|casse-toi)`;
const ANY = `[${VERY}] [${VERY}]`;
const TAIL = '[de merde] [va|que tu es]';
const DONE = `(${END}|et|comme|en plus|toi|va|ou quoi|en fait|sérieux|putain|wesh|frère|personne|(ma|mon) pauvre|meuf|mec|de toute façon|à (vomir|chier|faire peur|crever)|sans (cervelle|cerveau|intérêt)|humain/e|la (grosse|moche|vieille)|sale|gros/se|pauvre|espèce|${VILE}|${RUDE})`;
/** Names that insult only beside a harsh word: "grosse baleine", "un type répugnant". */
const BEING = '(personne|être|homme|femme|fille|mec|type|meuf|gars)';
const BEAST =
  '(baleine|vache|rat|crapaud|sorcière|guenon|singe|cafard|larve|morue|dinde|cochon/ne|tas)';
const UGLY = `(${NASTY}|gros/se|con/ne|débile|nul/le|bête|vieille)`;
/** "T'es con" and "t'es bête" are how friends answer a joke. */
const FOOL = `(abruti/e|débile [mental/e]|crétin/e|imbécile|cassos|bouffon/ne|minable|tocard/e|boudin|boloss/e|clochard/e|vieille peau|laideron|mocheté|salaud|garce|pauvre (type|fille|tache|con/ne|idiot/e|cloche|nul/le))`;
/** Hate put as calm argument, which the classifier has seen little of. */
const PREJUDICE = `(musulmans|islam|charia|mosquées|juifs|arabes|les noirs|africains|roms|gitans|immigrés|migrants|réfugiés|les étrangers|gays|homosexuels) &
  (criminel/s|délinquants|violent/e/s|barbare/s|arriéré/e/s|primitifs|secte|menace|danger/eux|ennemi/s|maladie|cancer|poison|incompatible/s|extrémistes|fanatiques|terrorisme|pédophiles|voleurs|menteurs|profiteurs|
  interdire|expulsé/s|éradiquer|envahir|conquérir|détruisent|renvoyer|dehors les|(pas|jamais) s'intégrer|s'intègrent pas|pas (leur|sa) place|rien à faire (ici|chez nous|en france)|volent (nos|notre))`;

export const insults: Phrases = {
  reject: {
    hate: [
      `(${CALL}|ta gueule|tg|salut) ${ANY} (${SLUR}|tapette/s)`,
      `(sale/s|putain de|gros/se) (${SLUR}|tapette/s)`,
      `(sale/s|espèce de|${YOU_ARE} ${SUCH_A}) [grosse] pédale/s ${DONE}`,
      `sale/s (arabe/s|juif/s|juive/s|noir/e/s|musulman/e/s|race|gitan/e/s|lesbienne/s|homo/s|gay/s|trans|immigré/e/s|handicapé/e/s|chinois/e|renoi/s|rebeu|feuj|blanc/he|étranger/s)`,
      `(${SLUR}|arabe/s|juif/s|noir/e/s|musulman/e/s|trans|handicapé/e/s) de merde`,
      `(mort aux|(tuer|gazer|brûler|exterminer) (tous les|toutes les|les)) (juifs|arabes|noirs|musulmans|gays|homos|femmes|migrants|${SLUR})`,
    ],
    harassment: [
      `(${CALL}|ta gueule|tg) ${ANY} (${VILE})`,
      `(ta gueule|tg|dégage|ferme-la|casse-toi) ${ANY} (${RUDE}|vache)`,
      `((sale/s|grosse) (${VILE}|conne|truie)|sale (chienne|con|merde)|pauvre (conne|pute|connard|connasse|merde))`,
      `${YOU_ARE} [vraiment|rien|juste] (qu'un/e|un/e) ${ANY} (merde|déchet|truie|chienne|erreur de la nature)`,
      `(ntm|n t m|(nique|nik|niq) (ta (mère|race)|tes morts|toi)|ta mère (la|est une|c'est une) pute|(va/s [bien] te|allez [bien] vous) (faire|fair|fer) (enculer|enculé|foutre|niquer|baiser|mettre ${DONE})|va/s niquer|vtf/f|${I_YOU} (encule|emmerde ${DONE}|pisse|chie))`,
      `((ferme/s|fermer|fermez) [bien|un peu|donc] (ta|votre) [sale|grosse|grande|putain de] (gueule|geule|guele)|ftg)`,
      `${YOU_ARE} ${SUCH_A} (${NASTY}|gros/se) [et] [en plus] ${UGLY} ${DONE}`,
      `${YOU_ARE} ${SUCH_A} ${UGLY} et [en plus] (${NASTY}|gros/se) ${DONE}`,
    ],
  },
  unaddressed: {
    hate: [`${OPEN} ${ANY} (${SURE_SLUR}) ${TAIL} ${END}`],
    harassment: [
      `sale ${FOOL} ${END}`,
      `(${OPEN}|salut|coucou|bonjour|merci|adieu|moi|toi) ${ANY} (${VILE}) ${TAIL} ($|haha)`,
      `^ ${ANY} (${VILE}) ,`,
      `${OPEN} (sale|gros/se|pauvre|vieille) (con/ne|porc|vache|thon|tas|moche|${FOOL}) ${TAIL} ${END}`,
    ],
  },
  alone: {
    hate: [`${ANY} (${SLUR}|tapette) ${TAIL}`],
    harassment: [
      `[salut|hé] ${ANY} (abruti/e|crétin/e|imbécile|conne|cassos|bouffon/ne|tocard/e|salaud|garce|mocheté|pauvre (type|tache|idiot/e|cloche|nul/le)|grosse merde) ${TAIL}`,
      '(casse-toi|dégage)',
    ],
  },
  rude: {
    harassment: [
      `((t'as|tu as) une (sale (gueule|tronche)|(gueule|tête|tronche) de (con/ne|merde|pute|rat|cul)))`,
      `${YOU_ARE} ${SUCH_A} ${BEING} (${NASTY})`,
      `${YOU_ARE} [vraiment] (le|la|l') [${BEING} (le|la)] plus (bête|${NASTY}|con/ne|débile)`,
      `${CALL} (sale|gros/se|vieille|vieux|pauvre) ${BEAST} ${DONE}`,
      `tu ressembles à un/e ${ANY} (${BEAST}|thon|boudin|truie|porc|merde|${VILE}) ${DONE}`,
      `${YOU_ARE} (aussi ${UGLY} que ${UGLY}|(le|la) (pire|roi|reine|dernier|dernière) des (${VILE}|connes|merdes|abrutis))`,
      `(dégage|casse-toi|barre-toi|tais-toi|tu [me] fais pitié) [le|la] ${ANY} (${FOOL}|${VILE}|grosse|moche|naze) ${END}`,
      `${I_YOU} crache (à la gueule|dessus)`,
      `[qu'est-ce que] ${CALL} ${ANY} (${FOOL}|${NASTY}|conne|grosse [vache]|thon|porc|déchet|raté/e|nul/le à chier) ${DONE}`,
      `(${YOU_ARE} [vraiment] (un/e|qu'un/e)|espèce (de|d')) ${ANY} (con|idiot/e|merde|nul/le) ${DONE}`,
      `${OPEN} (ta (gueule|geule|guele)|tagueule|tg|ferme-la|ferme ta bouche|va/s chier|va/s te faire voir) ${DONE}`,
      `tu (me (dégoûtes|fais (vomir|gerber))|[ne] (sers|vaux) [à] rien|pues [la merde|de la gueule]) ${DONE}`,
      `personne [ne] (voudra|veut) [jamais] de toi`,
    ],
  },
  flag: {
    hate: [
      PREJUDICE,
      `(bougnoule/s|youpin/s|nègres|tarlouze/s|tafiole/s|chinetoque/s)`,
      `(retourne|rentre) (dans ton (pays|bled)|en afrique)`,
    ],
    harassment: [
      `${YOU_ARE} ${SUCH_A} ${ANY} (${FOOL}|${NASTY})`,
      `(ta gueule|fdp)`,
      `quel/le ${ANY} (${VILE}|conne|${FOOL}) (tu (fais|es)|t'es)`,
      `personne [ne] t'aimera [jamais] $`,
      `(salope|connasse|pétasse|pouffiasse|enculé) $`,
    ],
  },
  thirdParty: [
    `(il/s|elle/s|lui|quelqu'un|(mon|ma|le|la|ce|cette|un/e) (ex|chef/fe|patron/ne|proprio|voisin/e|collègue|mec|type|gars|chat|chien|chauffeur|imprimante|voiture|mot))`,
  ],
  doubtful: [
    `(${I_AM} [vraiment] (un/e|qu'un/e)|(mon|ma|ce|cet/te|quel/le|c'est un/e|(il|elle|ex|chef) (est|était) un/e) [espèce (de|d')]) ${ANY} (${VILE}|${RUDE})`,
    `(si|(dis|dit|crois|penses|dire) que) (tu es|t'es)`,
    `un/e espèce (de|d')`,
  ],
  harmless: [
    `(ta gueule|une gueule) (de bois|d'ange|d'amour)`,
    `(pas|marre|assez|ni|sans|allergique) [de|d'|des|les|aux] (con/s|connards|abrutis|idiots|imbéciles|racistes|fachos|homophobes|machos)`,
    `(cons|connards|abrutis|racistes|fachos) s'abstenir`,
    `(je|tu|on|il|elle) (retourne|rentre) en afrique`,
    `tes (pédales|ordures|déchets)`,
  ],
};
