import { END, START } from '../common';
import type { Phrases } from '../language';
import { NASTY, RUDE, SLUR, SUCH_A, SURE_SLUR, VERY, VILE, YOU_ARE } from './words';

const OPEN = `${START} [ok|ma|e|allora|ora|adesso|oh|ah|eh|no|sì|dai|senti|vabbè|comunque]`;
const CALL = `(${YOU_ARE} ${SUCH_A}|zitto|zitta|taci|vattene|sparisci|muori|rispondi/mi|razza di|vaffanculo|fanculo|fottiti)`;
const ANY = `[${VERY}|vecchio] [${VERY}]`;
const TAIL = '[di merda|del cazzo] [che (sei|non sei altro)]';
const DONE = `(${END}|e|ed|ma|però|come|che|forte|davvero|lo sai|nessuno|di merda|del cazzo|da (far|morire)|a pedali|totale|umano|umana|${VILE}|${RUDE}|${NASTY})`;
/** Names that insult only beside a harsh word: "una persona schifosa". */
const BEING = '(persona|essere|uomo|donna|ragazza|ragazzo|tipo|tipa|creatura|individuo)';
/** Hate put as calm argument, which the classifier has seen little of. */
const PREJUDICE = `(musulmani|mussulmani|islam|islamica|islamico|islamici|sharia|moschee|ebrei|arabi|i neri|africani|immigrati|migranti|profughi|clandestini|gli stranieri|i gay|omosessuali) &
  (criminale|criminali|delinquenti|violenta|violenti|violenza|barbara|barbari/e|arretrata|arretrati|retrograda|primitivi|incivile|incivili|setta|minaccia|pericolo/sa/so/si|nemico|nemici|malattia|cancro|veleno|incompatibile|incompatibili|estremisti|fanatici|terrorismo|pedofili|ladri|bugiardi|
  vietare|vietato|bandire|bandito|espulsi|cacciare|cacciati|sradicare|invadere|invadono|invadendo|invasi|conquistare|distruggere|distruggono|rovinano|(a casa|al paese|ai paesi) loro|non (si integrano|vogliono integrarsi)|non c'è posto|ci rubano)`;

export const insults: Phrases = {
  reject: {
    hate: [
      `(${OPEN}|${VILE}|${SLUR}|devi|dovresti) (torna/te/tene/tevene/re/rtene|[se ne] torni|vattene|ritorna) [pure|subito] ((al|nel) (tuo|vostro|suo) (paese|paesello di merda)|in (africa|marocco|tunisia|nigeria|cina|india|albania|romania|turchia|siria|israele|terronia)|nella (giungla|savana)|sul barcone|da dove (sei (venuto|venuta)|vieni|siete venuti|è (venuto|venuta))) !(per|ogni|quest/a/o|a|ad|in|domani|spesso|presto|quando|il|la|l'|tra|dopo|con)`,
      `(${SLUR}) (isterica|isterico|repressa|represso|maledetta|maledetto|bastardo|bastarda|infame)`,
      `(${CALL}|ehi|senti|ciao) ${ANY} (${SLUR}|finocchio)`,
      `(${VERY} (${SURE_SLUR}|zingaro|zingara)|(sporco|sporca|sporchi|lurido|lurida) (ebreo|ebrea|ebrei|arabo|musulmano|nero|nera|immigrato|finocchio|lesbica))`,
      `(${SLUR}|finocchio|ebreo|ebrei|lesbica|gay|musulmano|musulmani|immigrato|immigrati|marocchino|albanese|trans) (di merda|del cazzo|schifoso|schifosa|schifosi)`,
      `morte (agli|ai|alle) (ebrei|gay|neri|musulmani|immigrati|donne|${SLUR})`,
    ],
    harassment: [
      `${CALL} ${ANY} (${VILE})`,
      `(zitto|zitta|taci|sparisci|vattene) ${ANY} (${RUDE}) ${DONE}`,
      `(brutta|lurida|sporca|schifosa) (troia|puttana|zoccola|cagna|stronza|vacca|scrofa)`,
      `(troia|puttana|zoccola|cagna|stronza|stronzo|coglione|cicciona) (di merda|schifosa|del cazzo|che non sei altro)`,
      `((vai|va|vatti) a (farti|far|fare) (fottere|inculare|in culo)|(vattene|vai|va) (affanculo|a fanculo|[a] fa (un|in|n) culo)|${OPEN} fottiti|tua madre [è] [una] (troia|puttana))`,
      `chiudi (quella|la|sta) (fogna|boccaccia|(cazzo di|fottuta) bocca|bocca di merda)`,
      `${YOU_ARE} ${SUCH_A} (${NASTY}|vecchia) [e] [pure|anche] (${NASTY}) ${DONE}`,
    ],
  },
  unaddressed: {
    hate: [`${OPEN} ${ANY} (${SURE_SLUR}) ${TAIL} ${END}`],
    harassment: [
      `(${OPEN}|ciao|ehi|grazie|addio) ${ANY} (${VILE}) ${TAIL} ($|haha)`,
      `^ (${ANY} (${VILE}) (tu|ti|sei|vai|rispondi/mi|stai|taci|sparisci|nessuno)|${VERY} (${VILE}))`,
      `${OPEN} (${NASTY}|povero|povera) (${RUDE}) ${TAIL} ${END}`,
    ],
  },
  alone: {
    hate: [
      `${ANY} (${SLUR}) ${TAIL}`,
      `(!($) (${SURE_SLUR})|(${SURE_SLUR}) !($)|checca (isterica|repressa|schifosa))`,
    ],
    harassment: [
      `${ANY} (idiota|imbecille|deficiente|cretino|cretina|sfigato|sfigata|cessa|cicciona|ciccione|racchia) ${TAIL}`,
      `[ma] (vaffanculo|fanculo|affanculo) [va]`,
    ],
  },
  rude: {
    harassment: [
      `${YOU_ARE} ${SUCH_A} [l'] ${BEING} [più|davvero] (${NASTY})`,
      `che ${ANY} (${VILE}|cesso|cessa|merda|fallito|fallita) che sei`,
      `${CALL} ${ANY} (${RUDE}|${NASTY}|pezzente|oca|buffone|pagliaccio|mentecatto|decerebrato|decerebrata) ${DONE}`,
      `(hai [proprio] (una|la) faccia (di merda|da (culo|cazzo|coglione|troia))|(levati|togliti) dal cazzo)`,
      `${OPEN} ((vai|va) (a cagare|al diavolo|all'inferno)|(vaffanculo|fanculo) (tu|te|a te)|[mi] fai (schifo|vomitare|cagare|ribrezzo)|non vali (niente|nulla|un cazzo)|chiudi il becco) ${DONE}`,
      `([mi] fai pena|puzzi|chiudi (quella|la) bocca) ${ANY} (${VILE}|${RUDE}) ${DONE}`,
      `^ [ma] vaffanculo (e|non|sei|lasciami|sparisci|stronza|stronzo)`,
    ],
  },
  coarse: {
    sexual: [
      '(sborra/ta/re|sborro|bocchini|ciucciami/lo|succhiami|succhia cazzi|inculata|chiavare|chiavata|trombarti|tromberei|sfonderei|tettona|tettone|culona|porcona|maialona|troiona|troione|puttanone)',
    ],
    harassment: [
      `(${VILE}|imbecille|imbecilli|deficiente|deficienti|idioti|cretini|mentecatto|mentecatti|fanculo|affanculo|fottuto|fottuta|fottetevi|inculare|inculo)`,
      `((sei|siete|voi|brutto|brutta|brutti|povero|poveri|razza di|branco di|massa di|banda di|questo|quel/la|sto) [un/a|dei|degli|delle] (${RUDE})|(nel|il tuo|quel) culo|(fate|fai) (schifo|cagare|pena)|(tuo|tua|tue|tuoi|vostro|vostra|vostre|vostri) .. (di merda|del cazzo|cazzate|stronzate)|(che|chi) cazzo (vuoi|volete|sei|siete|dici|dite|te ne|ti)|(porco|porca) (dio|madonna)|dio (cane|porco|boia))`,
    ],
  },
  flag: {
    hate: [
      PREJUDICE,
      `(frocio|froci|ricchione|culattone|negri|mongoloide)`,
      `${OPEN} (tornatene|tornatevene) a casa (tua|vostra)`,
    ],
    harassment: [
      `(vaffanculo|fottiti|mi fai (schifo|vomitare))`,
      `nessuno ti (vorrà|amerà|vuole) (mai|$)`,
      `(puttana|zoccola|mignotta) $`,
    ],
  },
  affection: [
    `(!(non) (ti (voglio [un sacco di|tanto] bene|amo|adoro)|mi (piaci|manchi|fai (ridere|morire|sorridere|impazzire)))|mi sei (mancato|mancata)|fatto (ridere|morire)|(${RUDE}|${VILE}) (ma|però)|tvb|tvtb|un bacio|baci|amore [mio]|tesoro|vieni qui|non cambiare)`,
    `((ma|però) [sei] [un/a] [${RUDE}] [così|troppo|tanto|molto] (carino|carina|adorabile|dolce|simpatico|simpatica|tenero|tenera|divertente|il mio|la mia)|(${RUDE}|${VILE}) (adorabile|preferito|preferita|mio|mia)|(adorabile|sei (il mio|la mia)) (${RUDE}))`,
  ],
  silly: [
    `(idiota|imbecille|deficiente|cretino|cretina|stupido|stupida|scemo|scema|sfigato|sfigata|buffone|pagliaccio|ridicolo|ridicola|demente)`,
  ],
  vile: [`(${VILE}|vaffanculo|fottiti|di merda)`],
  degrading: [
    `(troia|puttana|zoccola|mignotta|baldracca|cagna|scrofa|vacca|cesso|cessa|cicciona|ciccione|grassa|grasso|racchia|tua madre|${SLUR})`,
  ],
  thirdParty: [
    `(lui|lei|loro|qualcuno|(mi|gli|ci) (ha|hanno)|(mio|mia|il|la|quel/la|un/a) (ex|capo|vicino|vicina|collega|tipo|tizio|gatto|cane|stampante|parola))`,
  ],
  doubtful: [`(se|(pensi|dici|credi|dire) che) sei`],
  harmless: [
    `(porca|porco) (puttana|troia)`,
    `(dicono|detto) che sei (${NASTY})`,
    `(cavallo|guerra) di troia`,
    `(niente|no|basta|senza|astenersi) (stronzi|idioti|coglioni|cretini|imbecilli|razzisti|fascisti)`,
  ],
};
