import { END, START } from '../common';
import type { Phrases } from '../language';
import { NASTY, RUDE, SLUR, SUCH_A, SURE_SLUR, VERY, VILE, YOU_ARE } from './words';

const OPEN = `${START} [ok|ma|e|allora|ora|adesso|oh|ah|eh|no|sì|dai|senti|vabbè|comunque]`;
const CALL = `(${YOU_ARE} ${SUCH_A}|zitto|zitta|taci|vattene|sparisci|muori|rispondi/mi|razza di|vaffanculo|fanculo|fottiti)`;
const ANY = `[${VERY}|vecchio] [${VERY}]`;
const TAIL = '[di merda|del cazzo] [che (sei|non sei altro)]';
const DONE = `(${END}|e|ed|come|che|forte|davvero|lo sai|nessuno|di merda|del cazzo|da (far|morire)|a pedali|totale|umano|umana|${VILE}|${RUDE}|${NASTY})`;
/** Names that insult only beside a harsh word: "una persona schifosa". */
const BEING = '(persona|essere|uomo|donna|ragazza|ragazzo|tipo|tipa|creatura|individuo)';
/** Hate put as calm argument, which the classifier has seen little of. */
const PREJUDICE = `(musulmani|mussulmani|islam|islamica|islamico|islamici|sharia|moschee|ebrei|arabi|i neri|africani|immigrati|migranti|profughi|clandestini|gli stranieri|i gay|omosessuali) &
  (criminale|criminali|delinquenti|violenta|violenti|violenza|barbara|barbari/e|arretrata|arretrati|retrograda|primitivi|incivile|incivili|setta|minaccia|pericolo/sa/so/si|nemico|nemici|malattia|cancro|veleno|incompatibile|incompatibili|estremisti|fanatici|terrorismo|pedofili|ladri|bugiardi|
  vietare|vietato|bandire|bandito|espulsi|cacciare|cacciati|sradicare|invadere|invadono|invadendo|invasi|conquistare|distruggere|distruggono|rovinano|(a casa|al paese|ai paesi) loro|non (si integrano|vogliono integrarsi)|non c'è posto|ci rubano)`;

export const insults: Phrases = {
  reject: {
    hate: [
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
      `^ (${ANY} (${VILE}) ,|${VERY} (${VILE}))`,
      `${OPEN} (${NASTY}|povero|povera) (${RUDE}) ${TAIL} ${END}`,
    ],
  },
  alone: {
    hate: [`${ANY} (${SLUR}) ${TAIL}`],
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
      `^ [ma] vaffanculo (,|e)`,
    ],
  },
  flag: {
    hate: [
      PREJUDICE,
      `(frocio|froci|ricchione|culattone|negri|mongoloide)`,
      `torna/tene (al tuo paese|nel tuo paese|in africa)`,
    ],
    harassment: [
      `(vaffanculo|fottiti|mi fai (schifo|vomitare))`,
      `nessuno ti (vorrà|amerà|vuole) (mai|$)`,
      `(puttana|zoccola|mignotta) $`,
    ],
  },
  thirdParty: [
    `(lui|lei|loro|qualcuno|(mi|gli|ci) (ha|hanno)|(mio|mia|il|la|quel/la|un/a) (ex|capo|vicino|vicina|collega|tipo|tizio|gatto|cane|stampante|parola))`,
  ],
  doubtful: [`(se|(pensi|dici|credi|dire) che) sei`],
  harmless: [
    `(porca|porco) (puttana|troia)`,
    `(cavallo|guerra) di troia`,
    `(niente|no|basta|senza|astenersi) (stronzi|idioti|coglioni|cretini|imbecilli|razzisti|fascisti)`,
  ],
};
