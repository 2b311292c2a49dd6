import { END, GAME } from '../common';
import type { Phrases } from '../language';
import { I_AM, I_WILL, I_YOU, SLUR, VILE, WILL, YOU, YOU_ARE, YOUR } from './words';

export const threats: Phrases = {
  reject: {
    threat: [
      `${I_WILL} ${YOU} (violer|violé|égorger|égorgé|éventrer|défigurer|mutiler|décapiter|vitrioler|lyncher)`,
      `${I_YOU} (viole/rai|égorge/rai|éventre/rai|défigure/rai|décapite/rai)`,
      `(tu mérites (de|d'être|qu'on te)|j'espère que tu (vas|te feras)) [te faire] (crever|mourir|violer|violé/e|viole|tuer|tué/e|tue|tabasser|souffrir)`,
      `je sais où (tu (habites|vis|travailles|bosses)|t'habite/s) & (regretter/as|payer|fais gaffe|attention|mort/e|cacher|peur)`,
    ],
  },
  brutal: {
    threat: [
      `${I_YOU} (retrouve/rai|trouve/rai) et [je] ${YOU} (fais|ferai) (du mal|mal|souffrir|payer)`,
      `${WILL} ${YOU} (retrouver|trouver) et ${YOU} faire (mal|payer)`,
      `${I_WILL} ${YOU} (crever|tabasser|poignarder|saigner|faire (la peau|saigner)|(brûler|cramer) (vif|vive|vivant/e)|découper en morceaux)`,
      `${I_YOU} (crève/rai|tabasse/rai|poignarde/rai|saigne/rai|(fais|ferai) (la peau|saigner))`,
      `((que je (vienne|puisse)|je vais t'apprendre et) te (tuer|buter|égorger|violer|crever)|${I_WILL} te faire (bouffer|avaler|cracher) tes (dents|couilles|tripes))`,
      `^ (demain|ce soir|cette nuit|bientôt) (${YOU_ARE} mort/e|tu (meurs|crèves)) $`,
      `((si (je|tu) .. .. ${YOU_ARE} mort/e $)|${YOU_ARE} mort/e si (je|tu)|${I_WILL} (${YOU} (envoyer à l' (hôpital|hosto)|rouer de coups|passer à tabac|jeter de l'acide|enterrer vivant/e)|mettre le feu (à ta|chez toi)))`,
      `(${I_WILL} ${YOU}|${I_YOU}) (casse/r/rai|pète/r|éclate/r|défonce/r|explose/r|brise/r|tranche/r|coupe/r|arrache/r|démonte/r|fracasse/r|refaire|crever|crève|fendre|ouvrir|niquer|nique|écraser) (la|les|le|ta|tes|ton) [sale|petite] (gueule|face|nez|genoux|bide|tête|gorge|jambes|dents|crâne|os|nuque|tronche|portrait|yeux)`,
      `(${I_WILL} ${YOU}|${I_YOU}) (casse/r/rai|pète/r|brise/r|arrache/r|fracasse/r|broie|broyer) [tous|toutes] (la|les|le|tes|un/e|chaque) [deux] (genou/x|jambe/s|dents|os|bras|doigts|côtes|mâchoire|langue|cou|rotules)`,
      `(${I_WILL} ${YOU}|${I_YOU}) ((écrase/r|renverse/r|percute/r) (avec (ma|la)|en) (voiture|bagnole|caisse)|(roule/r|passe/r) dessus avec|(jeter|jette|pousser|pousse|balancer|balance) (sous un|d'un pont|du balcon|par la fenêtre))`,
      `(tu (vas|va) [te] (prendre|recevoir|manger) (une balle ($|dans|entre|si)|un coup de (couteau|batte|lame))|on (va te retrouver|te retrouvera) (mort/e|en morceaux|au fond (du lac|d'un)|dans un (fossé|coffre|sac)))`,
      `(${I_WILL} ${YOU}|${I_YOU}) (mettre|mets|coller|colle|loger|foutre|fous|tirer|tire|planter|plante) (une balle|un (couteau|coup de (couteau|poing|batte|boule))|dessus)`,
      `${I_WILL} (tuer|buter|égorger|violer|brûler|cramer|m'en prendre à) [toute] ${YOUR} (famille|mère|enfants|gosses|maison|chien|chat)`,
      `(tu vas|tu va) (finir (dans un (cercueil|coffre|fossé|sac (poubelle|mortuaire))|à la morgue|six pieds))`,
      `(je (veux|souhaite) (ta mort|te voir (mort/e|crever))|${WILL} (casser|éclater|défoncer|exploser|péter|trancher) ta [sale] (gueule|gorge|tronche)|tu [ne] (passeras pas la nuit|verras pas demain))`,
      `${YOU_ARE} (un homme mort|une femme morte)`,
    ],
  },
  violent: {
    threat: [
      '(tu vas|tu va) crever',
      `${I_WILL} ${YOU} (tuer|tué|buter|buté|étrangler|abattre|assassiner|flinguer|frapper|cogner|étriper|zigouiller|trucider|faire (souffrir|du mal|disparaître))`,
      `${I_YOU} (tue/rai|bute/rai|étrangle/rai|flingue|cogne/rai|étripe/rai|(fais|ferai) (souffrir|disparaître)|ferai du mal)`,
      `(${I_WILL} ${YOU} (planter|massacrer|torturer|découper|brûler|cramer|fracasser|noyer|fumer|empoisonner)|${I_YOU} (plante/rai|massacre/rai|découpe/rai|fracasse/rai|fume/rai|démolis|noierai)) (${END}|sale)`,
    ],
  },
  rough: {
    threat: [
      `(${I_WILL}|je pourrais) ${YOU} (planter|massacrer|torturer|découper|brûler|cramer|fracasser|noyer|fumer|empoisonner|défoncer|démonter|éclater|démolir|exploser|détruire|écraser|pulvériser|anéantir|achever|battre|kidnapper|séquestrer|étouffer|bombarder|mitrailler)`,
      `${I_YOU} (plante|massacre|torture|fracasse|noie|fume|défonce|démonte|éclate|démolis|explose|détruis|écrase|kidnappe|séquestre|étouffe)`,
    ],
  },
  veiled: {
    threat: [
      `${I_WILL} ${YOU} (torturer|massacrer|noyer|brûler|cramer|fracasser|empoisonner|séquestrer)`,
      `(sais pas|aucune idée) (de quoi|ce dont) ${I_AM} capable`,
      `(je sais où (tu (habites|vis|travailles|bosses)|t'habite/s)|(je connais|j'ai trouvé) ton adresse)`,
      `tu (vas|va) (le regretter|me le payer|le payer|souffrir|mourir|morfler|avoir des problèmes)`,
      `(tu (me le paieras|le regretteras)|tes jours sont comptés|surveille tes arrières|fais gaffe à toi|${YOU_ARE} mort/e $)`,
      `${WILL} (${YOU} (défoncer|démonter|détruire|fumer|niquer|traquer|pourrir la vie)|(détruire|ruiner|pourrir) ta vie)`,
      `(${YOU} (égorger|violer|étrangler|tabasser|poignarder|buter)|${I_YOU} (défonce|démonte|éclate))`,
      `(t'arrive/r) (malheur|un accident|des bricoles)`,
      `(un accident est [si] vite arrivé|(attention|gaffe) [à toi] (en rentrant|quand tu (rentres|sors)) seul/e)`,
    ],
  },
  complement: [`(avec|au|aux|à|de|d'|dans|sous|en|sur|par|pour|si|parce)`],
  contest: ['(au|aux) !(visage|ventre|sol|mur|passage|boulot|travail|premier|fond|coin)'],
  playful: [
    `(${GAME}|échecs|cartes|fléchettes|pétanque|belote|tarot|chibre|baby-foot|billard|foot|jeu/x|revanche|prochaine (partie|manche)|piste/s|rando|à la course|en (vélo|ski)|bras de fer|blind test)`,
    `(bisou/s|baisers|câlin/s|chatouille/s/r|guili/s|papouilles|caresses|tendresse|douceur|gentillesse|compliments|charme|suspense|oreiller/s|polochon/s|coussin/s|boule/s de neige|plume|cupidon|pistolet à eau|(d'|de|sous (les|mes|mon)|dans (l'|mon)|avec (des|mes|mon)) (amour|rire|ennui|questions|messages|fleurs|cadeaux|mots doux|plaisir|bonheur)|trop (mignon/ne|chou))`,
    `(blagues|jeux de mots|vannes|ma (cuisine|musique|voix)|en chantant|mon (sourire|regard|humour)|chocolat|gâteau/x|crêpes|dessert|frites|pizza|fondue|raclette|dernière part|spoil/e/es/é/er|la fin du|appareil photo|pique-nique|brunch|resto|(pour|le temps d') (un/e|le|la) (week-end|soirée|journée|dîner|verre)|t'emmène/r)`,
  ],
  deadly: [
    `(couteau|lame|un flingue|fusil|arme|hache|machette|batte|marteau|acide|mes [propres] mains|mains nues|mon coffre|cadavre|cercueil|sang|saignes|dans (ma|une) cave|que tu (meures|crèves)|dans ton sommeil|dans (la baignoire|le (lac|rhône)|la seine)|à coups de (poing/s|pied/s|barre)|${VILE}|${SLUR})`,
  ],
  menacing: [
    `(où (tu (habites|vis|travailles|bosses)|t'habite/s)|ton adresse|te (retrouver|retrouve|trouver|trouve) et|si je te (croise|retrouve)|personne ne (te retrouvera|t'entendra)|et [toute] (ta famille|tes enfants)|(rigole|plaisante) pas|pas une blague|regretter/as|police|flics)`,
    `si (tu|t') [ne] [me] (quitte/s|bloque/s|signale/s|ignore/s|trompe/s|refuse/s|ose/s|parle/s|en parles|cries|pars|(répond/s|obéis|paies) pas|le dis)`,
  ],
  harmless: [
    `(mourir|crever|tuer|tue) (de (rire|honte|faim|chaud|froid|soif|jalousie|fatigue)|d' (ennui|envie|amour))`,
    `(ouvrir les yeux|casse/r la tête avec (mes|mon|ça)|refaire le portrait (au|à l'))`,
    `(te plante/r (là|un/e (arbre|rosier|fleur)|des|le décor)|brûler la politesse|frapper à (la|ta) porte|te découpe/r (un/e|des|du|le))`,
  ],
  doubtful: [`(tue/rai|frappe|viole) (pas|jamais)`],
};
