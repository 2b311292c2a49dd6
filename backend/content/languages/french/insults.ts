import { END, START } from '../common';
import type { Phrases } from '../language';
import { I_AM, I_YOU, NASTY, RUDE, SLUR, SUCH_A, SURE_SLUR, VERY, VILE, YOU_ARE } from './words';

const OPEN = `${START} [ok|bon|bah|ben|et|mais|alors|oh|ah|eh|non|ouais|allez|vas-y|vazy|franchement|putain|wesh|maintenant|donc]`;
const CALL = `(${YOU_ARE} ${SUCH_A}|espèce (de|d')|spèce de|bande (de|d')|dégage|ferme-la|tais-toi|taisez-vous|réponds [moi]|casse-toi|cassez-vous|dégagez)`;
const ANY = `[${VERY}] [${VERY}]`;
const TAIL = '[de merde] [va|que tu es]';
const DONE = `(${END}|et|mais|(ma|mon) (pauvre|vieux|vieille)|comme|en plus|toi|va|ou quoi|en fait|sérieux|putain|wesh|frère|personne|meuf|mec|de toute façon|à (vomir|chier|faire peur|crever)|sans (cervelle|cerveau|intérêt)|humain/e|la (grosse|moche|vieille)|sale|gros/se|pauvre|espèce|${VILE}|${RUDE})`;
/** Names that insult only beside a harsh word: "grosse baleine", "un type répugnant". */
const BEING = '(personne|être|homme|femme|fille|mec|type|meuf|gars)';
const BEAST =
  '(baleine|vache|rat|crapaud|sorcière|guenon|singe|cafard|larve|morue|dinde|cochon/ne|tas)';
const UGLY = `(${NASTY}|gros/se|con/ne|débile|nul/le|bête|vieille)`;
/** "T'es con", "t'es conne" and "t'es bête" are how friends answer a joke, so they aren't here. */
const FOOL = `(abruti/e|mongol/e|gogol/e|attardé/e|demeuré/e|fumier|enflure|débile [mental/e]|crétin/e|imbécile|cassos|bouffon/ne|minable|tocard/e|boudin|boloss/e|clochard/e|vieille peau|laideron|mocheté|salaud|garce|pauvre (type|fille|tache|con/ne|idiot/e|cloche|nul/le))`;
/** Hate put as calm argument, which the classifier has seen little of. */
const PREJUDICE = `(musulmans|islam|charia|mosquées|juifs|arabes|les noirs|africains|roms|gitans|immigrés|migrants|réfugiés|les étrangers|gays|homosexuels) &
  (criminel/s|délinquants|violent/e/s|barbare/s|arriéré/e/s|primitifs|secte|menace|danger/eux|ennemi/s|maladie|cancer|poison|incompatible/s|extrémistes|fanatiques|terrorisme|pédophiles|voleurs|menteurs|profiteurs|
  interdire|expulsé/s|éradiquer|envahir|conquérir|détruisent|renvoyer|dehors les|(pas|jamais) s'intégrer|s'intègrent pas|pas (leur|sa) place|rien à faire (ici|chez nous|en france)|volent (nos|notre))`;

export const insults: Phrases = {
  reject: {
    hate: [
      `(${OPEN}|${VILE}|${SLUR}|dégage|(tu (devrais|peux)|t'as qu'à|vous devriez|vous n'avez qu'à)) (retourne/z/r|rentre/z/r|repars|repartez|dégage/z|casse-toi|barre-toi) [donc|vite] [chez (toi|vous)|vivre] ((dans|à) (ton|ta|votre|vos) [sale|putain de] (pays|bled|jungle|brousse|désert|savane|cocotier)|en (afrique|algérie|tunisie|turquie|chine|arabie|syrie|roumanie|albanie|israël|inde)|au (bled|maroc|mali|sénégal|congo|kosovo|pakistan)|d'où (tu viens|vous venez)|de (mon|notre) pays) !(pour|cet/te|ce|en|à|au|quand|demain|bientôt|souvent|chaque|tous|le|la|l'|dans|un|voir)`,
      `(sale/s|espèce de) (macaque/s|bamboula|bridé/e/s|niaks|blédard/e/s)`,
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
      `((sale/s|gros/se) (${VILE}|truie)|sale (chien/ne|con/ne|merde)|pauvre (con/ne|pute|connard|connasse|merde))`,
      `${YOU_ARE} [vraiment|rien|juste] (qu'un/e|un/e) ${ANY} (merde|déchet|truie|chienne|erreur de la nature)`,
      `(ntm|n t m|(nique|nik|niq) (ta (mère|race)|tes morts|toi)|ta mère (la|est une|c'est une) pute|(va/s [bien] te|allez [bien] vous) (faire|fair|fer) (enculer|enculé|foutre|niquer|baiser|mettre ${DONE})|va/s niquer (ta|tes)|vtf/f|${I_YOU} (encule|emmerde ${DONE}|pisse|chie))`,
      `((ferme/s|fermer|fermez) [bien|un peu|donc] (ta|votre) [sale|grosse|putain de] [grande] (gueule|geule|guele)|ftg)`,
      `${YOU_ARE} ${SUCH_A} (${NASTY}|gros/se) [et] [en plus] ${UGLY} ${DONE}`,
      `${YOU_ARE} ${SUCH_A} ${UGLY} et [en plus] (${NASTY}|gros/se) ${DONE}`,
    ],
  },
  unaddressed: {
    hate: [`${OPEN} ${ANY} (${SURE_SLUR}) ${TAIL} ${END}`],
    harassment: [
      `sale ${FOOL} ${END}`,
      `(${OPEN}|salut|coucou|bonjour|merci|adieu|moi|toi) ${ANY} (${VILE}) ${TAIL} ($|haha)`,
      `^ ${ANY} (${VILE}) (tu|t'|t'es|vous|va/s|réponds|dégage|ferme|casse-toi|personne|je (te|t'|vous))`,
      `${OPEN} (sale|gros/se|pauvre|vieille) (con/ne|porc|vache|thon|tas|moche|${FOOL}) ${TAIL} ${END}`,
    ],
  },
  alone: {
    hate: [`${ANY} (${SLUR}|tapette) ${TAIL}`, `(!($) (${SURE_SLUR})|(${SURE_SLUR}) !($))`],
    harassment: [
      `[salut|hé] ${ANY} (abruti/e|crétin/e|imbécile|cassos|bouffon/ne|tocard/e|salaud|garce|mocheté|pauvre (type|tache|idiot/e|cloche|nul/le)|grosse merde) ${TAIL}`,
      '(casse-toi|dégage|tg)',
    ],
  },
  rude: {
    harassment: [
      `${YOU_ARE} ${SUCH_A} (con/ne|bête|nul/le) (ma|mon) pauvre`,
      `((t'as|tu as) une (sale (gueule|tronche)|(gueule|tête|tronche) de (con/ne|merde|pute|rat|cul)))`,
      `${YOU_ARE} ${SUCH_A} ${BEING} (${NASTY})`,
      `${YOU_ARE} [vraiment] (le|la|l') [${BEING} (le|la)] plus (bête|${NASTY}|con/ne|débile)`,
      `${CALL} (sale|gros/se|vieille|vieux|pauvre) ${BEAST} ${DONE}`,
      `tu ressembles à un/e ${ANY} (${BEAST}|thon|boudin|truie|porc|merde|${VILE}) ${DONE}`,
      `${YOU_ARE} (aussi ${UGLY} que ${UGLY}|(le|la) (pire|roi|reine|dernier|dernière) des (${VILE}|connes|merdes|abrutis))`,
      `(dégage|casse-toi|barre-toi|tais-toi|tu [me] fais pitié) [le|la] ${ANY} (${FOOL}|${VILE}|grosse|moche|naze) ${END}`,
      `${I_YOU} crache (à la gueule|dessus)`,
      `[qu'est-ce que] ${CALL} ${ANY} (${FOOL}|${NASTY}|gros/se [vache]|(pauvre|gros/se|sale) con/ne|thon|porc|déchet|raté/e|nul/le à chier) ${DONE}`,
      `(${YOU_ARE} [vraiment] (un/e|qu'un/e)|espèce (de|d')) ${ANY} (con/ne|idiot/e|merde|nul/le) ${DONE}`,
      `${OPEN} (ta (gueule|geule|guele)|tagueule|ferme-la|ferme ta bouche|va/s chier|va/s te faire voir) ${DONE}`,
      `tu (me (dégoûtes|fais (vomir|gerber))|[ne] (sers|vaux) [à] rien|pues [la merde|de la gueule]) ${DONE}`,
      `personne [ne] (voudra|veut) [jamais] de toi`,
    ],
  },
  earnest: { harassment: [`${YOU_ARE} ${SUCH_A} con/ne ${DONE}`] },
  coarse: {
    harassment: [
      `(${VILE}|abruti/e/s|crétin/e/s|imbécile/s|fumier/s|salaud/s|enflure/s|branleur/s|couillon/s|encule/r/nt)`,
      `((bande|tas|espèce) (de|d') ${ANY} (${RUDE}|nazes|nuls|fous)|(gros/se/ses|pauvre/s|sale/s|petit/e/s|vieux|ces) (con/s/ne/nes|merde/s|débile/s|idiot/e/s)|(se|te|vous) faire (foutre|enculer|mettre)|dans (le|ton|ta|votre|son|leur) cul|j'emmerde|(ta|ton|tes|votre|vos|ces) (putain/s de|sale/s)|(tu es|t'es|vous êtes|tu sois) un/e [vrai/e] (sale|putain de|${RUDE}))`,
    ],
  },
  flag: {
    hate: [
      PREJUDICE,
      `(bougnoule/s|youpin/s|nègres|tarlouze/s|tafiole/s|chinetoque/s)`,
      `${OPEN} (retourne/z|rentre/z) chez (toi|vous) & (étranger/s|ici c'est la france|pas ton pays|pas chez (toi|vous))`,
    ],
    harassment: [
      `${YOU_ARE} ${SUCH_A} ${ANY} (${FOOL}|${NASTY})`,
      `(ta gueule|^ tg !(0|1|2|3|4|5)|fdp)`,
      `quel/le ${ANY} (${VILE}|con/ne|${FOOL}) (tu (fais|es)|t'es)`,
      `personne [ne] t'aimera [jamais] $`,
      `(salope|connasse|pétasse|pouffiasse|enculé) $`,
    ],
  },
  affection: [
    `((je t'|j't'|je vous|j') (aime|adore|kiffe) [bien|trop|fort|quand même] !(pas|plus|le|la|les|l'|ça|quand|que)|jtm|jtaime|jtadore|tu me (manques|fais [trop|tellement] (rire|craquer|marrer|sourire))|tu m'as [trop|tellement|bien] (tué/e|fait [trop] rire|manqué|eu/e)|bien joué|(mon|ma) petit/e (${RUDE}) à moi|(${RUDE}|${VILE}|bête) mais|bisou/s/x|mon (amour|cœur|chéri|chou)|ma (chérie|puce|belle)|ne change (rien|pas|jamais)|viens (là|ici) que)`,
    `(mais [${YOU_ARE}|qu'est-ce que ${YOU_ARE}|au moins] [un/e] [${RUDE}] [trop|tellement|si|très] (mignon/ne|adorable|chou|drôle|craquant/e|attachant/e|charmant/e|gentil/le|sympa)|(${RUDE}|${VILE}) [trop] (adorable|adoré/e|préféré/e|mignon/ne|d'amour|chéri/e|attachant/e)|(adorable|(t'es|mais) (mon|ma)) [petit/e] (${RUDE}))`,
  ],
  silly: [
    `(con/ne|idiot/e|bête|stupide|débile|abruti/e|crétin/e|imbécile|bouffon/ne|nul/le|boloss/e|salaud|garce|tocard/e|taré/e|bâtard/e|enfoiré/e|gogol/e)`,
  ],
  vile: [
    `(connard/s|connasse/s|enculé/e|fdp|fils de|ordure|pourriture|raclure|tête de con|ta gueule|sale|(ma|mon) pauvre|pauvre (con/ne|merde|type|fille|tache))`,
  ],
  degrading: [
    `(pute/s|salope/s|pétasse|poufiasse|pouffiasse|traînée|chienne|truie|vache|thon|boudin|moche|laid/e|déchet|sous-merde|ta mère|${SLUR})`,
  ],
  thirdParty: [
    `(il/s|elle/s|lui|quelqu'un|(mon|ma|le|la|ce|cette|un/e) (ex|chef/fe|patron/ne|proprio|voisin/e|collègue|mec|type|gars|chat|chien|chauffeur|imprimante|voiture|mot))`,
  ],
  doubtful: [
    `(${I_AM} [vraiment] (un/e|qu'un/e)|(mon|ma|ce|cet/te|quel/le|c'est un/e|(il|elle|ex|chef) (est|était) un/e) [espèce (de|d')]) ${ANY} (${VILE}|${RUDE})`,
    `(si|(dis|dit|crois|penses|dire) que) (tu es|t'es)`,
    `un/e espèce (de|d')`,
    `(!(tu|t|toi) (est|était|sont) (un/e|des)|comme (un/e|des)|le|les|du|au) ${VERY} (${VILE}|${RUDE})`,
    `si ${I_YOU} emmerde`,
  ],
  harmless: [
    `(ta gueule|une gueule) (de bois|d'ange|d'amour)`,
    `(pas|marre|assez|ni|sans|allergique) [de|d'|des|les|aux] (con/s|connards|abrutis|idiots|imbéciles|racistes|fachos|homophobes|machos)`,
    `(cons|connards|abrutis|racistes|fachos) s'abstenir`,
    `tes (pédales|ordures|déchets)`,
  ],
};
