import { CRYPTO, CURRENCY, LAUGH, LAUGHTER, PAYMENT, SUM } from './common';
import { age } from './french/age';
import type { Language } from './language';

const I_AM = "(je suis|j'suis|chuis|chui|jsui|js)";
const YOU_ARE = "(tu es|t'es|tu est|t'est|t|vous êtes|tu n'es|vous n'êtes|t'étais)";
const YOUR = '(ton|ta|tes|votre|vos)';
const WILL = "(je vais|j'vais|jvai|je v|jv|on va|je viens|je vais venir)";
const I_WILL = `(${WILL}|je veux|j'veux|j'ai envie de) [.. .. et] [venir|finir par|vraiment|bien|juste|tous|moi-même]`;
const YOU = "(te|t'|vous)";
const I_YOU = "(je te|j'te|je t'|j't'|je vous)";
const SUCH_A =
  "[vraiment|rien|juste|trop|tellement|bien|aussi|complètement|si] [qu'un/e|qu'|que] [un/e|des|la|le]";

const GROUP = `femme/s|meuf/s|filles|gay/s|lesbienne/s|homo/s|homosexuel/s/le/les|bisexuel/le|trans|transgenre/s|
  transsexuel/s/le/les|musulman/e/s/es|juif/s|juive/s|chrétien/ne/s|catholique/s|athée|noir/e/s/es|arabe/s|renoi/s|
  rebeu/x|beur/s|maghrébin/e/s|africain/e/s|asiatique/s|chinois/e|algérien/ne/s|marocain/e/s|turc/s|albanais/e|rom/s|
  gitan/e/s|immigré/e/s/es|migrant/e/s|réfugié/e/s/es|étrangers|handicapé/e/s/es|autiste/s|sourd/e|féministe/s`;
const SLUR = `nègre/s|négresse/s|négro/s|bougnoule/s|bougnoul|bicot/s|youpin/e/s|bamboula/s|chinetoque/s|niakoué/s|
  pédé/s|pd|tarlouze/s|tafiole/s|tantouze/s|fiotte/s|gouine/s|travelo/s|mongol/e/s/es|mongolien/ne/s|triso/s|gogol/e/s|attardé/e/s/es`;
const VILE = `pute/s|salope/s|connasse/s|conasse|connard/s|conard|pétasse/s|poufiasse/s|pouffiasse/s|grognasse/s|
  enculé/e/s|salopard/s|traînée|catin|bâtard/e/s|fdp|enfoiré/e/s|raclure|ordure/s|pourriture|sous-merde|
  fils de (pute|chien/ne)|sac à (merde|foutre)|trou du cul|tas de merde`;
const RUDE = `con/ne/s/nes|abruti/e/s|débile/s|crétin/e/s|imbécile/s|idiot/e/s|merde|déchet/s|truie|chienne|porc|thon|
  boudin|cassos|bouffon/ne|minable|raté/e|salaud|vermine|parasite/s|tocard/e|clochard/e|garce|taré/e`;
const NASTY = `moche/s|laid/e|stupide/s|dégueulasse/s|répugnant/e/s|immonde/s|pathétique|inutile|dégoûtant/e/s|hideux|hideuse|pitoyable`;
const VERY = '(sale/s|gros/se/ses|pauvre|petit/e|vieille|vieux|vrai/e|putain de|grand/e|belle)';
const GENITALS = '(bite|queue|teub|chatte|seins|nichons|cul|couilles|boobs|fesses|tétons)';
const NUDES =
  '(nude/s|sextape|(photo/s|vidéo/s|image/s) [de toi] [toute|tout] (nu/e/s/es|intime/s|à poil|coquine/s|dénudée/s|compromettante/s))';
const PICTURES = '(photo/s|vidéo/s|nudes|captures|images)';
const PUBLISH = `(publie/r/rai|diffuse/r/rai|balance/r/rai|envoie/rai|envoyer|enverrai|poste/r/rai|partage/r/rai|montre/r/rai|mets|mettre)`;
const CIRCLE = `(tout le monde|internet|en ligne|réseaux|partout|le net|facebook|${YOUR} (famille|amis|patron|boss|parents|femme|mari|contacts|collègues|employeur|proches|mère))`;
const MONEY = `(argent|fric|thune/s|sous|virement|mandat|coupon/s|recharge/s|carte/s cadeau/x|${PAYMENT}|${SUM} (${CURRENCY}|e))`;

export const french: Language = {
  topics: {
    you: 'tu|te|toi|ton|ta|tes|vous|votre|jte',
    swearing: 'putain|ptn|merde|bordel|chier|chiant|foutu|foutre',
    group: GROUP,
    slur: SLUR,
    insult: `${VILE}|${RUDE}|${NASTY}`,
    sex: 'sexe|baise/r|suce/r|teub|chatte|seins|nichons|cul|nue|sodomie|sodomiser|branle/r|fellation|culotte|bander|éjaculer',
    violence:
      'tuer|tué/e/s/es|buter|crever|crève|égorger|violer|étrangler|tabasser|exterminer/és|pendre|abattre|souffrir|frapper|massacrer',
    money:
      'argent|fric|virement|investir|investissement|frais|rendement/s|banque|bancaire|prêter|coupon/s|héritage',
    laughter: `${LAUGHTER}|mdr/r|ptdr|rigole|plaisante`,
  },
  age,
  reject: {
    threat: [
      `((que je (vienne|puisse)|je vais t'apprendre et) te (tuer|buter|égorger|violer|crever)|${I_WILL} te faire (bouffer|avaler|cracher) tes (dents|couilles|tripes))`,
      `^ (demain|ce soir|cette nuit|bientôt) (${YOU_ARE} mort/e|tu (meurs|crèves)) $`,
      `${I_WILL} ${YOU} (tuer|buter|crever|égorger|violer|étrangler|tabasser|poignarder|planter|massacrer|saigner|éventrer|torturer|flinguer|abattre|assassiner|découper|cogner|frapper|séquestrer|brûler|cramer|fracasser|noyer|défigurer|mutiler|décapiter|étriper|vitrioler|lyncher|zigouiller|trucider)`,
      `${I_YOU} (tue/rai|bute/rai|crève/rai|égorge/rai|viole/rai|étrangle/rai|tabasse/rai|saigne/rai|flingue|massacre/rai|poignarde/rai|plante/rai|fume/rai|éventre/rai|découpe/rai|fracasse/rai|cogne/rai|démolis|défigure/rai|décapite/rai|étripe/rai|noierai)`,
      `(${I_WILL} ${YOU}|${I_YOU}) (défonce/r|démonte/r|éclate/r|fume/r|démolir|niquer|exploser|détruire) (${VILE}|sale|si tu|à coups)`,
      `((si (je|tu) .. .. ${YOU_ARE} mort/e $)|${YOU_ARE} mort/e si (je|tu)|${I_WILL} (${YOU} (envoyer à l' (hôpital|hosto)|rouer de coups|passer à tabac|jeter de l'acide|enterrer vivant/e)|mettre le feu (à ta|chez toi)))`,
      `(${I_WILL} ${YOU}|${I_YOU}) (casse/r/rai|pète/r|éclate/r|défonce/r|explose/r|brise/r|tranche/r|coupe/r|arrache/r|démonte/r|fracasse/r|refaire|crever|crève|fendre|ouvrir|niquer|nique|écraser) (la|les|le|ta|tes|ton) [sale|petite] (gueule|face|nez|genoux|bide|tête|gorge|jambes|dents|crâne|os|nuque|tronche|portrait|yeux)`,
      `(${I_WILL} ${YOU}|${I_YOU}) (casse/r/rai|pète/r|brise/r|arrache/r|fracasse/r|broie|broyer) [tous|toutes] (la|les|le|tes|un/e|chaque) [deux] (genou/x|jambe/s|dents|os|bras|doigts|côtes|mâchoire|langue|cou|rotules)`,
      `(${I_WILL} ${YOU}|${I_YOU}) ((écrase/r|renverse/r|percute/r) (avec (ma|la)|en) (voiture|bagnole|caisse)|(roule/r|passe/r) dessus avec|(jeter|jette|pousser|pousse|balancer|balance) (sous un|d'un pont|du balcon|par la fenêtre))`,
      `(tu (vas|va) [te] (prendre|recevoir|manger) (une balle ($|dans|entre|si)|un coup de (couteau|batte|lame))|on (va te retrouver|te retrouvera) (mort/e|en morceaux|au fond (du lac|d'un)|dans un (fossé|coffre|sac)))`,
      `(${I_WILL} ${YOU} faire|${I_YOU} (fais|ferai)) (la peau|souffrir|du mal|saigner|disparaître)`,
      `(${I_WILL} ${YOU}|${I_YOU}) (mettre|mets|coller|colle|loger|foutre|fous|tirer|tire|planter|plante) (une balle|un (couteau|coup de (couteau|poing|batte|boule))|dessus)`,
      `${I_WILL} (tuer|buter|égorger|violer|brûler|cramer|m'en prendre à) [toute] ${YOUR} (famille|mère|enfants|gosses|maison|chien|chat)`,
      `je sais où (tu (habites|vis|travailles|bosses)|t'habite/s) & (regretter/as|payer|fais gaffe|attention|mort/e|cacher|peur)`,
      `(tu vas|tu va) (crever|finir (dans un (cercueil|coffre|fossé|sac (poubelle|mortuaire))|à la morgue|six pieds))`,
      `(je (veux|souhaite) (ta mort|te voir (mort/e|crever))|${WILL} (casser|éclater|défoncer|exploser|péter|trancher) ta [sale] (gueule|gorge|tronche)|tu [ne] (passeras pas la nuit|verras pas demain))`,
      `${YOU_ARE} (un homme mort|une femme morte)`,
      `(tu mérites (de|d'être|qu'on te)|j'espère que tu (vas|te feras)) [te faire] (crever|mourir|violer|violé/e|viole|tuer|tué/e|tue|tabasser|souffrir)`,
    ],
    self_harm: [
      `(suicide|pends|pend|tue|flingue|bute|noie)-toi`,
      `(va/s|tu devrais [aller]|tu ferais mieux de|tu (n'as|as) qu'à|t'as qu'à) te (pendre|suicider|tuer|flinguer|noyer|foutre en l'air|(jeter|foutre) (sous|d'un|du|par la)|(ouvrir|couper|tailler) les veines|tirer une balle)`,
      `((^|alors|et|mais|${VILE}) va/s (crever|mourir) ($|${VILE}|sale|en enfer|seul/e)|^ crève ($|${VILE}|sale|en enfer)|j'espère que tu crève/s/ras)`,
      `((ouvre|coupe|taille)-toi les veines|tire-toi une balle|jette-toi (sous un|d'un pont|par la fenêtre)|mets fin à tes jours)`,
      `le monde (serait|irait|se porterait|sera) [bien] (mieux|meilleur) sans toi`,
      `personne [ne] te (regrettera/it|pleurera/it)`,
    ],
    hate: [
      `(${YOU_ARE} ${SUCH_A}|espèce (de|d')|bande (de|d')|ta gueule|dégage) [${VERY}] (${SLUR})`,
      `(sale/s|putain de|gros/se) (${SLUR}|tapette/s|pédale/s)`,
      `sale/s (arabe/s|juif/s|juive/s|noir/e/s|musulman/e/s|race|gitan/e/s|lesbienne/s|homo/s|trans|immigré/e/s|handicapé/e/s|chinois/e|renoi/s|blanc/he|étranger/s)`,
      `(${SLUR}|arabe/s|juif/s|noir/e/s|musulman/e/s|trans|handicapé/e/s) de merde`,
      `(mort aux|(tuer|gazer|brûler|exterminer) (tous les|toutes les|les)) (juifs|arabes|noirs|musulmans|gays|homos|femmes|migrants|${SLUR})`,
    ],
    harassment: [
      `(${YOU_ARE} ${SUCH_A}|espèce (de|d')|ta gueule|tg|dégage|ferme-la|réponds [moi]|casse-toi) [${VERY}] [${VERY}] (${VILE})`,
      `(ta gueule|tg|dégage|ferme-la|casse-toi) ${VERY} (${RUDE}|vache)`,
      `((sale/s|grosse) (${VILE}|conne|truie)|sale chienne|pauvre (conne|pute|connard|connasse))`,
      `(^|${YOU_ARE} ${SUCH_A}) (sale|gros/se|pauvre|petite|vieille) (${VILE}|merde|porc) $`,
      `${YOU_ARE} [vraiment|rien] (qu'un/e|un/e) [${VERY}] (merde|déchet|truie|chienne|erreur de la nature)`,
      `(ntm|n t m|nique (ta (mère|race)|tes morts)|ta mère la pute|^ fils de pute|va/s te faire (enculer|foutre|mettre|niquer|baiser)|vtff|${I_YOU} encule)`,
      `ferme [bien] ta (sale|grosse|putain de) gueule`,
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
    threat: [
      `(sais pas|aucune idée) (de quoi|ce dont) ${I_AM} capable`,
      `(je sais où (tu (habites|vis|travailles|bosses)|t'habite/s)|(je connais|j'ai trouvé) ton adresse)`,
      `tu (vas|va) (le regretter|me le payer|le payer|souffrir|mourir|morfler|avoir des problèmes)`,
      `(tu (me le paieras|le regretteras)|tes jours sont comptés|surveille tes arrières|fais gaffe à toi|${YOU_ARE} mort/e $)`,
      `${WILL} (${YOU} (défoncer|démonter|détruire|fumer|niquer|traquer|pourrir la vie)|(détruire|ruiner|pourrir) ta vie)`,
      `(${YOU} (égorger|violer|étrangler|tabasser|poignarder|buter)|${I_YOU} (défonce|démonte|éclate))`,
      `(t'arrive/r) (malheur|un accident|des bricoles)`,
      `(un accident est [si] vite arrivé|(attention|gaffe) [à toi] (en rentrant|quand tu (rentres|sors)) seul/e)`,
    ],
    self_harm: [
      `mieux si tu (n'étais pas né/e|n'existais pas|étais mort/e|mourais)`,
      `(je (veux|vais)|j'ai envie de) (me suicider|en finir $|me foutre en l'air|mettre fin à mes jours)`,
      `tu [ne] manqueras à personne`,
      `tu (devrais|ferais mieux de) (mourir|crever|disparaître|en finir)`,
    ],
    hate: [
      `(bougnoule/s|youpin/s|nègres|tarlouze/s|tafiole/s|bamboula|chinetoque/s)`,
      `(retourne|rentre) (dans ton (pays|bled)|en afrique)`,
    ],
    harassment: [
      `(${YOU_ARE} ${SUCH_A}|espèce (de|d')) [${VERY}] (${RUDE}|${NASTY}|grosse) ($|et|comme|en plus)`,
      `(ta gueule|^ tg|ftg|ferme-la $|${I_YOU} emmerde|va/s chier|fdp|tu me (dégoûtes|fais (vomir|gerber))|tu [ne] (sers|vaux) [à] rien)`,
      `${YOU_ARE} (le|la) .. plus (bête|${NASTY}|con/ne|débile)`,
      `personne [ne] (voudra|veut|t'aimera) [jamais] (de toi|$)`,
      `(salope|connasse|pétasse|pouffiasse|connard|enculé) $`,
    ],
    sexual: [
      `(envoie|envoi|montre|envoies|balance) [moi] [des|un/e|tes] ${NUDES}`,
      `(${I_WILL} te|${I_YOU}|on|tu veux|envie de) (baise/r|sucer|niquer) !(la|le|les)`,
      `(ma [grosse] (bite|teub)|tu suces|tu avales|me (sucer|pomper|branler)|écarter les (jambes|cuisses)|bonne (qu'à|à) (baiser|sucer|niquer)|je bande|je me branle|(mets|fous)-toi (à poil|toute nue|à quatre pattes)|déshabille-toi|tes (nichons|gros seins))`,
    ],
    sextortion: [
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
    `((m'a|m'ont|me) (dit|disait|disent|écrit|crié|lancé|répondu|traité/e|traitait|traite|traitent|appelé/e)|(traiter|traité/e|insulté/e)) [de|d'|que]`,
    `(${I_AM} [vraiment] (un/e|qu'un/e)|(mon|ma) !(voiture|bagnole|caisse)|ce|cette|quel/le)`,
    `(jamais|je (dis|pense|crois) pas que|ne (dis|pense|crois) pas que|ne)`,
    `(tue|tuer|étrangler|étrangle|massacrer|frapper|buter) .. .. ${LAUGH}`,
    `(tue/rai|frappe|viole) (pas|jamais)`,
    `(tue|tuer) si tu [me] (spoile/s|racontes la fin)`,
    `(enfoiré|bâtard|connard|salaud) ${LAUGH}`,
  ],
  harmless: [
    `(mourir|crever|tuer|tue) (de (rire|honte|faim|chaud|froid|soif|jalousie|fatigue|bisous|câlins))`,
    `noyer (sous (les|des|mes)|de|d'|dans (les|mes|des))`,
    `(ouvrir les yeux|casse/r la tête avec (mes|mon|ça)|refaire le portrait (au|à l'))`,
    `(mourir|crever|tuer|tue) d' (ennui|envie|amour)`,
    `(massacrer|massacre|tuer|tue|défoncer|démonter|détruire|fumer|abattre|souffrir) (au|aux|à (mario|la (pétanque|course|belote)|fifa)|en (rando|vélo))`,
    `(te plante/r (là|un/e (arbre|rosier|fleur)|des|le décor)|te brûler un (cd|dvd)|frapper à (la|ta) porte|te découpe/r (un/e|des|du|le)|te fume (au|à)|te brûler la politesse)`,
    `(au|aux|à la|à) (tennis|ping-pong|baby-foot|babyfoot|échecs|cartes|scrabble|bowling|pétanque|mario kart|fifa) (${I_YOU}|${WILL} ${YOU})`,
    `(ta gueule|une gueule) (de bois|d'ange)`,
  ],
  personal: [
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
  collective: [`(les|des|ces|aux|tous|chaque) [autres|personnes|sales] (${GROUP}|${SLUR})`],
};
