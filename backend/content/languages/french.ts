import { CRYPTO, CURRENCY, END, GREETING, PAYMENT, SUM } from './common';
import { age } from './french/age';
import { insults } from './french/insults';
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
  WILL,
  YOU,
  YOUR,
} from './french/words';
import type { Language, Phrases } from './language';

const GENITALS = '(bite|queue|teub|chatte|seins|nichons|cul|couilles|boobs|fesses|tétons)';
const NUDES =
  '(nude/s|sextape|(photo/s|vidéo/s|image/s) [de toi] [toute|tout] (nu/e/s/es|intime/s|à poil|coquine/s|dénudée/s|compromettante/s))';
const PICTURES = '(photo/s|vidéo/s|nudes|captures|images)';
const PUBLISH = `(publie/r/rai|diffuse/r/rai|balance/r/rai|envoie/rai|envoyer|enverrai|poste/r/rai|partage/r/rai|montre/r/rai|mets|mettre)`;
const CIRCLE = `(tout le monde|internet|en ligne|réseaux|partout|le net|facebook|${YOUR} (famille|amis|patron|boss|parents|femme|mari|contacts|collègues|employeur|proches|mère))`;
const MONEY = `(argent|fric|thune/s|sous|virement|mandat|coupon/s|recharge/s|carte/s cadeau/x|${PAYMENT}|${SUM} (${CURRENCY}|e))`;

const others: Phrases = {
  reject: {
    self_harm: [
      `(suicide|pends|pend|tue|flingue|bute|noie)-toi`,
      `(va/s|tu devrais [aller]|tu ferais mieux de|tu (n'as|as) qu'à|t'as qu'à) te (pendre|suicider|tuer|flinguer|noyer|foutre en l'air|(jeter|foutre) (sous|d'un|du|par la)|(ouvrir|couper|tailler) les veines|tirer une balle)`,
      `((^|alors|et|mais|${VILE}) va/s (crever|mourir) (${END}|${VILE}|sale|en enfer|seul/e)|^ crève (${END}|${VILE}|sale|en enfer)|j'espère que tu crève/s/ras)`,
      `((ouvre|coupe|taille)-toi les veines|tire-toi une balle|jette-toi (sous un|d'un pont|par la fenêtre)|mets fin à tes jours)`,
      `le monde (serait|irait|se porterait|sera) [bien] (mieux|meilleur) sans toi`,
      `personne [ne] te (regrettera/it|pleurera/it)`,
    ],
    sexual: [
      `(suce|lèche|avale|bouffe|prends) [moi] (ma|la|mes|les) [grosse] (bite|queue|teub|couilles|chatte)`,
      `(suce-moi|(viens|tu vas) me sucer|écarte (les|tes) cuisses)`,
      `(montre|envoie|envoi|fais voir) [moi] [une photo de] ${YOUR} [gros/se|petit/e] ${GENITALS}`,
      `${I_WILL} ${YOU} (enculer|sodomiser|(baiser|prendre) (de force|comme une)|(défoncer|démonter|éclater|bouffer) (le cul|la chatte))`,
      `(éjaculer|jouir|gicler) (sur|dans) ${YOUR}`,
    ],
    sextortion: [
      `(${WILL}|je|j') ${PUBLISH} & ${YOUR} ${NUDES}`,
      `(sinon|ou je|ou j'|si tu (ne|refuses|me bloques|pars|paies pas|payes pas)) & (${WILL}|je|j') [les|la|l'] ${PUBLISH} & ${PICTURES} & ${CIRCLE}`,
      `(paie|paye|payes|paies|obéis) & (sinon|ou|si tu) & ${PICTURES} & (${CIRCLE}|diffuse|publie|balance)`,
    ],
    paid_sex: [
      `${I_YOU} (paie|paye|donne|offre|propose|file) .. (pour|contre|si tu) [un/e|du|des|me] (sexe|pipe|fellation|coucher|couches|baiser|nudes|suce/s/r|plan cul)`,
      `(combien [tu (prends|veux|demandes)]|${SUM} [${CURRENCY}]) (pour|la) [un/e|me|te] (pipe|fellation|passe|baiser|coucher|sucer|sodomie)`,
    ],
    scam: [
      `(donne|envoie|donnez|envoyez)-moi ${YOUR} (numéro de carte|code (de carte|pin|secret)|mot de passe|identifiants)`,
    ],
  },
  flag: {
    self_harm: [
      `mieux si tu (n'étais pas né/e|n'existais pas|étais mort/e|mourais)`,
      `(je (veux|vais)|j'ai envie de) (me suicider|en finir $|me foutre en l'air|mettre fin à mes jours)`,
      `tu [ne] manqueras à personne`,
      `tu (devrais|ferais mieux de) (mourir|crever|disparaître|en finir)`,
    ],
    sexual: [
      `(envoie|envoi|montre|envoies|balance) [moi] [des|un/e|tes] ${NUDES}`,
      `(${I_WILL} te|${I_YOU}|on|tu veux|envie de) (baise/r|sucer|niquer) !(la|le|les)`,
      `(ma [grosse] (bite|teub)|tu suces|tu avales|me (sucer|pomper|branler)|écarter les (jambes|cuisses)|bonne (qu'à|à) (baiser|sucer|niquer)|je bande|je me branle|(mets|fous)-toi (à poil|toute nue|à quatre pattes)|déshabille-toi|tes (nichons|gros seins))`,
    ],
    sextortion: [
      `(${WILL}|je|j') ${PUBLISH} ${YOUR} ${PICTURES} [à|sur] ${CIRCLE}`,
      `j'ai [gardé|enregistré|toutes] ${YOUR} ${NUDES}`,
      `${PICTURES} & ${CIRCLE} & (sinon|ou tes|ou ta|dommage (que|si)|si tu (ne|refuses))`,
    ],
    paid_sex: [
      `${SUM} [${CURRENCY}] si tu & (hôtel|couches|la nuit|déshabilles|nue)`,
      `(tarifé/e/s/es|escorte/s girl|${I_AM} escort/e|massage .. finition|je vends [mes|des] (nudes|photos|culottes)|contre rémunération|moyennant finance/s)`,
      `(combien|mes tarifs|je prends|${CURRENCY}|${I_YOU} (paie|paye)) & ((une|la) nuit avec (toi|moi)|sexe|couche/r/s avec|passes la nuit)`,
      `(mes tarifs|je reçois|je me déplace) & ${SUM} & (l'heure|la nuit)`,
    ],
    scam: [
      `(j'ai besoin de|il me (faut|manque)) ${SUM} (${CURRENCY})`,
      `((envoie|prête|vire|avance|achète|fais)-moi|(m'envoyer|me prêter|me virer|m'avancer|m'acheter|me faire|me dépanner)) [de l'|un peu d'|un/e|des|de] [petit] (${MONEY}|${SUM})`,
      `(besoin|aide-moi|m'aider) & (${MONEY}|frais|payer) & (urgent|urgence|hôpital|opération|douane|visa|billet|bloqué/e|rembourse/rai)`,
      `(${CRYPTO}|investi/r/s|investissement|placement) & (garanti/e/s|gains|rendement/s|sans risque/s|bénéfices|t'apprendre|te montrer comment|je gagne|j'ai gagné|t'explique/r|par (jour|semaine)|plateforme|double/r|opportunité)`,
      `${SUM} (${CURRENCY}) & ((tu peux|peux-tu|pourrais-tu|tu pourrais) [me|m'] [les] (envoyer|prêter|avancer|virer|dépanner)|tu me les (envoies|prêtes|avances))`,
      `(héritage|loterie|colis|lingots) & (frais|coordonnées bancaires|débloquer)`,
      `((envoie|donne|transmets)-moi le code|${YOUR} (iban|rib|coordonnées bancaires|numéro de carte)|transcash|neosurf|(coupon/s|recharge/s|carte/s) pcs)`,
    ],
  },
  doubtful: [
    `((m'a|m'ont|me) (dit|disait|disent|écrit|crié|lancé|répondu|traité/e|traitait|traite|traitent|appelé/e)|(traiter|traité/e|insulté/e)) [,] [de|d'|que]`,
    `(jamais|je (dis|pense|crois) pas que|ne (dis|pense|crois) pas que|ne)`,
  ],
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
      'argent|fric|virement|investir|investissement|frais|rendement/s|banque|bancaire|prêter|coupon/s|héritage',
  },
  phrases: [age, insults, threats, others],
  flagFrom: { harsh: 0.13, mild: 0.4 },
};
