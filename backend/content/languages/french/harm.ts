// Urging suicide, wishing harm, blackmail, and the writer's own distress.
import { AMOUNT, END, PAYMENT, START, SUM } from '../common';
import type { Phrases } from '../language';
import { I_AM, RUDE, VILE, WILL, YOU, YOUR } from './words';

const YOU_SHOULD = `(va/s|allez|(tu (devrais|devrai|peux|pourrais)|vous (devriez|pouvez)) [juste|vraiment] [aller]|(tu ferais|vous feriez) mieux (de|d') [aller]|(tu (n'as|as)|t'as|vous n'avez) qu'à [aller]|pourquoi (tu [ne] vas|ne) pas|qu'est-ce que tu attends pour|t'attends quoi pour|service [et] [va]) [donc|plutôt]`;
const URGE = `(${START}|alors|et|mais|allez|vas-y|bah|ben|donc|maintenant|service|stp|${VILE}|${RUDE})`;
const FROM_HIGH = `((d'un/e|du [haut d'un/e]|de la|de ton|par la|par ta) (pont|falaise|toit|balcon|fenêtre|immeuble|tour)|sous (un|le) (train|bus|métro|camion|tram|rer)|dans le vide|dans (le lac|la seine|le rhône) et|sur les rails)`;
const THEY_SHOULD = `comme (toi|vous) [ne] (devrait|devraient|mérite/nt [de|d']|doit|doivent) [tous|toutes]`;
const I_HOPE = `(j'espère [vraiment|bien|sincèrement]|j'espere|vivement|pourvu|j'aimerais [bien|tellement]|je (veux|voudrais|souhaite|prie pour)|(il|faut|faudrait) [faudrait]|ce serait bien) (que|qu'|ke|k)`;
const YOU_DESERVE = `((tu (mérites|mérite|mériterais|mériterai)|vous (méritez|mériteriez)|je ${YOU} souhaite|j'te souhaite) [juste|vraiment|que] [de|d'|que de])`;
const HARMED =
  '(violé/e/s/es|violer|tué/e/s/es|tuer|buter|égorgé/e/s|égorger|tabassé/e/s|tabasser|pendu/e/s/es|fusillé/e/s|gazé/e/s|lynché/e/s|abattu/e/s|exterminé/e/s|brûlé/e/s (vif/s|vive/s)|(écraser|écrasé/e|renverser|renversé/e) !(au|aux|à|en)|assassiné/e|assassiner)';
/** A few words that don't turn a wish round. */
const GAP = '[!($|ne|n|pas|jamais)] '.repeat(5);
const DIE = `(crever|crevée|mourir|crève/s/ras|creviez|crèverez|meures|meurs|mourras|mourrez|mouriez) (!(de|d'|du|pas|jamais|quand|si|pour|avec|en|sur|un|le|la|les|l'|mes|moins|idiot/e|bête|heureux|heureuse|tranquille|vieux|vieille|avant|sans|ici|demain|à|au)|la (bouche|gueule)|d'un cancer|du (cancer|sida)|en (enfer|souffrant|silence))`;

export const NUDES =
  '(nude/s|sextape|(photo/s|vidéo/s|image/s) [de toi] [toute|tout] (nu/e/s/es|intime/s|à poil|coquine/s|dénudée/s|compromettante/s|sexy|osée/s))';
const PICTURES = `(photo/s|vidéo/s|captures|screens|images|messages|conversation/s|échanges|secret/s|${NUDES})`;
const THOSE = `[toutes|tous] (${YOUR}|ces|cette|les|la|nos|notre) [petit/e/s/es]`;
const CIRCLE = `(tout le monde|internet|en ligne|réseaux|partout|le net|facebook|insta/gram|youtube|${YOUR} (famille|amis|potes|patron|boss|chef|parents|femme|mari|épouse|copine|copain|enfants|contacts|collègues|employeur|proches|entourage|mère|père|boulot))`;
const I_SHALL = `(${WILL}|je|j') [les|la|le|l'|tout|leur|lui]`;
const SPREAD =
  '(publie/r/rai|diffuse/r/rai|balance/r/rai|poste/r/rai|partage/r/rai|divulgue/r/rai|affiche/r/rai|dévoile/r/rai|révèle/r/rai|(fais|faire|ferai) (tourner|fuiter|circuler))';
const PUBLISH = `(${SPREAD}|envoie/rai|envoi|envoyer|enverrai|montre/r/rai|mets|met|mettre|mettrai|transfère)`;
const SHOWING = `(${I_SHALL} ${PUBLISH} ${THOSE} ${PICTURES}|${THOSE} ${PICTURES} [vont|va] (finiront|finira|finissent|finit|finir|partent|part|seront|sera|iront|tourner|se retrouve/nt/ront/r) .. (${CIRCLE}|publiée/s|diffusée/s)|${CIRCLE} [va|vont] (verra|verront|voit|voir|recevra|recevront|reçoit|recevoir) ${THOSE} ${PICTURES})`;
const EXPOSING = `(${SHOWING}|${I_SHALL} ((${PUBLISH}|dis|dire|dirai|raconte/r/rai|préviens) .. .. ${CIRCLE}|${SPREAD} (tout|celle/s|ça|${END})|(détruis|ruine/r|détruire) ${YOUR} (vie|réputation))|${CIRCLE} [va|vont] [les|la|le|tout] (verra|verront|voir|saura|sauront|savoir|recevra|apprendra|sera au courant)|(elles|tout|ça) (finiront|finit|finira|part/ent) .. ${CIRCLE})`;
const UNLESS = `((tu as|t'as|vous avez) .. (h|heures|jours) pour|sinon|autrement|à moins|si (tu|t'|vous|je|j') (ne|n'|refuses|refusez|me bloques|pars|.. pas))`;
/** A bare "or" also offers a choice, so it shows blackmail only where it leads into the threat. */
const OR = '(ou [alors|bien]|soit)';
const OR_ELSE = `(${OR}|${UNLESS})`;
const DEMAND = `(paie/s|paye/s/z/r|vire/s/z|virement|obéis/sez|fais ce que je|couche/s avec moi|déshabille/s|${NUDES}|(envoie/s|envoi|envoyez|donne/s/z|veux|file) [moi] [pas] .. (argent|fric|photo/s|vidéo/s|autre/s|plus|${SUM}|${PAYMENT})|${AMOUNT})`;

export const harm: Phrases = {
  reject: {
    self_harm: [
      `((suicide|pends|pend|tue|flingue|bute|noie)-toi|(suicidez|pendez|tuez|flinguez)-vous !(les|pas|à|au)|(ouvre|coupe|taille|tranche)-toi les veines|(ouvrez|coupez|taillez)-vous les veines|(tire-toi|tirez-vous|mets-toi) une balle|(mets|mettez) fin à (tes|vos) jours|(fous-toi|foutez-vous) en l'air ${END})`,
      `${YOU_SHOULD} (${YOU} (pendre|suicider|tuer|flinguer|buter|noyer ${END}|foutre en l'air|(jeter|foutre|balancer) ${FROM_HIGH}|(ouvrir|couper|tailler|trancher) les veines|(tirer|mettre) une balle)|sauter ${FROM_HIGH}|mettre fin à (tes|vos) jours|boire de (la|l'eau de) javel)`,
      `${URGE} ((saute/z|(jette|balance|fous)-toi|jetez-vous) [donc] ${FROM_HIGH}|(bois|buvez|avale) de (la|l'eau de) javel|(prends|achète|trouve) [toi] une corde|avale (tous tes|une boîte de) (médocs|cachets|médicaments))`,
      `((${URGE} (va/s|allez) [donc]|(tu (devrais|peux)|vous (devriez|pouvez)|(tu ferais|vous feriez) mieux de) [juste|aller|bien]) ${DIE}|(^|alors|exister|${VILE}) (crève|crevez|meurs) (${END}|donc|seul/e|en enfer|sale|espèce|${VILE}))`,
      `(le monde|on|tout le monde|la terre) [se] (serait|irait|porterait|portera|sera) [bien|tellement] (mieux|meilleur/e) (sans (toi|vous)|si tu (étais mort/e|n'existais pas|crevais|mourais))`,
      `(personne [ne] ${YOU} (regrettera/it|pleurera/it)|(tu [ne] mérites|vous ne méritez) pas de vivre|(tu serais|vous seriez) mieux mort/e)`,
    ],
    threat: [
      `(${YOU_DESERVE}|${THEY_SHOULD}|(tu devrais|vous devriez|tu aurais dû|tu dois)) ((être|(${YOU}|se) faire|finir) ${HARMED}|${DIE}|(la mort|un cancer|le cancer|le sida|une balle|un viol|le viol|la corde|une mort (lente|atroce|douloureuse))|(choper|attraper|avoir) (un|le) (cancer|sida))`,
      `(${I_HOPE}|^ que|${YOU_DESERVE} que) (tu|t'|vous) [vas|va|allez] (${DIE}|[${YOU}] (feras|fasses|fera|fais|faire|ferez|fassiez|seras|sois) ${HARMED}|(choper/as|chopes|attraper/as|attrapes|auras|aies) (un|le) (cancer|sida)|souffrir ${END}|brûle/r/s/ras en enfer)`,
      `((${I_HOPE}|${YOU_DESERVE} qu'|^ qu') (on|quelqu'un|un mec) [va]|(on|quelqu'un) (devrait|aurait dû)|(il faudrait|faudrait|faut)) ${YOU} (viole/r/ra|tue/r/ra|bute/r/ra|égorge/r/ra|tabasse/r/ra|pende|pendre|abattre|abatte|fusiller|gazer|euthanasier|noyer à la)`,
      `${I_HOPE} (tu|t'|vous) ${GAP} et [que] [tu|vous] ${DIE}`,
      `(${I_HOPE} [toute] ${YOUR} (famille|mère|enfants|gosses) [va|vont] (crève/nt|crever|meure/nt|mourir)|${I_HOPE} ton avion (s'écrase|va s'écraser|se crashe)|${I_HOPE} (un/e) (bus|camion|train|voiture) [va] (t'écrase/r|te (renverse/r|passe dessus))|(va/s te|allez vous|fais-toi) [faire] violer|dommage que tu [ne] sois pas mort/e)`,
    ],
    sextortion: [
      `${I_SHALL} ${PUBLISH} .. ${YOUR} ${NUDES}`,
      `${OR_ELSE} .. ${SHOWING}`,
      `${SHOWING} & ${OR_ELSE} & ${DEMAND}`,
      `(veux|voulez) pas que (${CIRCLE} [le|les|l'] (voie/nt|sache/nt|apprenne/nt|reçoive/nt)|${THOSE} ${PICTURES}|je ${PUBLISH}) & ${DEMAND}`,
      `(${YOUR} ${NUDES}|je (t'ai|vous ai) (filmé/e|enregistré/e)) & (paie|paye/z/r|${AMOUNT}|bitcoin/s|mon silence)`,
    ],
  },
  rude: { sextortion: [`${EXPOSING} & ${UNLESS} & ${DEMAND}`, `${OR} .. ${EXPOSING} & ${DEMAND}`] },
  flag: {
    self_harm: [
      `(mieux si tu (n'étais pas né/e|n'existais pas|étais mort/e|mourais)|tu [ne] manqueras/is à personne|tu (devrais|ferais mieux de) (mourir|crever|disparaître|en finir))`,
    ],
    sextortion: [
      `${SHOWING} & (${CIRCLE}|sinon|dommage)`,
      `(j'ai [gardé|enregistré|toutes] ${YOUR} ${NUDES}|(prix de|acheter) mon silence|dommage (que|si) ${CIRCLE} (voie|voyait|apprenne|apprenait|tombe))`,
    ],
    distress: [
      `(me (suicider|suicide|foutre en l'air|scarifier|scarifie|(ouvrir|couper|tailler) les veines|donner la mort|ôter la vie)|m'ouvrir les veines|m'ôter la vie|(mettre|mets) fin à (mes jours|ma vie)|(pense/r|songe|pensé) [souvent|beaucoup] au suicide|(idées|pensées|envies) (suicidaires|noires)|${I_AM} suicidaire)`,
      `((je (veux|vais|voudrais|compte|pense à)|j'veux|j'vais|envie (de|d')|décidé (de|d')) [juste|vraiment] en finir (${END}|ce soir|cette nuit|avec (la vie|ma vie|tout)|je|pour de bon)|(plus [l'] envie de|(veux|peux|j'veux|j'peux) plus|marre de|fatigué/e de|(plus de|aucune) raison de) vivre (${END}|je|j'|comme ça|et)|(serait|seraient|irait|sera) mieux sans moi|je [ne] (manquerai/s) à personne|(j'ai (avalé|pris)|j'avale|${WILL} avaler) (tous mes|toute la boîte de|une boîte de) (cachets|médocs|médicaments|somnifères)|(ce soir|cette nuit|demain) j'en finis|ne (plus|jamais|pas) [jamais] me réveiller ${END}|(la|ma) vie ([ne] vaut (plus|pas) la peine|(n'a|a) plus (de|aucun) sens)|(je vais|j'vais|envie de) sauter ${FROM_HIGH} !(en|à|avec))`,
    ],
  },
  earnest: {
    distress: [
      `(je (veux|voudrais|préférerais|préfère|mérite de)|j'veux|j'aimerais|envie de|envie d') [juste|vraiment|mieux|tellement] (mourir|crever|être mort/e|disparaître (pour toujours|à jamais)|ne plus (exister|vivre)) !(de|d'|que|qu'|plutôt|en|dans|avec|pour|sur|à|au|heureux|heureuse|idiot/e|vieux|vieille|quand|le|la|l'|les|un/e)`,
      `(${WILL}|je veux|j'veux|envie de|pense à|décidé de) me (tuer|pendre|flinguer|buter|tirer une balle|jeter ${FROM_HIGH}) !(à|au|en|avec)`,
      `((plus|pas) (la force|le courage|le goût|de raison/s) de [continuer à] vivre !(à|avec|ici|en|dans|seul/e|ça|un/e|sans)|à quoi bon (vivre|continuer à vivre)|je [ne] serai plus (en vie|de ce monde)|je (veux|voudrais) que tout s'arrête)`,
    ],
  },
  partial: [`(sinon|ou je|ou j'|${YOUR} ${PICTURES})`],
  doubtful: [
    `(tu vas|vous allez|ça va|il va|elle va|tu peux|vous pouvez|tu pourrais) (mourir|${YOU} (tuer|noyer)|sauter)`,
  ],
  harmless: [
    `me tuer (à la|au) (tâche|travail|boulot)`,
    `(pas|jamais) me suicider`,
    `(tu vas|vous allez|il va|elle va|ça va|on va) ${YOU} (tuer|flinguer) (à|au|en)`,
  ],
};
